commonName: Sundevall's Shovel-snout
altNames: [Southern Shovel-snout, Sundevall se Graafneusslang]
scientificName: Prosymna sundevalli
synonyms: [Prosymna sundevallii, Prosymna sundevallii sundevallii]
family: Prosymnidae
taxonKey: null
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  Has no venom, but a digging snout is no proof of a harmless snake: the Beaked Stiletto Snake has one too.
keyFeatures:
  - Upturned snout with a sharp edge
  - Grey or brown, with rows of dark spots
  - Coils and uncoils wildly when disturbed
lengthMinCm: 10
lengthAvgCm: 24
lengthMaxCm: 36
headShapes: [hooked_snout, indistinct, pointed_snout]
scaleTypes: [smooth, glossy_overlapping]
habitats: [grassland, fynbos, savanna, arid_desert, rocky]
colors: [brown, grey, yellow, cream, red_orange, black]
patterns: [spotted, speckled, blotched]
behaviors: [burrows]
activityTimes: [night]
encounterFrequency: uncommon
sections:
  identification: >-
    A short, stocky snake with a nose like a tiny spade. The back is yellowish, grey or deep brown, finely chequered
    with light and dark, and normally has a single or double row of dark spots. A pale patch often shows on the crown,
    ahead of a dark neck blotch. It is white below, with 15 rows of smooth scales and a spur at the tail tip. The young
    are small copies.


    The dangerous Snouted Night Adder has a raised nose too, but a broader head with a dark V.
  habitat: >-
    Highveld grassland, Karoo scrub and fynbos, from the Western Cape across the Free State and Lesotho's lowlands to
    Gauteng and Limpopo, with scattered records in the Kalahari.
  behaviour: >-
    Disused termite mounds are its favourite shelter, along with stones on loose soil. When attacked it snaps into a
    flat coil like a watch spring and then flings itself open, repeating the trick to confuse the attacker.
  diet: It seeks out the buried eggs of lizards and snakes, and sometimes eats a small lizard.
  reproduction: Summer clutches contain two to five eggs. The hatchlings are a mere 10–11 cm.
  venom: >-
    It has no venom and is not known to bite people. Stiletto snakes use the same termite mounds and also jerk about
    when exposed, so a dark, writhing burrower must not be picked up.
range:
  - [[17.3, -30.1], [17.6, -31.8], [17.4, -32.9], [17.9, -34.7], [20.0, -35.3], [25.9, -34.4], [27.0, -33.2], [27.5, -31.3],
    [29.3, -29.4], [29.9, -27.2], [30.9, -25.3], [30.8, -24.0], [29.5, -24.0], [27.8, -25.3], [27.2, -26.5], [25.6, -27.6],
    [24.1, -29.6], [22.7, -31.6], [21.2, -32.3], [19.6, -31.2], [18.3, -30.1]]
  - [[19.7, -23.6], [19.6, -25.9], [20.8, -26.0], [21.5, -25.0], [21.1, -23.7]]
  - [[25.1, -24.1], [25.2, -25.0], [26.4, -25.0], [26.9, -24.1]]
illustration:
  build: burrower
  description: A small, shiny, grey-brown snake with paired dark spots and a sharp, upturned snout.
  color: '#a48e72'
  belly: '#ece6d8'
  pose: hairpin
  seed: 1
  body: { slenderness: 23, tail: 0.1 }
  head: { shape: shovel, snoutTilt: 1 }
  scales: { rows: 15, gloss: 0.6 }
  layers:
    - { type: speckles, color: '#c8b898', density: 0.25, opacity: 0.7, head: false }
    - { type: scaleMarks, color: '#6a5442', part: edge, size: 0.18, opacity: 0.4, across: [0, 0.8], head: false }
    - { type: blotches, color: '#38281e', count: 30, at: 0.2, width: 0.28, length: 0.5, stagger: 0.2 }
  headMarks:
    - { type: spot, color: '#d4bc8c', at: [0.58, 0], size: 0.26, blur: 0.2 }
    - { type: collar, color: '#423024', x: [0.26, 0.38], y: [0, 0.7] }
    - { type: collar, color: '#423024', x: [0.8, 1.35], y: [0, 0.65] }
    - { type: lips, color: '#e8dec6', blur: 0.2 }
  images:
    - { view: body, caption: 'Short and stocky, with rows of dark spots down a finely chequered back.' }
    - { view: head, caption: 'The snout is a tiny, upturned spade with a sharp edge.' }
    - { view: scales, caption: 'Smooth, dark-edged scales and a white belly.' }
