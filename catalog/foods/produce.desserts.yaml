# Fruit, nuts and leaves
chestnut: { en: ["fresh chestnuts"], tr: ["kestane"], de: ["frische Maronen"], units: [g], synonyms: { de: ["Esskastanien", "Marroni"] } }
black_currant: { en: ["black currants"], tr: ["siyah frenk üzümü"], de: ["Schwarze Johannisbeeren"], units: [g] }
pandan_leaf: { en: ["pandan leaf", "pandan leaves"], tr: ["pandan yaprağı"], de: ["Pandanblatt", "Pandanblätter"], units: [piece], pieceGrams: 5 }
concord_grape: { en: ["Concord or Isabella grapes"], tr: ["kokulu kara üzüm"], de: ["Isabellatrauben"], units: [g], synonyms: { de: ["Erdbeertrauben"] } }
rhubarb: { en: ["rhubarb"], tr: ["ravent"], de: ["Rhabarber"], units: [g] }
