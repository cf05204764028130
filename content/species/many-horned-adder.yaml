commonName: Many-horned Adder
altNames: [Veelhoringadder, Hornsman, Veelhoringsman]
scientificName: Bitis cornuta
synonyms: [Bitis cornuta cornuta]
family: Viperidae
taxonKey: '95803'
inReducedEdition: false
dangerLevel: dangerous
venomType: cytotoxic
dangerSummary: >-
  Its bite causes marked pain and swelling and may damage tissue; death is unlikely, but a hospital must treat it.
keyFeatures:
  - Tuft of several horns above each eye
  - Stocky grey or brown body with squarish dark blotches
  - Broad head on a thin neck
lengthMinCm: 13
lengthAvgCm: 30
lengthMaxCm: 75
headShapes: [distinct_triangular, blunt_rounded]
scaleTypes: [keeled, rough]
habitats: [arid_desert, rocky, coastal, fynbos]
colors: [grey, brown, black, cream, red_orange]
patterns: [blotched, spotted, banded, speckled]
behaviors: [hisses, inflates_neck, burrows]
activityTimes: [day, night]
encounterFrequency: uncommon
sections:
  identification: >-
    A cluster of two to four or more spiky scales over each eye gives this adder bristling eyebrows, unlike the single
    spike of the Horned Adder. The body is usually grey or blue-grey, less often reddish brown, with four rows of dark,
    pale-edged blotches. The upper two rows frequently merge into rectangles across the spine.


    Dark marks on top of the head may form an arrowhead. The tufts and pattern are present at birth. Midbody scales are
    keeled, in 25–29 rows. Wild adults are mostly 25–35 cm, and the record length belongs to a captive.
  habitat: >-
    Rocky hills, gravel plains and sandy scrub along the dry west coast, from southern Namibia through the Richtersveld
    and Namaqualand to about Graafwater. Old records from the Overberg, shown on the map, almost certainly belong to the
    Southern Adder, which was once counted as this species.
  behaviour: >-
    On the move at dusk, through warm nights and at dawn, it basks out of the wind and retreats into rock cracks or
    rodent holes. It can sidewind and will sometimes settle into sand. When alarmed it hisses hard and strikes with
    enough force to jerk much of its body forward.
  diet: >-
    An ambush hunter, chiefly of lizards. Mice, frogs and small birds are seized when they come within range.
  reproduction: >-
    Late summer or early autumn brings a litter of usually 5–14 live young, 13–16 cm in length.
  venom: >-
    Only a small amount is injected, but it is enough to make a hand or foot very painful and swollen, and tissue around
    the punctures may die. A severe bite can cost a finger or toe. Few cases have been described. No antivenom is known
    to cover it, and the polyvalent kind is advised against for horned adders. Have every bite assessed in hospital.
range:
  - [[14.3, -24.9], [15.3, -24.9], [16.0, -25.7], [17.0, -26.1], [17.3, -27.2], [18.3, -27.7], [19.1, -28.3],
     [19.1, -29.3], [18.6, -29.9], [19.1, -30.7], [19.2, -31.7], [19.0, -32.5], [18.5, -32.8], [17.8, -32.4],
     [17.6, -31.6], [16.8, -30.4], [16.1, -29.0], [15.2, -28.1], [14.6, -26.6]]
  - [[19.2, -34.35], [19.6, -34.25], [20.0, -34.4], [20.1, -34.9], [19.7, -35.15], [19.2, -34.9]]
illustration:
  build: dwarfAdder
  pose: hairpin
  seed: 3
  description: A small, stout, grey adder with rows of dark, pale-edged blotches and a tuft of horns over each eye.
  color: '#92908d'
  belly: '#dcd6c8'
  head: { horns: tuft, iris: '#b0a48c' }
  layers:
    - { type: speckles, color: '#6a625a', density: 0.25 }
    - { type: blotches, shape: rectangle, color: '#3c332d', count: 24, at: 0.14, width: 0.34, length: 0.48, stagger: 0.12, outline: '#d8d2c6', outlineWidth: 0.7 }
    - { type: blotches, color: '#4c423a', count: 24, at: 0.66, width: 0.26, length: 0.42, outline: '#cfc9bd', outlineWidth: 0.6 }
    - { type: stipple, color: '#6a625a', across: [0.9, 1.3], density: 0.2 }
  headMarks:
    - { type: polygon, color: '#4c423a', points: [[0.42, 0], [0.92, 0.42], [0.95, 0.2], [0.75, 0]], outline: '#cfc9bd' }
    - { type: line, color: '#463c35', points: [[0.4, 0.65], [0.75, 0.95]], width: 0.1, outline: '#d8d2c6' }
    - { type: line, color: '#463c35', points: [[0.33, 0.7], [0.3, 1]], width: 0.06 }
  forms:
    brown:
      description: A small, stout, reddish-brown adder with dark blotches and a tuft of horns over each eye.
      color: '#a5795a'
      pose: crescent
  images:
    - { view: body, caption: 'Stocky and grey, with rows of dark, squarish, pale-edged blotches.' }
    - { view: head, caption: 'A tuft of several horns stands over each eye.' }
    - { view: body, form: brown, caption: 'Reddish-brown snakes are less common, and have the same bristling brows.' }
    - { view: scales, caption: 'The upper blotches merge across the spine. The pale belly is finely speckled.' }
