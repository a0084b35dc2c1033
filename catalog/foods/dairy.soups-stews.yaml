kashk: { en: ["liquid kashk"], tr: ["sıvı keşk"], de: ["flüssiger Kaschk"], units: [g], saltPercent: 2.5, synonyms: { en: ["kashk"], de: ["Kaschk"] } }
processed_cheese: { en: ["processed cheese spread"], tr: ["eritme peyniri"], de: ["Schmelzkäse"], units: [g], saltPercent: 2.3 }
