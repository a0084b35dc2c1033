# Milk and cream
milk: { en: ["milk"], tr: ["süt"], de: ["Milch"], units: [ml, tbsp], varieties: { en: ["whole milk", "skim milk", "skimmed milk", "semi-skimmed milk", "low-fat milk", "lactose-free milk"], tr: ["tam yağlı süt", "yarım yağlı süt", "günlük süt", "laktozsuz süt"], de: ["Vollmilch", "H-Milch", "fettarme Milch", "Frischmilch", "laktosefreie Milch"] }, families: [dairy] }
goat_milk: { en: ["goat milk"], tr: ["keçi sütü"], de: ["Ziegenmilch"], units: [ml], families: [dairy] }
soy_milk: { en: ["unsweetened soy milk"], tr: ["şekersiz soya sütü"], de: ["ungesüßter Sojadrink"], units: [ml], varieties: { en: ["soy milk"], tr: ["soya sütü"], de: ["Sojamilch", "Sojadrink"] } }
buttermilk: { en: ["buttermilk"], tr: ["tuzsuz ayran"], de: ["Buttermilch"], units: [ml], synonyms: { tr: ["yayık altı suyu"] }, families: [dairy] }
kefir: { en: ["kefir"], tr: ["kefir"], de: ["Kefir"], units: [ml], families: [dairy] }
heavy_cream: { en: ["heavy cream"], tr: ["krema"], de: ["Sahne"], units: [ml, tbsp], synonyms: { en: ["cream", "double cream", "whipping cream"], tr: ["sıvı krema"], de: ["Schlagsahne", "Schlagobers", "Obers", "Rahm", "Vollrahm"] }, varieties: { tr: ["çiğ krema"] }, families: [dairy] }
light_cream: { en: ["light cream"], tr: ["yemeklik krema"], de: ["Kochsahne"], units: [ml], synonyms: { en: ["single cream"], de: ["Halbrahm"] }, varieties: { en: ["half-and-half", "creamer"] }, families: [dairy] }
sour_cream: { en: ["sour cream"], tr: ["ekşi krema"], de: ["saure Sahne"], units: [g], synonyms: { en: ["soured cream"], de: ["Sauerrahm"] }, families: [dairy] }
schmand: { en: ["full-fat sour cream"], tr: ["tam yağlı ekşi krema"], de: ["Schmand"], units: [g], synonyms: { en: ["schmand"] }, families: [dairy] }
creme_fraiche: { en: ["crème fraîche"], tr: ["krem freş"], de: ["Crème fraîche"], units: [g], synonyms: { tr: ["crème fraîche"] }, families: [dairy] }
kaymak: { en: ["kaymak"], tr: ["kaymak"], de: ["Kaymak"], units: [g], varieties: { en: ["clotted cream"], de: ["Clotted Cream"] }, families: [dairy] }

# Yogurt and butter
yogurt: { en: ["plain yogurt"], tr: ["yoğurt"], de: ["Naturjoghurt"], units: [g], synonyms: { en: ["yogurt", "yoghurt", "natural yoghurt"], de: ["Joghurt", "Jogurt"] }, families: [dairy] }
greek_yogurt: { en: ["Greek yogurt"], tr: ["süzme yoğurt"], de: ["griechischer Joghurt"], units: [g], synonyms: { en: ["strained yogurt", "Greek yoghurt"], tr: ["torba yoğurdu"] }, varieties: { de: ["Sahnejoghurt"] }, families: [dairy] }
kashk: { en: ["liquid kashk"], tr: ["sıvı keşk"], de: ["flüssiger Kaschk"], units: [g], saltPercent: 2.5, synonyms: { en: ["kashk"], de: ["Kaschk"] }, families: [dairy] }
jameed: { en: ["jameed"], tr: ["cemid"], de: ["Jameed"], units: [g], saltPercent: 7, families: [dairy] }
quark: { en: ["quark"], tr: ["kuark peyniri"], de: ["Quark"], units: [g], synonyms: { tr: ["quark"], de: ["Topfen", "Speisequark"] }, families: [dairy] }
low_fat_quark: { en: ["low-fat quark"], tr: ["yağsız kuark peyniri"], de: ["Magerquark"], units: [g], synonyms: { de: ["Magertopfen"] }, families: [dairy] }
butter: { en: ["butter"], tr: ["tereyağı"], de: ["Butter"], units: [g], synonyms: { tr: ["tereyağ"] }, varieties: { en: ["unsalted butter", "salted butter"], tr: ["tuzlu tereyağı", "tuzsuz tereyağı"], de: ["Süßrahmbutter", "gesalzene Butter"] }, families: [dairy] }
margarine: { en: ["margarine"], tr: ["margarin"], de: ["Margarine"], units: [g], saltPercent: 0.6, families: [dairy] }

# Fresh and brined cheeses
cream_cheese: { en: ["cream cheese"], tr: ["krem peynir"], de: ["Frischkäse"], units: [g], saltPercent: 0.8, synonyms: { en: ["soft cheese"], de: ["Doppelrahmfrischkäse"] }, flags: [cheese], families: [dairy] }
labneh: { en: ["labneh"], tr: ["labne"], de: ["Labneh"], units: [g], saltPercent: 0.7, synonyms: { tr: ["labne peyniri"] }, flags: [cheese], families: [dairy] }
mascarpone: { en: ["mascarpone"], tr: ["mascarpone"], de: ["Mascarpone"], units: [g], synonyms: { tr: ["maskarpone"] }, flags: [cheese], families: [dairy] }
ricotta: { en: ["ricotta"], tr: ["ricotta"], de: ["Ricotta"], units: [g], synonyms: { en: ["ricotta cheese"] }, flags: [cheese], families: [dairy] }
ricotta_salata: { en: ["ricotta salata"], tr: ["ricotta salata peyniri"], de: ["Ricotta salata"], units: [g], saltPercent: 3.5, flags: [cheese], families: [dairy] }
stracchino: { en: ["stracchino"], tr: ["stracchino peyniri"], de: ["Stracchino"], units: [g], saltPercent: 0.8, synonyms: { en: ["crescenza"] }, varieties: { en: ["squacquerone"] }, flags: [cheese], families: [dairy] }
cottage_cheese: { en: ["cottage cheese"], tr: ["cottage peyniri"], de: ["Hüttenkäse"], units: [g], saltPercent: 0.8, synonyms: { de: ["körniger Frischkäse"] }, flags: [cheese], families: [dairy] }
farmer_cheese: { en: ["farmer cheese"], tr: ["tvorog peyniri"], de: ["Bröseltopfen"], units: [g], synonyms: { en: ["twaróg", "tvorog"], de: ["Twaróg"] }, flags: [cheese], families: [dairy] }
lor_cheese: { en: ["lor cheese"], tr: ["lor peyniri"], de: ["Lor-Käse"], units: [g], saltPercent: 0.8, synonyms: { en: ["Turkish whey cheese"], tr: ["lor"] }, varieties: { tr: ["çökelek"] }, flags: [cheese], families: [dairy] }
feta: { en: ["feta"], tr: ["feta peyniri"], de: ["Feta"], units: [g], saltPercent: 2.8, synonyms: { en: ["feta cheese"], tr: ["feta"] }, varieties: { de: ["Schafskäse"] }, flags: [cheese], families: [dairy] }
white_cheese: { en: ["Turkish white cheese"], tr: ["beyaz peynir"], de: ["türkischer Weißkäse"], units: [g], saltPercent: 3, synonyms: { en: ["beyaz peynir"], de: ["Salzlakenkäse"] }, varieties: { tr: ["peynir", "Ezine peyniri"], de: ["Hirtenkäse"] }, flags: [cheese], families: [dairy] }
tulum_cheese: { en: ["tulum cheese"], tr: ["tulum peyniri"], de: ["Tulum-Käse"], units: [g], saltPercent: 3, synonyms: { tr: ["tulum"] }, flags: [cheese], families: [dairy] }
surk_cheese: { en: ["sürk cheese"], tr: ["sürk"], de: ["Sürk-Käse"], units: [g], saltPercent: 4, synonyms: { tr: ["Antakya sürkü"] }, varieties: { en: ["shanklish"] }, flags: [cheese], families: [dairy] }
bryndza: { en: ["bryndza"], tr: ["bryndza peyniri"], de: ["Brimsen"], units: [g], saltPercent: 2.2, synonyms: { de: ["Bryndza"] }, flags: [cheese], families: [dairy] }
halloumi: { en: ["halloumi"], tr: ["hellim"], de: ["Halloumi"], units: [g], saltPercent: 2.8, synonyms: { tr: ["hellim peyniri"] }, varieties: { de: ["Grillkäse"] }, flags: [cheese], families: [dairy] }
kunefe_cheese: { en: ["unsalted künefe cheese"], tr: ["künefe peyniri"], de: ["ungesalzener Künefe-Käse"], units: [g], varieties: { tr: ["tuzsuz peynir"] }, flags: [cheese], families: [dairy] }
kolot_cheese: { en: ["kolot cheese"], tr: ["kolot peyniri"], de: ["Kolot-Käse"], units: [g], saltPercent: 1.8, synonyms: { tr: ["kuymak peyniri"] }, varieties: { tr: ["telli peynir"] }, flags: [cheese], families: [dairy] }
mozzarella: { en: ["fresh mozzarella"], tr: ["mozzarella"], de: ["Mozzarella"], units: [g], saltPercent: 0.6, synonyms: { en: ["mozzarella"], tr: ["mozarella"] }, varieties: { en: ["buffalo mozzarella"], de: ["Büffelmozzarella"] }, flags: [cheese], families: [dairy] }
shredded_mozzarella: { en: ["shredded mozzarella"], tr: ["rendelenmiş mozzarella"], de: ["geriebener Mozzarella"], units: [g], saltPercent: 1.5, varieties: { en: ["low-moisture mozzarella"], tr: ["pizza peyniri"], de: ["Pizzakäse"] }, flags: [cheese], families: [dairy] }
burrata: { en: ["burrata"], tr: ["burrata"], de: ["Burrata"], units: [g], saltPercent: 0.6, flags: [cheese], families: [dairy] }
paneer: { en: ["paneer"], tr: ["paneer peyniri"], de: ["Paneer"], units: [g], synonyms: { de: ["Panir"] }, flags: [cheese], families: [dairy] }
queso_fresco: { en: ["queso fresco"], tr: ["queso fresco peyniri"], de: ["Queso fresco"], units: [g], saltPercent: 1.8, flags: [cheese], families: [dairy] }
goat_cheese: { en: ["goat cheese"], tr: ["keçi peyniri"], de: ["Ziegenkäse"], units: [g], saltPercent: 1.3, synonyms: { en: ["goat's cheese", "chèvre"] }, varieties: { de: ["Ziegenfrischkäse"] }, flags: [cheese], families: [dairy] }

# Ripened cheeses
parmesan: { en: ["Parmesan"], tr: ["parmesan"], de: ["Parmesan"], units: [g], saltPercent: 1.6, synonyms: { en: ["Parmesan cheese", "Parmigiano-Reggiano"], tr: ["parmesan peyniri"] }, varieties: { en: ["Grana Padano"], de: ["Grana Padano"] }, flags: [cheese], families: [dairy] }
vegetarian_hard_cheese: { en: ["vegetarian Italian-style hard cheese"], tr: ["vejetaryen İtalyan tipi sert peynir"], de: ["vegetarischer Hartkäse"], units: [g], saltPercent: 1.6, flags: [cheese], families: [dairy] }
pecorino: { en: ["pecorino"], tr: ["pecorino peyniri"], de: ["Pecorino"], units: [g], saltPercent: 4, synonyms: { en: ["Pecorino Romano"] }, flags: [cheese], families: [dairy] }
kefalotyri: { en: ["kefalotyri"], tr: ["kefalotiri peyniri"], de: ["Kefalotyri"], units: [g], saltPercent: 3, flags: [cheese], families: [dairy] }
kasar: { en: ["kaşar cheese"], tr: ["kaşar peyniri"], de: ["Kaşar-Käse"], units: [g], saltPercent: 1.6, synonyms: { en: ["kashkaval"], tr: ["kaşar", "taze kaşar"], de: ["Kaschkawal"] }, varieties: { en: ["kasseri"], tr: ["dil peyniri", "tost peyniri", "örgü peyniri", "çeçil"] }, flags: [cheese], families: [dairy] }
aged_kasar: { en: ["aged kaşar cheese"], tr: ["eski kaşar"], de: ["gereifter Kaşar-Käse"], units: [g], saltPercent: 2.5, synonyms: { tr: ["Kars kaşarı"] }, flags: [cheese], families: [dairy] }
cheddar: { en: ["cheddar"], tr: ["çedar peyniri"], de: ["Cheddar"], units: [g], saltPercent: 1.8, synonyms: { en: ["cheddar cheese"], tr: ["cheddar", "çedar"] }, varieties: { en: ["cheese", "string cheese", "Colby", "Red Leicester"] }, flags: [cheese], families: [dairy] }
monterey_jack: { en: ["Monterey Jack"], tr: ["Monterey Jack peyniri"], de: ["Monterey Jack"], units: [g], saltPercent: 1.6, synonyms: { en: ["Jack cheese"] }, varieties: { en: ["pepper jack"] }, flags: [cheese], families: [dairy] }
gouda: { en: ["Gouda"], tr: ["gouda peyniri"], de: ["Gouda"], units: [g], saltPercent: 2, varieties: { en: ["Edam", "Havarti", "Muenster"], de: ["Käse", "geriebener Käse", "Reibekäse", "Edamer", "Tilsiter", "Butterkäse", "Leerdammer", "Maasdamer"] }, flags: [cheese], families: [dairy] }
emmental: { en: ["Emmental"], tr: ["emmental peyniri"], de: ["Emmentaler"], units: [g], saltPercent: 0.7, synonyms: { en: ["Swiss cheese"] }, flags: [cheese], families: [dairy] }
gruyere: { en: ["Gruyère"], tr: ["gravyer peyniri"], de: ["Gruyère"], units: [g], saltPercent: 1.5, synonyms: { tr: ["gravyer"], de: ["Greyerzer"] }, varieties: { en: ["Comté"] }, flags: [cheese], families: [dairy] }
mountain_cheese: { en: ["Alpine cheese"], tr: ["Alp peyniri"], de: ["Bergkäse"], units: [g], saltPercent: 1.6, synonyms: { en: ["mountain cheese", "Bergkäse"], de: ["Alpkäse"] }, flags: [cheese], families: [dairy] }
appenzeller: { en: ["Appenzeller"], tr: ["Appenzeller peyniri"], de: ["Appenzeller"], units: [g], saltPercent: 1.6, flags: [cheese], families: [dairy] }
raclette_cheese: { en: ["raclette cheese"], tr: ["raklet peyniri"], de: ["Raclettekäse"], units: [g], saltPercent: 1.8, flags: [cheese], families: [dairy] }
provolone: { en: ["provolone"], tr: ["provolone peyniri"], de: ["Provolone"], units: [g], saltPercent: 2.2, flags: [cheese], families: [dairy] }
fontina: { en: ["fontina"], tr: ["fontina peyniri"], de: ["Fontina"], units: [g], saltPercent: 1.8, flags: [cheese], families: [dairy] }
caciotta: { en: ["caciotta"], tr: ["caciotta peyniri"], de: ["Caciotta"], units: [g], saltPercent: 1.5, flags: [cheese], families: [dairy] }
manchego: { en: ["Manchego"], tr: ["manchego peyniri"], de: ["Manchego"], units: [g], saltPercent: 1.7, flags: [cheese], families: [dairy] }
camembert: { en: ["Camembert"], tr: ["kamamber peyniri"], de: ["Camembert"], units: [g], saltPercent: 1.7, synonyms: { tr: ["camembert"] }, flags: [cheese], families: [dairy] }
brie: { en: ["Brie"], tr: ["brie peyniri"], de: ["Brie"], units: [g], saltPercent: 1.6, flags: [cheese], families: [dairy] }
reblochon: { en: ["Reblochon"], tr: ["Reblochon peyniri"], de: ["Reblochon"], units: [g], saltPercent: 1.3, flags: [cheese], families: [dairy] }
goat_cheese_log: { en: ["soft-ripened goat cheese log"], tr: ["rulo keçi peyniri"], de: ["Ziegenkäserolle"], units: [g], saltPercent: 1.5, flags: [cheese], families: [dairy] }
handkase: { en: ["Handkäse (sour milk cheese)"], tr: ["Handkäse (ekşi süt peyniri)"], de: ["Handkäse"], units: [g], saltPercent: 3, varieties: { de: ["Harzer Käse"] }, flags: [cheese], families: [dairy] }
gorgonzola: { en: ["Gorgonzola"], tr: ["gorgonzola"], de: ["Gorgonzola"], units: [g], saltPercent: 2, flags: [cheese], families: [dairy] }
blue_cheese: { en: ["blue cheese"], tr: ["rokfor peyniri"], de: ["Blauschimmelkäse"], units: [g], saltPercent: 3, synonyms: { tr: ["rokfor"] }, varieties: { en: ["Roquefort", "Stilton"], tr: ["küflü peynir"], de: ["Roquefort"] }, flags: [cheese], families: [dairy] }

# Processed cheeses
american_cheese: { en: ["slice of American cheese", "slices of American cheese"], tr: ["dilim burger peyniri"], de: ["Schmelzkäsescheibe", "Schmelzkäsescheiben"], units: [piece], pieceGrams: 20, saltPercent: 3, listName: { en: "American cheese (slices)", tr: "burger peyniri (dilim)" }, synonyms: { en: ["American cheese"] }, flags: [cheese], families: [dairy] }
processed_cheese: { en: ["processed cheese spread"], tr: ["eritme peyniri"], de: ["Schmelzkäse"], units: [g], saltPercent: 2.3, flags: [cheese], families: [dairy] }

# Eggs
egg: { en: ["egg", "eggs"], tr: ["yumurta"], de: ["Ei", "Eier"], units: [piece], pieceGrams: 55, synonyms: { en: ["large egg", "large eggs"], de: ["Hühnerei"] }, families: [egg] }
egg_yolk: { en: ["egg yolk", "egg yolks"], tr: ["yumurta sarısı"], de: ["Eigelb"], units: [piece], pieceGrams: 18, source: { foodId: egg, amount: 1, unit: piece }, synonyms: { en: ["yolk", "yolks"], de: ["Dotter", "Eidotter"] }, families: [egg] }
egg_white: { en: ["egg white", "egg whites"], tr: ["yumurta akı"], de: ["Eiweiß"], units: [piece], pieceGrams: 35, source: { foodId: egg, amount: 1, unit: piece }, synonyms: { tr: ["yumurta beyazı"], de: ["Eiklar"] }, families: [egg] }

# Other chilled foods
tofu: { en: ["firm tofu"], tr: ["sert tofu"], de: ["fester Tofu"], units: [g], synonyms: { en: ["tofu"], tr: ["tofu"], de: ["Tofu", "Naturtofu"] }, varieties: { en: ["extra-firm tofu"] } }
silken_tofu: { en: ["silken tofu"], tr: ["ipeksi tofu"], de: ["Seidentofu"], units: [g], varieties: { en: ["soft tofu"], tr: ["yumuşak tofu"] } }
smoked_tofu: { en: ["smoked tofu"], tr: ["füme tofu"], de: ["Räuchertofu"], units: [g], saltPercent: 1.2 }
tofu_puff: { en: ["fried tofu puffs"], tr: ["kızarmış puf tofu"], de: ["frittierte Tofuwürfel"], units: [g] }
tempeh: { en: ["tempeh"], tr: ["tempeh"], de: ["Tempeh"], units: [g] }
fresh_yeast: { en: ["fresh yeast"], tr: ["yaş maya"], de: ["frische Hefe"], units: [g], synonyms: { en: ["cake yeast"], de: ["Frischhefe", "Hefewürfel", "Germ"] }, varieties: { de: ["Hefe"] } }

# Chilled drinks, desserts and dips
ayran: { en: ["ayran"], tr: ["ayran"], de: ["Ayran"], families: [dairy] }
fruit_yogurt: { en: ["fruit yogurt"], tr: ["meyveli yoğurt"], de: ["Fruchtjoghurt"], families: [dairy] }
skyr: { en: ["skyr"], tr: ["skyr"], de: ["Skyr"], families: [dairy] }
pudding: { en: ["pudding"], tr: ["puding"], de: ["Pudding"], varieties: { en: ["custard", "rice pudding"], tr: ["sütlaç"] }, families: [dairy, egg] }
oat_milk: { en: ["oat milk"], tr: ["yulaf sütü"], de: ["Haferdrink"], synonyms: { de: ["Hafermilch"] }, families: [gluten] }
almond_milk: { en: ["almond milk"], tr: ["badem sütü"], de: ["Mandeldrink"], synonyms: { de: ["Mandelmilch"] }, families: [nuts] }
hummus: { en: ["hummus"], tr: ["humus"], de: ["Hummus"], synonyms: { en: ["houmous"] } }
tzatziki: { en: ["tzatziki"], tr: ["cacık"], de: ["Zaziki"], synonyms: { de: ["Tzatziki"] }, varieties: { tr: ["haydari"] }, families: [dairy] }
