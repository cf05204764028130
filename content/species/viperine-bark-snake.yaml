commonName: Viperine Bark Snake
altNames: [Western Bark Snake, Viperine Rock Snake]
scientificName: Hemirhagerrhis viperina
synonyms: [Hemirhagerrhis nototaenia viperina]
family: Psammophiidae
taxonKey: null
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: >-
  Adder-like in pattern only: it has a weak venom, and no harmful bite has been reported.
keyFeatures:
  - Dark triangles or a zigzag along a grey-brown back
  - Small and slender, with a flat head
  - Clings to rock faces by day
lengthMinCm: null
lengthAvgCm: 30
lengthMaxCm: 38
headShapes: [slightly_distinct, blunt_rounded]
scaleTypes: [smooth]
habitats: [rocky, savanna, arid_desert]
colors: [grey, brown, black, red_orange, cream]
patterns: [chevron, blotched, spotted, banded]
behaviors: [climbs]
activityTimes: [day]
encounterFrequency: rare
sections:
  identification: >-
    A little grey to reddish-brown snake with blackish, often triangular blotches on each side of the spine. They meet
    or alternate to form a broken zigzag. The Eastern Bark Snake has a continuous dark band there, and a longer tail.
    The head is flat and dark-marked, the underside mottled, and the scales smooth. No distinct juvenile colouring has
    been reported.
  habitat: >-
    Boulder-strewn hills and outcrops in the dry savanna of central and north-western Namibia, from south of Windhoek to
    the Kunene and on into Angola.
  behaviour: >-
    Despite its name it is more at home on stone than on bark. It scales steep rock with ease during daylight and
    withdraws into thin cracks. Beyond this its habits are little known.
  diet: >-
    Lizards, probably mostly the small geckos that share its rocks.
  reproduction: >-
    It reproduces by laying eggs, but clutch details are lacking.
  venom: >-
    The small grooved teeth at the rear of the mouth subdue lizards, and the venom has not been studied closely. The
    Horned Adder, a much stouter snake with a wide head, is similarly blotched and is dangerous.
range:
  - [[12.6, -16.8], [13.6, -16.8], [14.6, -18.3], [15.8, -18.8], [16.8, -20.3], [18.4, -21.3], [19.2, -22.4],
     [18.6, -23.4], [16.2, -23.4], [15.1, -22.2], [14.5, -20.6], [14.2, -19.1], [13.0, -17.9]]
