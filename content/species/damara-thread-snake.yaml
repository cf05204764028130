commonName: Damara Thread Snake
altNames: [Damara Worm Snake]
scientificName: Namibiana labialis
synonyms: [Leptotyphlops labialis, Glauconia labialis]
family: Leptotyphlopidae
taxonKey: '32491'
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  Not venomous; a darker, thicker burrower in the same area could be a stiletto snake, which is dangerous.
keyFeatures:
  - Very thin, grey-brown body, paler underneath
  - Light scale edges form a faint mesh
  - Blunt head with dot-like eyes
lengthMinCm: null
lengthAvgCm: 17
lengthMaxCm: 30
headShapes: [indistinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping, granular]
habitats: [savanna, arid_desert, rocky]
colors: [grey, brown, cream, pink]
patterns: [plain, speckled]
behaviors: [burrows]
activityTimes: [day, night]
encounterFrequency: rare
sections:
  identification: >-
    This Namibian species is two-toned, grey-brown on top and lighter below, with pale scale margins that draw a faint
    mesh over the back. It can grow fairly long for a thread snake while staying as thin as twine, with 14 scale rows.
    Only the arrangement of the shields on the lip and crown reliably distinguishes it from the Western Thread Snake.
    Nothing distinctive is known about the juveniles.
  habitat: >-
    Arid savanna and the rocky desert margin of north-western Namibia, from Damaraland through the Kaokoveld into
    southern Angola, and east towards the Otavi district.
  behaviour: >-
    It passes the long dry season out of reach in the ground. The occasional sighting is made under a stone or in the
    open after rain.
  diet: >-
    Its diet is undocumented, with ant brood and termites the most reasonable guess.
  reproduction: >-
    Unstudied. All thread snakes whose breeding is known lay a few eggs.
  venom: >-
    It cannot envenom anyone. Two kinds of stiletto snake live in northern Namibia, though, so a small snake on the
    ground at night is one to walk around.
range:
  - [[11.5, -16.8], [14.0, -16.9], [16.3, -17.5], [18.3, -18.7], [18.4, -20.2], [17.3, -20.9], [16.4, -21.4],
     [16.3, -23.3], [15.2, -23.4], [14.5, -22.5], [13.6, -21.1], [12.6, -19.2], [11.6, -17.9]]
illustration:
  build: thread
  description: A very thin snake, grey-brown above and paler below, with a faint mesh of light scale edges.
  color: '#7d6e5e'
  belly: '#cdbfa8'
  pose: meander
  seed: 31
  body: { slenderness: 76, tail: 0.065 }
  head: { eyeSize: 0.9 }
  layers:
    - { type: wash, color: '#605448', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.5 }
    - { type: scaleMarks, color: '#c8bca6', part: edge, size: 0.16, opacity: 0.6 }
  headMarks:
    - { type: spot, color: '#b0a28c', at: [0.35, 0.62], size: 0.12, blur: 1, opacity: 0.6 }
  images:
    - { view: body, caption: 'As thin as twine, and grey-brown instead of black.' }
    - { view: head, caption: 'A blunt head, darker above than below, with a dot for an eye.' }
    - { view: scales, caption: 'Pale margins draw a faint mesh over the back. The underside is lighter.' }
