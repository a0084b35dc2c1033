# Water
water: { en: ["water"], tr: ["su"], de: ["Wasser"], units: [ml, tbsp], synonyms: { en: ["warm water", "cold water", "hot water", "boiling water", "ice water", "iced water"], tr: ["ılık su", "soğuk su", "sıcak su", "kaynar su", "buzlu su"], de: ["lauwarmes Wasser", "kaltes Wasser", "heißes Wasser", "Salzwasser", "Eiswasser"] }, flags: [notPurchased] }
ice_cube: { en: ["ice cube", "ice cubes"], tr: ["buz küpü"], de: ["Eiswürfel"], units: [piece, g], pieceGrams: 20, synonyms: { en: ["ice"], tr: ["buz"] }, flags: [notPurchased] }
pasta_water: { en: ["pasta water"], tr: ["makarna suyu"], de: ["Nudelwasser"], units: [ml], synonyms: { en: ["pasta cooking water"], tr: ["makarna haşlama suyu"], de: ["Nudelkochwasser"] }, flags: [notPurchased], families: [gluten] }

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
paper_towel: { en: ["paper towels"], tr: ["kâğıt havlu"], de: ["Küchenpapier"], synonyms: { en: ["kitchen roll"], tr: ["havlu kâğıt"], de: ["Küchenrolle"] } }
toilet_paper: { en: ["toilet paper"], tr: ["tuvalet kâğıdı"], de: ["Toilettenpapier"], synonyms: { de: ["Klopapier"] } }
dish_soap: { en: ["dish soap"], tr: ["bulaşık deterjanı"], de: ["Spülmittel"], synonyms: { en: ["washing-up liquid"] } }
dishwasher_tablet: { en: ["dishwasher tablet", "dishwasher tablets"], tr: ["bulaşık makinesi tableti"], de: ["Spülmaschinentab", "Spülmaschinentabs"] }
sponge: { en: ["sponge", "sponges"], tr: ["bulaşık süngeri"], de: ["Spülschwamm", "Spülschwämme"], synonyms: { tr: ["sünger"], de: ["Schwamm"] } }
trash_bag: { en: ["trash bag", "trash bags"], tr: ["çöp poşeti"], de: ["Müllbeutel"], synonyms: { en: ["bin bags"], tr: ["çöp torbası"] } }
laundry_detergent: { en: ["laundry detergent"], tr: ["çamaşır deterjanı"], de: ["Waschmittel"], synonyms: { en: ["washing powder"] }, varieties: { en: ["laundry pods", "stain remover", "dryer sheets"], tr: ["leke çıkarıcı"], de: ["Waschpulver", "Fleckensalz"] } }
fabric_softener: { en: ["fabric softener"], tr: ["yumuşatıcı"], de: ["Weichspüler"] }
bleach: { en: ["bleach"], tr: ["çamaşır suyu"], de: ["Bleichmittel"] }
cleaner: { en: ["all-purpose cleaner"], tr: ["yüzey temizleyici"], de: ["Allzweckreiniger"], varieties: { en: ["glass cleaner", "descaler", "disinfectant", "air freshener"], tr: ["camsil", "kireç çözücü", "yağ çözücü", "lavabo açıcı", "tuz ruhu", "oda kokusu"], de: ["Glasreiniger", "Entkalker", "Scheuermilch", "WC-Steine"] } }
rinse_aid: { en: ["rinse aid"], tr: ["parlatıcı"], de: ["Klarspüler"], varieties: { en: ["dishwasher salt"], tr: ["bulaşık makinesi tuzu"], de: ["Spülmaschinensalz"] } }
cleaning_cloth: { en: ["cleaning cloth", "cleaning cloths"], tr: ["temizlik bezi"], de: ["Putzlappen"], varieties: { en: ["mop", "broom", "rubber gloves", "steel wool"], tr: ["paspas", "süpürge", "bulaşık teli"], de: ["Wischmopp", "Besen", "Gummihandschuhe"] } }
freezer_bag: { en: ["freezer bags"], tr: ["buzdolabı poşeti"], de: ["Gefrierbeutel"], varieties: { en: ["sandwich bags", "zip bags"], tr: ["kilitli poşet"], de: ["Butterbrottüten"] } }
coffee_filter: { en: ["coffee filters"], tr: ["kahve filtresi"], de: ["Kaffeefilter"], synonyms: { de: ["Filtertüten"] } }
napkin: { en: ["napkins"], tr: ["peçete"], de: ["Servietten"] }
battery: { en: ["battery", "batteries"], tr: ["pil"], de: ["Batterie", "Batterien"], varieties: { de: ["Akkus"] } }
light_bulb: { en: ["light bulb", "light bulbs"], tr: ["ampul"], de: ["Glühbirne", "Glühbirnen"], synonyms: { en: ["lightbulbs"] }, varieties: { de: ["Leuchtmittel"] } }
candle: { en: ["candle", "candles"], tr: ["mum"], de: ["Kerze", "Kerzen"], varieties: { en: ["tea lights"], de: ["Teelichter"] } }
match: { en: ["matches"], tr: ["kibrit"], de: ["Streichhölzer"], varieties: { en: ["lighter"], tr: ["çakmak"], de: ["Feuerzeug"] } }
charcoal: { en: ["charcoal"], tr: ["mangal kömürü"], de: ["Grillkohle"], synonyms: { tr: ["kömür"], de: ["Holzkohle"] }, varieties: { en: ["firelighters"], de: ["Grillanzünder"] } }
stationery: { en: ["stationery"], tr: ["kırtasiye"], de: ["Schreibwaren"], varieties: { en: ["pens", "pencils", "envelopes", "stamps", "glue", "notebook"], tr: ["kalem", "defter", "zarf", "yapıştırıcı"], de: ["Briefmarken", "Briefumschläge", "Kugelschreiber", "Tesafilm"] } }
cut_flower: { en: ["cut flowers"], tr: ["buket"], de: ["Blumen"], varieties: { en: ["bouquet", "tulips", "potting soil"], tr: ["saksı toprağı"], de: ["Blumenstrauß", "Tulpen", "Blumenerde"] } }

# Personal care
tissue: { en: ["tissues"], tr: ["kâğıt mendil"], de: ["Taschentücher"], synonyms: { en: ["Kleenex"], tr: ["mendil"], de: ["Tempos"] } }
wet_wipe: { en: ["wet wipes"], tr: ["ıslak mendil"], de: ["Feuchttücher"], varieties: { en: ["baby wipes"] } }
soap: { en: ["soap"], tr: ["sabun"], de: ["Seife"], varieties: { en: ["hand soap", "hand sanitizer"], tr: ["sıvı sabun", "kolonya"], de: ["Flüssigseife"] } }
shower_gel: { en: ["shower gel"], tr: ["duş jeli"], de: ["Duschgel"], synonyms: { en: ["body wash"] }, varieties: { en: ["bubble bath"], de: ["Badezusatz"] } }
shampoo: { en: ["shampoo"], tr: ["şampuan"], de: ["Shampoo"], varieties: { en: ["conditioner", "hairspray", "hair dye"], tr: ["saç kremi", "saç boyası"], de: ["Spülung", "Haarspray", "Haarfarbe"] } }
toothpaste: { en: ["toothpaste"], tr: ["diş macunu"], de: ["Zahnpasta"], synonyms: { de: ["Zahncreme"] } }
toothbrush: { en: ["toothbrush", "toothbrushes"], tr: ["diş fırçası"], de: ["Zahnbürste", "Zahnbürsten"] }
dental_floss: { en: ["dental floss"], tr: ["diş ipi"], de: ["Zahnseide"], synonyms: { en: ["floss"] } }
mouthwash: { en: ["mouthwash"], tr: ["ağız gargarası"], de: ["Mundspülung"], synonyms: { tr: ["gargara", "ağız bakım suyu"], de: ["Mundwasser"] } }
deodorant: { en: ["deodorant"], tr: ["deodorant"], de: ["Deo"], synonyms: { de: ["Deodorant"] }, varieties: { en: ["perfume"], tr: ["parfüm"], de: ["Parfüm"] } }
razor: { en: ["razor", "razors"], tr: ["tıraş bıçağı"], de: ["Rasierer"], synonyms: { tr: ["jilet"] }, varieties: { en: ["razor blades"], de: ["Rasierklingen"] } }
shaving_cream: { en: ["shaving cream"], tr: ["tıraş köpüğü"], de: ["Rasierschaum"], synonyms: { en: ["shaving foam"] } }
skin_cream: { en: ["moisturizer"], tr: ["nemlendirici"], de: ["Hautcreme"], varieties: { en: ["hand cream", "face cream", "sunscreen", "sun cream", "lip balm"], tr: ["el kremi", "güneş kremi"], de: ["Handcreme", "Gesichtscreme", "Sonnencreme", "Sonnenmilch", "Lippenpflege"] } }
cosmetics: { en: ["makeup"], tr: ["makyaj malzemesi"], de: ["Schminke"], varieties: { en: ["mascara", "lipstick", "nail polish"], tr: ["ruj", "oje", "aseton"], de: ["Wimperntusche", "Nagellack"] } }
cotton_wool: { en: ["cotton wool"], tr: ["pamuk"], de: ["Watte"], varieties: { en: ["cotton swabs", "cotton buds", "cotton balls"], tr: ["kulak çubuğu"], de: ["Wattestäbchen", "Wattepads"] } }
sanitary_pad: { en: ["sanitary pads"], tr: ["hijyenik ped"], de: ["Binden"], synonyms: { tr: ["ped"] }, varieties: { en: ["tampons", "panty liners"], tr: ["tampon"], de: ["Tampons", "Slipeinlagen"] } }
diaper: { en: ["diapers"], tr: ["bebek bezi"], de: ["Windeln"], synonyms: { en: ["nappies"] } }
adhesive_bandage: { en: ["bandages"], tr: ["yara bandı"], de: ["Pflaster"], synonyms: { en: ["plasters", "band-aids"] } }
medicine: { en: ["medicine"], tr: ["ilaç"], de: ["Medikamente"], varieties: { en: ["painkillers", "ibuprofen", "paracetamol", "aspirin", "vitamins", "cough syrup", "cough drops"], tr: ["ağrı kesici", "aspirin", "vitamin", "öksürük şurubu"], de: ["Ibuprofen", "Paracetamol", "Aspirin", "Vitamine", "Hustensaft"] } }

# Pets
cat_food: { en: ["cat food"], tr: ["kedi maması"], de: ["Katzenfutter"], varieties: { en: ["cat treats"] } }
dog_food: { en: ["dog food"], tr: ["köpek maması"], de: ["Hundefutter"], varieties: { en: ["dog treats", "dog biscuits"], de: ["Leckerli"] } }
cat_litter: { en: ["cat litter"], tr: ["kedi kumu"], de: ["Katzenstreu"], synonyms: { en: ["kitty litter"] } }
