commonName: East African Shovel-snout
altNames: [Stuhlmann's Shovel-snout, Oos-Afrikaanse Graafneusslang]
scientificName: Prosymna stuhlmanni
synonyms: [Prosymna ambigua stuhlmanni, Prosymna stuhlmannii]
family: Prosymnidae
taxonKey: null
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: Has no venom, but looks very like the dangerous stiletto snake. Never pick up a small dark snake.
keyFeatures:
  - Small, glossy, dark brown to blue-black body
  - Flat, angular snout, often tipped with yellow
  - Pale-centred scales, sometimes with paired white dots
lengthMinCm: 14
lengthAvgCm: 23
lengthMaxCm: 35
headShapes: [hooked_snout, indistinct, blunt_rounded, pointed_snout]
scaleTypes: [smooth, glossy_overlapping]
habitats: [savanna, forest, coastal, urban]
colors: [black, grey, brown, cream, yellow]
patterns: [plain, speckled, spotted]
behaviors: [burrows, plays_dead]
activityTimes: [night]
encounterFrequency: uncommon
sections:
  identification: >-
    Unlike its pale relatives, this shovel-snout is dark brown, gunmetal or blue-black from hatching. Each scale usually
    has a lighter centre, and two rows of tiny white spots may run down the back. The snout is flat and sharp-edged, not
    upturned, and is often yellowish. The belly is generally white but can be dark. Bibron's Stiletto Snake shares its
    size, shine and spine-tipped tail, and the two cannot be told apart reliably at a glance.
  habitat: >-
    Moist savanna and coastal bush from Zululand and Eswatini through the Lowveld and Limpopo to most of Zimbabwe and
    Mozambique.
  behaviour: >-
    It is found under rocks, in rotten wood and among garden litter, and moves about above ground on nights following
    thunderstorms. When disturbed it tends to lie limp or hide its head.
  diet: Gecko eggs are the mainstay, with an occasional hatchling lizard or flying termite.
  reproduction: Two to four surprisingly long eggs are laid in summer, producing young of about 14 cm.
  venom: >-
    It is non-venomous. A painful prick from a snake of this description points to a stiletto snake, and needs hospital
    care.
range:
  - [[26.2, -17.6], [26.2, -18.9], [27.6, -20.3], [29.0, -21.7], [27.7, -23.2], [27.8, -24.4], [29.7, -24.8], [30.5, -26.1],
    [31.1, -27.2], [31.0, -29.4], [31.7, -29.7], [33.1, -28.5], [33.7, -25.8], [36.0, -24.7], [36.0, -21.0], [37.0, -18.6],
    [34.0, -15.3], [29.6, -15.0]]
illustration:
  build: burrower
  description: A small, glossy, blue-black snake with pale-centred scales, paired white dots and a flat, yellowish snout.
  color: '#363438'
  belly: '#e4e0d4'
  pose: serpentine
  body: { slenderness: 26, tail: 0.12 }
  head: { shape: shovel, snoutTilt: 0, eyeSize: 1.1 }
  scales: { rows: 15, gloss: 0.8, iridescence: 0.15 }
  layers:
    - { type: scaleMarks, color: '#868a94', part: center, size: 0.26, opacity: 0.6, head: false }
    - { type: blotches, color: '#e8e2d2', count: 34, at: 0.2, width: 0.09, length: 0.17, along: [0.03, 0.9], irregularity: 0.1 }
  headMarks:
    - { type: cap, color: '#c8ac5c', x: [0, 0.15], y: [0, 1], blur: 0.2 }
  images:
    - { view: body, caption: 'Dark and glossy, sometimes with paired white dots. A stiletto snake looks similar.' }
    - { view: head, caption: 'The flat, sharp-edged snout is often tipped with yellow.' }
    - { view: scales, caption: 'Each dark scale has a lighter centre. The belly is generally white.' }
