commonName: Puff Adder
altNames: [Pofadder, Libululu, iBululu, Chiva, Lebolobolo]
scientificName: Bitis arietans
synonyms: [Bitis arietans arietans, Bitis lachesis]
family: Viperidae
taxonKey: '30851'
inReducedEdition: true
dangerLevel: dangerous
venomType: cytotoxic
dangerSummary: >-
  A bite causes severe pain, swelling and tissue damage, and can cost a limb or a life without urgent hospital care.
keyFeatures:
  - Very stout body with a broad, flat head
  - Pale-edged dark chevrons down the back
  - Rough, dull scales and a short tail
  - Lies still, or gives a deep, drawn-out hiss
lengthMinCm: 15
lengthAvgCm: 90
lengthMaxCm: 185
headShapes: [distinct_triangular, blunt_rounded]
scaleTypes: [keeled, rough]
habitats: [savanna, grassland, fynbos, arid_desert, rocky, coastal, forest, wetland_aquatic, urban]
colors: [brown, yellow, black, grey, cream, red_orange, olive]
patterns: [chevron, banded, blotched, speckled, striped]
behaviors: [hisses, inflates_neck, swims, climbs]
activityTimes: [day, night]
encounterFrequency: common
sections:
  identification: >-
    A heavy snake with a wide head, a narrow neck and a stubby tail. Dark chevrons with pale edges point backwards along
    the body and turn into bars near the tail, and a pale line joins the eyes. Most are straw, tan, grey or
    orange-brown. In the Cape and the eastern highlands they can be vivid yellow and black, especially the males, while
    dry-country animals look faded and dusty. Rare individuals are striped.


    The young carry the full pattern from birth. The strongly keeled scales lie in 29–41 rows. Local adults seldom
    exceed 1.2 m; the giants come from East Africa.
  habitat: >-
    Lives almost throughout the region, from fynbos and Karoo to grassland and bushveld, and turns up on farms and at
    the edges of towns. It avoids only the highest peaks, deep forest and bare desert dunes.
  behaviour: >-
    It trusts its camouflage and often stays put as people walk past, so bites happen when it is stepped on. Most
    movement is at dusk and at night, in a straight, caterpillar-like crawl, and it lingers on warm roads. It also basks
    by day, swims and sometimes climbs into low bushes. When annoyed it swells, hisses and draws its head back. The
    strike is extremely fast and can go forwards or sideways.
  diet: >-
    Waits beside a trail, sometimes for days, for rats and mice. Toads, ground birds and lizards are also eaten.
  reproduction: >-
    Males follow scent trails and wrestle each other for mates. Females usually bear 20–40 live young of 15–20 cm in
    late summer, all venomous from birth.
  venom: >-
    Long, folding fangs inject a large dose of tissue-destroying venom. Intense pain is followed by spreading swelling,
    blisters and bleeding under the skin. This species causes many of the region's serious bites. Polyvalent antivenom
    covers it, and deaths are uncommon with prompt treatment, so get to a hospital at once.
range:
  - [[11.3, -16.7], [18.0, -16.8], [25.0, -17.0], [27.0, -16.8], [28.6, -15.3], [31.0, -15.0], [33.8, -15.4],
     [35.6, -17.0], [37.0, -18.7], [35.5, -20.1], [36.0, -22.0], [36.0, -24.5], [33.5, -25.9], [33.0, -28.4],
     [31.4, -30.3], [30.0, -31.9], [28.1, -33.5], [25.9, -34.5], [22.5, -34.6], [20.0, -35.3], [18.0, -34.7],
     [17.3, -32.8], [17.6, -31.7], [16.1, -29.0], [14.7, -27.0], [14.0, -24.2], [13.9, -22.5], [12.4, -19.8],
     [11.3, -18.2]]
illustration:
  build: adder
  pose: coil
  description: A very thick, rough-scaled, yellow-brown snake with dark, pale-edged chevrons and a broad, flat head.
  color: '#a4875a'
  belly: '#e3d7b4'
  head: { iris: '#b39a62' }
  layers:
    - { type: mottle, color: '#6f5636', density: 0.4, size: 0.3, opacity: 0.55 }
    - { type: speckles, color: '#d8c590', density: 0.16, across: [0.45, 1] }
    - { type: chevrons, color: '#2c2118', count: 18, width: 0.36, slant: 1.6, across: [0, 0.52], along: [0, 0.84], irregularity: 0.2 }
    - { type: chevrons, color: '#ead9a2', count: 18, width: 0.18, slant: 1.6, offset: 0.27, across: [0, 0.54], along: [0, 0.85], irregularity: 0.2 }
    - { type: blotches, color: '#30241a', count: 18, at: 0.76, width: 0.22, length: 0.4, outline: '#e2d3a4', irregularity: 0.5 }
    - { type: bands, color: '#2c2118', count: 26, width: 0.45, along: [0.8, 1], outline: '#e2cf94', outlineWidth: 0.7 }
    - { type: speckles, color: '#4a3826', density: 0.08, opacity: 0.6 }
    - { type: scaleMarks, part: tip, color: '#c9b47e', density: 0.25, size: 0.25, opacity: 0.6 }
    - { type: blotches, color: '#3a2e22', count: 24, at: 1.13, width: 0.07, length: 0.25, stagger: 0.5, irregularity: 0.8 }
  headMarks:
    - { type: polygon, color: '#654c30', points: [[0.1, 0], [0.12, 0.35], [0.4, 0.3], [0.9, 0.45], [1.1, 0]], outline: '#d8c590' }
    - { type: polygon, color: '#3a2b1d', points: [[0.42, 0.55], [0.6, 0.52], [0.9, 0.85], [0.82, 1], [0.6, 1]], outline: '#e6d8ae' }
    - { type: polygon, color: '#3a2b1d', points: [[0.3, 0.65], [0.38, 0.65], [0.42, 1], [0.24, 1]], outline: '#e6d8ae' }
    - { type: cap, color: '#a4875a', x: [0.1, 1.05], y: [0, 0.4], density: 0.15, opacity: 0.7 }
    - { type: polygon, color: '#3a2b1d', points: [[0.6, 0.3], [0.88, 0.42], [1, 0.14], [0.84, 0.2]], density: 0.8 }
    - { type: polygon, color: '#45331f', points: [[0.42, 0], [0.44, 0.22], [0.62, 0.12], [0.8, 0]], density: 0.7 }
    - { type: line, color: '#e6d8ae', points: [[0.37, 0], [0.35, 0.45]], width: 0.035 }
  forms:
    yellow:
      description: A very thick, rough-scaled snake patterned in vivid yellow and black chevrons.
      color: '#cba535'
      pose: hairpin
      layers:
        - { type: speckles, color: '#3a2e1c', density: 0.25 }
        - { type: chevrons, color: '#211c17', count: 18, width: 0.58, slant: 1.6, across: [0, 0.54], along: [0, 0.84], irregularity: 0.2 }
        - { type: chevrons, color: '#ebcb4e', count: 18, width: 0.22, slant: 1.6, offset: 0.38, across: [0, 0.56], along: [0, 0.85], irregularity: 0.2 }
        - { type: blotches, color: '#211c17', count: 18, at: 0.76, width: 0.28, length: 0.5, outline: '#ebd574', irregularity: 0.5 }
        - { type: bands, color: '#211c17', count: 26, width: 0.5, along: [0.8, 1], outline: '#ebcb4e', outlineWidth: 0.7 }
      headMarks:
        - { type: polygon, color: '#2e261c', points: [[0.1, 0], [0.12, 0.35], [0.4, 0.3], [0.9, 0.45], [1.1, 0]], outline: '#ebcb4e' }
        - { type: cap, color: '#cba535', x: [0.1, 1.05], y: [0, 0.4], density: 0.2 }
        - { type: polygon, color: '#211c17', points: [[0.42, 0.55], [0.6, 0.52], [0.9, 0.85], [0.82, 1], [0.6, 1]], outline: '#ebd574' }
        - { type: polygon, color: '#211c17', points: [[0.3, 0.65], [0.38, 0.65], [0.42, 1], [0.24, 1]], outline: '#ebd574' }
        - { type: line, color: '#ebd574', points: [[0.37, 0], [0.35, 0.45]], width: 0.035 }
    pale:
      description: A very thick, dusty grey-buff snake with faded brown chevrons.
      color: '#b9a68a'
      pose: crescent
      layers:
        - { type: speckles, color: '#927c60', density: 0.25 }
        - { type: chevrons, color: '#66503c', count: 18, width: 0.3, slant: 1.6, across: [0, 0.52], along: [0, 0.84] }
        - { type: chevrons, color: '#e8ddc4', count: 18, width: 0.16, slant: 1.6, offset: 0.23, across: [0, 0.54], along: [0, 0.85] }
        - { type: blotches, color: '#75604a', count: 18, at: 0.76, width: 0.2, length: 0.36, outline: '#e2d8c0', irregularity: 0.5 }
        - { type: bands, color: '#66503c', count: 26, width: 0.4, along: [0.8, 1], outline: '#e8ddc4', outlineWidth: 0.7 }
      headMarks:
        - { type: polygon, color: '#8c7458', points: [[0.1, 0], [0.12, 0.35], [0.4, 0.3], [0.9, 0.45], [1.1, 0]], outline: '#e2d8c0' }
        - { type: polygon, color: '#75604a', points: [[0.42, 0.55], [0.6, 0.52], [0.9, 0.85], [0.82, 1], [0.6, 1]], outline: '#e8ddc4' }
        - { type: polygon, color: '#75604a', points: [[0.3, 0.65], [0.38, 0.65], [0.42, 1], [0.24, 1]], outline: '#e8ddc4' }
        - { type: line, color: '#e8ddc4', points: [[0.37, 0], [0.35, 0.45]], width: 0.035 }
  images:
    - { view: body, caption: 'A very heavy body with dark, pale-edged chevrons that point to the tail.' }
    - { view: head, caption: 'Small rough scales on the head, a slit pupil, and dark bars below and behind the eye.' }
    - { view: headTop, caption: 'A broad, flat head on a thin neck, with a pale line between the eyes.' }
    - { view: body, form: yellow, caption: 'Cape and highland snakes, especially males, can be vivid yellow and black.' }
    - { view: body, form: pale, caption: 'In dry country it looks faded and dusty, but the chevrons remain.' }
    - { view: scales, caption: 'Strongly keeled, dull scales, and a pale belly with scattered dark spots.' }
