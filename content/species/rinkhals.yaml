commonName: Rinkhals
altNames: [Ring-necked Spitting Cobra, Ringhals, Phemphetfwane]
scientificName: Hemachatus haemachatus
synonyms: [Hemachatus nyangensis, Hemachatus haemachates]
family: Elapidae
taxonKey: '30652'
inReducedEdition: true
dangerLevel: dangerous
venomType: mixed
dangerSummary: >-
  Sprays venom that can damage the eyes, and its bite causes swelling and can affect breathing; both need urgent medical
  care.
keyFeatures:
  - Rears with a broad hood, showing white bars on a dark throat
  - Dull, keeled scales, unlike a true cobra's
  - Plain black or brown, or banded with yellow or orange
  - May lie upside down as if dead, and still bite
lengthMinCm: 16
lengthAvgCm: 100
lengthMaxCm: 150
headShapes: [slightly_distinct, indistinct, blunt_rounded, pointed_snout]
scaleTypes: [keeled, rough]
habitats: [grassland, wetland_aquatic, fynbos, urban, rocky, coastal, savanna]
colors: [black, brown, grey, olive, yellow, cream, red_orange]
patterns: [plain, banded, speckled, spotted, blotched]
behaviors: [spreads_hood, inflates_neck, spits, hisses, plays_dead, swims, climbs]
activityTimes: [day, night]
encounterFrequency: common
sections:
  identification: >-
    A stocky, cobra-like snake with one to three white or cream bars across a dark throat. On the Highveld it is mostly
    plain or speckled grey, olive, brown or black. In the Cape and KwaZulu-Natal it is often banded in black and yellow,
    orange or cream. Newborns have the throat bars and are frequently banded; those in Gauteng tend to be greyish with a
    black head. Keeled scales, in 17–19 rows, give it a matt finish.


    The small, banded form from Zimbabwe was named *Hemachatus nyangensis* in 2023. It has not been seen since the 1980s
    and may be extinct.
  habitat: >-
    Grassland, vlei margins and fynbos from the south-western Cape through the Eastern Cape, Lesotho, the Free State and
    KwaZulu-Natal to Gauteng, Mpumalanga and western Eswatini, with the Zimbabwean outpost at Nyanga. It is common on
    smallholdings around Johannesburg.
  behaviour: >-
    Mainly a daytime snake, it also hunts on hot nights. If it cannot escape it stands tall, hoods and throws itself
    forward, flinging venom two or three metres. It may then twist onto its back with its mouth open. Never touch one
    that looks dead.
  diet: >-
    Toads are preferred, but rodents, lizards, snakes, birds and eggs all feature.
  reproduction: >-
    It differs from true cobras in giving birth. There are usually 20–30 young, and up to 63, each 16–22 cm long, in
    late summer.
  venom: >-
    Venom in the eyes burns fiercely and can injure the cornea, so it needs immediate first aid and a doctor. Bites are
    uncommon and seldom fatal. They produce painful swelling and bruising, sometimes with dizziness and laboured
    breathing, and always require a hospital. Polyvalent antivenom covers the Rinkhals, although this has not been
    confirmed for the Nyanga form.
range:
  - [[18.2, -31.3], [19.6, -31.2], [21.5, -31.3], [24.0, -30.8], [25.1, -29.9], [24.7, -28.6], [24.7, -26.8],
     [25.8, -25.5], [26.6, -24.3], [28.6, -23.3], [30.2, -23.1], [31.2, -24.2], [31.4, -25.7], [31.9, -26.7],
     [32.1, -27.9], [32.0, -29.2], [31.4, -30.3], [30.0, -31.9], [28.1, -33.5], [25.9, -34.5], [22.5, -34.6],
     [20.0, -35.3], [18.0, -34.7], [17.6, -33.2], [18.1, -32.3]]
  - [[32.3, -17.9], [32.8, -17.45], [33.35, -17.7], [33.4, -18.4], [33.2, -19.0], [32.7, -19.1], [32.3, -18.6]]
illustration:
  build: cobra
  pose: spiral
  description: A stout, dull, keeled snake banded in black and yellowish tan, with pale bars across its dark throat.
  color: '#2b2623'
  belly: '#322e2b'
  body: { slenderness: 26, hood: 3 }
  head: { iris: '#241c16', size: 0.96, eyeSize: 1.08 }
  scales: { rows: 19, keel: 0.9, gloss: 0.25 }
  layers:
    - { type: bands, color: '#cc9f52', count: 42, width: 0.42, along: [0.02, 1], across: [0, 0.95], irregularity: 0.55 }
    - { type: speckles, color: '#26221f', density: 0.12 }
  headMarks:
    - { type: cap, color: '#3d352e', x: [0, 0.9], y: [0, 1], blur: 0.5 }
    - { type: throat, color: '#24201e', x: [0.9, 5] }
    - { type: throat, color: '#e6dfcc', x: [2.5, 2.95] }
    - { type: throat, color: '#e6dfcc', x: [3.6, 3.95] }
  forms:
    black:
      description: A stout, dull, keeled, sooty-black snake with pale bars across its throat.
      color: '#35302c'
      pose: pile
      layers: [{ type: speckles, color: '#5a5044', density: 0.18 }]
    speckled:
      description: A stout, dull, olive-brown snake with dark speckles and a blackish head.
      color: '#756850'
      pose: meander
      layers:
        - { type: speckles, color: '#302a24', density: 0.3 }
        - { type: speckles, color: '#9c8e70', density: 0.12, head: false }
  images:
    - { view: hood, form: black, caption: 'White bars across a dark throat mark the Rinkhals. It can spit from this pose.' }
    - { view: body, caption: 'The banded form is black with yellow or orange bands, and its scales are dull.' }
    - { view: body, form: black, caption: 'Highveld snakes are often plain, sooty black or dark brown.' }
    - { view: hood, caption: 'The banded form shows the same white throat bars when it rears.' }
    - { view: body, form: speckled, caption: 'Others are speckled olive or grey-brown, with a darker head.' }
    - { view: head, caption: 'A short, dark head with a fairly large eye.' }
    - { view: scales, caption: 'The scales are keeled, unlike those of true cobras. The belly is dark.' }
