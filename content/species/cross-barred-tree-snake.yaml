commonName: Cross-barred Tree Snake
altNames: [Dwarsgestreepte slang]
scientificName: Dipsadoboa flavida
synonyms: [Dipsadoboa flavida broadleyi, Dipsadoboa aulica flavida, Chamaetortus aulicus flavidus]
family: Colubridae
taxonKey: null
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: A small back-fanged snake whose bite is not considered a danger to people.
keyFeatures:
  - Thin, yellowish body with many red-brown blotches or bars
  - Wide, mottled head with a dark streak through the eye
  - Big eyes with slit pupils
lengthMinCm: 20
lengthAvgCm: 40
lengthMaxCm: 63
headShapes: [distinct_triangular, slightly_distinct, blunt_rounded]
scaleTypes: [smooth]
habitats: [forest, coastal, savanna, wetland_aquatic]
colors: [yellow, brown, red_orange, cream]
patterns: [banded, blotched, spotted, speckled]
behaviors: [climbs]
activityTimes: [night]
encounterFrequency: rare
sections:
  identification: >-
    Yellower and usually smaller than the Marbled Tree Snake, with a closely spaced series of reddish-brown blotches
    that leave pale bars across the back. In the young every blotch stands apart, whereas in adults those on the rear of
    the body run together. The head is mottled yellow and brown, and a brown line passes through the eye to the corner
    of the jaw. The tongue is white-tipped, and the smooth scales form 17 rows.


    Vine snakes and young Boomslangs, both highly venomous, are also thin, mottled climbers.
  habitat: >-
    Lowland forest, thicket and waterside bamboo. There are isolated records from central Mozambique and from around
    Maputo Bay, so the map shows only where it might be found. It is better known in Malawi, Tanzania and Kenya.
  behaviour: >-
    It wedges itself into hollow stems or leaf bases for the day and clambers about low vegetation at night, often above
    pools where frogs call. It may strike when uncovered.
  diet: Reed frogs and other climbing frogs, along with geckos.
  reproduction: The few known clutches held 7–9 eggs. Newly hatched snakes are around 20 cm.
  venom: Almost nothing is known of the venom, but it is thought to have only slight effects on people.
range:
  - [[32.3, -25.7], [32.3, -26.7], [32.8, -26.9], [33.3, -26.6], [33.3, -25.6], [32.8, -25.4]]
  - [[34.4, -18.4], [34.2, -19.6], [34.6, -20.6], [34.7, -22.0], [34.9, -23.0], [35.9, -22.9], [35.7, -20.4], [36.8, -18.9],
    [35.6, -17.8]]
illustration:
  build: tree
  description: A thin, yellowish snake with many close-set red-brown blotches and a dark streak through its large eye.
  color: '#d0b474'
  belly: '#ece0b4'
  pose: doubleLoop
  body: { slenderness: 48, tail: 0.25, neckRadius: 0.56 }
  head: { shape: broad, size: 1.12, eyeSize: 1.25, iris: '#c8ac64' }
  scales: { rows: 17, gloss: 0.45 }
  layers:
    - { type: bands, color: '#945e38', count: 62, width: 0.6, taper: 0.55, across: [0, 0.78], irregularity: 0.4 }
    - { type: wash, color: '#945e38', along: [0.65, 1], fadeAlong: 0.3, across: [0, 0.45], opacity: 0.65 }
    - { type: scaleMarks, color: '#945e38', part: tip, density: 0.25, across: [0.6, 1], head: false }
  headMarks:
    - { type: cap, color: '#8a5230', x: [0.02, 1.05], y: [0, 0.55], density: 0.5 }
    - { type: lips, color: '#ece0b4', blur: 0.15 }
    - { type: line, color: '#6a3c22', points: [[0.1, 0.6], [0.4, 0.64], [0.95, 0.9]], width: 0.07 }
  images:
    - { view: body, caption: 'Close-set, red-brown blotches leave yellow bars across the back.' }
    - { view: head, caption: 'A brown streak runs through the big, slit-pupilled eye to the jaw.' }
    - { view: scales, caption: 'Smooth scales barred in yellow and red-brown, above a pale belly.' }
