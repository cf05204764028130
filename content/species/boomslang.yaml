commonName: Boomslang
altNames: [Tree Snake, Indlondlo]
scientificName: Dispholidus typus
synonyms: [Dispholidus viridis, Dispholidus typus viridis, Dispholidus typus typus]
family: Colubridae
taxonKey: '30358'
inReducedEdition: true
dangerLevel: dangerous
venomType: haemotoxic
dangerSummary: >-
  Seldom bites, but its venom causes bleeding that can kill. Symptoms may take hours to show, so go to hospital even if
  you feel well.
keyFeatures:
  - Very large eyes in a short, egg-shaped head
  - Long and slender; green, brown, or black and yellow
  - Keeled scales set in slanting rows
  - Inflates its neck when cornered
lengthMinCm: 29
lengthAvgCm: 135
lengthMaxCm: 205
headShapes: [blunt_rounded, slightly_distinct, distinct_triangular]
scaleTypes: [keeled, rough, smooth]
habitats: [savanna, forest, fynbos, grassland, arid_desert, coastal, urban]
colors: [green, brown, olive, black, yellow, grey, red_orange, cream]
patterns: [plain, speckled, spotted, banded, striped]
behaviors: [climbs, inflates_neck, swims]
activityTimes: [day]
encounterFrequency: common
sections:
  identification: >-
    Go by the head, not the colour: it is short and egg-shaped, with enormous eyes. The scales are narrow and keeled, in
    19 slanting rows at midbody.


    Males are often leaf green, either plain or with black between the scales, which can look like bars. In the Cape
    many are black above and yellow or green below, or black with a yellow spot on each scale. Most females are olive,
    brown or grey with a paler belly, but some are green, and brick-red snakes of either sex occur. The young are
    speckled grey-brown, darker along the spine, with emerald eyes, white lips and a yellow throat. Harmless green
    snakes are easily confused with it.
  habitat: >-
    Bushveld, coastal thicket, forest edge, fynbos and leafy gardens, from the Western Cape along the south and east to
    Mozambique and Zimbabwe, and west through the Kalahari to central and northern Namibia. It avoids true desert and
    most treeless highveld.
  behaviour: >-
    It hunts by day, watching for movement with its head held still, then gliding swiftly through the branches. It also
    comes to the ground to feed, bask or cross roads. Scolding birds often give it away. Though very shy, a cornered
    Boomslang swells its neck, then much of its body, and strikes. Nearly all bites follow attempts to catch or kill it.
  diet: >-
    Chameleons and other tree lizards, frogs, birds, nestlings and eggs, and occasionally rodents. It regularly raids
    weaver colonies.
  reproduction: >-
    Usually 8–14 eggs, at most 27, are laid in a tree hollow or leaf litter in late spring or summer. Hatchlings are
    29–38 cm long.
  venom: >-
    Tiny amounts stop the blood from clotting. The fangs lie under the eye, but the mouth opens wide enough to bite an
    arm or leg. There may be little pain and no sign of illness for hours, sometimes over a day, before headache, oozing
    wounds and internal bleeding begin. Every bite or fang scratch needs a hospital at once. A specific boomslang
    antivenom exists; the polyvalent antivenom does not cover this snake.
range:
  - [[12.0, -16.6], [12.3, -17.8], [13.3, -19.2], [14.6, -20.9], [15.1, -22.7], [16.3, -24.7], [18.6, -24.8], [20.0, -24.6],
    [20.3, -26.9], [21.6, -28.7], [22.8, -30.6], [23.0, -31.7], [21.0, -32.2], [19.9, -31.3], [18.9, -30.7], [17.3, -30.9],
    [17.3, -32.9], [17.9, -34.7], [20.0, -35.3], [25.9, -34.6], [28.4, -33.3], [31.7, -30.0], [33.1, -28.5], [33.7, -25.8],
    [36.0, -24.7], [36.0, -21.0], [37.0, -18.6], [34.0, -15.3], [29.6, -15.0], [26.0, -17.0], [19.0, -16.8]]
