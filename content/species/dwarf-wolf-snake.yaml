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
