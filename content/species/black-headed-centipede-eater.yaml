commonName: Black-headed Centipede-eater
altNames: [Cape Centipede-eater, Swartkop-honderdpootvreter]
scientificName: Aparallactus capensis
synonyms: [Aparallactus capensis luebberti, Aparallactus capensis bocagii]
family: Atractaspididae
taxonKey: '26376'
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: >-
  Its tiny back fangs and weak venom are meant for centipedes and are not known to harm people.
keyFeatures:
  - Black head and collar
  - Plain tan, reddish or grey-brown body
  - Thinner than a pencil and usually under 30 cm
lengthMinCm: 8
lengthAvgCm: 25
lengthMaxCm: 41
headShapes: [indistinct, blunt_rounded, slightly_distinct]
scaleTypes: [smooth, glossy_overlapping]
habitats: [grassland, savanna, rocky, coastal, forest, urban]
colors: [brown, black, red_orange, yellow, grey, cream]
patterns: [plain, banded, striped]
behaviors: [burrows]
activityTimes: [night]
encounterFrequency: common
sections:
  identification: >-
    This little snake looks as if its head has been dipped in black ink. The dark cap joins a collar on the nape,
    sometimes with a pair of pale marks between the two. Behind that the slim body is plain yellowish-tan, brick red or
    grey-brown, occasionally with a fine dark line along the spine, and the belly is whitish. Hatchlings are miniatures
    of their parents. The snout is rounded and the smooth scales are in 15 rows at midbody.


    Be careful with any small snake that is dark along its whole length, since that could be a stiletto snake. A young
    Rinkhals or cobra can also have a dark head or throat bands.
  habitat: >-
    Common in highveld grassland, bushveld and coastal bush over the eastern half of the region, from the Eastern Cape
    north to the Zambezi, and west through eastern and northern Botswana to northern Namibia. Disused termite mounds are
    its favourite shelter, but stones, logs and garden rubble also serve.
  behaviour: >-
    It lies hidden by day, sometimes with several others in one mound, and searches the ground briskly at night, above
    all after rain. When uncovered it thrashes and makes for the nearest crack. It may try to nip if trapped.
  diet: >-
    Centipedes make up practically the whole diet, including some thicker than the snake itself. It seizes one, chews
    along the body until the venom has stilled it, and swallows it head first.
  reproduction: >-
    Lays 2–4 long, narrow eggs in summer, and sometimes up to six. The hatchlings are only about 8–12 cm long.
  venom: >-
    The venom quickly overcomes a centipede, but the fangs are so small and set so far back that they seldom break human
    skin. No serious effects are known. Small snakes are easily misidentified, so pain, swelling or any doubt about the
    species after a bite means a trip to hospital.
range:
  - [[12.2, -16.8], [18.5, -16.9], [24.5, -17.0], [27.0, -17.2], [28.5, -15.3], [33.0, -15.1], [35.5, -16.8],
     [36.9, -18.7], [35.4, -20.2], [36.0, -22.2], [35.9, -24.6], [33.4, -25.8], [33.0, -28.3], [31.5, -30.1],
     [29.5, -32.3], [27.3, -34.0], [24.7, -34.4], [24.6, -33.2], [25.2, -32.3], [25.5, -30.0], [24.1, -28.6],
     [25.0, -27.0], [24.2, -25.6], [25.6, -23.7], [26.5, -21.8], [25.6, -20.2], [24.9, -18.7], [21.0, -18.5],
     [16.3, -18.5], [12.6, -18.0]]
illustration:
  build: slenderBurrower
  description: A small, thin, reddish-tan snake with a black head and collar and a tapering tail.
  color: '#ad8254'
  belly: '#e6dcc4'
  pose: meander
  seed: 2
  body: { slenderness: 44, tail: 0.2, tailTip: tapered, neckRadius: 0.82 }
  head: { shape: small, iris: '#5a4632', height: 0.88, width: 0.95, eyeSize: 0.9 }
  scales: { rows: 15, gloss: 0.65 }
  layers:
    - { type: wash, color: '#966840', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
    - { type: scaleMarks, color: '#7c5030', part: edge, size: 0.12, opacity: 0.3, across: [0, 0.85] }
    - { type: stripe, color: '#6e482c', width: 0.04, opacity: 0.4 }
  headMarks:
    - { type: lips, color: '#ddd0b4', x: [0, 0.92], y: [0.84, 1] }
    - { type: cap, color: '#26211f', x: [0, 1.1], y: [0, 0.88] }
    - { type: collar, color: '#26211f', x: [0.95, 1.42], y: [0, 1.12] }
    - { type: spot, color: '#cfb88c', at: [0.93, 0.74], size: 0.07, blur: 0.3 }
    - { type: sutures, color: '#5c524a', x: [0, 0.9], y: [0, 1.5], size: 0.14, opacity: 0.3 }
  images:
    - { view: body, caption: 'A thin, plain tan body, with a head that looks dipped in black ink.' }
    - { view: head, caption: 'The black cap joins a collar that reaches down the side of the neck.' }
    - { view: scales, caption: 'Smooth tan scales, a hint of a line on the spine, and a whitish belly.' }
    - { view: headTop, caption: 'From above, the black ends sharply just behind the head.' }
