commonName: Southern Brown Egg-eater
altNames: [Brown Egg-eater, Suidelike Bruin Eiervreter]
scientificName: Dasypeltis inornata
synonyms: []
family: Colubridae
taxonKey: null
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  It has no venom and no teeth big enough to hurt, but a plain brown snake that strikes could be a young cobra.
keyFeatures:
  - Plain reddish or yellowish brown, with no markings
  - Rough, strongly keeled scales
  - Small, blunt head hardly wider than the neck
lengthMinCm: 20
lengthAvgCm: 60
lengthMaxCm: 120
headShapes: [blunt_rounded, indistinct, slightly_distinct]
scaleTypes: [keeled, rough]
habitats: [grassland, savanna, forest, coastal, rocky, urban]
colors: [brown, red_orange, yellow, olive, cream]
patterns: [plain]
behaviors: [hisses, climbs, inflates_neck]
activityTimes: [night]
encounterFrequency: uncommon
sections:
  identification: >-
    This egg-eater is unpatterned at every age, ranging from yellowish or olive brown to a deep rust, with a cream or
    yellowish belly. Dark skin shows between the ridged scales when it is stretched by a meal. The snout is rounded and
    the pupil a vertical slit. Rough scales distinguish it from house snakes, and from young brown cobras, for which it
    could be mistaken at a glance.
  habitat: >-
    It lives only in South Africa and Eswatini, in moist grassland, coastal bush and open woodland from about Gqeberha
    through KwaZulu-Natal to the Mpumalanga and Limpopo escarpment. Durban gardens suit it well.
  behaviour: >-
    Days are passed under rocks or logs, and nights exploring shrubs and tussocks for nests. A frightened one may puff
    itself up, rasp its side scales together and make mock lunges.
  diet: >-
    Birds' eggs are swallowed whole and crushed in the throat, and the empty shell is brought up again. It feeds heavily
    in spring and summer.
  reproduction: A summer clutch holds 7–24 eggs, from which young of 20–28 cm hatch.
  venom: It produces no venom, and its nearly bare gums cannot do any damage.
range:
  - [[24.6, -34.3], [24.8, -33.4], [26.2, -32.4], [27.6, -31.6], [28.6, -30.4], [28.8, -28.3], [29.6, -26.8], [29.9, -25.3],
    [30.0, -24.2], [29.5, -23.4], [29.7, -22.4], [31.0, -22.4], [31.2, -23.8], [31.8, -24.8], [31.6, -26.6], [33.2, -27.1],
    [32.9, -28.7], [31.6, -30.0], [28.4, -33.3], [26.0, -34.4]]
illustration:
  build: moderate
  description: A slim, plain reddish-brown snake with rough scales, a yellowish belly and a small, blunt head.
  color: '#9e7248'
  belly: '#e4d29a'
  pose: loop
  body: { slenderness: 40, tail: 0.19, neckRadius: 0.76 }
  head: { shape: small, size: 1.02, eyeSize: 1.25, pupil: vertical, iris: '#b88c4c' }
  scales: { rows: 25, keel: 1, gloss: 0.18, gap: 0.14, skin: '#3a2a20' }
  layers:
    - { type: wash, color: '#865a38', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.7 }
    - { type: speckles, color: '#b8864e', density: 0.2, opacity: 0.5, head: false }
  headMarks:
    - { type: lips, color: '#dcc08a', blur: 0.3 }
  images:
    - { view: body, caption: 'Rust or yellowish brown from end to end, with no markings.' }
    - { view: head, caption: 'A blunt head, hardly wider than the neck, with a slit pupil.' }
    - { view: scales, caption: 'Every scale on the back has a strong ridge. The belly is cream or yellowish.' }
