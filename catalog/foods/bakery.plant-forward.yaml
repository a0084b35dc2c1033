# Rusks
barley_rusk: { en: ["Cretan barley rusk", "Cretan barley rusks"], tr: ["arpa peksimeti"], de: ["kretischer Gerstenzwieback", "kretische Gerstenzwiebacke"], units: [piece], pieceGrams: 60, saltPercent: 1.3, synonyms: { en: ["paximadi"] } }
