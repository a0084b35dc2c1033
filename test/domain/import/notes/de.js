export const DE_NOTES = `
=== steps that start with an amount
T Rührkuchen
- Zutaten
I 250 g Butter
I 4 Eier
I 300 g Mehl
- Zubereitung
S Butter schaumig rühren
S 4 Eier einzeln unterrühren
S 300 g Mehl unterheben
S 50 Minuten backen
=== the same steps without headings
T Omas Sandkuchen
I 250 g Butter
I 4 Eier
I 300 g Mehl
I 12 Zimt-Sterne
I Fett für die Form
S 4 Eier trennen
S 250 g Butter schaumig schlagen
S 300 g Mehl dazu
S Backzeit: 45 Minuten bei 170°C
=== a preparation section and equipment
T # Linseneintopf
- ## Utensilien
- - 5L Topf
- - 1 Sieb
- ## Zutaten
I - 500 g Linsen
I - *200 g* Speck
I - Essig
- ## Vorbereitung
S - Linsen über Nacht einweichen
- ## Zubereitung
S - Speck auslassen
S - Linsen dazu, 40 Min. köcheln
- ## Tipp
- Schmeckt aufgewärmt noch besser.
=== a chat
- [04.02.26, 17:31] Mama: Hallo Schatz!
T [04.02.26, 17:31] Mama: Grießbrei
I [04.02.26, 17:32] Mama: 500 ml milch
I 50 g grieß
I bisschen zucker
S [04.02.26, 17:33] Mama: milch heiß machen
S grieß rein und immer rühren
S dann 5 min stehen lassen
- [04.02.26, 17:33] Mama: LG Mama
=== parts with their own steps
T Käsekuchen
- Für eine 26er Springform

- Boden:
I 200 g Mehl
I 100 g Butter
S Verkneten und in die Form drücken.

- Füllung:
I 750 g Quark
I 3 Eier
I 1 Pck. Puddingpulver
S Glatt rühren, auf den Boden gießen.
S Umluft 160 Grad, 1 Stunde
=== an ad between the steps
T Brezeln
- Zutaten
I 500 g Mehl
I 1 Würfel Hefe
- Zubereitung
S Den Teig kneten.
- Werbung
- Jetzt 20 % auf alle Backformen sichern mit dem Code BACK20!
S Brezeln formen.
- Auch lecker: Laugenstangen mit Käse
S 15 Minuten backen.
=== names before amounts
T Kräuterquark
I Quark 500 g
I Milch: 4 EL
I Schnittlauch
I Salz, Pfeffer
S Schnittlauch in Röllchen schneiden
S Mit dem Rest vermengen und abschmecken
- Für drei Personen
=== prose in the passive
T Bratäpfel
- Man nehme:
I 4 Äpfel
I eine Handvoll Rosinen
I Marzipan
S Die Äpfel werden ausgehöhlt und mit dem Marzipan gefüllt.
S Dann kommen sie eine halbe Stunde ins Rohr.
- Guten Appetit!
=== nested lists and a remark
T # Flammkuchen
- Tags: schnell, Ofen
- ## Zutaten
- * Teig
I   * 250 g Mehl
I   * 125 ml Wasser
- * Belag
I   * 1 Becher Schmand
I   * Speck

- Die Mengen sind geschätzt
- ## Zubereitung
S Dünn ausrollen und belegen
=== items without amounts that resemble labels, participles and verbs
T Toast
- Zutaten
I Toastbrot
I 4 Scheiben Käse
I Gewürzgurken
I 4 Scheiben Schinken
I Preiselbeeren
I 1 Dose Ananasscheiben
S Stapeln und überbacken
=== steps behind arrows
T Muffins

I 250g Mehl
I 2 TL Backpulver
S -> mischen

I 2 Eier
I 100 ml Öl
S -> verquirlen, unterheben

S 25 Min / 180 °C
=== a web page with the method above the list and equipment between its steps
- Startseite
- Rezepte
- Suche
- Anmelden
T Möhrensuppe mit Ingwer
- Rezept drucken
- Arbeitszeit: 10 Min.
- Kochzeit: 20 Min.
- Zubereitung
- Schritt 1
S Möhren und Ingwer schälen.
- Utensilien
- Sparschäler
- Brett
- Messer
- Schüssel
- Schritt 2
S In der Brühe 20 Minuten kochen.
- Zutaten
I 600 g Möhren
I 20 g Ingwer
I 1 l Brühe
- Auf die Einkaufsliste
- Newsletter abonnieren
- Impressum
- Datenschutz
=== amounts and steps that alternate
T Schneller Schokokuchen
I 4 Eier
I 200 g Zucker
S schaumig schlagen
I 200 g Butter
I 200 g Schokolade
S schmelzen und dazu
I 100 g Mehl
S unterheben
S Bei 180 Grad ca 25 Minuten
=== a step with an unlisted verb
T Salatsoße wie bei Mutti
I 3 Teile Öl
I 1 Teil Essig
I bisschen Senf
I Honig
S ins Schraubglas und schütteln
=== a greeting that ends like a verb
- Hi! Hier wie versprochen
T Kürbissuppe 🎃
I 1 Hokkaido
I 1 Dose Kokosmilch
I daumengroßes Stück Ingwer
I 700ml Brühe
S Kürbis muss man nicht schälen
S 20 min in der Brühe, dann Pürierstab
S Kokosmilch rein, abschmecken, fertig
- Liebe Grüße Anja
=== items that start like a group label or end like a step
T Fischstäbchen
I 400 g Seelachs
I zum Panieren Mehl
I 1 Brötchen einweichen
I 2 Eier
S Panieren und 4 Minuten braten.
=== a video description with chapter marks
T Schnelle Laugenecken
- 12.034 Aufrufe vor 3 Tagen
- 📝 Zutaten (8 Stück)
I 1 Rolle Blätterteig
I 2 EL Natron

S Falten, in die Lauge tauchen und 15 Minuten backen.

- 0:00 Einleitung
- 1:30 Blätterteig
`
