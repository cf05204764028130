commonName: Cream-spotted Mountain Snake
altNames: [Roomgevlekte bergslang]
scientificName: Montaspis gilvomaculata
synonyms: []
family: Lamprophiidae
taxonKey: '29365'
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: >-
  Back-fanged, with a venom that has never been studied; it is not thought dangerous, but have any bite seen by a
  doctor.
keyFeatures:
  - Shiny blackish body with cream spots on the lips
  - Cream markings on the chin and throat
  - Only beside high Drakensberg streams and marshes
lengthMinCm: null
lengthAvgCm: 35
lengthMaxCm: 50
headShapes: [slightly_distinct, indistinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping]
habitats: [grassland, wetland_aquatic, rocky]
colors: [black, brown, cream]
patterns: [plain, spotted]
behaviors: [swims]
activityTimes: [day]
encounterFrequency: rare
sections:
  identification: >-
    A short, sturdy snake, glossy black-brown above, with conspicuous cream spots along the lips and cream markings on
    the throat. The head is only slightly wider than the neck and the pupil is round. The smooth scales are in 21 rows
    at midbody. What hatchlings look like is not known.
  habitat: >-
    Streamsides and marshy grassland in the KwaZulu-Natal Drakensberg, between about 1 870 and 2 860 metres above sea
    level. It may extend into Lesotho.
  behaviour: >-
    The species was described in 1991 and is known from only four specimens. It appears to forage by day in wet
    vegetation near cold mountain water. A photograph of one, taken from a distance, would be of real scientific value.
  diet: >-
    Frogs are the only prey recorded.
  reproduction: >-
    It lays eggs; the scant records are of four and six.
  venom: >-
    Two large, grooved teeth sit at the back of each upper jaw. Nobody has studied the venom, so have a doctor see any
    bite. A dark snake in these mountains is far more likely to be a Rinkhals, which is dangerous and spits.
range:
  - [[28.8, -28.6], [29.3, -28.7], [29.7, -29.3], [29.4, -29.9], [29.1, -30.2], [28.8, -29.9], [29.1, -29.3]]
illustration:
  build: moderate
  pose: crescent
  description: A short, glossy, black-brown snake with cream spots on its lips and throat.
  color: '#322820'
  belly: '#3e342c'
  body: { slenderness: 25, neckRadius: 0.78, tail: 0.16 }
  head: { shape: colubrid, eyeSize: 0.88, iris: '#3a2c22' }
  scales: { rows: 21, gloss: 0.9 }
  layers:
    - { type: wash, color: '#28201a', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
    - { type: scaleMarks, color: '#463c34', part: edge, size: 0.15, opacity: 0.4, head: false }
  headMarks:
    - { type: spot, color: '#e8d8a4', at: [0.09, 0.89], size: 0.062 }
    - { type: spot, color: '#e8d8a4', at: [0.22, 0.89], size: 0.062 }
    - { type: spot, color: '#e8d8a4', at: [0.36, 0.89], size: 0.062 }
    - { type: spot, color: '#e8d8a4', at: [0.5, 0.89], size: 0.062 }
    - { type: spot, color: '#e8d8a4', at: [0.64, 0.89], size: 0.062 }
    - { type: spot, color: '#e8d8a4', at: [0.79, 0.89], size: 0.062 }
    - { type: spot, color: '#e8d8a4', at: [0.16, 1.12], size: 0.06 }
    - { type: spot, color: '#e8d8a4', at: [0.32, 1.12], size: 0.06 }
    - { type: spot, color: '#e8d8a4', at: [0.48, 1.12], size: 0.06 }
    - { type: spot, color: '#e8d8a4', at: [0.64, 1.12], size: 0.06 }
    - { type: spot, color: '#e8d8a4', at: [0.84, 1.2], size: 0.11 }
    - { type: spot, color: '#e8d8a4', at: [1.04, 1.14], size: 0.11 }
    - { type: spot, color: '#e8d8a4', at: [1.24, 1.24], size: 0.11 }
  images:
    - { view: body, caption: 'Short, sturdy and shiny black-brown, marked only around the mouth.' }
    - { view: head, caption: 'Cream spots line the lips, and cream patches mark the throat.' }
    - { view: scales, caption: 'Smooth, glossy scales without any pattern on the back.' }
