commonName: Spotted Bush Snake
altNames: [Variegated Bush Snake, Spotted Green Snake, Variegated Green Snake, Gespikkelde Bosslang]
scientificName: Philothamnus semivariegatus
synonyms: [Philothamnus semivariegatus semivariegatus]
family: Colubridae
taxonKey: '29073'
inReducedEdition: true
dangerLevel: harmless
venomType: none
dangerSummary: Not venomous, but often confused with the Boomslang and Green Mamba, so watch it from a distance.
keyFeatures:
  - Very slender and bright green, often bronze towards the tail
  - Black spots or bars on the front half
  - Golden or orange eye with a round pupil
  - Climbs walls and tree trunks with ease
lengthMinCm: 22
lengthAvgCm: 75
lengthMaxCm: 130
headShapes: [slightly_distinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping]
habitats: [savanna, forest, urban, coastal, rocky, arid_desert, wetland_aquatic, grassland]
colors: [green, black, olive, yellow, brown, grey, cream]
patterns: [spotted, speckled, banded, blotched, plain]
behaviors: [climbs, inflates_neck, swims]
activityTimes: [day]
encounterFrequency: common
sections:
  identification: >-
    A whip-thin snake with a green or blue-green head and a bright green forebody marked with black spots or short bars.
    The rear half is plainer and often shades into bronze or olive. Some have few spots or none, and those from the dry
    west can be greyish or yellowish. The belly is greenish white to yellow, with a sharp ridge along each side. The
    iris is gold or orange, and the smooth scales are in 15 rows. Hatchlings are miniatures of the adults.


    A Boomslang has a stubbier head, much bigger eyes and keeled scales. A Green Mamba has no black spots, but a young
    one is just as slim and can look very like an unspotted bush snake.
  habitat: >-
    Bushveld, riverine trees, coastal forest and rocky ridges from the Eastern Cape northwards through the east and
    north of the region, and down through Namibia to Namaqualand. It thrives in suburbs such as Durban's, living in
    hedges, carports and the gaps under roofs.
  behaviour: >-
    The ridged belly lets it go straight up bark, face brick and burglar bars, and it frequently follows geckos indoors.
    It is alert and very fast, pausing with its head raised and its neck rippling from side to side. When trapped it
    puffs up its throat to reveal vivid blue skin, much as a Boomslang swells, and it bites without hesitation.
  diet: >-
    Geckos above all, hunted by sight during the day, together with skinks, chameleons and tree frogs. It leaves toads
    alone. Prey is simply grabbed and swallowed alive.
  reproduction: >-
    Several males may trail one female in spring. She lays 3–12 long, narrow eggs in midsummer, and the young are 22–30
    cm when they hatch.
  venom: >-
    It has none, and its teeth leave only shallow scratches. A Boomslang bite can feel just as trivial at first, so
    anyone bitten by a green snake that has not been expertly identified should go to hospital.
range:
  - [[12.1, -16.7], [13.0, -18.6], [13.7, -21.3], [14.7, -22.8], [14.8, -24.4], [15.9, -26.6], [16.6, -28.6], [17.9, -31.8],
    [18.9, -31.5], [18.6, -29.6], [17.7, -27.2], [17.3, -24.7], [19.6, -23.6], [20.7, -22.6], [21.3, -24.4], [23.0, -24.4],
    [24.5, -24.6], [23.6, -27.3], [23.7, -29.9], [25.8, -31.8], [24.6, -33.2], [24.7, -34.4], [26.2, -34.3], [28.4, -33.3],
    [31.7, -30.0], [33.1, -28.5], [33.7, -25.8], [36.0, -24.7], [36.0, -21.0], [37.0, -18.6], [34.0, -15.3], [29.6, -15.0],
    [26.0, -17.0], [19.0, -16.8]]
illustration:
  build: tree
  description: A very slender green snake with black spots and bars on its front half, a bronze tail and an orange eye.
  color: '#6caa40'
  belly: '#d8e0a0'
  pose: alert
  body: { slenderness: 58, tail: 0.33 }
  head: { size: 1.05, eyeSize: 0.86, height: 0.82, width: 0.9, iris: '#dc9630' }
  scales: { rows: 15, gloss: 0.5 }
  layers:
    - { type: wash, color: '#4c9668', along: [0, 0.06], fadeAlong: 0.1, across: [0, 0.8], opacity: 0.85 }
    - { type: wash, color: '#94844e', along: [0.58, 1], fadeAlong: 0.3, opacity: 0.9 }
    - { type: blotches, color: '#1a1e1a', count: 76, at: 0.18, width: 0.42, length: 0.36, stagger: 0.4, along: [0.01, 0.52], fadeAlong: 0.08, irregularity: 0.55 }
    - { type: blotches, color: '#1a1e1a', count: 76, at: 0.64, width: 0.22, length: 0.3, offset: 0.5, stagger: 0.4, along: [0.01, 0.48], fadeAlong: 0.08, irregularity: 0.55 }
    - { type: stripe, color: '#a4ac70', at: 1.06, width: 0.015 }
  headMarks:
    - { type: lips, color: '#dce4b4', blur: 0.25 }
  forms:
    plain:
      description: A very slender, unspotted green snake with a blue-green head, an orange eye and an olive tail.
      pose: loop
      layers:
        - { type: wash, color: '#54963c', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
        - { type: wash, color: '#4c9668', along: [0, 0.06], fadeAlong: 0.1, across: [0, 0.8], opacity: 0.85 }
        - { type: wash, color: '#88884a', along: [0.58, 1], fadeAlong: 0.3, opacity: 0.85 }
  images:
    - { view: body, caption: 'Black spots and bars mark the green front half. The rear is plainer and bronze.' }
    - { view: head, caption: 'A gold or orange iris around a round pupil, in a blue-green head.' }
    - { view: body, form: plain, caption: 'Some have no spots, and can look very like a young Green Mamba.' }
    - { view: scales, caption: 'Smooth, black-spotted scales and a greenish-yellow belly.' }
