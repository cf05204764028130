- species: [coral-shield-cobra, eastern-tiger-snake]
  tellApart: >-
    The Eastern Tiger Snake is slender, with dark saddles and a wide, unmarked head on a thin neck; the Coral Shield
    Cobra is stocky and thick-necked, with a big nose shield and usually black on the head.

- species: [coral-shield-cobra, beetzs-tiger-snake]
  tellApart: >-
    Beetz's Tiger Snake has round blotches, a thin neck and big eyes; the Coral Shield Cobra is short and solid, and its
    bands, faint or absent in some Namibian adults, run down the sides and around the body.

- species: [coral-shield-cobra, damara-tiger-snake]
  tellApart: >-
    Go by build, since Namibian Coral Shield Cobras may be dull and barely banded: they are stout with a thick neck,
    while the Damara Tiger Snake is slim, with bulging eyes in a broad, flat head.

- species: [coral-shield-cobra, spotted-harlequin-snake]
  tellApart: >-
    The thin Spotted Harlequin Snake usually has a red or yellow streak along its spine, which the stouter, cross-banded
    Coral Shield Cobra lacks; treat a barred snake with no clear streak as the cobra.

- species: [coral-shield-cobra, fisks-house-snake]
  tellApart: >-
    Fisk's House Snake is yellow with brown spots that can look like bands; the Coral Shield Cobra of the Karoo is
    orange with black rings and a large nose shield, but torchlight alters colour, so assume the cobra.

- species: [coral-shield-cobra, south-western-shovel-snout]
  tellApart: >-
    The slim South-western Shovel-snout has one broad collar, with at most weak bars behind it; a Coral Shield Cobra of
    that size is strongly banded to the tail, and plainer adults are much thicker.

- species: [coral-shield-cobra, vissers-shovel-snout]
  tellApart: >-
    Visser's Shovel-snout is slender and flat-headed, with brown blotches on its back only; a young Coral Shield Cobra
    is stouter, with black bands that circle the body and a bulky shield on its nose.

- species: [coral-shield-cobra, speckled-shield-cobra]
  tellApart: >-
    The Speckled Shield Cobra is flecked or blotched and lives in sandy savanna; the Coral Shield Cobra of the dry west
    is ringed, or nearly plain in Namibia, where both can be black-headed; both are dangerous.

- species: [coral-shield-cobra, cape-cobra]
  tellApart: >-
    The Coral Shield Cobra is short, with an oversized nose shield and, in South Africa, black rings; the Cape Cobra
    grows far longer and has no rings along its body, and either bite can affect breathing.

- species: [coral-shield-cobra, zebra-cobra]
  tellApart: >-
    Both can be banded and dark-headed in Namibia, but the Coral Shield Cobra is stubby with a big nose shield and the
    Zebra Cobra longer, with closer bands or none; assume that it is the Zebra Cobra, which spits.

- species: [coral-shield-cobra, sundevalls-garter-snake]
  tellApart: >-
    A young Sundevall's Garter Snake has broad bands and a small, pale head and cannot hood; the Coral Shield Cobra has
    narrower black bands and a large nose shield, and may rear; both are dangerous.

- species: [speckled-shield-cobra, sundevalls-garter-snake]
  tellApart: >-
    The Speckled Shield Cobra is flecked buff or orange-brown with a largely black head and neck; Sundevall's Garter
    Snake is evenly banded or plain slate, and sleeker, and a bite from either needs a hospital.

- species: [speckled-shield-cobra, eastern-tiger-snake]
  tellApart: >-
    Both can be orange with dark blotches, but the Eastern Tiger Snake is slim, with a plain orange head on a thin neck,
    and the Speckled Shield Cobra thickset, with black on its head and neck.

- species: [speckled-shield-cobra, rhombic-egg-eater]
  tellApart: >-
    The Rhombic Egg-eater is long and thin, with V marks on the neck; the Speckled Shield Cobra is short and thick, with
    a broad nose shield and a largely black neck that it may raise and flatten.

- species: [speckled-shield-cobra, snouted-cobra]
  tellApart: >-
    The Speckled Shield Cobra is a stubby, flecked snake of under 80 cm with a narrow hood and a black-and-white neck; a
    Snouted Cobra that small is slimmer, plain and wider-hooded, and both can kill.

- species: [sundevalls-garter-snake, spotted-harlequin-snake]
  tellApart: >-
    The Spotted Harlequin Snake has ragged bars or dots and usually a bright line down the spine; a young Sundevall's
    Garter Snake has broad, even bands and no such line, and is the one to assume if unsure.

- species: [sundevalls-garter-snake, zambezi-garter-snake]
  tellApart: >-
    Young Zambezi Garter Snakes have narrow pale bands and young Sundevall's Garter Snakes broad ones; dark adults
    differ mainly in Sundevall's sharper snout and paler sides, and both are dangerous.

- species: [sundevalls-garter-snake, angolan-garter-snake]
  tellApart: >-
    The Angolan Garter Snake has a rounded snout and narrow white bands when young, against the pointed snout and broad
    bands of Sundevall's Garter Snake; plain adults look alike and either bite needs a hospital.

- species: [zambezi-garter-snake, gunthers-garter-snake]
  tellApart: >-
    In the young, the pale bands are as wide as the dark ones in Günther's Garter Snake and much narrower in the Zambezi
    Garter Snake; adults cannot be told apart at a distance, and both are dangerous.

- species: [zambezi-garter-snake, angolan-garter-snake]
  tellApart: >-
    White lower flanks and belly distinguish the Angolan Garter Snake from the dusky-bellied Zambezi Garter Snake, which
    lives further east; from above they match, and both call for the same caution.

- species: [zambezi-garter-snake, semiornate-snake]
  tellApart: >-
    The slim, long-tailed Semiornate Snake has black bars on its front half only; the stub-tailed Zambezi Garter Snake
    is pale-banded to the tail when young, and plain dark adults of either should be treated as the garter snake.

- species: [zambezi-garter-snake, common-purple-glossed-snake]
  tellApart: >-
    Any trace of thin white rings means a Zambezi Garter Snake, but an old, unmarked one cannot be told from a Common
    Purple-glossed Snake in the field; treat both as the garter snake.

- species: [zambezi-garter-snake, cape-wolf-snake]
  tellApart: >-
    The Cape Wolf Snake is flat-headed and often frosted with white, while the Zambezi Garter Snake is round-headed,
    glossier and banded or plain; take a plain dark one for the garter snake.

- species: [sundevalls-garter-snake, eastern-wolf-snake]
  tellApart: >-
    A young Sundevall's Garter Snake has a pale head and broad pale bands, and an adult is plain and much larger than
    the tiny Eastern Wolf Snake; the wolf snake is so rare that you should assume the garter snake.

- species: [gunthers-garter-snake, common-purple-glossed-snake]
  tellApart: >-
    Günther's Garter Snake usually keeps paired white crosslines, which the Common Purple-glossed Snake never has; the
    biggest lose them, so a plain, shiny, dark snake must be regarded as dangerous.

- species: [gunthers-garter-snake, cape-wolf-snake]
  tellApart: >-
    White on the Cape Wolf Snake is a fine, even dusting, and on Günther's Garter Snake it forms bands or thin rings;
    both can be plain and dark, in which case assume the garter snake.

- species: [angolan-garter-snake, kalahari-purple-glossed-snake]
  tellApart: >-
    The Kalahari Purple-glossed Snake has yellow flanks and no crossbands; an adult Angolan Garter Snake can be just as
    plain above, with white lower sides, so by torchlight treat either as the garter snake.

- species: [sundevalls-garter-snake, common-purple-glossed-snake]
  tellApart: >-
    An adult Sundevall's Garter Snake tends to be pale or pinkish low on the sides, where the Common Purple-glossed
    Snake is dark all round; this is easy to miss, so assume the garter snake.

- species: [sundevalls-garter-snake, mole-snake]
  tellApart: >-
    A plain grey Sundevall's Garter Snake shares the pointed snout and thick neck of a half-grown Mole Snake and is only
    a little glossier and shorter-tailed; treat such a snake as the garter snake.

- species: [spotted-harlequin-snake, striped-harlequin-snake]
  tellApart: >-
    The tiny Striped Harlequin Snake is plain black with one clean yellow line; the Spotted Harlequin Snake is larger,
    with yellow or white dots or bars on either side of its stripe.

- species: [spotted-harlequin-snake, aurora-house-snake]
  tellApart: >-
    An adult Aurora House Snake is stocky and plain olive beside its orange stripe, but a speckled youngster closely
    matches the thinner, black-and-yellow Spotted Harlequin Snake, so treat it as the venomous harlequin.

- species: [spotted-harlequin-snake, two-striped-shovel-snout]
  tellApart: >-
    Both can have an orange line on the spine, but the Two-striped Shovel-snout is stubby, brown and white, with an
    upturned nose; the Spotted Harlequin Snake is thinner, round-nosed and marked with black.

- species: [eastern-tiger-snake, beetzs-tiger-snake]
  tellApart: >-
    Beetz's Tiger Snake of the Karoo and southern Namibia is sandy, with round blotches and usually a dark spot on the
    crown; the Eastern Tiger Snake is more orange, with an unmarked head.

- species: [eastern-tiger-snake, damara-tiger-snake]
  tellApart: >-
    The Damara Tiger Snake has ragged blotches that weaken towards the tail, and often a mark on the crown; the Eastern
    Tiger Snake has a plain head and stays boldly blotched to the end.

- species: [beetzs-tiger-snake, fisks-house-snake]
  tellApart: >-
    Fisk's House Snake is lemon yellow with a short, rounded head; Beetz's Tiger Snake is buff or dull orange and
    longer, with large eyes in a head much wider than its neck.
