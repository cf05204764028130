commonName: Lined Shovel-snout
altNames: [Lineolate Shovel-snout]
scientificName: Prosymna lineata
synonyms: [Prosymna sundevalli lineata, Prosymna sundevallii lineata]
family: Prosymnidae
taxonKey: null
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: A secretive little burrower whose bite, if it ever tried one, would carry no venom.
keyFeatures:
  - Pale brown or grey, with short dark streaks along the back
  - Sharp-rimmed snout that tilts upwards
  - Dark marks on the head and nape
lengthMinCm: 10
lengthAvgCm: 23
lengthMaxCm: 35
headShapes: [hooked_snout, indistinct, pointed_snout]
scaleTypes: [smooth, glossy_overlapping]
habitats: [savanna, rocky, forest, coastal, urban]
colors: [brown, grey, yellow, cream, black]
patterns: [striped, spotted, speckled, blotched]
behaviors: [burrows]
activityTimes: [night]
encounterFrequency: uncommon
sections:
  identification: >-
    Once regarded as a northern race of Sundevall's Shovel-snout, it has the same compact build and turned-up digging
    snout. The light brown or greyish back is marked, at all ages, with dark dashes and spots that tend to join into
    thin lines. A darker patch lies on the neck, with bars over the head, and the underparts are white. The two species
    are separated with certainty only by the arrangement of scales behind the snout.
  habitat: >-
    Sandveld and miombo or mopane woodland, often around granite outcrops. It is widespread in Zimbabwe and reaches
    eastern Botswana, Limpopo, the Lowveld, southern Mozambique and the far north of KwaZulu-Natal.
  behaviour: >-
    Logs and stones conceal it during daylight. Rain brings it out to roam after dark, when it sometimes falls into
    swimming pools or trenches. Its response to danger is to twist into a tight coil and spring loose.
  diet: It specialises in reptile eggs, but small lizards and invertebrates have been reported too.
  reproduction: No more than five eggs are laid at a time, and the young are 10–11 cm long.
  venom: >-
    It is not venomous, and the hard point on its tail can only press against the skin. A stiletto snake, which is
    dangerous, has the same kind of tail and falls into the same pools, so never lift either out by hand.
range:
  - [[29.6, -15.3], [27.4, -17.0], [25.2, -17.9], [25.2, -19.9], [26.7, -21.4], [28.6, -22.9], [30.3, -24.0], [31.2, -25.4],
    [31.8, -26.8], [32.0, -28.4], [32.7, -28.5], [33.2, -26.8], [32.9, -24.7], [32.2, -23.0], [33.3, -21.0], [33.4, -16.7],
    [31.8, -15.6]]
  - [[24.3, -24.0], [23.7, -25.0], [24.3, -25.9], [25.4, -25.9], [26.0, -25.0], [25.8, -24.1]]
illustration:
  build: burrower
  description: A small, pale grey-brown snake with dark dashes that form thin lines, a dark neck patch and an upturned snout.
  color: '#ad9c84'
  belly: '#ece6d8'
  pose: crescent
  body: { slenderness: 24, tail: 0.09 }
  head: { shape: shovel, snoutTilt: 0.9 }
  scales: { rows: 15, gloss: 0.65 }
  layers:
    - { type: wash, color: '#988468', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.5 }
    - { type: stripe, color: '#5c4a3a', at: 0.135, width: 0.05, opacity: 0.7, irregularity: 0 }
    - { type: stripe, color: '#5c4a3a', at: 0.4, width: 0.05, opacity: 0.7, irregularity: 0 }
    - { type: blotches, color: '#3c2e24', count: 22, at: 0.135, width: 0.11, length: 0.55, shape: rectangle, stagger: 0.3, irregularity: 0 }
    - { type: blotches, color: '#54443a', count: 22, at: 0.4, width: 0.09, length: 0.5, shape: rectangle, offset: 0.4, stagger: 0.3, irregularity: 0 }
  headMarks:
    - { type: collar, color: '#46362a', x: [0.26, 0.38], y: [0, 0.7] }
    - { type: collar, color: '#46362a', x: [0.58, 0.68], y: [0, 0.55] }
    - { type: collar, color: '#46362a', x: [0.95, 1.45], y: [0, 0.62] }
    - { type: lips, color: '#e8dec6', blur: 0.2 }
  images:
    - { view: body, caption: 'Dark dashes tend to join into thin lines along the pale back.' }
    - { view: head, caption: 'A sharp-rimmed snout that tilts upwards, and dark bars over the head.' }
    - { view: scales, caption: 'Short dark streaks on smooth scales, with white underparts.' }
