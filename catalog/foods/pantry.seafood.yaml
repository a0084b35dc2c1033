# Oils
mustard_oil: { en: ["mustard oil"], tr: ["hardal yağı"], de: ["Senföl"], units: [tbsp, ml, tsp] }

# Vinegars
malt_vinegar: { en: ["malt vinegar"], tr: ["malt sirkesi"], de: ["Malzessig"], units: [tbsp, ml, tsp] }
