- species: [black-mamba, boomslang]
  tellApart: >-
    A brown or grey Boomslang has a short, egg-shaped head with huge eyes and may balloon its neck; the Black Mamba has
    a long, coffin-shaped head and may gape to show a black mouth, and either bite can kill.

- species: [black-mamba, green-mamba]
  tellApart: >-
    The Black Mamba is grey or olive-brown, greenish olive at most when young, with a black mouth; the Green Mamba is a
    clear leaf green and pale inside the mouth, and both climb and are deadly.

- species: [black-mamba, olive-grass-snake]
  tellApart: >-
    Both are olive, fast and carry the head high, so treat either as a Black Mamba; the Olive Grass Snake stays under
    two metres and has spotted lips and a ridged brow, where the mamba has plain lips on a coffin-shaped head.

- species: [black-mamba, short-snouted-grass-snake]
  tellApart: >-
    Pale stripes or a stitched line down the spine indicate the Short-snouted Grass Snake, since the Black Mamba has no
    lengthwise stripes; a plain one is so like a young mamba that it should be treated as one.

- species: [black-mamba, leopard-grass-snake]
  tellApart: >-
    The Leopard Grass Snake usually has a chain pattern on its neck and bars on its head, while the Black Mamba is plain
    in front with a long, straight-sided head; take a faintly marked snake for a mamba.

- species: [black-mamba, eastern-stripe-bellied-sand-snake]
  tellApart: >-
    The Eastern Stripe-bellied Sand Snake has a yellow, black-lined belly and the Black Mamba a pale grey or whitish
    one, but from above a young mamba looks much the same, so assume the mamba.

- species: [black-mamba, western-sand-snake]
  tellApart: >-
    The Western Sand Snake is extremely thin, at most 1.2 m long and often reddish towards the tail; a young Black Mamba
    is also slim, grey and quick, so where both occur in Namibia treat it as a mamba.

- species: [black-mamba, mole-snake]
  tellApart: >-
    The Black Mamba is long and lean, with a narrow, coffin-shaped head often held high; the Mole Snake is thickset,
    with a small pointed head on a thick neck, but back well away from any big grey or brown snake.

- species: [black-mamba, rufous-beaked-snake]
  tellApart: >-
    The Rufous Beaked Snake has a short, hook-nosed head with a dark mask through the eye; the Black Mamba's head is
    long and unmasked, and since both lift the head to look about, posture is no guide.

- species: [black-mamba, mozambique-spitting-cobra]
  tellApart: >-
    The Mozambique Spitting Cobra is shorter and blunt-headed, with black bars on a pink or yellowish throat; the Black
    Mamba has a long head and an unbarred throat, and both can hood, so retreat beyond spitting range.

- species: [black-mamba, snouted-cobra]
  tellApart: >-
    The Snouted Cobra is heavy and broad-headed and can spread a very wide hood; the Black Mamba is leaner, with a long,
    narrow head, a slight hood and a black gape, and both can stop a person's breathing.

- species: [black-mamba, anchietas-cobra]
  tellApart: >-
    Anchieta's Cobra has a stout body, a short, wide head and, if it rears, a broad hood, against the whip-like build,
    coffin-shaped head and narrow hood of the Black Mamba; either bite is an emergency.

- species: [black-mamba, brown-forest-cobra]
  tellApart: >-
    Both are long, climb, darken towards the tail and can raise a narrow hood, but the Brown Forest Cobra is highly
    polished and black-flecked, while the Black Mamba is duller, with a longer head; both are deadly.

- species: [cape-cobra, mole-snake]
  tellApart: >-
    The Mole Snake has a small, pointed head on a thick neck and the Cape Cobra a broader, blunter head; both may be
    yellow, brown or black and a cobra need not hood, so treat either as a Cape Cobra.

- species: [cape-cobra, rinkhals]
  tellApart: >-
    The Cape Cobra is glossy, with a plain throat or one dark band when young; the Rinkhals is matt, shows pale bars on
    a dark throat when it rears, and spits, so stay well back from both.

- species: [cape-cobra, boomslang]
  tellApart: >-
    Either may be brown or blackish and both raid nests in trees, but the Boomslang has enormous eyes and swells its
    neck, while the Cape Cobra has smaller eyes and may spread a flat hood; both are deadly.

- species: [cape-cobra, zebra-cobra]
  tellApart: >-
    A Zebra Cobra is finely banded in the north, but its southern form is solid black and cannot be told from a very
    dark Cape Cobra at a distance; both can kill, so assume that a black cobra will also spit.

- species: [cape-cobra, snouted-cobra]
  tellApart: >-
    The Snouted Cobra of the bushveld is heavier, with a projecting snout and sometimes broad bands; the glossier Cape
    Cobra of the drier south and west is plain or speckled, and both have paralysing venom.

- species: [cape-cobra, anchietas-cobra]
  tellApart: >-
    They meet in central Namibia and Botswana, where the Cape Cobra is often yellow and the adult Anchieta's Cobra
    darker, heavier and sharper-snouted; the young look alike, and all are highly dangerous.

- species: [cape-cobra, brown-house-snake]
  tellApart: >-
    Two cream lines on each side of the head identify the Brown House Snake; a young Cape Cobra can be the same brown
    but has no such lines, so if you cannot see them from where you stand, assume cobra.

- species: [cape-cobra, bug-eyed-house-snake]
  tellApart: >-
    The Bug-eyed House Snake has bulging eyes and pale head lines and hunts at night; a sandy young Cape Cobra has
    neither feature, and its dark throat band may stay hidden unless it rears.

- species: [cape-cobra, olive-snake]
  tellApart: >-
    The Olive Snake is a slow, small-eyed night hunter and the Cape Cobra alert and broader-headed, but a dark cobra
    with its hood down looks much the same, so treat a plain dark snake as a cobra.

- species: [cape-cobra, cross-marked-grass-snake]
  tellApart: >-
    Lengthwise stripes and a cross on the nape mark most Cross-marked Grass Snakes and are never seen on a Cape Cobra;
    an unstriped one is too like a young cobra to be treated as anything else.

- species: [cape-cobra, cape-sand-snake]
  tellApart: >-
    The Cape Sand Snake is very slender, with pale stripes running along its body; the Cape Cobra, whether yellow,
    brown, black or speckled, has no lengthwise stripes and a shorter, broader head.

- species: [cape-cobra, karoo-sand-snake]
  tellApart: >-
    The Karoo Sand Snake is whip-thin, with white marks beside a large eye and usually a pale side stripe; a young Cape
    Cobra is unstriped but also slim and quick, so take a plain one for a cobra.

- species: [cape-cobra, southern-brown-egg-eater]
  tellApart: >-
    The Southern Brown Egg-eater has a rough, dull skin and a tiny rounded head, while a young Cape Cobra is shiny with
    a broader head; a lowered hood proves nothing, so keep away from both.

- species: [rinkhals, mole-snake]
  tellApart: >-
    The Mole Snake is shiny, with a small, pointed head; the Rinkhals is matt and broader-headed, but a plain black or
    brown one may not show its hood or pale throat bars, so stay out of spitting range of either.

- species: [rinkhals, mozambique-spitting-cobra]
  tellApart: >-
    A rearing Rinkhals shows pale bars on a dark throat, and a Mozambique Spitting Cobra dark bars on a pink or
    yellowish one; both spit up to three metres and both may sham death.

- species: [rinkhals, snouted-cobra]
  tellApart: >-
    Either can be plain or banded, but the Rinkhals is rough-scaled, with white bars on a dark throat, and spits; the
    bigger Snouted Cobra is smooth and yellowish below, and both are highly dangerous.

- species: [rinkhals, olive-snake]
  tellApart: >-
    The Olive Snake is satiny and small-headed, with a pale throat; a plain Rinkhals is matt and stockier, with a dark,
    white-barred throat that is hidden until it rears, so assume Rinkhals.

- species: [rinkhals, dusky-bellied-water-snake]
  tellApart: >-
    The Dusky-bellied Water Snake is very glossy and narrow-headed, often yellowish low on the sides; the Rinkhals is
    duller and broader-headed but swims too, so treat a dark streamside snake as a Rinkhals.

- species: [rinkhals, brown-water-snake]
  tellApart: >-
    The Brown Water Snake is slim and shiny, with pale lips and a pink or yellowish underside; the Rinkhals is stockier,
    matt and dark-throated, and a young one in the same vlei can already spit.

- species: [rinkhals, cream-spotted-mountain-snake]
  tellApart: >-
    The very rare Cream-spotted Mountain Snake is small and glossy, with cream-spotted lips; a dark snake in the
    Drakensberg is far more likely to be the dull-scaled Rinkhals and should be treated as one.

- species: [rinkhals, black-headed-centipede-eater]
  tellApart: >-
    A newborn Rinkhals can also have a black head, but it is stouter, rough-scaled and often banded; the Black-headed
    Centipede-eater is smooth, plain and thinner than a pencil, yet if unsure assume Rinkhals.

- species: [rinkhals, natal-black-snake]
  tellApart: >-
    The Natal Black Snake is smooth, slow and neckless and has no hood; a black Rinkhals is matt, with a wider head, and
    may rear to show pale throat bars and spit, and both are dangerous.

- species: [rinkhals, sundevalls-garter-snake]
  tellApart: >-
    Both can be banded or plain and dark, but Sundevall's Garter Snake is shiny, small-headed and hoodless, while the
    Rinkhals has a dull, rough skin and may rear and spit; either bite needs a hospital.

- species: [mozambique-spitting-cobra, snouted-cobra]
  tellApart: >-
    The Snouted Cobra is bulkier, with a very broad hood and usually a single dark throat band; the Mozambique Spitting
    Cobra has several ragged throat bars and can spit without hooding, so keep far back from both.

- species: [mozambique-spitting-cobra, black-necked-spitting-cobra]
  tellApart: >-
    The raised throat has one deep black band in the Black-necked Spitting Cobra and several broken bars on pink or
    yellow in the Mozambique Spitting Cobra; both spit, so do not wait around to check.

- species: [mozambique-spitting-cobra, brown-forest-cobra]
  tellApart: >-
    The Brown Forest Cobra is larger and highly polished, usually yellow-brown in front and black behind; the Mozambique
    Spitting Cobra is one shade of olive, brown or grey along its back, and spits; both can kill.

- species: [mozambique-spitting-cobra, mole-snake]
  tellApart: >-
    The Mole Snake has a thicker body and a small, pointed head, while the Mozambique Spitting Cobra is blunt-headed
    with black-edged scales; the cobra can spit with its hood down, so treat either as the cobra.

- species: [mozambique-spitting-cobra, brown-house-snake]
  tellApart: >-
    Both come indoors at night, but only the Brown House Snake has two pale lines on each side of its head; a brown
    snake that does not clearly show them must be treated as a Mozambique Spitting Cobra.

- species: [mozambique-spitting-cobra, olive-grass-snake]
  tellApart: >-
    The Olive Grass Snake has a narrow head, a ridged brow and a long, thin tail; the Mozambique Spitting Cobra is
    blunter-headed and need not hood before it spits, so keep well away from any olive snake.

- species: [mozambique-spitting-cobra, short-snouted-grass-snake]
  tellApart: >-
    A dashed line on the spine or pale side stripes belong to the Short-snouted Grass Snake, never to the Mozambique
    Spitting Cobra; young cobras are out by day too, so treat a plain olive snake as one.

- species: [mozambique-spitting-cobra, rufous-beaked-snake]
  tellApart: >-
    Both may have a fine netted look, but the Rufous Beaked Snake has a hooked snout and a dark streak through the eye;
    the Mozambique Spitting Cobra is blunt-nosed and can spit from inside a hole.

- species: [mozambique-spitting-cobra, barotse-water-snake]
  tellApart: >-
    The small Barotse Water Snake and a young Mozambique Spitting Cobra are both grey-brown with dark-edged scales, and
    both swim; unless it rears to show throat bars there is little to go on, so assume cobra.

- species: [mozambique-spitting-cobra, swazi-rock-snake]
  tellApart: >-
    The Swazi Rock Snake is very thin, with bulging eyes in a flat head much wider than its neck; a young Mozambique
    Spitting Cobra is thicker-necked and uses the same cracks, so never peer into one.

- species: [mozambique-spitting-cobra, semiornate-snake]
  tellApart: >-
    The Semiornate Snake carries its black bars across the back of the forebody, and the Mozambique Spitting Cobra
    across the throat; old Semiornate Snakes can be plain, so take an unbarred grey snake for a cobra.

- species: [mozambique-spitting-cobra, southern-brown-egg-eater]
  tellApart: >-
    Rough, dull scales and a very small head set the Southern Brown Egg-eater apart from the smooth, broader-headed
    Mozambique Spitting Cobra; at night they are easily confused, so stay out of spitting range.

- species: [snouted-cobra, anchietas-cobra]
  tellApart: >-
    These two cannot be separated by eye, so go by locality: Anchieta's Cobra lives in Namibia, northern Botswana and
    north-western Zimbabwe, and the Snouted Cobra further east and south; both are deadly.

- species: [snouted-cobra, mole-snake]
  tellApart: >-
    Both are big, thickset and yellowish to black, but the Mole Snake's head looks too small for its body and the
    Snouted Cobra's is large and wide; a cobra at rest shows no hood, so assume cobra.

- species: [snouted-cobra, rufous-beaked-snake]
  tellApart: >-
    A dark eye mask and a down-turned beak distinguish the Rufous Beaked Snake from the heavier, wider-headed Snouted
    Cobra; if you see only a brown body sliding into a hole, take it for the cobra.

- species: [snouted-cobra, olive-grass-snake]
  tellApart: >-
    The Olive Grass Snake is slender, with a narrow head and large eyes, while the adult Snouted Cobra is thickset and
    broad-headed; an olive young cobra is slimmer and may not hood, so allow for one.

- species: [snouted-cobra, brown-forest-cobra]
  tellApart: >-
    The Brown Forest Cobra is slimmer and glossier, usually darkens to a black tail and has a long, narrow hood; the
    Snouted Cobra is stout, plain or broadly banded, with a wide hood, and both can kill.

- species: [snouted-cobra, common-file-snake]
  tellApart: >-
    The Common File Snake has a ridged, rough back with a white stripe along the top; the Snouted Cobra is round-bodied
    and smooth, and any pale markings cross its body instead of running along it.

- species: [anchietas-cobra, mole-snake]
  tellApart: >-
    Both can be brown or blackish with a pointed snout, so treat either as Anchieta's Cobra, hood or no hood; the Mole
    Snake's head is noticeably smaller for the thickness of its body.

- species: [anchietas-cobra, zebra-cobra]
  tellApart: >-
    A Zebra Cobra has dozens of narrow bands, or is all black in the south, and spits; Anchieta's Cobra is plain or has
    a few broad yellow bands, but dark adults look alike, so keep beyond spitting range.

- species: [anchietas-cobra, black-necked-spitting-cobra]
  tellApart: >-
    Anchieta's Cobra has a more pointed snout than the Black-necked Spitting Cobra, but both can be dark with a black
    throat band; treat any such cobra as one that can both spit and kill.

- species: [anchietas-cobra, barotse-water-snake]
  tellApart: >-
    The Barotse Water Snake is a small, grey-brown, cat-eyed swamp snake; a young Anchieta's Cobra is usually yellower
    with a black throat collar, but that is hidden as it swims, so assume cobra.

- species: [anchietas-cobra, grey-bellied-grass-snake]
  tellApart: >-
    Thin dark lines along the back suggest the small-headed Grey-bellied Grass Snake; a plain one on the Chobe
    floodplain could be a young Anchieta's Cobra with its hood down, and should be treated as such.

- species: [black-necked-spitting-cobra, grey-bellied-grass-snake]
  tellApart: >-
    A young Black-necked Spitting Cobra is grey or olive with a black head and neck, whereas the Grey-bellied Grass
    Snake's head matches its body; older cobras lose the contrast, so stand back from both.

- species: [black-necked-spitting-cobra, zebra-cobra]
  tellApart: >-
    In northern Namibia the Zebra Cobra is ringed with narrow black bands, blurred in old adults, while the Black-necked
    Spitting Cobra of the far north-east has a plain back; both spit and both bites are grave.

- species: [zebra-cobra, mole-snake]
  tellApart: >-
    A black Mole Snake has a smaller, more pointed head and thicker neck than the black southern form of the Zebra
    Cobra, which can spit without rearing; treat any large black snake in the west as the cobra.

- species: [zebra-cobra, kunene-racer]
  tellApart: >-
    The Kunene Racer's bars fade towards the tail and it has no black throat, but it is so like a young Zebra Cobra that
    any banded snake in the Kaokoveld should be treated as a cobra that spits.

- species: [zebra-cobra, angolan-file-snake]
  tellApart: >-
    The Angolan File Snake has a ridged back, rough scales and a flat head on a thin neck; the Zebra Cobra is smooth and
    round-bodied, banded or blackish, and is the one to assume by torchlight.
