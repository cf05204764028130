commonName: Boyle's Beaked Blind Snake
altNames: [Boyle's Blind Snake]
scientificName: Rhinotyphlops boylei
synonyms: [Typhlops boylei]
family: Typhlopidae
taxonKey: '32716'
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  Has neither fangs nor venom, but shares the sandveld with dangerous stiletto snakes that also look like harmless
  burrowers.
keyFeatures:
  - Small, slim body with pale-edged brown scales
  - Sharp-edged snout and no neck
  - Pale yellow sides and belly
lengthMinCm: null
lengthAvgCm: 17
lengthMaxCm: 23
headShapes: [indistinct, hooked_snout, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping, granular]
habitats: [savanna, arid_desert]
colors: [brown, olive, yellow, cream, grey]
patterns: [plain, speckled]
behaviors: [burrows]
activityTimes: [day, night]
encounterFrequency: rare
sections:
  identification: >-
    This small Kalahari species has olive-brown upper scales, each outlined in a lighter shade, and pale yellow flanks
    and underparts. The snout ends in a level cutting edge, and the eyes are specks under the skin. It is very like a
    half-grown Delalande's Beaked Blind Snake, and scale counts are needed to be certain. What the hatchlings look like
    is not well recorded.
  habitat: >-
    Dry sandveld from central Namibia eastwards into western Botswana, and south towards the South African border.
  behaviour: >-
    It is among the least often collected of the region's snakes. Presumably it follows moisture down through the sand
    and comes up only when rain has soaked in.
  diet: >-
    Nobody has reported its prey, although termites and ant larvae are the obvious candidates.
  reproduction: >-
    No clutch has been documented, but related species lay eggs.
  venom: >-
    It is incapable of a venomous bite. The Beaked Stiletto Snake has a similar snout and overlaps with it in Namibia,
    so look without touching.
range:
  - [[16.2, -19.6], [17.3, -19.6], [18.5, -20.2], [20.4, -20.7], [22.8, -21.1], [23.0, -22.8], [23.4, -24.0],
     [22.8, -25.3], [21.6, -25.4], [20.7, -25.9], [19.2, -24.9], [18.1, -24.3], [16.6, -23.8], [16.1, -22.8],
     [16.1, -21.0]]
illustration:
  build: blind
  description: A small, slim snake with pale-edged olive-brown scales, pale yellow sides and a sharp-edged snout.
  color: '#d8c890'
  belly: '#e4d8a8'
  pose: wave
  seed: 7
  body: { slenderness: 35 }
  head: { shape: beakedBlind, snoutTilt: -0.3, height: 0.94 }
  scales: { rows: 26 }
  layers:
    - { type: wash, color: '#6a5836', across: [0, 0.55], fadeAcross: 0.1 }
    - { type: scaleMarks, color: '#dccc98', part: edge, size: 0.17, opacity: 0.7 }
  headMarks:
    - { type: cap, color: '#ccb884', x: [0, 0.5], y: [0, 1.5], blur: 1, opacity: 0.8 }
    - { type: cap, color: '#c8a868', x: [0, 0.18], y: [0, 1.5], blur: 1, opacity: 0.7 }
  images:
    - { view: body, caption: 'Small and slim, with an olive-brown back and pale yellow sides.' }
    - { view: head, caption: 'The snout ends in a level cutting edge, and the eye is a speck under the skin.' }
    - { view: scales, caption: 'Each brown scale has a light outline. The flanks and belly are plain yellow.' }
