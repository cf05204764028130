commonName: Green Water Snake
altNames: [South-eastern Green Snake, Groenwaterslang]
scientificName: Philothamnus hoplogaster
synonyms: [Chlorophis hoplogaster]
family: Colubridae
taxonKey: '29084'
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  Has no venom, but a young Green Mamba or a green Boomslang can look much the same.
keyFeatures:
  - Small, slim and emerald green, with a white or yellow belly
  - Rounded snout and large, dark eyes
  - Sometimes a few black bars behind the head
  - Usually in or beside water
lengthMinCm: 15
lengthAvgCm: 55
lengthMaxCm: 96
headShapes: [slightly_distinct, blunt_rounded, indistinct]
scaleTypes: [smooth, glossy_overlapping]
habitats: [wetland_aquatic, savanna, grassland, forest, coastal, urban, fynbos]
colors: [green, olive, yellow, cream, black]
patterns: [plain, spotted, banded]
behaviors: [swims, climbs]
activityTimes: [day]
encounterFrequency: common
sections:
  identification: >-
    Most are an even emerald green above, though some lean to olive or turquoise, particularly just before shedding. The
    underside is white, bluish white or yellow. Juveniles, and some adults, have a short run of black bars or paired
    spots on the neck. The head is small and round-snouted, with a big dark eye, and the 15 rows of scales are smooth.
    Unlike its tree-living relatives it has no ridges under the tail.


    Few exceed 70 cm. Size alone is no guarantee, because a young Green Mamba is just as slim; the mamba has a longer,
    flat-sided head. A green Boomslang has rough scales.
  habitat: >-
    Reed beds, vleis, farm dams and stream banks in the better-watered east, from the Eastern Cape through
    KwaZulu-Natal, Eswatini and the northern provinces to Zimbabwe and Mozambique, and up the Zambezi to the Chobe area.
    Garden ponds and swimming pools attract it.
  behaviour: >-
    This lively daytime hunter is an excellent swimmer, crossing open water with its head up and diving when chased. It
    also threads its way through sedges and low shrubs, where it sleeps at night and is almost invisible among the
    leaves. It depends on speed for protection, does not normally swell its throat, and rarely bites.
  diet: >-
    Frogs are caught both on the bank and in the water, then carried ashore or swallowed on the spot. Tadpoles, small
    fish and lizards are also eaten, and the young reportedly take grasshoppers.
  reproduction: >-
    Three to eight elongated eggs are hidden in damp, rotting vegetation in early summer. Roughly two months later they
    yield hatchlings of 15–20 cm.
  venom: >-
    There is no venom, and a nip barely marks the skin. Green snakes are difficult to separate in a quick glimpse,
    however, so let a hospital assess any bite from one you cannot name with certainty.
range:
  - [[23.7, -17.2], [24.0, -18.3], [26.2, -18.9], [27.1, -20.2], [27.4, -21.7], [29.3, -22.6], [28.6, -23.6], [26.8, -24.5],
    [26.6, -26.4], [28.3, -27.5], [29.0, -28.6], [28.6, -30.6], [27.6, -31.9], [25.4, -33.0], [24.2, -33.8], [24.3, -34.5],
    [26.0, -34.4], [28.4, -33.3], [31.7, -30.0], [33.1, -28.5], [33.7, -25.8], [36.0, -24.7], [36.0, -21.0], [37.0, -18.6],
    [34.0, -15.3], [29.6, -15.0], [26.0, -17.0]]
illustration:
  build: tree
  description: A small, slim, plain emerald snake with a white belly, a rounded snout and large, dark eyes.
  color: '#489e4c'
  belly: '#e6ead8'
  pose: meander
  body: { slenderness: 46, tail: 0.29, neckRadius: 0.68 }
  head: { size: 0.92, eyeSize: 0.86, height: 0.88, width: 0.9, iris: '#40341e' }
  scales: { rows: 15, gloss: 0.6 }
  layers:
    - { type: wash, color: '#368644', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
    - { type: scaleMarks, color: '#1f5a34', part: edge, size: 0.14, opacity: 0.35, head: false }
  headMarks:
    - { type: lips, color: '#e6ead8', y: [0.86, 1.5], blur: 0.15 }
  forms:
    barred:
      description: A small emerald snake with a short run of black bars behind its head.
      pose: serpentine
      layers:
        - { type: wash, color: '#368644', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
        - { type: bands, color: '#1c221c', count: 55, width: 0.3, stagger: 0.2, along: [0.005, 0.17], across: [0, 0.55] }
  images:
    - { view: body, caption: 'Small, slim and an even emerald green.' }
    - { view: head, caption: 'A rounded snout, a big, dark eye and a white chin.' }
    - { view: body, form: barred, caption: 'The young, and some adults, have a short run of black bars on the neck.' }
    - { view: scales, caption: 'Smooth green scales above a white belly, which in some is yellow.' }
