commonName: Yellow-bellied House Snake
altNames: [Yellow-bellied Snake, Geelpenshuisslang]
scientificName: Lamprophis fuscus
synonyms: []
family: Lamprophiidae
taxonKey: '29763'
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  A retiring snake with no venom, whose bite is of no medical concern.
keyFeatures:
  - Plain olive-brown to pale olive back
  - Yellow lips, lower flanks and belly
  - Small head without stripes
lengthMinCm: null
lengthAvgCm: 40
lengthMaxCm: 76
headShapes: [slightly_distinct, indistinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping]
habitats: [grassland, fynbos, rocky]
colors: [olive, brown, yellow, green]
patterns: [plain]
behaviors: [burrows]
activityTimes: [night]
encounterFrequency: rare
sections:
  identification: >-
    The back is an even olive-brown or light olive, giving way to pale yellow on the upper lip and sides and a stronger
    yellow beneath. It has neither the orange spinal line of the Aurora House Snake nor the head stripes of the Brown
    House Snake. The young are not known to differ in colour. The head is small, and the smooth scales are arranged in
    19 rows at midbody.
  habitat: >-
    Mountain fynbos and high grassland, in isolated patches from the south-western Cape through the Eastern Cape and the
    Drakensberg to Mpumalanga and western Eswatini.
  behaviour: >-
    Very little is known of its habits. It moves about at night and seems to spend long periods below ground, most finds
    having been made under stones or in disused termite mounds.
  diet: >-
    It eats lizards and very small mammals such as nestling mice.
  reproduction: >-
    The female lays a small clutch of eggs; the size of the hatchlings is not well documented.
  venom: >-
    It is not venomous. An olive back over a yellow belly is also seen in some Boomslangs, which have far bigger eyes,
    so do not rely on colour.
range:
  - [[18.2, -33.3], [19.5, -33.0], [19.9, -33.8], [19.4, -34.5], [18.3, -34.4]]
  - [[21.1, -33.2], [22.4, -33.2], [22.4, -33.9], [21.1, -34.0]]
  - [[26.4, -32.3], [27.4, -32.3], [27.4, -32.8], [26.4, -32.8]]
  - [[25.7, -29.6], [26.8, -29.6], [26.8, -30.4], [25.7, -30.4]]
  - [[28.1, -27.7], [29.1, -27.7], [29.6, -28.8], [29.4, -30.3], [29.7, -31.3], [28.8, -32.3], [28.2, -31.0],
     [28.1, -30.1], [28.7, -29.2]]
  - [[30.1, -25.2], [31.0, -25.0], [31.4, -26.2], [30.8, -26.7], [30.1, -26.2]]
illustration:
  build: moderate
  pose: figureEight
  description: A plain, pale olive-brown snake with a small head and yellow lips, flanks and belly.
  color: '#8c7c48'
  belly: '#e4cc5c'
  body: { slenderness: 33, neckRadius: 0.76, tail: 0.18 }
  head: { shape: colubrid, size: 0.9, height: 0.92, eyeSize: 0.88, iris: '#6e5a30' }
  scales: { rows: 19, gloss: 0.6 }
  layers:
    - { type: wash, color: '#766638', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
    - { type: scaleMarks, color: '#544c2c', part: edge, size: 0.15, opacity: 0.35, across: [0, 0.65], head: false }
    - { type: wash, color: '#dccc74', across: [0.64, 1], fadeAcross: 0.2 }
  headMarks:
    - { type: lips, color: '#e2d27c', blur: 0.1 }
  images:
    - { view: body, caption: 'Plain olive-brown above, turning yellow low on the sides.' }
    - { view: head, caption: 'A small, unstriped head with a pale yellow upper lip.' }
    - { view: scales, caption: 'The olive back gives way to yellow flanks and a deeper yellow belly.' }
