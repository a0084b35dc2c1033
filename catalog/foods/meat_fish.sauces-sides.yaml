# Fat and roe
pork_fatback: { en: ["fresh pork fatback"], tr: ["domuz sırt yağı"], de: ["frischer Rückenspeck"], units: [g], flags: [meat, pork], synonyms: { de: ["grüner Speck"] } }
tarama_roe: { en: ["salted tarama roe"], tr: ["tuzlu tarama havyarı"], de: ["gesalzener Tarama-Rogen"], units: [g], saltPercent: 8, flags: [fish] }
