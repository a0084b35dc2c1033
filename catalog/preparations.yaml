# Cuts
chopped: { en: "chopped", tr: "doğranmış", de: "gehackt" }
finely_chopped: { en: "finely chopped", tr: "ince doğranmış", de: "fein gehackt" }
roughly_chopped: { en: "roughly chopped", tr: "iri doğranmış", de: "grob gehackt" }
minced: { en: "minced", tr: "ince kıyılmış", de: "sehr fein gehackt" }
diced: { en: "diced", tr: "küp doğranmış", de: "gewürfelt" }
finely_diced: { en: "finely diced", tr: "küçük küp doğranmış", de: "fein gewürfelt" }
cubed: { en: "cut into large cubes", tr: "iri küp doğranmış", de: "grob gewürfelt" }
bite_size: { en: "cut into bite-size pieces", tr: "lokmalık doğranmış", de: "in mundgerechten Stücken" }
chunks: { en: "cut into chunks", tr: "iri parçalara kesilmiş", de: "in groben Stücken" }
pieces: { en: "cut into pieces", tr: "parçalara ayrılmış", de: "in Stücken" }
sliced: { en: "sliced", tr: "dilimlenmiş", de: "in Scheiben" }
thinly_sliced: { en: "thinly sliced", tr: "ince dilimlenmiş", de: "in dünnen Scheiben" }
thickly_sliced: { en: "thickly sliced", tr: "kalın dilimlenmiş", de: "in dicken Scheiben" }
diagonally_sliced: { en: "sliced diagonally", tr: "verev doğranmış", de: "schräg geschnitten" }
rings: { en: "cut into rings", tr: "halka doğranmış", de: "in Ringen" }
thin_rings: { en: "cut into thin rings", tr: "ince halka doğranmış", de: "in feinen Ringen" }
half_moons: { en: "cut into half-moons", tr: "yarım ay doğranmış", de: "halbiert und in Scheiben" }
strips: { en: "cut into strips", tr: "şerit doğranmış", de: "in Streifen" }
thin_strips: { en: "cut into thin strips", tr: "ince şerit doğranmış", de: "in feinen Streifen" }
matchsticks: { en: "cut into matchsticks", tr: "kibrit çöpü doğranmış", de: "in feinen Stiften" }
sticks: { en: "cut into sticks", tr: "parmak doğranmış", de: "in Stiften" }
wedges: { en: "cut into wedges", tr: "elma dilimi kesilmiş", de: "in Spalten" }
florets: { en: "cut into florets", tr: "çiçeklerine ayrılmış", de: "in Röschen" }
halved: { en: "halved", tr: "ikiye bölünmüş", de: "halbiert" }
halved_lengthwise: { en: "halved lengthwise", tr: "boyuna ikiye kesilmiş", de: "längs halbiert" }
quartered: { en: "quartered", tr: "dörde bölünmüş", de: "geviertelt" }
split: { en: "split open", tr: "yarılmış", de: "aufgeschnitten" }
scored: { en: "scored", tr: "çizik atılmış", de: "eingeritzt" }
butterflied: { en: "butterflied", tr: "kelebek şeklinde açılmış", de: "im Schmetterlingsschnitt" }
pounded_thin: { en: "pounded thin", tr: "dövülerek inceltilmiş", de: "dünn geklopft" }
shredded: { en: "shredded", tr: "ince ince kıyılmış", de: "fein geschnitten" }
pulled: { en: "pulled into shreds", tr: "didiklenmiş", de: "zerzupft" }
shaved: { en: "shaved", tr: "yaprak inceliğinde kesilmiş", de: "gehobelt" }
torn: { en: "torn", tr: "elle koparılmış", de: "zerpflückt" }
broken: { en: "broken into pieces", tr: "kırılmış", de: "in Stücke gebrochen" }
crumbled: { en: "crumbled", tr: "ufalanmış", de: "zerbröckelt" }
grated: { en: "grated", tr: "rendelenmiş", de: "gerieben" }
finely_grated: { en: "finely grated", tr: "ince rendelenmiş", de: "fein gerieben" }
coarsely_grated: { en: "coarsely grated", tr: "iri rendelenmiş", de: "grob geraspelt" }
crushed: { en: "crushed", tr: "ezilmiş", de: "zerdrückt" }
lightly_crushed: { en: "lightly crushed", tr: "hafifçe ezilmiş", de: "angedrückt" }
pounded: { en: "pounded", tr: "dövülmüş", de: "zerstoßen" }
ground: { en: "ground", tr: "çekilmiş", de: "gemahlen" }
finely_ground: { en: "finely ground", tr: "ince çekilmiş", de: "fein gemahlen" }
coarsely_ground: { en: "coarsely ground", tr: "iri çekilmiş", de: "grob gemahlen" }
freshly_ground: { en: "freshly ground", tr: "taze çekilmiş", de: "frisch gemahlen" }
mashed: { en: "mashed", tr: "ezilerek püre yapılmış", de: "zerstampft" }
pureed: { en: "puréed", tr: "püre haline getirilmiş", de: "püriert" }
whole: { en: "whole", tr: "bütün", de: "ganz" }

# Cleaning and trimming
peeled: { en: "peeled", tr: "soyulmuş", de: "geschält" }
unpeeled: { en: "unpeeled", tr: "kabuklu", de: "ungeschält" }
cored: { en: "cored", tr: "göbeği çıkarılmış", de: "ohne Kerngehäuse" }
seeded: { en: "seeded", tr: "çekirdekleri temizlenmiş", de: "entkernt" }
pitted: { en: "pitted", tr: "çekirdeği çıkarılmış", de: "entsteint" }
hollowed: { en: "hollowed out", tr: "içi oyulmuş", de: "ausgehöhlt" }
trimmed: { en: "trimmed", tr: "ayıklanmış", de: "geputzt" }
fat_trimmed: { en: "trimmed of fat and sinew", tr: "yağı ve siniri alınmış", de: "pariert" }
membranes_removed: { en: "membranes removed", tr: "zarı ve siniri alınmış", de: "von Häuten und Sehnen befreit" }
stemmed: { en: "stems removed", tr: "sapları ayıklanmış", de: "entstielt" }
leaves_picked: { en: "leaves picked", tr: "yaprakları ayıklanmış", de: "Blätter abgezupft" }
leaves_separated: { en: "leaves separated", tr: "yapraklarına ayrılmış", de: "in Blätter zerteilt" }
crusts_removed: { en: "crusts removed", tr: "kabukları alınmış", de: "entrindet" }
rinsed: { en: "rinsed", tr: "yıkanmış", de: "abgespült" }
washed: { en: "well washed", tr: "iyice yıkanmış", de: "gründlich gewaschen" }
scrubbed: { en: "scrubbed", tr: "fırçalanmış", de: "abgebürstet" }
cleaned: { en: "cleaned", tr: "temizlenmiş", de: "küchenfertig" }
gutted: { en: "scaled and gutted", tr: "pulları ve içi temizlenmiş", de: "geschuppt und ausgenommen" }
filleted: { en: "filleted", tr: "fileto çıkarılmış", de: "filetiert" }
pin_boned: { en: "pin bones removed", tr: "kılçıkları ayıklanmış", de: "entgrätet" }
deveined: { en: "deveined", tr: "damarı çıkarılmış", de: "entdarmt" }
shelled: { en: "shelled", tr: "kabuğundan çıkarılmış", de: "ausgelöst" }
shell_on: { en: "shell on", tr: "kabuğuyla", de: "mit Schale" }
skinless: { en: "skinless", tr: "derisiz", de: "ohne Haut" }
skin_on: { en: "skin on", tr: "derili", de: "mit Haut" }
rind_on: { en: "rind on", tr: "derisi üzerinde", de: "mit Schwarte" }
boneless: { en: "boneless", tr: "kemiksiz", de: "ohne Knochen" }
bone_in: { en: "bone-in", tr: "kemikli", de: "mit Knochen" }
casing_removed: { en: "casing removed", tr: "zarı soyulmuş", de: "ohne Pelle" }
drained: { en: "drained", tr: "süzülmüş", de: "abgetropft" }
with_liquid: { en: "with the liquid", tr: "suyuyla birlikte", de: "mit Flüssigkeit" }
patted_dry: { en: "patted dry", tr: "kurulanmış", de: "trocken getupft" }
squeezed_dry: { en: "squeezed dry", tr: "suyu sıkılıp atılmış", de: "gut ausgedrückt" }
juiced: { en: "juiced", tr: "suyu sıkılmış", de: "ausgepresst" }
zested: { en: "zest finely grated", tr: "kabuğu rendelenmiş", de: "Schale abgerieben" }
zest_strips: { en: "zest pared in strips", tr: "kabuğu şerit halinde soyulmuş", de: "Schale in Streifen abgeschält" }
segmented: { en: "cut into segments", tr: "dilimleri zarından ayrılmış", de: "in Filets geteilt" }
seeds_scraped: { en: "seeds scraped out", tr: "içi kazınmış", de: "Mark ausgekratzt" }

# States
cold: { en: "cold", tr: "soğuk", de: "kalt" }
ice_cold: { en: "ice-cold", tr: "buz gibi soğuk", de: "eiskalt" }
room_temperature: { en: "at room temperature", tr: "oda sıcaklığında", de: "zimmerwarm" }
lukewarm: { en: "lukewarm", tr: "ılık", de: "lauwarm" }
warmed: { en: "warmed", tr: "ısıtılmış", de: "erwärmt" }
hot: { en: "hot", tr: "sıcak", de: "heiß" }
boiling: { en: "boiling", tr: "kaynar", de: "kochend" }
cooled: { en: "cooled", tr: "soğutulmuş", de: "abgekühlt" }
frozen: { en: "frozen", tr: "dondurulmuş", de: "tiefgekühlt" }
thawed: { en: "thawed", tr: "çözdürülmüş", de: "aufgetaut" }
softened: { en: "softened", tr: "yumuşamış", de: "weich" }
melted: { en: "melted", tr: "eritilmiş", de: "geschmolzen" }
ripe: { en: "ripe", tr: "olgun", de: "reif" }
very_ripe: { en: "very ripe", tr: "çok olgun", de: "sehr reif" }
unripe: { en: "unripe", tr: "ham", de: "unreif" }
firm: { en: "firm", tr: "sert", de: "fest" }
very_fresh: { en: "very fresh", tr: "çok taze", de: "sehr frisch" }
sushi_grade: { en: "sushi-grade", tr: "çiğ tüketime uygun", de: "in Sushi-Qualität" }
day_old: { en: "day-old", tr: "bir gün beklemiş", de: "vom Vortag" }
stale: { en: "stale", tr: "bayat", de: "altbacken" }
unwaxed: { en: "unwaxed", tr: "mumlanmamış", de: "unbehandelt" }
small: { en: "small", tr: "küçük boy", de: "klein" }
medium: { en: "medium", tr: "orta boy", de: "mittelgroß" }
large: { en: "large", tr: "büyük boy", de: "groß" }
strong: { en: "strong", tr: "koyu", de: "stark" }
cooked: { en: "cooked", tr: "pişmiş", de: "gegart" }
boiled: { en: "boiled", tr: "haşlanmış", de: "gekocht" }
hard_boiled: { en: "hard-boiled", tr: "katı haşlanmış", de: "hart gekocht" }
blanched: { en: "blanched", tr: "kısa süre haşlanmış", de: "blanchiert" }
toasted: { en: "toasted", tr: "kavrulmuş", de: "geröstet" }
toasted_bread: { en: "toasted", tr: "kızartılmış", de: "getoastet" }
charred: { en: "charred", tr: "közlenmiş", de: "dunkel geröstet" }
soaked: { en: "soaked", tr: "ıslatılmış", de: "eingeweicht" }
sifted: { en: "sifted", tr: "elenmiş", de: "gesiebt" }
beaten: { en: "beaten", tr: "çırpılmış", de: "verquirlt" }
whipped: { en: "whipped", tr: "köpürene kadar çırpılmış", de: "steif geschlagen" }
separated: { en: "separated", tr: "sarısı ve akı ayrılmış", de: "getrennt" }
freshly_squeezed: { en: "freshly squeezed", tr: "taze sıkılmış", de: "frisch gepresst" }

# Purposes
to_taste: { en: "to taste", tr: "damak tadına göre", de: "nach Geschmack" }
as_needed: { en: "as needed", tr: "gerektiği kadar", de: "nach Bedarf" }
optional: { en: "optional", tr: "isteğe bağlı", de: "nach Belieben" }
for_frying: { en: "for frying", tr: "kızartmak için", de: "zum Braten" }
for_deep_frying: { en: "for deep-frying", tr: "derin yağda kızartmak için", de: "zum Frittieren" }
for_boiling: { en: "for boiling", tr: "haşlamak için", de: "zum Kochen" }
for_poaching: { en: "for poaching", tr: "poşe etmek için", de: "zum Pochieren" }
for_steaming: { en: "for steaming", tr: "buharda pişirmek için", de: "zum Dämpfen" }
for_soaking: { en: "for soaking", tr: "ıslatmak için", de: "zum Einweichen" }
for_brine: { en: "for the brine", tr: "salamura için", de: "für die Lake" }
for_curing: { en: "for curing", tr: "tuzlamak için", de: "zum Beizen" }
for_drawing_water: { en: "to draw out water", tr: "suyunu salması için", de: "zum Entwässern" }
for_crust: { en: "for the salt crust", tr: "tuz kabuğu için", de: "für die Salzkruste" }
for_cooling: { en: "for cooling", tr: "soğutmak için", de: "zum Abschrecken" }
for_dusting: { en: "for dusting", tr: "serpmek için", de: "zum Bestäuben" }
for_rolling: { en: "for rolling out", tr: "açmak için", de: "zum Ausrollen" }
for_shaping: { en: "for shaping", tr: "şekil vermek için", de: "zum Formen" }
for_coating: { en: "for coating", tr: "bulamak için", de: "zum Wenden" }
for_greasing: { en: "for greasing", tr: "yağlamak için", de: "zum Einfetten" }
for_brushing: { en: "for brushing", tr: "üzerine sürmek için", de: "zum Bestreichen" }
for_drizzling: { en: "for drizzling", tr: "üzerine gezdirmek için", de: "zum Beträufeln" }
for_sprinkling: { en: "for sprinkling", tr: "üzerine serpmek için", de: "zum Bestreuen" }
for_thickening: { en: "for thickening", tr: "kıvam vermek için", de: "zum Binden" }
for_dipping: { en: "for dipping", tr: "batırmak için", de: "zum Dippen" }
for_garnish: { en: "for garnish", tr: "süslemek için", de: "zum Garnieren" }
for_serving: { en: "for serving", tr: "servis için", de: "zum Servieren" }
