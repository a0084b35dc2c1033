curry_leaf: { en: ["curry leaf", "curry leaves"], tr: ["köri yaprağı"], de: ["Curryblatt", "Curryblätter"], units: [piece], pieceGrams: 0.2 }
lovage: { en: ["lovage"], tr: ["selam otu"], de: ["Liebstöckel"], units: [g], synonyms: { de: ["Maggikraut"] } }
makrut_lime_leaf: { en: ["makrut lime leaf", "makrut lime leaves"], tr: ["misket limonu yaprağı"], de: ["Makrut-Limettenblatt", "Makrut-Limettenblätter"], units: [piece], pieceGrams: 0.5 }
ginseng_root: { en: ["fresh ginseng root"], tr: ["taze ginseng kökü"], de: ["frische Ginsengwurzel"], units: [g] }
green_garlic: { en: ["green garlic"], tr: ["taze sarımsak"], de: ["junger Knoblauch mit Grün"], units: [g], synonyms: { en: ["spring garlic"] } }
