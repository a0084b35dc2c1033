# Wrappers
corn_husk: { en: ["dried corn husk", "dried corn husks"], tr: ["kuru mısır yaprağı"], de: ["getrocknetes Maisblatt", "getrocknete Maisblätter"], units: [piece], pieceGrams: 3 }
