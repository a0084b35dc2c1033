import { splitPhrases } from '../../text/splitText'

export const DE_VOCABULARY = {
  ingredientHeadings: splitPhrases(`
    Zutaten, Zutatenliste, du brauchst, das brauchst du, Sie brauchen, das brauchen Sie, man nehme, was du brauchst,
    das braucht's, das braucht es, brauchst du, braucht man`),
  ungroupedHeadings: ['Weitere Zutaten'],
  stepHeadings: splitPhrases(`
    Zubereitung, Anleitung, Anleitungen, Anweisungen, Zubereitungsschritte, Arbeitsschritte, Schritte, zubereiten,
    so geht's, so geht es, und so geht's, so wird's gemacht, so wird es gemacht, und so wird's gemacht,
    Schritt für Schritt`),
  endHeadings: splitPhrases(`
    Notizen, Hinweis, Hinweise, Anmerkungen, Tipp, Tipps, Nährwerte, Nährwert, Nährwertangaben, Video, Utensilien,
    Kochutensilien, Küchenutensilien, Zubehör, Küchengeräte, Aufbewahrung, Variante, Varianten, Kommentare,
    Bewertungen, ähnliche, weitere Rezepte, mehr Rezepte, noch mehr, passende, das könnte, Schlagwörter, Stichworte,
    Kategorien, Allergene, häufige Fragen, vorheriges, nächstes Rezept, schreibe einen, hilfreich,
    gut zu wissen`),
  nonHeadings: [],
  closings: splitPhrases(`
    hast du das, hast du dieses, hast du mein, du hast das Rezept, haben Sie das Rezept, wie hat, hat es dir,
    hat's geschmeckt, guten Appetit, en Guete, gutes Gelingen,
    viel Spaß, Rezept von, Rezeptautor, Quelle, Rezept bewerten`),
  controls: splitPhrases(`
    teilen, Menü, Startseite, Suche, Rezepte, mehr, Menge, Menge Zutat, Menge Zutaten, für, im Angebot, fertig,
    antworten, bearbeiten, danke, vielen Dank, Medien ausgeschlossen`),
  controlPrefixes: splitPhrases(`
    drucken, Rezept drucken, Rezept speichern, Rezept teilen, speichern, merken, bewerten, kommentieren, anmelden,
    Anzeige, Werbung, zum Rezept, direkt zum, Kochmodus, per E-Mail, PDF, Foto, Bild, umrechnen, berechnen,
    mehr anzeigen`),
  boilerplate: splitPhrases(`
    abonnieren, abonniere, Einkaufsliste, Einkaufszettel, Warenkorb, bestellen, Kommentar, Bewertung, Datenschutz,
    Impressum, herunterladen, Download, folge mir, folge uns, Rechte vorbehalten, Rezeptbewertung, Rezeptbewertungen,
    Einwilligung, Haftung, Website, Liste hinzufügen, MwSt, UVP, Art. Nr.`),
  factLabels: splitPhrases(`
    Autor, Autorin, Gericht, Küche, Kategorie, Schwierigkeit, Schwierigkeitsgrad, pro Portion, von`),
  nutrients: splitPhrases('Kalorien, Energie, Brennwert, kJ, Kohlenhydrate, Ballaststoffe'),
  yieldLabels: splitPhrases('Ergibt, Portionen, Personen, reicht für, Menge, Zutaten für'),
  yieldVerbs: ['ergibt'],
  valuePrefixes: ['für', 'ca.', 'etwa'],
  perWords: ['pro'],
  degreeWords: ['Grad'],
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
    unspecified: splitPhrases('Zubereitungszeit, Zubereitungsdauer, Zubereitung, Vor- und zubereiten, Zeit, Dauer'),
    preparation: splitPhrases('Vorbereitungszeit, Vorbereitung, Arbeitszeit'),
    cooking: splitPhrases('Kochzeit, Koch-/Backzeit, Backzeit, Garzeit'),
    resting: splitPhrases('Ruhezeit, Kühlzeit, Wartezeit, Gehzeit'),
  },
  minuteUnit: 'Min.',
  stepWords: ['Schritt'],
  groupStarts: splitPhrases('für, zum, zur, außerdem, ausserdem, dazu, sonstiges'),
  groupEnds: splitPhrases(`
    Teig, Hefeteig, Mürbeteig, Rührteig, Vorteig, Füllung, Belag, Boden, Guss, Glasur, Creme, Soße, Deko,
    Dekoration, Garnitur, Beilage`),
  staples: splitPhrases(`
    Salz, Pfeffer, Öl, Olivenöl, Butter, Wasser, Zucker, Mehl, Fett, etwas, Muskat, Petersilie, Schnittlauch,
    Kräuter, Puderzucker`),
  controlSuffixes: splitPhrases('anzeigen, ansehen, ausblenden, einkaufen, drucken'),
  counters: splitPhrases('Bewertungen, Stimmen, Kommentare, Sterne'),
  conjunctions: splitPhrases('und, oder'),
  purposeWords: splitPhrases('zum, zur, für'),
  vagueAmounts: splitPhrases('etwas, wenig, einige, Prise, n. B.'),
  itemWords: splitPhrases('etwas, Prise, Saft, Schuss, einige, ein, eine, halbe, zwei, drei, Handvoll, frische'),
  genericWords: splitPhrases('Rezept, Rezepte, und, mit, der, die, das, für, etwa'),
  titlePrefixes: splitPhrases('Titel:, Rezept:, Rezept für, hier das Rezept für, hier ist das Rezept für'),
  creditLabels: splitPhrases('Foto, Fotos, Bild'),
  canWords: splitPhrases('Dose, Dosen'),
  liquids: splitPhrases('Wasser, Milch, Brühe, Fond, Öl, Wein, Saft'),
  connectives: splitPhrases('und, oder, mit, zum, zur, für, der, die, das, den, dem, von, fein, grob'),
  commonWords: splitPhrases(`
    und, mit, die, der, den, das, für, EL, TL, Prise, Salz, Mehl, Eier, Zucker, Milch, Minuten, Pfeffer, Zwiebel,
    Zwiebeln, Wasser, etwas`),
  verbs: splitPhrases(`
    back, brat, dünst, füg, füll, geb, gib, gieß, grill, hack, heb, heiz, hitz, knet, koch, köchel, kühl, lass, leg,
    lösch, meng, misch, nehm, nimm, pürier, reib, richt, roll, röst, rühr, schäl, schlag, schmeck, schmelz, schmor,
    schneid, servier, garnier, stampf, stell, streich, streu, teil, tropf, wasch, wend, würfel, würz, stäub, träufel,
    drück, raspel, schließ, setz, spül, erwärm, wickel, zerkleiner, zieh, zupf`),
  isVerbFinal: true,
  verbPrefixSource:
    '(?:ab|an|auf|aus|be|beiseite|darauf|daruber|dazu|durch|ein|er|heraus|hinzu|uber|um|unter|ver|vor|zer|zu)?',
  verbSuffixSource: '(?:e?n|e|e?t)?',
}
