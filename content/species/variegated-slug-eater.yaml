commonName: Variegated Slug-eater
altNames: [Spotted Slug-eater]
scientificName: Duberria variegata
synonyms: []
family: Pseudoxyrhophiidae
taxonKey: null
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: Does not defend itself by biting, and has no venom.
keyFeatures:
  - Short, plump body with a very small head
  - Brown, with rows of dark spots or heavy mottling
  - Pale belly with a dark, net-like pattern
lengthMinCm: 9
lengthAvgCm: 27
lengthMaxCm: 40
headShapes: [indistinct, blunt_rounded, pointed_snout]
scaleTypes: [smooth, glossy_overlapping]
habitats: [coastal, forest, grassland, savanna]
colors: [brown, red_orange, olive, grey, black, cream, yellow]
patterns: [spotted, blotched, speckled, plain]
behaviors: [burrows]
activityTimes: [day, night]
encounterFrequency: rare
sections:
  identification: >-
    This dumpy snake has a more prominent snout and a busier pattern than the Common Slug-eater. It is reddish, olive or
    dark brown, with three rows of blackish spots that in some individuals dissolve into pale and dark mottling. The
    yellowish underside is marbled with black. The young are similar, and females outgrow males. A baby night adder is
    also small and blotched, but has a wider head bearing a V.
  habitat: >-
    Dune forest, thicket and grassy clearings on the sandy coastal plain, from around St Lucia in KwaZulu-Natal to
    Inhambane in Mozambique.
  behaviour: >-
    It noses through leaf mould and loose sand and is seldom exposed, though it may cross a track by day or night in wet
    weather. It is less inclined than its relative to curl into a spiral.
  diet: Snails and slugs of the forest floor are all that it eats.
  reproduction: The mother carries 7–20 young to term, and they are 9–10 cm at birth.
  venom: None; its teeth are suited only to gripping soft molluscs.
range:
  - [[32.0, -28.6], [32.0, -27.0], [31.9, -25.7], [32.7, -24.7], [34.0, -24.1], [35.2, -23.6], [35.9, -23.8], [35.6, -24.9],
    [33.6, -25.7], [33.3, -27.2], [32.7, -28.8]]
illustration:
  build: stout
  description: A short, plump brown snake with three rows of blackish spots, pale mottling and a very small head.
  color: '#8c6a48'
  belly: '#dccc98'
  pose: hairpin
  body: { slenderness: 19, tail: 0.12, neckRadius: 0.66 }
  head: { shape: small, size: 0.95, snoutTilt: 0.2, iris: '#5a3c24' }
  scales: { rows: 15, gloss: 0.6 }
  layers:
    - { type: speckles, color: '#c0a67c', density: 0.22, opacity: 0.85 }
    - { type: blotches, color: '#30241c', count: 30, width: 0.26, length: 0.5, irregularity: 0.6 }
    - { type: blotches, color: '#30241c', count: 30, at: 0.52, width: 0.24, length: 0.48, offset: 0.5, irregularity: 0.6 }
    - { type: mottle, color: '#2c2620', across: [0.88, 1.3], density: 0.42, size: 0.22, head: false }
  headMarks:
    - { type: cap, color: '#5c442e', blur: 0.3, opacity: 0.7 }
    - { type: lips, color: '#d4c294', blur: 0.15 }
    - { type: sutures, color: '#30241c', y: [0.78, 0.97], size: 0.12, opacity: 0.6 }
  images:
    - { view: body, caption: 'Short and plump, with three rows of blackish spots among paler mottling.' }
    - { view: head, caption: 'A very small head with a fairly prominent snout, and no V.' }
    - { view: scales, caption: 'The yellowish belly is marbled with black.' }
