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
