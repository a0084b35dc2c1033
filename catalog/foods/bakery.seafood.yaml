# Pastry sheets
brik_pastry: { en: ["brik pastry sheet", "brik pastry sheets"], tr: ["brik yufkası"], de: ["Brikteigblatt", "Brikteigblätter"], units: [piece], pieceGrams: 17, saltPercent: 1.5, synonyms: { en: ["malsouka"] } }
