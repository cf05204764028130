commonName: Coral Shield Cobra
altNames: [Cape Coral Snake, Coral Snake, Kunene Shield Cobra, Angolan Coral Snake, Kaapse Koraalslang]
scientificName: Aspidelaps lubricus
synonyms: [Aspidelaps lubricus lubricus, Aspidelaps lubricus cowlesi, Aspidelaps lubricus infuscatus]
family: Elapidae
taxonKey: null
inReducedEdition: false
dangerLevel: dangerous
venomType: neurotoxic
dangerSummary: >-
  Its nerve venom can paralyse breathing and has killed a child; any bite is an emergency that needs a hospital.
keyFeatures:
  - Orange or coral with black bands; duller in Namibia
  - Large shield-like scale on the nose
  - Black stripe through the eye, or an all-dark head
  - Rears up and spreads a narrow hood
lengthMinCm: 17
lengthAvgCm: 40
lengthMaxCm: 80
headShapes: [indistinct, slightly_distinct, blunt_rounded, hooked_snout]
scaleTypes: [smooth, glossy_overlapping]
habitats: [arid_desert, rocky, fynbos, savanna, grassland, coastal]
colors: [red_orange, black, pink, cream, yellow, grey, brown]
patterns: [banded, plain]
behaviors: [spreads_hood, hisses, burrows, inflates_neck]
activityTimes: [night]
encounterFrequency: uncommon
sections:
  identification: >-
    A short, solid snake with an enlarged scale capping the snout. The southern form is orange to coral red, with black
    bands that circle the body, a black bar through the eyes and a chevron on the nape. It rarely reaches 60 cm.


    In central and northern Namibia the subspecies *cowlesi* grows larger and is dirty white, pinkish or grey-brown,
    with faint bands or none and often a black head; in the far north-west the head may be pale. The young of both are
    clearly banded. Scales are smooth, in 19 rows in the south and usually 21–23 in the north. Tiger snakes look similar
    but have a broad head on a thin neck.
  habitat: >-
    Rocky outcrops and stony or sandy veld in the dry west, from the Western and Eastern Cape through the Karoo, the
    southern Free State and Namaqualand, and up the length of Namibia.
  behaviour: >-
    By day it stays underground or beneath rocks. It emerges at night, especially after rain, and many are run over.
    Confronted, it lifts its forebody, flattens a slim hood and strikes repeatedly with explosive hisses.
  diet: >-
    It roots out lizards with its reinforced snout, and eats small snakes and rodents too.
  reproduction: >-
    The 3–11 eggs are laid in summer and produce hatchlings of 17–18 cm.
  venom: >-
    The venom is poorly studied but acts on the nerves. Some bites have had little effect, while others have led to
    drooping eyelids, weakness and difficulty in breathing. The death of a child bitten by the Namibian form has been
    confirmed, and there are older reports of others. No antivenom is known to cover it. Survival in a severe case
    depends on breathing support, so reach a hospital quickly.
range:
  - [[11.9, -16.8], [13.8, -16.9], [15.3, -17.7], [17.4, -17.9], [18.6, -18.8], [19.5, -20.7], [19.5, -22.8],
     [19.0, -24.2], [19.1, -26.6], [20.2, -27.7], [22.5, -28.0], [23.5, -28.7], [25.4, -28.9], [26.9, -29.6],
     [27.4, -31.3], [27.4, -32.9], [26.7, -33.7], [25.8, -34.3], [23.0, -33.95], [21.3, -34.1], [20.0, -34.5],
     [18.7, -34.1], [18.0, -33.6], [17.4, -32.8], [17.6, -31.7], [16.1, -29.0], [14.7, -27.0], [14.2, -24.4],
     [14.3, -22.4], [14.0, -20.6], [12.6, -19.1], [11.9, -18.0]]
illustration:
  build: stout
  pose: meander
  description: A short, coral-orange snake with black bands, a black bar through its eyes and a large shield on its nose.
  color: '#d4673a'
  belly: '#e8d4b0'
  body: { slenderness: 25, neckRadius: 0.8, hood: 1.8 }
  head: { shape: shieldNose, size: 0.94, iris: '#2c2018' }
  scales: { gloss: 0.6 }
  layers:
    - { type: wash, color: '#e3a674', across: [0.7, 0.95], fadeAcross: 0.3, opacity: 0.7 }
    - { type: scaleMarks, part: edge, color: '#a84626', size: 0.2, opacity: 0.4, head: false }
    - { type: bands, color: '#211c1b', count: 27, width: 0.34, taper: 0.75, along: [0.08, 1], across: [0, 1.3], irregularity: 0.2 }
  headMarks:
    - { type: lips, color: '#ead2ac', blur: 0.3 }
    - { type: line, color: '#211c1b', points: [[0.33, 0], [0.35, 0.6], [0.39, 1.05]], width: 0.12 }
    - { type: line, color: '#211c1b', points: [[0.6, 0], [0.85, 0.55], [0.98, 0.95]], width: 0.15 }
    - { type: collar, color: '#211c1b', x: [1.4, 2.05], y: [0, 1.5], slant: 0.15 }
  forms:
    namibian:
      description: A stout, dirty pinkish-grey snake with faint bands and a black head.
      color: '#b5a08c'
      belly: '#e0d6c4'
      pose: hairpin
      scales: { rows: 21 }
      layers:
        - { type: scaleMarks, part: edge, color: '#7a6656', size: 0.25, opacity: 0.6 }
        - { type: bands, color: '#62503f', count: 27, width: 0.3, along: [0.08, 1], opacity: 0.55 }
      headMarks:
        - { type: cap, color: '#24201e', x: [0, 1.9], y: [0, 1.5], blur: 0.2 }
  images:
    - { view: body, caption: 'The southern form is orange to coral red, ringed with black.' }
    - { view: hood, caption: 'It rears with a narrow hood, showing black bands across a pale throat.' }
    - { view: head, caption: 'A large shield caps the snout, and a black bar runs through the eye.' }
    - { view: body, form: namibian, caption: 'In central and northern Namibia it is drab and faintly banded, often with a black head.' }
    - { view: scales, caption: 'Smooth, shiny scales. The black bands go right round the body.' }
