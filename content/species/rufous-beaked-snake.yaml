commonName: Rufous Beaked Snake
altNames: [Haakneusslang]
scientificName: Rhamphiophis rostratus
synonyms: [Rhamphiophis oxyrhynchus rostratus, Rhamphiophis oxyrhynchus]
family: Psammophiidae
taxonKey: null
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: neurotoxic
dangerSummary: >-
  Its venom is not known to endanger people, but at a glance this big brown snake is easily confused with a cobra.
keyFeatures:
  - Sharp, down-turned beak of a snout
  - Dark streak through the large eye
  - Sturdy, yellowish to reddish-brown body
  - Jerks its raised head from side to side
lengthMinCm: 25
lengthAvgCm: 100
lengthMaxCm: 160
headShapes: [hooked_snout, pointed_snout, slightly_distinct]
scaleTypes: [smooth]
habitats: [savanna, coastal, grassland]
colors: [brown, red_orange, yellow, cream, pink, grey]
patterns: [plain, speckled]
behaviors: [hisses, burrows]
activityTimes: [day]
encounterFrequency: uncommon
sections:
  identification: >-
    The short head ends in a hooked snout like the bill of an eagle, and a dark brown streak runs through each eye like
    a mask. Adults are big and muscular, and are yellowish brown, pinkish, grey-brown or rufous, often with dark scale
    edges that create a fine netted effect. The belly is cream. Juveniles are speckled with red-brown on a paler ground
    and lose these marks as they mature. The pupil is round, and the smooth scales number 17 rows at midbody.
  habitat: >-
    Low-lying thornveld and bushveld on sandy soil, in the Limpopo Valley and the Lowveld, Mozambique, the lower parts
    of Zimbabwe, northern Botswana and the Caprivi.
  behaviour: >-
    Much of its day goes into exploring rodent burrows and termite mounds. It can dig for itself, loosening soil with
    the reinforced snout and scooping it out with a bend of the neck. Above ground it scans its surroundings with quick
    sideways jerks of the head.
  diet: >-
    Rodents, lizards, frogs, small snakes and birds. The young also eat insects.
  reproduction: >-
    The 6–18 large eggs are laid in summer, sometimes over several days. Hatchlings are from about 25 to 40 cm long.
  venom: >-
    Its back fangs carry a venom that paralyses small animals but is not known to endanger humans. A large brown snake
    disappearing down a hole could equally be a Snouted Cobra or Mozambique Spitting Cobra, so keep well clear.
range:
  - [[22.7, -17.5], [24.5, -17.1], [26.8, -17.5], [28.4, -16.0], [30.2, -15.2], [33.4, -15.2], [35.5, -17.0],
     [36.5, -18.7], [35.6, -18.9], [34.6, -17.8], [33.9, -18.3], [34.0, -20.6], [35.7, -21.6], [35.7, -23.3],
     [33.4, -24.3], [32.3, -26.3], [31.5, -26.2], [30.4, -24.6], [29.2, -23.3], [27.8, -22.5], [28.5, -20.3],
     [30.6, -19.9], [31.7, -18.8], [31.6, -17.6], [29.6, -17.8], [27.7, -18.8], [24.7, -19.3], [23.0, -19.3]]
illustration:
  build: whip
  pose: alert
  seed: 5
  description: A sturdy, reddish-brown snake with dark-edged scales, a hooked snout and a dark streak through its large eye.
  color: '#b8966c'
  belly: '#ece2ca'
  body: { slenderness: 37, neckRadius: 0.76 }
  head: { shape: beaked, size: 1.05, iris: '#7a4420' }
  scales: { rows: 17, gloss: 0.4 }
  layers:
    - { type: wash, color: '#a88256', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.5 }
    - { type: scaleMarks, color: '#7c5434', part: edge, size: 0.2, opacity: 0.65, head: false, across: [0, 0.88] }
    - { type: wash, color: '#ece2ca', across: [0.9, 1.3], fadeAcross: 0.15 }
  headMarks:
    - { type: lips, color: '#ece2ca', blur: 0.2 }
    - { type: line, color: '#2c1f17', points: [[0.13, 0.6], [0.35, 0.62], [0.66, 0.68]], width: 0.085, blur: 0.07 }
  forms:
    young:
      pose: wave
      description: A slim, pale snake speckled with red-brown, with a hooked snout and a dark eye streak.
      color: '#d0b894'
      body: { slenderness: 41 }
      head: { size: 1.15 }
      layers:
        - { type: scaleMarks, color: '#98522e', part: center, size: 0.65, density: 0.45, head: false, across: [0, 0.85] }
        - { type: wash, color: '#ece2ca', across: [0.9, 1.3], fadeAcross: 0.15 }
  images:
    - { view: body, caption: 'Long and muscular, with dark-edged scales like fine netting.' }
    - { view: head, caption: 'A sharp, hooked snout and a dark streak through the eye.' }
    - { view: body, form: young, caption: 'Juveniles are speckled with red-brown, and already wear the dark mask.' }
    - { view: scales, caption: 'Smooth, pale-centred scales and a cream belly.' }
