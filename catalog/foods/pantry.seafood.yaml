# Oils
mustard_oil: { en: ["mustard oil"], tr: ["hardal yağı"], de: ["Senföl"], units: [tbsp, ml, tsp] }
