commonName: Eastern Purple-glossed Snake
altNames: [White-lipped Snake, Soutpansberg Purple-glossed Snake]
scientificName: Amblyodipsas microphthalma
synonyms: [Amblyodipsas microphthalma nigra]
family: Atractaspididae
taxonKey: null
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: >-
  Its own venom is thought to be mild, but both colour forms can be confused with a stiletto snake, whose bite needs a
  hospital.
keyFeatures:
  - Small and glossy, with a dark brown or black back
  - White or yellow lips and lower sides on the coastal form
  - Narrow head, minute eyes and a blunt tail
lengthMinCm: null
lengthAvgCm: 30
lengthMaxCm: 45
headShapes: [indistinct, blunt_rounded, pointed_snout]
scaleTypes: [smooth, glossy_overlapping]
habitats: [savanna, forest, grassland, coastal, rocky]
colors: [black, brown, grey, cream, yellow]
patterns: [plain, striped]
behaviors: [burrows]
activityTimes: [day, night]
encounterFrequency: rare
sections:
  identification: >-
    There are two forms, each recognisable from hatching. Coastal snakes are purplish-black above, with white or yellow
    along the lips and lower sides and a dark stripe down the middle of the pale belly. The Soutpansberg form,
    *Amblyodipsas microphthalma nigra*, is black throughout. Both have minute eyes and 15 midbody scale rows. Stiletto
    snakes can also be either all dark or white-lipped, so colour settles nothing.
  habitat: >-
    The pale-lipped form inhabits deep sand under coastal bush in southern Mozambique and far northern KwaZulu-Natal.
    The black one lives in rocky bushveld from the Soutpansberg to the northern Kruger National Park.
  behaviour: >-
    Keeps to loose soil and the undersides of stones, surfacing now and then after dark.
  diet: >-
    Legless skinks and worm lizards, caught below ground.
  reproduction: >-
    Egg-laying, with almost nothing recorded about its clutches.
  venom: >-
    The small back fangs are not known to have harmed anyone, though the venom has not been investigated. Leave it
    untouched, and have a bite seen at a hospital in case the snake was really a stiletto.
range:
  - [[28.6, -22.3], [29.7, -21.8], [31.0, -21.8], [32.2, -22.4], [33.5, -23.2], [35.9, -23.4], [35.7, -24.7],
     [33.4, -25.8], [33.2, -27.3], [32.7, -28.4], [32.0, -28.1], [31.7, -26.8], [31.7, -24.6], [31.0, -23.6],
     [28.7, -23.4]]
illustration:
  build: burrower
  description: A small, glossy, purplish-black snake with yellowish-white lips and lower sides and a blunt tail.
  color: '#e2d8ac'
  belly: '#e6dfc4'
  pose: hairpin
  seed: 12
  body: { slenderness: 33, tail: 0.07, tailTip: blunt }
  head: { iris: '#4a3c38', width: 0.9, eyeSize: 0.75 }
  scales: { rows: 15, gloss: 0.95, iridescence: 0.6 }
  layers:
    - { type: wash, color: '#2d252b', across: [0, 0.6], fadeAcross: 0.02 }
    - { type: scaleMarks, color: '#665a6c', part: edge, size: 0.12, opacity: 0.4, across: [0, 0.58] }
    - { type: stripe, color: '#3c303e', at: 1.3, width: 0.3, irregularity: 0.5 }
  headMarks:
    - { type: cap, color: '#2d252b' }
    - { type: lips, color: '#e2d8ac' }
  forms:
    black:
      description: A small, glossy snake, purplish black all over, with a narrow head and a blunt tail.
      color: '#292428'
      belly: '#383038'
      pose: meander
      seed: 5
      layers:
        - { type: scaleMarks, color: '#645870', part: edge, size: 0.12, opacity: 0.4 }
      headMarks: []
  images:
    - { view: body, caption: 'Coastal form: purplish black with pale lower sides, as some stiletto snakes are.' }
    - { view: head, caption: 'Pale lips and a minute eye on a narrow head.' }
    - { view: scales, caption: 'The coastal form has a dark stripe down the middle of its pale belly.' }
    - { view: body, form: black, caption: 'Soutpansberg form: black throughout. Treat it as a stiletto snake.' }
