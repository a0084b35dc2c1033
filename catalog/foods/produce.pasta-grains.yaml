# Greens and roots
ciris_greens: { en: ["çiriş greens"], tr: ["çiriş otu"], de: ["Çiriş-Blätter"], units: [g], synonyms: { en: ["foxtail lily shoots"], tr: ["çiriş", "gulik"] } }
garlic_chives: { en: ["garlic chives"], tr: ["Çin sarımsak otu"], de: ["Schnittknoblauch"], units: [g], synonyms: { en: ["Chinese chives", "nira"] } }
burdock_root: { en: ["burdock root"], tr: ["dulavratotu kökü"], de: ["Klettenwurzel"], units: [g], synonyms: { en: ["gobo"] } }
