commonName: Black Thread Snake
altNames: [Black Worm Snake, Swart draadslang]
scientificName: Leptotyphlops nigricans
synonyms: [Leptotyphlops nigricans nigricans, Glauconia nigricans]
family: Leptotyphlopidae
taxonKey: '32477'
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  Too tiny to bite and without venom, but in the east of its range a young Natal Black Snake is also small, shiny and
  black.
keyFeatures:
  - Looks like a shiny black worm, but dry and quick
  - No thicker than a matchstick
  - Blunt at both ends
lengthMinCm: null
lengthAvgCm: 14
lengthMaxCm: 20
headShapes: [indistinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping, granular]
habitats: [fynbos, grassland, savanna, coastal, rocky, urban]
colors: [black, brown, grey]
patterns: [plain]
behaviors: [burrows]
activityTimes: [day, night]
encounterFrequency: uncommon
sections:
  identification: >-
    It looks like a gleaming black or dark brown worm, but travels in rapid side-to-side curves. Unlike a real worm it
    is dry, does not stretch, and has a flickering tongue. The scales, in 14 rows, may show faint pale margins, and the
    young are as dark as the adults. Cape Town gardens also hold the introduced flowerpot snake, a similar and equally
    harmless species.
  habitat: >-
    Fynbos, thicket and grassland in a belt across the south of the country, from the south-western Cape to the Eastern
    Cape.
  behaviour: >-
    It stays in the top layer of the soil, beneath stones, logs and paving, and is flushed out by rain or digging.
  diet: >-
    Feeds on very small invertebrates, especially those it finds in ant and termite nests.
  reproduction: >-
    Lays eggs, about which little has been published.
  venom: >-
    It possesses no venom. The dangerous Natal Black Snake overlaps with it around East London and the Amathole
    Mountains, and stiletto snakes live further north, so a small black snake should not be picked up anywhere.
range:
  - [[17.9, -33.0], [19.3, -33.0], [20.3, -33.4], [21.3, -33.0], [23.7, -32.7], [26.0, -32.3], [26.8, -31.6],
     [28.3, -31.6], [29.1, -32.4], [27.3, -34.0], [25.7, -34.5], [22.2, -34.7], [20.0, -35.2], [18.1, -34.6]]
illustration:
  build: thread
  description: A gleaming black, worm-like snake no thicker than a matchstick, blunt at both ends.
  color: '#292625'
  belly: '#3a3532'
  pose: serpentine
  seed: 25
  body: { slenderness: 56, tail: 0.09, tailTip: blunt }
  head: { eyeSize: 0.9 }
  layers:
    - { type: wash, color: '#201d1d', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.5 }
    - { type: scaleMarks, color: '#7a746c', part: edge, size: 0.13, opacity: 0.5 }
  headMarks:
    - { type: spot, color: '#7c746c', at: [0.35, 0.62], size: 0.12, blur: 1, opacity: 0.6 }
  images:
    - { view: body, caption: 'A gleaming black "worm" that is dry and moves in side-to-side curves.' }
    - { view: head, caption: 'A blunt black head with a tiny mouth tucked underneath.' }
    - { view: scales, caption: 'Overlapping scales with faint pale margins, where a worm would have rings.' }
