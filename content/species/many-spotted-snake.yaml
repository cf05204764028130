commonName: Many-spotted Snake
altNames: [Cape Reed Snake, Many-spotted Reed Snake, Rietslang]
scientificName: Amplorhinus multimaculatus
synonyms: []
family: Pseudoxyrhophiidae
taxonKey: '29679'
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: A bite can bleed freely and cause local pain and swelling, but is not life-threatening.
keyFeatures:
  - Small, olive-brown or green, with rows of dark spots
  - Often a pale stripe along each side of the back
  - Narrow head with round pupils
lengthMinCm: 12
lengthAvgCm: 40
lengthMaxCm: 63
headShapes: [slightly_distinct, indistinct, blunt_rounded]
scaleTypes: [smooth, keeled]
habitats: [wetland_aquatic, grassland, fynbos, forest]
colors: [olive, green, brown, black, grey, cream, yellow]
patterns: [spotted, blotched, speckled, striped, plain]
behaviors: [swims]
activityTimes: [day]
encounterFrequency: uncommon
sections:
  identification: >-
    The typical form is olive or brown with lines of dark blotches, a scatter of pale-edged scales and frequently a
    light stripe on either side of the back. Others are uniform bright or olive green. The belly is dull green to bluish
    grey, and newborns resemble the adults. Scales number 17 rows and are faintly keeled towards the tail. Spotted ones
    can be mistaken for a night adder, though they lack its V on the head, and green ones for a small Boomslang.
  habitat: >-
    Marshes, reed beds and streamsides in fynbos and cool mountain grassland. Scattered populations stretch from Cape
    Town along the Cape ranges and Drakensberg to Limpopo, and recur in Zimbabwe's Eastern Highlands.
  behaviour: >-
    It forages quietly by day deep in wet vegetation. Caught in the open, it winds itself into a tight spring and bites
    readily.
  diet: Mostly frogs, but lizards and small rodents too.
  reproduction: The young are born alive in late summer, generally 4–8 and at most 13, at a length of 12–20 cm.
  venom: >-
    Grooved back teeth introduce a mild venom. The few recorded bites brought burning, inflammation and bleeding at the
    site, which passed without lasting harm. Night adders and Boomslangs are dangerous, so anyone bitten by a spotted or
    green snake should go to hospital.
range:
  - [[18.1, -34.5], [18.3, -33.2], [19.3, -32.9], [21.5, -33.2], [24.6, -33.1], [25.3, -32.1], [26.8, -31.1], [28.1, -30.4],
    [28.3, -28.3], [29.4, -27.1], [30.0, -26.0], [29.9, -24.6], [29.9, -23.3], [30.8, -23.3], [31.4, -25.0], [31.3, -26.4],
    [30.8, -27.6], [30.7, -29.8], [29.9, -31.0], [28.2, -31.5], [27.4, -32.9], [25.8, -34.3], [22.2, -34.6], [20.0, -35.2]]
  - [[32.6, -17.9], [32.3, -19.0], [32.3, -20.6], [32.9, -21.0], [33.3, -20.0], [33.3, -18.1]]
illustration:
  build: moderate
  description: A small olive-brown snake with rows of dark spots, a pale stripe on each side of its back and a narrow head.
  color: '#807048'
  belly: '#94a094'
  pose: serpentine
  body: { slenderness: 31, tail: 0.22, neckRadius: 0.72 }
  head: { width: 0.88, eyeSize: 1.05, iris: '#8a6a34' }
  scales: { rows: 17, keel: 0.15, gloss: 0.35 }
  layers:
    - { type: stripe, color: '#c8ba8a', at: 0.4, width: 0.13, irregularity: 0.05 }
    - { type: blotches, color: '#2c281e', count: 44, at: 0.18, width: 0.25, length: 0.5, stagger: 0.3 }
    - { type: blotches, color: '#2c281e', count: 44, at: 0.62, width: 0.2, length: 0.42, offset: 0.5, stagger: 0.3 }
    - { type: scaleMarks, color: '#dcd8b8', part: edge, size: 0.16, density: 0.15, opacity: 0.8, head: false }
  headMarks:
    - { type: lips, color: '#c8c49c', blur: 0.15 }
    - { type: line, color: '#3a3424', points: [[0.42, 0.64], [0.95, 0.85]], width: 0.05 }
    - { type: sutures, color: '#3a3424', y: [0.78, 0.97], size: 0.12, opacity: 0.6 }
  forms:
    green:
      description: A small, plain green snake with a narrow head.
      color: '#648a46'
      pose: meander
      layers:
        - { type: wash, color: '#48763a', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
        - { type: scaleMarks, color: '#c8dcb0', part: edge, size: 0.14, density: 0.12, opacity: 0.6, head: false }
      headMarks:
        - { type: lips, color: '#bccc98', blur: 0.25 }
  images:
    - { view: body, caption: 'Rows of dark spots, often with a pale stripe on either side of the back.' }
    - { view: head, caption: 'A narrow head with a round pupil, and no night adder''s V.' }
    - { view: body, form: green, caption: 'Some are plain green, and can be taken for a small Boomslang.' }
    - { view: scales, caption: 'Scattered scales have pale edges. The belly is dull green to bluish grey.' }
