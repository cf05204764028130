commonName: Dusky-bellied Water Snake
altNames: [Black Water Snake]
scientificName: Lycodonomorphus laevissimus
synonyms: [Lycodonomorphus laevissimus natalensis, Lycodonomorphus laevissimus fitzsimonsi]
family: Lamprophiidae
taxonKey: null
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  Quick to bite if grabbed, but it has no venom and leaves only shallow cuts.
keyFeatures:
  - Very glossy olive-black to dark brown back
  - Yellowish lower flanks and a spotted upper lip
  - Narrow head with eyes set high
  - Swims underwater in streams
lengthMinCm: null
lengthAvgCm: 60
lengthMaxCm: 120
headShapes: [indistinct, slightly_distinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping]
habitats: [wetland_aquatic, forest, grassland, coastal]
colors: [black, olive, brown, grey, yellow, cream, red_orange]
patterns: [plain, striped]
behaviors: [swims]
activityTimes: [day, night]
encounterFrequency: uncommon
sections:
  identification: >-
    A sleek, dark snake, olive, brown-black or nearly black, often with a yellowish band low along each side. The cream
    to yellow or orange belly has a dusky stripe or blotching down its middle, and the upper lip is spotted. Small,
    round-pupilled eyes sit high on a narrow head. Young ones are coloured much as the adults are. The highly polished
    scales form 19 rows at midbody.
  habitat: >-
    Pools in permanent, often well-shaded streams, from the Eastern Cape through KwaZulu-Natal to western Eswatini and
    the Mpumalanga escarpment.
  behaviour: >-
    More tied to water than its relatives, it hunts by day, nosing among sunken stones and staying under for long
    spells. It dives when disturbed. Trapped on land, it snaps and gives off a strong musk.
  diet: >-
    Fish, frogs and tadpoles. Small prey may be swallowed in the water, while larger catches are hauled to the bank.
  reproduction: >-
    A summer clutch contains from 4 to 17 eggs.
  venom: >-
    It carries no venom. The Natal Black Snake and the Rinkhals are dark, live beside the same streams and can swim, and
    both are dangerous.
range:
  - [[30.2, -24.6], [31.1, -24.6], [31.5, -26.4], [31.0, -27.8], [31.3, -29.3], [31.3, -30.2], [30.4, -31.5],
     [28.2, -33.4], [25.8, -34.4], [24.2, -34.1], [24.8, -33.2], [26.6, -32.3], [27.8, -31.1], [28.8, -30.1],
     [29.1, -29.3], [28.6, -28.5], [29.5, -27.2]]
illustration:
  build: moderate
  pose: spiral
  description: A very glossy, olive-black snake with yellowish lower flanks and a spotted upper lip.
  color: '#3e3824'
  belly: '#dcc068'
  body: { slenderness: 30, neckRadius: 0.76, tail: 0.2 }
  head: { shape: colubrid, width: 0.88, height: 0.9, eyeSize: 0.72, iris: '#4a4028' }
  scales: { rows: 19, gloss: 0.95 }
  layers:
    - { type: wash, color: '#2e2a1c', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
    - { type: wash, color: '#d4bc68', across: [0.66, 1.3], fadeAcross: 0.05 }
    - { type: stripe, color: '#4c4630', at: 0.95, width: 0.07, opacity: 0.7 }
    - { type: stripe, color: '#48443a', at: 1.3, width: 0.2, irregularity: 0.9, opacity: 0.9 }
    - { type: speckles, color: '#48443a', across: [1.05, 1.3], density: 0.15, head: false }
  headMarks:
    - { type: lips, color: '#dcca84', y: [0.8, 1] }
    - { type: spot, color: '#2a281e', at: [0.1, 0.9], size: 0.05 }
    - { type: spot, color: '#2a281e', at: [0.22, 0.9], size: 0.05 }
    - { type: spot, color: '#2a281e', at: [0.35, 0.9], size: 0.05 }
    - { type: spot, color: '#2a281e', at: [0.48, 0.9], size: 0.05 }
    - { type: spot, color: '#2a281e', at: [0.61, 0.9], size: 0.05 }
    - { type: spot, color: '#2a281e', at: [0.74, 0.9], size: 0.05 }
  images:
    - { view: body, caption: 'Polished olive-black, with a yellowish band low along each side.' }
    - { view: head, caption: 'A small eye set high on a narrow head, above a dark-spotted lip.' }
    - { view: scales, caption: 'A dusky, blotched stripe runs down the middle of the yellow belly.' }
