- species: [puff-adder, southern-african-python]
  tellApart: >-
    A young Southern African Python is long and glossy, with irregular blotches and a dark spearhead on the crown; the
    Puff Adder is stubby, dull and rough, usually with pale chevrons, and is the one to assume if it lies coiled.

- species: [puff-adder, anchietas-dwarf-python]
  tellApart: >-
    Anchieta's Dwarf Python is longer for its girth and red-brown with black-rimmed cream spots and loops; the Puff
    Adder is squat and rough-scaled, normally with a regular row of chevrons, so if unsure assume the adder.

- species: [puff-adder, gaboon-adder]
  tellApart: >-
    The Gaboon Adder has a pale, leaf-like head with a thin centre line, and rectangles down its back; the Puff Adder
    has a darker crown and, as a rule, chevrons, and a bite from either threatens life.

- species: [puff-adder, berg-adder]
  tellApart: >-
    The Berg Adder is small and longer-headed, with half-moons along two pale lines or no pattern at all; a Puff Adder
    of the same size is fatter and nearly always chevroned, and both bites are emergencies.

- species: [puff-adder, rhombic-night-adder]
  tellApart: >-
    The Puff Adder is very stout and rough, with a wide head on a thin neck; the Rhombic Night Adder is slimmer and
    velvety, usually with diamonds on its back and a dark V on a narrow head; both need a hospital.

- species: [puff-adder, horned-adder]
  tellApart: >-
    A horn over each eye and rows of blotches mark the Horned Adder, and pale chevrons the hornless young Puff Adder;
    the odd Horned Adder has no horns, so if in doubt assume the deadlier Puff Adder.

- species: [puff-adder, many-horned-adder]
  tellApart: >-
    The Many-horned Adder has bristling tufts above its eyes and squarish blotches; the Puff Adder has a smooth brow
    and, almost always, V-shaped marks, and both are dangerous at any size.

- species: [puff-adder, albany-adder]
  tellApart: >-
    The very rare Albany Adder is grey with paired blotches and low eyebrow tufts; a small adder near Algoa Bay is much
    more likely to be a newborn Puff Adder, with pale chevrons, and should be treated as one.

- species: [puff-adder, southern-adder]
  tellApart: >-
    Small eyebrow tufts and paired blotches on ash grey distinguish the Southern Adder from a baby Puff Adder, which is
    tuftless and usually boldly chevroned; go to hospital for a bite from either.

- species: [puff-adder, red-adder]
  tellApart: >-
    The Red Adder stays under 45 cm and is rusty or grey, with paired blotches or hardly any pattern; a young Puff Adder
    normally shows clear pale chevrons, and both are dangerous.

- species: [puff-adder, plain-mountain-adder]
  tellApart: >-
    The Plain Mountain Adder of the high Sneeuberg is small and drab, with at most faint blotches; a Puff Adder is
    stouter and nearly always shows chevrons from birth, and neither should be approached.

- species: [puff-adder, lowland-swamp-viper]
  tellApart: >-
    The Lowland Swamp Viper is slimmer and longer-headed, with rows of black blotches and yellowish side dashes; the
    much fatter Puff Adder carries its chevrons on the body, and both bites are life-threatening.

- species: [puff-adder, mole-snake]
  tellApart: >-
    A young Mole Snake is zigzagged and hisses hard, but it is shiny and evenly thick, with a small, pointed head; the
    Puff Adder is dull and squat, with a broad, flat head on a narrow neck.

- species: [puff-adder, rhombic-egg-eater]
  tellApart: >-
    The Rhombic Egg-eater may flatten its head and make a loud hiss, yet its body is long and finger-thin; even a
    newborn Puff Adder is fat and short-tailed, but step back from any coiled, hissing snake.

- species: [gaboon-adder, southern-african-python]
  tellApart: >-
    The Gaboon Adder is short and massive, with a pale head and a crisp geometric pattern; the Southern African Python
    is much longer, with a dark crown and irregular blotches, and in leaf litter you should assume the adder.

- species: [southern-african-python, anchietas-dwarf-python]
  tellApart: >-
    Anchieta's Dwarf Python stays under two metres and has cream spots and loops on red-brown; the Southern African
    Python has dark blotches on olive or grey-brown, and grows big enough to injure or kill.

- species: [rhombic-night-adder, rhombic-egg-eater]
  tellApart: >-
    The Rhombic Night Adder is stouter, usually with one bold V on the head itself; the Rhombic Egg-eater is thin, with
    its main V on the neck, but the mimicry is good enough that you should treat both as the adder.

- species: [rhombic-night-adder, east-african-egg-eater]
  tellApart: >-
    The East African Egg-eater is slim and reddish, with several fine chevrons on its nape; the thicker Rhombic Night
    Adder has one heavy V, though in the north this can be missing, so if unsure assume the adder.

- species: [rhombic-night-adder, southern-brown-egg-eater]
  tellApart: >-
    The Southern Brown Egg-eater is slender, rough and unmarked; the Rhombic Night Adder is stouter and usually has
    diamonds and a V on the head, but a few are plain, and both puff up and lunge.

- species: [rhombic-night-adder, herald-snake]
  tellApart: >-
    Both hunt toads in gardens and strike when cornered, but the Herald Snake has black temples and no blotches, while
    the Rhombic Night Adder usually has dark diamonds and a V on the head; if unsure, assume the adder.

- species: [rhombic-night-adder, mole-snake]
  tellApart: >-
    A young Mole Snake is shiny, with a pointed snout, a zigzag back and white-edged side spots; the Rhombic Night Adder
    is velvety and round-snouted, usually with a V on its head, and is the one to assume in doubt.

- species: [rhombic-night-adder, spotted-skaapsteker]
  tellApart: >-
    The Spotted Skaapsteker is slender and long-tailed, with several rows of spots or ragged stripes; the Rhombic Night
    Adder is thicker and short-tailed, typically with one chain of diamonds behind a V on the head.

- species: [rhombic-night-adder, many-spotted-snake]
  tellApart: >-
    The Many-spotted Snake is slimmer, with rows of small spots and often two pale stripes; the Rhombic Night Adder
    usually shows large diamonds and a V on its head, but both coil and strike, so allow for the adder.

- species: [rhombic-night-adder, snouted-night-adder]
  tellApart: >-
    The Snouted Night Adder has a turned-up nose and stays under 45 cm, while the Rhombic Night Adder is round-snouted
    and can be twice as long; their patterns match, and both bites need a hospital.

- species: [rhombic-night-adder, berg-adder]
  tellApart: >-
    The Berg Adder has a wider head, a rough skin and usually paired half-moons along pale lines; the Rhombic Night
    Adder is sleeker, usually with one row of diamonds; plain forms of both occur, and both are dangerous.

- species: [rhombic-night-adder, lowland-swamp-viper]
  tellApart: >-
    The Lowland Swamp Viper is rough-scaled, with three chevrons on its head and yellowish dashes along its sides; the
    smoother Rhombic Night Adder has one V at most, and in Mozambican marshes assume the deadlier viper.

- species: [rhombic-night-adder, variegated-slug-eater]
  tellApart: >-
    The Variegated Slug-eater has a tiny head and small spots or mottling; a baby Rhombic Night Adder is as short and
    plump but has a larger head, normally with a dark V, so treat a doubtful one as an adder.

- species: [snouted-night-adder, rhombic-egg-eater]
  tellApart: >-
    The Snouted Night Adder is short and stout, with an upturned nose and a bold V between the eyes; the Rhombic
    Egg-eater is long, thin and round-snouted, but when coiled and hissing it should be taken for the adder.

- species: [snouted-night-adder, east-african-egg-eater]
  tellApart: >-
    Both can be pinkish, but the East African Egg-eater is a long, slim climber with several thin Vs on its neck, and
    the Snouted Night Adder a stubby snake with one heavy V and a turned-up snout.

- species: [snouted-night-adder, herald-snake]
  tellApart: >-
    Dark blotches down the back and a V on the crown mark the Snouted Night Adder; the Herald Snake puts on a similar
    display but is plain or white-flecked, with glossy black temples.

- species: [snouted-night-adder, mole-snake]
  tellApart: >-
    A young Mole Snake is glossier and longer, with white-edged spots on its sides and no bold V on the head; the
    Snouted Night Adder has that V and an upturned nose, and is the one to assume if the head is hidden.

- species: [snouted-night-adder, sundevalls-shovel-snout]
  tellApart: >-
    Both have a raised nose, but Sundevall's Shovel-snout is shiny and neckless, with small spots; the Snouted Night
    Adder has large blotches and a dark V on a broader head, so without a clear view assume the adder.

- species: [snouted-night-adder, mozambique-shovel-snout]
  tellApart: >-
    The Mozambique Shovel-snout has black bands across its head and paired spots that fade before the tail; a hatchling
    Snouted Night Adder has a forward-pointing V and one row of larger blotches, and is already venomous.

- species: [snouted-night-adder, lined-shovel-snout]
  tellApart: >-
    The Lined Shovel-snout is glossy and evenly thin, marked with fine dashes; the Snouted Night Adder shares its
    upturned nose but is plumper, with bold blotches and a V on the head.

- species: [snouted-night-adder, variegated-slug-eater]
  tellApart: >-
    A dark V on the head and large blotches on the spine identify the Snouted Night Adder; the Variegated Slug-eater is
    just as dumpy, but tiny-headed and finely spotted, so if the head is hidden assume the adder.

- species: [snouted-night-adder, marbled-tree-snake]
  tellApart: >-
    The Marbled Tree Snake's wide head suggests an adder, but it sits on a long, thin body with pale bars; the Snouted
    Night Adder is short and stout, with dark blotches and a V on a narrower head.

- species: [lowland-swamp-viper, rhombic-egg-eater]
  tellApart: >-
    The Rhombic Egg-eater is thin, with a small, rounded head; the Lowland Swamp Viper is stouter, with a large, long
    head and yellowish side dashes, but both are rough, blotched and chevroned, so assume the viper.

- species: [berg-adder, spotted-skaapsteker]
  tellApart: >-
    Both bask in mountain grass and fynbos, but the Spotted Skaapsteker is long, smooth and small-headed, while the Berg
    Adder, patterned or plain, is short, stout and rough, with a head wider than its neck.

- species: [berg-adder, spotted-rock-snake]
  tellApart: >-
    The Spotted Rock Snake is slender and smooth and leaves its crevice at night; the Berg Adder is thickset and
    dull-scaled and basks by day, so go by build and never by the spots alone.

- species: [berg-adder, rhombic-egg-eater]
  tellApart: >-
    The Rhombic Egg-eater is long and thin, usually with one chain of blotches; the Berg Adder is short and stout,
    usually with paired half-moons, and since both hiss and strike, treat a coiled one as the adder.

- species: [berg-adder, many-spotted-snake]
  tellApart: >-
    Both can show dark spots and two pale lines, but the Many-spotted Snake is slim with a narrow head and the Berg
    Adder stout with a broad one; half hidden in a tussock, it should be taken for the adder.

- species: [berg-adder, red-adder]
  tellApart: >-
    The Berg Adder has a longer head and usually a pale line along each side, which the Red Adder lacks; both can be
    reddish and nearly plain, so assume the Berg Adder, whose venom can affect breathing.

- species: [berg-adder, southern-adder]
  tellApart: >-
    The Southern Adder has a small tuft over each eye and keeps to coastal limestone; the Berg Adder has no tufts and
    usually two silvery lines, but reaches the coast too, and both are dangerous.

- species: [plain-mountain-adder, spotted-skaapsteker]
  tellApart: >-
    In Sneeuberg tussock grass, a long, smooth, boldly spotted snake is likely to be a Spotted Skaapsteker; the Plain
    Mountain Adder is short, plump and drab, with a rough skin and a wide head.

- species: [horned-adder, many-horned-adder]
  tellApart: >-
    The Horned Adder has a single spike above each eye and the Many-horned Adder a tuft of several, usually with squarer
    blotches on a greyer body; both are dangerous, so do not go closer to count.

- species: [horned-adder, peringueys-adder]
  tellApart: >-
    Péringuey's Adder is faintly spotted and hornless, with eyes on top of its head; the Horned Adder has eyes at the
    sides, normally under horns, and both lie buried in sand and are dangerous to step on.

- species: [horned-adder, namaqua-dwarf-adder]
  tellApart: >-
    The tiny Namaqua Dwarf Adder keeps to coastal sand and has only slightly raised brows, where the Horned Adder nearly
    always has a distinct horn over each eye; a bite from either needs a hospital.

- species: [horned-adder, desert-mountain-adder]
  tellApart: >-
    The Desert Mountain Adder is hornless and cross-barred and lives on bare rocky slopes; the squatter Horned Adder is
    blotched, usually horned, and prefers sandy or gravelly flats; both are dangerous.

- species: [horned-adder, red-adder]
  tellApart: >-
    Either can be brick red or grey, but the Horned Adder of the flats normally has a clear spike over each eye and the
    Red Adder of stony slopes a small bump at most; give both the same wide berth.

- species: [horned-adder, rhombic-egg-eater]
  tellApart: >-
    The Horned Adder is squat and wide-headed, usually with horns; the Rhombic Egg-eater has similar blotches and a
    rasping threat display, but is long and thin with a small, rounded head.

- species: [horned-adder, dwarf-beaked-snake]
  tellApart: >-
    The Dwarf Beaked Snake is slimmer and smooth, with a narrow, beaked head; the Horned Adder is fat, rough and
    wide-headed, and is not always horned, so treat a coiled, hissing, blotched snake as the adder.

- species: [horned-adder, western-keeled-snake]
  tellApart: >-
    The Western Keeled Snake is longer, thinner and hornless, but it copies the Horned Adder's head, colours and strike,
    and some Horned Adders lack horns; treat both as the adder.

- species: [horned-adder, viperine-bark-snake]
  tellApart: >-
    The Viperine Bark Snake is thin and narrow-headed and clings to rock faces; the Horned Adder has similar blotches on
    a short, fat body, with a wide head that usually bears horns.

- species: [horned-adder, beetzs-tiger-snake]
  tellApart: >-
    Both are sandy, blotched and broad-headed, but Beetz's Tiger Snake is long, slim and smooth, while the Horned Adder
    is short, fat and rough, normally with a spike over each eye.

- species: [horned-adder, damara-tiger-snake]
  tellApart: >-
    The Damara Tiger Snake has a slender, smooth body and a long tail, and often climbs; the Horned Adder is stubby and
    rough-scaled, and usually horned, so judge by build and not by the wide head.

- species: [horned-adder, spotted-rock-snake]
  tellApart: >-
    A slim, smooth body with paired spots suggests the Spotted Rock Snake; a squat, dull-scaled one with a triangular
    head is a Horned Adder or another dwarf adder, whether or not horns show.

- species: [horned-adder, fisks-house-snake]
  tellApart: >-
    Fisk's House Snake is smooth and yellow, with a small, rounded head; the Horned Adder is rough and much fatter, with
    a wide, usually horned head, but both coil and hiss, so keep back from either.

- species: [many-horned-adder, southern-adder]
  tellApart: >-
    The Many-horned Adder has tall eyebrow tufts and lives from about Graafwater northwards; the Southern Adder has
    short tufts and lives around Langebaan and on the Overberg coast, and both are dangerous.

- species: [many-horned-adder, namaqua-dwarf-adder]
  tellApart: >-
    Spiky tufts over the eyes and squarish blotches mark the Many-horned Adder; the smaller Namaqua Dwarf Adder is
    hornless and peppered, with rounder blotches, and either bite needs a hospital.

- species: [many-horned-adder, desert-mountain-adder]
  tellApart: >-
    On the same rocky hills, the Many-horned Adder has bristling horns and a dark-marked crown, and the Desert Mountain
    Adder bare brow ridges and a plain crown; both are venomous enough to need a hospital.

- species: [many-horned-adder, red-adder]
  tellApart: >-
    The Many-horned Adder's eyebrow tufts are obvious and its blotches bold, while the Red Adder, found further inland
    and south, has tiny tufts or none and is often faintly marked; both are dangerous.

- species: [many-horned-adder, dwarf-beaked-snake]
  tellApart: >-
    The Dwarf Beaked Snake coils and hisses like an adder but has a slim, smooth body and a narrow, hornless head; the
    Many-horned Adder is stocky and rough, with tufts above its eyes.

- species: [many-horned-adder, spotted-rock-snake]
  tellApart: >-
    Both shelter in rock cracks, but the Spotted Rock Snake is slender and sleek with a flat, bare head, and the
    Many-horned Adder is thick and rough with a cluster of horns over each eye.

- species: [many-horned-adder, beetzs-tiger-snake]
  tellApart: >-
    Beetz's Tiger Snake is thin and long-tailed, with round blotches on buff; the Many-horned Adder is stumpy and
    usually grey, with angular blotches and bristling eyebrows.

- species: [namaqua-dwarf-adder, peringueys-adder]
  tellApart: >-
    Péringuey's Adder has upward-facing eyes and faint spots, and lives on bare Namib dunes; the Namaqua Dwarf Adder has
    side-facing eyes and darker blotches, and lives from Lüderitz south; both are dangerous.

- species: [namaqua-dwarf-adder, dwarf-beaked-snake]
  tellApart: >-
    The Namaqua Dwarf Adder is plump and rough, with a wide, blunt head; the Dwarf Beaked Snake is slimmer, with a
    pointed snout, but either may lie half buried under a bush, so assume the adder.

- species: [desert-mountain-adder, western-keeled-snake]
  tellApart: >-
    The Western Keeled Snake is longer and thinner than the Desert Mountain Adder, but both are hornless, adder-headed
    and barred or blotched; on a Namibian rock slope, treat either as the adder.

- species: [desert-mountain-adder, beetzs-tiger-snake]
  tellApart: >-
    The Desert Mountain Adder is thicker and rough-scaled, with crossbars flanked by pale spots; Beetz's Tiger Snake is
    slender and smooth, with round, dark blotches and a far longer tail.

- species: [red-adder, spotted-rock-snake]
  tellApart: >-
    Paired blotches occur on both, but the Red Adder is short, chunky and rough with a triangular head, and the Spotted
    Rock Snake is long, slim and smooth; if only part shows under a rock, assume the adder.

- species: [red-adder, rhombic-egg-eater]
  tellApart: >-
    Both are rough-scaled and may be reddish or grey, so look at the build: the Rhombic Egg-eater is drawn out and
    small-headed, and the Red Adder thickset, with a wide head and a stub of a tail.

- species: [albany-adder, rhombic-egg-eater]
  tellApart: >-
    The Albany Adder is stout and shorter than a school ruler, with a broad head and paired blotches; the Rhombic
    Egg-eater is thin, with one row of blotches, though it flattens its head to look like an adder.

- species: [southern-adder, spotted-skaapsteker]
  tellApart: >-
    The Spotted Skaapsteker is a slender, smooth, fast-moving snake with a small head; the Southern Adder of the same
    coastal fynbos is squat and rough, with a wide head and small eyebrow tufts.
