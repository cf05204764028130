commonName: Black-necked Spitting Cobra
altNames: [Swartkeelspoegkobra]
scientificName: Naja nigricollis
synonyms: [Naja nigricollis nigricollis, Naja nigricollis crawshayi]
family: Elapidae
taxonKey: '30476'
inReducedEdition: false
dangerLevel: dangerous
venomType: cytotoxic
dangerSummary: >-
  Its spray can cause blindness and its bite deep, sometimes fatal tissue damage; get to a hospital without delay.
keyFeatures:
  - One broad black band across the throat
  - Plain dark grey, olive-brown or black body
  - Spreads a hood and spits
lengthMinCm: 30
lengthAvgCm: 130
lengthMaxCm: 240
headShapes: [slightly_distinct, blunt_rounded, indistinct]
scaleTypes: [smooth, glossy_overlapping]
habitats: [savanna, grassland, wetland_aquatic, forest, urban]
colors: [black, grey, olive, brown, yellow, pink, cream, red_orange]
patterns: [plain, banded]
behaviors: [spreads_hood, inflates_neck, spits, hisses, climbs, swims]
activityTimes: [day, night]
encounterFrequency: uncommon
sections:
  identification: >-
    Seen from the front, the raised neck carries a single deep band of black, where a Mozambique Spitting Cobra has
    several broken bars. The back is unpatterned olive-brown, slate or black. Below the band the belly may be yellowish,
    reddish, grey or mostly dark. Juveniles are a paler grey or olive, against which the black head and neck stand out.
    The head is broad with a rounded snout, and the scales are smooth. Southern African adults are generally 1–1.5 m and
    rarely 2 m, though it grows longer elsewhere.
  habitat: >-
    This is a savanna cobra of tropical Africa that only just enters the region, in the Kavango and Zambezi areas of
    north-eastern Namibia. It may also occur along the Botswana and Zimbabwe side of the border rivers. Floodplain
    edges, woodland and villages all suit it.
  behaviour: >-
    Large ones are mainly nocturnal, resting in termite mounds, hollow trunks or burrows and coming out to bask; small
    ones forage in daylight too. It is a capable climber and goes into marshes. When challenged it hoods and ejects
    venom over several metres, and can do so many times in succession.
  diet: >-
    An opportunist that eats frogs, lizards, snakes, rodents, birds, eggs and sometimes fish.
  reproduction: >-
    The usual clutch is 10–15 eggs, with a maximum of 22. New hatchlings are around 35 cm in length.
  venom: >-
    A bite leads to severe pain, extensive swelling and blistering, and then to wounds that may need skin grafts.
    Bleeding can occur. The South African polyvalent antivenom is not made with this venom, and its cover has not been
    confirmed, so tell the hospital where the bite happened. If spray reaches the eyes, give first aid at once and have
    them examined, since an untreated cornea can scar.
range:
  - [[16.9, -17.0], [19.0, -17.1], [21.5, -17.4], [24.3, -17.0], [26.4, -17.4], [27.6, -16.6], [28.7, -15.6],
     [30.3, -15.2], [30.4, -15.9], [29.3, -16.4], [28.2, -17.2], [27.0, -18.3], [25.2, -18.45], [23.0, -18.6],
     [21.0, -18.6], [19.2, -18.45], [17.2, -17.95]]
illustration:
  build: cobra
  pose: figureEight
  description: A plain, dark olive-grey cobra with one broad black band across its throat.
  color: '#686250'
  belly: '#c2ab84'
  body: { slenderness: 31, hood: 2.6 }
  head: { iris: '#241c16', width: 1.06 }
  scales: { gloss: 0.5 }
  layers:
    - { type: wash, color: '#4c493e', across: [0, 0.35], fadeAcross: 0.5, opacity: 0.7 }
    - { type: speckles, color: '#625c4c', density: 0.12, opacity: 0.6, head: false }
    - { type: mottle, color: '#57534c', along: [0.25, 1], fadeAlong: 0.15, across: [1, 1.3], density: 0.55, size: 0.35, opacity: 0.55 }
  headMarks:
    - { type: cap, color: '#2f2c29', x: [0, 3.6], y: [0, 0.95], blur: 0.5, opacity: 0.8 }
    - { type: throat, color: '#211e1d', x: [1.6, 4.1], y: [0.8, 1.5] }
  forms:
    young:
      description: A pale olive-grey young cobra with a black head and neck.
      color: '#8a8872'
      pose: meander
      layers:
        - { type: wash, color: '#74735f', across: [0, 0.35], fadeAcross: 0.5, opacity: 0.6 }
      headMarks:
        - { type: cap, color: '#24211f', x: [0, 3.6], y: [0, 1.5], blur: 0.3 }
  images:
    - { view: hood, caption: 'One deep black band covers the throat, with no broken bars below it.' }
    - { view: body, caption: 'Unpatterned olive-brown, slate or black, and darkest on the neck.' }
    - { view: body, form: young, caption: 'Juveniles are paler, so the black head and neck stand out.' }
    - { view: head, caption: 'A broad, dark head with a rounded snout.' }
    - { view: scales, caption: 'Smooth, dark scales. The belly may be yellowish, clouded with grey.' }
