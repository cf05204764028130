commonName: Black-necked Spitting Cobra
altNames: [Swartkeelspoegkobra]
scientificName: Naja nigricollis
synonyms: [Naja nigricollis nigricollis, Naja nigricollis crawshayi]
family: Elapidae
taxonKey: '30476'
inReducedEdition: false
dangerLevel: dangerous
venomType: cytotoxic
dangerSummary: >-
  Its spray can cause blindness and its bite deep, sometimes fatal tissue damage; get to a hospital without delay.
keyFeatures:
  - One broad black band across the throat
  - Plain dark grey, olive-brown or black body
  - Spreads a hood and spits
lengthMinCm: 30
lengthAvgCm: 130
lengthMaxCm: 240
headShapes: [slightly_distinct, blunt_rounded, indistinct]
scaleTypes: [smooth, glossy_overlapping]
habitats: [savanna, grassland, wetland_aquatic, forest, urban]
colors: [black, grey, olive, brown, yellow, pink, cream, red_orange]
patterns: [plain, banded]
behaviors: [spreads_hood, inflates_neck, spits, hisses, climbs, swims]
activityTimes: [day, night]
encounterFrequency: uncommon
sections:
  identification: >-
    Seen from the front, the raised neck carries a single deep band of black, where a Mozambique Spitting Cobra has
    several broken bars. The back is unpatterned olive-brown, slate or black. Below the band the belly may be yellowish,
    reddish, grey or mostly dark. Juveniles are a paler grey or olive, against which the black head and neck stand out.
    The head is broad with a rounded snout, and the scales are smooth. Southern African adults are generally 1–1.5 m and
    rarely 2 m, though it grows longer elsewhere.
  habitat: >-
    This is a savanna cobra of tropical Africa that only just enters the region, in the Kavango and Zambezi areas of
    north-eastern Namibia. It may also occur along the Botswana and Zimbabwe side of the border rivers. Floodplain
    edges, woodland and villages all suit it.
  behaviour: >-
    Large ones are mainly nocturnal, resting in termite mounds, hollow trunks or burrows and coming out to bask; small
    ones forage in daylight too. It is a capable climber and goes into marshes. When challenged it hoods and ejects
    venom over several metres, and can do so many times in succession.
  diet: >-
    An opportunist that eats frogs, lizards, snakes, rodents, birds, eggs and sometimes fish.
  reproduction: >-
    The usual clutch is 10–15 eggs, with a maximum of 22. New hatchlings are around 35 cm in length.
  venom: >-
    A bite leads to severe pain, extensive swelling and blistering, and then to wounds that may need skin grafts.
    Bleeding can occur. The South African polyvalent antivenom is not made with this venom, and its cover has not been
    confirmed, so tell the hospital where the bite happened. If spray reaches the eyes, give first aid at once and have
    them examined, since an untreated cornea can scar.
range:
  - [[16.9, -17.0], [19.0, -17.1], [21.5, -17.4], [24.3, -17.0], [26.4, -17.4], [27.6, -16.6], [28.7, -15.6],
     [30.3, -15.2], [30.4, -15.9], [29.3, -16.4], [28.2, -17.2], [27.0, -18.3], [25.2, -18.45], [23.0, -18.6],
     [21.0, -18.6], [19.2, -18.45], [17.2, -17.95]]
