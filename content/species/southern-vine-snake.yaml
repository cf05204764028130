commonName: Southern Vine Snake
altNames: [Southern Twig Snake, Twig Snake, Savanna Vine Snake, Bird Snake, Oates' Vine Snake, Oates' Twig Snake,
  Voëlslang, Savannevoëlslang, Ukhokhothi, Lununkhu, Vine Snake]
scientificName: Thelotornis capensis
synonyms: [Thelotornis oatesi, Thelotornis capensis oatesii, Thelotornis capensis capensis, Thelotornis kirtlandii capensis]
family: Colubridae
taxonKey: '28334'
inReducedEdition: true
dangerLevel: dangerous
venomType: haemotoxic
dangerSummary: >-
  Bites are rare but can cause fatal bleeding, often hours later, and there is no antivenom. Go to hospital even if you
  feel well.
keyFeatures:
  - Very thin, mottled grey body that looks like a dry twig
  - Long, pointed head, often green on top
  - Horizontal, keyhole-shaped pupil
  - Red or orange tongue with a black tip
lengthMinCm: 22
lengthAvgCm: 100
lengthMaxCm: 170
headShapes: [pointed_snout, slightly_distinct, distinct_triangular]
scaleTypes: [keeled, rough, smooth]
habitats: [savanna, forest, coastal, urban]
colors: [grey, brown, green, olive, pink, cream, black, red_orange]
patterns: [speckled, blotched, banded, plain]
behaviors: [climbs, inflates_neck]
activityTimes: [day]
encounterFrequency: uncommon
sections:
  identification: >-
    An extremely thin snake with a long tail and a head like a spear point. The body is ash grey or grey-brown, with
    slanting pale blotches and flecks of black, pink and orange, and the belly is finely mottled. The crown is green or
    blue-green, peppered with dark specks, and a pinkish-brown band runs through the eye above white lips. The pupil is
    a horizontal keyhole. Scales are weakly keeled, in 19 rows. Young snakes look like small adults.


    Oates' Vine Snake, *Thelotornis oatesi*, is the northern and western form, now often treated as a separate species.
    It grows longer, and the speckling on its green crown forms a Y.
  habitat: >-
    Shrubs and low trees in bushveld, coastal thicket and forest margins, sometimes in gardens. It occurs from the
    KwaZulu-Natal coast through Eswatini, Mpumalanga, Limpopo, northern Gauteng and North West to southern Mozambique,
    Zimbabwe, Botswana and northern Namibia.
  behaviour: >-
    It waits motionless for hours, often at about waist or head height, with the front of its body jutting out like a
    dead stick. People walk right past it, so look before grasping a branch. If provoked it inflates its throat, showing
    bold black and white marks, flicks its bright tongue and lunges.
  diet: >-
    Mostly chameleons, geckos, skinks and frogs, often snatched from the ground and swallowed while the snake hangs head
    down. It also takes other snakes, small birds and bats.
  reproduction: >-
    Rival males wrestle in spring, each trying to force the other's head down. The female lays 4–18 narrow eggs in
    summer, and the young emerge at 22–37 cm.
  venom: >-
    The venom uses up the blood's clotting factors, leading to widespread bleeding and kidney failure. People have died.
    A bite may seem trivial for many hours, but always needs a hospital straight away. There is no antivenom, and the
    one made for the Boomslang does not work against it. Doctors monitor clotting and treat the effects.
range:
  - [[12.3, -16.6], [12.4, -18.3], [13.8, -19.7], [16.2, -20.0], [18.2, -20.1], [20.5, -20.3], [22.3, -21.3], [22.8, -23.3],
    [22.4, -25.2], [23.5, -26.6], [26.0, -27.0], [28.6, -26.9], [30.3, -26.6], [30.4, -28.3], [29.9, -29.6], [29.7, -31.2],
    [30.5, -31.6], [31.7, -30.0], [33.1, -28.5], [33.7, -25.8], [36.0, -24.7], [36.0, -21.0], [37.0, -18.6], [34.0, -15.3],
    [29.6, -15.0], [26.0, -17.0], [19.0, -16.8]]
