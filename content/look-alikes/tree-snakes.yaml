- species: [boomslang, eastern-bark-snake]
  tellApart: >-
    A young Boomslang is also grey-brown and darker along the spine, but has a big, blunt head with huge emerald eyes;
    the Eastern Bark Snake has a small, flat head and often an orange tail tip, yet if unsure assume Boomslang.

- species: [southern-vine-snake, eastern-bark-snake]
  tellApart: >-
    The Southern Vine Snake has a long, spear-shaped head and juts out from branches like a twig; the short Eastern Bark
    Snake hugs the trunk and has a dark zigzag down its back, but treat any twig-like snake as a vine snake.

- species: [eastern-vine-snake, eastern-bark-snake]
  tellApart: >-
    A dark stripe or zigzag along the spine and a short head mark the little Eastern Bark Snake; the Eastern Vine Snake
    is marbled, with a long, pointed head, and is the one to assume when the view is poor.

- species: [southern-vine-snake, eastern-vine-snake]
  tellApart: >-
    The Southern Vine Snake has a speckled crown and pinkish temples, and the Eastern Vine Snake of central Mozambique
    and eastern Zimbabwe a plainer crown and brown temples; they look alike at a distance and both can kill.

- species: [southern-vine-snake, western-yellow-bellied-sand-snake]
  tellApart: >-
    Both are thin and climb into shrubs, but the Western Yellow-bellied Sand Snake has cream stripes down its length and
    bolts, while the Southern Vine Snake is mottled like bark, spear-headed and tends to freeze.

- species: [southern-vine-snake, spotted-bush-snake]
  tellApart: >-
    The Southern Vine Snake may be green on the crown but its body is twig grey and its head long and pointed; the
    Spotted Bush Snake has a rounder head and is usually green in front, though greyer in the dry west.

- species: [southern-vine-snake, marbled-tree-snake]
  tellApart: >-
    The Marbled Tree Snake has a short, wide head with bulging eyes and moves at night; the Southern Vine Snake has a
    long, narrow, pointed head and may be lying still on a branch at any hour.

- species: [southern-vine-snake, jallas-sand-snake]
  tellApart: >-
    Jalla's Sand Snake is striped lengthwise or nearly plain, and quick to flee; a thin grey snake with slanting pale
    blotches and a spear-point head, motionless in a shrub, is a Southern Vine Snake.

- species: [eastern-vine-snake, eastern-stripe-bellied-sand-snake]
  tellApart: >-
    The Eastern Stripe-bellied Sand Snake is an even brown above and yellow below, and races off; the Eastern Vine Snake
    is marbled like lichened bark, has a longer, pointed head and usually stays frozen.

- species: [eastern-vine-snake, cross-barred-tree-snake]
  tellApart: >-
    A broad, big-eyed head on a yellowish, red-blotched body suggests the Cross-barred Tree Snake; the Eastern Vine
    Snake is bark grey or brownish, with a long, narrow head that is often green on top.

- species: [marbled-tree-snake, cross-barred-tree-snake]
  tellApart: >-
    The Marbled Tree Snake is brown with fine whitish bars or flecks; the Cross-barred Tree Snake of Mozambique is
    yellower, with close-set red-brown blotches and a dark line through the eye.

- species: [marbled-tree-snake, eastern-tiger-snake]
  tellApart: >-
    Both are slim night climbers with cat-like eyes, but the Eastern Tiger Snake has bold dark saddles on orange and the
    Marbled Tree Snake thin pale bars on brown.

- species: [marbled-tree-snake, herald-snake]
  tellApart: >-
    The Herald Snake is a ground dweller with blackish temples on an olive or grey body; the thinner Marbled Tree Snake
    climbs, and its reddish-brown head is marbled with white.
