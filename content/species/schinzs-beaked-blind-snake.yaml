commonName: Schinz's Beaked Blind Snake
altNames: [Schinz's Blind Snake, Beaked Blind Snake]
scientificName: Rhinotyphlops schinzi
synonyms: [Typhlops schinzi]
family: Typhlopidae
taxonKey: '32727'
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  A small desert burrower with no venom and no means of hurting a person.
keyFeatures:
  - Yellowish or pink with dark blotches or bars
  - Strongly hooked snout
  - Small, shiny, worm-like body
lengthMinCm: null
lengthAvgCm: 18
lengthMaxCm: 30
headShapes: [indistinct, hooked_snout, blunt_rounded, pointed_snout]
scaleTypes: [smooth, glossy_overlapping, granular]
habitats: [arid_desert, savanna, rocky]
colors: [yellow, pink, cream, black, brown]
patterns: [blotched, spotted, banded, speckled]
behaviors: [burrows]
activityTimes: [day, night]
encounterFrequency: rare
sections:
  identification: >-
    Few blind snakes are as prettily marked. The ground colour is yellowish or fleshy pink, overlaid along the back with
    blue-black or reddish-brown blotches that often link up as ragged crossbars. The sides and belly are clear, and
    youngsters are thought to be patterned likewise. In profile the snout is distinctly hooked, with a keen edge.
  habitat: >-
    Semi-desert and arid savanna in the west, from around Calvinia and Namaqualand in the Northern Cape through much of
    Namibia, and into western Botswana.
  behaviour: >-
    The hook probably helps it to break through hard, dry ground. Its appearances above the surface are brief and tend
    to follow the infrequent rains, so little else has been learnt.
  diet: >-
    Small invertebrates of the soil, most likely termites and ant brood.
  reproduction: >-
    Presumed to be an egg-layer, though details are lacking.
  venom: >-
    It has none. A burrower in the same country with a solidly dark back, beaked or not, may be a stiletto snake and
    must be given room.
range:
  - [[14.2, -18.6], [15.3, -18.6], [16.0, -19.8], [17.9, -20.7], [20.0, -21.1], [22.8, -21.1], [22.8, -22.4],
     [22.0, -22.9], [20.4, -23.2], [20.5, -24.9], [21.4, -26.4], [22.3, -28.7], [22.4, -31.8], [18.3, -31.9],
     [17.2, -29.8], [15.7, -27.7], [14.7, -24.6], [15.1, -22.5], [14.2, -20.3]]
illustration:
  build: blind
  description: A small, shiny, yellowish-pink snake with ragged blue-black crossbars and a hooked snout.
  color: '#d9b48c'
  belly: '#e6cdb0'
  pose: hairpin
  seed: 14
  body: { slenderness: 32 }
  head: { shape: beakedBlind, snoutTilt: -1 }
  scales: { rows: 24 }
  layers:
    - { type: wash, color: '#d4a476', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.5 }
    - type: bands
      color: '#38323e'
      count: 30
      width: 0.46
      taper: 0.5
      across: [0, 0.55]
      irregularity: 1
      stagger: 0.2
    - { type: speckles, color: '#5a3c36', density: 0.1, across: [0, 0.5], head: false }
  headMarks:
    - { type: cap, color: '#c89a62', x: [0, 0.2], y: [0, 1.5], blur: 1, opacity: 0.7 }
  images:
    - { view: body, caption: 'Blue-black blotches link into ragged bars across a yellowish-pink back.' }
    - { view: head, caption: 'In profile the snout hooks down to a keen edge.' }
    - { view: scales, caption: 'The dark marks keep to the back, leaving the sides and belly clear.' }
