commonName: Desert Mountain Adder
altNames: [Woestynbergadder]
scientificName: Bitis xeropaga
synonyms: []
family: Viperidae
taxonKey: '30861'
inReducedEdition: false
dangerLevel: dangerous
venomType: cytotoxic
dangerSummary: >-
  Little is known of this small adder's bite; it is likely to hurt and swell, and must be treated in hospital.
keyFeatures:
  - Small grey or buff adder on bare, rocky slopes
  - Dark crossbars flanked by pale spots
  - Ridge above each eye, but no horns
lengthMinCm: 10
lengthAvgCm: 35
lengthMaxCm: 61
headShapes: [distinct_triangular, blunt_rounded]
scaleTypes: [keeled, rough]
habitats: [rocky, arid_desert]
colors: [grey, brown, cream, black, pink, red_orange]
patterns: [banded, blotched, spotted, speckled]
behaviors: [hisses, inflates_neck]
activityTimes: [day, night]
encounterFrequency: rare
sections:
  identification: >-
    Somewhat slimmer than the other small adders, it is ash grey to dark grey, or buff with a pinkish to rusty cast. A
    series of bars crosses the back, each made of a dark centre with a whitish spot and a light brown patch to either
    side. The top of the head is more or less unmarked.


    A ridge overhangs each eye, with none of the spikes seen on the Horned and Many-horned Adders that live nearby. The
    belly is grey and mottled. Young snakes are barred too. The keeled scales run in 25–27 rows.
  habitat: >-
    Hot, nearly bare mountainsides and gorges along the lower Orange River, from Augrabies Falls to the Richtersveld,
    and northwards through the Fish River country to Aus in Namibia.
  behaviour: >-
    This is a snake of rock rather than sand, and it is not known to sidewind or bury itself. It shelters in crevices
    and under boulders and may be out in daylight or darkness. Its rugged home is rarely visited, so little else has
    been observed. It hisses and strikes when cornered.
  diet: >-
    A rodent has been recorded as natural prey, and both lizards and mice are eaten in captivity.
  reproduction: >-
    Broods are often of just four or five, though as many as 14 have been counted. The babies are born live, measuring
    10–12 cm.
  venom: >-
    Very little has been written about its effect on people. Expect swelling and pain from tissue damage, and tell the
    doctor about any change in eyesight or strength, since nerve symptoms cannot be excluded. Whether any antivenom
    covers it has not been confirmed. From a canyon trail or a remote camp it can take many hours to reach a hospital,
    so arrange evacuation immediately.
range:
  - [[15.9, -26.5], [16.6, -26.35], [17.3, -26.8], [18.0, -27.3], [18.5, -28.1], [19.5, -28.2], [20.4, -28.2],
     [20.9, -28.6], [20.7, -29.1], [19.6, -29.2], [18.5, -29.35], [17.6, -29.65], [17.05, -29.2], [16.6, -28.4],
     [16.0, -27.6]]
illustration:
  build: dwarfAdder
  pose: hairpin
  seed: 2
  description: A small, fairly slim, ash-grey adder with dark crossbars flanked by white spots, and a plain, hornless head.
  color: '#9d958c'
  belly: '#b9b4ac'
  body: { slenderness: 18 }
  head: { iris: '#aaa08c', size: 1.05, raisedBrow: 0.8 }
  layers:
    - { type: speckles, color: '#b39c88', density: 0.22 }
    - { type: speckles, color: '#7c756e', density: 0.15 }
    - { type: bands, color: '#96714f', count: 26, width: 0.4, across: [0, 0.78] }
    - { type: blotches, shape: rectangle, color: '#3a322d', count: 26, width: 0.42, length: 0.42 }
    - { type: blotches, color: '#ebe6da', count: 26, at: 0.31, width: 0.19, length: 0.42 }
    - { type: mottle, color: '#6c6762', across: [0.95, 1.3], density: 0.4, size: 0.3, opacity: 0.7, head: false }
  headMarks:
    - { type: line, color: '#74675c', points: [[0.42, 0.66], [0.72, 0.96]], width: 0.09, opacity: 0.6 }
    - { type: lips, color: '#dcd6ca', density: 0.4 }
  images:
    - { view: body, caption: 'Each crossbar has a dark centre, with a white spot and a brown patch on either side.' }
    - { view: head, caption: 'An almost unmarked grey head, with a raised brow but no horn.' }
    - { view: scales, caption: 'White spots flank the dark bars. The belly is mottled grey.' }
