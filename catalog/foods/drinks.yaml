# Wines
white_wine: { en: ["dry white wine"], tr: ["sek beyaz şarap"], de: ["trockener Weißwein"], units: [ml], synonyms: { en: ["white wine"], tr: ["beyaz şarap"], de: ["Weißwein"] }, varieties: { en: ["Chardonnay", "Sauvignon Blanc", "Riesling"], de: ["Riesling", "Grauburgunder"] }, families: [alcohol] }
red_wine: { en: ["dry red wine"], tr: ["sek kırmızı şarap"], de: ["trockener Rotwein"], units: [ml], synonyms: { en: ["red wine"], tr: ["kırmızı şarap"], de: ["Rotwein"] }, varieties: { en: ["wine", "rosé", "Merlot", "Pinot Noir", "Cabernet"], tr: ["şarap", "roze şarap"], de: ["Wein", "Rosé", "Glühwein"] }, families: [alcohol] }
sparkling_wine: { en: ["sparkling wine"], tr: ["köpüklü şarap"], de: ["Sekt"], units: [ml], varieties: { en: ["prosecco", "champagne"], tr: ["şampanya"], de: ["Prosecco"] }, families: [alcohol] }
sherry: { en: ["dry sherry"], tr: ["sek şeri"], de: ["trockener Sherry"], units: [ml, tbsp], synonyms: { en: ["sherry"], de: ["Sherry"] }, families: [alcohol] }
port_wine: { en: ["port"], tr: ["Porto şarabı"], de: ["Portwein"], units: [ml, tbsp], families: [alcohol] }
marsala: { en: ["Marsala"], tr: ["Marsala şarabı"], de: ["Marsala"], units: [ml, tbsp], families: [alcohol] }
dry_vermouth: { en: ["dry vermouth"], tr: ["sek vermut"], de: ["trockener Wermut"], units: [ml, tbsp], families: [alcohol] }
shaoxing_wine: { en: ["Shaoxing wine"], tr: ["Shaoxing pirinç şarabı"], de: ["Shaoxing-Reiswein"], units: [tbsp, ml], saltPercent: 1.5, synonyms: { en: ["Chinese cooking wine"] }, varieties: { de: ["Reiswein"] }, families: [gluten, alcohol] }
sake: { en: ["sake"], tr: ["sake"], de: ["Sake"], units: [tbsp, ml], families: [alcohol] }
mirin: { en: ["mirin"], tr: ["mirin"], de: ["Mirin"], units: [tbsp, ml], families: [alcohol] }

# Beers and cider
beer: { en: ["lager"], tr: ["bira"], de: ["helles Bier"], units: [ml], varieties: { en: ["beer", "ale", "IPA"], de: ["Bier", "Pils", "Weizenbier", "Radler", "Kölsch"] }, families: [gluten, alcohol] }
dark_beer: { en: ["dark beer"], tr: ["siyah bira"], de: ["dunkles Bier"], units: [ml], varieties: { en: ["brown ale"], de: ["Schwarzbier"] }, families: [gluten, alcohol] }
stout: { en: ["stout"], tr: ["stout bira"], de: ["Stout"], units: [ml], varieties: { en: ["Guinness"] }, families: [gluten, alcohol] }
hard_cider: { en: ["hard cider"], tr: ["elma şarabı"], de: ["Apfelwein"], units: [ml], varieties: { en: ["cider"], de: ["Cidre"] }, families: [alcohol] }
kvass: { en: ["kvass"], tr: ["kvas"], de: ["Kwas"], units: [ml], families: [gluten, alcohol] }

# Spirits
rum: { en: ["rum"], tr: ["rom"], de: ["Rum"], units: [ml, tbsp], varieties: { en: ["dark rum"] }, families: [alcohol] }
brandy: { en: ["brandy"], tr: ["konyak"], de: ["Weinbrand"], units: [ml, tbsp], synonyms: { tr: ["brendi"] }, varieties: { en: ["cognac"], de: ["Cognac"] }, families: [alcohol] }
kirsch: { en: ["kirsch"], tr: ["kiraz brendisi"], de: ["Kirschwasser"], units: [ml, tbsp], families: [alcohol] }
vodka: { en: ["vodka"], tr: ["votka"], de: ["Wodka"], units: [ml, tbsp], families: [alcohol] }
whiskey: { en: ["whiskey"], tr: ["viski"], de: ["Whisky"], units: [ml, tbsp], synonyms: { en: ["whisky"] }, varieties: { en: ["bourbon"] }, families: [alcohol] }
raki: { en: ["rakı"], tr: ["rakı"], de: ["Rakı"], units: [ml, tbsp], families: [alcohol] }
ouzo: { en: ["ouzo"], tr: ["uzo"], de: ["Ouzo"], units: [ml, tbsp], families: [alcohol] }
pastis: { en: ["pastis"], tr: ["pastis"], de: ["Pastis"], units: [ml, tbsp], families: [alcohol] }
orange_liqueur: { en: ["orange liqueur"], tr: ["portakal likörü"], de: ["Orangenlikör"], units: [ml, tbsp], varieties: { en: ["triple sec", "Cointreau", "Grand Marnier"] }, families: [alcohol] }
amaretto: { en: ["amaretto"], tr: ["badem likörü"], de: ["Amaretto"], units: [ml, tbsp], families: [nuts, alcohol] }
egg_liqueur: { en: ["advocaat"], tr: ["yumurta likörü"], de: ["Eierlikör"], units: [ml, tbsp], families: [dairy, egg, alcohol] }

# Juices and soft drinks
orange_juice: { en: ["orange juice"], tr: ["portakal suyu"], de: ["Orangensaft"], units: [ml, tbsp], synonyms: { de: ["O-Saft"] } }
apple_juice: { en: ["apple juice"], tr: ["elma suyu"], de: ["Apfelsaft"], units: [ml] }
sour_cherry_juice: { en: ["sour cherry juice"], tr: ["vişne suyu"], de: ["Sauerkirschsaft"], units: [ml], varieties: { en: ["cherry juice"], de: ["Kirschsaft"] } }
pomegranate_juice: { en: ["pomegranate juice"], tr: ["nar suyu"], de: ["Granatapfelsaft"], units: [ml] }
pineapple_juice: { en: ["pineapple juice"], tr: ["ananas suyu"], de: ["Ananassaft"], units: [ml] }
coconut_water: { en: ["coconut water"], tr: ["Hindistan cevizi suyu"], de: ["Kokoswasser"], units: [ml] }
tomato_juice: { en: ["tomato juice"], tr: ["domates suyu"], de: ["Tomatensaft"], units: [ml], saltPercent: 0.6 }
sparkling_water: { en: ["sparkling water"], tr: ["maden suyu"], de: ["Mineralwasser mit Kohlensäure"], units: [ml], synonyms: { en: ["club soda", "soda water", "seltzer"], tr: ["soda"], de: ["Sprudel"] }, varieties: { de: ["Mineralwasser"] } }
cola: { en: ["cola"], tr: ["kola"], de: ["Cola"], units: [ml] }

# Coffee and tea
espresso: { en: ["brewed espresso"], tr: ["espresso"], de: ["Espresso"], units: [ml], synonyms: { en: ["espresso"] }, varieties: { en: ["strong coffee"] } }
ground_coffee: { en: ["ground coffee"], tr: ["öğütülmüş kahve"], de: ["gemahlener Kaffee"], units: [g], synonyms: { tr: ["filtre kahve"] }, varieties: { en: ["coffee", "coffee beans", "coffee pods", "coffee capsules", "decaf"], tr: ["kahve", "çekirdek kahve", "kapsül kahve"], de: ["Kaffee", "Kaffeebohnen", "Kaffeepads", "Kaffeekapseln", "Espressobohnen"] } }
turkish_coffee: { en: ["Turkish coffee"], tr: ["Türk kahvesi"], de: ["türkischer Mokka"], units: [tsp, g] }
instant_coffee: { en: ["instant coffee"], tr: ["granül kahve"], de: ["löslicher Kaffee"], units: [tsp], synonyms: { de: ["Instantkaffee"] }, varieties: { en: ["espresso powder"] } }
black_tea: { en: ["black tea"], tr: ["siyah çay"], de: ["schwarzer Tee"], units: [tsp, g], synonyms: { tr: ["çay"], de: ["Schwarztee"] }, varieties: { en: ["tea", "tea bags", "Earl Grey"], tr: ["poşet çay", "demlik poşet"], de: ["Tee", "Teebeutel", "Earl Grey"] } }
green_tea: { en: ["green tea"], tr: ["yeşil çay"], de: ["grüner Tee"], units: [tsp, g] }
matcha: { en: ["matcha"], tr: ["matcha"], de: ["Matcha"], units: [tsp] }

# Other drinks
bottled_water: { en: ["bottled water"], tr: ["içme suyu"], de: ["stilles Wasser"], varieties: { en: ["still water", "mineral water", "spring water"], tr: ["damacana", "pet şişe su"] } }
fruit_juice: { en: ["fruit juice"], tr: ["meyve suyu"], de: ["Fruchtsaft"], varieties: { en: ["smoothie"], tr: ["smoothie"], de: ["Smoothie", "Schorle"] } }
lemonade: { en: ["lemonade"], tr: ["limonata"], de: ["Limonade"], synonyms: { de: ["Limo"] } }
soft_drink: { en: ["soft drink", "soft drinks"], tr: ["gazoz"], de: ["Softdrink", "Softdrinks"], synonyms: { en: ["soda", "pop"] }, varieties: { en: ["Coke", "Pepsi", "Sprite", "Fanta", "7 Up", "ginger ale", "ginger beer", "root beer", "tonic", "tonic water", "energy drink", "kombucha"], tr: ["tonik", "enerji içeceği", "Fanta", "Sprite"], de: ["Spezi", "Fanta", "Sprite", "Tonic Water", "Energydrink", "Mate"] } }
iced_tea: { en: ["iced tea"], tr: ["soğuk çay"], de: ["Eistee"], synonyms: { tr: ["buzlu çay"] } }
herbal_tea: { en: ["herbal tea"], tr: ["bitki çayı"], de: ["Kräutertee"], varieties: { en: ["chamomile tea", "peppermint tea", "rooibos"], tr: ["ıhlamur", "papatya çayı", "kuşburnu"], de: ["Kamillentee", "Früchtetee", "Rooibos"] } }
turnip_juice: { en: ["şalgam juice"], tr: ["şalgam suyu"], de: ["Şalgam"], synonyms: { tr: ["şalgam"] }, families: [gluten] }
gin: { en: ["gin"], tr: ["cin"], de: ["Gin"], families: [alcohol] }
tequila: { en: ["tequila"], tr: ["tekila"], de: ["Tequila"], families: [alcohol] }
liqueur: { en: ["liqueur"], tr: ["likör"], de: ["Likör"], varieties: { en: ["Aperol", "Campari", "limoncello"], de: ["Aperol", "Campari", "Schnaps"] }, families: [alcohol] }
