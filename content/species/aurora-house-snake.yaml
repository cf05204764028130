commonName: Aurora House Snake
altNames: [Aurora Snake, Auroraslang]
scientificName: Lamprophis aurora
synonyms: []
family: Lamprophiidae
taxonKey: '29764'
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  Harmless to people and pets: it has no venom and very seldom tries to bite.
keyFeatures:
  - Thin orange or yellow stripe down the spine
  - Glossy olive-green body
  - Young are finely speckled with yellow and black
lengthMinCm: 20
lengthAvgCm: 45
lengthMaxCm: 90
headShapes: [slightly_distinct, indistinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping]
habitats: [grassland, fynbos, savanna, urban, rocky, coastal, wetland_aquatic, forest]
colors: [olive, green, yellow, red_orange, brown, black]
patterns: [striped, speckled, plain]
behaviors: []
activityTimes: [night, day]
encounterFrequency: uncommon
sections:
  identification: >-
    A single narrow orange or yellow line runs from the back of the head to the tail of this stocky, polished snake.
    Adults are olive-green, citrus green or olive-brown, with yellowish lower flanks and a whitish belly; the stripe may
    dull with age. Hatchlings look darker and sparkle, because each scale has a pale centre and a black edge, and their
    heads are dotted with black. Midbody scales are in 21–23 rows. Few exceed 60 cm, although up to 90 cm has been
    reported.
  habitat: >-
    Damp grassland, fynbos and moist savanna, often near streams or vleis. It occurs from Cape Town along the south
    coast to KwaZulu-Natal, and across the Free State and Highveld to Limpopo and western Eswatini. It still turns up in
    Gauteng gardens.
  behaviour: >-
    A secretive snake that rests under stones or inside old termite mounds. It hunts at night, but sometimes basks early
    or late in the day. Under threat it tends to curl up and hide its head.
  diet: >-
    It raids rodent nests for the young, and also constricts lizards and frogs.
  reproduction: >-
    Females lay 8–12 eggs in summer, and the young emerge at about 20 cm.
  venom: >-
    No venom. The venomous Spotted Harlequin Snake can also have an orange stripe along its back, and resembles a
    speckled young Aurora closely enough to make touching either unwise.
range:
  - [[30.6, -22.7], [31.0, -24.4], [31.4, -26.3], [31.0, -27.7], [32.0, -28.9], [30.4, -31.5], [28.2, -33.4],
     [25.8, -34.5], [22.0, -34.7], [20.0, -35.3], [18.0, -34.7], [17.9, -33.1], [19.2, -33.0], [20.3, -33.8],
     [22.0, -33.6], [22.4, -32.6], [23.3, -32.7], [24.0, -33.4], [25.3, -32.6], [26.6, -31.9], [25.6, -30.8],
     [23.9, -29.9], [23.8, -27.9], [25.7, -26.6], [26.9, -25.0], [28.8, -23.5]]
