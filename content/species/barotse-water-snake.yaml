commonName: Barotse Water Snake
altNames: []
scientificName: Crotaphopeltis barotseensis
synonyms: []
family: Colubridae
taxonKey: '26869'
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: A back-fanged frog-eater with weak venom that is not known to harm people.
keyFeatures:
  - Glossy, plain grey-brown body
  - Head no darker than the body, with vertical pupils
  - Seen at night in papyrus swamp
lengthMinCm: null
lengthAvgCm: 45
lengthMaxCm: 70
headShapes: [slightly_distinct, blunt_rounded, indistinct]
scaleTypes: [smooth, glossy_overlapping]
habitats: [wetland_aquatic]
colors: [grey, brown, olive, cream]
patterns: [plain]
behaviors: [swims]
activityTimes: [night]
encounterFrequency: rare
sections:
  identification: >-
    A fairly slender relative of the Herald Snake, without that species' black temples, coloured lips or white flecks.
    Both adults and young are an even grey-brown, paler beneath, and dark scale edges may give a faint netted look. The
    polished scales form 17 rows at midbody, and the eyes have cat-like pupils. Young cobras, which are dangerous, are
    also plain, swim well and live in the same swamps.
  habitat: >-
    Papyrus beds and permanently flooded channels of the Okavango Delta and the Chobe system in northern Botswana,
    continuing up the Zambezi to the Barotse floodplain of Zambia.
  behaviour: >-
    Little has been recorded of its habits. It forages after dark in water and among floating plants, and seems much
    less irritable than its garden-dwelling cousin.
  diet: Only frogs and their eggs have been found in its diet.
  reproduction: Females lay 6–13 eggs. Where they nest in so wet a place is poorly known.
  venom: >-
    Its venom has barely been studied. Judging by its relatives, a bite would cause only minor irritation around the
    punctures.
range:
  - [[21.2, -17.9], [21.4, -19.0], [22.1, -20.0], [23.6, -20.1], [24.3, -19.1], [24.6, -18.3], [25.3, -17.9], [24.9, -17.2],
    [23.3, -17.3], [22.4, -17.9]]
