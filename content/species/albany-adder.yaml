commonName: Albany Adder
altNames: [Albanie-adder]
scientificName: Bitis albanica
synonyms: [Bitis cornuta albanica]
family: Viperidae
taxonKey: '95800'
inReducedEdition: false
dangerLevel: dangerous
venomType: cytotoxic
dangerSummary: >-
  A tiny adder with unstudied venom: pain and swelling are likely, and a bite must be seen at a hospital.
keyFeatures:
  - Very small, stout grey adder, shorter than a school ruler
  - Bold dark blotches with pale patches along the back
  - Low tuft of scales above each eye
lengthMinCm: null
lengthAvgCm: 23
lengthMaxCm: 32
headShapes: [distinct_triangular, blunt_rounded]
scaleTypes: [keeled, rough]
habitats: [savanna, grassland, fynbos, rocky, coastal]
colors: [grey, brown, black, cream]
patterns: [blotched, spotted, banded, speckled]
behaviors: [hisses, inflates_neck]
activityTimes: [day, night]
encounterFrequency: rare
sections:
  identification: >-
    Adults are only 20–25 cm long, with a thick body, a thin neck and a broad head. The ground colour is grey to
    grey-brown. Paired dark brown or black blotches run down the back, set off by whitish patches, and smaller marks lie
    along the flanks. A few raised scales form a low tuft over each eye, though in some individuals this is barely
    there.


    The scales are keeled and dull. The young are patterned like their parents. A newborn Puff Adder is of similar size
    but has pale V-shaped marks.
  habitat: >-
    Found only in the Algoa Bay area of the Eastern Cape, in bontveld, a patchwork of thicket clumps and short, stony
    grassland on limestone. It once lived as far inland as Makhanda, but has not been seen there for many years. It is
    listed as Endangered, and mining, development and illegal collecting all threaten it.
  behaviour: >-
    So few have been found that its habits are largely unknown. It lives on the ground, basks near cover and seems to
    move both in daylight and after dark. Among limestone chips and low plants it is almost invisible. If disturbed it
    may hiss and strike.
  diet: >-
    Its food in the wild has not been studied. Small lizards caught from ambush are the likeliest prey, as they are for
    its nearest relatives.
  reproduction: >-
    The young are born alive. Litters of 3–15 are quoted, but there is very little first-hand information about
    breeding.
  venom: >-
    Almost nothing is known about the venom. It is presumed to damage tissue and to cause pain and swelling around the
    bite. No antivenom is known to cover it. Because the effects cannot be predicted, and a young Puff Adder is easily
    mistaken for this snake, anyone bitten needs a hospital.
range:
  - [[24.6, -33.6], [24.8, -33.25], [25.4, -33.1], [26.1, -33.05], [26.65, -33.1], [26.7, -33.4], [26.4, -34.0],
     [25.8, -34.3], [25.2, -34.1], [24.7, -33.9]]
illustration:
  build: dwarfAdder
  pose: crescent
  description: A very small, stout, grey adder with bold, paired dark blotches and whitish patches along its back.
  color: '#857f76'
  belly: '#bdb8ae'
  body: { slenderness: 13.5 }
  head: { horns: stub, iris: '#a39a88', size: 1.05 }
  layers:
    - { type: speckles, color: '#5d564e', density: 0.25 }
    - { type: blotches, shape: rectangle, color: '#dfdacd', count: 19, width: 0.62, length: 0.4, offset: 0.5 }
    - { type: blotches, shape: triangle, color: '#29221e', count: 19, at: 0.23, width: 0.42, length: 0.8, stagger: 0.08 }
    - { type: blotches, color: '#d3cdc0', count: 19, at: 0.68, width: 0.16, length: 0.3, offset: 0.5 }
    - { type: blotches, color: '#3b322b', count: 19, at: 0.68, width: 0.24, length: 0.4 }
    - { type: stipple, color: '#57514a', across: [0.85, 1.3], density: 0.4 }
  headMarks:
    - { type: polygon, color: '#3b322b', points: [[0.48, 0.05], [0.6, 0.3], [0.95, 0.42], [0.92, 0.12]], outline: '#cbc5b8', outlineWidth: 0.6 }
    - { type: polygon, color: '#352d27', points: [[0.4, 0.58], [0.85, 0.8], [0.8, 1], [0.6, 1]], outline: '#dfdacd' }
    - { type: line, color: '#352d27', points: [[0.33, 0.75], [0.3, 1.15]], width: 0.07, outline: '#dfdacd' }
  images:
    - { view: body, caption: 'Tiny and grey, with bold pairs of dark blotches set off by whitish patches.' }
    - { view: head, caption: 'Only a low tuft of raised scales stands over each eye.' }
    - { view: scales, caption: 'Black and white marks alternate on the back; the belly is peppered grey.' }
