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
illustration:
  build: moderate
  pose: meander
  seed: 3
  description: A small, blackish-olive snake with a clear yellow upper lip and an orange-yellow belly.
  color: '#443e28'
  belly: '#e4a63c'
  body: { slenderness: 29, neckRadius: 0.74, tail: 0.17 }
  head: { shape: colubrid, width: 0.92, eyeSize: 0.9, iris: '#54422a' }
  scales: { rows: 19, gloss: 0.75 }
  layers:
    - { type: wash, color: '#322e1e', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
    - { type: wash, color: '#e4a63c', across: [0.92, 1.3], fadeAcross: 0.06 }
    - { type: speckles, color: '#8a6a34', across: [1.02, 1.3], density: 0.12, opacity: 0.5, head: false }
    - { type: stripe, color: '#3a3628', at: 1.3, width: 0.1, along: [0.83, 1] }
  headMarks:
    - { type: throat, color: '#e4cc88', x: [0, 1.1], y: [1, 1.5], blur: 0.15 }
    - { type: lips, color: '#ecca4c', x: [0, 0.98], y: [0.79, 1] }
  images:
    - { view: body, caption: 'Small and plain blackish olive, with a bright yellow lip.' }
    - { view: head, caption: 'A clean yellow stripe runs along the upper lip, below a round pupil.' }
    - { view: scales, caption: 'The dark back ends at an orange-yellow, faintly spotted belly.' }
