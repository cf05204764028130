commonName: Natal Purple-glossed Snake
altNames: [KwaZulu-Natal Purple-glossed Snake]
scientificName: Amblyodipsas concolor
synonyms: [Choristocalamus concolor, Calamelaps concolor]
family: Atractaspididae
taxonKey: '26496'
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: >-
  Not known to cause serious harm, but almost identical to the dangerous stiletto snake and Natal Black Snake, so never
  pick it up.
keyFeatures:
  - Plain dark brown or black with a violet sheen
  - Small, blunt head with very small eyes
  - Short tail on a smooth, rounded body
lengthMinCm: 18
lengthAvgCm: 45
lengthMaxCm: 85
headShapes: [indistinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping]
habitats: [forest, grassland, savanna, coastal, urban]
colors: [black, brown, grey]
patterns: [plain]
behaviors: [burrows]
activityTimes: [day, night]
encounterFrequency: rare
sections:
  identification: >-
    In good light a violet bloom plays over this otherwise featureless dark brown or black snake. The underside may be a
    little paler, and the young are no different in colour. It has a small head, very small eyes and 17 rows of smooth
    scales at midbody. Two dangerous snakes, Bibron's Stiletto Snake and the Natal Black Snake, share its range and its
    appearance.
  habitat: >-
    Moist forest and adjoining grassland with rich soil, from the Wild Coast through KwaZulu-Natal and Eswatini to the
    escarpment of Mpumalanga and Limpopo.
  behaviour: >-
    A sluggish animal that tunnels just beneath the leaf mould. Most finds are made by someone digging or shifting a
    log.
  diet: >-
    Other small snakes and burrowing skinks.
  reproduction: >-
    Unusually, both egg-laying and live birth have been reported, with 10–12 eggs or young at a time. Hatchlings average
    about 18 cm.
  venom: >-
    It has rear fangs and an unstudied venom that is thought to be mild. Since nobody can rule out its dangerous doubles
    at a glance, go to hospital after any bite from a snake like this.
range:
  - [[28.7, -23.1], [30.2, -22.9], [31.0, -23.8], [31.3, -25.1], [32.0, -26.2], [32.1, -27.5], [32.8, -28.3],
     [31.6, -29.8], [30.7, -31.1], [29.2, -32.6], [28.5, -32.3], [28.7, -31.5], [29.9, -30.5], [30.2, -29.3],
     [30.6, -27.8], [30.0, -26.5], [29.2, -25.5], [28.2, -24.8], [28.1, -23.8]]
illustration:
  build: burrower
  description: A plain, dark brown snake with a violet sheen, a small, blunt head and a short tail.
  color: '#3c302e'
  belly: '#605552'
  pose: loop
  seed: 3
  body: { slenderness: 34, tail: 0.1, tailTip: blunt, neckRadius: 0.8 }
  head: { iris: '#4a3c38', height: 1.08, eyeSize: 1.05 }
  scales: { rows: 17, gloss: 0.95, iridescence: 0.8 }
  layers:
    - { type: wash, color: '#2c2327', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
    - { type: scaleMarks, color: '#6c5e68', part: edge, size: 0.12, opacity: 0.4 }
  headMarks:
    - { type: lips, color: '#6a5658', opacity: 0.5, blur: 1 }
  images:
    - { view: body, caption: 'Plain and dark with a violet bloom. Two dangerous snakes look just like it.' }
    - { view: head, caption: 'A small, blunt head with a very small eye.' }
    - { view: scales, caption: 'Violet plays over the smooth scales, and the belly is a little paler.' }
