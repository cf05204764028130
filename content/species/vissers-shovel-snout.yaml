commonName: Visser's Shovel-snout
altNames: []
scientificName: Prosymna visseri
synonyms: []
family: Prosymnidae
taxonKey: null
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: A rarely seen crevice dweller with no venom and no means of causing injury.
keyFeatures:
  - Slender, patterned in dark brown and yellowish brown
  - Lives in narrow cracks in rock
  - Flattened head with a rounded, wedge-like snout
lengthMinCm: null
lengthAvgCm: 25
lengthMaxCm: 35
headShapes: [hooked_snout, indistinct, blunt_rounded, slightly_distinct]
scaleTypes: [smooth, glossy_overlapping]
habitats: [rocky, arid_desert, savanna]
colors: [brown, yellow, cream, grey, black, red_orange]
patterns: [blotched, banded, spotted, striped]
behaviors: [climbs]
activityTimes: [night]
encounterFrequency: rare
sections:
  identification: >-
    Built for squeezing rather than digging, it is slimmer than other shovel-snouts, with a flat head and comparatively
    large eyes. The back is patterned in dark brown and a lighter, yellowish brown, with markings that may stand apart
    or run together along the spine. The belly is pale and the scales smooth. Only a handful of specimens have been
    described, so its full variation, including the look of the young, is uncertain.
  habitat: >-
    Granite and other rock outcrops in the dry mopane country of north-western Namibia, from around Kamanjab and
    Sesfontein to the Kunene. It was first found in Angola.
  behaviour: >-
    It lives in deep, narrow fissures, sometimes well above the ground, and explores the rock faces after nightfall.
  diet: It eats the hard-shelled eggs that geckos hide in the same cracks.
  reproduction: It lays eggs, presumably only a few, but details are lacking.
  venom: Like all shovel-snouts, it is free of venom.
range:
  - [[12.2, -16.8], [12.4, -17.7], [13.1, -18.7], [13.3, -19.9], [14.3, -20.1], [15.0, -19.6], [14.4, -18.6], [13.6, -17.7],
    [13.4, -16.8]]
illustration:
  build: burrower
  description: A slender snake patterned in dark and yellowish brown, with a flat head and a rounded, wedge-like snout.
  color: '#c4a468'
  belly: '#e6dec8'
  pose: loop
  body: { slenderness: 42, tail: 0.13, neckRadius: 0.8 }
  head: { shape: shovel, snoutTilt: -0.1, height: 0.85, eyeSize: 1.4 }
  scales: { rows: 15, gloss: 0.6 }
  layers:
    - { type: scaleMarks, color: '#5c4430', part: edge, size: 0.16, opacity: 0.35, across: [0, 0.85], head: false }
    - { type: blotches, color: '#48321f', count: 38, width: 0.7, length: 0.68, stagger: 0.15, irregularity: 0.6 }
    - { type: speckles, color: '#5c4430', density: 0.25, across: [0.5, 0.85], head: false }
  headMarks:
    - { type: collar, color: '#48321f', x: [0.8, 1.6], y: [0, 0.8], blur: 0.15 }
    - { type: lips, color: '#e6dec8', blur: 0.2 }
  images:
    - { view: body, caption: 'Slender, with dark brown markings that may run together along the spine.' }
    - { view: head, caption: 'A flat head and wedge-like snout, with large eyes for a shovel-snout.' }
    - { view: scales, caption: 'Smooth scales in two shades of brown, and a pale belly.' }
