commonName: Western Thread Snake
altNames: [Western Worm Snake]
scientificName: Namibiana occidentalis
synonyms: [Leptotyphlops occidentalis]
family: Leptotyphlopidae
taxonKey: '32474'
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  A non-venomous desert snake with a mouth too tiny to bite; leave any darker, stouter look-alike well alone.
keyFeatures:
  - Long, thread-like, pale grey-brown or purplish body
  - Finely chequered by light scale edges
  - Rounded head, no wider than the body
lengthMinCm: null
lengthAvgCm: 18
lengthMaxCm: 33
headShapes: [indistinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping, granular]
habitats: [arid_desert, savanna, rocky]
colors: [grey, brown, pink, cream]
patterns: [plain, speckled]
behaviors: [burrows]
activityTimes: [day, night]
encounterFrequency: uncommon
sections:
  identification: >-
    The longest thread snake in the region can exceed 30 cm without becoming any stouter than a shoelace. Its shade
    ranges from light grey-brown to a pinkish purple-brown, and close up the whitish scale borders give it a chequered
    finish. Young ones are similar, only finer still. The eyes are dark pinpoints, and the scales are set in 14 rows.
  habitat: >-
    Follows the dry western side of Namibia from the Kaokoveld to the Orange River, and crosses into the Richtersveld
    and Bushmanland. It occupies stony desert, scrub and arid savanna.
  behaviour: >-
    Cracks in rock and the soil below them keep it from the heat. On mild nights it may be caught in a torch beam,
    gliding over bare ground.
  diet: >-
    Termites are the recorded prey.
  reproduction: >-
    Almost certainly lays eggs, but no nest has been reported.
  venom: >-
    It is free of venom. Where the desert gives way to savanna it overlaps with Bibron's Stiletto Snake, which is
    thicker and much darker and should never be touched.
range:
  - [[12.6, -16.9], [14.6, -17.3], [15.8, -18.3], [15.9, -20.8], [16.5, -21.5], [18.8, -21.7], [18.8, -23.3],
     [17.6, -24.2], [18.8, -25.2], [18.9, -26.8], [20.8, -28.2], [20.8, -29.8], [19.7, -30.3], [17.2, -29.8],
     [15.7, -27.8], [15.5, -25.8], [14.7, -24.2], [14.3, -22.0], [13.2, -19.8], [12.6, -18.5]]
illustration:
  build: thread
  description: A long, thread-like, pale purplish-brown snake, finely chequered by whitish scale edges.
  color: '#927a76'
  belly: '#bca69c'
  pose: figureEight
  seed: 32
  body: { slenderness: 86, tail: 0.06 }
  head: { eyeSize: 0.9 }
  layers:
    - { type: wash, color: '#7a6468', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.5 }
    - { type: scaleMarks, color: '#e0d4c8', part: edge, size: 0.17, opacity: 0.7 }
  headMarks:
    - { type: spot, color: '#bca69c', at: [0.35, 0.62], size: 0.12, blur: 1, opacity: 0.6 }
  images:
    - { view: body, caption: 'Very long for a thread snake, and a pale purplish brown.' }
    - { view: head, caption: 'A dark pinpoint eye on a rounded head no wider than the body.' }
    - { view: scales, caption: 'Whitish borders to the scales give a chequered finish.' }
