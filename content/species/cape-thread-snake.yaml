commonName: Cape Thread Snake
altNames: [Cape Worm Snake, Eastern Thread Snake]
scientificName: Leptotyphlops conjunctus
synonyms: [Leptotyphlops scutifrons conjunctus, Leptotyphlops conjunctus conjunctus, Glauconia conjuncta]
family: Leptotyphlopidae
taxonKey: '32442'
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  Has no venom and is too small to bite, but a thicker little black snake may be a young stiletto snake.
keyFeatures:
  - Like a short piece of shiny black bootlace
  - Head and tail look alike
  - Turns silvery when dry
lengthMinCm: null
lengthAvgCm: 14
lengthMaxCm: 20
headShapes: [indistinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping, granular]
habitats: [grassland, savanna, rocky, coastal, urban]
colors: [black, brown, grey]
patterns: [plain]
behaviors: [burrows]
activityTimes: [day, night]
encounterFrequency: uncommon
sections:
  identification: >-
    Hardly thicker than a matchstick, it is black or very dark brown from hatching onwards, and takes on a silvery cast
    when its skin dries. Both ends are blunt, and the eyes are all but invisible. Fourteen rows of identical scales
    encircle the body. It was long treated as a race of Peters' Thread Snake, and the boundary between them is still
    unsettled, so the map is only a rough guide.
  habitat: >-
    Despite the name, this is a snake of the eastern grasslands, from the Eastern Cape through KwaZulu-Natal, Lesotho
    and Eswatini to the Highveld and the northern escarpment.
  behaviour: >-
    It lies beneath stones in damp veld and, if uncovered, whips about and vanishes among the grass roots. Wet weather
    brings it into the open.
  diet: >-
    Chiefly termites, with other very small soil insects.
  reproduction: >-
    Between two and seven slender eggs are laid in summer.
  venom: >-
    It is not venomous. A baby stiletto snake is about as long as an adult of this species, although clearly stouter,
    and a child cannot be expected to know the difference. Teach children to touch neither.
range:
  - [[29.2, -22.7], [31.5, -22.8], [32.1, -24.3], [33.0, -25.6], [33.1, -27.5], [32.4, -28.9], [30.8, -31.0],
     [29.3, -32.5], [27.4, -33.8], [26.5, -33.4], [25.3, -31.8], [24.9, -30.5], [24.8, -28.4], [25.4, -27.2],
     [26.8, -26.2], [27.3, -24.3], [28.2, -23.3]]
illustration:
  build: thread
  description: A tiny, shiny black snake like a short bootlace, blunt at both ends.
  color: '#312d2c'
  belly: '#48423e'
  pose: wave
  seed: 21
  body: { slenderness: 62, tail: 0.09, tailTip: blunt }
  head: { eyeSize: 0.9 }
  layers:
    - { type: wash, color: '#201d1d', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.5 }
    - { type: scaleMarks, color: '#8a8a8c', part: edge, size: 0.13, opacity: 0.5 }
  headMarks:
    - { type: spot, color: '#7c746c', at: [0.35, 0.62], size: 0.12, blur: 1, opacity: 0.6 }
  images:
    - { view: body, caption: 'Like a short, shiny black bootlace, with head and tail much alike.' }
    - { view: head, caption: 'The head is blunt, and the eye is all but lost under its shield.' }
    - { view: scales, caption: 'Identical black scales, with a faint silvery cast, encircle the body.' }
