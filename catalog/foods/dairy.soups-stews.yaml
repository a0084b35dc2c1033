kashk: { en: ["liquid kashk"], tr: ["sıvı keşk"], de: ["flüssiger Kaschk"], units: [g], saltPercent: 2.5, synonyms: { en: ["kashk"], de: ["Kaschk"] } }
processed_cheese: { en: ["processed cheese spread"], tr: ["eritme peyniri"], de: ["Schmelzkäse"], units: [g], saltPercent: 2.3 }
soy_milk: { en: ["unsweetened soy milk"], tr: ["şekersiz soya sütü"], de: ["ungesüßter Sojadrink"], units: [ml], synonyms: { en: ["soy milk"], tr: ["soya sütü"], de: ["Sojamilch", "Sojadrink"] } }
tofu_puff: { en: ["fried tofu puffs"], tr: ["kızarmış puf tofu"], de: ["frittierte Tofuwürfel"], units: [g] }
