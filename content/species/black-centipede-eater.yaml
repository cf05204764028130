commonName: Black Centipede-eater
altNames: [Günther's Centipede-eater]
scientificName: Aparallactus guentheri
synonyms: [Aparallactus uluguruensis, Aparallactus capensis uluguruensis]
family: Atractaspididae
taxonKey: null
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: >-
  Not known to harm people, but a small black snake is too easily a stiletto snake to risk touching.
keyFeatures:
  - Slender, shiny black or blue-grey body
  - Two narrow yellow or white collars on the neck
  - Small, rounded head
lengthMinCm: null
lengthAvgCm: 25
lengthMaxCm: 47
headShapes: [indistinct, blunt_rounded, slightly_distinct]
scaleTypes: [smooth, glossy_overlapping]
habitats: [forest, savanna, rocky]
colors: [black, grey, brown, yellow, cream]
patterns: [plain, banded]
behaviors: [burrows]
activityTimes: [night]
encounterFrequency: rare
sections:
  identification: >-
    Two thin yellow or whitish bars across the neck are the only markings on this slim, blue-grey to black snake. They
    are clear in the young but can be dull in old animals. The chin is pale, the belly grey and the body smooth, with 15
    scale rows. Its tail is longer and more tapering than a stiletto snake's. Where the collars are faint or hidden,
    assume that you are looking at the stiletto.


    Young garter snakes, which are dangerous too, carry pale bands down the whole body.
  habitat: >-
    Prefers places with high rainfall, in evergreen forest and moist woodland in eastern and north-eastern Zimbabwe and
    central Mozambique.
  behaviour: >-
    Stones, rotten wood and fallen leaves hide it during daylight. It forages after dark and has rarely been watched
    doing so.
  diet: >-
    Almost entirely centipedes, though one had swallowed a snail.
  reproduction: >-
    An egg-layer whose clutch size is poorly documented.
  venom: >-
    Minute rear fangs deliver a venom suited to its prey, with no known medical importance. Unless an expert has
    confirmed the species, a bite from a small black snake should be seen at a hospital.
range:
  - [[29.7, -17.7], [30.8, -17.0], [33.0, -16.5], [34.6, -16.4], [35.6, -17.4], [36.1, -18.3], [35.3, -19.4],
     [34.2, -20.3], [33.2, -21.0], [32.4, -20.8], [31.2, -20.0], [30.5, -19.2], [29.6, -18.8]]
