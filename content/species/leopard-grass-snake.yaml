commonName: Leopard Grass Snake
altNames: [Leopard Sand Snake, Leopard Whip Snake]
scientificName: Psammophis leopardinus
synonyms: [Psammophis sibilans leopardinus, Psammophis brevirostris leopardinus]
family: Psammophiidae
taxonKey: null
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: >-
  Likely to bite if cornered, causing pain and some swelling but no lasting harm.
keyFeatures:
  - Chain-like pattern on the neck and forebody
  - Markings turn into stripes or fade towards the tail
  - Pale, dark-edged bars on the back of the head
lengthMinCm: null
lengthAvgCm: 70
lengthMaxCm: 140
headShapes: [slightly_distinct, pointed_snout, blunt_rounded]
scaleTypes: [smooth]
habitats: [savanna, rocky, arid_desert, grassland]
colors: [brown, olive, grey, red_orange, yellow, cream, black]
patterns: [striped, blotched, spotted, banded, chevron, plain]
behaviors: [climbs]
activityTimes: [day]
encounterFrequency: uncommon
sections:
  identification: >-
    Light red-brown, grey-brown or olive, with pale, black-edged lines on the snout and bars across the rear of the
    head. On the front of the body, light and dark marks link up like a chain or a leopard's rosettes; further back they
    straighten into stripes. The pattern is sharpest in the young, and some adults are nearly plain. The underside is
    whitish to yellow. Smooth scales lie in 17 rows at midbody.
  habitat: >-
    Dry savanna, rocky valleys and bushy river courses in north-western and central Namibia, continuing north into
    Angola.
  behaviour: >-
    An active, keen-sighted snake of the daylight hours that stays mostly on the ground. It bolts for a thorn bush or
    rock pile at the first sign of danger.
  diet: >-
    Its broad diet takes in lizards, rodents, frogs, birds and other snakes.
  reproduction: >-
    Clutches of as many as nine eggs are known.
  venom: >-
    Venom from the rear fangs acts around the wound and is not regarded as dangerous. A large, faintly marked one can be
    confused with a young Black Mamba, which occurs in the same hills. If in doubt after a bite, get to a hospital
    without waiting to feel ill.
range:
  - [[11.8, -16.8], [14.4, -17.0], [15.9, -18.2], [18.1, -19.0], [18.2, -20.3], [17.8, -21.8], [18.2, -23.1],
     [17.3, -25.8], [16.3, -25.8], [15.0, -23.9], [14.3, -22.0], [13.2, -20.1], [12.0, -18.1]]
illustration:
  build: whip
  pose: spiral
  description: A light red-brown snake with a chain of pale, black-edged marks on its forebody that straightens into stripes.
  color: '#ac8a5e'
  belly: '#ece2bc'
  body: { slenderness: 43, tail: 0.29, neckRadius: 0.72 }
  head: { height: 1.05, iris: '#98602c' }
  scales: { rows: 17, gloss: 0.35 }
  layers:
    - { type: wash, color: '#80583a', across: [0, 0.4], fadeAcross: 0.03 }
    - { type: stripe, color: '#dcc898', at: 0.47, width: 0.12, along: [0.42, 1], fadeAlong: 0.12 }
    - { type: stripe, color: '#d4bc88', at: 0, width: 0.07, along: [0.42, 1], fadeAlong: 0.12 }
    - { type: scaleMarks, color: '#2c2018', part: edge, size: 0.2, across: [0, 0.4], opacity: 0.45, head: false }
    - { type: blotches, color: '#e0cc98', count: 60, width: 0.24, length: 0.55, outline: '#2c2018', along: [0, 0.42], fadeAlong: 0.12 }
    - { type: blotches, color: '#e0cc98', count: 60, at: 0.44, width: 0.24, length: 0.55, offset: 0.5, outline: '#2c2018', along: [0, 0.42], fadeAlong: 0.12 }
    - { type: wash, color: '#ece2bc', across: [0.9, 1.3], fadeAcross: 0.1 }
  headMarks:
    - { type: lips, color: '#ece2c4' }
    - { type: line, color: '#e8d8ac', points: [[0.255, 0.5], [0.26, 0.82]], width: 0.028 }
    - { type: line, color: '#e8d8ac', points: [[0.45, 0.5], [0.45, 0.82]], width: 0.028 }
    - { type: line, color: '#e4d0a0', points: [[0.05, 0.15], [0.42, 0.16]], width: 0.025, outline: '#2c2018', outlineWidth: 0.4 }
    - { type: sutures, color: '#7c5434', size: 0.18, opacity: 0.6 }
    - { type: line, color: '#e4d0a0', points: [[0.62, 0], [0.64, 0.35], [0.61, 0.7]], width: 0.04, outline: '#2c2018', outlineWidth: 0.5 }
    - { type: line, color: '#e4d0a0', points: [[0.84, 0], [0.86, 0.35], [0.83, 0.7]], width: 0.04, outline: '#2c2018', outlineWidth: 0.5 }
    - { type: line, color: '#e4d0a0', points: [[1.06, 0], [1.08, 0.35], [1.05, 0.7]], width: 0.04, outline: '#2c2018', outlineWidth: 0.5 }
  images:
    - { view: body, caption: 'A chain of light and dark marks on the forebody straightens into stripes.' }
    - { view: head, caption: 'Pale, black-edged bars cross the back of the head.' }
    - { view: scales, caption: 'By midbody the chain is giving way to stripes. The belly is yellowish white.' }
