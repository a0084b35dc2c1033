frozen_molokhia: { en: ["frozen minced molokhia"], tr: ["dondurulmuş kıyılmış molehiya"], de: ["gehackte TK-Molokhia"], units: [g], synonyms: { en: ["jute leaves"] } }
aburaage: { en: ["aburaage tofu pouch", "aburaage tofu pouches"], tr: ["aburaage tofu"], de: ["Aburaage-Tofutasche", "Aburaage-Tofutaschen"], units: [piece], pieceGrams: 25 }
asian_fish_cake: { en: ["Asian fish cakes"], tr: ["Asya balık köftesi"], de: ["asiatische Fischküchlein"], units: [g], saltPercent: 2, flags: [fish] }
