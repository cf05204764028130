commonName: Mozambique Spitting Cobra
altNames: [Mfezi, M'fezi, Mfeti, Mosambiekse Spoegkobra]
scientificName: Naja mossambica
synonyms: [Naja mossambica mossambica, Naja nigricollis mossambica]
family: Elapidae
taxonKey: '30488'
inReducedEdition: true
dangerLevel: dangerous
venomType: cytotoxic
dangerSummary: >-
  Spits venom that can blind, and its bite destroys skin and flesh and can kill; either needs urgent hospital treatment.
keyFeatures:
  - Olive-brown or grey, with dark-edged scales
  - Salmon-pink or yellowish throat with uneven black bars
  - Spits with or without raising a hood
lengthMinCm: 23
lengthAvgCm: 100
lengthMaxCm: 180
headShapes: [slightly_distinct, blunt_rounded, indistinct]
scaleTypes: [smooth, glossy_overlapping]
habitats: [savanna, urban, rocky, wetland_aquatic, forest, grassland, coastal]
colors: [brown, olive, grey, pink, black, yellow, red_orange, cream]
patterns: [plain, banded, speckled, blotched]
behaviors: [spreads_hood, inflates_neck, spits, hisses, climbs, swims, plays_dead]
activityTimes: [day, night]
encounterFrequency: common
sections:
  identification: >-
    A medium-sized, blunt-headed cobra, slate grey, olive or tawny brown above. Black skin and scale edges make a fine
    net over the body, and the lip scales are outlined in black. When it rears, the underside shows salmon pink or
    sometimes yellowish, with ragged black bars and blotches across the throat.


    The young are often a lighter olive-grey with the same throat marks, and can spit from the day they hatch. There are
    23–25 rows of smooth scales. With its hood down it is easily taken for a harmless brown snake.
  habitat: >-
    Abundant in warm savanna, especially close to water, from southern KwaZulu-Natal through Eswatini and the northern
    provinces to Mozambique, Zimbabwe, eastern and northern Botswana and north-eastern Namibia. It lives in rock cracks,
    logs and termite mounds, and readily moves into drains and buildings.
  behaviour: >-
    Adults hunt mostly at night, while juveniles are often out by day. It climbs and swims well. Two jets of venom can
    be squirted two to three metres, even from inside a crevice, and it occasionally plays dead. It enters houses and
    tents, and many victims are bitten while asleep; closed doors and a tucked-in mosquito net reduce that risk.
  diet: >-
    Frogs and toads head a long list that includes rodents, birds, lizards, snakes and even insects.
  reproduction: >-
    From 10 to 22 eggs are laid around midsummer, hatching into young of 23–25 cm.
  venom: >-
    This snake is a leading cause of serious bites in the region. Pain and swelling are followed by the death of skin
    and the tissue beneath, often requiring surgery. Paralysis is unusual. Polyvalent antivenom covers it but limits the
    damage best when given early, so do not delay going to hospital. Venom in the eyes is agonising and can harm sight
    permanently without prompt first aid and medical attention.
range:
  - [[15.6, -18.6], [17.0, -17.0], [21.5, -17.2], [25.0, -17.0], [27.0, -16.8], [28.6, -15.3], [31.0, -15.0],
     [33.8, -15.4], [35.6, -17.0], [37.0, -18.7], [35.5, -20.1], [36.0, -22.0], [36.0, -24.5], [33.5, -25.9],
     [33.0, -28.4], [31.4, -30.3], [29.7, -32.1], [28.8, -31.4], [28.9, -30.2], [29.3, -29.5], [28.9, -28.4],
     [29.2, -27.2], [27.0, -27.1], [25.9, -27.9], [24.9, -28.5], [24.1, -27.7], [24.1, -25.3], [24.7, -23.6],
     [25.4, -22.2], [25.2, -21.0], [23.6, -21.5], [21.0, -21.0], [18.5, -20.6], [16.2, -20.6], [15.5, -19.7]]
illustration:
  build: cobra
  pose: pile
  seed: 3
  description: An olive-brown cobra with black-edged scales and a salmon-pink throat crossed by ragged black bars.
  color: '#857558'
  belly: '#dea688'
  body: { slenderness: 34, hood: 2.5 }
  head: { iris: '#2a1e16', size: 0.97, eyeSize: 1.05 }
  scales: { rows: 23, gloss: 0.45, gap: 0.25, skin: '#24201c' }
  layers:
    - { type: wash, color: '#6c624e', across: [0, 0.35], fadeAcross: 0.5, opacity: 0.6 }
    - { type: scaleMarks, part: edge, color: '#28221d', size: 0.2, opacity: 0.6, head: false }
    - { type: speckles, color: '#5c463a', across: [1, 1.3], density: 0.08, opacity: 0.7, head: false }
  headMarks:
    - { type: lips, color: '#cfae8c', blur: 0.3 }
    - { type: sutures, color: '#24201c', size: 0.17, y: [0.72, 1], opacity: 0.85 }
    - { type: throat, color: '#dca486', x: [1.1, 4.8], y: [1.03, 1.5], blur: 0.4, opacity: 0.85 }
    - { type: polygon, color: '#24201e', points: [[1.88, 1.36], [1.72, 1.15], [1.85, 1], [2.02, 1.1], [2, 1.34]] }
    - { type: polygon, color: '#24201e', points: [[2.45, 1.5], [2.52, 1.3], [2.35, 1.15], [2.45, 0.95], [3, 0.95], [2.9, 1.15], [3.08, 1.32], [3, 1.5]] }
    - { type: polygon, color: '#24201e', points: [[3.45, 1.5], [3.35, 1.25], [3.45, 0.98], [3.68, 1.05], [3.6, 1.3], [3.7, 1.5]] }
    - { type: line, color: '#24201e', points: [[4.05, 1.05], [4.12, 1.36]], width: 0.16 }
    - { type: spot, color: '#24201e', at: [4.6, 1.45], size: 0.16 }
  forms:
    grey:
      description: A slate-grey cobra with black-edged scales and a barred, pinkish throat.
      color: '#84857c'
      pose: figureEight
      layers:
        - { type: scaleMarks, part: edge, color: '#28221d', size: 0.2, opacity: 0.6, head: false }
  images:
    - { view: hood, caption: 'Ragged black bars and blotches cross a salmon-pink throat.' }
    - { view: body, caption: 'Olive-brown with a fine, dark net over the scales. It can spit without a hood.' }
    - { view: head, caption: 'A blunt head, with the pale lip scales outlined in black.' }
    - { view: body, form: grey, caption: 'Some are slate grey, and the young are often a light olive-grey.' }
    - { view: scales, caption: 'Every scale is edged in black, and the belly is pinkish.' }
