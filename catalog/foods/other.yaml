# Water
water: { en: ["water"], tr: ["su"], de: ["Wasser"], units: [ml, tbsp], flags: [notPurchased], synonyms: { en: ["warm water", "cold water", "hot water", "boiling water"], tr: ["ılık su", "soğuk su", "sıcak su", "kaynar su"], de: ["lauwarmes Wasser", "kaltes Wasser", "heißes Wasser", "Salzwasser"] } }
ice_cube: { en: ["ice cube", "ice cubes"], tr: ["buz küpü"], de: ["Eiswürfel"], units: [piece, g], pieceGrams: 20, flags: [notPurchased], synonyms: { en: ["ice"], tr: ["buz"] } }
pasta_water: { en: ["pasta water"], tr: ["makarna suyu"], de: ["Nudelwasser"], units: [ml], flags: [notPurchased], synonyms: { en: ["pasta cooking water"], tr: ["makarna haşlama suyu"], de: ["Nudelkochwasser"] } }

# Kitchen supplies
wooden_skewer: { en: ["wooden skewer", "wooden skewers"], tr: ["çöp şiş"], de: ["Holzspieß", "Holzspieße"], units: [piece], pieceGrams: 2, synonyms: { en: ["skewers", "bamboo skewers"], tr: ["tahta şiş"], de: ["Schaschlikspieße"] } }
toothpick: { en: ["toothpick", "toothpicks"], tr: ["kürdan"], de: ["Zahnstocher"], units: [piece], pieceGrams: 0.1, synonyms: { en: ["cocktail sticks"] } }
ice_pop_stick: { en: ["ice pop stick", "ice pop sticks"], tr: ["dondurma çubuğu"], de: ["Eisstiel", "Eisstiele"], units: [piece], pieceGrams: 1 }
cedar_plank: { en: ["cedar grilling plank", "cedar grilling planks"], tr: ["ızgaralık sedir tahtası"], de: ["Zedernholz-Grillbrett", "Zedernholz-Grillbretter"], units: [piece], pieceGrams: 300 }
kitchen_twine: { en: ["kitchen twine"], tr: ["mutfak ipi"], de: ["Küchengarn"], units: [piece], pieceGrams: 1, synonyms: { en: ["butcher's twine"] } }
parchment_paper: { en: ["parchment paper"], tr: ["pişirme kâğıdı"], de: ["Backpapier"], units: [piece], pieceGrams: 6, synonyms: { en: ["baking paper"], tr: ["yağlı kâğıt"] } }
aluminum_foil: { en: ["aluminum foil"], tr: ["alüminyum folyo"], de: ["Alufolie"], units: [piece], pieceGrams: 5, synonyms: { en: ["foil", "tin foil"], tr: ["folyo"] } }
plastic_wrap: { en: ["plastic wrap"], tr: ["streç film"], de: ["Frischhaltefolie"], units: [piece], pieceGrams: 2, synonyms: { en: ["cling film"], de: ["Klarsichtfolie"] } }
muffin_liner: { en: ["muffin liner", "muffin liners"], tr: ["muffin kâğıdı"], de: ["Muffinförmchen"], units: [piece], pieceGrams: 0.4, synonyms: { en: ["cupcake liners"] } }
cheesecloth: { en: ["cheesecloth"], tr: ["tülbent"], de: ["Passiertuch", "Passiertücher"], units: [piece], pieceGrams: 15, synonyms: { en: ["muslin"] } }

# Household supplies
paper_towel: { en: ["paper towels"], tr: ["kâğıt havlu"], de: ["Küchenpapier"], units: [piece], pieceGrams: 150, synonyms: { en: ["kitchen roll"], tr: ["havlu kâğıt"], de: ["Küchenrolle"] } }
toilet_paper: { en: ["toilet paper"], tr: ["tuvalet kâğıdı"], de: ["Toilettenpapier"], units: [piece], pieceGrams: 100, synonyms: { de: ["Klopapier"] } }
dish_soap: { en: ["dish soap"], tr: ["bulaşık deterjanı"], de: ["Spülmittel"], units: [piece], pieceGrams: 500, synonyms: { en: ["washing-up liquid"] } }
dishwasher_tablet: { en: ["dishwasher tablet", "dishwasher tablets"], tr: ["bulaşık makinesi tableti"], de: ["Spülmaschinentab", "Spülmaschinentabs"], units: [piece], pieceGrams: 18 }
sponge: { en: ["sponge", "sponges"], tr: ["bulaşık süngeri"], de: ["Spülschwamm", "Spülschwämme"], units: [piece], pieceGrams: 8, synonyms: { tr: ["sünger"], de: ["Schwamm"] } }
trash_bag: { en: ["trash bag", "trash bags"], tr: ["çöp poşeti"], de: ["Müllbeutel"], units: [piece], pieceGrams: 10, synonyms: { en: ["bin bags"], tr: ["çöp torbası"] } }
