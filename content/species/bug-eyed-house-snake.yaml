commonName: Bug-eyed House Snake
altNames: [Grootooghuisslang]
scientificName: Boaedon mentalis
synonyms: [Lamprophis fuliginosus mentalis, Boaedon fuliginosus mentalis, Lamprophis mentalis]
family: Lamprophiidae
taxonKey: null
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  A non-venomous constrictor whose tiny teeth can do no more than graze the skin.
keyFeatures:
  - Very large, bulging eyes
  - Pale tan to pinkish, slender body
  - Two pale lines on each side of the head
lengthMinCm: null
lengthAvgCm: 35
lengthMaxCm: 50
headShapes: [slightly_distinct, distinct_triangular, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping]
habitats: [arid_desert, rocky, savanna, urban, coastal]
colors: [brown, pink, cream, red_orange, yellow]
patterns: [plain, striped]
behaviors: [climbs]
activityTimes: [night]
encounterFrequency: common
sections:
  identification: >-
    The eyes give this snake its name: they stand out from the head and have cat-like pupils. It is slimmer and paler
    than the Brown House Snake, usually light tan, orange-brown or pinkish above and white below. Two yellowish lines
    cross each side of the head, one through the top of the eye and one running back to the jaw. They are crisp in the
    young and can fade in adults. The scales are smooth, with a soft sheen.


    Most adults are only 20–40 cm long. The tiger snakes of the same dry country also have bulging eyes and a sandy or
    orange colour, but they usually carry dark blotches down the back and lack the head lines.
  habitat: >-
    Dry scrub, stony flats and koppies from the Karoo of the Western Cape through Namaqualand and Bushmanland into
    Namibia. It was long treated as a desert form of the Brown House Snake, and the boundary between the two is still
    being worked out.
  behaviour: >-
    Unhurried and strictly a night hunter, it escapes the heat under stones or in cracks. Most are seen on roads on warm
    evenings, or around farm buildings. Its pupils, narrow slits by day, open wide in the dark. It can clamber over rock
    and rough walls to reach the places where lizards sleep.
  diet: >-
    Geckos and other lizards make up most meals, with the odd small rodent. It holds them in tight coils before
    swallowing.
  reproduction: >-
    Clutches of around ten eggs are reported, but its breeding in the wild has had little study.
  venom: >-
    It lacks both fangs and venom. A young Cape Cobra can be a similar sandy colour, and is dangerous from the day it
    hatches. Leave any snake you are unsure of alone, and take a bite from one to hospital.
range:
  - [[12.4, -17.0], [14.2, -17.1], [15.6, -19.2], [17.4, -20.6], [18.4, -23.0], [19.6, -25.6], [21.2, -27.6],
     [22.4, -29.4], [23.0, -31.2], [23.0, -32.6], [21.8, -33.1], [19.9, -33.0], [19.0, -32.2], [17.7, -31.7],
     [16.3, -29.2], [15.3, -28.0], [14.8, -26.5], [15.2, -24.5], [14.4, -22.5], [13.2, -20.0]]
illustration:
  build: moderate
  pose: serpentine
  description: A slender, pale orange-tan snake with bulging eyes and two pale lines on each side of its head.
  color: '#bc9870'
  belly: '#f0e8da'
  body: { slenderness: 39, neckRadius: 0.62, tail: 0.14 }
  head: { shape: house, size: 1.1, width: 1.08, eyeSize: 1.55, iris: '#c49458' }
  scales: { rows: 29, gloss: 0.5, iridescence: 0.1 }
  layers:
    - { type: wash, color: '#a88058', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
    - { type: wash, color: '#f0e8da', across: [0.88, 1.3], fadeAcross: 0.3 }
  headMarks:
    - { type: cap, color: '#906844', opacity: 0.65, blur: 0.2 }
    - { type: line, color: '#f4e8c0', points: [[0.07, 0], [0.2, 0.3], [0.36, 0.36], [0.55, 0.46], [1, 0.52], [1.3, 0.55]], width: 0.034 }
    - { type: line, color: '#f4e8c0', points: [[0.42, 0.74], [0.65, 0.86], [0.92, 1.02]], width: 0.032 }
  images:
    - { view: body, caption: 'Slimmer and paler than the Brown House Snake, with eyes that stand out.' }
    - { view: head, caption: 'A huge, bulging eye with a slit pupil, and two pale lines behind it.' }
    - { view: scales, caption: 'Fine, pinkish-tan scales with a soft sheen, and a white belly.' }
