commonName: Speckled Quill-snouted Snake
altNames: [Transvaal Quill-snouted Snake]
scientificName: Xenocalamus transvaalensis
synonyms: [Amblyodipsas transvaalensis]
family: Atractaspididae
taxonKey: '116569'
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: >-
  Thought to be only mildly venomous, though in poor light it can be confused with the dangerous stiletto snake.
keyFeatures:
  - Black and yellow speckled or chequered back
  - Small, tapering head with tiny eyes
  - Slim, polished body, usually under 35 cm
lengthMinCm: null
lengthAvgCm: 30
lengthMaxCm: 47
headShapes: [pointed_snout, indistinct, hooked_snout]
scaleTypes: [smooth, glossy_overlapping]
habitats: [savanna, coastal, grassland, forest]
colors: [black, yellow, cream, brown]
patterns: [speckled, spotted, plain]
behaviors: [burrows]
activityTimes: [day, night]
encounterFrequency: rare
sections:
  identification: >-
    Black and yellow share the scales of the back, producing a neat chequered or speckled effect in both young and
    adults. The amount of black varies, and heavily marked snakes look plain and dark from a few paces away. The
    underside is whitish with some dark blotching. It is a small species with a tapering snout, a short, rounded tail
    and 17 midbody scale rows.
  habitat: >-
    Two sandy districts support it: the coastal plain of northern KwaZulu-Natal and southern Mozambique, and the middle
    Limpopo valley, where South Africa, Botswana and Zimbabwe meet.
  behaviour: >-
    A deep burrower that makes brief trips over the surface, chiefly at night. It is sometimes uncovered during
    earthworks.
  diet: >-
    Lives on burrowing skinks and worm lizards.
  reproduction: >-
    Breeding is scarcely known, beyond a record of two elongated eggs.
  venom: >-
    Nothing suggests that its back fangs are a serious risk to people, but evidence is scant. Stiletto snakes live in
    both parts of its range, which is reason enough to leave it where it lies and to take any bite to a hospital.
range:
  - [[28.6, -22.2], [29.4, -21.9], [30.4, -22.1], [31.0, -22.7], [30.8, -23.3], [29.7, -23.4], [28.7, -23.3]]
  - [[32.2, -25.1], [33.1, -25.1], [33.3, -26.2], [33.2, -27.4], [32.7, -28.6], [32.0, -29.0], [31.7, -28.5],
     [31.8, -27.2], [31.7, -25.8]]
illustration:
  build: slenderBurrower
  description: A small, slim, polished snake chequered in black and yellow, with a tapering snout and a rounded tail.
  color: '#dcc462'
  belly: '#e8e2ca'
  pose: meander
  seed: 25
  body: { slenderness: 42, tail: 0.085, tailTip: blunt, neckRadius: 0.9 }
  head: { shape: quill, iris: '#4a3c38', width: 1.1, height: 1.12, size: 0.97 }
  scales: { iridescence: 0.1 }
  layers:
    - { type: scaleMarks, color: '#28232a', part: base, size: 0.5, opacity: 1, across: [0, 0.78], head: false }
    - { type: speckles, color: '#28232a', density: 0.3, across: [0, 0.6], head: false }
    - { type: mottle, color: '#40363a', density: 0.28, size: 0.35, across: [1.04, 1.3], head: false }
  headMarks:
    - { type: cap, color: '#2c262c', x: [0, 1.1], y: [0, 0.72], blur: 0.3 }
    - { type: sutures, color: '#c8b25c', x: [0.1, 0.9], y: [0, 0.75], size: 0.15, opacity: 0.7 }
  images:
    - { view: body, caption: 'Black and yellow speckling covers a slim body with a short, rounded tail.' }
    - { view: head, caption: 'The small head tapers to a point, and the eye is tiny.' }
    - { view: scales, caption: 'Black and yellow share the scales of the back. The whitish belly is blotched.' }
