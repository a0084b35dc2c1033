# Grains and pulses
samp: { en: ["samp"], tr: ["iri kırılmış beyaz mısır"], de: ["grob gebrochener weißer Mais"], units: [g] }
whole_urad_bean: { en: ["whole black urad beans"], tr: ["kabuklu siyah urad fasulyesi"], de: ["ganze schwarze Urdbohnen"], units: [g] }
puffed_rice: { en: ["unsweetened puffed rice"], tr: ["şekersiz pirinç patlağı"], de: ["ungesüßter Puffreis"], units: [g], synonyms: { en: ["murmura"] } }
dried_runner_bean: { en: ["dried scarlet runner beans"], tr: ["kuru ateş fasulyesi"], de: ["getrocknete Käferbohnen"], units: [g], synonyms: { de: ["Käferbohnen", "Feuerbohnen"] } }

# Asian pantry goods
sev: { en: ["fine sev"], tr: ["sev (çıtır nohut şehriyesi)"], de: ["feine Sev-Knuspernudeln"], units: [g], saltPercent: 2 }
papdi: { en: ["papdi crackers"], tr: ["papdi krakeri"], de: ["Papdi-Cracker"], units: [g], saltPercent: 1.5 }
kao_fu: { en: ["kao fu wheat gluten"], tr: ["kao fu (buğday glüteni)"], de: ["Kao Fu (Weizengluten)"], units: [g] }
red_fermented_tofu: { en: ["red fermented tofu"], tr: ["kırmızı fermente tofu"], de: ["roter fermentierter Tofu"], units: [g], saltPercent: 8, flags: [alcohol] }
dried_lily_bud: { en: ["dried lily buds"], tr: ["kuru zambak tomurcuğu"], de: ["getrocknete Lilienknospen"], units: [g] }
young_jackfruit: { en: ["canned young jackfruit"], tr: ["konserve ham jak meyvesi"], de: ["junge Jackfrucht aus der Dose"], units: [g], saltPercent: 0.7, synonyms: { en: ["jackfruit"], de: ["Jackfrucht"] } }

# Oils
flaxseed_oil: { en: ["flaxseed oil"], tr: ["keten tohumu yağı"], de: ["Leinöl"], units: [tbsp, ml, tsp], synonyms: { en: ["linseed oil"] } }

# Condiments
amba: { en: ["amba (pickled mango sauce)"], tr: ["amba (mango turşusu sosu)"], de: ["Amba (saure Mangosauce)"], units: [tbsp], saltPercent: 4 }
