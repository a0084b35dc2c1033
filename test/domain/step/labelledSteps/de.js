export const GERMAN_STEPS = `
3 EL Öl | [2 EL>4 EL] Öl in einer Pfanne erhitzen und das Fleisch in 2 Portionen anbraten.
3 Knoblauchzehen | [1 Knoblauchzehe>2 Knoblauchzehen] fein hacken, den Rest andrücken.
500 g Spaghetti | Abgießen und dabei ca. [150 ml>300 ml] Nudelwasser auffangen.
500 ml Milch; 1 Pck. Puddingpulver | Von der Milch [6 EL>12 EL] abnehmen und mit dem Puddingpulver glatt rühren.
500 g Mehl | Den Teig in [12>24] gleich schwere Stücke (à ca. 70 g) teilen und rund schleifen.
250 g Mehl | Den Teig auf die [12>24] Mulden des Muffinblechs verteilen.
250 g Mehl | Auf der 2. Schiene von unten 25 Minuten backen.
500 g Hackfleisch | Aus der Masse mit feuchten Händen [8>16] Buletten formen.
4 Eier; 150 g Zucker | [3>6] Eier trennen und das Eiweiß mit [50 g>100 g] Zucker steif schlagen.
2 Bio-Zitronen | Von [1 Zitrone>2 Zitronen] die Schale abreiben.
4 Rouladen; 8 Scheiben Speck | Jede Roulade mit 1 TL Senf bestreichen und mit 2 Scheiben Speck belegen.
6 Blatt Gelatine | [4 Blatt>8 Blatt] Gelatine in kaltem Wasser einweichen.
1 Würfel Hefe | [½ Würfel>1 Würfel] Hefe in [100 ml>200 ml] lauwarmer Milch auflösen.
1 Bund Petersilie | [½ Bund>1 Bund] Petersilie hacken und unterheben.
4 Äpfel | Äpfel schälen, entkernen und in 8 Spalten schneiden.
4 Eier | Den Biskuit 2-mal waagerecht durchschneiden, sodass 3 Böden entstehen.
500 g Mehl | Den Teig dritteln, zu 3 Strängen rollen und flechten.
250 g Mehl | Pro Waffel 2 EL Teig in das heiße Eisen geben.
250 g Mehl | Aus dem Teig nacheinander [8>16] dünne Pfannkuchen backen.
1 l Brühe | Nach und nach jeweils 1 Kelle Brühe angießen.
500 ml Sahne | Die Creme in [4>8] Gläser (à 200 ml) füllen und kalt stellen.
2 TL Speisestärke | Stärke mit [2-3 EL>4–6 EL] kaltem Wasser anrühren.
Salz | Mit [1 Prise>2 Prisen] Zucker und [1 Msp.>2 Msp.] Muskat abschmecken.
1 kg Kartoffeln | Aus dem Teig [acht>16] Klöße formen und in jeden 3 Croûtons drücken.
1 Rolle Blätterteig | Den Blätterteig entrollen und in [6>12] Quadrate schneiden.
200 g Butter | Die restlichen [50 g>100 g] Butter in Flöckchen darauf verteilen.
2 Dosen Tomaten | [1 Dose>2 Dosen] Tomaten (400 g) pürieren.
4 Hähnchenkeulen | Die Haut 3- bis 4-mal einschneiden.
300 g Reis | Reis mit der 2-fachen Menge Wasser aufkochen.
200 g Zucker | [100 g>200 g] Zucker in den Mixtopf geben und 10 Sek./Stufe 10 pulverisieren.
12 Lasagneplatten | Mit [3>6] Lasagneplatten bedecken und so 4 Schichten einfüllen.
1 Wirsing | Vom Wirsing [8>16] große Blätter ablösen und blanchieren.
2 Zwiebeln; 4 Nelken | [Eine Zwiebel>2 Zwiebeln] mit [4>8] Nelken spicken. | known failure
300 g Mehl | Ergibt etwa [40>80] Plätzchen, die sich 3 Wochen halten.
4 Lachsfilets | [4>8] Bögen Backpapier zuschneiden und je 1 Filet darauflegen.
500 g Mehl | Mehl Type 550 mit [10 g>20 g] Salz und [⅛ l>0,25 l] Wasser verkneten.
200 g Sahne | Die Torte mit [12>24] Sahnetuffs verzieren.
600 g Kartoffeln | Immer 3 Puffer gleichzeitig im heißen Öl ausbacken.
1 kg Erdbeeren | Für die Gelierprobe 1 TL Konfitüre auf einen kalten Teller geben.
3 Eier | [1>2] Eigelb mit [1 EL>2 EL] Milch verquirlen und den Zopf damit bestreichen.
`
