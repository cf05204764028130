commonName: Karoo Sand Snake
altNames: [Karoo Whip Snake, Karoosandslang, Sweepslang]
scientificName: Psammophis notostictus
synonyms: [Psammophis sibilans notostictus]
family: Psammophiidae
taxonKey: '28976'
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: >-
  Its mild venom causes a little swelling or itching, but plain ones can be confused with a young Cape Cobra.
keyFeatures:
  - Thin as a whip, and extremely fast
  - Grey to reddish-brown, usually with a pale side stripe
  - White marks just in front of and behind the large eye
lengthMinCm: null
lengthAvgCm: 65
lengthMaxCm: 100
headShapes: [slightly_distinct, pointed_snout, blunt_rounded]
scaleTypes: [smooth]
habitats: [arid_desert, fynbos, rocky, grassland, savanna, coastal, urban]
colors: [brown, grey, olive, cream, red_orange, yellow]
patterns: [striped, plain, speckled]
behaviors: [climbs]
activityTimes: [day]
encounterFrequency: common
sections:
  identification: >-
    A very slender snake with a narrow head and a long, fine tail. The back may be pale grey, sandy, olive, reddish or
    dark brown. Usually a light stripe runs along each side above a darker flank, and there is often a row of pale dots
    on the spine, but some are virtually plain.


    Whitish bars frame the eye, while the top of the head lacks the bold pattern of the Cape Sand Snake. The belly is
    white or yellowish, with grey or orange tints. Juveniles tend to be the most distinctly marked. It has 17 rows of
    smooth scales at midbody and, unusually for a sand snake, an undivided scale over the vent.
  habitat: >-
    Typical of Karoo scrub and gravel plains, and equally at home in dry fynbos and on stony hillsides. It occupies the
    Western and Northern Cape, the drier Eastern Cape and the southern Free State, and extends up the western half of
    Namibia.
  behaviour: >-
    This is the snake most often seen streaking across a Karoo road in the middle of the day. It tracks prey by sight,
    head raised, and then gives chase. If pursued it shoots into a bush and lies motionless among the twigs. Nights and
    winter days are spent under rocks or in abandoned termite mounds.
  diet: >-
    Sand lizards, skinks, agamas and geckos form the bulk of its food, supplemented by an occasional small rodent. The
    victim is held in the jaws until it stops struggling.
  reproduction: >-
    Females lay 3–8 elongated eggs in late spring or summer and leave them to hatch unattended.
  venom: >-
    Its back fangs carry a venom that stops a lizard quickly but troubles people very little. A juvenile Cape Cobra is
    also slim, brownish and active by day; it has a dark throat band, which may only show when it rears. After a bite,
    go to hospital at once unless the snake is known for certain, and do not wait for symptoms.
range:
  - [[11.3, -16.8], [13.4, -16.8], [14.4, -18.2], [16.6, -19.5], [17.9, -21.5], [19.3, -24.2], [19.6, -25.3],
     [21.7, -26.2], [22.6, -27.3], [25.7, -28.1], [27.6, -29.0], [27.7, -30.7], [27.2, -32.2], [27.2, -33.8],
     [25.8, -34.5], [22.0, -34.7], [20.0, -35.3], [18.0, -34.7], [17.4, -33.0], [17.6, -31.9], [16.3, -29.2],
     [15.3, -28.2], [14.5, -26.5], [13.9, -22.4], [12.5, -20.2], [11.5, -18.3]]
illustration:
  build: whip
  pose: alert
  description: A very slender, sandy grey-brown snake with a pale stripe on each side, a long head and a large eye.
  color: '#968262'
  belly: '#e8e0c8'
  body: { slenderness: 55, tail: 0.31 }
  head: { width: 0.94, eyeSize: 1.05, iris: '#8c5c2c' }
  scales: { rows: 17, gloss: 0.3 }
  layers:
    - { type: wash, color: '#887454', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.5 }
    - { type: stripe, color: '#dccca8', at: 0.52, width: 0.13 }
    - { type: stripe, color: '#766048', at: 0.71, width: 0.26 }
    - { type: wash, color: '#e8e0c8', across: [0.87, 1.3], fadeAcross: 0.06 }
    - { type: stripe, color: '#948e82', at: 1.05, width: 0.09 }
    - { type: stripe, color: '#dcb47c', at: 1.3, width: 0.25, opacity: 0.4, blur: 0.2 }
    - { type: scaleMarks, color: '#ddcfa8', part: center, size: 0.4, across: [0, 0.05], head: false }
  headMarks:
    - { type: lips, color: '#ece6d4', blur: 0.1 }
    - { type: line, color: '#f0eadc', points: [[0.255, 0.5], [0.26, 0.82]], width: 0.028 }
    - { type: line, color: '#f0eadc', points: [[0.45, 0.5], [0.45, 0.82]], width: 0.028 }
  images:
    - { view: body, caption: 'Thin as a whip, with a pale side stripe and a row of dots on the spine.' }
    - { view: head, caption: 'White bars frame the large eye, but the top of the head is plain.' }
    - { view: scales, caption: 'A pale stripe lies above the darker flank. The belly is edged with grey.' }
