# Wild greens
golden_thistle: { en: ["golden thistle"], tr: ["şevketibostan"], de: ["Golddistel"], units: [g], synonyms: { tr: ["şevketi bostan"] } }
