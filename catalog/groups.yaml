# Doughs and bases
dough: { en: "Dough", tr: "Hamur", de: "Teig" }
starter: { en: "Starter", tr: "Ön hamur", de: "Vorteig" }
batter: { en: "Batter", tr: "Sıvı hamur", de: "Teig" }
pastry: { en: "Pastry", tr: "Tart hamuru", de: "Mürbeteig" }
butter_block: { en: "Butter block", tr: "Katlama yağı", de: "Butterplatte" }
cake: { en: "Cake", tr: "Kek", de: "Kuchenteig" }
sponge: { en: "Sponge", tr: "Pandispanya", de: "Biskuit" }
base: { en: "Base", tr: "Taban", de: "Boden" }
layers: { en: "For layering", tr: "Katların arası için", de: "Zum Schichten" }
bread: { en: "Bread", tr: "Ekmek", de: "Brot" }
dumplings: { en: "Dumplings", tr: "Hamur topları", de: "Klöße" }

# Main components
main: { en: "Main ingredients", tr: "Ana malzemeler", de: "Hauptzutaten" }
meat: { en: "Meat", tr: "Et", de: "Fleisch" }
chicken: { en: "Chicken", tr: "Tavuk", de: "Hähnchen" }
meatballs: { en: "Meatballs", tr: "Köfte", de: "Hackbällchen" }
patties: { en: "Patties", tr: "Köfte harcı", de: "Bratlinge" }
fish: { en: "Fish", tr: "Balık", de: "Fisch" }
seafood: { en: "Seafood", tr: "Deniz ürünleri", de: "Meeresfrüchte" }
tofu: { en: "Tofu", tr: "Tofu", de: "Tofu" }
eggs: { en: "Eggs", tr: "Yumurta", de: "Eier" }
vegetables: { en: "Vegetables", tr: "Sebzeler", de: "Gemüse" }
onions: { en: "Onions", tr: "Soğan", de: "Zwiebeln" }
mushrooms: { en: "Mushrooms", tr: "Mantar", de: "Pilze" }
potatoes: { en: "Potatoes", tr: "Patates", de: "Kartoffeln" }
legumes: { en: "Legumes", tr: "Bakliyat", de: "Hülsenfrüchte" }
rice: { en: "Rice", tr: "Pilav", de: "Reis" }
grains: { en: "Grains", tr: "Tahıl", de: "Getreide" }
pasta: { en: "Pasta", tr: "Makarna", de: "Pasta" }
noodles: { en: "Noodles", tr: "Erişte", de: "Nudeln" }
puree: { en: "Purée", tr: "Püre", de: "Püree" }
salad: { en: "Salad", tr: "Salata", de: "Salat" }
soup: { en: "Soup", tr: "Çorba", de: "Suppe" }
stew: { en: "Stew", tr: "Yahni", de: "Eintopf" }
broth: { en: "Broth", tr: "Suyu için", de: "Brühe" }
filling: { en: "Filling", tr: "İç harç", de: "Füllung" }
stuffing: { en: "Stuffing", tr: "Dolma içi", de: "Füllung" }

# Seasonings and sauces
marinade: { en: "Marinade", tr: "Marine sosu", de: "Marinade" }
brine: { en: "Brine", tr: "Salamura", de: "Lake" }
soaking: { en: "For soaking", tr: "Islatmak için", de: "Zum Einweichen" }
cooking_liquid: { en: "Cooking liquid", tr: "Pişirme suyu", de: "Sud" }
spice_mix: { en: "Spice mix", tr: "Baharat karışımı", de: "Gewürzmischung" }
spice_paste: { en: "Spice paste", tr: "Baharat ezmesi", de: "Würzpaste" }
spiced_butter: { en: "Spiced butter", tr: "Tereyağlı sos", de: "Würzbutter" }
spiced_oil: { en: "Spiced oil", tr: "Baharatlı yağ", de: "Würzöl" }
liaison: { en: "For thickening", tr: "Terbiye", de: "Zum Binden" }
sauce: { en: "Sauce", tr: "Sos", de: "Sauce" }
tomato_sauce: { en: "Tomato sauce", tr: "Domates sosu", de: "Tomatensauce" }
yogurt_sauce: { en: "Yogurt sauce", tr: "Yoğurt sosu", de: "Joghurtsauce" }
bechamel: { en: "Béchamel", tr: "Beşamel sos", de: "Béchamelsauce" }
gravy: { en: "Gravy", tr: "Et sosu", de: "Bratensauce" }
pesto: { en: "Pesto", tr: "Pesto", de: "Pesto" }
salsa: { en: "Salsa", tr: "Salsa", de: "Salsa" }
dressing: { en: "Dressing", tr: "Salata sosu", de: "Dressing" }
dip: { en: "Dip", tr: "Dip sos", de: "Dip" }
pickle: { en: "Pickle", tr: "Turşu", de: "Eingelegtes" }

# Sweet components
syrup: { en: "Syrup", tr: "Şerbet", de: "Sirup" }
caramel: { en: "Caramel", tr: "Karamel", de: "Karamell" }
cream: { en: "Cream", tr: "Krema", de: "Creme" }
custard: { en: "Custard", tr: "Yumurtalı krema", de: "Eiercreme" }
pudding: { en: "Pudding", tr: "Muhallebi", de: "Pudding" }
meringue: { en: "Meringue", tr: "Beze", de: "Baiser" }
ganache: { en: "Ganache", tr: "Ganaj", de: "Ganache" }
frosting: { en: "Frosting", tr: "Kaplama kreması", de: "Frosting" }
icing: { en: "Icing", tr: "Glazür", de: "Guss" }
streusel: { en: "Crumble", tr: "Kırıntı hamur", de: "Streusel" }
fruit: { en: "Fruit", tr: "Meyve", de: "Früchte" }
compote: { en: "Compote", tr: "Komposto", de: "Kompott" }

# Cooking and finishing
coating: { en: "Coating", tr: "Kaplama", de: "Zum Wälzen" }
breading: { en: "Breading", tr: "Pane", de: "Panade" }
glaze: { en: "Glaze", tr: "Glaze sos", de: "Glasur" }
brushing: { en: "For brushing", tr: "Üzerine sürmek için", de: "Zum Bestreichen" }
pan: { en: "For the pan", tr: "Kalıp için", de: "Für die Form" }
shaping: { en: "For shaping", tr: "Şekil vermek için", de: "Zum Formen" }
frying: { en: "For frying", tr: "Kızartmak için", de: "Zum Braten" }
cooking: { en: "For cooking", tr: "Pişirmek için", de: "Zum Garen" }
croutons: { en: "Croutons", tr: "Kruton", de: "Croûtons" }
topping: { en: "Topping", tr: "Üzeri için", de: "Topping" }
garnish: { en: "Garnish", tr: "Süslemek için", de: "Garnitur" }
to_finish: { en: "To finish", tr: "Son olarak", de: "Zum Fertigstellen" }
to_serve: { en: "To serve", tr: "Servis için", de: "Zum Servieren" }
