- id: meze-cook
  name: { en: "The Meze Cook", tr: "Meze Ustası", de: "Die Mezeköchin" }
  description:
    en: "Small plates for a long evening, with plenty of bread to pass around."
    tr: "Uzun sohbetlere eşlik eden, ekmek banmalık küçük tabaklar."
    de: "Kleine Teller für lange Abende, dazu reichlich Brot zum Tunken."
  emblem: meze
  recipeIds:
    - haydari
    - acili-ezme
    - hummus
    - muhammara
    - baba-ghanoush
    - saksuka
    - turkish-fava
    - havuc-tarator
    - atom-meze
    - girit-ezmesi
    - cerkez-tavugu
    - topik
    - deniz-borulcesi
    - tabbouleh
    - kisir
    - mercimek-koftesi
    - zeytinyagli-yaprak-sarma
    - barbunya-pilaki
    - levrek-marin
    - midye-dolma
    - sigara-boregi
    - mucver
    - falafel
    - garides-saganaki

- id: saucier
  name: { en: "The Saucier", tr: "Sos Ustası", de: "Der Saucier" }
  description:
    en: "Whisk, reduce, taste: the great sauces and the dishes built around them."
    tr: "Çırpın, çektirin, tadın: klasik soslar ve sosuyla ünlü yemekler."
    de: "Aufschlagen, einkochen, abschmecken: große Saucen und Gerichte, die von ihnen leben."
  emblem: saucepan
  recipeIds:
    - bechamel-sauce
    - veloute-sauce
    - bearnaise-sauce
    - beurre-blanc
    - bordelaise-sauce
    - soubise-sauce
    - dunkle-bratensosse
    - homemade-mayonnaise
    - french-vinaigrette
    - romesco-sauce
    - frankfurter-gruene-sosse
    - spargel-mit-sauce-hollandaise
    - steak-au-poivre
    - bavette-a-l-echalote
    - poulet-a-l-estragon
    - cotes-de-porc-charcutiere
    - duck-a-l-orange
    - blanquette-de-veau
    - saumon-a-l-oseille
    - bacalao-al-pil-pil
    - lobster-thermidor
    - floating-islands

- id: grill-master
  name: { en: "The Grill Master", tr: "Mangal Ustası", de: "Der Grillmeister" }
  description:
    en: "Light the coals for skewers, steaks and smoky favorites from Adana to Argentina."
    tr: "Mangalı yakın: Adana'dan Arjantin'e şişler, etler ve köz kokulu lezzetler."
    de: "Ran an die Glut: Spieße, Steaks und Rauchiges von Adana bis Argentinien."
  emblem: grill
  recipeIds:
    - adana-kebab
    - lamb-shish-kebab
    - chicken-shish-kebab
    - inegol-kofte
    - kuzu-pirzola
    - pork-souvlaki
    - cevapi
    - schwenkbraten
    - picanha
    - tira-de-asado
    - carne-asada
    - barbecue-ribs
    - jerk-chicken
    - yakitori
    - chicken-satay
    - bulgogi
    - suya
    - cedar-plank-salmon
    - kilic-sis
    - grilled-peri-peri-prawns
    - grilled-halloumi-salad
    - elote
    - sumakli-sogan-salatasi
    - chimichurri

- id: baker
  name: { en: "The Baker", tr: "Fırıncı", de: "Der Bäcker" }
  description:
    en: "Crackling loaves, soft buns and flatbreads that make the whole house smell good."
    tr: "Kokusu evi saran çıtır ekmekler, yumuşacık çörekler ve sıcak pideler."
    de: "Knusprige Laibe, weiches Hefegebäck und Fladen, nach denen das ganze Haus duftet."
  emblem: bread
  recipeIds:
    - no-knead-bread
    - sourdough-bread
    - baguette
    - ciabatta
    - focaccia
    - roggenmischbrot
    - dinkelvollkornbrot
    - somun-ekmek
    - irish-soda-bread
    - ramazan-pidesi
    - pita
    - naan
    - khachapuri
    - simit
    - laugenbrezeln
    - bagels
    - weizenbroetchen
    - peynirli-pogaca
    - butterzopf
    - brioche
    - croissants
    - cinnamon-rolls
    - kardemummabullar
    - buchteln

- id: pastry-chef
  name: { en: "The Pastry Chef", tr: "Pasta Şefi", de: "Die Konditorin" }
  description:
    en: "Cakes, tarts and delicate sweets for days worth celebrating."
    tr: "Kutlamaya değer günler için pastalar, tartlar ve zarif tatlılar."
    de: "Torten, Tartes und feines Gebäck für Tage, an denen es etwas zu feiern gibt."
  emblem: cake
  recipeIds:
    - black-forest-cake
    - sachertorte
    - esterhazy-torte
    - bienenstich
    - fraisier
    - swedish-princess-cake
    - medovik
    - basque-cheesecake
    - pavlova
    - french-lemon-tart
    - tarte-tatin
    - mille-feuille
    - chocolate-eclairs
    - istanbul-profiterol
    - pasteis-de-nata
    - pistachio-baklava
    - creme-brulee
    - grand-marnier-souffle
    - raspberry-macarons
    - chocolate-truffles
    - madeleines
    - financiers
    - vanillekipferl
    - acibadem-kurabiyesi

- id: noodle-maker
  name: { en: "The Noodle Maker", tr: "Erişte Ustası", de: "Der Nudelmeister" }
  description:
    en: "Steaming bowls, wok-tossed noodles and hand-folded dumplings from across Asia."
    tr: "Asya'nın dört yanından dumanı tüten kâseler, vokta erişteler ve elde kapatılan mantılar."
    de: "Dampfende Suppen, Nudeln aus dem Wok und handgefaltete Teigtaschen aus ganz Asien."
  emblem: noodles
  recipeIds:
    - shoyu-ramen
    - tantanmen
    - kitsune-udon
    - pho-bo
    - curry-laksa
    - khao-soi
    - taiwanese-beef-noodle-soup
    - wonton-soup
    - biang-biang-noodles
    - dan-dan-noodles
    - zhajiangmian
    - scallion-oil-noodles
    - lagman
    - pad-thai
    - pad-see-ew
    - char-kway-teow
    - beef-chow-fun
    - yakisoba
    - japchae
    - zaru-soba
    - bibim-guksu
    - gyoza
    - shui-jiao
    - momos

- id: spice-cook
  name: { en: "The Spice Cook", tr: "Baharat Ustası", de: "Die Gewürzköchin" }
  description:
    en: "Toast, grind and simmer your way from gently fragrant to seriously hot."
    tr: "Kavrulmuş, dövülmüş baharatlarla kimi mis kokulu, kimi yakıcı acı yemekler."
    de: "Rösten, mörsern, köcheln: von sanft duftend bis feurig scharf."
  emblem: chili
  recipeIds:
    - butter-chicken
    - rogan-josh
    - pork-vindaloo
    - chicken-chettinad
    - chicken-biryani
    - chana-masala
    - dal-tadka
    - palak-paneer
    - goan-fish-curry
    - thai-green-chicken-curry
    - tom-yum-goong
    - pad-kra-pao
    - beef-rendang
    - mapo-tofu
    - kung-pao-chicken
    - shui-zhu-yu
    - kimchi-jjigae
    - doro-wat
    - misir-wat
    - jollof-rice
    - mole-poblano
    - harissa-paste
    - zhug
    - chili-crisp

- id: innkeeper
  name: { en: "The Innkeeper", tr: "Alp Hancısı", de: "Die Wirtin" }
  description:
    en: "Pull up a chair for roasts, dumplings and warm desserts from German and Alpine inns."
    tr: "Alman ve Alp hanlarının sofrasından rostolar, şnitzeller ve sıcak tatlılar."
    de: "Einkehren wie im Wirtshaus: Braten, Knödel und warme Mehlspeisen."
  emblem: stein
  recipeIds:
    - obatzda
    - bayerischer-wurstsalat
    - frittatensuppe
    - liver-dumpling-soup
    - grisons-barley-soup
    - wiener-schnitzel
    - schweinshaxe
    - krustenbraten
    - tafelspitz
    - swabian-zwiebelrostbraten
    - koenigsberger-klopse
    - zuercher-geschnetzeltes
    - forelle-muellerin
    - kaesespaetzle
    - maultaschen
    - aelplermagronen
    - kaesefondue
    - eierschwammerlgroestl
    - semmelknoedel
    - swiss-roesti
    - schwaebischer-kartoffelsalat
    - apfelrotkohl
    - kaiserschmarrn
    - apple-strudel

- id: lokanta-cook
  name: { en: "The Lokanta Cook", tr: "Lokanta Ustası", de: "Der Lokanta-Koch" }
  description:
    en: "Soups, stews and buttery pilafs from the counter of a Turkish neighborhood restaurant."
    tr: "Esnaf lokantasının tezgâhından çorbalar, sulu yemekler ve tereyağlı pilavlar."
    de: "Suppen, Schmorgerichte und buttriger Pilaw wie im türkischen Lokal um die Ecke."
  emblem: kettle
  recipeIds:
    - red-lentil-soup
    - ezogelin-soup
    - yayla-soup
    - etli-kuru-fasulye
    - etli-nohut
    - etli-turlu
    - eksili-kofte
    - karniyarik
    - izmir-kofte
    - kadinbudu-kofte
    - etli-biber-dolmasi
    - tas-kebab
    - orman-kebab
    - hunkarbegendi
    - elbasan-tava
    - kiymali-ispanak
    - imam-bayildi
    - zeytinyagli-taze-fasulye
    - sehriyeli-pirinc-pilavi
    - meyhane-pilavi
    - cacik
    - uzum-hosafi
    - firin-sutlac
    - kemalpasa-tatlisi

- id: braiser
  name: { en: "The Braiser", tr: "Ağır Ateş Ustası", de: "Der Schmormeister" }
  description:
    en: "A heavy pot, a low flame and time enough for everything to turn tender."
    tr: "Kalın bir tencere, kısık ateş ve lokum gibi olana dek pişen yemekler."
    de: "Ein schwerer Topf, kleine Flamme und Zeit, bis alles butterzart ist."
  emblem: casserole
  recipeIds:
    - boeuf-bourguignon
    - coq-au-vin
    - cassoulet
    - baeckeoffe
    - carbonnade-flamande
    - beef-rouladen
    - rhenish-sauerbraten
    - braised-beef-cheeks
    - viennese-goulash
    - venison-ragout
    - ossobuco
    - ziti-alla-genovese
    - irish-stew
    - pot-roast
    - turkish-lamb-shanks
    - beef-stifado
    - gigantes-plaki
    - polpo-alla-luciana
    - chicken-tagine-with-preserved-lemon
    - fesenjan
    - galbi-jjim
    - red-braised-pork-belly
    - chicken-adobo
    - beef-birria

- id: fish-cook
  name: { en: "The Fish Cook", tr: "Balık Ustası", de: "Die Fischköchin" }
  description:
    en: "The catch of the day, served the way harbor towns like it best."
    tr: "Günün taze balığı ve deniz ürünleri, liman kentlerinin usulüyle."
    de: "Der Fang des Tages, zubereitet wie in den Hafenstädten der Welt."
  emblem: boat
  recipeIds:
    - ceviche
    - gravlax
    - matjes-nach-hausfrauenart
    - bouillabaisse
    - new-england-clam-chowder
    - finnish-salmon-soup
    - moqueca
    - sole-meuniere
    - finkenwerder-scholle
    - hamburger-pannfisch
    - hamsi-tava
    - levrek-bugulama
    - branzino-al-sale
    - baked-salmon-lemon-dill
    - miso-glazed-cod
    - cantonese-steamed-fish
    - fish-and-chips
    - maryland-crab-cakes
    - moules-marinieres
    - gambas-al-ajillo
    - karides-guvec
    - pulpo-a-la-gallega
    - scallops-with-pea-puree
    - paella-de-marisco

- id: vegetable-cook
  name: { en: "The Vegetable Cook", tr: "Sebze Ustası", de: "Die Gemüseköchin" }
  description:
    en: "The best of the market in every season, with vegetables at the center of the plate."
    tr: "Her mevsim pazarın en tazesi; bu sofrada başrol sebzelerin."
    de: "Das Beste vom Markt zu jeder Jahreszeit, mit Gemüse in der Hauptrolle."
  emblem: carrot
  recipeIds:
    - gazpacho
    - soupe-au-pistou
    - german-pumpkin-soup
    - fattoush
    - roasted-beet-and-orange-salad
    - gado-gado
    - zeytinyagli-enginar
    - zeytinyagli-pirasa
    - kabak-cicegi-dolmasi
    - ratatouille
    - caponata
    - whole-roasted-cauliflower
    - stuffed-butternut-squash
    - mushroom-wellington
    - shallot-tarte-tatin
    - spanakopita
    - gemuesestrudel
    - sellerieschnitzel
    - seven-vegetable-couscous
    - aloo-gobi
    - nasu-dengaku
    - charred-broccoli-with-lemon
    - honey-glazed-carrots

- id: breakfast-cook
  name: { en: "The Breakfast Cook", tr: "Kahvaltı Ustası", de: "Der Frühstückskoch" }
  description:
    en: "Eggs, pancakes and other good reasons to get out of bed."
    tr: "Yumurtalar, pankekler ve yataktan kalkmak için daha nice güzel sebep."
    de: "Eier, Pfannkuchen und andere gute Gründe, morgens aufzustehen."
  emblem: egg
  recipeIds:
    - menemen
    - cilbir
    - sucuklu-yumurta
    - scrambled-eggs
    - french-omelette
    - eggs-benedict
    - shakshuka
    - huevos-rancheros
    - bauernfruehstueck
    - full-english-breakfast
    - krabbenbrot-mit-ruehrei
    - avocado-toast
    - kuymak
    - pisi
    - ful-medames
    - congee
    - buttermilk-pancakes
    - french-toast
    - herzwaffeln
    - syrniki
    - blueberry-muffins
    - birchermueesli
    - granola
    - scottish-porridge

- id: street-food-cook
  name: { en: "The Street Food Cook", tr: "Sokak Aşçısı", de: "Die Streetfood-Köchin" }
  description:
    en: "Roll up your sleeves for favorites from the world's carts, stalls and night markets."
    tr: "Dünyanın seyyar tezgâhlarından ve gece pazarlarından parmak yedirten lezzetler."
    de: "Auf die Hand: das Beste von den Imbissbuden und Nachtmärkten der Welt."
  emblem: taco
  recipeIds:
    - tacos-al-pastor
    - baja-fish-tacos
    - pupusas-de-frijol-y-queso
    - arepas
    - empanadas-de-carne
    - trinidad-doubles
    - philly-cheesesteak
    - currywurst
    - belgian-fries
    - chicken-doner
    - lahmacun
    - tantuni
    - balik-ekmek
    - islak-hamburger
    - kumpir
    - sabich
    - pav-bhaji
    - samosas
    - banh-mi-op-la
    - gua-bao
    - jianbing
    - takoyaki
    - tteokbokki
    - churros-con-chocolate

- id: trattoria-cook
  name: { en: "The Trattoria Cook", tr: "Trattoria Aşçısı", de: "Der Trattoria-Koch" }
  description:
    en: "A few good ingredients and a full Italian table, from antipasti to dolci."
    tr: "Az ama iyi malzemeyle, başlangıçtan tatlıya eksiksiz bir İtalyan sofrası."
    de: "Wenige gute Zutaten und ein reich gedeckter Tisch, von Antipasti bis Dolci."
  emblem: cheese
  recipeIds:
    - tomato-bruschetta
    - insalata-caprese
    - vitello-tonnato
    - minestrone
    - ribollita
    - spaghetti-carbonara
    - cacio-e-pepe
    - bucatini-all-amatriciana
    - tagliatelle-alla-bolognese
    - pasta-alla-norma
    - spaghetti-alle-vongole
    - pesto-genovese
    - lasagne-al-forno
    - tortelli-di-zucca
    - gnocchi-alla-sorrentina
    - parmesan-risotto
    - pizza-margherita
    - parmigiana-di-melanzane
    - saltimbocca
    - chicken-cacciatore
    - tagliata-di-manzo
    - pesce-all-acqua-pazza
    - tiramisu
    - panna-cotta
