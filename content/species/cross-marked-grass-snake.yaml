commonName: Cross-marked Grass Snake
altNames: [Cross-marked Whip Snake, Crossed Whip Snake, Montane Grass Snake, Cross-marked Sand Snake, Kruismerkgrasslang]
scientificName: Psammophis crucifer
synonyms: []
family: Psammophiidae
taxonKey: '28985'
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: >-
  A bite usually brings only slight redness or swelling. Beware of unstriped ones, which may really be young cobras.
keyFeatures:
  - Broad, black-edged brown stripe down the back
  - Dark bars on the nape that form a cross
  - Dark stripe on each flank, with white below it
  - Yellow to orange belly
lengthMinCm: 18
lengthAvgCm: 50
lengthMaxCm: 82
headShapes: [slightly_distinct, indistinct, blunt_rounded]
scaleTypes: [smooth]
habitats: [fynbos, grassland, rocky, coastal, urban, savanna, forest]
colors: [brown, grey, olive, cream, yellow, red_orange, black]
patterns: [striped, plain]
behaviors: [climbs, plays_dead]
activityTimes: [day]
encounterFrequency: common
sections:
  identification: >-
    Shorter and less whip-like than most of its relatives. The body is silvery grey to olive-brown, with a wide,
    dark-bordered brown stripe along the spine and another on each side, underlined in white. Where the central stripe
    reaches the neck it meets one or two dark bars, making the cross for which the snake is named. Cream bars mark the
    sides of the head.


    The underside is yellow or orange, often with a dusky streak near each edge. Some individuals lack the stripes and
    cross altogether and are plain olive, grey or reddish brown. Hatchlings look much like the adults. Midbody scales
    are smooth and in 15 rows.
  habitat: >-
    A snake of cool, open country: fynbos from Namaqualand around the Cape coast, and grassland through the Eastern
    Cape, Lesotho, the Free State and inland KwaZulu-Natal to the Highveld, Eswatini and the Limpopo escarpment. An
    isolated population survives in the eastern highlands of Zimbabwe.
  behaviour: >-
    Hikers often glimpse it sunning on a footpath before it darts into the nearest tussock or restio clump. It hunts
    through low vegetation during the day and spends nights and cold spells under a stone or in an old termite mound.
    One that cannot escape may wind itself into a tight coil with its head hidden, and shamming death has been recorded.
  diet: >-
    Lizards make up about four-fifths of its meals, chiefly skinks and geckos. Frogs and small snakes account for most
    of the rest.
  reproduction: >-
    Clutches of 3–13 eggs are laid in early to middle summer. The young measure 18–20 cm when they emerge.
  venom: >-
    Its venom, delivered by small rear fangs, works on lizards and has very little effect on a person. Young Cape Cobras
    live in the same fynbos and are just as slim and quick. Keep away from any unstriped snake, and go straight to
    hospital if one bites.
range:
  - [[29.7, -22.7], [30.8, -22.7], [30.9, -24.6], [31.6, -26.8], [31.3, -28.8], [31.0, -30.6], [30.3, -31.6],
     [28.2, -33.4], [25.8, -34.5], [22.0, -34.7], [20.0, -35.3], [18.0, -34.7], [17.4, -33.0], [17.7, -31.8],
     [16.9, -29.7], [18.1, -29.5], [18.6, -31.3], [19.4, -32.0], [20.9, -32.2], [22.0, -33.0], [23.3, -32.4],
     [24.1, -30.6], [24.3, -27.2], [26.3, -26.1], [28.1, -24.3]]
  - [[32.3, -17.7], [33.2, -17.7], [33.3, -20.3], [32.6, -20.3], [32.3, -18.9]]
illustration:
  build: whip
  pose: meander
  seed: 2
  description: A silvery-grey snake with a broad, black-edged brown stripe on its back, another on each flank and a cross on its nape.
  color: '#bcb090'
  belly: '#e4b458'
  body: { slenderness: 35, tail: 0.23, neckRadius: 0.76 }
  head: { size: 0.95, height: 1.05, eyeSize: 0.92, iris: '#90582c' }
  scales: { rows: 15, gloss: 0.4 }
  layers:
    - { type: stripe, color: '#6c4e2e', at: 0, width: 0.34, outline: '#241c16', outlineWidth: 1.8, irregularity: 0 }
    - { type: stripe, color: '#80643f', at: 0.65, width: 0.2, outline: '#3a2c20', outlineWidth: 1, irregularity: 0 }
    - { type: stripe, color: '#f0ead8', at: 0.89, width: 0.22 }
    - { type: stripe, color: '#786c54', at: 1.06, width: 0.03, opacity: 0.7 }
  headMarks:
    - { type: cap, color: '#94805a', x: [0, 0.72], y: [0, 0.82], blur: 0.05 }
    - { type: throat, color: '#ece2c4', x: [0, 1.2], y: [1, 1.5], blur: 0.15 }
    - { type: lips, color: '#ece2c4' }
    - { type: line, color: '#ece2c4', points: [[0.255, 0.5], [0.26, 0.82]], width: 0.028 }
    - { type: line, color: '#ece2c4', points: [[0.45, 0.5], [0.45, 0.82]], width: 0.028 }
    - { type: line, color: '#ece2c4', points: [[0.72, 0.4], [0.76, 0.9]], width: 0.05 }
    - { type: line, color: '#48301c', points: [[0.5, 0], [1.4, 0]], width: 0.2 }
    - { type: line, color: '#48301c', points: [[1.05, 0], [1.05, 0.9]], width: 0.15, outline: '#241c16', outlineWidth: 0.5 }
    - { type: line, color: '#d8ccaa', points: [[0.12, 0], [0.42, 0]], width: 0.025 }
  forms:
    plain:
      pose: wave
      description: A plain, olive-grey snake with pale lips and an orange-yellow belly.
      color: '#847a5c'
      layers:
        - { type: wash, color: '#70664a', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
        - { type: scaleMarks, color: '#504832', part: edge, size: 0.15, opacity: 0.35, head: false }
        - { type: stripe, color: '#e8dcb8', at: 0.92, width: 0.14 }
      headMarks:
        - { type: lips, color: '#e4dabc', blur: 0.1 }
        - { type: line, color: '#d4c8a4', points: [[0.255, 0.5], [0.26, 0.82]], width: 0.028 }
        - { type: line, color: '#d4c8a4', points: [[0.45, 0.5], [0.45, 0.82]], width: 0.028 }
  images:
    - { view: body, caption: 'A broad, black-edged stripe on the back ends in a cross on the nape.' }
    - { view: head, caption: 'Cream bars mark the side of the head, in front of and behind the eye.' }
    - { view: headTop, caption: 'A dark bar meets the central stripe on the neck to make the cross.' }
    - { view: body, form: plain, caption: 'Plain individuals have neither the stripes nor the cross.' }
    - { view: scales, caption: 'The flank stripe is underlined in white, above a yellow-orange belly.' }
