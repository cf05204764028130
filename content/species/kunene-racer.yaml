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
