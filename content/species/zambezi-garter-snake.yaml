commonName: Zambezi Garter Snake
altNames: [Boulenger's Garter Snake, Zambesikousbandslang]
scientificName: Elapsoidea boulengeri
synonyms: [Elapsoidea semiannulata boulengeri]
family: Elapidae
taxonKey: null
inReducedEdition: false
dangerLevel: dangerous
venomType: mixed
dangerSummary: >-
  A small cobra relative that seldom bites; pain and swelling are reported, and its poorly known venom calls for a
  hospital.
keyFeatures:
  - Young are black with narrow white or yellow bands
  - Adults are glossy black or dark brown, almost unmarked
  - Short, rounded head, no neck and a very short tail
lengthMinCm: 15
lengthAvgCm: 50
lengthMaxCm: 77
headShapes: [indistinct, blunt_rounded, slightly_distinct]
scaleTypes: [smooth, glossy_overlapping]
habitats: [savanna, grassland, wetland_aquatic, coastal, forest]
colors: [black, grey, brown, cream, yellow]
patterns: [banded, plain]
behaviors: [burrows, inflates_neck]
activityTimes: [day, night]
encounterFrequency: uncommon
sections:
  identification: >-
    This snake changes completely as it grows. A juvenile has a whitish head and a black or chocolate body crossed by
    white or pale yellow bands, much narrower than the dark spaces between them. Each band then darkens from the middle,
    leaving a pair of fine white lines, and these may vanish too. Old adults are plain blackish, with a grey or brown
    belly and a pale throat.


    The snout is rounded, and the shiny scales are in 13 rows. Dark adults are easily confused with stiletto, wolf and
    purple-glossed snakes, and telling them apart is not worth the risk of going close.
  habitat: >-
    Moist savanna and river floodplains, from northern KwaZulu-Natal and Eswatini through the Lowveld and Limpopo to
    Mozambique, Zimbabwe, northern and eastern Botswana and Namibia's Zambezi Region.
  behaviour: >-
    It lives in the soil or under logs and stones, and is usually noticed crawling slowly across a road on a rainy
    night. Heavy downpours occasionally bring it up by day. It has no hood. When touched it may flatten and swell its
    body and jerk from side to side, and it can bite.
  diet: >-
    Other small snakes and skinks are the chief prey, along with some frogs.
  reproduction: >-
    Summer clutches normally contain 4–10 eggs. The banded hatchlings are 15–17 cm long.
  venom: >-
    African garter snakes have fixed front fangs and are unrelated to the harmless American snakes of the same name. The
    few bites recorded for this one caused pain, swelling and, in some cases, a blocked nose, and passed without lasting
    harm, but they are too few to rely on. Effects on the nerves remain possible. With no antivenom known to cover it,
    the right course is observation in hospital.
range:
  - [[22.9, -17.4], [25.0, -17.1], [27.0, -16.8], [28.6, -15.3], [31.0, -15.0], [33.8, -15.4], [35.6, -17.0],
     [37.0, -18.7], [35.5, -20.1], [35.1, -20.9], [33.9, -21.5], [32.8, -22.3], [32.7, -23.8], [33.5, -25.2],
     [33.3, -26.8], [33.0, -28.4], [32.0, -29.1], [31.3, -28.2], [30.5, -27.1], [30.0, -25.8], [28.8, -24.9],
     [27.3, -25.55], [25.1, -25.5], [25.3, -24.3], [26.4, -23.2], [26.3, -22.3], [23.7, -22.0], [22.9, -20.6]]
illustration:
  build: burrower
  pose: meander
  description: A glossy, blackish snake with traces of fine white lines, a short, rounded head and a very short tail.
  color: '#2e2725'
  belly: '#77706a'
  body: { slenderness: 28, tail: 0.085, tailTip: tapered }
  head: { shape: small, iris: '#241c18' }
  scales: { rows: 13 }
  layers:
    - { type: wash, color: '#4a3e38', across: [0.7, 0.95], fadeAcross: 0.25, opacity: 0.7 }
    - { type: bands, color: '#2e2725', count: 15, width: 0.15, along: [0.03, 1], outline: '#b5aea2', outlineWidth: 1.3, opacity: 0.3, irregularity: 0.15 }
  headMarks:
    - { type: throat, color: '#d6cfc0', x: [0, 1.6], y: [1, 1.5], blur: 0.5 }
  forms:
    young:
      description: A small, glossy black snake with narrow, yellowish-white bands and a whitish head.
      color: '#26211f'
      pose: wave
      head: { size: 1.08 }
      layers:
        - { type: bands, color: '#e8dfb4', count: 15, width: 0.22, along: [0.04, 1], irregularity: 0.15 }
      headMarks:
        - { type: cap, color: '#ddd6c4', x: [0, 1], y: [0, 1.5] }
        - { type: polygon, color: '#26211f', points: [[0.3, 0], [0.7, 0.2], [1.05, 0.55], [1.05, 0]] }
  images:
    - { view: body, caption: 'Adults are glossy black or dark brown, with at most a trace of fine, paired lines.' }
    - { view: body, form: young, caption: 'The young have a whitish head and pale bands much narrower than the black gaps.' }
    - { view: head, caption: 'A short, rounded head with a pale throat and no neck.' }
    - { view: scales, caption: 'Large, shiny scales. The belly is dusky grey, not white.' }
