commonName: Rhombic Night Adder
altNames: [Common Night Adder, Night Adder, Gewone Nagadder, Unomofuthwana]
scientificName: Causus rhombeatus
synonyms: []
family: Viperidae
taxonKey: '30820'
inReducedEdition: true
dangerLevel: dangerous
venomType: cytotoxic
dangerSummary: >-
  Bites cause severe pain and swelling, and one from a large snake could endanger a small child; every bite needs a
  hospital.
keyFeatures:
  - One bold, dark V on the head, pointing forwards
  - Dark, pale-edged diamonds along the back
  - Fairly stout, with a rounded snout and a short tail
lengthMinCm: 13
lengthAvgCm: 50
lengthMaxCm: 95
headShapes: [slightly_distinct, blunt_rounded, distinct_triangular, indistinct]
scaleTypes: [smooth, keeled]
habitats: [grassland, savanna, wetland_aquatic, urban, forest, fynbos, coastal]
colors: [brown, grey, olive, pink, black, cream]
patterns: [chevron, blotched, spotted, banded, plain]
behaviors: [hisses, inflates_neck, spreads_hood, swims, climbs]
activityTimes: [day, night]
encounterFrequency: common
sections:
  identification: >-
    The best mark is a solid, dark V on top of the head, with its point between the eyes. The body is grey, olive, tan
    or pinkish brown, with a chain of dark rhombic patches, usually outlined in white. In some individuals, mainly in
    the north, the markings are weak or missing. The young are crisply patterned.


    It is slimmer and narrower-headed than other adders, with round pupils and velvety, faintly keeled scales in 17–21
    rows. The harmless Rhombic Egg-eater mimics it, but is thinner, has slit pupils and carries its main V on the neck.
    Never move closer to settle the question.
  habitat: >-
    Damp places in the wetter south and east: vleis, stream banks, grassland, forest edges and watered gardens. It
    occurs from about Swellendam through the Eastern Cape, KwaZulu-Natal and the Highveld to Zimbabwe and Mozambique,
    and west to the Okavango.
  behaviour: >-
    Despite its name it is frequently on the move during the day. It hides in compost heaps, rubble and old termite
    mounds, and is mild-mannered until provoked. Then it coils, swells, hisses and lashes out hard. It may also glide
    off with its neck spread like a small cobra's. It swims, and sometimes follows frogs up into vegetation.
  diet: >-
    Toads and frogs, tracked largely by smell, are almost its only food. Juveniles also eat tadpoles.
  reproduction: >-
    A clutch holds 7–26 eggs or so, and a female can lay more than once in a season. The young hatch at 13–16 cm.
  venom: >-
    Often underestimated, the venom produces acute pain and swelling that can spread well up the limb. Deaths are not
    expected in adults, but a big snake could put a young child in danger, and small dogs are sometimes killed. There is
    no antivenom for it. All bites need a hospital, where the symptoms can be treated and the swelling monitored.
range:
  - [[19.9, -17.4], [23.5, -17.1], [25.2, -17.2], [27.0, -17.0], [28.6, -15.3], [31.0, -15.0], [33.8, -15.4],
     [35.6, -17.0], [37.0, -18.7], [35.5, -20.1], [36.0, -22.0], [36.0, -24.5], [33.5, -25.9], [33.0, -28.4],
     [31.4, -30.3], [28.1, -33.5], [25.9, -34.5], [22.5, -34.6], [20.3, -34.9], [20.0, -33.8], [22.4, -33.2],
     [24.8, -32.2], [25.2, -31.3], [23.7, -30.5], [23.6, -29.1], [26.0, -28.8], [26.7, -27.8], [25.5, -26.7],
     [25.8, -24.6], [27.2, -22.8], [28.1, -21.7], [26.8, -20.3], [25.4, -19.2], [23.5, -20.1], [20.1, -19.4]]
illustration:
  build: stout
  pose: hairpin
  seed: 2
  description: A stout, grey-brown snake with dark, pale-edged diamonds down its back and a dark V on its head.
  color: '#9c8870'
  belly: '#dcd4c2'
  body: { slenderness: 21, tail: 0.1 }
  head: { shape: nightAdder, iris: '#7a6240' }
  scales: { keel: 0.25, gloss: 0.2 }
  layers:
    - { type: blotches, shape: diamond, color: '#3e2f23', count: 23, width: 0.72, length: 0.76, along: [0.04, 1], outline: '#e6ddc6', outlineWidth: 0.6, irregularity: 0.2 }
    - { type: chevrons, color: '#4c3c2c', count: 23, width: 0.2, slant: -0.8, across: [0.5, 0.88], irregularity: 0.6, opacity: 0.85 }
  headMarks:
    - { type: polygon, color: '#2c2119', points: [[0.36, 0], [1.12, 0.56], [1.2, 0.34], [0.74, 0]], outline: '#d2c6aa', outlineWidth: 0.6 }
    - { type: line, color: '#4c3c2c', points: [[0.42, 0.65], [0.8, 0.92]], width: 0.045, opacity: 0.8 }
    - { type: sutures, color: '#4c3c2c', size: 0.15, opacity: 0.5, y: [0.8, 1] }
  forms:
    faint:
      description: A stout, olive snake with only weak diamonds and a dark V on its head.
      color: '#857a5a'
      pose: coil
      layers:
        - { type: blotches, shape: diamond, color: '#4a442c', count: 23, width: 0.66, length: 0.7, along: [0.04, 1], opacity: 0.6 }
        - { type: speckles, color: '#6e6446', density: 0.15 }
  images:
    - { view: body, caption: 'A row of dark, pale-edged diamonds runs down the back.' }
    - { view: headTop, caption: 'A single, bold V on the head points forward between the eyes.' }
    - { view: head, caption: 'A rounded snout, large head shields and a round pupil, unlike a Puff Adder.' }
    - { view: body, form: faint, caption: 'Some are olive with a weak pattern, mainly in the north.' }
    - { view: scales, caption: 'Velvety, faintly keeled scales and a pearly belly.' }
