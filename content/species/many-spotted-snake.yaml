commonName: Many-spotted Snake
altNames: [Cape Reed Snake, Many-spotted Reed Snake, Rietslang]
scientificName: Amplorhinus multimaculatus
synonyms: []
family: Pseudoxyrhophiidae
taxonKey: '29679'
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: A bite can bleed freely and cause local pain and swelling, but is not life-threatening.
keyFeatures:
  - Small, olive-brown or green, with rows of dark spots
  - Often a pale stripe along each side of the back
  - Narrow head with round pupils
lengthMinCm: 12
lengthAvgCm: 40
lengthMaxCm: 63
headShapes: [slightly_distinct, indistinct, blunt_rounded]
scaleTypes: [smooth, keeled]
habitats: [wetland_aquatic, grassland, fynbos, forest]
colors: [olive, green, brown, black, grey, cream, yellow]
patterns: [spotted, blotched, speckled, striped, plain]
behaviors: [swims]
activityTimes: [day]
encounterFrequency: uncommon
sections:
  identification: >-
    The typical form is olive or brown with lines of dark blotches, a scatter of pale-edged scales and frequently a
    light stripe on either side of the back. Others are uniform bright or olive green. The belly is dull green to bluish
    grey, and newborns resemble the adults. Scales number 17 rows and are faintly keeled towards the tail. Spotted ones
    can be mistaken for a night adder, though they lack its V on the head, and green ones for a small Boomslang.
  habitat: >-
    Marshes, reed beds and streamsides in fynbos and cool mountain grassland. Scattered populations stretch from Cape
    Town along the Cape ranges and Drakensberg to Limpopo, and recur in Zimbabwe's Eastern Highlands.
  behaviour: >-
    It forages quietly by day deep in wet vegetation. Caught in the open, it winds itself into a tight spring and bites
    readily.
  diet: Mostly frogs, but lizards and small rodents too.
  reproduction: The young are born alive in late summer, generally 4–8 and at most 13, at a length of 12–20 cm.
  venom: >-
    Grooved back teeth introduce a mild venom. The few recorded bites brought burning, inflammation and bleeding at the
    site, which passed without lasting harm. Night adders and Boomslangs are dangerous, so anyone bitten by a spotted or
    green snake should go to hospital.
range:
  - [[18.1, -34.5], [18.3, -33.2], [19.3, -32.9], [21.5, -33.2], [24.6, -33.1], [25.3, -32.1], [26.8, -31.1], [28.1, -30.4],
    [28.3, -28.3], [29.4, -27.1], [30.0, -26.0], [29.9, -24.6], [29.9, -23.3], [30.8, -23.3], [31.4, -25.0], [31.3, -26.4],
    [30.8, -27.6], [30.7, -29.8], [29.9, -31.0], [28.2, -31.5], [27.4, -32.9], [25.8, -34.3], [22.2, -34.6], [20.0, -35.2]]
  - [[32.6, -17.9], [32.3, -19.0], [32.3, -20.6], [32.9, -21.0], [33.3, -20.0], [33.3, -18.1]]
