commonName: Semiornate Snake
altNames: [Semiornate Smooth Snake]
scientificName: Meizodon semiornatus
synonyms: [Meizodon semiornatus semiornatus, Coronella semiornata]
family: Colubridae
taxonKey: null
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  May nip but has no venom. Young cobras and garter snakes, which are dangerous, can be barred in much the same way.
keyFeatures:
  - Black crossbars on the front half, fading towards the tail
  - Flat, dark head with pale marks around the eye
  - Slim grey or olive-brown body
lengthMinCm: 18
lengthAvgCm: 50
lengthMaxCm: 80
headShapes: [slightly_distinct, indistinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping]
habitats: [savanna, forest, grassland, wetland_aquatic, coastal]
colors: [grey, olive, brown, black, cream]
patterns: [banded, blotched, plain]
behaviors: [climbs]
activityTimes: [day]
encounterFrequency: rare
sections:
  identification: >-
    The name means half-decorated: irregular black bars cross the forepart of the slate-grey or olive-brown body and die
    out further back. The head is blackish and somewhat flattened, with a light patch in front of and behind the
    round-pupilled eye. The throat is white and the belly greyish. Juveniles are boldly barred, while old snakes can be
    almost uniform. It has 21 rows of smooth scales. Young cobras and garter snakes, both dangerous, can look similar.
  habitat: >-
    Well-wooded river banks and the fringes of pans in hot, low country, from northern Zululand and Eswatini through
    Mozambique to south-eastern Zimbabwe and the Zambezi Valley.
  behaviour: >-
    Although it is about in daylight and at dusk, it keeps to leaf litter and tangled cover and is rarely noticed. It
    climbs into dead trees to rest under the bark, where several may shelter together.
  diet: It catches geckos, skinks and small frogs, and occasionally a young rodent.
  reproduction: Just two or three long eggs make up a clutch. The hatchlings are 18–20 cm.
  venom: This is a fangless species, and its bite amounts to a scratch.
range:
  - [[24.1, -17.3], [24.2, -18.4], [26.0, -18.9], [29.3, -19.0], [30.6, -20.3], [31.2, -21.8], [31.6, -23.5], [31.5, -26.5],
    [31.7, -28.4], [32.7, -28.7], [33.3, -27.2], [33.6, -25.7], [34.5, -25.0], [34.5, -22.0], [35.3, -20.7], [37.0, -18.6],
    [34.0, -15.3], [29.6, -15.0], [26.5, -17.1]]
illustration:
  build: moderate
  description: A slim grey snake with a blackish head and black crossbars that die out towards the tail.
  color: '#85847a'
  belly: '#aeaca2'
  pose: serpentine
  body: { slenderness: 40, tail: 0.23, neckRadius: 0.7 }
  head: { height: 0.85, iris: '#4a3824' }
  scales: { rows: 21, gloss: 0.55 }
  layers:
    - { type: wash, color: '#6c6a5a', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
    - { type: scaleMarks, color: '#3c3a34', part: edge, size: 0.15, opacity: 0.35, head: false }
    - { type: bands, color: '#211f1e', count: 54, width: 0.36, stagger: 0.25, taper: 0.6, along: [0, 0.45], fadeAlong: 0.25, across: [0, 0.85], irregularity: 0.55 }
  headMarks:
    - { type: cap, color: '#262422', x: [0, 1.3], y: [0, 0.88] }
    - { type: lips, color: '#e8e2d2', x: [0, 1.5], y: [0.92, 1.5], blur: 0.1 }
    - { type: line, color: '#ded6be', points: [[0.25, 0.55], [0.24, 0.95]], width: 0.04 }
    - { type: line, color: '#ded6be', points: [[0.46, 0.55], [0.48, 0.95]], width: 0.045 }
  images:
    - { view: body, caption: 'Black bars cross the front half and die out further back.' }
    - { view: head, caption: 'A flat, blackish head with a pale patch in front of and behind the eye.' }
    - { view: scales, caption: 'By midbody the bars are fading. The scales are smooth and the belly greyish.' }
