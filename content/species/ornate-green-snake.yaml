commonName: Ornate Green Snake
altNames: []
scientificName: Philothamnus ornatus
synonyms: [Philothamnus irregularis ornatus, Chlorophis ornatus]
family: Colubridae
taxonKey: null
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: No danger to people, as it lacks venom, but other green snakes in its range are dangerous.
keyFeatures:
  - Green, with a red-brown stripe down the middle of the back
  - Stripe finely edged in yellow
  - Slender, with a cream or bronze-tinted belly
lengthMinCm: null
lengthAvgCm: 55
lengthMaxCm: 80
headShapes: [slightly_distinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping]
habitats: [wetland_aquatic, grassland, savanna]
colors: [green, olive, brown, red_orange, yellow, cream, black]
patterns: [striped, plain, spotted]
behaviors: [climbs, swims, inflates_neck]
activityTimes: [day]
encounterFrequency: rare
sections:
  identification: >-
    The only local green snake with a stripe. A band of reddish brown, narrowly bordered with yellow, runs from the head
    to the tail over an emerald or olive ground, in juveniles as well as adults. A few black spots may mark the neck.
    The lips and belly are white to bronzy cream, and the scales smooth, in 15 rows. Seen from the side, with the stripe
    hidden, it could be taken for a small Boomslang.
  habitat: >-
    Wet grassland, vleis and reedy streams on the north-eastern Zimbabwean plateau, and along the Okavango, Chobe and
    Kunene rivers. These are the southern outposts of a Central African range.
  behaviour: >-
    It has been little studied. By day it moves nimbly through reeds and rank grass and swims between clumps. Like its
    relatives it may expand its neck when alarmed.
  diet: As far as is known it eats only frogs.
  reproduction: It is an egg-layer, but reliable clutch counts for this species are lacking.
  venom: It makes no venom, and its small teeth can do no more than graze.
range:
  - [[30.7, -16.0], [30.1, -17.0], [30.2, -18.3], [31.3, -19.0], [32.8, -19.0], [33.3, -17.6], [33.1, -16.1], [32.0, -15.7]]
  - [[18.6, -17.2], [18.7, -18.0], [20.7, -18.4], [21.9, -19.2], [23.6, -19.2], [24.9, -18.4], [25.2, -17.3], [22.0, -17.3]]
  - [[11.8, -16.8], [11.8, -17.5], [13.5, -17.5], [13.5, -16.7]]
illustration:
  build: tree
  description: A slender green snake with a yellow-edged, red-brown stripe down the middle of its back.
  color: '#549844'
  belly: '#e4d8b4'
  pose: meander
  body: { slenderness: 48, tail: 0.29 }
  head: { size: 0.95, eyeSize: 0.8, height: 0.86, width: 0.9, iris: '#5c4424' }
  scales: { rows: 15, gloss: 0.55 }
  layers:
    - { type: scaleMarks, color: '#2a5a2c', part: edge, size: 0.14, opacity: 0.4, head: false }
    - { type: stripe, color: '#d8c858', width: 0.48, irregularity: 0 }
    - { type: stripe, color: '#803e26', width: 0.34, irregularity: 0 }
    - { type: scaleMarks, color: '#1c221c', part: base, density: 0.15, along: [0.01, 0.12], across: [0.3, 0.8] }
  headMarks:
    - { type: polygon, color: '#803e26', points: [[0.35, 0], [0.6, 0.26], [1.1, 0.2], [1.1, 0]], blur: 0.25 }
    - { type: lips, color: '#e8e0c6', blur: 0.2 }
  images:
    - { view: body, caption: 'The only local green snake with a red-brown stripe down its back.' }
    - { view: head, caption: 'Cream lips and a round pupil. The stripe begins on the crown.' }
    - { view: scales, caption: 'A fine yellow line borders the stripe, and the belly is bronzy cream.' }
