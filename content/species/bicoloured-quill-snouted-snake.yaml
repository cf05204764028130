commonName: Bicoloured Quill-snouted Snake
altNames: [Slender Quill-snouted Snake, Variable Quill-snouted Snake, Striped Quill-snouted Snake]
scientificName: Xenocalamus bicolor
synonyms: [Xenocalamus bicolor lineatus, Xenocalamus bicolor australis, Xenocalamus bicolor maculatus]
family: Atractaspididae
taxonKey: null
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: >-
  Rarely bites and is not known to be dangerous, but its dark forms closely resemble stiletto snakes.
keyFeatures:
  - Long, flat, pointed head like a quill pen
  - Very thin, shiny body with a short, blunt tail
  - Dark stripe, paired blotches or an all-dark back
lengthMinCm: 20
lengthAvgCm: 45
lengthMaxCm: 72
headShapes: [pointed_snout, indistinct, hooked_snout]
scaleTypes: [smooth, glossy_overlapping]
habitats: [savanna, arid_desert, coastal]
colors: [black, brown, grey, yellow, cream]
patterns: [striped, plain, spotted, blotched, speckled]
behaviors: [burrows]
activityTimes: [night]
encounterFrequency: rare
sections:
  identification: >-
    The flattened head tapers to a point like a pen nib, with minute eyes and the mouth set well back underneath. Colour
    is a poor guide in young and old alike. One form has a broad purple-black stripe between yellow or white sides,
    another is pale with paired dark blotches, a third is brown or grey with light-edged scales, and some are wholly
    black. The belly is usually white. The very thin body has 17 smooth scale rows.


    Black and dark-backed individuals are easily confused with stiletto snakes.
  habitat: >-
    Deep sand in Namibia, Botswana and Zimbabwe, south to the Northern Cape and western Free State, and east through
    Limpopo to Mozambique and northern KwaZulu-Natal.
  behaviour: >-
    It bores far down into the sand and is seen mostly on nights after a downpour. The hard snout is its digging tool.
  diet: >-
    Specialises in worm lizards, with the occasional burrowing skink.
  reproduction: >-
    Two to four long eggs are left in damp sand, and hatch into young of about 20 cm.
  venom: >-
    The rear fangs carry a venom with no recorded serious effect on people. The Beaked Stiletto Snake also has a digging
    snout, so any bite from a snake of this appearance needs a hospital.
range:
  - [[13.1, -17.0], [18.5, -17.0], [18.4, -19.0], [18.3, -20.6], [19.3, -21.4], [21.1, -20.7], [22.6, -19.5],
     [24.4, -19.6], [25.5, -21.0], [28.8, -21.1], [30.0, -21.6], [32.5, -20.9], [34.1, -18.7], [35.5, -18.6],
     [35.4, -20.3], [36.0, -22.2], [35.9, -24.6], [33.4, -25.8], [32.9, -28.5], [31.7, -28.8], [31.8, -25.8],
     [30.5, -24.1], [28.6, -24.1], [28.3, -25.9], [26.6, -26.4], [26.3, -28.9], [25.7, -29.9], [22.2, -29.9],
     [19.2, -28.9], [18.5, -26.8], [16.2, -24.4], [14.6, -23.2], [13.6, -21.0]]
  - [[20.7, -17.7], [24.7, -17.2], [27.0, -17.3], [28.5, -15.4], [32.2, -15.3], [32.4, -16.8], [29.8, -18.0],
     [28.3, -19.0], [25.0, -18.5], [20.7, -18.5]]
illustration:
  build: slenderBurrower
  description: >-
    A very thin, glossy snake with a purple-black stripe between yellow sides and a flat, sharply pointed head.
  color: '#e0cc78'
  belly: '#ece4c8'
  pose: meander
  seed: 6
  body: { slenderness: 54, tail: 0.06, tailTip: blunt, neckRadius: 0.9 }
  head: { shape: quill, iris: '#4a3c38', size: 1.05 }
  scales: { iridescence: 0.25 }
  layers:
    - { type: wash, color: '#2e262e', across: [0, 0.46], fadeAcross: 0.02 }
    - { type: scaleMarks, color: '#6a5e6c', part: edge, size: 0.1, opacity: 0.4, across: [0, 0.44] }
  headMarks:
    - { type: cap, color: '#2e262e', x: [0, 1], y: [0, 0.68] }
  forms:
    blotched:
      description: A very thin, pale yellow snake with paired dark blotches and a pointed head.
      color: '#e2d49c'
      pose: wave
      seed: 2
      layers:
        - { type: wash, color: '#d8c078', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.5 }
        - type: blotches
          color: '#4a3238'
          count: 46
          at: 0.24
          width: 0.36
          length: 0.5
          irregularity: 0.5
          stagger: 0.1
      headMarks:
        - { type: cap, color: '#5a4042', x: [0.2, 0.95], y: [0, 0.5], blur: 0.6 }
    netted:
      description: A very thin, grey-brown snake with light-edged scales and a pointed head.
      color: '#dcd2b4'
      pose: loop
      seed: 11
      layers:
        - { type: wash, color: '#6a5850', across: [0, 0.72], fadeAcross: 0.05 }
        - { type: scaleMarks, color: '#d8ccb0', part: edge, size: 0.22, opacity: 0.8, head: false }
      headMarks: []
    black:
      description: A very thin, glossy, wholly black snake with a pointed head and a blunt tail.
      color: '#2c272c'
      belly: '#3a3438'
      pose: serpentine
      seed: 12
      layers:
        - { type: scaleMarks, color: '#625a64', part: edge, size: 0.1, opacity: 0.4 }
      headMarks: []
  images:
    - { view: body, caption: 'Striped form: very thin, dark between yellow sides, with a pointed head and blunt tail.' }
    - { view: head, caption: 'The snout is flat and pointed, with the mouth set well back underneath.' }
    - { view: headTop, caption: 'From above, the head tapers like a pen nib.' }
    - { view: body, form: blotched, caption: 'Blotched form: pale, with paired dark marks along the back.' }
    - { view: body, form: netted, caption: 'A third form is grey-brown, with a light edge to each scale.' }
    - { view: body, form: black, caption: 'Black form: apart from the pointed head, it is very like a stiletto snake.' }
    - { view: scales, caption: 'The striped form changes sharply from dark to yellow, then to a white belly.' }
