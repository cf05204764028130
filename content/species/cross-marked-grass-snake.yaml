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
