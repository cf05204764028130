commonName: Rhombic Egg-eater
altNames: [Common Egg-eater, Egg-eating Snake, Gewone Eiervreter, Eiervreter]
scientificName: Dasypeltis scabra
synonyms: [Dasypeltis loveridgei, Dasypeltis scabra scabra, Dasypeltis scabra loveridgei]
family: Colubridae
taxonKey: '26717'
inReducedEdition: true
dangerLevel: harmless
venomType: none
dangerSummary: Almost toothless and without venom, but it mimics adders so well that you should leave it alone.
keyFeatures:
  - Slender, with dark squarish blotches down the back
  - Small, rounded head, with dark V marks on the neck
  - Rubs its coils together to make a rasping hiss
  - Gapes to show a black mouth
lengthMinCm: 11
lengthAvgCm: 55
lengthMaxCm: 116
headShapes: [blunt_rounded, indistinct, slightly_distinct, distinct_triangular]
scaleTypes: [keeled, rough]
habitats: [savanna, grassland, fynbos, arid_desert, rocky, forest, coastal, urban]
colors: [grey, brown, black, olive, cream, red_orange]
patterns: [blotched, chevron, spotted, banded, plain]
behaviors: [hisses, climbs, inflates_neck]
activityTimes: [night]
encounterFrequency: common
sections:
  identification: >-
    A slim grey or brown snake with a chain of dark diamonds or squares along the spine and narrow bars on the flanks.
    One or more dark Vs point forward on the neck, usually with thinner ones on the small, bullet-shaped head. The
    pupils are vertical and the scales strongly keeled. Some are reddish, and a plain brown form occurs, chiefly on the
    highveld. Hatchlings are marked like their parents.


    The dangerous Rhombic Night Adder is very similar, but is stouter, with round pupils and usually one V on the head
    itself. This account includes *Dasypeltis loveridgei*, a western form centred on Namibia and recently recognised as
    a species.
  habitat: >-
    Almost anywhere that birds nest, in all seven countries of the region. Only the barest desert and closed forest lack
    it. Old termite mounds, loose bark and flat stones are its daytime retreats, and it sometimes enters aviaries.
  behaviour: >-
    At night it searches the ground and climbs bushes for nests, testing each egg with its tongue. If alarmed it folds
    into loops and slides them against each other, so that saw-edged scales on its sides produce a loud hiss. It then
    flattens its head and strikes with the dark mouth wide open. In an egg-eater this is bluff, but an adder that coils,
    hisses and strikes is in earnest.
  diet: >-
    Nothing but birds' eggs, which may be three times as wide as its head. Bony spurs inside the neck crack the shell;
    the snake swallows the contents and spits out the remains in a neat bundle. It fasts outside the nesting season.
  reproduction: >-
    It lays 6–25 eggs in summer and may produce a second clutch. Most hatchlings are 21–26 cm long, though much smaller
    ones are recorded.
  venom: >-
    There is no venom, and the teeth are too small to wound. A bite that leaves punctures, hurts or swells was made by a
    different snake and needs a hospital.
range:
  - [[11.4, -16.7], [11.7, -18.2], [13.2, -21.0], [14.3, -22.6], [14.7, -25.0], [15.0, -27.2], [16.1, -29.0], [17.5, -31.8],
    [17.3, -32.9], [17.9, -34.7], [20.0, -35.3], [25.9, -34.6], [28.4, -33.3], [31.7, -30.0], [33.1, -28.5], [33.7, -25.8],
    [36.0, -24.7], [36.0, -21.0], [37.0, -18.6], [34.0, -15.3], [29.6, -15.0], [26.0, -17.0], [19.0, -16.8]]
