commonName: Olive Marsh Snake
altNames: []
scientificName: Natriciteres olivacea
synonyms: [Natriciteres olivacea olivacea, Natrix olivacea]
family: Colubridae
taxonKey: '29359'
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: A small, placid waterside snake without venom.
keyFeatures:
  - Small olive, grey or blackish snake found near water
  - Often a broad dark or maroon band down the back
  - Pale lips with thin black bars
  - Yellow or orange belly with dark edges
lengthMinCm: null
lengthAvgCm: 32
lengthMaxCm: 60
headShapes: [slightly_distinct, indistinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping]
habitats: [wetland_aquatic, savanna, forest, grassland, coastal]
colors: [olive, brown, grey, black, green, yellow, red_orange, cream]
patterns: [striped, plain, speckled]
behaviors: [swims]
activityTimes: [day, night]
encounterFrequency: uncommon
sections:
  identification: >-
    The ground colour may be olive, brown, grey or blue-black. Most individuals, young and old, have a darker, sometimes
    maroon, band along the spine, often edged with minute white dots. The lip scales are yellowish with black seams, and
    the middle of the belly is yellow or orange. It has round pupils and smooth scales, normally in 19 rows. Dark ones
    can be confused with a stiletto snake, which has tiny eyes and unbarred lips.
  habitat: >-
    Vleis, pans and stream banks in tropical savanna, from the Okavango across Zimbabwe to the Mozambican plain, barely
    reaching north-eastern South Africa.
  behaviour: >-
    Mainly a daytime forager, it swims well and hides under logs or stones near the waterline. If a predator seizes its
    tail it spins until the tail snaps off. The lost part never regrows, and many adults end in a stump.
  diet: Frogs, tadpoles and little fish, as well as winged termites when they swarm.
  reproduction: Around six eggs, and no more than 11, are laid early in summer.
  venom: It is not venomous and hardly ever tries to bite.
range:
  - [[20.6, -17.3], [20.7, -19.2], [22.6, -20.4], [24.2, -20.3], [25.8, -19.6], [27.4, -20.7], [28.8, -22.0], [29.8, -23.6],
    [31.0, -24.9], [32.2, -26.0], [33.2, -26.1], [36.0, -24.7], [36.0, -21.0], [37.0, -18.6], [34.0, -15.3], [29.6, -15.0],
    [26.0, -17.0]]
illustration:
  build: moderate
  description: A small olive snake with a broad maroon band down its back, barred lips and a yellow belly.
  color: '#726a48'
  belly: '#e0bc4c'
  pose: meander
  body: { slenderness: 27, tail: 0.24, neckRadius: 0.75 }
  head: { size: 0.95, eyeSize: 1.1, iris: '#7a5428' }
  scales: { rows: 19, gloss: 0.6 }
  layers:
    - { type: stripe, color: '#54352a', width: 0.54, irregularity: 0.05 }
    - { type: scaleMarks, color: '#e8e2d2', part: tip, size: 0.2, density: 0.7, across: [0.23, 0.34], head: false }
    - { type: wash, color: '#62644a', across: [0.85, 1.07], fadeAcross: 0.03, head: false }
  headMarks:
    - { type: cap, color: '#54492f', blur: 0.3, opacity: 0.8 }
    - { type: lips, color: '#e4d698', y: [0.8, 1.5] }
    - { type: sutures, color: '#24201e', y: [0.78, 0.97], size: 0.17 }
  images:
    - { view: body, caption: 'Olive, often with a broad maroon band down the back.' }
    - { view: head, caption: 'Yellowish lip scales with black seams, and a round pupil.' }
    - { view: scales, caption: 'Minute white dots edge the band. The yellow belly has dark margins.' }
