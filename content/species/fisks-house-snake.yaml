commonName: Fisk's House Snake
altNames: [Fisk's Snake, Fisk se huisslang]
scientificName: Lamprophis fiskii
synonyms: [Lamprophis fiski]
family: Lamprophiidae
taxonKey: '29766'
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  It has no venom, but its bold pattern and hissing display are shared by dangerous snakes of the Karoo.
keyFeatures:
  - Lemon-yellow body with bold dark brown spots
  - Spots in a single or alternating double row
  - Small, with a short, rounded head
lengthMinCm: null
lengthAvgCm: 30
lengthMaxCm: 43
headShapes: [slightly_distinct, indistinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping]
habitats: [arid_desert, rocky, fynbos]
colors: [yellow, brown, black, cream, olive]
patterns: [spotted, blotched, banded, chevron]
behaviors: [hisses, burrows]
activityTimes: [night]
encounterFrequency: rare
sections:
  identification: >-
    A small, strikingly marked snake, lemon to dirty yellow with dark brown blotches down the back. These form either a
    double, alternating row or a single series of larger marks that can look like bands or a zigzag. The rounded head
    has dark markings on top, and the lips and belly are creamy white. As far as is known, the young have the same
    pattern. The scales are smooth.
  habitat: >-
    Known from widely scattered places in the Karoo, Namaqualand and the dry inland edge of the fynbos, in the Western
    and Northern Cape. It probably occurs in the gaps between them too.
  behaviour: >-
    One of South Africa's least-seen snakes, thought to live mostly underground. Nearly all have been found crossing
    roads at night. If provoked it hisses while tightly coiling and uncoiling the front of its body.
  diet: >-
    Lizards, including burrowing geckos, are the only prey on record.
  reproduction: >-
    Almost unknown: clutches of three and eight eggs have been recorded.
  venom: >-
    The display is all bluff, for it has no venom. Boldly marked Karoo snakes also include the dangerous Coral Shield
    Cobra and dwarf adders, so keep well back from any that hisses.
range:
  - [[17.0, -28.6], [18.2, -28.7], [18.7, -29.4], [18.4, -30.2], [19.1, -31.3], [18.4, -31.6], [17.8, -30.3],
     [17.1, -29.4]]
  - [[19.2, -33.0], [20.4, -32.9], [20.7, -33.5], [20.1, -33.9], [19.3, -33.8]]
  - [[22.4, -31.2], [23.3, -31.0], [23.5, -31.9], [22.8, -32.4], [22.2, -32.0]]
