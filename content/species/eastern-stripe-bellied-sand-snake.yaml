commonName: Eastern Stripe-bellied Sand Snake
altNames: [Eastern Stripe-bellied Whip Snake, Eastern Yellow-bellied Sand Snake]
scientificName: Psammophis orientalis
synonyms: [Psammophis subtaeniatus orientalis]
family: Psammophiidae
taxonKey: '28964'
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: >-
  The venom is weak, and a bite generally amounts to a smarting, slightly puffy scratch.
keyFeatures:
  - Yellow belly bordered by two black lines
  - Brown back, plain or only faintly striped
  - Slim and swift, with white lips
lengthMinCm: 27
lengthAvgCm: 70
lengthMaxCm: 140
headShapes: [slightly_distinct, pointed_snout, blunt_rounded]
scaleTypes: [smooth]
habitats: [savanna, coastal, forest, rocky, grassland, urban]
colors: [brown, olive, grey, yellow, cream, black]
patterns: [plain, striped]
behaviors: [climbs]
activityTimes: [day]
encounterFrequency: common
sections:
  identification: >-
    From above it is a rather drab dark brown or olive snake, with at most an indistinct pale stripe along each side of
    the back. The underside is much brighter: a yellow central band, edged by a pair of black lines with white outside
    them. The lips are white, often dotted with black, and the crown is largely unmarked. A dark line crosses the tip of
    the snout and runs back along the top of the lip.


    Some large adults on the Bazaruto islands and the nearby coast have dark grey lips and throats. Youngsters are
    coloured like adults. The Western Yellow-bellied Sand Snake has far bolder back stripes and pale bars on its head,
    and the two were long treated as races of one species. Both have 17 rows of smooth scales at midbody.
  habitat: >-
    Lowland savanna, coastal thicket and cultivated clearings on the Mozambique plain, from the Zambezi south to around
    Inhambane, reaching into eastern and south-eastern Zimbabwe. Sandy country suits it, as do rocky outcrops. Beyond
    the region it continues through Malawi and Tanzania to Kenya.
  behaviour: >-
    Sandy paths and village edges are good places to see it during the warm part of the day. It hunts by sight, mostly
    on the ground, but readily goes up into low shrubs to bask or forage, and departs at great speed when noticed.
  diet: >-
    Lizards are preferred, though frogs, mice and small birds are not refused.
  reproduction: >-
    A clutch generally numbers 4–10 eggs, though as few as two have been reported. East African hatchlings measure 27–32
    cm.
  venom: >-
    The weak venom of this back-fanged species causes local pain and puffiness. With the belly hidden, however, it is
    just a slim brown snake, as are young mambas and many Boomslangs, so let it go on its way. A bite from a brown snake
    of uncertain identity is an emergency.
range:
  - [[33.1, -15.9], [34.4, -16.3], [35.5, -17.0], [36.8, -18.8], [35.4, -20.4], [36.0, -22.0], [35.8, -24.5],
     [34.7, -24.7], [33.6, -23.6], [33.0, -22.0], [31.4, -22.3], [29.7, -22.2], [28.3, -21.6], [28.5, -19.8],
     [29.7, -19.7], [30.8, -20.8], [32.0, -19.6], [32.2, -17.8], [33.1, -17.2]]
