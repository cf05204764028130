commonName: Namaqua Dwarf Adder
altNames: [Namakwa-dwergadder, Schneider's Adder]
scientificName: Bitis schneideri
synonyms: [Bitis paucisquamata, Bitis caudalis paucisquamatus]
family: Viperidae
taxonKey: '30859'
inReducedEdition: false
dangerLevel: dangerous
venomType: cytotoxic
dangerSummary: >-
  The smallest adder: known bites caused pain, swelling and bruising rather than danger to life, but still need a
  hospital.
keyFeatures:
  - Tiny, plump adder of coastal sand
  - Speckled grey or sandy, with three rows of dark blotches
  - Eyes on the sides of the head, with no real horns
lengthMinCm: 11
lengthAvgCm: 20
lengthMaxCm: 28
headShapes: [distinct_triangular, blunt_rounded]
scaleTypes: [keeled, rough, granular]
habitats: [arid_desert, coastal]
colors: [grey, brown, cream, yellow, red_orange, black]
patterns: [blotched, spotted, speckled]
behaviors: [burrows, hisses, inflates_neck]
activityTimes: [day, night]
encounterFrequency: uncommon
sections:
  identification: >-
    At 15–25 cm when fully grown, this is regarded as the world's smallest viper. It is peppered grey, beige or brown,
    or orange where the sand is red, with three lines of rounded dark blotches that often have paler centres. The tail
    tip may be dark and the belly is speckled. The brow is slightly raised, without a true horn, and the eyes face
    sideways, which separates it from Péringuey's Adder. The young differ only in size. Its scales are keeled and number
    21–27 rows.
  habitat: >-
    Keeps to a narrow belt of dunes and sandy hummocks, held together by low succulent shrubs, from Lüderitz in Namibia
    down the Namaqualand coast towards the Olifants River. Diamond mining has stripped parts of this strip.
  behaviour: >-
    Because nights on this foggy coast are cold it is largely active by day, though it also wanders after dark in the
    breeding season. It works itself into the sand at the base of a bush and sidewinds over open patches. A buried one
    is very hard to see, so wear shoes on these dunes. Birds and other predators take so many that few live for long.
  diet: >-
    Rain frogs are a favourite. Lizards and very small mammals complete the menu.
  reproduction: >-
    Females seem to breed every year, which is unusual among vipers. Each bears 3–7 young of 11–13 cm, about half her
    own length.
  venom: >-
    In the handful of published cases there was sharp pain, swelling and discoloured skin, and the patients recovered.
    So few bites are a poor guide to the worst that could happen, especially to a child. Doctors have no antivenom that
    is known to cover it, but a hospital should watch the swelling and relieve the pain.
range:
  - [[14.5, -26.1], [15.5, -26.0], [16.0, -26.7], [16.4, -27.4], [16.9, -28.2], [17.3, -29.0], [17.6, -29.8],
     [17.9, -30.6], [18.35, -31.5], [17.9, -31.9], [17.2, -31.1], [16.6, -29.9], [16.0, -28.9], [15.2, -28.0],
     [14.7, -27.0]]
illustration:
  build: sidewinder
  pose: crescent
  seed: 4
  description: A tiny, plump, peppered grey-beige adder with three rows of rounded dark blotches and no horns.
  color: '#c4b092'
  belly: '#ddd6c6'
  body: { slenderness: 13 }
  head: { size: 1.05, eyeSize: 1.08, iris: '#bfae8a', raisedBrow: 0.6 }
  scales: { rows: 25 }
  layers:
    - { type: speckles, color: '#e0d6c2', density: 0.25 }
    - { type: blotches, color: '#51443a', count: 22, width: 0.36, length: 0.58, irregularity: 0.45 }
    - { type: blotches, color: '#a38e72', count: 22, width: 0.15, length: 0.25, irregularity: 0.45 }
    - { type: blotches, color: '#5a4c40', count: 22, at: 0.56, width: 0.28, length: 0.5, offset: 0.5, irregularity: 0.45 }
    - { type: blotches, color: '#c2b296', count: 22, at: 0.56, width: 0.1, length: 0.2, offset: 0.5, irregularity: 0.45 }
    - { type: speckles, color: '#6c5e50', density: 0.1, across: [0, 1.3] }
    - { type: stipple, color: '#4c4238', density: 0.25, across: [0, 1.3], opacity: 0.55 }
    - { type: wash, color: '#3a322c', along: [0.96, 1], across: [0, 1.3] }
  headMarks:
    - { type: spot, color: '#5a4c40', at: [0.78, 0.24], size: 0.14, density: 0.7 }
    - { type: line, color: '#5a4c40', points: [[0.42, 0.68], [0.7, 0.96]], width: 0.08, density: 0.7 }
  images:
    - { view: body, caption: 'Tiny and peppered, with three rows of rounded, pale-centred blotches.' }
    - { view: head, caption: 'The eyes are on the sides of the head, under a raised brow with no true horn.' }
    - { view: scales, caption: 'Both the back and the belly are speckled like coarse sand.' }
