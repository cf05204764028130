commonName: Common File Snake
altNames: [Cape File Snake, Southern File Snake, Gewone vylslang]
scientificName: Limaformosa capensis
synonyms: [Mehelya capensis, Gonionotophis capensis]
family: Lamprophiidae
taxonKey: null
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  It has no venom and almost never bites, although it kills and eats snakes that do.
keyFeatures:
  - White or cream stripe along a ridged spine
  - Grey to purplish-brown body, triangular in cross-section
  - Rough scales with pinkish skin between them
  - Broad, very flat head
lengthMinCm: 29
lengthAvgCm: 110
lengthMaxCm: 175
headShapes: [slightly_distinct, distinct_triangular, blunt_rounded]
scaleTypes: [keeled, rough, granular]
habitats: [savanna, forest, coastal, urban]
colors: [grey, brown, olive, pink, cream, black, yellow]
patterns: [striped, plain, speckled]
behaviors: [climbs]
activityTimes: [night]
encounterFrequency: uncommon
sections:
  identification: >-
    Shaped like a three-cornered file, with sloping sides and a sharp ridge that carries a white or yellowish stripe
    from neck to tail. The rest of the back is grey, grey-brown, dark olive or purplish brown. Strongly keeled, almost
    conical scales sit well apart on pink or mauve skin, in 15 rows at midbody. The ivory of the belly extends onto the
    lower flanks. The head is flat and blunt, with small dark eyes. Hatchlings already show the stripe and the
    triangular shape.
  habitat: >-
    Savanna and coastal forest from KwaZulu-Natal through Eswatini and the northern provinces to Mozambique and
    Zimbabwe, and west across parts of Botswana to northern Namibia.
  behaviour: >-
    Widespread but rarely met, it hides in termite mounds, hollow logs and holes in walls, and roams on warm nights
    after rain. It moves slowly and occasionally climbs. Its defence is to empty its bowels and scent glands. In some
    communities a visit from one is regarded as an omen.
  diet: >-
    Chiefly other snakes, including night adders and young cobras, whose venom seems not to trouble it. Toads and
    lizards are eaten too.
  reproduction: >-
    Clutches of 3–13 large eggs are laid in summer, and the hatchlings are 29–45 cm long.
  venom: >-
    This species is non-venomous. If you find it struggling with another snake, stand well back, as the prey may be
    dangerous and still able to bite.
range:
  - [[12.4, -16.9], [18.5, -17.0], [21.0, -17.5], [24.5, -17.1], [26.8, -17.5], [28.4, -16.0], [30.2, -15.2],
     [33.4, -15.2], [35.5, -17.0], [36.8, -18.8], [35.4, -20.4], [36.0, -22.0], [35.8, -24.7], [33.4, -26.0],
     [32.9, -28.6], [30.4, -31.5], [29.3, -31.7], [29.6, -29.8], [30.0, -28.0], [30.2, -26.4], [27.4, -26.7],
     [24.9, -25.6], [24.5, -24.2], [26.9, -22.4], [26.5, -20.6], [25.0, -19.1], [21.7, -19.0], [19.5, -20.6],
     [17.5, -21.5], [15.0, -22.2], [14.8, -20.4], [15.2, -18.4]]
illustration:
  build: file
  pose: loop
  description: A grey-brown snake, triangular in section, with a white line down its spine and pink skin between its scales.
  color: '#54484a'
  belly: '#e6dcc8'
  body: { slenderness: 29 }
  head: { iris: '#221c1a', width: 1.1, size: 1.05 }
  scales: { gap: 0.72, skin: '#a88a88' }
  layers:
    - { type: wash, color: '#463c3e', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.5 }
    - { type: wash, color: '#e6dcc8', across: [0.86, 1.3], fadeAcross: 0.06 }
    - { type: stripe, color: '#f4ecd6', at: 0, width: 0.27, irregularity: 0 }
  headMarks:
    - { type: lips, color: '#b4a698', y: [0.9, 1], blur: 0.15, opacity: 0.7 }
  images:
    - { view: body, caption: 'Triangular like a file, with a white stripe along the ridge of the back.' }
    - { view: head, caption: 'A flat, broad-snouted head with a small, dark eye.' }
    - { view: scales, caption: 'Strongly keeled scales stand apart on bare, pinkish skin. The belly is ivory.' }
