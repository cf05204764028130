commonName: Bibron's Stiletto Snake
altNames: [Southern Stiletto Snake, Bibron's Burrowing Asp, Side-stabbing Snake, Mole Viper, Sypikslang]
scientificName: Atractaspis bibronii
synonyms: [Atractaspis bibronii rostrata, Atractaspis rostrata]
family: Atractaspididae
taxonKey: '116496'
inReducedEdition: true
dangerLevel: dangerous
venomType: cytotoxic
dangerSummary: >-
  Looks harmless but stabs sideways if held, causing severe pain and swelling that can cost a finger; there is no
  antivenom and a bite needs a hospital.
keyFeatures:
  - Small, glossy and plain purple-brown to black
  - Small head with tiny eyes and no visible neck
  - Arches its neck with the snout pressed to the ground
  - Very short tail that ends abruptly in a spike
lengthMinCm: 15
lengthAvgCm: 35
lengthMaxCm: 70
headShapes: [indistinct, slightly_distinct, blunt_rounded, pointed_snout]
scaleTypes: [smooth, glossy_overlapping]
habitats: [savanna, grassland, forest, arid_desert, rocky, coastal, urban]
colors: [black, brown, grey, cream]
patterns: [plain]
behaviors: [burrows]
activityTimes: [night]
encounterFrequency: common
sections:
  identification: >-
    Nothing about this snake looks dangerous. It is slim, shiny and usually 30–40 cm long, with a small, flattish head,
    pinhead eyes and a stubby tail tipped with a spike. The back is plain purple-brown, dark grey or black. The belly
    may be just as dark, blotched, or creamy white, with the white sometimes reaching the lips and lower flanks. The
    young resemble the adults, and all turn a cloudy blue-grey before shedding. The smooth scales usually lie in 21–23
    rows at midbody.


    Blind snakes, purple-glossed snakes, wolf snakes and young mole snakes are all confused with it, even by experienced
    people. Leave every small dark snake alone.
  habitat: >-
    Lives in savanna, grassland, coastal bush and semi-desert, under rocks and logs or in old termite mounds. It ranges
    from KwaZulu-Natal, the western Free State and the Northern Cape through Gauteng and the northern provinces to
    Eswatini, Mozambique, Zimbabwe, Botswana and Namibia.
  behaviour: >-
    It stays underground until warm, wet nights bring it up, when it wanders onto stoeps, into houses and into swimming
    pools. A disturbed one jerks about and arches its neck, snout to the ground. Each long fang can swing out of the
    side of the closed mouth and stab backwards, so there is no way to hold this snake without risking a bite. Gripping
    it behind the head puts a finger right against the fang.
  diet: >-
    Hunts down burrows for skinks, worm lizards and other snakes, and also takes frogs, nestling rodents and reptile
    eggs.
  reproduction: >-
    Usually lays 3–7 elongated eggs in summer. Hatchlings measure about 15 cm and are venomous from the start.
  venom: >-
    The venom destroys tissue. Intense pain comes quickly, followed by swelling, tender glands and often blisters, and
    some victims lose a fingertip or a whole finger. Most were bitten while picking up a snake they thought was
    harmless, or treading on one barefoot. A bite always needs a hospital, and could threaten the life of a small child.
    There is no antivenom for it, so doctors treat the pain and the wound.
range:
  - [[11.9, -16.7], [18.0, -16.9], [24.5, -17.0], [27.0, -17.2], [28.5, -15.3], [33.0, -15.1], [35.5, -16.8],
     [36.9, -18.7], [35.4, -20.2], [36.0, -22.2], [35.9, -24.6], [33.4, -25.8], [33.0, -28.3], [31.5, -30.1],
     [29.7, -32.1], [28.9, -31.8], [29.2, -30.0], [28.9, -28.2], [29.3, -27.3], [27.6, -27.6], [26.6, -28.8],
     [26.0, -31.5], [24.5, -31.5], [24.3, -29.5], [22.0, -29.6], [21.7, -28.0], [19.9, -27.1], [19.7, -25.5],
     [17.4, -25.1], [15.2, -23.9], [14.3, -22.3], [13.6, -20.0], [12.2, -18.3]]
  - [[14.9, -25.4], [15.8, -25.5], [16.7, -26.2], [16.6, -27.2], [15.6, -27.6], [14.9, -26.9]]
illustration:
  build: burrower
  description: >-
    A slim, glossy, purple-brown to black snake with no neck, tiny eyes and a short tail that ends in a spike.
  color: '#3a2f2c'
  belly: '#4c4240'
  pose: spiral
  seed: 15
  body: { slenderness: 37, tail: 0.05, neckRadius: 0.87 }
  head: { iris: '#3a302c', height: 0.95, eyeSize: 0.85, snoutTilt: -0.2 }
  scales: { rows: 23, gloss: 0.95, iridescence: 0.15 }
  layers:
    - { type: wash, color: '#282223', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
    - { type: scaleMarks, color: '#6c605e', part: edge, size: 0.1, opacity: 0.4 }
  headMarks:
    - { type: sutures, color: '#70645f', x: [0, 0.9], y: [0, 1.5], size: 0.14, opacity: 0.35 }
  forms:
    pale:
      description: A slim, glossy, grey-black snake with creamy white lips and lower flanks and a spiked tail.
      color: '#dcd4c4'
      belly: '#e0d8c8'
      pose: loop
      seed: 4
      layers:
        - { type: wash, color: '#302d30', across: [0, 0.66], fadeAcross: 0.03 }
        - { type: scaleMarks, color: '#6a666a', part: edge, size: 0.1, opacity: 0.4, across: [0, 0.64] }
      headMarks:
        - { type: cap, color: '#302d30', y: [0, 0.88] }
        - { type: lips, color: '#dcd4c4', y: [0.88, 1] }
  images:
    - { view: body, caption: 'Slim, dark and glossy, with no neck and a stubby, spiked tail. Never pick it up.' }
    - { view: arched, caption: 'When threatened it arches its neck and presses its snout to the ground. Do not touch it.' }
    - { view: head, caption: 'A small, flattish head with a pinhead eye. The fangs stab out sideways.' }
    - { view: body, form: pale, caption: 'Some are grey-black with creamy white reaching the lips and lower flanks.' }
    - { view: headTop, caption: 'The head is no wider than the neck, and there is no safe way to hold it.' }
    - { view: scales, caption: 'Small, smooth, close-fitting scales. The belly may be dark, as here, or white.' }
