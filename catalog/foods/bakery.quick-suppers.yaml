# Rolls and flatbreads
hoagie_roll: { en: ["hoagie roll", "hoagie rolls"], tr: ["uzun sandviç ekmeği"], de: ["Baguettebrötchen"], units: [piece], pieceGrams: 85, saltPercent: 1.2, synonyms: { en: ["sub roll", "sub rolls"] } }
piadina: { en: ["piadina flatbread", "piadina flatbreads"], tr: ["piadina ekmeği"], de: ["Piadina-Fladen"], units: [piece], pieceGrams: 100, saltPercent: 1.6 }
chapati: { en: ["chapati", "chapatis"], tr: ["çapati"], de: ["Chapati", "Chapatis"], units: [piece], pieceGrams: 60, saltPercent: 1 }
tostada_shell: { en: ["tostada shell", "tostada shells"], tr: ["tostada"], de: ["Tostada", "Tostadas"], units: [piece], pieceGrams: 13, saltPercent: 1 }

# Dumplings
bread_dumpling: { en: ["cooked bread dumpling", "cooked bread dumplings"], tr: ["haşlanmış ekmek knödeli"], de: ["gekochter Semmelknödel", "gekochte Semmelknödel"], units: [piece, g], pieceGrams: 110, saltPercent: 1.1 }
