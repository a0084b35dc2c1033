# Cured meat and sausages
ham_steak: { en: ["ham steak", "ham steaks"], tr: ["kalın dilim jambon"], de: ["Schinkensteak", "Schinkensteaks"], units: [piece, g], pieceGrams: 170, saltPercent: 2.3, flags: [meat, pork], synonyms: { en: ["gammon steak", "gammon"] } }
beef_frankfurter: { en: ["beef frankfurter", "beef frankfurters"], tr: ["dana sosis"], de: ["Rindswürstchen"], units: [piece, g], pieceGrams: 50, saltPercent: 2, flags: [meat] }
beef_salami: { en: ["Turkish beef salami"], tr: ["dana salam"], de: ["türkische Rindersalami"], units: [g], saltPercent: 2.2, flags: [meat] }
nuremberg_sausage: { en: ["Nuremberg sausage", "Nuremberg sausages"], tr: ["Nürnberg sosisi"], de: ["Nürnberger Rostbratwurst", "Nürnberger Rostbratwürste"], units: [piece], pieceGrams: 22, saltPercent: 2, flags: [meat, pork] }
jagdwurst: { en: ["jagdwurst"], tr: ["Jagdwurst salamı"], de: ["Jagdwurst"], units: [g], saltPercent: 2.1, flags: [meat, pork] }
mexican_chorizo: { en: ["Mexican chorizo"], tr: ["taze Meksika chorizosu"], de: ["frische mexikanische Chorizo"], units: [g], saltPercent: 2, flags: [meat, pork] }
pastrami: { en: ["pastrami"], tr: ["pastrami"], de: ["Pastrami"], units: [g], saltPercent: 2.5, flags: [meat] }
