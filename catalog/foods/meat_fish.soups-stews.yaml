lamb_trotter: { en: ["lamb trotter", "lamb trotters"], tr: ["kuzu paça"], de: ["Lammfuß", "Lammfüße"], units: [piece], pieceGrams: 170, flags: [meat], synonyms: { en: ["lamb feet"], tr: ["paça"] } }
air_dried_beef: { en: ["Swiss air-dried beef"], tr: ["İsviçre kuru eti"], de: ["Bündnerfleisch"], units: [g], saltPercent: 4, flags: [meat] }
cornish_hen: { en: ["Cornish hen", "Cornish hens"], tr: ["körpe piliç"], de: ["Stubenküken"], units: [piece], pieceGrams: 500, flags: [meat], synonyms: { en: ["poussin"] } }
eel: { en: ["fresh eel"], tr: ["yılan balığı"], de: ["frischer Aal"], units: [g], flags: [fish] }
beef_suet: { en: ["shredded beef suet"], tr: ["rendelenmiş dana iç yağı"], de: ["geraspeltes Rindernierenfett"], units: [g], flags: [meat], synonyms: { en: ["suet"] } }
