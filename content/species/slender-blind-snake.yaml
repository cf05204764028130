commonName: Slender Blind Snake
altNames: [Southern Gracile Blind Snake]
scientificName: Afrotyphlops obtusus
synonyms: [Typhlops obtusus, Letheobia obtusa, Typhlops tettensis obtusus]
family: Typhlopidae
taxonKey: '32616'
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  Carries no venom, yet is dark and shiny enough to be confused with a dangerous stiletto snake.
keyFeatures:
  - Long, very thin body of uniform width
  - Glossy dark back and paler underside
  - Rounded head with no obvious eyes
lengthMinCm: null
lengthAvgCm: 28
lengthMaxCm: 38
headShapes: [indistinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping, granular]
habitats: [forest, savanna]
colors: [brown, black, grey, cream]
patterns: [plain]
behaviors: [burrows]
activityTimes: [day, night]
encounterFrequency: rare
sections:
  identification: >-
    Much thinner for its length than the other blind snakes of the Zimbabwean highlands, it suggests an overgrown thread
    snake. The back is dark brown, grey or blackish and the underside pale. The snout is prominent but smoothly rounded,
    and the eyes are barely detectable. No separate juvenile colouring has been noted.
  habitat: >-
    Needs loose, humus-rich soil in forest and moist woodland. Its range runs from the eastern highlands of Zimbabwe
    across central Mozambique and on into southern Malawi.
  behaviour: >-
    Very little is known of its life underground. Most specimens have come to light when soil or compost was being
    turned, or after a storm.
  diet: >-
    Soft food from insect nests, namely ant eggs and the larvae of ants and termites.
  reproduction: >-
    Its breeding has not been described; egg-laying is assumed.
  venom: >-
    None is produced. The stiletto snake of the same woodlands is another slim, dark, neckless burrower, however, so
    touch neither and take a bite to hospital.
range:
  - [[33.1, -16.5], [34.3, -16.4], [34.9, -17.2], [34.4, -17.9], [33.8, -18.5], [33.2, -19.2], [32.4, -19.2],
     [32.1, -18.4], [32.2, -17.6], [32.7, -17.0]]
illustration:
  build: blind
  description: A long, very thin, glossy snake, dark brown above and pale below, with a rounded head.
  color: '#54463e'
  belly: '#d6c6b0'
  pose: serpentine
  seed: 4
  body: { slenderness: 52, tail: 0.018 }
  head: { eyeSize: 0.45 }
  scales: { rows: 24 }
  layers:
    - { type: wash, color: '#362e2c', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.7 }
    - { type: scaleMarks, color: '#948270', part: base, size: 0.22, opacity: 0.4, head: false }
  headMarks:
    - { type: cap, color: '#9a8672', x: [0, 0.4], y: [0, 1.5], blur: 1, opacity: 0.6 }
  images:
    - { view: body, caption: 'Very thin for a blind snake, and the same width from end to end.' }
    - { view: head, caption: 'The snout is prominent but smoothly rounded, and the eye barely shows.' }
    - { view: scales, caption: 'A glossy, dark brown back gives way to a pale underside.' }
