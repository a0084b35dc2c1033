# Milk
goat_milk: { en: ["goat milk"], tr: ["keçi sütü"], de: ["Ziegenmilch"], units: [ml] }
