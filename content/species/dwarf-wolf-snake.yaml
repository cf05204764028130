commonName: Dwarf Wolf Snake
altNames: []
scientificName: Lycophidion nanum
synonyms: [Cryptolycus nanus]
family: Lamprophiidae
taxonKey: null
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  Tiny and without venom, but too like a young stiletto snake to be touched.
keyFeatures:
  - Tiny, glossy, dark brown to blue-black body
  - Pale band around the snout
  - No obvious neck, and a very short tail
lengthMinCm: null
lengthAvgCm: 20
lengthMaxCm: 30
headShapes: [indistinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping]
habitats: [forest, savanna, coastal]
colors: [black, brown, grey, cream]
patterns: [plain, speckled]
behaviors: [burrows]
activityTimes: [night]
encounterFrequency: rare
sections:
  identification: >-
    Adults are scarcely longer than a pencil. The cylindrical body is dark brown to blue-black, with a faint pale
    stipple visible only at close range, and a whitish band rims the rounded snout. The head is no wider than the neck,
    the eyes are small and the scales are smooth. The young are presumed to look the same.
  habitat: >-
    Lowland forest and miombo woodland on the plain of central Mozambique, inland from Beira, reaching the eastern
    border of Zimbabwe.
  behaviour: >-
    It burrows through loose soil and leaf litter more than other wolf snakes do, surfacing at night. Hardly anyone sees
    it, except when ground is cleared or a log is turned.
  diet: >-
    A specialist on small worm lizards, which it follows underground. It may take burrowing skinks as well.
  reproduction: >-
    Only two elongated eggs make up a clutch.
  venom: >-
    This snake has no venom. Several small black burrowers share its soil, and one of them, Bibron's Stiletto Snake, has
    a bite that can cost a finger.
range:
  - [[32.7, -18.2], [33.8, -18.1], [35.0, -18.7], [35.2, -19.7], [34.5, -20.4], [32.8, -20.4], [32.6, -19.3]]
illustration:
  build: burrower
  pose: crescent
  description: A tiny, glossy, blue-black snake with no neck and a pale band around its snout.
  color: '#282830'
  belly: '#38363a'
  body: { slenderness: 23, neckRadius: 0.84, tail: 0.07, tailTip: tapered }
  head: { shape: wolf, iris: '#564a40', size: 1, width: 0.84, height: 1.15, eyeSize: 0.85 }
  scales: { rows: 17, gloss: 0.9, iridescence: 0.2 }
  layers:
    - { type: wash, color: '#222126', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
    - { type: stipple, color: '#a4a4b0', density: 0.14, opacity: 0.4, across: [0, 1.3] }
  headMarks:
    - { type: line, color: '#d8d0c0', points: [[0.05, 0], [0.07, 0.45], [0.16, 0.66], [0.3, 0.76]], width: 0.075 }
  images:
    - { view: body, caption: 'Tiny, glossy and blue-black, with no neck and a very short tail.' }
    - { view: head, caption: 'A narrow, whitish band rims the rounded snout.' }
    - { view: scales, caption: 'Only a faint stipple marks the smooth, dark scales.' }
