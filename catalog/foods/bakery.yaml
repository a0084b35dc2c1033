# Loaves
white_bread: { en: ["white bread"], tr: ["ekmek"], de: ["Weißbrot"], units: [g], saltPercent: 1.2, synonyms: { tr: ["beyaz ekmek", "somun ekmek"] }, varieties: { en: ["bread"] }, families: [gluten] }
stale_bread: { en: ["stale bread"], tr: ["bayat ekmek"], de: ["altbackenes Weißbrot"], units: [g], saltPercent: 1.3, synonyms: { en: ["day-old bread"], de: ["altes Brot"] }, varieties: { tr: ["bayat ekmek içi"] }, families: [gluten] }
sandwich_bread: { en: ["slice of sandwich bread", "slices of sandwich bread"], tr: ["dilim tost ekmeği"], de: ["Toastbrotscheibe", "Toastbrotscheiben"], units: [piece], pieceGrams: 28, saltPercent: 1.2, listName: { en: "sandwich bread (slices)", tr: "tost ekmeği (dilim)" }, synonyms: { en: ["sandwich bread", "sliced bread", "toast"], tr: ["tost ekmeği"], de: ["Toast", "Toastbrot"] }, families: [dairy, gluten] }
sourdough_bread: { en: ["slice of sourdough bread", "slices of sourdough bread"], tr: ["dilim ekşi mayalı ekmek"], de: ["Scheibe Sauerteigbrot", "Scheiben Sauerteigbrot"], units: [piece], pieceGrams: 50, saltPercent: 1.2, listName: { en: "sourdough bread (slices)", tr: "ekşi mayalı ekmek (dilim)", de: "Sauerteigbrot (Scheiben)" }, synonyms: { en: ["sourdough", "sourdough bread"], tr: ["ekşi mayalı ekmek"], de: ["Sauerteigbrot"] }, varieties: { en: ["country bread"], tr: ["köy ekmeği"], de: ["Brot", "Bauernbrot"] }, families: [gluten] }
rye_bread: { en: ["slice of rye bread", "slices of rye bread"], tr: ["dilim çavdar ekmeği"], de: ["Scheibe Roggenbrot", "Scheiben Roggenbrot"], units: [piece], pieceGrams: 45, saltPercent: 1.2, listName: { en: "rye bread (slices)", tr: "çavdar ekmeği (dilim)", de: "Roggenbrot (Scheiben)" }, synonyms: { en: ["rye bread"], tr: ["çavdar ekmeği"], de: ["Roggenbrot"] }, varieties: { de: ["Graubrot", "Mischbrot"] }, families: [gluten] }
whole_grain_bread: { en: ["slice of whole-grain bread", "slices of whole-grain bread"], tr: ["dilim tam tahıllı ekmek"], de: ["Scheibe Vollkornbrot", "Scheiben Vollkornbrot"], units: [piece], pieceGrams: 45, saltPercent: 1.2, listName: { en: "whole-grain bread (slices)", tr: "tam tahıllı ekmek (dilim)", de: "Vollkornbrot (Scheiben)" }, synonyms: { en: ["whole-grain bread"], tr: ["tam tahıllı ekmek"], de: ["Vollkornbrot"] }, varieties: { en: ["whole wheat bread", "wholemeal bread"], tr: ["tam buğday ekmeği", "kepekli ekmek"] }, families: [gluten] }
pumpernickel: { en: ["pumpernickel"], tr: ["pumpernickel ekmeği"], de: ["Pumpernickel"], units: [g], saltPercent: 1.1, varieties: { de: ["Schwarzbrot"] }, families: [gluten] }
baguette: { en: ["baguette", "baguettes"], tr: ["baget ekmek"], de: ["Baguette"], units: [piece, g], pieceGrams: 250, saltPercent: 1.3, synonyms: { en: ["French bread"], de: ["Stangenbrot"] }, families: [gluten] }
ciabatta: { en: ["ciabatta"], tr: ["ciabatta ekmeği"], de: ["Ciabatta"], units: [g, piece], pieceGrams: 300, saltPercent: 1.3, families: [gluten] }
brioche: { en: ["brioche"], tr: ["brioche ekmeği"], de: ["Brioche"], units: [g], saltPercent: 1, varieties: { en: ["challah"], de: ["Hefezopf"] }, families: [dairy, egg, gluten] }

# Rolls
bread_roll: { en: ["bread roll", "bread rolls"], tr: ["sandviç ekmeği"], de: ["Brötchen"], units: [piece], pieceGrams: 60, saltPercent: 1.3, synonyms: { en: ["rolls"], tr: ["küçük ekmek"], de: ["Semmel", "Semmeln", "Schrippe", "Weckle"] }, varieties: { en: ["kaiser roll"] }, families: [gluten] }
burger_bun: { en: ["burger bun", "burger buns"], tr: ["hamburger ekmeği"], de: ["Burgerbrötchen"], units: [piece], pieceGrams: 65, saltPercent: 1.1, synonyms: { en: ["hamburger buns"], de: ["Burger Buns"] }, families: [dairy, egg, gluten] }
hot_dog_bun: { en: ["hot dog bun", "hot dog buns"], tr: ["sosisli ekmeği"], de: ["Hotdog-Brötchen"], units: [piece], pieceGrams: 55, saltPercent: 1.1, families: [dairy, gluten] }
hoagie_roll: { en: ["hoagie roll", "hoagie rolls"], tr: ["uzun sandviç ekmeği"], de: ["Baguettebrötchen"], units: [piece], pieceGrams: 85, saltPercent: 1.2, synonyms: { en: ["sub roll", "sub rolls"] }, families: [gluten] }
soft_pretzel: { en: ["soft pretzel", "soft pretzels"], tr: ["pretzel"], de: ["Laugenbrezel", "Laugenbrezeln"], units: [piece], pieceGrams: 85, saltPercent: 2.2, synonyms: { en: ["pretzel"], tr: ["Alman simidi"], de: ["Brezel", "Brezeln", "Brezn"] }, families: [gluten] }
simit: { en: ["simit"], tr: ["simit"], de: ["Simit"], units: [piece], pieceGrams: 100, saltPercent: 1.2, synonyms: { tr: ["gevrek"], de: ["Sesamring"] }, families: [gluten] }
bagel: { en: ["bagel", "bagels"], tr: ["bagel"], de: ["Bagel", "Bagels"], units: [piece], pieceGrams: 95, saltPercent: 1.1, families: [gluten] }
english_muffin: { en: ["English muffin", "English muffins"], tr: ["İngiliz muffin ekmeği"], de: ["Toastbrötchen"], units: [piece], pieceGrams: 60, saltPercent: 1, families: [dairy, gluten] }
croissant: { en: ["croissant", "croissants"], tr: ["kruvasan"], de: ["Croissant", "Croissants"], units: [piece], pieceGrams: 60, saltPercent: 1.1, synonyms: { de: ["Gipfeli"] }, families: [dairy, egg, gluten] }

# Flatbreads
pita: { en: ["pita", "pitas"], tr: ["pita ekmeği"], de: ["Pitabrot", "Pitabrote"], units: [piece], pieceGrams: 70, saltPercent: 1.2, synonyms: { en: ["pita bread", "pitta"], tr: ["pita"], de: ["Pita"] }, families: [gluten] }
pide_bread: { en: ["Turkish flatbread", "Turkish flatbreads"], tr: ["pide"], de: ["Fladenbrot", "Fladenbrote"], units: [piece], pieceGrams: 300, saltPercent: 1.2, synonyms: { en: ["pide bread"], de: ["Pide"] }, varieties: { en: ["flatbread"], tr: ["tırnak pide", "Ramazan pidesi"] }, families: [gluten] }
lavash: { en: ["lavash"], tr: ["lavaş"], de: ["Lavash-Fladen"], units: [piece], pieceGrams: 70, saltPercent: 1.2, synonyms: { tr: ["dürüm ekmeği"], de: ["Lavash", "Dürüm-Fladen"] }, families: [gluten] }
naan: { en: ["naan", "naans"], tr: ["naan ekmeği"], de: ["Naanbrot", "Naanbrote"], units: [piece], pieceGrams: 100, saltPercent: 1.1, synonyms: { en: ["naan bread"], de: ["Naan"] }, families: [dairy, gluten] }
chapati: { en: ["chapati", "chapatis"], tr: ["çapati"], de: ["Chapati", "Chapatis"], units: [piece], pieceGrams: 60, saltPercent: 1, families: [gluten] }
piadina: { en: ["piadina flatbread", "piadina flatbreads"], tr: ["domuz yağlı piadina ekmeği"], de: ["Piadina-Fladen"], units: [piece], pieceGrams: 100, saltPercent: 1.6, synonyms: { tr: ["piadina ekmeği"] }, flags: [meat, pork], families: [gluten] }
flour_tortilla: { en: ["flour tortilla", "flour tortillas"], tr: ["tortilla"], de: ["Weizentortilla", "Weizentortillas"], units: [piece], pieceGrams: 50, saltPercent: 1.4, synonyms: { en: ["tortilla", "tortillas"], tr: ["buğday tortillası"], de: ["Tortillas"] }, varieties: { en: ["wraps"], de: ["Wraps"] }, families: [gluten] }
corn_tortilla: { en: ["corn tortilla", "corn tortillas"], tr: ["mısır tortillası"], de: ["Maistortilla", "Maistortillas"], units: [piece], pieceGrams: 25 }
tostada_shell: { en: ["tostada shell", "tostada shells"], tr: ["tostada"], de: ["Tostada", "Tostadas"], units: [piece], pieceGrams: 13, saltPercent: 1 }

# Rusks and dumplings
barley_rusk: { en: ["Cretan barley rusk", "Cretan barley rusks"], tr: ["arpa peksimeti"], de: ["kretischer Gerstenzwieback", "kretische Gerstenzwiebacke"], units: [piece], pieceGrams: 60, saltPercent: 1.3, synonyms: { en: ["paximadi"] }, families: [gluten] }
bread_dumpling: { en: ["cooked bread dumpling", "cooked bread dumplings"], tr: ["haşlanmış ekmek knödeli"], de: ["gekochter Semmelknödel", "gekochte Semmelknödel"], units: [piece, g], pieceGrams: 110, saltPercent: 1.1, families: [dairy, egg, gluten] }

# Fresh doughs
yufka: { en: ["yufka sheet", "yufka sheets"], tr: ["yufka"], de: ["Yufkablatt", "Yufkablätter"], units: [piece, g], pieceGrams: 150, saltPercent: 1.5, synonyms: { en: ["yufka"], tr: ["böreklik yufka"], de: ["Yufka", "Yufkateig"] }, families: [gluten] }
phyllo: { en: ["phyllo dough"], tr: ["baklavalık yufka"], de: ["Filoteig"], units: [g], saltPercent: 1, synonyms: { en: ["phyllo", "filo", "filo pastry"], tr: ["baklava yufkası"], de: ["Baklavateig"] }, families: [gluten] }
brik_pastry: { en: ["brik pastry sheet", "brik pastry sheets"], tr: ["brik yufkası"], de: ["Brikteigblatt", "Brikteigblätter"], units: [piece], pieceGrams: 17, saltPercent: 1.5, synonyms: { en: ["malsouka"] }, families: [gluten] }
kadayif: { en: ["kadayıf pastry"], tr: ["tel kadayıf"], de: ["Kadayıf-Teigfäden"], units: [g], synonyms: { en: ["kataifi", "shredded phyllo"], de: ["Kadayıf", "Engelshaar"] }, varieties: { en: ["kadayıf"], tr: ["kadayıf"] }, families: [gluten] }
strudel_dough: { en: ["strudel dough"], tr: ["ştrudel hamuru"], de: ["Strudelteig"], units: [g], saltPercent: 1.2, synonyms: { en: ["strudel pastry"], de: ["Strudelblätter"] }, families: [gluten] }
pizza_dough: { en: ["pizza dough"], tr: ["pizza hamuru"], de: ["Pizzateig"], units: [g], saltPercent: 1.4, families: [gluten] }
pie_dough: { en: ["pie dough"], tr: ["tart hamuru"], de: ["Mürbeteig"], units: [g], saltPercent: 0.9, synonyms: { en: ["pie crust", "shortcrust pastry"], de: ["Mürbteig"] }, varieties: { de: ["Quicheteig"] }, families: [dairy, egg, gluten] }

# Cakes and pastries
cake: { en: ["cake"], tr: ["kek"], de: ["Kuchen"], varieties: { en: ["cheesecake", "cupcakes", "brownies", "pie"], tr: ["yaş pasta", "turta"], de: ["Torte"] }, families: [dairy, egg, gluten] }
muffin: { en: ["muffin", "muffins"], tr: ["muffin"], de: ["Muffin", "Muffins"], families: [dairy, egg, gluten] }
doughnut: { en: ["doughnut", "doughnuts"], tr: ["donut"], de: ["Donut", "Donuts"], synonyms: { en: ["donut", "donuts"] }, varieties: { de: ["Berliner", "Krapfen"] }, families: [dairy, egg, gluten] }
pastry: { en: ["pastries"], tr: ["poğaça"], de: ["Teilchen"], varieties: { en: ["scones", "cinnamon rolls", "crumpets", "pain au chocolat"], tr: ["açma", "börek", "çörek"], de: ["Gebäck", "Zimtschnecken", "Hörnchen"] }, families: [dairy, egg, gluten] }
baklava: { en: ["baklava"], tr: ["baklava"], de: ["Baklava"], families: [nuts, dairy, egg, gluten] }
