commonName: Péringuey's Adder
altNames: [Sidewinding Adder, Namib Dune Adder, Namib Dwarf Sand Adder, Namibduinadder]
scientificName: Bitis peringueyi
synonyms: []
family: Viperidae
taxonKey: '30857'
inReducedEdition: false
dangerLevel: dangerous
venomType: cytotoxic
dangerSummary: >-
  A bite causes pain and swelling and can damage the tissue around it; it is unlikely to kill, but needs a hospital.
keyFeatures:
  - Eyes set on top of a flat, rounded head
  - Tiny and sand-coloured, with faint spots and no horns
  - Sidewinds across dunes and sinks into the sand
lengthMinCm: 8
lengthAvgCm: 23
lengthMaxCm: 33
headShapes: [distinct_triangular, blunt_rounded, slightly_distinct]
scaleTypes: [keeled, rough, granular]
habitats: [arid_desert, coastal]
colors: [cream, brown, yellow, red_orange, pink, grey, black]
patterns: [spotted, speckled, plain, blotched]
behaviors: [burrows, hisses, inflates_neck]
activityTimes: [day, night]
encounterFrequency: uncommon
sections:
  identification: >-
    The eyes look straight up from the top of the flattened head, a feature shared by no other adder in the region. The
    body is pale buff, greyish yellow or orange-brown to suit the dunes, finely stippled and dotted with rows of faint
    light and dark spots. The underside is whitish, and in some the tail ends in a black tip. There are no horns.
    Newborns are coloured like adults. The small, keeled scales form 23–31 rows.
  habitat: >-
    Restricted to the wind-blown sand of the Namib, from the Kunene River and the Skeleton Coast south past Walvis Bay
    and Sossusvlei to beyond Lüderitz. It is often near grass tufts at the foot of a dune.
  behaviour: >-
    It crosses loose slopes by throwing its body sideways in loops, leaving a ladder of separate, slanting tracks. To
    hide, it rocks itself straight down until just the eyes and perhaps the tail tip remain above the surface, where a
    bare foot or hand can easily land on it. It moves by day or night as the temperature allows, and drinks fog that
    condenses on its skin.
  diet: >-
    Shovel-snouted lizards and barking geckos supply both food and much of its water. The buried snake wriggles its tail
    like a grub to lure them.
  reproduction: >-
    Gives birth in late summer or autumn to between 2 and 10 young, which are only 8–13 cm long.
  venom: >-
    Most reported bites have brought pain and swelling close to the fang marks, but skin there can die, and effects on
    the nerves cannot be ruled out. None of the available types of antivenom is known to cover it. Reactions differ from
    person to person and the desert is remote, so head for a hospital instead of waiting to see what develops.
range:
  - [[11.3, -16.8], [12.3, -16.8], [12.6, -18.0], [13.4, -19.1], [14.1, -20.3], [14.4, -21.4], [15.2, -22.4],
     [15.7, -23.6], [16.0, -24.8], [16.1, -26.2], [16.4, -27.4], [16.7, -28.3], [16.1, -28.8], [15.2, -28.0],
     [14.6, -26.6], [14.0, -24.2], [13.9, -22.5], [12.4, -19.8], [11.3, -18.2]]
illustration:
  build: sidewinder
  pose: sidewind
  description: A tiny, sand-coloured adder with faint spots, a black tail tip, and eyes on top of its flat head.
  color: '#cfa878'
  belly: '#eee6d6'
  head: { eyesOnTop: true, eyeSize: 0.85, height: 0.78, iris: '#cfa878' }
  layers:
    - { type: speckles, color: '#ead6b4', density: 0.25 }
    - { type: speckles, color: '#96704c', density: 0.07 }
    - { type: blotches, color: '#86664e', count: 30, width: 0.16, length: 0.3, opacity: 0.8 }
    - { type: blotches, color: '#86664e', count: 30, at: 0.5, offset: 0.5, width: 0.14, length: 0.28, opacity: 0.8 }
    - { type: stipple, color: '#8c6a50', density: 0.2, opacity: 0.5, across: [0, 0.9] }
    - { type: wash, color: '#241e1a', along: [0.95, 1], across: [0, 1.3] }
  images:
    - { view: body, caption: 'A tiny, sand-coloured sidewinder with faint spots. Some have a black tail tip.' }
    - { view: headTop, caption: 'Both eyes look upward, so that it can watch while buried in sand.' }
    - { view: head, caption: 'The eyes sit high on the flat head, and there are no horns.' }
    - { view: scales, caption: 'Finely stippled, dune-coloured scales and a white belly.' }
