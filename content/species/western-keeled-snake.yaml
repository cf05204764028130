commonName: Western Keeled Snake
altNames: []
scientificName: Pythonodipsas carinata
synonyms: []
family: Pseudaspididae
taxonKey: null
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: Not known to be dangerous, but it is a convincing mimic of the Horned Adder and should be given the same space.
keyFeatures:
  - Long, flat, adder-like head on a thin neck, with no horns
  - Large eyes set high on the head, with vertical pupils
  - Sandy, orange or grey, with paired dark blotches
lengthMinCm: 16
lengthAvgCm: 48
lengthMaxCm: 80
headShapes: [distinct_triangular, slightly_distinct]
scaleTypes: [keeled, smooth, rough, granular]
habitats: [arid_desert, rocky, savanna]
colors: [brown, grey, yellow, red_orange, cream, pink]
patterns: [blotched, spotted, banded, chevron]
behaviors: [hisses]
activityTimes: [night]
encounterFrequency: rare
sections:
  identification: >-
    Almost everything about it says adder, down to the small, broken-up scales on its head and its upward-facing
    nostrils. The body, however, is longer and thinner than a Horned Adder's, and there are no horns. Adults and young
    match the local ground in buff, orange or grey, with a double row of dark-edged grey-brown blotches that may merge
    into bars or a zigzag. The belly is white. Despite its name, the scales are only weakly keeled.
  habitat: Rocky desert and dry, stony savanna down the western side of Namibia, extending into south-western Angola.
  behaviour: >-
    After a day beneath a slab, it lies in wait at night at the foot of a boulder or bush. When threatened it coils,
    hisses and strikes just as an adder would. Females grow considerably larger than males.
  diet: Geckos, skinks, rodents and occasionally birds are gripped with long teeth and held in its coils.
  reproduction: Rarely observed. As many as 16 eggs have been reported, with hatchlings of about 16 cm.
  venom: >-
    It has enlarged rear teeth, and any venom appears to be weak. Have a bite checked at a hospital, since the snake may
    really have been an adder.
range:
  - [[11.7, -16.8], [12.3, -18.4], [13.3, -20.0], [14.3, -21.6], [15.0, -23.0], [15.2, -24.9], [16.1, -26.7], [16.8, -27.5],
    [17.9, -27.3], [17.9, -24.8], [16.9, -23.3], [16.9, -20.8], [15.5, -19.3], [14.4, -17.7], [13.5, -16.7]]
illustration:
  build: moderate
  description: A sandy snake with paired grey-brown blotches, a thin neck and a long, flat head with large, high-set eyes.
  color: '#c8aa80'
  belly: '#ece6d8'
  pose: meander
  body: { slenderness: 33, tail: 0.12, neckRadius: 0.54 }
  head: { shape: dwarfViper, size: 1.1, width: 0.74, height: 0.85, eyeSize: 1.3, iris: '#c8a870' }
  scales: { rows: 21, keel: 0.35, gloss: 0.15 }
  layers:
    - { type: speckles, color: '#b48c5e', density: 0.25, opacity: 0.6 }
    - { type: blotches, color: '#86705a', count: 36, at: 0.19, width: 0.34, length: 0.46, stagger: 0.3, outline: '#4e3e30', outlineWidth: 0.5, irregularity: 0.4 }
    - { type: blotches, color: '#8e765c', count: 36, at: 0.68, width: 0.2, length: 0.3, offset: 0.5, stagger: 0.3 }
  headMarks:
    - { type: line, color: '#86705a', points: [[0.52, 0.12], [0.95, 0.34]], width: 0.1, blur: 0.2 }
    - { type: lips, color: '#e6d8bc', blur: 0.2 }
    - { type: line, color: '#86705a', points: [[0.42, 0.68], [0.8, 0.95]], width: 0.06, blur: 0.15 }
  images:
    - { view: body, caption: 'Blotched like a Horned Adder, but longer and thinner.' }
    - { view: head, caption: 'Large, slit-pupilled eyes sit high on the head, with no horns above them.' }
    - { view: headTop, caption: 'A long, adder-like head, covered in small scales, on a thin neck.' }
    - { view: scales, caption: 'Weakly keeled scales, dark-edged blotches and a white belly.' }
