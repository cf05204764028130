commonName: Speckled Shield Cobra
altNames: [Shield-nose Snake, Shield Cobra, Skildneusslang]
scientificName: Aspidelaps scutatus
synonyms: [Aspidelaps scutatus scutatus, Aspidelaps scutatus intermedius, Aspidelaps scutatus fulafula]
family: Elapidae
taxonKey: null
inReducedEdition: false
dangerLevel: dangerous
venomType: mixed
dangerSummary: >-
  Bites vary from painful swelling to paralysis, and a child has died; treat every one as a hospital emergency.
keyFeatures:
  - Very large, flat shield on the snout
  - Black head and neck with a white throat patch
  - Short, thick body, speckled or blotched orange-brown
  - Raises a narrow hood and hisses
lengthMinCm: 16
lengthAvgCm: 40
lengthMaxCm: 75
headShapes: [hooked_snout, blunt_rounded, indistinct, slightly_distinct]
scaleTypes: [smooth, keeled, rough]
habitats: [savanna, arid_desert, grassland, coastal]
colors: [brown, red_orange, black, grey, cream, pink, yellow]
patterns: [speckled, blotched, banded, spotted, plain]
behaviors: [spreads_hood, hisses, burrows, plays_dead, inflates_neck]
activityTimes: [night]
encounterFrequency: uncommon
sections:
  identification: >-
    The nose is covered by a single broad scale like a bulldozer blade. The stocky body is salmon, buff, orange-brown or
    grey-brown, flecked with darker colour. Head and neck are largely black, with a white band or patch on the throat
    that shows when the snake rears.


    Western animals have small or indistinct blotches. Those of the Lowveld are more heavily blotched, and the
    Mozambican form is the biggest and most boldly marked. Juveniles tend to have more white on the head. The scales, in
    21–25 rows, are smooth in front and become keeled and knobbly towards the tail. Most adults are only 25–40 cm long.
  habitat: >-
    Sandy savanna and mopane veld in a wide belt from central Namibia across Botswana to western and southern Zimbabwe,
    the northern provinces of South Africa, eastern Eswatini and southern Mozambique.
  behaviour: >-
    It ploughs through loose soil and leaf litter with its snout and spends daylight in burrows, surfacing on warm, wet
    nights. Its threat display is noisy, with a puffed-up body, a slightly spread neck and sudden lunges. If that fails
    it may roll over as though dead, and it can still bite in this state.
  diet: >-
    Frogs, lizards, small mammals and other snakes are all caught during its night-time foraging.
  reproduction: >-
    Females lay 4–14 eggs and have been seen coiled around them. The young measure 16–18 cm on hatching.
  venom: >-
    Effects are unpredictable. Many people have suffered only pain and swelling, but others have developed slurred
    speech, heavy eyelids and failing breathing, and at least one child has been killed. Antivenom cover has not been
    confirmed for this snake. Observation in hospital is essential even when the first symptoms are slight.
range:
  - [[13.8, -21.0], [14.8, -19.9], [16.4, -18.6], [19.5, -18.2], [20.5, -17.6], [24.8, -17.2], [26.5, -17.8],
     [28.4, -18.0], [30.0, -18.6], [30.7, -20.2], [32.3, -20.3], [33.0, -19.9], [35.2, -20.0], [36.0, -22.0],
     [36.0, -24.5], [33.5, -25.9], [33.0, -26.7], [31.8, -26.8], [31.0, -25.9], [30.3, -25.3], [29.6, -25.95],
     [28.0, -26.0], [26.7, -25.3], [24.2, -26.1], [22.5, -26.0], [21.2, -24.7], [19.9, -24.2], [18.7, -25.1],
     [16.7, -25.0], [15.8, -23.6], [14.6, -22.9]]
