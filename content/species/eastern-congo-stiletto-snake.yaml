commonName: Eastern Congo Stiletto Snake
altNames: [Eastern Congo Burrowing Asp, Congo Stiletto Snake]
scientificName: Atractaspis congica
synonyms: [Atractaspis congica orientalis]
family: Atractaspididae
taxonKey: '116499'
inReducedEdition: false
dangerLevel: dangerous
venomType: cytotoxic
dangerSummary: >-
  Stabs anyone who holds it; expect severe pain, swelling and tissue damage, and go to hospital, as no antivenom is
  known to cover it.
keyFeatures:
  - Evenly black or purple-brown, with a polished shine
  - Rounded snout, minute eyes and no neck
  - Stubby tail with a sharp tip
lengthMinCm: null
lengthAvgCm: 35
lengthMaxCm: 63
headShapes: [indistinct, slightly_distinct, blunt_rounded, pointed_snout]
scaleTypes: [smooth, glossy_overlapping]
habitats: [savanna, forest]
colors: [black, brown, grey]
patterns: [plain]
behaviors: [burrows]
activityTimes: [night]
encounterFrequency: rare
sections:
  identification: >-
    A polished, cylindrical snake, black or deep purple-brown both above and below, with no markings at any age. The
    snout is rounded, the eyes are minute, and the head runs into the body without narrowing. A small spike finishes the
    short tail. Most adults measure 30–40 cm and have 19–21 rows of smooth scales at midbody.


    Separating it from Bibron's stiletto snake, which lives in the same area, means examining the scales under the tail,
    a job for a museum. It also passes easily for a common purple-glossed snake or a dark blind snake. That mistake is
    how people come to be bitten.
  habitat: >-
    This is a Central African snake of moist savanna and woodland, widespread in Angola, Zambia and the southern Congo
    basin. It only just enters the region, in the eastern part of Namibia's Zambezi Region (the Caprivi Strip), where
    there are very few records.
  behaviour: >-
    Little has been observed locally. It spends the day in holes or beneath logs and debris, and is most likely to cross
    open ground after dark in the rainy season. Its fangs work sideways, from a closed mouth, which lets it kill in a
    tunnel too narrow for a strike. The same movement reaches any hand that takes hold of it, wherever the snake is
    gripped. Let it go on its way, and wear shoes and carry a torch on wet nights.
  diet: >-
    Rodents are the best-recorded prey, particularly the young in underground nests. Burrowing reptiles are probably
    eaten too.
  reproduction: >-
    A clutch holds 3–6 eggs. Little else is on record about its breeding in the region.
  venom: >-
    Few bites have been described. Judging by its relatives, the venom attacks the tissue around the puncture, bringing
    fierce pain, swelling and a risk of lasting damage to a finger or toe. No antivenom is known to cover it. Even a
    scratch from one fang needs a hospital, so start the journey without waiting for symptoms.
range:
  - [[23.0, -17.3], [23.8, -17.1], [24.8, -17.1], [25.4, -17.5], [25.4, -18.0], [24.8, -18.3], [24.1, -18.4],
     [23.5, -18.5], [23.1, -18.2], [22.9, -17.8]]
illustration:
  build: burrower
  description: A polished, evenly black snake with a rounded snout, minute eyes and a stubby, sharp-tipped tail.
  color: '#2c282a'
  belly: '#363133'
  pose: loop
  seed: 2
  body: { slenderness: 32, tail: 0.055, neckRadius: 0.88 }
  head: { iris: '#3a302c', height: 1.02, eyeSize: 0.8 }
  scales: { rows: 19, gloss: 1, iridescence: 0.15 }
  layers:
    - { type: wash, color: '#221f21', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
    - { type: scaleMarks, color: '#625c60', part: edge, size: 0.1, opacity: 0.4 }
  headMarks:
    - { type: sutures, color: '#6a6466', x: [0, 0.9], y: [0, 1.5], size: 0.14, opacity: 0.35 }
  images:
    - { view: body, caption: 'An evenly black cylinder with a spike on its stubby tail. Do not touch it.' }
    - { view: arched, caption: 'Stiletto snakes arch the neck and point the snout at the ground before they stab.' }
    - { view: head, caption: 'The snout is rounded, the eye is minute, and the head never narrows to a neck.' }
    - { view: scales, caption: 'Polished and unmarked, and as dark below as above.' }
