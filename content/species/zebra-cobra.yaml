commonName: Zebra Cobra
altNames: [Zebra Snake, Western Barred Spitting Cobra, Black Spitting Cobra, Sebraslang, Swartspoegkobra]
scientificName: Naja nigricincta
synonyms: [Naja nigricincta woodi, Naja nigricollis nigricincta, Naja nigricollis woodi, Naja mossambica nigricincta,
  Naja woodi]
family: Elapidae
taxonKey: null
inReducedEdition: true
dangerLevel: dangerous
venomType: cytotoxic
dangerSummary: >-
  A spitting cobra that can blind; its bite causes severe, spreading tissue loss and can kill, especially a child.
keyFeatures:
  - 'Northern form: many narrow black bands on a pale body'
  - 'Southern form: entirely black'
  - Black head, hood and throat
  - Spits readily and accurately
lengthMinCm: 34
lengthAvgCm: 120
lengthMaxCm: 200
headShapes: [slightly_distinct, blunt_rounded, indistinct]
scaleTypes: [smooth, glossy_overlapping]
habitats: [arid_desert, rocky, savanna, urban, fynbos, coastal]
colors: [black, cream, grey, brown, pink, yellow, red_orange]
patterns: [banded, plain]
behaviors: [spreads_hood, inflates_neck, spits, hisses, climbs]
activityTimes: [day, night]
encounterFrequency: common
sections:
  identification: >-
    Two very different-looking snakes share this account. The true Zebra Cobra is whitish, grey, pinkish or light brown,
    ringed with dozens of narrow black bands, and has a dark head and a black throat. Its young are sharply barred,
    while old adults can be dusky enough to blur the pattern.


    The Black Spitting Cobra, subspecies *woodi*, is solid black as an adult, with a dark grey or black belly, and is
    grey with a black head and neck when young. Intermediates occur where the two meet. Both have smooth scales. With
    its hood down, the black form is easily taken for a Mole Snake, which has a more pointed head.
  habitat: >-
    The banded form lives in central and northern Namibia and is a frequent visitor to homes in Windhoek and other
    towns. The black form inhabits rocky country and dry riverbeds from southern Namibia through the Northern Cape, as
    far east as Tswalu and Prieska, to the Cederberg. It occasionally turns up around Paarl and on the northern edge of
    Cape Town.
  behaviour: >-
    Zebra Cobras roam chiefly at night, climb well and come indoors, where they sometimes bite sleeping people. Black
    Spitting Cobras are more often abroad in daylight and are wary and quick to vanish. Either will spray venom at the
    face from about three metres, not always rearing first.
  diet: >-
    Snakes, lizards, frogs and rodents are hunted down in holes and among rocks.
  reproduction: >-
    A female's clutch numbers 10–22 eggs. The hatchlings are comparatively large, at 34–37 cm.
  venom: >-
    Damage spreads beneath the skin well beyond the fang marks and may be accompanied by muscle breakdown and blood or
    kidney problems. Neither form is used in making the regional polyvalent antivenom. It is reported to be ineffective
    for the banded form, and cover for the black form has not been confirmed. Early hospital care, often with surgery,
    is vital. Sprayed eyes need first aid on the spot and then a doctor.
range:
  - [[11.3, -16.8], [14.5, -16.9], [17.4, -17.0], [18.2, -18.6], [19.4, -19.9], [20.1, -21.0], [20.0, -22.9],
     [19.4, -24.5], [20.1, -25.8], [22.6, -26.7], [22.9, -28.3], [23.1, -29.6], [22.9, -30.5], [21.6, -31.2],
     [20.9, -32.4], [20.0, -33.2], [19.1, -33.9], [18.4, -33.95], [18.3, -32.7], [17.6, -31.7], [16.1, -29.0],
     [14.9, -27.0], [14.4, -24.5], [13.9, -22.5], [12.4, -19.8], [11.3, -18.2]]
illustration:
  build: cobra
  pose: serpentine
  description: A pale cobra ringed with dozens of narrow black bands, with a black head and neck.
  color: '#c4b5a0'
  belly: '#d9cbb8'
  body: { slenderness: 34, hood: 2.5 }
  head: { iris: '#241c16' }
  scales: { gloss: 0.5 }
  layers:
    - { type: wash, color: '#a08c74', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.5 }
    - { type: bands, color: '#262120', count: 60, width: 0.5, taper: 0.8, across: [0, 1.3], irregularity: 0.22 }
  headMarks:
    - { type: cap, color: '#262120', x: [0, 2.6], y: [0, 1.5] }
    - { type: throat, color: '#262120', x: [1, 3.8] }
    - { type: cap, color: '#433830', x: [0, 0.9], y: [0, 1.1], blur: 0.5 }
  forms:
    black:
      description: A smooth, solid black cobra with a broad, blunt head.
      color: '#252325'
      belly: '#3e3d40'
      pose: loop
      layers:
        - { type: speckles, color: '#343236', density: 0.2 }
      headMarks:
        - { type: throat, color: '#262426', x: [1, 4] }
    young:
      description: A grey young cobra with a black head and neck.
      color: '#8b8b88'
      belly: '#a9a8a4'
      pose: wave
      layers:
        - { type: scaleMarks, part: edge, color: '#555452', size: 0.2, opacity: 0.5 }
      headMarks:
        - { type: cap, color: '#252325', x: [0, 3.8], y: [0, 1.5], blur: 0.4 }
  images:
    - { view: body, caption: 'The northern form, the true Zebra Cobra, has dozens of narrow black bands.' }
    - { view: hood, caption: 'A black head, hood and throat rise above the striped body. It spits accurately.' }
    - { view: body, form: black, caption: 'The southern form, the Black Spitting Cobra, is solid black as an adult.' }
    - { view: hood, form: black, caption: 'The Black Spitting Cobra has no white throat bars, unlike a Rinkhals.' }
    - { view: body, form: young, caption: 'A young Black Spitting Cobra is grey, with a black head and neck.' }
    - { view: head, caption: 'The broad, blunt head is dark even on the banded form.' }
    - { view: scales, caption: 'Smooth scales, with black bands that continue across the belly.' }
