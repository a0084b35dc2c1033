# Pasta
bigoli: { en: ["bigoli"], tr: ["bigoli makarna"], de: ["Bigoli"], units: [g] }
busiate: { en: ["busiate"], tr: ["busiate makarna"], de: ["Busiate"], units: [g] }
