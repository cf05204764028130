commonName: Kalahari Purple-glossed Snake
altNames: []
scientificName: Amblyodipsas ventrimaculata
synonyms: [Calamelaps ventrimaculatus, Calamelaps ventrimaculatus websteri]
family: Atractaspididae
taxonKey: '26468'
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: >-
  A small back-fanged snake with no serious bites on record; leave it alone, because pale-sided stiletto snakes look
  similar.
keyFeatures:
  - Broad purple-black band down the back
  - Yellow flanks and upper lip
  - Small, shiny body with a blunt head and tail
lengthMinCm: null
lengthAvgCm: 28
lengthMaxCm: 48
headShapes: [indistinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping]
habitats: [savanna, arid_desert]
colors: [black, brown, yellow, cream]
patterns: [striped, plain, speckled]
behaviors: [burrows]
activityTimes: [night]
encounterFrequency: rare
sections:
  identification: >-
    Brighter than its relatives, with a wide purple-brown or black band running the length of the back between yellow
    flanks. In some the dark scales have pale rims, giving a speckled look. The upper lip is yellow and the white belly
    often carries dark blotches. Juveniles share this pattern. The midbody count is 15 smooth rows. By torchlight the
    yellow can look white, like the lower sides of some stiletto snakes.
  habitat: >-
    Tied to wooded Kalahari sand, from central and north-eastern Namibia across Botswana to western Zimbabwe. It barely
    reaches South Africa.
  behaviour: >-
    It slides through the loose upper layer of sand and is seldom noticed unless it comes out on a wet night.
  diet: >-
    Takes the slender reptiles that live in the sand with it, such as worm lizards and legless skinks.
  reproduction: >-
    The little evidence there is points to a clutch of three eggs.
  venom: >-
    What the venom does to people is unknown, but it is presumed to be slight. A bite from any small, dark-backed
    burrower still calls for a hospital visit, as the culprit could be a stiletto snake.
range:
  - [[18.0, -17.2], [21.0, -17.5], [24.8, -17.2], [26.5, -18.0], [28.3, -18.9], [28.5, -21.7], [27.3, -22.5],
     [25.9, -23.4], [25.3, -24.4], [23.3, -25.4], [22.0, -24.8], [20.0, -24.4], [18.0, -23.8], [16.2, -23.3],
     [16.1, -21.2], [17.1, -19.8], [17.4, -18.3]]
illustration:
  build: burrower
  description: A small, shiny snake with a broad purple-black band between yellow flanks, and a blunt head and tail.
  color: '#dcc05a'
  belly: '#e8e2cc'
  pose: meander
  seed: 17
  body: { slenderness: 29, tail: 0.075, tailTip: blunt }
  head: { iris: '#4a3c38', height: 1.06, eyeSize: 0.95 }
  scales: { rows: 15, gloss: 0.9, iridescence: 0.55 }
  layers:
    - { type: wash, color: '#34282e', across: [0, 0.47], fadeAcross: 0.02 }
    - { type: scaleMarks, color: '#b8a468', part: edge, size: 0.1, opacity: 0.4, across: [0, 0.47], head: false }
    - { type: mottle, color: '#4a3a42', density: 0.26, size: 0.35, across: [1.05, 1.3], head: false }
  headMarks:
    - { type: cap, color: '#34282e', x: [0, 1.05], y: [0, 0.76] }
    - { type: lips, color: '#dcc05a' }
  images:
    - { view: body, caption: 'A broad purple-black band runs between yellow flanks to a blunt tail.' }
    - { view: head, caption: 'The yellow upper lip stands out on a dark, blunt head.' }
    - { view: scales, caption: 'Dark scales may have pale rims, and the white belly is often blotched.' }
