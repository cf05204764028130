commonName: Anchieta's Cobra
altNames: [Angolan Cobra, Western Snouted Cobra]
scientificName: Naja anchietae
synonyms: [Naja haje anchietae, Naja annulifera anchietae]
family: Elapidae
taxonKey: '30481'
inReducedEdition: false
dangerLevel: dangerous
venomType: neurotoxic
dangerSummary: >-
  A large cobra whose bite can cause fatal paralysis of breathing; it is an emergency that needs a hospital at once.
keyFeatures:
  - Large, heavy cobra with a wide hood
  - Plain brown to nearly black, sometimes broadly banded
  - Rather pointed snout
  - Dark band on the throat, clearest in the young
lengthMinCm: 22
lengthAvgCm: 140
lengthMaxCm: 240
headShapes: [slightly_distinct, indistinct, pointed_snout, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping]
habitats: [savanna, grassland, wetland_aquatic, rocky, urban, arid_desert]
colors: [brown, black, yellow, grey, olive, cream, red_orange]
patterns: [plain, banded, speckled, blotched]
behaviors: [spreads_hood, inflates_neck, hisses, plays_dead, swims, climbs]
activityTimes: [day, night]
encounterFrequency: common
sections:
  identification: >-
    Youngsters are yellowish or light brown, with dark scale edges and a black collar across the throat. They deepen
    with age through coppery and purplish brown to almost black, and the collar becomes hard to see. The belly is
    yellow, increasingly clouded with brown. A less common banded form is black with several broad yellow bands.


    The snout is tipped with a prominent scale. It is so like the Snouted Cobra that locality is the best guide from a
    distance; the smooth scales are normally in 17 rows at midbody, against 19 in that species.
  habitat: >-
    Sandy savanna and woodland, particularly near rivers and pans, from the Windhoek area through northern Namibia and
    the Okavango to north-western Zimbabwe. It regularly visits farmyards and lodges.
  behaviour: >-
    It forages from late afternoon into the night and warms itself in the morning close to a burrow or termite mound.
    Although mostly on the ground, it can swim and climb. At bay it holds a high, broad hood and may rush forward a
    short way. Some feign death. It does not spit, but shares its range with cobras that do.
  diet: >-
    Will eat almost any small animal, including toads, rodents, lizards, snakes and birds, and steals eggs from hen
    houses.
  reproduction: >-
    A clutch, laid in early summer, can be as small as 8 eggs or as large as 33. The hatchlings measure 22–34 cm and can
    hood straight away.
  venom: >-
    A big individual injects a great deal of venom, which acts mainly on the nerves. The bite hurts and may swell, and
    heavy eyelids and difficulty in swallowing warn that breathing could fail. Its venom is not among those used to make
    the regional polyvalent antivenom, and cover has not been confirmed. Rush the person to a hospital, where breathing
    can be supported.
range:
  - [[12.6, -16.8], [18.0, -16.8], [25.0, -17.0], [27.2, -17.1], [28.1, -17.8], [28.3, -18.9], [29.0, -19.8],
     [28.7, -20.7], [27.7, -21.5], [25.6, -22.0], [22.5, -22.2], [21.0, -22.7], [20.1, -23.5], [17.5, -23.7],
     [16.0, -23.4], [15.0, -22.2], [14.0, -20.7], [13.4, -19.2], [13.2, -18.0]]
illustration:
  build: cobra
  pose: pile
  description: A large, heavy, purplish-brown cobra with a rather pointed snout.
  color: '#72523a'
  belly: '#b89a5c'
  body: { slenderness: 29, hood: 3 }
  head: { iris: '#2a1e16', width: 0.95, snoutTilt: 0.2, snoutLength: 1.1, overhang: 0.1, beak: 0.35 }
  scales: { rows: 17, gloss: 0.5 }
  layers:
    - { type: wash, color: '#4e382e', across: [0, 0.35], fadeAcross: 0.5, opacity: 0.65 }
    - { type: scaleMarks, part: edge, color: '#35231e', size: 0.22, opacity: 0.5, head: false }
    - { type: mottle, color: '#654430', across: [1, 1.3], density: 0.5, size: 0.35, opacity: 0.5, head: false }
  headMarks:
    - { type: lips, color: '#9a7850', blur: 0.5, opacity: 0.7 }
    - { type: throat, color: '#3c2a24', x: [2.5, 3.9], blur: 0.3, opacity: 0.85 }
  forms:
    banded:
      description: A large, black cobra with several broad yellow bands.
      color: '#2a2422'
      pose: serpentine
      layers:
        - { type: bands, color: '#cdae5c', count: 8, width: 0.42, along: [0.12, 1], across: [0, 1.3] }
        - { type: scaleMarks, part: edge, color: '#35231e', size: 0.2, opacity: 0.5, head: false }
    young:
      description: A yellowish young cobra with dark scale edges and a black collar.
      color: '#bb9a5c'
      belly: '#e0cc8c'
      body: { slenderness: 33, hood: 2.7 }
      layers:
        - { type: scaleMarks, part: edge, color: '#5c4028', size: 0.25, opacity: 0.7, head: false }
      headMarks:
        - { type: collar, color: '#26201d', x: [2.3, 3.4], y: [0, 1.5] }
  images:
    - { view: hood, caption: 'A wide hood. The dark throat band stands out less as the snake darkens.' }
    - { view: body, caption: 'Adults are heavy, and plain coppery or purplish brown to nearly black.' }
    - { view: body, form: banded, caption: 'The less common banded form is black with several broad yellow bands.' }
    - { view: hood, form: young, caption: 'Youngsters are yellowish, with dark scale edges and a black collar.' }
    - { view: head, caption: 'The head is much like that of a Snouted Cobra, so locality is the better guide.' }
    - { view: scales, caption: 'Large, smooth scales, and a yellow belly clouded with brown.' }
