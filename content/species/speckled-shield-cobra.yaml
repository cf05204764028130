commonName: Speckled Shield Cobra
altNames: [Shield-nose Snake, Shield Cobra, Skildneusslang]
scientificName: Aspidelaps scutatus
synonyms: [Aspidelaps scutatus scutatus, Aspidelaps scutatus intermedius, Aspidelaps scutatus fulafula]
family: Elapidae
taxonKey: null
inReducedEdition: false
dangerLevel: dangerous
venomType: mixed
dangerSummary: >-
  Bites vary from painful swelling to paralysis, and a child has died; treat every one as a hospital emergency.
keyFeatures:
  - Very large, flat shield on the snout
  - Black head and neck with a white throat patch
  - Short, thick body, speckled or blotched orange-brown
  - Raises a narrow hood and hisses
lengthMinCm: 16
lengthAvgCm: 40
lengthMaxCm: 75
headShapes: [hooked_snout, blunt_rounded, indistinct, slightly_distinct]
scaleTypes: [smooth, keeled, rough]
habitats: [savanna, arid_desert, grassland, coastal]
colors: [brown, red_orange, black, grey, cream, pink, yellow]
patterns: [speckled, blotched, banded, spotted, plain]
behaviors: [spreads_hood, hisses, burrows, plays_dead, inflates_neck]
activityTimes: [night]
encounterFrequency: uncommon
sections:
  identification: >-
    The nose is covered by a single broad scale like a bulldozer blade. The stocky body is salmon, buff, orange-brown or
    grey-brown, flecked with darker colour. Head and neck are largely black, with a white band or patch on the throat
    that shows when the snake rears.


    Western animals have small or indistinct blotches. Those of the Lowveld are more heavily blotched, and the
    Mozambican form is the biggest and most boldly marked. Juveniles tend to have more white on the head. The scales, in
    21–25 rows, are smooth in front and become keeled and knobbly towards the tail. Most adults are only 25–40 cm long.
  habitat: >-
    Sandy savanna and mopane veld in a wide belt from central Namibia across Botswana to western and southern Zimbabwe,
    the northern provinces of South Africa, eastern Eswatini and southern Mozambique.
  behaviour: >-
    It ploughs through loose soil and leaf litter with its snout and spends daylight in burrows, surfacing on warm, wet
    nights. Its threat display is noisy, with a puffed-up body, a slightly spread neck and sudden lunges. If that fails
    it may roll over as though dead, and it can still bite in this state.
  diet: >-
    Frogs, lizards, small mammals and other snakes are all caught during its night-time foraging.
  reproduction: >-
    Females lay 4–14 eggs and have been seen coiled around them. The young measure 16–18 cm on hatching.
  venom: >-
    Effects are unpredictable. Many people have suffered only pain and swelling, but others have developed slurred
    speech, heavy eyelids and failing breathing, and at least one child has been killed. Antivenom cover has not been
    confirmed for this snake. Observation in hospital is essential even when the first symptoms are slight.
range:
  - [[13.8, -21.0], [14.8, -19.9], [16.4, -18.6], [19.5, -18.2], [20.5, -17.6], [24.8, -17.2], [26.5, -17.8],
     [28.4, -18.0], [30.0, -18.6], [30.7, -20.2], [32.3, -20.3], [33.0, -19.9], [35.2, -20.0], [36.0, -22.0],
     [36.0, -24.5], [33.5, -25.9], [33.0, -26.7], [31.8, -26.8], [31.0, -25.9], [30.3, -25.3], [29.6, -25.95],
     [28.0, -26.0], [26.7, -25.3], [24.2, -26.1], [22.5, -26.0], [21.2, -24.7], [19.9, -24.2], [18.7, -25.1],
     [16.7, -25.0], [15.8, -23.6], [14.6, -22.9]]
illustration:
  build: stout
  pose: hairpin
  description: A short, thick, orange-buff snake with dark blotches, a black head and neck, and a large shield on its nose.
  color: '#c09064'
  belly: '#e8dec8'
  body: { slenderness: 20, neckRadius: 0.8, hood: 1.8 }
  head: { shape: shieldNose, iris: '#3a2818', width: 1.06 }
  scales: { rows: 23, keel: 0.35, gloss: 0.3 }
  layers:
    - { type: scaleMarks, part: base, color: '#5c3e28', density: 0.55, head: false }
    - { type: speckles, color: '#e2c8a0', density: 0.12, head: false }
    - { type: blotches, color: '#4a3222', count: 24, width: 0.6, length: 0.45, irregularity: 0.7 }
    - { type: blotches, color: '#5c3e28', count: 24, at: 0.66, offset: 0.5, width: 0.18, length: 0.26, irregularity: 0.8 }
  headMarks:
    - { type: cap, color: '#8c7058', x: [0, 0.3], y: [0, 1], blur: 0.2 }
    - { type: cap, color: '#241d1a', x: [0.2, 1.6], y: [0, 0.85], blur: 0.25 }
    - { type: lips, color: '#e6dcc6', x: [0.15, 0.95], y: [0.8, 1] }
    - { type: line, color: '#241d1a', points: [[0.35, 0.6], [0.38, 1]], width: 0.11 }
    - { type: line, color: '#241d1a', points: [[0.65, 0.7], [0.8, 1]], width: 0.16 }
    - { type: throat, color: '#ece4d2', x: [0.95, 1.85], y: [0.7, 1.5] }
    - { type: collar, color: '#241d1a', x: [1.2, 2], y: [0, 0.6] }
    - { type: collar, color: '#241d1a', x: [1.8, 3], y: [0, 1.5] }
  forms:
    western:
      description: A short, thick, speckled salmon-buff snake with a black head and neck.
      color: '#cba27e'
      pose: crescent
      layers:
        - { type: scaleMarks, part: base, color: '#6c4c34', density: 0.6, head: false }
        - { type: blotches, color: '#7a583c', count: 28, width: 0.3, length: 0.3, irregularity: 0.8, opacity: 0.5 }
  images:
    - { view: body, caption: 'Short and thick with a black head and neck. Lowveld snakes are boldly blotched.' }
    - { view: head, caption: 'A very large shield covers the tip of the snout.' }
    - { view: hood, caption: 'The narrow hood shows a white throat patch above a broad black band.' }
    - { view: body, form: western, caption: 'Western snakes are finely speckled, with only indistinct blotches.' }
    - { view: scales, caption: 'Dark-flecked, orange-buff scales and a white belly.' }
