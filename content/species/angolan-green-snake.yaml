commonName: Angolan Green Snake
altNames: [Western Green Snake, Angola Green Snake]
scientificName: Philothamnus angolensis
synonyms: [Chlorophis angolensis]
family: Colubridae
taxonKey: null
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: Its bite carries no venom, but it looks and displays enough like a Boomslang to deserve plenty of room.
keyFeatures:
  - Bright green, with black skin showing between the scales
  - Small bluish-white flecks on the forebody
  - Pale green or yellow-green belly
lengthMinCm: 22
lengthAvgCm: 80
lengthMaxCm: 120
headShapes: [slightly_distinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping]
habitats: [wetland_aquatic, forest, savanna, coastal]
colors: [green, olive, yellow, black]
patterns: [plain, speckled, spotted]
behaviors: [climbs, swims, inflates_neck]
activityTimes: [day]
encounterFrequency: uncommon
sections:
  identification: >-
    Sturdier than the other harmless green snakes, it is emerald to olive green with a lighter green underside. Many
    scales hide a bluish-white spot, which flashes against the black skin when the body stretches, and there may be a
    few dark marks on the neck. The young are coloured alike. The scales are smooth, in 15 rows.


    A Boomslang has keeled scales, and a Green Mamba a longer head with relatively smaller eyes, but neither difference
    is dependable on a snake half hidden in leaves.
  habitat: >-
    Reeds and overhanging trees along rivers and lakes in northern Namibia, the Okavango, Zimbabwe and Mozambique, south
    to the Zululand coast. An outlying population lives in central Namibia.
  behaviour: >-
    It basks and hunts on branches above the water by day, dropping in and swimming off when startled. If escape is cut
    off, it distends its neck and snaps.
  diet: Chiefly frogs, with lizards and the nestlings of reed-bed birds as well.
  reproduction: >-
    Clutches usually number 4–8 but can reach 16 or so, and several females may share a heap of decaying plants.
    Hatchlings are 22–26 cm.
  venom: Non-venomous. If there is any doubt about which green snake has bitten someone, go to hospital.
range:
  - [[12.6, -16.8], [13.1, -18.3], [16.0, -18.4], [18.2, -18.3], [21.0, -18.9], [22.6, -20.4], [24.1, -20.2], [25.0, -18.9],
    [26.8, -19.9], [27.5, -21.8], [28.6, -22.9], [30.8, -23.6], [31.7, -25.0], [31.9, -27.0], [31.1, -28.6], [31.3, -29.7],
    [32.9, -28.7], [33.6, -25.8], [34.2, -24.9], [33.2, -22.6], [34.0, -20.9], [35.3, -20.0], [36.6, -18.6], [34.0, -15.3],
    [29.6, -15.0], [26.0, -17.0], [19.0, -16.8]]
  - [[15.8, -20.6], [15.2, -21.6], [16.3, -22.9], [17.3, -22.9], [17.4, -21.3], [16.5, -20.6]]
illustration:
  build: tree
  description: A fairly sturdy emerald snake with black skin between its scales and bluish-white flecks on its forebody.
  color: '#4a9440'
  belly: '#b4d078'
  pose: loop
  body: { slenderness: 44, tail: 0.29 }
  head: { eyeSize: 0.8, height: 0.86, width: 0.92, iris: '#7a6430' }
  scales: { rows: 15, gloss: 0.55, gap: 0.3, skin: '#141a14' }
  layers:
    - { type: wash, color: '#387a38', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
    - { type: scaleMarks, color: '#141a14', part: edge, size: 0.14, opacity: 0.65, head: false }
    - { type: scaleMarks, color: '#bfe0e0', part: base, size: 0.26, density: 0.35, along: [0.01, 0.55], fadeAlong: 0.2, across: [0, 0.85] }
  headMarks:
    - { type: lips, color: '#b4d078', blur: 0.3 }
  images:
    - { view: body, caption: 'Emerald green, with small, bluish-white flecks on the forebody.' }
    - { view: head, caption: 'A round pupil and light green lips. A green Boomslang is easily confused with it.' }
    - { view: scales, caption: 'Black skin shows between smooth scales. The belly is light green.' }
