commonName: Southern Vine Snake
altNames: [Southern Twig Snake, Twig Snake, Savanna Vine Snake, Bird Snake, Oates' Vine Snake, Oates' Twig Snake,
  Voëlslang, Savannevoëlslang, Ukhokhothi, Lununkhu, Vine Snake]
scientificName: Thelotornis capensis
synonyms: [Thelotornis oatesi, Thelotornis capensis oatesii, Thelotornis capensis capensis, Thelotornis kirtlandii capensis]
family: Colubridae
taxonKey: '28334'
inReducedEdition: true
dangerLevel: dangerous
venomType: haemotoxic
dangerSummary: >-
  Bites are rare but can cause fatal bleeding, often hours later, and there is no antivenom. Go to hospital even if you
  feel well.
keyFeatures:
  - Very thin, mottled grey body that looks like a dry twig
  - Long, pointed head, often green on top
  - Horizontal, keyhole-shaped pupil
  - Red or orange tongue with a black tip
lengthMinCm: 22
lengthAvgCm: 100
lengthMaxCm: 170
headShapes: [pointed_snout, slightly_distinct, distinct_triangular]
scaleTypes: [keeled, rough, smooth]
habitats: [savanna, forest, coastal, urban]
colors: [grey, brown, green, olive, pink, cream, black, red_orange]
patterns: [speckled, blotched, banded, plain]
behaviors: [climbs, inflates_neck]
activityTimes: [day]
encounterFrequency: uncommon
sections:
  identification: >-
    An extremely thin snake with a long tail and a head like a spear point. The body is ash grey or grey-brown, with
    slanting pale blotches and flecks of black, pink and orange, and the belly is finely mottled. The crown is green or
    blue-green, peppered with dark specks, and a pinkish-brown band runs through the eye above white lips. The pupil is
    a horizontal keyhole. Scales are weakly keeled, in 19 rows. Young snakes look like small adults.


    Oates' Vine Snake, *Thelotornis oatesi*, is the northern and western form, now often treated as a separate species.
    It grows longer, and the speckling on its green crown forms a Y.
  habitat: >-
    Shrubs and low trees in bushveld, coastal thicket and forest margins, sometimes in gardens. It occurs from the
    KwaZulu-Natal coast through Eswatini, Mpumalanga, Limpopo, northern Gauteng and North West to southern Mozambique,
    Zimbabwe, Botswana and northern Namibia.
  behaviour: >-
    It waits motionless for hours, often at about waist or head height, with the front of its body jutting out like a
    dead stick. People walk right past it, so look before grasping a branch. If provoked it inflates its throat, showing
    bold black and white marks, flicks its bright tongue and lunges.
  diet: >-
    Mostly chameleons, geckos, skinks and frogs, often snatched from the ground and swallowed while the snake hangs head
    down. It also takes other snakes, small birds and bats.
  reproduction: >-
    Rival males wrestle in spring, each trying to force the other's head down. The female lays 4–18 narrow eggs in
    summer, and the young emerge at 22–37 cm.
  venom: >-
    The venom uses up the blood's clotting factors, leading to widespread bleeding and kidney failure. People have died.
    A bite may seem trivial for many hours, but always needs a hospital straight away. There is no antivenom, and the
    one made for the Boomslang does not work against it. Doctors monitor clotting and treat the effects.
range:
  - [[12.3, -16.6], [12.4, -18.3], [13.8, -19.7], [16.2, -20.0], [18.2, -20.1], [20.5, -20.3], [22.3, -21.3], [22.8, -23.3],
    [22.4, -25.2], [23.5, -26.6], [26.0, -27.0], [28.6, -26.9], [30.3, -26.6], [30.4, -28.3], [29.9, -29.6], [29.7, -31.2],
    [30.5, -31.6], [31.7, -30.0], [33.1, -28.5], [33.7, -25.8], [36.0, -24.7], [36.0, -21.0], [37.0, -18.6], [34.0, -15.3],
    [29.6, -15.0], [26.0, -17.0], [19.0, -16.8]]
illustration:
  build: vine
  description: An extremely thin, twig-like grey snake with a long, pointed head that is green and speckled on top.
  color: '#948c82'
  belly: '#c4b8b0'
  pose: doubleLoop
  head: { size: 1.12, width: 0.84, eyeSize: 1.05, iris: '#d2bf7a', tongue: { color: '#d8402a', tip: '#1c1818' } }
  scales: { skin: '#d8d4cc' }
  layers:
    - { type: mottle, color: '#6e6256', density: 0.4, size: 0.8, opacity: 0.8, head: false }
    - { type: chevrons, color: '#d2cac0', count: 30, width: 0.2, slant: 0.4, irregularity: 0.8, opacity: 0.8 }
    - { type: scaleMarks, color: '#2c2622', part: tip, size: 0.25, density: 0.14, head: false }
    - { type: speckles, color: '#c08a68', density: 0.05, opacity: 0.8, head: false }
    - { type: stipple, color: '#5a4e48', across: [0.7, 1.3], density: 0.24, head: false }
  headMarks:
    - { type: cap, color: '#66896a' }
    - { type: lips, color: '#ece6da', y: [0.78, 1.5] }
    - { type: throat, color: '#e2ded4', x: [1, 3.4], y: [0.7, 1.5], blur: 0.6, opacity: 0.7 }
    - { type: line, color: '#b98a78', points: [[0.05, 0.62], [0.5, 0.66], [1.05, 0.78]], width: 0.085, outline: '#3c3028', outlineWidth: 0.25 }
    - { type: line, color: '#3c3028', points: [[0.4, 0.75], [0.56, 0.99]], width: 0.025 }
    - { type: cap, color: '#43382e', x: [0.08, 1], y: [0, 0.45], density: 0.32, blur: 0.2 }
    - { type: line, color: '#3c3028', points: [[0.05, 0.62], [0.5, 0.68], [1.05, 0.8]], width: 0.1, density: 0.2 }
    - { type: collar, color: '#24201e', x: [1.6, 1.9], y: [0.45, 1.3], slant: 0.3 }
    - { type: collar, color: '#24201e', x: [2.5, 2.75], y: [0.45, 1.3], slant: 0.3 }
  forms:
    oates:
      description: A long, pointed green head with dark speckles that form a Y on the crown.
      headMarks:
        - { type: cap, color: '#66946a' }
        - { type: lips, color: '#ece6da', y: [0.78, 1.5] }
        - { type: line, color: '#b98a78', points: [[0.05, 0.62], [0.5, 0.66], [1.05, 0.78]], width: 0.085, outline: '#3c3028', outlineWidth: 0.25 }
        - { type: line, color: '#a8806c', points: [[0.33, 0.42], [0.58, 0], [1, 0]], width: 0.07 }
        - { type: line, color: '#30261f', points: [[0.33, 0.42], [0.58, 0], [1, 0]], width: 0.09, density: 0.55 }
  images:
    - { view: body, caption: 'Extremely thin, and mottled grey like a dry twig.' }
    - { view: head, caption: 'A lance-shaped head with a keyhole pupil, and a red tongue tipped with black.' }
    - { view: inflated, caption: 'When threatened it puffs up its throat, showing black bars. Back away.' }
    - { view: headTop, caption: 'The green crown of the spear-point head is peppered with dark specks.' }
    - { view: headTop, form: oates, caption: 'In Oates'' Vine Snake, of the north and west, the specks form a Y.' }
    - { view: scales, caption: 'Narrow, slanting scales, and a pinkish-grey belly with dark flecks.' }
