kashk: { en: ["liquid kashk"], tr: ["sıvı keşk"], de: ["flüssiger Kaschk"], units: [g], saltPercent: 2.5, synonyms: { en: ["kashk"], de: ["Kaschk"] } }
