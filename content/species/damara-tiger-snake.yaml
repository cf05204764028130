commonName: Damara Tiger Snake
altNames: []
scientificName: Telescopus finkeldeyi
synonyms: []
family: Colubridae
taxonKey: null
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: Has small back fangs and a mild venom that is not thought to endanger people.
keyFeatures:
  - Slender and orange to sandy, with ragged dark blotches
  - Markings weaken towards the tail
  - Broad, flat head with bulging, slit-pupilled eyes
lengthMinCm: null
lengthAvgCm: 45
lengthMaxCm: 70
headShapes: [distinct_triangular, slightly_distinct, blunt_rounded]
scaleTypes: [smooth]
habitats: [arid_desert, rocky, savanna]
colors: [red_orange, yellow, brown, pink, cream, black]
patterns: [blotched, spotted, banded, speckled]
behaviors: [climbs]
activityTimes: [night]
encounterFrequency: rare
sections:
  identification: >-
    Named only in 2013, this species was previously confused with Beetz's Tiger Snake. It is a variable orange, brick or
    sandy brown, with irregular dark blotches or bars that are strongest at the front and may be mixed with pale flecks.
    The smooth body scales are in 19 rows, against 21 in Beetz's. Juveniles, so far as they are known, look like adults.
    The wide head can suggest a Horned Adder, which is much stouter and is dangerous.
  habitat: >-
    Rocky ground and sparse scrub along the inner edge of the Namib, from west of Windhoek through Damaraland to the
    Kaokoveld and into Angola.
  behaviour: >-
    Its habits have had little study. It emerges at night, travels both on the ground and through shrubs, and presumably
    spends the day among stones.
  diet: Lizards, probably mostly the geckos that abound in its habitat.
  reproduction: Eggs are laid, but their number and the size of the hatchlings are not well recorded.
  venom: >-
    The venom has not been investigated. Bites by its nearest relatives produce only brief soreness, but one from a
    blotched snake that you cannot name for certain needs a hospital.
range:
  - [[11.8, -16.8], [12.1, -18.4], [13.9, -19.9], [14.6, -21.4], [14.7, -22.6], [16.1, -23.5], [16.9, -23.3], [16.4, -21.7],
    [15.4, -20.1], [13.9, -18.9], [13.0, -16.8]]
illustration:
  build: tree
  description: A slender, brick-orange snake with pale flecks and ragged dark blotches that weaken towards the tail.
  color: '#c48e5e'
  belly: '#e6c8a8'
  pose: figureEight
  body: { slenderness: 44, tail: 0.15, neckRadius: 0.55 }
  head: { shape: broad, size: 1.12, height: 0.88, eyeSize: 1.22, iris: '#c89858' }
  scales: { rows: 19, gloss: 0.3 }
  layers:
    - { type: wash, color: '#b06c40', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
    - { type: blotches, color: '#7c5032', count: 46, width: 0.8, length: 0.4, irregularity: 0.9, opacity: 0.6 }
    - { type: blotches, color: '#3c2a20', count: 46, width: 0.8, length: 0.4, irregularity: 0.9, along: [0, 0.55], fadeAlong: 0.4 }
    - { type: scaleMarks, color: '#eedcc0', part: tip, size: 0.3, density: 0.16, opacity: 0.65, head: false }
  headMarks:
    - { type: lips, color: '#e6c8a0', blur: 0.3 }
  images:
    - { view: body, caption: 'Ragged dark blotches are strongest in front and weaken towards the tail.' }
    - { view: head, caption: 'Bulging, slit-pupilled eyes on a broad, flat head.' }
    - { view: scales, caption: 'Pale flecks are mixed in among the blotches on the smooth back.' }
