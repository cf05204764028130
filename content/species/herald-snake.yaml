commonName: Herald Snake
altNames: [Red-lipped Snake, Red-lipped Herald, White-lipped Herald Snake, Rooilipslang]
scientificName: Crotaphopeltis hotamboeia
synonyms: [Crotaphopeltis hotamboeia hotamboeia]
family: Colubridae
taxonKey: '82808'
inReducedEdition: true
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: Quick to strike, but its weak venom is not dangerous to people. A bite may bleed and sting for a while.
keyFeatures:
  - Head darker than the body, glossy black at the temples
  - Upper lip red, orange, yellow, white or dark
  - Olive or grey body, often with fine white specks
  - Flattens its head into a triangle when threatened
lengthMinCm: 8
lengthAvgCm: 50
lengthMaxCm: 92
headShapes: [slightly_distinct, distinct_triangular, blunt_rounded]
scaleTypes: [smooth]
habitats: [grassland, savanna, fynbos, forest, wetland_aquatic, coastal, urban]
colors: [olive, grey, brown, black, green, red_orange, cream, yellow]
patterns: [plain, speckled, spotted, banded]
behaviors: [hisses, swims, inflates_neck]
activityTimes: [night]
encounterFrequency: common
sections:
  identification: >-
    The surest mark is the dark head, with an iridescent blue-black patch behind each eye. The body is olive, grey,
    brown or nearly black, often sprinkled with white dots that line up as faint crossbars, and the belly is pearly
    white. The pupil is vertical. The scales have little shine and lie in 19 rows at midbody.


    Despite the name Red-lipped Snake, the upper lip is red or orange mainly in the south and on the highveld. In the
    north and along much of the east coast it is white, yellowish or blackish. Hatchlings resemble adults, usually with
    clearer speckling.
  habitat: >-
    Damp places throughout the wetter south and east, from Cape Town to Zimbabwe and Mozambique, and west to the
    Okavango and Namibia's northern rivers. It is among the most familiar garden snakes, sheltering in rockeries,
    compost heaps and builders' rubble.
  behaviour: >-
    It comes out after dark, especially in wet weather, and often hunts around ponds and outside lights where toads
    gather. When disturbed it draws back, spreads its jaws to flare the lips, hisses and strikes again and again. The
    display makes it look very like an adder. Its name comes from the Eastern Province Herald, the newspaper said to
    have first reported it locally.
  diet: >-
    Toads and frogs, including rain frogs, are its staple. It grips them until the venom takes effect. Geckos and other
    small lizards are an occasional extra.
  reproduction: >-
    In early summer the female leaves 6–19 eggs, sometimes fewer, in leaf litter or another moist spot. They hatch about
    two months later into young of 8–18 cm.
  venom: >-
    The blade-like back fangs carry a mild venom that subdues amphibians. People suffer little more than bleeding
    punctures and slight local soreness. Night adders hunt toads in the same gardens, so go to hospital if a bite swells
    or you are unsure of the snake.
range:
  - [[17.6, -31.1], [17.3, -32.9], [17.9, -34.7], [20.0, -35.3], [25.9, -34.6], [28.4, -33.3], [31.7, -30.0], [33.1, -28.5],
    [33.7, -25.8], [36.0, -24.7], [36.0, -21.0], [37.0, -18.6], [34.0, -15.3], [29.6, -15.0], [26.0, -17.0], [18.5, -17.0],
    [18.7, -18.1], [20.8, -18.6], [22.0, -20.1], [23.8, -20.2], [24.8, -19.2], [25.4, -20.6], [27.6, -21.4], [28.3, -22.3],
    [26.5, -23.7], [24.4, -25.4], [23.2, -27.2], [23.2, -30.4], [24.0, -32.2], [20.8, -32.5], [19.7, -31.0]]
  - [[12.0, -16.7], [12.1, -17.5], [13.5, -17.6], [13.6, -16.7]]
illustration:
  build: moderate
  description: An olive-grey snake with fine white flecks, a glossy blackish head and an orange-red upper lip.
  color: '#706850'
  belly: '#e4dfcc'
  pose: meander
  body: { slenderness: 28, tail: 0.14, neckRadius: 0.62 }
  head: { shape: broad, size: 1.05, iris: '#6a5c40' }
  scales: { rows: 19, gloss: 0.35 }
  layers:
    - { type: wash, color: '#5a523f', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
    - { type: scaleMarks, color: '#e6e4d6', part: tip, size: 0.15, density: 0.17, along: [0.02, 0.75] }
  headMarks:
    - { type: cap, color: '#33342e', x: [0, 1.1], opacity: 0.5, blur: 0.3 }
    - { type: polygon, color: '#171922', points: [[0.4, 0.4], [0.7, 0.2], [1.25, 0.25], [1.3, 0.8], [0.9, 0.92], [0.4, 0.8]], blur: 0.25 }
    - { type: lips, color: '#cc5430', y: [0.78, 1], x: [0, 0.88], blur: 0.06 }
  forms:
    pale:
      description: A grey snake with a dark head, blue-black temples and a white upper lip.
      color: '#6a6a64'
      headMarks:
        - { type: cap, color: '#333436', x: [0, 1.1], opacity: 0.5, blur: 0.3 }
        - { type: polygon, color: '#171922', points: [[0.4, 0.4], [0.7, 0.2], [1.25, 0.25], [1.3, 0.8], [0.9, 0.92], [0.4, 0.8]], blur: 0.25 }
        - { type: lips, color: '#e6e0cc', y: [0.8, 1], x: [0, 0.88], blur: 0.1 }
  images:
    - { view: body, caption: 'Olive or grey, with white flecks and a head darker than the body.' }
    - { view: head, caption: 'Blue-black temples and, in the south and on the highveld, an orange-red lip.' }
    - { view: head, form: pale, caption: 'In the north and east the lip is often white. The dark temples remain.' }
    - { view: headTop, caption: 'A black patch behind each eye is the surest mark from above.' }
    - { view: scales, caption: 'Dull scales with white flecks, and a pearly white belly.' }
