commonName: Bibron's Blind Snake
altNames: [Bibron se blindeslang]
scientificName: Afrotyphlops bibronii
synonyms: [Typhlops bibronii]
family: Typhlopidae
taxonKey: '32696'
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  Has no venom, but people are bitten when they pick up a stiletto snake in mistake for it, so do not touch.
keyFeatures:
  - Stout, shiny brown body, equally thick at both ends
  - Blunt head with eyes reduced to dark dots
  - Tail so short that it looks cut off
lengthMinCm: 10
lengthAvgCm: 35
lengthMaxCm: 49
headShapes: [indistinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping, granular]
habitats: [grassland, savanna, rocky, coastal, urban]
colors: [brown, olive, grey, pink, cream, black, yellow]
patterns: [plain]
behaviors: [burrows]
activityTimes: [day, night]
encounterFrequency: common
sections:
  identification: >-
    At first sight it is hard to tell head from tail on this stout, polished cylinder of a snake. It is plain
    olive-brown to dark brown, fading to a paler, often pinkish or yellowish belly. The young are lighter and more
    flesh-coloured, and any individual may look milky before it sheds.


    The eyes are no more than dark dots beneath the head shields, and the mouth is tucked under a projecting snout.
    Small scales of one size, in 30 or slightly more rows, go right round the body, and the tail ends in a tiny spine.


    Bibron's Stiletto Snake is also shiny and dark, with no neck and a spiked tail. It is slimmer and has broad belly
    scales, but never turn a snake over to look.
  habitat: >-
    Typical of highveld and coastal grassland, from the Eastern Cape through KwaZulu-Natal and Eswatini to Gauteng,
    North West, Limpopo and the edge of Botswana. A separate population lives in Zimbabwe's eastern highlands.
  behaviour: >-
    It forces its way through the soil and rests beneath stones, logs and termite mounds. Heavy rain floods it out, and
    it is then found on lawns and paving or trapped in pools. Its only defences are to writhe, press with the tail spine
    and release a foul smell.
  diet: >-
    Raids the nests of ants and termites, gulping large numbers of eggs and larvae at one sitting. The tight scales keep
    the defending soldiers from getting a grip.
  reproduction: >-
    Lays 2–14 thin-shelled eggs in late summer. The embryos are already far advanced and can hatch within about a week,
    at 10–13 cm.
  venom: >-
    There are no fangs and no venom, and the tail spine is not a sting. If a supposed blind snake draws blood or causes
    burning pain, it was probably a stiletto snake: go to hospital.
range:
  - [[28.7, -22.3], [29.9, -22.2], [30.5, -23.5], [31.4, -24.8], [32.3, -25.7], [32.4, -27.6], [32.3, -28.9],
     [30.8, -31.0], [29.3, -32.5], [27.3, -34.0], [24.3, -34.3], [24.5, -33.2], [26.1, -32.2], [27.4, -31.4],
     [27.1, -29.8], [27.4, -28.3], [25.6, -28.1], [23.8, -28.3], [23.7, -26.8], [24.7, -25.7], [26.6, -24.7],
     [27.6, -23.3]]
  - [[32.3, -18.0], [33.2, -18.0], [33.4, -19.2], [33.3, -20.3], [32.8, -20.9], [32.2, -20.7], [32.2, -19.3]]
illustration:
  build: blind
  description: A stout, shiny, olive-brown snake, equally thick at both ends, with a blunt head and dot-like eyes.
  color: '#6c5436'
  belly: '#cdaa84'
  pose: crescent
  seed: 3
  body: { slenderness: 22 }
  head: { eyeSize: 0.9 }
  scales: { rows: 32 }
  layers:
    - { type: wash, color: '#4a3a26', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
    - { type: scaleMarks, color: '#a58a60', part: base, size: 0.25, opacity: 0.35, head: false }
    - { type: scaleMarks, color: '#3c2e20', part: edge, size: 0.12, opacity: 0.35 }
  headMarks:
    - { type: cap, color: '#b39468', x: [0, 0.45], y: [0, 1.5], blur: 1, opacity: 0.65 }
  images:
    - { view: body, caption: 'Stout and plain brown, with a tail so short that it looks cut off.' }
    - { view: head, caption: 'The blunt snout juts over the mouth, and the eye is only a dark dot.' }
    - { view: scales, caption: 'Small, equal scales, olive-brown above and fading to a paler belly.' }
