# Pods
fava_bean_pod: { en: ["young fava bean pods"], tr: ["kabuklu körpe bakla"], de: ["junge Ackerbohnenschoten"], units: [g], synonyms: { tr: ["sakız bakla"] } }
cowpea_pod: { en: ["fresh black-eyed pea pods"], tr: ["taze börülce"], de: ["frische Augenbohnenschoten"], units: [g], synonyms: { en: ["cowpea pods"] } }

# Greens and herbs
mallow: { en: ["mallow leaves"], tr: ["ebegümeci"], de: ["Malvenblätter"], units: [g] }
mustard_greens: { en: ["mustard greens"], tr: ["hardal otu"], de: ["Blattsenf"], units: [g] }
fresh_fenugreek_leaf: { en: ["fresh fenugreek leaves"], tr: ["taze çemen yaprağı"], de: ["frische Bockshornkleeblätter"], units: [g], synonyms: { en: ["methi"] } }
epazote: { en: ["epazote"], tr: ["epazote otu"], de: ["Epazote"], units: [g] }

# Roots and gourds
black_salsify: { en: ["black salsify"], tr: ["iskorçina kökü"], de: ["Schwarzwurzeln"], units: [g], synonyms: { en: ["scorzonera"] } }
african_yam: { en: ["African yam"], tr: ["yam kökü"], de: ["Yamswurzel"], units: [g], synonyms: { en: ["puna yam"] } }
field_cucumber: { en: ["large field cucumbers"], tr: ["iri tarla salatalığı"], de: ["Schmorgurken"], units: [g] }
