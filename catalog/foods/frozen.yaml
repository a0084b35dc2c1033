# Vegetables
frozen_pea: { en: ["frozen peas"], tr: ["dondurulmuş bezelye"], de: ["TK-Erbsen"], units: [g], synonyms: { de: ["Tiefkühlerbsen"] }, varieties: { en: ["peas", "green peas"], tr: ["bezelye"], de: ["Erbsen"] } }
frozen_spinach: { en: ["frozen spinach"], tr: ["dondurulmuş ıspanak"], de: ["TK-Blattspinat"], units: [g], synonyms: { de: ["TK-Spinat", "Tiefkühlspinat"] } }
frozen_molokhia: { en: ["frozen minced molokhia"], tr: ["dondurulmuş kıyılmış molehiya"], de: ["gehackte TK-Molokhia"], units: [g], varieties: { en: ["jute leaves"] } }
frozen_corn: { en: ["frozen corn kernels"], tr: ["dondurulmuş mısır"], de: ["TK-Mais"], units: [g], synonyms: { en: ["frozen corn"], de: ["Tiefkühlmais"] }, varieties: { en: ["corn", "sweetcorn"], tr: ["mısır"], de: ["Mais"] } }
edamame: { en: ["shelled edamame"], tr: ["ayıklanmış edamame"], de: ["Edamame-Kerne"], units: [g], synonyms: { en: ["edamame"], tr: ["edamame"], de: ["Edamame"] } }
frozen_mixed_vegetable: { en: ["frozen mixed vegetables"], tr: ["dondurulmuş karışık sebze"], de: ["TK-Gemüsemischung"], units: [g], synonyms: { en: ["frozen vegetables"], de: ["Tiefkühlgemüse"] } }
french_fries: { en: ["frozen French fries"], tr: ["dondurulmuş parmak patates"], de: ["TK-Pommes"], units: [g], synonyms: { en: ["French fries", "fries", "oven chips"], tr: ["parmak patates"], de: ["Pommes", "Pommes frites"] } }

# Fruit
frozen_berry: { en: ["frozen mixed berries"], tr: ["dondurulmuş orman meyvesi"], de: ["TK-Beerenmischung"], units: [g], synonyms: { en: ["frozen berries"], de: ["TK-Beeren"] }, varieties: { en: ["berries", "mixed berries"], tr: ["orman meyvesi"], de: ["Beeren", "gemischte Beeren"] } }
frozen_raspberry: { en: ["frozen raspberries"], tr: ["dondurulmuş ahududu"], de: ["TK-Himbeeren"], units: [g], synonyms: { tr: ["dondurulmuş frambuaz"] } }

# Pastry and wrappers
puff_pastry: { en: ["puff pastry"], tr: ["milföy hamuru"], de: ["Blätterteig"], units: [g], saltPercent: 0.9, synonyms: { tr: ["milföy"] }, families: [dairy, gluten] }
dumpling_wrapper: { en: ["dumpling wrapper", "dumpling wrappers"], tr: ["gyoza hamuru"], de: ["Gyoza-Teigblatt", "Gyoza-Teigblätter"], units: [piece], pieceGrams: 8, saltPercent: 0.8, synonyms: { en: ["gyoza wrappers"] }, families: [gluten] }
wonton_wrapper: { en: ["wonton wrapper", "wonton wrappers"], tr: ["wonton hamuru"], de: ["Wan-Tan-Blatt", "Wan-Tan-Blätter"], units: [piece], pieceGrams: 7, saltPercent: 0.9, synonyms: { de: ["Wan-Tan-Teig"] }, families: [egg, gluten] }
spring_roll_wrapper: { en: ["spring roll wrapper", "spring roll wrappers"], tr: ["Çin böreği yufkası"], de: ["Frühlingsrollenblatt", "Frühlingsrollenblätter"], units: [piece], pieceGrams: 13, saltPercent: 1.2, synonyms: { en: ["spring roll pastry"], de: ["Frühlingsrollenteig"] }, families: [gluten] }

# Ready to serve or heat
vanilla_ice_cream: { en: ["vanilla ice cream"], tr: ["vanilyalı dondurma"], de: ["Vanilleeis"], units: [g], varieties: { en: ["ice cream"], tr: ["dondurma"], de: ["Eiscreme", "Glace"] }, families: [dairy, egg] }
chocolate_ice_cream: { en: ["chocolate ice cream"], tr: ["çikolatalı dondurma"], de: ["Schokoladeneis"], units: [g], families: [dairy, egg] }
hazelnut_ice_cream: { en: ["hazelnut ice cream"], tr: ["fındıklı dondurma"], de: ["Haselnusseis"], units: [g], families: [nuts, dairy, egg] }
strawberry_ice_cream: { en: ["strawberry ice cream"], tr: ["çilekli dondurma"], de: ["Erdbeereis"], units: [g], families: [dairy, egg] }
frozen_pizza: { en: ["frozen pizza", "frozen pizzas"], tr: ["dondurulmuş pizza"], de: ["Tiefkühlpizza", "Tiefkühlpizzas"], units: [piece], pieceGrams: 350, saltPercent: 1.2, synonyms: { de: ["TK-Pizza"] }, varieties: { en: ["pizza"], tr: ["pizza"], de: ["Pizza"] }, families: [dairy, gluten] }
fish_stick: { en: ["fish stick", "fish sticks"], tr: ["balık kroket"], de: ["Fischstäbchen"], units: [piece], pieceGrams: 30, saltPercent: 0.9, synonyms: { en: ["fish fingers"] }, flags: [fish], families: [gluten] }
asian_fish_cake: { en: ["Asian fish cakes"], tr: ["Asya balık köftesi"], de: ["asiatische Fischküchlein"], units: [g], saltPercent: 2, flags: [fish], families: [shellfish, egg, gluten] }
aburaage: { en: ["aburaage tofu pouch", "aburaage tofu pouches"], tr: ["aburaage tofu"], de: ["Aburaage-Tofutasche", "Aburaage-Tofutaschen"], units: [piece], pieceGrams: 25 }

# Convenience foods
chicken_nugget: { en: ["chicken nuggets"], tr: ["tavuk nugget"], de: ["Chicken Nuggets"], synonyms: { en: ["nuggets"], tr: ["nugget"], de: ["Nuggets"] }, flags: [meat], families: [egg, gluten] }
hash_brown: { en: ["hash browns"], tr: ["patates kroket"], de: ["Rösti"], varieties: { en: ["tater tots", "potato wedges"], tr: ["elma dilim patates"], de: ["Kroketten", "Kartoffelpuffer"] } }
ice_pop: { en: ["ice pops"], tr: ["meybuz"], de: ["Wassereis"], synonyms: { en: ["popsicles", "ice lollies"] }, varieties: { en: ["sorbet"], tr: ["sorbe"], de: ["Eis am Stiel", "Sorbet"] } }
