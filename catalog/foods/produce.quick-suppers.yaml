# Greens and herbs
gai_lan: { en: ["Chinese broccoli"], tr: ["Çin brokolisi"], de: ["Kai-lan"], units: [g], synonyms: { en: ["gai lan"] } }
frisee: { en: ["frisée"], tr: ["kıvırcık hindiba"], de: ["Friséesalat"], units: [g], synonyms: { en: ["curly endive"] } }
holy_basil: { en: ["holy basil"], tr: ["kutsal fesleğen"], de: ["Krapao-Basilikum"], units: [g] }
