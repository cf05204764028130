commonName: Zambezi Blind Snake
altNames: [Zambezi Beaked Blind Snake, Zambezi Giant Blind Snake]
scientificName: Afrotyphlops dinga
synonyms: [Afrotyphlops mucruso, Megatyphlops mucruso, Rhinotyphlops mucruso, Typhlops schlegelii mucruso, Rhinotyphlops schlegelii dinga]
family: Typhlopidae
taxonKey: '539223'
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  Not venomous despite its size; small dark ones resemble the dangerous stiletto snake and are best left untouched.
keyFeatures:
  - Thick, glossy body that looks blunt at both ends
  - Hard-edged snout and dot-like eyes
  - Blue-grey to brown, finely lined or blotched with black
lengthMinCm: null
lengthAvgCm: 45
lengthMaxCm: 95
headShapes: [indistinct, blunt_rounded, hooked_snout]
scaleTypes: [smooth, glossy_overlapping, granular]
habitats: [savanna, coastal, urban]
colors: [grey, brown, black, yellow, cream, red_orange]
patterns: [blotched, speckled, striped, plain, spotted]
behaviors: [burrows]
activityTimes: [day, night]
encounterFrequency: uncommon
sections:
  identification: >-
    Among the largest blind snakes in the world, it can approach a metre in length. Some have irregular black blotches,
    while others carry many fine dark lines that merge with age into an almost solid dark back. Fresh skin is blue-grey
    or whitish between the markings and gradually stains to yellowish or rusty brown. The belly is pale.


    A horny edge crosses the snout, the eyes lie under the scales, and the tail is a mere stub with a spine. Juveniles
    are slimmer and often greyer, and are the most likely to be muddled with a stiletto snake.
  habitat: >-
    Savanna throughout most of Zimbabwe and central Mozambique, reaching eastern Botswana and Limpopo.
  behaviour: >-
    Big adults live deep down and are rarely seen until prolonged rain drives them up, by day or night. Smaller ones
    turn up under stones and logs.
  diet: >-
    Mostly termites and their brood. It lays down heavy stores of fat between bouts of feeding.
  reproduction: >-
    A prolific breeder, producing 15–50 eggs in a clutch.
  venom: >-
    It has no venom and cannot open its small mouth wide enough to give a real bite. A painful puncture points to a
    stiletto snake and needs hospital care.
range:
  - [[24.2, -17.3], [27.0, -17.3], [28.5, -15.3], [33.0, -15.1], [35.5, -16.8], [36.9, -18.7], [35.3, -20.2],
     [35.5, -21.8], [34.3, -22.4], [32.6, -23.0], [32.3, -24.4], [31.5, -25.0], [30.2, -24.8], [27.6, -24.5],
     [26.3, -25.4], [25.2, -25.3], [25.2, -23.7], [25.9, -22.8], [24.7, -22.3], [24.8, -21.1], [25.6, -20.0],
     [24.9, -18.7]]
illustration:
  build: blind
  description: A very thick, glossy, blue-grey snake with irregular black blotches and a hard-edged snout.
  color: '#9ba5ab'
  belly: '#d9d6c8'
  pose: meander
  seed: 5
  body: { slenderness: 21 }
  head: { shape: beakedBlind, snoutTilt: -0.35 }
  scales: { rows: 34 }
  layers:
    - { type: wash, color: '#7f8c98', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.5 }
    - { type: mottle, color: '#23242a', density: 0.42, size: 0.6, across: [0, 0.72], fadeAcross: 0.12, head: false }
    - { type: speckles, color: '#2c2d33', density: 0.05, across: [0, 0.75], head: false }
  headMarks:
    - { type: cap, color: '#c4b494', x: [0, 0.25], y: [0, 1.5], blur: 1, opacity: 0.7 }
  forms:
    lined:
      description: A very thick, glossy, rusty brown snake with many fine dark lines along its back.
      color: '#9c7c58'
      belly: '#dcc8a0'
      pose: hairpin
      seed: 8
      layers:
        - { type: wash, color: '#7a5c40', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
        - { type: stripe, color: '#30241e', width: 0.055, opacity: 0.75 }
        - { type: stripe, color: '#30241e', at: 0.11, width: 0.055, opacity: 0.75 }
        - { type: stripe, color: '#30241e', at: 0.22, width: 0.055, opacity: 0.75 }
        - { type: stripe, color: '#30241e', at: 0.33, width: 0.055, opacity: 0.75 }
        - { type: stripe, color: '#30241e', at: 0.44, width: 0.055, opacity: 0.75 }
        - { type: stripe, color: '#30241e', at: 0.55, width: 0.055, opacity: 0.75 }
        - { type: stripe, color: '#30241e', at: 0.66, width: 0.055, opacity: 0.75 }
  images:
    - { view: body, caption: 'Blotched form: thick and blunt-ended, with black patches on fresh blue-grey skin.' }
    - { view: head, caption: 'A horny edge crosses the snout, and the eye lies under a scale.' }
    - { view: scales, caption: 'The blotches stop short of the pale belly, which has no broad plates.' }
    - view: body
      form: lined
      caption: 'Lined form: many fine dark lines, here on skin that has stained rusty brown.'
