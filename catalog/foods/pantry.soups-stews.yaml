reshteh_noodle: { en: ["reshteh noodles"], tr: ["İran eriştesi"], de: ["Reschteh-Nudeln"], units: [g], synonyms: { en: ["Persian noodles"], tr: ["reşte"] } }
dried_okra: { en: ["dried baby okra"], tr: ["kuru çiçek bamya"], de: ["getrocknete Mini-Okras"], units: [g], synonyms: { en: ["dried okra"], tr: ["kuru bamya"] } }
cracked_corn: { en: ["cracked corn"], tr: ["mısır yarması"], de: ["Maisschrot"], units: [g], synonyms: { tr: ["korkota", "kırık mısır"] } }
cracked_green_spelt: { en: ["cracked green spelt"], tr: ["yeşil dinkel kırması"], de: ["Grünkernschrot"], units: [g] }
zurek_starter: { en: ["sour rye starter for żurek"], tr: ["żurek mayası"], de: ["Żurek-Ansatz"], units: [ml], synonyms: { en: ["zakwas"] } }
sauerkraut_juice: { en: ["sauerkraut juice"], tr: ["lahana turşusu suyu"], de: ["Sauerkrautsaft"], units: [ml], saltPercent: 1.2 }
naengmyeon_noodle: { en: ["dried naengmyeon noodles"], tr: ["naengmyeon eriştesi"], de: ["Naengmyeon-Nudeln"], units: [g] }
tkemali: { en: ["tkemali plum sauce"], tr: ["tkemali erik sosu"], de: ["Tkemali-Pflaumensauce"], units: [g], saltPercent: 1.5, synonyms: { en: ["tkemali"] } }
dried_jujube: { en: ["dried jujube", "dried jujubes"], tr: ["kuru hünnap"], de: ["getrocknete Jujube", "getrocknete Jujuben"], units: [piece], pieceGrams: 4, synonyms: { en: ["red dates"] } }
shirataki_noodle: { en: ["shirataki noodles"], tr: ["shirataki eriştesi"], de: ["Shirataki-Nudeln"], units: [g] }
konjac_block: { en: ["konjac block"], tr: ["kalıp konjak"], de: ["Konjakblock"], units: [g], synonyms: { en: ["konnyaku"] } }
pickled_mustard_greens: { en: ["pickled mustard greens"], tr: ["hardal otu turşusu"], de: ["eingelegter Senfkohl"], units: [g], saltPercent: 3 }
chinese_wheat_noodle: { en: ["Chinese wheat noodles"], tr: ["Çin buğday eriştesi"], de: ["chinesische Weizennudeln"], units: [g] }
thai_chili_jam: { en: ["Thai roasted chili paste"], tr: ["Tay kavrulmuş biber ezmesi"], de: ["geröstete Thai-Chilipaste"], units: [tbsp], saltPercent: 3.5, flags: [fish], synonyms: { en: ["nam prik pao", "Thai chili jam"] } }
ground_egusi: { en: ["ground egusi seeds"], tr: ["öğütülmüş egusi çekirdeği"], de: ["gemahlene Egusi-Kerne"], units: [g], synonyms: { en: ["egusi"] } }
bagoong: { en: ["sautéed bagoong shrimp paste"], tr: ["kavrulmuş bagoong karides ezmesi"], de: ["gebratene Bagoong-Garnelenpaste"], units: [tbsp], saltPercent: 12, flags: [fish], synonyms: { en: ["bagoong"] } }
