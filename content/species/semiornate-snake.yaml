commonName: Semiornate Snake
altNames: [Semiornate Smooth Snake]
scientificName: Meizodon semiornatus
synonyms: [Meizodon semiornatus semiornatus, Coronella semiornata]
family: Colubridae
taxonKey: null
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  May nip but has no venom. Young cobras and garter snakes, which are dangerous, can be barred in much the same way.
keyFeatures:
  - Black crossbars on the front half, fading towards the tail
  - Flat, dark head with pale marks around the eye
  - Slim grey or olive-brown body
lengthMinCm: 18
lengthAvgCm: 50
lengthMaxCm: 80
headShapes: [slightly_distinct, indistinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping]
habitats: [savanna, forest, grassland, wetland_aquatic, coastal]
colors: [grey, olive, brown, black, cream]
patterns: [banded, blotched, plain]
behaviors: [climbs]
activityTimes: [day]
encounterFrequency: rare
sections:
  identification: >-
    The name means half-decorated: irregular black bars cross the forepart of the slate-grey or olive-brown body and die
    out further back. The head is blackish and somewhat flattened, with a light patch in front of and behind the
    round-pupilled eye. The throat is white and the belly greyish. Juveniles are boldly barred, while old snakes can be
    almost uniform. It has 21 rows of smooth scales. Young cobras and garter snakes, both dangerous, can look similar.
  habitat: >-
    Well-wooded river banks and the fringes of pans in hot, low country, from northern Zululand and Eswatini through
    Mozambique to south-eastern Zimbabwe and the Zambezi Valley.
  behaviour: >-
    Although it is about in daylight and at dusk, it keeps to leaf litter and tangled cover and is rarely noticed. It
    climbs into dead trees to rest under the bark, where several may shelter together.
  diet: It catches geckos, skinks and small frogs, and occasionally a young rodent.
  reproduction: Just two or three long eggs make up a clutch. The hatchlings are 18–20 cm.
  venom: This is a fangless species, and its bite amounts to a scratch.
range:
  - [[24.1, -17.3], [24.2, -18.4], [26.0, -18.9], [29.3, -19.0], [30.6, -20.3], [31.2, -21.8], [31.6, -23.5], [31.5, -26.5],
    [31.7, -28.4], [32.7, -28.7], [33.3, -27.2], [33.6, -25.7], [34.5, -25.0], [34.5, -22.0], [35.3, -20.7], [37.0, -18.6],
    [34.0, -15.3], [29.6, -15.0], [26.5, -17.1]]
