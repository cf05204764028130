commonName: Beaked Stiletto Snake
altNames: [Duerden's Stiletto Snake, Beaked Burrowing Asp, Duerden's Burrowing Asp]
scientificName: Atractaspis duerdeni
synonyms: []
family: Atractaspididae
taxonKey: '116502'
inReducedEdition: false
dangerLevel: dangerous
venomType: cytotoxic
dangerSummary: >-
  A sideways stab from one fang can cause severe pain, swelling and tissue damage; it needs a hospital, and no antivenom
  is known to cover it.
keyFeatures:
  - Shiny blackish or grey back above a white belly
  - Hard, beak-like snout on a small head
  - Thickset body with no neck and a very short tail
lengthMinCm: null
lengthAvgCm: 35
lengthMaxCm: 55
headShapes: [indistinct, slightly_distinct, hooked_snout, pointed_snout, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping]
habitats: [savanna, grassland, arid_desert, urban]
colors: [black, brown, grey, cream, pink]
patterns: [plain]
behaviors: [burrows]
activityTimes: [night]
encounterFrequency: rare
sections:
  identification: >-
    Stockier than Bibron's stiletto snake, this species is named for its snout, which juts over the mouth and has a
    sharp, level digging edge. The upper side is unmarked blackish-brown or dark grey. White or pinkish cream covers the
    belly and extends onto the lips and the lowest part of the flanks. Juveniles have the same two-tone colouring. The
    eyes are tiny, the tail ends in a short spine, and there are 21–25 rows of smooth scales at midbody.


    The beak makes it a dangerous double of the harmless beaked blind snakes and shovel-snouts, and of the quill-snouted
    snakes. A digging snout is never proof that a snake can be touched.
  habitat: >-
    Sandy thornveld and bushveld in two widely separated areas. One is in north-central Namibia, from about Windhoek
    northwards. The other takes in south-eastern Botswana and the neighbouring parts of Limpopo, North West and northern
    Gauteng.
  behaviour: >-
    Seldom seen, because it does its travelling below the surface. Summer rain draws it out at night, and it is
    occasionally exposed by digging or when a stone is turned. It does not rear up or give a loud warning. If touched or
    pinned it twists its head and hooks a fang out past the lip, without opening its jaws. No grip prevents this, so
    keep children and pets back and call a trained snake remover if one is indoors.
  diet: >-
    Feeds mainly on lizards and small snakes that it finds in their underground shelters. Frogs and small mammals have
    also been listed as prey.
  reproduction: >-
    It lays eggs, but neither the usual number nor the size of the hatchlings is well documented.
  venom: >-
    Its venom has had little study and should be taken as seriously as that of the better-known stiletto snake. The
    bitten hand or foot is likely to become very painful and swollen, and skin near the wound may blister and die. No
    antivenom is known to cover this species. Every bite needs a hospital, where the pain can be controlled and the
    wound watched.
range:
  - [[17.0, -19.4], [18.4, -19.4], [18.7, -20.5], [18.6, -21.9], [17.9, -22.7], [17.0, -22.9], [16.0, -22.5],
     [15.9, -21.2], [16.4, -20.1]]
  - [[26.0, -21.4], [27.0, -21.4], [28.1, -22.0], [29.5, -22.4], [30.6, -23.0], [30.6, -24.0], [30.0, -25.0],
     [29.1, -25.9], [28.4, -26.5], [27.5, -26.5], [26.5, -25.6], [25.0, -25.1], [24.9, -23.2], [25.4, -22.2]]
illustration:
  build: burrower
  description: >-
    A thickset, shiny, dark grey snake with white lips and belly, a beak-like snout and a very short, spiked tail.
  color: '#e0d4c6'
  belly: '#e6dace'
  pose: hairpin
  seed: 10
  body: { slenderness: 26, tail: 0.045, neckRadius: 0.82 }
  head: { shape: shovel, iris: '#3a302c', width: 0.94, eyeSize: 0.52, snoutTilt: -0.45, height: 1.04 }
  scales: { rows: 23, gloss: 0.9, iridescence: 0.1 }
  layers:
    - { type: wash, color: '#433f40', across: [0, 0.68], fadeAcross: 0.03 }
    - { type: wash, color: '#2e2a2b', across: [0, 0.3], fadeAcross: 0.4, opacity: 0.6 }
    - { type: scaleMarks, color: '#787272', part: edge, size: 0.1, opacity: 0.4, across: [0, 0.66] }
  headMarks:
    - { type: cap, color: '#3b3738', y: [0, 0.87] }
    - { type: cap, color: '#7a6c62', x: [0, 0.11], y: [0, 1], blur: 0.5, opacity: 0.7 }
    - { type: lips, color: '#e0d4c6', x: [0.14, 0.95], y: [0.87, 1] }
  images:
    - { view: body, caption: 'Thickset and dark grey, with no neck and a very short, spiked tail. Keep clear.' }
    - { view: arched, caption: 'An arched neck, with the snout pressed to the ground, is a warning. Keep clear.' }
    - { view: head, caption: 'A hard beak juts over the white lips. A digging snout does not mean harmless.' }
    - { view: scales, caption: 'White covers the belly and the lowest part of the flanks.' }
