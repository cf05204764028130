commonName: Viperine Bark Snake
altNames: [Western Bark Snake, Viperine Rock Snake]
scientificName: Hemirhagerrhis viperina
synonyms: [Hemirhagerrhis nototaenia viperina]
family: Psammophiidae
taxonKey: null
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: >-
  Adder-like in pattern only: it has a weak venom, and no harmful bite has been reported.
keyFeatures:
  - Dark triangles or a zigzag along a grey-brown back
  - Small and slender, with a flat head
  - Clings to rock faces by day
lengthMinCm: null
lengthAvgCm: 30
lengthMaxCm: 38
headShapes: [slightly_distinct, blunt_rounded]
scaleTypes: [smooth]
habitats: [rocky, savanna, arid_desert]
colors: [grey, brown, black, red_orange, cream]
patterns: [chevron, blotched, spotted, banded]
behaviors: [climbs]
activityTimes: [day]
encounterFrequency: rare
sections:
  identification: >-
    A little grey to reddish-brown snake with blackish, often triangular blotches on each side of the spine. They meet
    or alternate to form a broken zigzag. The Eastern Bark Snake has a continuous dark band there, and a longer tail.
    The head is flat and dark-marked, the underside mottled, and the scales smooth. No distinct juvenile colouring has
    been reported.
  habitat: >-
    Boulder-strewn hills and outcrops in the dry savanna of central and north-western Namibia, from south of Windhoek to
    the Kunene and on into Angola.
  behaviour: >-
    Despite its name it is more at home on stone than on bark. It scales steep rock with ease during daylight and
    withdraws into thin cracks. Beyond this its habits are little known.
  diet: >-
    Lizards, probably mostly the small geckos that share its rocks.
  reproduction: >-
    It reproduces by laying eggs, but clutch details are lacking.
  venom: >-
    The small grooved teeth at the rear of the mouth subdue lizards, and the venom has not been studied closely. The
    Horned Adder, a much stouter snake with a wide head, is similarly blotched and is dangerous.
range:
  - [[12.6, -16.8], [13.6, -16.8], [14.6, -18.3], [15.8, -18.8], [16.8, -20.3], [18.4, -21.3], [19.2, -22.4],
     [18.6, -23.4], [16.2, -23.4], [15.1, -22.2], [14.5, -20.6], [14.2, -19.1], [13.0, -17.9]]
illustration:
  build: whip
  pose: meander
  seed: 2
  description: A small, grey-brown snake with blackish triangles that form a broken zigzag down its back.
  color: '#a8927a'
  belly: '#c8bca8'
  body: { slenderness: 38, tail: 0.19, neckRadius: 0.64 }
  head: { shape: colubrid, height: 0.82, width: 1.1, eyeSize: 1.1, iris: '#a47c48' }
  scales: { rows: 17, gloss: 0.15 }
  layers:
    - { type: wash, color: '#b09070', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.5 }
    - { type: stipple, color: '#584838', density: 0.22, across: [0, 1.3], opacity: 0.7 }
    - { type: blotches, color: '#30261f', count: 36, at: 0.22, width: 0.46, length: 0.74, stagger: 0.4, shape: invertedTriangle }
    - { type: blotches, color: '#64523f', count: 42, at: 0.7, width: 0.16, length: 0.35, offset: 0.5, opacity: 0.8 }
    - { type: mottle, color: '#7c6e60', across: [1, 1.3], density: 0.45, size: 0.25 }
  headMarks:
    - { type: line, color: '#3c2e24', points: [[0.08, 0.6], [0.35, 0.62], [0.65, 0.68], [1, 0.85]], width: 0.06, blur: 0.05 }
    - { type: line, color: '#3c2e24', points: [[0.42, 0], [0.7, 0.22], [1.08, 0.4]], width: 0.08 }
    - { type: spot, color: '#3c2e24', at: [0.24, 0.18], size: 0.07 }
    - { type: sutures, color: '#64523f', opacity: 0.7 }
  images:
    - { view: body, caption: 'Blackish triangles meet or alternate along the back in a broken zigzag.' }
    - { view: head, caption: 'A flat head with dark marks on the crown and through the eye.' }
    - { view: scales, caption: 'Separate dark triangles flank the spine, and the underside is mottled.' }
