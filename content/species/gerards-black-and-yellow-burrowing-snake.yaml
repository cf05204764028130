commonName: Gerard's Black and Yellow Burrowing Snake
altNames: [Gerard's Two-headed Snake]
scientificName: Chilorhinophis gerardi
synonyms: [Parkerophis gerardi, Apostolepis gerardi]
family: Atractaspididae
taxonKey: null
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: >-
  Back-fanged, with a little-known venom that has not been reported to cause serious harm.
keyFeatures:
  - Three black stripes along a thin yellow body
  - Blunt, dark tail that looks like a second head
  - Black head and orange belly
lengthMinCm: null
lengthAvgCm: 35
lengthMaxCm: 57
headShapes: [indistinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping]
habitats: [savanna]
colors: [yellow, black, red_orange, cream, green]
patterns: [striped]
behaviors: [burrows]
activityTimes: [night]
encounterFrequency: rare
sections:
  identification: >-
    It can be hard to say which end of this very thin snake is the front. The small head is black with pale spots, and
    the rounded tail tip is marked to match. In between, three black stripes run along a glossy yellow or
    greenish-yellow body with an orange underside. Juveniles wear the same colours. There are 15 smooth scale rows at
    midbody.
  habitat: >-
    Woodland with loose soil in northern Zimbabwe and the adjoining Zambezi valley, at the southern end of a mainly
    Central African range.
  behaviour: >-
    Heavy rain or a plough occasionally brings one to light. When alarmed it tucks its real head under its coils and
    waves the tail, drawing an attack to the less vital end.
  diet: >-
    Swallows other thin burrowers, including small snakes, worm lizards and legless skinks.
  reproduction: >-
    Up to six eggs have been counted in a clutch.
  venom: >-
    Hardly anything is known about the effect on people, so leave it undisturbed and have any bite checked by a doctor.
    Its dangerous relatives, the stiletto snakes, occur in the same soil but never have black and yellow stripes.
range:
  - [[25.1, -17.7], [27.0, -17.3], [28.5, -15.4], [32.4, -15.2], [33.5, -16.2], [33.4, -18.3], [32.0, -18.9],
     [31.2, -19.5], [29.7, -19.5], [28.7, -18.7], [26.3, -19.0], [25.2, -18.5]]
illustration:
  build: slenderBurrower
  description: A very thin, yellow snake with three black stripes, a black head and a blunt, dark tail tip.
  color: '#d8c452'
  belly: '#d48c48'
  pose: serpentine
  seed: 5
  body: { slenderness: 58, tail: 0.06, tailTip: blunt, neckRadius: 0.92 }
  head: { iris: '#4a3c38', height: 1.05, eyeSize: 1.15 }
  scales: { rows: 15 }
  layers:
    - { type: wash, color: '#cfc45c', across: [0, 0.3], fadeAcross: 0.3, opacity: 0.5 }
    - { type: stripe, color: '#26211f', width: 0.2, irregularity: 0.1 }
    - { type: stripe, color: '#26211f', at: 0.47, width: 0.17, irregularity: 0.1 }
    - { type: wash, color: '#26211f', across: [0, 1], fadeAcross: 0.03, along: [0.965, 1], fadeAlong: 0.003 }
    - { type: speckles, color: '#d8d0a8', density: 0.08, along: [0.97, 1] }
  headMarks:
    - { type: cap, color: '#26211f', x: [0, 1.1], y: [0, 0.88] }
    - { type: collar, color: '#26211f', x: [0.95, 1.5], y: [0, 1.05] }
    - { type: spot, color: '#e0d070', at: [0.88, 0.45], size: 0.08 }
    - { type: spot, color: '#e0d070', at: [0.55, 0.88], size: 0.08 }
    - { type: spot, color: '#e0d070', at: [0.2, 0.86], size: 0.05 }
    - { type: throat, color: '#e4dcc0', x: [0, 1.3], y: [1, 1.5] }
  images:
    - { view: body, caption: 'Three black stripes on yellow, and a dark, blunt tail that mimics the head.' }
    - { view: head, caption: 'The real head is small and black, with pale spots.' }
    - { view: scales, caption: 'Glossy black and yellow stripes above an orange belly.' }
