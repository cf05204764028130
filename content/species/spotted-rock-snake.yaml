commonName: Spotted Rock Snake
altNames: [Spotted House Snake, Gespikkelde rotsslang]
scientificName: Alopecion guttatum
synonyms: [Lamprophis guttatus, Boaedon guttatus]
family: Lamprophiidae
taxonKey: '29757'
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  It has no venom and a bite is only a scratch, but small adders with similar blotches live among the same rocks.
keyFeatures:
  - Paired dark spots down the back, sometimes joined in a zigzag
  - Slender tan, pinkish or grey body
  - Flat head with large eyes
  - Shelters in narrow rock cracks
lengthMinCm: null
lengthAvgCm: 45
lengthMaxCm: 62
headShapes: [slightly_distinct, distinct_triangular, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping]
habitats: [rocky, grassland, fynbos, arid_desert, savanna, forest]
colors: [brown, grey, pink, cream, yellow, red_orange, black]
patterns: [spotted, blotched, chevron]
behaviors: [climbs, hisses]
activityTimes: [night]
encounterFrequency: uncommon
sections:
  identification: >-
    A slim snake with a broad, flattened head and large eyes with vertical pupils. The ground colour is tan, yellowish
    brown or pinkish grey, with a double row of dark brown spots that may alternate or run together as a zigzag. Snakes
    from the north-east carry bold, dark-edged blotches, while those of the dry west can be faintly marked, especially
    towards the tail. The belly is off-white to yellowish, and the young are spotted like their parents. The smooth
    scales lie in 21–25 rows at midbody.
  habitat: >-
    Broken rock in fynbos, Karoo scrub and mountain grassland. It follows the Cape mountains and the escarpment north to
    Limpopo and Eswatini, and reaches Namaqualand and southern Namibia in the west.
  behaviour: >-
    The day is spent wedged in a crevice or beneath a flake of rock. After dark it climbs over the outcrop, searching
    the cracks for sleeping prey.
  diet: >-
    Geckos, skinks and other rock-living lizards, killed by constriction. A rodent or small bird is taken now and then.
  reproduction: >-
    Lays a summer clutch of 3–6 elongated eggs.
  venom: >-
    Not venomous. The Berg Adder and the dwarf adders are also blotched and live on rocky slopes, so never judge by the
    spots alone. They are stout, with rough, dull scales.
range:
  - [[29.4, -22.7], [30.9, -22.6], [31.3, -24.4], [32.2, -25.6], [32.2, -27.6], [31.2, -29.3], [30.4, -30.8],
     [28.8, -32.1], [27.0, -33.4], [25.0, -34.1], [22.0, -34.2], [19.8, -34.7], [18.8, -34.2], [18.5, -32.6],
     [18.1, -31.0], [17.2, -29.5], [17.5, -28.9], [18.5, -29.2], [19.5, -30.8], [20.6, -31.6], [22.4, -31.2],
     [24.2, -29.9], [26.6, -28.9], [28.2, -27.3], [29.6, -25.8]]
  - [[15.8, -26.0], [16.9, -26.0], [17.0, -26.9], [16.0, -27.1]]
  - [[18.1, -27.0], [19.2, -26.9], [19.3, -27.9], [18.2, -28.0]]
illustration:
  build: moderate
  pose: meander
  description: A slim, pinkish-tan snake with a flat head and a double row of dark-edged brown blotches.
  color: '#bc9c7a'
  belly: '#e6dcc0'
  body: { slenderness: 40, neckRadius: 0.62, tail: 0.18 }
  head: { shape: house, width: 1.1, height: 0.86, eyeSize: 1.15, iris: '#a87a48' }
  scales: { rows: 23, gloss: 0.5 }
  layers:
    - { type: wash, color: '#a8845e', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.5 }
    - { type: blotches, color: '#70482e', count: 38, at: 0.2, width: 0.38, length: 0.56, stagger: 0.35, outline: '#38261c', irregularity: 0.5 }
    - { type: blotches, color: '#7c5a40', count: 38, at: 0.7, width: 0.15, length: 0.3, offset: 0.5, opacity: 0.7 }
  headMarks:
    - { type: lips, color: '#e2d2b8', blur: 0.15 }
    - { type: line, color: '#54382a', points: [[0.12, 0.6], [0.35, 0.62], [0.62, 0.72], [0.9, 0.92]], width: 0.055, blur: 0.05 }
    - { type: spot, color: '#60422e', at: [0.64, 0.18], size: 0.1, opacity: 0.7 }
    - { type: spot, color: '#60422e', at: [0.95, 0.3], size: 0.16 }
    - { type: sutures, color: '#7a5a42', opacity: 0.6 }
  forms:
    western:
      pose: loop
      description: A slim, yellowish-brown snake with small brown spots that fade towards its tail.
      color: '#b89c6c'
      layers:
        - { type: wash, color: '#a4885c', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.5 }
        - { type: blotches, color: '#6e5034', count: 48, at: 0.2, width: 0.26, length: 0.45, stagger: 0.5, along: [0, 0.6], fadeAlong: 0.5, opacity: 0.85 }
  images:
    - { view: body, caption: 'Paired brown blotches run down the back, joining here and there in a zigzag.' }
    - { view: head, caption: 'A flat head with a large, cat-like eye and a dark streak behind it.' }
    - { view: body, form: western, caption: 'In the dry west the spots are smaller and fade towards the tail.' }
    - { view: scales, caption: 'Dark-edged blotches on small, smooth scales, above an off-white belly.' }
