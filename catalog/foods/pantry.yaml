# Flours and starches
flour: { en: ["all-purpose flour"], tr: ["un"], de: ["Weizenmehl"], units: [g], synonyms: { en: ["flour", "plain flour", "wheat flour", "white flour"], tr: ["buğday unu", "beyaz un"], de: ["Mehl", "Weizenmehl Type 405", "Weissmehl", "glattes Mehl"] }, varieties: { en: ["self-raising flour", "self-rising flour"], de: ["griffiges Mehl"] }, families: [gluten] }
bread_flour: { en: ["bread flour"], tr: ["ekmeklik un"], de: ["Weizenmehl Type 550"], units: [g], synonyms: { en: ["strong flour", "strong white flour"] }, varieties: { de: ["Brotmehl"] }, families: [gluten] }
whole_wheat_flour: { en: ["whole wheat flour"], tr: ["tam buğday unu"], de: ["Weizenvollkornmehl"], units: [g], synonyms: { en: ["wholemeal flour"] }, varieties: { en: ["atta"], tr: ["kepekli un"], de: ["Vollkornmehl"] }, families: [gluten] }
tipo_00_flour: { en: ["tipo 00 flour"], tr: ["tip 00 un"], de: ["Weizenmehl Tipo 00"], units: [g], synonyms: { en: ["00 flour", "pizza flour"], tr: ["pizza unu"], de: ["Pizzamehl"] }, families: [gluten] }
rye_flour: { en: ["rye flour"], tr: ["çavdar unu"], de: ["Roggenmehl"], units: [g], families: [gluten] }
spelt_flour: { en: ["spelt flour"], tr: ["dinkel unu"], de: ["Dinkelmehl"], units: [g], families: [gluten] }
whole_spelt_flour: { en: ["whole spelt flour"], tr: ["tam dinkel unu"], de: ["Dinkelvollkornmehl"], units: [g], synonyms: { en: ["wholemeal spelt flour"] }, families: [gluten] }
buckwheat_flour: { en: ["buckwheat flour"], tr: ["karabuğday unu"], de: ["Buchweizenmehl"], units: [g] }
chickpea_flour: { en: ["chickpea flour"], tr: ["nohut unu"], de: ["Kichererbsenmehl"], units: [g], synonyms: { en: ["gram flour", "besan"] } }
roasted_soybean_flour: { en: ["roasted soybean flour"], tr: ["kavrulmuş soya unu"], de: ["geröstetes Sojamehl"], units: [g], synonyms: { en: ["kinako"], de: ["Kinako"] } }
coarse_cassava_flour: { en: ["coarse cassava flour"], tr: ["iri manyok unu"], de: ["grobes Maniokmehl"], units: [g], synonyms: { en: ["farinha de mandioca"] } }
rice_flour: { en: ["rice flour"], tr: ["pirinç unu"], de: ["Reismehl"], units: [g] }
glutinous_rice_flour: { en: ["glutinous rice flour"], tr: ["yapışkan pirinç unu"], de: ["Klebreismehl"], units: [g], synonyms: { en: ["sweet rice flour", "mochiko"] } }
cornmeal: { en: ["cornmeal"], tr: ["mısır unu"], de: ["Maismehl"], units: [g], synonyms: { en: ["maize flour"] } }
masa_harina: { en: ["masa harina"], tr: ["masa harina"], de: ["Masa Harina"], units: [g] }
arepa_flour: { en: ["precooked cornmeal"], tr: ["ön pişirilmiş mısır unu"], de: ["vorgekochtes Maismehl"], units: [g], synonyms: { en: ["masarepa", "arepa flour"] } }
semolina: { en: ["semolina"], tr: ["irmik"], de: ["Hartweizengrieß"], units: [g], synonyms: { en: ["sooji", "rava"] }, varieties: { de: ["Grieß", "Weizengrieß", "Weichweizengrieß"] }, families: [gluten] }
semolina_flour: { en: ["semolina flour"], tr: ["irmik unu"], de: ["Hartweizenmehl"], units: [g], synonyms: { en: ["durum flour"], de: ["Semola"] }, families: [gluten] }
cornstarch: { en: ["cornstarch"], tr: ["mısır nişastası"], de: ["Speisestärke"], units: [g, tsp], synonyms: { en: ["cornflour", "corn starch"], de: ["Maisstärke", "Stärke", "Stärkepulver", "Stärkemehl", "Maizena"] }, varieties: { tr: ["nişasta"] } }
wheat_starch: { en: ["wheat starch"], tr: ["buğday nişastası"], de: ["Weizenstärke"], units: [g], families: [gluten] }
potato_starch: { en: ["potato starch"], tr: ["patates nişastası"], de: ["Kartoffelstärke"], units: [g], synonyms: { de: ["Kartoffelmehl"] } }
tapioca_starch: { en: ["tapioca starch"], tr: ["tapyoka nişastası"], de: ["Tapiokastärke"], units: [g], synonyms: { en: ["tapioca flour"] } }
tapioca_pearl: { en: ["tapioca pearls"], tr: ["tapyoka incisi"], de: ["Tapiokaperlen"], units: [g], varieties: { en: ["sago"], de: ["Sago"] } }

# Sugars and syrups
sugar: { en: ["sugar"], tr: ["toz şeker"], de: ["Zucker"], units: [g, tsp], synonyms: { en: ["granulated sugar", "white sugar"], tr: ["şeker"], de: ["Kristallzucker"] }, varieties: { en: ["caster sugar", "sugar cubes"], tr: ["küp şeker", "kesme şeker"], de: ["Würfelzucker", "Gelierzucker"] } }
brown_sugar: { en: ["brown sugar"], tr: ["esmer şeker"], de: ["brauner Zucker"], units: [g, tsp], varieties: { en: ["light brown sugar", "dark brown sugar", "demerara sugar"], de: ["Rohrzucker"] } }
powdered_sugar: { en: ["powdered sugar"], tr: ["pudra şekeri"], de: ["Puderzucker"], units: [g], synonyms: { en: ["icing sugar", "confectioners' sugar"], de: ["Staubzucker"] } }
vanilla_sugar: { en: ["vanilla sugar"], tr: ["şekerli vanilin"], de: ["Vanillezucker"], units: [g], synonyms: { tr: ["vanilya", "vanilin", "vanilyalı şeker"] }, varieties: { de: ["Vanillinzucker"] } }
palm_sugar: { en: ["palm sugar"], tr: ["palmiye şekeri"], de: ["Palmzucker"], units: [g] }
jaggery: { en: ["jaggery"], tr: ["Hint kamış şekeri"], de: ["Jaggery"], units: [g] }
pearl_sugar: { en: ["pearl sugar"], tr: ["inci şeker"], de: ["Hagelzucker"], units: [g] }
honey: { en: ["honey"], tr: ["bal"], de: ["Honig"], units: [tbsp, g, tsp], synonyms: { tr: ["süzme bal"] } }
maple_syrup: { en: ["maple syrup"], tr: ["akçaağaç şurubu"], de: ["Ahornsirup"], units: [tbsp, ml, tsp] }
golden_syrup: { en: ["golden syrup"], tr: ["altın şurup"], de: ["heller Zuckersirup"], units: [g] }
corn_syrup: { en: ["corn syrup"], tr: ["glikoz şurubu"], de: ["Glukosesirup"], units: [g], varieties: { en: ["glucose syrup"], tr: ["mısır şurubu"], de: ["Maissirup"] } }
molasses: { en: ["molasses"], tr: ["şeker kamışı melası"], de: ["Melasse"], units: [g, tbsp], synonyms: { tr: ["melas"] }, varieties: { en: ["black treacle"] } }
sugar_beet_syrup: { en: ["sugar beet syrup"], tr: ["şeker pancarı pekmezi"], de: ["Zuckerrübensirup"], units: [g, tbsp], synonyms: { de: ["Rübenkraut"] } }
barley_malt_syrup: { en: ["barley malt syrup"], tr: ["arpa maltı şurubu"], de: ["Gerstenmalzsirup"], units: [g], synonyms: { en: ["malt extract"], tr: ["malt özü"], de: ["Malzextrakt"] }, families: [gluten] }
grape_molasses: { en: ["grape molasses"], tr: ["üzüm pekmezi"], de: ["Traubensirup"], units: [tbsp, g], synonyms: { en: ["pekmez"], tr: ["pekmez"], de: ["Pekmez"] } }
pomegranate_molasses: { en: ["pomegranate molasses"], tr: ["nar ekşisi"], de: ["Granatapfelsirup"], units: [tbsp, tsp], synonyms: { de: ["Granatapfelmelasse"] } }
woodruff_syrup: { en: ["woodruff syrup"], tr: ["kokulu yoğurt otu şurubu"], de: ["Waldmeistersirup"], units: [ml] }

# Baking
baking_powder: { en: ["baking powder"], tr: ["kabartma tozu"], de: ["Backpulver"], units: [tsp], saltPercent: 25, synonyms: { tr: ["hamur kabartma tozu"] } }
baking_soda: { en: ["baking soda"], tr: ["karbonat"], de: ["Natron"], units: [tsp, g], saltPercent: 68, synonyms: { en: ["bicarbonate of soda"], de: ["Speisenatron"] } }
instant_yeast: { en: ["instant yeast"], tr: ["instant maya"], de: ["Trockenhefe"], units: [g, tsp], synonyms: { en: ["dry yeast"], tr: ["toz maya"], de: ["Trockengerm"] }, varieties: { en: ["yeast", "active dry yeast"], tr: ["maya", "kuru maya"] } }
sourdough_starter: { en: ["sourdough starter"], tr: ["ekşi maya"], de: ["Sauerteig"], units: [g], synonyms: { de: ["Anstellgut"] }, families: [gluten] }
zurek_starter: { en: ["sour rye starter for żurek"], tr: ["żurek mayası"], de: ["Żurek-Ansatz"], units: [ml], synonyms: { en: ["zakwas"] }, families: [gluten] }
cream_of_tartar: { en: ["cream of tartar"], tr: ["krem tartar"], de: ["Weinstein"], units: [tsp] }
citric_acid: { en: ["citric acid"], tr: ["limon tuzu"], de: ["Zitronensäure"], units: [tsp] }
gelatin: { en: ["powdered gelatin"], tr: ["toz jelatin"], de: ["gemahlene Gelatine"], units: [g], synonyms: { en: ["gelatin", "gelatine"], tr: ["jelatin"] }, varieties: { de: ["Gelatine"] }, flags: [meat, pork] }
gelatin_sheet: { en: ["gelatin sheet", "gelatin sheets"], tr: ["yaprak jelatin"], de: ["Blatt Gelatine"], units: [piece], pieceGrams: 1.7, listName: { de: "Blattgelatine" }, synonyms: { en: ["leaf gelatine"], de: ["Blattgelatine"] }, flags: [meat, pork] }
agar: { en: ["agar powder"], tr: ["agar agar"], de: ["Agar-Agar"], units: [tsp], synonyms: { en: ["agar agar"] } }
vanilla_extract: { en: ["vanilla extract"], tr: ["vanilya özütü"], de: ["Vanilleextrakt"], units: [tsp], synonyms: { tr: ["vanilya özü"] }, varieties: { en: ["vanilla"] }, families: [alcohol] }
vanilla_bean: { en: ["vanilla bean", "vanilla beans"], tr: ["vanilya çubuğu"], de: ["Vanilleschote", "Vanilleschoten"], units: [piece], pieceGrams: 3, synonyms: { en: ["vanilla pod"] } }
almond_extract: { en: ["almond extract"], tr: ["badem aroması"], de: ["Mandelextrakt"], units: [tsp], varieties: { de: ["Bittermandelaroma"] }, families: [nuts, alcohol] }
rose_water: { en: ["rose water"], tr: ["gül suyu"], de: ["Rosenwasser"], units: [tbsp, tsp] }
orange_blossom_water: { en: ["orange blossom water"], tr: ["portakal çiçeği suyu"], de: ["Orangenblütenwasser"], units: [tbsp, tsp] }
food_coloring: { en: ["food coloring"], tr: ["gıda boyası"], de: ["Lebensmittelfarbe"], units: [tsp], synonyms: { en: ["food colouring"] } }
custard_powder: { en: ["custard powder"], tr: ["şekersiz vanilyalı puding tozu"], de: ["Vanillepuddingpulver"], units: [g], synonyms: { en: ["vanilla pudding powder"] }, varieties: { de: ["Puddingpulver"] } }
cream_stabilizer: { en: ["whipped cream stabilizer"], tr: ["krema sertleştirici"], de: ["Sahnesteif"], units: [g] }
milk_powder: { en: ["milk powder"], tr: ["süt tozu"], de: ["Milchpulver"], units: [g], saltPercent: 1, families: [dairy] }
condensed_milk: { en: ["sweetened condensed milk"], tr: ["şekerli yoğunlaştırılmış süt"], de: ["gezuckerte Kondensmilch"], units: [g], synonyms: { en: ["condensed milk"] }, families: [dairy] }
evaporated_milk: { en: ["evaporated milk"], tr: ["şekersiz yoğunlaştırılmış süt"], de: ["Kondensmilch"], units: [ml], families: [dairy] }
dulce_de_leche: { en: ["dulce de leche"], tr: ["süt reçeli"], de: ["Dulce de Leche"], units: [g], families: [dairy] }
marzipan: { en: ["almond paste"], tr: ["badem ezmesi"], de: ["Marzipanrohmasse"], units: [g], varieties: { en: ["marzipan"], tr: ["marzipan"], de: ["Marzipan"] }, families: [nuts] }
sprinkle: { en: ["sprinkles"], tr: ["pasta süsü"], de: ["Zuckerstreusel"], units: [g] }
chocolate_sprinkle: { en: ["chocolate sprinkles"], tr: ["granül çikolata"], de: ["Schokostreusel"], units: [g], families: [dairy] }
candied_cherry: { en: ["candied cherry", "candied cherries"], tr: ["kiraz şekerlemesi"], de: ["Belegkirsche", "Belegkirschen"], units: [piece, g], pieceGrams: 4, synonyms: { en: ["glacé cherries"] } }
maraschino_cherry: { en: ["maraschino cherry", "maraschino cherries"], tr: ["kokteyl kirazı"], de: ["Cocktailkirsche", "Cocktailkirschen"], units: [piece], pieceGrams: 5 }
marshmallow: { en: ["marshmallows"], tr: ["marshmallow"], de: ["Marshmallows"], units: [g], flags: [meat, pork] }
mini_mochi: { en: ["mini mochi"], tr: ["mini moçi"], de: ["Mini-Mochi"], units: [g] }
torrone: { en: ["hard almond nougat"], tr: ["sert bademli nuga"], de: ["harter Torrone"], units: [g], synonyms: { en: ["torrone"] }, families: [nuts, egg, gluten] }
baking_wafer: { en: ["baking wafer", "baking wafers"], tr: ["yenilebilir gofret kâğıdı"], de: ["Backoblate", "Backoblaten"], units: [piece], pieceGrams: 0.5, synonyms: { de: ["Oblaten"] }, families: [gluten] }
gullac_sheet: { en: ["güllaç sheet", "güllaç sheets"], tr: ["güllaç yaprağı"], de: ["Güllaç-Blatt", "Güllaç-Blätter"], units: [piece], pieceGrams: 30, families: [gluten] }
ekmek_kadayif_rusk: { en: ["dried ekmek kadayıf rusk"], tr: ["kuru ekmek kadayıfı"], de: ["getrockneter Ekmek-Kadayıf-Boden"], units: [g], families: [gluten] }

# Chocolate
cocoa_powder: { en: ["cocoa powder"], tr: ["kakao"], de: ["Kakaopulver"], units: [g], synonyms: { en: ["cocoa", "unsweetened cocoa powder"], tr: ["toz kakao"], de: ["Backkakao"] }, varieties: { de: ["Kakao"] } }
dark_chocolate: { en: ["dark chocolate"], tr: ["bitter çikolata"], de: ["Zartbitterschokolade"], units: [g], varieties: { en: ["chocolate", "bittersweet chocolate", "semisweet chocolate"], tr: ["çikolata", "kuvertür"], de: ["Schokolade", "Kuvertüre", "Zartbitterkuvertüre"] }, families: [dairy] }
milk_chocolate: { en: ["milk chocolate"], tr: ["sütlü çikolata"], de: ["Vollmilchschokolade"], units: [g], families: [dairy] }
white_chocolate: { en: ["white chocolate"], tr: ["beyaz çikolata"], de: ["weiße Schokolade"], units: [g], families: [dairy] }
chocolate_chip: { en: ["chocolate chips"], tr: ["damla çikolata"], de: ["Schokotropfen"], units: [g], families: [dairy] }
chocolate_hazelnut_spread: { en: ["chocolate hazelnut spread"], tr: ["kakaolu fındık kreması"], de: ["Nuss-Nougat-Creme"], units: [g], varieties: { en: ["Nutella"], tr: ["Nutella"], de: ["Nutella"] }, families: [nuts, dairy] }

# Cookies, crumbs and snacks
butter_cookie: { en: ["butter cookies"], tr: ["pötibör bisküvi"], de: ["Butterkekse"], units: [g], saltPercent: 1, synonyms: { tr: ["petibör"] }, varieties: { en: ["cookies", "biscuits", "tea biscuits"], tr: ["bisküvi"], de: ["Kekse"] }, families: [dairy, egg, gluten] }
vanilla_wafer: { en: ["vanilla wafer cookies"], tr: ["vanilyalı bisküvi"], de: ["Vanillekekse"], units: [g], saltPercent: 0.8, families: [dairy, egg, gluten] }
graham_cracker: { en: ["graham crackers"], tr: ["tam buğdaylı bisküvi"], de: ["Vollkornkekse"], units: [g], saltPercent: 1.2, synonyms: { tr: ["burçak bisküvi"] }, varieties: { en: ["digestive biscuits"] }, families: [dairy, gluten] }
chocolate_sandwich_cookie: { en: ["chocolate sandwich cookies"], tr: ["kremalı kakaolu bisküvi"], de: ["Kakao-Doppelkekse"], units: [g], saltPercent: 0.8, varieties: { en: ["Oreos"] }, families: [dairy, gluten] }
ladyfinger: { en: ["ladyfingers"], tr: ["kedidili"], de: ["Löffelbiskuits"], units: [g], synonyms: { en: ["savoiardi", "sponge fingers"], tr: ["kedi dili"], de: ["Biskotten"] }, families: [egg, gluten] }
amaretti: { en: ["amaretti"], tr: ["acıbadem kurabiyesi"], de: ["Amarettini"], units: [g], families: [nuts, egg] }
gingerbread: { en: ["gingerbread"], tr: ["zencefilli çörek"], de: ["Soßenlebkuchen"], units: [g], synonyms: { de: ["Soßenkuchen"] }, varieties: { de: ["Lebkuchen"] }, families: [nuts, egg, gluten] }
cracker: { en: ["crackers"], tr: ["tuzlu kraker"], de: ["Cracker"], units: [g], saltPercent: 2, varieties: { en: ["saltines"], tr: ["kraker"] }, families: [gluten] }
breadcrumb: { en: ["breadcrumbs"], tr: ["galeta unu"], de: ["Semmelbrösel"], units: [g], saltPercent: 1.3, synonyms: { en: ["bread crumbs", "dried breadcrumbs"], de: ["Paniermehl", "Brösel"] }, families: [gluten] }
panko: { en: ["panko"], tr: ["panko"], de: ["Panko"], units: [g], saltPercent: 1, synonyms: { en: ["panko breadcrumbs"] }, families: [gluten] }
matzo_meal: { en: ["matzo meal"], tr: ["matsa unu"], de: ["Matzemehl"], units: [g], families: [gluten] }
tortilla_chip: { en: ["tortilla chips"], tr: ["mısır cipsi"], de: ["Tortillachips"], units: [g], saltPercent: 1.1, synonyms: { en: ["nachos"], de: ["Nachos"] } }
potato_chip: { en: ["potato chips"], tr: ["patates cipsi"], de: ["Kartoffelchips"], units: [g], saltPercent: 1.4, synonyms: { en: ["crisps"] }, varieties: { en: ["chips"], tr: ["cips"], de: ["Chips"] } }
fried_onion: { en: ["crispy fried onions"], tr: ["çıtır soğan"], de: ["Röstzwiebeln"], units: [g], saltPercent: 1.2, varieties: { en: ["fried shallots"] }, families: [gluten] }
sev: { en: ["fine sev"], tr: ["sev (çıtır nohut şehriyesi)"], de: ["feine Sev-Knuspernudeln"], units: [g], saltPercent: 2 }
papdi: { en: ["papdi crackers"], tr: ["papdi krakeri"], de: ["Papdi-Cracker"], units: [g], saltPercent: 1.5, families: [gluten] }
boondi: { en: ["plain boondi"], tr: ["boondi (nohut unu çıtırı)"], de: ["Boondi"], units: [g], saltPercent: 1.5 }
puffed_rice: { en: ["unsweetened puffed rice"], tr: ["şekersiz pirinç patlağı"], de: ["ungesüßter Puffreis"], units: [g], synonyms: { en: ["murmura"] } }
cornflake: { en: ["cornflakes"], tr: ["mısır gevreği"], de: ["Cornflakes"], units: [g], saltPercent: 1.1, varieties: { en: ["cereal"] }, families: [gluten] }
muesli: { en: ["muesli"], tr: ["müsli"], de: ["Müsli"], units: [g], varieties: { en: ["granola"], tr: ["granola"] }, families: [nuts, gluten] }

# Pasta
spaghetti: { en: ["spaghetti"], tr: ["spagetti"], de: ["Spaghetti"], units: [g], synonyms: { tr: ["çubuk makarna"] }, varieties: { en: ["pasta"], tr: ["makarna"], de: ["Nudeln", "Pasta"] }, families: [gluten] }
linguine: { en: ["linguine"], tr: ["linguine"], de: ["Linguine"], units: [g], synonyms: { tr: ["yassı spagetti"] }, families: [gluten] }
bucatini: { en: ["bucatini"], tr: ["bucatini"], de: ["Bucatini"], units: [g], varieties: { tr: ["fırın makarna"] }, families: [gluten] }
bigoli: { en: ["bigoli"], tr: ["bigoli makarna"], de: ["Bigoli"], units: [g], families: [egg, gluten] }
tagliatelle: { en: ["tagliatelle"], tr: ["tagliatelle"], de: ["Tagliatelle"], units: [g], synonyms: { de: ["Bandnudeln"] }, families: [egg, gluten] }
tagliolini: { en: ["tagliolini"], tr: ["tagliolini"], de: ["Tagliolini"], units: [g], families: [egg, gluten] }
fettuccine: { en: ["fettuccine"], tr: ["fettuccine"], de: ["Fettuccine"], units: [g], families: [egg, gluten] }
pappardelle: { en: ["pappardelle"], tr: ["pappardelle"], de: ["Pappardelle"], units: [g], families: [egg, gluten] }
penne: { en: ["penne"], tr: ["kalem makarna"], de: ["Penne"], units: [g], synonyms: { tr: ["penne"] }, varieties: { en: ["ziti"] }, families: [gluten] }
rigatoni: { en: ["rigatoni"], tr: ["rigatoni"], de: ["Rigatoni"], units: [g], families: [gluten] }
fusilli: { en: ["fusilli"], tr: ["burgu makarna"], de: ["Fusilli"], units: [g], synonyms: { en: ["rotini"], de: ["Spiralnudeln"] }, families: [gluten] }
busiate: { en: ["busiate"], tr: ["busiate makarna"], de: ["Busiate"], units: [g], families: [gluten] }
farfalle: { en: ["farfalle"], tr: ["fiyonk makarna"], de: ["Farfalle"], units: [g], synonyms: { en: ["bow tie pasta"], tr: ["kelebek makarna"] }, families: [gluten] }
macaroni: { en: ["elbow macaroni"], tr: ["dirsek makarna"], de: ["Hörnchennudeln"], units: [g], synonyms: { en: ["macaroni"], de: ["Hörnli"] }, varieties: { de: ["Makkaroni"] }, families: [gluten] }
orecchiette: { en: ["orecchiette"], tr: ["orecchiette"], de: ["Orecchiette"], units: [g], families: [gluten] }
pasta_shell: { en: ["pasta shells"], tr: ["deniz kabuğu makarna"], de: ["Muschelnudeln"], units: [g], synonyms: { en: ["conchiglie"] }, families: [gluten] }
ditalini: { en: ["ditalini"], tr: ["boncuk makarna"], de: ["Ditalini"], units: [g], families: [gluten] }
anelletti: { en: ["anelletti"], tr: ["halka makarna"], de: ["Anelletti"], units: [g], families: [gluten] }
fleckerl: { en: ["small pasta squares"], tr: ["kare makarna"], de: ["Fleckerl"], units: [g], synonyms: { en: ["fleckerl"] }, families: [egg, gluten] }
lasagna_sheet: { en: ["lasagna sheets"], tr: ["lazanya yaprağı"], de: ["Lasagneplatten"], units: [g], synonyms: { en: ["lasagna noodles", "lasagne sheets"], tr: ["lazanya"], de: ["Lasagneblätter"] }, families: [egg, gluten] }
cannelloni: { en: ["cannelloni"], tr: ["cannelloni"], de: ["Cannelloni"], units: [g], varieties: { en: ["manicotti"] }, families: [egg, gluten] }
orzo: { en: ["orzo"], tr: ["arpa şehriye"], de: ["Kritharaki"], units: [g], synonyms: { en: ["risoni"], de: ["Orzo", "Risoni"] }, varieties: { tr: ["şehriye"] }, families: [gluten] }
vermicelli: { en: ["vermicelli"], tr: ["tel şehriye"], de: ["Fadennudeln"], units: [g], synonyms: { en: ["fideo"] }, varieties: { de: ["Suppennudeln"] }, families: [gluten] }
egg_noodle: { en: ["egg noodles"], tr: ["erişte"], de: ["Eiernudeln"], units: [g], families: [egg, gluten] }
spaetzle: { en: ["dried spaetzle"], tr: ["kuru spätzle"], de: ["getrocknete Spätzle"], units: [g], varieties: { en: ["spaetzle"], de: ["Spätzle"] }, families: [egg, gluten] }
tortellini: { en: ["cheese tortellini"], tr: ["peynirli tortellini"], de: ["Käsetortellini"], units: [g], saltPercent: 1.1, varieties: { en: ["tortellini", "ravioli"], tr: ["tortellini"], de: ["Tortellini", "Ravioli"] }, families: [dairy, egg, gluten] }
gnocchi: { en: ["potato gnocchi"], tr: ["gnocchi"], de: ["Gnocchi"], units: [g], saltPercent: 1, synonyms: { en: ["gnocchi"], tr: ["niyokki"] }, families: [egg, gluten] }

# Noodles
rice_noodle: { en: ["flat rice noodles"], tr: ["pirinç eriştesi"], de: ["Reisbandnudeln"], units: [g], varieties: { en: ["rice noodles"], de: ["Reisnudeln"] } }
fresh_rice_noodle: { en: ["fresh wide rice noodles"], tr: ["taze geniş pirinç eriştesi"], de: ["frische breite Reisnudeln"], units: [g], synonyms: { en: ["ho fun"] } }
rice_vermicelli: { en: ["rice vermicelli"], tr: ["ince pirinç eriştesi"], de: ["Reisfadennudeln"], units: [g] }
glass_noodle: { en: ["glass noodles"], tr: ["cam erişte"], de: ["Glasnudeln"], units: [g], synonyms: { en: ["cellophane noodles"] } }
sweet_potato_noodle: { en: ["sweet potato noodles"], tr: ["tatlı patates eriştesi"], de: ["Süßkartoffelnudeln"], units: [g], synonyms: { en: ["dangmyeon"] } }
chinese_egg_noodle: { en: ["Chinese egg noodles"], tr: ["yumurtalı noodle"], de: ["Mie-Nudeln"], units: [g], saltPercent: 0.8, synonyms: { tr: ["Çin eriştesi"] }, varieties: { en: ["noodles", "lo mein noodles"], tr: ["noodle"] }, families: [egg, gluten] }
chinese_wheat_noodle: { en: ["Chinese wheat noodles"], tr: ["Çin buğday eriştesi"], de: ["chinesische Weizennudeln"], units: [g], families: [gluten] }
fresh_wheat_noodle: { en: ["fresh thin wheat noodles"], tr: ["taze ince buğday eriştesi"], de: ["frische dünne Weizennudeln"], units: [g], families: [gluten] }
ramen_noodle: { en: ["ramen noodles"], tr: ["ramen eriştesi"], de: ["Ramen-Nudeln"], units: [g], saltPercent: 1, varieties: { en: ["instant noodles", "ramen"], tr: ["hazır noodle"], de: ["Instantnudeln"] }, families: [egg, gluten] }
udon_noodle: { en: ["udon noodles"], tr: ["udon eriştesi"], de: ["Udon-Nudeln"], units: [g], saltPercent: 0.6, families: [gluten] }
soba_noodle: { en: ["soba noodles"], tr: ["soba eriştesi"], de: ["Soba-Nudeln"], units: [g], saltPercent: 1.5, families: [gluten] }
somen_noodle: { en: ["somen noodles"], tr: ["somen eriştesi"], de: ["Somen-Nudeln"], units: [g], saltPercent: 1.5, synonyms: { en: ["somyeon"] }, families: [gluten] }
naengmyeon_noodle: { en: ["dried naengmyeon noodles"], tr: ["naengmyeon eriştesi"], de: ["Naengmyeon-Nudeln"], units: [g], families: [gluten] }
shirataki_noodle: { en: ["shirataki noodles"], tr: ["shirataki eriştesi"], de: ["Shirataki-Nudeln"], units: [g] }
reshteh_noodle: { en: ["reshteh noodles"], tr: ["İran eriştesi"], de: ["Reschteh-Nudeln"], units: [g], synonyms: { en: ["Persian noodles"], tr: ["reşte"] }, families: [gluten] }
korean_rice_cake: { en: ["Korean rice cakes"], tr: ["Kore pirinç keki"], de: ["koreanische Reiskuchen"], units: [g], saltPercent: 0.6, synonyms: { en: ["tteok"] } }
rice_paper: { en: ["rice paper sheet", "rice paper sheets"], tr: ["pirinç yufkası"], de: ["Blatt Reispapier"], units: [piece], pieceGrams: 9, listName: { de: "Reispapier" }, synonyms: { en: ["rice paper"], tr: ["pirinç kâğıdı"], de: ["Reispapier"] } }

# Dried leaves for wrapping
corn_husk: { en: ["dried corn husk", "dried corn husks"], tr: ["kuru mısır yaprağı"], de: ["getrocknetes Maisblatt", "getrocknete Maisblätter"], units: [piece], pieceGrams: 3 }
lotus_leaf: { en: ["dried lotus leaf", "dried lotus leaves"], tr: ["kuru lotus yaprağı"], de: ["getrocknetes Lotusblatt", "getrocknete Lotusblätter"], units: [piece], pieceGrams: 20 }

# Rice and grains
long_grain_rice: { en: ["long-grain rice"], tr: ["uzun taneli pirinç"], de: ["Langkornreis"], units: [g], varieties: { en: ["rice", "white rice"], de: ["Reis"] } }
baldo_rice: { en: ["baldo rice"], tr: ["baldo pirinç"], de: ["Baldo-Reis"], units: [g], synonyms: { tr: ["pirinç", "pilavlık pirinç"] }, varieties: { en: ["medium-grain rice"], tr: ["Osmancık pirinç"] } }
basmati_rice: { en: ["basmati rice"], tr: ["basmati pirinci"], de: ["Basmatireis"], units: [g] }
jasmine_rice: { en: ["jasmine rice"], tr: ["yasemin pirinci"], de: ["Jasminreis"], units: [g], synonyms: { de: ["Duftreis"] } }
arborio_rice: { en: ["arborio rice"], tr: ["arborio pirinci"], de: ["Risottoreis"], units: [g], synonyms: { en: ["risotto rice"], tr: ["risotto pirinci"], de: ["Arborio-Reis"] }, varieties: { en: ["carnaroli rice"] } }
paella_rice: { en: ["paella rice"], tr: ["paella pirinci"], de: ["Paellareis"], units: [g], varieties: { en: ["bomba rice"] } }
sushi_rice: { en: ["sushi rice"], tr: ["suşi pirinci"], de: ["Sushireis"], units: [g] }
short_grain_rice: { en: ["short-grain rice"], tr: ["yuvarlak taneli pirinç"], de: ["Rundkornreis"], units: [g], synonyms: { en: ["pudding rice"], de: ["Milchreis"] }, varieties: { tr: ["kırık pirinç", "dolmalık pirinç"] } }
glutinous_rice: { en: ["glutinous rice"], tr: ["yapışkan pirinç"], de: ["Klebreis"], units: [g], synonyms: { en: ["sticky rice"] } }
brown_rice: { en: ["brown rice"], tr: ["esmer pirinç"], de: ["Naturreis"], units: [g], synonyms: { tr: ["kepekli pirinç"], de: ["Vollkornreis"] } }
wild_rice: { en: ["wild rice"], tr: ["yabani pirinç"], de: ["Wildreis"], units: [g] }
flattened_rice: { en: ["thick flattened rice"], tr: ["kalın pirinç ezmesi"], de: ["dicke Reisflocken"], units: [g], synonyms: { en: ["poha", "flattened rice"], de: ["Reisflocken"] } }
cooked_rice: { en: ["cooked long-grain rice"], tr: ["pişmiş uzun taneli pirinç"], de: ["gekochter Langkornreis"], units: [g], synonyms: { en: ["cooked rice", "leftover rice"], tr: ["pişmiş pirinç"], de: ["gekochter Reis"] } }
cooked_short_grain_rice: { en: ["cooked short-grain rice"], tr: ["pişmiş kısa taneli pirinç"], de: ["gekochter Rundkornreis"], units: [g] }
coarse_bulgur: { en: ["coarse bulgur"], tr: ["pilavlık bulgur"], de: ["grober Bulgur"], units: [g], varieties: { en: ["bulgur"], tr: ["bulgur"], de: ["Bulgur"] }, families: [gluten] }
fine_bulgur: { en: ["fine bulgur"], tr: ["köftelik bulgur"], de: ["feiner Bulgur"], units: [g], synonyms: { tr: ["ince bulgur"] }, families: [gluten] }
einkorn_bulgur: { en: ["einkorn bulgur"], tr: ["siyez bulguru"], de: ["Einkornbulgur"], units: [g], families: [gluten] }
couscous: { en: ["couscous"], tr: ["ince kuskus"], de: ["Couscous"], units: [g], families: [gluten] }
pearl_couscous: { en: ["pearl couscous"], tr: ["kuskus"], de: ["Perlcouscous"], units: [g], synonyms: { en: ["Israeli couscous"] }, varieties: { en: ["fregola"] }, families: [gluten] }
wheat_berry: { en: ["hulled wheat berries"], tr: ["aşurelik buğday"], de: ["geschälter Weizen"], units: [g], synonyms: { en: ["wheat berries"], tr: ["yarma", "dövme"], de: ["Weizenkörner"] }, varieties: { tr: ["buğday"] }, families: [gluten] }
cracked_wheat: { en: ["cracked wheat"], tr: ["ince yarma"], de: ["Weizengrütze"], units: [g], families: [gluten] }
cracked_rye: { en: ["cracked rye"], tr: ["çavdar kırması"], de: ["Roggenschrot"], units: [g], synonyms: { en: ["rye chops"] }, families: [gluten] }
cracked_green_spelt: { en: ["cracked green spelt"], tr: ["yeşil dinkel kırması"], de: ["Grünkernschrot"], units: [g], families: [gluten] }
freekeh: { en: ["freekeh"], tr: ["firik"], de: ["Freekeh"], units: [g], synonyms: { tr: ["firik bulguru"] }, families: [gluten] }
pearl_barley: { en: ["pearl barley"], tr: ["arpa yarması"], de: ["Perlgraupen"], units: [g], synonyms: { en: ["barley"], tr: ["arpa"], de: ["Graupen", "Rollgerste"] }, families: [gluten] }
farro: { en: ["farro"], tr: ["gernik buğdayı"], de: ["Emmer"], units: [g], families: [gluten] }
quinoa: { en: ["quinoa"], tr: ["kinoa"], de: ["Quinoa"], units: [g] }
millet: { en: ["millet"], tr: ["darı"], de: ["Hirse"], units: [g] }
buckwheat: { en: ["buckwheat groats"], tr: ["karabuğday"], de: ["Buchweizen"], units: [g], synonyms: { en: ["buckwheat", "kasha"], tr: ["greçka"] } }
polenta: { en: ["polenta"], tr: ["mısır irmiği"], de: ["Polenta"], units: [g], synonyms: { tr: ["polenta"], de: ["Maisgrieß"] }, varieties: { en: ["grits"] } }
cracked_corn: { en: ["cracked corn"], tr: ["mısır yarması"], de: ["Maisschrot"], units: [g], synonyms: { tr: ["korkota", "kırık mısır"] } }
samp: { en: ["samp"], tr: ["iri kırılmış beyaz mısır"], de: ["grob gebrochener weißer Mais"], units: [g] }
rolled_oat: { en: ["rolled oats"], tr: ["yulaf ezmesi"], de: ["Haferflocken"], units: [g], synonyms: { en: ["oats", "oatmeal", "porridge oats"], tr: ["yulaf"] }, families: [gluten] }
steel_cut_oat: { en: ["steel-cut oats"], tr: ["yulaf kırması"], de: ["Hafergrütze"], units: [g], synonyms: { en: ["pinhead oatmeal"] }, families: [gluten] }
popcorn_kernel: { en: ["popcorn kernels"], tr: ["cin mısır"], de: ["Popcornmais"], units: [g] }
tarhana: { en: ["tarhana"], tr: ["tarhana"], de: ["Tarhana"], units: [g], saltPercent: 4, families: [dairy, gluten] }

# Dried pulses
red_lentil: { en: ["red lentils"], tr: ["kırmızı mercimek"], de: ["rote Linsen"], units: [g], synonyms: { en: ["masoor dal"] }, varieties: { tr: ["mercimek"] } }
green_lentil: { en: ["green lentils"], tr: ["yeşil mercimek"], de: ["Tellerlinsen"], units: [g], synonyms: { de: ["braune Linsen"] }, varieties: { en: ["lentils", "brown lentils"], de: ["Linsen", "grüne Linsen"] } }
black_lentil: { en: ["beluga lentils"], tr: ["beluga mercimeği"], de: ["Belugalinsen"], units: [g], synonyms: { en: ["black lentils"], tr: ["siyah mercimek"] } }
yellow_split_pea: { en: ["yellow split peas"], tr: ["sarı kırık bezelye"], de: ["gelbe Schälerbsen"], units: [g] }
green_split_pea: { en: ["green split peas"], tr: ["yeşil kırık bezelye"], de: ["grüne Schälerbsen"], units: [g], varieties: { en: ["split peas"], de: ["Schälerbsen"] } }
chana_dal: { en: ["chana dal"], tr: ["kırık nohut"], de: ["Chana Dal"], units: [g] }
toor_dal: { en: ["toor dal"], tr: ["toor dal"], de: ["Toor Dal"], units: [g], synonyms: { en: ["split pigeon peas"] } }
urad_dal: { en: ["urad dal"], tr: ["urad dal"], de: ["Urad Dal"], units: [g], synonyms: { en: ["black gram"] } }
whole_urad_bean: { en: ["whole black urad beans"], tr: ["kabuklu siyah urad fasulyesi"], de: ["ganze schwarze Urdbohnen"], units: [g] }
moong_dal: { en: ["split yellow mung beans"], tr: ["kabuksuz kırık maş"], de: ["geschälte halbe Mungbohnen"], units: [g], synonyms: { en: ["moong dal"] } }
mung_bean: { en: ["mung beans"], tr: ["maş fasulyesi"], de: ["Mungbohnen"], units: [g] }
dried_adzuki_bean: { en: ["dried adzuki beans"], tr: ["kuru adzuki fasulyesi"], de: ["getrocknete Adzukibohnen"], units: [g] }
dried_chickpea: { en: ["dried chickpeas"], tr: ["nohut"], de: ["getrocknete Kichererbsen"], units: [g], synonyms: { tr: ["kuru nohut"] } }
dried_white_bean: { en: ["dried white beans"], tr: ["kuru fasulye"], de: ["getrocknete weiße Bohnen"], units: [g], varieties: { en: ["dried navy beans"], tr: ["dermason fasulye"] } }
dried_kidney_bean: { en: ["dried kidney beans"], tr: ["kuru Meksika fasulyesi"], de: ["getrocknete Kidneybohnen"], units: [g] }
dried_black_bean: { en: ["dried black beans"], tr: ["kuru siyah fasulye"], de: ["getrocknete schwarze Bohnen"], units: [g] }
dried_borlotti_bean: { en: ["dried cranberry beans"], tr: ["kuru barbunya"], de: ["getrocknete Borlottibohnen"], units: [g], synonyms: { en: ["dried borlotti beans"] }, varieties: { en: ["dried pinto beans"] } }
dried_lima_bean: { en: ["dried lima beans"], tr: ["bombay fasulye"], de: ["getrocknete Riesenbohnen"], units: [g], varieties: { en: ["gigantes beans"] } }
dried_runner_bean: { en: ["dried scarlet runner beans"], tr: ["kuru ateş fasulyesi"], de: ["getrocknete Käferbohnen"], units: [g], synonyms: { de: ["Käferbohnen", "Feuerbohnen"] } }
dried_fava_bean: { en: ["dried split fava beans"], tr: ["kuru iç bakla"], de: ["getrocknete geschälte Ackerbohnen"], units: [g], synonyms: { en: ["dried broad beans"], tr: ["kuru bakla"] } }
dried_black_eyed_pea: { en: ["dried black-eyed peas"], tr: ["kuru börülce"], de: ["getrocknete Schwarzaugenbohnen"], units: [g], varieties: { en: ["black-eyed peas"] } }

# Canned pulses (drained weight)
canned_chickpea: { en: ["canned chickpeas"], tr: ["haşlanmış nohut"], de: ["Kichererbsen aus der Dose"], units: [g], saltPercent: 0.6, synonyms: { en: ["chickpeas", "garbanzo beans"], tr: ["konserve nohut"], de: ["Kichererbsen"] } }
canned_white_bean: { en: ["canned white beans"], tr: ["haşlanmış kuru fasulye"], de: ["weiße Bohnen aus der Dose"], units: [g], saltPercent: 0.6, synonyms: { en: ["white beans"], de: ["weiße Bohnen"] }, varieties: { en: ["cannellini beans"] } }
canned_kidney_bean: { en: ["canned kidney beans"], tr: ["konserve Meksika fasulyesi"], de: ["Kidneybohnen aus der Dose"], units: [g], saltPercent: 0.6, synonyms: { en: ["kidney beans"], tr: ["Meksika fasulyesi"], de: ["Kidneybohnen"] } }
canned_black_bean: { en: ["canned black beans"], tr: ["konserve siyah fasulye"], de: ["schwarze Bohnen aus der Dose"], units: [g], saltPercent: 0.6, synonyms: { en: ["black beans"], tr: ["siyah fasulye"], de: ["schwarze Bohnen"] } }
canned_pinto_bean: { en: ["canned pinto beans"], tr: ["haşlanmış barbunya"], de: ["Wachtelbohnen aus der Dose"], units: [g], saltPercent: 0.6, synonyms: { en: ["pinto beans"], de: ["Wachtelbohnen"] } }
canned_fava_bean: { en: ["canned fava beans"], tr: ["konserve bakla"], de: ["Ackerbohnen aus der Dose"], units: [g], saltPercent: 0.6 }
baked_bean: { en: ["canned baked beans"], tr: ["domates soslu konserve fasulye"], de: ["Baked Beans"], units: [g], saltPercent: 0.7, synonyms: { en: ["baked beans"] } }
refried_bean: { en: ["vegetarian refried beans"], tr: ["vejetaryen Meksika fasulye ezmesi"], de: ["vegetarisches mexikanisches Bohnenmus"], units: [g], saltPercent: 0.9, synonyms: { de: ["Bohnenmus"] }, varieties: { en: ["refried beans"] } }

# Cans and jars
canned_tomato: { en: ["canned tomatoes"], tr: ["konserve domates"], de: ["Dosentomaten"], units: [g], synonyms: { en: ["tinned tomatoes"], tr: ["domates konservesi"] }, varieties: { en: ["crushed tomatoes", "canned diced tomatoes", "diced tomatoes", "chopped tomatoes", "canned whole tomatoes", "canned chopped tomatoes"], de: ["gehackte Tomaten", "stückige Tomaten", "Pelati", "geschälte Tomaten"] } }
tomato_passata: { en: ["tomato passata"], tr: ["domates püresi"], de: ["passierte Tomaten"], units: [g], synonyms: { en: ["passata"], de: ["Passata"] }, varieties: { en: ["tomato puree", "tomato sauce"] } }
tomato_paste: { en: ["tomato paste"], tr: ["domates salçası"], de: ["Tomatenmark"], units: [tbsp, tsp], saltPercent: 1, synonyms: { tr: ["salça"], de: ["Paradeismark"] } }
red_pepper_paste: { en: ["Turkish red pepper paste"], tr: ["biber salçası"], de: ["Paprikamark"], units: [tbsp, tsp], saltPercent: 4, synonyms: { en: ["red pepper paste"] }, varieties: { tr: ["tatlı biber salçası", "acı biber salçası"] } }
sun_dried_tomato: { en: ["sun-dried tomatoes"], tr: ["kuru domates"], de: ["getrocknete Tomaten"], units: [g], saltPercent: 2, synonyms: { tr: ["kurutulmuş domates"] } }
roasted_red_pepper: { en: ["roasted red peppers"], tr: ["közlenmiş kırmızı biber"], de: ["geröstete Paprika"], units: [g], saltPercent: 1, synonyms: { tr: ["köz biber"] } }
artichoke_heart: { en: ["canned artichoke hearts"], tr: ["konserve enginar kalbi"], de: ["Artischockenherzen"], units: [g], saltPercent: 0.9, synonyms: { en: ["artichoke hearts"] } }
hominy: { en: ["canned hominy"], tr: ["konserve hominy mısırı"], de: ["Hominy-Mais aus der Dose"], units: [g], saltPercent: 0.6, synonyms: { en: ["hominy"] } }
bamboo_shoot: { en: ["bamboo shoots"], tr: ["bambu filizi"], de: ["Bambussprossen"], units: [g] }
water_chestnut: { en: ["water chestnuts"], tr: ["su kestanesi"], de: ["Wasserkastanien"], units: [g] }
young_jackfruit: { en: ["canned young jackfruit"], tr: ["konserve ham jak meyvesi"], de: ["junge Jackfrucht aus der Dose"], units: [g], saltPercent: 0.7, varieties: { en: ["jackfruit"], de: ["Jackfrucht"] } }
coconut_milk: { en: ["coconut milk"], tr: ["Hindistan cevizi sütü"], de: ["Kokosmilch"], units: [ml] }
coconut_cream: { en: ["coconut cream"], tr: ["Hindistan cevizi kreması"], de: ["Kokoscreme"], units: [ml] }
pumpkin_puree: { en: ["pumpkin puree"], tr: ["bal kabağı püresi"], de: ["Kürbispüree"], units: [g] }
applesauce: { en: ["applesauce"], tr: ["elma püresi"], de: ["Apfelmus"], units: [g] }
jarred_sour_cherry: { en: ["jarred sour cherries"], tr: ["konserve vişne"], de: ["Sauerkirschen aus dem Glas"], units: [g], synonyms: { de: ["Schattenmorellen"] } }
canned_peach: { en: ["canned peaches"], tr: ["konserve şeftali"], de: ["Pfirsiche aus der Dose"], units: [g] }
canned_pineapple: { en: ["canned pineapple"], tr: ["konserve ananas"], de: ["Ananas aus der Dose"], units: [g] }
canned_tuna: { en: ["canned tuna"], tr: ["konserve ton balığı"], de: ["Thunfisch aus der Dose"], units: [g], saltPercent: 0.9, synonyms: { en: ["tuna", "tinned tuna"], tr: ["ton balığı"], de: ["Thunfisch"] }, flags: [fish] }
canned_sardine: { en: ["canned sardines"], tr: ["konserve sardalya"], de: ["Ölsardinen"], units: [g], saltPercent: 1, synonyms: { en: ["sardines"] }, flags: [fish] }
anchovy_fillet: { en: ["anchovy fillet", "anchovy fillets"], tr: ["ançüez fileto"], de: ["Sardellenfilet", "Sardellenfilets"], units: [piece], pieceGrams: 4, saltPercent: 12, synonyms: { tr: ["ançüez"], de: ["Anchovis", "Sardellen"] }, flags: [fish] }

# Gluten and konjac
kao_fu: { en: ["kao fu wheat gluten"], tr: ["kao fu (buğday glüteni)"], de: ["Kao Fu (Weizengluten)"], units: [g], families: [gluten] }
konjac_block: { en: ["konjac block"], tr: ["konjak"], de: ["Konjakblock"], units: [g], synonyms: { en: ["konnyaku"] } }

# Pickles and olives
black_olive: { en: ["black olives"], tr: ["siyah zeytin"], de: ["schwarze Oliven"], units: [g], saltPercent: 3.5, varieties: { en: ["olives", "Kalamata olives"], tr: ["zeytin"], de: ["Oliven"] } }
green_olive: { en: ["green olives"], tr: ["yeşil zeytin"], de: ["grüne Oliven"], units: [g], saltPercent: 3.5 }
caper: { en: ["capers"], tr: ["kapari"], de: ["Kapern"], units: [tbsp], saltPercent: 6 }
pickle: { en: ["pickle", "pickles"], tr: ["salatalık turşusu"], de: ["Gewürzgurke", "Gewürzgurken"], units: [g, piece], pieceGrams: 40, saltPercent: 1.8, synonyms: { en: ["gherkins"], de: ["Essiggurken", "saure Gurken"] }, varieties: { en: ["dill pickles", "cornichons"], tr: ["turşu", "kornişon turşu"], de: ["Cornichons"] } }
pickle_brine: { en: ["pickle brine"], tr: ["turşu suyu"], de: ["Gurkenwasser"], units: [tbsp, ml], saltPercent: 2, synonyms: { en: ["pickle juice"] } }
pickled_jalapeno: { en: ["pickled jalapeños"], tr: ["jalapeño turşusu"], de: ["eingelegte Jalapeños"], units: [g], saltPercent: 3 }
pickled_pepper: { en: ["pickled peppers"], tr: ["biber turşusu"], de: ["eingelegte Peperoni"], units: [g], saltPercent: 3, varieties: { en: ["pepperoncini"] } }
pickled_beet: { en: ["pickled beets"], tr: ["pancar turşusu"], de: ["eingelegte Rote Bete"], units: [g], saltPercent: 0.8 }
pickled_ginger: { en: ["pickled ginger"], tr: ["zencefil turşusu"], de: ["eingelegter Ingwer"], units: [g], saltPercent: 2.5 }
pickled_daikon: { en: ["yellow pickled radish"], tr: ["sarı turp turşusu"], de: ["eingelegter gelber Rettich"], units: [g], saltPercent: 2.5, synonyms: { en: ["danmuji", "takuan"] } }
pickled_green_bean: { en: ["pickled green beans"], tr: ["fasulye turşusu"], de: ["sauer eingelegte grüne Bohnen"], units: [g], saltPercent: 2.2 }
pickled_mustard_greens: { en: ["pickled mustard greens"], tr: ["hardal otu turşusu"], de: ["eingelegter Senfkohl"], units: [g], saltPercent: 3 }
ya_cai: { en: ["Sichuan ya cai"], tr: ["ya cai turşusu"], de: ["Ya Cai"], units: [g], saltPercent: 10, synonyms: { en: ["sui mi ya cai"] } }
sauerkraut: { en: ["sauerkraut"], tr: ["lahana turşusu"], de: ["Sauerkraut"], units: [g], saltPercent: 1.5 }
sauerkraut_juice: { en: ["sauerkraut juice"], tr: ["lahana turşusu suyu"], de: ["Sauerkrautsaft"], units: [ml], saltPercent: 1.2 }
kimchi: { en: ["kimchi"], tr: ["kimçi"], de: ["Kimchi"], units: [g], saltPercent: 2, synonyms: { tr: ["kimchi"] }, flags: [fish], families: [shellfish] }
grape_leaf: { en: ["brined grape leaves"], tr: ["salamura asma yaprağı"], de: ["eingelegte Weinblätter"], units: [g], saltPercent: 3, synonyms: { en: ["grape leaves", "vine leaves"], tr: ["asma yaprağı"], de: ["Weinblätter"] } }
preserved_lemon: { en: ["preserved lemon", "preserved lemons"], tr: ["salamura limon"], de: ["Salzzitrone", "Salzzitronen"], units: [piece], pieceGrams: 60, saltPercent: 8 }
prepared_horseradish: { en: ["prepared horseradish"], tr: ["bayır turpu sosu"], de: ["Tafelmeerrettich"], units: [tbsp, tsp], saltPercent: 1.2, synonyms: { en: ["horseradish"], de: ["Meerrettich"] } }

# Oils and fats
olive_oil: { en: ["olive oil"], tr: ["zeytinyağı"], de: ["Olivenöl"], units: [tbsp, ml, tsp], synonyms: { tr: ["zeytin yağı"] }, varieties: { en: ["extra-virgin olive oil"], tr: ["sızma zeytinyağı"] }, flags: [staple] }
neutral_oil: { en: ["neutral oil"], tr: ["sıvı yağ"], de: ["neutrales Öl"], units: [tbsp, ml, tsp], synonyms: { en: ["oil", "vegetable oil"], tr: ["sıvıyağ"], de: ["Öl", "Pflanzenöl"] }, varieties: { en: ["sunflower oil", "canola oil", "rapeseed oil", "cooking spray"], tr: ["yağ", "ayçiçek yağı", "kanola yağı"], de: ["Sonnenblumenöl", "Rapsöl", "Bratöl", "Keimöl", "Speiseöl"] }, flags: [staple] }
sesame_oil: { en: ["toasted sesame oil"], tr: ["susam yağı"], de: ["geröstetes Sesamöl"], units: [tbsp, ml, tsp], synonyms: { en: ["sesame oil"], de: ["Sesamöl"] } }
coconut_oil: { en: ["coconut oil"], tr: ["Hindistan cevizi yağı"], de: ["Kokosöl"], units: [tbsp, g], varieties: { de: ["Kokosfett"] } }
pumpkin_seed_oil: { en: ["pumpkin seed oil"], tr: ["kabak çekirdeği yağı"], de: ["Kürbiskernöl"], units: [tbsp, ml, tsp], synonyms: { de: ["Kernöl"] } }
walnut_oil: { en: ["walnut oil"], tr: ["ceviz yağı"], de: ["Walnussöl"], units: [tbsp, ml, tsp], families: [nuts] }
flaxseed_oil: { en: ["flaxseed oil"], tr: ["keten tohumu yağı"], de: ["Leinöl"], units: [tbsp, ml, tsp], synonyms: { en: ["linseed oil"] } }
mustard_oil: { en: ["mustard oil"], tr: ["hardal yağı"], de: ["Senföl"], units: [tbsp, ml, tsp] }
red_palm_oil: { en: ["red palm oil"], tr: ["kırmızı palm yağı"], de: ["rotes Palmöl"], units: [tbsp, ml, tsp], synonyms: { en: ["dendê oil"] } }
chili_oil: { en: ["chili oil"], tr: ["acı biber yağı"], de: ["Chiliöl"], units: [tbsp, ml, tsp], synonyms: { en: ["chilli oil"] }, varieties: { en: ["chili crisp"] } }
ghee: { en: ["ghee"], tr: ["sadeyağ"], de: ["Butterschmalz"], units: [g, tbsp], synonyms: { en: ["clarified butter"], tr: ["sade yağ"], de: ["Ghee", "Bratbutter"] }, families: [dairy] }
lard: { en: ["lard"], tr: ["domuz yağı"], de: ["Schweineschmalz"], units: [g], synonyms: { de: ["Schmalz"] }, flags: [meat, pork] }
duck_fat: { en: ["duck fat"], tr: ["ördek yağı"], de: ["Entenschmalz"], units: [g], flags: [meat] }
shortening: { en: ["vegetable shortening"], tr: ["bitkisel katı yağ"], de: ["Pflanzenfett"], units: [g], synonyms: { en: ["shortening"] } }

# Vinegars
white_wine_vinegar: { en: ["white wine vinegar"], tr: ["üzüm sirkesi"], de: ["Weißweinessig"], units: [tbsp, ml, tsp], synonyms: { en: ["grape vinegar"], tr: ["sirke"] }, varieties: { en: ["vinegar"], tr: ["beyaz şarap sirkesi"], de: ["Essig"] } }
red_wine_vinegar: { en: ["red wine vinegar"], tr: ["kırmızı şarap sirkesi"], de: ["Rotweinessig"], units: [tbsp, ml, tsp] }
apple_cider_vinegar: { en: ["apple cider vinegar"], tr: ["elma sirkesi"], de: ["Apfelessig"], units: [tbsp, ml, tsp], synonyms: { en: ["cider vinegar"] } }
white_vinegar: { en: ["distilled white vinegar"], tr: ["beyaz sirke"], de: ["Branntweinessig"], units: [tbsp, ml, tsp], synonyms: { en: ["white vinegar"], de: ["Tafelessig"] } }
balsamic_vinegar: { en: ["balsamic vinegar"], tr: ["balzamik sirke"], de: ["Balsamico"], units: [tbsp, ml, tsp], synonyms: { de: ["Balsamessig", "Aceto balsamico"] } }
sherry_vinegar: { en: ["sherry vinegar"], tr: ["şeri sirkesi"], de: ["Sherryessig"], units: [tbsp, ml, tsp] }
malt_vinegar: { en: ["malt vinegar"], tr: ["malt sirkesi"], de: ["Malzessig"], units: [tbsp, ml, tsp], families: [gluten] }
rice_vinegar: { en: ["rice vinegar"], tr: ["pirinç sirkesi"], de: ["Reisessig"], units: [tbsp, ml, tsp], synonyms: { en: ["rice wine vinegar"] } }
black_vinegar: { en: ["Chinese black vinegar"], tr: ["siyah pirinç sirkesi"], de: ["schwarzer Reisessig"], units: [tbsp, ml, tsp], synonyms: { en: ["Chinkiang vinegar"] }, families: [gluten] }

# Nuts and seeds
almond: { en: ["almonds"], tr: ["badem"], de: ["Mandeln"], units: [g], synonyms: { tr: ["çiğ badem"] }, varieties: { en: ["blanched almonds"] }, families: [nuts] }
ground_almond: { en: ["ground almonds"], tr: ["toz badem"], de: ["gemahlene Mandeln"], units: [g], synonyms: { en: ["almond meal"] }, varieties: { en: ["almond flour"], tr: ["badem unu"] }, families: [nuts] }
sliced_almond: { en: ["sliced almonds"], tr: ["file badem"], de: ["Mandelblättchen"], units: [g], synonyms: { en: ["flaked almonds"], de: ["gehobelte Mandeln"] }, families: [nuts] }
walnut: { en: ["walnuts"], tr: ["ceviz içi"], de: ["Walnusskerne"], units: [g], synonyms: { tr: ["ceviz"], de: ["Walnüsse", "Baumnüsse"] }, families: [nuts] }
hazelnut: { en: ["hazelnuts"], tr: ["fındık içi"], de: ["Haselnüsse"], units: [g], synonyms: { tr: ["fındık"] }, families: [nuts] }
ground_hazelnut: { en: ["ground hazelnuts"], tr: ["toz fındık"], de: ["gemahlene Haselnüsse"], units: [g], synonyms: { tr: ["fındık unu"] }, families: [nuts] }
pistachio: { en: ["pistachios"], tr: ["Antep fıstığı"], de: ["Pistazienkerne"], units: [g], synonyms: { tr: ["Şam fıstığı"], de: ["Pistazien"] }, families: [nuts] }
pine_nut: { en: ["pine nuts"], tr: ["dolmalık fıstık"], de: ["Pinienkerne"], units: [g], synonyms: { tr: ["çam fıstığı"] }, families: [nuts] }
cashew: { en: ["cashews"], tr: ["kaju"], de: ["Cashewkerne"], units: [g], synonyms: { en: ["cashew nuts"], de: ["Cashews"] }, families: [nuts] }
peanut: { en: ["roasted peanuts"], tr: ["yer fıstığı"], de: ["geröstete Erdnüsse"], units: [g], varieties: { en: ["peanuts"], de: ["Erdnüsse"] }, families: [nuts] }
pecan: { en: ["pecans"], tr: ["pekan cevizi"], de: ["Pekannüsse"], units: [g], families: [nuts] }
macadamia: { en: ["macadamia nuts"], tr: ["makademya fındığı"], de: ["Macadamianüsse"], units: [g], families: [nuts] }
cooked_chestnut: { en: ["cooked chestnuts"], tr: ["haşlanmış kestane"], de: ["gegarte Maronen"], units: [g], families: [nuts] }
shredded_coconut: { en: ["shredded coconut"], tr: ["Hindistan cevizi rendesi"], de: ["Kokosraspel"], units: [g], synonyms: { en: ["desiccated coconut"] }, varieties: { de: ["Kokosflocken"] } }
sesame_seed: { en: ["sesame seeds"], tr: ["susam"], de: ["Sesam"], units: [tbsp, g, tsp], synonyms: { en: ["sesame"], de: ["Sesamsamen"] } }
black_sesame_seed: { en: ["black sesame seeds"], tr: ["siyah susam"], de: ["schwarzer Sesam"], units: [g, tbsp, tsp] }
poppy_seed: { en: ["poppy seeds"], tr: ["haşhaş tohumu"], de: ["Mohn"], units: [g, tbsp], synonyms: { tr: ["haşhaş", "mavi haşhaş"] } }
ground_poppy_seed: { en: ["ground poppy seeds"], tr: ["öğütülmüş haşhaş"], de: ["gemahlener Mohn"], units: [g], synonyms: { de: ["Dampfmohn"] } }
poppy_seed_paste: { en: ["poppy seed paste"], tr: ["haşhaş ezmesi"], de: ["Mohnpaste"], units: [g], synonyms: { tr: ["sürtülmüş haşhaş"] } }
pumpkin_seed: { en: ["pumpkin seeds"], tr: ["kabak çekirdeği içi"], de: ["Kürbiskerne"], units: [g], synonyms: { en: ["pepitas"], tr: ["kabak çekirdeği"] } }
sunflower_seed: { en: ["sunflower seeds"], tr: ["ay çekirdeği içi"], de: ["Sonnenblumenkerne"], units: [g], synonyms: { tr: ["ay çekirdeği"] } }
flaxseed: { en: ["flaxseed"], tr: ["keten tohumu"], de: ["Leinsamen"], units: [g], synonyms: { en: ["linseed"] } }
chia_seed: { en: ["chia seeds"], tr: ["chia tohumu"], de: ["Chiasamen"], units: [g] }
ground_egusi: { en: ["ground egusi seeds"], tr: ["öğütülmüş egusi çekirdeği"], de: ["gemahlene Egusi-Kerne"], units: [g], synonyms: { en: ["egusi"] } }
tahini: { en: ["tahini"], tr: ["tahin"], de: ["Tahin"], units: [g, tbsp], synonyms: { en: ["sesame paste"], de: ["Tahini", "Sesammus"] } }
chinese_sesame_paste: { en: ["Chinese sesame paste"], tr: ["Çin susam ezmesi"], de: ["chinesische Sesampaste"], units: [g, tbsp] }
peanut_butter: { en: ["peanut butter"], tr: ["yer fıstığı ezmesi"], de: ["Erdnussbutter"], units: [g, tbsp], saltPercent: 1, synonyms: { tr: ["fıstık ezmesi"] }, varieties: { de: ["Erdnussmus"] }, families: [nuts] }
tahini_halva: { en: ["tahini halva"], tr: ["tahin helvası"], de: ["Sesam-Halva"], units: [g], synonyms: { en: ["halva"], tr: ["helva"], de: ["Halva"] }, families: [nuts] }

# Dried fruit and vegetables
raisin: { en: ["raisins"], tr: ["kuru üzüm"], de: ["Rosinen"], units: [g], varieties: { en: ["sultanas", "golden raisins"], de: ["Sultaninen"] } }
dried_currant: { en: ["dried currants"], tr: ["kuş üzümü"], de: ["Korinthen"], units: [g] }
dried_apricot: { en: ["dried apricots"], tr: ["kuru kayısı"], de: ["getrocknete Aprikosen"], units: [g] }
dried_fig: { en: ["dried fig", "dried figs"], tr: ["kuru incir"], de: ["getrocknete Feige", "getrocknete Feigen"], units: [g, piece], pieceGrams: 20 }
date: { en: ["dates"], tr: ["hurma"], de: ["Datteln"], units: [g], varieties: { en: ["Medjool dates"] } }
dried_jujube: { en: ["dried jujube", "dried jujubes"], tr: ["kuru hünnap"], de: ["getrocknete Jujube", "getrocknete Jujuben"], units: [piece], pieceGrams: 4, synonyms: { en: ["red dates"] } }
prune: { en: ["prunes"], tr: ["kuru erik"], de: ["Backpflaumen"], units: [g], synonyms: { de: ["Trockenpflaumen", "Dörrzwetschken"] } }
dried_cranberry: { en: ["dried cranberries"], tr: ["kuru turna yemişi"], de: ["getrocknete Cranberrys"], units: [g] }
dried_barberry: { en: ["dried barberries"], tr: ["zereşk"], de: ["getrocknete Berberitzen"], units: [g], synonyms: { en: ["barberries"] } }
candied_orange_peel: { en: ["candied orange peel"], tr: ["portakal kabuğu şekerlemesi"], de: ["Orangeat"], units: [g], synonyms: { de: ["Aranzini"] }, varieties: { en: ["mixed peel"] } }
candied_lemon_peel: { en: ["candied lemon peel"], tr: ["limon kabuğu şekerlemesi"], de: ["Zitronat"], units: [g] }
dried_porcini: { en: ["dried porcini"], tr: ["kuru porçini mantarı"], de: ["getrocknete Steinpilze"], units: [g], families: [mushrooms] }
dried_morel: { en: ["dried morels"], tr: ["kuru kuzugöbeği mantarı"], de: ["getrocknete Morcheln"], units: [g], families: [mushrooms] }
dried_shiitake: { en: ["dried shiitake mushrooms"], tr: ["kuru şitaki mantarı"], de: ["getrocknete Shiitake"], units: [g], families: [mushrooms] }
dried_wood_ear: { en: ["dried wood ear mushrooms"], tr: ["kuru kulak mantarı"], de: ["getrocknete Mu-Err-Pilze"], units: [g], families: [mushrooms] }
dried_eggplant: { en: ["dried eggplant shell", "dried eggplant shells"], tr: ["dolmalık kuru patlıcan"], de: ["getrocknete Aubergine", "getrocknete Auberginen"], units: [piece], pieceGrams: 6, synonyms: { tr: ["kuru patlıcan"] } }
dried_okra: { en: ["dried baby okra"], tr: ["kuru çiçek bamya"], de: ["getrocknete Mini-Okras"], units: [g], synonyms: { en: ["dried okra"], tr: ["kuru bamya"] } }
dried_lily_bud: { en: ["dried lily buds"], tr: ["kuru zambak tomurcuğu"], de: ["getrocknete Lilienknospen"], units: [g] }

# Jams
apricot_jam: { en: ["apricot jam"], tr: ["kayısı reçeli"], de: ["Aprikosenkonfitüre"], units: [g], synonyms: { en: ["apricot preserves"], tr: ["kayısı marmeladı"], de: ["Marillenmarmelade", "Aprikosenmarmelade"] } }
strawberry_jam: { en: ["strawberry jam"], tr: ["çilek reçeli"], de: ["Erdbeerkonfitüre"], units: [g], synonyms: { de: ["Erdbeermarmelade"] }, varieties: { en: ["jam"], tr: ["reçel"], de: ["Marmelade", "Konfitüre"] } }
raspberry_jam: { en: ["raspberry jam"], tr: ["ahududu reçeli"], de: ["Himbeerkonfitüre"], units: [g], synonyms: { de: ["Himbeermarmelade"] } }
red_currant_jelly: { en: ["red currant jelly"], tr: ["Frenk üzümü jölesi"], de: ["Johannisbeergelee"], units: [g], synonyms: { de: ["Ribiselmarmelade"] } }
lingonberry_jam: { en: ["lingonberry jam"], tr: ["kırmızı yaban mersini reçeli"], de: ["Preiselbeeren aus dem Glas"], units: [g], synonyms: { de: ["Preiselbeerkompott"] } }
plum_butter: { en: ["plum butter"], tr: ["erik marmeladı"], de: ["Pflaumenmus"], units: [g], synonyms: { de: ["Powidl"] }, varieties: { en: ["plum jam"] } }
orange_marmalade: { en: ["orange marmalade"], tr: ["portakal reçeli"], de: ["Orangenmarmelade"], units: [g], synonyms: { en: ["marmalade"] } }
red_bean_paste: { en: ["sweet red bean paste"], tr: ["tatlı kırmızı fasulye ezmesi"], de: ["süße rote Bohnenpaste"], units: [g], synonyms: { en: ["anko"] } }
mango_chutney: { en: ["mango chutney"], tr: ["mango chutney"], de: ["Mango-Chutney"], units: [tbsp], saltPercent: 2 }
mostarda: { en: ["mostarda"], tr: ["hardallı meyve şekerlemesi"], de: ["Senffrüchte"], units: [g], synonyms: { en: ["mustard fruits"], de: ["Mostarda"] } }

# Sauces and condiments
mayonnaise: { en: ["mayonnaise"], tr: ["mayonez"], de: ["Mayonnaise"], units: [g, tbsp], saltPercent: 1.3, synonyms: { en: ["mayo"], de: ["Mayo"] }, varieties: { en: ["aioli"], de: ["Remoulade", "Aioli"] }, families: [egg] }
ketchup: { en: ["ketchup"], tr: ["ketçap"], de: ["Ketchup"], units: [tbsp, g], saltPercent: 2 }
dijon_mustard: { en: ["Dijon mustard"], tr: ["Dijon hardalı"], de: ["Dijon-Senf"], units: [tsp, tbsp], saltPercent: 6 }
mustard: { en: ["mustard"], tr: ["hardal"], de: ["mittelscharfer Senf"], units: [tsp, tbsp], saltPercent: 3, synonyms: { de: ["Senf"] }, varieties: { en: ["yellow mustard", "German mustard"] } }
whole_grain_mustard: { en: ["whole-grain mustard"], tr: ["taneli hardal"], de: ["körniger Senf"], units: [tsp, tbsp], saltPercent: 4.5 }
sweet_mustard: { en: ["sweet Bavarian mustard"], tr: ["tatlı hardal"], de: ["süßer Senf"], units: [tbsp, tsp], saltPercent: 1.5 }
soy_sauce: { en: ["soy sauce"], tr: ["soya sosu"], de: ["Sojasauce"], units: [tbsp, ml, tsp], saltPercent: 15, synonyms: { en: ["shoyu"], de: ["Sojasoße"] }, varieties: { en: ["light soy sauce", "tamari"], de: ["helle Sojasauce"] }, families: [gluten] }
dark_soy_sauce: { en: ["dark soy sauce"], tr: ["koyu soya sosu"], de: ["dunkle Sojasauce"], units: [tbsp, tsp], saltPercent: 18, families: [gluten] }
sweet_soy_sauce: { en: ["kecap manis"], tr: ["tatlı soya sosu"], de: ["Ketjap Manis"], units: [tbsp, tsp], saltPercent: 6, synonyms: { en: ["sweet soy sauce"] }, families: [gluten] }
fish_sauce: { en: ["fish sauce"], tr: ["balık sosu"], de: ["Fischsauce"], units: [tbsp, tsp], saltPercent: 24, synonyms: { de: ["Fischsoße"] }, flags: [fish] }
oyster_sauce: { en: ["oyster sauce"], tr: ["istiridye sosu"], de: ["Austernsauce"], units: [tbsp, tsp], saltPercent: 11, flags: [fish], families: [shellfish, gluten] }
hoisin_sauce: { en: ["hoisin sauce"], tr: ["hoisin sosu"], de: ["Hoisin-Sauce"], units: [tbsp, tsp], saltPercent: 6, families: [gluten] }
sweet_bean_sauce: { en: ["Chinese sweet bean sauce"], tr: ["tianmianjiang ezmesi"], de: ["Tianmianjiang-Paste"], units: [tbsp], saltPercent: 7, synonyms: { en: ["tianmianjiang"] }, families: [gluten] }
worcestershire_sauce: { en: ["Worcestershire sauce"], tr: ["Worcestershire sosu"], de: ["Worcestersauce"], units: [tsp, tbsp], saltPercent: 3, flags: [fish], families: [gluten] }
tonkatsu_sauce: { en: ["tonkatsu sauce"], tr: ["tonkatsu sosu"], de: ["Tonkatsu-Sauce"], units: [tbsp], saltPercent: 5.5, families: [gluten] }
hot_sauce: { en: ["hot sauce"], tr: ["acı sos"], de: ["scharfe Chilisauce"], units: [tsp, tbsp], saltPercent: 4, varieties: { en: ["Tabasco"], de: ["Tabasco"] } }
sriracha: { en: ["sriracha"], tr: ["sriracha sosu"], de: ["Sriracha"], units: [tbsp, tsp], saltPercent: 6 }
sweet_chili_sauce: { en: ["sweet chili sauce"], tr: ["tatlı acı biber sosu"], de: ["süße Chilisauce"], units: [tbsp], saltPercent: 3.5 }
barbecue_sauce: { en: ["barbecue sauce"], tr: ["barbekü sosu"], de: ["Barbecuesauce"], units: [g, tbsp], saltPercent: 2.2, synonyms: { en: ["BBQ sauce"] } }
tomato_salsa: { en: ["tomato salsa"], tr: ["salsa sos"], de: ["Tomatensalsa"], units: [g], saltPercent: 1.5, synonyms: { en: ["salsa"], de: ["Salsa"] } }
basil_pesto: { en: ["basil pesto"], tr: ["pesto sos"], de: ["Basilikumpesto"], units: [g], saltPercent: 2.5, synonyms: { en: ["pesto"], tr: ["pesto"], de: ["Pesto"] }, families: [nuts, dairy] }
lizano_sauce: { en: ["Lizano sauce"], tr: ["Lizano sosu"], de: ["Lizano-Sauce"], units: [tbsp], saltPercent: 5, synonyms: { en: ["Salsa Lizano"] } }
amba: { en: ["amba (pickled mango sauce)"], tr: ["amba (mango turşusu sosu)"], de: ["Amba (saure Mangosauce)"], units: [tbsp], saltPercent: 4 }
tkemali: { en: ["tkemali plum sauce"], tr: ["tkemali erik sosu"], de: ["Tkemali-Pflaumensauce"], units: [g], saltPercent: 1.5, synonyms: { en: ["tkemali"] } }
yuzu_juice: { en: ["yuzu juice"], tr: ["yuzu suyu"], de: ["Yuzusaft"], units: [tbsp, ml, tsp] }
nutritional_yeast: { en: ["nutritional yeast"], tr: ["besin mayası"], de: ["Hefeflocken"], units: [tbsp] }

# Pastes
white_miso: { en: ["white miso"], tr: ["beyaz miso"], de: ["helles Miso"], units: [tbsp, tsp], saltPercent: 10, varieties: { en: ["miso", "miso paste"], tr: ["miso"], de: ["Miso", "Misopaste"] }, families: [gluten] }
red_miso: { en: ["red miso"], tr: ["kırmızı miso"], de: ["dunkles Miso"], units: [tbsp, tsp], saltPercent: 13, families: [gluten] }
gochujang: { en: ["gochujang"], tr: ["gochujang"], de: ["Gochujang"], units: [tbsp, tsp], saltPercent: 6.5, families: [gluten] }
doenjang: { en: ["doenjang"], tr: ["doenjang"], de: ["Doenjang"], units: [tbsp, tsp], saltPercent: 11, families: [gluten] }
doubanjiang: { en: ["doubanjiang"], tr: ["doubanjiang"], de: ["Doubanjiang"], units: [tbsp, tsp], saltPercent: 16, synonyms: { en: ["chili bean paste"], de: ["Chilibohnenpaste"] }, families: [gluten] }
fermented_black_bean: { en: ["fermented black beans"], tr: ["fermente siyah fasulye"], de: ["fermentierte schwarze Bohnen"], units: [tbsp], saltPercent: 13, synonyms: { en: ["douchi"] } }
yellow_bean_paste: { en: ["yellow soybean paste"], tr: ["sarı soya ezmesi"], de: ["gelbe Sojabohnenpaste"], units: [tbsp], saltPercent: 11, synonyms: { en: ["tao jiao"] }, families: [gluten] }
red_fermented_tofu: { en: ["red fermented tofu"], tr: ["kırmızı fermente tofu"], de: ["roter fermentierter Tofu"], units: [g], saltPercent: 8, families: [gluten, alcohol] }
sambal_oelek: { en: ["sambal oelek"], tr: ["sambal oelek"], de: ["Sambal Oelek"], units: [tsp, tbsp], saltPercent: 7 }
harissa: { en: ["harissa"], tr: ["harissa"], de: ["Harissa"], units: [tbsp, tsp], saltPercent: 3, synonyms: { en: ["harissa paste"] } }
red_curry_paste: { en: ["red curry paste"], tr: ["kırmızı köri ezmesi"], de: ["rote Currypaste"], units: [tbsp], saltPercent: 10, flags: [fish], families: [shellfish] }
green_curry_paste: { en: ["green curry paste"], tr: ["yeşil köri ezmesi"], de: ["grüne Currypaste"], units: [tbsp], saltPercent: 10, flags: [fish], families: [shellfish] }
yellow_curry_paste: { en: ["yellow curry paste"], tr: ["sarı köri ezmesi"], de: ["gelbe Currypaste"], units: [tbsp], saltPercent: 10, flags: [fish], families: [shellfish] }
massaman_curry_paste: { en: ["massaman curry paste"], tr: ["massaman köri ezmesi"], de: ["Massaman-Currypaste"], units: [tbsp], saltPercent: 10, flags: [fish], families: [shellfish] }
shrimp_paste: { en: ["shrimp paste"], tr: ["karides ezmesi"], de: ["Garnelenpaste"], units: [tsp], saltPercent: 25, synonyms: { en: ["belacan"] }, flags: [fish], families: [shellfish] }
bagoong: { en: ["sautéed bagoong shrimp paste"], tr: ["kavrulmuş bagoong karides ezmesi"], de: ["gebratene Bagoong-Garnelenpaste"], units: [tbsp], saltPercent: 12, synonyms: { en: ["bagoong"] }, flags: [fish], families: [shellfish] }
salted_shrimp: { en: ["Korean salted shrimp"], tr: ["Kore usulü tuzlanmış karides"], de: ["koreanische Salzgarnelen"], units: [tbsp], saltPercent: 22, synonyms: { en: ["saeujeot"] }, flags: [fish], families: [shellfish] }
thai_chili_jam: { en: ["Thai roasted chili paste"], tr: ["Tay kavrulmuş biber ezmesi"], de: ["geröstete Thai-Chilipaste"], units: [tbsp], saltPercent: 3.5, synonyms: { en: ["nam prik pao", "Thai chili jam"] }, flags: [fish], families: [shellfish] }
tamarind_paste: { en: ["tamarind paste"], tr: ["demirhindi ezmesi"], de: ["Tamarindenpaste"], units: [tbsp, tsp], varieties: { en: ["tamarind"], tr: ["demirhindi"] } }
chipotle_in_adobo: { en: ["chipotles in adobo"], tr: ["adobo soslu chipotle biberi"], de: ["Chipotles in Adobo"], units: [g], saltPercent: 2 }
aji_amarillo_paste: { en: ["ají amarillo paste"], tr: ["ají amarillo ezmesi"], de: ["Ají-Amarillo-Paste"], units: [tbsp, tsp], saltPercent: 2 }
huacatay_paste: { en: ["huacatay paste"], tr: ["huacatay ezmesi"], de: ["Huacatay-Paste"], units: [tbsp], saltPercent: 2, synonyms: { en: ["black mint paste"] } }
achiote_paste: { en: ["achiote paste"], tr: ["achiote ezmesi"], de: ["Achiote-Paste"], units: [g], saltPercent: 7 }
wasabi: { en: ["wasabi paste"], tr: ["wasabi"], de: ["Wasabipaste"], units: [tsp], saltPercent: 5, synonyms: { en: ["wasabi"], de: ["Wasabi"] } }
ajvar: { en: ["ajvar"], tr: ["ajvar"], de: ["Ajvar"], units: [g], saltPercent: 1.6 }

# Stocks
vegetable_stock: { en: ["vegetable stock"], tr: ["sebze suyu"], de: ["Gemüsebrühe"], units: [ml], saltPercent: 0.7, synonyms: { en: ["vegetable broth"], de: ["Gemüsebouillon"] }, varieties: { en: ["stock", "broth"], de: ["Brühe", "Gemüsefond"] } }
chicken_stock: { en: ["chicken stock"], tr: ["tavuk suyu"], de: ["Hühnerbrühe"], units: [ml], saltPercent: 0.7, synonyms: { en: ["chicken broth"], de: ["Geflügelbrühe"] }, varieties: { de: ["Geflügelfond"] }, flags: [meat] }
beef_stock: { en: ["beef stock"], tr: ["et suyu"], de: ["Rinderbrühe"], units: [ml], saltPercent: 0.7, synonyms: { en: ["beef broth"], de: ["Fleischbrühe", "Rindsuppe"] }, varieties: { tr: ["kemik suyu"], de: ["Rinderfond"] }, flags: [meat] }
veal_stock: { en: ["veal stock"], tr: ["dana kemik suyu"], de: ["Kalbsfond"], units: [ml], saltPercent: 0.7, flags: [meat] }
fish_stock: { en: ["fish stock"], tr: ["balık suyu"], de: ["Fischfond"], units: [ml], saltPercent: 0.7, synonyms: { en: ["fish broth"] }, varieties: { en: ["seafood stock"] }, flags: [fish], families: [shellfish] }
dashi: { en: ["dashi"], tr: ["dashi"], de: ["Dashi"], units: [ml], synonyms: { en: ["dashi stock"] }, flags: [fish] }
bouillon_cube: { en: ["bouillon cube", "bouillon cubes"], tr: ["tablet bulyon"], de: ["Brühwürfel"], units: [piece], pieceGrams: 10, saltPercent: 50, synonyms: { en: ["stock cube"], tr: ["bulyon"], de: ["Suppenwürfel"] }, flags: [meat], families: [gluten] }

# Seaweed and dried seafood
nori_sheet: { en: ["nori sheet", "nori sheets"], tr: ["nori yaprağı"], de: ["Noriblatt", "Noriblätter"], units: [piece], pieceGrams: 3, saltPercent: 1.3, synonyms: { en: ["nori"], tr: ["nori"], de: ["Nori"] }, varieties: { en: ["seaweed"] } }
kombu: { en: ["kombu"], tr: ["kombu yosunu"], de: ["Kombu"], units: [g], saltPercent: 7, synonyms: { en: ["dried kelp"] } }
wakame: { en: ["dried wakame"], tr: ["kuru wakame yosunu"], de: ["getrocknete Wakame"], units: [g], saltPercent: 16, synonyms: { en: ["wakame"], de: ["Wakame"] } }
bonito_flake: { en: ["bonito flakes"], tr: ["katsuobushi"], de: ["Bonitoflocken"], units: [g], saltPercent: 1.2, synonyms: { en: ["katsuobushi"] }, flags: [fish] }
dried_shrimp: { en: ["dried shrimp"], tr: ["kurutulmuş karides"], de: ["getrocknete Garnelen"], units: [g], saltPercent: 7, flags: [fish], families: [shellfish] }
dried_anchovy: { en: ["small dried anchovies"], tr: ["küçük kuru hamsi"], de: ["kleine getrocknete Sardellen"], units: [g], saltPercent: 6, synonyms: { en: ["ikan bilis"] }, flags: [fish] }

# Snacks and sweets
mixed_nut: { en: ["mixed nuts"], tr: ["karışık kuruyemiş"], de: ["Nussmischung"], synonyms: { tr: ["kuruyemiş", "çerez"] }, varieties: { en: ["nuts", "trail mix", "Brazil nuts"], tr: ["fıstık"], de: ["Nüsse", "Studentenfutter", "Paranüsse"] }, families: [nuts] }
nut_butter: { en: ["nut butter"], tr: ["fındık ezmesi"], de: ["Nussmus"], varieties: { en: ["almond butter", "cashew butter"], de: ["Mandelmus", "Cashewmus"] }, families: [nuts] }
roasted_chickpea: { en: ["roasted chickpeas"], tr: ["leblebi"], de: ["geröstete Kichererbsen"] }
dried_fruit: { en: ["dried fruit"], tr: ["kuru meyve"], de: ["Trockenobst"], synonyms: { de: ["Trockenfrüchte"] } }
granola_bar: { en: ["granola bar", "granola bars"], tr: ["tahıl barı"], de: ["Müsliriegel"], synonyms: { en: ["cereal bars"] }, varieties: { en: ["protein bars"], tr: ["protein bar"], de: ["Proteinriegel"] }, families: [nuts, dairy, gluten] }
wafer: { en: ["wafers"], tr: ["gofret"], de: ["Waffeln"], families: [nuts, dairy, egg, gluten] }
pretzel_stick: { en: ["pretzel sticks"], tr: ["çubuk kraker"], de: ["Salzstangen"], families: [gluten] }
crispbread: { en: ["crispbread"], tr: ["galeta"], de: ["Knäckebrot"], varieties: { en: ["rusks", "breadsticks", "croutons"], tr: ["etimek", "grisini", "kruton"], de: ["Zwieback", "Grissini", "Croûtons"] }, families: [gluten] }
rice_cake: { en: ["rice cakes"], tr: ["pirinç patlağı"], de: ["Reiswaffeln"] }
popcorn: { en: ["popcorn"], tr: ["patlamış mısır"], de: ["Popcorn"] }
candy: { en: ["candy"], tr: ["şekerleme"], de: ["Süßigkeiten"], synonyms: { en: ["sweets"] }, varieties: { en: ["lollipops", "licorice"], tr: ["lolipop", "lokum"], de: ["Bonbons", "Lutscher", "Lakritz"] } }
gummy_candy: { en: ["gummy bears"], tr: ["jelibon"], de: ["Gummibärchen"], synonyms: { en: ["gummies"], de: ["Fruchtgummi"] }, flags: [meat, pork] }
chewing_gum: { en: ["chewing gum"], tr: ["sakız"], de: ["Kaugummi"], synonyms: { en: ["gum"] } }
sweetener: { en: ["sweetener"], tr: ["tatlandırıcı"], de: ["Süßstoff"], varieties: { en: ["stevia", "agave"], de: ["Stevia", "Agavendicksaft"] } }

# Ready-made foods
canned_corn: { en: ["canned corn"], tr: ["konserve mısır"], de: ["Mais aus der Dose"], synonyms: { tr: ["mısır konservesi"], de: ["Dosenmais"] } }
pasta_sauce: { en: ["pasta sauce"], tr: ["makarna sosu"], de: ["Nudelsauce"], synonyms: { de: ["Nudelsoße"] }, varieties: { en: ["marinara", "pizza sauce"], tr: ["pizza sosu"], de: ["Tomatensauce", "Tomatensoße"] } }
salad_dressing: { en: ["salad dressing"], tr: ["salata sosu"], de: ["Salatdressing"], varieties: { en: ["ranch", "vinaigrette"] }, families: [dairy, egg] }
baby_food: { en: ["baby food"], tr: ["bebek maması"], de: ["Babynahrung"], varieties: { en: ["baby formula", "formula"], tr: ["devam sütü"], de: ["Babybrei", "Babygläschen"] }, families: [dairy] }
