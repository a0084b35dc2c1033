# Bread spices
blue_fenugreek: { en: ["ground blue fenugreek"], tr: ["toz mavi çemen"], de: ["Schabzigerklee"], units: [tsp], synonyms: { en: ["blue fenugreek"], de: ["Brotklee"] } }
