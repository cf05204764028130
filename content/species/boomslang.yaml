commonName: Boomslang
altNames: [Tree Snake, Indlondlo]
scientificName: Dispholidus typus
synonyms: [Dispholidus viridis, Dispholidus typus viridis, Dispholidus typus typus]
family: Colubridae
taxonKey: '30358'
inReducedEdition: true
dangerLevel: dangerous
venomType: haemotoxic
dangerSummary: >-
  Seldom bites, but its venom causes bleeding that can kill. Symptoms may take hours to show, so go to hospital even if
  you feel well.
keyFeatures:
  - Very large eyes in a short, egg-shaped head
  - Long and slender; green, brown, or black and yellow
  - Keeled scales set in slanting rows
  - Inflates its neck when cornered
lengthMinCm: 29
lengthAvgCm: 135
lengthMaxCm: 205
headShapes: [blunt_rounded, slightly_distinct, distinct_triangular]
scaleTypes: [keeled, rough, smooth]
habitats: [savanna, forest, fynbos, grassland, arid_desert, coastal, urban]
colors: [green, brown, olive, black, yellow, grey, red_orange, cream]
patterns: [plain, speckled, spotted, banded, striped]
behaviors: [climbs, inflates_neck, swims]
activityTimes: [day]
encounterFrequency: common
sections:
  identification: >-
    Go by the head, not the colour: it is short and egg-shaped, with enormous eyes. The scales are narrow and keeled, in
    19 slanting rows at midbody.


    Males are often leaf green, either plain or with black between the scales, which can look like bars. In the Cape
    many are black above and yellow or green below, or black with a yellow spot on each scale. Most females are olive,
    brown or grey with a paler belly, but some are green, and brick-red snakes of either sex occur. The young are
    speckled grey-brown, darker along the spine, with emerald eyes, white lips and a yellow throat. Harmless green
    snakes are easily confused with it.
  habitat: >-
    Bushveld, coastal thicket, forest edge, fynbos and leafy gardens, from the Western Cape along the south and east to
    Mozambique and Zimbabwe, and west through the Kalahari to central and northern Namibia. It avoids true desert and
    most treeless highveld.
  behaviour: >-
    It hunts by day, watching for movement with its head held still, then gliding swiftly through the branches. It also
    comes to the ground to feed, bask or cross roads. Scolding birds often give it away. Though very shy, a cornered
    Boomslang swells its neck, then much of its body, and strikes. Nearly all bites follow attempts to catch or kill it.
  diet: >-
    Chameleons and other tree lizards, frogs, birds, nestlings and eggs, and occasionally rodents. It regularly raids
    weaver colonies.
  reproduction: >-
    Usually 8–14 eggs, at most 27, are laid in a tree hollow or leaf litter in late spring or summer. Hatchlings are
    29–38 cm long.
  venom: >-
    Tiny amounts stop the blood from clotting. The fangs lie under the eye, but the mouth opens wide enough to bite an
    arm or leg. There may be little pain and no sign of illness for hours, sometimes over a day, before headache, oozing
    wounds and internal bleeding begin. Every bite or fang scratch needs a hospital at once. A specific boomslang
    antivenom exists; the polyvalent antivenom does not cover this snake.
range:
  - [[12.0, -16.6], [12.3, -17.8], [13.3, -19.2], [14.6, -20.9], [15.1, -22.7], [16.3, -24.7], [18.6, -24.8], [20.0, -24.6],
    [20.3, -26.9], [21.6, -28.7], [22.8, -30.6], [23.0, -31.7], [21.0, -32.2], [19.9, -31.3], [18.9, -30.7], [17.3, -30.9],
    [17.3, -32.9], [17.9, -34.7], [20.0, -35.3], [25.9, -34.6], [28.4, -33.3], [31.7, -30.0], [33.1, -28.5], [33.7, -25.8],
    [36.0, -24.7], [36.0, -21.0], [37.0, -18.6], [34.0, -15.3], [29.6, -15.0], [26.0, -17.0], [19.0, -16.8]]
illustration:
  build: tree
  description: A slender, bright green snake with black skin between its keeled scales, a short head and a very large eye.
  color: '#72a040'
  belly: '#c0d06c'
  pose: figureEight
  body: { slenderness: 46, tail: 0.27 }
  head: { size: 1.08, height: 1.05, eyeSize: 1.1, iris: '#5f6e34' }
  scales: { rows: 19, keel: 0.9, oblique: 1, gap: 0.36, skin: '#161a12' }
  layers:
    - { type: wash, color: '#4c8034', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
    - { type: scaleMarks, color: '#161a12', part: edge, size: 0.17, opacity: 0.7, head: false }
  headMarks:
    - { type: lips, color: '#c0d06c', blur: 0.25 }
    - { type: sutures, color: '#161a12', x: [0.1, 1], y: [0, 1], size: 0.13, opacity: 0.6 }
  forms:
    plain:
      description: A slender, plain leaf-green snake with keeled scales, a short head and a very large eye.
      pose: alert
      scales: { gap: 0.05, skin: '#2c4424' }
      layers:
        - { type: wash, color: '#54903a', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
      headMarks:
        - { type: lips, color: '#c0d06c', blur: 0.25 }
    cape:
      description: A slender black snake with a yellow spot on each scale, yellow lips and belly, and a very large eye.
      color: '#d4bf3e'
      belly: '#dccb52'
      pose: loop
      head: { iris: '#4a4a2a' }
      scales: { gap: 0.25 }
      layers:
        - { type: wash, color: '#1e1e19', across: [0, 0.62], fadeAcross: 0.2 }
        - { type: scaleMarks, color: '#d8c640', part: center, size: 0.36, head: false }
        - { type: scaleMarks, color: '#1e1e19', part: edge, size: 0.16, across: [0.6, 1.3], head: false }
      headMarks:
        - { type: cap, color: '#1e1e19', y: [0, 0.68] }
        - { type: lips, color: '#dccb52', y: [0.76, 1.5] }
        - { type: sutures, color: '#1e1e19', y: [0.6, 0.97], size: 0.12 }
    female:
      description: A slender, plain olive-brown snake with a pale belly, a short head and a very large eye.
      color: '#7d6d4b'
      belly: '#cfc4a2'
      pose: doubleLoop
      head: { iris: '#66603a' }
      scales: { gap: 0.1, skin: '#40382a' }
      layers:
        - { type: wash, color: '#5e5238', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
        - { type: speckles, color: '#93835e', density: 0.15, opacity: 0.5, head: false }
      headMarks:
        - { type: lips, color: '#d8ceb0', blur: 0.25 }
    young:
      description: A thin, twig-grey snake with a brown crown, white lips, a yellow throat and a huge emerald eye.
      color: '#8d8576'
      belly: '#cfc6b6'
      pose: loop
      seed: 3
      body: { slenderness: 54 }
      head: { size: 1.28, eyeSize: 1.18, iris: '#2f9a4c' }
      scales: { gap: 0.08, skin: '#31404c' }
      layers:
        - { type: wash, color: '#574a3c', across: [0, 0.25] }
        - { type: stipple, color: '#54433a', across: [0.3, 1.3], head: false }
        - { type: scaleMarks, color: '#a9c4d2', part: tip, size: 0.3, density: 0.25, along: [0.01, 0.35], across: [0, 0.6] }
      headMarks:
        - { type: cap, color: '#6a5038' }
        - { type: lips, color: '#f0ece0', y: [0.8, 1.5] }
        - { type: throat, color: '#e2c04a', x: [0.95, 2.4], y: [0.8, 1.5], blur: 0.6 }
  images:
    - { view: body, caption: 'Males are often green, many with black between the scales.' }
    - { view: head, caption: 'Go by the head, whatever the colour: short and egg-shaped, with an enormous eye.' }
    - { view: body, form: female, caption: 'Most females are plain olive, brown or grey.' }
    - { view: head, form: female, caption: 'A brown female has the same stubby head and huge eye as a green male.' }
    - { view: body, form: cape, caption: 'In the Cape many males are black and yellow.' }
    - { view: body, form: plain, caption: 'A plain green male is easily mistaken for a harmless green snake.' }
    - { view: body, form: young, caption: 'The young are twig-grey, darker along the spine, with a big head.' }
    - { view: head, form: young, caption: 'Youngsters have an emerald eye, white lips and a yellow throat.' }
    - { view: inflated, caption: 'A cornered Boomslang puffs up its neck, showing the dark skin. Back away.' }
    - { view: scales, caption: 'Narrow, keeled scales in slanting rows. The keels make it look rough.' }
