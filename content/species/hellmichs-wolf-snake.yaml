commonName: Hellmich's Wolf Snake
altNames: []
scientificName: Lycophidion hellmichi
synonyms: []
family: Lamprophiidae
taxonKey: null
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  No venom and no threat to people, though small dark snakes in its range may be stiletto snakes.
keyFeatures:
  - Small brown snake with fine pale stippling
  - Flattened head with tiny eyes
  - Only in the far north of Namibia
lengthMinCm: null
lengthAvgCm: 30
lengthMaxCm: 47
headShapes: [indistinct, slightly_distinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping]
habitats: [savanna, rocky, arid_desert]
colors: [brown, grey, red_orange, cream, black]
patterns: [plain, speckled]
behaviors: []
activityTimes: [night]
encounterFrequency: rare
sections:
  identification: >-
    Very few specimens have been examined, so the full range of its colours, including that of the young, is uncertain.
    Those known are reddish brown to dark grey-brown, finely marked with white on the scales and paler low on the sides.
    The flat head merges into the neck. Telling it from the Namibian Wolf Snake depends on the small scales next to the
    nostril, and the two were confused until 1991.
  habitat: >-
    Dry, stony savanna in Kaokoland, north-western Namibia, and across the Kunene in Angola. Reports from further east
    along Namibia's northern border need confirmation.
  behaviour: >-
    It lives on the ground and is active at night. Nothing more has been established about its way of life.
  diet: >-
    Unrecorded, but likely to be skinks and other small lizards, as in its relatives.
  reproduction: >-
    It lays eggs, in clutches of unknown size.
  venom: >-
    Wolf snakes are not venomous. Because this one is so rare, a similar snake is more likely to be something else,
    possibly a dangerous stiletto snake.
range:
  - [[11.8, -16.8], [13.6, -16.8], [14.0, -17.7], [13.7, -18.4], [12.4, -18.4], [11.9, -17.7]]
  - [[18.5, -17.3], [19.1, -17.5], [19.0, -18.0], [18.5, -17.9]]
  - [[20.7, -17.8], [21.4, -17.8], [21.4, -18.4], [20.7, -18.4]]
illustration:
  build: moderate
  pose: hairpin
  seed: 2
  description: A small, reddish-brown snake with fine white stippling and a flat head.
  color: '#6e4c3a'
  belly: '#dcd0bc'
  body: { slenderness: 31, neckRadius: 0.82, tail: 0.1 }
  head: { shape: wolf, iris: '#564a40', size: 1, eyeSize: 0.9 }
  scales: { rows: 17, gloss: 0.6 }
  layers:
    - { type: wash, color: '#583c30', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
    - { type: stipple, color: '#dcd0c0', density: 0.14, opacity: 0.7 }
    - { type: scaleMarks, color: '#dcd2c4', part: tip, size: 0.13, opacity: 0.8, head: false }
    - { type: wash, color: '#d8c8b4', across: [0.74, 1.3], fadeAcross: 0.25, opacity: 0.8 }
  images:
    - { view: body, caption: 'Small and reddish brown, finely marked with white and paler low on the sides.' }
    - { view: head, caption: 'The flat head has a tiny eye and merges into the neck.' }
    - { view: scales, caption: 'Fine white marks on each brown scale grow denser towards the belly.' }
