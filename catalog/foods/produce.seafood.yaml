# Tropical produce
banana_leaf: { en: ["banana leaf", "banana leaves"], tr: ["muz yaprağı"], de: ["Bananenblatt", "Bananenblätter"], units: [piece], pieceGrams: 50 }
cassava: { en: ["cassava"], tr: ["manyok"], de: ["Maniok"], units: [g], synonyms: { en: ["yuca", "manioc"] } }
fresh_coconut: { en: ["fresh coconut"], tr: ["taze Hindistan cevizi"], de: ["frisches Kokosfleisch"], units: [g] }
sugarcane_stick: { en: ["peeled sugarcane stick", "peeled sugarcane sticks"], tr: ["soyulmuş şeker kamışı çubuğu"], de: ["geschälter Zuckerrohrstab", "geschälte Zuckerrohrstäbe"], units: [piece], pieceGrams: 15 }
