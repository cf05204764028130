commonName: Natal Black Snake
altNames: [KwaZulu-Natal Black Snake, Natalse swartslang]
scientificName: Macrelaps microlepidotus
synonyms: []
family: Atractaspididae
taxonKey: '116531'
inReducedEdition: false
dangerLevel: dangerous
venomType: cytotoxic
dangerSummary: >-
  Slow to bite, but its little-known venom has reportedly made people collapse; a bite needs a hospital, and no
  antivenom is known to cover it.
keyFeatures:
  - Jet black all over, with a smooth sheen
  - Thick body and short tail
  - Blunt head with small eyes, hardly wider than the neck
  - Slow mover in damp forest and leafy gardens
lengthMinCm: 20
lengthAvgCm: 60
lengthMaxCm: 120
headShapes: [indistinct, blunt_rounded, slightly_distinct]
scaleTypes: [smooth, glossy_overlapping]
habitats: [forest, coastal, grassland, savanna, wetland_aquatic, urban]
colors: [black, grey]
patterns: [plain]
behaviors: [burrows, swims]
activityTimes: [day, night]
encounterFrequency: uncommon
sections:
  identification: >-
    A solid, heavy-looking burrower that is pitch black on the back and black or dark grey underneath. Hatchlings are
    equally dark. In the days before it sheds, the skin dulls to a leaden or silvery grey. The head is blunt and barely
    set off from the body, the eyes are small, and the tail is short. Its smooth scales number 23–27 rows at midbody.
    Most are well under a metre long, though the largest reach 1.2 m.


    It lacks the violet shine of the purple-glossed snakes, but that is too slight a difference to rely on. A young one
    is very hard to tell from a stiletto snake. Both are dangerous, so stand back from any plain black snake.
  habitat: >-
    Found only in South Africa, along the moist eastern seaboard from the Amathole Mountains and East London through the
    Wild Coast to northern KwaZulu-Natal, and inland to the Midlands. It favours deep leaf litter and damp soil in
    forest and along streams, and lives in well-planted gardens around Durban and Pietermaritzburg.
  behaviour: >-
    It pushes through loose humus and rests under rotting logs, stones and compost. Warm, damp nights and overcast days
    are when it moves in the open, and it can swim. Its unhurried, placid manner tempts people to pick it up, and that
    is when the rare bites happen. Gardeners should look before reaching into piled leaves.
  diet: >-
    Frogs, especially rain frogs, are a favourite. It also catches legless lizards, other snakes and small rodents,
    seizing them and holding on while the venom works.
  reproduction: >-
    Females generally lay 3–10 eggs in summer, although as many as 19 have been reported. The young are 20–29 cm long at
    hatching.
  venom: >-
    Large grooved fangs sit towards the back of the upper jaw. Very few bites are documented and the way the venom acts
    is poorly understood. Pain and swelling may follow, and older reports describe victims losing consciousness for a
    short time. No antivenom is known to cover it. Anyone who is bitten needs a hospital, even if they feel well, and
    should not drive themselves.
range:
  - [[31.5, -26.9], [33.3, -26.8], [32.9, -28.5], [31.7, -29.8], [30.7, -31.2], [29.4, -32.4], [28.1, -33.5],
     [27.1, -33.4], [25.5, -33.0], [25.5, -32.0], [27.3, -31.9], [28.2, -31.2], [29.0, -30.4], [29.5, -29.3],
     [30.1, -28.4], [30.8, -27.7]]
illustration:
  build: stout
  description: A thick, heavy, jet-black snake with a blunt head, small eyes and a short tail.
  color: '#2b2b2d'
  belly: '#48494b'
  pose: spiral
  seed: 4
  body: { slenderness: 25, tail: 0.1, neckRadius: 0.8 }
  head: { shape: small, iris: '#3e3632', width: 1.05, height: 0.98, eyeSize: 0.68 }
  scales: { rows: 25, gloss: 0.72 }
  layers:
    - { type: wash, color: '#1e1e1f', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
    - { type: scaleMarks, color: '#5a5c60', part: edge, size: 0.1, opacity: 0.4 }
  headMarks:
    - { type: sutures, color: '#64666a', x: [0, 0.9], y: [0, 1.5], size: 0.14, opacity: 0.35 }
  images:
    - { view: body, caption: 'Thick-bodied and jet black, with a short tail. Stand back from any plain black snake.' }
    - { view: head, caption: 'A blunt, heavy head with a small eye, barely set off from the body.' }
    - { view: scales, caption: 'Smooth, pitch-black scales with no violet shine, over a dark grey belly.' }
