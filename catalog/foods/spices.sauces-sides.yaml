# Dried peppers, seeds and salts
black_salt: { en: ["Indian black salt"], tr: ["Hint kara tuzu"], de: ["Kala Namak"], units: [tsp], saltPercent: 97, synonyms: { en: ["kala namak"] } }
cracked_mustard_seed: { en: ["cracked mustard seeds"], tr: ["kırık hardal tohumu"], de: ["Senfschrot"], units: [g] }
nora_pepper: { en: ["dried ñora pepper", "dried ñora peppers"], tr: ["kuru ñora biberi"], de: ["getrocknete Ñora-Paprika"], units: [piece], pieceGrams: 6 }
