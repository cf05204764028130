commonName: Common Purple-glossed Snake
altNames: [Purple-glossed Snake]
scientificName: Amblyodipsas polylepis
synonyms: [Calamelaps polylepis, Calamelaps unicolor polylepis, Calamelaps unicolor miolepis]
family: Atractaspididae
taxonKey: null
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: >-
  Bites are rare and not known to be serious, but it is so like the dangerous stiletto snake that it must never be
  handled.
keyFeatures:
  - Glossy black or dark brown with a purple shine
  - Stocky body and short, blunt tail
  - Rounded head with tiny eyes and no neck
lengthMinCm: null
lengthAvgCm: 60
lengthMaxCm: 112
headShapes: [indistinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping]
habitats: [savanna, forest, coastal, grassland, urban]
colors: [black, brown, grey]
patterns: [plain]
behaviors: [burrows]
activityTimes: [night]
encounterFrequency: uncommon
sections:
  identification: >-
    The largest of the purple-glossed snakes is stocky and blackish-brown above and below, with an oily purple shine
    that is strongest on fresh skin. As shedding approaches it goes milky blue-grey. Females can pass a metre, roughly
    twice the length of males. The snout is rounded and the eyes tiny, and there are usually 19–21 scale rows at
    midbody.


    Males and youngsters match Bibron's Stiletto Snake in size as well as colour. This species has a blunter tail,
    without a spike, but do not go close enough to check.
  habitat: >-
    Savanna and dry forest on soft soil, from KwaZulu-Natal, Eswatini and the northern provinces of South Africa through
    Mozambique and Zimbabwe to northern Botswana and the far north of Namibia.
  behaviour: >-
    Soaking rain brings it out of the ground at night, when it may be seen creeping across a road. Under threat it tends
    to bury its head in its coils and lift the tail tip as a decoy.
  diet: >-
    A hunter of other burrowers, notably blind snakes, as well as worm lizards and legless skinks. It grips its prey and
    may wrap around it.
  reproduction: >-
    Clutches of up to seven eggs are known.
  venom: >-
    Back-fanged and reluctant to bite, with a little-studied venom that has no record of seriously harming people. The
    real danger is a wrong identification: many stiletto bites begin with someone feeling sure that they have found a
    purple-glossed snake. Get to a hospital if bitten.
range:
  - [[11.8, -16.8], [18.5, -16.9], [24.5, -17.0], [27.0, -17.2], [28.5, -15.3], [33.0, -15.1], [35.5, -16.8],
     [36.9, -18.7], [35.4, -20.2], [36.0, -22.2], [35.9, -24.6], [33.4, -25.8], [33.0, -28.3], [31.5, -30.1],
     [30.5, -31.1], [29.4, -30.8], [29.4, -29.2], [30.3, -27.8], [30.2, -25.6], [29.0, -25.6], [28.3, -27.1],
     [27.2, -27.1], [27.1, -25.2], [26.5, -23.3], [27.2, -21.2], [25.6, -19.7], [24.0, -19.7], [22.6, -21.0],
     [21.6, -20.3], [21.0, -18.7], [17.0, -18.0], [13.2, -18.0], [11.8, -17.5]]
illustration:
  build: burrower
  description: A stocky, blackish snake with an oily purple shine, a rounded head and a short, blunt tail.
  color: '#312731'
  belly: '#393134'
  pose: hairpin
  seed: 6
  body: { slenderness: 23, tail: 0.055, tailTip: blunt, neckRadius: 0.8 }
  head: { iris: '#4a3c38', height: 1.12, width: 1.03, eyeSize: 0.9 }
  scales: { rows: 21, gloss: 1, iridescence: 0.95 }
  layers:
    - { type: wash, color: '#281f2b', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
    - { type: scaleMarks, color: '#6a5c78', part: edge, size: 0.12, opacity: 0.4 }
  images:
    - { view: body, caption: 'Stocky, with a purple shine and a blunt tail. Easily confused with a stiletto snake.' }
    - { view: head, caption: 'A deep, rounded head with a tiny eye and no neck.' }
    - { view: scales, caption: 'Blackish above and below, with an oily purple shine on fresh skin.' }
