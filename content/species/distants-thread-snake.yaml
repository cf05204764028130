commonName: Distant's Thread Snake
altNames: [Distant's Worm Snake]
scientificName: Leptotyphlops distanti
synonyms: [Glauconia distanti, Leptotyphlops conjunctus distanti]
family: Leptotyphlopidae
taxonKey: '32518'
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  Quite without venom; take care only that it is not a hatchling stiletto snake, which is thicker and dangerous.
keyFeatures:
  - String-thin, glossy grey-black body
  - Blunt head with no visible neck or eyes
lengthMinCm: null
lengthAvgCm: 17
lengthMaxCm: 24
headShapes: [indistinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping, granular]
habitats: [savanna, grassland, rocky]
colors: [black, grey, brown]
patterns: [plain, speckled]
behaviors: [burrows]
activityTimes: [day, night]
encounterFrequency: uncommon
sections:
  identification: >-
    The feature that defines this species needs a microscope: an unusually broad shield that covers more than half the
    width of the head. To the naked eye, adults and young are simply very thin, grey-black snakes, sometimes with paler
    edges to the scales. The count around the body is 14 rows. In the field, "thread snake" is as far as an
    identification can go.
  habitat: >-
    Bushveld and stony hillsides in Limpopo, Mpumalanga and northern Gauteng, continuing south through Eswatini and the
    Mozambican border country into KwaZulu-Natal.
  behaviour: >-
    It shelters beneath rocks bedded in soil and among the roots of tussocks, travelling along crevices and insect
    tunnels.
  diet: >-
    Takes minute invertebrates, probably for the most part termites and young ants.
  reproduction: >-
    Eggs are laid, but there are no reliable counts.
  venom: >-
    There is nothing to fear from its mouth or its pointed tail tip. The stones it hides under are also used by stiletto
    snakes, whose young are just as dark and shiny, so keep fingers clear.
range:
  - [[29.2, -22.2], [31.3, -22.2], [31.9, -23.3], [32.4, -24.5], [32.3, -27.7], [31.9, -28.9], [31.0, -29.9],
     [30.6, -29.4], [31.1, -28.2], [31.1, -26.4], [30.6, -25.6], [30.3, -24.6], [29.4, -24.8], [28.8, -25.9],
     [27.2, -25.9], [27.2, -24.2], [28.1, -23.2]]
illustration:
  build: thread
  description: A string-thin, glossy, grey-black snake with pale-edged scales and a blunt head.
  color: '#414246'
  belly: '#58585a'
  pose: serpentine
  seed: 22
  body: { slenderness: 68, tail: 0.075 }
  head: { eyeSize: 0.9, width: 1.06 }
  layers:
    - { type: wash, color: '#2e2f33', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.5 }
    - { type: scaleMarks, color: '#9c9c9a', part: edge, size: 0.13, opacity: 0.65 }
  headMarks:
    - { type: spot, color: '#8a8a8a', at: [0.35, 0.62], size: 0.12, blur: 1, opacity: 0.6 }
  images:
    - { view: body, caption: 'String-thin and grey-black. By eye it cannot be told from its close relatives.' }
    - { view: head, caption: 'A blunt, grey-black head with no neck behind it.' }
    - { view: scales, caption: 'The grey-black scales sometimes have paler edges, as here.' }
