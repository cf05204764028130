commonName: Grey-bellied Grass Snake
altNames: [Grey-bellied Skaapsteker]
scientificName: Psammophylax variabilis
synonyms: [Psammophylax tritaeniatus variabilis]
family: Psammophiidae
taxonKey: null
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: neurotoxic
dangerSummary: >-
  Its small dose of venom is not known to make people ill; the risk lies in mistaking a young cobra for it.
keyFeatures:
  - Olive-brown to grey, plain or with three thin dark lines
  - Grey belly
  - Small head with a rounded snout
lengthMinCm: 15
lengthAvgCm: 55
lengthMaxCm: 140
headShapes: [slightly_distinct, indistinct, blunt_rounded]
scaleTypes: [smooth]
habitats: [grassland, wetland_aquatic, savanna]
colors: [grey, olive, brown, black, cream]
patterns: [plain, striped, speckled]
behaviors: []
activityTimes: [day]
encounterFrequency: rare
sections:
  identification: >-
    A sombre relative of the skaapstekers, dark olive-brown or grey above. It may be unmarked, or have three narrow dark
    lines that are sometimes flecked with white. The lead-grey underside separates it from the white-bellied Striped
    Skaapsteker. Both have smooth scales in 17 midbody rows. The young are as variable as the adults. Most are about
    half a metre long; a few just pass a metre, and larger sizes have been claimed elsewhere in Africa.
  habitat: >-
    Mainly a snake of Central and East African highlands. It barely enters the region, on the grassy Chobe floodplain
    where Botswana meets the Caprivi, and perhaps along the Zambezi in Mozambique.
  behaviour: >-
    It basks and hunts among damp tussocks by day, and is less speedy than the sand snakes. The local population has
    hardly been studied.
  diet: >-
    Small mammals, lizards and frogs, with fledglings and even fish on record.
  reproduction: >-
    Broods are small, usually up to four young of about 15 cm. Authorities disagree on whether it lays eggs or gives
    birth, and this may differ from place to place.
  venom: >-
    It is back-fanged, with a poorly known venom assumed to resemble that of the skaapstekers. Young cobras on the
    floodplain can be equally plain and grey, so a bite should be seen at a hospital.
range:
  - [[24.2, -17.4], [25.2, -17.4], [25.3, -18.0], [24.5, -18.3], [24.1, -18.0]]
  - [[32.5, -15.4], [33.3, -15.5], [34.5, -16.4], [35.1, -17.2], [34.7, -17.5], [33.9, -16.8], [32.9, -16.3]]
illustration:
  build: moderate
  pose: wave
  seed: 5
  description: A dark olive-brown snake with three thin dark lines, a small head and a lead-grey belly.
  color: '#786a4a'
  belly: '#868a8c'
  body: { slenderness: 33, tail: 0.19, neckRadius: 0.78 }
  head: { shape: colubrid, size: 0.9, width: 0.92, eyeSize: 0.95, iris: '#7c5a30' }
  scales: { rows: 17, gloss: 0.45 }
  layers:
    - { type: wash, color: '#685c40', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
    - { type: stripe, color: '#2c281e', at: 0, width: 0.08 }
    - { type: stripe, color: '#2c281e', at: 0.58, width: 0.09 }
    - { type: scaleMarks, color: '#dcd8c8', part: tip, size: 0.22, across: [0.52, 0.65], density: 0.4, head: false }
    - { type: scaleMarks, color: '#dcd8c8', part: tip, size: 0.2, across: [0, 0.06], density: 0.3, head: false }
    - { type: wash, color: '#868a8c', across: [0.9, 1.3], fadeAcross: 0.1 }
  headMarks:
    - { type: lips, color: '#aca89a', blur: 0.12 }
  images:
    - { view: body, caption: 'Sombre olive-brown, here with three thin, dark lines flecked with white.' }
    - { view: head, caption: 'A small head with a rounded snout and dull, greyish lips.' }
    - { view: scales, caption: 'The lead-grey belly separates it from the Striped Skaapsteker.' }
