commonName: Mole Snake
altNames: [Molslang, Imboma]
scientificName: Pseudaspis cana
synonyms: []
family: Pseudaspididae
taxonKey: '28948'
inReducedEdition: true
dangerLevel: harmless
venomType: none
dangerSummary: >-
  Not venomous, but its bite can leave cuts that need stitches. It is easily confused with a cobra, so keep your distance.
keyFeatures:
  - Thick, muscular body with a small head and pointed snout
  - Adults plain black, brown, grey or yellowish
  - Young have dark zigzags and white-edged spots
  - Has no hood, but a cobra at rest shows none either
lengthMinCm: 20
lengthAvgCm: 120
lengthMaxCm: 213
headShapes: [pointed_snout, indistinct, slightly_distinct, hooked_snout]
scaleTypes: [smooth, glossy_overlapping]
habitats: [grassland, fynbos, savanna, arid_desert, coastal, rocky, urban]
colors: [black, brown, grey, olive, yellow, red_orange, cream]
patterns: [plain, blotched, spotted, chevron, banded, speckled]
behaviors: [hisses, burrows, climbs, swims]
activityTimes: [day]
encounterFrequency: common
sections:
  identification: >-
    A large, solid snake whose head seems too small for it. The neck is thick, the snout pointed and slightly hooked,
    and the eyes small with round pupils. The shiny scales, in 25–31 rows, are nearly always smooth. Adults in the
    Western Cape are often pitch black; elsewhere they are usually light brown, grey, olive, yellowish or brick red,
    sometimes with dark-tipped scales.


    The young look like another species: tan or rusty, with a dark zigzag or row of blotches down the back and
    white-edged spots along the sides. This pattern fades with growth. Adults resemble the Cape Cobra and other cobras,
    which do not always show a hood, and a grey or olive one can suggest a Black Mamba. Juveniles can pass for night
    adders.
  habitat: >-
    Found in almost every part of the region where there are burrows to hunt in, from the Kalahari to mountain slopes.
    It is especially plentiful in the sandy coastal scrub of the Western Cape and in highveld grassland, and turns up on
    farms and in suburbs.
  behaviour: >-
    Much of its life is spent underground, pushing through the tunnels of its prey. It surfaces by day to bask and is
    often run over on roads. Given room it heads for a hole, but at bay it coils, hisses hard and lunges with its mouth
    open.
  diet: >-
    Adults constrict mole-rats, golden moles, gerbils and other rodents, which makes them valuable to farmers. Some raid
    nests for chicks and eggs, including those of seabirds. Juveniles live mostly on lizards.
  reproduction: >-
    Males fight in spring and gash each other badly, so many carry scars. In late summer or autumn the female gives
    birth to 25–50 young, exceptionally 95, each 20–31 cm long.
  venom: >-
    It has no venom, but its strong jaws and cutting teeth can slice skin deeply enough to need a doctor. Unless the
    snake has been identified by an expert, treat a bite from any large plain snake as a possible cobra or mamba bite
    and go to hospital.
range:
  - [[12.6, -16.7], [13.1, -19.0], [13.6, -21.8], [14.4, -23.2], [15.0, -25.4], [15.2, -27.5], [16.1, -29.0], [17.5, -31.8],
    [17.3, -32.9], [17.9, -34.7], [20.0, -35.3], [25.9, -34.6], [28.4, -33.3], [31.7, -30.0], [33.1, -28.5], [33.7, -25.8],
    [35.9, -24.8], [35.9, -23.5], [33.7, -23.1], [33.6, -21.0], [34.5, -19.0], [35.4, -17.3], [33.6, -15.4], [29.6, -15.0],
    [26.0, -17.0], [19.0, -16.8]]
