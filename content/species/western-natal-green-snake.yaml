commonName: Western Natal Green Snake
altNames: [Natal Green Snake, South African Green Snake, Natalse Groenslang]
scientificName: Philothamnus occidentalis
synonyms: [Philothamnus natalensis occidentalis]
family: Colubridae
taxonKey: '797739'
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: A non-venomous garden visitor that is easily mixed up with a green Boomslang, so leave it undisturbed.
keyFeatures:
  - Slim, plain green body, often turquoise on the head and tail
  - Whitish or pale green belly
  - Big, dark eyes and smooth scales
lengthMinCm: 15
lengthAvgCm: 65
lengthMaxCm: 120
headShapes: [slightly_distinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping]
habitats: [forest, grassland, savanna, fynbos, wetland_aquatic, coastal, urban]
colors: [green, olive, yellow, cream, black]
patterns: [plain, speckled, banded]
behaviors: [climbs, swims, inflates_neck]
activityTimes: [day]
encounterFrequency: common
sections:
  identification: >-
    Look for a blue tinge: the bright or olive-green body often turns turquoise on the head and towards the tail.
    Beneath, it is cream to light green. Black skin and small white scale edges show when it bends or has fed, and
    hatchlings can have faint dark barring on the forebody. There are 15 rows of smooth scales. The belly is lightly
    ridged at the sides, but the underside of the tail is not. It was long classed as a race of the Eastern Natal Green
    Snake.


    The dangerous Boomslang differs in its keeled scales and deep, blunt head. Near the KwaZulu-Natal and Pondoland
    coast, the Green Mamba must be considered too.
  habitat: >-
    This is the usual green snake of cooler, higher country. It follows wooded rivers, kloofs and forest margins from
    the southern Cape through the Eastern Cape and KwaZulu-Natal Midlands to the north-eastern Free State, western
    Eswatini, Mpumalanga, Gauteng, Limpopo and North West, and does well in established gardens.
  behaviour: >-
    It divides its day between shrubs and the ground, seldom far from a stream or dam, and takes to the water readily.
    On cool mornings it lies out on top of a bush to warm up. It is nervous and generally vanishes at the first
    footstep; only when held or hemmed in does it swell its throat and strike.
  diet: >-
    River frogs, reed frogs, geckos and skinks are spotted by their movement and seized after a short dash.
  reproduction: >-
    Females deposit 4–15 eggs in summer, under stones or in moist plant debris. The 15–18 cm young fend for themselves
    from the start.
  venom: >-
    This species has no venom glands or fangs. Since the effects of a Boomslang bite are delayed, feeling fine does not
    prove that the snake was a harmless one; seek hospital care when unsure.
range:
  - [[20.2, -34.6], [20.3, -33.8], [22.6, -33.3], [25.2, -33.0], [26.6, -32.2], [28.0, -31.2], [29.0, -29.8], [28.9, -28.4],
    [28.8, -27.0], [26.8, -26.7], [26.4, -25.4], [27.6, -24.2], [28.2, -23.2], [29.5, -22.6], [30.8, -22.7], [31.0, -24.3],
    [31.6, -25.8], [31.7, -27.5], [31.5, -28.9], [31.4, -30.2], [28.4, -33.3], [25.9, -34.5], [22.5, -34.6]]
illustration:
  build: tree
  description: A slim green snake that turns turquoise on the head and tail, with a whitish belly and big, dark eyes.
  color: '#52a04c'
  belly: '#d8e6c4'
  pose: figureEight
  body: { slenderness: 50, tail: 0.31 }
  head: { eyeSize: 0.86, height: 0.86, width: 0.9, iris: '#382e1e' }
  scales: { rows: 15, gloss: 0.55, gap: 0.1, skin: '#18201a' }
  layers:
    - { type: wash, color: '#408c44', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
    - { type: wash, color: '#389c98', along: [0.62, 1], fadeAlong: 0.3, opacity: 0.9 }
    - { type: wash, color: '#3c9888', along: [0, 0.06], fadeAlong: 0.1, across: [0, 0.8], opacity: 0.8 }
    - { type: scaleMarks, color: '#e0ece0', part: base, size: 0.2, density: 0.12, along: [0.03, 0.5], opacity: 0.8 }
  headMarks:
    - { type: lips, color: '#d8e6cc', blur: 0.25 }
  images:
    - { view: body, caption: 'Plain green, often turning turquoise on the head and towards the tail.' }
    - { view: head, caption: 'A blue-green head with a big, dark eye and pale lips.' }
    - { view: scales, caption: 'Smooth scales, where a Boomslang''s are keeled, and a pale green belly.' }
