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
illustration:
  build: moderate
  pose: spiral
  description: A small, red-brown snake, densely speckled with white, with white lower flanks.
  color: '#7a4e38'
  belly: '#eae4d6'
  body: { slenderness: 30, neckRadius: 0.8, tail: 0.09 }
  head: { shape: wolf, iris: '#564a40', size: 1 }
  scales: { rows: 17, gloss: 0.55 }
  layers:
    - { type: wash, color: '#66402e', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
    - { type: stipple, color: '#ece4d6', density: 0.28, opacity: 0.8 }
    - { type: scaleMarks, color: '#ece4d6', part: tip, size: 0.19, head: false }
    - { type: wash, color: '#eae4d6', across: [0.76, 1.3], fadeAcross: 0.08 }
    - { type: stripe, color: '#5c4638', at: 1.3, width: 0.36, blur: 0.08 }
  headMarks:
    - { type: lips, color: '#eae4d6', blur: 0.1 }
  images:
    - { view: body, caption: 'Dense white speckling gives the red-brown back a pale, grizzled look.' }
    - { view: head, caption: 'A flat, speckled head with white lips and a small eye.' }
    - { view: scales, caption: 'White lower flanks, and a dark band along the middle of the belly.' }
