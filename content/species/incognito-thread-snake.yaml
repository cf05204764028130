commonName: Incognito Thread Snake
altNames: [Incognito Worm Snake]
scientificName: Leptotyphlops incognitus
synonyms: [Leptotyphlops conjunctus incognitus]
family: Leptotyphlopidae
taxonKey: null
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  No venom and no bite, though small black snakes should be left alone in case one is a young stiletto snake.
keyFeatures:
  - Tiny, polished black body as thin as spaghetti
  - Rounded head and short, spine-tipped tail
lengthMinCm: 5
lengthAvgCm: 14
lengthMaxCm: 20
headShapes: [indistinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping, granular]
habitats: [savanna, grassland, coastal, rocky, urban]
colors: [black, grey, brown]
patterns: [plain]
behaviors: [burrows]
activityTimes: [night, day]
encounterFrequency: uncommon
sections:
  identification: >-
    It earned its name by going unrecognised for so long among the other black thread snakes, from which only details of
    the head shields and scale counts divide it. The body is uniformly black or charcoal, above and below and at every
    age, with 14 rows of glassy scales. The rounded head is scarcely wider than the rest, and the tail stops at a small
    point.
  habitat: >-
    Moist spots in savanna, from northern KwaZulu-Natal, Eswatini and the north-eastern provinces through Mozambique to
    eastern Zimbabwe and the Zambezi valley.
  behaviour: >-
    Rotting logs, stones and termite mounds are its usual retreats. It sometimes crosses paths and floors on humid
    nights, moving with a quick, slippery wriggle.
  diet: >-
    Termites come first, followed by ants and their eggs and larvae.
  reproduction: >-
    Three or four sausage-shaped eggs hatch into young only 5–7 cm long.
  venom: >-
    This species has no venom apparatus at all. Thickness is a poor guide to what you have found, because a newly
    hatched stiletto snake is slimmer than a pencil and already able to inject venom.
range:
  - [[25.2, -17.8], [27.0, -17.3], [28.5, -15.4], [33.0, -15.1], [35.5, -16.8], [36.9, -18.7], [35.4, -20.2],
     [36.0, -22.2], [35.9, -24.6], [33.4, -25.8], [33.0, -28.2], [31.6, -29.1], [30.1, -28.3], [28.3, -26.4],
     [27.7, -25.2], [27.7, -23.2], [28.7, -22.2], [31.5, -21.9], [32.2, -20.8], [32.1, -18.2], [31.5, -16.6],
     [29.7, -16.4], [28.4, -17.3], [27.8, -18.8], [26.7, -19.9], [25.7, -19.3]]
illustration:
  build: thread
  description: A tiny, polished, charcoal-black snake with a rounded head and a spine-tipped tail.
  color: '#2c2c2f'
  belly: '#38383b'
  pose: loop
  seed: 23
  body: { slenderness: 62, tail: 0.095 }
  head: { eyeSize: 0.9 }
  layers:
    - { type: wash, color: '#201d1d', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.5 }
    - { type: scaleMarks, color: '#606268', part: edge, size: 0.13, opacity: 0.5 }
  headMarks:
    - { type: spot, color: '#707074', at: [0.35, 0.62], size: 0.12, blur: 1, opacity: 0.6 }
  images:
    - { view: body, caption: 'Polished black and as thin as spaghetti, with a small point on the tail.' }
    - { view: head, caption: 'The rounded head is scarcely wider than the body.' }
    - { view: scales, caption: 'Glassy scales, the same charcoal black above and below.' }
