commonName: Spotted Skaapsteker
altNames: [Rhombic Skaapsteker, Spotted Grass Snake, Gevlekte skaapsteker]
scientificName: Psammophylax rhombeatus
synonyms: [Psammophylax ocellatus, Psammophylax rhombeatus ocellatus]
family: Psammophiidae
taxonKey: '28954'
inReducedEdition: true
dangerLevel: mildly_venomous
venomType: neurotoxic
dangerSummary: >-
  It injects so little venom that a bite causes only local swelling; despite its name, it cannot kill a sheep or a
  person.
keyFeatures:
  - Three or four rows of dark-edged brown spots
  - Spots may join into a zigzag or stripes
  - Smallish head with a dark streak through the eye
  - Quick-moving, in grass or fynbos by day
lengthMinCm: 15
lengthAvgCm: 65
lengthMaxCm: 140
headShapes: [slightly_distinct, blunt_rounded, pointed_snout]
scaleTypes: [smooth]
habitats: [grassland, fynbos, wetland_aquatic, coastal, rocky, savanna, urban, arid_desert]
colors: [brown, grey, olive, yellow, cream, black, red_orange]
patterns: [spotted, blotched, striped, chevron]
behaviors: [swims]
activityTimes: [day]
encounterFrequency: common
sections:
  identification: >-
    The background is grey, yellowish brown or olive, overlaid with three or four rows of round or diamond-shaped,
    dark-edged blotches. Cape snakes are usually boldly spotted, sometimes with orange flecks. Further north and east
    the marks often fuse into a zigzag or ragged stripes, at least on the rear of the body. The belly is yellowish,
    mottled with blue-grey. The young are vividly marked miniatures. The pupil is round, and the scales are smooth, in
    17 rows at midbody. Adults over a metre are unusual.


    This account includes *Psammophylax ocellatus*, a form with eye-like spots from south-western Angola and the
    Namibian border area, now ranked as a species.
  habitat: >-
    Fynbos and moist grassland from sea level to the high mountains, often around vleis. It is common from the Western
    Cape through the Eastern Cape, Lesotho, the Free State and KwaZulu-Natal to the Highveld and the Limpopo escarpment,
    with scattered populations in Namaqualand and Namibia.
  behaviour: >-
    An energetic daytime forager that slips into thick grass when disturbed and then keeps still, relying on its
    camouflage. The name means "sheep stabber": farmers who found it near dead stock blamed it for what was more
    probably the work of a Cape Cobra.
  diet: >-
    Mice and other small mammals are the main prey of adults, together with lizards, frogs, birds and an occasional
    snake.
  reproduction: >-
    Unusually among local snakes, the mother stays coiled around her 8–30 eggs, under a rock or in a hole. They are
    already partly developed when laid, and hatch into young of 15–24 cm.
  venom: >-
    The venom acts on the nerves of small prey, but the yield is minute and the fangs are far back in the mouth. In
    people it produces slight pain, bruising or swelling. Night adders and the Berg Adder have comparable blotches and
    bites that need a hospital, so get help promptly if you are not certain what bit you.
range:
  - [[29.7, -22.7], [30.8, -22.7], [31.3, -24.6], [31.4, -26.7], [32.1, -27.9], [31.7, -29.6], [30.4, -31.5],
     [28.2, -33.4], [25.8, -34.5], [22.0, -34.7], [20.0, -35.3], [18.0, -34.7], [17.4, -33.0], [17.8, -31.3],
     [19.7, -31.1], [21.0, -32.3], [22.8, -32.0], [23.7, -29.9], [25.6, -28.7], [25.3, -26.8], [27.3, -26.1],
     [27.8, -24.6]]
  - [[17.0, -28.7], [18.2, -28.6], [18.4, -29.8], [17.4, -30.0]]
  - [[15.6, -27.0], [16.4, -27.0], [16.4, -27.9], [15.7, -27.9]]
  - [[14.2, -20.1], [15.3, -20.1], [15.8, -22.3], [14.8, -22.4]]
  - [[12.9, -16.8], [13.6, -16.8], [13.6, -17.5], [12.9, -17.5]]
