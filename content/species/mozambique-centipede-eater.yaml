commonName: Mozambique Centipede-eater
altNames: []
scientificName: Aparallactus nigriceps
synonyms: [Uriechis nigriceps, Aparallactus capensis nigriceps]
family: Atractaspididae
taxonKey: '26347'
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: >-
  A tiny, barely known back-fanged snake that is not thought to be a danger to people.
keyFeatures:
  - Black head with a broad black collar
  - Very small, slim, reddish-brown body
lengthMinCm: null
lengthAvgCm: 20
lengthMaxCm: 30
headShapes: [indistinct, blunt_rounded, slightly_distinct]
scaleTypes: [smooth, glossy_overlapping]
habitats: [coastal, savanna, forest]
colors: [brown, red_orange, black, cream, yellow]
patterns: [plain, banded]
behaviors: [burrows]
activityTimes: [night]
encounterFrequency: rare
sections:
  identification: >-
    Known from few specimens, this is a shorter-bodied version of the Black-headed Centipede-eater, in which the black
    of the head reaches further down the neck. The remainder is light reddish-brown above and pale beneath, with smooth
    scales in 15 midbody rows. The young are assumed to look the same. A snake from this coast that is dark from end to
    end is something else, quite possibly a stiletto snake.
  habitat: >-
    Recorded from the sandy coastal bush around Inhambane in southern Mozambique. There is too little information even
    to judge whether it is threatened.
  behaviour: >-
    It has been found among dead leaves and beneath logs, and appears to move about at night.
  diet: >-
    No meals have been documented. Centipedes are the likely prey, given what its nearest relatives eat.
  reproduction: >-
    Believed to lay a small number of eggs.
  venom: >-
    Neither the venom nor a bite has been described. Its size and kinship suggest little risk, but get medical advice
    after a bite, since the identification is difficult.
range:
  - [[35.1, -22.9], [35.8, -22.9], [36.0, -23.6], [35.9, -24.3], [35.4, -24.9], [34.8, -25.1], [34.4, -24.7],
     [34.5, -24.1], [34.7, -23.5]]
