commonName: Mozambique Shovel-snout
altNames: [Jan's Shovel-snout]
scientificName: Prosymna janii
synonyms: [Prosymna jani]
family: Prosymnidae
taxonKey: null
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  This species has no venom, but a small snake that rears up could also be a young cobra, so stand back.
keyFeatures:
  - Bold black markings across the head and neck
  - Yellowish or reddish body with paired dark spots
  - Small, with keeled scales and a flat snout
lengthMinCm: null
lengthAvgCm: 22
lengthMaxCm: 31
headShapes: [hooked_snout, indistinct, blunt_rounded]
scaleTypes: [keeled, smooth]
habitats: [coastal, forest, savanna, grassland]
colors: [yellow, brown, red_orange, cream, black, pink]
patterns: [spotted, blotched, banded]
behaviors: [burrows]
activityTimes: [night]
encounterFrequency: rare
sections:
  identification: >-
    This is the one shovel-snout in the region with keeled scales. Black bands across the head link up with a broad
    patch on the nape, enclosing pale spaces. Behind this, two rows of dark spots run along a cream, yellow or light
    red-brown back, shrinking and vanishing before the tail. The belly is white, and juveniles differ only in size. Its
    spots might suggest a newly hatched night adder, but there is no V on the head.
  habitat: >-
    Deep, loose sand under dune forest, woodland and coastal grassland, from northern KwaZulu-Natal through southern
    Mozambique to about Vilankulo.
  behaviour: >-
    It spends the day buried and prowls through the litter by night. For so small a snake it has a dramatic threat
    display, lifting its front coils off the ground and swaying with its mouth open.
  diet: Small reptile eggs, located in the sand by scent, are its only known food.
  reproduction: Up to five elongated eggs are laid in early summer.
  venom: >-
    Despite the show, it has neither fangs nor venom. A hatchling cobra also rears and has dark marks at the neck, and
    some can spit, so never bend over a snake that lifts its head.
range:
  - [[31.7, -28.9], [31.8, -27.0], [31.9, -25.2], [32.4, -23.3], [33.8, -22.6], [34.9, -21.8], [35.9, -21.9], [36.0, -24.6],
    [33.7, -25.8], [33.2, -27.8], [32.4, -29.1]]
illustration:
  build: burrower
  description: A small, yellowish snake with bold black marks on its head and neck, and paired spots that fade towards the tail.
  color: '#d0ac74'
  belly: '#ece6d8'
  pose: meander
  body: { slenderness: 25, tail: 0.13 }
  head: { shape: shovel, snoutTilt: 0.05, eyeSize: 1.2 }
  scales: { rows: 15, keel: 0.7, gloss: 0.35 }
  layers:
    - { type: wash, color: '#c4905a', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
    - { type: blotches, color: '#28211d', count: 28, at: 0.22, width: 0.27, length: 0.42, along: [0.07, 0.42] }
    - { type: blotches, color: '#28211d', count: 28, at: 0.22, width: 0.17, length: 0.28, along: [0.42, 0.7], fadeAlong: 0.05 }
  headMarks:
    - { type: lips, color: '#e8dec6', blur: 0.2 }
    - { type: collar, color: '#24201e', x: [0.22, 0.4], y: [0, 0.85] }
    - { type: collar, color: '#24201e', x: [0.62, 0.76], y: [0, 0.8] }
    - { type: line, color: '#24201e', points: [[0.3, 0], [1.1, 0]], width: 0.1 }
    - { type: collar, color: '#24201e', x: [1.02, 1.7], y: [0, 0.8] }
  images:
    - { view: body, caption: 'Paired dark spots shrink and vanish before the tail.' }
    - { view: headTop, caption: 'Black bands link up with a broad nape patch, enclosing pale spaces.' }
    - { view: head, caption: 'A flat snout, with a black band through the eye.' }
    - { view: scales, caption: 'The only shovel-snout in the region with keeled scales.' }
