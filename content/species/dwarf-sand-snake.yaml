commonName: Dwarf Sand Snake
altNames: [Dwarf Whip Snake, Pygmy Sand Snake, Dwergsandslang, Dwergsweepslang]
scientificName: Psammophis angolensis
synonyms: []
family: Psammophiidae
taxonKey: '28993'
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: >-
  So small and so mildly venomous that a bite is unlikely to cause more than brief irritation.
keyFeatures:
  - Broad dark brown stripe down a tan back
  - Dark head crossed by three thin pale bars
  - One or two dark collars on the neck
  - Tiny and very slim
lengthMinCm: 14
lengthAvgCm: 30
lengthMaxCm: 50
headShapes: [slightly_distinct, indistinct, blunt_rounded]
scaleTypes: [smooth]
habitats: [savanna, grassland]
colors: [brown, cream, yellow, grey, black]
patterns: [striped, banded]
behaviors: []
activityTimes: [day]
encounterFrequency: uncommon
sections:
  identification: >-
    The smallest of the sand snakes is also one of the most neatly marked. Three narrow cream lines cross its dark brown
    head, followed by one or two dark collars. From there a broad, black-edged brown stripe runs the length of a grey or
    yellowish-tan body, sometimes with a fine dark line low on each flank. The lips and belly are white to yellowish.
    Hatchlings carry the full pattern. It has only 11 rows of smooth scales at midbody.
  habitat: >-
    Grassy savanna and open woodland across Zimbabwe, much of Mozambique and Botswana, north-eastern Namibia and the
    northern provinces of South Africa.
  behaviour: >-
    Though active in daylight, it threads its way between grass tufts and fallen branches and rarely shows itself in the
    open. At rest it lies under stones or bark on the ground.
  diet: >-
    Small skinks and other lizards, their eggs, and little frogs.
  reproduction: >-
    A female lays 3–5 elongated eggs, sometimes only two. The young start life at 14–15 cm.
  venom: >-
    Its back fangs are minute, and the venom that they carry is of no known medical consequence to people.
range:
  - [[15.2, -17.0], [18.5, -17.0], [21.0, -17.5], [24.5, -17.1], [26.8, -17.5], [28.4, -16.0], [30.2, -15.2],
     [33.4, -15.2], [35.5, -17.0], [36.8, -18.8], [35.4, -20.4], [35.5, -22.0], [34.2, -23.1], [32.7, -24.0],
     [32.0, -25.5], [30.4, -26.5], [29.4, -28.2], [26.2, -28.4], [24.0, -27.2], [23.5, -26.1], [24.7, -24.0],
     [22.4, -22.4], [20.5, -20.5], [17.5, -20.8], [15.3, -19.4]]
illustration:
  build: whip
  pose: figureEight
  description: A tiny, slim, tan snake with a broad dark stripe down its back, pale bars on its dark head and dark collars.
  color: '#c0aa7c'
  belly: '#ece4c4'
  body: { slenderness: 47, tail: 0.27, neckRadius: 0.76 }
  head: { shape: sand, size: 1, eyeSize: 0.92, iris: '#7c5028' }
  scales: { rows: 11, gloss: 0.45 }
  layers:
    - { type: stripe, color: '#4c3622', at: 0, width: 0.42, outline: '#221a16', outlineWidth: 1.8, irregularity: 0 }
    - { type: wash, color: '#ece4c4', across: [0.86, 1.3], fadeAcross: 0.06 }
    - { type: stripe, color: '#4c3c2c', at: 0.72, width: 0.05, irregularity: 0 }
  headMarks:
    - { type: cap, color: '#dccca0', x: [0.9, 1.75], y: [0, 0.9] }
    - { type: cap, color: '#402c20', x: [0, 1], y: [0, 0.82] }
    - { type: lips, color: '#f0e8d0' }
    - { type: line, color: '#ecdeb4', points: [[0.25, 0], [0.27, 0.41], [0.24, 0.82]], width: 0.04 }
    - { type: line, color: '#ecdeb4', points: [[0.5, 0], [0.52, 0.41], [0.49, 0.82]], width: 0.04 }
    - { type: line, color: '#ecdeb4', points: [[0.76, 0], [0.78, 0.41], [0.75, 0.82]], width: 0.04 }
    - { type: collar, color: '#3a281e', x: [1.12, 1.36], y: [0, 0.95] }
    - { type: collar, color: '#3a281e', x: [1.5, 1.72], y: [0, 0.8] }
  images:
    - { view: body, caption: 'A broad, dark stripe runs down the tan back, behind a barred head.' }
    - { view: head, caption: 'Cream lines cross the dark head, above white lips.' }
    - { view: headTop, caption: 'Three thin cream bars cross the head, and dark collars follow on the neck.' }
    - { view: scales, caption: 'Large, smooth scales, a black-edged back stripe and a fine line on the flank.' }
