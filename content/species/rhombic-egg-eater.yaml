commonName: Rhombic Egg-eater
altNames: [Common Egg-eater, Egg-eating Snake, Gewone Eiervreter, Eiervreter]
scientificName: Dasypeltis scabra
synonyms: [Dasypeltis loveridgei, Dasypeltis scabra scabra, Dasypeltis scabra loveridgei]
family: Colubridae
taxonKey: '26717'
inReducedEdition: true
dangerLevel: harmless
venomType: none
dangerSummary: Almost toothless and without venom, but it mimics adders so well that you should leave it alone.
keyFeatures:
  - Slender, with dark squarish blotches down the back
  - Small, rounded head, with dark V marks on the neck
  - Rubs its coils together to make a rasping hiss
  - Gapes to show a black mouth
lengthMinCm: 11
lengthAvgCm: 55
lengthMaxCm: 116
headShapes: [blunt_rounded, indistinct, slightly_distinct, distinct_triangular]
scaleTypes: [keeled, rough]
habitats: [savanna, grassland, fynbos, arid_desert, rocky, forest, coastal, urban]
colors: [grey, brown, black, olive, cream, red_orange]
patterns: [blotched, chevron, spotted, banded, plain]
behaviors: [hisses, climbs, inflates_neck]
activityTimes: [night]
encounterFrequency: common
sections:
  identification: >-
    A slim grey or brown snake with a chain of dark diamonds or squares along the spine and narrow bars on the flanks.
    One or more dark Vs point forward on the neck, usually with thinner ones on the small, bullet-shaped head. The
    pupils are vertical and the scales strongly keeled. Some are reddish, and a plain brown form occurs, chiefly on the
    highveld. Hatchlings are marked like their parents.


    The dangerous Rhombic Night Adder is very similar, but is stouter, with round pupils and usually one V on the head
    itself. This account includes *Dasypeltis loveridgei*, a western form centred on Namibia and recently recognised as
    a species.
  habitat: >-
    Almost anywhere that birds nest, in all seven countries of the region. Only the barest desert and closed forest lack
    it. Old termite mounds, loose bark and flat stones are its daytime retreats, and it sometimes enters aviaries.
  behaviour: >-
    At night it searches the ground and climbs bushes for nests, testing each egg with its tongue. If alarmed it folds
    into loops and slides them against each other, so that saw-edged scales on its sides produce a loud hiss. It then
    flattens its head and strikes with the dark mouth wide open. In an egg-eater this is bluff, but an adder that coils,
    hisses and strikes is in earnest.
  diet: >-
    Nothing but birds' eggs, which may be three times as wide as its head. Bony spurs inside the neck crack the shell;
    the snake swallows the contents and spits out the remains in a neat bundle. It fasts outside the nesting season.
  reproduction: >-
    It lays 6–25 eggs in summer and may produce a second clutch. Most hatchlings are 21–26 cm long, though much smaller
    ones are recorded.
  venom: >-
    There is no venom, and the teeth are too small to wound. A bite that leaves punctures, hurts or swells was made by a
    different snake and needs a hospital.
range:
  - [[11.4, -16.7], [11.7, -18.2], [13.2, -21.0], [14.3, -22.6], [14.7, -25.0], [15.0, -27.2], [16.1, -29.0], [17.5, -31.8],
    [17.3, -32.9], [17.9, -34.7], [20.0, -35.3], [25.9, -34.6], [28.4, -33.3], [31.7, -30.0], [33.1, -28.5], [33.7, -25.8],
    [36.0, -24.7], [36.0, -21.0], [37.0, -18.6], [34.0, -15.3], [29.6, -15.0], [26.0, -17.0], [19.0, -16.8]]
illustration:
  build: moderate
  description: A slim, rough-scaled, grey-brown snake with dark squarish blotches, barred flanks and dark Vs on its neck.
  color: '#a8957a'
  belly: '#e2dac6'
  pose: meander
  body: { slenderness: 42, tail: 0.14, neckRadius: 0.76 }
  head: { shape: small, size: 1.05, eyeSize: 1.25, pupil: vertical, iris: '#b09a68', mouth: '#1e1b1d' }
  scales: { rows: 25, keel: 1, gloss: 0.15 }
  layers:
    - { type: speckles, color: '#857762', density: 0.25, opacity: 0.6, head: false }
    - { type: stripe, color: '#cfc4ac', width: 0.3, opacity: 0.7, along: [0.05, 1] }
    - { type: blotches, color: '#44342a', count: 48, width: 0.52, length: 0.62, along: [0.055, 1], shape: rectangle, irregularity: 0.4 }
    - { type: bands, color: '#463a30', count: 48, width: 0.3, offset: 0.5, across: [0.36, 0.92], along: [0.05, 1] }
    - { type: speckles, color: '#6c6050', density: 0.1, across: [0.95, 1.1], head: false }
  headMarks:
    - { type: line, color: '#54463a', points: [[0.3, 0], [0.55, 0.42]], width: 0.04 }
    - { type: line, color: '#4a3c32', points: [[0.56, 0], [0.94, 0.62]], width: 0.055 }
    - { type: polygon, color: '#2e251f', points: [[0.94, 0], [1.44, 0.66], [1.66, 0.6], [1.24, 0]] }
    - { type: collar, color: '#44342a', x: [1.75, 2.1], y: [0, 0.6], slant: 0.7 }
    - { type: lips, color: '#d8ceb6', blur: 0.15 }
    - { type: sutures, color: '#463a30', y: [0.78, 0.97], size: 0.14, opacity: 0.7 }
  forms:
    plain:
      description: A slim, rough-scaled, plain brown snake with a small, rounded head.
      color: '#94785a'
      pose: serpentine
      layers:
        - { type: wash, color: '#7a6046', across: [0, 0.25], fadeAcross: 0.4, opacity: 0.7 }
        - { type: speckles, color: '#a88e6e', density: 0.2, opacity: 0.6, head: false }
      headMarks:
        - { type: lips, color: '#d8ceb6', blur: 0.25 }
  images:
    - { view: body, caption: 'Slim, with squarish dark blotches down the spine and bars on the flanks.' }
    - { view: headTop, caption: 'The boldest V is on the neck. A night adder''s V is on the head itself.' }
    - { view: head, caption: 'A small, bullet-shaped head with a vertical pupil and thin dark Vs.' }
    - { view: gape, caption: 'It gapes to show a black mouth. So does the deadly Black Mamba, so keep back.' }
    - { view: body, form: plain, caption: 'A plain brown form occurs, chiefly on the highveld.' }
    - { view: scales, caption: 'Strong keels make the scales look rough and dull.' }
