commonName: Spotted Skaapsteker
altNames: [Rhombic Skaapsteker, Spotted Grass Snake, Gevlekte skaapsteker]
scientificName: Psammophylax rhombeatus
synonyms: [Psammophylax ocellatus, Psammophylax rhombeatus ocellatus]
family: Psammophiidae
taxonKey: '28954'
inReducedEdition: true
dangerLevel: mildly_venomous
venomType: neurotoxic
dangerSummary: >-
  It injects so little venom that a bite causes only local swelling; despite its name, it cannot kill a sheep or a
  person.
keyFeatures:
  - Three or four rows of dark-edged brown spots
  - Spots may join into a zigzag or stripes
  - Smallish head with a dark streak through the eye
  - Quick-moving, in grass or fynbos by day
lengthMinCm: 15
lengthAvgCm: 65
lengthMaxCm: 140
headShapes: [slightly_distinct, blunt_rounded, pointed_snout]
scaleTypes: [smooth]
habitats: [grassland, fynbos, wetland_aquatic, coastal, rocky, savanna, urban, arid_desert]
colors: [brown, grey, olive, yellow, cream, black, red_orange]
patterns: [spotted, blotched, striped, chevron]
behaviors: [swims]
activityTimes: [day]
encounterFrequency: common
sections:
  identification: >-
    The background is grey, yellowish brown or olive, overlaid with three or four rows of round or diamond-shaped,
    dark-edged blotches. Cape snakes are usually boldly spotted, sometimes with orange flecks. Further north and east
    the marks often fuse into a zigzag or ragged stripes, at least on the rear of the body. The belly is yellowish,
    mottled with blue-grey. The young are vividly marked miniatures. The pupil is round, and the scales are smooth, in
    17 rows at midbody. Adults over a metre are unusual.


    This account includes *Psammophylax ocellatus*, a form with eye-like spots from south-western Angola and the
    Namibian border area, now ranked as a species.
  habitat: >-
    Fynbos and moist grassland from sea level to the high mountains, often around vleis. It is common from the Western
    Cape through the Eastern Cape, Lesotho, the Free State and KwaZulu-Natal to the Highveld and the Limpopo escarpment,
    with scattered populations in Namaqualand and Namibia.
  behaviour: >-
    An energetic daytime forager that slips into thick grass when disturbed and then keeps still, relying on its
    camouflage. The name means "sheep stabber": farmers who found it near dead stock blamed it for what was more
    probably the work of a Cape Cobra.
  diet: >-
    Mice and other small mammals are the main prey of adults, together with lizards, frogs, birds and an occasional
    snake.
  reproduction: >-
    Unusually among local snakes, the mother stays coiled around her 8–30 eggs, under a rock or in a hole. They are
    already partly developed when laid, and hatch into young of 15–24 cm.
  venom: >-
    The venom acts on the nerves of small prey, but the yield is minute and the fangs are far back in the mouth. In
    people it produces slight pain, bruising or swelling. Night adders and the Berg Adder have comparable blotches and
    bites that need a hospital, so get help promptly if you are not certain what bit you.
range:
  - [[29.7, -22.7], [30.8, -22.7], [31.3, -24.6], [31.4, -26.7], [32.1, -27.9], [31.7, -29.6], [30.4, -31.5],
     [28.2, -33.4], [25.8, -34.5], [22.0, -34.7], [20.0, -35.3], [18.0, -34.7], [17.4, -33.0], [17.8, -31.3],
     [19.7, -31.1], [21.0, -32.3], [22.8, -32.0], [23.7, -29.9], [25.6, -28.7], [25.3, -26.8], [27.3, -26.1],
     [27.8, -24.6]]
  - [[17.0, -28.7], [18.2, -28.6], [18.4, -29.8], [17.4, -30.0]]
  - [[15.6, -27.0], [16.4, -27.0], [16.4, -27.9], [15.7, -27.9]]
  - [[14.2, -20.1], [15.3, -20.1], [15.8, -22.3], [14.8, -22.4]]
  - [[12.9, -16.8], [13.6, -16.8], [13.6, -17.5], [12.9, -17.5]]
illustration:
  build: moderate
  pose: loop
  seed: 9
  description: A yellowish-grey snake with three rows of dark-edged brown spots and a dark streak through its eye.
  color: '#b0a480'
  belly: '#dcd098'
  body: { slenderness: 36, tail: 0.23, neckRadius: 0.74 }
  head: { shape: sand, size: 0.9, eyeSize: 0.85, iris: '#8c6030' }
  scales: { rows: 17, gloss: 0.35 }
  layers:
    - { type: wash, color: '#a09468', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.5 }
    - { type: wash, color: '#e4dcbc', across: [0.84, 1.3], fadeAcross: 0.1 }
    - { type: scaleMarks, color: '#cc803c', part: center, size: 0.45, across: [0.72, 0.95], density: 0.25, head: false }
    - { type: blotches, color: '#76542f', count: 44, width: 0.3, length: 0.62, outline: '#2a2018', outlineWidth: 0.8 }
    - { type: blotches, color: '#76542f', count: 44, at: 0.52, width: 0.27, length: 0.55, offset: 0.5, outline: '#2a2018', outlineWidth: 0.8 }
    - { type: mottle, color: '#707c84', across: [1, 1.3], density: 0.4, size: 0.25, opacity: 0.7, head: false }
  headMarks:
    - { type: cap, color: '#7c6840', y: [0, 0.36], blur: 0.1 }
    - { type: lips, color: '#e8e0c4' }
    - { type: line, color: '#483420', points: [[0.08, 0.6], [0.35, 0.62], [0.65, 0.68], [1.25, 0.68]], width: 0.085, blur: 0.05 }
    - { type: sutures, color: '#483420', size: 0.18, opacity: 0.6 }
  forms:
    striped:
      pose: meander
      description: An olive-grey snake with a dark zigzag on its back and a ragged stripe on each side.
      color: '#a09a74'
      layers:
        - { type: wash, color: '#e4dcbc', across: [0.84, 1.3], fadeAcross: 0.1 }
        - { type: zigzag, color: '#60482c', count: 46, width: 0.2, amplitude: 0.09, outline: '#2a2018', outlineWidth: 0.6 }
        - { type: stripe, color: '#60482c', at: 0.56, width: 0.2, outline: '#2a2018', outlineWidth: 0.6, irregularity: 1, along: [0.25, 1] }
        - { type: blotches, color: '#60482c', count: 46, at: 0.56, width: 0.27, length: 0.7, outline: '#2a2018', outlineWidth: 0.6, along: [0, 0.27] }
  images:
    - { view: body, caption: 'Rows of bold, dark-edged brown spots run down the back and sides.' }
    - { view: head, caption: 'A smallish head, with a dark streak through the round-pupilled eye.' }
    - { view: body, form: striped, caption: 'In the north and east the spots often fuse into a zigzag and ragged stripes.' }
    - { view: scales, caption: 'Dark-edged spots and orange flecks, above a belly mottled with blue-grey.' }
