# Cheese
surk_cheese: { en: ["sürk cheese"], tr: ["sürk"], de: ["Sürk-Käse"], units: [g], saltPercent: 4, synonyms: { en: ["shanklish"], tr: ["Antakya sürkü"] } }
