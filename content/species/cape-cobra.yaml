commonName: Cape Cobra
altNames: [Yellow Cobra, Geelslang, Koperkapel, Bruinkapel, Kaapse Kobra]
scientificName: Naja nivea
synonyms: [Naja flava]
family: Elapidae
taxonKey: '30487'
inReducedEdition: true
dangerLevel: dangerous
venomType: neurotoxic
dangerSummary: >-
  Extremely dangerous: its venom can paralyse breathing within an hour, and a bite is often fatal without emergency
  care.
keyFeatures:
  - Stands its ground with a broad hood
  - Glossy yellow, copper, brown or black, often speckled
  - Young have a wide dark band on the throat
lengthMinCm: 34
lengthAvgCm: 130
lengthMaxCm: 230
headShapes: [slightly_distinct, blunt_rounded, indistinct]
scaleTypes: [smooth, glossy_overlapping]
habitats: [arid_desert, fynbos, savanna, grassland, rocky, coastal, urban, wetland_aquatic]
colors: [yellow, brown, red_orange, black, cream, olive, grey]
patterns: [plain, speckled, blotched, spotted, banded]
behaviors: [spreads_hood, inflates_neck, hisses, climbs, swims]
activityTimes: [day, night]
encounterFrequency: common
sections:
  identification: >-
    Colour is a poor guide to this cobra. It can be butter yellow, as is usual in the Kalahari, or golden with brown
    flecks, copper, mahogany or nearly black. Speckled snakes are common in the Western Cape and very dark ones in
    Namaqualand. Juveniles are dull yellowish with a broad, dark brown throat band that fades over the first few years.


    The head is short and broad, and the shiny, smooth scales form 19–21 rows. Unhooded, it is often confused with the
    Mole Snake, which has a thicker body and a small, pointed head. The absence of a hood proves nothing.
  habitat: >-
    Fynbos, Karoo, Kalahari and dry grassland across the three Cape provinces, the Free State, North West and lowland
    Lesotho, into Botswana and the southern half of Namibia. It is at home on farms and on the fringes of Cape Town, and
    enters buildings to escape the heat.
  behaviour: >-
    Active through the day and on warm evenings, it is fast, inquisitive and a good climber. Rodent burrows and termite
    mounds serve as retreats. When surprised it turns to face the threat, hoods and strikes with little further warning.
    It drops down and leaves once it no longer feels threatened. It does not spit.
  diet: >-
    Rodents, lizards, frogs and many snakes, even other Cape Cobras. In the Kalahari it works through sociable weaver
    nests for eggs and chicks.
  reproduction: >-
    After mating in spring, the female lays 8–20 eggs underground in midsummer. Her young hatch at 34–40 cm, already
    able to give a dangerous bite.
  venom: >-
    Its nerve venom is the most potent of any African cobra, and together with the Black Mamba it accounts for most
    snakebite deaths in South Africa. The wound may look trivial. Drooping eyelids, drooling and weakness can advance to
    suffocation in 30 minutes to a few hours. Polyvalent antivenom covers it, but a ventilator is often needed as well,
    so getting to hospital fast is everything.
range:
  - [[15.5, -21.6], [18.2, -21.4], [19.8, -21.8], [21.3, -21.3], [22.3, -21.0], [24.0, -21.0], [25.8, -22.4],
     [25.9, -23.6], [25.7, -24.7], [27.3, -25.2], [27.6, -26.6], [28.0, -28.3], [28.1, -29.7], [28.5, -30.8],
     [28.5, -32.3], [28.1, -33.5], [25.9, -34.5], [22.5, -34.6], [20.0, -35.3], [18.0, -34.7], [17.3, -32.8],
     [17.6, -31.7], [16.1, -29.0], [14.7, -27.0], [14.3, -24.6], [15.0, -23.1]]
