commonName: Eastern Bark Snake
altNames: [Mopane Snake]
scientificName: Hemirhagerrhis nototaenia
synonyms: [Hemirhagerrhis nototaenia nototaenia]
family: Psammophiidae
taxonKey: null
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: >-
  Its very mild venom is not known to have harmed anyone, but the deadly vine snakes are also grey and twig-like.
keyFeatures:
  - Small, thin and grey like tree bark
  - Dark stripe or zigzag down the back
  - Tail tip often orange or pinkish
  - Usually on a trunk or branch
lengthMinCm: null
lengthAvgCm: 30
lengthMaxCm: 50
headShapes: [slightly_distinct, blunt_rounded]
scaleTypes: [smooth]
habitats: [savanna, forest]
colors: [grey, brown, black, red_orange, pink, cream, yellow]
patterns: [striped, chevron, spotted, blotched, speckled, banded]
behaviors: [climbs]
activityTimes: [day]
encounterFrequency: uncommon
sections:
  identification: >-
    Ash grey or grey-brown, with a dark band along the spine. Black spots touch the band on either side, making a zigzag
    where they alternate and little crossbars where they face each other. The flattened head is dark on top, with a
    streak through the eye. Towards its tip the tail often turns orange, yellowish or salmon. The belly is mottled grey
    and dirty white, and the young share the adult pattern. Scales are smooth, in 17 midbody rows.
  habitat: >-
    Hot savanna, above all mopane woodland, in Zimbabwe, Mozambique, northern and eastern Botswana and the Caprivi, and
    south through Limpopo and the Lowveld towards Zululand.
  behaviour: >-
    It spends most of its life in trees, creeping over rough trunks by day and retiring under loose bark. Since it
    freezes when approached, it is easily overlooked, and is sometimes carried into camp with firewood.
  diet: >-
    Day geckos and small skinks, which it may swallow while hanging head down. Gecko eggs and small frogs are eaten at
    times.
  reproduction: >-
    The female lays 2–8 elongated eggs, occasionally ten.
  venom: >-
    Back-fanged, but of no medical importance. A grey, twig-like snake in a tree could instead be a vine snake or a
    young Boomslang, both highly venomous, so do not reach towards it.
range:
  - [[21.1, -17.6], [24.5, -17.1], [26.8, -17.5], [28.4, -16.0], [30.2, -15.2], [33.4, -15.2], [35.5, -17.0],
     [36.8, -18.8], [35.4, -20.4], [36.0, -22.0], [35.8, -24.7], [33.4, -26.0], [32.8, -28.3], [31.6, -28.4],
     [30.7, -26.8], [30.2, -25.2], [29.3, -24.1], [28.0, -25.3], [27.1, -24.7], [27.0, -22.3], [25.0, -21.2],
     [22.6, -20.3], [21.2, -19.3]]
illustration:
  build: whip
  pose: serpentine
  description: A small, thin, bark-grey snake with a dark zigzag band down its back and an orange tail tip.
  color: '#aca290'
  belly: '#c4beb2'
  body: { slenderness: 44, tail: 0.25, neckRadius: 0.68 }
  head: { shape: colubrid, height: 0.85, eyeSize: 1.12, iris: '#9c7a48' }
  scales: { rows: 17, gloss: 0.15 }
  layers:
    - { type: mottle, color: '#b4aca0', density: 0.4, size: 0.4, opacity: 0.6 }
    - { type: stipple, color: '#484038', density: 0.25, across: [0, 1.3], opacity: 0.7 }
    - { type: stripe, color: '#4c3e32', at: 0, width: 0.32 }
    - { type: blotches, color: '#26201c', count: 54, at: 0.21, width: 0.26, length: 0.5, stagger: 0.5 }
    - { type: stripe, color: '#625850', at: 0.68, width: 0.1, opacity: 0.6 }
    - { type: mottle, color: '#6c665e', across: [1, 1.3], density: 0.45, size: 0.25 }
    - { type: wash, color: '#d88a4c', along: [0.88, 1], fadeAlong: 0.12, across: [0, 1.3], opacity: 0.92 }
  headMarks:
    - { type: cap, color: '#483e36', x: [0.05, 1.3], y: [0, 0.36], blur: 0.06 }
    - { type: line, color: '#302822', points: [[0.08, 0.6], [0.35, 0.62], [0.65, 0.68], [1.4, 0.68]], width: 0.07, blur: 0.05 }
    - { type: lips, color: '#ccc6b8', density: 0.8 }
  images:
    - { view: body, caption: 'Bark grey, with a dark, jagged band down the back and an orange tail tip.' }
    - { view: head, caption: 'The flat head is dark on top, with a streak through the eye.' }
    - { view: scales, caption: 'Black spots touch the dark band on the spine. The belly is mottled grey.' }
