commonName: Berg Adder
altNames: [Bergadder, Cape Mountain Adder]
scientificName: Bitis atropos
synonyms: [Bitis atropos atropos, Bitis atropos unicolor]
family: Viperidae
taxonKey: '30863'
inReducedEdition: false
dangerLevel: dangerous
venomType: mixed
dangerSummary: >-
  Small but serious: the venom affects sight, taste and smell and can stop a person's breathing, so a bite is a hospital
  emergency.
keyFeatures:
  - Small, stout mountain adder without horns
  - Rows of dark half-moons along a pale line on each side
  - Dark arrowhead on a rather long head
  - Hisses loudly and strikes readily
lengthMinCm: 9
lengthAvgCm: 35
lengthMaxCm: 60
headShapes: [distinct_triangular, slightly_distinct, blunt_rounded]
scaleTypes: [keeled, rough]
habitats: [grassland, fynbos, rocky, coastal]
colors: [grey, brown, olive, black, cream, red_orange, yellow]
patterns: [blotched, spotted, chevron, striped, plain]
behaviors: [hisses, inflates_neck]
activityTimes: [day, night]
encounterFrequency: uncommon
sections:
  identification: >-
    The typical form is grey, olive or dark brown, with a thin silvery line along either side of the back. Dark,
    pale-edged triangles or half-moons sit above each line and smaller marks below it, giving a neat geometric look. The
    crown carries a dark arrowhead and there are no horns. Some snakes, particularly in Mpumalanga, are khaki to reddish
    brown with faint markings or none. The belly is off-white to slate. Juveniles match the adults of their area. The
    keeled scales are in 29–33 rows.
  habitat: >-
    Separate populations occupy the Cape mountains, the Drakensberg and Lesotho, the escarpment of Mpumalanga, Limpopo
    and Eswatini, and the highlands on the Zimbabwe–Mozambique border. It favours rocky slopes in mountain grassland or
    fynbos up to about 3,000 m, and reaches sea level in the southern Cape.
  behaviour: >-
    Hikers meet it sunning itself on footpaths, ledges and grass tussocks, and climbers risk putting a hand on it. It is
    quick-tempered, hissing and lunging while it wriggles towards cover. It is sometimes out after dark, and in cold
    weather stays under rocks.
  diet: >-
    Takes lizards, small rodents and amphibians, including the rain frogs of the high slopes.
  reproduction: >-
    Between 4 and 16 young are born in late summer. They measure 9–15 cm.
  venom: >-
    Unusually for an adder, the venom attacks the nerves as well as causing local pain and swelling. Drooping eyelids,
    blurred or double vision, dizziness and loss of taste and smell can develop within hours, and the salt level in the
    blood may fall dangerously over the next few days. Breathing can fail hours after the bite, and some patients need a
    ventilator for days.


    There is no antivenom for this species and the polyvalent product should not be used. A hospital treats the
    symptoms, so begin the journey off the mountain without waiting for them to appear.
range:
  - [[18.6, -31.8], [19.2, -31.8], [19.6, -32.6], [20.0, -33.1], [21.5, -33.1], [23.5, -33.15], [25.3, -33.1],
     [26.4, -32.95], [27.3, -32.6], [27.4, -33.0], [26.8, -33.6], [25.9, -34.4], [24.6, -34.6], [22.4, -34.55],
     [20.0, -35.2], [18.1, -34.7], [18.0, -33.9], [18.5, -33.4], [18.5, -32.6]]
  - [[28.2, -28.4], [29.0, -28.1], [29.7, -28.4], [30.0, -29.1], [30.05, -29.7], [29.4, -30.3], [28.6, -30.8],
     [27.9, -30.9], [27.8, -30.3], [28.3, -29.6], [28.0, -28.9]]
  - [[29.6, -23.5], [30.0, -23.1], [30.5, -23.4], [30.9, -24.1], [31.3, -24.7], [31.5, -25.4], [31.5, -26.1],
     [31.2, -26.6], [30.7, -26.3], [29.9, -25.8], [29.8, -25.1], [29.9, -24.5], [29.6, -24.1]]
  - [[32.5, -17.7], [32.9, -17.15], [33.2, -17.7], [33.25, -18.7], [33.35, -19.7], [33.1, -20.3], [32.5, -20.4],
     [32.4, -19.6], [32.45, -18.7]]
illustration:
  build: dwarfAdder
  pose: hairpin
  description: A small, hornless, grey-brown adder with rows of dark half-moons above and below a silvery line on each side.
  color: '#776e60'
  belly: '#a9a69e'
  body: { slenderness: 16, neckRadius: 0.56 }
  head: { width: 0.86, size: 1.05, eyeSize: 0.9, iris: '#a08a5c' }
  scales: { rows: 31, keel: 1 }
  layers:
    - { type: speckles, color: '#574e43', density: 0.2 }
    - { type: blotches, color: '#241f1b', count: 24, at: 0.37, width: 0.58, length: 0.66, across: [0, 0.37], outline: '#bdb5a2', outlineWidth: 0.5, irregularity: 0.15 }
    - { type: blotches, color: '#2c2621', count: 24, at: 0.46, width: 0.46, length: 0.54, across: [0.46, 1], outline: '#b3ab9a', outlineWidth: 0.4, irregularity: 0.15 }
    - { type: stripe, color: '#dad5c4', at: 0.41, width: 0.065 }
    - { type: blotches, color: '#38312a', count: 24, at: 0.88, width: 0.16, length: 0.35, offset: 0.5 }
    - { type: mottle, color: '#5c5b58', across: [1, 1.3], density: 0.4, size: 0.3, opacity: 0.7, head: false }
  headMarks:
    - { type: polygon, color: '#2c2621', points: [[0.24, 0], [0.55, 0.26], [0.98, 0.42], [0.95, 0.14], [0.8, 0]], outline: '#bdb5a2', outlineWidth: 0.6 }
    - { type: polygon, color: '#322b25', points: [[0.42, 0.56], [0.92, 0.72], [0.86, 1], [0.64, 1]], outline: '#dad5c4' }
    - { type: line, color: '#322b25', points: [[0.33, 0.75], [0.32, 1]], width: 0.07, outline: '#dad5c4' }
  forms:
    plain:
      description: A small, hornless, reddish khaki adder with only faint markings.
      color: '#9c7650'
      pose: crescent
      layers:
        - { type: speckles, color: '#7e5c3c', density: 0.22 }
        - { type: blotches, color: '#5e422c', count: 24, at: 0.28, width: 0.2, length: 0.4, opacity: 0.4 }
        - { type: stripe, color: '#c4a67e', at: 0.41, width: 0.06, opacity: 0.45 }
      headMarks:
        - { type: line, color: '#cdb48e', points: [[0.4, 0.72], [0.62, 1]], width: 0.04, opacity: 0.7 }
  images:
    - { view: body, caption: 'Dark half-moons sit above and below a thin, silvery line on each side.' }
    - { view: headTop, caption: 'A dark arrowhead marks the crown of the rather long head.' }
    - { view: head, caption: 'No horns. Pale lines frame a dark wedge behind the eye.' }
    - { view: body, form: plain, caption: 'Some, mainly in Mpumalanga, are khaki or reddish with hardly any pattern.' }
    - { view: scales, caption: 'A neat, geometric pattern on keeled scales, and a slaty belly.' }
