commonName: Southern African Python
altNames: [African Rock Python, Rock Python, Natal Python, Luislang, Suider-Afrikaanse Luislang, Inhlwathi, Inhlatfu, Shato]
scientificName: Python natalensis
synonyms: [Python sebae natalensis, Python sebae]
family: Pythonidae
taxonKey: '111451'
inReducedEdition: true
dangerLevel: dangerous
venomType: none
dangerSummary: >-
  Not venomous, but its bite tears deep wounds that need a hospital, and a large one is strong enough to kill a person
  by constriction.
keyFeatures:
  - Huge, heavy body, often 3 metres or longer
  - Dark spearhead mark on top of a triangular head
  - Irregular, dark-edged blotches on olive or grey-brown
lengthMinCm: 45
lengthAvgCm: 350
lengthMaxCm: 560
headShapes: [distinct_triangular, slightly_distinct, blunt_rounded]
scaleTypes: [smooth, granular, glossy_overlapping]
habitats: [savanna, forest, rocky, wetland_aquatic, grassland, coastal, urban]
colors: [brown, olive, grey, black, yellow, cream]
patterns: [blotched, banded, spotted, speckled, chevron]
behaviors: [hisses, climbs, swims]
activityTimes: [day, night]
encounterFrequency: uncommon
sections:
  identification: >-
    By far the region's largest snake, although any over 5 metres is now exceptional. The back is olive to grey-brown,
    with black-edged brown blotches that join up irregularly, and smaller patches on the flanks. A dark spearhead covers
    the crown, outlined by a pale stripe on each side. The belly is whitish with dark speckles. The scales are very
    small and smooth, with an oily sheen in sunlight, and there are heat-sensing pits in the lips.


    Brooding females turn almost black. Youngsters are brighter than adults and can be confused with a Puff Adder, which
    is stubbier and has rough scales.
  habitat: >-
    Savanna, riverine bush, rocky hills and lowland forest, commonly near water, as well as cane fields and farmyards.
    It ranges from KwaZulu-Natal and the northern provinces into Eswatini, Mozambique, Zimbabwe, Botswana and the
    northern half of Namibia. It is scarce in the Kalahari, and has been reintroduced in the Eastern Cape.
  behaviour: >-
    It hunts mostly after dark, lying in ambush beside a path or submerged at the water's edge, and basks by day near an
    aardvark hole or rock crevice. It swims and climbs well. A threatened python hisses loudly and can lunge a
    surprising distance. It is protected by law in South Africa.
  diet: >-
    Dassies, cane rats, hares, monkeys, small antelope, birds and leguaans, and now and then a crocodile, all killed by
    constriction. Poultry, goats and dogs are also taken.
  reproduction: >-
    The female lays 30–60 eggs, exceptionally 100, usually in a burrow. She basks and then coils around them to pass on
    the warmth, and stays with the 45–75 cm hatchlings for about two weeks.
  venom: >-
    Pythons have no venom, so antivenom plays no part in treatment. Their many long, backward-curving teeth rip the
    skin, and a bite needs a hospital for cleaning, stitches and care against infection. Attacks on people are very
    rare, but deaths have occurred. Keep children and dogs well away.
range:
  - [[11.4, -16.7], [11.7, -18.2], [13.1, -20.3], [14.5, -22.8], [16.2, -24.7], [18.5, -25.5], [18.5, -27.9], [20.3, -28.1],
    [21.8, -27.3], [23.6, -27.5], [25.5, -27.5], [26.8, -26.6], [29.2, -26.6], [29.3, -27.7], [28.6, -29.2], [28.5, -31.0],
    [28.4, -32.5], [29.3, -32.7], [31.7, -30.0], [33.1, -28.5], [33.7, -25.8], [36.0, -24.7], [36.0, -21.0], [37.0, -18.6],
    [34.0, -15.3], [29.6, -15.0], [26.0, -17.0], [22.5, -16.9], [19.0, -16.8]]
  - [[25.0, -33.2], [25.6, -32.5], [27.2, -32.4], [27.8, -33.3], [27.0, -34.1], [25.5, -34.2]]
illustration:
  build: python
  description: A huge, thick, grey-brown snake with dark, black-edged blotches and a dark spearhead on its crown.
  color: '#ae9a70'
  belly: '#ded6c0'
  pose: loop
  head: { eyeSize: 1.15, iris: '#7c643c' }
  scales: { rows: 75, iridescence: 0.12 }
  layers:
    - { type: wash, color: '#9a947c', across: [0.55, 0.9], opacity: 0.7, head: false }
    - { type: speckles, color: '#6c5c42', density: 0.18, opacity: 0.8, head: false }
    - { type: zigzag, color: '#664c2e', count: 13, at: 0.28, width: 0.11, amplitude: 0.09, irregularity: 0.9, outline: '#281f17', outlineWidth: 0.8 }
    - { type: blotches, color: '#664c2e', count: 19, width: 0.78, length: 0.46, stagger: 0.3, outline: '#201812', outlineWidth: 1, irregularity: 1 }
    - { type: blotches, color: '#4a3a28', count: 26, at: 0.68, width: 0.26, length: 0.3, outline: '#cfc2a0', outlineWidth: 0.7, irregularity: 0.7 }
    - { type: mottle, color: '#4c443a', across: [0.88, 1.3], density: 0.1, size: 0.25, opacity: 0.7, head: false }
  headMarks:
    - { type: cap, color: '#c4ae84', x: [0, 1.1] }
    - { type: polygon, color: '#46331f', points: [[0.1, 0], [0.35, 0.27], [0.9, 0.44], [1.25, 0.3], [1.25, 0]] }
    - { type: polygon, color: '#4e3a26', points: [[0.14, 0.6], [0.4, 0.55], [1.05, 0.66], [1, 0.95], [0.42, 0.7], [0.14, 0.66]] }
    - { type: polygon, color: '#4e3a26', points: [[0.35, 0.7], [0.46, 0.98], [0.33, 0.98]] }
  images:
    - { view: body, caption: 'Huge and heavy, with black-edged brown blotches that join up irregularly.' }
    - { view: headTop, caption: 'A dark spearhead on the crown, framed by pale stripes.' }
    - { view: head, caption: 'Heat-sensing pits near the tip of the lip, and a dark stripe through the eye.' }
    - { view: scales, caption: 'Very small, smooth scales, and a narrow, dark-speckled belly.' }
