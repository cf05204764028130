commonName: Olive Grass Snake
altNames: [Olive Whip Snake, Olyfgrasslang, Olyfsweepslang]
scientificName: Psammophis mossambicus
synonyms: [Psammophis phillipsii, Psammophis sibilans phillipsii, Psammophis sibilans sibilans]
family: Psammophiidae
taxonKey: '56629'
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: >-
  A bite can cause pain, swelling and nausea but is not deadly; be aware that the Black Mamba looks very similar.
keyFeatures:
  - Large, olive-brown and fast-moving
  - Pale lips with small dark-edged or rusty spots
  - Yellowish belly, often with black flecks on the neck
  - Big eye under a ridged brow
lengthMinCm: 27
lengthAvgCm: 100
lengthMaxCm: 183
headShapes: [slightly_distinct, pointed_snout, blunt_rounded]
scaleTypes: [smooth]
habitats: [savanna, grassland, wetland_aquatic, coastal, forest, urban]
colors: [olive, brown, grey, yellow, green, cream, black]
patterns: [plain, striped, speckled]
behaviors: [climbs, swims]
activityTimes: [day]
encounterFrequency: common
sections:
  identification: >-
    The biggest and most robust of the region's grass snakes. Most adults are a uniform olive-brown or grey-brown, paler
    towards the tail. Some have black-edged scales that form thin lines down the back, or scattered black flecks on the
    neck, and a few show faint pale stripes.


    The whitish lips are spotted with rust or black, and the belly is white to yellow, sometimes with rows of dark
    streaks. Young ones are often more clearly striped, with a pale pattern on the head. A ridge over the large eye
    gives it a stern look, and the 17 rows of midbody scales are smooth but not very shiny.
  habitat: >-
    Moist savanna and rank grass, especially near marshes and rivers. It ranges from KwaZulu-Natal through Eswatini and
    the Lowveld to Mozambique, Zimbabwe, northern Botswana and north-eastern Namibia, and is a familiar sight in cane
    fields and on roads.
  behaviour: >-
    It forages in sunshine and can lift the front of its body well off the ground to see over the grass, much as a mamba
    does. It also climbs into bushes to bask, and swims well. Though quick to flee, it bites hard when trapped. Many
    have stumpy tails from narrow escapes.
  diet: >-
    Nearly any small vertebrate: lizards, rodents, frogs, birds and snakes, including young venomous ones.
  reproduction: >-
    The female lays 10–30 eggs, sometimes fewer, among dead leaves or in a hole during summer. Hatchlings are about
    27–30 cm long.
  venom: >-
    Because of its size it can inject more venom than its relatives. Bites may bleed, ache and swell, sometimes with
    nausea, and usually settle within a few days; have one checked by a doctor.


    The greater hazard is taking a Black Mamba or a brown Boomslang for this snake. The mamba has a long, coffin-shaped
    head and unspotted lips, but never go closer to look. If there is any doubt, back away, and treat a bite as an
    emergency.
range:
  - [[19.3, -17.5], [24.5, -17.1], [26.8, -17.5], [28.4, -16.0], [30.2, -15.2], [33.4, -15.2], [35.5, -17.0],
     [36.8, -18.8], [35.4, -20.4], [36.0, -22.0], [35.8, -24.7], [33.4, -26.0], [32.9, -28.6], [31.2, -30.2],
     [30.7, -29.7], [31.1, -28.2], [30.7, -26.2], [30.5, -24.4], [29.0, -23.6], [28.2, -22.0], [26.4, -21.9],
     [24.5, -22.8], [22.2, -22.8], [21.2, -22.0], [21.4, -20.3], [20.5, -19.1], [19.4, -18.3]]
illustration:
  build: whip
  pose: alert
  seed: 8
  description: A large, robust, olive-brown snake with spotted, pale lips and a yellowish belly.
  color: '#88744a'
  belly: '#e6daa4'
  body: { slenderness: 38, tail: 0.28, neckRadius: 0.74 }
  head: { height: 1.06, eyeSize: 0.95, iris: '#84562a' }
  scales: { rows: 17, gloss: 0.3 }
  layers:
    - { type: wash, color: '#725e3a', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
    - { type: wash, color: '#a88c5a', along: [0.7, 1], fadeAlong: 0.4, opacity: 0.8 }
    - { type: scaleMarks, color: '#2c281c', part: edge, size: 0.16, across: [0, 0.45], opacity: 0.55, head: false }
    - { type: wash, color: '#e0d29c', across: [0.88, 1.3], fadeAcross: 0.18 }
    - { type: scaleMarks, color: '#26221a', part: tip, size: 0.45, along: [0, 0.16], fadeAlong: 0.1, across: [0.3, 1], density: 0.22, head: false }
    - { type: blotches, color: '#6c6444', count: 110, at: 1.09, width: 0.025, length: 0.65, opacity: 0.8 }
  headMarks:
    - { type: lips, color: '#e6dcb8', y: [0.8, 1], blur: 0.05 }
    - { type: spot, color: '#a4683a', at: [0.12, 0.9], size: 0.036, outline: '#3c2c20', outlineWidth: 0.3 }
    - { type: spot, color: '#a4683a', at: [0.25, 0.9], size: 0.036, outline: '#3c2c20', outlineWidth: 0.3 }
    - { type: spot, color: '#a4683a', at: [0.39, 0.9], size: 0.036, outline: '#3c2c20', outlineWidth: 0.3 }
    - { type: spot, color: '#a4683a', at: [0.53, 0.9], size: 0.036, outline: '#3c2c20', outlineWidth: 0.3 }
    - { type: spot, color: '#a4683a', at: [0.67, 0.9], size: 0.036, outline: '#3c2c20', outlineWidth: 0.3 }
    - { type: spot, color: '#a4683a', at: [0.8, 0.9], size: 0.036, outline: '#3c2c20', outlineWidth: 0.3 }
    - { type: spot, color: '#6c4c30', at: [0.2, 1.1], size: 0.028 }
    - { type: spot, color: '#6c4c30', at: [0.36, 1.1], size: 0.028 }
    - { type: spot, color: '#6c4c30', at: [0.52, 1.1], size: 0.028 }
    - { type: spot, color: '#6c4c30', at: [0.68, 1.1], size: 0.028 }
  forms:
    young:
      pose: serpentine
      description: A slim, olive-brown snake with faint pale stripes and a pale pattern on its head.
      color: '#948054'
      body: { slenderness: 45 }
      head: { size: 1.1, eyeSize: 1.1 }
      layers:
        - { type: wash, color: '#705c3a', across: [0, 0.4], fadeAcross: 0.03 }
        - { type: scaleMarks, color: '#2c281c', part: edge, size: 0.18, across: [0, 0.4], opacity: 0.6, head: false }
        - { type: stripe, color: '#c4b682', at: 0.47, width: 0.11 }
        - { type: wash, color: '#e0d29c', across: [0.88, 1.3], fadeAcross: 0.15 }
      headMarks:
        - { type: lips, color: '#e6dcb8', y: [0.8, 1], blur: 0.05 }
        - { type: spot, color: '#a4683a', at: [0.12, 0.9], size: 0.036, outline: '#3c2c20', outlineWidth: 0.3 }
        - { type: spot, color: '#a4683a', at: [0.25, 0.9], size: 0.036, outline: '#3c2c20', outlineWidth: 0.3 }
        - { type: spot, color: '#a4683a', at: [0.39, 0.9], size: 0.036, outline: '#3c2c20', outlineWidth: 0.3 }
        - { type: spot, color: '#a4683a', at: [0.53, 0.9], size: 0.036, outline: '#3c2c20', outlineWidth: 0.3 }
        - { type: spot, color: '#a4683a', at: [0.67, 0.9], size: 0.036, outline: '#3c2c20', outlineWidth: 0.3 }
        - { type: spot, color: '#a4683a', at: [0.8, 0.9], size: 0.036, outline: '#3c2c20', outlineWidth: 0.3 }
        - { type: spot, color: '#6c4c30', at: [0.2, 1.1], size: 0.028 }
        - { type: spot, color: '#6c4c30', at: [0.36, 1.1], size: 0.028 }
        - { type: spot, color: '#6c4c30', at: [0.52, 1.1], size: 0.028 }
        - { type: spot, color: '#6c4c30', at: [0.68, 1.1], size: 0.028 }
        - { type: line, color: '#c8b884', points: [[0.58, 0], [0.6, 0.275], [0.57, 0.55]], width: 0.035 }
        - { type: line, color: '#c8b884', points: [[0.82, 0], [0.84, 0.275], [0.8099999999999999, 0.55]], width: 0.035 }
  images:
    - { view: body, caption: 'Large and olive-brown, paler towards the tail, with black flecks on the neck.' }
    - { view: head, caption: 'Rusty spots dot the pale lips, below a big eye and a ridged brow.' }
    - { view: body, form: young, caption: 'Young ones are often striped, with a pale pattern on the head.' }
    - { view: scales, caption: 'Dark scale edges on the back, and rows of streaks on the yellowish belly.' }
