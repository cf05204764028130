commonName: Cape Wolf Snake
altNames: [Common Wolf Snake, Kaapse wolfslang]
scientificName: Lycophidion capense
synonyms: []
family: Lamprophiidae
taxonKey: '29508'
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  It has no venom, but it looks very like a stiletto snake, whose bite is serious, so never pick one up.
keyFeatures:
  - Small and dark, often frosted with white-tipped scales
  - Flat head, barely wider than the neck
  - Slow-moving, on the ground at night
lengthMinCm: 12
lengthAvgCm: 35
lengthMaxCm: 64
headShapes: [indistinct, slightly_distinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping]
habitats: [savanna, grassland, forest, fynbos, coastal, urban, rocky]
colors: [black, brown, grey, cream]
patterns: [plain, speckled]
behaviors: [burrows]
activityTimes: [night]
encounterFrequency: common
sections:
  identification: >-
    A small snake with a noticeably flattened head, a broad snout and little eyes with vertical pupils. The back is
    black, purplish brown, grey or light brown. Usually each scale has a white tip, so that the snake seems dusted with
    frost, but some individuals are quite plain. Fine pale squiggles may cover the head.


    The belly is white, either clean or speckled and blotched with dark grey. Young snakes have the same range of
    colours as adults, and females outgrow males. The scales are smooth, in 17 rows at midbody, and the tail is short.
  habitat: >-
    The most widespread of the wolf snakes, found in savanna, grassland, coastal bush and gardens over the eastern half
    of South Africa, Eswatini, Mozambique and Zimbabwe, and in parts of Botswana and Namibia. There are a few records
    from the southern Cape. It favours slightly damp shelter under stones, logs and leaf litter, or in old termite
    mounds.
  behaviour: >-
    After dark it creeps about in search of lizards asleep in their retreats. It is slow and seldom bites. When
    frightened it may press its whole body flat against the ground, or coil up with its head hidden. Gardeners often
    uncover one while moving bricks or compost.
  diet: >-
    Skinks above all. The long, backward-curving front teeth that earn wolf snakes their name grip these slippery
    lizards while the coils tighten. Geckos and the occasional small snake are also eaten.
  reproduction: >-
    Three to ten eggs are laid in early summer, hatching after about two months into young of 12–19 cm.
  venom: >-
    The long teeth are solid and deliver no venom. People are nevertheless badly hurt after mistaking Bibron's Stiletto
    Snake for this species. The stiletto has no white frosting, but a plain wolf snake is hard to tell from it, and
    there is no way to hold a stiletto without risking a bite.
range:
  - [[15.3, -17.0], [18.5, -17.0], [21.0, -17.5], [24.5, -17.1], [26.8, -17.5], [28.4, -16.0], [30.2, -15.2],
     [33.4, -15.2], [35.5, -17.0], [36.8, -18.8], [35.4, -20.4], [35.9, -22.2], [34.7, -25.2], [33.4, -26.0],
     [32.9, -28.6], [30.4, -31.5], [28.2, -33.4], [25.4, -34.4], [24.2, -32.0], [22.8, -29.8], [20.9, -28.9],
     [19.9, -24.9], [24.8, -23.9], [26.9, -20.8], [26.0, -19.2], [23.4, -20.1], [20.6, -20.8], [18.9, -23.2],
     [17.7, -24.2], [17.7, -26.2], [16.8, -25.9], [16.1, -24.0], [14.8, -23.0], [14.2, -19.6]]
  - [[19.3, -34.1], [22.2, -33.6], [23.4, -33.6], [23.4, -34.4], [20.0, -35.2]]
illustration:
  build: moderate
  pose: loop
  seed: 5
  description: A small, purplish-black snake with a flat head and a white tip on each scale.
  color: '#40322f'
  belly: '#e6e0d4'
  body: { slenderness: 31, neckRadius: 0.78, tail: 0.11 }
  head: { shape: wolf, iris: '#564a40', size: 1 }
  scales: { rows: 17, gloss: 0.7 }
  layers:
    - { type: wash, color: '#342a2a', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
    - { type: scaleMarks, color: '#e4e0da', part: tip, size: 0.18, head: false }
    - { type: wash, color: '#e6e0d4', across: [0.95, 1.3], fadeAcross: 0.06 }
    - { type: speckles, color: '#5c5658', across: [1.02, 1.3], density: 0.25, head: false }
  headMarks:
    - { type: cap, color: '#c8c2bc', y: [0, 1], density: 0.2, opacity: 0.55 }
    - { type: sutures, color: '#d8d2c8', size: 0.2, opacity: 0.7 }
  forms:
    plain:
      pose: wave
      description: A small, plain, dark brown snake with a flat head.
      color: '#44352e'
      layers:
        - { type: wash, color: '#342924', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
        - { type: scaleMarks, color: '#7c6e66', part: tip, size: 0.15, opacity: 0.4, head: false }
      headMarks: []
  images:
    - { view: body, caption: 'White-tipped scales make this small, dark snake look dusted with frost.' }
    - { view: head, caption: 'A flat, broad-snouted head with a tiny eye and fine, pale speckling.' }
    - { view: body, form: plain, caption: 'Some are plain brown or black, and can be confused with a stiletto snake.' }
    - { view: scales, caption: 'Each smooth scale ends in white. The white belly is flecked with grey.' }
