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
illustration:
  build: moderate
  description: A slim, pinkish red-brown snake with a dark spinal band broken by pale spots, and fine Vs on its neck.
  color: '#b88a6c'
  belly: '#e6d0bc'
  pose: figureEight
  body: { slenderness: 46, tail: 0.2, neckRadius: 0.75 }
  head: { shape: small, size: 1.05, eyeSize: 1.35, pupil: vertical, iris: '#cca060' }
  scales: { rows: 25, keel: 1, gloss: 0.18 }
  layers:
    - { type: stripe, color: '#764a32', width: 0.34, along: [0.06, 1] }
    - { type: blotches, color: '#ecdcc8', count: 56, width: 0.26, length: 0.3, along: [0.06, 1] }
    - { type: bands, color: '#6a3c2a', count: 56, width: 0.2, offset: 0.5, slant: 0.2, across: [0.15, 0.92], along: [0.06, 1] }
    - { type: stipple, color: '#9a7868', across: [0.9, 1.3], density: 0.15, head: false }
  headMarks:
    - { type: line, color: '#643826', points: [[0.3, 0], [0.55, 0.45]], width: 0.04 }
    - { type: line, color: '#643826', points: [[0.6, 0], [0.98, 0.7]], width: 0.05 }
    - { type: collar, color: '#643826', x: [0.98, 1.12], y: [0, 0.85], slant: 0.6 }
    - { type: collar, color: '#643826', x: [1.38, 1.52], y: [0, 0.85], slant: 0.6 }
    - { type: collar, color: '#643826', x: [1.8, 1.94], y: [0, 0.85], slant: 0.6 }
    - { type: collar, color: '#643826', x: [2.25, 2.4], y: [0, 0.85], slant: 0.6 }
    - { type: lips, color: '#e2c6ac', blur: 0.25 }
  images:
    - { view: body, caption: 'Pinkish brown, with a dark line down the spine broken by pale spots.' }
    - { view: headTop, caption: 'Several narrow Vs follow one another over the head and nape.' }
    - { view: head, caption: 'A small, round-snouted head with a large eye and an upright pupil.' }
    - { view: scales, caption: 'Rough, keeled scales, with thin dark bars down the sides.' }
