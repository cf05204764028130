commonName: Cape Cobra
altNames: [Yellow Cobra, Geelslang, Koperkapel, Bruinkapel, Kaapse Kobra]
scientificName: Naja nivea
synonyms: [Naja flava]
family: Elapidae
taxonKey: '30487'
inReducedEdition: true
dangerLevel: dangerous
venomType: neurotoxic
dangerSummary: >-
  Extremely dangerous: its venom can paralyse breathing within an hour, and a bite is often fatal without emergency
  care.
keyFeatures:
  - Stands its ground with a broad hood
  - Glossy yellow, copper, brown or black, often speckled
  - Young have a wide dark band on the throat
lengthMinCm: 34
lengthAvgCm: 130
lengthMaxCm: 230
headShapes: [slightly_distinct, blunt_rounded, indistinct]
scaleTypes: [smooth, glossy_overlapping]
habitats: [arid_desert, fynbos, savanna, grassland, rocky, coastal, urban, wetland_aquatic]
colors: [yellow, brown, red_orange, black, cream, olive, grey]
patterns: [plain, speckled, blotched, spotted, banded]
behaviors: [spreads_hood, inflates_neck, hisses, climbs, swims]
activityTimes: [day, night]
encounterFrequency: common
sections:
  identification: >-
    Colour is a poor guide to this cobra. It can be butter yellow, as is usual in the Kalahari, or golden with brown
    flecks, copper, mahogany or nearly black. Speckled snakes are common in the Western Cape and very dark ones in
    Namaqualand. Juveniles are dull yellowish with a broad, dark brown throat band that fades over the first few years.


    The head is short and broad, and the shiny, smooth scales form 19–21 rows. Unhooded, it is often confused with the
    Mole Snake, which has a thicker body and a small, pointed head. The absence of a hood proves nothing.
  habitat: >-
    Fynbos, Karoo, Kalahari and dry grassland across the three Cape provinces, the Free State, North West and lowland
    Lesotho, into Botswana and the southern half of Namibia. It is at home on farms and on the fringes of Cape Town, and
    enters buildings to escape the heat.
  behaviour: >-
    Active through the day and on warm evenings, it is fast, inquisitive and a good climber. Rodent burrows and termite
    mounds serve as retreats. When surprised it turns to face the threat, hoods and strikes with little further warning.
    It drops down and leaves once it no longer feels threatened. It does not spit.
  diet: >-
    Rodents, lizards, frogs and many snakes, even other Cape Cobras. In the Kalahari it works through sociable weaver
    nests for eggs and chicks.
  reproduction: >-
    After mating in spring, the female lays 8–20 eggs underground in midsummer. Her young hatch at 34–40 cm, already
    able to give a dangerous bite.
  venom: >-
    Its nerve venom is the most potent of any African cobra, and together with the Black Mamba it accounts for most
    snakebite deaths in South Africa. The wound may look trivial. Drooping eyelids, drooling and weakness can advance to
    suffocation in 30 minutes to a few hours. Polyvalent antivenom covers it, but a ventilator is often needed as well,
    so getting to hospital fast is everything.
range:
  - [[15.5, -21.6], [18.2, -21.4], [19.8, -21.8], [21.3, -21.3], [22.3, -21.0], [24.0, -21.0], [25.8, -22.4],
     [25.9, -23.6], [25.7, -24.7], [27.3, -25.2], [27.6, -26.6], [28.0, -28.3], [28.1, -29.7], [28.5, -30.8],
     [28.5, -32.3], [28.1, -33.5], [25.9, -34.5], [22.5, -34.6], [20.0, -35.3], [18.0, -34.7], [17.3, -32.8],
     [17.6, -31.7], [16.1, -29.0], [14.7, -27.0], [14.3, -24.6], [15.0, -23.1]]
illustration:
  build: cobra
  pose: serpentine
  seed: 2
  description: A glossy, golden-yellow snake with a broad head and dark eyes.
  color: '#d2a846'
  belly: '#e2c66e'
  head: { iris: '#2e2014' }
  scales: { gloss: 0.7 }
  layers:
    - { type: wash, color: '#bd8c33', across: [0, 0.35], fadeAcross: 0.6, opacity: 0.6 }
    - { type: speckles, color: '#9a6428', density: 0.04 }
  forms:
    speckled:
      description: A glossy, yellow snake, heavily flecked with reddish brown.
      pose: pile
      layers:
        - { type: speckles, color: '#6a3c1c', density: 0.32, across: [0, 1.3] }
        - { type: mottle, color: '#7c4820', density: 0.22, size: 0.35, opacity: 0.8 }
    copper:
      description: A glossy, copper-brown snake with a broad head.
      color: '#a36c36'
      belly: '#c48c48'
      pose: loop
      layers:
        - { type: wash, color: '#845228', across: [0, 0.35], fadeAcross: 0.6, opacity: 0.6 }
        - { type: speckles, color: '#c9903e', density: 0.08 }
    dark:
      description: A glossy, dark mahogany-brown snake with a broad head.
      color: '#3c271d'
      belly: '#6e4a2c'
      pose: spiral
      layers: [{ type: speckles, color: '#634026', density: 0.15 }]
    young:
      description: A dull yellowish young cobra with a broad, dark brown band across its throat.
      color: '#bfa462'
      belly: '#e0d096'
      body: { slenderness: 35, hood: 2.6 }
      head: { size: 1.06, eyeSize: 1.12 }
      layers:
        - { type: stipple, color: '#86683a', density: 0.2, opacity: 0.6 }
      headMarks:
        - { type: throat, color: '#3e2a1e', x: [2, 3.6] }
  images:
    - { view: hood, caption: 'It stands its ground with a broad hood. Adults have no throat band.' }
    - { view: body, caption: 'The plain form is butter yellow to golden, and shiny.' }
    - { view: body, form: speckled, caption: 'The speckled form, common in the Western Cape, is flecked with reddish brown.' }
    - { view: hood, form: speckled, caption: 'The flecks of the speckled form carry on over the hood and throat.' }
    - { view: body, form: copper, caption: 'Copper-brown snakes are easily taken for a Mole Snake when the hood is down.' }
    - { view: body, form: dark, caption: 'The dark form is mahogany to almost black.' }
    - { view: hood, form: young, caption: 'The young have a wide, dark brown band across the throat.' }
    - { view: head, caption: 'A short, broad head with a dark eye and round pupil.' }
    - { view: scales, caption: 'Smooth, glossy scales, and a belly of much the same colour.' }
