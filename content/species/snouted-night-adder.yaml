commonName: Snouted Night Adder
altNames: [Wipneusnagadder]
scientificName: Causus defilippii
synonyms: []
family: Viperidae
taxonKey: '30822'
inReducedEdition: false
dangerLevel: dangerous
venomType: cytotoxic
dangerSummary: >-
  A bite brings intense pain and swelling; it is not expected to be fatal but needs a hospital, above all for a child.
keyFeatures:
  - Upturned tip to the snout
  - Dark V on the head, pointing forwards
  - Short, stout body with dark blotches down the back
lengthMinCm: 10
lengthAvgCm: 30
lengthMaxCm: 45
headShapes: [hooked_snout, slightly_distinct, pointed_snout, distinct_triangular]
scaleTypes: [smooth, keeled]
habitats: [savanna, forest, grassland, rocky, coastal, wetland_aquatic, urban]
colors: [brown, grey, pink, black, olive, cream, red_orange]
patterns: [blotched, chevron, spotted, banded]
behaviors: [hisses, inflates_neck, spreads_hood, swims, climbs]
activityTimes: [day, night]
encounterFrequency: uncommon
sections:
  identification: >-
    A stubby little snake with a distinctly turned-up nose. It is light brown, grey, or pinkish to mauve, often with a
    darker band along the spine on which lie dark diamond-shaped or crescent blotches. Slanting dark bars mark the
    flanks, and a bold V points forward between the eyes. The pupils are round and the head is only a little wider than
    the neck.


    Hatchlings are patterned the same way, often with a glossy dark belly. The soft, weakly keeled scales are usually in
    17 rows. The harmless Rhombic Egg-eater is much more slender and has a rounded snout.
  habitat: >-
    Warm savanna and coastal bush, often around rocky outcrops or damp hollows. It extends from KwaZulu-Natal through
    Eswatini, the Lowveld and Limpopo into Mozambique, most of Zimbabwe and the eastern edge of Botswana.
  behaviour: >-
    Although it hunts in the evening, it is often about in daytime, particularly after rain. It rests under logs and
    stones, can swim and occasionally clambers into low plants. When frightened it blows itself up, hisses and strikes,
    and may lift its forebody with the neck flattened.
  diet: >-
    A specialist on frogs and small toads, which it seeks out on the ground.
  reproduction: >-
    Unlike the true adders it lays eggs, generally 3–9 in summer. The hatchlings are about 10 cm long. Rival males
    wrestle in the mating season.
  venom: >-
    The bitten limb swells quickly and throbs, and the glands in the armpit or groin can become tender, sometimes with
    fever. Lasting tissue damage is unusual. No antivenom is known to cover this night adder, so hospital treatment is
    aimed at the pain and swelling. Small children are the most at risk.
range:
  - [[28.6, -16.2], [29.5, -15.2], [31.5, -15.1], [33.8, -15.4], [35.6, -17.0], [37.0, -18.7], [35.5, -20.1],
     [36.0, -22.0], [36.0, -24.5], [33.5, -25.9], [33.0, -28.4], [31.4, -30.3], [30.2, -31.6], [29.5, -31.2],
     [30.0, -30.0], [30.1, -28.8], [30.5, -27.6], [30.0, -26.4], [29.3, -25.7], [27.1, -25.6], [26.9, -23.9],
     [27.8, -22.8], [28.8, -22.1], [27.4, -21.4], [26.6, -20.0], [25.4, -18.7], [25.6, -17.6], [27.2, -17.2]]
illustration:
  build: stout
  pose: hairpin
  description: A stubby, pinkish-brown snake with dark blotches, a dark V on its head and an upturned snout.
  color: '#ad927c'
  belly: '#dcd0c0'
  body: { slenderness: 17, tail: 0.075 }
  head: { shape: nightAdder, snoutTilt: 1, iris: '#8a6a44' }
  scales: { rows: 17, keel: 0.25, gloss: 0.15 }
  layers:
    - { type: wash, color: '#7c6050', across: [0, 0.32], fadeAcross: 0.08, opacity: 0.9, head: false }
    - { type: blotches, shape: diamond, color: '#3a2820', count: 23, width: 0.66, length: 0.6, along: [0.04, 1], outline: '#c9b09a', outlineWidth: 0.3 }
    - { type: chevrons, color: '#48332a', count: 23, width: 0.2, slant: -1, across: [0.45, 0.9], irregularity: 0.4, opacity: 0.9 }
    - { type: stipple, color: '#6c5446', density: 0.15, opacity: 0.5 }
  headMarks:
    - { type: polygon, color: '#30211b', points: [[0.38, 0], [1.1, 0.56], [1.18, 0.34], [0.72, 0]], outline: '#d2bca6', outlineWidth: 0.4 }
    - { type: line, color: '#48332a', points: [[0.42, 0.65], [0.82, 0.94]], width: 0.06 }
    - { type: sutures, color: '#48332a', size: 0.15, opacity: 0.5, y: [0.8, 1] }
  images:
    - { view: body, caption: 'Short and stubby, with dark blotches on the back and slanting bars on the flanks.' }
    - { view: head, caption: 'The tip of the snout turns up. The pupil is round.' }
    - { view: headTop, caption: 'From above, a bold V points forward towards the turned-up nose.' }
    - { view: scales, caption: 'Soft, matt scales, with dark blotches along the spine and slanting bars below.' }
