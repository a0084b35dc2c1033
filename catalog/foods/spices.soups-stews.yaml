khmeli_suneli: { en: ["khmeli suneli"], tr: ["hmeli suneli"], de: ["Chmeli Suneli"], units: [tsp] }
dried_guascas: { en: ["dried guascas"], tr: ["kuru guascas otu"], de: ["getrocknete Guascas"], units: [g], synonyms: { de: ["Franzosenkraut"] } }
