commonName: Namibian Wolf Snake
altNames: []
scientificName: Lycophidion namibianum
synonyms: []
family: Lamprophiidae
taxonKey: null
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  It is not venomous, and at worst its teeth leave a few tiny scratches.
keyFeatures:
  - Reddish to dark brown, heavily speckled with white
  - White lower flanks
  - Flat head and a short tail
lengthMinCm: null
lengthAvgCm: 30
lengthMaxCm: 59
headShapes: [indistinct, slightly_distinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping]
habitats: [arid_desert, rocky, savanna]
colors: [brown, red_orange, grey, cream, black]
patterns: [speckled, plain]
behaviors: []
activityTimes: [night]
encounterFrequency: rare
sections:
  identification: >-
    Dense white speckling over a reddish-brown to dark brown back gives this wolf snake a pale, grizzled look. The
    lowest part of each flank is white, and a dark band runs along the middle of the belly. Its head is flattened, with
    small eyes and upright pupils, and its smooth scales are in 17 rows at midbody. Hatchlings have yet to be well
    described.
  habitat: >-
    Stony semi-desert and dry savanna in north-western and central Namibia, from Kaokoland and the inland edge of the
    Skeleton Coast south to about the Kuiseb River.
  behaviour: >-
    Recognised as a species only in 1991, it remains poorly studied. It shelters beneath rocks and is occasionally
    picked out by headlights as it crosses a gravel road.
  diet: >-
    It feeds on lizards, and has been seen eating a skink.
  reproduction: >-
    An egg-laying species; neither the season nor the number of eggs is known.
  venom: >-
    There are no venom glands. In poor light the speckles disappear and it may look like a stiletto snake, so keep your
    hands away.
range:
  - [[13.0, -18.0], [14.7, -18.1], [15.2, -19.8], [16.3, -20.8], [16.9, -22.0], [16.4, -23.4], [15.2, -23.4],
     [14.6, -22.1], [13.7, -20.8], [13.1, -19.6]]
