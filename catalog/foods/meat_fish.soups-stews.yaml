lamb_trotter: { en: ["lamb trotter", "lamb trotters"], tr: ["kuzu paça"], de: ["Lammfuß", "Lammfüße"], units: [piece], pieceGrams: 170, flags: [meat], synonyms: { en: ["lamb feet"], tr: ["paça"] } }
