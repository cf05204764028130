commonName: Snouted Cobra
altNames: [Banded Cobra, Egyptian Cobra, Wipneuskobra, Bosveldkapel, Phemphetfwane]
scientificName: Naja annulifera
synonyms: [Naja haje annulifera, Naja haje]
family: Elapidae
taxonKey: '106446'
inReducedEdition: true
dangerLevel: dangerous
venomType: mixed
dangerSummary: >-
  Injects a large dose that causes swelling and can paralyse breathing; a bite can kill without emergency hospital care.
keyFeatures:
  - Big, thickset cobra with a very broad hood
  - Yellow-brown to blue-black, or with wide yellow bands
  - Yellowish, mottled belly and a dark throat band
lengthMinCm: 22
lengthAvgCm: 150
lengthMaxCm: 250
headShapes: [slightly_distinct, indistinct, pointed_snout, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping]
habitats: [savanna, grassland, rocky, urban, coastal]
colors: [brown, grey, black, yellow, olive, cream, red_orange]
patterns: [plain, banded, speckled, blotched]
behaviors: [spreads_hood, inflates_neck, hisses, plays_dead, climbs, swims]
activityTimes: [day, night]
encounterFrequency: common
sections:
  identification: >-
    A powerfully built cobra with a large head and a slightly projecting snout. Most are yellowish grey, brown or
    blue-black, over a yellow belly blotched with darker colour. The banded form, more often male, is blackish with
    about 7–11 yellow or cream bands, each roughly half as wide as the dark gaps. These bands develop only as the snake
    grows.


    Juveniles are dull yellow or olive with a conspicuous dark bar on the throat. The scales are smooth and usually in
    19 rows. Older books call it the Egyptian Cobra, now regarded as a separate species from farther north.
  habitat: >-
    Bushveld and Lowveld from northern KwaZulu-Natal and Eswatini to Mpumalanga, northern Gauteng, North West and
    Limpopo, and on into eastern Botswana, Zimbabwe and Mozambique. It is often found on farms and plots.
  behaviour: >-
    One may occupy the same termite mound for years, basking at the opening each morning and going out to hunt at dusk.
    It will climb when searching for food. Cornered, it raises half a metre or more of its body, hoods impressively and
    hisses, but it makes off when given room. It sometimes shams death. This cobra is not a spitter.
  diet: >-
    Toads, rats, birds and their eggs, lizards and snakes, with Puff Adders a regular item. It is a notorious raider of
    poultry runs.
  reproduction: >-
    Early in summer the female deposits 8–33 eggs in a hole. The young are 22–34 cm when they leave the shell.
  venom: >-
    Burning pain and swelling, sometimes with blisters, usually come first. Nerve effects can follow, weakening the
    eyelids, the throat and finally the muscles of breathing. People are often bitten on the lower leg at night. This is
    one of the species covered by polyvalent antivenom, which has to be given in a hospital, so travel there
    immediately.
range:
  - [[25.3, -17.6], [27.0, -17.1], [28.6, -15.6], [30.5, -15.1], [33.6, -15.7], [35.6, -17.0], [37.0, -18.7],
     [35.5, -20.1], [36.0, -22.0], [36.0, -24.5], [33.5, -25.9], [33.0, -28.4], [31.3, -30.0], [30.6, -29.9],
     [30.1, -29.1], [30.1, -27.7], [30.9, -26.8], [30.2, -26.35], [28.2, -26.4], [26.3, -26.6], [24.6, -26.4],
     [24.0, -25.2], [24.1, -23.6], [24.6, -21.7], [25.0, -19.8]]
illustration:
  build: cobra
  pose: spiral
  seed: 2
  description: A big, thickset, yellowish grey-brown cobra with a large head and a mottled yellow belly.
  color: '#8a7856'
  belly: '#dcc680'
  body: { slenderness: 28, hood: 3.3 }
  head: { iris: '#2a1e16', size: 1.06, snoutTilt: 0.15, snoutLength: 1.1, overhang: 0.1, beak: 0.35 }
  scales: { rows: 19, gloss: 0.42 }
  layers:
    - { type: wash, color: '#5e523e', across: [0, 0.35], fadeAcross: 0.5, opacity: 0.7 }
    - { type: scaleMarks, part: base, color: '#453a2c', size: 0.3, opacity: 0.45, head: false }
    - { type: mottle, color: '#5c4830', across: [1, 1.3], density: 0.28, size: 0.35, opacity: 0.8, head: false }
  headMarks:
    - { type: lips, color: '#c9b478', blur: 0.4 }
    - { type: throat, color: '#d6c07c', x: [1, 4.6], y: [1.05, 1.5], blur: 0.5, opacity: 0.65 }
    - { type: throat, color: '#3a2e26', x: [2.5, 3.6] }
  forms:
    banded:
      description: A big, blue-black cobra with wide, yellowish-cream bands.
      color: '#28282d'
      pose: meander
      layers:
        - { type: bands, color: '#d6c080', count: 11, width: 0.33, along: [0.08, 1], across: [0, 1.3] }
        - { type: speckles, color: '#3c362e', density: 0.06 }
        - { type: mottle, color: '#3c342c', across: [1, 1.3], density: 0.3, size: 0.35, head: false }
    dark:
      description: A big, thickset, blue-black cobra with yellowish lips.
      color: '#34343a'
      pose: loop
      layers:
        - { type: speckles, color: '#4e4a44', density: 0.2 }
        - { type: mottle, color: '#3c342c', across: [1, 1.3], density: 0.5, size: 0.4, head: false }
  images:
    - { view: hood, caption: 'A very broad hood, with one dark band across a mottled yellow throat.' }
    - { view: body, caption: 'Big and thickset. The plain form is usually yellowish grey or brown.' }
    - { view: body, form: banded, caption: 'The banded form has 7 to 11 pale bands, each about half as wide as the gaps.' }
    - { view: hood, form: banded, caption: 'A banded snake reared up, with the yellow of the belly showing on the hood.' }
    - { view: body, form: dark, caption: 'Some plain adults are blue-black above.' }
    - { view: head, caption: 'A large, deep head with a jutting snout, yellowish lips and a round pupil.' }
    - { view: scales, caption: 'Smooth scales, and a yellow belly with darker blotches.' }
