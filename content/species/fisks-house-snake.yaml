commonName: Fisk's House Snake
altNames: [Fisk's Snake, Fisk se huisslang]
scientificName: Lamprophis fiskii
synonyms: [Lamprophis fiski]
family: Lamprophiidae
taxonKey: '29766'
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  It has no venom, but its bold pattern and hissing display are shared by dangerous snakes of the Karoo.
keyFeatures:
  - Lemon-yellow body with bold dark brown spots
  - Spots in a single or alternating double row
  - Small, with a short, rounded head
lengthMinCm: null
lengthAvgCm: 30
lengthMaxCm: 43
headShapes: [slightly_distinct, indistinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping]
habitats: [arid_desert, rocky, fynbos]
colors: [yellow, brown, black, cream, olive]
patterns: [spotted, blotched, banded, chevron]
behaviors: [hisses, burrows]
activityTimes: [night]
encounterFrequency: rare
sections:
  identification: >-
    A small, strikingly marked snake, lemon to dirty yellow with dark brown blotches down the back. These form either a
    double, alternating row or a single series of larger marks that can look like bands or a zigzag. The rounded head
    has dark markings on top, and the lips and belly are creamy white. As far as is known, the young have the same
    pattern. The scales are smooth.
  habitat: >-
    Known from widely scattered places in the Karoo, Namaqualand and the dry inland edge of the fynbos, in the Western
    and Northern Cape. It probably occurs in the gaps between them too.
  behaviour: >-
    One of South Africa's least-seen snakes, thought to live mostly underground. Nearly all have been found crossing
    roads at night. If provoked it hisses while tightly coiling and uncoiling the front of its body.
  diet: >-
    Lizards, including burrowing geckos, are the only prey on record.
  reproduction: >-
    Almost unknown: clutches of three and eight eggs have been recorded.
  venom: >-
    The display is all bluff, for it has no venom. Boldly marked Karoo snakes also include the dangerous Coral Shield
    Cobra and dwarf adders, so keep well back from any that hisses.
range:
  - [[17.0, -28.6], [18.2, -28.7], [18.7, -29.4], [18.4, -30.2], [19.1, -31.3], [18.4, -31.6], [17.8, -30.3],
     [17.1, -29.4]]
  - [[19.2, -33.0], [20.4, -32.9], [20.7, -33.5], [20.1, -33.9], [19.3, -33.8]]
  - [[22.4, -31.2], [23.3, -31.0], [23.5, -31.9], [22.8, -32.4], [22.2, -32.0]]
illustration:
  build: moderate
  pose: hairpin
  description: A small, lemon-yellow snake with bold, dark brown blotches and a short, rounded head.
  color: '#d8c450'
  belly: '#ece6cc'
  body: { slenderness: 27, neckRadius: 0.76, tail: 0.12 }
  head: { shape: small, size: 1.1, width: 1.1, eyeSize: 1.15, pupil: vertical, iris: '#8a7040' }
  scales: { rows: 23, gloss: 0.6 }
  layers:
    - { type: wash, color: '#d0b43c', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.5 }
    - { type: wash, color: '#ece6cc', across: [0.82, 1.3], fadeAcross: 0.2 }
    - { type: blotches, color: '#3c281a', count: 30, at: 0.23, width: 0.46, length: 0.52, stagger: 0.45, irregularity: 0.45 }
  headMarks:
    - { type: lips, color: '#ece6cc', blur: 0.15 }
    - { type: line, color: '#3c281a', points: [[0.2, 0], [0.24, 0.4], [0.35, 0.6], [0.6, 0.72], [0.82, 0.88]], width: 0.08 }
    - { type: polygon, color: '#3c281a', points: [[0.44, 0], [0.52, 0.34], [0.9, 0.48], [0.96, 0.26], [0.68, 0]] }
  images:
    - { view: body, caption: 'Bold, dark brown spots alternate along a lemon-yellow back.' }
    - { view: head, caption: 'The short, rounded head has dark marks on top and creamy lips.' }
    - { view: scales, caption: 'Dark blotches on smooth yellow scales, with a plain cream belly.' }
