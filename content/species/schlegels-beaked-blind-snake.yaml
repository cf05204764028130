commonName: Schlegel's Beaked Blind Snake
altNames: [Schlegel's Blind Snake, Schlegel's Giant Blind Snake, Giant Blind Snake]
scientificName: Afrotyphlops schlegelii
synonyms: [Typhlops schlegelii, Rhinotyphlops schlegelii, Megatyphlops schlegelii, Rhinotyphlops schlegelii petersii]
family: Typhlopidae
taxonKey: null
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  A large burrower with no venom; do not pick it up, as dark youngsters can be confused with stiletto snakes.
keyFeatures:
  - Very thick, polished body with almost no tail
  - Horny beak above an underslung mouth
  - Yellowish with black blotches, finely lined or plain brown
lengthMinCm: null
lengthAvgCm: 45
lengthMaxCm: 90
headShapes: [indistinct, blunt_rounded, hooked_snout]
scaleTypes: [smooth, glossy_overlapping, granular]
habitats: [savanna, coastal, urban]
colors: [brown, yellow, black, grey, cream, red_orange]
patterns: [blotched, plain, speckled, striped, spotted]
behaviors: [burrows]
activityTimes: [day, night]
encounterFrequency: uncommon
sections:
  identification: >-
    Old individuals are as thick as a sausage, with a sharp-edged beak at one end and a short spine at the other. Three
    patterns occur in both young and adults: plain brown to black over a straw-yellow belly; yellowish with scattered
    black blotches; and finely lined, with a dark edge to every scale. Shedding leaves the snake a surprising blue-grey
    until the soil colours it again. The eyes show as spots, and there are no wide belly scales. Small, plain
    individuals are disturbingly like the Beaked and Bibron's Stiletto Snakes.
  habitat: >-
    An eastern population occupies the bushveld of Limpopo, Mpumalanga, Eswatini, the far north of KwaZulu-Natal and
    southern Mozambique. A western one spans northern Namibia and northern Botswana.
  behaviour: >-
    The beak lets it dig through firm ground, and it goes deeper as it grows. Motorists see it lying on roads after
    summer storms, mainly at night.
  diet: >-
    Breaks into termite galleries for the insects and their larvae, and takes some other soil invertebrates.
  reproduction: >-
    Most clutches contain 12–40 eggs, but a very large female can lay 60.
  venom: >-
    It lacks venom entirely, and the prick of its tail is only a bluff. Any wound that throbs or swells should be
    treated in hospital as a possible stiletto bite.
range:
  - [[12.6, -16.9], [18.5, -17.0], [24.8, -17.2], [25.9, -18.2], [25.9, -19.8], [25.1, -20.4], [22.3, -20.8],
     [20.2, -21.4], [18.3, -22.4], [16.6, -22.9], [15.1, -22.8], [14.6, -20.5], [13.2, -19.4], [12.6, -18.5]]
  - [[27.7, -22.3], [30.2, -22.1], [31.3, -22.2], [32.7, -21.2], [34.2, -20.1], [35.3, -20.7], [36.0, -22.2],
     [35.9, -24.6], [33.4, -25.8], [33.1, -27.4], [32.3, -27.9], [30.3, -27.3], [29.7, -25.5], [28.2, -24.9],
     [27.1, -24.2]]
