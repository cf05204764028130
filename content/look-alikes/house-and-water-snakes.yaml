- species: [brown-house-snake, bug-eyed-house-snake]
  tellApart: >-
    Both have pale head lines, but the Bug-eyed House Snake of the dry west is slimmer and paler, with eyes that bulge
    much more than those of the Brown House Snake.

- species: [brown-house-snake, brown-water-snake]
  tellApart: >-
    Cream lines above and behind the eye belong to the Brown House Snake; the Brown Water Snake has a smaller, unlined
    head and a pink or yellowish belly instead of a pearly white one.

- species: [brown-house-snake, olive-snake]
  tellApart: >-
    The Olive Snake is one even olive or blackish shade with a plain head and a grey-green belly; the Brown House Snake
    has two pale lines on each side of its head and is white below.

- species: [brown-house-snake, swazi-rock-snake]
  tellApart: >-
    The Swazi Rock Snake is much thinner, with a flat, unstriped head, and keeps to escarpment rocks; the sturdier Brown
    House Snake has cream lines running back from its snout and eye.

- species: [brown-house-snake, spotted-rock-snake]
  tellApart: >-
    The Spotted Rock Snake has a flatter head and paired dark spots down its back; a hatchling Brown House Snake may be
    faintly spotted in front, but it has two pale lines on each side of the head.

- species: [brown-house-snake, southern-brown-egg-eater]
  tellApart: >-
    The Southern Brown Egg-eater is rough and matt, with a small, plain, rounded head; the Brown House Snake is smooth
    and shiny, with a longer head lined in cream.

- species: [aurora-house-snake, yellow-bellied-house-snake]
  tellApart: >-
    An orange or yellow line down the spine identifies the Aurora House Snake; the Yellow-bellied House Snake has the
    same olive back and yellow sides but no stripe.

- species: [olive-snake, yellow-bellied-house-snake]
  tellApart: >-
    The Yellow-bellied House Snake is smaller and lighter, with yellow lips and lower flanks; the Olive Snake is darker,
    and grey-green where the other is yellow.

- species: [yellow-bellied-house-snake, boomslang]
  tellApart: >-
    Some Boomslangs are also olive above and yellow below, so look at the eyes: enormous in the long, agile Boomslang,
    and small in the short, ground-living Yellow-bellied House Snake.

- species: [brown-water-snake, dusky-bellied-water-snake]
  tellApart: >-
    The Dusky-bellied Water Snake is larger, has a spotted upper lip and hunts underwater by day; the Brown Water Snake
    has a clean, pale lip and comes out mainly at night.

- species: [brown-water-snake, floodplain-water-snake]
  tellApart: >-
    The small Floodplain Water Snake of hot lowland pans has a sharply defined yellow lip and an orange-yellow belly;
    the Brown Water Snake is longer and more softly coloured, often pink below.

- species: [brown-water-snake, herald-snake]
  tellApart: >-
    The Herald Snake is dull-skinned, with a broad head darker than its body and often white specks; the Brown Water
    Snake is glossy and evenly coloured, with a small, narrow head.

- species: [herald-snake, barotse-water-snake]
  tellApart: >-
    The Barotse Water Snake of the papyrus swamps is glossy and one shade from head to tail; the Herald Snake is duller,
    with black temples and often white flecks or coloured lips.

- species: [olive-marsh-snake, forest-marsh-snake]
  tellApart: >-
    The Forest Marsh Snake often has a yellowish collar and lives at shady forest edges; the slightly larger Olive Marsh
    Snake has no collar and prefers open vleis and pans.

- species: [olive-marsh-snake, eastern-striped-swamp-snake]
  tellApart: >-
    The Eastern Striped Swamp Snake has a light stripe and fine black lines along each side; the Olive Marsh Snake has
    plain flanks, barred lips and usually one dark band down the spine.

- species: [olive-marsh-snake, floodplain-water-snake]
  tellApart: >-
    The upper lip is barred with black in the Olive Marsh Snake and a clear yellow stripe in the Floodplain Water Snake,
    which also lacks the marsh snake's usual band along the back.

- species: [eastern-striped-swamp-snake, barotse-water-snake]
  tellApart: >-
    In the Okavango, lengthwise stripes and a yellow to red belly indicate the Eastern Striped Swamp Snake; the Barotse
    Water Snake is plain grey-brown, with a more distinct head.

- species: [yellow-bellied-sea-snake, dusky-bellied-water-snake]
  tellApart: >-
    The Yellow-bellied Sea Snake has a flat, black-spotted paddle of a tail, and the freshwater Dusky-bellied Water
    Snake a tapering one; treat a black and yellow snake on a beach or in a river mouth as the sea snake.

- species: [common-file-snake, black-file-snake]
  tellApart: >-
    The Common File Snake is large and grey or brown, with a white stripe along its ridged spine even as a hatchling;
    the Black File Snake is small, blackish and unstriped.

- species: [common-file-snake, angolan-file-snake]
  tellApart: >-
    The Angolan File Snake of north-western Namibia is slimmer and reddish or speckled, without the bold white stripe
    that runs down the back of the Common File Snake.

- species: [common-slug-eater, variegated-slug-eater]
  tellApart: >-
    The Common Slug-eater has a plain red-brown or olive back, often with one fine dark line; the Variegated Slug-eater
    of the Zululand and Mozambique coast is spotted or mottled.

- species: [rhombic-egg-eater, southern-brown-egg-eater]
  tellApart: >-
    The Southern Brown Egg-eater is always unpatterned and the Rhombic Egg-eater usually blotched, with Vs on the neck;
    the plain highveld form of the latter is best told by locality.

- species: [rhombic-egg-eater, east-african-egg-eater]
  tellApart: >-
    The East African Egg-eater is pinkish or red-brown, with fine markings and a pink mouth; the Rhombic Egg-eater is
    generally greyer, with bold, squarish blotches and a black gape.
