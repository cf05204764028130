commonName: South-western Shovel-snout
altNames: [South-western African Shovel-snout]
scientificName: Prosymna frontalis
synonyms: []
family: Prosymnidae
taxonKey: null
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  The species has no venom, but the dangerous Coral Shield Cobra also has a dark collar and lives among the same rocks.
keyFeatures:
  - Broad black collar behind the head
  - Slim, light brown body with dark-edged scales
  - Flattened, angular snout
lengthMinCm: 14
lengthAvgCm: 27
lengthMaxCm: 44
headShapes: [hooked_snout, indistinct, blunt_rounded, slightly_distinct]
scaleTypes: [smooth, glossy_overlapping]
habitats: [arid_desert, rocky, savanna]
colors: [brown, yellow, red_orange, cream, grey, black]
patterns: [plain, speckled, banded, striped]
behaviors: [burrows, climbs]
activityTimes: [night]
encounterFrequency: uncommon
sections:
  identification: >-
    Longer, thinner and longer-tailed than most of its genus, it is straw to chestnut brown with a wide dark band over
    the neck. Dark scale margins create a stippled or faintly lined effect, and weaker crossbars sometimes follow the
    collar. There is often a dark mark on the forehead, and the underside is white. Hatchlings already wear the collar.
    The snout is chisel-like but not turned up. Young Coral Shield Cobras, which are dangerous, have stronger bands and
    a big, raised nose shield.
  habitat: >-
    Stony hills and escarpment country in the dry west, from the Kaokoveld through central and southern Namibia to
    Namaqualand and the Augrabies area.
  behaviour: >-
    It is more of a surface wanderer than a digger, investigating cracks and the spaces under rocks at night. Its
    daytime refuge is usually a stone lying on soil.
  diet: It raids the nests of small reptiles, probably mainly geckos.
  reproduction: Data are scant. One female laid three eggs, and hatchlings measure about 14 cm.
  venom: This snake is not venomous and makes no attempt to bite.
range:
  - [[12.1, -16.8], [12.3, -18.4], [13.4, -20.1], [15.1, -22.0], [15.6, -24.0], [16.0, -26.5], [16.3, -28.4], [17.6, -30.9],
    [18.8, -31.0], [19.2, -30.0], [20.9, -29.6], [20.9, -28.1], [19.5, -26.7], [19.4, -23.0], [19.9, -21.4], [19.2, -20.0],
    [17.2, -19.0], [15.2, -18.4], [13.6, -16.8]]
illustration:
  build: burrower
  description: A slim, light brown snake with dark-edged scales, a broad black collar and a flat, angular snout.
  color: '#bc9462'
  belly: '#ece6d8'
  pose: meander
  body: { slenderness: 37, tail: 0.17, neckRadius: 0.8 }
  head: { shape: shovel, snoutTilt: 0, eyeSize: 1.2 }
  scales: { rows: 15, gloss: 0.6 }
  layers:
    - { type: scaleMarks, color: '#5c4028', part: edge, size: 0.2, opacity: 0.5, across: [0, 0.85], head: false }
    - { type: bands, color: '#4a3424', count: 28, width: 0.2, along: [0.07, 0.25], fadeAlong: 0.15, across: [0, 0.55], opacity: 0.5 }
  headMarks:
    - { type: collar, color: '#4a3424', x: [0.27, 0.4], y: [0, 0.65] }
    - { type: lips, color: '#e8dec6', blur: 0.2 }
    - { type: collar, color: '#24201e', x: [1, 1.9], y: [0, 1.05] }
  images:
    - { view: body, caption: 'Slim and light brown, with a broad black collar.' }
    - { view: head, caption: 'The snout is chisel-like but not turned up. A dark mark crosses the forehead.' }
    - { view: scales, caption: 'Dark margins on the scales give a stippled look above the white belly.' }
