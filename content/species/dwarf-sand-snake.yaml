commonName: Dwarf Sand Snake
altNames: [Dwarf Whip Snake, Pygmy Sand Snake, Dwergsandslang, Dwergsweepslang]
scientificName: Psammophis angolensis
synonyms: []
family: Psammophiidae
taxonKey: '28993'
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: >-
  So small and so mildly venomous that a bite is unlikely to cause more than brief irritation.
keyFeatures:
  - Broad dark brown stripe down a tan back
  - Dark head crossed by three thin pale bars
  - One or two dark collars on the neck
  - Tiny and very slim
lengthMinCm: 14
lengthAvgCm: 30
lengthMaxCm: 50
headShapes: [slightly_distinct, indistinct, blunt_rounded]
scaleTypes: [smooth]
habitats: [savanna, grassland]
colors: [brown, cream, yellow, grey, black]
patterns: [striped, banded]
behaviors: []
activityTimes: [day]
encounterFrequency: uncommon
sections:
  identification: >-
    The smallest of the sand snakes is also one of the most neatly marked. Three narrow cream lines cross its dark brown
    head, followed by one or two dark collars. From there a broad, black-edged brown stripe runs the length of a grey or
    yellowish-tan body, sometimes with a fine dark line low on each flank. The lips and belly are white to yellowish.
    Hatchlings carry the full pattern. It has only 11 rows of smooth scales at midbody.
  habitat: >-
    Grassy savanna and open woodland across Zimbabwe, much of Mozambique and Botswana, north-eastern Namibia and the
    northern provinces of South Africa.
  behaviour: >-
    Though active in daylight, it threads its way between grass tufts and fallen branches and rarely shows itself in the
    open. At rest it lies under stones or bark on the ground.
  diet: >-
    Small skinks and other lizards, their eggs, and little frogs.
  reproduction: >-
    A female lays 3–5 elongated eggs, sometimes only two. The young start life at 14–15 cm.
  venom: >-
    Its back fangs are minute, and the venom that they carry is of no known medical consequence to people.
range:
  - [[15.2, -17.0], [18.5, -17.0], [21.0, -17.5], [24.5, -17.1], [26.8, -17.5], [28.4, -16.0], [30.2, -15.2],
     [33.4, -15.2], [35.5, -17.0], [36.8, -18.8], [35.4, -20.4], [35.5, -22.0], [34.2, -23.1], [32.7, -24.0],
     [32.0, -25.5], [30.4, -26.5], [29.4, -28.2], [26.2, -28.4], [24.0, -27.2], [23.5, -26.1], [24.7, -24.0],
     [22.4, -22.4], [20.5, -20.5], [17.5, -20.8], [15.3, -19.4]]
