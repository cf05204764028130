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
