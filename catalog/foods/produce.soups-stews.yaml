curry_leaf: { en: ["curry leaf", "curry leaves"], tr: ["köri yaprağı"], de: ["Curryblatt", "Curryblätter"], units: [piece], pieceGrams: 0.2 }
lovage: { en: ["lovage"], tr: ["selam otu"], de: ["Liebstöckel"], units: [g], synonyms: { de: ["Maggikraut"] } }
