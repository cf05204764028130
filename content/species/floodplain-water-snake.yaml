commonName: Floodplain Water Snake
altNames: []
scientificName: Lycodonomorphus obscuriventris
synonyms: [Lycodonomorphus whytii obscuriventris]
family: Lamprophiidae
taxonKey: null
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  A small frog-eater without venom; a nip from it causes no illness.
keyFeatures:
  - Dark olive to blackish back
  - Clear yellow stripe along the upper lip
  - Orange-yellow underside
  - Keeps to the muddy edges of lowland pans
lengthMinCm: 13
lengthAvgCm: 35
lengthMaxCm: 66
headShapes: [indistinct, slightly_distinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping]
habitats: [wetland_aquatic, savanna, coastal, grassland]
colors: [olive, black, brown, grey, yellow, red_orange]
patterns: [plain]
behaviors: [swims]
activityTimes: [night, day]
encounterFrequency: rare
sections:
  identification: >-
    This small water snake is plain dark olive to almost black above. Its best mark is the yellow upper lip, which
    contrasts with the dark head. The underside is orange-yellow, at times faintly spotted, with a dark line beneath the
    tail. Hatchlings are similarly dark-backed. The pupils are round and the scales smooth, in 19 midbody rows.
  habitat: >-
    Seasonal pans, marshes and river floodplains in hot lowlands. Records come from central Mozambique, south-eastern
    Zimbabwe, the Kruger National Park, eastern Eswatini and northern KwaZulu-Natal.
  behaviour: >-
    It searches the wet mud and sedges within a few steps of the water, sometimes in the late afternoon but mainly after
    sunset. How it passes the dry season is poorly known.
  diet: >-
    Frogs, among them puddle frogs, kassinas and young bullfrogs.
  reproduction: >-
    Up to eight eggs have been recorded. Young from one clutch measured about 14–16 cm.
  venom: >-
    No venom is produced. From above it can pass for a stiletto snake, which also moves about on wet nights and must
    never be touched.
range:
  - [[34.5, -17.0], [35.5, -17.1], [36.7, -18.8], [35.3, -20.2], [35.1, -21.3], [33.0, -21.5], [31.3, -21.4],
     [31.3, -20.3], [32.8, -19.8], [33.9, -18.9]]
  - [[31.2, -23.1], [31.9, -23.1], [32.2, -25.0], [32.5, -26.4], [32.5, -27.7], [31.7, -27.6], [31.3, -26.2],
     [31.1, -24.4]]
