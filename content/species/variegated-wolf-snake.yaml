commonName: Variegated Wolf Snake
altNames: [Bont wolfslang]
scientificName: Lycophidion variegatum
synonyms: []
family: Lamprophiidae
taxonKey: '29515'
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  Its bite is harmless, as it has no venom, but take care not to confuse it with a stiletto snake.
keyFeatures:
  - Dark body mottled all over with white
  - Slender, with a flat head
  - Found on stony ground at night
lengthMinCm: null
lengthAvgCm: 28
lengthMaxCm: 43
headShapes: [indistinct, slightly_distinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping]
habitats: [rocky, savanna, grassland]
colors: [black, brown, grey, cream]
patterns: [speckled, blotched, plain]
behaviors: []
activityTimes: [night]
encounterFrequency: rare
sections:
  identification: >-
    Black or dark brown, with irregular white flecks on each scale that combine into a marbled, salt-and-pepper pattern,
    heavier in some snakes than in others. The belly is dark, whereas that of the Cape Wolf Snake is usually mostly
    white, and the build is a little slimmer. Juveniles are mottled as well. The flat head bears small eyes, and the
    smooth scales run in 17 rows at midbody.
  habitat: >-
    Rocky hillsides in savanna and grassland, patchily from northern KwaZulu-Natal and Eswatini through Mpumalanga and
    Limpopo to Zimbabwe and the eastern edge of Botswana.
  behaviour: >-
    It is uncovered now and then beneath stones, logs or dead aloes, and ventures out only at night. Slow and
    mild-tempered, it depends on staying hidden.
  diet: >-
    Skinks and geckos, probably caught as they sleep in crevices.
  reproduction: >-
    Clutches are very small, at two or three eggs.
  venom: >-
    Venom is absent. Lightly marked individuals look plain black from a few metres off, just like Bibron's Stiletto
    Snake, and should be given the same room.
range:
  - [[28.2, -16.5], [29.3, -16.6], [29.4, -19.2], [28.7, -20.4], [27.7, -20.1], [26.2, -19.1], [26.2, -18.0],
     [27.4, -17.4]]
  - [[32.2, -17.6], [33.3, -17.6], [33.0, -19.4], [32.8, -20.8], [32.1, -21.4], [31.6, -20.6], [32.2, -19.4]]
  - [[29.2, -21.6], [30.3, -21.6], [31.0, -22.8], [32.1, -23.6], [32.4, -25.8], [32.3, -27.4], [31.6, -28.0],
     [30.7, -27.6], [31.1, -26.2], [30.6, -25.4], [28.7, -25.3], [27.7, -24.2], [27.9, -23.2], [28.9, -22.6]]
illustration:
  build: moderate
  pose: serpentine
  seed: 3
  description: A slim, black snake, marbled all over with white flecks, with a flat head.
  color: '#282424'
  belly: '#363030'
  body: { slenderness: 34, neckRadius: 0.76, tail: 0.12 }
  head: { shape: wolf, iris: '#564a40' }
  scales: { rows: 17, gloss: 0.65 }
  layers:
    - { type: stipple, color: '#e4e0d6', density: 0.25 }
    - { type: scaleMarks, color: '#e8e4da', part: tip, size: 0.32, density: 0.65, head: false }
    - { type: scaleMarks, color: '#e8e4da', part: edge, size: 0.16, density: 0.25, head: false }
    - { type: mottle, color: '#262222', density: 0.35, size: 0.5, opacity: 0.85, head: false }
  headMarks:
    - { type: sutures, color: '#d8d2c8', size: 0.2, opacity: 0.7 }
  images:
    - { view: body, caption: 'Irregular white flecks give the black body a salt-and-pepper pattern.' }
    - { view: head, caption: 'The flat, dark head is flecked with white and has a small eye.' }
    - { view: scales, caption: 'White flecks combine into marbling. The belly is dark, unlike most Cape Wolf Snakes.' }
