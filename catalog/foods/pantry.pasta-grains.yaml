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
ya_cai: { en: ["Sichuan ya cai"], tr: ["ya cai turşusu"], de: ["Ya Cai"], units: [g], saltPercent: 10, synonyms: { en: ["sui mi ya cai"] } }
yellow_bean_paste: { en: ["yellow soybean paste"], tr: ["sarı soya ezmesi"], de: ["gelbe Sojabohnenpaste"], units: [tbsp], saltPercent: 11, synonyms: { en: ["tao jiao"] } }
sweet_bean_sauce: { en: ["Chinese sweet bean sauce"], tr: ["tianmianjiang ezmesi"], de: ["Tianmianjiang-Paste"], units: [tbsp], saltPercent: 7, synonyms: { en: ["tianmianjiang"] } }
moong_dal: { en: ["split yellow mung beans"], tr: ["kabuksuz kırık maş"], de: ["geschälte halbe Mungbohnen"], units: [g] }
dried_anchovy: { en: ["small dried anchovies"], tr: ["küçük kuru hamsi"], de: ["kleine getrocknete Sardellen"], units: [g], saltPercent: 6, flags: [fish], synonyms: { en: ["ikan bilis"] } }
lizano_sauce: { en: ["Lizano sauce"], tr: ["Lizano sosu"], de: ["Lizano-Sauce"], units: [tbsp], saltPercent: 5, synonyms: { en: ["Salsa Lizano"] } }
# Fresh noodles
fresh_rice_noodle: { en: ["fresh wide rice noodles"], tr: ["taze geniş pirinç eriştesi"], de: ["frische breite Reisnudeln"], units: [g], synonyms: { en: ["ho fun"] } }
fresh_wheat_noodle: { en: ["fresh thin wheat noodles"], tr: ["taze ince buğday eriştesi"], de: ["frische dünne Weizennudeln"], units: [g] }
