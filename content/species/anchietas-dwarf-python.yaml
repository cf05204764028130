commonName: Anchieta's Dwarf Python
altNames: [Angolan Python, Angolan Dwarf Python, Dwergluislang]
scientificName: Python anchietae
synonyms: []
family: Pythonidae
taxonKey: '32160'
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  Has no venom and is too small to constrict a person, but its teeth can cut and it can be confused with a Puff Adder.
keyFeatures:
  - Stout, red-brown body with black-edged cream spots and bands
  - Broad head with a large dark triangle on top
  - Small, bead-like scales
lengthMinCm: null
lengthAvgCm: 110
lengthMaxCm: 180
headShapes: [distinct_triangular, slightly_distinct, blunt_rounded]
scaleTypes: [granular, smooth]
habitats: [rocky, arid_desert, savanna]
colors: [brown, red_orange, black, cream, yellow]
patterns: [blotched, spotted, banded]
behaviors: [hisses, climbs]
activityTimes: [day, night]
encounterFrequency: rare
sections:
  identification: >-
    A muscular little python, reddish brown to nearly black, scattered with cream or yellowish spots, loops and bands,
    each rimmed in black. Pale lines frame a dark triangle on the head, which is covered in tiny beaded scales. The
    belly is yellowish and the upper lip has a row of heat-sensing pits. Hatchlings carry the same design. Its thick
    body and wide head can suggest a Puff Adder.
  habitat: >-
    Boulder-strewn mountains, koppies and dry river gorges in Namibia, from the Kunene to the highlands south of
    Windhoek. It also lives in south-western Angola.
  behaviour: >-
    Seldom seen, it spends long periods deep in crevices and moves mainly at night, with some basking by day. When
    frightened it may hiss, or roll into a ball around its head. Namibian law protects it from collectors.
  diet: It ambushes and constricts gerbils, other rodents and birds, sometimes beside rock pools, and takes some lizards.
  reproduction: About five large eggs are laid in summer, and up to ten are known. Most records come from captivity.
  venom: >-
    None. A defensive bite leaves rows of small punctures that can bleed freely. Unless an expert has ruled out an
    adder, a bite from any thick, patterned snake belongs in hospital.
range:
  - [[12.4, -16.7], [12.8, -17.9], [13.8, -19.6], [14.6, -21.2], [15.1, -23.0], [15.4, -24.7], [16.6, -25.0], [18.0, -23.8],
    [18.6, -22.0], [18.8, -20.0], [18.8, -18.7], [17.0, -17.8], [14.8, -16.8]]
