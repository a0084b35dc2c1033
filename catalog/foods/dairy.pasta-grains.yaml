# Cheeses
fontina: { en: ["fontina"], tr: ["fontina peyniri"], de: ["Fontina"], units: [g], saltPercent: 1.8 }
bryndza: { en: ["bryndza"], tr: ["bryndza peyniri"], de: ["Brimsen"], units: [g], saltPercent: 2.2, synonyms: { de: ["Bryndza"] } }
ricotta_salata: { en: ["ricotta salata"], tr: ["ricotta salata peyniri"], de: ["Ricotta salata"], units: [g], saltPercent: 3.5 }
caciotta: { en: ["caciotta"], tr: ["caciotta peyniri"], de: ["Caciotta"], units: [g], saltPercent: 1.5 }
kefalotyri: { en: ["kefalotyri"], tr: ["kefalotiri peyniri"], de: ["Kefalotyri"], units: [g], saltPercent: 3 }
farmer_cheese: { en: ["farmer cheese"], tr: ["tvorog peyniri"], de: ["Bröseltopfen"], units: [g], synonyms: { en: ["twaróg", "tvorog"], de: ["Twaróg"] } }
