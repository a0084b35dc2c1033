import { buildPhraseSource } from '../../../quantity/textScanning'
import { splitPhrases } from '../../../text/splitText'

const VERB_PREFIX =
  '(?:ab|an|auf|aus|beiseite|da?rauf|da?ruber|dazu|durch|heraus|hinein|hinzu|um|unter|ver|vor|weiter|zer|zusammen)'
const VERB_STEMS = splitPhrases(`
  arbeit, back, brat, bräun, bring, bröckel, brösel, dämpf, deck, drück, dünst, entfern, entkern, fett, form, füg,
  füll, gar, geb, gieß, grill, hack, heb, heiz, hitz, hobel, kipp, klopf, knet, koch, köchel, kühl, lass, leg, lös,
  lösch, mach, meng, misch, mix, nehm, pfeffer, pinsel, press, putz, quirl, raspel, reib, richt, roll, röst, rühr,
  salz, schäl, schicht, schieb, schlag, schließ, schmeck, schmelz, schmor, schneid, schütt, schwitz, setz, sieb,
  spül, stampf, stäub, stech, stell, streich, streu, stürz, teil, träufel, trenn, tropf, wärm, wasch, einweich, wend,
  wickel, würfel, würz, zerkleiner, zieh, zupf, panier, pürier, schalt, schwenk, servier`)

export const DE_RECIPE_TEXT = {
  ingredientHeadings: splitPhrases(`
    Zutaten …, … Zutaten, Zutatenliste, Einkauf, Einkaufsliste, man nehme, … du brauchst, … brauchst du,
    Sie brauchen, … brauchen Sie, … braucht man, … man braucht, ihr braucht, das braucht's, das braucht es,
    … benötigt, … du benötigst`),
  stepHeadings: splitPhrases(`
    Zubereitung …, … Zubereitung, Vorbereitung, … Anleitung …, Anleitungen, Anweisungen, Zubereitungsschritte,
    Zubereitungsart, Zubereitungsweise, Kochanleitung, Backanleitung, Herstellung, Arbeitsablauf,
    Arbeitsschritte, Schritte, Vorgehen, Vorgehensweise, Ablauf, Durchführung, zubereiten, … geht's, … so geht es,
    … wird's gemacht, … wird es gemacht, … man macht, Schritt für Schritt …`),
  noteHeadings: splitPhrases(`
    Notizen, Notiz, Hinweis, Hinweise, Anmerkung, Anmerkungen, Bemerkung, Bemerkungen, Tipp, Tipps …, Aufbewahrung,
    Variante, Varianten, Variationen, gut zu wissen, Quelle, Quellen, siehe auch, dazu passt, Serviervorschlag,
    Alternativen, Fazit`),
  equipmentHeadings: splitPhrases(`
    … Utensilien, Kochutensilien, Küchenutensilien, … Zubehör, … Geräte, Gerätschaften, Küchengeräte, Werkzeug,
    Werkzeuge, Hilfsmittel …`),
  asideHeadings: splitPhrases(`
    Nährwerte …, Nährwert …, Nährwertangaben …, Schlagwörter …, Stichworte …, Kategorien …, Allergene …`),
  endHeadings: splitPhrases(`
    Kommentare, Kommentar schreiben, Bewertungen, ähnliche …, weitere Rezepte …, … mehr Rezepte …, passende Rezepte …,
    das könnte …, häufige Fragen …, vorheriges …, nächstes Rezept …, schreibe einen …, hast du das …, hast du dieses …,
    hast du mein …, du hast das Rezept …, haben Sie das Rezept …, wie hat …, hat es dir …, hat's geschmeckt …`),
  sources: splitPhrases('Rezept von …, Rezept nach …, Rezept aus …, nach einem Rezept …'),
  greetings: splitPhrases(`
    hallo …, huhu …, klar, gerne, danke …, vielen Dank …, LG …, VG …, Gruß …, … Grüße …, Bussi …,
    Kuss …, guten Appetit …, en Guete, gutes Gelingen …, viel Spaß …, lass es dir schmecken …, lasst es euch …,
    hier ist …, hier das Rezept …, … gesendet, anbei …, liebe …, dein …, deine …, bis bald, bis dann`),
  mailHeaders: splitPhrases('Von, An, Betreff, Gesendet, Datum'),
  buttons: splitPhrases(`
    teilen, drucken, ausdrucken, speichern, merken, pinnen, bewerten, kommentieren, anmelden, antworten, bearbeiten,
    Menü, Startseite, Suche, Rezepte, mehr, Menge, Zutat, Stimmen, Sterne, Medien ausgeschlossen, zum Rezept …,
    direkt zum Rezept, Kochmodus …, per E-Mail …, … PDF …, Foto …, Bild …, … umrechnen, … berechnen, … anzeigen,
    … ansehen, … ausblenden, … einkaufen, … jetzt kaufen, über uns, über mich, Kontakt`),
  adLabels: splitPhrases('Anzeige, Werbung'),
  promotions: splitPhrases(`
    abonnieren, abonniere, Einkaufsliste, Einkaufszettel, Warenkorb, bestellen, Kommentar, Bewertung, Datenschutz,
    Einwilligung, Impressum, herunterladen, Download, folge mir, folge uns, Rechte vorbehalten, Liste hinzufügen,
    Rabatt, Gutschein, Angebot, dem Code`),
  teasers: splitPhrases('auch lecker …, auch interessant …, lies auch …, lesen Sie auch …, mehr zum Thema …'),
  fillers: splitPhrases(
    'Rezept, der, die, das, den, dieses, mein, meine, unser, und, für, von, aus, jetzt, alle, Einheit',
  ),
  ungroupedHeadings: ['Weitere Zutaten'],
  groupLabels: splitPhrases('für …, zum …, zur …, außerdem, dazu, sonstiges'),
  partNames: splitPhrases(`
    Teig, Hefeteig, Mürbeteig, Rührteig, Vorteig, Hauptteig, Füllung, Belag, Boden, Guss, Glasur, Creme, Soße, Deko,
    Dekoration, Garnitur, Beilage`),
  staples: splitPhrases(`
    Salz, Pfeffer, Öl, Olivenöl, Butter, Wasser, Zucker, Mehl, Fett, Muskat, Petersilie, Schnittlauch, Kräuter,
    Puderzucker, Käse`),
  vagueAmounts: splitPhrases('etwas, wenig, bisschen, ein bisschen, reichlich, einige, Prise, Schuss, Handvoll, n. B.'),
  metadataLabels: splitPhrases(`
    Autor, Autorin, Gericht, Küche, Kategorie, Schwierigkeit, Schwierigkeitsgrad, pro Portion, von`),
  nutrients: splitPhrases('Kalorien, Energie, Brennwert, kJ, Kohlenhydrate, Ballaststoffe'),
  yieldLabels: splitPhrases('Ergibt, Portionen, Personen, reicht für, Menge, Zutaten für'),
  valuePrefixes: splitPhrases('für, ca., ca, etwa'),
  perWords: ['pro'],
  dozenWords: ['Dutzend'],
  dayWords: splitPhrases('Tage, Wochen'),
  degreeWords: ['Grad'],
  ovenWords: splitPhrases('Ofen, Backofen, Temperatur, Umluft, Heißluft, Unterhitze'),
  panWords: splitPhrases('Form, Blech'),
  yieldUnits: {
    serving: splitPhrases('Portionen, Portion, Personen, Person, Pers'),
    piece: splitPhrases('Stück, Stück'),
    slice: splitPhrases('Stücke, Scheibe, Scheiben'),
    loaf: splitPhrases('Laibe, Laib, Brote, Brot'),
    jar: splitPhrases('Gläser, Glas'),
    batch: splitPhrases('Ansätze, Ansatz'),
  },
  timeLabels: {
    total: splitPhrases('Gesamtzeit, Gesamtdauer, gesamt, insgesamt, fertig in'),
    unspecified: splitPhrases('Zubereitungszeit, Zubereitungsdauer, Zubereitung, Zeit, Dauer'),
    preparation: splitPhrases('Vorbereitungszeit, Vorbereitung, Arbeitszeit'),
    cooking: splitPhrases('Kochzeit, Koch-/Backzeit, Backzeit, Backdauer, Garzeit'),
    resting: splitPhrases('Ruhezeit, Kühlzeit, Wartezeit, Gehzeit'),
  },
  minuteUnit: 'Min.',
  stepWords: ['Schritt'],
  listConjunctions: ['und'],
  conjunctions: splitPhrases('und, oder'),
  purposeWords: splitPhrases('zum, zur, für, fürs, nach'),
  chapterNames: splitPhrases(`
    Kapitel …, Vorspeisen, Suppen, Eintöpfe, Salate, Hauptgerichte, Beilagen, Fleisch, Geflügel, Fisch, Gemüse,
    Desserts, Nachspeisen, Süßspeisen, Kuchen und Torten, Gebäck, Soßen, Getränke`),
  titleTemplates: splitPhrases(`
    Betreff: AW:/WG:/Re:/Fwd: _, Titel:/Rezept:/Betreff: _, Rezept für _, … das/mein/unser Rezept für den/die/das _,
    … das/mein/unser Rezept für/vom _, … für den/die/das _ brauchst/braucht/nimmst/nehme du/man/ihr/ich,
    … für _ brauchst/braucht/nimmst/nehme du/man/ihr/ich`),
  creditLabels: splitPhrases('Foto, Fotos, Bild'),
  liquids: splitPhrases('Wasser, Milch, Brühe, Fond, Öl, Wein, Saft'),
  connectives: splitPhrases('und, oder, mit, zum, zur, für, der, die, das, den, dem, von, fein, grob'),
  commonWords: splitPhrases(`
    und, mit, die, der, den, das, für, EL, TL, Prise, Salz, Mehl, Eier, Zucker, Milch, Minuten, Pfeffer, Zwiebel,
    Zwiebeln, Wasser, etwas, Zutaten`),
  methodWords: splitPhrases(`
    alles, dann, danach, anschließend, zuerst, Schluss, dazu, rein, drauf, drüber, darüber, drunter, zuletzt, kommt,
    kommen, wenn, wird, werden, muss, soll, über Nacht, Ofen, Backofen, Kühlschrank`),
  firstPersonWords: splitPhrases('mein, meine'),
  remarkWords: splitPhrases('zum, zur, z., für, fürs, nach, oder, aus, evtl., optional, wer, von, vom'),
  clauseWordSource:
    'ins?|im|aufs?|bis|bei|nicht|ist|sind|man|darf|erst|noch|den|minuten|stunden?|topf|pfanne|schussel|vorher|kurz',
  adverbs: splitPhrases('dann, danach, nun, jetzt, zuerst, du, ich'),
  // "schäle", "verrühre", "du kochst"
  leadingVerbs: [
    ...splitPhrases('gib, gibst, nimm, nimmst, lass, lässt'),
    ...VERB_STEMS.flatMap(stem => [`${stem}e`, `be${stem}e`, `er${stem}e`, `ver${stem}e`, `${stem}st`, `${stem}est`]),
  ],
  // "rühren" and "erhitzen" have a listed stem. "abseihen" and "tranchieren" are verbs by their form.
  finalVerbSource: `(?:be|er|ein|rein|zu|uber|klein)?${buildPhraseSource(VERB_STEMS)}(?:en|(?<=e[lr])n)|${VERB_PREFIX}(?!ge..*[^b]en)[a-z]{3,}e[lr]?n|[a-z]{4,}ieren`,
}
