commonName: Black File Snake
altNames: [Nyasa File Snake, Swart vylslang]
scientificName: Gracililima nyassae
synonyms: [Mehelya nyassae, Gonionotophis nyassae]
family: Lamprophiidae
taxonKey: null
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  It has no venom and hardly ever bites, but stiletto snakes are just as small, dark and active at night.
keyFeatures:
  - Blackish body, roughly triangular in cross-section
  - Ridged scales with pinkish skin between them
  - Flat, broad-snouted head
  - No white stripe down the back
lengthMinCm: 20
lengthAvgCm: 40
lengthMaxCm: 65
headShapes: [slightly_distinct, blunt_rounded]
scaleTypes: [keeled, rough]
habitats: [savanna, forest, coastal]
colors: [black, brown, grey, pink, olive, cream]
patterns: [plain]
behaviors: [burrows]
activityTimes: [night]
encounterFrequency: rare
sections:
  identification: >-
    Both young and adults are uniformly purplish black or very dark brown. The spine forms a ridge, and the keeled
    scales, in 15 rows at midbody, are spaced so that pinkish skin shows between them. The belly varies from dark olive
    or black to cream. The head is flat, with small dark eyes, and the tail is fairly long and thin. It never has the
    pale back stripe of the much larger Common File Snake.
  habitat: >-
    Savanna and coastal forest from around Durban north through Eswatini, the Lowveld and Limpopo to Mozambique and
    Zimbabwe, extending thinly west into Botswana and Namibia.
  behaviour: >-
    Seldom seen except on wet summer nights, it otherwise stays in holes, termite mounds or rotting wood. When alarmed
    it moves in jerks and may release a foul-smelling fluid.
  diet: >-
    Skinks are the usual prey, along with other lizards and an occasional frog or small snake.
  reproduction: >-
    A clutch normally holds up to six eggs, which produce young of 20–22 cm.
  venom: >-
    Non-venomous. Bibron's Stiletto Snake shares its colour and its jerky movements and causes serious injuries, so no
    small black snake should ever be picked up.
range:
  - [[23.0, -17.3], [25.0, -17.2], [26.8, -17.5], [28.4, -16.0], [30.2, -15.2], [33.4, -15.2], [35.5, -17.0],
     [36.8, -18.8], [35.4, -20.4], [36.0, -22.0], [35.8, -24.7], [33.4, -26.0], [32.9, -28.6], [31.1, -30.4],
     [30.5, -29.9], [30.8, -28.7], [31.3, -27.6], [30.6, -26.1], [27.7, -25.9], [27.0, -24.8], [27.1, -22.4],
     [25.6, -20.8], [23.4, -19.2]]
  - [[18.1, -22.0], [19.3, -22.0], [19.3, -22.9], [18.2, -22.9]]
  - [[21.6, -22.1], [22.4, -22.1], [22.4, -23.2], [21.6, -23.2]]
illustration:
  build: file
  pose: figureEight
  description: A purplish-black snake with a ridged back, a thin tail and pinkish skin between its rough scales.
  color: '#2a2529'
  belly: '#57504a'
  body: { slenderness: 35, tail: 0.21, neckRadius: 0.64 }
  head: { iris: '#1e1a18', width: 1.05 }
  scales: { gap: 0.66, skin: '#8a7076', gloss: 0.5 }
  layers:
    - { type: wash, color: '#201d20', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
    - { type: scaleMarks, color: '#48404a', part: keel, size: 0.25, opacity: 0.6, head: false }
  images:
    - { view: body, caption: 'Blackish and ridged along the spine, with a thin tail and no white stripe.' }
    - { view: head, caption: 'A flat, dark head with a broad snout and a small eye.' }
    - { view: scales, caption: 'Pinkish skin shows between the keeled scales. This one has a dark belly.' }
