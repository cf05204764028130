commonName: Eastern Wolf Snake
altNames: [Bazaruto Wolf Snake]
scientificName: Lycophidion semiannule
synonyms: []
family: Lamprophiidae
taxonKey: null
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  It has no venom and can only prick the skin, but dangerous snakes on the same coast are also small and dark.
keyFeatures:
  - Small, dark grey to purplish-black snake
  - Pale border around the flat snout
  - Sometimes has dark bars across the back
lengthMinCm: null
lengthAvgCm: 20
lengthMaxCm: 34
headShapes: [indistinct, slightly_distinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping]
habitats: [coastal, savanna, grassland, forest]
colors: [black, grey, brown, cream]
patterns: [plain, speckled, banded]
behaviors: [burrows]
activityTimes: [night]
encounterFrequency: rare
sections:
  identification: >-
    A diminutive wolf snake, dark grey to purplish black with light stippling and a pale band edging the snout. The
    specimen from which it was named had dark half-rings across the back, but others are unbarred. So few have been
    collected that the variation, and the appearance of the young, are still unclear. The scales are smooth and the
    pupils vertical.
  habitat: >-
    Known within the region from sandy coastal savanna and thicket in southern Mozambique, on the Bazaruto Archipelago
    and near Inhambane. Older records from Zululand belong to the Pygmy Wolf Snake.
  behaviour: >-
    Apart from being nocturnal and living at ground level, it is a mystery. There is too little information even to
    judge whether it is threatened.
  diet: >-
    No meals have been documented. Small skinks are the likeliest prey.
  reproduction: >-
    It is an egg-layer, but no clutch has been described.
  venom: >-
    Like all wolf snakes, it is non-venomous. A small dark snake on this coast could just as well be a stiletto snake or
    a young garter snake, both of which are dangerous.
range:
  - [[35.0, -21.3], [35.8, -21.3], [35.8, -22.2], [35.0, -22.2]]
  - [[35.0, -23.4], [35.8, -23.4], [35.8, -24.2], [35.0, -24.2]]
