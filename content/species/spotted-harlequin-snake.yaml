commonName: Spotted Harlequin Snake
altNames: [Spotted Dwarf Garter Snake, Gevlekte kousbandjie]
scientificName: Homoroselaps lacteus
synonyms: [Elaps lacteus]
family: Atractaspididae
taxonKey: '116525'
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: >-
  A bite can cause painful swelling, bruising and a bad headache; it is not known to kill, but should be seen by a
  doctor promptly.
keyFeatures:
  - Black with yellow or white bars, blotches or dots
  - Red, orange or yellow stripe down the spine
  - Small, slim and shiny, with a narrow head
lengthMinCm: 13
lengthAvgCm: 30
lengthMaxCm: 65
headShapes: [indistinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping]
habitats: [fynbos, grassland, savanna, rocky, coastal, urban]
colors: [black, yellow, red_orange, cream]
patterns: [spotted, speckled, banded, blotched, striped]
behaviors: [burrows]
activityTimes: [day, night]
encounterFrequency: uncommon
sections:
  identification: >-
    A slim, brilliantly coloured snake whose pattern changes from place to place. In the Cape it is usually
    yellowish-white with irregular black bars or blotches and a red or orange streak along the spine, which may be
    broken. Further east and north it is mostly black, with a yellow dot on each scale and an orange or yellow stripe
    down the back. Some are simply barred in black and yellow.


    The young are as vivid as the adults. The head is no wider than the neck, and there are 15 rows of smooth scales at
    midbody.


    Barred individuals are confused with the Coral Shield Cobra and young garter snakes, which are dangerous.
  habitat: >-
    Fynbos, coastal scrub and grassland from Namaqualand and Cape Town along the south coast to KwaZulu-Natal, and over
    the Highveld to western Eswatini and the Limpopo escarpment.
  behaviour: >-
    Old termite mounds, stones and grass tussocks give it cover, and gardeners sometimes dig one up. It squirms wildly
    when exposed. The bright colours attract children, who should be taught to leave it alone.
  diet: >-
    Preys on legless skinks and other small lizards, and on blind and thread snakes.
  reproduction: >-
    Summer clutches number from 6 to 16 eggs, and the young hatch at 13–15 cm.
  venom: >-
    It has fixed front fangs, though its small mouth makes bites uncommon. People who have been bitten describe pain,
    swelling that can spread up the limb, bruising, tender glands and headache, lasting for several days. No deaths are
    known. Have a bite examined at a hospital, particularly in a child.
range:
  - [[17.8, -31.6], [19.3, -31.0], [21.0, -31.1], [22.3, -32.0], [25.3, -31.9], [26.4, -31.0], [24.7, -29.8],
     [24.3, -28.7], [24.8, -27.6], [26.6, -26.6], [27.2, -25.6], [28.6, -24.7], [29.1, -23.3], [29.7, -22.4],
     [30.8, -22.4], [31.0, -24.3], [31.5, -25.4], [31.5, -28.1], [32.1, -29.0], [30.8, -31.0], [29.3, -32.5],
     [27.3, -34.0], [25.7, -34.5], [22.2, -34.7], [20.0, -35.2], [18.1, -34.6], [17.5, -32.9]]
  - [[16.8, -29.1], [17.4, -28.9], [18.0, -29.2], [18.0, -29.9], [17.4, -30.1], [16.8, -29.8]]
illustration:
  build: slenderBurrower
  description: A slim, shiny, yellowish-white snake with irregular black bars and an orange-red streak along its spine.
  color: '#e4d696'
  belly: '#e6dcb0'
  pose: meander
  seed: 20
  body: { slenderness: 44, tail: 0.13, tailTip: tapered, neckRadius: 0.86 }
  head: { shape: small, iris: '#4a3c38', height: 0.9, width: 0.92, eyeSize: 0.82 }
  scales: { rows: 15, gloss: 0.8 }
  layers:
    - { type: bands, color: '#26211f', count: 42, width: 0.55, taper: 0.7, irregularity: 0.8, stagger: 0.25 }
    - { type: stripe, color: '#d4552a', width: 0.19, irregularity: 0.4 }
    - { type: mottle, color: '#26211f', density: 0.3, size: 0.35, across: [1.08, 1.3], head: false }
  headMarks:
    - { type: cap, color: '#26211f', x: [0, 1.15], y: [0, 0.84] }
    - { type: spot, color: '#e2d490', at: [0.62, 0.66], size: 0.07 }
    - { type: spot, color: '#e2d490', at: [0.18, 0.45], size: 0.045 }
    - { type: line, color: '#d4552a', points: [[0.42, 0], [1.2, 0]], width: 0.11 }
    - { type: line, color: '#26211f', points: [[0.35, 0.7], [0.38, 1]], width: 0.09 }
  forms:
    speckled:
      description: A slim, shiny black snake with a yellow dot on each scale and an orange-yellow stripe down its back.
      color: '#26211f'
      pose: loop
      seed: 9
      layers:
        - { type: scaleMarks, color: '#e0d070', part: center, size: 0.36, opacity: 1, head: false }
        - { type: stripe, color: '#e49c2c', width: 0.22, irregularity: 0.1 }
      headMarks:
        - { type: cap, color: '#26211f', x: [0, 1.15], y: [0, 0.84] }
        - { type: spot, color: '#e2d490', at: [0.62, 0.66], size: 0.07 }
        - { type: spot, color: '#e2d490', at: [0.18, 0.45], size: 0.045 }
        - { type: line, color: '#e49c2c', points: [[0.42, 0], [1.2, 0]], width: 0.11 }
        - { type: line, color: '#26211f', points: [[0.35, 0.7], [0.38, 1]], width: 0.09 }
    barred:
      description: A slim, shiny snake barred in black and yellow.
      color: '#dfc858'
      pose: wave
      seed: 3
      layers:
        - { type: bands, color: '#26211f', count: 46, width: 0.62, taper: 0.8, irregularity: 0.6, stagger: 0.1 }
      headMarks:
        - { type: cap, color: '#26211f', x: [0, 1.15], y: [0, 0.84] }
        - { type: spot, color: '#e2d490', at: [0.62, 0.66], size: 0.07 }
        - { type: spot, color: '#e2d490', at: [0.18, 0.45], size: 0.045 }
        - { type: line, color: '#dfc858', points: [[0.42, 0], [1.2, 0]], width: 0.11 }
        - { type: line, color: '#26211f', points: [[0.35, 0.7], [0.38, 1]], width: 0.09 }
  images:
    - { view: body, caption: 'Cape form: ragged black bars on yellowish white, with a red streak down the spine.' }
    - view: body
      form: speckled
      caption: 'Eastern form: black with a yellow dot on each scale and an orange-yellow stripe.'
    - view: body
      form: barred
      caption: 'Some are simply barred in black and yellow, rather like a young garter snake.'
    - { view: head, caption: 'The narrow, boldly marked head is no wider than the neck.' }
    - { view: scales, caption: 'The red streak cuts through the black bars on smooth, shiny scales.' }
