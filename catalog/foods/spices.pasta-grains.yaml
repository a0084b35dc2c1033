# Ground spices
ground_annatto: { en: ["ground annatto"], tr: ["toz annatto"], de: ["Annattopulver"], units: [tsp] }
