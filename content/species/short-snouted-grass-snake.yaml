commonName: Short-snouted Grass Snake
altNames: [Short-snouted Whip Snake, Short-snouted Sand Snake, Kortsnoetgrasslang, Kortsnoetsweepslang]
scientificName: Psammophis brevirostris
synonyms: [Psammophis sibilans brevirostris, Psammophis brevirostris brevirostris]
family: Psammophiidae
taxonKey: '28960'
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: >-
  A bite may sting and swell around the wound for a day or two, but it is not life-threatening.
keyFeatures:
  - Fine dashed pale line along the spine
  - Olive-brown back, often with a pale stripe on each side
  - Large eyes and a fairly short snout
  - Dashes off through grass by day
lengthMinCm: 19
lengthAvgCm: 60
lengthMaxCm: 120
headShapes: [slightly_distinct, blunt_rounded, pointed_snout]
scaleTypes: [smooth]
habitats: [grassland, savanna, coastal, urban, rocky, forest]
colors: [brown, olive, grey, cream, yellow, red_orange, black]
patterns: [striped, plain, speckled]
behaviors: [climbs]
activityTimes: [day]
encounterFrequency: common
sections:
  identification: >-
    A streamlined, long-tailed snake with big eyes and round pupils. In the usual form the back is olive-brown to
    reddish brown, with a row of white dashes like stitching down the spine and a cream stripe separating it from the
    lighter flanks. Other adults are almost uniformly olive or grey-brown.


    The belly is white or yellowish, often with a line of dark dots along each edge. Juveniles are more crisply striped
    and have pale bars on the head, which fade as they grow. The smooth scales, in 17 midbody rows, are often edged with
    black along the back.
  habitat: >-
    Grassland and moist savanna from the KwaZulu-Natal coast through Eswatini to Mpumalanga, Gauteng, North West and
    Limpopo, and on into Botswana. It also occurs in the uplands of eastern Zimbabwe, and there are isolated records
    from eastern Namibia. Smallholdings, road verges and vacant plots with long grass often support it.
  behaviour: >-
    Alert and nervous, it hunts by sight in the warm hours, pausing with its head lifted above the grass. It sometimes
    basks on top of a low bush. A walker usually sees only a brown streak, after which the snake stops dead in cover and
    seems to vanish. If seized it bites at once and may spin until the end of its tail breaks off.
  diet: >-
    It runs down skinks and other lizards, and also takes rodents, small birds and snakes, holding on until its venom
    quietens them.
  reproduction: >-
    From 4 to 15 eggs are laid in summer, in a hole or beneath a stone. Hatchlings are 19–27 cm long.
  venom: >-
    The grooved fangs lie below the eye. A bite can bring local pain, itching and swelling; see a doctor if this spreads
    or you feel unwell. Plain individuals can be mistaken for a young Black Mamba, a cobra or a female Boomslang, so
    never chase or corner one to check, and take any bite from an unstriped snake straight to hospital.
range:
  - [[21.8, -20.7], [23.2, -21.1], [24.4, -22.1], [26.2, -21.7], [27.2, -20.2], [28.3, -20.2], [28.5, -21.7],
     [29.9, -22.5], [30.7, -24.2], [31.9, -25.6], [33.2, -26.7], [32.9, -28.6], [31.6, -29.9], [30.1, -31.6],
     [29.6, -30.6], [29.2, -28.7], [30.1, -27.3], [29.6, -26.4], [27.6, -27.0], [24.8, -26.7], [24.6, -24.5],
     [23.0, -23.4], [21.7, -21.9]]
  - [[30.7, -17.6], [32.8, -17.5], [33.3, -18.5], [33.2, -20.3], [32.5, -20.3], [32.3, -19.2], [30.8, -18.4]]
illustration:
  build: whip
  pose: loop
  description: An olive-brown snake with a dashed white line on its spine, a cream stripe on each side and a short snout.
  color: '#9c8458'
  belly: '#e8e0b4'
  body: { slenderness: 41, tail: 0.28, neckRadius: 0.74 }
  head: { size: 0.92, height: 1.12, width: 1.1, eyeSize: 1.05, iris: '#8c5a28', snoutLength: 0.72 }
  scales: { rows: 17, gloss: 0.4 }
  layers:
    - { type: wash, color: '#72582f', across: [0, 0.4], fadeAcross: 0.02 }
    - { type: scaleMarks, color: '#261e16', part: edge, size: 0.2, across: [0, 0.4], head: false, opacity: 0.5 }
    - { type: stripe, color: '#dccc98', at: 0.47, width: 0.12 }
    - { type: scaleMarks, color: '#f0e8cc', part: center, size: 0.55, across: [0, 0.05], head: false }
    - { type: wash, color: '#e8e0b4', across: [0.9, 1.3], fadeAcross: 0.06 }
    - { type: blotches, color: '#504836', count: 90, at: 1.08, width: 0.05, length: 0.35, irregularity: 0 }
  headMarks:
    - { type: lips, color: '#e8dfc0', blur: 0.08 }
    - { type: line, color: '#e0d4ac', points: [[0.255, 0.5], [0.26, 0.82]], width: 0.028 }
    - { type: line, color: '#e0d4ac', points: [[0.45, 0.5], [0.45, 0.82]], width: 0.028 }
    - { type: sutures, color: '#8c6038', size: 0.18, opacity: 0.6 }
  forms:
    plain:
      pose: alert
      description: A plain, olive grey-brown snake with pale lips and a short snout.
      color: '#887654'
      layers:
        - { type: wash, color: '#746244', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
        - { type: scaleMarks, color: '#443c2a', part: edge, size: 0.15, opacity: 0.4, head: false }
        - { type: wash, color: '#e0d8ac', across: [0.88, 1.3], fadeAcross: 0.15 }
  images:
    - { view: body, caption: 'White dashes run down the spine like stitching, between two cream stripes.' }
    - { view: head, caption: 'A big eye, a fairly short snout and pale lips.' }
    - { view: body, form: plain, caption: 'Some adults are an almost uniform olive or grey-brown.' }
    - { view: scales, caption: 'Black-edged scales on the back, and a row of dark dots along each edge of the belly.' }
