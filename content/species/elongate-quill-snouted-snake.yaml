commonName: Elongate Quill-snouted Snake
altNames: []
scientificName: Xenocalamus mechowii
synonyms: [Xenocalamus mechowii inornatus]
family: Atractaspididae
taxonKey: '116566'
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: >-
  Its venom is unstudied but thought to be mild; dark individuals can be mistaken for a dangerous stiletto snake.
keyFeatures:
  - Extremely long, thin body of even width
  - Flat, sharply pointed snout
  - Usually two rows of dark blotches on yellow or lilac-brown
lengthMinCm: null
lengthAvgCm: 45
lengthMaxCm: 100
headShapes: [pointed_snout, indistinct, hooked_snout]
scaleTypes: [smooth, glossy_overlapping]
habitats: [savanna]
colors: [yellow, brown, black, grey, cream]
patterns: [blotched, spotted, banded, plain]
behaviors: [burrows]
activityTimes: [night]
encounterFrequency: rare
sections:
  identification: >-
    Even for a quill-snout this snake is remarkably drawn out, with females growing much longer than males. Adults and
    juveniles are typically yellow to purplish-brown with a double row of dark blotches, some of which join into
    crossbars. Others are almost uniformly dark above. The lips, lower flanks and belly are pale. A flat, projecting
    snout overhangs the mouth, and 17 rows of smooth scales encircle the body. Local animals seldom approach the maximum
    of a metre.
  habitat: >-
    Woodland on Kalahari sand in northern and central Namibia, northern Botswana and western Zimbabwe, with outlying
    records from south-eastern Botswana.
  behaviour: >-
    Nearly its whole life passes out of sight. The best chance of meeting one is on a sandy track at night once rain has
    fallen.
  diet: >-
    As far as is known it eats only worm lizards, which it follows through the sand.
  reproduction: >-
    The narrow body has room for no more than about four eggs.
  venom: >-
    A back-fanged species that shows little inclination to bite. Stiletto snakes emerge on the same wet nights, so keep
    your hands away and let a hospital assess any bite.
range:
  - [[14.6, -17.2], [19.0, -17.2], [24.8, -17.2], [27.8, -17.4], [29.4, -18.1], [29.4, -20.3], [28.8, -21.4],
     [27.4, -22.0], [26.6, -21.2], [26.3, -20.4], [22.7, -20.4], [21.4, -20.0], [20.0, -21.2], [18.4, -22.9],
     [17.1, -22.9], [16.1, -21.2], [15.9, -19.7], [14.6, -18.9]]
  - [[25.7, -23.1], [26.8, -23.1], [27.0, -24.1], [26.3, -25.0], [25.2, -24.9], [25.1, -23.8]]
illustration:
  build: slenderBurrower
  description: >-
    An extremely long, thin, yellowish snake with two rows of dark blotches and a flat, sharply pointed snout.
  color: '#d4bc74'
  belly: '#eae2c6'
  pose: figureEight
  seed: 16
  body: { slenderness: 72, tail: 0.055, tailTip: blunt, neckRadius: 0.9 }
  head: { shape: quill, iris: '#4a3c38', size: 1.15, height: 0.92, width: 0.95 }
  scales: { iridescence: 0.15 }
  layers:
    - { type: wash, color: '#b0906c', across: [0, 0.35], fadeAcross: 0.3, opacity: 0.7 }
    - { type: wash, color: '#e8deb8', across: [0.72, 1], fadeAcross: 0.1 }
    - type: blotches
      color: '#402c36'
      count: 54
      at: 0.24
      width: 0.42
      length: 0.52
      irregularity: 0.7
      stagger: 0.25
    - { type: speckles, color: '#5a4048', density: 0.05, across: [0, 0.6], head: false }
  headMarks:
    - { type: cap, color: '#5c4248', x: [0.1, 1], y: [0, 0.62], blur: 0.5, opacity: 0.9 }
  images:
    - { view: body, caption: 'Remarkably long and thin, with a double row of dark blotches.' }
    - { view: head, caption: 'A flat, sharp snout overhangs the pale lips and mouth.' }
    - { view: scales, caption: 'Some blotches join across the back. The lower flanks and belly are pale.' }
