# Aperitifs
pastis: { en: ["pastis"], tr: ["pastis"], de: ["Pastis"], units: [ml, tbsp], flags: [alcohol] }
dry_vermouth: { en: ["dry vermouth"], tr: ["sek vermut"], de: ["trockener Wermut"], units: [ml, tbsp], flags: [alcohol] }
