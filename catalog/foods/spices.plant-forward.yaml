# Ground spices and blends
pav_bhaji_masala: { en: ["pav bhaji masala"], tr: ["pav bhaji baharatı"], de: ["Pav-Bhaji-Masala"], units: [tsp, tbsp] }
ground_kencur: { en: ["ground kencur"], tr: ["toz kencur"], de: ["gemahlener Kencur"], units: [tsp], synonyms: { en: ["sand ginger"] } }
