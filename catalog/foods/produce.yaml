# Alliums
onion: { en: ["onion", "onions"], tr: ["soğan"], de: ["Zwiebel", "Zwiebeln"], units: [piece, g], pieceGrams: 150, synonyms: { en: ["yellow onion"], tr: ["kuru soğan"] } }
red_onion: { en: ["red onion", "red onions"], tr: ["kırmızı soğan"], de: ["rote Zwiebel", "rote Zwiebeln"], units: [piece, g], pieceGrams: 130, synonyms: { en: ["purple onion"], tr: ["mor soğan"] } }
pearl_onion: { en: ["pearl onions"], tr: ["arpacık soğan"], de: ["Perlzwiebeln"], units: [g], synonyms: { en: ["baby onions"], tr: ["arpacık soğanı"] } }
shallot: { en: ["shallot", "shallots"], tr: ["şalot soğanı"], de: ["Schalotte", "Schalotten"], units: [piece, g], pieceGrams: 35, synonyms: { tr: ["şalot"] } }
scallion: { en: ["scallion", "scallions"], tr: ["dal taze soğan"], de: ["Frühlingszwiebel", "Frühlingszwiebeln"], units: [piece, g], pieceGrams: 15, listName: { tr: "taze soğan (dal)" }, synonyms: { en: ["green onion", "green onions", "spring onion", "spring onions"], tr: ["taze soğan", "yeşil soğan"], de: ["Lauchzwiebel", "Lauchzwiebeln", "Jungzwiebel"] } }
leek: { en: ["leek", "leeks"], tr: ["pırasa"], de: ["Lauchstange", "Lauchstangen"], units: [piece, g], pieceGrams: 200, synonyms: { de: ["Lauch", "Porree"] } }
garlic_clove: { en: ["garlic clove", "garlic cloves"], tr: ["diş sarımsak"], de: ["Knoblauchzehe", "Knoblauchzehen"], units: [piece], pieceGrams: 4, listName: { tr: "sarımsak (diş)" }, synonyms: { en: ["garlic"], tr: ["sarımsak"], de: ["Knoblauch"] } }
garlic_head: { en: ["garlic head", "garlic heads"], tr: ["baş sarımsak"], de: ["Knoblauchknolle", "Knoblauchknollen"], units: [piece], pieceGrams: 50, listName: { tr: "sarımsak (baş)" }, synonyms: { en: ["head of garlic", "garlic bulb"] } }
green_garlic: { en: ["green garlic"], tr: ["taze sarımsak"], de: ["junger Knoblauch mit Grün"], units: [g], synonyms: { en: ["spring garlic"] } }

# Roots and tubers
potato: { en: ["potato", "potatoes"], tr: ["patates"], de: ["Kartoffel", "Kartoffeln"], units: [g, piece], pieceGrams: 170, synonyms: { de: ["Erdäpfel"] }, varieties: { en: ["Yukon Gold potatoes"], de: ["vorwiegend festkochende Kartoffeln"] } }
waxy_potato: { en: ["waxy potato", "waxy potatoes"], tr: ["haşlamalık patates"], de: ["festkochende Kartoffel", "festkochende Kartoffeln"], units: [g, piece], pieceGrams: 120, synonyms: { en: ["salad potatoes"], de: ["Salatkartoffeln", "speckige Erdäpfel"] }, varieties: { en: ["red potatoes"], de: ["Pellkartoffeln", "Gschwellti"] } }
starchy_potato: { en: ["starchy potato", "starchy potatoes"], tr: ["nişastalı patates"], de: ["mehligkochende Kartoffel", "mehligkochende Kartoffeln"], units: [g, piece], pieceGrams: 220, synonyms: { en: ["floury potatoes"], de: ["mehlige Erdäpfel"] }, varieties: { en: ["russet potatoes", "baking potatoes"], tr: ["kızartmalık patates", "kumpirlik patates"] } }
baby_potato: { en: ["baby potatoes"], tr: ["bebek patates"], de: ["kleine Kartoffeln"], units: [g], synonyms: { de: ["Drillinge"] }, varieties: { en: ["new potatoes"], tr: ["taze patates"], de: ["Frühkartoffeln"] } }
sweet_potato: { en: ["sweet potato", "sweet potatoes"], tr: ["tatlı patates"], de: ["Süßkartoffel", "Süßkartoffeln"], units: [g, piece], pieceGrams: 300, synonyms: { de: ["Batate"] } }
african_yam: { en: ["African yam"], tr: ["yam kökü"], de: ["Yamswurzel"], units: [g], synonyms: { en: ["puna yam"] } }
cassava: { en: ["cassava"], tr: ["manyok"], de: ["Maniok"], units: [g], synonyms: { en: ["yuca", "manioc"] } }
carrot: { en: ["carrot", "carrots"], tr: ["havuç"], de: ["Karotte", "Karotten"], units: [piece, g], pieceGrams: 100, synonyms: { de: ["Möhre", "Möhren", "Rüebli", "Mohrrübe", "gelbe Rübe"] } }
parsnip: { en: ["parsnip", "parsnips"], tr: ["yaban havucu"], de: ["Pastinake", "Pastinaken"], units: [piece, g], pieceGrams: 130 }
parsley_root: { en: ["parsley root", "parsley roots"], tr: ["maydanoz kökü"], de: ["Petersilienwurzel", "Petersilienwurzeln"], units: [piece, g], pieceGrams: 80, synonyms: { de: ["Wurzelpetersilie"] } }
celeriac: { en: ["celeriac"], tr: ["kereviz"], de: ["Knollensellerie"], units: [g], synonyms: { en: ["celery root"], tr: ["kök kereviz"], de: ["Sellerieknolle"] }, varieties: { de: ["Sellerie"] } }
beet: { en: ["beet", "beets"], tr: ["pancar"], de: ["Rote Bete"], units: [g, piece], pieceGrams: 150, synonyms: { en: ["beetroot"], tr: ["kırmızı pancar"], de: ["Rote Beete", "Randen", "Rote Rüben"] } }
cooked_beet: { en: ["cooked beets"], tr: ["haşlanmış pancar"], de: ["vorgegarte Rote Bete"], units: [g], synonyms: { en: ["cooked beetroot"], de: ["gekochte Rote Bete"] } }
turnip: { en: ["turnip", "turnips"], tr: ["şalgam turpu"], de: ["Speiserübe", "Speiserüben"], units: [g, piece], pieceGrams: 150, synonyms: { de: ["Mairübe", "weiße Rübe"] } }
rutabaga: { en: ["rutabaga"], tr: ["sarı şalgam"], de: ["Steckrübe"], units: [g], synonyms: { en: ["swede"], de: ["Kohlrübe"] } }
radish: { en: ["radish", "radishes"], tr: ["kırmızı turp"], de: ["Radieschen"], units: [piece, g], pieceGrams: 15, synonyms: { tr: ["fındık turp"] }, varieties: { tr: ["turp"] } }
daikon: { en: ["daikon"], tr: ["beyaz turp"], de: ["Rettich"], units: [g], synonyms: { en: ["mooli", "white radish"], tr: ["Japon turpu"], de: ["Radi"] } }
kohlrabi: { en: ["kohlrabi"], tr: ["alabaş"], de: ["Kohlrabi"], units: [piece, g], pieceGrams: 300 }
jerusalem_artichoke: { en: ["Jerusalem artichokes"], tr: ["yer elması"], de: ["Topinambur"], units: [g], synonyms: { en: ["sunchokes"] } }
black_salsify: { en: ["black salsify"], tr: ["iskorçina kökü"], de: ["Schwarzwurzeln"], units: [g], synonyms: { en: ["scorzonera"] } }
burdock_root: { en: ["burdock root"], tr: ["dulavratotu kökü"], de: ["Klettenwurzel"], units: [g], synonyms: { en: ["gobo"] } }
ginger: { en: ["fresh ginger"], tr: ["taze zencefil"], de: ["Ingwer"], units: [g], synonyms: { en: ["ginger", "ginger root"], tr: ["zencefil"], de: ["frischer Ingwer"] } }
galangal: { en: ["galangal"], tr: ["havlıcan"], de: ["Galgant"], units: [g] }
ginseng_root: { en: ["fresh ginseng root"], tr: ["taze ginseng kökü"], de: ["frische Ginsengwurzel"], units: [g] }
fresh_horseradish: { en: ["fresh horseradish"], tr: ["bayır turpu"], de: ["frischer Meerrettich"], units: [g], synonyms: { en: ["horseradish root"], de: ["Meerrettichwurzel", "Krenwurzel", "Kren"] } }

# Tomatoes, peppers and chilies
tomato: { en: ["tomato", "tomatoes"], tr: ["domates"], de: ["Tomate", "Tomaten"], units: [piece, g], pieceGrams: 130, synonyms: { de: ["Paradeiser"] }, varieties: { en: ["plum tomatoes", "Roma tomatoes"], tr: ["salkım domates"], de: ["Rispentomaten"] } }
cherry_tomato: { en: ["cherry tomatoes"], tr: ["çeri domates"], de: ["Kirschtomaten"], units: [g], synonyms: { tr: ["kiraz domates"], de: ["Cherrytomaten"] }, varieties: { en: ["grape tomatoes"], tr: ["kokteyl domates"], de: ["Cocktailtomaten"] } }
green_tomato: { en: ["green tomatoes"], tr: ["yeşil domates"], de: ["grüne Tomaten"], units: [g], synonyms: { tr: ["gök domates"] } }
tomatillo: { en: ["tomatillos"], tr: ["tomatillo"], de: ["Tomatillos"], units: [g] }
red_bell_pepper: { en: ["red bell pepper", "red bell peppers"], tr: ["kırmızı dolmalık biber"], de: ["rote Paprikaschote", "rote Paprikaschoten"], units: [piece, g], pieceGrams: 160, synonyms: { en: ["red pepper"], de: ["rote Paprika"] }, varieties: { en: ["bell pepper", "bell peppers"], tr: ["Kaliforniya biberi"], de: ["Paprika", "Paprikaschote"] } }
green_bell_pepper: { en: ["green bell pepper", "green bell peppers"], tr: ["iri yeşil dolmalık biber"], de: ["grüne Paprikaschote", "grüne Paprikaschoten"], units: [piece, g], pieceGrams: 160, synonyms: { en: ["green pepper"], de: ["grüne Paprika"] } }
yellow_bell_pepper: { en: ["yellow bell pepper", "yellow bell peppers"], tr: ["sarı dolmalık biber"], de: ["gelbe Paprikaschote", "gelbe Paprikaschoten"], units: [piece, g], pieceGrams: 160, synonyms: { en: ["yellow pepper"], tr: ["sarı biber"], de: ["gelbe Paprika"] } }
dolma_pepper: { en: ["small stuffing pepper", "small stuffing peppers"], tr: ["dolmalık biber"], de: ["Dolma-Paprika"], units: [piece, g], pieceGrams: 70, synonyms: { en: ["dolma pepper"], tr: ["dolma biberi"] } }
red_pointed_pepper: { en: ["red pointed pepper", "red pointed peppers"], tr: ["kapya biber"], de: ["rote Spitzpaprika"], units: [piece, g], pieceGrams: 100, synonyms: { en: ["Romano pepper", "kapia pepper"], tr: ["kırmızı biber", "közlemelik biber"] }, varieties: { de: ["Spitzpaprika"] } }
turkish_green_pepper: { en: ["Turkish green pepper", "Turkish green peppers"], tr: ["sivri biber"], de: ["grüne Sivri-Paprika"], units: [piece, g], pieceGrams: 25, synonyms: { en: ["long green pepper", "sivri pepper"], de: ["türkische Spitzpaprika"] }, varieties: { tr: ["yeşil biber"] } }
banana_pepper: { en: ["banana pepper", "banana peppers"], tr: ["çarliston biber"], de: ["hellgrüne Spitzpaprika"], units: [piece, g], pieceGrams: 50, synonyms: { tr: ["çarliston"], de: ["grüne Spitzpaprika"] }, varieties: { en: ["Cubanelle pepper"] } }
padron_pepper: { en: ["Padrón peppers"], tr: ["Padrón biberi"], de: ["Bratpaprika"], units: [g], synonyms: { de: ["Pimientos de Padrón"] }, varieties: { en: ["shishito peppers"] } }
poblano: { en: ["poblano pepper", "poblano peppers"], tr: ["poblano biberi"], de: ["Poblano-Chili", "Poblano-Chilis"], units: [piece], pieceGrams: 100, synonyms: { en: ["poblano"] } }
red_chili: { en: ["red chili", "red chilies"], tr: ["acı kırmızı biber"], de: ["rote Chilischote", "rote Chilischoten"], units: [piece], pieceGrams: 12, synonyms: { en: ["red chilli"], de: ["rote Chili"] }, varieties: { en: ["chili", "chilli", "Fresno chili", "Fresno pepper"], de: ["Chili", "Chilischote"] } }
green_chili: { en: ["green chili", "green chilies"], tr: ["acı yeşil biber"], de: ["grüne Chilischote", "grüne Chilischoten"], units: [piece], pieceGrams: 10, synonyms: { en: ["green chilli"], de: ["grüne Chili"] }, varieties: { en: ["serrano"], tr: ["acı biber"] } }
birds_eye_chili: { en: ["bird's eye chili", "bird's eye chilies"], tr: ["Tayland acı biberi"], de: ["Thai-Chili", "Thai-Chilis"], units: [piece], pieceGrams: 2, synonyms: { en: ["Thai chili"], de: ["Vogelaugenchili"] }, varieties: { tr: ["cin biber"] } }
jalapeno: { en: ["jalapeño", "jalapeños"], tr: ["jalapeno biberi"], de: ["Jalapeño", "Jalapeños"], units: [piece], pieceGrams: 20, synonyms: { en: ["jalapeño pepper"], tr: ["jalapeno"] } }
habanero: { en: ["habanero", "habaneros"], tr: ["habanero biberi"], de: ["Habanero", "Habaneros"], units: [piece], pieceGrams: 9, varieties: { en: ["Scotch bonnet"] } }

# Squashes, cucumbers and eggplants
eggplant: { en: ["eggplant", "eggplants"], tr: ["patlıcan"], de: ["Aubergine", "Auberginen"], units: [piece, g], pieceGrams: 300, synonyms: { en: ["aubergine", "aubergines"], de: ["Melanzani"] }, varieties: { tr: ["bostan patlıcanı"] } }
long_eggplant: { en: ["long eggplant", "long eggplants"], tr: ["kemer patlıcan"], de: ["schlanke Aubergine", "schlanke Auberginen"], units: [piece, g], pieceGrams: 180, synonyms: { en: ["Japanese eggplant", "Chinese eggplant"] } }
zucchini: { en: ["zucchini"], tr: ["kabak"], de: ["Zucchini"], units: [piece, g], pieceGrams: 220, synonyms: { en: ["zucchinis", "courgette", "courgettes"], tr: ["sakız kabağı"], de: ["Zucchetti"] } }
zucchini_blossom: { en: ["zucchini blossom", "zucchini blossoms"], tr: ["kabak çiçeği"], de: ["Zucchiniblüte", "Zucchiniblüten"], units: [piece], pieceGrams: 8, synonyms: { en: ["courgette flowers", "squash blossoms"] } }
cucumber: { en: ["cucumber", "cucumbers"], tr: ["uzun salatalık"], de: ["Salatgurke", "Salatgurken"], units: [piece, g], pieceGrams: 350, synonyms: { en: ["English cucumber"], de: ["Gurke", "Gurken"] } }
small_cucumber: { en: ["Persian cucumber", "Persian cucumbers"], tr: ["salatalık"], de: ["Minigurke", "Minigurken"], units: [piece, g], pieceGrams: 110, synonyms: { en: ["mini cucumber"], tr: ["hıyar"], de: ["Snackgurke"] } }
pickling_cucumber: { en: ["pickling cucumbers"], tr: ["turşuluk salatalık"], de: ["Einlegegurken"], units: [g], synonyms: { en: ["Kirby cucumbers"] } }
field_cucumber: { en: ["large field cucumbers"], tr: ["iri tarla salatalığı"], de: ["Schmorgurken"], units: [g] }
pumpkin: { en: ["pumpkin"], tr: ["bal kabağı"], de: ["Kürbis"], units: [g], synonyms: { tr: ["balkabağı"] }, varieties: { de: ["Muskatkürbis"] } }
hokkaido_squash: { en: ["red kuri squash"], tr: ["Hokkaido kabağı"], de: ["Hokkaidokürbis"], units: [g], synonyms: { en: ["Hokkaido pumpkin"], de: ["Hokkaido"] }, varieties: { en: ["kabocha"] } }
butternut_squash: { en: ["butternut squash"], tr: ["butternut kabağı"], de: ["Butternutkürbis"], units: [g], synonyms: { de: ["Butternut"] } }

# Brassicas
white_cabbage: { en: ["green cabbage"], tr: ["beyaz lahana"], de: ["Weißkohl"], units: [g], synonyms: { en: ["white cabbage"], tr: ["lahana"], de: ["Weißkraut", "Kabis"] }, varieties: { en: ["cabbage"], de: ["Kohl"] } }
red_cabbage: { en: ["red cabbage"], tr: ["kırmızı lahana"], de: ["Rotkohl"], units: [g], synonyms: { tr: ["mor lahana"], de: ["Rotkraut", "Blaukraut"] } }
savoy_cabbage: { en: ["savoy cabbage"], tr: ["kıvırcık lahana"], de: ["Wirsing"], units: [g], synonyms: { de: ["Wirz"] } }
pointed_cabbage: { en: ["pointed cabbage"], tr: ["sivri lahana"], de: ["Spitzkohl"], units: [g], synonyms: { en: ["sweetheart cabbage", "hispi cabbage"], de: ["Spitzkraut"] } }
napa_cabbage: { en: ["napa cabbage"], tr: ["Çin lahanası"], de: ["Chinakohl"], units: [g], synonyms: { en: ["Chinese cabbage", "Chinese leaf"], tr: ["Çin marulu"] } }
bok_choy: { en: ["bok choy"], tr: ["pak choi"], de: ["Pak Choi"], units: [g], synonyms: { en: ["pak choi"] } }
broccoli: { en: ["broccoli"], tr: ["brokoli"], de: ["Brokkoli"], units: [g], synonyms: { de: ["Broccoli"] } }
broccoli_rabe: { en: ["broccoli rabe"], tr: ["rapini"], de: ["Stängelkohl"], units: [g], synonyms: { en: ["rapini"], de: ["Cime di Rapa"] } }
gai_lan: { en: ["Chinese broccoli"], tr: ["Çin brokolisi"], de: ["Kai-lan"], units: [g], synonyms: { en: ["gai lan"] } }
cauliflower: { en: ["cauliflower"], tr: ["karnabahar"], de: ["Blumenkohl"], units: [g, piece], pieceGrams: 800, synonyms: { tr: ["karnıbahar"], de: ["Karfiol"] } }
brussels_sprout: { en: ["Brussels sprouts"], tr: ["Brüksel lahanası"], de: ["Rosenkohl"], units: [g], synonyms: { de: ["Kohlsprossen"] } }
kale: { en: ["kale"], tr: ["kale lahanası"], de: ["Grünkohl"], units: [g], synonyms: { en: ["curly kale"], de: ["Federkohl"] } }
collard_greens: { en: ["collard greens"], tr: ["karalahana"], de: ["Blattkohl"], units: [g], synonyms: { tr: ["kara lahana"] }, varieties: { en: ["spring greens"] } }
mustard_greens: { en: ["mustard greens"], tr: ["hardal otu"], de: ["Blattsenf"], units: [g] }

# Leaves
spinach: { en: ["spinach"], tr: ["ıspanak"], de: ["Blattspinat"], units: [g], synonyms: { de: ["Spinat"] } }
baby_spinach: { en: ["baby spinach"], tr: ["bebek ıspanak"], de: ["Babyspinat"], units: [g], synonyms: { tr: ["körpe ıspanak"], de: ["junger Spinat"] } }
chard: { en: ["Swiss chard"], tr: ["pazı"], de: ["Mangold"], units: [g], synonyms: { en: ["chard"], de: ["Krautstiel"] } }
purslane: { en: ["purslane"], tr: ["semizotu"], de: ["Portulak"], units: [g], synonyms: { tr: ["semiz otu"] } }
arugula: { en: ["arugula"], tr: ["roka"], de: ["Rucola"], units: [g], synonyms: { en: ["rocket"], de: ["Rauke"] }, varieties: { en: ["baby arugula"] } }
romaine: { en: ["romaine lettuce"], tr: ["marul"], de: ["Römersalat"], units: [g], synonyms: { en: ["romaine", "cos lettuce"], de: ["Romanasalat"] }, varieties: { en: ["Little Gem"], de: ["Salatherzen"] } }
butter_lettuce: { en: ["butter lettuce"], tr: ["yağlı marul"], de: ["Kopfsalat"], units: [g], synonyms: { en: ["Bibb lettuce"], de: ["Häuptelsalat"] }, varieties: { en: ["lettuce"], tr: ["kıvırcık"], de: ["Salat"] } }
iceberg_lettuce: { en: ["iceberg lettuce"], tr: ["göbek marul"], de: ["Eisbergsalat"], units: [g], synonyms: { tr: ["aysberg", "atom marul"] } }
mixed_greens: { en: ["mixed salad greens"], tr: ["Akdeniz yeşilliği"], de: ["gemischter Blattsalat"], units: [g], synonyms: { en: ["salad leaves", "mesclun"], de: ["Salatmischung"] }, varieties: { en: ["salad"], tr: ["yeşillik"] } }
lambs_lettuce: { en: ["mâche"], tr: ["kuzu marulu"], de: ["Feldsalat"], units: [g], synonyms: { en: ["lamb's lettuce"], de: ["Vogerlsalat", "Nüsslisalat"] } }
radicchio: { en: ["radicchio"], tr: ["kırmızı hindiba"], de: ["Radicchio"], units: [g] }
frisee: { en: ["frisée"], tr: ["kıvırcık hindiba"], de: ["Friséesalat"], units: [g], synonyms: { en: ["curly endive"] } }
belgian_endive: { en: ["Belgian endive", "Belgian endives"], tr: ["beyaz hindiba"], de: ["Chicorée"], units: [piece, g], pieceGrams: 150, varieties: { en: ["chicory"], tr: ["hindiba"] } }
watercress: { en: ["watercress"], tr: ["su teresi"], de: ["Brunnenkresse"], units: [g] }
garden_cress: { en: ["garden cress"], tr: ["tere"], de: ["Kresse"], units: [g], synonyms: { en: ["cress"], de: ["Gartenkresse"] } }
sorrel: { en: ["sorrel"], tr: ["kuzukulağı"], de: ["Sauerampfer"], units: [g] }

# Wild greens
mallow: { en: ["mallow leaves"], tr: ["ebegümeci"], de: ["Malvenblätter"], units: [g] }
golden_thistle: { en: ["golden thistle"], tr: ["şevketibostan"], de: ["Golddistel"], units: [g], synonyms: { tr: ["şevketi bostan"] } }
ciris_greens: { en: ["çiriş greens"], tr: ["çiriş otu"], de: ["Çiriş-Blätter"], units: [g], synonyms: { en: ["foxtail lily shoots"], tr: ["çiriş", "gulik"] } }
wild_radish_greens: { en: ["wild radish greens"], tr: ["turp otu"], de: ["wildes Rettichgrün"], units: [g], synonyms: { de: ["Hederich"] } }
samphire: { en: ["samphire"], tr: ["deniz börülcesi"], de: ["Queller"], units: [g], saltPercent: 2, synonyms: { en: ["sea beans", "glasswort"], de: ["Meeresspargel"] } }

# Stalks, pods and shoots
celery_stalk: { en: ["celery stalk", "celery stalks"], tr: ["kereviz sapı"], de: ["Selleriestange", "Selleriestangen"], units: [piece, g], pieceGrams: 50, synonyms: { en: ["celery"], tr: ["sap kereviz"], de: ["Staudensellerie", "Stangensellerie"] } }
fennel: { en: ["fennel bulb", "fennel bulbs"], tr: ["rezene"], de: ["Fenchelknolle", "Fenchelknollen"], units: [piece, g], pieceGrams: 250, synonyms: { en: ["fennel"], de: ["Fenchel"] } }
green_asparagus: { en: ["asparagus"], tr: ["kuşkonmaz"], de: ["grüner Spargel"], units: [g], synonyms: { en: ["green asparagus"] } }
white_asparagus: { en: ["white asparagus"], tr: ["beyaz kuşkonmaz"], de: ["weißer Spargel"], units: [g], varieties: { de: ["Spargel"] } }
artichoke: { en: ["artichoke", "artichokes"], tr: ["enginar"], de: ["Artischocke", "Artischocken"], units: [piece], pieceGrams: 300, synonyms: { en: ["globe artichoke"] } }
artichoke_bottom: { en: ["artichoke bottom", "artichoke bottoms"], tr: ["enginar çanağı"], de: ["Artischockenboden", "Artischockenböden"], units: [piece], pieceGrams: 80, synonyms: { tr: ["çanak enginar"] } }
green_bean: { en: ["green beans"], tr: ["taze fasulye"], de: ["grüne Bohnen"], units: [g], synonyms: { en: ["string beans", "French beans"], de: ["Fisolen", "Buschbohnen"] } }
romano_bean: { en: ["Romano beans"], tr: ["Ayşe kadın fasulye"], de: ["breite Bohnen"], units: [g], synonyms: { en: ["flat beans"] }, varieties: { en: ["runner beans"], tr: ["çalı fasulyesi"], de: ["Stangenbohnen"] } }
fresh_fava_bean: { en: ["fresh fava beans"], tr: ["taze iç bakla"], de: ["frische dicke Bohnen"], units: [g], synonyms: { en: ["fresh broad beans"] }, varieties: { tr: ["taze bakla"] } }
fava_bean_pod: { en: ["young fava bean pods"], tr: ["kabuklu körpe bakla"], de: ["junge Ackerbohnenschoten"], units: [g], synonyms: { tr: ["sakız bakla"] } }
cowpea_pod: { en: ["fresh black-eyed pea pods"], tr: ["taze börülce"], de: ["frische Augenbohnenschoten"], units: [g], synonyms: { en: ["cowpea pods"] } }
fresh_borlotti_bean: { en: ["fresh cranberry beans"], tr: ["taze barbunya"], de: ["frische Borlottibohnen"], units: [g], synonyms: { en: ["fresh borlotti beans"] } }
snow_pea: { en: ["snow peas"], tr: ["sultani bezelye"], de: ["Zuckerschoten"], units: [g], synonyms: { en: ["mangetout"], de: ["Kaiserschoten", "Kefen"] }, varieties: { en: ["sugar snap peas"] } }
okra: { en: ["okra"], tr: ["bamya"], de: ["Okraschoten"], units: [g], synonyms: { de: ["Okra"] } }
corn_cob: { en: ["ear of corn", "ears of corn"], tr: ["koçan mısır"], de: ["Maiskolben"], units: [piece], pieceGrams: 250, synonyms: { en: ["corn on the cob"], tr: ["taze mısır"] }, varieties: { tr: ["süt mısır"] } }
bean_sprout: { en: ["bean sprouts"], tr: ["maş filizi"], de: ["Mungbohnensprossen"], units: [g], synonyms: { en: ["beansprouts"], tr: ["soya filizi"], de: ["Sojasprossen"] }, varieties: { de: ["Sprossen"] } }
soybean_sprout: { en: ["soybean sprouts"], tr: ["soya fasulyesi filizi"], de: ["Sojabohnenkeimlinge"], units: [g], synonyms: { en: ["kongnamul"] } }
lemongrass: { en: ["lemongrass stalk", "lemongrass stalks"], tr: ["dal limon otu"], de: ["Zitronengrasstängel"], units: [piece], pieceGrams: 20, listName: { tr: "limon otu (dal)" }, synonyms: { en: ["lemongrass"], tr: ["limon otu"], de: ["Zitronengras"] } }
rhubarb: { en: ["rhubarb"], tr: ["ravent"], de: ["Rhabarber"], units: [g] }
sugarcane_stick: { en: ["peeled sugarcane stick", "peeled sugarcane sticks"], tr: ["soyulmuş şeker kamışı çubuğu"], de: ["geschälter Zuckerrohrstab", "geschälte Zuckerrohrstäbe"], units: [piece], pieceGrams: 15 }

# Mushrooms
mushroom: { en: ["mushrooms"], tr: ["mantar"], de: ["Champignons"], units: [g], synonyms: { en: ["button mushrooms"], tr: ["kültür mantarı"] }, varieties: { en: ["cremini mushrooms", "chestnut mushrooms", "wild mushrooms", "porcini", "enoki"], tr: ["kestane mantarı", "yabani mantar"], de: ["Pilze", "Egerlinge", "Steinpilze", "Waldpilze"] }, families: [mushrooms] }
portobello: { en: ["portobello mushroom", "portobello mushrooms"], tr: ["portobello mantarı"], de: ["Portobello-Pilz", "Portobello-Pilze"], units: [piece, g], pieceGrams: 90, synonyms: { de: ["Riesenchampignons"] }, families: [mushrooms] }
oyster_mushroom: { en: ["oyster mushrooms"], tr: ["istiridye mantarı"], de: ["Austernpilze"], units: [g], synonyms: { de: ["Austernseitlinge"] }, families: [mushrooms] }
king_oyster_mushroom: { en: ["king oyster mushrooms"], tr: ["kral istiridye mantarı"], de: ["Kräuterseitlinge"], units: [g], synonyms: { en: ["king trumpet mushrooms"] }, families: [mushrooms] }
shiitake: { en: ["shiitake mushrooms"], tr: ["şitaki mantarı"], de: ["Shiitakepilze"], units: [g], synonyms: { en: ["shiitake"], tr: ["shiitake"], de: ["Shiitake"] }, families: [mushrooms] }
chanterelle: { en: ["chanterelles"], tr: ["sarıkız mantarı"], de: ["Pfifferlinge"], units: [g], synonyms: { en: ["girolles"], de: ["Eierschwammerl"] }, families: [mushrooms] }

# Fresh herbs
parsley: { en: ["parsley"], tr: ["maydanoz"], de: ["Petersilie"], units: [g], synonyms: { en: ["flat-leaf parsley", "fresh parsley"], de: ["glatte Petersilie", "Peterli"] }, flags: [herb] }
cilantro: { en: ["cilantro"], tr: ["taze kişniş"], de: ["Koriandergrün"], units: [g], synonyms: { en: ["fresh coriander", "coriander leaves"], tr: ["kişniş"], de: ["frischer Koriander", "Koriander"] }, flags: [herb] }
dill: { en: ["dill"], tr: ["dereotu"], de: ["Dill"], units: [g], synonyms: { en: ["fresh dill"], tr: ["dere otu"], de: ["Dille"] }, flags: [herb] }
mint: { en: ["fresh mint"], tr: ["taze nane"], de: ["Minze"], units: [g], synonyms: { en: ["mint", "mint leaves"], tr: ["nane"], de: ["frische Minze"] }, flags: [herb] }
basil: { en: ["basil"], tr: ["taze fesleğen"], de: ["Basilikum"], units: [g], synonyms: { en: ["fresh basil", "basil leaves"], tr: ["fesleğen"] }, flags: [herb] }
thai_basil: { en: ["Thai basil"], tr: ["Tayland fesleğeni"], de: ["Thai-Basilikum"], units: [g], flags: [herb] }
holy_basil: { en: ["holy basil"], tr: ["kutsal fesleğen"], de: ["Krapao-Basilikum"], units: [g], flags: [herb] }
chives: { en: ["chives"], tr: ["Frenk soğanı"], de: ["Schnittlauch"], units: [g], flags: [herb] }
garlic_chives: { en: ["garlic chives"], tr: ["Çin sarımsak otu"], de: ["Schnittknoblauch"], units: [g], synonyms: { en: ["Chinese chives", "nira"] }, flags: [herb] }
tarragon: { en: ["fresh tarragon"], tr: ["taze tarhun"], de: ["Estragon"], units: [g], synonyms: { en: ["tarragon"] }, flags: [herb] }
chervil: { en: ["chervil"], tr: ["Frenk maydanozu"], de: ["Kerbel"], units: [g], flags: [herb] }
lovage: { en: ["lovage"], tr: ["selam otu"], de: ["Liebstöckel"], units: [g], synonyms: { de: ["Maggikraut"] }, flags: [herb] }
borage: { en: ["borage"], tr: ["hodan"], de: ["Borretsch"], units: [g], flags: [herb] }
salad_burnet: { en: ["salad burnet"], tr: ["çayır düğmesi"], de: ["Pimpinelle"], units: [g], synonyms: { de: ["Kleiner Wiesenknopf"] }, flags: [herb] }
wild_garlic: { en: ["wild garlic"], tr: ["ayı sarımsağı"], de: ["Bärlauch"], units: [g], synonyms: { en: ["ramsons"], tr: ["yabani sarımsak"] }, varieties: { en: ["ramps"] }, flags: [herb] }
fresh_oregano: { en: ["fresh oregano"], tr: ["taze İzmir kekiği"], de: ["frischer Oregano"], units: [g], flags: [herb] }
fresh_zaatar: { en: ["fresh za'atar shoots"], tr: ["taze zahter"], de: ["frisches Zahter-Kraut"], units: [g], synonyms: { en: ["spiked thyme"], tr: ["karabaş kekik"] }, flags: [herb] }
fresh_fenugreek_leaf: { en: ["fresh fenugreek leaves"], tr: ["taze çemen yaprağı"], de: ["frische Bockshornkleeblätter"], units: [g], synonyms: { en: ["methi"] }, flags: [herb] }
epazote: { en: ["epazote"], tr: ["epazote otu"], de: ["Epazote"], units: [g], flags: [herb] }
thyme_sprig: { en: ["thyme sprig", "thyme sprigs"], tr: ["dal taze kekik"], de: ["Thymianzweig", "Thymianzweige"], units: [piece], pieceGrams: 1, listName: { tr: "taze kekik (dal)" }, synonyms: { en: ["thyme", "fresh thyme"], tr: ["taze kekik"], de: ["Thymian"] }, flags: [herb] }
rosemary_sprig: { en: ["rosemary sprig", "rosemary sprigs"], tr: ["dal biberiye"], de: ["Rosmarinzweig", "Rosmarinzweige"], units: [piece], pieceGrams: 3, listName: { tr: "biberiye (dal)" }, synonyms: { en: ["rosemary", "fresh rosemary"], tr: ["biberiye", "taze biberiye"], de: ["Rosmarin"] }, flags: [herb] }
sage_leaf: { en: ["sage leaf", "sage leaves"], tr: ["taze adaçayı yaprağı"], de: ["Salbeiblatt", "Salbeiblätter"], units: [piece], pieceGrams: 0.5, synonyms: { en: ["sage", "fresh sage"], tr: ["taze adaçayı"], de: ["Salbei"] }, flags: [herb] }

# Aromatic and wrapping leaves
curry_leaf: { en: ["curry leaf", "curry leaves"], tr: ["köri yaprağı"], de: ["Curryblatt", "Curryblätter"], units: [piece], pieceGrams: 0.2 }
makrut_lime_leaf: { en: ["makrut lime leaf", "makrut lime leaves"], tr: ["misket limonu yaprağı"], de: ["Makrut-Limettenblatt", "Makrut-Limettenblätter"], units: [piece], pieceGrams: 0.5 }
pandan_leaf: { en: ["pandan leaf", "pandan leaves"], tr: ["pandan yaprağı"], de: ["Pandanblatt", "Pandanblätter"], units: [piece], pieceGrams: 5 }
banana_leaf: { en: ["banana leaf", "banana leaves"], tr: ["muz yaprağı"], de: ["Bananenblatt", "Bananenblätter"], units: [piece], pieceGrams: 50 }

# Citrus
lemon: { en: ["lemon", "lemons"], tr: ["limon"], de: ["Zitrone", "Zitronen"], units: [piece], pieceGrams: 110, varieties: { de: ["Bio-Zitrone"] } }
lemon_juice: { en: ["lemon juice"], tr: ["limon suyu"], de: ["Zitronensaft"], units: [tbsp, ml, tsp], source: { foodId: lemon, amount: 40, unit: ml }, synonyms: { tr: ["limonun suyu"] } }
lemon_zest: { en: ["lemon zest"], tr: ["limon kabuğu rendesi"], de: ["Zitronenabrieb"], units: [tsp], source: { foodId: lemon, amount: 2, unit: tsp }, synonyms: { en: ["lemon peel"], tr: ["limon kabuğu", "limonun kabuğu"], de: ["Zitronenschale"] } }
lime: { en: ["lime", "limes"], tr: ["misket limonu"], de: ["Limette", "Limetten"], units: [piece], pieceGrams: 65, synonyms: { tr: ["lime"] } }
lime_juice: { en: ["lime juice"], tr: ["misket limonu suyu"], de: ["Limettensaft"], units: [tbsp, ml, tsp], source: { foodId: lime, amount: 30, unit: ml }, synonyms: { tr: ["lime suyu"] } }
lime_zest: { en: ["lime zest"], tr: ["misket limonu kabuğu rendesi"], de: ["Limettenabrieb"], units: [tsp], source: { foodId: lime, amount: 1.5, unit: tsp }, synonyms: { tr: ["lime kabuğu"], de: ["Limettenschale"] } }
orange: { en: ["orange", "oranges"], tr: ["portakal"], de: ["Orange", "Orangen"], units: [piece], pieceGrams: 200, synonyms: { de: ["Apfelsine", "Apfelsinen"] } }
orange_zest: { en: ["orange zest"], tr: ["portakal kabuğu rendesi"], de: ["Orangenabrieb"], units: [tsp], source: { foodId: orange, amount: 1, unit: tbsp }, synonyms: { en: ["orange peel"], tr: ["portakal kabuğu", "portakalın kabuğu"], de: ["Orangenschale"] } }
mandarin: { en: ["mandarin", "mandarins"], tr: ["mandalina"], de: ["Mandarine", "Mandarinen"], units: [piece, g], pieceGrams: 80, varieties: { en: ["clementine", "clementines", "tangerine"], de: ["Clementine", "Clementinen"] } }
grapefruit: { en: ["grapefruit", "grapefruits"], tr: ["greyfurt"], de: ["Grapefruit", "Grapefruits"], units: [piece], pieceGrams: 350 }

# Other fruit
apple: { en: ["apple", "apples"], tr: ["elma"], de: ["Apfel", "Äpfel"], units: [piece, g], pieceGrams: 180, varieties: { en: ["Gala apples", "Fuji apples", "Honeycrisp", "Braeburn"], tr: ["Amasya elması"], de: ["Elstar", "Braeburn"] } }
tart_apple: { en: ["tart apple", "tart apples"], tr: ["ekşi elma"], de: ["säuerlicher Apfel", "säuerliche Äpfel"], units: [piece, g], pieceGrams: 180, varieties: { en: ["cooking apple", "Granny Smith"], tr: ["yeşil elma"], de: ["Boskoop"] } }
pear: { en: ["pear", "pears"], tr: ["armut"], de: ["Birne", "Birnen"], units: [piece, g], pieceGrams: 180 }
quince: { en: ["quince", "quinces"], tr: ["ayva"], de: ["Quitte", "Quitten"], units: [piece, g], pieceGrams: 320 }
peach: { en: ["peach", "peaches"], tr: ["şeftali"], de: ["Pfirsich", "Pfirsiche"], units: [piece, g], pieceGrams: 150 }
nectarine: { en: ["nectarine", "nectarines"], tr: ["nektarin"], de: ["Nektarine", "Nektarinen"], units: [piece, g], pieceGrams: 140 }
apricot: { en: ["apricot", "apricots"], tr: ["kayısı"], de: ["Aprikose", "Aprikosen"], units: [g, piece], pieceGrams: 45, synonyms: { de: ["Marille", "Marillen"] } }
plum: { en: ["plum", "plums"], tr: ["erik"], de: ["Pflaume", "Pflaumen"], units: [g, piece], pieceGrams: 65, varieties: { tr: ["kırmızı erik"] } }
prune_plum: { en: ["Italian plum", "Italian plums"], tr: ["mürdüm eriği"], de: ["Zwetschge", "Zwetschgen"], units: [g, piece], pieceGrams: 30, synonyms: { en: ["prune plums"], de: ["Zwetschken", "Zwetschen"] }, varieties: { en: ["damsons"] } }
cherry: { en: ["cherries"], tr: ["kiraz"], de: ["Kirschen"], units: [g], synonyms: { de: ["Süßkirschen"] } }
sour_cherry: { en: ["sour cherries"], tr: ["vişne"], de: ["Sauerkirschen"], units: [g], synonyms: { en: ["tart cherries"], de: ["Weichseln"] } }
strawberry: { en: ["strawberries"], tr: ["çilek"], de: ["Erdbeeren"], units: [g] }
raspberry: { en: ["raspberries"], tr: ["ahududu"], de: ["Himbeeren"], units: [g], synonyms: { tr: ["frambuaz"] } }
blueberry: { en: ["blueberries"], tr: ["yaban mersini"], de: ["Heidelbeeren"], units: [g], synonyms: { de: ["Blaubeeren"] } }
blackberry: { en: ["blackberries"], tr: ["böğürtlen"], de: ["Brombeeren"], units: [g] }
red_currant: { en: ["red currants"], tr: ["Frenk üzümü"], de: ["Rote Johannisbeeren"], units: [g], synonyms: { en: ["redcurrants"], de: ["Ribiseln"] }, varieties: { de: ["Johannisbeeren"] } }
black_currant: { en: ["black currants"], tr: ["siyah frenk üzümü"], de: ["Schwarze Johannisbeeren"], units: [g] }
cranberry: { en: ["fresh cranberries"], tr: ["taze turna yemişi"], de: ["frische Cranberrys"], units: [g] }
grape: { en: ["grapes"], tr: ["üzüm"], de: ["Weintrauben"], units: [g], synonyms: { de: ["Trauben"] } }
concord_grape: { en: ["Concord or Isabella grapes"], tr: ["kokulu kara üzüm"], de: ["Isabellatrauben"], units: [g], synonyms: { de: ["Erdbeertrauben"] } }
fig: { en: ["fig", "figs"], tr: ["incir"], de: ["Feige", "Feigen"], units: [piece, g], pieceGrams: 55, synonyms: { tr: ["taze incir"] } }
pomegranate: { en: ["pomegranate", "pomegranates"], tr: ["nar"], de: ["Granatapfel", "Granatäpfel"], units: [piece], pieceGrams: 300 }
pomegranate_seed: { en: ["pomegranate seeds"], tr: ["nar tanesi"], de: ["Granatapfelkerne"], units: [g], source: { foodId: pomegranate, amount: 150, unit: g }, synonyms: { en: ["pomegranate arils"] } }
persimmon: { en: ["persimmon", "persimmons"], tr: ["Trabzon hurması"], de: ["Kaki", "Kakis"], units: [piece], pieceGrams: 200, synonyms: { tr: ["cennet hurması"] } }
watermelon: { en: ["watermelon"], tr: ["karpuz"], de: ["Wassermelone"], units: [g] }
melon: { en: ["melon"], tr: ["kavun"], de: ["Melone"], units: [g], varieties: { en: ["cantaloupe", "honeydew"], de: ["Honigmelone"] } }
banana: { en: ["banana", "bananas"], tr: ["muz"], de: ["Banane", "Bananen"], units: [piece, g], pieceGrams: 120 }
plantain: { en: ["plantain", "plantains"], tr: ["plantain muzu"], de: ["Kochbanane", "Kochbananen"], units: [piece], pieceGrams: 220 }
avocado: { en: ["avocado", "avocados"], tr: ["avokado"], de: ["Avocado", "Avocados"], units: [piece], pieceGrams: 170 }
mango: { en: ["mango", "mangoes"], tr: ["mango"], de: ["Mango", "Mangos"], units: [piece, g], pieceGrams: 330 }
pineapple: { en: ["pineapple"], tr: ["ananas"], de: ["Ananas"], units: [g] }
kiwi: { en: ["kiwi", "kiwis"], tr: ["kivi"], de: ["Kiwi", "Kiwis"], units: [piece], pieceGrams: 80, synonyms: { en: ["kiwifruit"] } }
passion_fruit: { en: ["passion fruit", "passion fruits"], tr: ["çarkıfelek meyvesi"], de: ["Passionsfrucht", "Passionsfrüchte"], units: [piece], pieceGrams: 40, synonyms: { de: ["Maracuja"] } }
green_papaya: { en: ["green papaya"], tr: ["yeşil papaya"], de: ["grüne Papaya"], units: [g] }
fresh_coconut: { en: ["fresh coconut"], tr: ["taze Hindistan cevizi"], de: ["frisches Kokosfleisch"], units: [g] }
chestnut: { en: ["fresh chestnuts"], tr: ["kestane"], de: ["frische Maronen"], units: [g], synonyms: { de: ["Esskastanien", "Marroni"] }, varieties: { en: ["chestnuts"], de: ["Maronen"] }, families: [nuts] }

# Mixed produce
fruit: { en: ["fruit"], tr: ["meyve"], de: ["Obst"], synonyms: { de: ["Früchte"] } }
vegetable: { en: ["vegetables"], tr: ["sebze"], de: ["Gemüse"], synonyms: { en: ["veggies", "veg"] } }
fresh_herb: { en: ["fresh herbs"], tr: ["taze otlar"], de: ["frische Kräuter"], varieties: { en: ["herbs"], de: ["Kräuter"] } }
soup_vegetable: { en: ["soup vegetables"], tr: ["çorbalık sebze"], de: ["Suppengrün"], synonyms: { de: ["Suppengemüse"] } }
papaya: { en: ["papaya", "papayas"], tr: ["papaya"], de: ["Papaya", "Papayas"] }
lychee: { en: ["lychees"], tr: ["liçi"], de: ["Litschis"] }
mulberry: { en: ["mulberries"], tr: ["dut"], de: ["Maulbeeren"], varieties: { tr: ["karadut"] } }
gooseberry: { en: ["gooseberries"], tr: ["Bektaşi üzümü"], de: ["Stachelbeeren"] }
loquat: { en: ["loquats"], tr: ["yenidünya"], de: ["Mispeln"], synonyms: { tr: ["Malta eriği"] } }
