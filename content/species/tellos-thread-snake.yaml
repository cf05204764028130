commonName: Tello's Thread Snake
altNames: [Tello's Worm Snake]
scientificName: Leptotyphlops telloi
synonyms: []
family: Leptotyphlopidae
taxonKey: '32454'
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  A rare, non-venomous burrower that should be left alone, as young stiletto snakes in the same hills look similar.
keyFeatures:
  - Thread-like black body
  - Small white patches on the head
  - Known only from the Lebombo Mountains
lengthMinCm: null
lengthAvgCm: 13
lengthMaxCm: 18
headShapes: [indistinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping, granular]
habitats: [savanna, rocky, grassland]
colors: [black, brown, grey, cream]
patterns: [plain]
behaviors: [burrows]
activityTimes: [day, night]
encounterFrequency: rare
sections:
  identification: >-
    White patches about the head relieve the black of this very small snake, though they are hard to make out from a
    distance. Otherwise it has the usual build of its family, with a cord-like body in 14 scale rows, a blunt snout and
    vestigial eyes. Too few have been examined to say how the colour varies or whether the young differ.
  habitat: >-
    Restricted to thornveld on the Lebombo Mountains, along the border between Eswatini and southern Mozambique. It is
    rated Near Threatened.
  behaviour: >-
    What little is known indicates a life spent in shallow, stony soil and under rocks. Its daily and seasonal rhythms
    have not been studied.
  diet: >-
    Tiny invertebrates, probably gathered in the galleries of ants or termites.
  reproduction: >-
    It is reported to lay eggs, in unknown numbers.
  venom: >-
    The species has no venom. Pale marks near the mouth are no guarantee, because Bibron's Stiletto Snake may have white
    lips, and its bite requires hospital treatment.
range:
  - [[31.7, -25.6], [32.2, -25.5], [32.4, -26.0], [32.4, -26.8], [32.3, -27.5], [31.9, -27.7], [31.6, -27.3],
     [31.5, -26.7], [31.5, -26.0]]
illustration:
  build: thread
  description: A very small, thread-like black snake with small white patches on its head.
  color: '#2b2828'
  belly: '#3e3a38'
  pose: loop
  seed: 28
  body: { slenderness: 56, tail: 0.075 }
  head: { eyeSize: 0.9 }
  layers:
    - { type: wash, color: '#201d1d', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.5 }
    - { type: scaleMarks, color: '#68645f', part: edge, size: 0.13, opacity: 0.5 }
  headMarks:
    - { type: spot, color: '#7c746c', at: [0.35, 0.62], size: 0.12, blur: 1, opacity: 0.6 }
    - type: polygon
      color: '#ddd6c6'
      points: [[0.1, 0.8], [0.24, 0.76], [0.42, 0.9], [0.62, 0.78], [0.8, 0.95], [0.7, 1.25], [0.15, 1.25]]
      blur: 0.3
    - { type: spot, color: '#ddd6c6', at: [0.7, 0.42], size: 0.11, blur: 0.3 }
  images:
    - { view: body, caption: 'A black thread, relieved only by small white patches at the head.' }
    - { view: head, caption: 'White patches on the head set it apart from other black thread snakes.' }
    - { view: scales, caption: 'Behind the head it is plain black, with equal scales all round.' }
