commonName: Brown Water Snake
altNames: [Common Brown Water Snake, Common Water Snake, Bruin waterslang]
scientificName: Lycodonomorphus rufulus
synonyms: [Lycodonomorphus mlanjensis, Lycodonomorphus rufulus mlanjensis]
family: Lamprophiidae
taxonKey: '29536'
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  An inoffensive snake that has no venom and rarely even attempts to bite.
keyFeatures:
  - Plain, glossy olive-brown to blackish back
  - Pink or yellowish belly showing along the sides
  - Pale, unspotted upper lip
  - Usually near water after dark
lengthMinCm: 15
lengthAvgCm: 50
lengthMaxCm: 97
headShapes: [slightly_distinct, indistinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping]
habitats: [wetland_aquatic, grassland, fynbos, forest, savanna, coastal, urban]
colors: [brown, olive, black, grey, pink, yellow, cream]
patterns: [plain]
behaviors: [swims]
activityTimes: [night, day]
encounterFrequency: common
sections:
  identification: >-
    Slender and shiny, with a small head and a fairly long tail. The upper side is a uniform olive, light brown,
    chocolate or blackish brown, and the underside a lovely pearly pink, peach or pale yellow that reaches up onto the
    lips and lowest scale rows. The head has no pale lines through the eye, which rules out the Brown House Snake.
    Pupils are elliptical, and the smooth scales lie in 19 rows at midbody. Juveniles are unpatterned too, and often
    darker than adults.


    The population of Zimbabwe's eastern highlands is now often assigned to *Lycodonomorphus mlanjensis*, the Mulanje
    Water Snake, which this account includes.
  habitat: >-
    Rivers, vleis, dams and garden ponds throughout the wetter south and east, from the Cape Peninsula through the
    Eastern Cape, Lesotho, the Free State and KwaZulu-Natal to the Highveld, Eswatini and Limpopo. A separate population
    lives in eastern Zimbabwe and neighbouring Mozambique.
  behaviour: >-
    By day it lies beneath a log, stone or mat of vegetation close to the bank. It becomes active at nightfall, or under
    heavy cloud, and is an excellent swimmer. Rainy nights draw it away from the water, and it is then found on lawns
    and roads or trapped in swimming pools. When uncovered it tries to escape and may smear its attacker with musk.
  diet: >-
    Mostly frogs, which it overpowers with surprisingly strong coils. It also catches tadpoles and small fish, and
    occasionally a gecko or rodent.
  reproduction: >-
    In midsummer the female lays 6–23 eggs in a damp, sheltered spot. The hatchlings, 15–22 cm long, appear roughly two
    months later.
  venom: >-
    Although feared in some areas, it is entirely without venom. Being in water does not make a snake harmless, however:
    cobras and the Rinkhals swim well, and a dark water snake on land can resemble a stiletto snake or the Natal Black
    Snake.
range:
  - [[28.8, -22.7], [30.8, -22.6], [31.7, -24.4], [33.1, -25.4], [33.3, -26.8], [32.9, -28.6], [31.6, -29.9],
     [30.4, -31.5], [28.2, -33.4], [25.8, -34.5], [22.0, -34.7], [20.0, -35.3], [18.0, -34.7], [17.6, -33.0],
     [18.6, -32.0], [19.7, -32.1], [20.6, -32.9], [24.4, -32.7], [25.2, -31.8], [25.5, -30.3], [24.4, -28.6],
     [25.2, -27.2], [25.6, -24.9], [27.4, -23.9]]
  - [[31.2, -17.2], [33.2, -17.1], [34.2, -18.0], [34.1, -19.4], [32.8, -20.8], [31.3, -20.7], [29.9, -19.7],
     [30.0, -18.2]]
illustration:
  build: moderate
  pose: figureEight
  seed: 4
  description: A slender, glossy, plain olive-brown snake with pale lips and a pink belly.
  color: '#665030'
  belly: '#ecc4a4'
  body: { slenderness: 38, neckRadius: 0.68, tail: 0.22 }
  head: { shape: house, width: 0.9, size: 0.97, eyeSize: 0.98, iris: '#7a5c36' }
  scales: { rows: 19, gloss: 0.88, iridescence: 0.1 }
  layers:
    - { type: wash, color: '#4c3c24', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.7 }
    - { type: wash, color: '#e8c2a0', across: [0.72, 1.3], fadeAcross: 0.12 }
  headMarks:
    - { type: lips, color: '#ecd2b4', blur: 0.1 }
  images:
    - { view: body, caption: 'Plain, glossy brown, with the pinkish belly showing along the sides.' }
    - { view: head, caption: 'A pale, unspotted lip and an elliptical pupil, with no lines through the eye.' }
    - { view: scales, caption: 'Pearly pink reaches up from the belly onto the lowest rows of scales.' }
