# Milk and cream
milk: { en: ["milk"], tr: ["süt"], de: ["Milch"], units: [ml, tbsp], synonyms: { en: ["whole milk"], tr: ["tam yağlı süt"], de: ["Vollmilch", "H-Milch"] } }
goat_milk: { en: ["goat milk"], tr: ["keçi sütü"], de: ["Ziegenmilch"], units: [ml] }
soy_milk: { en: ["unsweetened soy milk"], tr: ["şekersiz soya sütü"], de: ["ungesüßter Sojadrink"], units: [ml], synonyms: { en: ["soy milk"], tr: ["soya sütü"], de: ["Sojamilch", "Sojadrink"] } }
buttermilk: { en: ["buttermilk"], tr: ["yayık altı suyu"], de: ["Buttermilch"], units: [ml] }
kefir: { en: ["kefir"], tr: ["kefir"], de: ["Kefir"], units: [ml] }
heavy_cream: { en: ["heavy cream"], tr: ["krema"], de: ["Sahne"], units: [ml, tbsp], synonyms: { en: ["cream", "double cream", "whipping cream"], tr: ["sıvı krema", "çiğ krema"], de: ["Schlagsahne", "Schlagobers", "Obers", "Rahm", "Vollrahm"] } }
light_cream: { en: ["light cream"], tr: ["yemeklik krema"], de: ["Kochsahne"], units: [ml], synonyms: { en: ["single cream", "half-and-half"], de: ["Halbrahm"] } }
sour_cream: { en: ["sour cream"], tr: ["ekşi krema"], de: ["saure Sahne"], units: [g], synonyms: { en: ["soured cream"], de: ["Sauerrahm"] } }
schmand: { en: ["full-fat sour cream"], tr: ["tam yağlı ekşi krema"], de: ["Schmand"], units: [g], synonyms: { en: ["schmand"] } }
creme_fraiche: { en: ["crème fraîche"], tr: ["krem freş"], de: ["Crème fraîche"], units: [g], synonyms: { tr: ["crème fraîche"] } }
kaymak: { en: ["kaymak"], tr: ["kaymak"], de: ["Kaymak"], units: [g], synonyms: { en: ["clotted cream"], de: ["Clotted Cream"] } }

# Yogurt and butter
yogurt: { en: ["plain yogurt"], tr: ["yoğurt"], de: ["Naturjoghurt"], units: [g], synonyms: { en: ["yogurt", "yoghurt", "natural yoghurt"], de: ["Joghurt", "Jogurt"] } }
greek_yogurt: { en: ["Greek yogurt"], tr: ["süzme yoğurt"], de: ["griechischer Joghurt"], units: [g], synonyms: { en: ["strained yogurt", "Greek yoghurt"], tr: ["torba yoğurdu"], de: ["Sahnejoghurt"] } }
kashk: { en: ["liquid kashk"], tr: ["sıvı keşk"], de: ["flüssiger Kaschk"], units: [g], saltPercent: 2.5, synonyms: { en: ["kashk"], de: ["Kaschk"] } }
jameed: { en: ["jameed"], tr: ["cemid"], de: ["Jameed"], units: [g], saltPercent: 7 }
quark: { en: ["quark"], tr: ["kuark peyniri"], de: ["Quark"], units: [g], synonyms: { tr: ["quark"], de: ["Topfen", "Speisequark"] } }
low_fat_quark: { en: ["low-fat quark"], tr: ["yağsız kuark peyniri"], de: ["Magerquark"], units: [g], synonyms: { de: ["Magertopfen"] } }
butter: { en: ["butter"], tr: ["tereyağı"], de: ["Butter"], units: [g], synonyms: { en: ["unsalted butter"], tr: ["tereyağ"] } }
margarine: { en: ["margarine"], tr: ["margarin"], de: ["Margarine"], units: [g], saltPercent: 0.6 }

# Fresh and brined cheeses
cream_cheese: { en: ["cream cheese"], tr: ["krem peynir"], de: ["Frischkäse"], units: [g], saltPercent: 0.8, synonyms: { en: ["soft cheese"], de: ["Doppelrahmfrischkäse"] } }
labneh: { en: ["labneh"], tr: ["labne"], de: ["Labneh"], units: [g], saltPercent: 0.7, synonyms: { tr: ["labne peyniri"] } }
mascarpone: { en: ["mascarpone"], tr: ["mascarpone"], de: ["Mascarpone"], units: [g], synonyms: { tr: ["maskarpone"] } }
ricotta: { en: ["ricotta"], tr: ["ricotta"], de: ["Ricotta"], units: [g], synonyms: { en: ["ricotta cheese"] } }
ricotta_salata: { en: ["ricotta salata"], tr: ["ricotta salata peyniri"], de: ["Ricotta salata"], units: [g], saltPercent: 3.5 }
stracchino: { en: ["stracchino"], tr: ["stracchino peyniri"], de: ["Stracchino"], units: [g], saltPercent: 0.8, synonyms: { en: ["crescenza", "squacquerone"] } }
cottage_cheese: { en: ["cottage cheese"], tr: ["cottage peyniri"], de: ["Hüttenkäse"], units: [g], saltPercent: 0.8, synonyms: { de: ["körniger Frischkäse"] } }
farmer_cheese: { en: ["farmer cheese"], tr: ["tvorog peyniri"], de: ["Bröseltopfen"], units: [g], synonyms: { en: ["twaróg", "tvorog"], de: ["Twaróg"] } }
lor_cheese: { en: ["lor cheese"], tr: ["lor peyniri"], de: ["Lor-Käse"], units: [g], saltPercent: 0.8, synonyms: { en: ["Turkish whey cheese"], tr: ["lor", "çökelek"] } }
feta: { en: ["feta"], tr: ["feta peyniri"], de: ["Feta"], units: [g], saltPercent: 2.8, synonyms: { en: ["feta cheese"], tr: ["feta"], de: ["Schafskäse"] } }
white_cheese: { en: ["Turkish white cheese"], tr: ["beyaz peynir"], de: ["türkischer Weißkäse"], units: [g], saltPercent: 3, synonyms: { en: ["beyaz peynir"], tr: ["peynir", "Ezine peyniri"], de: ["Hirtenkäse", "Salzlakenkäse"] } }
tulum_cheese: { en: ["tulum cheese"], tr: ["tulum peyniri"], de: ["Tulum-Käse"], units: [g], saltPercent: 3, synonyms: { tr: ["tulum"] } }
surk_cheese: { en: ["sürk cheese"], tr: ["sürk"], de: ["Sürk-Käse"], units: [g], saltPercent: 4, synonyms: { en: ["shanklish"], tr: ["Antakya sürkü"] } }
bryndza: { en: ["bryndza"], tr: ["bryndza peyniri"], de: ["Brimsen"], units: [g], saltPercent: 2.2, synonyms: { de: ["Bryndza"] } }
halloumi: { en: ["halloumi"], tr: ["hellim"], de: ["Halloumi"], units: [g], saltPercent: 2.8, synonyms: { tr: ["hellim peyniri"], de: ["Grillkäse"] } }
kunefe_cheese: { en: ["unsalted künefe cheese"], tr: ["künefe peyniri"], de: ["ungesalzener Künefe-Käse"], units: [g], synonyms: { tr: ["tuzsuz peynir"] } }
kolot_cheese: { en: ["kolot cheese"], tr: ["kolot peyniri"], de: ["Kolot-Käse"], units: [g], saltPercent: 1.8, synonyms: { tr: ["telli peynir", "kuymak peyniri"] } }
mozzarella: { en: ["fresh mozzarella"], tr: ["mozzarella"], de: ["Mozzarella"], units: [g], saltPercent: 0.6, synonyms: { en: ["mozzarella", "buffalo mozzarella"], tr: ["mozarella"], de: ["Büffelmozzarella"] } }
shredded_mozzarella: { en: ["shredded mozzarella"], tr: ["rendelenmiş mozzarella"], de: ["geriebener Mozzarella"], units: [g], saltPercent: 1.5, synonyms: { en: ["low-moisture mozzarella"], tr: ["pizza peyniri"], de: ["Pizzakäse"] } }
burrata: { en: ["burrata"], tr: ["burrata"], de: ["Burrata"], units: [g], saltPercent: 0.6 }
paneer: { en: ["paneer"], tr: ["paneer peyniri"], de: ["Paneer"], units: [g], synonyms: { de: ["Panir"] } }
queso_fresco: { en: ["queso fresco"], tr: ["queso fresco peyniri"], de: ["Queso fresco"], units: [g], saltPercent: 1.8 }
goat_cheese: { en: ["goat cheese"], tr: ["keçi peyniri"], de: ["Ziegenkäse"], units: [g], saltPercent: 1.3, synonyms: { en: ["goat's cheese", "chèvre"], de: ["Ziegenfrischkäse"] } }

# Ripened cheeses
parmesan: { en: ["Parmesan"], tr: ["parmesan"], de: ["Parmesan"], units: [g], saltPercent: 1.6, synonyms: { en: ["Parmesan cheese", "Parmigiano-Reggiano", "Grana Padano"], tr: ["parmesan peyniri"], de: ["Grana Padano"] } }
vegetarian_hard_cheese: { en: ["vegetarian Italian-style hard cheese"], tr: ["vejetaryen İtalyan tipi sert peynir"], de: ["vegetarischer Hartkäse"], units: [g], saltPercent: 1.6 }
pecorino: { en: ["pecorino"], tr: ["pecorino peyniri"], de: ["Pecorino"], units: [g], saltPercent: 4, synonyms: { en: ["Pecorino Romano"] } }
kefalotyri: { en: ["kefalotyri"], tr: ["kefalotiri peyniri"], de: ["Kefalotyri"], units: [g], saltPercent: 3 }
kasar: { en: ["kaşar cheese"], tr: ["kaşar peyniri"], de: ["Kaşar-Käse"], units: [g], saltPercent: 1.6, synonyms: { en: ["kashkaval", "kasseri"], tr: ["kaşar", "taze kaşar"], de: ["Kaschkawal"] } }
aged_kasar: { en: ["aged kaşar cheese"], tr: ["eski kaşar"], de: ["gereifter Kaşar-Käse"], units: [g], saltPercent: 2.5, synonyms: { tr: ["Kars kaşarı"] } }
cheddar: { en: ["cheddar"], tr: ["çedar peyniri"], de: ["Cheddar"], units: [g], saltPercent: 1.8, synonyms: { en: ["cheese", "cheddar cheese"], tr: ["cheddar", "çedar"] } }
monterey_jack: { en: ["Monterey Jack"], tr: ["Monterey Jack peyniri"], de: ["Monterey Jack"], units: [g], saltPercent: 1.6, synonyms: { en: ["Jack cheese"] } }
gouda: { en: ["Gouda"], tr: ["gouda peyniri"], de: ["Gouda"], units: [g], saltPercent: 2, synonyms: { de: ["Käse", "geriebener Käse", "Reibekäse"] } }
emmental: { en: ["Emmental"], tr: ["emmental peyniri"], de: ["Emmentaler"], units: [g], saltPercent: 0.7, synonyms: { en: ["Swiss cheese"] } }
gruyere: { en: ["Gruyère"], tr: ["gravyer peyniri"], de: ["Gruyère"], units: [g], saltPercent: 1.5, synonyms: { en: ["Comté"], tr: ["gravyer"], de: ["Greyerzer"] } }
mountain_cheese: { en: ["Alpine cheese"], tr: ["Alp peyniri"], de: ["Bergkäse"], units: [g], saltPercent: 1.6, synonyms: { en: ["mountain cheese", "Bergkäse"], de: ["Alpkäse"] } }
appenzeller: { en: ["Appenzeller"], tr: ["Appenzeller peyniri"], de: ["Appenzeller"], units: [g], saltPercent: 1.6 }
raclette_cheese: { en: ["raclette cheese"], tr: ["raklet peyniri"], de: ["Raclettekäse"], units: [g], saltPercent: 1.8 }
provolone: { en: ["provolone"], tr: ["provolone peyniri"], de: ["Provolone"], units: [g], saltPercent: 2.2 }
fontina: { en: ["fontina"], tr: ["fontina peyniri"], de: ["Fontina"], units: [g], saltPercent: 1.8 }
caciotta: { en: ["caciotta"], tr: ["caciotta peyniri"], de: ["Caciotta"], units: [g], saltPercent: 1.5 }
manchego: { en: ["Manchego"], tr: ["manchego peyniri"], de: ["Manchego"], units: [g], saltPercent: 1.7 }
camembert: { en: ["Camembert"], tr: ["kamamber peyniri"], de: ["Camembert"], units: [g], saltPercent: 1.7, synonyms: { tr: ["camembert"] } }
brie: { en: ["Brie"], tr: ["brie peyniri"], de: ["Brie"], units: [g], saltPercent: 1.6 }
reblochon: { en: ["Reblochon"], tr: ["Reblochon peyniri"], de: ["Reblochon"], units: [g], saltPercent: 1.3 }
goat_cheese_log: { en: ["soft-ripened goat cheese log"], tr: ["rulo keçi peyniri"], de: ["Ziegenkäserolle"], units: [g], saltPercent: 1.5 }
handkase: { en: ["Handkäse (sour milk cheese)"], tr: ["Handkäse (ekşi süt peyniri)"], de: ["Handkäse"], units: [g], saltPercent: 3, synonyms: { de: ["Harzer Käse"] } }
gorgonzola: { en: ["Gorgonzola"], tr: ["gorgonzola"], de: ["Gorgonzola"], units: [g], saltPercent: 2 }
blue_cheese: { en: ["blue cheese"], tr: ["rokfor peyniri"], de: ["Blauschimmelkäse"], units: [g], saltPercent: 3, synonyms: { en: ["Roquefort", "Stilton"], tr: ["rokfor", "küflü peynir"], de: ["Roquefort"] } }

# Processed cheeses
american_cheese: { en: ["slice of American cheese", "slices of American cheese"], tr: ["dilim burger peyniri"], de: ["Schmelzkäsescheibe", "Schmelzkäsescheiben"], units: [piece], pieceGrams: 20, listName: { en: "American cheese (slices)", tr: "burger peyniri (dilim)" }, saltPercent: 3, synonyms: { en: ["American cheese"] } }
processed_cheese: { en: ["processed cheese spread"], tr: ["eritme peyniri"], de: ["Schmelzkäse"], units: [g], saltPercent: 2.3 }

# Eggs
egg: { en: ["egg", "eggs"], tr: ["yumurta"], de: ["Ei", "Eier"], units: [piece], pieceGrams: 55, synonyms: { en: ["large egg", "large eggs"], de: ["Hühnerei"] } }
egg_yolk: { en: ["egg yolk", "egg yolks"], tr: ["yumurta sarısı"], de: ["Eigelb"], units: [piece], pieceGrams: 18, synonyms: { en: ["yolk"], de: ["Dotter", "Eidotter"] } }
egg_white: { en: ["egg white", "egg whites"], tr: ["yumurta akı"], de: ["Eiweiß"], units: [piece], pieceGrams: 35, synonyms: { tr: ["yumurta beyazı"], de: ["Eiklar"] } }

# Other chilled foods
tofu: { en: ["firm tofu"], tr: ["sert tofu"], de: ["fester Tofu"], units: [g], synonyms: { en: ["tofu", "extra-firm tofu"], tr: ["tofu"], de: ["Tofu", "Naturtofu"] } }
silken_tofu: { en: ["silken tofu"], tr: ["ipeksi tofu"], de: ["Seidentofu"], units: [g], synonyms: { en: ["soft tofu"], tr: ["yumuşak tofu"] } }
smoked_tofu: { en: ["smoked tofu"], tr: ["füme tofu"], de: ["Räuchertofu"], units: [g], saltPercent: 1.2 }
tofu_puff: { en: ["fried tofu puffs"], tr: ["kızarmış puf tofu"], de: ["frittierte Tofuwürfel"], units: [g] }
tempeh: { en: ["tempeh"], tr: ["tempeh"], de: ["Tempeh"], units: [g] }
fresh_yeast: { en: ["fresh yeast"], tr: ["yaş maya"], de: ["frische Hefe"], units: [g], synonyms: { en: ["cake yeast"], de: ["Frischhefe", "Hefewürfel", "Germ", "Hefe"] } }
