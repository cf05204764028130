commonName: Spotted Wolf Snake
altNames: []
scientificName: Lycophidion multimaculatum
synonyms: [Lycophidion capense multimaculatum]
family: Lamprophiidae
taxonKey: null
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  This small lizard hunter has no venom, although a plain one can be confused with a dangerous stiletto snake.
keyFeatures:
  - Grey to red-brown with paired dark blotches
  - Fine white stippling between the marks
  - Small, with a flat, narrow head
lengthMinCm: null
lengthAvgCm: 30
lengthMaxCm: 53
headShapes: [indistinct, slightly_distinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping]
habitats: [savanna, grassland]
colors: [grey, brown, red_orange, black, cream]
patterns: [spotted, blotched, speckled, banded, plain]
behaviors: []
activityTimes: [night]
encounterFrequency: rare
sections:
  identification: >-
    Grey or reddish brown and finely stippled with white, with two rows of irregular dark patches where the stippling is
    missing. The patches may meet across the back as short bars, and some individuals are almost unmarked. No separate
    juvenile pattern is known. Males are much smaller than females, rarely passing 33 cm. There are 17 rows of smooth
    scales around the middle of the body.
  habitat: >-
    A Central African savanna species that just enters the region in northern Namibia, mainly along the Kavango River
    and in the Zambezi Region (Caprivi).
  behaviour: >-
    It keeps under logs and ground litter in daylight and prowls slowly at night. Local observations are scarce, and it
    was long regarded as a race of the Cape Wolf Snake.
  diet: >-
    Lizards, particularly skinks, are gripped with the long front teeth and constricted.
  reproduction: >-
    The few clutches on record held five to seven eggs.
  venom: >-
    It is non-venomous. Unmarked dark individuals could be mistaken for the stiletto snakes of the same woodlands, which
    are dangerous to touch.
range:
  - [[18.1, -17.1], [21.0, -17.5], [24.4, -17.1], [24.7, -18.0], [23.2, -18.5], [21.0, -18.6], [19.2, -18.4],
     [18.1, -17.9]]
  - [[12.3, -16.8], [13.4, -16.8], [13.4, -17.5], [12.3, -17.5]]
illustration:
  build: moderate
  pose: meander
  seed: 6
  description: A small, white-stippled grey snake with two rows of dark blotches and a flat head.
  color: '#70625c'
  belly: '#5e5450'
  body: { slenderness: 28, neckRadius: 0.8, tail: 0.1 }
  head: { shape: wolf, iris: '#564a40', size: 1, width: 0.92 }
  scales: { rows: 17, gloss: 0.6 }
  layers:
    - { type: wash, color: '#6a544a', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
    - { type: stipple, color: '#dcd6ce', density: 0.35, opacity: 0.8, across: [0, 1.05] }
    - { type: scaleMarks, color: '#dcd6ce', part: tip, size: 0.18, head: false }
    - { type: blotches, color: '#33251f', count: 32, at: 0.2, width: 0.42, length: 0.45, stagger: 0.15, irregularity: 0.7 }
  images:
    - { view: body, caption: 'Two rows of dark blotches, some joined as bars, on a frosted grey back.' }
    - { view: head, caption: 'A flat, narrow head, finely stippled with white.' }
    - { view: scales, caption: 'The dark patches are where the white stippling is missing.' }
