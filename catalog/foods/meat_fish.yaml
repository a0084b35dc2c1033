# Beef and veal
ground_beef: { en: ["ground beef"], tr: ["dana kıyma"], de: ["Rinderhackfleisch"], units: [g], flags: [meat], synonyms: { en: ["minced beef", "beef mince", "mince"], tr: ["kıyma"], de: ["Rinderhack", "Hackfleisch", "Hack"] } }
beef_chuck: { en: ["beef chuck"], tr: ["dana kürek"], de: ["Rinderschulter"], units: [g], flags: [meat], synonyms: { en: ["chuck roast", "braising steak", "beef", "meat"], tr: ["dana eti", "et"], de: ["Rindfleisch", "Rinderbug", "Fleisch"] } }
stewing_beef: { en: ["beef stew meat"], tr: ["dana kuşbaşı"], de: ["Rindergulasch"], units: [g], flags: [meat], synonyms: { en: ["stewing beef", "diced beef"], tr: ["kuşbaşı", "kuşbaşı et"], de: ["Gulaschfleisch"] } }
beef_round: { en: ["beef round roast"], tr: ["dana nuar"], de: ["Rinderbraten"], units: [g], flags: [meat], synonyms: { en: ["topside", "silverside"], de: ["Rinderkeule"] } }
beef_roulade: { en: ["thin beef round slice", "thin beef round slices"], tr: ["ince dana biftek"], de: ["Rinderroulade", "Rinderrouladen"], units: [piece, g], pieceGrams: 170, flags: [meat], synonyms: { en: ["beef roulades"], tr: ["biftek"], de: ["Rouladen"] } }
beef_rump_cap: { en: ["beef rump cap"], tr: ["dana sokum"], de: ["Tafelspitz"], units: [g], flags: [meat], synonyms: { en: ["picanha"] } }
beef_brisket: { en: ["beef brisket"], tr: ["dana döş"], de: ["Rinderbrust"], units: [g], flags: [meat], synonyms: { en: ["brisket"], de: ["Suppenfleisch"] } }
beef_shank: { en: ["beef shank"], tr: ["dana incik"], de: ["Rinderwade"], units: [g], flags: [meat], synonyms: { en: ["beef shin"], de: ["Wadschinken", "Rinderbeinscheibe"] } }
beef_cheek: { en: ["beef cheeks"], tr: ["dana yanak"], de: ["Ochsenbäckchen"], units: [g], flags: [meat], synonyms: { en: ["ox cheeks"], de: ["Rinderbäckchen"] } }
beef_short_rib: { en: ["beef short ribs"], tr: ["dana kaburga"], de: ["Querrippe vom Rind"], units: [g], flags: [meat], synonyms: { en: ["short ribs"], de: ["Querrippe"] } }
beef_tenderloin: { en: ["beef tenderloin"], tr: ["dana bonfile"], de: ["Rinderfilet"], units: [g], flags: [meat], synonyms: { en: ["beef fillet", "filet mignon"], tr: ["bonfile"], de: ["Lungenbraten"] } }
sirloin_steak: { en: ["sirloin steak", "sirloin steaks"], tr: ["dana kontrfile"], de: ["Rumpsteak", "Rumpsteaks"], units: [g, piece], pieceGrams: 250, flags: [meat], synonyms: { en: ["steak", "strip steak"], tr: ["kontrfile"], de: ["Steak", "Beiried", "Roastbeef"] } }
beef_sirloin_roast: { en: ["sirloin roast"], tr: ["bütün dana kontrfile"], de: ["Roastbeef am Stück"], units: [g], flags: [meat], synonyms: { en: ["strip loin roast"] } }
ribeye_steak: { en: ["ribeye steak", "ribeye steaks"], tr: ["dana antrikot"], de: ["Rib-Eye-Steak", "Rib-Eye-Steaks"], units: [g, piece], pieceGrams: 300, flags: [meat], synonyms: { en: ["ribeye"], tr: ["antrikot"], de: ["Entrecôte", "Rostbraten"] } }
flank_steak: { en: ["flank steak"], tr: ["dana pençeta"], de: ["Flanksteak"], units: [g], flags: [meat], synonyms: { en: ["skirt steak", "bavette"] } }
oxtail: { en: ["oxtail"], tr: ["dana kuyruğu"], de: ["Ochsenschwanz"], units: [g], flags: [meat], synonyms: { tr: ["pöç"] } }
beef_bone: { en: ["beef bones"], tr: ["ilikli dana kemiği"], de: ["Rinderknochen"], units: [g], flags: [meat], synonyms: { en: ["marrow bones"], tr: ["ilikli kemik"], de: ["Markknochen", "Suppenknochen"] } }
beef_marrow: { en: ["beef marrow"], tr: ["dana iliği"], de: ["Rindermark"], units: [g], flags: [meat] }
beef_suet: { en: ["shredded beef suet"], tr: ["rendelenmiş dana iç yağı"], de: ["geraspeltes Rindernierenfett"], units: [g], flags: [meat], synonyms: { en: ["suet"] } }
veal_cutlet: { en: ["veal cutlet", "veal cutlets"], tr: ["süt danası şnitzel eti"], de: ["Kalbsschnitzel"], units: [g, piece], pieceGrams: 150, flags: [meat], synonyms: { en: ["veal escalope", "veal scaloppine"] } }
veal_shoulder: { en: ["veal shoulder"], tr: ["süt danası kürek"], de: ["Kalbsschulter"], units: [g], flags: [meat], synonyms: { en: ["veal"], tr: ["süt danası"], de: ["Kalbfleisch"] } }
veal_loin: { en: ["veal loin"], tr: ["süt danası kontrfile"], de: ["Kalbsrücken"], units: [g], flags: [meat] }
veal_breast: { en: ["veal breast"], tr: ["süt danası döş"], de: ["Kalbsbrust"], units: [g], flags: [meat] }
ground_veal: { en: ["ground veal"], tr: ["süt danası kıyması"], de: ["Kalbshackfleisch"], units: [g], flags: [meat], synonyms: { en: ["veal mince"], de: ["Kalbshack"] } }
veal_shank: { en: ["veal shank slice", "veal shank slices"], tr: ["dilim kemikli dana incik"], de: ["Kalbsbeinscheibe", "Kalbsbeinscheiben"], units: [piece, g], pieceGrams: 300, listName: { tr: "kemikli dana incik (dilim)" }, flags: [meat], synonyms: { en: ["veal shank", "osso buco"], tr: ["osso buco"] } }
calf_liver: { en: ["calf's liver"], tr: ["dana ciğeri"], de: ["Kalbsleber"], units: [g], flags: [meat], synonyms: { en: ["liver", "beef liver"], de: ["Leber", "Rinderleber"] } }
tripe: { en: ["tripe"], tr: ["işkembe"], de: ["Kutteln"], units: [g], flags: [meat], synonyms: { tr: ["dana işkembe"] } }

# Lamb and game
ground_lamb: { en: ["ground lamb"], tr: ["kuzu kıyma"], de: ["Lammhackfleisch"], units: [g], flags: [meat], synonyms: { en: ["lamb mince", "minced lamb"], de: ["Lammhack"] } }
stewing_lamb: { en: ["lamb stew meat"], tr: ["kuzu kuşbaşı"], de: ["Lammgulasch"], units: [g], flags: [meat], synonyms: { en: ["lamb", "diced lamb"], tr: ["kuzu eti", "kuzu"], de: ["Lammfleisch", "Lamm"] } }
lamb_shoulder: { en: ["lamb shoulder"], tr: ["kuzu kol"], de: ["Lammschulter"], units: [g], flags: [meat], synonyms: { tr: ["kuzu kürek"] } }
lamb_leg: { en: ["leg of lamb"], tr: ["kuzu but"], de: ["Lammkeule"], units: [g], flags: [meat], synonyms: { en: ["lamb leg"] } }
lamb_shank: { en: ["lamb shank", "lamb shanks"], tr: ["kuzu incik"], de: ["Lammhaxe", "Lammhaxen"], units: [piece, g], pieceGrams: 380, flags: [meat], synonyms: { de: ["Lammstelze"] } }
lamb_chop: { en: ["lamb chop", "lamb chops"], tr: ["kuzu pirzola"], de: ["Lammkotelett", "Lammkoteletts"], units: [g, piece], pieceGrams: 80, flags: [meat], synonyms: { en: ["lamb cutlets"], tr: ["pirzola"] } }
lamb_rack: { en: ["rack of lamb"], tr: ["kuzu kafes"], de: ["Lammkarree"], units: [g], flags: [meat] }
lamb_loin: { en: ["lamb loin"], tr: ["kuzu sırt"], de: ["Lammlachs"], units: [g], flags: [meat], synonyms: { tr: ["küşleme"], de: ["Lammrücken", "Lammfilet"] } }
lamb_neck: { en: ["lamb neck"], tr: ["kuzu gerdan"], de: ["Lammnacken"], units: [g], flags: [meat], synonyms: { tr: ["gerdan"], de: ["Lammhals"] } }
lamb_breast: { en: ["lamb breast"], tr: ["kuzu kaburga"], de: ["Lammbrust"], units: [g], flags: [meat], synonyms: { en: ["lamb ribs"], tr: ["kuzu döş"] } }
lamb_trotter: { en: ["lamb trotter", "lamb trotters"], tr: ["kuzu paça"], de: ["Lammfuß", "Lammfüße"], units: [piece], pieceGrams: 170, flags: [meat], synonyms: { en: ["lamb feet"], tr: ["paça"] } }
lamb_liver: { en: ["lamb's liver"], tr: ["kuzu ciğeri"], de: ["Lammleber"], units: [g], flags: [meat], synonyms: { tr: ["ciğer"] } }
lamb_tail_fat: { en: ["lamb tail fat"], tr: ["kuyruk yağı"], de: ["Lammschwanzfett"], units: [g], flags: [meat] }
goat_meat: { en: ["goat meat"], tr: ["keçi eti"], de: ["Ziegenfleisch"], units: [g], flags: [meat], synonyms: { tr: ["oğlak eti"] } }
venison: { en: ["venison"], tr: ["geyik eti"], de: ["Hirschfleisch"], units: [g], flags: [meat], synonyms: { de: ["Rehfleisch", "Hirschgulasch"] } }
venison_saddle: { en: ["saddle of venison"], tr: ["karaca sırtı"], de: ["Rehrücken"], units: [g], flags: [meat] }
wild_boar_leg: { en: ["wild boar leg"], tr: ["yaban domuzu budu"], de: ["Wildschweinkeule"], units: [g], flags: [meat, pork], synonyms: { en: ["wild boar"], de: ["Wildschwein"] } }
hare_leg: { en: ["hare legs"], tr: ["yaban tavşanı budu"], de: ["Hasenkeulen"], units: [g], flags: [meat], synonyms: { en: ["hare"], de: ["Wildhase"] } }
rabbit: { en: ["rabbit"], tr: ["tavşan eti"], de: ["Kaninchen"], units: [g], flags: [meat] }

# Poultry
whole_chicken: { en: ["whole chicken", "whole chickens"], tr: ["bütün tavuk"], de: ["ganzes Hähnchen", "ganze Hähnchen"], units: [piece], pieceGrams: 1500, flags: [meat], synonyms: { en: ["chicken"], tr: ["tavuk", "piliç"], de: ["Hähnchen", "Huhn", "Hendl", "Poulet", "Suppenhuhn", "Hühnchen"] } }
cornish_hen: { en: ["Cornish hen", "Cornish hens"], tr: ["körpe piliç"], de: ["Stubenküken"], units: [piece], pieceGrams: 500, flags: [meat], synonyms: { en: ["poussin"] } }
chicken_breast: { en: ["chicken breast", "chicken breasts"], tr: ["tavuk göğsü"], de: ["Hähnchenbrustfilet", "Hähnchenbrustfilets"], units: [g, piece], pieceGrams: 200, flags: [meat], synonyms: { en: ["boneless skinless chicken breasts"], tr: ["tavuk fileto", "tavuk bonfile", "tavuk eti"], de: ["Hähnchenbrust", "Hühnerbrust", "Pouletbrust", "Hähnchenfleisch", "Hühnerfleisch"] } }
boneless_chicken_thigh: { en: ["boneless chicken thighs"], tr: ["kemiksiz tavuk but"], de: ["Hähnchenoberkeulen ohne Knochen"], units: [g], flags: [meat], synonyms: { en: ["chicken thighs", "chicken thigh fillets"], tr: ["tavuk kalça", "tavuk kuşbaşı"], de: ["Hähnchenschenkelfilet"] } }
chicken_thigh: { en: ["bone-in chicken thigh", "bone-in chicken thighs"], tr: ["kemikli tavuk üst but"], de: ["Hähnchenoberkeule", "Hähnchenoberkeulen"], units: [g, piece], pieceGrams: 150, flags: [meat], synonyms: { tr: ["tavuk sarma"], de: ["Hähnchenoberschenkel"] } }
chicken_leg: { en: ["chicken leg", "chicken legs"], tr: ["tavuk but"], de: ["Hähnchenschenkel"], units: [piece, g], pieceGrams: 270, flags: [meat], synonyms: { en: ["chicken leg quarters"], tr: ["tavuk budu"], de: ["Hähnchenkeule", "Hähnchenkeulen"] } }
chicken_drumstick: { en: ["chicken drumstick", "chicken drumsticks"], tr: ["tavuk baget"], de: ["Hähnchenunterkeule", "Hähnchenunterkeulen"], units: [piece, g], pieceGrams: 110, flags: [meat], synonyms: { en: ["drumsticks"] } }
chicken_wing: { en: ["chicken wings"], tr: ["tavuk kanadı"], de: ["Hähnchenflügel"], units: [g], flags: [meat], synonyms: { tr: ["kanat", "tavuk kanat"], de: ["Chicken Wings"] } }
ground_chicken: { en: ["ground chicken"], tr: ["tavuk kıyma"], de: ["Hähnchenhackfleisch"], units: [g], flags: [meat], synonyms: { en: ["chicken mince"], de: ["Geflügelhack"] } }
chicken_liver: { en: ["chicken livers"], tr: ["tavuk ciğeri"], de: ["Hähnchenleber"], units: [g], flags: [meat], synonyms: { de: ["Hühnerleber"] } }
cooked_chicken: { en: ["cooked chicken"], tr: ["pişmiş tavuk eti"], de: ["gegartes Hähnchenfleisch"], units: [g], flags: [meat], synonyms: { en: ["rotisserie chicken"], tr: ["haşlanmış tavuk"] } }
turkey_breast: { en: ["turkey breast"], tr: ["hindi göğsü"], de: ["Putenbrust"], units: [g], flags: [meat], synonyms: { en: ["turkey cutlets"], de: ["Putenschnitzel"] } }
ground_turkey: { en: ["ground turkey"], tr: ["hindi kıyma"], de: ["Putenhackfleisch"], units: [g], flags: [meat], synonyms: { en: ["turkey mince"], de: ["Putenhack"] } }
whole_turkey: { en: ["whole turkey", "whole turkeys"], tr: ["bütün hindi"], de: ["ganzer Truthahn", "ganze Truthähne"], units: [piece], pieceGrams: 5000, flags: [meat], synonyms: { en: ["turkey"], tr: ["hindi"], de: ["Pute", "Truthahn", "ganze Pute"] } }
duck_breast: { en: ["duck breast", "duck breasts"], tr: ["ördek göğsü"], de: ["Entenbrustfilet", "Entenbrustfilets"], units: [piece, g], pieceGrams: 300, flags: [meat], synonyms: { de: ["Entenbrust"] } }
duck_leg: { en: ["duck leg", "duck legs"], tr: ["ördek budu"], de: ["Entenkeule", "Entenkeulen"], units: [piece, g], pieceGrams: 250, flags: [meat] }
whole_duck: { en: ["whole duck", "whole ducks"], tr: ["bütün ördek"], de: ["ganze Ente", "ganze Enten"], units: [piece], pieceGrams: 2200, flags: [meat], synonyms: { en: ["duck"], tr: ["ördek"], de: ["Ente"] } }
whole_goose: { en: ["whole goose", "whole geese"], tr: ["bütün kaz"], de: ["ganze Gans", "ganze Gänse"], units: [piece], pieceGrams: 4500, flags: [meat], synonyms: { en: ["goose"], tr: ["kaz"], de: ["Gans"] } }

# Beef and poultry charcuterie
sucuk: { en: ["sucuk"], tr: ["sucuk"], de: ["Sucuk"], units: [g], saltPercent: 3, flags: [meat], synonyms: { en: ["sujuk"], de: ["türkische Knoblauchwurst"] } }
pastirma: { en: ["pastırma"], tr: ["pastırma"], de: ["Pastırma"], units: [g], saltPercent: 5.5, flags: [meat], synonyms: { en: ["basturma"] } }
beef_frankfurter: { en: ["beef frankfurter", "beef frankfurters"], tr: ["dana sosis"], de: ["Rindswürstchen"], units: [piece, g], pieceGrams: 50, saltPercent: 2, flags: [meat], synonyms: { tr: ["sosis"] } }
beef_salami: { en: ["Turkish beef salami"], tr: ["dana salam"], de: ["türkische Rindersalami"], units: [g], saltPercent: 2.2, flags: [meat], synonyms: { tr: ["salam"] } }
pastrami: { en: ["pastrami"], tr: ["pastrami"], de: ["Pastrami"], units: [g], saltPercent: 2.5, flags: [meat] }
corned_beef: { en: ["corned beef"], tr: ["konserve sığır eti"], de: ["Corned Beef"], units: [g], saltPercent: 2.2, flags: [meat] }
air_dried_beef: { en: ["Swiss air-dried beef"], tr: ["İsviçre kuru eti"], de: ["Bündnerfleisch"], units: [g], saltPercent: 4, flags: [meat] }
merguez: { en: ["merguez sausage", "merguez sausages"], tr: ["merguez sosisi"], de: ["Merguez"], units: [g, piece], pieceGrams: 60, saltPercent: 1.9, flags: [meat], synonyms: { en: ["merguez"] } }
smoked_turkey: { en: ["smoked turkey"], tr: ["hindi füme"], de: ["geräucherte Putenbrust"], units: [g], saltPercent: 2.2, flags: [meat], synonyms: { en: ["deli turkey"], de: ["Putenaufschnitt"] } }

# Pork
ground_pork: { en: ["ground pork"], tr: ["domuz kıyması"], de: ["Schweinehackfleisch"], units: [g], flags: [meat, pork], synonyms: { en: ["pork mince", "minced pork"], de: ["Schweinehack", "Mett"] } }
mixed_ground_meat: { en: ["ground beef and pork"], tr: ["dana ve domuz kıyması"], de: ["gemischtes Hackfleisch"], units: [g], flags: [meat, pork], synonyms: { en: ["mixed mince"], de: ["Faschiertes", "gemischtes Hack"] } }
pork_shoulder: { en: ["pork shoulder"], tr: ["domuz kürek"], de: ["Schweineschulter"], units: [g], flags: [meat, pork], synonyms: { en: ["pork", "pork butt"], tr: ["domuz eti"], de: ["Schweinefleisch", "Schweinebraten"] } }
pork_neck: { en: ["pork neck"], tr: ["domuz gerdanı"], de: ["Schweinenacken"], units: [g], flags: [meat, pork], synonyms: { en: ["pork collar"], de: ["Schopfbraten", "Schweinekamm"] } }
pork_belly: { en: ["pork belly"], tr: ["domuz döşü"], de: ["Schweinebauch"], units: [g], flags: [meat, pork], synonyms: { de: ["Wammerl"] } }
pork_loin: { en: ["pork loin"], tr: ["domuz kontrfile"], de: ["Schweinerücken"], units: [g], flags: [meat, pork], synonyms: { de: ["Schweinelachs"] } }
pork_tenderloin: { en: ["pork tenderloin"], tr: ["domuz bonfile"], de: ["Schweinefilet"], units: [g], flags: [meat, pork], synonyms: { en: ["pork fillet"], de: ["Schweinelende"] } }
pork_chop: { en: ["pork chop", "pork chops"], tr: ["domuz pirzolası"], de: ["Schweinekotelett", "Schweinekoteletts"], units: [piece, g], pieceGrams: 220, flags: [meat, pork], synonyms: { de: ["Kotelett"] } }
pork_cutlet: { en: ["pork cutlet", "pork cutlets"], tr: ["şnitzellik domuz eti"], de: ["Schweineschnitzel"], units: [g, piece], pieceGrams: 150, flags: [meat, pork], synonyms: { en: ["pork escalope"], de: ["Schnitzel"] } }
pork_rib: { en: ["pork ribs"], tr: ["domuz kaburgası"], de: ["Schweinerippchen"], units: [g], flags: [meat, pork], synonyms: { en: ["spare ribs", "baby back ribs"], de: ["Spareribs", "Rippchen"] } }
pork_knuckle: { en: ["pork knuckle", "pork knuckles"], tr: ["domuz incik"], de: ["Schweinshaxe", "Schweinshaxen"], units: [piece, g], pieceGrams: 1000, flags: [meat, pork], synonyms: { en: ["pork hock"], de: ["Stelze", "Haxe"] } }
pork_fatback: { en: ["fresh pork fatback"], tr: ["domuz sırt yağı"], de: ["frischer Rückenspeck"], units: [g], flags: [meat, pork], synonyms: { de: ["grüner Speck"] } }

# Cured pork and sausages
bacon: { en: ["bacon"], tr: ["domuz pastırması"], de: ["Frühstücksspeck"], units: [g], saltPercent: 2.5, flags: [meat, pork], synonyms: { en: ["streaky bacon"], tr: ["bacon", "beykın"], de: ["Bacon"] } }
slab_bacon: { en: ["smoked slab bacon"], tr: ["füme domuz döşü"], de: ["durchwachsener Speck"], units: [g], saltPercent: 3, flags: [meat, pork], synonyms: { en: ["lardons"], de: ["Speck", "Speckwürfel", "Räucherspeck", "Bauchspeck"] } }
pancetta: { en: ["pancetta"], tr: ["pancetta"], de: ["Pancetta"], units: [g], saltPercent: 3.5, flags: [meat, pork] }
guanciale: { en: ["guanciale"], tr: ["guanciale"], de: ["Guanciale"], units: [g], saltPercent: 3.5, flags: [meat, pork] }
pork_crackling: { en: ["pork cracklings"], tr: ["çıtır domuz derisi"], de: ["Schweinekrusten"], units: [g], saltPercent: 4, flags: [meat, pork], synonyms: { en: ["chicharron"] } }
ham: { en: ["cooked ham"], tr: ["jambon"], de: ["Kochschinken"], units: [g], saltPercent: 2.3, flags: [meat, pork], synonyms: { en: ["ham"], de: ["Schinken", "gekochter Schinken"] } }
ham_steak: { en: ["ham steak", "ham steaks"], tr: ["kalın dilim jambon"], de: ["Schinkensteak", "Schinkensteaks"], units: [piece, g], pieceGrams: 170, saltPercent: 2.3, flags: [meat, pork], synonyms: { en: ["gammon steak", "gammon"] } }
bone_in_ham: { en: ["cooked bone-in ham"], tr: ["kemikli pişmiş jambon"], de: ["Beinschinken am Knochen"], units: [g], saltPercent: 1.8, flags: [meat, pork] }
prosciutto: { en: ["prosciutto"], tr: ["prosciutto"], de: ["Rohschinken"], units: [g], saltPercent: 5, flags: [meat, pork], synonyms: { en: ["Parma ham", "serrano ham"], tr: ["Parma jambonu"], de: ["Parmaschinken", "Serranoschinken", "Prosciutto"] } }
smoked_ham: { en: ["smoked cured ham"], tr: ["füme jambon"], de: ["Schinkenspeck"], units: [g], saltPercent: 4.8, flags: [meat, pork], synonyms: { en: ["speck", "Black Forest ham"], de: ["Schwarzwälder Schinken", "Tiroler Speck", "Schinkenwürfel"] } }
kassler: { en: ["smoked pork loin"], tr: ["füme domuz kontrfile"], de: ["Kasseler"], units: [g], saltPercent: 2.7, flags: [meat, pork], synonyms: { en: ["Kassler"], de: ["Kassler", "Geselchtes", "Selchfleisch"] } }
ham_hock: { en: ["cured ham hock", "cured ham hocks"], tr: ["salamura domuz incik"], de: ["gepökeltes Eisbein", "gepökelte Eisbeine"], units: [piece], pieceGrams: 800, saltPercent: 2.5, flags: [meat, pork], synonyms: { en: ["ham hock"], de: ["Eisbein"] } }
salami: { en: ["salami"], tr: ["İtalyan salamı"], de: ["Salami"], units: [g], saltPercent: 4, flags: [meat, pork], synonyms: { en: ["pepperoni"] } }
chorizo: { en: ["Spanish chorizo"], tr: ["chorizo"], de: ["Chorizo"], units: [g], saltPercent: 3.5, flags: [meat, pork], synonyms: { en: ["chorizo"] } }
mexican_chorizo: { en: ["Mexican chorizo"], tr: ["taze Meksika chorizosu"], de: ["frische mexikanische Chorizo"], units: [g], saltPercent: 2, flags: [meat, pork] }
chinese_sausage: { en: ["Chinese sausage"], tr: ["Çin sosisi"], de: ["chinesische Wurst"], units: [g], saltPercent: 3, flags: [meat, pork], synonyms: { en: ["lap cheong"] } }
toulouse_sausage: { en: ["Toulouse sausage", "Toulouse sausages"], tr: ["Toulouse sosisi"], de: ["Toulouser Bratwurst", "Toulouser Bratwürste"], units: [g], saltPercent: 1.7, flags: [meat, pork] }
italian_sausage: { en: ["Italian sausage", "Italian sausages"], tr: ["İtalyan sosisi"], de: ["Salsiccia"], units: [g, piece], pieceGrams: 100, saltPercent: 2, flags: [meat, pork], synonyms: { en: ["salsiccia"] } }
bratwurst: { en: ["bratwurst", "bratwursts"], tr: ["bratwurst sosisi"], de: ["Bratwurst", "Bratwürste"], units: [piece, g], pieceGrams: 110, saltPercent: 2, flags: [meat, pork], synonyms: { en: ["sausage", "sausages", "pork sausages"], de: ["Rostbratwurst", "Wurst"] } }
nuremberg_sausage: { en: ["Nuremberg sausage", "Nuremberg sausages"], tr: ["Nürnberg sosisi"], de: ["Nürnberger Rostbratwurst", "Nürnberger Rostbratwürste"], units: [piece], pieceGrams: 22, saltPercent: 2, flags: [meat, pork] }
sausage_meat: { en: ["sausage meat"], tr: ["sosis harcı"], de: ["Bratwurstbrät"], units: [g], saltPercent: 1.9, flags: [meat, pork], synonyms: { en: ["bulk sausage"], de: ["Brät"] } }
veal_sausage_meat: { en: ["veal sausage meat"], tr: ["süt danası sosis harcı"], de: ["Kalbsbrät"], units: [g], saltPercent: 1.8, flags: [meat, pork] }
frankfurter: { en: ["frankfurter", "frankfurters"], tr: ["Viyana sosisi"], de: ["Wiener Würstchen"], units: [piece, g], pieceGrams: 60, saltPercent: 2, flags: [meat, pork], synonyms: { en: ["hot dog", "hot dogs", "wiener"], de: ["Würstchen", "Frankfurter", "Wienerli", "Saitenwürstle"] } }
smoked_sausage: { en: ["smoked sausage", "smoked sausages"], tr: ["füme sosis"], de: ["Mettende", "Mettenden"], units: [g, piece], pieceGrams: 90, saltPercent: 2.5, flags: [meat, pork], synonyms: { en: ["kielbasa", "andouille"], de: ["Mettwurst", "Räucherwurst", "Krakauer", "Kabanossi"] } }
pinkel_sausage: { en: ["Pinkel sausage", "Pinkel sausages"], tr: ["Pinkel sosisi"], de: ["Pinkelwurst", "Pinkelwürste"], units: [piece], pieceGrams: 90, saltPercent: 1.8, flags: [meat, pork], synonyms: { de: ["Pinkel"] } }
weisswurst: { en: ["Bavarian white sausage", "Bavarian white sausages"], tr: ["Bavyera beyaz sosisi"], de: ["Weißwurst", "Weißwürste"], units: [piece], pieceGrams: 70, saltPercent: 1.9, flags: [meat, pork], synonyms: { en: ["weisswurst"] } }
bologna: { en: ["ring bologna"], tr: ["Lyoner salamı"], de: ["Fleischwurst"], units: [g], saltPercent: 2.1, flags: [meat, pork], synonyms: { en: ["bologna", "mortadella"], de: ["Lyoner", "Extrawurst", "Cervelat", "Mortadella"] } }
jagdwurst: { en: ["jagdwurst"], tr: ["Jagdwurst salamı"], de: ["Jagdwurst"], units: [g], saltPercent: 2.1, flags: [meat, pork] }
leberkase: { en: ["Leberkäse"], tr: ["Leberkäse"], de: ["Leberkäse"], units: [g], saltPercent: 2.2, flags: [meat, pork], synonyms: { de: ["Fleischkäse", "Leberkäs"] } }
blood_sausage: { en: ["blood sausage"], tr: ["kan sosisi"], de: ["Blutwurst"], units: [g], saltPercent: 2, flags: [meat, pork], synonyms: { en: ["black pudding"], de: ["Blunzn", "Flönz"] } }
liverwurst: { en: ["liverwurst"], tr: ["ciğer sosisi"], de: ["Leberwurst"], units: [g], saltPercent: 1.8, flags: [meat, pork] }

# Fresh fish
salmon_fillet: { en: ["salmon fillet", "salmon fillets"], tr: ["somon fileto"], de: ["Lachsfilet", "Lachsfilets"], units: [g, piece], pieceGrams: 150, flags: [fish], synonyms: { en: ["salmon"], tr: ["somon"], de: ["Lachs"] } }
cod_fillet: { en: ["cod fillet"], tr: ["morina fileto"], de: ["Kabeljaufilet"], units: [g], flags: [fish], synonyms: { en: ["cod"], tr: ["morina"], de: ["Kabeljau", "Dorsch"] } }
white_fish_fillet: { en: ["white fish fillet"], tr: ["beyaz etli balık fileto"], de: ["weißes Fischfilet"], units: [g], flags: [fish], synonyms: { en: ["fish", "white fish", "haddock", "hake", "tilapia"], tr: ["balık"], de: ["Fisch", "Fischfilet", "Rotbarsch"] } }
pollock_fillet: { en: ["pollock fillet"], tr: ["kömür balığı fileto"], de: ["Seelachsfilet"], units: [g], flags: [fish], synonyms: { en: ["pollock", "coley"], de: ["Seelachs"] } }
whiting_fillet: { en: ["whiting fillet"], tr: ["mezgit fileto"], de: ["Wittlingsfilet"], units: [g], flags: [fish], synonyms: { en: ["whiting"], tr: ["mezgit"], de: ["Wittling"] } }
halibut_fillet: { en: ["halibut fillet"], tr: ["halibut fileto"], de: ["Heilbuttfilet"], units: [g], flags: [fish], synonyms: { en: ["halibut"], de: ["Heilbutt"] } }
plaice_fillet: { en: ["plaice fillet"], tr: ["pisi balığı fileto"], de: ["Schollenfilet"], units: [g], flags: [fish], synonyms: { en: ["plaice", "flounder"], tr: ["pisi balığı"], de: ["Scholle"] } }
sole_fillet: { en: ["sole fillet"], tr: ["dil balığı fileto"], de: ["Seezungenfilet"], units: [g], flags: [fish], synonyms: { en: ["sole"], tr: ["dil balığı"], de: ["Seezunge"] } }
pike_perch_fillet: { en: ["pike-perch fillet"], tr: ["sudak fileto"], de: ["Zanderfilet"], units: [g], flags: [fish], synonyms: { en: ["zander", "walleye"], tr: ["sudak"], de: ["Zander"] } }
pike_fillet: { en: ["pike fillet"], tr: ["turna balığı fileto"], de: ["Hechtfilet"], units: [g], flags: [fish], synonyms: { en: ["pike"], de: ["Hecht"] } }
perch_fillet: { en: ["perch fillets"], tr: ["tatlı su levreği fileto"], de: ["Eglifilets"], units: [g], flags: [fish], synonyms: { en: ["perch"], de: ["Flussbarsch", "Egli"] } }
lake_whitefish_fillet: { en: ["lake whitefish fillets"], tr: ["göl akbalığı fileto"], de: ["Felchenfilets"], units: [g], flags: [fish], synonyms: { de: ["Felchen", "Renke", "Maräne"] } }
catfish_fillet: { en: ["catfish fillet"], tr: ["yayın balığı fileto"], de: ["Welsfilet"], units: [g], flags: [fish], synonyms: { en: ["catfish"], de: ["Wels", "Waller"] } }
carp_fillet: { en: ["carp fillet"], tr: ["sazan fileto"], de: ["Karpfenfilet"], units: [g], flags: [fish] }
whole_carp: { en: ["whole carp"], tr: ["bütün sazan"], de: ["ganzer Karpfen", "ganze Karpfen"], units: [piece, g], pieceGrams: 1300, flags: [fish], synonyms: { en: ["carp"], tr: ["sazan"], de: ["Karpfen"] } }
eel: { en: ["fresh eel"], tr: ["yılan balığı"], de: ["frischer Aal"], units: [g], flags: [fish] }
sea_bass: { en: ["whole sea bass"], tr: ["levrek"], de: ["Wolfsbarsch", "Wolfsbarsche"], units: [piece, g], pieceGrams: 400, flags: [fish], synonyms: { en: ["sea bass", "branzino"], de: ["Loup de Mer"] } }
sea_bass_fillet: { en: ["sea bass fillet", "sea bass fillets"], tr: ["levrek fileto"], de: ["Wolfsbarschfilet", "Wolfsbarschfilets"], units: [g, piece], pieceGrams: 120, flags: [fish] }
sea_bream: { en: ["whole sea bream"], tr: ["çipura"], de: ["Dorade", "Doraden"], units: [piece, g], pieceGrams: 400, flags: [fish], synonyms: { en: ["sea bream", "dorade"], tr: ["çupra"], de: ["Goldbrasse"] } }
red_snapper: { en: ["whole red snapper"], tr: ["mercan balığı"], de: ["Red Snapper"], units: [piece, g], pieceGrams: 700, flags: [fish], synonyms: { en: ["snapper"], de: ["Schnapper"] } }
trout: { en: ["whole trout"], tr: ["alabalık"], de: ["Forelle", "Forellen"], units: [piece, g], pieceGrams: 320, flags: [fish], synonyms: { en: ["trout"] } }
mackerel: { en: ["mackerel"], tr: ["uskumru"], de: ["Makrele", "Makrelen"], units: [g, piece], pieceGrams: 300, flags: [fish] }
mackerel_fillet: { en: ["mackerel fillet", "mackerel fillets"], tr: ["uskumru fileto"], de: ["Makrelenfilet", "Makrelenfilets"], units: [g, piece], pieceGrams: 100, flags: [fish] }
horse_mackerel: { en: ["horse mackerel"], tr: ["istavrit"], de: ["Stöcker"], units: [g], flags: [fish], synonyms: { de: ["Bastardmakrele"] } }
fresh_herring: { en: ["whole fresh herring"], tr: ["taze ringa"], de: ["grüner Hering", "grüne Heringe"], units: [piece, g], pieceGrams: 130, flags: [fish] }
fresh_herring_fillet: { en: ["fresh herring fillet", "fresh herring fillets"], tr: ["taze ringa fileto"], de: ["frisches Heringsfilet", "frische Heringsfilets"], units: [piece, g], pieceGrams: 70, flags: [fish] }
bonito: { en: ["bonito"], tr: ["palamut"], de: ["Bonito", "Bonitos"], units: [g, piece], pieceGrams: 700, flags: [fish], synonyms: { de: ["Pelamide"] } }
bluefish: { en: ["bluefish"], tr: ["lüfer"], de: ["Blaufisch", "Blaufische"], units: [g, piece], pieceGrams: 300, flags: [fish], synonyms: { tr: ["çinekop"], de: ["Blaubarsch"] } }
fresh_anchovy: { en: ["fresh anchovies"], tr: ["hamsi"], de: ["frische Sardellen"], units: [g], flags: [fish], synonyms: { en: ["hamsi"], de: ["Hamsi"] } }
fresh_sardine: { en: ["fresh sardines"], tr: ["sardalya"], de: ["frische Sardinen"], units: [g], flags: [fish] }
red_mullet: { en: ["red mullet"], tr: ["barbun"], de: ["Rotbarben"], units: [g], flags: [fish], synonyms: { tr: ["tekir", "barbunya balığı"] } }
tuna_steak: { en: ["tuna steak", "tuna steaks"], tr: ["taze ton balığı"], de: ["Thunfischsteak", "Thunfischsteaks"], units: [g, piece], pieceGrams: 170, flags: [fish], synonyms: { en: ["fresh tuna", "ahi"], tr: ["orkinos"], de: ["frischer Thunfisch"] } }
yellowtail_fillet: { en: ["yellowtail fillet"], tr: ["sarıkuyruk fileto"], de: ["Gelbschwanzmakrelenfilet"], units: [g], flags: [fish], synonyms: { en: ["hamachi", "amberjack"], de: ["Hamachi"] } }
swordfish: { en: ["swordfish"], tr: ["kılıç balığı"], de: ["Schwertfisch"], units: [g], flags: [fish] }
monkfish: { en: ["monkfish"], tr: ["fener balığı"], de: ["Seeteufel"], units: [g], flags: [fish] }

# Smoked and cured fish
smoked_salmon: { en: ["smoked salmon"], tr: ["somon füme"], de: ["Räucherlachs"], units: [g], saltPercent: 3, flags: [fish], synonyms: { en: ["lox"], tr: ["füme somon"] } }
smoked_trout: { en: ["smoked trout"], tr: ["alabalık füme"], de: ["geräuchertes Forellenfilet"], units: [g], saltPercent: 2, flags: [fish], synonyms: { de: ["Räucherforelle"] } }
smoked_mackerel: { en: ["smoked mackerel"], tr: ["uskumru füme"], de: ["Räuchermakrele"], units: [g], saltPercent: 2, flags: [fish] }
smoked_haddock: { en: ["smoked haddock"], tr: ["mezgit füme"], de: ["geräucherter Schellfisch"], units: [g], saltPercent: 2, flags: [fish] }
matjes: { en: ["matjes herring fillet", "matjes herring fillets"], tr: ["salamura ringa fileto"], de: ["Matjesfilet", "Matjesfilets"], units: [g, piece], pieceGrams: 60, saltPercent: 4, flags: [fish], synonyms: { en: ["herring"], tr: ["ringa"], de: ["Matjes", "Hering"] } }
rollmop: { en: ["rollmop", "rollmops"], tr: ["rulo ringa turşusu"], de: ["Rollmops", "Rollmöpse"], units: [piece], pieceGrams: 60, saltPercent: 2.5, flags: [fish] }
salt_cod: { en: ["salt cod"], tr: ["tuzlanmış morina"], de: ["Klippfisch"], units: [g], saltPercent: 17, flags: [fish], synonyms: { en: ["bacalao", "bacalhau"], de: ["Bacalhau"] } }
stockfish: { en: ["stockfish"], tr: ["tuzsuz kurutulmuş morina"], de: ["Stockfisch"], units: [g], flags: [fish] }
trout_roe: { en: ["trout roe"], tr: ["alabalık havyarı"], de: ["Forellenkaviar"], units: [g], saltPercent: 3.5, flags: [fish] }
tarama_roe: { en: ["salted tarama roe"], tr: ["tuzlu tarama havyarı"], de: ["gesalzener Tarama-Rogen"], units: [g], saltPercent: 8, flags: [fish] }

# Shellfish
shrimp: { en: ["shrimp"], tr: ["karides"], de: ["Garnelen"], units: [g], flags: [fish], synonyms: { en: ["prawns", "king prawns"], de: ["Shrimps", "Crevetten", "Gambas"] } }
brown_shrimp: { en: ["cooked small shrimp"], tr: ["haşlanmış çimçim karides"], de: ["Nordseekrabben"], units: [g], saltPercent: 2, flags: [fish], synonyms: { en: ["brown shrimp", "bay shrimp"], tr: ["çimçim"], de: ["Krabben"] } }
mussel: { en: ["mussels"], tr: ["midye"], de: ["Miesmuscheln"], units: [g], saltPercent: 0.7, flags: [fish], synonyms: { de: ["Muscheln"] } }
clam: { en: ["clams"], tr: ["kum midyesi"], de: ["Venusmuscheln"], units: [g], saltPercent: 1, flags: [fish], synonyms: { tr: ["akivades"], de: ["Vongole"] } }
scallop: { en: ["scallop", "scallops"], tr: ["deniz tarağı"], de: ["Jakobsmuschel", "Jakobsmuscheln"], units: [g, piece], pieceGrams: 30, flags: [fish], synonyms: { en: ["sea scallops"] } }
oyster: { en: ["oyster", "oysters"], tr: ["istiridye"], de: ["Auster", "Austern"], units: [piece], pieceGrams: 80, saltPercent: 0.7, flags: [fish] }
squid: { en: ["squid"], tr: ["kalamar"], de: ["Tintenfischtuben"], units: [g], flags: [fish], synonyms: { en: ["calamari"], de: ["Tintenfisch", "Kalmar", "Calamari"] } }
whole_squid: { en: ["whole squid"], tr: ["bütün kalamar"], de: ["ganze Kalmare"], units: [g], flags: [fish] }
cuttlefish: { en: ["cuttlefish"], tr: ["sübye"], de: ["Sepia"], units: [g], flags: [fish] }
squid_ink: { en: ["cuttlefish ink"], tr: ["sübye mürekkebi"], de: ["Sepiatinte"], units: [g], saltPercent: 8, flags: [fish], synonyms: { en: ["squid ink"] } }
octopus: { en: ["octopus"], tr: ["ahtapot"], de: ["Oktopus"], units: [g], saltPercent: 0.6, flags: [fish], synonyms: { de: ["Pulpo", "Krake"] } }
crab_meat: { en: ["crabmeat"], tr: ["yengeç eti"], de: ["Krebsfleisch"], units: [g], saltPercent: 1, flags: [fish], synonyms: { en: ["crab", "crab meat"], tr: ["yengeç"] } }
whole_crab: { en: ["whole crab", "whole crabs"], tr: ["bütün yengeç"], de: ["Taschenkrebs", "Taschenkrebse"], units: [piece, g], pieceGrams: 700, flags: [fish], synonyms: { en: ["mud crab", "brown crab"], tr: ["pavurya"] } }
lobster_tail: { en: ["lobster tail", "lobster tails"], tr: ["ıstakoz kuyruğu"], de: ["Hummerschwanz", "Hummerschwänze"], units: [piece, g], pieceGrams: 150, saltPercent: 0.7, flags: [fish], synonyms: { en: ["lobster"], tr: ["ıstakoz"], de: ["Hummer"] } }
whole_lobster: { en: ["whole lobster", "whole lobsters"], tr: ["bütün ıstakoz"], de: ["ganzer Hummer", "ganze Hummer"], units: [piece, g], pieceGrams: 600, flags: [fish] }
