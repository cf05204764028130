- species: [bibrons-stiletto-snake, bibrons-blind-snake]
  tellApart: >-
    Bibron's Blind Snake is stouter and browner and equally blunt at both ends, but it shares the shine and spiked tail
    of Bibron's Stiletto Snake; treat a dark, neckless snake as the stiletto.

- species: [bibrons-stiletto-snake, zambezi-blind-snake]
  tellApart: >-
    An adult Zambezi Blind Snake is much thicker, and blotched or finely lined; slim grey youngsters resemble Bibron's
    Stiletto Snake, which also turns blue-grey before shedding, so assume the stiletto.

- species: [bibrons-stiletto-snake, fornasinis-blind-snake]
  tellApart: >-
    Fornasini's Blind Snake is the size and colour of a hatchling Bibron's Stiletto Snake, which can already inject
    venom; they cannot be told apart at a distance, so treat both as the stiletto.

- species: [bibrons-stiletto-snake, slender-blind-snake]
  tellApart: >-
    The Slender Blind Snake is thinner for its length and has no obvious eyes, yet it is dark, glossy and neckless like
    Bibron's Stiletto Snake, and should be left alone as if it were one.

- species: [bibrons-stiletto-snake, schlegels-beaked-blind-snake]
  tellApart: >-
    A large Schlegel's Beaked Blind Snake is sausage-thick and often blotched, unlike the slim, plain Bibron's Stiletto
    Snake; small, unpatterned ones must be treated as stilettos.

- species: [bibrons-stiletto-snake, delalandes-beaked-blind-snake]
  tellApart: >-
    Delalande's Beaked Blind Snake is pinkish grey and finely chequered, and Bibron's Stiletto Snake darker and plain;
    wet soil and torchlight hide the difference, so assume the stiletto.

- species: [bibrons-stiletto-snake, schinzs-beaked-blind-snake]
  tellApart: >-
    Schinz's Beaked Blind Snake is yellowish or pink with dark blotches or bars; a burrower in the same veld with a
    solidly dark back should be taken for Bibron's Stiletto Snake.

- species: [beaked-stiletto-snake, schlegels-beaked-blind-snake]
  tellApart: >-
    Both have a beak, a tail spine and a pale belly, and a small, plain Schlegel's Beaked Blind Snake cannot be told
    from a Beaked Stiletto Snake in the field; treat it as the stiletto.

- species: [beaked-stiletto-snake, boyles-beaked-blind-snake]
  tellApart: >-
    Boyle's Beaked Blind Snake is slimmer and olive-brown with pale-edged scales, while the Beaked Stiletto Snake is
    solid blackish or grey above; the snouts match, so if unsure assume the stiletto.

- species: [beaked-stiletto-snake, delalandes-beaked-blind-snake]
  tellApart: >-
    The slender, pinkish, chequered Delalande's Beaked Blind Snake is more worm-like than the thickset, dark-backed
    Beaked Stiletto Snake, but a beak proves nothing, so leave both untouched.

- species: [eastern-congo-stiletto-snake, schlegels-beaked-blind-snake]
  tellApart: >-
    Schlegel's Beaked Blind Snake has a sharp-edged snout and a yellowish underside, and the Eastern Congo Stiletto
    Snake is round-snouted and dark all over; from above, treat a dark one as the stiletto.

- species: [bibrons-stiletto-snake, cape-thread-snake]
  tellApart: >-
    The Cape Thread Snake is barely thicker than a matchstick; a baby Bibron's Stiletto Snake is as long and as dark but
    stouter, a difference too easy to misjudge, so touch neither.

- species: [bibrons-stiletto-snake, distants-thread-snake]
  tellApart: >-
    Distant's Thread Snake is as thin as string, while even a young Bibron's Stiletto Snake has some girth; they hide
    under the same stones, so treat whatever is dark and shiny there as a stiletto.

- species: [bibrons-stiletto-snake, incognito-thread-snake]
  tellApart: >-
    Think of spaghetti for the Incognito Thread Snake and something nearer a pencil for Bibron's Stiletto Snake; a
    hatchling stiletto falls between the two, so when in doubt assume that.

- species: [bibrons-stiletto-snake, jacobsens-thread-snake]
  tellApart: >-
    Jacobsen's Thread Snake is wire-thin and lives in high grassland; where that meets the bushveld, a slightly thicker
    black snake may be a young Bibron's Stiletto Snake, so keep your hands off both.

- species: [bibrons-stiletto-snake, peters-thread-snake]
  tellApart: >-
    Peters' Thread Snake looks like a thin strand of liquorice and a young Bibron's Stiletto Snake is only somewhat
    thicker; both fall into pools, so treat either as a stiletto, even if it seems drowned.

- species: [bibrons-stiletto-snake, forest-thread-snake]
  tellApart: >-
    The Forest Thread Snake is thread-fine and usually under 10 cm, shorter than a newly hatched Bibron's Stiletto
    Snake; length is hard to judge among leaves, so assume the stiletto.

- species: [bibrons-stiletto-snake, tellos-thread-snake]
  tellApart: >-
    Tello's Thread Snake is far thinner, with white patches on its head, but Bibron's Stiletto Snake may have white
    lips; in the Lebombos, treat any small black snake as a stiletto.

- species: [bibrons-stiletto-snake, long-tailed-thread-snake]
  tellApart: >-
    The Long-tailed Thread Snake is pink or lilac and finer than an earthworm; a small burrower that is purple-brown,
    grey or black, and thicker, should be regarded as Bibron's Stiletto Snake.

- species: [bibrons-stiletto-snake, slender-thread-snake]
  tellApart: >-
    The Slender Thread Snake is like dark wire, about 2 mm thick; in Namibia and the Northern Cape, a similar snake with
    any more body to it should be treated as Bibron's Stiletto Snake.

- species: [bibrons-stiletto-snake, damara-thread-snake]
  tellApart: >-
    The Damara Thread Snake is twine-thin and grey-brown with a faint mesh, and Bibron's Stiletto Snake thicker and
    solidly dark above; at night, walk around either as though it were the stiletto.

- species: [bibrons-stiletto-snake, western-thread-snake]
  tellApart: >-
    The Western Thread Snake is pale, finely chequered and no stouter than a shoelace; Bibron's Stiletto Snake is
    thicker and darker, although it clouds to blue-grey before it sheds.

- species: [beaked-stiletto-snake, damara-thread-snake]
  tellApart: >-
    Both are darker above than below, but the Damara Thread Snake is as thin as twine and the Beaked Stiletto Snake
    stocky, with a jutting snout; a tiny snake of doubtful build counts as a stiletto.

- species: [natal-black-snake, forest-thread-snake]
  tellApart: >-
    The Forest Thread Snake is only about as long as a finger and extremely thin; a hatchling Natal Black Snake in the
    same leaf litter is longer and stouter, so keep bare hands away from both.

- species: [natal-black-snake, black-thread-snake]
  tellApart: >-
    The Black Thread Snake is matchstick-thin and blunt at both ends; from about East London northwards, a thicker
    little black snake may be a young Natal Black Snake and should be treated as one.

- species: [black-thread-snake, slender-thread-snake]
  tellApart: >-
    The Slender Thread Snake of the dry western interior is longer for its width than the Black Thread Snake of the
    southern Cape, but where they meet they cannot be separated by eye.

- species: [black-thread-snake, cape-thread-snake]
  tellApart: >-
    These look identical in life: the Black Thread Snake lives along the south of the country and the Cape Thread Snake,
    despite its name, in the eastern grasslands, with both in the Eastern Cape.

- species: [peters-thread-snake, cape-thread-snake]
  tellApart: >-
    Peters' Thread Snake grows a little longer and ranges widely in savanna, while the Cape Thread Snake keeps to
    eastern grassland; even specialists have not settled the line between them.

- species: [peters-thread-snake, distants-thread-snake]
  tellApart: >-
    Distant's Thread Snake tends to be greyer than Peters' Thread Snake, but the real difference is a head shield seen
    under a microscope, so in the field either is simply a thread snake.

- species: [peters-thread-snake, incognito-thread-snake]
  tellApart: >-
    Peters' Thread Snake can reach 28 cm and the Incognito Thread Snake only 20 cm; below that length, nothing visible
    to the naked eye separates these two shiny black snakes.

- species: [peters-thread-snake, long-tailed-thread-snake]
  tellApart: >-
    The Long-tailed Thread Snake is pinkish, with a finely tapering tail, and Peters' Thread Snake black or dark brown,
    or silvery when dry, with a short one.

- species: [jacobsens-thread-snake, cape-thread-snake]
  tellApart: >-
    Jacobsen's Thread Snake is confined to high grassland in and around Mpumalanga, where the Cape Thread Snake lives
    too; only their scales differ, so a sighting cannot be pinned to either.

- species: [tellos-thread-snake, incognito-thread-snake]
  tellApart: >-
    Small white patches on the head distinguish Tello's Thread Snake, known only from the Lebombo Mountains, from the
    wholly black Incognito Thread Snake.

- species: [damara-thread-snake, western-thread-snake]
  tellApart: >-
    Both are pale and finely meshed, and they overlap in north-western Namibia, where only head shields divide them;
    further south it will be the Western Thread Snake and not the Damara Thread Snake.

- species: [bibrons-blind-snake, delalandes-beaked-blind-snake]
  tellApart: >-
    Bibron's Blind Snake is stout and plain brown; Delalande's Beaked Blind Snake is slimmer and pinkish grey, with a
    fine chequer and a yellowish beak.

- species: [boyles-beaked-blind-snake, delalandes-beaked-blind-snake]
  tellApart: >-
    Boyle's Beaked Blind Snake of the Kalahari is smaller and yellow-flanked, and Delalande's Beaked Blind Snake pinker,
    but a half-grown one takes a specialist to name.

- species: [schinzs-beaked-blind-snake, delalandes-beaked-blind-snake]
  tellApart: >-
    Dark blotches or ragged bars cross the back of Schinz's Beaked Blind Snake, whereas Delalande's Beaked Blind Snake
    is an even pinkish grey with only a delicate chequer.

- species: [zambezi-blind-snake, schlegels-beaked-blind-snake]
  tellApart: >-
    Both are thick, beaked and blotched or lined, so go by the map: the Zambezi Blind Snake is centred on Zimbabwe and
    central Mozambique, and Schlegel's Beaked Blind Snake lives south and west of it.
