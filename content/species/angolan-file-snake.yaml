commonName: Angolan File Snake
altNames: [Angola File Snake]
scientificName: Limaformosa vernayi
synonyms: [Mehelya vernayi, Gonionotophis vernayi]
family: Lamprophiidae
taxonKey: null
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  Lacks venom and is reluctant to bite; any wound would be superficial.
keyFeatures:
  - Ridged back and rough, widely spaced scales
  - Reddish-brown to grey-brown, with pale skin showing
  - Very flat, wide head on a thin neck
lengthMinCm: 20
lengthAvgCm: 85
lengthMaxCm: 135
headShapes: [slightly_distinct, distinct_triangular, blunt_rounded]
scaleTypes: [keeled, rough, granular]
habitats: [rocky, savanna, arid_desert]
colors: [brown, red_orange, grey, cream, pink]
patterns: [plain, speckled]
behaviors: [climbs]
activityTimes: [night]
encounterFrequency: rare
sections:
  identification: >-
    A long, rather slender file snake with an angular body and a broad, flat head. It is dark red-brown to greyish
    brown, and pale skin and pale flecks among the keeled scales can make it look speckled. Cream-coloured underneath,
    it lacks the bold white spinal stripe of the Common File Snake and has more scale rows, 19 at midbody. Juveniles
    have seldom been described.
  habitat: >-
    Rocky hills in dry savanna and semi-desert, from the Kunene River south through Kaokoland and Damaraland to the
    central highlands of Namibia. It also lives in western Angola.
  behaviour: >-
    Few have been observed alive. It forages slowly among boulders after dark, particularly following rain, and is
    presumed to pass the day deep in crevices.
  diet: >-
    Toads and lizards are its known prey.
  reproduction: >-
    It lays a few eggs, with hatchlings reported at 20–22 cm.
  venom: >-
    File snakes have no fangs or venom glands. Zebra Cobras hunt on the same slopes at night and can spit, so do not
    lean in for a closer look at an unidentified snake.
range:
  - [[12.7, -16.8], [13.9, -16.9], [15.0, -18.4], [16.2, -19.6], [17.6, -20.5], [17.8, -22.2], [17.1, -23.0],
     [15.0, -22.9], [14.9, -21.4], [13.9, -20.0], [13.1, -18.8]]
illustration:
  build: file
  pose: serpentine
  description: A slender, red-brown snake with a ridged back, a wide, flat head and pale skin between its rough scales.
  color: '#62402f'
  belly: '#e4d8bc'
  body: { slenderness: 38, neckRadius: 0.6, tail: 0.15 }
  head: { iris: '#261e1a', size: 1.12, width: 1.18, height: 0.9 }
  scales: { rows: 19, gap: 0.66, skin: '#c4ac98' }
  layers:
    - { type: wash, color: '#4e3226', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
    - { type: scaleMarks, color: '#dccaa8', part: tip, size: 0.3, density: 0.25, across: [0.15, 1], head: false }
    - { type: wash, color: '#e4d8bc', across: [0.92, 1.3], fadeAcross: 0.06 }
  headMarks:
    - { type: lips, color: '#c4ac90', blur: 0.2, opacity: 0.7 }
  images:
    - { view: body, caption: 'Red-brown and speckled, with a ridged back that lacks a bold white stripe.' }
    - { view: head, caption: 'A very flat, wide head on a thin neck.' }
    - { view: scales, caption: 'Pale skin and flecks show among the keeled scales, above a cream belly.' }
