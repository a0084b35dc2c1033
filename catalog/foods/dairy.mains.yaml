# Dried yogurt
jameed: { en: ["jameed"], tr: ["cemid"], de: ["Jameed"], units: [g], saltPercent: 7 }

# Cheeses
reblochon: { en: ["Reblochon"], tr: ["Reblochon peyniri"], de: ["Reblochon"], units: [g], saltPercent: 1.3 }
