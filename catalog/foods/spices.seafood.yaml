# Seasonings for fish
ajwain: { en: ["ajwain seeds"], tr: ["ajvain tohumu"], de: ["Ajowan"], units: [tsp], synonyms: { en: ["carom seeds"], de: ["Königskümmel"] } }
goraka: { en: ["dried goraka"], tr: ["kuru goraka"], de: ["getrocknete Goraka"], units: [g], synonyms: { en: ["kudampuli", "Malabar tamarind"] } }
seafood_seasoning: { en: ["Chesapeake seafood seasoning"], tr: ["deniz ürünü baharatı"], de: ["Meeresfrüchtegewürz"], units: [tsp, tbsp], saltPercent: 40, synonyms: { en: ["Old Bay"] } }
aonori: { en: ["aonori"], tr: ["aonori yosunu"], de: ["Aonori"], units: [tsp] }
njangsa: { en: ["njangsa kernels"], tr: ["njangsa çekirdeği"], de: ["Njangsa-Kerne"], units: [g], synonyms: { en: ["djansang", "akpi"] } }
