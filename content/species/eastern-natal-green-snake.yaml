commonName: Eastern Natal Green Snake
altNames: [Natal Green Snake, Eastern Green Snake, Natalse Groenslang]
scientificName: Philothamnus natalensis
synonyms: [Philothamnus natalensis natalensis, Chlorophis natalensis]
family: Colubridae
taxonKey: '29080'
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: Has no venom, but shares its coastal bush with the very similar Green Mamba. Never assume a green snake is this one.
keyFeatures:
  - Slender and bright green, often yellowish on the flanks
  - Yellow or pale greenish belly
  - Large, dark eyes in a short head
  - Sometimes dark crossbars on the neck
lengthMinCm: 15
lengthAvgCm: 70
lengthMaxCm: 130
headShapes: [slightly_distinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping]
habitats: [forest, coastal, savanna, wetland_aquatic, urban]
colors: [green, yellow, olive, black]
patterns: [plain, banded, speckled]
behaviors: [climbs, swims, inflates_neck]
activityTimes: [day]
encounterFrequency: common
sections:
  identification: >-
    A graceful, long-tailed snake of clear grass green, commonly washed with yellow low on the sides and over the belly.
    Adults are generally unmarked, but youngsters may have dusky bars across the front of the body. The eye is large and
    dark with a round pupil. Scales are smooth, in 15 rows, and a keel runs along each edge of the belly and on under
    the tail, a detail that helps separate it from the Western Natal Green Snake.


    It is constantly reported as a Green Mamba. The mamba grows much longer and thicker, with a narrow, coffin-shaped
    head and a smaller eye, but its young are hard to tell from this species. Green male Boomslangs occur alongside
    both.
  habitat: >-
    Lowland forest, wooded streams and lush gardens along the KwaZulu-Natal coast, northwards through Eswatini and the
    Lowveld into Mozambique and south-eastern Zimbabwe. Older books show a wider range because they include the western
    species.
  behaviour: >-
    Sunny mornings find it draped over a hedge or creeper, where its colour hides it until it moves. It is equally quick
    through foliage, over a lawn or across a pond. Fleeing is always its first choice, but one that is pinned by a cat
    or a broom will blow up its neck, exposing dark skin, and bite.
  diet: >-
    It runs down frogs and small lizards, geckos in particular, and eats them without constricting. Much of its hunting
    is done in plants beside water.
  reproduction: >-
    A typical clutch is 4–6 eggs, and a large female may manage 14. They are laid in a humid hiding place in early
    summer, and the young are about 15 cm on hatching.
  venom: >-
    This species has no venom, and its teeth leave only a few pinpricks. Mistaking a mamba for it could be fatal, so do
    not wait for symptoms before going to hospital if the snake's identity is uncertain.
range:
  - [[34.2, -18.5], [33.5, -19.8], [32.8, -20.8], [31.4, -21.6], [30.8, -22.6], [30.9, -24.2], [30.9, -25.6], [31.1, -27.2],
    [31.0, -28.6], [30.4, -29.7], [29.9, -30.9], [30.5, -31.4], [31.7, -30.0], [33.1, -28.5], [33.7, -25.8], [36.0, -24.7],
    [36.0, -21.0], [35.8, -18.8]]
illustration:
  build: tree
  description: A slender, grass-green snake with yellowish flanks, a yellow belly and large, dark eyes.
  color: '#6cac3a'
  belly: '#dcdc6a'
  pose: doubleLoop
  body: { slenderness: 52, tail: 0.33 }
  head: { eyeSize: 0.86, height: 0.86, width: 0.9, iris: '#463820' }
  scales: { rows: 15, gloss: 0.55 }
  layers:
    - { type: wash, color: '#4e9836', across: [0, 0.3], fadeAcross: 0.4, opacity: 0.7 }
    - { type: wash, color: '#c8d048', across: [0.66, 1], fadeAcross: 0.3, opacity: 0.8 }
    - { type: stripe, color: '#a8b048', at: 1.06, width: 0.015 }
  headMarks:
    - { type: lips, color: '#dcdc6a', blur: 0.3 }
  images:
    - { view: body, caption: 'Long-tailed and grass green, washed with yellow low on the sides.' }
    - { view: head, caption: 'A short head with a large, dark eye. A young Green Mamba can look very similar.' }
    - { view: scales, caption: 'The smooth scales shade from green to a yellow belly.' }
