- species: [bibrons-stiletto-snake, beaked-stiletto-snake]
  tellApart: >-
    The Beaked Stiletto Snake is stockier, with a jutting snout and white lower sides, but Bibron's Stiletto Snake can
    be white-sided too; both stab sideways from a closed mouth and both bites need a hospital.

- species: [bibrons-stiletto-snake, eastern-congo-stiletto-snake]
  tellApart: >-
    Only a museum can separate Bibron's Stiletto Snake from the Eastern Congo Stiletto Snake, which reaches the region
    in the eastern Caprivi alone; they are equally dangerous to touch.

- species: [bibrons-stiletto-snake, natal-black-snake]
  tellApart: >-
    An adult Natal Black Snake is thicker and often longer than Bibron's Stiletto Snake, but a young one cannot be told
    from it in the field; both are dangerous, and either bite needs a hospital.

- species: [bibrons-stiletto-snake, natal-purple-glossed-snake]
  tellApart: >-
    Nothing visible from a distance separates the Natal Purple-glossed Snake from Bibron's Stiletto Snake, since both
    are dark, shiny and tiny-eyed; treat every such snake as a stiletto.

- species: [bibrons-stiletto-snake, eastern-purple-glossed-snake]
  tellApart: >-
    The Eastern Purple-glossed Snake and Bibron's Stiletto Snake can each be all dark or pale-lipped, so colour settles
    nothing; regard either as the stiletto and leave it where it is.

- species: [bibrons-stiletto-snake, common-purple-glossed-snake]
  tellApart: >-
    A big Common Purple-glossed Snake is stockier and blunter-tailed than Bibron's Stiletto Snake, but smaller ones fool
    even experts; treat both as the stiletto, which cannot be held without risking a bite.

- species: [bibrons-stiletto-snake, kalahari-purple-glossed-snake]
  tellApart: >-
    The Kalahari Purple-glossed Snake has broad yellow flanks, but by torchlight they look like the white lower sides of
    some Bibron's Stiletto Snakes, so at night assume the stiletto.

- species: [bibrons-stiletto-snake, black-headed-centipede-eater]
  tellApart: >-
    The Black-headed Centipede-eater is dark only on the head and collar, with a thin tan or reddish body; a small snake
    that is dark along its whole back should be treated as Bibron's Stiletto Snake.

- species: [bibrons-stiletto-snake, black-centipede-eater]
  tellApart: >-
    Two thin pale collars and a longer, tapering tail belong to the Black Centipede-eater; the collars dull with age,
    and without them it must be taken for Bibron's Stiletto Snake.

- species: [bibrons-stiletto-snake, reticulated-centipede-eater]
  tellApart: >-
    The Reticulated Centipede-eater is usually paler and finely netted, with a black collar when young; a plain
    lead-grey adult is too like Bibron's Stiletto Snake to be treated as anything else.

- species: [bibrons-stiletto-snake, mozambique-centipede-eater]
  tellApart: >-
    A black head and neck on a light red-brown body suggest the rare Mozambique Centipede-eater; Bibron's Stiletto Snake
    is the same dark shade from snout to tail, and is far more often met.

- species: [bibrons-stiletto-snake, gerards-black-and-yellow-burrowing-snake]
  tellApart: >-
    Gerard's Black and Yellow Burrowing Snake is very thin, with three black stripes on yellow; Bibron's Stiletto Snake
    is dug from the same soil but has a plain dark back with no stripes.

- species: [bibrons-stiletto-snake, striped-harlequin-snake]
  tellApart: >-
    One yellow line runs the length of the Striped Harlequin Snake's black back; if that line is not obvious from where
    you stand, the snake may be a hatchling Bibron's Stiletto Snake.

- species: [bibrons-stiletto-snake, bicoloured-quill-snouted-snake]
  tellApart: >-
    The Bicoloured Quill-snouted Snake is thinner, with a long head like a pen nib, and may be striped or blotched; its
    black and dark-backed forms should be treated as Bibron's Stiletto Snake.

- species: [bibrons-stiletto-snake, elongate-quill-snouted-snake]
  tellApart: >-
    The Elongate Quill-snouted Snake is extremely long for its width and usually has two rows of blotches; Bibron's
    Stiletto Snake is plain above, so take any unpatterned dark one for a stiletto.

- species: [bibrons-stiletto-snake, save-quill-snouted-snake]
  tellApart: >-
    The Save Quill-snouted Snake has a more pointed head, but its black back and cream sides match those of a
    pale-bellied Bibron's Stiletto Snake; treat it as the stiletto.

- species: [bibrons-stiletto-snake, speckled-quill-snouted-snake]
  tellApart: >-
    Yellow chequering on the back points to the Speckled Quill-snouted Snake, yet dark ones look plain from a few paces
    and must then be regarded as Bibron's Stiletto Snake.

- species: [bibrons-stiletto-snake, olive-marsh-snake]
  tellApart: >-
    The Olive Marsh Snake has clearly visible eyes, barred yellowish lips and often a band down its back; a blackish one
    on wet ground is hard to tell from Bibron's Stiletto Snake, so assume the stiletto.

- species: [bibrons-stiletto-snake, forest-marsh-snake]
  tellApart: >-
    The Forest Marsh Snake has larger eyes and often a faint yellow collar, unlike the pinhead-eyed Bibron's Stiletto
    Snake; leaf litter hides such details, so treat a small blackish snake as a stiletto.

- species: [bibrons-stiletto-snake, zambezi-garter-snake]
  tellApart: >-
    Pale bands or hairline rings mean a Zambezi Garter Snake, as Bibron's Stiletto Snake is never banded; old garter
    snakes are plain black and look the same as a stiletto, and both are dangerous.

- species: [bibrons-stiletto-snake, gunthers-garter-snake]
  tellApart: >-
    Günther's Garter Snake is ringed when young and usually keeps thin white crosslines, while Bibron's Stiletto Snake
    has an unmarked back at all ages; a bite from either needs a hospital.

- species: [bibrons-stiletto-snake, angolan-garter-snake]
  tellApart: >-
    A mature Angolan Garter Snake can lose its white bands and is then dark above and white below, just like some
    Bibron's Stiletto Snakes; there is no need to decide, as both are dangerous.

- species: [bibrons-stiletto-snake, sundevalls-garter-snake]
  tellApart: >-
    Sundevall's Garter Snake is stouter, with larger eyes, and is banded when young; Bibron's Stiletto Snake is never
    banded and may press its snout to the ground, and neither must be touched.

- species: [bibrons-stiletto-snake, brown-house-snake]
  tellApart: >-
    The Brown House Snake has a distinct head with two pale lines on each side; Bibron's Stiletto Snake has no neck and
    no line above the eye, so treat a dark snake without clear lines as a stiletto.

- species: [bibrons-stiletto-snake, olive-snake]
  tellApart: >-
    A grown Olive Snake is larger, with a more distinct head and a tapering tail, but its small, dark young closely
    resemble Bibron's Stiletto Snake and should be treated as stilettos.

- species: [bibrons-stiletto-snake, black-file-snake]
  tellApart: >-
    The Black File Snake has a ridged spine, rough scales and a longer tail, where Bibron's Stiletto Snake is round,
    polished and stub-tailed; both jerk about on wet nights, so assume the stiletto.

- species: [bibrons-stiletto-snake, floodplain-water-snake]
  tellApart: >-
    The Floodplain Water Snake has a yellow upper lip and a tapering tail, but Bibron's Stiletto Snake can be
    pale-lipped too and from above they look alike; treat either as the stiletto.

- species: [bibrons-stiletto-snake, brown-water-snake]
  tellApart: >-
    The Brown Water Snake has a longer tail and more obvious eyes than Bibron's Stiletto Snake, but both can be dark
    with pale lips and both end up in swimming pools, so assume the stiletto.

- species: [bibrons-stiletto-snake, herald-snake]
  tellApart: >-
    The Herald Snake has a broad, dark-templed head that it flares when alarmed; Bibron's Stiletto Snake has a tiny head
    and no neck, and is the one to assume when a small blackish snake is poorly seen.

- species: [bibrons-stiletto-snake, mole-snake]
  tellApart: >-
    A young Mole Snake is tan or rusty with zigzags and spots, and turns plain only as it grows; a small snake that is
    plain, dark and shiny must be treated as Bibron's Stiletto Snake.

- species: [bibrons-stiletto-snake, common-slug-eater]
  tellApart: >-
    The Common Slug-eater is chubby, usually with a red-brown back and greyer flanks, and may roll into a spiral; a very
    dark one cannot be reliably told from Bibron's Stiletto Snake, so assume the stiletto.

- species: [bibrons-stiletto-snake, east-african-shovel-snout]
  tellApart: >-
    The East African Shovel-snout may show a yellowish snout or tiny white dots, but it shares the size, shine and
    spiked tail of Bibron's Stiletto Snake; treat it as the stiletto.

- species: [bibrons-stiletto-snake, cape-wolf-snake]
  tellApart: >-
    White frosting and a flat, broad snout suggest the Cape Wolf Snake, but plain ones cannot be told from Bibron's
    Stiletto Snake in the field; this mistake costs fingers, so treat both as stilettos.

- species: [bibrons-stiletto-snake, hellmichs-wolf-snake]
  tellApart: >-
    Hellmich's Wolf Snake is browner and finely stippled with white, but so rare that a small dark snake in Kaokoland
    should be taken for Bibron's Stiletto Snake.

- species: [bibrons-stiletto-snake, spotted-wolf-snake]
  tellApart: >-
    Paired dark blotches on a stippled back mark most Spotted Wolf Snakes; Bibron's Stiletto Snake has no pattern above,
    so an unmarked dark snake must be treated as a stiletto.

- species: [bibrons-stiletto-snake, namibian-wolf-snake]
  tellApart: >-
    The Namibian Wolf Snake looks grizzled in good light and Bibron's Stiletto Snake plain and polished; both can have
    white lower flanks, and after dark you should assume the stiletto.

- species: [bibrons-stiletto-snake, dwarf-wolf-snake]
  tellApart: >-
    The Dwarf Wolf Snake differs visibly from a young Bibron's Stiletto Snake only in a pale rim to its snout, and
    stilettos can have white lips; treat both as the stiletto.

- species: [bibrons-stiletto-snake, pygmy-wolf-snake]
  tellApart: >-
    A white band around the snout and a greyish bloom mark the Pygmy Wolf Snake, but these are too fine to trust from a
    distance; in Zululand, take any tiny dark snake for Bibron's Stiletto Snake.

- species: [bibrons-stiletto-snake, eastern-wolf-snake]
  tellApart: >-
    The seldom-seen Eastern Wolf Snake has a pale-edged snout and light stippling, neither of which shows from a few
    metres; Bibron's Stiletto Snake is much likelier, so assume that.

- species: [bibrons-stiletto-snake, variegated-wolf-snake]
  tellApart: >-
    The Variegated Wolf Snake is marbled with white where Bibron's Stiletto Snake has a plain back; a lightly marked one
    looks black from a few metres off and should be treated as a stiletto.

- species: [beaked-stiletto-snake, bicoloured-quill-snouted-snake]
  tellApart: >-
    The Bicoloured Quill-snouted Snake is much thinner and longer-headed than the thickset Beaked Stiletto Snake, but
    both can be dark above and white below with a digging snout, so assume the stiletto.

- species: [beaked-stiletto-snake, elongate-quill-snouted-snake]
  tellApart: >-
    A very drawn-out body with paired blotches indicates the Elongate Quill-snouted Snake; the Beaked Stiletto Snake is
    short, stocky and plain above, and any dark-backed burrower should be taken for it.

- species: [beaked-stiletto-snake, kalahari-purple-glossed-snake]
  tellApart: >-
    The Kalahari Purple-glossed Snake has yellow sides and a blunt nose, and the Beaked Stiletto Snake white sides and a
    jutting one; at night they look the same, so treat either as the stiletto.

- species: [beaked-stiletto-snake, two-striped-shovel-snout]
  tellApart: >-
    Both have a hard digging snout, but the Two-striped Shovel-snout has a broken orange line down its back; the Beaked
    Stiletto Snake is unmarked blackish or grey above, so if no pattern shows, assume the stiletto.

- species: [beaked-stiletto-snake, sundevalls-shovel-snout]
  tellApart: >-
    Sundevall's Shovel-snout is spotted and chequered, with an upturned nose; a deep brown one can look as plain as a
    Beaked Stiletto Snake, and should then be treated as the stiletto.

- species: [eastern-congo-stiletto-snake, common-purple-glossed-snake]
  tellApart: >-
    The Common Purple-glossed Snake grows larger and has a blunter tail, but is otherwise a match for the Eastern Congo
    Stiletto Snake; in the Caprivi, treat any plain, glossy, dark snake as a stiletto.

- species: [eastern-congo-stiletto-snake, spotted-wolf-snake]
  tellApart: >-
    The Spotted Wolf Snake is flat-headed and usually stippled and blotched; the Eastern Congo Stiletto Snake is evenly
    dark and polished, and an unmarked wolf snake should be given the same room.

- species: [natal-black-snake, natal-purple-glossed-snake]
  tellApart: >-
    The Natal Purple-glossed Snake is a little slimmer, with a violet sheen, but that is too slight a difference to rely
    on; treat a plain black forest snake as the dangerous Natal Black Snake.

- species: [natal-black-snake, olive-snake]
  tellApart: >-
    The Olive Snake usually has a green or brown cast and a paler throat, while the Natal Black Snake is jet black, or
    leaden before shedding; dark ones look alike, so assume the Natal Black Snake.

- species: [natal-black-snake, dusky-bellied-water-snake]
  tellApart: >-
    A spotted lip and yellowish lower flanks suggest the Dusky-bellied Water Snake; the Natal Black Snake is thicker and
    dark all over and also swims, so take a wholly dark snake for that species.

- species: [natal-black-snake, brown-water-snake]
  tellApart: >-
    The Brown Water Snake is slender, with pale lips and a pink or yellow edge to its belly; the Natal Black Snake is
    heavy, short-tailed and dark below too, and is the one to assume in poor light.

- species: [natal-black-snake, mole-snake]
  tellApart: >-
    A black Mole Snake has a pointed snout and prefers open veld, and the blunt-headed Natal Black Snake damp forest and
    gardens; where they meet, treat any thick black snake as dangerous.

- species: [common-purple-glossed-snake, natal-purple-glossed-snake]
  tellApart: >-
    The Common Purple-glossed Snake is stockier and lives in savanna, and the Natal Purple-glossed Snake in moist
    forest; neither can be told from a stiletto snake on sight, so treat both as one.

- species: [common-purple-glossed-snake, eastern-purple-glossed-snake]
  tellApart: >-
    The Eastern Purple-glossed Snake stays under 45 cm and on the coast has pale lips and sides; the Common
    Purple-glossed Snake is bigger and dark all over, and either could really be a stiletto snake.

- species: [black-headed-centipede-eater, reticulated-centipede-eater]
  tellApart: >-
    The Black-headed Centipede-eater has a solid black cap joined to its collar; the larger Reticulated Centipede-eater
    has a brownish head, a netted body and, when young, a row of bars behind the collar.

- species: [black-headed-centipede-eater, mozambique-centipede-eater]
  tellApart: >-
    The black reaches further down the neck in the Mozambique Centipede-eater, known only from around Inhambane;
    anywhere else, a snake like this is almost surely a Black-headed Centipede-eater.

- species: [black-centipede-eater, reticulated-centipede-eater]
  tellApart: >-
    The collars are reversed: two pale ones on a dark body in the Black Centipede-eater, and a black one on an olive or
    brown body in the Reticulated Centipede-eater, though both fade with age.

- species: [bicoloured-quill-snouted-snake, elongate-quill-snouted-snake]
  tellApart: >-
    The Elongate Quill-snouted Snake is even longer and thinner than the Bicoloured Quill-snouted Snake and is usually
    blotched, not striped, but their patterns overlap and many cannot be named on sight.

- species: [save-quill-snouted-snake, speckled-quill-snouted-snake]
  tellApart: >-
    Yellow is confined to the lower sides of the Save Quill-snouted Snake but is scattered over the back of the Speckled
    Quill-snouted Snake; dark examples of either can pass for a stiletto snake.

- species: [cape-wolf-snake, variegated-wolf-snake]
  tellApart: >-
    The Cape Wolf Snake is evenly frosted or plain, usually over a white belly; the slimmer Variegated Wolf Snake is
    irregularly marbled with white, dark below, and keeps to stony hillsides.

- species: [cape-wolf-snake, spotted-wolf-snake]
  tellApart: >-
    Two rows of dark patches break up the white stippling of the Spotted Wolf Snake of far northern Namibia; the
    widespread Cape Wolf Snake has no blotches on its back.

- species: [cape-wolf-snake, pygmy-wolf-snake]
  tellApart: >-
    The Pygmy Wolf Snake of the Zululand coast reaches only 30 cm and has a broad white border to its snout; the Cape
    Wolf Snake grows twice as long and lacks that bold band.

- species: [namibian-wolf-snake, hellmichs-wolf-snake]
  tellApart: >-
    The Namibian Wolf Snake tends to be more heavily speckled with white than Hellmich's Wolf Snake, but in Kaokoland,
    where both live, only a specialist can tell which is which.

- species: [beaked-stiletto-snake, angolan-shovel-snout]
  tellApart: >-
    The Angolan Shovel-snout is pale yellow-brown or greyish, with a dark patch on the nape; the Beaked Stiletto Snake
    has a similar snout and tail spine but an evenly dark back, so if unsure assume the stiletto.
