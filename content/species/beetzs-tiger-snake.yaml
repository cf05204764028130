commonName: Beetz's Tiger Snake
altNames: [Karoo Tiger Snake, Namib Tiger Snake, Beetz se Tierslang]
scientificName: Telescopus beetzi
synonyms: [Telescopus beetzii, Tarbophis beetzi]
family: Colubridae
taxonKey: '28455'
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: Irritable when cornered, but its venom is meant for lizards and causes no serious harm to people.
keyFeatures:
  - Sandy or buff, with round dark blotches down the back
  - Usually a dark spot on the crown
  - Thin neck, wide head and large cat-like eyes
lengthMinCm: 17
lengthAvgCm: 50
lengthMaxCm: 68
headShapes: [distinct_triangular, slightly_distinct, blunt_rounded]
scaleTypes: [smooth]
habitats: [arid_desert, rocky]
colors: [yellow, brown, cream, red_orange, pink, black]
patterns: [blotched, spotted, banded]
behaviors: [climbs, hisses]
activityTimes: [night]
encounterFrequency: rare
sections:
  identification: >-
    From hatching onwards this slim snake is the colour of sand, buff to dull orange, with a row of rounded blackish
    blotches on the back and often smaller spots on the sides. A dark dot usually sits on top of the broad head. The
    belly is pinkish tan. It has 21 scale rows, two more than other tiger snakes here. The dangerous dwarf adders of the
    same rocks have similar colours and slit pupils, but are short, fat and rough-scaled.
  habitat: Koppies and stony ridges in the Karoo, Namaqualand, Bushmanland and southern Namibia.
  behaviour: >-
    Narrow crevices hide it from the heat, and it is seen mainly on roads on warm nights. It clambers over rock faces
    and into low bushes. If confronted, it pulls its neck into an S and strikes with vigour.
  diet: It feeds on lizards, picking off geckos in the open and pulling sleeping skinks from cracks.
  reproduction: Three to five elongated eggs are laid in summer, giving young of 17–19 cm.
  venom: >-
    It is back-fanged, with a weak venom. Bites are unusual and their effects are minor and local, but go to hospital if
    there is any chance that the snake was an adder.
range:
  - [[17.2, -23.5], [16.4, -24.7], [15.3, -25.7], [15.3, -27.0], [16.5, -28.6], [17.6, -30.6], [18.8, -32.3], [20.6, -33.3],
    [22.4, -33.3], [24.0, -32.3], [25.0, -31.0], [24.8, -30.0], [23.0, -29.0], [21.2, -27.3], [19.3, -26.2], [19.4, -23.7]]
illustration:
  build: tree
  description: A slim, sandy snake with round, blackish blotches down its back and a dark spot on its broad head.
  color: '#cdab7c'
  belly: '#e2c6ac'
  pose: serpentine
  body: { slenderness: 40, tail: 0.14, neckRadius: 0.55 }
  head: { shape: broad, size: 1.12, height: 0.92, eyeSize: 1.2, iris: '#c4a060' }
  scales: { rows: 21, gloss: 0.3 }
  layers:
    - { type: wash, color: '#c09864', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
    - { type: blotches, color: '#33271f', count: 40, width: 0.66, length: 0.58, irregularity: 0.2 }
    - { type: blotches, color: '#6a5038', count: 40, at: 0.66, width: 0.16, length: 0.24, offset: 0.5, opacity: 0.8 }
  headMarks:
    - { type: spot, color: '#33271f', at: [0.66, 0], size: 0.15 }
    - { type: lips, color: '#e2cca8', blur: 0.3 }
  images:
    - { view: body, caption: 'Sandy buff, with a row of round, blackish blotches.' }
    - { view: headTop, caption: 'A dark dot usually sits on the crown of the wide head.' }
    - { view: head, caption: 'Large, cat-like eyes and a thin neck.' }
    - { view: scales, caption: 'Smooth scales, unlike a dwarf adder''s, and a pinkish-tan belly.' }
