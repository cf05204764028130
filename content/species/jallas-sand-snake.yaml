commonName: Jalla's Sand Snake
altNames: [Jalla's Whip Snake, Jalla se sandslang]
scientificName: Psammophis jallae
synonyms: []
family: Psammophiidae
taxonKey: null
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: >-
  Bites are almost unheard of, and its mild venom should cause only local discomfort.
keyFeatures:
  - Very slim, with a long tail
  - Broad brown back stripe between two pale ones
  - Pale bars in front of and behind the eye
lengthMinCm: null
lengthAvgCm: 60
lengthMaxCm: 120
headShapes: [slightly_distinct, pointed_snout, blunt_rounded]
scaleTypes: [smooth]
habitats: [savanna, grassland, arid_desert]
colors: [grey, brown, olive, cream, yellow, red_orange, black]
patterns: [striped, plain, speckled]
behaviors: [climbs]
activityTimes: [day]
encounterFrequency: rare
sections:
  identification: >-
    A thin, light grey to olive-brown snake, typically with a broad, black-edged brown band along the back and a whitish
    or yellowish stripe on each side of it. Pale dashes may follow the spine, and the flanks can be reddish. Weakly
    marked individuals look nearly plain. The lips and the scales around the eye are white, and the belly is pale with a
    yellowish centre. The young are striped. Its 15 midbody scale rows distinguish it from the Cape Sand Snake, which
    has 17.
  habitat: >-
    Open woodland and grassland, largely on Kalahari sand, in north-eastern Namibia, Botswana, western and central
    Zimbabwe and the western parts of Limpopo.
  behaviour: >-
    For so widespread a snake it is remarkably seldom recorded. It is a swift daytime hunter on the ground that will go
    up into shrubs to bask or to escape.
  diet: >-
    Lizards, spotted by their movement and caught after a short chase.
  reproduction: >-
    Lays 4–10 eggs; little else is known about its breeding.
  venom: >-
    It is back-fanged. The venom has not been investigated, but nothing suggests that it is stronger than that of other
    sand snakes.
range:
  - [[13.8, -17.1], [18.5, -17.0], [21.0, -17.5], [24.5, -17.1], [27.0, -17.7], [29.6, -17.2], [31.8, -16.6],
     [32.8, -16.8], [32.5, -18.1], [30.7, -19.4], [28.6, -21.0], [29.8, -22.7], [29.7, -24.5], [27.4, -25.0],
     [24.7, -24.3], [22.3, -22.8], [19.6, -21.7], [15.8, -20.3], [13.9, -18.9]]
illustration:
  build: whip
  pose: loop
  seed: 4
  description: A very slim snake with a black-edged brown band on its back, a whitish stripe on each side and reddish flanks.
  color: '#ac8660'
  belly: '#ece6d4'
  body: { slenderness: 55, tail: 0.33 }
  head: { eyeSize: 1, iris: '#94602c' }
  scales: { rows: 15, gloss: 0.3 }
  layers:
    - { type: stripe, color: '#e8e0c4', at: 0.41, width: 0.2 }
    - { type: stripe, color: '#6c5234', at: 0, width: 0.52, outline: '#241e18', outlineWidth: 1.8, irregularity: 0 }
    - { type: scaleMarks, color: '#dcd0ac', part: center, size: 0.35, across: [0, 0.05], head: false, density: 0.7 }
    - { type: wash, color: '#ece6d4', across: [0.88, 1.3], fadeAcross: 0.06 }
    - { type: stripe, color: '#e4d48c', at: 1.3, width: 0.32, blur: 0.1 }
  headMarks:
    - { type: cap, color: '#7c6c50', y: [0, 0.8], blur: 0.05 }
    - { type: lips, color: '#f0eadc' }
    - { type: line, color: '#f0eadc', points: [[0.255, 0.5], [0.26, 0.82]], width: 0.028 }
    - { type: line, color: '#f0eadc', points: [[0.45, 0.5], [0.45, 0.82]], width: 0.028 }
    - { type: spot, color: '#d8ccac', at: [0.62, 0.18], size: 0.05, outline: '#3a3024', outlineWidth: 0.5 }
  images:
    - { view: body, caption: 'A broad, black-edged brown band lies between two whitish stripes.' }
    - { view: head, caption: 'White lips, and white bars in front of and behind the eye.' }
    - { view: scales, caption: 'Reddish flanks, and a pale belly with a yellowish centre.' }
