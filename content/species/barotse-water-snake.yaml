commonName: Barotse Water Snake
altNames: []
scientificName: Crotaphopeltis barotseensis
synonyms: []
family: Colubridae
taxonKey: '26869'
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: A back-fanged frog-eater with weak venom that is not known to harm people.
keyFeatures:
  - Glossy, plain grey-brown body
  - Head no darker than the body, with vertical pupils
  - Seen at night in papyrus swamp
lengthMinCm: null
lengthAvgCm: 45
lengthMaxCm: 70
headShapes: [slightly_distinct, blunt_rounded, indistinct]
scaleTypes: [smooth, glossy_overlapping]
habitats: [wetland_aquatic]
colors: [grey, brown, olive, cream]
patterns: [plain]
behaviors: [swims]
activityTimes: [night]
encounterFrequency: rare
sections:
  identification: >-
    A fairly slender relative of the Herald Snake, without that species' black temples, coloured lips or white flecks.
    Both adults and young are an even grey-brown, paler beneath, and dark scale edges may give a faint netted look. The
    polished scales form 17 rows at midbody, and the eyes have cat-like pupils. Young cobras, which are dangerous, are
    also plain, swim well and live in the same swamps.
  habitat: >-
    Papyrus beds and permanently flooded channels of the Okavango Delta and the Chobe system in northern Botswana,
    continuing up the Zambezi to the Barotse floodplain of Zambia.
  behaviour: >-
    Little has been recorded of its habits. It forages after dark in water and among floating plants, and seems much
    less irritable than its garden-dwelling cousin.
  diet: Only frogs and their eggs have been found in its diet.
  reproduction: Females lay 6–13 eggs. Where they nest in so wet a place is poorly known.
  venom: >-
    Its venom has barely been studied. Judging by its relatives, a bite would cause only minor irritation around the
    punctures.
range:
  - [[21.2, -17.9], [21.4, -19.0], [22.1, -20.0], [23.6, -20.1], [24.3, -19.1], [24.6, -18.3], [25.3, -17.9], [24.9, -17.2],
    [23.3, -17.3], [22.4, -17.9]]
illustration:
  build: moderate
  description: A glossy, plain grey-brown snake with faintly dark-edged scales and a head no darker than its body.
  color: '#857563'
  belly: '#cfc2aa'
  pose: loop
  body: { slenderness: 33, tail: 0.15, neckRadius: 0.68 }
  head: { shape: broad, width: 0.86, height: 0.92, eyeSize: 0.88, iris: '#86684a' }
  scales: { rows: 17, gloss: 0.9, iridescence: 0.1 }
  layers:
    - { type: wash, color: '#6c5d4e', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
    - { type: scaleMarks, color: '#40362c', part: edge, size: 0.2, opacity: 0.55, head: false }
  headMarks:
    - { type: lips, color: '#ab9c84', blur: 0.4 }
  images:
    - { view: body, caption: 'An even, glossy grey-brown, without white flecks.' }
    - { view: head, caption: 'A cat-like pupil, but none of the Herald Snake''s black temples or red lip.' }
    - { view: scales, caption: 'Dark edges give the polished scales a faint netted look.' }
