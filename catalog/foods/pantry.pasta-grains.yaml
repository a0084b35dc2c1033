# Pasta
bigoli: { en: ["bigoli"], tr: ["bigoli makarna"], de: ["Bigoli"], units: [g] }
busiate: { en: ["busiate"], tr: ["busiate makarna"], de: ["Busiate"], units: [g] }
anelletti: { en: ["anelletti"], tr: ["halka makarna"], de: ["Anelletti"], units: [g] }
fleckerl: { en: ["small pasta squares"], tr: ["kare makarna"], de: ["Fleckerl"], units: [g], synonyms: { en: ["fleckerl"] } }
# Grains, preserves and seasonings
mostarda: { en: ["mostarda"], tr: ["hardallı meyve şekerlemesi"], de: ["Senffrüchte"], units: [g], synonyms: { en: ["mustard fruits"], de: ["Mostarda"] } }
einkorn_bulgur: { en: ["einkorn bulgur"], tr: ["siyez bulguru"], de: ["Einkornbulgur"], units: [g] }
cracked_wheat: { en: ["cracked wheat"], tr: ["ince yarma"], de: ["Weizengrütze"], units: [g] }
lotus_leaf: { en: ["dried lotus leaf", "dried lotus leaves"], tr: ["kuru lotus yaprağı"], de: ["getrocknetes Lotusblatt", "getrocknete Lotusblätter"], units: [piece], pieceGrams: 20 }
pickled_daikon: { en: ["yellow pickled radish"], tr: ["sarı turp turşusu"], de: ["eingelegter gelber Rettich"], units: [g], saltPercent: 2.5, synonyms: { en: ["danmuji", "takuan"] } }
