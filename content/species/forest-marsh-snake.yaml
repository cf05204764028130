commonName: Forest Marsh Snake
altNames: [Southern Forest Marsh Snake]
scientificName: Natriciteres sylvatica
synonyms: [Natriciteres variegata sylvatica]
family: Colubridae
taxonKey: null
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: Has no venom, and is far more likely to wriggle away than to bite.
keyFeatures:
  - Small, dark olive to black body
  - Often a faint yellow collar
  - Yellow or orange underside and dark-edged lip scales
lengthMinCm: null
lengthAvgCm: 30
lengthMaxCm: 46
headShapes: [slightly_distinct, indistinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping]
habitats: [forest, wetland_aquatic, coastal]
colors: [olive, black, brown, grey, yellow, red_orange]
patterns: [plain, striped, speckled]
behaviors: [swims]
activityTimes: [day, night]
encounterFrequency: rare
sections:
  identification: >-
    A short, smooth snake, deep olive, chestnut or black above. A darker strip may run down the back between two lines
    of white pinpricks, and there is often a yellowish collar, clearest in juveniles. The belly is yellow to orange with
    grey margins. It has fewer scale rows than the Olive Marsh Snake and prefers shadier places. Take care with any
    small blackish snake in leaf litter, as the dangerous stiletto snake lives there too.
  habitat: >-
    The damp edges of mountain and lowland evergreen forest in eastern Zimbabwe and central Mozambique, and separately
    on the coastal plain from around Maputo to St Lucia.
  behaviour: >-
    It shelters beneath rotting logs and searches seeps and shallow pools at almost any hour. The tail breaks easily,
    letting it escape while an attacker is left holding the tip.
  diet: Forest frogs and small fish. It has also been known to eat fishing spiders.
  reproduction: The female produces five to seven eggs; little else is known about its breeding.
  venom: >-
    The species has neither venom nor fangs. If a small dark snake gives a painful bite, it was something else: go to
    hospital.
range:
  - [[33.8, -16.4], [32.6, -17.6], [32.4, -19.3], [32.1, -20.4], [32.4, -21.4], [33.8, -21.4], [35.2, -20.4], [36.7, -18.9],
    [35.6, -17.2]]
  - [[32.3, -25.0], [32.0, -26.4], [31.9, -28.4], [32.7, -28.7], [33.3, -27.2], [33.6, -25.1]]
illustration:
  build: moderate
  description: A small, very dark olive snake with a faint yellow collar, dark-edged lip scales and an orange belly.
  color: '#4e4630'
  belly: '#e0a440'
  pose: serpentine
  body: { slenderness: 26, tail: 0.27, neckRadius: 0.75 }
  head: { size: 0.95, eyeSize: 1.12, iris: '#6a4424' }
  scales: { rows: 17, gloss: 0.6 }
  layers:
    - { type: stripe, color: '#2c2820', width: 0.5, irregularity: 0.05 }
    - { type: scaleMarks, color: '#ded8c4', part: tip, size: 0.15, density: 0.6, across: [0.22, 0.34], head: false }
    - { type: wash, color: '#585a52', across: [0.88, 1.08], fadeAcross: 0.03, head: false }
  headMarks:
    - { type: cap, color: '#302c22', blur: 0.2 }
    - { type: collar, color: '#c4a850', x: [1.08, 1.26], blur: 0.25, opacity: 0.65 }
    - { type: lips, color: '#e0d4a4', y: [0.82, 1.5] }
    - { type: sutures, color: '#24201e', y: [0.78, 0.97], size: 0.19 }
  images:
    - { view: body, caption: 'Small and dark olive to black, often with a yellowish collar.' }
    - { view: head, caption: 'Dark-edged lip scales, with the faint collar just behind the head.' }
    - { view: scales, caption: 'White pinpricks line the back, and the orange belly has grey margins.' }
