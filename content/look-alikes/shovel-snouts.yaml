- species: [sundevalls-shovel-snout, lined-shovel-snout]
  tellApart: >-
    Sundevall's Shovel-snout tends to have rounded spots and lives further south, while the Lined Shovel-snout has
    dashes that join into thin lines; in Limpopo many cannot be named on sight.

- species: [sundevalls-shovel-snout, two-striped-shovel-snout]
  tellApart: >-
    A broken orange line between two dark bands picks out the Two-striped Shovel-snout; Sundevall's Shovel-snout is
    drabber, with rows of dark spots and no orange stripe.

- species: [angolan-shovel-snout, two-striped-shovel-snout]
  tellApart: >-
    The Angolan Shovel-snout is pale yellow-brown with a dark nape and often paired black spots; the Two-striped
    Shovel-snout has purplish bands on either side of an orange spinal line.

- species: [angolan-shovel-snout, south-western-shovel-snout]
  tellApart: >-
    Both wear a dark collar, but the South-western Shovel-snout of stony hills is longer, thinner and stippled; the
    Angolan Shovel-snout of sandy woodland is stubby and often has paired spots.

- species: [south-western-shovel-snout, vissers-shovel-snout]
  tellApart: >-
    Visser's Shovel-snout has dark blotches all along its back and lives in rock fissures in the Kaokoveld; the
    South-western Shovel-snout is mostly plain or stippled behind its broad black collar.

- species: [east-african-shovel-snout, lined-shovel-snout]
  tellApart: >-
    The East African Shovel-snout is dark brown to blue-black, with a flat snout; the Lined Shovel-snout is pale with
    dark dashes, and its snout tilts upwards.

- species: [east-african-shovel-snout, mozambique-shovel-snout]
  tellApart: >-
    The Mozambique Shovel-snout is yellowish or reddish with bold black head bands and paired spots, while the East
    African Shovel-snout is dark all over the back, with tiny white dots at most.
