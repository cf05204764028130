commonName: Anchieta's Dwarf Python
altNames: [Angolan Python, Angolan Dwarf Python, Dwergluislang]
scientificName: Python anchietae
synonyms: []
family: Pythonidae
taxonKey: '32160'
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  Has no venom and is too small to constrict a person, but its teeth can cut and it can be confused with a Puff Adder.
keyFeatures:
  - Stout, red-brown body with black-edged cream spots and bands
  - Broad head with a large dark triangle on top
  - Small, bead-like scales
lengthMinCm: null
lengthAvgCm: 110
lengthMaxCm: 180
headShapes: [distinct_triangular, slightly_distinct, blunt_rounded]
scaleTypes: [granular, smooth]
habitats: [rocky, arid_desert, savanna]
colors: [brown, red_orange, black, cream, yellow]
patterns: [blotched, spotted, banded]
behaviors: [hisses, climbs]
activityTimes: [day, night]
encounterFrequency: rare
sections:
  identification: >-
    A muscular little python, reddish brown to nearly black, scattered with cream or yellowish spots, loops and bands,
    each rimmed in black. Pale lines frame a dark triangle on the head, which is covered in tiny beaded scales. The
    belly is yellowish and the upper lip has a row of heat-sensing pits. Hatchlings carry the same design. Its thick
    body and wide head can suggest a Puff Adder.
  habitat: >-
    Boulder-strewn mountains, koppies and dry river gorges in Namibia, from the Kunene to the highlands south of
    Windhoek. It also lives in south-western Angola.
  behaviour: >-
    Seldom seen, it spends long periods deep in crevices and moves mainly at night, with some basking by day. When
    frightened it may hiss, or roll into a ball around its head. Namibian law protects it from collectors.
  diet: It ambushes and constricts gerbils, other rodents and birds, sometimes beside rock pools, and takes some lizards.
  reproduction: About five large eggs are laid in summer, and up to ten are known. Most records come from captivity.
  venom: >-
    None. A defensive bite leaves rows of small punctures that can bleed freely. Unless an expert has ruled out an
    adder, a bite from any thick, patterned snake belongs in hospital.
range:
  - [[12.4, -16.7], [12.8, -17.9], [13.8, -19.6], [14.6, -21.2], [15.1, -23.0], [15.4, -24.7], [16.6, -25.0], [18.0, -23.8],
    [18.6, -22.0], [18.8, -20.0], [18.8, -18.7], [17.0, -17.8], [14.8, -16.8]]
illustration:
  build: python
  description: A stout, red-brown python with black-rimmed cream spots and bands, and a dark triangle on its head.
  color: '#704c32'
  belly: '#e0d09c'
  pose: meander
  body: { slenderness: 22, tail: 0.1 }
  head: { size: 1.05, width: 1.08, eyeSize: 1.2, iris: '#6a4c2c', shape: dwarfPython }
  scales: { rows: 59, gloss: 0.4, gap: 0.12, skin: '#38241a' }
  layers:
    - { type: mottle, color: '#523020', density: 0.4, size: 0.7, opacity: 0.7, head: false }
    - { type: bands, color: '#dccba0', count: 15, width: 0.11, slant: 0.15, stagger: 0.15, across: [0, 0.55], outline: '#201814', outlineWidth: 1.1, irregularity: 0.9 }
    - { type: blotches, color: '#dccba0', count: 15, at: 0.14, width: 0.15, length: 0.18, offset: 0.5, stagger: 0.2, outline: '#201814', outlineWidth: 1.1, irregularity: 0.5 }
    - { type: blotches, color: '#dccba0', count: 23, at: 0.7, width: 0.34, length: 0.5, outline: '#201814', outlineWidth: 1, irregularity: 0.6 }
    - { type: blotches, color: '#523020', count: 23, at: 0.72, width: 0.17, length: 0.24, irregularity: 0.5 }
  headMarks:
    - { type: cap, color: '#dccba0', x: [0, 1.1], y: [0, 0.6] }
    - { type: polygon, color: '#643c26', points: [[0.04, 0], [0.33, 0.33], [1.02, 0.48], [1.18, 0.25], [1.18, 0]], outline: '#201814', outlineWidth: 0.6 }
    - { type: polygon, color: '#4a2c1c', points: [[0.08, 0.58], [0.4, 0.56], [1.08, 0.66], [1, 0.95], [0.42, 0.8], [0.08, 0.74]] }
    - { type: lips, color: '#d8c494', x: [0, 0.8], y: [0.87, 1], blur: 0.1 }
  images:
    - { view: body, caption: 'Red-brown, with cream spots, loops and bands rimmed in black.' }
    - { view: headTop, caption: 'Pale lines frame a large, dark triangle. The crown has tiny, bead-like scales.' }
    - { view: head, caption: 'A row of heat-sensing pits runs along the upper lip.' }
    - { view: scales, caption: 'Tiny, bead-like scales and a yellowish belly.' }
