# Rice and pasta
cooked_rice: { en: ["cooked long-grain rice"], tr: ["pişmiş uzun taneli pirinç"], de: ["gekochter Langkornreis"], units: [g], synonyms: { en: ["cooked rice", "leftover rice"], tr: ["pişmiş pirinç"], de: ["gekochter Reis"] } }
cooked_short_grain_rice: { en: ["cooked short-grain rice"], tr: ["pişmiş kısa taneli pirinç"], de: ["gekochter Rundkornreis"], units: [g] }
korean_rice_cake: { en: ["Korean rice cakes"], tr: ["Kore pirinç keki"], de: ["koreanische Reiskuchen"], units: [g], saltPercent: 0.6, synonyms: { en: ["tteok"] } }
tagliolini: { en: ["tagliolini"], tr: ["tagliolini"], de: ["Tagliolini"], units: [g] }
somen_noodle: { en: ["somen noodles"], tr: ["somen eriştesi"], de: ["Somen-Nudeln"], units: [g], saltPercent: 1.5, synonyms: { en: ["somyeon"] } }

# Cans and pastes
refried_bean: { en: ["refried beans"], tr: ["Meksika usulü fasulye ezmesi"], de: ["mexikanisches Bohnenmus"], units: [g], saltPercent: 0.9 }
chinese_sesame_paste: { en: ["Chinese sesame paste"], tr: ["Çin susam ezmesi"], de: ["chinesische Sesampaste"], units: [g, tbsp] }
