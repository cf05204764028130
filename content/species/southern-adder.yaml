commonName: Southern Adder
altNames: [Suidelike Adder]
scientificName: Bitis armata
synonyms: [Vipera armata]
family: Viperidae
taxonKey: '95801'
inReducedEdition: false
dangerLevel: dangerous
venomType: cytotoxic
dangerSummary: >-
  Bites by this dwarf adder are barely documented; expect a painful, swollen limb and go to hospital.
keyFeatures:
  - Small, squat, ash-grey adder of coastal fynbos
  - Paired dark blotches down the back
  - Short tuft of horn-like scales over each eye
lengthMinCm: 12
lengthAvgCm: 27
lengthMaxCm: 41
headShapes: [distinct_triangular, blunt_rounded]
scaleTypes: [keeled, rough]
habitats: [fynbos, coastal, rocky]
colors: [grey, brown, black, cream, pink, red_orange]
patterns: [blotched, spotted, banded, speckled]
behaviors: [hisses, inflates_neck, climbs]
activityTimes: [day, night]
encounterFrequency: rare
sections:
  identification: >-
    A dwarf adder the colour of weathered limestone, from pale ash to dark grey or grey-brown, sometimes with a pink
    undertone. Two rows of dark brown or orange-brown blotches lie side by side along the spine and may join into
    crossbars, with a further row low on each side.


    The wide head has a dark mark on the crown and a small clump of pointed scales above each eye, shorter than those of
    the Many-horned Adder. The underside is dirty white with dark flecks. Newborns already show the adult markings. Few
    grow much beyond 28 cm.
  habitat: >-
    Confined to low coastal fynbos in the south-western Cape, usually where limestone breaks through the sand. One
    population lives around Langebaan and another along the Overberg coast to about De Hoop. It appears to have died out
    near Cape Town, and housing and alien plants continue to eat into what is left. Its status is Vulnerable.
  behaviour: >-
    Much of its life is spent beneath slabs of rock or under dense shrubs. It comes out mainly in the early morning and
    towards evening, and has been found resting a little way up in low bushes. An uncovered snake puffs, hisses and jabs
    at anything within reach.
  diet: >-
    Lizards make up most of its meals, with the occasional small rodent. It lies in wait rather than searching for them.
  reproduction: >-
    A female produces up to 11 live young, each 12–15 cm long, towards the end of summer.
  venom: >-
    There is too little experience of bites to describe a typical one. The venom is thought to act on the tissue near
    the wound, making it sore and swollen. Cover by any antivenom has not been confirmed. Hospital care is still
    necessary, not least because Puff Adders and Berg Adders live in the same part of the Cape.
range:
  - [[17.4, -32.7], [18.0, -32.4], [18.5, -32.7], [18.65, -33.3], [18.9, -33.8], [18.9, -34.2], [18.4, -34.2],
     [17.9, -33.8], [17.5, -33.3]]
  - [[19.0, -34.4], [19.3, -34.2], [19.9, -34.3], [20.5, -34.2], [20.95, -34.25], [21.0, -34.75], [20.4, -35.1],
     [19.9, -35.25], [19.1, -34.95]]
illustration:
  build: dwarfAdder
  pose: coil
  description: A small, squat, ash-grey adder with paired brown blotches and a short tuft over each eye.
  color: '#a6a298'
  belly: '#d8d3c8'
  body: { slenderness: 14 }
  head: { horns: stub, iris: '#b5ab9a' }
  layers:
    - { type: speckles, color: '#827c76', density: 0.25 }
    - { type: speckles, color: '#c4b2a6', density: 0.12 }
    - { type: blotches, color: '#45342a', count: 25, at: 0.21, width: 0.33, length: 0.62, stagger: 0.1, outline: '#c9c3b8', outlineWidth: 0.4 }
    - { type: blotches, color: '#74563c', count: 25, at: 0.21, width: 0.13, length: 0.24, stagger: 0.1, opacity: 0.8 }
    - { type: blotches, color: '#5a4a3f', count: 25, at: 0.74, width: 0.22, length: 0.42 }
    - { type: speckles, color: '#625a52', across: [0.95, 1.3], density: 0.25 }
  headMarks:
    - { type: polygon, color: '#5a4638', points: [[0.42, 0], [0.6, 0.28], [0.92, 0.36], [0.85, 0]], density: 0.9 }
    - { type: line, color: '#5a4638', points: [[0.42, 0.65], [0.74, 0.96]], width: 0.1, outline: '#dcd7cc' }
    - { type: line, color: '#5a4638', points: [[0.33, 0.75], [0.3, 1]], width: 0.055 }
  images:
    - { view: body, caption: 'Ash grey like weathered limestone, with brown blotches in pairs along the spine.' }
    - { view: head, caption: 'A short clump of pointed scales above the eye, and a dark mark on the crown.' }
    - { view: scales, caption: 'The paired blotches lie side by side. The belly is dirty white with dark flecks.' }
