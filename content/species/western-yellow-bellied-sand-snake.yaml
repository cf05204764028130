commonName: Western Yellow-bellied Sand Snake
altNames: [Western Stripe-bellied Sand Snake, Stripe-bellied Sand Snake, Yellow-bellied Sand Snake, Geelpenssandslang]
scientificName: Psammophis subtaeniatus
synonyms: [Psammophis subtaeniatus subtaeniatus]
family: Psammophiidae
taxonKey: '28963'
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: >-
  It snaps if seized, but its mild venom causes no more than passing pain and swelling at the bite.
keyFeatures:
  - Two crisp cream stripes along a brown back
  - Bright yellow belly between two black lines
  - Long, thin body and tail
  - Very fast, active in the heat of the day
lengthMinCm: 20
lengthAvgCm: 80
lengthMaxCm: 140
headShapes: [slightly_distinct, pointed_snout, blunt_rounded]
scaleTypes: [smooth]
habitats: [savanna, rocky, arid_desert, grassland, urban]
colors: [brown, yellow, cream, olive, grey, black, red_orange]
patterns: [striped]
behaviors: [climbs]
activityTimes: [day]
encounterFrequency: common
sections:
  identification: >-
    A handsome, sharply striped snake. A broad, dark brown band covers the middle of the back, flanked by a cream or
    yellow stripe and then a lighter brown band on each side. Below that comes a black line and a strip of white. The
    centre of the belly is lemon yellow, ruled off by two black hairlines.


    The narrow head is brown with pale, dark-edged crossbars, and the eyes are large. Snakes from north-western Namibia
    may be paler and less boldly marked, while hatchlings everywhere are striped from the start. At midbody the smooth
    scales are in 17 rows.
  habitat: >-
    Dry bushveld, particularly mopane and thorn savanna. It is plentiful in Limpopo, the Lowveld and Zimbabwe, and also
    occurs in North West, northern Gauteng, Eswatini, inland Mozambique, Botswana and the northern half of Namibia.
    Visitors to bush camps see it regularly.
  behaviour: >-
    Possibly the region's fastest snake, it stays active through hot hours when others have taken cover. It is mainly a
    ground hunter but often glides up into shrubs to bask or look for prey. The stripes make its speed hard to judge,
    and it melts into dry grass as soon as it stops. Birds of prey and hornbills catch many nonetheless.
  diet: >-
    It favours lizards such as skinks and agamas, but frogs, rodents and, rarely, small birds are eaten as well.
  reproduction: >-
    Summer clutches consist of 4–10 long eggs, from which young of about 20 cm hatch.
  venom: >-
    Enlarged, grooved teeth below the eyes introduce the venom as the snake chews. People bitten have had only minor
    local symptoms. Anything worse, or any doubt about which snake it was, calls for a hospital without delay.
range:
  - [[12.6, -16.8], [18.5, -17.0], [21.0, -17.5], [24.5, -17.1], [26.8, -17.5], [28.4, -16.0], [30.2, -15.2],
     [33.4, -15.2], [35.3, -17.2], [34.9, -18.2], [33.4, -18.9], [33.9, -21.0], [34.3, -23.4], [32.8, -25.3],
     [32.2, -27.3], [31.0, -27.3], [30.6, -25.8], [29.0, -25.8], [27.5, -26.1], [25.2, -26.4], [24.3, -24.9],
     [25.1, -22.7], [21.2, -22.2], [18.2, -22.8], [15.8, -22.8], [14.7, -21.0], [14.0, -19.2], [12.7, -18.2]]
