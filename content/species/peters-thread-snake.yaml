commonName: Peters' Thread Snake
altNames: [Peters' Worm Snake, Peters se draadslang]
scientificName: Leptotyphlops scutifrons
synonyms: [Leptotyphlops scutifrons scutifrons, Glauconia scutifrons]
family: Leptotyphlopidae
taxonKey: '32439'
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  Has no venom, but a hatchling stiletto snake is the same length and colour, so do not pick it up.
keyFeatures:
  - Very thin and shiny, like a strand of liquorice
  - Plain black or dark brown, silvery when dry
  - No neck, and eyes too small to see
lengthMinCm: 5
lengthAvgCm: 18
lengthMaxCm: 28
headShapes: [indistinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping, granular]
habitats: [savanna, grassland, rocky, coastal, arid_desert, urban]
colors: [black, brown, grey, red_orange]
patterns: [plain, speckled]
behaviors: [burrows, plays_dead]
activityTimes: [night, day]
encounterFrequency: common
sections:
  identification: >-
    The most widespread of the region's thread snakes resembles a thin strand of liquorice. It is usually black,
    sometimes dark or reddish-brown with pale-rimmed scales, and goes silver-grey if it dries out. Hatchlings are just
    as plain. The head is blunt, the eyes are buried under its shields, and the short tail ends in a spine. There are 14
    scale rows, those of the belly being no larger than the rest.


    An earthworm is moist and ringed, and stretches as it crawls, whereas this snake is dry and keeps its length. The
    blind snakes are considerably thicker. Genetic work suggests that several species are hiding under this one name.
  habitat: >-
    Found in savanna and grassland from central Namibia across Botswana and Zimbabwe to Mozambique, and south through
    the interior of South Africa to KwaZulu-Natal. It is at home in suburban gardens.
  behaviour: >-
    It lives beneath stones and logs and inside termite mounds, emerging on wet nights, when many end up in swimming
    pools. If disturbed it lashes about, and may then go limp as though dead. Inside an ant nest it protects itself with
    a secretion smeared over its body.
  diet: >-
    Tracks ants to their nests by smell and eats the larvae and pupae. Termites are taken as well.
  reproduction: >-
    Up to seven eggs, like grains of rice and sometimes joined in a string, are laid in summer. The young emerge at 5–6
    cm.
  venom: >-
    It has no venom and no teeth in the upper jaw. Young stiletto snakes fall into the same pools and are only somewhat
    thicker, so never reach for a snake in the water or the weir basket, even one that looks drowned. A painful bite
    means hospital.
range:
  - [[16.6, -17.2], [24.5, -17.1], [27.0, -17.2], [28.5, -15.3], [33.0, -15.4], [35.5, -16.8], [36.9, -18.7],
     [35.4, -20.2], [36.0, -22.2], [35.9, -24.6], [33.4, -25.8], [33.0, -28.3], [31.4, -30.1], [29.4, -31.4],
     [26.8, -31.4], [24.8, -30.5], [24.1, -28.3], [21.2, -27.9], [19.2, -25.8], [18.0, -24.8], [16.3, -24.0],
     [15.9, -22.0], [15.1, -21.1], [15.1, -19.2]]
illustration:
  build: thread
  description: A very thin, shiny black snake like a strand of liquorice, with a blunt head and a spine-tipped tail.
  color: '#302826'
  belly: '#443a35'
  pose: loop
  seed: 26
  body: { slenderness: 64, tail: 0.08 }
  head: { eyeSize: 0.9 }
  layers:
    - { type: wash, color: '#201d1d', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.5 }
    - { type: scaleMarks, color: '#786a60', part: edge, size: 0.13, opacity: 0.5 }
  headMarks:
    - { type: spot, color: '#7c746c', at: [0.35, 0.62], size: 0.12, blur: 1, opacity: 0.6 }
  forms:
    dry:
      description: A very thin, silver-grey snake with a blunt head and a short tail.
      color: '#7c7e82'
      belly: '#a4a4a2'
      pose: wave
      seed: 41
      layers:
        - { type: wash, color: '#606368', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.5 }
        - { type: scaleMarks, color: '#c0c3c6', part: edge, size: 0.15, opacity: 0.6 }
      headMarks: []
  images:
    - { view: body, caption: 'Thin, black and shiny, like a strand of liquorice. Head and tail look alike.' }
    - { view: head, caption: 'There is no neck, and the eye is buried under the head shields.' }
    - { view: scales, caption: 'The belly scales are no larger than those on the back.' }
    - { view: body, form: dry, caption: 'A snake whose skin has dried out turns silver-grey.' }
