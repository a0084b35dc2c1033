# Beef and veal
ground_beef: { en: ["ground beef"], tr: ["dana kıyma"], de: ["Rinderhackfleisch"], units: [g], synonyms: { en: ["minced beef", "beef mince"], tr: ["kıyma"], de: ["Rinderhack"] }, varieties: { en: ["mince"], de: ["Hackfleisch", "Hack"] }, flags: [meat] }
beef_chuck: { en: ["beef chuck"], tr: ["dana kürek"], de: ["Rinderschulter"], units: [g], synonyms: { en: ["chuck roast", "braising steak"], de: ["Rinderbug"] }, varieties: { en: ["beef", "meat"], tr: ["dana eti", "et"], de: ["Rindfleisch", "Fleisch"] }, flags: [meat] }
stewing_beef: { en: ["beef stew meat"], tr: ["dana kuşbaşı"], de: ["Rindergulasch"], units: [g], synonyms: { en: ["stewing beef", "diced beef"], tr: ["kuşbaşı", "kuşbaşı et"] }, varieties: { de: ["Gulaschfleisch"] }, flags: [meat] }
beef_round: { en: ["beef round roast"], tr: ["dana nuar"], de: ["Rinderbraten"], units: [g], synonyms: { de: ["Rinderkeule"] }, varieties: { en: ["topside", "silverside"] }, flags: [meat] }
beef_roulade: { en: ["thin beef round slice", "thin beef round slices"], tr: ["ince dana biftek"], de: ["Rinderroulade", "Rinderrouladen"], units: [piece, g], pieceGrams: 170, synonyms: { en: ["beef roulades"], de: ["Rouladen"] }, varieties: { tr: ["biftek"] }, flags: [meat] }
beef_rump_cap: { en: ["beef rump cap"], tr: ["dana sokum"], de: ["Tafelspitz"], units: [g], synonyms: { en: ["picanha"] }, flags: [meat] }
beef_brisket: { en: ["beef brisket"], tr: ["dana döş"], de: ["Rinderbrust"], units: [g], synonyms: { en: ["brisket"] }, varieties: { de: ["Suppenfleisch"] }, flags: [meat] }
beef_shank: { en: ["beef shank"], tr: ["dana incik"], de: ["Rinderwade"], units: [g], synonyms: { en: ["beef shin"], de: ["Wadschinken"] }, varieties: { de: ["Rinderbeinscheibe"] }, flags: [meat] }
beef_cheek: { en: ["beef cheeks"], tr: ["dana yanak"], de: ["Ochsenbäckchen"], units: [g], synonyms: { en: ["ox cheeks"], de: ["Rinderbäckchen"] }, flags: [meat] }
beef_short_rib: { en: ["beef short ribs"], tr: ["dana kaburga"], de: ["Querrippe vom Rind"], units: [g], synonyms: { en: ["short ribs"], de: ["Querrippe"] }, flags: [meat] }
beef_tenderloin: { en: ["beef tenderloin"], tr: ["dana bonfile"], de: ["Rinderfilet"], units: [g], synonyms: { en: ["beef fillet"], tr: ["bonfile"], de: ["Lungenbraten"] }, varieties: { en: ["filet mignon"] }, flags: [meat] }
sirloin_steak: { en: ["sirloin steak", "sirloin steaks"], tr: ["dana kontrfile"], de: ["Rumpsteak", "Rumpsteaks"], units: [g, piece], pieceGrams: 250, synonyms: { en: ["strip steak"], tr: ["kontrfile"], de: ["Beiried"] }, varieties: { en: ["steak"], de: ["Steak", "Roastbeef"] }, flags: [meat] }
beef_sirloin_roast: { en: ["sirloin roast"], tr: ["bütün dana kontrfile"], de: ["Roastbeef am Stück"], units: [g], synonyms: { en: ["strip loin roast"] }, flags: [meat] }
ribeye_steak: { en: ["ribeye steak", "ribeye steaks"], tr: ["dana antrikot"], de: ["Rib-Eye-Steak", "Rib-Eye-Steaks"], units: [g, piece], pieceGrams: 300, synonyms: { en: ["ribeye"], tr: ["antrikot"], de: ["Entrecôte", "Rostbraten"] }, flags: [meat] }
flank_steak: { en: ["flank steak"], tr: ["dana pençeta"], de: ["Flanksteak"], units: [g], varieties: { en: ["skirt steak", "bavette"] }, flags: [meat] }
oxtail: { en: ["oxtail"], tr: ["dana kuyruğu"], de: ["Ochsenschwanz"], units: [g], synonyms: { tr: ["pöç"] }, flags: [meat] }
beef_bone: { en: ["beef bones"], tr: ["dana kemiği"], de: ["Rinderknochen"], units: [g], synonyms: { de: ["Suppenknochen"] }, flags: [meat] }
marrow_bone: { en: ["beef marrow bones"], tr: ["ilikli dana kemiği"], de: ["Rindermarkknochen"], units: [g], synonyms: { en: ["marrow bones"], tr: ["ilikli kemik"], de: ["Markknochen"] }, flags: [meat] }
beef_marrow: { en: ["beef marrow"], tr: ["dana iliği"], de: ["Rindermark"], units: [g], flags: [meat] }
beef_suet: { en: ["shredded beef suet"], tr: ["rendelenmiş dana iç yağı"], de: ["geraspeltes Rindernierenfett"], units: [g], synonyms: { en: ["suet"] }, flags: [meat] }
veal_cutlet: { en: ["veal cutlet", "veal cutlets"], tr: ["süt danası şnitzel eti"], de: ["Kalbsschnitzel"], units: [g, piece], pieceGrams: 150, synonyms: { en: ["veal escalope", "veal scaloppine"] }, flags: [meat] }
veal_shoulder: { en: ["veal shoulder"], tr: ["süt danası kürek"], de: ["Kalbsschulter"], units: [g], varieties: { en: ["veal"], tr: ["süt danası"], de: ["Kalbfleisch"] }, flags: [meat] }
veal_loin: { en: ["veal loin"], tr: ["süt danası kontrfile"], de: ["Kalbsrücken"], units: [g], flags: [meat] }
veal_breast: { en: ["veal breast"], tr: ["süt danası döş"], de: ["Kalbsbrust"], units: [g], flags: [meat] }
ground_veal: { en: ["ground veal"], tr: ["süt danası kıyması"], de: ["Kalbshackfleisch"], units: [g], synonyms: { en: ["veal mince"], de: ["Kalbshack"] }, flags: [meat] }
veal_shank: { en: ["veal shank slice", "veal shank slices"], tr: ["dilim kemikli dana incik"], de: ["Kalbsbeinscheibe", "Kalbsbeinscheiben"], units: [piece, g], pieceGrams: 300, listName: { tr: "kemikli dana incik (dilim)" }, synonyms: { en: ["veal shank", "osso buco"], tr: ["osso buco"] }, flags: [meat] }
calf_liver: { en: ["calf's liver"], tr: ["dana ciğeri"], de: ["Kalbsleber"], units: [g], varieties: { en: ["liver", "beef liver"], de: ["Leber", "Rinderleber"] }, flags: [meat] }
tripe: { en: ["tripe"], tr: ["işkembe"], de: ["Kutteln"], units: [g], synonyms: { tr: ["dana işkembe"] }, flags: [meat] }

# Lamb and game
ground_lamb: { en: ["ground lamb"], tr: ["kuzu kıyma"], de: ["Lammhackfleisch"], units: [g], synonyms: { en: ["lamb mince", "minced lamb"], de: ["Lammhack"] }, flags: [meat] }
stewing_lamb: { en: ["lamb stew meat"], tr: ["kuzu kuşbaşı"], de: ["Lammgulasch"], units: [g], synonyms: { en: ["diced lamb"] }, varieties: { en: ["lamb"], tr: ["kuzu eti", "kuzu"], de: ["Lammfleisch", "Lamm"] }, flags: [meat] }
lamb_shoulder: { en: ["lamb shoulder"], tr: ["kuzu kol"], de: ["Lammschulter"], units: [g], synonyms: { tr: ["kuzu kürek"] }, flags: [meat] }
lamb_leg: { en: ["leg of lamb"], tr: ["kuzu but"], de: ["Lammkeule"], units: [g], synonyms: { en: ["lamb leg"] }, flags: [meat] }
lamb_shank: { en: ["lamb shank", "lamb shanks"], tr: ["kuzu incik"], de: ["Lammhaxe", "Lammhaxen"], units: [piece, g], pieceGrams: 380, synonyms: { de: ["Lammstelze"] }, flags: [meat] }
lamb_chop: { en: ["lamb chop", "lamb chops"], tr: ["kuzu pirzola"], de: ["Lammkotelett", "Lammkoteletts"], units: [g, piece], pieceGrams: 80, synonyms: { en: ["lamb cutlets"], tr: ["pirzola"] }, flags: [meat] }
lamb_rack: { en: ["rack of lamb"], tr: ["kuzu kafes"], de: ["Lammkarree"], units: [g], flags: [meat] }
lamb_loin: { en: ["lamb loin"], tr: ["kuzu sırt"], de: ["Lammlachs"], units: [g], varieties: { tr: ["küşleme"], de: ["Lammrücken", "Lammfilet"] }, flags: [meat] }
lamb_neck: { en: ["lamb neck"], tr: ["kuzu gerdan"], de: ["Lammnacken"], units: [g], synonyms: { tr: ["gerdan"], de: ["Lammhals"] }, flags: [meat] }
lamb_breast: { en: ["lamb breast"], tr: ["kuzu kaburga"], de: ["Lammbrust"], units: [g], synonyms: { tr: ["kuzu döş"] }, varieties: { en: ["lamb ribs"] }, flags: [meat] }
lamb_trotter: { en: ["lamb trotter", "lamb trotters"], tr: ["kuzu paça"], de: ["Lammfuß", "Lammfüße"], units: [piece], pieceGrams: 170, synonyms: { en: ["lamb feet"], tr: ["paça"] }, flags: [meat] }
lamb_liver: { en: ["lamb's liver"], tr: ["kuzu ciğeri"], de: ["Lammleber"], units: [g], varieties: { tr: ["ciğer"] }, flags: [meat] }
lamb_tail_fat: { en: ["lamb tail fat"], tr: ["kuyruk yağı"], de: ["Lammschwanzfett"], units: [g], flags: [meat] }
goat_meat: { en: ["goat meat"], tr: ["keçi eti"], de: ["Ziegenfleisch"], units: [g], varieties: { tr: ["oğlak eti"] }, flags: [meat] }
venison: { en: ["venison"], tr: ["geyik eti"], de: ["Hirschfleisch"], units: [g], varieties: { de: ["Rehfleisch", "Hirschgulasch"] }, flags: [meat] }
venison_saddle: { en: ["saddle of venison"], tr: ["karaca sırtı"], de: ["Rehrücken"], units: [g], flags: [meat] }
wild_boar_leg: { en: ["wild boar leg"], tr: ["yaban domuzu budu"], de: ["Wildschweinkeule"], units: [g], varieties: { en: ["wild boar"], de: ["Wildschwein"] }, flags: [meat, pork] }
hare_leg: { en: ["hare legs"], tr: ["yaban tavşanı budu"], de: ["Hasenkeulen"], units: [g], varieties: { en: ["hare"], de: ["Wildhase"] }, flags: [meat] }
rabbit: { en: ["rabbit"], tr: ["tavşan eti"], de: ["Kaninchen"], units: [g], flags: [meat] }

# Poultry
whole_chicken: { en: ["whole chicken", "whole chickens"], tr: ["bütün tavuk"], de: ["ganzes Hähnchen", "ganze Hähnchen"], units: [piece], pieceGrams: 1500, varieties: { en: ["chicken"], tr: ["tavuk", "piliç"], de: ["Hähnchen", "Huhn", "Hendl", "Poulet", "Suppenhuhn", "Hühnchen"] }, flags: [meat] }
cornish_hen: { en: ["Cornish hen", "Cornish hens"], tr: ["körpe piliç"], de: ["Stubenküken"], units: [piece], pieceGrams: 500, synonyms: { en: ["poussin"] }, flags: [meat] }
chicken_breast: { en: ["chicken breast", "chicken breasts"], tr: ["tavuk göğsü"], de: ["Hähnchenbrustfilet", "Hähnchenbrustfilets"], units: [g, piece], pieceGrams: 200, synonyms: { en: ["boneless skinless chicken breasts"], tr: ["tavuk fileto", "tavuk bonfile"], de: ["Hähnchenbrust", "Hühnerbrust", "Pouletbrust"] }, varieties: { tr: ["tavuk eti"], de: ["Hähnchenfleisch", "Hühnerfleisch"] }, flags: [meat] }
boneless_chicken_thigh: { en: ["boneless chicken thighs"], tr: ["kemiksiz tavuk but"], de: ["Hähnchenoberkeulen ohne Knochen"], units: [g], synonyms: { en: ["chicken thigh fillets"], tr: ["tavuk kalça"], de: ["Hähnchenschenkelfilet"] }, varieties: { en: ["chicken thighs"], tr: ["tavuk kuşbaşı"] }, flags: [meat] }
chicken_thigh: { en: ["bone-in chicken thigh", "bone-in chicken thighs"], tr: ["kemikli tavuk üst but"], de: ["Hähnchenoberkeule", "Hähnchenoberkeulen"], units: [g, piece], pieceGrams: 150, synonyms: { tr: ["tavuk sarma"], de: ["Hähnchenoberschenkel"] }, flags: [meat] }
chicken_leg: { en: ["chicken leg", "chicken legs"], tr: ["tavuk but"], de: ["Hähnchenschenkel"], units: [piece, g], pieceGrams: 270, synonyms: { en: ["chicken leg quarters"], tr: ["tavuk budu"], de: ["Hähnchenkeule", "Hähnchenkeulen"] }, flags: [meat] }
chicken_drumstick: { en: ["chicken drumstick", "chicken drumsticks"], tr: ["tavuk baget"], de: ["Hähnchenunterkeule", "Hähnchenunterkeulen"], units: [piece, g], pieceGrams: 110, synonyms: { en: ["drumsticks"] }, flags: [meat] }
chicken_wing: { en: ["chicken wings"], tr: ["tavuk kanadı"], de: ["Hähnchenflügel"], units: [g], synonyms: { tr: ["kanat", "tavuk kanat"], de: ["Chicken Wings"] }, flags: [meat] }
ground_chicken: { en: ["ground chicken"], tr: ["tavuk kıyma"], de: ["Hähnchenhackfleisch"], units: [g], synonyms: { en: ["chicken mince"], de: ["Geflügelhack"] }, flags: [meat] }
chicken_liver: { en: ["chicken livers"], tr: ["tavuk ciğeri"], de: ["Hähnchenleber"], units: [g], synonyms: { de: ["Hühnerleber"] }, flags: [meat] }
cooked_chicken: { en: ["cooked chicken"], tr: ["pişmiş tavuk eti"], de: ["gegartes Hähnchenfleisch"], units: [g], synonyms: { tr: ["haşlanmış tavuk"] }, varieties: { en: ["rotisserie chicken"] }, flags: [meat] }
turkey_breast: { en: ["turkey breast"], tr: ["hindi göğsü"], de: ["Putenbrust"], units: [g], varieties: { en: ["turkey cutlets"], de: ["Putenschnitzel"] }, flags: [meat] }
ground_turkey: { en: ["ground turkey"], tr: ["hindi kıyma"], de: ["Putenhackfleisch"], units: [g], synonyms: { en: ["turkey mince"], de: ["Putenhack"] }, flags: [meat] }
whole_turkey: { en: ["whole turkey", "whole turkeys"], tr: ["bütün hindi"], de: ["ganzer Truthahn", "ganze Truthähne"], units: [piece], pieceGrams: 5000, synonyms: { de: ["ganze Pute"] }, varieties: { en: ["turkey"], tr: ["hindi"], de: ["Pute", "Truthahn"] }, flags: [meat] }
duck_breast: { en: ["duck breast", "duck breasts"], tr: ["ördek göğsü"], de: ["Entenbrustfilet", "Entenbrustfilets"], units: [piece, g], pieceGrams: 300, synonyms: { de: ["Entenbrust"] }, flags: [meat] }
duck_leg: { en: ["duck leg", "duck legs"], tr: ["ördek budu"], de: ["Entenkeule", "Entenkeulen"], units: [piece, g], pieceGrams: 250, flags: [meat] }
whole_duck: { en: ["whole duck", "whole ducks"], tr: ["bütün ördek"], de: ["ganze Ente", "ganze Enten"], units: [piece], pieceGrams: 2200, synonyms: { en: ["duck"], tr: ["ördek"], de: ["Ente"] }, flags: [meat] }
whole_goose: { en: ["whole goose", "whole geese"], tr: ["bütün kaz"], de: ["ganze Gans", "ganze Gänse"], units: [piece], pieceGrams: 4500, synonyms: { en: ["goose"], tr: ["kaz"], de: ["Gans"] }, flags: [meat] }

# Beef and poultry charcuterie
sucuk: { en: ["sucuk"], tr: ["sucuk"], de: ["Sucuk"], units: [g], saltPercent: 3, synonyms: { en: ["sujuk"], de: ["türkische Knoblauchwurst"] }, flags: [meat] }
pastirma: { en: ["pastırma"], tr: ["pastırma"], de: ["Pastırma"], units: [g], saltPercent: 5.5, synonyms: { en: ["basturma"] }, flags: [meat] }
beef_frankfurter: { en: ["beef frankfurter", "beef frankfurters"], tr: ["dana sosis"], de: ["Rindswürstchen"], units: [piece, g], pieceGrams: 50, saltPercent: 2, varieties: { tr: ["sosis"] }, flags: [meat] }
beef_salami: { en: ["Turkish beef salami"], tr: ["dana salam"], de: ["türkische Rindersalami"], units: [g], saltPercent: 2.2, varieties: { tr: ["salam"] }, flags: [meat] }
pastrami: { en: ["pastrami"], tr: ["pastrami"], de: ["Pastrami"], units: [g], saltPercent: 2.5, flags: [meat] }
corned_beef: { en: ["corned beef"], tr: ["konserve sığır eti"], de: ["Corned Beef"], units: [g], saltPercent: 2.2, flags: [meat] }
air_dried_beef: { en: ["Swiss air-dried beef"], tr: ["İsviçre kuru eti"], de: ["Bündnerfleisch"], units: [g], saltPercent: 4, flags: [meat] }
merguez: { en: ["merguez sausage", "merguez sausages"], tr: ["merguez sosisi"], de: ["Merguez"], units: [g, piece], pieceGrams: 60, saltPercent: 1.9, synonyms: { en: ["merguez"] }, flags: [meat] }
smoked_turkey: { en: ["smoked turkey"], tr: ["hindi füme"], de: ["geräucherte Putenbrust"], units: [g], saltPercent: 2.2, varieties: { en: ["deli turkey"], de: ["Putenaufschnitt"] }, flags: [meat] }

# Pork
ground_pork: { en: ["ground pork"], tr: ["domuz kıyması"], de: ["Schweinehackfleisch"], units: [g], synonyms: { en: ["pork mince", "minced pork"], de: ["Schweinehack"] }, varieties: { de: ["Mett"] }, flags: [meat, pork] }
mixed_ground_meat: { en: ["ground beef and pork"], tr: ["dana ve domuz kıyması"], de: ["gemischtes Hackfleisch"], units: [g], synonyms: { en: ["mixed mince"], de: ["Faschiertes", "gemischtes Hack"] }, flags: [meat, pork] }
pork_shoulder: { en: ["pork shoulder"], tr: ["domuz kürek"], de: ["Schweineschulter"], units: [g], synonyms: { en: ["pork butt"] }, varieties: { en: ["pork"], tr: ["domuz eti"], de: ["Schweinefleisch", "Schweinebraten"] }, flags: [meat, pork] }
pork_neck: { en: ["pork neck"], tr: ["domuz gerdanı"], de: ["Schweinenacken"], units: [g], synonyms: { en: ["pork collar"], de: ["Schopfbraten", "Schweinekamm"] }, flags: [meat, pork] }
pork_belly: { en: ["pork belly"], tr: ["domuz döşü"], de: ["Schweinebauch"], units: [g], synonyms: { de: ["Wammerl"] }, flags: [meat, pork] }
pork_loin: { en: ["pork loin"], tr: ["domuz kontrfile"], de: ["Schweinerücken"], units: [g], synonyms: { de: ["Schweinelachs"] }, flags: [meat, pork] }
pork_tenderloin: { en: ["pork tenderloin"], tr: ["domuz bonfile"], de: ["Schweinefilet"], units: [g], synonyms: { en: ["pork fillet"], de: ["Schweinelende"] }, flags: [meat, pork] }
pork_chop: { en: ["pork chop", "pork chops"], tr: ["domuz pirzolası"], de: ["Schweinekotelett", "Schweinekoteletts"], units: [piece, g], pieceGrams: 220, varieties: { de: ["Kotelett"] }, flags: [meat, pork] }
pork_cutlet: { en: ["pork cutlet", "pork cutlets"], tr: ["şnitzellik domuz eti"], de: ["Schweineschnitzel"], units: [g, piece], pieceGrams: 150, synonyms: { en: ["pork escalope"] }, varieties: { de: ["Schnitzel"] }, flags: [meat, pork] }
pork_rib: { en: ["pork ribs"], tr: ["domuz kaburgası"], de: ["Schweinerippchen"], units: [g], synonyms: { en: ["spare ribs"], de: ["Spareribs", "Rippchen"] }, varieties: { en: ["baby back ribs"] }, flags: [meat, pork] }
pork_knuckle: { en: ["pork knuckle", "pork knuckles"], tr: ["domuz incik"], de: ["Schweinshaxe", "Schweinshaxen"], units: [piece, g], pieceGrams: 1000, synonyms: { en: ["pork hock"], de: ["Stelze", "Haxe"] }, flags: [meat, pork] }
pork_fatback: { en: ["fresh pork fatback"], tr: ["domuz sırt yağı"], de: ["frischer Rückenspeck"], units: [g], synonyms: { de: ["grüner Speck"] }, flags: [meat, pork] }

# Cured pork and sausages
bacon: { en: ["bacon"], tr: ["domuz pastırması"], de: ["Frühstücksspeck"], units: [g], saltPercent: 2.5, synonyms: { en: ["streaky bacon"], tr: ["bacon", "beykın"], de: ["Bacon"] }, flags: [meat, pork] }
slab_bacon: { en: ["smoked slab bacon"], tr: ["füme domuz döşü"], de: ["durchwachsener Speck"], units: [g], saltPercent: 3, synonyms: { de: ["Speck", "Räucherspeck", "Bauchspeck"] }, varieties: { en: ["lardons"], de: ["Speckwürfel"] }, flags: [meat, pork] }
pancetta: { en: ["pancetta"], tr: ["domuz pancettası"], de: ["Pancetta"], units: [g], saltPercent: 3.5, synonyms: { tr: ["pancetta"] }, flags: [meat, pork] }
guanciale: { en: ["guanciale"], tr: ["domuz yanağı pastırması"], de: ["Guanciale"], units: [g], saltPercent: 3.5, synonyms: { tr: ["guanciale"] }, flags: [meat, pork] }
pork_crackling: { en: ["pork cracklings"], tr: ["çıtır domuz derisi"], de: ["Schweinekrusten"], units: [g], saltPercent: 4, synonyms: { en: ["chicharron"] }, flags: [meat, pork] }
ham: { en: ["cooked ham"], tr: ["domuz jambonu"], de: ["Kochschinken"], units: [g], saltPercent: 2.3, synonyms: { en: ["ham"], tr: ["jambon"], de: ["gekochter Schinken"] }, varieties: { de: ["Schinken"] }, flags: [meat, pork] }
ham_steak: { en: ["ham steak", "ham steaks"], tr: ["kalın dilim domuz jambonu"], de: ["Schinkensteak", "Schinkensteaks"], units: [piece, g], pieceGrams: 170, saltPercent: 2.3, synonyms: { en: ["gammon steak"], tr: ["kalın dilim jambon"] }, varieties: { en: ["gammon"] }, flags: [meat, pork] }
bone_in_ham: { en: ["cooked bone-in ham"], tr: ["kemikli pişmiş domuz jambonu"], de: ["Beinschinken am Knochen"], units: [g], saltPercent: 1.8, synonyms: { tr: ["kemikli pişmiş jambon"] }, flags: [meat, pork] }
prosciutto: { en: ["prosciutto"], tr: ["kurutulmuş domuz jambonu"], de: ["Rohschinken"], units: [g], saltPercent: 5, synonyms: { tr: ["prosciutto"], de: ["Prosciutto"] }, varieties: { en: ["Parma ham", "serrano ham"], tr: ["Parma jambonu"], de: ["Parmaschinken", "Serranoschinken"] }, flags: [meat, pork] }
smoked_ham: { en: ["smoked cured ham"], tr: ["füme domuz jambonu"], de: ["Schinkenspeck"], units: [g], saltPercent: 4.8, synonyms: { tr: ["füme jambon"] }, varieties: { en: ["speck", "Black Forest ham"], de: ["Schwarzwälder Schinken", "Tiroler Speck", "Schinkenwürfel"] }, flags: [meat, pork] }
kassler: { en: ["smoked pork loin"], tr: ["füme domuz kontrfile"], de: ["Kasseler"], units: [g], saltPercent: 2.7, synonyms: { en: ["Kassler"], de: ["Kassler"] }, varieties: { de: ["Geselchtes", "Selchfleisch"] }, flags: [meat, pork] }
ham_hock: { en: ["cured ham hock", "cured ham hocks"], tr: ["salamura domuz incik"], de: ["gepökeltes Eisbein", "gepökelte Eisbeine"], units: [piece], pieceGrams: 800, saltPercent: 2.5, synonyms: { en: ["ham hock"], de: ["Eisbein"] }, flags: [meat, pork] }
salami: { en: ["salami"], tr: ["İtalyan domuz salamı"], de: ["Salami"], units: [g], saltPercent: 4, synonyms: { tr: ["İtalyan salamı"] }, flags: [meat, pork] }
pepperoni: { en: ["pepperoni"], tr: ["acılı domuz salamı"], de: ["scharfe Salami"], units: [g], saltPercent: 4, synonyms: { tr: ["pepperoni"], de: ["Peperonisalami"] }, flags: [meat, pork] }
chorizo: { en: ["Spanish chorizo"], tr: ["chorizo domuz sucuğu"], de: ["Chorizo"], units: [g], saltPercent: 3.5, synonyms: { en: ["chorizo"], tr: ["chorizo"] }, flags: [meat, pork] }
mexican_chorizo: { en: ["Mexican chorizo"], tr: ["taze Meksika domuz chorizosu"], de: ["frische mexikanische Chorizo"], units: [g], saltPercent: 2, synonyms: { tr: ["taze Meksika chorizosu"] }, flags: [meat, pork] }
chinese_sausage: { en: ["Chinese sausage"], tr: ["Çin domuz sosisi"], de: ["chinesische Wurst"], units: [g], saltPercent: 3, synonyms: { en: ["lap cheong"], tr: ["Çin sosisi"] }, flags: [meat, pork], families: [gluten] }
toulouse_sausage: { en: ["Toulouse sausage", "Toulouse sausages"], tr: ["Toulouse domuz sosisi"], de: ["Toulouser Bratwurst", "Toulouser Bratwürste"], units: [g], saltPercent: 1.7, synonyms: { tr: ["Toulouse sosisi"] }, flags: [meat, pork] }
italian_sausage: { en: ["Italian sausage", "Italian sausages"], tr: ["İtalyan domuz sosisi"], de: ["Salsiccia"], units: [g, piece], pieceGrams: 100, saltPercent: 2, synonyms: { en: ["salsiccia"], tr: ["İtalyan sosisi"] }, flags: [meat, pork] }
bratwurst: { en: ["bratwurst", "bratwursts"], tr: ["bratwurst domuz sosisi"], de: ["Bratwurst", "Bratwürste"], units: [piece, g], pieceGrams: 110, saltPercent: 2, synonyms: { tr: ["bratwurst sosisi"], de: ["Rostbratwurst"] }, varieties: { en: ["sausage", "sausages", "pork sausages"], de: ["Wurst"] }, flags: [meat, pork] }
nuremberg_sausage: { en: ["Nuremberg sausage", "Nuremberg sausages"], tr: ["Nürnberg domuz sosisi"], de: ["Nürnberger Rostbratwurst", "Nürnberger Rostbratwürste"], units: [piece], pieceGrams: 22, saltPercent: 2, synonyms: { tr: ["Nürnberg sosisi"] }, flags: [meat, pork] }
sausage_meat: { en: ["sausage meat"], tr: ["domuz sosisi harcı"], de: ["Bratwurstbrät"], units: [g], saltPercent: 1.9, synonyms: { en: ["bulk sausage"], tr: ["sosis harcı"], de: ["Brät"] }, flags: [meat, pork], families: [gluten] }
veal_sausage_meat: { en: ["veal sausage meat"], tr: ["dana ve domuz sosisi harcı"], de: ["Kalbsbrät"], units: [g], saltPercent: 1.8, synonyms: { tr: ["süt danası sosis harcı"] }, flags: [meat, pork] }
frankfurter: { en: ["frankfurter", "frankfurters"], tr: ["Viyana domuz sosisi"], de: ["Wiener Würstchen"], units: [piece, g], pieceGrams: 60, saltPercent: 2, synonyms: { en: ["hot dog", "hot dogs", "wiener"], tr: ["Viyana sosisi"], de: ["Frankfurter", "Wienerli", "Saitenwürstle"] }, varieties: { de: ["Würstchen"] }, flags: [meat, pork] }
smoked_sausage: { en: ["smoked sausage", "smoked sausages"], tr: ["füme domuz sosisi"], de: ["Mettende", "Mettenden"], units: [g, piece], pieceGrams: 90, saltPercent: 2.5, synonyms: { tr: ["füme sosis"], de: ["Räucherwurst"] }, varieties: { en: ["kielbasa", "andouille"], de: ["Mettwurst", "Krakauer", "Kabanossi"] }, flags: [meat, pork] }
pinkel_sausage: { en: ["Pinkel sausage", "Pinkel sausages"], tr: ["Pinkel domuz sosisi"], de: ["Pinkelwurst", "Pinkelwürste"], units: [piece], pieceGrams: 90, saltPercent: 1.8, synonyms: { tr: ["Pinkel sosisi"], de: ["Pinkel"] }, flags: [meat, pork], families: [gluten] }
weisswurst: { en: ["Bavarian white sausage", "Bavarian white sausages"], tr: ["Bavyera beyaz domuz sosisi"], de: ["Weißwurst", "Weißwürste"], units: [piece], pieceGrams: 70, saltPercent: 1.9, synonyms: { en: ["weisswurst"], tr: ["Bavyera beyaz sosisi"] }, flags: [meat, pork] }
bologna: { en: ["ring bologna"], tr: ["Lyoner domuz salamı"], de: ["Fleischwurst"], units: [g], saltPercent: 2.1, synonyms: { tr: ["Lyoner salamı"], de: ["Lyoner", "Extrawurst"] }, varieties: { en: ["bologna", "mortadella"], de: ["Cervelat", "Mortadella"] }, flags: [meat, pork], families: [nuts] }
jagdwurst: { en: ["jagdwurst"], tr: ["Jagdwurst domuz salamı"], de: ["Jagdwurst"], units: [g], saltPercent: 2.1, synonyms: { tr: ["Jagdwurst salamı"] }, flags: [meat, pork], families: [nuts] }
leberkase: { en: ["Leberkäse"], tr: ["domuz etli Leberkäse"], de: ["Leberkäse"], units: [g], saltPercent: 2.2, synonyms: { tr: ["Leberkäse"], de: ["Fleischkäse", "Leberkäs"] }, flags: [meat, pork] }
blood_sausage: { en: ["blood sausage"], tr: ["domuz kanı sosisi"], de: ["Blutwurst"], units: [g], saltPercent: 2, synonyms: { en: ["black pudding"], tr: ["kan sosisi"], de: ["Blunzn", "Flönz"] }, flags: [meat, pork], families: [gluten] }
liverwurst: { en: ["liverwurst"], tr: ["domuz ciğeri sosisi"], de: ["Leberwurst"], units: [g], saltPercent: 1.8, synonyms: { tr: ["ciğer sosisi"] }, flags: [meat, pork] }

# Fresh fish
salmon_fillet: { en: ["salmon fillet", "salmon fillets"], tr: ["somon fileto"], de: ["Lachsfilet", "Lachsfilets"], units: [g, piece], pieceGrams: 150, synonyms: { en: ["salmon"], tr: ["somon"], de: ["Lachs"] }, flags: [fish] }
cod_fillet: { en: ["cod fillet"], tr: ["morina fileto"], de: ["Kabeljaufilet"], units: [g], synonyms: { en: ["cod"], tr: ["morina"], de: ["Kabeljau", "Dorsch"] }, flags: [fish] }
white_fish_fillet: { en: ["white fish fillet"], tr: ["beyaz etli balık fileto"], de: ["weißes Fischfilet"], units: [g], synonyms: { en: ["white fish"] }, varieties: { en: ["fish", "haddock", "hake", "tilapia"], tr: ["balık"], de: ["Fisch", "Fischfilet", "Rotbarsch"] }, flags: [fish] }
pollock_fillet: { en: ["pollock fillet"], tr: ["kömür balığı fileto"], de: ["Seelachsfilet"], units: [g], synonyms: { en: ["pollock", "coley"], de: ["Seelachs"] }, flags: [fish] }
whiting_fillet: { en: ["whiting fillet"], tr: ["mezgit fileto"], de: ["Wittlingsfilet"], units: [g], synonyms: { en: ["whiting"], tr: ["mezgit"], de: ["Wittling"] }, flags: [fish] }
halibut_fillet: { en: ["halibut fillet"], tr: ["halibut fileto"], de: ["Heilbuttfilet"], units: [g], synonyms: { en: ["halibut"], de: ["Heilbutt"] }, flags: [fish] }
plaice_fillet: { en: ["plaice fillet"], tr: ["pisi balığı fileto"], de: ["Schollenfilet"], units: [g], synonyms: { en: ["plaice"], tr: ["pisi balığı"], de: ["Scholle"] }, varieties: { en: ["flounder"] }, flags: [fish] }
sole_fillet: { en: ["sole fillet"], tr: ["dil balığı fileto"], de: ["Seezungenfilet"], units: [g], synonyms: { en: ["sole"], tr: ["dil balığı"], de: ["Seezunge"] }, flags: [fish] }
pike_perch_fillet: { en: ["pike-perch fillet"], tr: ["sudak fileto"], de: ["Zanderfilet"], units: [g], synonyms: { en: ["zander"], tr: ["sudak"], de: ["Zander"] }, varieties: { en: ["walleye"] }, flags: [fish] }
pike_fillet: { en: ["pike fillet"], tr: ["turna balığı fileto"], de: ["Hechtfilet"], units: [g], synonyms: { en: ["pike"], de: ["Hecht"] }, flags: [fish] }
perch_fillet: { en: ["perch fillets"], tr: ["tatlı su levreği fileto"], de: ["Eglifilets"], units: [g], synonyms: { en: ["perch"], de: ["Flussbarsch", "Egli"] }, flags: [fish] }
lake_whitefish_fillet: { en: ["lake whitefish fillets"], tr: ["göl akbalığı fileto"], de: ["Felchenfilets"], units: [g], synonyms: { de: ["Felchen", "Renke", "Maräne"] }, flags: [fish] }
catfish_fillet: { en: ["catfish fillet"], tr: ["yayın balığı fileto"], de: ["Welsfilet"], units: [g], synonyms: { en: ["catfish"], de: ["Wels", "Waller"] }, flags: [fish] }
carp_fillet: { en: ["carp fillet"], tr: ["sazan fileto"], de: ["Karpfenfilet"], units: [g], flags: [fish] }
whole_carp: { en: ["whole carp"], tr: ["bütün sazan"], de: ["ganzer Karpfen", "ganze Karpfen"], units: [piece, g], pieceGrams: 1300, synonyms: { en: ["carp"], tr: ["sazan"], de: ["Karpfen"] }, flags: [fish] }
eel: { en: ["fresh eel"], tr: ["yılan balığı"], de: ["frischer Aal"], units: [g], flags: [fish] }
sea_bass: { en: ["whole sea bass"], tr: ["levrek"], de: ["Wolfsbarsch", "Wolfsbarsche"], units: [piece, g], pieceGrams: 400, synonyms: { en: ["sea bass", "branzino"], de: ["Loup de Mer"] }, flags: [fish] }
sea_bass_fillet: { en: ["sea bass fillet", "sea bass fillets"], tr: ["levrek fileto"], de: ["Wolfsbarschfilet", "Wolfsbarschfilets"], units: [g, piece], pieceGrams: 120, flags: [fish] }
sea_bream: { en: ["whole sea bream"], tr: ["çipura"], de: ["Dorade", "Doraden"], units: [piece, g], pieceGrams: 400, synonyms: { en: ["sea bream", "dorade"], tr: ["çupra"], de: ["Goldbrasse"] }, flags: [fish] }
red_snapper: { en: ["whole red snapper"], tr: ["mercan balığı"], de: ["Red Snapper"], units: [piece, g], pieceGrams: 700, synonyms: { en: ["snapper"], de: ["Schnapper"] }, flags: [fish] }
trout: { en: ["whole trout"], tr: ["alabalık"], de: ["Forelle", "Forellen"], units: [piece, g], pieceGrams: 320, synonyms: { en: ["trout"] }, flags: [fish] }
mackerel: { en: ["mackerel"], tr: ["uskumru"], de: ["Makrele", "Makrelen"], units: [g, piece], pieceGrams: 300, flags: [fish] }
mackerel_fillet: { en: ["mackerel fillet", "mackerel fillets"], tr: ["uskumru fileto"], de: ["Makrelenfilet", "Makrelenfilets"], units: [g, piece], pieceGrams: 100, flags: [fish] }
horse_mackerel: { en: ["horse mackerel"], tr: ["istavrit"], de: ["Stöcker"], units: [g], synonyms: { de: ["Bastardmakrele"] }, flags: [fish] }
fresh_herring: { en: ["whole fresh herring"], tr: ["taze ringa"], de: ["grüner Hering", "grüne Heringe"], units: [piece, g], pieceGrams: 130, flags: [fish] }
fresh_herring_fillet: { en: ["fresh herring fillet", "fresh herring fillets"], tr: ["taze ringa fileto"], de: ["frisches Heringsfilet", "frische Heringsfilets"], units: [piece, g], pieceGrams: 70, flags: [fish] }
bonito: { en: ["bonito"], tr: ["palamut"], de: ["Bonito", "Bonitos"], units: [g, piece], pieceGrams: 700, synonyms: { de: ["Pelamide"] }, flags: [fish] }
bluefish: { en: ["bluefish"], tr: ["lüfer"], de: ["Blaufisch", "Blaufische"], units: [g, piece], pieceGrams: 300, synonyms: { de: ["Blaubarsch"] }, varieties: { tr: ["çinekop"] }, flags: [fish] }
fresh_anchovy: { en: ["fresh anchovies"], tr: ["hamsi"], de: ["frische Sardellen"], units: [g], synonyms: { en: ["hamsi"], de: ["Hamsi"] }, flags: [fish] }
fresh_sardine: { en: ["fresh sardines"], tr: ["sardalya"], de: ["frische Sardinen"], units: [g], flags: [fish] }
red_mullet: { en: ["red mullet"], tr: ["barbun"], de: ["Rotbarben"], units: [g], synonyms: { tr: ["barbunya balığı"] }, varieties: { tr: ["tekir"] }, flags: [fish] }
tuna_steak: { en: ["tuna steak", "tuna steaks"], tr: ["taze ton balığı"], de: ["Thunfischsteak", "Thunfischsteaks"], units: [g, piece], pieceGrams: 170, synonyms: { en: ["fresh tuna", "ahi"], de: ["frischer Thunfisch"] }, varieties: { tr: ["orkinos"] }, flags: [fish] }
yellowtail_fillet: { en: ["yellowtail fillet"], tr: ["sarıkuyruk fileto"], de: ["Gelbschwanzmakrelenfilet"], units: [g], synonyms: { en: ["hamachi"], de: ["Hamachi"] }, varieties: { en: ["amberjack"] }, flags: [fish] }
swordfish: { en: ["swordfish"], tr: ["kılıç balığı"], de: ["Schwertfisch"], units: [g], flags: [fish] }
monkfish: { en: ["monkfish"], tr: ["fener balığı"], de: ["Seeteufel"], units: [g], flags: [fish] }

# Smoked and cured fish
smoked_salmon: { en: ["smoked salmon"], tr: ["somon füme"], de: ["Räucherlachs"], units: [g], saltPercent: 3, synonyms: { tr: ["füme somon"] }, varieties: { en: ["lox"] }, flags: [fish] }
smoked_trout: { en: ["smoked trout"], tr: ["alabalık füme"], de: ["geräuchertes Forellenfilet"], units: [g], saltPercent: 2, synonyms: { de: ["Räucherforelle"] }, flags: [fish] }
smoked_mackerel: { en: ["smoked mackerel"], tr: ["uskumru füme"], de: ["Räuchermakrele"], units: [g], saltPercent: 2, flags: [fish] }
smoked_haddock: { en: ["smoked haddock"], tr: ["mezgit füme"], de: ["geräucherter Schellfisch"], units: [g], saltPercent: 2, flags: [fish] }
matjes: { en: ["matjes herring fillet", "matjes herring fillets"], tr: ["salamura ringa fileto"], de: ["Matjesfilet", "Matjesfilets"], units: [g, piece], pieceGrams: 60, saltPercent: 4, synonyms: { de: ["Matjes"] }, varieties: { en: ["herring"], tr: ["ringa"], de: ["Hering"] }, flags: [fish] }
rollmop: { en: ["rollmop", "rollmops"], tr: ["rulo ringa turşusu"], de: ["Rollmops", "Rollmöpse"], units: [piece], pieceGrams: 60, saltPercent: 2.5, flags: [fish] }
salt_cod: { en: ["salt cod"], tr: ["tuzlanmış morina"], de: ["Klippfisch"], units: [g], saltPercent: 17, synonyms: { en: ["bacalao", "bacalhau"], de: ["Bacalhau"] }, flags: [fish] }
stockfish: { en: ["stockfish"], tr: ["tuzsuz kurutulmuş morina"], de: ["Stockfisch"], units: [g], flags: [fish] }
trout_roe: { en: ["trout roe"], tr: ["alabalık havyarı"], de: ["Forellenkaviar"], units: [g], saltPercent: 3.5, flags: [fish] }
tarama_roe: { en: ["salted tarama roe"], tr: ["tuzlu tarama havyarı"], de: ["gesalzener Tarama-Rogen"], units: [g], saltPercent: 8, flags: [fish] }

# Shellfish
shrimp: { en: ["shrimp"], tr: ["karides"], de: ["Garnelen"], units: [g], synonyms: { en: ["prawns"], de: ["Shrimps", "Crevetten"] }, varieties: { en: ["king prawns"], de: ["Gambas"] }, flags: [fish], families: [shellfish] }
brown_shrimp: { en: ["cooked small shrimp"], tr: ["haşlanmış çimçim karides"], de: ["Nordseekrabben"], units: [g], saltPercent: 2, synonyms: { en: ["brown shrimp"], tr: ["çimçim"] }, varieties: { en: ["bay shrimp"], de: ["Krabben"] }, flags: [fish], families: [shellfish] }
mussel: { en: ["mussels"], tr: ["midye"], de: ["Miesmuscheln"], units: [g], saltPercent: 0.7, varieties: { de: ["Muscheln"] }, flags: [fish], families: [shellfish] }
clam: { en: ["clams"], tr: ["kum midyesi"], de: ["Venusmuscheln"], units: [g], saltPercent: 1, synonyms: { tr: ["akivades"], de: ["Vongole"] }, flags: [fish], families: [shellfish] }
scallop: { en: ["scallop", "scallops"], tr: ["deniz tarağı"], de: ["Jakobsmuschel", "Jakobsmuscheln"], units: [g, piece], pieceGrams: 30, synonyms: { en: ["sea scallops"] }, flags: [fish], families: [shellfish] }
oyster: { en: ["oyster", "oysters"], tr: ["istiridye"], de: ["Auster", "Austern"], units: [piece], pieceGrams: 80, saltPercent: 0.7, flags: [fish], families: [shellfish] }
squid: { en: ["squid"], tr: ["kalamar"], de: ["Tintenfischtuben"], units: [g], synonyms: { en: ["calamari"], de: ["Kalmar", "Calamari"] }, varieties: { de: ["Tintenfisch"] }, flags: [fish], families: [shellfish] }
whole_squid: { en: ["whole squid"], tr: ["bütün kalamar"], de: ["ganze Kalmare"], units: [g], flags: [fish], families: [shellfish] }
cuttlefish: { en: ["cuttlefish"], tr: ["sübye"], de: ["Sepia"], units: [g], flags: [fish], families: [shellfish] }
squid_ink: { en: ["cuttlefish ink"], tr: ["sübye mürekkebi"], de: ["Sepiatinte"], units: [g], saltPercent: 8, synonyms: { en: ["squid ink"] }, flags: [fish], families: [shellfish] }
octopus: { en: ["octopus"], tr: ["ahtapot"], de: ["Oktopus"], units: [g], saltPercent: 0.6, synonyms: { de: ["Pulpo", "Krake"] }, flags: [fish], families: [shellfish] }
crab_meat: { en: ["crabmeat"], tr: ["yengeç eti"], de: ["Krebsfleisch"], units: [g], saltPercent: 1, synonyms: { en: ["crab meat"] }, varieties: { en: ["crab"], tr: ["yengeç"] }, flags: [fish], families: [shellfish] }
whole_crab: { en: ["whole crab", "whole crabs"], tr: ["bütün yengeç"], de: ["Taschenkrebs", "Taschenkrebse"], units: [piece, g], pieceGrams: 700, synonyms: { tr: ["pavurya"] }, varieties: { en: ["mud crab", "brown crab"] }, flags: [fish], families: [shellfish] }
lobster_tail: { en: ["lobster tail", "lobster tails"], tr: ["ıstakoz kuyruğu"], de: ["Hummerschwanz", "Hummerschwänze"], units: [piece, g], pieceGrams: 150, saltPercent: 0.7, varieties: { en: ["lobster"], tr: ["ıstakoz"], de: ["Hummer"] }, flags: [fish], families: [shellfish] }
whole_lobster: { en: ["whole lobster", "whole lobsters"], tr: ["bütün ıstakoz"], de: ["ganzer Hummer", "ganze Hummer"], units: [piece, g], pieceGrams: 600, flags: [fish], families: [shellfish] }

# Prepared meat and seafood
cold_cut: { en: ["cold cuts"], tr: ["dilimli şarküteri (domuz etli)"], de: ["Aufschnitt"], synonyms: { en: ["deli meat", "lunch meat"] }, varieties: { de: ["Teewurst", "Bierschinken"] }, flags: [meat, pork] }
meatball: { en: ["meatballs"], tr: ["köfte"], de: ["Frikadellen"], synonyms: { de: ["Buletten"] }, varieties: { en: ["burger patties", "burgers"], tr: ["hamburger köftesi"], de: ["Hackbällchen", "Burgerpatties", "Cevapcici"] }, flags: [meat], families: [egg, gluten] }
mixed_seafood: { en: ["mixed seafood"], tr: ["deniz ürünleri"], de: ["Meeresfrüchte"], synonyms: { en: ["seafood"] }, flags: [fish], families: [shellfish] }
