commonName: Eastern Tiger Snake
altNames: [Common Tiger Snake, Tiger Snake, Western Tiger Snake, Tiger Cat Snake, Oostelike Tierslang, Tierslang]
scientificName: Telescopus semiannulatus
synonyms: [Telescopus semiannulatus semiannulatus, Telescopus semiannulatus polystictus]
family: Colubridae
taxonKey: '28447'
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: >-
  Strikes freely, but its mild venom has little effect on people. It shares only a name with Australia's deadly tiger
  snakes.
keyFeatures:
  - Orange or salmon body with black blotches along the back
  - Flat, unmarked head much wider than the neck
  - Large orange eyes with vertical pupils
lengthMinCm: 17
lengthAvgCm: 60
lengthMaxCm: 105
headShapes: [distinct_triangular, slightly_distinct, blunt_rounded]
scaleTypes: [smooth]
habitats: [savanna, rocky, forest, arid_desert, coastal, urban]
colors: [red_orange, yellow, pink, brown, black]
patterns: [blotched, banded, spotted, speckled]
behaviors: [climbs, hisses]
activityTimes: [night]
encounterFrequency: uncommon
sections:
  identification: >-
    A slender, eye-catching snake in orange, salmon pink or dull yellow, with about 20–50 black or dark brown saddles
    from the nape to the tail. The belly is a plain, paler shade, and the smooth scales form 19 rows. Snakes from
    Namibia and the Northern Cape, known as the Western Tiger Snake, have up to 75 smaller blotches and a more mottled
    look. Hatchlings are as boldly marked as adults.


    The dangerous Coral Shield Cobra is often orange and black too, but is always stockier, with a large
    shield on its nose.
  habitat: >-
    Bushveld, lowland forest and rocky hills from KwaZulu-Natal northwards, across Zimbabwe and Botswana into Namibia,
    and south to the Orange River valley.
  behaviour: >-
    It lies up under bark, in rock cracks or in thatch, and sets out at dusk. Though slow-moving and often seen crossing
    roads, it climbs dead trees and buildings well. When annoyed it raises its forebody in loops and lashes out
    repeatedly.
  diet: Geckos and sleeping chameleons are typical prey, and it also takes nestlings, bats and mice.
  reproduction: >-
    It lays 3–20 eggs in summer, and can produce further clutches from one mating. The young measure 17–23 cm.
  venom: >-
    The fangs sit at the back of the mouth, and the venom is adapted to lizards. Slight pain or puffiness is the most
    that people usually notice.
range:
  - [[12.5, -16.7], [12.8, -18.5], [14.0, -20.8], [15.1, -23.0], [15.7, -25.4], [16.2, -27.9], [17.5, -29.9], [21.3, -29.9],
    [22.6, -29.4], [23.6, -30.4], [25.4, -30.0], [26.5, -28.2], [27.4, -26.6], [29.2, -25.6], [30.6, -25.6], [30.6, -28.6],
    [31.2, -29.8], [33.1, -28.5], [33.7, -25.8], [36.0, -24.7], [36.0, -21.0], [37.0, -18.6], [34.0, -15.3], [29.6, -15.0],
    [26.0, -17.0], [19.0, -16.8]]
illustration:
  build: tree
  description: A slender orange snake with black blotches along its back, a broad, unmarked head and large orange eyes.
  color: '#d68a4c'
  belly: '#ecc496'
  pose: meander
  body: { slenderness: 42, tail: 0.17, neckRadius: 0.56 }
  head: { shape: broad, size: 1.12, height: 0.92, eyeSize: 1.12, iris: '#d8903c' }
  scales: { rows: 19, gloss: 0.35 }
  layers:
    - { type: wash, color: '#c87640', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
    - { type: blotches, color: '#26201d', count: 32, width: 1.15, length: 0.42, irregularity: 0.35 }
  headMarks:
    - { type: lips, color: '#e8b47c', blur: 0.35 }
  forms:
    western:
      description: A slender, dull orange snake with many small, dark blotches and a mottled look.
      color: '#cc975c'
      pose: loop
      layers:
        - { type: speckles, color: '#9a6a40', density: 0.2, opacity: 0.7, head: false }
        - { type: blotches, color: '#382a22', count: 62, width: 0.85, length: 0.45, irregularity: 0.55 }
  images:
    - { view: body, caption: 'Orange or salmon, with bold black saddles from the nape to the tail.' }
    - { view: head, caption: 'The flat head is unmarked, with a large orange eye and a vertical pupil.' }
    - { view: body, form: western, caption: 'The Western Tiger Snake has more, smaller blotches and looks mottled.' }
    - { view: scales, caption: 'The black saddles stop short of the plain, paler belly.' }
