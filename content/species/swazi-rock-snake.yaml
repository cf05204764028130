commonName: Swazi Rock Snake
altNames: [Swazi House Snake, Swazi-rotsslang]
scientificName: Inyoka swazicus
synonyms: [Lamprophis swazicus]
family: Lamprophiidae
taxonKey: null
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  This shy rock dweller is not venomous, and a bite would leave only pinpricks.
keyFeatures:
  - Very slender, plain reddish-brown or beige body
  - Flat head, clearly wider than the thin neck
  - Prominent eyes with vertical pupils
lengthMinCm: null
lengthAvgCm: 55
lengthMaxCm: 90
headShapes: [slightly_distinct, distinct_triangular, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping]
habitats: [rocky, grassland, savanna, forest]
colors: [brown, red_orange, cream, yellow]
patterns: [plain]
behaviors: [climbs]
activityTimes: [night]
encounterFrequency: rare
sections:
  identification: >-
    Long and thin, with a long tail, a small flattened head and protruding eyes. The colour is an unmarked dark
    red-brown, orange-brown or pale beige, fading to creamy white underneath, and juveniles are equally plain. The
    absence of pale head lines separates it from the Brown House Snake. There are 17 rows of smooth scales at midbody.
  habitat: >-
    Confined to rock outcrops in the grassland and savanna of the eastern escarpment, from the Soutpansberg through
    Mpumalanga and western Eswatini to northern KwaZulu-Natal.
  behaviour: >-
    Its narrow build lets it slide into tight cracks and beneath slabs resting on bedrock, where it stays until
    nightfall. It climbs well. The species was named only in 1970, and few people have watched it in the wild.
  diet: >-
    Small lizards such as geckos and skinks, and probably birds as well.
  reproduction: >-
    An egg-layer about which little is recorded; one female produced seven eggs.
  venom: >-
    It has no venom and relies on constriction. Other brown snakes on these hillsides, young cobras among them, are
    dangerous.
range:
  - [[28.9, -22.7], [30.7, -22.6], [31.1, -23.9], [31.6, -25.2], [31.8, -26.4], [31.6, -27.5], [31.0, -28.3],
     [30.3, -28.1], [30.4, -26.5], [30.1, -25.2], [29.9, -24.2], [29.0, -23.5]]
illustration:
  build: moderate
  pose: doubleLoop
  description: A very slender, plain reddish-brown snake with a flat head and prominent eyes.
  color: '#966440'
  belly: '#ece0c8'
  body: { slenderness: 54, neckRadius: 0.6, tail: 0.24 }
  head: { shape: house, size: 1.12, width: 1.16, height: 0.86, eyeSize: 1.32, iris: '#a8743e' }
  scales: { rows: 17, gloss: 0.5 }
  layers:
    - { type: wash, color: '#7c4e30', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
    - { type: scaleMarks, color: '#683a24', part: edge, size: 0.18, opacity: 0.4, head: false }
    - { type: wash, color: '#d8b88e', across: [0.82, 1.3], fadeAcross: 0.25, opacity: 0.7 }
    - { type: wash, color: '#ece0c8', across: [1.02, 1.3], fadeAcross: 0.06 }
  headMarks:
    - { type: lips, color: '#d0aa80', blur: 0.25, opacity: 0.7 }
  images:
    - { view: body, caption: 'Long, thin and plain red-brown, with a head much wider than the neck.' }
    - { view: head, caption: 'A protruding eye with a slit pupil, and no pale lines on the flat head.' }
    - { view: scales, caption: 'Unmarked, smooth scales fade into a creamy white belly.' }
