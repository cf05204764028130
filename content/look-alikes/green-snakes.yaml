- species: [boomslang, spotted-bush-snake]
  tellApart: >-
    The Spotted Bush Snake is whip-thin, usually with black spots on its front half, while the Boomslang has a stubbier
    head and far bigger eyes; both climb and puff up the neck, so if unsure treat it as a Boomslang.

- species: [boomslang, green-water-snake]
  tellApart: >-
    A Boomslang has huge eyes in a short, deep head and often passes a metre; the Green Water Snake is small-headed,
    sleek and seldom over 70 cm, but Boomslangs swim too, so water settles nothing.

- species: [boomslang, eastern-natal-green-snake]
  tellApart: >-
    The Eastern Natal Green Snake is thinner and smoother than a green Boomslang, whose egg-shaped head seems to be
    mostly eye; among leaves the difference is easily lost, so assume Boomslang.

- species: [boomslang, western-natal-green-snake]
  tellApart: >-
    Look at the head, which is deep, blunt and enormous-eyed in the Boomslang and slimmer, often turquoise, in the
    Western Natal Green Snake; without a clear view, give it the room you would give a Boomslang.

- species: [boomslang, angolan-green-snake]
  tellApart: >-
    Both can be green with black between the scales and both swell the neck, so treat either as a Boomslang; that snake
    has a stubbier head, larger eyes and a rougher skin than the Angolan Green Snake.

- species: [boomslang, ornate-green-snake]
  tellApart: >-
    A yellow-edged, red-brown stripe runs down the green back of the Ornate Green Snake; side-on it may be hidden, and
    the snake should then be taken for a Boomslang, which has a deeper head and much larger eyes.

- species: [boomslang, many-spotted-snake]
  tellApart: >-
    The Many-spotted Snake, green or brown, is a narrow-headed marsh dweller of about 40 cm; a Boomslang of any colour
    or size has a short, egg-shaped head with enormous eyes.

- species: [boomslang, green-mamba]
  tellApart: >-
    The Green Mamba has a long, flat-sided head, modest eyes and no black markings, whereas the Boomslang has a short,
    egg-shaped head with huge eyes and comes in many colours; a bite from either can kill.

- species: [green-mamba, spotted-bush-snake]
  tellApart: >-
    Black spots on the forebody and a bronze rear point to the thin Spotted Bush Snake, as the Green Mamba is never
    black-spotted; some bush snakes are plain, so treat an unmarked green snake as a mamba.

- species: [green-mamba, green-water-snake]
  tellApart: >-
    An adult Green Mamba is more than twice as long as a Green Water Snake, which has a rounder snout and bigger, darker
    eyes; a young mamba is just as small and slim, so keep back from both.

- species: [green-mamba, eastern-natal-green-snake]
  tellApart: >-
    A young Green Mamba cannot be reliably told from an Eastern Natal Green Snake in a garden, so treat both as mambas;
    the mamba's head is longer, its eye smaller, and adults grow far heavier.

- species: [green-mamba, western-natal-green-snake]
  tellApart: >-
    The Western Natal Green Snake is slimmer and bigger-eyed than the long-headed Green Mamba and also lives far inland;
    near the KwaZulu-Natal and Pondoland coast, assume that a plain green snake is a mamba.

- species: [green-mamba, angolan-green-snake]
  tellApart: >-
    The Angolan Green Snake has larger eyes and often shows black skin and pale flecks, while the Green Mamba is a clean
    green with a long, narrow head; in Zululand, Mozambique and eastern Zimbabwe, assume mamba.

- species: [spotted-bush-snake, green-water-snake]
  tellApart: >-
    The Spotted Bush Snake has a golden eye and spots over its front half, and scales walls and trees; the Green Water
    Snake is dark-eyed, plain or barred only on the neck, and stays low near water.

- species: [spotted-bush-snake, eastern-natal-green-snake]
  tellApart: >-
    An orange or golden eye, black spots and a bronze tail end suggest the Spotted Bush Snake; the adult Eastern Natal
    Green Snake is dark-eyed and an even green, often with yellowish flanks.

- species: [spotted-bush-snake, western-natal-green-snake]
  tellApart: >-
    Towards the tail the Spotted Bush Snake tends to turn bronze and the Western Natal Green Snake turquoise; the bush
    snake also has a golden eye and, usually, black spots in front.

- species: [spotted-bush-snake, angolan-green-snake]
  tellApart: >-
    The Angolan Green Snake is sturdier, green from end to end and keeps to reeds and riverside trees; the thinner
    Spotted Bush Snake is usually black-spotted in front and bronze behind.

- species: [eastern-natal-green-snake, western-natal-green-snake]
  tellApart: >-
    Locality helps most: the Eastern Natal Green Snake, often yellow along the flanks, lives on the coast and in the
    Lowveld, and the Western Natal Green Snake, often turquoise at each end, in cooler, higher country.

- species: [eastern-natal-green-snake, green-water-snake]
  tellApart: >-
    The Green Water Snake is smaller and round-snouted and keeps near the ground or water, while the longer-tailed
    Eastern Natal Green Snake often lies up in hedges; many cannot be named on sight.

- species: [western-natal-green-snake, green-water-snake]
  tellApart: >-
    A turquoise head and tail and a length nearing a metre favour the Western Natal Green Snake over the smaller, evenly
    emerald Green Water Snake, though both swim and their colours overlap.

- species: [angolan-green-snake, ornate-green-snake]
  tellApart: >-
    They share the same northern reed beds, but only the Ornate Green Snake has a red-brown stripe along its back; the
    larger Angolan Green Snake is unstriped, with bluish-white flecks.

- species: [green-water-snake, ornate-green-snake]
  tellApart: >-
    Seen from above, the Ornate Green Snake shows a reddish-brown stripe from head to tail, where the Green Water Snake
    is plain green apart from a few neck bars in some.
