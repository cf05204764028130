commonName: Western Sand Snake
altNames: [Western Whip Snake, Westelike sandslang]
scientificName: Psammophis trigrammus
synonyms: []
family: Psammophiidae
taxonKey: null
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: >-
  A back-fanged lizard hunter whose venom is not considered a danger to people.
keyFeatures:
  - Exceptionally thin, with a very long tail
  - Pale grey-brown, becoming reddish or yellowish behind
  - Stripes faint or absent
lengthMinCm: null
lengthAvgCm: 75
lengthMaxCm: 120
headShapes: [slightly_distinct, pointed_snout]
scaleTypes: [smooth]
habitats: [arid_desert, rocky, savanna]
colors: [grey, brown, olive, red_orange, yellow, cream]
patterns: [plain, striped]
behaviors: [climbs]
activityTimes: [day]
encounterFrequency: uncommon
sections:
  identification: >-
    Even for a sand snake this species is drawn out, the tail making up over a third of its length. It is pale olive or
    grey-brown in front, often warming to reddish or yellowish brown towards the rear. Some have a dark line along the
    spine with a vague pale stripe either side; others are plain.


    The head is long, with white lips and large eyes, and the underside is off-white with a greyish middle. The young
    are little known. There are 17 smooth scale rows.
  habitat: >-
    Arid scrub on rocky ground and along dry river beds, down the inland margin of the Namib from the Kunene to the
    Richtersveld.
  behaviour: >-
    It hunts in full sun and covers open ground so quickly that few observers get a second look. Shrubs and stones give
    it shade and refuge.
  diet: >-
    Chiefly skinks and sand lizards, taken on the run.
  reproduction: >-
    Eggs are laid, but how many and when has not been well recorded.
  venom: >-
    Little has been published on its bite, which is expected to cause slight local swelling at most. In northern Namibia
    a long, greyish, speedy snake may be a Black Mamba, so never try to head one off.
range:
  - [[11.8, -16.8], [14.2, -17.0], [16.1, -17.8], [16.7, -19.2], [16.8, -21.2], [17.3, -22.6], [17.4, -24.0],
     [18.2, -25.0], [18.3, -28.8], [16.8, -29.0], [16.2, -27.6], [15.5, -25.8], [14.9, -24.0], [14.4, -22.2],
     [13.2, -20.1], [12.0, -18.1]]
illustration:
  build: whip
  pose: serpentine
  seed: 3
  description: An exceptionally thin, pale grey-brown snake that turns reddish towards its very long tail.
  color: '#ac9e80'
  belly: '#e8e4d4'
  body: { slenderness: 66, tail: 0.38, neckRadius: 0.72 }
  head: { size: 1.1, width: 0.88, height: 0.9, eyeSize: 1.05, iris: '#a8783c' }
  scales: { rows: 17, gloss: 0.25 }
  layers:
    - { type: wash, color: '#988a6c', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.5 }
    - { type: wash, color: '#bc8650', along: [0.55, 1], fadeAlong: 0.35, opacity: 0.9 }
    - { type: scaleMarks, color: '#4c4232', part: tip, size: 0.4, across: [0, 0.06], opacity: 0.7, head: false }
    - { type: stripe, color: '#dcd0ac', at: 0.42, width: 0.13, opacity: 0.4 }
    - { type: wash, color: '#e8e4d4', across: [0.87, 1.3], fadeAcross: 0.12 }
    - { type: stripe, color: '#b0aca0', at: 1.3, width: 0.3, opacity: 0.75, blur: 0.1 }
  headMarks:
    - { type: lips, color: '#f0ece0', blur: 0.06 }
    - { type: line, color: '#e0d8c0', points: [[0.255, 0.5], [0.26, 0.82]], width: 0.028 }
    - { type: line, color: '#e0d8c0', points: [[0.45, 0.5], [0.45, 0.82]], width: 0.028 }
  images:
    - { view: body, caption: 'Exceptionally thin, and grey in front but reddish towards the very long tail.' }
    - { view: head, caption: 'A long, pale head with white lips and a large eye.' }
    - { view: scales, caption: 'Only vague stripes mark the back. The off-white belly has a greyish middle.' }
