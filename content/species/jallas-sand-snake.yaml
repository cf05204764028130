commonName: Jalla's Sand Snake
altNames: [Jalla's Whip Snake, Jalla se sandslang]
scientificName: Psammophis jallae
synonyms: []
family: Psammophiidae
taxonKey: null
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: >-
  Bites are almost unheard of, and its mild venom should cause only local discomfort.
keyFeatures:
  - Very slim, with a long tail
  - Broad brown back stripe between two pale ones
  - Pale bars in front of and behind the eye
lengthMinCm: null
lengthAvgCm: 60
lengthMaxCm: 120
headShapes: [slightly_distinct, pointed_snout, blunt_rounded]
scaleTypes: [smooth]
habitats: [savanna, grassland, arid_desert]
colors: [grey, brown, olive, cream, yellow, red_orange, black]
patterns: [striped, plain, speckled]
behaviors: [climbs]
activityTimes: [day]
encounterFrequency: rare
sections:
  identification: >-
    A thin, light grey to olive-brown snake, typically with a broad, black-edged brown band along the back and a whitish
    or yellowish stripe on each side of it. Pale dashes may follow the spine, and the flanks can be reddish. Weakly
    marked individuals look nearly plain. The lips and the scales around the eye are white, and the belly is pale with a
    yellowish centre. The young are striped. Its 15 midbody scale rows distinguish it from the Cape Sand Snake, which
    has 17.
  habitat: >-
    Open woodland and grassland, largely on Kalahari sand, in north-eastern Namibia, Botswana, western and central
    Zimbabwe and the western parts of Limpopo.
  behaviour: >-
    For so widespread a snake it is remarkably seldom recorded. It is a swift daytime hunter on the ground that will go
    up into shrubs to bask or to escape.
  diet: >-
    Lizards, spotted by their movement and caught after a short chase.
  reproduction: >-
    Lays 4–10 eggs; little else is known about its breeding.
  venom: >-
    It is back-fanged. The venom has not been investigated, but nothing suggests that it is stronger than that of other
    sand snakes.
range:
  - [[13.8, -17.1], [18.5, -17.0], [21.0, -17.5], [24.5, -17.1], [27.0, -17.7], [29.6, -17.2], [31.8, -16.6],
     [32.8, -16.8], [32.5, -18.1], [30.7, -19.4], [28.6, -21.0], [29.8, -22.7], [29.7, -24.5], [27.4, -25.0],
     [24.7, -24.3], [22.3, -22.8], [19.6, -21.7], [15.8, -20.3], [13.9, -18.9]]
