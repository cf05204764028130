commonName: Gaboon Adder
altNames: [Gaboon Viper, Gaboenadder]
scientificName: Bitis gabonica
synonyms: [Bitis gabonica gabonica]
family: Viperidae
taxonKey: '30853'
inReducedEdition: false
dangerLevel: dangerous
venomType: mixed
dangerSummary: >-
  Bites are rare but life-threatening: a huge dose of venom destroys tissue and can cause bleeding and heart failure.
keyFeatures:
  - Massive body in a geometric pattern of buff, brown and purple
  - Pale, leaf-like head with a thin dark centre line
  - Dark triangle running from the eye to the jaw
lengthMinCm: 24
lengthAvgCm: 110
lengthMaxCm: 185
headShapes: [distinct_triangular, blunt_rounded]
scaleTypes: [keeled, rough]
habitats: [forest, coastal, savanna, grassland]
colors: [brown, cream, pink, black, yellow, grey]
patterns: [blotched, chevron, banded]
behaviors: [hisses, inflates_neck]
activityTimes: [day, night]
encounterFrequency: rare
sections:
  identification: >-
    No other local snake is so thickset or so intricately marked. Long buff rectangles alternate with dark hourglasses
    down the spine, and the flanks carry triangles and diamonds of brown, purple and pink. The huge head is cream or
    pale tan, with a fine central line like the midrib of a dead leaf and a dark wedge spreading down from each silvery
    eye. Two small horns stand between the nostrils.


    The young are just as richly coloured. Scales are keeled, in 33–46 rows. South African adults reach nearly 1.5 m,
    and larger ones live in the tropics.
  habitat: >-
    Coastal dune forest, thicket and the adjoining grassland in northern KwaZulu-Natal, mainly around Lake St Lucia, and
    into the far south of Mozambique. It appears again in the wet forests of eastern Zimbabwe and central Mozambique.
  behaviour: >-
    It may lie in one spot for weeks, half hidden in fallen leaves or basking at a forest edge, and travels mostly after
    dark. It is slow to anger and usually gives a long, deep hiss first. That calm is misleading, for the strike is
    sudden and powerful.
  diet: >-
    Rodents, other small mammals, ground-feeding birds and toads are ambushed, and are often held in the jaws until the
    venom has worked.
  reproduction: >-
    Females breed only every two or three years. A litter is typically 16–30 live young of about 25–32 cm, born in late
    summer or autumn.
  venom: >-
    The fangs, the longest of any snake, can measure 4 cm or more and place a great deal of venom deep in the flesh.
    Swelling and blistering come on quickly, the blood may fail to clot, and the heartbeat and blood pressure can
    collapse. The species is among those that polyvalent antivenom covers. Every minute saved in reaching a hospital
    matters.
range:
  - [[33.0, -16.8], [34.2, -16.5], [35.3, -17.2], [36.0, -18.1], [35.5, -18.9], [35.2, -19.9], [34.4, -20.5],
     [33.2, -20.95], [32.4, -20.7], [32.2, -19.6], [32.3, -18.4], [32.3, -17.4]]
  - [[32.5, -26.1], [33.35, -26.1], [33.25, -27.2], [32.9, -28.5], [32.1, -29.3], [31.5, -29.4], [31.2, -29.0],
     [31.45, -28.4], [31.7, -27.7], [32.1, -26.9]]
illustration:
  build: adder
  pose: crescent
  description: A huge, thick snake patterned in buff, purple and brown geometric shapes, with a pale, leaf-like head.
  color: '#86665c'
  belly: '#d6c5a4'
  body: { slenderness: 12, neckRadius: 0.46 }
  head: { size: 1.12, iris: '#cfc6ae', horns: nasal }
  scales: { rows: 39, keel: 0.7 }
  layers:
    - { type: wash, color: '#553a2a', across: [0, 0.36], fadeAcross: 0.05 }
    - { type: blotches, shape: diamond, color: '#ad9484', count: 11, at: 0.56, width: 0.8, length: 1.05, offset: 0.5, irregularity: 0.05 }
    - { type: blotches, shape: triangle, color: '#4d2f26', count: 11, at: 0.7, width: 0.5, length: 0.8, outline: '#dcc9a4', outlineWidth: 0.6, irregularity: 0.05 }
    - { type: blotches, shape: diamond, color: '#7d6448', count: 11, at: 0.62, width: 0.3, length: 0.3, offset: 0.5, irregularity: 0.05 }
    - { type: stripe, color: '#8c7a7c', width: 0.3 }
    - { type: blotches, shape: hourglass, color: '#2e1e17', count: 11, width: 0.36, length: 0.5, offset: 0.5, irregularity: 0 }
    - { type: blotches, shape: rectangle, color: '#d2b984', count: 11, width: 0.22, length: 0.54, outline: '#e6d8b4', outlineWidth: 0.4, irregularity: 0 }
    - { type: mottle, color: '#5c4c40', across: [1, 1.3], density: 0.15, size: 0.35, head: false }
  headMarks:
    - { type: cap, color: '#d6c39a', x: [0, 1.12], y: [0, 1.5] }
    - { type: line, color: '#5a4028', points: [[0.14, 0], [1.1, 0]], width: 0.028 }
    - { type: polygon, color: '#38241b', points: [[0.37, 0.6], [0.62, 0.62], [0.9, 1], [0.52, 1]] }
    - { type: polygon, color: '#38241b', points: [[0.34, 0.64], [0.41, 1], [0.27, 1]] }
    - { type: spot, color: '#38241b', at: [0.86, 0.28], size: 0.05 }
  images:
    - { view: body, caption: 'Buff rectangles and dark hourglasses down the back, with triangles on the flanks.' }
    - { view: head, caption: 'Dark triangles run from the silvery eye to the lip. Small horns tip the snout.' }
    - { view: headTop, caption: 'A broad, pale head with a dark centre line, like a fallen leaf.' }
    - { view: scales, caption: 'Velvety purple, brown and buff above, with a blotched buff belly.' }
