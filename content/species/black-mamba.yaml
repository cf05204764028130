commonName: Black Mamba
altNames: [Swartmamba, iMamba, Rovambira, Mokwepa]
scientificName: Dendroaspis polylepis
synonyms: [Dendroaspis polylepis polylepis]
family: Elapidae
taxonKey: '30405'
inReducedEdition: true
dangerLevel: dangerous
venomType: neurotoxic
dangerSummary: >-
  Extremely dangerous: a bite can stop a person's breathing in under an hour and is often fatal without emergency
  treatment.
keyFeatures:
  - Very long and slender; grey or olive-brown, not black
  - Long, narrow, coffin-shaped head
  - Gapes to show an inky black mouth
  - Moves fast with the head held high
lengthMinCm: 30
lengthAvgCm: 250
lengthMaxCm: 425
headShapes: [slightly_distinct, blunt_rounded, indistinct]
scaleTypes: [smooth, glossy_overlapping]
habitats: [savanna, rocky, forest, coastal, grassland, urban, arid_desert]
colors: [grey, olive, brown, black, cream, green]
patterns: [plain, banded, speckled, blotched]
behaviors: [climbs, spreads_hood, hisses, inflates_neck, swims]
activityTimes: [day, night]
encounterFrequency: common
sections:
  identification: >-
    Africa's longest venomous snake is named for the black lining of its mouth. The body is gunmetal grey, olive or
    khaki brown, only rarely near black, and often darkens towards the tail, where there may be mottling or faint
    slanting bars. The belly is pale grey or greenish white.


    The head is long and straight-sided, with a mouth line that seems to smile. Juveniles are lighter, grey to greenish
    olive, and very thin. Scales are smooth, in 23–25 rows. Adults are commonly 2.4–2.8 m; lengths above 4 m come from
    old records.
  habitat: >-
    Bushveld, wooded valleys and granite koppies from Pondoland and KwaZulu-Natal, including Durban's suburbs, north
    through Eswatini, the Lowveld and Limpopo to Mozambique and Zimbabwe, and west across Botswana into Namibia. It is
    absent from the open Highveld, the Karoo and the Western Cape.
  behaviour: >-
    It hunts by day, on the ground or in trees, and only occasionally moves after dark. One may use the same termite
    mound, crevice or roof for years. It does not chase people and normally flees early. If its way out is blocked it
    rears, spreads a narrow hood, gapes and hisses. It can then strike high, far and several times, so back well away.
  diet: >-
    Hunts warm-blooded prey such as rats, squirrels, young dassies and birds.
  reproduction: >-
    In spring, rival males plait their bodies together in long contests. The female lays about 6–20 eggs in summer.
    Hatchlings, mostly 40–60 cm long, can already give a lethal bite.
  venom: >-
    A large dose of fast-acting nerve venom is delivered, often with little swelling. Tingling lips, sweating and nausea
    can start within minutes, followed by drooping eyelids, slurred speech and paralysis of the chest. Polyvalent
    antivenom covers the Black Mamba, and with that and help to breathe people do recover. Leave for the nearest
    hospital instantly and phone ahead.
range:
  - [[13.0, -16.9], [18.0, -16.8], [25.0, -17.0], [27.0, -16.8], [28.6, -15.3], [31.0, -15.0], [33.8, -15.4],
     [35.6, -17.0], [37.0, -18.7], [35.5, -20.1], [36.0, -22.0], [36.0, -24.5], [33.5, -25.9], [33.0, -28.4],
     [31.4, -30.3], [29.7, -32.1], [28.9, -31.3], [29.0, -30.0], [29.1, -28.7], [30.3, -27.9], [30.5, -26.3],
     [29.2, -25.9], [27.5, -26.05], [25.6, -26.3], [24.0, -27.0], [22.4, -27.2], [20.6, -26.3], [19.2, -25.1],
     [18.3, -26.6], [17.5, -27.5], [16.5, -26.7], [16.0, -25.0], [15.9, -23.0], [15.2, -21.6], [14.8, -20.0],
     [13.4, -18.8]]
illustration:
  build: mamba
  pose: figureEight
  description: A very long, slender, grey to olive-brown snake with a long, flat-sided head and a pale belly.
  color: '#7c7a6e'
  belly: '#d3d6ca'
  body: { hood: 1.9 }
  head: { iris: '#2c2a24', mouth: '#17171c' }
  scales: { oblique: 0.6 }
  layers:
    - { type: wash, color: '#5f5a4c', across: [0, 0.35], fadeAcross: 0.6, opacity: 0.7 }
    - { type: wash, color: '#4c4b46', along: [0.7, 1], fadeAlong: 0.4, opacity: 0.5 }
    - { type: chevrons, color: '#3e3c34', count: 60, width: 0.3, slant: 1, along: [0.5, 1], fadeAlong: 0.3, opacity: 0.45, irregularity: 0.8 }
    - { type: speckles, color: '#6a6a60', density: 0.15, along: [0.4, 1], across: [1, 1.3], opacity: 0.6 }
  headMarks:
    - { type: lips, color: '#cdcfc3', y: [0.8, 1], blur: 0.4 }
  forms:
    olive:
      description: A very long, slender, khaki-brown snake with its long head held high.
      color: '#8d8160'
      pose: alert
  images:
    - { view: body, caption: 'Very long and slender. It is gunmetal grey or olive-brown, not black.' }
    - { view: gape, caption: 'The inside of the mouth is inky black. This gives the snake its name.' }
    - { view: hood, caption: 'When cornered it rears high and spreads a narrow hood.' }
    - { view: head, caption: 'A long, flat-sided, coffin-shaped head with pale lips and a dark eye.' }
    - { view: body, form: olive, caption: 'An olive-brown snake on the move, with its head held off the ground.' }
    - { view: scales, caption: 'Smooth, narrow scales in slanting rows, and a pale grey belly.' }
