commonName: East African Egg-eater
altNames: [Rufous Egg-eater, Oos-Afrikaanse Eiervreter]
scientificName: Dasypeltis medici
synonyms: [Dasypeltis medici medici]
family: Colubridae
taxonKey: null
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  Has no venom and almost no teeth, but its V marks and threat display are easily confused with those of a night adder.
keyFeatures:
  - Slim, pinkish or red-brown body with rough scales
  - Several narrow V marks on the head and neck
  - Dark line down the spine, broken by pale spots
lengthMinCm: 20
lengthAvgCm: 55
lengthMaxCm: 110
headShapes: [blunt_rounded, indistinct, slightly_distinct]
scaleTypes: [keeled, rough]
habitats: [forest, coastal, savanna]
colors: [red_orange, brown, pink, grey, cream]
patterns: [banded, chevron, striped, spotted, blotched, plain]
behaviors: [hisses, climbs, inflates_neck]
activityTimes: [night]
encounterFrequency: rare
sections:
  identification: >-
    Warm pink, orange or reddish-brown tones set this species apart from the greyer Rhombic Egg-eater. A darker band
    along the backbone is interrupted by whitish patches, and thin bars run down the sides. A series of fine chevrons
    crosses the nape. The markings are faint in some adults and are already present at hatching. The eye has an upright
    pupil and the mouth is pink inside. Night adders are thicker, usually with a single heavy V.
  habitat: >-
    Evergreen lowland and dune forest, in separate patches in northern Zululand, coastal Mozambique and the eastern
    border of Zimbabwe. Its main range lies further north, up to Kenya.
  behaviour: >-
    An able night-time climber, it is hard to find because it rests in hollow trunks and under bark. Its defence is a
    sizzling noise, made by scraping its coils together, backed up with open-mouthed feints.
  diet: It depends on the eggs of forest birds, draining each one and discarding the collapsed shell.
  reproduction: Between 6 and 28 eggs are laid. The young start life at a little over 20 cm.
  venom: >-
    Non-venomous, with only minute teeth. Pain or swelling after a bite suggests a night adder, and calls for hospital
    treatment.
range:
  - [[32.7, -17.5], [32.2, -18.4], [32.2, -20.6], [33.1, -21.8], [33.9, -21.8], [33.8, -20.5], [33.5, -19.2], [33.5, -17.7]]
  - [[35.0, -21.5], [34.6, -23.3], [34.6, -24.5], [35.5, -24.8], [36.0, -23.8], [35.8, -21.5]]
  - [[31.9, -26.5], [31.7, -27.4], [31.8, -28.5], [32.7, -28.8], [33.3, -27.3], [33.3, -26.4]]
