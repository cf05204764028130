commonName: Visser's Shovel-snout
altNames: []
scientificName: Prosymna visseri
synonyms: []
family: Prosymnidae
taxonKey: null
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: A rarely seen crevice dweller with no venom and no means of causing injury.
keyFeatures:
  - Slender, patterned in dark brown and yellowish brown
  - Lives in narrow cracks in rock
  - Flattened head with a rounded, wedge-like snout
lengthMinCm: null
lengthAvgCm: 25
lengthMaxCm: 35
headShapes: [hooked_snout, indistinct, blunt_rounded, slightly_distinct]
scaleTypes: [smooth, glossy_overlapping]
habitats: [rocky, arid_desert, savanna]
colors: [brown, yellow, cream, grey, black, red_orange]
patterns: [blotched, banded, spotted, striped]
behaviors: [climbs]
activityTimes: [night]
encounterFrequency: rare
sections:
  identification: >-
    Built for squeezing rather than digging, it is slimmer than other shovel-snouts, with a flat head and comparatively
    large eyes. The back is patterned in dark brown and a lighter, yellowish brown, with markings that may stand apart
    or run together along the spine. The belly is pale and the scales smooth. Only a handful of specimens have been
    described, so its full variation, including the look of the young, is uncertain.
  habitat: >-
    Granite and other rock outcrops in the dry mopane country of north-western Namibia, from around Kamanjab and
    Sesfontein to the Kunene. It was first found in Angola.
  behaviour: >-
    It lives in deep, narrow fissures, sometimes well above the ground, and explores the rock faces after nightfall.
  diet: It eats the hard-shelled eggs that geckos hide in the same cracks.
  reproduction: It lays eggs, presumably only a few, but details are lacking.
  venom: Like all shovel-snouts, it is free of venom.
range:
  - [[12.2, -16.8], [12.4, -17.7], [13.1, -18.7], [13.3, -19.9], [14.3, -20.1], [15.0, -19.6], [14.4, -18.6], [13.6, -17.7],
    [13.4, -16.8]]
