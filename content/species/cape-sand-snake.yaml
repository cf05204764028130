commonName: Cape Sand Snake
altNames: [Cape Whip Snake, Namib Sand Snake, Kalahari Sand Snake, Fork-marked Sand Snake, Kaapse sandslang]
scientificName: Psammophis leightoni
synonyms: [Psammophis namibensis, Psammophis trinasalis, Psammophis leightoni namibensis, Psammophis leightoni trinasalis, Psammophis sibilans leightoni]
family: Psammophiidae
taxonKey: '28981'
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: >-
  Its mild venom can make a bitten hand swollen and sore, but does not endanger life.
keyFeatures:
  - Slender, with yellow or cream stripes on a brown body
  - Pale bars, spots or a forked line on top of the head
  - Fine pale or dotted line along the spine
  - Races over open sand by day
lengthMinCm: 22
lengthAvgCm: 70
lengthMaxCm: 140
headShapes: [slightly_distinct, pointed_snout, blunt_rounded]
scaleTypes: [smooth]
habitats: [arid_desert, fynbos, savanna, grassland, coastal, rocky]
colors: [brown, yellow, cream, grey, olive, black, red_orange]
patterns: [striped, speckled, spotted, plain]
behaviors: [climbs]
activityTimes: [day]
encounterFrequency: common
sections:
  identification: >-
    A large-eyed, long-tailed snake with 17 rows of smooth scales at midbody. Three regional forms were once treated as
    species, but proved to be genetically one.


    The south-western Cape form is dark brown, with a thin yellow spinal line, a yellow stripe on each side and pale
    bars across the back of the head. The Namib form, *Psammophis namibensis*, grows longest; it has a spotted or barred
    head, and its dark back is often broken up by pale dots. The Kalahari form, *Psammophis trinasalis*, is lighter or
    redder, with a pale line that forks on the crown.


    The belly is whitish, often with a grey or yellowish central band. Juveniles resemble the local adults.
  habitat: >-
    Sandy ground throughout the dry west: coastal fynbos and strandveld north of Cape Town, Namaqualand, the Namib, and
    the Kalahari of Namibia and Botswana, extending east into the Free State, North West and Limpopo. Near Cape Town,
    much of its habitat has been ploughed or built over.
  behaviour: >-
    It is abroad even in considerable heat, sprinting from one patch of shade to the next and climbing into shrubs to
    get off the burning sand. Rodent burrows serve as its night-time refuge. It nearly always sees a person first and
    flees, but will bite if it is caught.
  diet: >-
    Mainly sand lizards, skinks and agamas, which it pursues at speed. Small rodents and other snakes are sometimes
    overpowered.
  reproduction: >-
    Up to eight eggs are laid in summer. Hatchlings of the Cape form are 22–24 cm long.
  venom: >-
    The fangs are set well back, so the snake has to chew to inject much. Pain and swelling near the bite may follow and
    can last some days; swelling that spreads should be seen by a doctor. The Cape Cobra hunts the same ground by day,
    and never has lengthwise stripes. If the snake was not seen clearly, treat a bite as an emergency.
range:
  - [[11.3, -16.8], [14.2, -17.0], [16.4, -18.3], [19.8, -19.2], [23.7, -19.1], [25.2, -21.2], [25.8, -24.2],
     [27.8, -24.1], [29.7, -21.8], [31.3, -21.8], [32.0, -23.3], [31.0, -25.3], [29.7, -26.8], [27.5, -28.6],
     [26.2, -30.0], [26.0, -31.8], [24.0, -32.2], [23.3, -31.0], [23.5, -29.6], [19.4, -29.5], [18.8, -30.8],
     [19.6, -31.8], [21.6, -31.8], [21.6, -33.2], [19.5, -34.1], [18.2, -34.4], [17.4, -33.0], [17.6, -31.9],
     [16.3, -29.2], [15.3, -28.2], [14.5, -26.5], [13.9, -22.4], [12.5, -20.2], [11.5, -18.3]]
illustration:
  build: whip
  pose: alert
  seed: 3
  description: A slender, dark brown snake with a thin yellow line on its spine, a yellow stripe on each side and pale bars on its head.
  color: '#6c5238'
  belly: '#e8e2cc'
  body: { slenderness: 49, tail: 0.31 }
  head: { iris: '#98602a' }
  scales: { rows: 17, gloss: 0.35 }
  layers:
    - { type: wash, color: '#403022', across: [0, 0.42], fadeAcross: 0.02 }
    - { type: stripe, color: '#e0c870', at: 0, width: 0.07, irregularity: 0 }
    - { type: stripe, color: '#e4cc78', at: 0.48, width: 0.13 }
    - { type: wash, color: '#e8e2cc', across: [0.87, 1.3], fadeAcross: 0.06 }
    - { type: stripe, color: '#aca690', at: 1.3, width: 0.3, opacity: 0.7, blur: 0.1 }
  headMarks:
    - { type: lips, color: '#ece2c0' }
    - { type: line, color: '#e8d898', points: [[0.255, 0.5], [0.26, 0.82]], width: 0.028 }
    - { type: line, color: '#e8d898', points: [[0.45, 0.5], [0.45, 0.82]], width: 0.028 }
    - { type: line, color: '#e4d088', points: [[0.06, 0], [0.48, 0]], width: 0.03 }
    - { type: line, color: '#e4d088', points: [[0.58, 0], [0.6, 0.35], [0.57, 0.7]], width: 0.04 }
    - { type: line, color: '#e4d088', points: [[0.8, 0], [0.8200000000000001, 0.35], [0.79, 0.7]], width: 0.04 }
    - { type: line, color: '#e4d088', points: [[1.02, 0], [1.04, 0.35], [1.01, 0.7]], width: 0.04 }
  forms:
    namib:
      pose: meander
      description: A slender, sandy snake with a dark back broken up by pale dots, and a spotted head.
      color: '#b89868'
      body: { slenderness: 53 }
      layers:
        - { type: wash, color: '#54422e', across: [0, 0.42], fadeAcross: 0.02 }
        - { type: scaleMarks, color: '#e4d4a4', part: center, size: 0.5, across: [0, 0.4], density: 0.55, head: false }
        - { type: stripe, color: '#ecdeb4', at: 0.49, width: 0.14 }
        - { type: scaleMarks, color: '#54422e', part: tip, size: 0.3, across: [0.6, 0.85], head: false }
        - { type: wash, color: '#e8e2cc', across: [0.87, 1.3], fadeAcross: 0.06 }
      headMarks:
        - { type: lips, color: '#ece2c0' }
        - { type: line, color: '#e8d898', points: [[0.255, 0.5], [0.26, 0.82]], width: 0.028 }
        - { type: line, color: '#e8d898', points: [[0.45, 0.5], [0.45, 0.82]], width: 0.028 }
        - { type: spot, color: '#e8d8a8', at: [0.18, 0.18], size: 0.075 }
        - { type: spot, color: '#e8d8a8', at: [0.4, 0.14], size: 0.075 }
        - { type: spot, color: '#e8d8a8', at: [0.58, 0.32], size: 0.075 }
        - { type: spot, color: '#e8d8a8', at: [0.72, 0.1], size: 0.075 }
        - { type: spot, color: '#e8d8a8', at: [0.88, 0.38], size: 0.075 }
    kalahari:
      pose: figureEight
      description: A slender, red-brown snake with cream stripes and a pale line that forks on its crown.
      color: '#bc8c5c'
      layers:
        - { type: wash, color: '#8c5a36', across: [0, 0.42], fadeAcross: 0.02 }
        - { type: stripe, color: '#34261c', at: 0.39, width: 0.05 }
        - { type: stripe, color: '#ecdcac', at: 0, width: 0.08, irregularity: 0 }
        - { type: stripe, color: '#ecdcac', at: 0.49, width: 0.14 }
        - { type: wash, color: '#e8e2cc', across: [0.87, 1.3], fadeAcross: 0.06 }
      headMarks:
        - { type: lips, color: '#ece2c0' }
        - { type: line, color: '#e8d898', points: [[0.255, 0.5], [0.26, 0.82]], width: 0.028 }
        - { type: line, color: '#e8d898', points: [[0.45, 0.5], [0.45, 0.82]], width: 0.028 }
        - { type: line, color: '#f0e2b8', points: [[1.3, 0], [0.8, 0], [0.58, 0.22], [0.26, 0.24]], width: 0.06, outline: '#483020', outlineWidth: 0.4 }
  images:
    - { view: body, caption: 'South-western Cape form: dark brown, with three yellow lines down the body.' }
    - { view: head, caption: 'Pale bars frame the large eye and cross the back of the head.' }
    - { view: headTop, caption: 'A pale line on the snout and bars behind the eyes pattern the top of the head.' }
    - { view: body, form: namib, caption: 'Namib form: pale dots break up the dark back, and the head is spotted.' }
    - { view: body, form: kalahari, caption: 'Kalahari form: lighter and redder, with a pale line that forks on the crown.' }
    - { view: scales, caption: 'A fine line on the spine, a yellow side stripe and a grey band along the belly.' }
