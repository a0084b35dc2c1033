khmeli_suneli: { en: ["khmeli suneli"], tr: ["hmeli suneli"], de: ["Chmeli Suneli"], units: [tsp] }
