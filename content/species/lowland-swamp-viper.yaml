commonName: Lowland Swamp Viper
altNames: [Floodplain Viper, Lowland Viper, Eyebrow Viper]
scientificName: Proatheris superciliaris
synonyms: [Atheris superciliaris, Vipera superciliaris, Bitis superciliaris]
family: Viperidae
taxonKey: '31007'
inReducedEdition: false
dangerLevel: dangerous
venomType: mixed
dangerSummary: >-
  Bites are rare but can be life-threatening, with severe swelling, blood disorders and kidney failure; get to hospital
  fast.
keyFeatures:
  - Grey-brown viper with three rows of blackish blotches
  - Broken yellowish line along each side
  - Long head marked with dark chevrons
lengthMinCm: 13
lengthAvgCm: 40
lengthMaxCm: 65
headShapes: [distinct_triangular, slightly_distinct, blunt_rounded]
scaleTypes: [keeled, rough]
habitats: [wetland_aquatic, grassland, savanna, coastal]
colors: [grey, brown, black, yellow, cream, red_orange, olive]
patterns: [blotched, spotted, banded, striped, chevron]
behaviors: [hisses, inflates_neck]
activityTimes: [day, night]
encounterFrequency: rare
sections:
  identification: >-
    A moderately stout viper with a rather long head and one large scale, like an eyebrow, above each eye. It is
    grey-brown, sometimes with a reddish tinge. Blackish blotches run down the middle of the back and along both flanks,
    and between the rows short yellowish dashes make a broken line. Three dark chevrons cross the head.


    The belly is off-white with black marks, and the tail is yellow or orange underneath. Newborns look much the same.
    Females outgrow males, and most adults are 25–45 cm long. The strongly keeled scales are set in 27–29 rows.
  habitat: >-
    Marshes, floodplains and seasonally wet grassland in central Mozambique, from the lower Zambezi to the country
    around Beira. Outside the region it follows the Shire River to Lake Malawi and southern Tanzania.
  behaviour: >-
    It lives in rodent burrows and suns itself at the entrance, setting out to hunt as the light fades. It stays on the
    ground, where thick grass makes it hard to see, so closed boots and a torch are worth having on a floodplain after
    sunset. If molested it draws into tight coils, hisses and strikes quickly.
  diet: >-
    Reed frogs and other small amphibians are its main prey, supplemented by young rodents and lizards.
  reproduction: >-
    Early in the rainy season the female delivers 3–16 live young, which range from 13 to 21 cm.
  venom: >-
    Do not judge this snake by its size. The few documented bites, mostly to keepers, caused great pain, swelling and
    blistering, and some led to the breakdown of blood cells, clotting problems and failing kidneys. No antivenom is
    known to cover it. A victim needs urgent transfer to a hospital that can test the blood and support the kidneys.
range:
  - [[34.4, -17.0], [35.2, -16.8], [36.0, -17.7], [36.9, -18.7], [36.0, -19.4], [35.3, -20.1], [35.3, -20.8],
     [34.5, -21.0], [33.8, -20.7], [33.7, -19.8], [34.1, -19.0], [34.5, -18.3]]
illustration:
  build: dwarfAdder
  pose: crescent
  description: A grey-brown viper with three rows of blackish blotches, a broken yellowish line on each side and a chevroned head.
  color: '#8b7d6a'
  belly: '#dcd6c6'
  body: { slenderness: 19, tail: 0.14 }
  head: { width: 0.82, size: 1.12, iris: '#ab9868' }
  scales: { rows: 28, keel: 1 }
  layers:
    - { type: speckles, color: '#9a7c60', density: 0.2 }
    - { type: blotches, color: '#2a231f', count: 30, width: 0.52, length: 0.56 }
    - { type: blotches, shape: rectangle, color: '#2f2722', count: 30, at: 0.6, width: 0.32, length: 0.48 }
    - { type: blotches, shape: rectangle, color: '#e2cf8c', count: 30, at: 0.35, width: 0.11, length: 0.64, irregularity: 0.15 }
    - { type: mottle, color: '#2f2a26', across: [1, 1.3], density: 0.25, size: 0.3, head: false }
    - { type: wash, color: '#dc9c38', along: [0.86, 1], across: [0.8, 1.3], fadeAcross: 0.1 }
  headMarks:
    - { type: cap, color: '#a5957a', y: [0, 1.05], x: [0, 1] }
    - { type: line, color: '#2a231f', points: [[0.08, 0], [0.2, 0.5], [0.2, 1.1]], width: 0.07 }
    - { type: line, color: '#2a231f', points: [[0.28, 0], [0.42, 0.5], [0.68, 1.05]], width: 0.09 }
    - { type: line, color: '#2a231f', points: [[0.58, 0], [0.82, 0.4], [1, 0.7]], width: 0.12 }
    - { type: line, color: '#2a231f', points: [[0.35, 0.78], [0.38, 1.1]], width: 0.06 }
  images:
    - { view: body, caption: 'Yellowish dashes make a broken line between the rows of blackish blotches.' }
    - { view: headTop, caption: 'Three dark chevrons cross the rather long head.' }
    - { view: head, caption: 'Black bars run down the pale face, past an eye with a slit pupil.' }
    - { view: scales, caption: 'Strongly keeled scales, and an off-white belly marked with black.' }
