commonName: Schlegel's Beaked Blind Snake
altNames: [Schlegel's Blind Snake, Schlegel's Giant Blind Snake, Giant Blind Snake]
scientificName: Afrotyphlops schlegelii
synonyms: [Typhlops schlegelii, Rhinotyphlops schlegelii, Megatyphlops schlegelii, Rhinotyphlops schlegelii petersii]
family: Typhlopidae
taxonKey: null
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  A large burrower with no venom; do not pick it up, as dark youngsters can be confused with stiletto snakes.
keyFeatures:
  - Very thick, polished body with almost no tail
  - Horny beak above an underslung mouth
  - Yellowish with black blotches, finely lined or plain brown
lengthMinCm: null
lengthAvgCm: 45
lengthMaxCm: 90
headShapes: [indistinct, blunt_rounded, hooked_snout]
scaleTypes: [smooth, glossy_overlapping, granular]
habitats: [savanna, coastal, urban]
colors: [brown, yellow, black, grey, cream, red_orange]
patterns: [blotched, plain, speckled, striped, spotted]
behaviors: [burrows]
activityTimes: [day, night]
encounterFrequency: uncommon
sections:
  identification: >-
    Old individuals are as thick as a sausage, with a sharp-edged beak at one end and a short spine at the other. Three
    patterns occur in both young and adults: plain brown to black over a straw-yellow belly; yellowish with scattered
    black blotches; and finely lined, with a dark edge to every scale. Shedding leaves the snake a surprising blue-grey
    until the soil colours it again. The eyes show as spots, and there are no wide belly scales. Small, plain
    individuals are disturbingly like the Beaked and Bibron's Stiletto Snakes.
  habitat: >-
    An eastern population occupies the bushveld of Limpopo, Mpumalanga, Eswatini, the far north of KwaZulu-Natal and
    southern Mozambique. A western one spans northern Namibia and northern Botswana.
  behaviour: >-
    The beak lets it dig through firm ground, and it goes deeper as it grows. Motorists see it lying on roads after
    summer storms, mainly at night.
  diet: >-
    Breaks into termite galleries for the insects and their larvae, and takes some other soil invertebrates.
  reproduction: >-
    Most clutches contain 12–40 eggs, but a very large female can lay 60.
  venom: >-
    It lacks venom entirely, and the prick of its tail is only a bluff. Any wound that throbs or swells should be
    treated in hospital as a possible stiletto bite.
range:
  - [[12.6, -16.9], [18.5, -17.0], [24.8, -17.2], [25.9, -18.2], [25.9, -19.8], [25.1, -20.4], [22.3, -20.8],
     [20.2, -21.4], [18.3, -22.4], [16.6, -22.9], [15.1, -22.8], [14.6, -20.5], [13.2, -19.4], [12.6, -18.5]]
  - [[27.7, -22.3], [30.2, -22.1], [31.3, -22.2], [32.7, -21.2], [34.2, -20.1], [35.3, -20.7], [36.0, -22.2],
     [35.9, -24.6], [33.4, -25.8], [33.1, -27.4], [32.3, -27.9], [30.3, -27.3], [29.7, -25.5], [28.2, -24.9],
     [27.1, -24.2]]
illustration:
  build: blind
  description: A very thick, polished, yellowish snake with scattered black blotches, a horny beak and almost no tail.
  color: '#c7a85c'
  belly: '#e0cc8c'
  pose: coil
  seed: 2
  body: { slenderness: 18 }
  head: { shape: beakedBlind }
  scales: { rows: 38 }
  layers:
    - { type: wash, color: '#ad8a46', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.5 }
    - { type: mottle, color: '#2a2320', density: 0.35, size: 0.5, across: [0, 0.68], fadeAcross: 0.12, head: false }
    - { type: speckles, color: '#3a2e24', density: 0.05, across: [0, 0.7], head: false }
  headMarks:
    - { type: cap, color: '#a87c48', x: [0, 0.2], y: [0, 1.5], blur: 1, opacity: 0.8 }
  forms:
    plain:
      description: A very thick, polished snake, plain dark brown above and straw-yellow below, with a horny beak.
      color: '#c7a85c'
      pose: crescent
      seed: 6
      layers:
        - { type: wash, color: '#4c3a2a', across: [0, 0.66], fadeAcross: 0.1 }
        - { type: wash, color: '#362a22', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
      headMarks:
        - { type: cap, color: '#b08c58', x: [0, 0.4], y: [0, 1.5], blur: 1, opacity: 0.8 }
    lined:
      description: A very thick, polished, yellowish-brown snake, finely lined by the dark edges of its scales.
      color: '#b89c64'
      pose: hairpin
      seed: 13
      layers:
        - { type: wash, color: '#9c8050', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.5 }
        - { type: wash, color: '#3a2e24', across: [0, 0.6], fadeAcross: 0.15, opacity: 0.9, head: false }
        - { type: scaleMarks, color: '#b89c64', part: keel, size: 0.55, opacity: 0.9, across: [0, 0.75], head: false }
  images:
    - { view: body, caption: 'Blotched form: sausage-thick and yellowish, with scattered black patches.' }
    - { view: head, caption: 'A sharp, horny beak stands out above the underslung mouth.' }
    - { view: scales, caption: 'Many small, polished scales, with no wide plates on the straw-yellow belly.' }
    - view: body
      form: plain
      caption: 'Plain form: dark brown over straw yellow. Small ones look like stiletto snakes.'
    - { view: body, form: lined, caption: 'Lined form: a dark edge to every scale draws fine lines along the back.' }
