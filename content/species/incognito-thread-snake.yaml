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
