# Loaves
white_bread: { en: ["white bread"], tr: ["ekmek"], de: ["Weißbrot"], units: [g], saltPercent: 1.2, synonyms: { en: ["bread"], tr: ["beyaz ekmek", "somun ekmek"] } }
stale_bread: { en: ["stale bread"], tr: ["bayat ekmek"], de: ["altbackenes Weißbrot"], units: [g], saltPercent: 1.3, synonyms: { en: ["day-old bread"], tr: ["bayat ekmek içi"], de: ["altes Brot"] } }
sandwich_bread: { en: ["slice of sandwich bread", "slices of sandwich bread"], tr: ["dilim tost ekmeği"], de: ["Toastbrotscheibe", "Toastbrotscheiben"], units: [piece], pieceGrams: 28, listName: { en: "sandwich bread (slices)", tr: "tost ekmeği (dilim)" }, saltPercent: 1.2, synonyms: { en: ["sandwich bread", "sliced bread", "toast"], tr: ["tost ekmeği"], de: ["Toast", "Toastbrot"] } }
sourdough_bread: { en: ["slice of sourdough bread", "slices of sourdough bread"], tr: ["dilim ekşi mayalı ekmek"], de: ["Scheibe Sauerteigbrot", "Scheiben Sauerteigbrot"], units: [piece], pieceGrams: 50, listName: { en: "sourdough bread (slices)", tr: "ekşi mayalı ekmek (dilim)", de: "Sauerteigbrot (Scheiben)" }, saltPercent: 1.2, synonyms: { en: ["sourdough", "sourdough bread", "country bread"], tr: ["ekşi mayalı ekmek", "köy ekmeği"], de: ["Sauerteigbrot", "Brot", "Bauernbrot"] } }
rye_bread: { en: ["slice of rye bread", "slices of rye bread"], tr: ["dilim çavdar ekmeği"], de: ["Scheibe Roggenbrot", "Scheiben Roggenbrot"], units: [piece], pieceGrams: 45, listName: { en: "rye bread (slices)", tr: "çavdar ekmeği (dilim)", de: "Roggenbrot (Scheiben)" }, saltPercent: 1.2, synonyms: { en: ["rye bread"], tr: ["çavdar ekmeği"], de: ["Roggenbrot", "Graubrot", "Mischbrot"] } }
whole_grain_bread: { en: ["slice of whole-grain bread", "slices of whole-grain bread"], tr: ["dilim tam tahıllı ekmek"], de: ["Scheibe Vollkornbrot", "Scheiben Vollkornbrot"], units: [piece], pieceGrams: 45, listName: { en: "whole-grain bread (slices)", tr: "tam tahıllı ekmek (dilim)", de: "Vollkornbrot (Scheiben)" }, saltPercent: 1.2, synonyms: { en: ["whole-grain bread", "whole wheat bread", "wholemeal bread"], tr: ["tam tahıllı ekmek", "tam buğday ekmeği", "kepekli ekmek"], de: ["Vollkornbrot"] } }
pumpernickel: { en: ["pumpernickel"], tr: ["pumpernickel ekmeği"], de: ["Pumpernickel"], units: [g], saltPercent: 1.1, synonyms: { de: ["Schwarzbrot"] } }
baguette: { en: ["baguette", "baguettes"], tr: ["baget ekmek"], de: ["Baguette"], units: [piece, g], pieceGrams: 250, saltPercent: 1.3, synonyms: { en: ["French bread"], de: ["Stangenbrot"] } }
ciabatta: { en: ["ciabatta"], tr: ["ciabatta ekmeği"], de: ["Ciabatta"], units: [g, piece], pieceGrams: 300, saltPercent: 1.3 }
brioche: { en: ["brioche"], tr: ["brioche ekmeği"], de: ["Brioche"], units: [g], saltPercent: 1, synonyms: { en: ["challah"], de: ["Hefezopf"] } }

# Rolls
bread_roll: { en: ["bread roll", "bread rolls"], tr: ["sandviç ekmeği"], de: ["Brötchen"], units: [piece], pieceGrams: 60, saltPercent: 1.3, synonyms: { en: ["rolls", "kaiser roll"], tr: ["küçük ekmek"], de: ["Semmel", "Semmeln", "Schrippe", "Weckle"] } }
burger_bun: { en: ["burger bun", "burger buns"], tr: ["hamburger ekmeği"], de: ["Burgerbrötchen"], units: [piece], pieceGrams: 65, saltPercent: 1.1, synonyms: { en: ["hamburger buns"], de: ["Burger Buns"] } }
hot_dog_bun: { en: ["hot dog bun", "hot dog buns"], tr: ["sosisli ekmeği"], de: ["Hotdog-Brötchen"], units: [piece], pieceGrams: 55, saltPercent: 1.1 }
hoagie_roll: { en: ["hoagie roll", "hoagie rolls"], tr: ["uzun sandviç ekmeği"], de: ["Baguettebrötchen"], units: [piece], pieceGrams: 85, saltPercent: 1.2, synonyms: { en: ["sub roll", "sub rolls"] } }
soft_pretzel: { en: ["soft pretzel", "soft pretzels"], tr: ["pretzel"], de: ["Laugenbrezel", "Laugenbrezeln"], units: [piece], pieceGrams: 85, saltPercent: 2.2, synonyms: { en: ["pretzel"], tr: ["Alman simidi"], de: ["Brezel", "Brezeln", "Brezn"] } }
simit: { en: ["simit"], tr: ["simit"], de: ["Simit"], units: [piece], pieceGrams: 100, saltPercent: 1.2, synonyms: { tr: ["gevrek"], de: ["Sesamring"] } }
bagel: { en: ["bagel", "bagels"], tr: ["bagel"], de: ["Bagel", "Bagels"], units: [piece], pieceGrams: 95, saltPercent: 1.1 }
english_muffin: { en: ["English muffin", "English muffins"], tr: ["İngiliz muffin ekmeği"], de: ["Toastbrötchen"], units: [piece], pieceGrams: 60, saltPercent: 1 }
croissant: { en: ["croissant", "croissants"], tr: ["kruvasan"], de: ["Croissant", "Croissants"], units: [piece], pieceGrams: 60, saltPercent: 1.1, synonyms: { de: ["Gipfeli"] } }

# Flatbreads
pita: { en: ["pita", "pitas"], tr: ["pita ekmeği"], de: ["Pitabrot", "Pitabrote"], units: [piece], pieceGrams: 70, saltPercent: 1.2, synonyms: { en: ["pita bread", "pitta"], tr: ["pita"], de: ["Pita"] } }
pide_bread: { en: ["Turkish flatbread", "Turkish flatbreads"], tr: ["pide"], de: ["Fladenbrot", "Fladenbrote"], units: [piece], pieceGrams: 300, saltPercent: 1.2, synonyms: { en: ["pide bread", "flatbread"], tr: ["tırnak pide", "Ramazan pidesi"], de: ["Pide"] } }
lavash: { en: ["lavash"], tr: ["lavaş"], de: ["Lavash-Fladen"], units: [piece], pieceGrams: 70, saltPercent: 1.2, synonyms: { tr: ["dürüm ekmeği"], de: ["Lavash", "Dürüm-Fladen"] } }
naan: { en: ["naan", "naans"], tr: ["naan ekmeği"], de: ["Naanbrot", "Naanbrote"], units: [piece], pieceGrams: 100, saltPercent: 1.1, synonyms: { en: ["naan bread"], de: ["Naan"] } }
chapati: { en: ["chapati", "chapatis"], tr: ["çapati"], de: ["Chapati", "Chapatis"], units: [piece], pieceGrams: 60, saltPercent: 1 }
piadina: { en: ["piadina flatbread", "piadina flatbreads"], tr: ["piadina ekmeği"], de: ["Piadina-Fladen"], units: [piece], pieceGrams: 100, saltPercent: 1.6, flags: [meat, pork] }
flour_tortilla: { en: ["flour tortilla", "flour tortillas"], tr: ["tortilla"], de: ["Weizentortilla", "Weizentortillas"], units: [piece], pieceGrams: 50, saltPercent: 1.4, synonyms: { en: ["tortilla", "tortillas", "wraps"], tr: ["buğday tortillası"], de: ["Tortillas", "Wraps"] } }
corn_tortilla: { en: ["corn tortilla", "corn tortillas"], tr: ["mısır tortillası"], de: ["Maistortilla", "Maistortillas"], units: [piece], pieceGrams: 25 }
tostada_shell: { en: ["tostada shell", "tostada shells"], tr: ["tostada"], de: ["Tostada", "Tostadas"], units: [piece], pieceGrams: 13, saltPercent: 1 }

# Rusks and dumplings
barley_rusk: { en: ["Cretan barley rusk", "Cretan barley rusks"], tr: ["arpa peksimeti"], de: ["kretischer Gerstenzwieback", "kretische Gerstenzwiebacke"], units: [piece], pieceGrams: 60, saltPercent: 1.3, synonyms: { en: ["paximadi"] } }
bread_dumpling: { en: ["cooked bread dumpling", "cooked bread dumplings"], tr: ["haşlanmış ekmek knödeli"], de: ["gekochter Semmelknödel", "gekochte Semmelknödel"], units: [piece, g], pieceGrams: 110, saltPercent: 1.1 }

# Fresh doughs
yufka: { en: ["yufka sheet", "yufka sheets"], tr: ["yufka"], de: ["Yufkablatt", "Yufkablätter"], units: [piece, g], pieceGrams: 150, saltPercent: 1.5, synonyms: { en: ["yufka"], tr: ["böreklik yufka"], de: ["Yufka", "Yufkateig"] } }
phyllo: { en: ["phyllo dough"], tr: ["baklavalık yufka"], de: ["Filoteig"], units: [g], saltPercent: 1, synonyms: { en: ["phyllo", "filo", "filo pastry"], tr: ["baklava yufkası"], de: ["Baklavateig"] } }
brik_pastry: { en: ["brik pastry sheet", "brik pastry sheets"], tr: ["brik yufkası"], de: ["Brikteigblatt", "Brikteigblätter"], units: [piece], pieceGrams: 17, saltPercent: 1.5, synonyms: { en: ["malsouka"] } }
kadayif: { en: ["kadayıf pastry"], tr: ["tel kadayıf"], de: ["Kadayıf-Teigfäden"], units: [g], synonyms: { en: ["kadayıf", "kataifi", "shredded phyllo"], tr: ["kadayıf"], de: ["Kadayıf", "Engelshaar"] } }
strudel_dough: { en: ["strudel dough"], tr: ["ştrudel hamuru"], de: ["Strudelteig"], units: [g], saltPercent: 1.2, synonyms: { en: ["strudel pastry"], de: ["Strudelblätter"] } }
pizza_dough: { en: ["pizza dough"], tr: ["pizza hamuru"], de: ["Pizzateig"], units: [g], saltPercent: 1.4 }
pie_dough: { en: ["pie dough"], tr: ["tart hamuru"], de: ["Mürbeteig"], units: [g], saltPercent: 0.9, synonyms: { en: ["pie crust", "shortcrust pastry"], de: ["Quicheteig", "Mürbteig"] } }
