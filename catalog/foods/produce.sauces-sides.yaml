# Vegetables
green_tomato: { en: ["green tomatoes"], tr: ["yeşil domates"], de: ["grüne Tomaten"], units: [g], synonyms: { tr: ["gök domates"] } }
pickling_cucumber: { en: ["pickling cucumbers"], tr: ["turşuluk salatalık"], de: ["Einlegegurken"], units: [g], synonyms: { en: ["Kirby cucumbers"] } }
samphire: { en: ["samphire"], tr: ["deniz börülcesi"], de: ["Queller"], units: [g], saltPercent: 2, synonyms: { en: ["sea beans", "glasswort"], de: ["Meeresspargel"] } }
soybean_sprout: { en: ["soybean sprouts"], tr: ["soya fasulyesi filizi"], de: ["Sojabohnenkeimlinge"], units: [g], synonyms: { en: ["kongnamul"] } }
wild_radish_greens: { en: ["wild radish greens"], tr: ["turp otu"], de: ["wildes Rettichgrün"], units: [g], synonyms: { de: ["Hederich"] } }

# Herbs
borage: { en: ["borage"], tr: ["hodan"], de: ["Borretsch"], units: [g] }
fresh_zaatar: { en: ["fresh za'atar shoots"], tr: ["taze zahter"], de: ["frisches Zahter-Kraut"], units: [g], synonyms: { en: ["spiked thyme"], tr: ["karabaş kekik"] } }
salad_burnet: { en: ["salad burnet"], tr: ["çayır düğmesi"], de: ["Pimpinelle"], units: [g], synonyms: { de: ["Kleiner Wiesenknopf"] } }
