commonName: Green Mamba
altNames: [Eastern Green Mamba, Groenmamba]
scientificName: Dendroaspis angusticeps
synonyms: []
family: Elapidae
taxonKey: null
inReducedEdition: true
dangerLevel: dangerous
venomType: neurotoxic
dangerSummary: >-
  A bite can paralyse the breathing muscles and kill within hours; it needs emergency hospital treatment.
keyFeatures:
  - Long, slender and plain emerald green
  - Narrow, coffin-shaped head with a fairly small eye
  - Pale green belly, with no black markings
  - In trees near the east coast or in lowland forest
lengthMinCm: 30
lengthAvgCm: 170
lengthMaxCm: 250
headShapes: [slightly_distinct, blunt_rounded, indistinct]
scaleTypes: [smooth, glossy_overlapping]
habitats: [forest, coastal, savanna, urban]
colors: [green, yellow, olive]
patterns: [plain, speckled]
behaviors: [climbs, hisses]
activityTimes: [day]
encounterFrequency: uncommon
sections:
  identification: >-
    A large tree snake of clear, even green, sometimes with a scattering of single yellow scales, and light green or
    yellow-green below. The head is long and flat-sided, the eye is modest in size and the mouth is pale inside.
    Hatchlings are bluish green or yellowish green, and adults turn dull before shedding. The smooth scales are usually
    in 19 rows.


    A green Boomslang has a short head with enormous eyes. The harmless green snakes are smaller and thinner, but a
    young mamba is so like them that no green snake should be approached.
  habitat: >-
    In South Africa it keeps to coastal forest and dense bush from Pondoland through KwaZulu-Natal, seldom far from the
    sea, and lives in leafy suburbs within that strip. It continues up the Mozambican lowlands to the forests of
    Zimbabwe's eastern border. Mango, citrus and cashew trees also attract it.
  behaviour: >-
    It spends nearly all its time in the canopy, hunting and basking by day and sleeping on a branch or in a hollow at
    night. Now and then it descends to drink or cross a gap. Far less nervous than the Black Mamba, it slips away
    through the leaves and rarely gapes, but it bites if trapped.
  diet: >-
    Birds and their nestlings, tree-living rodents and bats. The young also catch chameleons and other lizards.
  reproduction: >-
    Males compete by twining together and pushing each other down. In summer 6–17 eggs are hidden in a hollow tree or
    rotting vegetation, and the young emerge at 30–45 cm.
  venom: >-
    The venom disrupts the nerves and, unlike the Black Mamba's, often causes considerable swelling as well. Dizziness
    and nausea may progress to trouble with swallowing and breathing. Bites are infrequent but potentially fatal.
    Polyvalent antivenom is made to cover this mamba, and the patient must be taken to hospital immediately.
range:
  - [[32.6, -18.1], [33.3, -17.6], [34.3, -18.0], [35.5, -17.9], [36.8, -18.7], [35.5, -20.1], [36.0, -22.0],
     [36.0, -24.5], [33.5, -25.9], [33.0, -28.4], [31.4, -30.3], [30.0, -31.9], [29.0, -32.6], [28.6, -32.2],
     [29.3, -31.2], [29.9, -30.5], [30.5, -29.6], [31.3, -28.6], [31.8, -27.6], [31.9, -26.4], [32.3, -25.2],
     [33.6, -24.7], [34.6, -24.1], [34.7, -22.6], [34.2, -21.8], [32.9, -21.7], [32.4, -20.6], [32.55, -19.3]]
illustration:
  build: mamba
  pose: pile
  description: A long, slender, plain emerald-green snake with a narrow, flat-sided head and a pale green belly.
  color: '#529c3a'
  belly: '#b9d474'
  body: { slenderness: 46, tail: 0.23 }
  head: { iris: '#6c7030', width: 0.94, mouth: '#e2d0c8' }
  scales: { rows: 19, gloss: 0.45, oblique: 0.6 }
  layers:
    - { type: wash, color: '#3c8a3c', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
    - { type: speckles, color: '#6cb044', density: 0.2, opacity: 0.6, head: false }
    - { type: speckles, color: '#c9cc48', density: 0.015, head: false }
  headMarks:
    - { type: lips, color: '#b4d06c', blur: 0.4 }
  images:
    - { view: body, caption: 'Long, slender and an even emerald green, with no black markings.' }
    - { view: head, caption: 'A long, coffin-shaped head. The eye is far smaller than that of a Boomslang.' }
    - { view: gape, caption: 'The mouth is pale inside, unlike that of the Black Mamba.' }
    - { view: scales, caption: 'Smooth green scales, the odd one yellow, and a light green belly.' }
