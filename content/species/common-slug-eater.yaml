commonName: Common Slug-eater
altNames: [Southern Slug-eater, Tabakrolletjie, Gewone Slakvreter]
scientificName: Duberria lutrix
synonyms: [Duberria rhodesiana, Duberria lutrix rhodesiana, Duberria lutrix lutrix]
family: Pseudoxyrhophiidae
taxonKey: '30326'
inReducedEdition: true
dangerLevel: harmless
venomType: none
dangerSummary: >-
  A slow snail hunter with no venom, which curls up instead of biting. Dark ones can be mistaken for a stiletto snake.
keyFeatures:
  - Small and stout, with a tiny head and no obvious neck
  - Red-brown back with grey or paler flanks
  - Often a thin, broken dark line along the spine
  - Rolls into a tight spiral when alarmed
lengthMinCm: 8
lengthAvgCm: 32
lengthMaxCm: 45
headShapes: [indistinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping]
habitats: [grassland, fynbos, forest, savanna, coastal, urban, wetland_aquatic]
colors: [brown, red_orange, grey, olive, cream, black, yellow]
patterns: [plain, striped, speckled]
behaviors: []
activityTimes: [day, night]
encounterFrequency: common
sections:
  identification: >-
    A chubby little snake with a short, pointed tail and a head no wider than its neck. A broad band of brick red,
    chestnut or olive brown covers the back, often with a fine, dashed black line down the centre. The flanks are grey
    or light brown, and the belly is cream between dark, stippled edges. The scales are smooth, in 15 rows. Newborns are
    darker and may show a pale collar. A very dark individual could be confused with a stiletto snake, which is
    dangerous to touch.


    The population of the Zimbabwean highlands, *Duberria rhodesiana*, was long regarded as a race and is now often
    ranked as a species. It is included here.
  habitat: >-
    It needs moisture and ground cover, and lives in grassland, fynbos and forest edges from the Cape Peninsula along
    the south and east of South Africa to the highveld, Eswatini and Limpopo, and on into eastern Zimbabwe and adjoining
    Mozambique. Well-watered gardens are ideal.
  behaviour: >-
    Gardeners come across it under pots, logs, grass tufts and fallen leaves. It moves at an unhurried pace, mostly by
    day and on mild, damp evenings. Instead of biting, it winds itself up with its head hidden, like a roll of tobacco,
    which explains the Afrikaans name tabakrolletjie. It may also smear an attacker with a foul scent.
  diet: >-
    Slugs and snails only, tracked down by their slime trails. A snail is gripped by its soft body and gradually drawn
    out of the shell. Snail bait puts this useful snake at risk.
  reproduction: >-
    Litters of 6–22 are born in late summer. Each baby is just 8–11 cm long, but together they can make up a large share
    of the mother's weight.
  venom: >-
    The slug-eater is entirely without venom. Children should still learn to leave it alone, since a small brown snake
    under a flowerpot may be a young adder or a stiletto snake.
range:
  - [[17.6, -32.5], [17.9, -34.7], [20.0, -35.3], [25.9, -34.6], [28.4, -33.3], [31.7, -30.0], [32.9, -28.5], [32.3, -26.9],
    [32.0, -25.4], [32.6, -24.0], [32.8, -22.6], [33.8, -21.2], [34.2, -18.2], [33.4, -16.7], [30.8, -16.7], [30.1, -17.8],
    [31.1, -19.5], [31.8, -21.0], [30.6, -22.2], [28.7, -22.7], [26.8, -24.6], [25.7, -26.5], [24.7, -28.6], [24.1, -31.0],
    [21.5, -32.1], [19.8, -32.6], [18.9, -32.0]]
illustration:
  build: stout
  description: A small, chubby snake with a red-brown back, grey flanks, a dashed line along its spine and a tiny head.
  color: '#928a7e'
  belly: '#e6dcba'
  pose: spiral
  body: { slenderness: 22, tail: 0.14, neckRadius: 0.66 }
  head: { shape: small, size: 0.95, iris: '#5a3c24' }
  scales: { rows: 15, gloss: 0.6 }
  layers:
    - { type: wash, color: '#8c5836', across: [0, 0.48], fadeAcross: 0.04 }
    - { type: stipple, color: '#44403c', across: [0.5, 1.08], density: 0.2, opacity: 0.6, head: false }
    - { type: blotches, color: '#2c221c', count: 60, width: 0.07, length: 0.7, shape: rectangle, irregularity: 0.1 }
    - { type: stripe, color: '#4a4642', at: 1.04, width: 0.06, opacity: 0.7 }
  headMarks:
    - { type: cap, color: '#6c4a32', blur: 0.3, opacity: 0.8 }
    - { type: lips, color: '#c4b89c', blur: 0.25 }
  images:
    - { view: body, caption: 'A red-brown back and grey flanks, often with a dashed line along the spine.' }
    - { view: head, caption: 'The tiny, blunt head is no wider than the neck.' }
    - { view: scales, caption: 'Smooth scales, and a cream belly between dark, stippled edges.' }
