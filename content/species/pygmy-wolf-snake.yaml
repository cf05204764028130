commonName: Pygmy Wolf Snake
altNames: [Pigmeewolfslang]
scientificName: Lycophidion pygmaeum
synonyms: []
family: Lamprophiidae
taxonKey: null
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  Non-venomous and unlikely to bite; the danger is in confusing it with a stiletto snake.
keyFeatures:
  - Broad white band around the snout
  - Very small, dark purplish-brown to black body
  - Flattened head
lengthMinCm: 12
lengthAvgCm: 20
lengthMaxCm: 30
headShapes: [indistinct, slightly_distinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping]
habitats: [forest, coastal, grassland, savanna]
colors: [black, brown, grey, cream]
patterns: [plain, speckled]
behaviors: [burrows]
activityTimes: [night]
encounterFrequency: rare
sections:
  identification: >-
    The neat white border to the snout, running back towards the eyes, is the first thing to notice on this miniature
    snake. Otherwise it is blackish or purple-brown, with pale stippling on the smooth scales that lends a greyish
    bloom. The underside is dark and the tail short. Hatchlings are smaller versions of the adults.
  habitat: >-
    Restricted to the sandy coastal plain of northern KwaZulu-Natal and the southern tip of Mozambique, in lowland
    forest, grassland and sometimes pine plantations. Loss of this habitat has led to its listing as Near Threatened.
  behaviour: >-
    It hides in grass tussocks, under logs or among fallen leaves, and hunts on or just below the surface once it is
    dark. It was described as a separate species in 1996.
  diet: >-
    Mainly dwarf burrowing skinks of the genus *Scelotes*.
  reproduction: >-
    Three or four eggs are laid, and the young hatch at about 12 cm.
  venom: >-
    It has no venom at all. Stiletto snakes are common in Zululand and lack the white snout band, but that is too fine a
    detail to trust with your fingers.
range:
  - [[32.2, -26.1], [33.2, -26.1], [33.1, -27.5], [32.7, -28.5], [32.1, -28.4], [31.9, -27.4], [31.9, -26.7]]
