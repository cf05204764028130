commonName: Dwarf Beaked Snake
altNames: [Western Beaked Snake, Dwerghaakneusslang]
scientificName: Dipsina multimaculata
synonyms: [Rhamphiophis multimaculatus]
family: Psammophiidae
taxonKey: '30402'
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: >-
  Its weak venom is meant for lizards and causes little or no reaction in people, but it closely mimics the Horned
  Adder.
keyFeatures:
  - Short, pointed, slightly hooked snout
  - Dark V on the back of the neck
  - Small sandy or pinkish body with rows of dark blotches
lengthMinCm: 11
lengthAvgCm: 30
lengthMaxCm: 50
headShapes: [hooked_snout, pointed_snout, slightly_distinct, distinct_triangular]
scaleTypes: [smooth]
habitats: [arid_desert, rocky, savanna, coastal]
colors: [brown, grey, cream, pink, red_orange, yellow]
patterns: [spotted, blotched, banded]
behaviors: [hisses, burrows]
activityTimes: [day]
encounterFrequency: uncommon
sections:
  identification: >-
    The ground colour tends to match the local soil, and may be buff, grey, pinkish or reddish brown. Three to five rows
    of dark, sometimes pale-centred spots run down the body, and those on the back can merge into short crossbars. A
    dark V marks the nape and a streak passes through the large, round-pupilled eye. The snout ends in a small beak.
    Hatchlings are patterned in the same way. Unlike an adder, it has smooth scales, of which there are 17 rows.
  habitat: >-
    Sandy and stony flats and dry riverbeds in the Karoo, Namaqualand and the southern Kalahari, and north through the
    western half of Namibia.
  behaviour: >-
    It waits in ambush by day at the foot of a bush or beside a stone, sometimes partly buried in loose sand. When
    threatened it pulls itself into a tight coil and hisses, doing a convincing impression of a small adder.
  diet: >-
    Small lizards, especially sand lizards and geckos.
  reproduction: >-
    Just 2–4 eggs are laid, and the young are a mere 11–13 cm on hatching.
  venom: >-
    The rear fangs are tiny and no serious bite is known. Real dwarf adders, which need hospital treatment when they
    bite, are fatter, with rough scales and slit pupils. Assume that a coiled, hissing, blotched snake is one of them.
range:
  - [[12.6, -16.9], [14.1, -17.4], [14.6, -19.2], [16.4, -20.8], [18.6, -22.6], [21.0, -24.0], [23.2, -25.0],
     [23.9, -26.3], [25.6, -26.8], [25.4, -28.1], [22.9, -28.7], [23.0, -29.8], [25.9, -30.8], [25.9, -31.8],
     [23.3, -32.4], [22.2, -33.7], [19.9, -34.0], [19.2, -32.5], [17.7, -31.4], [16.3, -29.2], [15.3, -28.2],
     [14.5, -26.5], [14.3, -24.0], [13.9, -22.1], [12.9, -19.6]]
illustration:
  build: whip
  pose: hairpin
  description: A small, pinkish-buff snake with rows of dark blotches, a dark V on its nape and a short beak.
  color: '#c4a684'
  belly: '#eadfca'
  body: { slenderness: 31, tail: 0.14, neckRadius: 0.7 }
  head: { shape: beaked, size: 1.02, height: 0.92, snoutTilt: -0.3, iris: '#a0703c' }
  scales: { rows: 17, gloss: 0.25 }
  layers:
    - { type: wash, color: '#b89874', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.5 }
    - { type: wash, color: '#eadfca', across: [0.84, 1.3], fadeAcross: 0.2 }
    - { type: blotches, color: '#8c6846', count: 34, at: 0.15, width: 0.34, length: 0.42, stagger: 0.12, outline: '#543a28', along: [0.035, 1], irregularity: 0.15 }
    - { type: blotches, color: '#6c4c34', count: 34, at: 0.6, width: 0.22, length: 0.32, offset: 0.5, along: [0.03, 1], irregularity: 0.15 }
  headMarks:
    - { type: lips, color: '#eadfca', blur: 0.15 }
    - { type: line, color: '#543826', points: [[0.08, 0.6], [0.35, 0.62], [0.65, 0.68], [0.95, 0.85]], width: 0.07, blur: 0.05 }
    - { type: polygon, color: '#543826', points: [[0.62, 0], [1.15, 0.62], [1.36, 0.54], [0.88, 0]] }
    - { type: spot, color: '#7c583c', at: [0.5, 0.22], size: 0.09, opacity: 0.8 }
  images:
    - { view: body, caption: 'Small and sandy, with rows of dark blotches and a V on the neck.' }
    - { view: head, caption: 'A small, pointed beak, and a dark streak through the large, round-pupilled eye.' }
    - { view: headTop, caption: 'The dark V on the nape points towards the snout.' }
    - { view: scales, caption: 'Pale-centred blotches on smooth scales, unlike the rough scales of an adder.' }
