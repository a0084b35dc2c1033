curry_leaf: { en: ["curry leaf", "curry leaves"], tr: ["köri yaprağı"], de: ["Curryblatt", "Curryblätter"], units: [piece], pieceGrams: 0.2 }
