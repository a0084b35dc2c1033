# Cheese
american_cheese: { en: ["slice of American cheese", "slices of American cheese"], tr: ["dilim burger peyniri"], de: ["Schmelzkäsescheibe", "Schmelzkäsescheiben"], units: [piece], pieceGrams: 20, listName: { en: "American cheese (slices)", tr: "burger peyniri (dilim)" }, saltPercent: 3, synonyms: { en: ["American cheese"] } }
stracchino: { en: ["stracchino"], tr: ["stracchino peyniri"], de: ["Stracchino"], units: [g], saltPercent: 0.8, synonyms: { en: ["crescenza", "squacquerone"] } }
