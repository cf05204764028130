commonName: Reticulated Centipede-eater
altNames: [Plumbeous Centipede-eater]
scientificName: Aparallactus lunulatus
synonyms: [Aparallactus lunulatus lunulatus]
family: Atractaspididae
taxonKey: null
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: >-
  No harmful bites are known, though dark adults can be mistaken for the dangerous stiletto snake.
keyFeatures:
  - Dark-edged scales form a fine net pattern
  - Slim olive, grey or brown body
  - Black collar, followed by fading bars in the young
lengthMinCm: 9
lengthAvgCm: 33
lengthMaxCm: 54
headShapes: [indistinct, blunt_rounded, slightly_distinct]
scaleTypes: [smooth, glossy_overlapping]
habitats: [savanna, forest, rocky]
colors: [brown, olive, grey, black, cream]
patterns: [plain, speckled, banded, spotted]
behaviors: [burrows]
activityTimes: [night]
encounterFrequency: uncommon
sections:
  identification: >-
    Each olive, grey or light brown scale has a dark rim, so the body seems to be wrapped in fine netting. Young snakes
    have a bold black collar and, behind it, a row of bars that shrink to spots. These marks fade with age, and some
    adults are plain lead-grey, much like a stiletto snake. The head is brownish, the belly greenish-white, and the
    scales smooth, in 15 rows at midbody.
  habitat: >-
    Hot, low-lying woodland, often on sand, across much of Zimbabwe and Mozambique. It extends into eastern Botswana,
    the South African lowveld and Eswatini.
  behaviour: >-
    Dusk is its signal to leave the rock or log where it has passed the day and begin hunting among the ground litter.
  diet: >-
    Scorpions as well as centipedes, both overpowered with venom before they are swallowed.
  reproduction: >-
    The 2–4 elongated eggs produce young about 9–10 cm long.
  venom: >-
    Although back-fanged, it is not regarded as a threat to people. Do not test an identification by touch, and seek
    hospital care if a bite hurts or swells, or if you are unsure what bit you.
range:
  - [[25.1, -17.7], [27.0, -17.3], [28.5, -15.3], [33.0, -15.1], [35.5, -16.9], [35.6, -18.3], [34.7, -19.7],
     [34.5, -22.3], [33.0, -23.3], [33.4, -25.1], [32.9, -26.6], [31.7, -26.7], [31.1, -25.4], [30.6, -23.8],
     [30.0, -22.9], [28.5, -22.4], [27.0, -20.8], [25.6, -19.3]]
