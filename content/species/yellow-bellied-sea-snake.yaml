commonName: Yellow-bellied Sea Snake
altNames: [Pelagic Sea Snake, Yellowbelly Sea Snake]
scientificName: Hydrophis platurus
synonyms: [Pelamis platurus, Pelamis platura]
family: Elapidae
taxonKey: '35164'
inReducedEdition: false
dangerLevel: dangerous
venomType: neurotoxic
dangerSummary: >-
  A bite may be almost painless yet cause paralysis and muscle damage; even a stranded snake is dangerous, so get to
  hospital.
keyFeatures:
  - Black above and yellow below, sharply divided
  - Flat, paddle-shaped tail with black spots or bars
  - Long, narrow head
  - In the sea or washed up on a beach
lengthMinCm: 24
lengthAvgCm: 65
lengthMaxCm: 88
headShapes: [slightly_distinct, indistinct, pointed_snout, blunt_rounded]
scaleTypes: [smooth, granular]
habitats: [coastal, wetland_aquatic]
colors: [black, yellow, brown, cream]
patterns: [striped, plain, spotted, blotched, banded]
behaviors: [swims]
activityTimes: [day, night]
encounterFrequency: rare
sections:
  identification: >-
    The region's only sea snake is flattened from side to side and ends in an oar-like tail, which is pale with black
    spots or bars. Typically a black or dark brown back meets a yellow or light brown underside in a clean line. In some
    the dark stripe is narrow, wavy or broken into saddles, and a few are nearly all yellow. The young are especially
    bright.


    The small scales fit together like tiles, in 49–67 rows. Snake eels, often mistaken for it, have gill openings and
    usually fins, and lack visible scales.
  habitat: >-
    An animal of the warm, open Indian and Pacific Oceans. The Agulhas Current carries it down past Mozambique,
    KwaZulu-Natal and the Eastern Cape, and as far as False Bay. Strays have reached Namibia, but it cannot live for
    long in the cold Atlantic water.
  behaviour: >-
    It drifts with the currents, gathering where floating debris collects, and makes long dives. It swims backwards as
    easily as forwards and ties itself in knots to rub off old skin. Onshore gales cast it onto beaches, where it is
    unable to crawl but quite able to bite. Keep children and dogs away and call an aquarium or the beach authorities.
  diet: >-
    Small fish that come to shelter beneath its floating body are snapped up with a sideways sweep of the head.
  reproduction: >-
    Up to eight young, about 25 cm long, are born in the water. It never comes ashore to breed.
  venom: >-
    The fangs are short and the dose small, but the venom is potent. It blocks nerves and may break down muscle, leading
    to aching, stiffness, weakness and dark urine, possibly hours after a bite that was scarcely felt. No antivenom made
    in the region is known to cover it. Hospital care is urgent, whether or not symptoms have begun.
range:
  - [[18.1, -34.0], [18.9, -33.85], [19.5, -34.25], [20.0, -34.45], [20.8, -34.15], [22.1, -33.85], [23.5, -33.75],
     [24.8, -33.8], [25.7, -33.5], [26.8, -33.35], [27.7, -32.8], [29.3, -31.45], [30.1, -30.7], [30.8, -29.65],
     [31.8, -28.65], [32.3, -27.9], [32.55, -26.8], [32.3, -25.85], [33.4, -24.95], [34.9, -24.3], [35.1, -23.6],
     [35.05, -22.2], [34.7, -21.0], [34.4, -19.9], [35.3, -19.0], [36.2, -18.4], [37.3, -18.9], [36.3, -20.3],
     [36.7, -22.2], [36.5, -24.7], [34.1, -26.2], [33.5, -28.6], [31.9, -30.6], [30.3, -32.4], [28.3, -34.0],
     [25.9, -35.0], [22.5, -35.2], [20.0, -35.7], [18.1, -35.0]]
illustration:
  build: sea
  description: A flat-sided snake, black above and yellow below, with a long head and a spotted, paddle-shaped tail.
  color: '#dcbb3e'
  belly: '#cdb054'
  head: { iris: '#2c2a20' }
  layers:
    - { type: wash, color: '#e8ce4c', across: [0.5, 0.68], fadeAcross: 0.1 }
    - { type: wash, color: '#e4dcaa', along: [0.85, 1], across: [0, 1.3], fadeAlong: 0.08 }
    - { type: wash, color: '#1f2023', along: [0, 0.86], across: [0, 0.46], fadeAcross: 0.02 }
    - { type: blotches, color: '#1f2023', count: 26, width: 0.85, length: 0.66, along: [0.83, 1] }
    - { type: blotches, color: '#1f2023', count: 26, at: 0.92, offset: 0.5, width: 0.42, length: 0.6, along: [0.8, 1] }
  headMarks:
    - { type: cap, color: '#1f2023', y: [0, 0.78] }
  images:
    - { view: body, caption: 'Black above and yellow below, with a flat, spotted tail like a paddle.' }
    - { view: head, caption: 'A long, narrow head, dark on top and yellow along the lip.' }
    - { view: scales, caption: 'Small, tile-like scales all round the body, with no broad belly plates.' }
