# Greens and roots
ciris_greens: { en: ["çiriş greens"], tr: ["çiriş otu"], de: ["Çiriş-Blätter"], units: [g], synonyms: { en: ["foxtail lily shoots"], tr: ["çiriş", "gulik"] } }
