khmeli_suneli: { en: ["khmeli suneli"], tr: ["hmeli suneli"], de: ["Chmeli Suneli"], units: [tsp] }
dried_guascas: { en: ["dried guascas"], tr: ["kuru guascas otu"], de: ["getrocknete Guascas"], units: [g], synonyms: { de: ["Franzosenkraut"] } }
dried_angelica_root: { en: ["dried Chinese angelica root"], tr: ["kuru Çin melek otu kökü"], de: ["getrocknete chinesische Engelwurz"], units: [g], synonyms: { en: ["dang gui", "dong quai"] } }
choricero_pepper: { en: ["dried choricero pepper", "dried choricero peppers"], tr: ["kuru choricero biberi"], de: ["getrocknete Choricero-Paprika"], units: [piece], pieceGrams: 8 }
annatto_seed: { en: ["annatto seeds"], tr: ["annatto tohumu"], de: ["Annattosamen"], units: [tsp] }
