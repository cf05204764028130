commonName: Angolan Shovel-snout
altNames: [Angola Shovel-snout]
scientificName: Prosymna angolensis
synonyms: []
family: Prosymnidae
taxonKey: null
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: A tiny eater of reptile eggs that has no venom and cannot hurt a person.
keyFeatures:
  - Small and yellowish brown, with a dark patch on the nape
  - Often paired black spots along the back
  - Flat, wedge-shaped snout
lengthMinCm: null
lengthAvgCm: 23
lengthMaxCm: 36
headShapes: [hooked_snout, indistinct, pointed_snout, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping]
habitats: [savanna]
colors: [yellow, brown, grey, cream, black]
patterns: [spotted, blotched, plain, speckled]
behaviors: [burrows]
activityTimes: [night]
encounterFrequency: rare
sections:
  identification: >-
    A short, cylindrical snake with a sharp-edged snout and a stubby tail ending in a spine. It is pale yellow-brown or
    greyish, with a blackish collar or blotch behind the head and often a bar between the eyes. The back may be nearly
    plain or carry two rows of black spots, which are larger and more joined up in snakes from the Kalahari sands in the
    east. The belly is whitish. No separate juvenile pattern is known. The boldly spotted Kalahari form was named
    *Prosymna lisima* in 2022.
  habitat: >-
    Mopane and other dry woodland on sandy soil across northern Namibia and northern Botswana, just entering western
    Zimbabwe.
  behaviour: >-
    Very few have been found in the region. It lives in the top layer of soil and under fallen wood, and is most likely
    to show itself on a rainy summer night.
  diet: It swallows the soft-shelled eggs of lizards and other reptiles, and apparently nothing else.
  reproduction: The female probably lays three to six eggs, as other shovel-snouts do.
  venom: >-
    It has no venom apparatus, and the spike on its tail is not a sting. Stiletto snakes burrow in the same sands and
    have a spiked tail too. They are dangerous, so the snake is best left lying.
range:
  - [[11.9, -16.8], [12.6, -18.0], [14.5, -19.2], [16.0, -20.0], [18.4, -19.9], [19.8, -19.3], [22.0, -19.9], [25.5, -19.9],
    [27.8, -19.9], [27.9, -18.6], [27.0, -17.4], [24.0, -17.0], [19.0, -16.9]]
illustration:
  build: burrower
  description: A small, yellowish-brown snake with a dark nape patch, small paired black spots and a wedge-shaped snout.
  color: '#c0a26c'
  belly: '#ece6d4'
  pose: hairpin
  body: { slenderness: 25, tail: 0.1 }
  head: { shape: shovel, snoutTilt: 0.1 }
  scales: { rows: 15, gloss: 0.65 }
  layers:
    - { type: wash, color: '#a88852', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
    - { type: scaleMarks, color: '#806640', part: edge, size: 0.15, opacity: 0.35, head: false }
    - { type: blotches, color: '#2c241e', count: 32, at: 0.17, width: 0.17, length: 0.3, along: [0.07, 0.92] }
  headMarks:
    - { type: collar, color: '#3c3026', x: [0.28, 0.38], y: [0, 0.65] }
    - { type: collar, color: '#2c241e', x: [0.95, 1.55], y: [0, 0.68] }
    - { type: lips, color: '#e6dcc0', blur: 0.2 }
  forms:
    kalahari:
      description: A small, yellowish snake with large black spots that join across its back.
      color: '#ccb068'
      pose: wave
      layers:
        - { type: scaleMarks, color: '#806640', part: edge, size: 0.15, opacity: 0.35, head: false }
        - { type: blotches, color: '#2c241e', count: 26, at: 0.17, width: 0.38, length: 0.5, stagger: 0.2, along: [0.06, 0.96], irregularity: 0.5 }
  images:
    - { view: body, caption: 'Yellowish brown, with a dark nape patch and often two rows of black spots.' }
    - { view: head, caption: 'A flat, wedge-shaped snout, with a dark bar between the eyes.' }
    - { view: body, form: kalahari, caption: 'On Kalahari sands the spots are larger and more joined up.' }
    - { view: scales, caption: 'Small, paired spots on smooth scales, and a whitish belly.' }
