# Dry goods
boondi: { en: ["plain boondi"], tr: ["boondi (nohut unu çıtırı)"], de: ["Boondi"], units: [g], saltPercent: 1.5 }
coarse_cassava_flour: { en: ["coarse cassava flour"], tr: ["iri manyok unu"], de: ["grobes Maniokmehl"], units: [g], synonyms: { en: ["farinha de mandioca"] } }
jaggery: { en: ["jaggery"], tr: ["Hint kamış şekeri"], de: ["Jaggery"], units: [g] }

# Pastes, juices and pickles
huacatay_paste: { en: ["huacatay paste"], tr: ["huacatay ezmesi"], de: ["Huacatay-Paste"], units: [tbsp], saltPercent: 2, synonyms: { en: ["black mint paste"] } }
pickled_green_bean: { en: ["pickled green beans"], tr: ["fasulye turşusu"], de: ["sauer eingelegte grüne Bohnen"], units: [g], saltPercent: 2.2 }
salted_shrimp: { en: ["Korean salted shrimp"], tr: ["Kore usulü tuzlanmış karides"], de: ["koreanische Salzgarnelen"], units: [tbsp], saltPercent: 22, flags: [fish], synonyms: { en: ["saeujeot"] } }
yuzu_juice: { en: ["yuzu juice"], tr: ["yuzu suyu"], de: ["Yuzusaft"], units: [tbsp, ml, tsp] }

# Dried mushrooms
dried_morel: { en: ["dried morels"], tr: ["kuru kuzugöbeği mantarı"], de: ["getrocknete Morcheln"], units: [g] }
