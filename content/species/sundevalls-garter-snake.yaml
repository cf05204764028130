commonName: Sundevall's Garter Snake
altNames: [Highveld Garter Snake, Kalahari Garter Snake, De Coster's Garter Snake, Long-tailed Garter Snake]
scientificName: Elapsoidea sundevallii
synonyms: [Elapsoidea sundevallii media, Elapsoidea sundevallii fitzsimonsi, Elapsoidea sundevallii decosteri,
  Elapsoidea sundevallii longicauda]
family: Elapidae
taxonKey: null
inReducedEdition: false
dangerLevel: dangerous
venomType: mixed
dangerSummary: >-
  Bites are rare but have caused swelling, vomiting, blurred vision and loss of consciousness; go straight to hospital.
keyFeatures:
  - Young are boldly banded in dark brown and cream or pink
  - Adults are slate grey to black, with pale lower sides
  - Slightly pointed snout and smooth, shiny scales
lengthMinCm: 11
lengthAvgCm: 55
lengthMaxCm: 100
headShapes: [indistinct, pointed_snout, slightly_distinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping]
habitats: [grassland, savanna, arid_desert, forest, coastal, rocky]
colors: [black, grey, brown, cream, pink, yellow, red_orange]
patterns: [banded, plain]
behaviors: [burrows, inflates_neck, hisses]
activityTimes: [night]
encounterFrequency: uncommon
sections:
  identification: >-
    The largest local garter snake is fairly stout, with a more pointed snout than the others. Juveniles have a pale
    head and broad bands of chocolate or black alternating with cream or pink. In KwaZulu-Natal's interior the adults
    keep narrow, light-edged bands. Adults of the Highveld, Kalahari, coastal and long-tailed northern races mostly lose
    them, becoming slate grey, purplish brown or black, often with a pinkish or reddish flush low on the sides.


    The belly is cream to pinkish. The 13 rows of scales are smooth. The long-tailed race is the biggest, with reports
    of well over a metre. A plain adult can pass for a harmless burrowing snake.
  habitat: >-
    Its five subspecies span coastal forest, high grassland, bushveld and Kalahari sand. Together they reach from
    KwaZulu-Natal and southern Mozambique across Eswatini and the South African interior to south-eastern Zimbabwe,
    Botswana and Namibia.
  behaviour: >-
    Days are spent in disused termite mounds, beneath stones or buried in leaf litter and sand. It is a sluggish night
    wanderer, most often seen after rain. Under threat it may inflate, hiss softly and thrash about, but it never
    spreads a true hood. Its slowness is no reason to go near it.
  diet: >-
    A varied feeder on snakes, burrowing lizards, rain frogs and small mammals.
  reproduction: >-
    Lays 4–10 eggs as a rule, exceptionally 14, from which young of 11–14 cm hatch.
  venom: >-
    Only a few people are known to have been bitten. Besides pain and swelling, their symptoms included nausea,
    vomiting, disturbed vision and blacking out, which suggests that the nervous system is affected. No deaths have been
    confirmed. No antivenom is known to cover any of the races, and a bite needs supportive care in hospital without
    delay.
range:
  - [[14.6, -18.6], [16.3, -18.4], [18.3, -19.0], [20.2, -18.4], [22.0, -18.5], [23.8, -19.9], [26.3, -20.9],
     [26.8, -22.6], [28.1, -22.0], [29.3, -21.0], [32.0, -20.9], [35.5, -20.8], [36.0, -22.2], [36.0, -24.5],
     [33.5, -25.9], [33.0, -28.4], [31.4, -30.3], [29.0, -32.6], [28.1, -32.3], [28.2, -30.6], [29.2, -29.4],
     [28.5, -28.9], [27.3, -29.6], [26.2, -30.5], [22.8, -30.5], [22.0, -29.3], [22.2, -27.9], [19.7, -27.5],
     [19.1, -26.6], [20.3, -25.3], [22.0, -24.6], [21.8, -22.9], [19.0, -22.3], [16.3, -22.3], [15.0, -20.7]]
illustration:
  build: burrower
  pose: loop
  description: A fairly stout, shiny, slate-grey snake with pinkish lower sides and a slightly pointed snout.
  color: '#4a464c'
  belly: '#e4d4c0'
  body: { slenderness: 27, tail: 0.1, tailTip: tapered }
  head: { shape: small, width: 0.92, height: 0.9, size: 1.08, eyeSize: 0.9, iris: '#241c18' }
  scales: { rows: 13, iridescence: 0.15 }
  layers:
    - { type: wash, color: '#37343a', across: [0, 0.3], fadeAcross: 0.4, opacity: 0.7 }
    - { type: wash, color: '#c29480', across: [0.64, 0.95], fadeAcross: 0.2, opacity: 0.9 }
  headMarks:
    - { type: lips, color: '#d9c4ae', blur: 0.3 }
  forms:
    young:
      description: A small, shiny snake with broad chocolate and pinkish-cream bands and a pale head.
      color: '#3a2822'
      pose: meander
      layers:
        - { type: bands, color: '#e4c4a8', count: 23, width: 0.47, along: [0.03, 1], irregularity: 0.15 }
        - { type: wash, color: '#e4d4c0', across: [0.88, 1.3], fadeAcross: 0.05 }
      headMarks:
        - { type: cap, color: '#dcc2a6', x: [0, 1], y: [0, 1.5] }
        - { type: polygon, color: '#3a2822', points: [[0.3, 0], [0.7, 0.24], [1.05, 0.6], [1.05, 0]] }
    banded:
      description: A shiny, dark brown snake with narrow, light-edged bands.
      color: '#3c322f'
      pose: pile
      layers:
        - { type: bands, color: '#806452', count: 26, width: 0.18, along: [0.03, 1], outline: '#e2d4b8', outlineWidth: 1.1, irregularity: 0.15 }
        - { type: wash, color: '#d2b098', across: [0.82, 0.95], fadeAcross: 0.12 }
  images:
    - { view: body, caption: 'Most adults are plain slate grey, with a pinkish flush low on the sides.' }
    - { view: body, form: young, caption: 'The young are broadly banded in chocolate and pinkish cream.' }
    - { view: body, form: banded, caption: 'Adults from inland KwaZulu-Natal keep narrow, light-edged bands.' }
    - { view: head, caption: 'A narrow, slightly pointed head with pale lips and a small eye.' }
    - { view: scales, caption: 'Big, smooth scales shade from slate through pink to a cream belly.' }
