commonName: Brown Forest Cobra
altNames: [Forest Cobra, Eastern Forest Cobra, Boskobra]
scientificName: Naja subfulva
synonyms: [Naja melanoleuca, Naja melanoleuca subfulva]
family: Elapidae
taxonKey: '797733'
inReducedEdition: false
dangerLevel: dangerous
venomType: neurotoxic
dangerSummary: >-
  Its powerful nerve venom can stop breathing; bites are rare but life-threatening and need a hospital immediately.
keyFeatures:
  - Yellow-brown in front, darkening to a black tail
  - Highly polished scales
  - Pale lips with dark edges to the scales
  - Rears high with a long, narrow hood
lengthMinCm: 25
lengthAvgCm: 170
lengthMaxCm: 270
headShapes: [slightly_distinct, blunt_rounded, indistinct]
scaleTypes: [smooth, glossy_overlapping]
habitats: [forest, coastal, wetland_aquatic, savanna, urban]
colors: [brown, black, yellow, olive, cream, grey]
patterns: [plain, speckled, blotched, spotted]
behaviors: [spreads_hood, inflates_neck, hisses, climbs, swims]
activityTimes: [day, night]
encounterFrequency: uncommon
sections:
  identification: >-
    The region's longest cobra looks two-toned and freshly varnished. Its head and forebody are yellowish brown, heavily
    flecked with black, and the colour deepens along the body to a gleaming black tail. The belly is cream or yellow
    with dark speckles, and the pale lip scales often have black margins. Juveniles can be darker overall, sometimes
    with fine light flecks. Smooth scales lie in 19 rows at midbody.


    Until 2018 it was generally included in *Naja melanoleuca*, a name now kept for a Central African forest cobra but
    still found in many guides.
  habitat: >-
    Lowland forest and moist thicket, usually near water, along the KwaZulu-Natal coast north of Durban and through
    Mozambique to the eastern valleys of Zimbabwe. It is seen in gardens and camps around St Lucia and Kosi Bay, and
    there are a few records from Pafuri and the Soutpansberg.
  behaviour: >-
    Agile and watchful, it climbs high into trees and swims strongly in lakes and streams. It may be active at any hour,
    particularly around dusk, and likes to bask. Usually it is gone before a person gets close. One that is trapped
    lifts much of its length off the ground and strikes with a long reach. It is not a spitting species.
  diet: >-
    Fish are an unusual part of a diet that otherwise consists of frogs, small mammals, birds, eggs and reptiles.
  reproduction: >-
    Hollow logs and holes in the ground receive the 11–26 eggs in summer. Hatchlings range from about 25 to 43 cm.
  venom: >-
    Thanks to its shyness, bites are very rare in southern Africa. They are nonetheless grave, because a large volume of
    paralysing venom can be injected, causing drowsiness, limp muscles and respiratory failure. The limb may swell, and
    flesh around the bite can die. The forest cobra is included in polyvalent antivenom. Anyone bitten must be moved to
    hospital as fast as possible.
range:
  - [[28.3, -16.5], [29.3, -15.3], [31.0, -15.0], [33.8, -15.4], [35.6, -17.0], [37.0, -18.7], [35.5, -20.1],
     [36.0, -22.0], [36.0, -24.5], [33.5, -25.9], [33.0, -28.4], [31.4, -30.0], [30.9, -29.7], [31.2, -28.6],
     [31.7, -27.6], [31.7, -25.3], [32.8, -24.5], [33.1, -23.2], [32.2, -21.6], [31.8, -20.1], [32.1, -18.6],
     [31.8, -17.3], [30.2, -16.85]]
  - [[30.0, -22.8], [30.5, -22.5], [31.0, -22.2], [31.5, -22.25], [31.45, -22.7], [30.7, -23.15], [30.1, -23.2]]
illustration:
  build: cobra
  pose: doubleLoop
  description: A long, highly polished cobra, flecked yellow-brown in front and darkening to a black tail.
  color: '#a6823f'
  belly: '#e2cf8e'
  body: { slenderness: 37, hood: 2.1, tail: 0.18 }
  head: { iris: '#2a1e16', eyeSize: 1.12 }
  scales: { rows: 19, gloss: 1 }
  layers:
    - { type: wash, color: '#5e4424', along: [0.35, 1], fadeAlong: 0.35, opacity: 0.85 }
    - { type: scaleMarks, part: tip, color: '#2a211a', density: 0.55, size: 0.35, head: false }
    - { type: speckles, color: '#2a211a', density: 0.08, head: false }
    - { type: speckles, color: '#2a211a', density: 0.4, along: [0.35, 1], fadeAlong: 0.25 }
    - { type: wash, color: '#1f1c1c', along: [0.62, 1], fadeAlong: 0.3 }
    - { type: speckles, color: '#3c2e22', density: 0.2, across: [1, 1.3], head: false }
  headMarks:
    - { type: cap, color: '#7e5c2e', y: [0, 0.6], blur: 0.5, opacity: 0.8 }
    - { type: lips, color: '#dcca98', y: [0.76, 1.1], blur: 0.2 }
    - { type: sutures, color: '#211c19', y: [0.76, 1.02], size: 0.2 }
  images:
    - { view: body, caption: 'Flecked yellow-brown in front, darkening to a gleaming black tail.' }
    - { view: hood, caption: 'It rears high with a long, narrow hood and a speckled yellow throat.' }
    - { view: head, caption: 'The pale lip scales have black edges.' }
    - { view: scales, caption: 'Highly polished scales, and a yellow belly with dark speckles.' }
