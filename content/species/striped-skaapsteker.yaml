commonName: Striped Skaapsteker
altNames: [Three-lined Grass Snake, Striped Grass Snake, Gestreepte skaapsteker]
scientificName: Psammophylax tritaeniatus
synonyms: [Psammophylax tritaeniatus tritaeniatus]
family: Psammophiidae
taxonKey: null
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: neurotoxic
dangerSummary: >-
  Despite the name, which means "sheep stabber", its weak venom has no serious effect on people or livestock.
keyFeatures:
  - Three black-edged brown stripes on a pale body
  - Middle stripe often split by a fine yellow line
  - Small, rather pointed head with white lips
lengthMinCm: 13
lengthAvgCm: 55
lengthMaxCm: 93
headShapes: [slightly_distinct, indistinct, pointed_snout]
scaleTypes: [smooth]
habitats: [grassland, savanna, wetland_aquatic, urban]
colors: [brown, grey, olive, cream, yellow, black]
patterns: [striped]
behaviors: []
activityTimes: [day]
encounterFrequency: common
sections:
  identification: >-
    Three clean, dark brown stripes with black borders run the full length of a pale grey, straw or olive body. The
    central one is the narrowest and is often divided by a yellowish hairline; the outer two continue forward through
    the eyes to the snout. The upper lip and underside are white, frequently with a wash of lemon or pale green along
    the middle of the belly.


    There are no spots at any age, and hatchlings match their parents. Compared with the striped sand snakes it has a
    smaller eye, a shorter tail and no bars on the head. Its smooth scales are in 17 rows at midbody.
  habitat: >-
    Open grassland and savanna, with a liking for the margins of vleis. In South Africa it lives north of the Orange
    River, from the Free State and the eastern Northern Cape to Limpopo. It is widespread on the Zimbabwean plateau and
    also occurs in Botswana, northern and central Namibia and adjoining parts of Mozambique.
  behaviour: >-
    It moves about on the ground in daylight, taking refuge under stones or in old termite mounds. When startled it
    makes a short rush to a grass clump, where the stripes blend with the stems.
  diet: >-
    The diet changes with size. Juveniles live on little frogs and lizards, whereas adults take mostly mice, and
    sometimes a nestling bird.
  reproduction: >-
    Between 5 and 18 eggs are laid during summer in a hidden cavity. The newly hatched young are 13–22 cm long.
  venom: >-
    Small rear fangs deliver a trace of venom, thought to work on the nerves of its prey. A person is unlikely to notice
    more than tenderness around the tooth marks, and stories of it killing sheep are untrue. Go to hospital if you feel
    ill after a bite or did not see the stripes clearly, since another species may be responsible.
range:
  - [[13.2, -16.9], [18.5, -17.0], [21.0, -17.5], [24.5, -17.1], [26.8, -17.5], [28.4, -16.0], [30.2, -15.2],
     [33.4, -15.2], [34.8, -17.1], [33.1, -17.9], [33.2, -20.2], [31.9, -22.4], [32.2, -25.3], [31.6, -26.4],
     [29.8, -26.8], [28.3, -28.5], [27.2, -30.1], [25.2, -29.9], [23.7, -28.7], [23.2, -27.4], [25.1, -25.3],
     [25.7, -22.6], [24.0, -22.0], [22.0, -22.4], [20.5, -23.3], [17.6, -23.5], [16.5, -24.3], [15.2, -22.2],
     [14.6, -19.9]]
illustration:
  build: moderate
  pose: serpentine
  seed: 6
  description: A straw-coloured snake with three black-edged brown stripes and a small, pointed head.
  color: '#c4b890'
  belly: '#eeeadc'
  body: { slenderness: 35, tail: 0.21, neckRadius: 0.76 }
  head: { shape: sand, size: 0.86, width: 0.95, eyeSize: 0.8, iris: '#886034' }
  scales: { rows: 17, gloss: 0.4 }
  layers:
    - { type: wash, color: '#eeeadc', across: [0.8, 1.3], fadeAcross: 0.06 }
    - { type: stripe, color: '#5c4028', at: 0, width: 0.24, outline: '#201a16', outlineWidth: 1.5, irregularity: 0 }
    - { type: stripe, color: '#e0d08c', at: 0, width: 0.035, irregularity: 0 }
    - { type: stripe, color: '#6c4c30', at: 0.58, width: 0.24, outline: '#201a16', outlineWidth: 1.5, irregularity: 0 }
    - { type: stripe, color: '#e0e098', at: 1.3, width: 0.3, opacity: 0.7, blur: 0.2 }
  headMarks:
    - { type: cap, color: '#a0906a', y: [0, 0.45], blur: 0.1 }
    - { type: lips, color: '#f0ecde', y: [0.8, 1] }
    - { type: line, color: '#54391f', points: [[0.08, 0.6], [0.35, 0.62], [0.65, 0.68], [1.3, 0.7]], width: 0.1, blur: 0.05 }
    - { type: line, color: '#5c4028', points: [[0.7, 0], [1.2, 0]], width: 0.09 }
  images:
    - { view: body, caption: 'Three clean, black-edged stripes run the full length of the pale body.' }
    - { view: head, caption: 'The side stripe continues through the eye to the snout, above a white lip.' }
    - { view: scales, caption: 'A yellowish hairline splits the middle stripe. The white belly has a lemon wash.' }
