frozen_molokhia: { en: ["frozen minced molokhia"], tr: ["dondurulmuş kıyılmış molehiya"], de: ["gehackte TK-Molokhia"], units: [g], synonyms: { en: ["jute leaves"] } }
