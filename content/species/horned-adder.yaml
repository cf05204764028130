commonName: Horned Adder
altNames: [Horingadder, Horingsman]
scientificName: Bitis caudalis
synonyms: [Bitis caudalis caudalis]
family: Viperidae
taxonKey: '95802'
inReducedEdition: false
dangerLevel: dangerous
venomType: cytotoxic
dangerSummary: >-
  A bite is very painful and can leave a slow-healing wound; it is unlikely to kill, but needs hospital treatment.
keyFeatures:
  - A single horn above each eye
  - Small, squat body with a wide, triangular head
  - Three rows of blotches on a sandy, grey or red ground
lengthMinCm: 10
lengthAvgCm: 28
lengthMaxCm: 60
headShapes: [distinct_triangular, blunt_rounded]
scaleTypes: [keeled, rough]
habitats: [arid_desert, savanna, grassland, rocky, coastal]
colors: [brown, grey, red_orange, cream, yellow, pink, olive, black]
patterns: [blotched, spotted, speckled, banded, plain]
behaviors: [hisses, inflates_neck, burrows]
activityTimes: [day, night]
encounterFrequency: common
sections:
  identification: >-
    Look for one pointed scale standing up over each eye, although the odd individual lacks it. Colour follows the local
    soil: pale grey around Etosha, buff or pinkish in the Namib, brick red to orange in the Kalahari, and grey-brown or
    olive-brown in the Karoo.


    A row of dark, often pale-edged blotches runs along the back, with another on each flank. Males are the more
    colourful, while the larger females can be nearly plain. The tail tip is often dark. Babies have the same horns and
    blotches. There are 23–31 rows of rough scales.
  habitat: >-
    The most widespread of the small adders, found on sandy and gravelly flats through the Karoo, Namaqualand, Namibia
    and the Kalahari, and east through dry bushveld to Limpopo and southern Zimbabwe.
  behaviour: >-
    It passes the heat of the day in the shade of a shrub or stone, or shuffles into loose sand until only the top of
    the head shows. Dusk is its busiest time, when it is often seen on roads. On soft ground it can sidewind. A
    threatened snake coils, inflates, hisses sharply and strikes again and again.
  diet: >-
    Geckos, skinks and sand lizards are the staple, and it may twitch its tail to draw them closer. Small rodents, frogs
    and birds are taken less often.
  reproduction: >-
    Mating takes place in spring. Litters range from 3 to 27, and the 10–15 cm young arrive in summer or early autumn,
    when lizard eggs are hatching.
  venom: >-
    Bites bring strong pain and swelling, and sometimes blisters or a patch of dead skin. Nausea, vomiting and shock
    have also been reported, although life is seldom at risk. Polyvalent antivenom should not be used for this snake,
    and no other is known to cover it. A hospital can control the pain and look after the wound.
range:
  - [[11.3, -16.8], [14.0, -16.9], [17.4, -17.3], [19.2, -18.1], [20.4, -19.7], [22.2, -19.9], [24.0, -19.4],
     [26.0, -19.0], [27.9, -17.9], [29.0, -18.4], [30.0, -19.6], [30.2, -20.3], [32.0, -20.5], [32.0, -21.9],
     [31.0, -23.0], [29.6, -24.1], [28.9, -25.6], [27.6, -26.1], [25.9, -25.6], [25.1, -26.2], [25.6, -28.3],
     [24.7, -30.0], [25.1, -32.0], [25.0, -33.5], [22.8, -33.75], [21.0, -33.7], [19.3, -32.8], [17.7, -31.8],
     [16.1, -29.0], [14.7, -27.0], [14.0, -24.2], [13.9, -22.5], [12.4, -19.8], [11.3, -18.2]]
