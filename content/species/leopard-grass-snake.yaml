commonName: Leopard Grass Snake
altNames: [Leopard Sand Snake, Leopard Whip Snake]
scientificName: Psammophis leopardinus
synonyms: [Psammophis sibilans leopardinus, Psammophis brevirostris leopardinus]
family: Psammophiidae
taxonKey: null
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: >-
  Likely to bite if cornered, causing pain and some swelling but no lasting harm.
keyFeatures:
  - Chain-like pattern on the neck and forebody
  - Markings turn into stripes or fade towards the tail
  - Pale, dark-edged bars on the back of the head
lengthMinCm: null
lengthAvgCm: 70
lengthMaxCm: 140
headShapes: [slightly_distinct, pointed_snout, blunt_rounded]
scaleTypes: [smooth]
habitats: [savanna, rocky, arid_desert, grassland]
colors: [brown, olive, grey, red_orange, yellow, cream, black]
patterns: [striped, blotched, spotted, banded, chevron, plain]
behaviors: [climbs]
activityTimes: [day]
encounterFrequency: uncommon
sections:
  identification: >-
    Light red-brown, grey-brown or olive, with pale, black-edged lines on the snout and bars across the rear of the
    head. On the front of the body, light and dark marks link up like a chain or a leopard's rosettes; further back they
    straighten into stripes. The pattern is sharpest in the young, and some adults are nearly plain. The underside is
    whitish to yellow. Smooth scales lie in 17 rows at midbody.
  habitat: >-
    Dry savanna, rocky valleys and bushy river courses in north-western and central Namibia, continuing north into
    Angola.
  behaviour: >-
    An active, keen-sighted snake of the daylight hours that stays mostly on the ground. It bolts for a thorn bush or
    rock pile at the first sign of danger.
  diet: >-
    Its broad diet takes in lizards, rodents, frogs, birds and other snakes.
  reproduction: >-
    Clutches of as many as nine eggs are known.
  venom: >-
    Venom from the rear fangs acts around the wound and is not regarded as dangerous. A large, faintly marked one can be
    confused with a young Black Mamba, which occurs in the same hills. If in doubt after a bite, get to a hospital
    without waiting to feel ill.
range:
  - [[11.8, -16.8], [14.4, -17.0], [15.9, -18.2], [18.1, -19.0], [18.2, -20.3], [17.8, -21.8], [18.2, -23.1],
     [17.3, -25.8], [16.3, -25.8], [15.0, -23.9], [14.3, -22.0], [13.2, -20.1], [12.0, -18.1]]
