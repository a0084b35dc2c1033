# Meat and seafood
beef_marrow: { en: ["beef marrow"], tr: ["dana iliği"], de: ["Rindermark"], units: [g], flags: [meat] }
cuttlefish: { en: ["cuttlefish"], tr: ["sübye"], de: ["Sepia"], units: [g], flags: [fish] }
squid_ink: { en: ["cuttlefish ink"], tr: ["sübye mürekkebi"], de: ["Sepiatinte"], units: [g], saltPercent: 8, flags: [fish], synonyms: { en: ["squid ink"] } }
liverwurst: { en: ["liverwurst"], tr: ["ciğer sosisi"], de: ["Leberwurst"], units: [g], saltPercent: 1.8, flags: [meat, pork] }
chinese_sausage: { en: ["Chinese sausage"], tr: ["Çin sosisi"], de: ["chinesische Wurst"], units: [g], saltPercent: 3, flags: [meat, pork], synonyms: { en: ["lap cheong"] } }
pork_crackling: { en: ["pork cracklings"], tr: ["çıtır domuz derisi"], de: ["Schweinekrusten"], units: [g], saltPercent: 4, flags: [meat, pork], synonyms: { en: ["chicharron"] } }
