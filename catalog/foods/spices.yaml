# Salt and pepper
salt: { en: ["salt"], tr: ["tuz"], de: ["Salz"], units: [tsp, g], saltPercent: 100, synonyms: { en: ["table salt"], tr: ["sofra tuzu"] }, varieties: { en: ["sea salt", "kosher salt"], de: ["Meersalz"] }, flags: [staple] }
flaky_salt: { en: ["flaky salt"], tr: ["pul deniz tuzu"], de: ["Salzflocken"], units: [tsp], saltPercent: 100, synonyms: { en: ["flaky sea salt"] }, varieties: { en: ["fleur de sel"], de: ["Fleur de Sel"] } }
coarse_salt: { en: ["coarse salt"], tr: ["iri tuz"], de: ["grobes Salz"], units: [g, tsp], saltPercent: 100, varieties: { en: ["pickling salt"], tr: ["kaya tuzu", "turşuluk tuz"], de: ["Brezelsalz"] } }
black_salt: { en: ["Indian black salt"], tr: ["Hint kara tuzu"], de: ["Kala Namak"], units: [tsp], saltPercent: 97, synonyms: { en: ["kala namak"] } }
black_pepper: { en: ["black pepper"], tr: ["karabiber"], de: ["schwarzer Pfeffer"], units: [tsp], synonyms: { en: ["pepper", "ground black pepper"], tr: ["kara biber"], de: ["Pfeffer"] }, flags: [staple] }
black_peppercorn: { en: ["black peppercorns"], tr: ["tane karabiber"], de: ["schwarze Pfefferkörner"], units: [tsp], synonyms: { en: ["peppercorns"], de: ["Pfefferkörner"] } }
white_pepper: { en: ["white pepper"], tr: ["beyaz biber"], de: ["weißer Pfeffer"], units: [tsp], synonyms: { tr: ["akbiber"] } }
green_peppercorn: { en: ["brined green peppercorns"], tr: ["salamura yeşil tane biber"], de: ["eingelegter grüner Pfeffer"], units: [tsp, tbsp], saltPercent: 4, varieties: { en: ["green peppercorns"] } }
sichuan_pepper: { en: ["Sichuan pepper"], tr: ["Siçuan biberi"], de: ["Szechuanpfeffer"], units: [tsp], synonyms: { en: ["Sichuan peppercorns"] } }

# Paprika and chilies
sweet_paprika: { en: ["sweet paprika"], tr: ["tatlı toz kırmızı biber"], de: ["edelsüßes Paprikapulver"], units: [tsp, tbsp], synonyms: { en: ["paprika"], tr: ["toz biber", "toz kırmızı biber", "kırmızı toz biber"], de: ["Paprikapulver", "Paprikapulver edelsüß", "Paprika edelsüß"] } }
hot_paprika: { en: ["hot paprika"], tr: ["acı toz kırmızı biber"], de: ["rosenscharfes Paprikapulver"], units: [tsp], synonyms: { tr: ["acı toz biber"], de: ["Rosenpaprika"] } }
smoked_paprika: { en: ["smoked paprika"], tr: ["füme toz biber"], de: ["geräuchertes Paprikapulver"], units: [tsp, tbsp], synonyms: { en: ["pimentón"] } }
aleppo_pepper: { en: ["Aleppo pepper"], tr: ["pul biber"], de: ["Pul Biber"], units: [tsp, tbsp], synonyms: { en: ["pul biber"], tr: ["kırmızı pul biber", "pulbiber"] } }
urfa_pepper: { en: ["Urfa pepper"], tr: ["isot"], de: ["Isot-Chiliflocken"], units: [tsp, tbsp], synonyms: { en: ["isot"], tr: ["Urfa biberi"], de: ["Isot"] } }
espelette_pepper: { en: ["Espelette pepper"], tr: ["Espelette biberi"], de: ["Piment d'Espelette"], units: [tsp] }
chili_flake: { en: ["red pepper flakes"], tr: ["acı pul biber"], de: ["Chiliflocken"], units: [tsp], synonyms: { en: ["chili flakes", "chilli flakes", "crushed red pepper"] } }
cayenne_pepper: { en: ["cayenne pepper"], tr: ["kayen biberi"], de: ["Cayennepfeffer"], units: [tsp], synonyms: { en: ["cayenne"] }, varieties: { de: ["Chilipulver"] } }
chili_powder: { en: ["chili powder"], tr: ["chili baharat karışımı"], de: ["Chili-Gewürzmischung"], units: [tsp, tbsp], saltPercent: 4 }
kashmiri_chili_powder: { en: ["Kashmiri chili powder"], tr: ["toz Keşmir biberi"], de: ["Kaschmir-Chilipulver"], units: [tsp] }
gochugaru: { en: ["gochugaru"], tr: ["Kore pul biberi"], de: ["Gochugaru"], units: [tbsp, tsp], synonyms: { en: ["Korean chili flakes"], tr: ["gochugaru"] } }
dried_red_chili: { en: ["dried red chili", "dried red chilies"], tr: ["kuru acı biber"], de: ["getrocknete Chilischote", "getrocknete Chilischoten"], units: [piece], pieceGrams: 0.5, varieties: { en: ["chile de árbol"] } }
ancho_chili: { en: ["dried ancho chili", "dried ancho chilies"], tr: ["kuru ancho biberi"], de: ["getrocknete Ancho-Chili", "getrocknete Ancho-Chilis"], units: [piece], pieceGrams: 15 }
guajillo_chili: { en: ["dried guajillo chili", "dried guajillo chilies"], tr: ["kuru guajillo biberi"], de: ["getrocknete Guajillo-Chili", "getrocknete Guajillo-Chilis"], units: [piece], pieceGrams: 6 }
pasilla_chili: { en: ["pasilla chili", "pasilla chilies"], tr: ["pasilla biberi"], de: ["Pasilla-Chili", "Pasilla-Chilis"], units: [piece], pieceGrams: 8 }
nora_pepper: { en: ["dried ñora pepper", "dried ñora peppers"], tr: ["kuru ñora biberi"], de: ["getrocknete Ñora-Paprika"], units: [piece], pieceGrams: 6 }
choricero_pepper: { en: ["dried choricero pepper", "dried choricero peppers"], tr: ["kuru choricero biberi"], de: ["getrocknete Choricero-Paprika"], units: [piece], pieceGrams: 8 }

# Ground spices
ground_cumin: { en: ["ground cumin"], tr: ["kimyon"], de: ["gemahlener Kreuzkümmel"], units: [tsp, tbsp], synonyms: { en: ["cumin"], tr: ["toz kimyon"], de: ["Kreuzkümmel", "Cumin"] } }
ground_coriander: { en: ["ground coriander"], tr: ["toz kişniş"], de: ["gemahlener Koriander"], units: [tsp, tbsp], varieties: { en: ["coriander"] } }
ground_turmeric: { en: ["ground turmeric"], tr: ["zerdeçal"], de: ["Kurkuma"], units: [tsp], synonyms: { en: ["turmeric"], tr: ["toz zerdeçal"] } }
ground_cinnamon: { en: ["ground cinnamon"], tr: ["tarçın"], de: ["Zimt"], units: [tsp, tbsp], synonyms: { en: ["cinnamon"], tr: ["toz tarçın"], de: ["Zimtpulver"] } }
ground_ginger: { en: ["ground ginger"], tr: ["toz zencefil"], de: ["gemahlener Ingwer"], units: [tsp], synonyms: { de: ["Ingwerpulver"] } }
ground_cardamom: { en: ["ground cardamom"], tr: ["toz kakule"], de: ["gemahlener Kardamom"], units: [tsp], varieties: { en: ["cardamom"], de: ["Kardamom"] } }
ground_clove: { en: ["ground cloves"], tr: ["toz karanfil"], de: ["gemahlene Nelken"], units: [tsp] }
ground_allspice: { en: ["ground allspice"], tr: ["yenibahar"], de: ["gemahlener Piment"], units: [tsp], synonyms: { en: ["allspice"], de: ["Neugewürz"] }, varieties: { de: ["Piment"] } }
nutmeg: { en: ["nutmeg"], tr: ["muskat"], de: ["Muskatnuss"], units: [tsp], synonyms: { tr: ["muskat cevizi"], de: ["Muskat"] }, varieties: { en: ["ground nutmeg"] } }
mace: { en: ["ground mace"], tr: ["besbase"], de: ["Macis"], units: [tsp], synonyms: { en: ["mace"], de: ["Muskatblüte"] } }
sumac: { en: ["sumac"], tr: ["sumak"], de: ["Sumach"], units: [tsp, tbsp], synonyms: { de: ["Sumak"] } }
garlic_powder: { en: ["garlic powder"], tr: ["sarımsak tozu"], de: ["Knoblauchpulver"], units: [tsp] }
onion_powder: { en: ["onion powder"], tr: ["soğan tozu"], de: ["Zwiebelpulver"], units: [tsp] }
mustard_powder: { en: ["mustard powder"], tr: ["toz hardal"], de: ["Senfpulver"], units: [tsp], synonyms: { en: ["dry mustard"] } }
ground_fenugreek: { en: ["ground fenugreek"], tr: ["toz çemen"], de: ["gemahlener Bockshornklee"], units: [tsp], synonyms: { tr: ["çemen otu"] }, varieties: { en: ["fenugreek"], de: ["Bockshornklee"] } }
blue_fenugreek: { en: ["ground blue fenugreek"], tr: ["toz mavi çemen"], de: ["Schabzigerklee"], units: [tsp], synonyms: { en: ["blue fenugreek"], de: ["Brotklee"] } }
ground_annatto: { en: ["ground annatto"], tr: ["toz annatto"], de: ["Annattopulver"], units: [tsp] }
ground_kencur: { en: ["ground kencur"], tr: ["toz kencur"], de: ["gemahlener Kencur"], units: [tsp], synonyms: { en: ["sand ginger"] } }
asafoetida: { en: ["asafoetida"], tr: ["asafoetida"], de: ["Asant"], units: [tsp], synonyms: { en: ["hing"] }, families: [gluten] }
amchur: { en: ["amchur"], tr: ["mango tozu"], de: ["Amchur"], units: [tsp], synonyms: { en: ["dried mango powder"] } }
mahlab: { en: ["mahlab"], tr: ["mahlep"], de: ["Mahlep"], units: [tsp] }
salep: { en: ["salep powder"], tr: ["toz salep"], de: ["Saleppulver"], units: [tsp], varieties: { tr: ["salep", "sahlep"] } }

# Whole spices
cumin_seed: { en: ["cumin seeds"], tr: ["tane kimyon"], de: ["Kreuzkümmelsamen"], units: [tsp, tbsp] }
coriander_seed: { en: ["coriander seeds"], tr: ["kişniş tohumu"], de: ["Koriandersamen"], units: [tsp, tbsp], synonyms: { tr: ["tane kişniş"] } }
caraway_seed: { en: ["caraway seeds"], tr: ["Frenk kimyonu"], de: ["Kümmel"], units: [tsp], synonyms: { en: ["caraway"] } }
fennel_seed: { en: ["fennel seeds"], tr: ["rezene tohumu"], de: ["Fenchelsamen"], units: [tsp] }
anise_seed: { en: ["anise seeds"], tr: ["anason"], de: ["Anis"], units: [tsp], synonyms: { en: ["aniseed"] } }
mustard_seed: { en: ["mustard seeds"], tr: ["hardal tohumu"], de: ["Senfkörner"], units: [tsp], synonyms: { de: ["Senfsaat"] } }
cracked_mustard_seed: { en: ["cracked mustard seeds"], tr: ["kırık hardal tohumu"], de: ["Senfschrot"], units: [g] }
nigella_seed: { en: ["nigella seeds"], tr: ["çörek otu"], de: ["Schwarzkümmel"], units: [tsp, tbsp], synonyms: { en: ["kalonji"], tr: ["çörekotu"] } }
ajwain: { en: ["ajwain seeds"], tr: ["ajvain tohumu"], de: ["Ajowan"], units: [tsp], synonyms: { en: ["carom seeds"], de: ["Königskümmel"] } }
annatto_seed: { en: ["annatto seeds"], tr: ["annatto tohumu"], de: ["Annattosamen"], units: [tsp] }
njangsa: { en: ["njangsa kernels"], tr: ["njangsa çekirdeği"], de: ["Njangsa-Kerne"], units: [g], synonyms: { en: ["djansang", "akpi"] }, families: [nuts] }
cinnamon_stick: { en: ["cinnamon stick", "cinnamon sticks"], tr: ["çubuk tarçın"], de: ["Zimtstange", "Zimtstangen"], units: [piece], pieceGrams: 3, synonyms: { tr: ["kabuk tarçın"] } }
cardamom_pod: { en: ["cardamom pod", "cardamom pods"], tr: ["kakule"], de: ["Kardamomkapsel", "Kardamomkapseln"], units: [piece], pieceGrams: 0.2, synonyms: { en: ["green cardamom"] } }
black_cardamom_pod: { en: ["black cardamom pod", "black cardamom pods"], tr: ["siyah kakule"], de: ["schwarze Kardamomkapsel", "schwarze Kardamomkapseln"], units: [piece], pieceGrams: 1 }
whole_clove: { en: ["whole clove", "whole cloves"], tr: ["karanfil"], de: ["Gewürznelke", "Gewürznelken"], units: [piece], pieceGrams: 0.1, synonyms: { en: ["cloves"], de: ["Nelken"] } }
allspice_berry: { en: ["allspice berry", "allspice berries"], tr: ["tane yenibahar"], de: ["Pimentkorn", "Pimentkörner"], units: [piece], pieceGrams: 0.1 }
juniper_berry: { en: ["juniper berry", "juniper berries"], tr: ["ardıç meyvesi"], de: ["Wacholderbeere", "Wacholderbeeren"], units: [piece], pieceGrams: 0.1, synonyms: { tr: ["ardıç tohumu"] } }
star_anise: { en: ["star anise"], tr: ["yıldız anason"], de: ["Sternanis"], units: [piece], pieceGrams: 1 }
saffron: { en: ["saffron threads"], tr: ["safran"], de: ["Safranfäden"], units: [tsp], synonyms: { en: ["saffron"], de: ["Safran"] } }
mastic: { en: ["mastic"], tr: ["damla sakızı"], de: ["Mastix"], units: [g] }
dried_lime: { en: ["dried lime", "dried limes"], tr: ["kuru misket limonu"], de: ["getrocknete Limette", "getrocknete Limetten"], units: [piece], pieceGrams: 5, synonyms: { en: ["loomi"] } }
goraka: { en: ["dried goraka"], tr: ["kuru goraka"], de: ["getrocknete Goraka"], units: [g], synonyms: { en: ["Malabar tamarind"] }, varieties: { en: ["kudampuli"] } }
dried_angelica_root: { en: ["dried Chinese angelica root"], tr: ["kuru Çin melek otu kökü"], de: ["getrocknete chinesische Engelwurz"], units: [g], synonyms: { en: ["dang gui", "dong quai"] } }

# Dried herbs
bay_leaf: { en: ["bay leaf", "bay leaves"], tr: ["defne yaprağı"], de: ["Lorbeerblatt", "Lorbeerblätter"], units: [piece], pieceGrams: 0.2, synonyms: { tr: ["defne"], de: ["Lorbeer"] } }
dried_oregano: { en: ["dried oregano"], tr: ["kuru kekik"], de: ["getrockneter Oregano"], units: [tsp, tbsp], synonyms: { en: ["oregano"], tr: ["kekik"], de: ["Oregano"] } }
dried_thyme: { en: ["dried thyme"], tr: ["kuru bahçe kekiği"], de: ["getrockneter Thymian"], units: [tsp] }
dried_mint: { en: ["dried mint"], tr: ["kuru nane"], de: ["getrocknete Minze"], units: [tsp, tbsp] }
dried_marjoram: { en: ["dried marjoram"], tr: ["kuru mercanköşk"], de: ["getrockneter Majoran"], units: [tsp, tbsp], synonyms: { en: ["marjoram"], tr: ["mercanköşk"], de: ["Majoran"] } }
dried_basil: { en: ["dried basil"], tr: ["kuru fesleğen"], de: ["getrocknetes Basilikum"], units: [tsp] }
dried_rosemary: { en: ["dried rosemary"], tr: ["kuru biberiye"], de: ["getrockneter Rosmarin"], units: [tsp] }
dried_sage: { en: ["dried sage"], tr: ["kuru adaçayı"], de: ["getrockneter Salbei"], units: [tsp] }
dried_savory: { en: ["dried savory"], tr: ["kuru sater otu"], de: ["getrocknetes Bohnenkraut"], units: [tsp] }
dried_fenugreek_leaf: { en: ["dried fenugreek leaves"], tr: ["kuru çemen yaprağı"], de: ["getrocknete Bockshornkleeblätter"], units: [tsp, tbsp], synonyms: { en: ["kasuri methi"] } }
dried_guascas: { en: ["dried guascas"], tr: ["kuru guascas otu"], de: ["getrocknete Guascas"], units: [g], synonyms: { de: ["Franzosenkraut"] } }
aonori: { en: ["aonori"], tr: ["aonori yosunu"], de: ["Aonori"], units: [tsp] }

# Blends
curry_powder: { en: ["curry powder"], tr: ["köri"], de: ["Currypulver"], units: [tsp, tbsp], synonyms: { de: ["Curry"] } }
garam_masala: { en: ["garam masala"], tr: ["garam masala"], de: ["Garam Masala"], units: [tsp, tbsp] }
chaat_masala: { en: ["chaat masala"], tr: ["chaat masala"], de: ["Chaat Masala"], units: [tsp], saltPercent: 30 }
pav_bhaji_masala: { en: ["pav bhaji masala"], tr: ["pav bhaji baharatı"], de: ["Pav-Bhaji-Masala"], units: [tsp, tbsp] }
five_spice: { en: ["five-spice powder"], tr: ["Çin beş baharatı"], de: ["Fünf-Gewürze-Pulver"], units: [tsp], synonyms: { en: ["Chinese five spice", "5 spice", "5 spice powder"] } }
ras_el_hanout: { en: ["ras el hanout"], tr: ["ras el hanout"], de: ["Ras el-Hanout"], units: [tsp, tbsp] }
baharat: { en: ["baharat"], tr: ["yedi türlü baharat"], de: ["Baharat"], units: [tsp, tbsp], synonyms: { en: ["seven spice"] } }
zaatar: { en: ["za'atar"], tr: ["zahter"], de: ["Zatar"], units: [tbsp, tsp], saltPercent: 5, synonyms: { en: ["zaatar"] } }
berbere: { en: ["berbere"], tr: ["berbere baharatı"], de: ["Berbere"], units: [tsp, tbsp] }
khmeli_suneli: { en: ["khmeli suneli"], tr: ["hmeli suneli"], de: ["Chmeli Suneli"], units: [tsp] }
cajun_seasoning: { en: ["Cajun seasoning"], tr: ["Cajun baharatı"], de: ["Cajun-Gewürz"], units: [tsp, tbsp], saltPercent: 20, synonyms: { tr: ["kajun baharatı"] } }
seafood_seasoning: { en: ["Chesapeake seafood seasoning"], tr: ["deniz ürünü baharatı"], de: ["Meeresfrüchtegewürz"], units: [tsp, tbsp], saltPercent: 40, varieties: { en: ["Old Bay"] } }
herbes_de_provence: { en: ["herbes de Provence"], tr: ["Provence otları"], de: ["Kräuter der Provence"], units: [tsp] }
italian_seasoning: { en: ["Italian seasoning"], tr: ["İtalyan baharat karışımı"], de: ["italienische Kräuter"], units: [tsp] }
gingerbread_spice: { en: ["gingerbread spice"], tr: ["zencefilli kurabiye baharatı"], de: ["Lebkuchengewürz"], units: [tsp], varieties: { en: ["mixed spice"] } }
shichimi_togarashi: { en: ["shichimi togarashi"], tr: ["shichimi togarashi"], de: ["Shichimi Togarashi"], units: [tsp] }
