# Dried pastry
gullac_sheet: { en: ["güllaç sheet", "güllaç sheets"], tr: ["güllaç yaprağı"], de: ["Güllaç-Blatt", "Güllaç-Blätter"], units: [piece], pieceGrams: 30 }
ekmek_kadayif_rusk: { en: ["dried ekmek kadayıf rusk"], tr: ["kuru ekmek kadayıfı"], de: ["getrockneter Ekmek-Kadayıf-Boden"], units: [g] }

# Baking and confectionery
candied_cherry: { en: ["candied cherry", "candied cherries"], tr: ["kiraz şekerlemesi"], de: ["Belegkirsche", "Belegkirschen"], units: [piece, g], pieceGrams: 4, synonyms: { en: ["glacé cherries"] } }
maraschino_cherry: { en: ["maraschino cherry", "maraschino cherries"], tr: ["kokteyl kirazı"], de: ["Cocktailkirsche", "Cocktailkirschen"], units: [piece], pieceGrams: 5 }
chocolate_sprinkle: { en: ["chocolate sprinkles"], tr: ["granül çikolata"], de: ["Schokostreusel"], units: [g] }
cream_stabilizer: { en: ["whipped cream stabilizer"], tr: ["krema sertleştirici"], de: ["Sahnesteif"], units: [g] }
torrone: { en: ["hard almond nougat"], tr: ["sert bademli nuga"], de: ["harter Torrone"], units: [g], synonyms: { en: ["torrone"] } }
vanilla_wafer: { en: ["vanilla wafer cookies"], tr: ["vanilyalı bisküvi"], de: ["Vanillekekse"], units: [g], saltPercent: 0.8 }
woodruff_syrup: { en: ["woodruff syrup"], tr: ["kokulu yoğurt otu şurubu"], de: ["Waldmeistersirup"], units: [ml] }
mini_mochi: { en: ["mini mochi"], tr: ["mini moçi"], de: ["Mini-Mochi"], units: [g] }

# Grains, pulses and seeds
steel_cut_oat: { en: ["steel-cut oats"], tr: ["yulaf kırması"], de: ["Hafergrütze"], units: [g], synonyms: { en: ["pinhead oatmeal"] } }
dried_adzuki_bean: { en: ["dried adzuki beans"], tr: ["kuru adzuki fasulyesi"], de: ["getrocknete Adzukibohnen"], units: [g] }
roasted_soybean_flour: { en: ["roasted soybean flour"], tr: ["kavrulmuş soya unu"], de: ["geröstetes Sojamehl"], units: [g], synonyms: { en: ["kinako"], de: ["Kinako"] } }
black_sesame_seed: { en: ["black sesame seeds"], tr: ["siyah susam"], de: ["schwarzer Sesam"], units: [g, tbsp, tsp] }
