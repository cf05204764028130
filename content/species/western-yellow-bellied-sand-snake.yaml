commonName: Western Yellow-bellied Sand Snake
altNames: [Western Stripe-bellied Sand Snake, Stripe-bellied Sand Snake, Yellow-bellied Sand Snake, Geelpenssandslang]
scientificName: Psammophis subtaeniatus
synonyms: [Psammophis subtaeniatus subtaeniatus]
family: Psammophiidae
taxonKey: '28963'
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: >-
  It snaps if seized, but its mild venom causes no more than passing pain and swelling at the bite.
keyFeatures:
  - Two crisp cream stripes along a brown back
  - Bright yellow belly between two black lines
  - Long, thin body and tail
  - Very fast, active in the heat of the day
lengthMinCm: 20
lengthAvgCm: 80
lengthMaxCm: 140
headShapes: [slightly_distinct, pointed_snout, blunt_rounded]
scaleTypes: [smooth]
habitats: [savanna, rocky, arid_desert, grassland, urban]
colors: [brown, yellow, cream, olive, grey, black, red_orange]
patterns: [striped]
behaviors: [climbs]
activityTimes: [day]
encounterFrequency: common
sections:
  identification: >-
    A handsome, sharply striped snake. A broad, dark brown band covers the middle of the back, flanked by a cream or
    yellow stripe and then a lighter brown band on each side. Below that comes a black line and a strip of white. The
    centre of the belly is lemon yellow, ruled off by two black hairlines.


    The narrow head is brown with pale, dark-edged crossbars, and the eyes are large. Snakes from north-western Namibia
    may be paler and less boldly marked, while hatchlings everywhere are striped from the start. At midbody the smooth
    scales are in 17 rows.
  habitat: >-
    Dry bushveld, particularly mopane and thorn savanna. It is plentiful in Limpopo, the Lowveld and Zimbabwe, and also
    occurs in North West, northern Gauteng, Eswatini, inland Mozambique, Botswana and the northern half of Namibia.
    Visitors to bush camps see it regularly.
  behaviour: >-
    Possibly the region's fastest snake, it stays active through hot hours when others have taken cover. It is mainly a
    ground hunter but often glides up into shrubs to bask or look for prey. The stripes make its speed hard to judge,
    and it melts into dry grass as soon as it stops. Birds of prey and hornbills catch many nonetheless.
  diet: >-
    It favours lizards such as skinks and agamas, but frogs, rodents and, rarely, small birds are eaten as well.
  reproduction: >-
    Summer clutches consist of 4–10 long eggs, from which young of about 20 cm hatch.
  venom: >-
    Enlarged, grooved teeth below the eyes introduce the venom as the snake chews. People bitten have had only minor
    local symptoms. Anything worse, or any doubt about which snake it was, calls for a hospital without delay.
range:
  - [[12.6, -16.8], [18.5, -17.0], [21.0, -17.5], [24.5, -17.1], [26.8, -17.5], [28.4, -16.0], [30.2, -15.2],
     [33.4, -15.2], [35.3, -17.2], [34.9, -18.2], [33.4, -18.9], [33.9, -21.0], [34.3, -23.4], [32.8, -25.3],
     [32.2, -27.3], [31.0, -27.3], [30.6, -25.8], [29.0, -25.8], [27.5, -26.1], [25.2, -26.4], [24.3, -24.9],
     [25.1, -22.7], [21.2, -22.2], [18.2, -22.8], [15.8, -22.8], [14.7, -21.0], [14.0, -19.2], [12.7, -18.2]]
illustration:
  build: whip
  pose: figureEight
  seed: 5
  description: A long, thin snake with a dark brown back, two crisp cream stripes and a black-lined yellow belly.
  color: '#a07a4c'
  belly: '#f0ead8'
  body: { slenderness: 53, tail: 0.34 }
  head: { width: 0.94, eyeSize: 1.05, iris: '#9c642c' }
  scales: { rows: 17, gloss: 0.4 }
  layers:
    - { type: stripe, color: '#f0e0a4', at: 0.41, width: 0.2, irregularity: 0 }
    - { type: stripe, color: '#604428', at: 0, width: 0.56, outline: '#201a14', outlineWidth: 1.2, irregularity: 0 }
    - { type: scaleMarks, color: '#261c14', part: edge, size: 0.18, across: [0, 0.28], opacity: 0.5, head: false }
    - { type: wash, color: '#f0ead8', across: [0.82, 1.3], fadeAcross: 0.02 }
    - { type: stripe, color: '#ecd040', at: 1.3, width: 0.42, irregularity: 0 }
    - { type: stripe, color: '#201c18', at: 1.085, width: 0.028, irregularity: 0 }
    - { type: stripe, color: '#201c18', at: 0.79, width: 0.065, irregularity: 0 }
  headMarks:
    - { type: cap, color: '#7c5a3a', y: [0, 0.8], blur: 0.05 }
    - { type: lips, color: '#f0ead8' }
    - { type: line, color: '#ecdeb4', points: [[0.255, 0.5], [0.26, 0.82]], width: 0.028 }
    - { type: line, color: '#ecdeb4', points: [[0.45, 0.5], [0.45, 0.82]], width: 0.028 }
    - { type: line, color: '#2c241c', points: [[0.05, 0.78], [0.3, 0.83], [0.9, 0.83]], width: 0.018 }
    - { type: line, color: '#dcc898', points: [[0.58, 0], [0.6, 0.31], [0.57, 0.62]], width: 0.032, outline: '#30241a', outlineWidth: 0.4 }
    - { type: line, color: '#dcc898', points: [[0.8, 0], [0.8200000000000001, 0.31], [0.79, 0.62]], width: 0.032, outline: '#30241a', outlineWidth: 0.4 }
    - { type: line, color: '#dcc898', points: [[1.02, 0], [1.04, 0.31], [1.01, 0.62]], width: 0.032, outline: '#30241a', outlineWidth: 0.4 }
  images:
    - { view: body, caption: 'Two crisp cream stripes border the broad, dark brown band on the back.' }
    - { view: head, caption: 'Pale, dark-edged bars cross the narrow, brown head.' }
    - { view: scales, caption: 'Black hairlines rule off the lemon-yellow centre of the belly.' }
