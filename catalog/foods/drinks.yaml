# Wines
white_wine: { en: ["dry white wine"], tr: ["sek beyaz şarap"], de: ["trockener Weißwein"], units: [ml], flags: [alcohol], synonyms: { en: ["white wine"], tr: ["beyaz şarap"], de: ["Weißwein"] } }
red_wine: { en: ["dry red wine"], tr: ["sek kırmızı şarap"], de: ["trockener Rotwein"], units: [ml], flags: [alcohol], synonyms: { en: ["red wine", "wine"], tr: ["kırmızı şarap", "şarap"], de: ["Rotwein", "Wein"] } }
sparkling_wine: { en: ["sparkling wine"], tr: ["köpüklü şarap"], de: ["Sekt"], units: [ml], flags: [alcohol], synonyms: { en: ["prosecco", "champagne"], tr: ["şampanya"], de: ["Prosecco"] } }
sherry: { en: ["dry sherry"], tr: ["sek şeri"], de: ["trockener Sherry"], units: [ml, tbsp], flags: [alcohol], synonyms: { en: ["sherry"], de: ["Sherry"] } }
port_wine: { en: ["port"], tr: ["Porto şarabı"], de: ["Portwein"], units: [ml, tbsp], flags: [alcohol] }
marsala: { en: ["Marsala"], tr: ["Marsala şarabı"], de: ["Marsala"], units: [ml, tbsp], flags: [alcohol] }
dry_vermouth: { en: ["dry vermouth"], tr: ["sek vermut"], de: ["trockener Wermut"], units: [ml, tbsp], flags: [alcohol] }
shaoxing_wine: { en: ["Shaoxing wine"], tr: ["Shaoxing pirinç şarabı"], de: ["Shaoxing-Reiswein"], units: [tbsp, ml], saltPercent: 1.5, flags: [alcohol], synonyms: { en: ["Chinese cooking wine"], de: ["Reiswein"] } }
sake: { en: ["sake"], tr: ["sake"], de: ["Sake"], units: [tbsp, ml], flags: [alcohol] }
mirin: { en: ["mirin"], tr: ["mirin"], de: ["Mirin"], units: [tbsp, ml], flags: [alcohol] }

# Beers and cider
beer: { en: ["lager"], tr: ["bira"], de: ["helles Bier"], units: [ml], flags: [alcohol], synonyms: { en: ["beer"], de: ["Bier", "Pils"] } }
dark_beer: { en: ["dark beer"], tr: ["siyah bira"], de: ["dunkles Bier"], units: [ml], flags: [alcohol], synonyms: { en: ["brown ale"], de: ["Schwarzbier"] } }
stout: { en: ["stout"], tr: ["stout bira"], de: ["Stout"], units: [ml], flags: [alcohol], synonyms: { en: ["Guinness"] } }
hard_cider: { en: ["hard cider"], tr: ["elma şarabı"], de: ["Apfelwein"], units: [ml], flags: [alcohol], synonyms: { en: ["cider"], de: ["Cidre"] } }
kvass: { en: ["kvass"], tr: ["kvas"], de: ["Kwas"], units: [ml], flags: [alcohol] }

# Spirits
rum: { en: ["rum"], tr: ["rom"], de: ["Rum"], units: [ml, tbsp], flags: [alcohol], synonyms: { en: ["dark rum"] } }
brandy: { en: ["brandy"], tr: ["konyak"], de: ["Weinbrand"], units: [ml, tbsp], flags: [alcohol], synonyms: { en: ["cognac"], tr: ["brendi"], de: ["Cognac"] } }
kirsch: { en: ["kirsch"], tr: ["kiraz brendisi"], de: ["Kirschwasser"], units: [ml, tbsp], flags: [alcohol] }
vodka: { en: ["vodka"], tr: ["votka"], de: ["Wodka"], units: [ml, tbsp], flags: [alcohol] }
whiskey: { en: ["whiskey"], tr: ["viski"], de: ["Whisky"], units: [ml, tbsp], flags: [alcohol], synonyms: { en: ["bourbon", "whisky"] } }
raki: { en: ["rakı"], tr: ["rakı"], de: ["Rakı"], units: [ml, tbsp], flags: [alcohol] }
ouzo: { en: ["ouzo"], tr: ["uzo"], de: ["Ouzo"], units: [ml, tbsp], flags: [alcohol] }
pastis: { en: ["pastis"], tr: ["pastis"], de: ["Pastis"], units: [ml, tbsp], flags: [alcohol] }
orange_liqueur: { en: ["orange liqueur"], tr: ["portakal likörü"], de: ["Orangenlikör"], units: [ml, tbsp], flags: [alcohol], synonyms: { en: ["triple sec", "Cointreau", "Grand Marnier"] } }
amaretto: { en: ["amaretto"], tr: ["badem likörü"], de: ["Amaretto"], units: [ml, tbsp], flags: [alcohol] }
egg_liqueur: { en: ["advocaat"], tr: ["yumurta likörü"], de: ["Eierlikör"], units: [ml, tbsp], flags: [alcohol] }

# Juices and soft drinks
orange_juice: { en: ["orange juice"], tr: ["portakal suyu"], de: ["Orangensaft"], units: [ml, tbsp], synonyms: { de: ["O-Saft"] } }
apple_juice: { en: ["apple juice"], tr: ["elma suyu"], de: ["Apfelsaft"], units: [ml] }
sour_cherry_juice: { en: ["sour cherry juice"], tr: ["vişne suyu"], de: ["Sauerkirschsaft"], units: [ml], synonyms: { en: ["cherry juice"], de: ["Kirschsaft"] } }
pomegranate_juice: { en: ["pomegranate juice"], tr: ["nar suyu"], de: ["Granatapfelsaft"], units: [ml] }
pineapple_juice: { en: ["pineapple juice"], tr: ["ananas suyu"], de: ["Ananassaft"], units: [ml] }
coconut_water: { en: ["coconut water"], tr: ["Hindistan cevizi suyu"], de: ["Kokoswasser"], units: [ml] }
tomato_juice: { en: ["tomato juice"], tr: ["domates suyu"], de: ["Tomatensaft"], units: [ml], saltPercent: 0.6 }
sparkling_water: { en: ["sparkling water"], tr: ["maden suyu"], de: ["Mineralwasser mit Kohlensäure"], units: [ml], synonyms: { en: ["club soda", "soda water", "seltzer"], tr: ["soda"], de: ["Mineralwasser", "Sprudel"] } }
cola: { en: ["cola"], tr: ["kola"], de: ["Cola"], units: [ml] }

# Coffee and tea
espresso: { en: ["brewed espresso"], tr: ["espresso"], de: ["Espresso"], units: [ml], synonyms: { en: ["espresso", "strong coffee"] } }
ground_coffee: { en: ["ground coffee"], tr: ["öğütülmüş kahve"], de: ["gemahlener Kaffee"], units: [g], synonyms: { en: ["coffee"], tr: ["kahve", "filtre kahve"], de: ["Kaffee"] } }
turkish_coffee: { en: ["Turkish coffee"], tr: ["Türk kahvesi"], de: ["türkischer Mokka"], units: [tsp, g] }
instant_coffee: { en: ["instant coffee"], tr: ["granül kahve"], de: ["löslicher Kaffee"], units: [tsp], synonyms: { en: ["espresso powder"], de: ["Instantkaffee"] } }
black_tea: { en: ["black tea"], tr: ["siyah çay"], de: ["schwarzer Tee"], units: [tsp, g], synonyms: { en: ["tea"], tr: ["çay"], de: ["Tee", "Schwarztee"] } }
green_tea: { en: ["green tea"], tr: ["yeşil çay"], de: ["grüner Tee"], units: [tsp, g] }
matcha: { en: ["matcha"], tr: ["matcha"], de: ["Matcha"], units: [tsp] }
