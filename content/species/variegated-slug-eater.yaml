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
