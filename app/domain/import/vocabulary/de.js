import { buildPhraseSource } from '../../quantity/textScanning'
import { splitPhrases } from '../../text/splitText'

const VERB_PREFIX =
  '(?:ab|an|auf|aus|beiseite|da?rauf|da?ruber|dazu|durch|heraus|hinein|hinzu|um|unter|ver|vor|weiter|zer|zusammen)'
const VERB_STEMS = splitPhrases(`
  arbeit, back, brat, bräun, bring, bröckel, brösel, dämpf, deck, drück, dünst, entfern, entkern, fett, form, füg,
  füll, gar, geb, gieß, grill, hack, heb, heiz, hitz, hobel, kipp, klopf, knet, koch, köchel, kühl, lass, leg, lös,
  lösch, mach, meng, misch, mix, nehm, pfeffer, pinsel, press, putz, quirl, raspel, reib, richt, roll, röst, rühr,
  salz, schäl, schicht, schieb, schlag, schließ, schmeck, schmelz, schmor, schneid, schütt, schwitz, setz, sieb,
  spül, stampf, stäub, stech, stell, streich, streu, stürz, teil, träufel, trenn, tropf, wärm, wasch, einweich, wend,
  wickel, würfel, würz, zerkleiner, zieh, zupf, panier, pürier, schalt, schwenk, servier, wälz`)

export const DE_VOCABULARY = {
  ingredientHeadings: splitPhrases(`
    Zutaten …, … Zutaten, Zutatenliste, man nehme, … du brauchst, … brauchst du, … braucht man, … man braucht,
    … benötigt, … Zutaten für Personen, ich nehme, ihr braucht …, … braucht ihr, … brauchen Sie …, das braucht's …`),
  stepHeadings: splitPhrases(`
    Zubereitung …, … Zubereitung, Vorbereitung, … Anleitung …, Anweisungen, Zubereitungsschritte, Arbeitsschritte,
    Schritte, Vorgehen, Vorgehensweise, zubereiten, … geht's, so geht's, … so geht es, … wird's gemacht,
    … wird es gemacht, Schritt für Schritt …, Zubereitungsart, wie's geht, so gehen Sie vor, wie es geht, so gelingt es`),
  noteHeadings: splitPhrases(`
    Notizen, Notiz, Hinweis, Hinweise, Anmerkung, Anmerkungen, Tipp, Tipps …, Aufbewahrung, Variante, Varianten,
    gut zu wissen, Quelle, dazu passt, Serviervorschlag, Achtung, Wichtig, PS, Fazit`),
  equipmentHeadings: splitPhrases(`
    … Utensilien, Kochutensilien, … Zubehör, … Geräte, Werkzeug, Gerätschaften, Küchenutensilien, Hilfsmittel …,
    Werkzeuge, Küchengeräte`),
  asideHeadings: splitPhrases('Nährwerte …, Nährwertangaben …, Schlagwörter …, Kategorien …, Allergene …'),
  endHeadings: splitPhrases(`
    Kommentare, Bewertungen, ähnliche …, weitere Rezepte …, … mehr Rezepte …, das könnte …, schreibe einen …,
    hast du das …, hast du dieses …, wie hat …, hat es dir …, hat's geschmeckt …, du hast das Rezept …`),
  sources: splitPhrases(`
    Rezept von …, Rezept nach …, Rezept aus …, nach einem Rezept …, eingereicht von …, hält sich …, lässt sich gut …,
    dazu passt …, dazu gibt es …, kann man gut …, letztes Mal …, nächstes Mal …`),
  greetings: splitPhrases(`
    hallo …, klar, gerne, danke …, vielen Dank …, LG …, VG …, Gruß …, … Grüße …, Bussi …, guten Appetit …,
    gutes Gelingen …, viel Spaß …, lass es dir schmecken …, hier ist …, … gesendet, anbei …, liebe …, dein …, deine …,
    bis bald, moin …, grüß …, en Guete, huhu …, servus …`),
  mailHeaders: splitPhrases('Von, An, Betreff, Gesendet, Datum'),
  buttons: splitPhrases(`
    teilen, drucken, speichern, merken, bewerten, kommentieren, anmelden, antworten, Menü, Startseite, Suche, Rezepte,
    mehr, Menge, Zutat, Stimmen, Sterne, Medien ausgeschlossen, zum Rezept …, Kochmodus …, … PDF …, Foto …, … umrechnen,
    … anzeigen, über mich, Beiträge, Mitglied …, gefällt mir …, Kommentare, Bewertungen, pro Person, … kopieren,
    Menge anpassen, per E-Mail …, … ansehen, Kontakt, weitergeleitet, … jetzt kaufen, im Angebot, über uns`),
  adLabels: splitPhrases('Anzeige, Werbung, auch lecker …, lesen Sie auch …, mehr zum Thema …, Aufrufe …'),
  promotions: splitPhrases(`
    abonnieren, Einkaufsliste, Warenkorb, bestellen, Kommentar, Bewertung, Datenschutz, Impressum, herunterladen,
    folge mir, Rechte vorbehalten, Gutschein, dem Code, markiere, Liste hinzufügen, Rabatt, folgt mir`),
  fillers: splitPhrases('Rezept, der, die, das, den, dieses, mein, meine, und, für, von, aus, jetzt, alle'),
  ungroupedHeadings: splitPhrases('Weitere Zutaten, Rezept'),
  groupLabels: splitPhrases('für …, außerdem, dazu, sonstiges, zum _, zur _, Rezept'),
  partNames: splitPhrases(`
    Teig, Hefeteig, Mürbeteig, Rührteig, Vorteig, Hauptteig, Füllung, Belag, Boden, Guss, Glasur, Creme, Soße, Deko,
    Dekoration, Garnitur, Beilage, Obendrauf`),
  staples: splitPhrases(`
    Salz, Pfeffer, Öl, Butter, Wasser, Zucker, Mehl, Fett, Muskat, Petersilie, Schnittlauch, Kräuter, Käse, Olivenöl`),
  vagueAmounts: splitPhrases('etwas, bisschen, einige, Prise, Schuss, Handvoll, n. B., wenig, ein bisschen'),
  metadataLabels: splitPhrases(`
    Autor, Autorin, Gericht, Küche, Stand, Kategorie, Schwierigkeit, Schwierigkeitsgrad, pro Portion, von, Kalorien, Energie,
    Brennwert, kJ, Kohlenhydrate, Ballaststoffe, pro Stück, einfach, vegetarisch, glutenfrei, laktosefrei, Lesezeit`),
  yieldLabels: splitPhrases('Ergibt, Portionen, Personen, reicht für, Menge, Zutaten für, ergab'),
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
    preparation: splitPhrases('Vorbereitungszeit, Vorbereitung, Arbeitszeit, aktiv'),
    cooking: splitPhrases('Kochzeit, Koch-/Backzeit, Backzeit, Backdauer, Garzeit'),
    resting: splitPhrases('Ruhezeit, Kühlzeit, Wartezeit, Gehzeit'),
  },
  minuteUnit: 'Min.',
  stepWords: ['Schritt'],
  listConjunctions: ['und'],
  purposeWords: splitPhrases('zum, zur, für, fürs, nach'),
  chapterNames: splitPhrases('Kapitel …, Suppen, Eintöpfe, Salate, Desserts, … Kochbuch, … Rezeptsammlung'),
  dishWords: splitPhrases(`
    Suppe, Eintopf, Salat, Kuchen, Torte, Brot, Brötchen, Plätzchen, Auflauf, Gulasch, Braten, Nudeln, Knödel, Pfanne,
    Klöße, Spätzle, Strudel, Schnitten, Kekse, Stollen, Zopf, Waffeln, Gratin, Ragout, Rouladen, Puffer, Brei, Likör`),
  titleTemplates: splitPhrases(`
    Betreff: AW:/WG:/Re:/Fwd: _, Titel:/Rezept:/Betreff: _, Rezept für _, … das/mein/unser Rezept für _ von/vom …,
    … das/mein/unser Rezept für/vom _, … für/fürs _ brauchst/braucht/nimmst/nehme …, … _ geht/gehen so`),
  liquids: splitPhrases('Wasser, Milch, Brühe, Fond, Öl, Wein, Saft'),
  connectives: splitPhrases('und, oder, mit, zum, zur, für, der, die, das, den, dem, von, fein, grob'),
  commonWords: splitPhrases('und, mit, die, der, das, für, EL, TL, Prise, Eier, Milch, Zwiebeln, Minuten, Zutaten'),
  methodWords: splitPhrases(`
    alles, dann, danach, anschließend, zuerst, Schluss, dazu, rein, drauf, drüber, darüber, drunter, zuletzt, kommt,
    kommen, wenn, wird, werden, muss, soll, über Nacht, Ofen, Backofen, Kühlschrank`),
  conversationWords: splitPhrases('ich, mir, mich, wir, dir, dich, ihr, euch, Video, heute, gestern, hier, uns'),
  remarkWords: splitPhrases('zum, zur, z., für, fürs, nach, oder, aus, evtl., optional, wer, von, vom'),
  clauseWordSource:
    'ins?|im|aufs?|bis|bei|nicht|ist|sind|man|darf|erst|noch|den|minuten|stunden?|topf|pfanne|schussel|vorher|kurz',
  // "schäle", "verrühre", "du kochst"
  leadingVerbs: [
    ...splitPhrases('gib, gibst, nimm, nimmst, lass, lässt'),
    ...VERB_STEMS.flatMap(stem => [`${stem}e`, `be${stem}e`, `er${stem}e`, `ver${stem}e`, `${stem}st`, `${stem}est`]),
  ],
  // "rühren" and "erhitzen" have a listed stem. "abseihen" and "tranchieren" are verbs by their form.
  finalVerbSource: `(?:be|er|ein|rein|her|zu|uber|klein)?${buildPhraseSource(VERB_STEMS)}(?:en|(?<=e[lr])n)|${VERB_PREFIX}(?!ge..*[^b]en)[a-z]{3,}e[lr]?n|[a-z]{4,}ieren`,
  approximations: splitPhrases(
    'ca., ca, circa, etwa, ungefähr, knapp, gut, je, evtl., evtl, ggf., bis zu, optional, ~',
  ),
  unitModifiers: splitPhrases(`
    geh., gehäufte, gehäufter, gehäuften, gestr., gestrichene, gestrichener, gestrichenen, kl., kleine, kleiner,
    kleines, gr., große, großer, großes, dicke, dünne, gute, guter, knappe, knapper, kräftige, leicht`),
  qualifiers: splitPhrases('gehäuft, gestrichen, gestr.'),
  literalLabels: splitPhrases('Dutzend, Hand voll, Schluck, Blätter, cm'),
  formatSizePerPiece: size => `je ${size}`,
  portionCuts: splitPhrases('Filet, Steak, Kotelett, Schnitzel, Brust, Brüste, Keule, Schenkel, Roulade, Forelle'),
  additionWords: ['plus', 'und', 'sowie', '&'],
  alternativeWords: splitPhrases('oder, bzw., alternativ, ersatzweise'),
  companionWords: splitPhrases('mit, in, verrührt mit, verquirlt mit, aufgelöst in, eingeweicht in'),
  connectors: ['von'],
  foodParts: splitPhrases('Saft, Abrieb, Schale, Zesten, Mark'),
  identifierWords: splitPhrases('Type, Typ, Tipo, Größe, Gr, Nr, Seite, S, Klasse, Schritt, Tag, Teil'),
  remarks: splitPhrases('nach Geschmack, nach Belieben, nach Bedarf, zum, zur, für, plus, optional, à, ca.'),
}
