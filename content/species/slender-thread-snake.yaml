commonName: Slender Thread Snake
altNames: [Slender Worm Snake]
scientificName: Namibiana gracilior
synonyms: [Leptotyphlops gracilior, Glauconia gracilior]
family: Leptotyphlopidae
taxonKey: '32504'
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  Far too fine to bite, and without any venom.
keyFeatures:
  - Exceptionally thin, even for a thread snake
  - Plain, shiny dark brown to black
  - Rounded head with no neck
lengthMinCm: null
lengthAvgCm: 18
lengthMaxCm: 24
headShapes: [indistinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping, granular]
habitats: [arid_desert, fynbos, rocky]
colors: [brown, black, grey]
patterns: [plain]
behaviors: [burrows]
activityTimes: [day, night]
encounterFrequency: rare
sections:
  identification: >-
    A snake of 20 cm may be only about 2 mm thick, which makes this species look more like a length of dark wire than an
    animal. It is an unbroken brown-black, with a rounded snout and 14 rows of close-fitting scales. The young have not
    been reported to differ. The Black Thread Snake, which it meets in the south, is shorter in proportion to its width.
  habitat: >-
    Succulent Karoo and dry fynbos in the interior of the Western Cape and the adjoining Northern Cape. A few records
    come from southern Namibia, far to the north.
  behaviour: >-
    Old termite mounds and flat stones shield it from the summer drought. It is seldom found, and its habits have not
    been followed.
  diet: >-
    Small invertebrates, among which termites are probably the most important.
  reproduction: >-
    Thought to lay eggs, although this awaits confirmation.
  venom: >-
    No venom is present. In Namibia, be wary of any similar dark snake with a stouter body, since stiletto snakes occur
    there and are dangerous from the day they hatch.
range:
  - [[18.6, -31.6], [20.8, -31.5], [21.4, -32.2], [21.4, -33.3], [20.9, -34.4], [19.7, -34.4], [19.1, -33.4],
     [18.6, -32.7]]
  - [[16.6, -26.6], [17.0, -26.4], [17.4, -26.6], [17.5, -27.2], [17.0, -27.5], [16.5, -27.2]]
illustration:
  build: thread
  description: An exceptionally thin, shiny, brown-black snake like a length of wire.
  color: '#43342c'
  belly: '#54443a'
  pose: doubleLoop
  seed: 30
  body: { slenderness: 90, tail: 0.07 }
  head: { eyeSize: 0.9 }
  layers:
    - { type: wash, color: '#2e2420', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.5 }
    - { type: scaleMarks, color: '#766252', part: edge, size: 0.13, opacity: 0.5 }
  headMarks:
    - { type: spot, color: '#86725f', at: [0.35, 0.62], size: 0.12, blur: 1, opacity: 0.6 }
  images:
    - { view: body, caption: 'So thin for its length that it looks like a piece of dark wire.' }
    - { view: head, caption: 'The snout is rounded, and the head runs straight into the body.' }
    - { view: scales, caption: 'Close-fitting scales of an unbroken brown-black.' }
