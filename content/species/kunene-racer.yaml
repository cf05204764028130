commonName: Kunene Racer
altNames: [Cunene Racer, Zebra Racer]
scientificName: Mopanveldophis zebrinus
synonyms: [Coluber zebrinus, Hemerophis zebrinus]
family: Colubridae
taxonKey: null
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: Not venomous, but it closely resembles a young Zebra Cobra, which spits, so stay well back.
keyFeatures:
  - Slender and grey, with dark crossbars that fade near the tail
  - Fairly large eyes with round pupils
  - Yellowish-orange snout and lips
lengthMinCm: null
lengthAvgCm: 40
lengthMaxCm: 65
headShapes: [slightly_distinct, indistinct]
scaleTypes: [smooth]
habitats: [rocky, savanna, arid_desert]
colors: [grey, brown, black, cream, olive, yellow, red_orange]
patterns: [banded, blotched, spotted]
behaviors: []
activityTimes: [day]
encounterFrequency: rare
sections:
  identification: >-
    A thin, long-tailed snake, grey or grey-brown above and paler on the sides, with dark crossbars that weaken on the
    hind body. Further dark marks lie between them on the flanks. The snout and lips are yellowish orange, with dark
    marks on the upper lip, and the white belly has black spots along its edges. The scales are smooth, in 23 rows. So
    few have been examined that changes with age are unknown.


    It may be a mimic of the dangerous Zebra Cobra, whose young are much the same size and live in the same veld. A
    cobra on the move shows no hood.
  habitat: >-
    Stony mopane scrub in the Kaokoveld of north-western Namibia, from the Kunene River near Ruacana southwards, and in
    neighbouring Angola.
  behaviour: >-
    Science first learnt of it from one run over on a road in 1991, and sightings remain scarce. It appears to be a
    quick, ground-living snake that is out during the day.
  diet: No meals have been documented in the wild. Its build suggests that it chases lizards.
  reproduction: Unrecorded, though related racers lay eggs.
  venom: It has no venom. Because of the risk of confusion, any bite from a banded snake here needs a hospital.
range:
  - [[13.2, -16.9], [13.2, -17.9], [13.8, -18.9], [14.6, -19.2], [15.5, -18.5], [15.7, -17.7], [15.0, -16.9]]
illustration:
  build: whip
  description: A thin grey snake with dark crossbars that fade near the tail, spotted flanks and a yellowish-orange snout.
  color: '#aca698'
  belly: '#e8e4d8'
  pose: alert
  body: { slenderness: 48, tail: 0.25 }
  head: { shape: colubrid, size: 1.08, eyeSize: 1.2, iris: '#8a6a38' }
  scales: { rows: 23, gloss: 0.4 }
  layers:
    - { type: wash, color: '#8a8376', across: [0, 0.35], fadeAcross: 0.4, opacity: 0.8 }
    - { type: bands, color: '#38322e', count: 56, width: 0.38, taper: 0.6, across: [0, 0.62], along: [0, 0.68], fadeAlong: 0.25 }
    - { type: blotches, color: '#38322e', count: 56, at: 0.74, width: 0.28, length: 0.32, offset: 0.5, along: [0, 0.68], fadeAlong: 0.25 }
    - { type: blotches, color: '#24201e', count: 56, at: 1.04, width: 0.07, length: 0.28, along: [0, 0.75] }
  headMarks:
    - { type: cap, color: '#c8a05c', x: [0, 0.22], y: [0, 1], blur: 0.7, opacity: 0.85 }
    - { type: lips, color: '#dcb264', blur: 0.2 }
    - { type: line, color: '#443a32', points: [[0.36, 0.8], [0.38, 1]], width: 0.04 }
    - { type: line, color: '#443a32', points: [[0.6, 0.72], [0.68, 1]], width: 0.05 }
  images:
    - { view: body, caption: 'Dark crossbars weaken towards the long tail. A young Zebra Cobra looks similar.' }
    - { view: head, caption: 'A yellowish-orange snout and lips, and a fairly large eye with a round pupil.' }
    - { view: scales, caption: 'Dark marks lie between the bars, and black spots edge the white belly.' }
