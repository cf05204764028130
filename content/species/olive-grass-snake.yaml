commonName: Olive Grass Snake
altNames: [Olive Whip Snake, Olyfgrasslang, Olyfsweepslang]
scientificName: Psammophis mossambicus
synonyms: [Psammophis phillipsii, Psammophis sibilans phillipsii, Psammophis sibilans sibilans]
family: Psammophiidae
taxonKey: '56629'
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: >-
  A bite can cause pain, swelling and nausea but is not deadly; be aware that the Black Mamba looks very similar.
keyFeatures:
  - Large, olive-brown and fast-moving
  - Pale lips with small dark-edged or rusty spots
  - Yellowish belly, often with black flecks on the neck
  - Big eye under a ridged brow
lengthMinCm: 27
lengthAvgCm: 100
lengthMaxCm: 183
headShapes: [slightly_distinct, pointed_snout, blunt_rounded]
scaleTypes: [smooth]
habitats: [savanna, grassland, wetland_aquatic, coastal, forest, urban]
colors: [olive, brown, grey, yellow, green, cream, black]
patterns: [plain, striped, speckled]
behaviors: [climbs, swims]
activityTimes: [day]
encounterFrequency: common
sections:
  identification: >-
    The biggest and most robust of the region's grass snakes. Most adults are a uniform olive-brown or grey-brown, paler
    towards the tail. Some have black-edged scales that form thin lines down the back, or scattered black flecks on the
    neck, and a few show faint pale stripes.


    The whitish lips are spotted with rust or black, and the belly is white to yellow, sometimes with rows of dark
    streaks. Young ones are often more clearly striped, with a pale pattern on the head. A ridge over the large eye
    gives it a stern look, and the 17 rows of midbody scales are smooth but not very shiny.
  habitat: >-
    Moist savanna and rank grass, especially near marshes and rivers. It ranges from KwaZulu-Natal through Eswatini and
    the Lowveld to Mozambique, Zimbabwe, northern Botswana and north-eastern Namibia, and is a familiar sight in cane
    fields and on roads.
  behaviour: >-
    It forages in sunshine and can lift the front of its body well off the ground to see over the grass, much as a mamba
    does. It also climbs into bushes to bask, and swims well. Though quick to flee, it bites hard when trapped. Many
    have stumpy tails from narrow escapes.
  diet: >-
    Nearly any small vertebrate: lizards, rodents, frogs, birds and snakes, including young venomous ones.
  reproduction: >-
    The female lays 10–30 eggs, sometimes fewer, among dead leaves or in a hole during summer. Hatchlings are about
    27–30 cm long.
  venom: >-
    Because of its size it can inject more venom than its relatives. Bites may bleed, ache and swell, sometimes with
    nausea, and usually settle within a few days; have one checked by a doctor.


    The greater hazard is taking a Black Mamba or a brown Boomslang for this snake. The mamba has a long, coffin-shaped
    head and unspotted lips, but never go closer to look. If there is any doubt, back away, and treat a bite as an
    emergency.
range:
  - [[19.3, -17.5], [24.5, -17.1], [26.8, -17.5], [28.4, -16.0], [30.2, -15.2], [33.4, -15.2], [35.5, -17.0],
     [36.8, -18.8], [35.4, -20.4], [36.0, -22.0], [35.8, -24.7], [33.4, -26.0], [32.9, -28.6], [31.2, -30.2],
     [30.7, -29.7], [31.1, -28.2], [30.7, -26.2], [30.5, -24.4], [29.0, -23.6], [28.2, -22.0], [26.4, -21.9],
     [24.5, -22.8], [22.2, -22.8], [21.2, -22.0], [21.4, -20.3], [20.5, -19.1], [19.4, -18.3]]
