commonName: Angolan Garter Snake
altNames: [Half-banded Garter Snake]
scientificName: Elapsoidea semiannulata
synonyms: [Elapsoidea semiannulata semiannulata]
family: Elapidae
taxonKey: null
inReducedEdition: false
dangerLevel: dangerous
venomType: mixed
dangerSummary: >-
  No deaths are known, but this cobra relative's venom is poorly understood, so every bite needs a hospital.
keyFeatures:
  - Glossy dark back above a white belly
  - Narrow white bands that fade with age
  - Short head no wider than the neck
lengthMinCm: 14
lengthAvgCm: 45
lengthMaxCm: 67
headShapes: [indistinct, blunt_rounded, slightly_distinct]
scaleTypes: [smooth, glossy_overlapping]
habitats: [savanna, grassland, forest]
colors: [black, grey, brown, cream, yellow]
patterns: [banded, plain]
behaviors: [burrows, inflates_neck]
activityTimes: [day, night]
encounterFrequency: rare
sections:
  identification: >-
    The scientific name means half-ringed: the white or cream bands cross the black back but do not continue under the
    body. They are sharpest in juveniles, which also have a pale head. Half-grown snakes show pairs of hairline bars,
    and mature ones may be entirely dark grey, brown or black on top. At every age the belly and the lowest part of the
    flanks are white, whereas the Zambezi Garter Snake is dusky beneath. The snout is rounded, the tail brief and the
    smooth scales arranged in 13 rows.
  habitat: >-
    Woodland and savanna on deep sand in northern and north-eastern Namibia, reaching the adjoining corner of Botswana.
    This is the southern fringe of a range that stretches through Angola to West Africa. Older records from farther east
    refer to the Zambezi Garter Snake, once treated as its subspecies.
  behaviour: >-
    Rarely encountered here, it passes dry spells below ground and forages on damp summer nights. Its movements are slow
    and it makes no hooded display. An alarmed one is more likely to squirm and hide its head than to strike, though
    that cannot be relied on.
  diet: >-
    Skinks, geckos, frogs and small snakes are taken, and it has been known to swallow its own kind.
  reproduction: >-
    An egg-layer, producing as many as 10 at a time. The young start life at about 14–16 cm.
  venom: >-
    Short fangs at the front of the mouth deliver a small quantity of venom. Information on bites is scanty; pain,
    swelling and tender glands are the most probable results, and more general illness is possible. There is no
    antivenom known to cover this garter snake. Medical staff at a hospital should keep the patient under watch.
range:
  - [[15.8, -17.0], [18.5, -16.9], [21.5, -17.4], [24.3, -17.1], [25.2, -17.6], [24.6, -18.5], [23.5, -19.1],
     [21.8, -19.3], [21.5, -20.7], [20.9, -21.9], [20.1, -22.5], [19.1, -22.3], [18.8, -21.0], [17.7, -19.8],
     [16.7, -18.7], [15.9, -17.9]]
illustration:
  build: burrower
  pose: serpentine
  description: A glossy, dark snake with pairs of hairline white bars, and white along its lowest flanks.
  color: '#352e2b'
  belly: '#ebe6d8'
  body: { slenderness: 30, tail: 0.085, tailTip: tapered }
  head: { shape: small, iris: '#241c18' }
  scales: { rows: 13 }
  layers:
    - { type: bands, color: '#453d39', count: 18, width: 0.18, along: [0.03, 1], outline: '#cfc9ba', outlineWidth: 1.3, irregularity: 0.1 }
    - { type: wash, color: '#ebe6d8', across: [0.72, 1.3], fadeAcross: 0.03 }
  headMarks:
    - { type: lips, color: '#e6e0d0', blur: 0.15 }
  forms:
    young:
      description: A small, black snake with narrow white bands, white lower sides and a pale head.
      color: '#25211f'
      pose: hairpin
      head: { size: 1.08 }
      layers:
        - { type: bands, color: '#ebe6d8', count: 18, width: 0.28, taper: 1.3, along: [0.04, 1], irregularity: 0.15 }
        - { type: wash, color: '#ebe6d8', across: [0.72, 1.3], fadeAcross: 0.03 }
      headMarks:
        - { type: cap, color: '#d6cfbe', x: [0, 1], y: [0, 1.5] }
        - { type: polygon, color: '#25211f', points: [[0.3, 0], [0.7, 0.2], [1.05, 0.55], [1.05, 0]] }
  images:
    - { view: body, caption: 'Half-grown snakes show pairs of hairline bars, which fade away with age.' }
    - { view: body, form: young, caption: 'Juveniles have a pale head and sharp white bands across a black back.' }
    - { view: head, caption: 'The head is no wider than the neck, and the lips are white.' }
    - { view: scales, caption: 'The belly and lowest flanks are white, and the bands stop short of the underside.' }
