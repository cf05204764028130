commonName: Mole Snake
altNames: [Molslang, Imboma]
scientificName: Pseudaspis cana
synonyms: []
family: Pseudaspididae
taxonKey: '28948'
inReducedEdition: true
dangerLevel: harmless
venomType: none
dangerSummary: >-
  Not venomous, but its bite can leave cuts that need stitches. It is easily confused with a cobra, so keep your distance.
keyFeatures:
  - Thick, muscular body with a small head and pointed snout
  - Adults plain black, brown, grey or yellowish
  - Young have dark zigzags and white-edged spots
  - Has no hood, but a cobra at rest shows none either
lengthMinCm: 20
lengthAvgCm: 120
lengthMaxCm: 213
headShapes: [pointed_snout, indistinct, slightly_distinct, hooked_snout]
scaleTypes: [smooth, glossy_overlapping]
habitats: [grassland, fynbos, savanna, arid_desert, coastal, rocky, urban]
colors: [black, brown, grey, olive, yellow, red_orange, cream]
patterns: [plain, blotched, spotted, chevron, banded, speckled]
behaviors: [hisses, burrows, climbs, swims]
activityTimes: [day]
encounterFrequency: common
sections:
  identification: >-
    A large, solid snake whose head seems too small for it. The neck is thick, the snout pointed and slightly hooked,
    and the eyes small with round pupils. The shiny scales, in 25–31 rows, are nearly always smooth. Adults in the
    Western Cape are often pitch black; elsewhere they are usually light brown, grey, olive, yellowish or brick red,
    sometimes with dark-tipped scales.


    The young look like another species: tan or rusty, with a dark zigzag or row of blotches down the back and
    white-edged spots along the sides. This pattern fades with growth. Adults resemble the Cape Cobra and other cobras,
    which do not always show a hood, and a grey or olive one can suggest a Black Mamba. Juveniles can pass for night
    adders.
  habitat: >-
    Found in almost every part of the region where there are burrows to hunt in, from the Kalahari to mountain slopes.
    It is especially plentiful in the sandy coastal scrub of the Western Cape and in highveld grassland, and turns up on
    farms and in suburbs.
  behaviour: >-
    Much of its life is spent underground, pushing through the tunnels of its prey. It surfaces by day to bask and is
    often run over on roads. Given room it heads for a hole, but at bay it coils, hisses hard and lunges with its mouth
    open.
  diet: >-
    Adults constrict mole-rats, golden moles, gerbils and other rodents, which makes them valuable to farmers. Some raid
    nests for chicks and eggs, including those of seabirds. Juveniles live mostly on lizards.
  reproduction: >-
    Males fight in spring and gash each other badly, so many carry scars. In late summer or autumn the female gives
    birth to 25–50 young, exceptionally 95, each 20–31 cm long.
  venom: >-
    It has no venom, but its strong jaws and cutting teeth can slice skin deeply enough to need a doctor. Unless the
    snake has been identified by an expert, treat a bite from any large plain snake as a possible cobra or mamba bite
    and go to hospital.
range:
  - [[12.6, -16.7], [13.1, -19.0], [13.6, -21.8], [14.4, -23.2], [15.0, -25.4], [15.2, -27.5], [16.1, -29.0], [17.5, -31.8],
    [17.3, -32.9], [17.9, -34.7], [20.0, -35.3], [25.9, -34.6], [28.4, -33.3], [31.7, -30.0], [33.1, -28.5], [33.7, -25.8],
    [35.9, -24.8], [35.9, -23.5], [33.7, -23.1], [33.6, -21.0], [34.5, -19.0], [35.4, -17.3], [33.6, -15.4], [29.6, -15.0],
    [26.0, -17.0], [19.0, -16.8]]
illustration:
  build: stout
  description: A thick, muscular, glossy black snake with a small, pointed head and a thick neck.
  color: '#2a2725'
  belly: '#55504a'
  pose: meander
  body: { slenderness: 26, tail: 0.16, neckRadius: 0.72 }
  head: { shape: colubrid, size: 0.88, width: 0.88, height: 0.95, eyeSize: 0.72, snoutTilt: -0.45, iris: '#4a3424', snoutLength: 1.1, overhang: 0.1, beak: 0.5 }
  scales: { rows: 27, gloss: 0.8 }
  layers:
    - { type: wash, color: '#443e38', across: [0.75, 1], fadeAcross: 0.3, opacity: 0.7 }
    - { type: speckles, color: '#38332f', density: 0.2, head: false }
  forms:
    brown:
      description: A thick, plain light brown snake with dark-tipped scales, a yellowish belly and a small, pointed head.
      color: '#a2825a'
      belly: '#dcc890'
      pose: loop
      scales: { gloss: 0.6 }
      layers:
        - { type: wash, color: '#826242', across: [0, 0.35], fadeAcross: 0.5, opacity: 0.7 }
        - { type: scaleMarks, color: '#40291a', part: tip, size: 0.22, opacity: 0.6, head: false }
      headMarks:
        - { type: lips, color: '#d4ba86', blur: 0.3 }
    young:
      description: A tan snake with a dark zigzag down its back and dark, white-edged spots along its sides.
      color: '#b48e64'
      belly: '#e0d4b4'
      pose: serpentine
      body: { slenderness: 29 }
      head: { size: 0.98, eyeSize: 0.9, iris: '#8a4a28' }
      scales: { gloss: 0.5 }
      layers:
        - { type: zigzag, color: '#4a2e1c', count: 32, width: 0.17, amplitude: 0.2 }
        - { type: blotches, color: '#38241a', count: 32, at: 0.2, width: 0.24, length: 0.42, stagger: 0.5 }
        - { type: blotches, color: '#38241a', count: 32, at: 0.64, width: 0.2, length: 0.3, offset: 0.5, stagger: 0.5, outline: '#eee6d2', outlineWidth: 1.1 }
      headMarks:
        - { type: lips, color: '#e0d4b4', blur: 0.2 }
        - { type: line, color: '#4a3020', points: [[0.42, 0.66], [0.9, 0.9]], width: 0.05 }
  images:
    - { view: body, caption: 'Western Cape adults are often black and thick, with a small head. Cobras look similar.' }
    - { view: body, form: brown, caption: 'Elsewhere most are brown, grey or yellowish, and easily confused with a cobra.' }
    - { view: body, form: young, caption: 'The young have a dark zigzag and white-edged spots, which fade as they grow.' }
    - { view: head, form: brown, caption: 'A pointed, slightly hooked snout and a small eye, on a thick neck.' }
    - { view: scales, caption: 'Many rows of small, smooth, shiny scales on a black adult.' }
