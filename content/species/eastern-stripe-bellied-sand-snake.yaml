commonName: Eastern Stripe-bellied Sand Snake
altNames: [Eastern Stripe-bellied Whip Snake, Eastern Yellow-bellied Sand Snake]
scientificName: Psammophis orientalis
synonyms: [Psammophis subtaeniatus orientalis]
family: Psammophiidae
taxonKey: '28964'
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: >-
  The venom is weak, and a bite generally amounts to a smarting, slightly puffy scratch.
keyFeatures:
  - Yellow belly bordered by two black lines
  - Brown back, plain or only faintly striped
  - Slim and swift, with white lips
lengthMinCm: 27
lengthAvgCm: 70
lengthMaxCm: 140
headShapes: [slightly_distinct, pointed_snout, blunt_rounded]
scaleTypes: [smooth]
habitats: [savanna, coastal, forest, rocky, grassland, urban]
colors: [brown, olive, grey, yellow, cream, black]
patterns: [plain, striped]
behaviors: [climbs]
activityTimes: [day]
encounterFrequency: common
sections:
  identification: >-
    From above it is a rather drab dark brown or olive snake, with at most an indistinct pale stripe along each side of
    the back. The underside is much brighter: a yellow central band, edged by a pair of black lines with white outside
    them. The lips are white, often dotted with black, and the crown is largely unmarked. A dark line crosses the tip of
    the snout and runs back along the top of the lip.


    Some large adults on the Bazaruto islands and the nearby coast have dark grey lips and throats. Youngsters are
    coloured like adults. The Western Yellow-bellied Sand Snake has far bolder back stripes and pale bars on its head,
    and the two were long treated as races of one species. Both have 17 rows of smooth scales at midbody.
  habitat: >-
    Lowland savanna, coastal thicket and cultivated clearings on the Mozambique plain, from the Zambezi south to around
    Inhambane, reaching into eastern and south-eastern Zimbabwe. Sandy country suits it, as do rocky outcrops. Beyond
    the region it continues through Malawi and Tanzania to Kenya.
  behaviour: >-
    Sandy paths and village edges are good places to see it during the warm part of the day. It hunts by sight, mostly
    on the ground, but readily goes up into low shrubs to bask or forage, and departs at great speed when noticed.
  diet: >-
    Lizards are preferred, though frogs, mice and small birds are not refused.
  reproduction: >-
    A clutch generally numbers 4–10 eggs, though as few as two have been reported. East African hatchlings measure 27–32
    cm.
  venom: >-
    The weak venom of this back-fanged species causes local pain and puffiness. With the belly hidden, however, it is
    just a slim brown snake, as are young mambas and many Boomslangs, so let it go on its way. A bite from a brown snake
    of uncertain identity is an emergency.
range:
  - [[33.1, -15.9], [34.4, -16.3], [35.5, -17.0], [36.8, -18.8], [35.4, -20.4], [36.0, -22.0], [35.8, -24.5],
     [34.7, -24.7], [33.6, -23.6], [33.0, -22.0], [31.4, -22.3], [29.7, -22.2], [28.3, -21.6], [28.5, -19.8],
     [29.7, -19.7], [30.8, -20.8], [32.0, -19.6], [32.2, -17.8], [33.1, -17.2]]
illustration:
  build: whip
  pose: doubleLoop
  description: A slim, dark olive-brown snake with white lips and a yellow belly bordered by two black lines.
  color: '#7c6846'
  belly: '#f0ead8'
  body: { slenderness: 50, tail: 0.32 }
  head: { iris: '#845428' }
  scales: { rows: 17, gloss: 0.35 }
  layers:
    - { type: wash, color: '#665236', across: [0, 0.4], fadeAcross: 0.05 }
    - { type: scaleMarks, color: '#342c20', part: edge, size: 0.15, across: [0, 0.4], opacity: 0.45, head: false }
    - { type: stripe, color: '#988660', at: 0.47, width: 0.11, opacity: 0.6 }
    - { type: wash, color: '#f0ead8', across: [0.82, 1.3], fadeAcross: 0.02 }
    - { type: stripe, color: '#ecd040', at: 1.3, width: 0.42, irregularity: 0 }
    - { type: stripe, color: '#201c18', at: 1.085, width: 0.028, irregularity: 0 }
    - { type: stripe, color: '#2c261e', at: 0.8, width: 0.045, irregularity: 0 }
  headMarks:
    - { type: lips, color: '#f0ead8', y: [0.82, 1] }
    - { type: line, color: '#2c241c', points: [[0.01, 0], [0.03, 0.7], [0.3, 0.82], [0.9, 0.82]], width: 0.022 }
    - { type: spot, color: '#2c241c', at: [0.16, 0.92], size: 0.02 }
    - { type: spot, color: '#2c241c', at: [0.3, 0.92], size: 0.02 }
    - { type: spot, color: '#2c241c', at: [0.44, 0.92], size: 0.02 }
    - { type: spot, color: '#2c241c', at: [0.6, 0.92], size: 0.02 }
    - { type: spot, color: '#2c241c', at: [0.74, 0.92], size: 0.02 }
  images:
    - { view: body, caption: 'Drab olive-brown above, with only a hint of a stripe along each side.' }
    - { view: head, caption: 'A dark line runs along the top of the white, black-dotted lip.' }
    - { view: scales, caption: 'The yellow belly is edged by two black lines, with white outside them.' }
