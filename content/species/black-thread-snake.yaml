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
