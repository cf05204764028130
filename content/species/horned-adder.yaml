commonName: Horned Adder
altNames: [Horingadder, Horingsman]
scientificName: Bitis caudalis
synonyms: [Bitis caudalis caudalis]
family: Viperidae
taxonKey: '95802'
inReducedEdition: false
dangerLevel: dangerous
venomType: cytotoxic
dangerSummary: >-
  A bite is very painful and can leave a slow-healing wound; it is unlikely to kill, but needs hospital treatment.
keyFeatures:
  - A single horn above each eye
  - Small, squat body with a wide, triangular head
  - Three rows of blotches on a sandy, grey or red ground
lengthMinCm: 10
lengthAvgCm: 28
lengthMaxCm: 60
headShapes: [distinct_triangular, blunt_rounded]
scaleTypes: [keeled, rough]
habitats: [arid_desert, savanna, grassland, rocky, coastal]
colors: [brown, grey, red_orange, cream, yellow, pink, olive, black]
patterns: [blotched, spotted, speckled, banded, plain]
behaviors: [hisses, inflates_neck, burrows]
activityTimes: [day, night]
encounterFrequency: common
sections:
  identification: >-
    Look for one pointed scale standing up over each eye, although the odd individual lacks it. Colour follows the local
    soil: pale grey around Etosha, buff or pinkish in the Namib, brick red to orange in the Kalahari, and grey-brown or
    olive-brown in the Karoo.


    A row of dark, often pale-edged blotches runs along the back, with another on each flank. Males are the more
    colourful, while the larger females can be nearly plain. The tail tip is often dark. Babies have the same horns and
    blotches. There are 23–31 rows of rough scales.
  habitat: >-
    The most widespread of the small adders, found on sandy and gravelly flats through the Karoo, Namaqualand, Namibia
    and the Kalahari, and east through dry bushveld to Limpopo and southern Zimbabwe.
  behaviour: >-
    It passes the heat of the day in the shade of a shrub or stone, or shuffles into loose sand until only the top of
    the head shows. Dusk is its busiest time, when it is often seen on roads. On soft ground it can sidewind. A
    threatened snake coils, inflates, hisses sharply and strikes again and again.
  diet: >-
    Geckos, skinks and sand lizards are the staple, and it may twitch its tail to draw them closer. Small rodents, frogs
    and birds are taken less often.
  reproduction: >-
    Mating takes place in spring. Litters range from 3 to 27, and the 10–15 cm young arrive in summer or early autumn,
    when lizard eggs are hatching.
  venom: >-
    Bites bring strong pain and swelling, and sometimes blisters or a patch of dead skin. Nausea, vomiting and shock
    have also been reported, although life is seldom at risk. Polyvalent antivenom should not be used for this snake,
    and no other is known to cover it. A hospital can control the pain and look after the wound.
range:
  - [[11.3, -16.8], [14.0, -16.9], [17.4, -17.3], [19.2, -18.1], [20.4, -19.7], [22.2, -19.9], [24.0, -19.4],
     [26.0, -19.0], [27.9, -17.9], [29.0, -18.4], [30.0, -19.6], [30.2, -20.3], [32.0, -20.5], [32.0, -21.9],
     [31.0, -23.0], [29.6, -24.1], [28.9, -25.6], [27.6, -26.1], [25.9, -25.6], [25.1, -26.2], [25.6, -28.3],
     [24.7, -30.0], [25.1, -32.0], [25.0, -33.5], [22.8, -33.75], [21.0, -33.7], [19.3, -32.8], [17.7, -31.8],
     [16.1, -29.0], [14.7, -27.0], [14.0, -24.2], [13.9, -22.5], [12.4, -19.8], [11.3, -18.2]]
illustration:
  build: dwarfAdder
  pose: hairpin
  description: A small, squat, sandy adder with three rows of brown blotches and a single horn over each eye.
  color: '#c0a47e'
  belly: '#ebe3d0'
  head: { horns: single, iris: '#c7ad7c', width: 1.05 }
  layers:
    - { type: speckles, color: '#9c8262', density: 0.22 }
    - { type: blotches, shape: rectangle, color: '#e4d6ba', count: 21, width: 0.4, length: 0.42, offset: 0.5, opacity: 0.85 }
    - { type: blotches, shape: rectangle, color: '#6e4830', count: 21, width: 0.42, length: 0.5 }
    - { type: blotches, color: '#5c4636', count: 21, at: 0.58, width: 0.28, length: 0.46, offset: 0.5, outline: '#dccdb0', outlineWidth: 0.5 }
    - { type: blotches, color: '#c9b08a', count: 21, at: 0.58, width: 0.09, length: 0.16, offset: 0.5 }
    - { type: wash, color: '#3a2e26', along: [0.965, 1], across: [0, 1.3] }
  headMarks:
    - { type: polygon, color: '#7c5638', points: [[0.55, 0], [0.62, 0.2], [0.95, 0.42], [0.98, 0.18], [0.78, 0]], opacity: 0.85 }
    - { type: line, color: '#7c5638', points: [[0.36, 0], [0.35, 0.42]], width: 0.06, opacity: 0.7 }
    - { type: line, color: '#6e4830', points: [[0.42, 0.66], [0.76, 0.95]], width: 0.1, outline: '#e8dcc2', opacity: 0.9 }
    - { type: line, color: '#6e4830', points: [[0.33, 0.78], [0.3, 1]], width: 0.06, opacity: 0.8 }
  forms:
    red:
      description: A small, brick-red adder with dark and pale blotches and a single horn over each eye.
      color: '#b86a3e'
      pose: sidewind
      layers:
        - { type: speckles, color: '#96502e', density: 0.22 }
        - { type: blotches, color: '#e2bc8e', count: 21, width: 0.34, length: 0.36, offset: 0.5, opacity: 0.85 }
        - { type: blotches, shape: rectangle, color: '#5c3222', count: 21, width: 0.4, length: 0.48 }
        - { type: blotches, color: '#58403a', count: 21, at: 0.58, width: 0.26, length: 0.44, offset: 0.5, outline: '#dcb890', outlineWidth: 0.5 }
        - { type: wash, color: '#3a2e26', along: [0.965, 1], across: [0, 1.3] }
    grey:
      description: A small, pale grey adder with grey-brown blotches and a single horn over each eye.
      color: '#bfb9b0'
      pose: coil
      layers:
        - { type: speckles, color: '#988e84', density: 0.22 }
        - { type: blotches, shape: rectangle, color: '#e4dfd6', count: 21, width: 0.44, length: 0.44, offset: 0.5 }
        - { type: blotches, shape: rectangle, color: '#806556', count: 21, width: 0.42, length: 0.46 }
        - { type: blotches, color: '#786a60', count: 21, at: 0.58, width: 0.24, length: 0.42, offset: 0.5 }
  images:
    - { view: body, caption: 'Squat and sandy, with one row of blotches on the back and another on each flank.' }
    - { view: head, caption: 'One pointed horn stands over each eye.' }
    - { view: body, form: red, caption: 'On Kalahari sand it is orange to brick red.' }
    - { view: body, form: grey, caption: 'Around Etosha it is pale grey, like the ground.' }
    - { view: scales, caption: 'Rough scales with squarish blotches, above a plain cream belly.' }
