commonName: Long-tailed Thread Snake
altNames: [Long-tailed Worm Snake]
scientificName: Myriopholis longicauda
synonyms: [Leptotyphlops longicaudus, Leptotyphlops longicauda, Glauconia longicauda]
family: Leptotyphlopidae
taxonKey: '106359'
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  A delicate pink burrower that has no venom and is unable to bite people.
keyFeatures:
  - Pink to lilac-brown, like a thin earthworm
  - Dry, glossy and extremely slender
  - Longer, more tapering tail than other thread snakes
lengthMinCm: null
lengthAvgCm: 18
lengthMaxCm: 26
headShapes: [indistinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping, granular]
habitats: [savanna, rocky]
colors: [pink, brown, red_orange, grey, cream]
patterns: [plain]
behaviors: [burrows]
activityTimes: [night, day]
encounterFrequency: uncommon
sections:
  identification: >-
    Colour sets this one apart from the black thread snakes that live around it. The back is lilac, pinkish-grey or
    reddish-brown and the underside flesh pink, so that small ones in particular seem almost translucent. The eyes stand
    out as black dots on the narrow head. Its tail is long only by the standards of its family, and tapers to a fine
    point. There are 14 scale rows at midbody.
  habitat: >-
    Warm, low savanna in Limpopo, Mpumalanga and Eswatini, northwards through eastern Botswana, Zimbabwe and Mozambique
    to the Zambezi and beyond.
  behaviour: >-
    It seeks out damp earth beneath boulders and fallen trunks, and ventures into the open after dark in the wet season.
    Sun and dry air soon kill it.
  diet: >-
    Lives on termites and ants, favouring the soft larvae.
  reproduction: >-
    A female carries just two or three greatly elongated eggs.
  venom: >-
    It has no venom of any kind. A small burrower that is purple-brown or black instead of pink deserves caution, for it
    may be a stiletto snake.
range:
  - [[25.7, -17.9], [27.0, -17.3], [28.6, -15.4], [33.0, -15.1], [35.5, -16.8], [36.8, -18.7], [35.3, -20.2],
     [35.6, -22.2], [34.5, -23.3], [33.7, -24.5], [32.4, -25.4], [32.2, -26.5], [31.4, -28.3], [30.3, -28.3],
     [29.9, -27.0], [29.1, -25.9], [27.8, -24.7], [27.6, -22.0], [26.7, -20.7], [26.1, -19.2]]
illustration:
  build: thread
  description: An extremely slender, glossy, lilac-pink snake with black eye dots and a tapering tail.
  color: '#b8928c'
  belly: '#e0b4a6'
  pose: serpentine
  seed: 29
  body: { slenderness: 78, tail: 0.13, tailTip: tapered }
  head: { eyeSize: 1.1, width: 0.92, height: 0.92 }
  layers:
    - { type: wash, color: '#9c7480', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.5 }
    - { type: scaleMarks, color: '#e2c0b8', part: edge, size: 0.13, opacity: 0.5 }
  headMarks:
    - { type: cap, color: '#d8a498', x: [0, 0.2], y: [0, 1.5], blur: 1, opacity: 0.6 }
  images:
    - { view: body, caption: 'Pink like a thin earthworm, with a longer, finer tail than other thread snakes.' }
    - { view: head, caption: 'The eye stands out as a black dot on the narrow pink head.' }
    - { view: scales, caption: 'Dry, glossy scales, lilac-pink above and flesh pink below.' }
