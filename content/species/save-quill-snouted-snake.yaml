commonName: Save Quill-snouted Snake
altNames: [Sabi Quill-snouted Snake]
scientificName: Xenocalamus sabiensis
synonyms: [Amblyodipsas sabiensis]
family: Atractaspididae
taxonKey: '116568'
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: >-
  No harmful bite is on record, but from above it looks much like a stiletto snake and should not be touched.
keyFeatures:
  - Glossy black back with yellow or cream lower sides
  - Narrow, pointed head with an underslung mouth
  - Thin body and stumpy tail
lengthMinCm: null
lengthAvgCm: 30
lengthMaxCm: 51
headShapes: [pointed_snout, indistinct, hooked_snout]
scaleTypes: [smooth, glossy_overlapping]
habitats: [savanna]
colors: [black, brown, yellow, cream]
patterns: [plain, striped]
behaviors: [burrows]
activityTimes: [day, night]
encounterFrequency: rare
sections:
  identification: >-
    Seen from above this is a thin, shiny, blackish snake with a wedge of a snout. From the side, yellow or cream shows
    along the lower flanks, and the pale belly may be marked with brown. It has 17 rows of smooth scales, and the young
    are not known to differ. A pale-bellied stiletto snake gives very nearly the same impression.
  habitat: >-
    Named after the Save (Sabi) River, it occupies river-laid sands in south-eastern Zimbabwe and neighbouring
    Mozambique, and just reaches the north-eastern corner of South Africa.
  behaviour: >-
    So few have been seen alive that its habits are largely guesswork. It burrows in sand, and may be active by day as
    well as by night.
  diet: >-
    Worm lizards are the main prey, and flying ants have also been reported.
  reproduction: >-
    The few known clutches held three or four eggs.
  venom: >-
    It possesses small grooved fangs at the back of the jaw and a venom presumed to be weak. Because of the likeness to
    a stiletto snake, go to hospital if one bites.
range:
  - [[32.3, -19.3], [32.9, -19.2], [33.1, -20.4], [34.3, -21.1], [34.4, -22.7], [32.5, -23.0], [30.3, -22.9],
     [30.2, -22.1], [30.7, -20.8], [31.2, -20.2], [32.0, -20.2]]
illustration:
  build: slenderBurrower
  description: A thin, glossy black snake with cream lower sides, a wedge-shaped snout and a stumpy tail.
  color: '#e2d49c'
  belly: '#e6dec2'
  pose: loop
  seed: 22
  body: { slenderness: 46, tail: 0.07, tailTip: blunt, neckRadius: 0.9 }
  head: { shape: quill, iris: '#4a3c38', width: 1.05, height: 1.06 }
  scales: { iridescence: 0.2 }
  layers:
    - { type: wash, color: '#29252a', across: [0, 0.64], fadeAcross: 0.02 }
    - { type: scaleMarks, color: '#605a62', part: edge, size: 0.1, opacity: 0.4, across: [0, 0.62] }
    - { type: mottle, color: '#76583e', density: 0.3, size: 0.35, across: [1.04, 1.3], head: false }
  headMarks:
    - { type: cap, color: '#29252a' }
    - { type: lips, color: '#e2d49c' }
  images:
    - { view: body, caption: 'Thin and black with cream lower sides, much like a pale-bellied stiletto snake.' }
    - { view: head, caption: 'A wedge of a snout, with a tiny eye and an underslung mouth.' }
    - { view: scales, caption: 'Cream runs along the lower flanks, and the belly may be marked with brown.' }
