commonName: Jacobsen's Thread Snake
altNames: [Jacobsen's Worm Snake]
scientificName: Leptotyphlops jacobseni
synonyms: []
family: Leptotyphlopidae
taxonKey: null
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  A minute, non-venomous snake; never pick one up on trust, because young stiletto snakes are also small and black.
keyFeatures:
  - Minute, wire-thin blackish body
  - Glossy, with both ends rounded
  - Found in high-lying grassland
lengthMinCm: null
lengthAvgCm: 14
lengthMaxCm: 21
headShapes: [indistinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping, granular]
habitats: [grassland, rocky]
colors: [black, brown, grey]
patterns: [plain]
behaviors: [burrows]
activityTimes: [day, night]
encounterFrequency: uncommon
sections:
  identification: >-
    Until the end of the twentieth century this upland snake was counted as a northern population of the Black Thread
    Snake, and the two look the same in life. It is blackish-brown to black, unmarked and highly polished, with
    vestigial eyes and 14 scale rows. Juveniles differ only in size, so far as anyone knows. The name honours the South
    African herpetologist Niels Jacobsen.
  habitat: >-
    Confined to South Africa, in cool, high grassland in Mpumalanga and adjacent parts of Limpopo and Gauteng.
  behaviour: >-
    Specimens have come from under stones and from old termite mounds. Beyond that, its way of life is unstudied.
  diet: >-
    Not recorded. Other thread snakes feed inside the nests of ants and termites, and this one is expected to do the
    same.
  reproduction: >-
    Its eggs and hatchlings have yet to be described.
  venom: >-
    Venom is absent, and the mouth is too small to take hold of skin. Where its grassland meets the bushveld, Bibron's
    Stiletto Snake occurs too, and a painful bite there needs a hospital.
range:
  - [[29.6, -24.0], [30.3, -24.0], [30.9, -24.7], [31.3, -25.4], [31.2, -25.9], [30.3, -26.4], [28.8, -26.4],
     [28.2, -25.8], [28.3, -25.2], [29.1, -24.7]]
illustration:
  build: thread
  description: A minute, wire-thin, blackish-brown snake with a high polish and rounded ends.
  color: '#3b302a'
  belly: '#4a3e36'
  pose: meander
  seed: 33
  body: { slenderness: 60, tail: 0.07, tailTip: blunt }
  head: { eyeSize: 0.9 }
  layers:
    - { type: wash, color: '#29221f', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.5 }
    - { type: scaleMarks, color: '#70625a', part: edge, size: 0.13, opacity: 0.5 }
  headMarks:
    - { type: spot, color: '#80705f', at: [0.35, 0.62], size: 0.12, blur: 1, opacity: 0.6 }
  images:
    - { view: body, caption: 'Wire-thin, blackish brown and unmarked, with both ends rounded.' }
    - { view: head, caption: 'Only a trace of an eye shows through the polished head shields.' }
    - { view: scales, caption: 'Highly polished scales, with no markings on the back or belly.' }
