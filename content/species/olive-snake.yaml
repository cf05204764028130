commonName: Olive Snake
altNames: [Olive House Snake, Black House Snake, Olive Ground Snake, Olyfhuisslang]
scientificName: Elaiophis inornatus
synonyms: [Lycodonomorphus inornatus, Lamprophis inornatus]
family: Lamprophiidae
taxonKey: '29758'
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  Its bite carries no venom, but dark individuals are easily confused with dangerous snakes such as the Natal Black
  Snake.
keyFeatures:
  - Plain olive-green to almost black, with no markings
  - Smooth, satiny scales
  - Small eyes and no pale lines on the head
lengthMinCm: 19
lengthAvgCm: 60
lengthMaxCm: 130
headShapes: [slightly_distinct, indistinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping]
habitats: [grassland, fynbos, forest, coastal, urban, savanna, wetland_aquatic]
colors: [olive, green, black, brown, grey]
patterns: [plain]
behaviors: []
activityTimes: [night]
encounterFrequency: uncommon
sections:
  identification: >-
    A fairly solid snake of one even colour, which may be light olive, deep olive-green, brownish or nearly black. The
    underside is a paler grey-green, lightest on the chin and throat. There are no stripes on the head and no pattern at
    any age; hatchlings are simply small, dark copies of the adult. The eyes are rather small, and the smooth scales
    usually number 23 rows at midbody.
  habitat: >-
    It needs a cool, moist climate, and lives in fynbos, grassland and forest margins from Cape Town along the southern
    and eastern coastal belt, then inland through KwaZulu-Natal and Eswatini to the highlands of Mpumalanga, Gauteng and
    Limpopo. Well-watered gardens suit it.
  behaviour: >-
    This slow-moving ground dweller lies up under logs, stones or building rubble and forages after dark. It is placid
    as a rule, though it can bite when pinned down.
  diet: >-
    A strong constrictor of rodents and lizards that also eats other snakes, and sometimes birds or bats.
  reproduction: >-
    Between 5 and 15 eggs are laid in summer. Hatchlings measure 19–24 cm.
  venom: >-
    There is no venom. The risk lies in misidentification, because the Natal Black Snake, stiletto snakes and a dark
    Rinkhals or cobra can all look much the same by torchlight.
range:
  - [[29.2, -22.7], [30.7, -22.7], [31.2, -24.4], [31.5, -26.4], [31.4, -27.8], [32.2, -29.0], [30.4, -31.5],
     [28.2, -33.4], [25.8, -34.5], [22.0, -34.7], [20.0, -35.3], [18.0, -34.7], [17.7, -33.2], [18.4, -32.5],
     [19.3, -32.6], [20.4, -33.5], [23.5, -33.7], [25.4, -33.1], [27.0, -32.4], [28.6, -31.3], [29.1, -29.6],
     [29.3, -27.8], [29.6, -26.4], [28.0, -26.5], [27.4, -25.0], [28.3, -23.8]]
illustration:
  build: moderate
  pose: spiral
  description: A solid, plain olive-green snake with satiny scales and a small eye.
  color: '#5c5836'
  belly: '#a8a78e'
  body: { slenderness: 28, neckRadius: 0.74, tail: 0.16 }
  head: { shape: house, eyeSize: 0.78, width: 0.96, iris: '#54482c' }
  scales: { rows: 23, gloss: 0.55 }
  layers:
    - { type: wash, color: '#4a472c', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
    - { type: scaleMarks, color: '#36341f', part: edge, size: 0.15, opacity: 0.35, head: false }
  headMarks:
    - { type: throat, color: '#c4c6a8', x: [0, 1.4], y: [1.02, 1.5], blur: 0.2, opacity: 0.8 }
  forms:
    black:
      pose: meander
      description: A solid, plain, olive-black snake with satiny scales.
      color: '#2e2f28'
      layers:
        - { type: wash, color: '#232420', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
  images:
    - { view: body, caption: 'One even shade of olive from head to tail, without any markings.' }
    - { view: head, caption: 'A rather small eye, and no pale lines on the head.' }
    - { view: body, form: black, caption: 'Some are almost black, and are easily confused with dangerous snakes.' }
    - { view: scales, caption: 'Satiny olive scales shade into a grey-green belly.' }
