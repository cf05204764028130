commonName: Eastern Vine Snake
altNames: [Eastern Twig Snake, Twig Snake, Mozambique Vine Snake, Mozambique Twig Snake]
scientificName: Thelotornis mossambicanus
synonyms: [Thelotornis capensis mossambicanus]
family: Colubridae
taxonKey: null
inReducedEdition: false
dangerLevel: dangerous
venomType: haemotoxic
dangerSummary: >-
  Its slow-acting venom stops blood clotting and can kill. No antivenom covers it, and any bite needs a hospital, however
  slight it seems.
keyFeatures:
  - Stick-thin, bark-coloured body with a very long tail
  - Narrow, pointed head with a plain green or brown crown
  - Speckled brown sides to the head, and a horizontal pupil
  - Puffs out a black-marked throat when threatened
lengthMinCm: 23
lengthAvgCm: 100
lengthMaxCm: 145
headShapes: [pointed_snout, slightly_distinct, distinct_triangular]
scaleTypes: [keeled, rough, smooth]
habitats: [forest, savanna, coastal, urban]
colors: [grey, brown, green, olive, pink, cream, black, red_orange]
patterns: [speckled, blotched, banded, plain]
behaviors: [climbs, inflates_neck]
activityTimes: [day]
encounterFrequency: uncommon
sections:
  identification: >-
    Easily taken for a length of dead creeper, this snake is hardly thicker than a finger even when a metre long. Its
    grey or brownish body is marbled like lichen-covered bark, with oblique whitish bars and dark smudges on the neck.
    The head is long and flat, the pupil horizontal and the tongue red with a black fork. There are 19 rows of narrow,
    faintly keeled scales.


    The top of the head is typically unmarked green, though in some populations it is pale brown and may be lightly
    speckled. The temples are brown with black dots, where the Southern Vine Snake has pink ones edged in black.
    Juveniles share the adults' camouflage.
  habitat: >-
    This is an East African snake that reaches its southern limit in central Mozambique and Zimbabwe's Eastern
    Highlands. It favours the edges and clearings of evergreen forest, moist woodland and coastal bush, and will live in
    hedges and orchards.
  behaviour: >-
    Active in daylight, it relies on stillness and may use the same perch for days. Grooves along the snout let both
    eyes look forward, so it judges distance well. It usually stays frozen as people pass, which puts anyone cutting
    bush or picking fruit at some risk of touching it. A ballooning throat is its warning that it is about to strike.
  diet: >-
    Lizards make up the bulk of its food, with tree frogs, snakes, birds and small mammals taken as chances arise. It
    creeps up in short, swaying advances and hangs on until its venom works.
  reproduction: >-
    Clutches of 4–18 elongated eggs are laid during the rainy season and left to incubate unattended. The hatchlings
    measure 23–30 cm.
  venom: >-
    Fangs towards the back of the jaw deliver a venom that destroys the blood's ability to clot. Feeling well afterwards
    means nothing: bleeding from the gums, old cuts and internal organs may only start the next day. Get to a hospital
    without waiting for symptoms. No antivenom is available for vine snake bites, so care rests on blood tests and
    supportive treatment.
range:
  - [[32.9, -15.7], [32.1, -16.9], [31.8, -18.2], [31.9, -19.6], [31.9, -20.6], [32.9, -21.6], [34.2, -22.0], [35.1, -22.5],
    [35.9, -22.3], [35.6, -20.4], [37.0, -18.8], [35.8, -17.0], [34.4, -15.9]]
illustration:
  build: vine
  description: A stick-thin, bark-coloured snake with a long, pointed head, a plain green crown and speckled brown temples.
  color: '#8c7d6a'
  belly: '#bfb4a6'
  pose: loop
  body: { slenderness: 68, tail: 0.38 }
  head: { size: 1.12, width: 0.84, eyeSize: 1.05, iris: '#d6c47e', tongue: { color: '#d8402a', tip: '#1c1818' } }
  scales: { skin: '#dcd8cc' }
  layers:
    - { type: mottle, color: '#625040', density: 0.45, size: 0.9, opacity: 0.8, head: false }
    - { type: mottle, color: '#9ea290', density: 0.2, size: 0.5, opacity: 0.7, head: false }
    - { type: chevrons, color: '#dad4c6', count: 26, width: 0.16, slant: 0.5, stagger: 0.3, irregularity: 0.7, opacity: 0.85 }
    - { type: scaleMarks, color: '#2c2622', part: tip, size: 0.25, density: 0.1, head: false }
    - { type: stipple, color: '#54483c', across: [0.7, 1.3], density: 0.28, head: false }
  headMarks:
    - { type: cap, color: '#5c8844', y: [0, 0.6] }
    - { type: lips, color: '#ece6da', y: [0.78, 1.5] }
    - { type: throat, color: '#e2ded0', x: [1, 3.4], y: [0.7, 1.5], blur: 0.6, opacity: 0.7 }
    - { type: polygon, color: '#856444', points: [[0.04, 0.6], [0.42, 0.56], [1.08, 0.42], [1.08, 0.9], [0.42, 0.78], [0.04, 0.74]] }
    - { type: cap, color: '#24201e', x: [0.42, 1.08], y: [0.52, 0.86], density: 0.28 }
    - { type: line, color: '#3c3028', points: [[0.4, 0.75], [0.54, 0.99]], width: 0.03, density: 0.7 }
    - { type: lips, color: '#4a3e34', y: [1, 1.5], density: 0.16 }
    - { type: collar, color: '#24201e', x: [1.5, 1.9], y: [0.45, 1.3], slant: 0.4 }
    - { type: collar, color: '#24201e', x: [2.45, 2.65], y: [0.55, 1.25], slant: 0.4 }
  images:
    - { view: body, caption: 'Stick-thin and marbled like bark, with a green cap and a very long tail.' }
    - { view: head, caption: 'A lance head with a keyhole pupil. The temples are brown with black dots.' }
    - { view: inflated, caption: 'A swollen, black-marked throat and a red, black-tipped tongue are its warning. Move well away.' }
    - { view: headTop, caption: 'The crown is typically plain green, without the Southern Vine Snake''s specks.' }
    - { view: scales, caption: 'Slim, faintly keeled scales in bark colours, over a finely speckled belly.' }
