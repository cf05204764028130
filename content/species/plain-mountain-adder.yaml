commonName: Plain Mountain Adder
altNames: [Hornless Adder, Ongemerkte Bergadder]
scientificName: Bitis inornata
synonyms: [Bitis cornuta inornata]
family: Viperidae
taxonKey: '73701'
inReducedEdition: false
dangerLevel: dangerous
venomType: cytotoxic
dangerSummary: >-
  The effects of this small adder's bite are unknown, though local pain and swelling are probable; it needs a hospital.
keyFeatures:
  - Small, plump, drab brown adder
  - Markings faint or absent
  - Raised brows but no obvious horns
lengthMinCm: 12
lengthAvgCm: 28
lengthMaxCm: 35
headShapes: [distinct_triangular, blunt_rounded]
scaleTypes: [keeled, rough]
habitats: [grassland, rocky]
colors: [brown, red_orange, yellow, grey, olive, cream]
patterns: [plain, blotched, speckled]
behaviors: [hisses, inflates_neck]
activityTimes: [day, night]
encounterFrequency: rare
sections:
  identification: >-
    As the name suggests, this is the least decorated of the dwarf adders. It is a dull yellowish, reddish or greyish
    brown, and the darker blotches on the back are so washed out that it often looks unmarked. The scales above the eyes
    make a slight ridge instead of proper horns. The short, fat body, rough skin and wide head still mark it as an
    adder. The belly is pale with dusky smudges. The young resemble the adults, and their blotches may be a little
    easier to see.
  habitat: >-
    Known only from the Sneeuberg and neighbouring heights around Graaff-Reinet, Nieu-Bethesda and Cradock in the
    Eastern Cape. It lives well above the Karoo plains, in stony tussock grassland where snow falls in winter.
  behaviour: >-
    Even people who search for it seldom find one. It is abroad by day, especially in the early morning and around dusk,
    and otherwise keeps to grass clumps and the spaces beneath flat stones. It probably lies dormant through the coldest
    months. It may hiss before it strikes, but one lying still among the tussocks is easily trodden on or touched by
    someone scrambling over rocks.
  diet: >-
    Captives accept lizards and small rodents. In the mountains it is thought to depend on skinks and sand lizards.
  reproduction: >-
    The few litters on record held 5–8 young, born alive at about 12–15 cm.
  venom: >-
    Medical reports are lacking, so the venom can only be judged by that of related adders, which injures the tissue
    around a bite. It is not known to be covered by an antivenom. Help is far away in these mountains: set out for a
    hospital straight after a bite, however minor it seems.
range:
  - [[23.9, -31.6], [24.15, -31.3], [24.7, -31.35], [25.2, -31.65], [25.65, -32.0], [25.6, -32.4], [25.1, -32.5],
     [24.5, -32.35], [24.0, -32.1]]
illustration:
  build: dwarfAdder
  pose: coil
  seed: 2
  description: A small, plump, drab brown adder with almost no pattern and no horns.
  color: '#8d7655'
  belly: '#cfc4ac'
  body: { slenderness: 13.5 }
  head: { iris: '#a48c60', height: 1.06, width: 0.95, raisedBrow: 0.8 }
  layers:
    - { type: wash, color: '#79623f', across: [0, 0.35], fadeAcross: 0.5, opacity: 0.5 }
    - { type: blotches, color: '#54412c', count: 21, at: 0.2, width: 0.26, length: 0.45, opacity: 0.45, blur: 0.15 }
    - { type: speckles, color: '#a5916e', density: 0.18, opacity: 0.7 }
    - { type: stipple, color: '#5c4a34', density: 0.2, opacity: 0.5 }
    - { type: mottle, color: '#7c7262', across: [1, 1.3], density: 0.3, size: 0.35, opacity: 0.6, head: false }
  headMarks:
    - { type: lips, color: '#b7a584', blur: 0.4, opacity: 0.7 }
    - { type: line, color: '#65503a', points: [[0.42, 0.66], [0.74, 0.95]], width: 0.09, opacity: 0.35, blur: 0.3 }
  images:
    - { view: body, caption: 'Short, fat and drab brown, with blotches so faint that it looks unmarked.' }
    - { view: head, caption: 'A plain, wide head with a slit pupil, and a raised brow but no obvious horns.' }
    - { view: scales, caption: 'Rough, dull brown scales, and dusky smudges on the belly.' }
