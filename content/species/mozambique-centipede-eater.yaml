commonName: Mozambique Centipede-eater
altNames: []
scientificName: Aparallactus nigriceps
synonyms: [Uriechis nigriceps, Aparallactus capensis nigriceps]
family: Atractaspididae
taxonKey: '26347'
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: >-
  A tiny, barely known back-fanged snake that is not thought to be a danger to people.
keyFeatures:
  - Black head with a broad black collar
  - Very small, slim, reddish-brown body
lengthMinCm: null
lengthAvgCm: 20
lengthMaxCm: 30
headShapes: [indistinct, blunt_rounded, slightly_distinct]
scaleTypes: [smooth, glossy_overlapping]
habitats: [coastal, savanna, forest]
colors: [brown, red_orange, black, cream, yellow]
patterns: [plain, banded]
behaviors: [burrows]
activityTimes: [night]
encounterFrequency: rare
sections:
  identification: >-
    Known from few specimens, this is a shorter-bodied version of the Black-headed Centipede-eater, in which the black
    of the head reaches further down the neck. The remainder is light reddish-brown above and pale beneath, with smooth
    scales in 15 midbody rows. The young are assumed to look the same. A snake from this coast that is dark from end to
    end is something else, quite possibly a stiletto snake.
  habitat: >-
    Recorded from the sandy coastal bush around Inhambane in southern Mozambique. There is too little information even
    to judge whether it is threatened.
  behaviour: >-
    It has been found among dead leaves and beneath logs, and appears to move about at night.
  diet: >-
    No meals have been documented. Centipedes are the likely prey, given what its nearest relatives eat.
  reproduction: >-
    Believed to lay a small number of eggs.
  venom: >-
    Neither the venom nor a bite has been described. Its size and kinship suggest little risk, but get medical advice
    after a bite, since the identification is difficult.
range:
  - [[35.1, -22.9], [35.8, -22.9], [36.0, -23.6], [35.9, -24.3], [35.4, -24.9], [34.8, -25.1], [34.4, -24.7],
     [34.5, -24.1], [34.7, -23.5]]
illustration:
  build: slenderBurrower
  description: A very small, light reddish-brown snake with a black head and a broad black collar.
  color: '#aa7a5c'
  belly: '#e6d8c4'
  pose: hairpin
  seed: 8
  body: { slenderness: 36, tail: 0.18, tailTip: tapered, neckRadius: 0.82 }
  head: { shape: small, iris: '#5a4632', height: 0.88, width: 0.95, eyeSize: 0.9 }
  scales: { rows: 15, gloss: 0.65 }
  layers:
    - { type: wash, color: '#946044', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
    - { type: scaleMarks, color: '#80492f', part: edge, size: 0.12, opacity: 0.3, across: [0, 0.85] }
  headMarks:
    - { type: lips, color: '#ddd0b4', x: [0, 0.92], y: [0.84, 1] }
    - { type: cap, color: '#26211f', x: [0, 1.1], y: [0, 0.88] }
    - { type: collar, color: '#26211f', x: [0.9, 2.1], y: [0, 1.12] }
    - { type: sutures, color: '#5c524a', x: [0, 0.9], y: [0, 1.5], size: 0.14, opacity: 0.3 }
  images:
    - { view: body, caption: 'Short and reddish brown, with black reaching well down the neck.' }
    - { view: head, caption: 'The black of the head runs unbroken into a broad collar.' }
    - { view: scales, caption: 'Plain, light reddish-brown scales above a pale belly.' }
