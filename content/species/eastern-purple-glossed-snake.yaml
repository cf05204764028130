commonName: Eastern Purple-glossed Snake
altNames: [White-lipped Snake, Soutpansberg Purple-glossed Snake]
scientificName: Amblyodipsas microphthalma
synonyms: [Amblyodipsas microphthalma nigra]
family: Atractaspididae
taxonKey: null
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: >-
  Its own venom is thought to be mild, but both colour forms can be confused with a stiletto snake, whose bite needs a
  hospital.
keyFeatures:
  - Small and glossy, with a dark brown or black back
  - White or yellow lips and lower sides on the coastal form
  - Narrow head, minute eyes and a blunt tail
lengthMinCm: null
lengthAvgCm: 30
lengthMaxCm: 45
headShapes: [indistinct, blunt_rounded, pointed_snout]
scaleTypes: [smooth, glossy_overlapping]
habitats: [savanna, forest, grassland, coastal, rocky]
colors: [black, brown, grey, cream, yellow]
patterns: [plain, striped]
behaviors: [burrows]
activityTimes: [day, night]
encounterFrequency: rare
sections:
  identification: >-
    There are two forms, each recognisable from hatching. Coastal snakes are purplish-black above, with white or yellow
    along the lips and lower sides and a dark stripe down the middle of the pale belly. The Soutpansberg form,
    *Amblyodipsas microphthalma nigra*, is black throughout. Both have minute eyes and 15 midbody scale rows. Stiletto
    snakes can also be either all dark or white-lipped, so colour settles nothing.
  habitat: >-
    The pale-lipped form inhabits deep sand under coastal bush in southern Mozambique and far northern KwaZulu-Natal.
    The black one lives in rocky bushveld from the Soutpansberg to the northern Kruger National Park.
  behaviour: >-
    Keeps to loose soil and the undersides of stones, surfacing now and then after dark.
  diet: >-
    Legless skinks and worm lizards, caught below ground.
  reproduction: >-
    Egg-laying, with almost nothing recorded about its clutches.
  venom: >-
    The small back fangs are not known to have harmed anyone, though the venom has not been investigated. Leave it
    untouched, and have a bite seen at a hospital in case the snake was really a stiletto.
range:
  - [[28.6, -22.3], [29.7, -21.8], [31.0, -21.8], [32.2, -22.4], [33.5, -23.2], [35.9, -23.4], [35.7, -24.7],
     [33.4, -25.8], [33.2, -27.3], [32.7, -28.4], [32.0, -28.1], [31.7, -26.8], [31.7, -24.6], [31.0, -23.6],
     [28.7, -23.4]]
