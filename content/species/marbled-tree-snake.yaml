commonName: Marbled Tree Snake
altNames: [Marbled Cat-eyed Tree Snake]
scientificName: Dipsadoboa aulica
synonyms: [Chamaetortus aulicus, Chamaetortus aulicus aulicus, Dipsadoboa aulica aulica]
family: Colubridae
taxonKey: null
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: Bites readily if touched, but the venom is too mild to cause more than local discomfort.
keyFeatures:
  - Broad head finely marbled with white
  - Large eyes with vertical pupils
  - Slender brown body with narrow pale crossbars
  - White tongue
lengthMinCm: 18
lengthAvgCm: 50
lengthMaxCm: 85
headShapes: [distinct_triangular, slightly_distinct, blunt_rounded]
scaleTypes: [smooth]
habitats: [forest, savanna, wetland_aquatic, coastal, urban]
colors: [brown, red_orange, cream, grey]
patterns: [banded, speckled, spotted, blotched, plain]
behaviors: [climbs]
activityTimes: [night]
encounterFrequency: uncommon
sections:
  identification: >-
    A lightly built snake with a flat, wide head, bulging cat-like eyes and a white tongue. White marbling covers the
    crown. Juveniles are red-brown with many crisp, dark-edged whitish bars; these break up with age until an old snake
    is light brown with pale flecks. The underside is creamy, and the smooth scales are in 17 rows. Its head shape can
    bring an adder to mind, but no local adder is so thin.
  habitat: >-
    Tall riverside forest and lowland thicket in Zululand, Eswatini, the Lowveld, south-eastern Zimbabwe and Mozambique.
    It sometimes moves into the thatched roofs of camps.
  behaviour: >-
    Hidden in a tree hollow or behind bark until dusk, it then works its way along branches and reeds. Under threat it
    lifts its forebody into open loops and jabs quickly.
  diet: Geckos and reed or tree frogs are preferred; toads, skinks and small mice are also eaten.
  reproduction: >-
    Clutches of 3–12 eggs, usually 7–9, are laid in midsummer, and hatchlings are about 18 cm long.
  venom: >-
    Small rear fangs deliver a venom that works on frogs and lizards. No serious effects on people have been reported.
range:
  - [[32.8, -18.0], [32.0, -19.2], [30.4, -19.8], [30.2, -21.6], [30.5, -22.8], [29.5, -23.7], [29.6, -24.8], [30.7, -25.7],
    [31.3, -26.9], [31.6, -29.0], [32.6, -29.0], [33.3, -27.4], [33.7, -25.8], [36.0, -24.7], [36.0, -21.5], [35.7, -19.0],
    [34.8, -17.9]]
illustration:
  build: tree
  description: A slender red-brown snake with narrow, pale crossbars and a broad head marbled with white.
  color: '#9c704a'
  belly: '#e8dcc2'
  pose: loop
  body: { slenderness: 44, tail: 0.23, neckRadius: 0.58 }
  head: { shape: broad, size: 1.12, eyeSize: 1.22, iris: '#b8a070' }
  scales: { rows: 17, gloss: 0.45 }
  layers:
    - { type: wash, color: '#80502f', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
    - { type: bands, color: '#e8dec8', count: 48, width: 0.2, along: [0, 0.8], fadeAlong: 0.3, irregularity: 0.45, outline: '#4e3020', outlineWidth: 0.5 }
    - { type: scaleMarks, color: '#e8dec8', part: tip, size: 0.16, density: 0.15, head: false }
  headMarks:
    - { type: cap, color: '#ece4d2', x: [0.02, 1.05], density: 0.33, opacity: 0.8, blur: 0.2 }
    - { type: lips, color: '#e8dcc2', blur: 0.15 }
    - { type: sutures, color: '#80502f', y: [0.78, 0.97], size: 0.15, opacity: 0.7 }
  images:
    - { view: body, caption: 'Slender and brown, with narrow, pale crossbars that break up with age.' }
    - { view: head, caption: 'A bulging, cat-like eye in a wide, flat head.' }
    - { view: headTop, caption: 'Fine white marbling covers the crown.' }
    - { view: scales, caption: 'Smooth scales with whitish bars and flecks, and a creamy belly.' }
