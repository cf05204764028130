commonName: Puff Adder
altNames: [Pofadder, Libululu, iBululu, Chiva, Lebolobolo]
scientificName: Bitis arietans
synonyms: [Bitis arietans arietans, Bitis lachesis]
family: Viperidae
taxonKey: '30851'
inReducedEdition: true
dangerLevel: dangerous
venomType: cytotoxic
dangerSummary: >-
  A bite causes severe pain, swelling and tissue damage, and can cost a limb or a life without urgent hospital care.
keyFeatures:
  - Very stout body with a broad, flat head
  - Pale-edged dark chevrons down the back
  - Rough, dull scales and a short tail
  - Lies still, or gives a deep, drawn-out hiss
lengthMinCm: 15
lengthAvgCm: 90
lengthMaxCm: 185
headShapes: [distinct_triangular, blunt_rounded]
scaleTypes: [keeled, rough]
habitats: [savanna, grassland, fynbos, arid_desert, rocky, coastal, forest, wetland_aquatic, urban]
colors: [brown, yellow, black, grey, cream, red_orange, olive]
patterns: [chevron, banded, blotched, speckled, striped]
behaviors: [hisses, inflates_neck, swims, climbs]
activityTimes: [day, night]
encounterFrequency: common
sections:
  identification: >-
    A heavy snake with a wide head, a narrow neck and a stubby tail. Dark chevrons with pale edges point backwards along
    the body and turn into bars near the tail, and a pale line joins the eyes. Most are straw, tan, grey or
    orange-brown. In the Cape and the eastern highlands they can be vivid yellow and black, especially the males, while
    dry-country animals look faded and dusty. Rare individuals are striped.


    The young carry the full pattern from birth. The strongly keeled scales lie in 29–41 rows. Local adults seldom
    exceed 1.2 m; the giants come from East Africa.
  habitat: >-
    Lives almost throughout the region, from fynbos and Karoo to grassland and bushveld, and turns up on farms and at
    the edges of towns. It avoids only the highest peaks, deep forest and bare desert dunes.
  behaviour: >-
    It trusts its camouflage and often stays put as people walk past, so bites happen when it is stepped on. Most
    movement is at dusk and at night, in a straight, caterpillar-like crawl, and it lingers on warm roads. It also basks
    by day, swims and sometimes climbs into low bushes. When annoyed it swells, hisses and draws its head back. The
    strike is extremely fast and can go forwards or sideways.
  diet: >-
    Waits beside a trail, sometimes for days, for rats and mice. Toads, ground birds and lizards are also eaten.
  reproduction: >-
    Males follow scent trails and wrestle each other for mates. Females usually bear 20–40 live young of 15–20 cm in
    late summer, all venomous from birth.
  venom: >-
    Long, folding fangs inject a large dose of tissue-destroying venom. Intense pain is followed by spreading swelling,
    blisters and bleeding under the skin. This species causes many of the region's serious bites. Polyvalent antivenom
    covers it, and deaths are uncommon with prompt treatment, so get to a hospital at once.
range:
  - [[11.3, -16.7], [18.0, -16.8], [25.0, -17.0], [27.0, -16.8], [28.6, -15.3], [31.0, -15.0], [33.8, -15.4],
     [35.6, -17.0], [37.0, -18.7], [35.5, -20.1], [36.0, -22.0], [36.0, -24.5], [33.5, -25.9], [33.0, -28.4],
     [31.4, -30.3], [30.0, -31.9], [28.1, -33.5], [25.9, -34.5], [22.5, -34.6], [20.0, -35.3], [18.0, -34.7],
     [17.3, -32.8], [17.6, -31.7], [16.1, -29.0], [14.7, -27.0], [14.0, -24.2], [13.9, -22.5], [12.4, -19.8],
     [11.3, -18.2]]
