commonName: Brown House Snake
altNames: [Common House Snake, Cape House Snake, Bruin huisslang, Umdlumi]
scientificName: Boaedon capensis
synonyms: [Boaedon fradei, Boaedon variegatus, Boaedon fuliginosus, Lamprophis fuliginosus, Lamprophis capensis]
family: Lamprophiidae
taxonKey: '539396'
inReducedEdition: true
dangerLevel: harmless
venomType: none
dangerSummary: >-
  Not venomous: a frightened one may nip and draw blood, but the small punctures are all the harm it does.
keyFeatures:
  - Two thin cream lines on each side of the head
  - Smooth, shiny body in some shade of brown
  - Pearly white belly
  - Often around buildings at night
lengthMinCm: 19
lengthAvgCm: 60
lengthMaxCm: 150
headShapes: [slightly_distinct, distinct_triangular, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping]
habitats: [urban, savanna, grassland, fynbos, forest, rocky, coastal, arid_desert]
colors: [brown, red_orange, olive, black, cream, yellow, grey]
patterns: [plain, striped, spotted, blotched]
behaviors: [climbs]
activityTimes: [night]
encounterFrequency: common
sections:
  identification: >-
    The head is the best clue: one pale line runs from the snout over the top of the eye, and a second from the eye to
    the corner of the mouth. The upper line may carry on along the front of the body. The back is tan, rusty,
    olive-brown or chocolate, darkening to nearly black in some old snakes, and the belly gleams like mother-of-pearl.


    Hatchlings often have faint spots or chain-like marks on the forebody. The pupil is vertical and the scales are
    small and smooth. Females grow much larger than males, with the biggest found in KwaZulu-Natal.


    Older books call this snake *Lamprophis fuliginosus* or *Boaedon fuliginosus*, a species name now used further north
    in Africa. The very similar *Boaedon fradei* and *Boaedon variegatus*, recognised along the region's northern edge,
    are included here.
  habitat: >-
    Found through most of Southern Africa, in grassland, bushveld, fynbos and forest edges. It thrives in suburbs and
    farmyards, hiding under roof sheets, rubble and compost. In the dry west it largely gives way to the Bug-eyed House
    Snake.
  behaviour: >-
    It comes out at dusk and hunts by scent, working slowly along walls and into burrows, sheds and aviaries. A cornered
    one draws back its neck and may strike several times, but it slips away if given room.
  diet: >-
    Rats and mice are the staple, and one snake can empty a whole nest. Lizards feed the young; birds, bats and frogs
    are also eaten. Prey is seized and constricted.
  reproduction: >-
    The female lays about 8–18 eggs in summer, often in a warm compost heap. They hatch two to three months later, when
    the young are 19–26 cm long.
  venom: >-
    This useful mouser has no venom. Young cobras can be brown too, and a very dark house snake can be confused with a
    stiletto snake. Neither has the pale head lines, but do not move closer to look for them. A bite from a brown snake
    that nobody has identified needs a hospital.
range:
  - [[11.8, -16.8], [18.5, -17.0], [21.0, -17.5], [24.5, -17.1], [26.8, -17.5], [28.4, -16.0], [30.2, -15.2],
     [33.4, -15.2], [35.5, -17.0], [36.8, -18.8], [35.4, -20.4], [36.0, -22.0], [35.8, -24.7], [33.4, -26.0],
     [32.9, -28.6], [31.6, -29.9], [30.4, -31.5], [28.2, -33.4], [25.8, -34.5], [22.0, -34.7], [20.0, -35.3],
     [18.0, -34.7], [17.4, -33.0], [17.7, -31.8], [17.3, -29.6], [16.2, -27.6], [15.4, -25.0], [14.8, -22.5],
     [13.3, -19.9]]
illustration:
  build: moderate
  pose: loop
  description: A smooth, reddish-brown snake with two cream lines on each side of its head.
  color: '#88623e'
  belly: '#eee4d6'
  body: { slenderness: 31, neckRadius: 0.66, tail: 0.14 }
  head: { shape: house, size: 1.06, iris: '#9a6c3c' }
  scales: { rows: 29, gloss: 0.65, iridescence: 0.15 }
  layers:
    - { type: wash, color: '#6a4a2c', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
    - { type: wash, color: '#eee4d6', across: [0.9, 1.3], fadeAcross: 0.15 }
  headMarks:
    - { type: line, color: '#f0e2c0', points: [[0.07, 0], [0.2, 0.3], [0.36, 0.36], [0.55, 0.46], [1, 0.52], [2.2, 0.55]], width: 0.038 }
    - { type: line, color: '#f0e2c0', points: [[0.42, 0.74], [0.65, 0.86], [0.92, 1.02]], width: 0.036 }
  forms:
    young:
      pose: wave
      description: A small, tan snake with cream head lines and faint brown blotches on its forebody.
      color: '#9c7c56'
      head: { size: 1.18, eyeSize: 1.12 }
      layers:
        - { type: wash, color: '#866442', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
        - { type: blotches, color: '#66452c', count: 46, at: 0.22, width: 0.3, length: 0.6, stagger: 0.5, outline: '#c4aa80', along: [0, 0.42], fadeAlong: 0.3, opacity: 0.8 }
  images:
    - { view: body, caption: 'Plain, silky brown, with thin cream lines on the head and neck.' }
    - { view: head, caption: 'One cream line runs above the eye and another from the eye to the jaw.' }
    - { view: headTop, caption: 'From above, the upper lines meet on the snout in a pale V.' }
    - { view: body, form: young, caption: 'Hatchlings often have faint blotches on the forebody, as well as the head lines.' }
    - { view: scales, caption: 'Small, smooth scales and a mother-of-pearl belly.' }
