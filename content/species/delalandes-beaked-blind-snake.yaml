commonName: Delalande's Beaked Blind Snake
altNames: [Delalande's Blind Snake, Pink Earth Snake, Delalande se blindeslang]
scientificName: Rhinotyphlops lalandei
synonyms: [Typhlops lalandei, Typhlops delalandii]
family: Typhlopidae
taxonKey: '32735'
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  Has no venom, but a dangerous stiletto snake can be mistaken for it, so leave it where it is.
keyFeatures:
  - Slim, shiny, pinkish-grey body like a large earthworm
  - Pale scale edges give a fine chequered look
  - Hard, beaked snout and dot-like eyes
lengthMinCm: null
lengthAvgCm: 28
lengthMaxCm: 36
headShapes: [indistinct, hooked_snout, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping, granular]
habitats: [fynbos, grassland, savanna, arid_desert, rocky, coastal, urban]
colors: [pink, grey, brown, cream]
patterns: [plain, speckled]
behaviors: [burrows]
activityTimes: [night]
encounterFrequency: common
sections:
  identification: >-
    Often taken for an earthworm until it flicks its tongue, this slender snake is dry, firm and glossy. Adults are
    pinkish-slate to grey-brown, with a light border to each scale that makes a delicate chequer, and are paler pink
    below. The young are flesh-coloured all over. A yellowish, horny beak tips the snout, the eyes are two dark points,
    and the very short tail carries a spine. There are 26–30 scale rows, with no enlarged plates along the belly.


    Stiletto snakes are normally darker and lack the chequering, but wet soil and torchlight can hide the difference.
    Bibron's Blind Snake, which it meets in the east, is stouter and browner, with a blunter snout.
  habitat: >-
    The blind snake most people in the Cape and the central interior will meet. It lives in fynbos, Karoo scrub,
    grassland and savanna from Cape Town north to Zimbabwe and eastern Botswana, with scattered records in Namibia, and
    avoids most of KwaZulu-Natal.
  behaviour: >-
    By day it lies under a partly buried stone or inside a termite mound, and withdraws down its tunnel when the light
    falls on it. Rainy nights bring it to the surface. Gardeners dig it up from time to time, and it will bury itself
    again if left on loose soil. The beak serves as a digging blade, while the tail spine anchors the body as it pushes
    forward.
  diet: >-
    Eats termites and the helpless brood of ants, finding their nests by scent.
  reproduction: >-
    The female lays a small clutch of 2–8 eggs.
  venom: >-
    It is non-venomous and does not bite. Over the northern half of its range it lives alongside stiletto snakes, so
    make it a habit never to lift a small burrowing snake by hand.
range:
  - [[29.5, -15.4], [30.5, -15.4], [31.0, -17.4], [33.3, -17.7], [33.4, -21.2], [32.4, -23.0], [31.4, -24.5],
     [31.9, -26.0], [32.3, -27.5], [31.7, -28.4], [29.7, -27.8], [28.4, -27.6], [28.3, -30.0], [28.3, -32.2],
     [28.0, -33.4], [25.8, -34.4], [22.2, -34.7], [20.0, -35.2], [18.1, -34.6], [17.5, -32.8], [17.7, -31.3],
     [16.2, -28.3], [17.8, -28.1], [19.2, -29.0], [21.5, -28.7], [23.2, -27.6], [24.7, -26.3], [26.0, -23.8],
     [26.2, -19.3], [27.3, -17.4]]
  - [[14.6, -21.6], [15.4, -21.6], [15.5, -22.1], [15.3, -22.5], [14.6, -22.4]]
  - [[18.6, -21.6], [19.4, -21.6], [19.5, -22.8], [18.7, -22.9], [18.1, -22.3]]
illustration:
  build: blind
  description: A slender, worm-like, pinkish-grey snake with pale-edged scales and a yellowish, beaked snout.
  color: '#7c6866'
  belly: '#d8b8ac'
  pose: meander
  seed: 9
  body: { slenderness: 33 }
  head: { shape: beakedBlind }
  scales: { rows: 28 }
  layers:
    - { type: wash, color: '#62565a', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
    - { type: scaleMarks, color: '#d2b4a6', part: edge, size: 0.22, opacity: 0.75 }
  headMarks:
    - { type: cap, color: '#c9a490', x: [0, 0.6], y: [0, 1.5], blur: 1, opacity: 0.85 }
    - { type: cap, color: '#d2b478', x: [0, 0.2], y: [0, 1.5], blur: 1, opacity: 0.85 }
  images:
    - { view: body, caption: 'Pinkish grey and finely chequered, like a large, dry earthworm.' }
    - { view: head, caption: 'A yellowish, horny beak tips the snout, and the eye is a dark point.' }
    - { view: scales, caption: 'Light borders chequer the slate scales of the back. The belly is plain pink.' }
