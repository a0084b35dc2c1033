# Cheeses
vegetarian_hard_cheese: { en: ["vegetarian Italian-style hard cheese"], tr: ["vejetaryen İtalyan tipi sert peynir"], de: ["vegetarischer Hartkäse"], units: [g], saltPercent: 1.6 }
goat_cheese_log: { en: ["soft-ripened goat cheese log"], tr: ["rulo keçi peyniri"], de: ["Ziegenkäserolle"], units: [g], saltPercent: 1.5 }
handkase: { en: ["Handkäse (sour milk cheese)"], tr: ["Handkäse (ekşi süt peyniri)"], de: ["Handkäse"], units: [g], saltPercent: 3, synonyms: { de: ["Harzer Käse"] } }
