commonName: Two-striped Shovel-snout
altNames: [Twin-striped Shovel-snout, Tweestreepgraafneusslang]
scientificName: Prosymna bivittata
synonyms: [Prosymna sundevalli bivittata]
family: Prosymnidae
taxonKey: null
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: Thrashes about when uncovered, but is non-venomous and does not bite.
keyFeatures:
  - Broken orange stripe between two dark bands on the back
  - Upturned, shovel-like snout
  - Small and shiny, with a very short tail
lengthMinCm: null
lengthAvgCm: 23
lengthMaxCm: 35
headShapes: [hooked_snout, indistinct, pointed_snout]
scaleTypes: [smooth, glossy_overlapping]
habitats: [savanna, grassland, arid_desert]
colors: [brown, red_orange, yellow, cream, grey, black]
patterns: [striped, spotted, blotched, speckled]
behaviors: [burrows]
activityTimes: [night]
encounterFrequency: uncommon
sections:
  identification: >-
    The most colourful of the shovel-snouts has an interrupted orange or yellow line along its spine, flanked by two
    bands of purplish or reddish brown. The lower sides and belly are white. In some the bands break into rows of
    blotches, and the young are patterned like their parents. The snout turns up in a hard, angular rim, and the glossy
    scales lie in 15 rows. The venomous Spotted Harlequin Snake can also have an orange back stripe, but is thinner,
    with a rounded nose.
  habitat: >-
    Thornveld and Kalahari sandveld from central Namibia across Botswana to southern Zimbabwe and the northern parts of
    South Africa, with an outlier near the lower Orange River.
  behaviour: >-
    It digs through loose sand and rests beneath stones or logs, coming up after dark when the ground is wet. Suddenly
    exposed, it may wind and unwind its body in violent jerks.
  diet: Reptile eggs form nearly the whole diet, and are slit by blade-like teeth as they go down.
  reproduction: A clutch consists of three or four long eggs, laid in summer.
  venom: >-
    No venom is produced, and the mouth is too small to do harm. The dangerous Beaked Stiletto Snake digs in the same
    sandveld and has a similar snout, though its back is plain.
range:
  - [[15.2, -18.5], [14.6, -19.7], [15.2, -22.7], [17.8, -23.7], [20.5, -24.8], [22.2, -26.4], [23.3, -28.0], [24.4, -29.0],
    [26.2, -28.7], [27.2, -26.9], [29.3, -25.9], [30.6, -25.7], [31.3, -27.0], [32.2, -26.8], [32.4, -24.0], [32.4, -21.2],
    [30.2, -20.1], [27.6, -19.5], [24.2, -19.6], [21.0, -20.5], [18.6, -19.7], [16.8, -18.5]]
  - [[16.7, -27.6], [16.7, -28.9], [17.6, -29.2], [18.5, -28.8], [18.3, -27.6]]
illustration:
  build: burrower
  description: A small, shiny snake with a broken orange stripe between two purplish-brown bands, and an upturned snout.
  color: '#dcd0bc'
  belly: '#ece6d8'
  pose: serpentine
  body: { slenderness: 25, tail: 0.08 }
  head: { shape: shovel, snoutTilt: 1 }
  scales: { rows: 15, gloss: 0.75 }
  layers:
    - { type: wash, color: '#654238', across: [0, 0.56], fadeAcross: 0.04 }
    - { type: scaleMarks, color: '#a08678', part: center, size: 0.25, opacity: 0.4, across: [0.3, 0.6], head: false }
    - { type: blotches, color: '#d48c44', count: 22, width: 0.24, length: 0.8, shape: rectangle, irregularity: 0.35 }
  headMarks:
    - { type: cap, color: '#c89458', x: [0, 0.24], blur: 0.2 }
    - { type: spot, color: '#d09048', at: [0.62, 0], size: 0.2, blur: 0.2 }
  images:
    - { view: body, caption: 'A broken orange stripe runs between two purplish-brown bands.' }
    - { view: head, caption: 'The snout turns up in a hard, angular rim.' }
    - { view: scales, caption: 'Glossy scales, with white lower sides and belly.' }
