commonName: Red Adder
altNames: [Rooiadder]
scientificName: Bitis rubida
synonyms: []
family: Viperidae
taxonKey: '30858'
inReducedEdition: false
dangerLevel: dangerous
venomType: cytotoxic
dangerSummary: >-
  A dwarf adder whose little-known venom probably causes pain and swelling at the bite; hospital care is needed.
keyFeatures:
  - Small, thickset adder, brick red to grey-brown
  - Paired blotches, bold in some and nearly absent in others
  - Horns reduced to small bumps, or missing
lengthMinCm: 12
lengthAvgCm: 27
lengthMaxCm: 44
headShapes: [distinct_triangular, blunt_rounded]
scaleTypes: [keeled, rough]
habitats: [rocky, fynbos, arid_desert]
colors: [red_orange, brown, grey, pink, black, cream]
patterns: [blotched, plain, spotted, speckled, banded]
behaviors: [hisses, inflates_neck]
activityTimes: [day, night]
encounterFrequency: rare
sections:
  identification: >-
    Not every Red Adder is red. Those on Cederberg sandstone are typically rusty or dull orange with only a shadow of a
    pattern. Farther south and east, in the Karoo, many are grey or brown with clear pairs of dark blotches along the
    back and smaller spots on the sides.


    All have a chunky body, rough scales and a triangular head, and the tufts over the eyes are tiny or absent.
    Juveniles vary in the same way as adults. It was named only in 1997, having long been confused with other dwarf
    adders.
  habitat: >-
    Stony slopes and plateaus with dry mountain fynbos or succulent scrub. It is a South African endemic, ranging from
    the Cederberg to the Roggeveld and Komsberg, and south to the Anysberg, the Swartberg and the Little Karoo, and it
    just enters the Eastern Cape.
  behaviour: >-
    A retiring snake that tucks itself under rocks and ventures out around sunrise and sunset. Most sightings are of one
    warming itself on a gravel road or a path. It freezes when approached, and turns to huffing and striking if pressed.
  diet: >-
    Feeds mainly on the geckos, skinks and agamas that share its rocks, and now and then on a mouse.
  reproduction: >-
    Live-bearing, with 3–11 young in most litters and as many as 15 reported. They appear in late summer at a length of
    12–16 cm.
  venom: >-
    Hardly any research has been done on it. A painful local swelling is the expected result of a bite, and no antivenom
    is known to cover the species. The Berg Adder, whose venom can affect breathing, shares some of these mountains and
    is hard for a lay person to rule out, which is one more reason to go directly to hospital.
range:
  - [[18.8, -31.9], [19.4, -31.5], [20.2, -31.1], [21.1, -31.2], [21.5, -32.0], [22.0, -32.7], [22.5, -33.15], [23.4, -33.2], [23.4, -33.55],
     [22.3, -33.75], [21.2, -33.95], [20.1, -33.8], [19.4, -33.3], [18.95, -32.6]]
illustration:
  build: dwarfAdder
  pose: crescent
  seed: 5
  description: A small, thickset, rusty red adder with only a shadow of paired blotches.
  color: '#a66644'
  belly: '#d6c0aa'
  head: { iris: '#b87c50' }
  layers:
    - { type: speckles, color: '#8a5236', density: 0.22 }
    - { type: speckles, color: '#c47e56', density: 0.15 }
    - { type: blotches, color: '#5e2f20', count: 23, at: 0.21, width: 0.26, length: 0.44, stagger: 0.1, opacity: 0.65 }
    - { type: blotches, color: '#5e2f20', count: 23, at: 0.68, width: 0.17, length: 0.3, opacity: 0.5 }
    - { type: stipple, color: '#7c5a48', across: [0.85, 1.3], density: 0.3 }
  headMarks:
    - { type: line, color: '#703824', points: [[0.42, 0.66], [0.74, 0.95]], width: 0.09, opacity: 0.5 }
    - { type: lips, color: '#d9b090', density: 0.4, opacity: 0.7 }
  forms:
    karoo:
      description: A small, thickset, grey-brown adder with clear pairs of dark blotches.
      color: '#927c6a'
      pose: hairpin
      head: { horns: stub }
      layers:
        - { type: speckles, color: '#94694c', density: 0.2 }
        - { type: blotches, color: '#3c2a22', count: 23, at: 0.21, width: 0.28, length: 0.48, stagger: 0.1, outline: '#c2ac94', outlineWidth: 0.5 }
        - { type: blotches, color: '#4c382c', count: 23, at: 0.68, width: 0.18, length: 0.32 }
  images:
    - { view: body, caption: 'Cederberg snakes are rusty red, with only a shadow of a pattern.' }
    - { view: head, caption: 'A rusty, triangular head. Horns are tiny or, as here, missing.' }
    - { view: body, form: karoo, caption: 'In the Karoo many are grey-brown, with clear pairs of dark blotches.' }
    - { view: scales, caption: 'Rough, brick-red scales above a paler, peppered belly.' }
