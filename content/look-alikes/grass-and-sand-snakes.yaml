- species: [olive-grass-snake, short-snouted-grass-snake]
  tellApart: >-
    The Olive Grass Snake is bigger and mostly plain, with spotted lips; the Short-snouted Grass Snake usually has white
    stitching down its spine and a pale stripe on each side, though plain ones overlap.

- species: [olive-grass-snake, boomslang]
  tellApart: >-
    A brown or olive Boomslang has a short, rounded head with enormous eyes; the Olive Grass Snake's head is longer,
    with a stern brow and spotted lips, but it climbs bushes too, so if unsure assume Boomslang.

- species: [short-snouted-grass-snake, boomslang]
  tellApart: >-
    The Short-snouted Grass Snake usually has pale lengthwise stripes and a narrower head than the huge-eyed Boomslang;
    a plain one resembles a female Boomslang closely enough to be treated as one.

- species: [eastern-stripe-bellied-sand-snake, boomslang]
  tellApart: >-
    Both can be brown above and yellow below, but the Eastern Stripe-bellied Sand Snake has a narrow head and two black
    belly lines, and the Boomslang a deep, egg-shaped head; without a good view, assume Boomslang.

- species: [olive-grass-snake, eastern-stripe-bellied-sand-snake]
  tellApart: >-
    The Eastern Stripe-bellied Sand Snake is slimmer, with a yellow belly ruled off by two black lines; the Olive Grass
    Snake is more robust, and its belly has broken streaks at most.

- species: [olive-grass-snake, rufous-beaked-snake]
  tellApart: >-
    The Rufous Beaked Snake has a short head, a hooked snout and a dark streak through the eye; the Olive Grass Snake
    has a longer, unmasked head with spotted lips.

- species: [western-yellow-bellied-sand-snake, eastern-stripe-bellied-sand-snake]
  tellApart: >-
    Both have a yellow, black-lined belly, but the Western Yellow-bellied Sand Snake has two crisp cream stripes above,
    while the Eastern Stripe-bellied Sand Snake's back is nearly plain.

- species: [western-yellow-bellied-sand-snake, short-snouted-grass-snake]
  tellApart: >-
    The Western Yellow-bellied Sand Snake is thinner and more sharply striped, with a solid black line low on each side;
    the Short-snouted Grass Snake has dots there, and usually white dashes along its spine.

- species: [western-yellow-bellied-sand-snake, jallas-sand-snake]
  tellApart: >-
    A lemon-yellow belly between black hairlines marks the common Western Yellow-bellied Sand Snake; the scarce Jalla's
    Sand Snake is greyer, paler below, and has white bars on either side of the eye.

- species: [western-yellow-bellied-sand-snake, striped-skaapsteker]
  tellApart: >-
    The Striped Skaapsteker has three dark stripes on a pale ground and a small, unbarred head; the Western
    Yellow-bellied Sand Snake is longer and faster, with two cream stripes on brown and bigger eyes.

- species: [cape-sand-snake, karoo-sand-snake]
  tellApart: >-
    The Cape Sand Snake is more boldly striped, with pale bars, spots or a fork on top of its head; the Karoo Sand Snake
    has a plainer crown and may be almost unstriped.

- species: [cape-sand-snake, jallas-sand-snake]
  tellApart: >-
    Jalla's Sand Snake usually has white bars framing the eye, and the Kalahari form of the Cape Sand Snake a pale line
    that forks on the crown; a snake on the move can seldom be named as either.

- species: [karoo-sand-snake, western-sand-snake]
  tellApart: >-
    The Western Sand Snake is even thinner and longer-tailed, pale and often reddish towards the rear; the Karoo Sand
    Snake usually shows a light stripe above a darker flank.

- species: [karoo-sand-snake, cross-marked-grass-snake]
  tellApart: >-
    The Cross-marked Grass Snake is shorter, typically with a broad, black-edged back stripe and a cross on the nape;
    the Karoo Sand Snake is whip-like, with a plain or dotted spine.

- species: [leopard-grass-snake, western-sand-snake]
  tellApart: >-
    The Leopard Grass Snake is sturdier, usually with a chain pattern on its forebody and bars on its head; the Western
    Sand Snake is exceptionally thin and plain or only vaguely striped.

- species: [cross-marked-grass-snake, short-snouted-grass-snake]
  tellApart: >-
    Dark bars crossing the nape and an orange or yellow belly suggest the Cross-marked Grass Snake; the longer
    Short-snouted Grass Snake has a dashed white line where the other has a solid dark stripe.

- species: [cross-marked-grass-snake, spotted-skaapsteker]
  tellApart: >-
    The Cross-marked Grass Snake has straight-edged stripes, or none, and cream bars on its head; the Spotted
    Skaapsteker has rows of blotches, which stay ragged even where they merge into stripes.

- species: [dwarf-sand-snake, striped-skaapsteker]
  tellApart: >-
    The tiny Dwarf Sand Snake has a dark head with three pale crosslines, a collar and one broad back stripe; the
    Striped Skaapsteker has three stripes and no bars on its head.

- species: [dwarf-sand-snake, black-headed-centipede-eater]
  tellApart: >-
    Both are very small, with a dark head and collar, but the Dwarf Sand Snake has cream bars on the crown and a broad
    stripe down its back, and the Black-headed Centipede-eater has neither.

- species: [spotted-skaapsteker, striped-skaapsteker]
  tellApart: >-
    The Striped Skaapsteker has three clean, black-edged stripes and no spots; the Spotted Skaapsteker is blotched, and
    any stripes that its blotches form are wavy or broken.

- species: [striped-skaapsteker, grey-bellied-grass-snake]
  tellApart: >-
    The Grey-bellied Grass Snake is sombre, plain or thinly lined, and lead grey below; the Striped Skaapsteker is
    paler, with three bold brown stripes and white lips and belly.

- species: [spotted-skaapsteker, many-spotted-snake]
  tellApart: >-
    The Many-spotted Snake is smaller, darker olive or green, and creeps through marshy growth; the Spotted Skaapsteker
    is longer and quicker, with larger, dark-edged blotches on a paler ground.

- species: [spotted-skaapsteker, mole-snake]
  tellApart: >-
    A young Mole Snake is thick-necked and sharp-snouted, with white-edged spots on its sides; the Spotted Skaapsteker
    is slimmer and longer-tailed, with a dark streak through the eye.
