# Freshwater fish
whole_carp: { en: ["whole carp"], tr: ["bütün sazan"], de: ["ganzer Karpfen", "ganze Karpfen"], units: [piece, g], pieceGrams: 1300, flags: [fish] }
carp_fillet: { en: ["carp fillet"], tr: ["sazan fileto"], de: ["Karpfenfilet"], units: [g], flags: [fish] }
pike_fillet: { en: ["pike fillet"], tr: ["turna balığı fileto"], de: ["Hechtfilet"], units: [g], flags: [fish], synonyms: { en: ["pike"], de: ["Hecht"] } }
catfish_fillet: { en: ["catfish fillet"], tr: ["yayın balığı fileto"], de: ["Welsfilet"], units: [g], flags: [fish], synonyms: { en: ["catfish"], de: ["Wels", "Waller"] } }
perch_fillet: { en: ["perch fillets"], tr: ["tatlı su levreği fileto"], de: ["Eglifilets"], units: [g], flags: [fish], synonyms: { en: ["perch"], de: ["Flussbarsch", "Egli"] } }
lake_whitefish_fillet: { en: ["lake whitefish fillets"], tr: ["göl akbalığı fileto"], de: ["Felchenfilets"], units: [g], flags: [fish], synonyms: { de: ["Felchen", "Renke", "Maräne"] } }

# Sea fish
fresh_herring: { en: ["whole fresh herring"], tr: ["taze ringa"], de: ["grüner Hering", "grüne Heringe"], units: [piece, g], pieceGrams: 130, flags: [fish] }
fresh_herring_fillet: { en: ["fresh herring fillet", "fresh herring fillets"], tr: ["taze ringa fileto"], de: ["frisches Heringsfilet", "frische Heringsfilets"], units: [piece, g], pieceGrams: 70, flags: [fish] }
horse_mackerel: { en: ["horse mackerel"], tr: ["istavrit"], de: ["Stöcker"], units: [g], flags: [fish], synonyms: { de: ["Bastardmakrele"] } }
red_snapper: { en: ["whole red snapper"], tr: ["mercan balığı"], de: ["Red Snapper"], units: [piece, g], pieceGrams: 700, flags: [fish], synonyms: { en: ["snapper"], de: ["Schnapper"] } }
yellowtail_fillet: { en: ["yellowtail fillet"], tr: ["sarıkuyruk fileto"], de: ["Gelbschwanzmakrelenfilet"], units: [g], flags: [fish], synonyms: { en: ["hamachi", "amberjack"], de: ["Hamachi"] } }
trout_roe: { en: ["trout roe"], tr: ["alabalık havyarı"], de: ["Forellenkaviar"], units: [g], saltPercent: 3.5, flags: [fish] }

# Shellfish
whole_crab: { en: ["whole crab", "whole crabs"], tr: ["bütün yengeç"], de: ["Taschenkrebs", "Taschenkrebse"], units: [piece, g], pieceGrams: 700, flags: [fish], synonyms: { en: ["mud crab", "brown crab"], tr: ["pavurya"] } }
whole_lobster: { en: ["whole lobster", "whole lobsters"], tr: ["bütün ıstakoz"], de: ["ganzer Hummer", "ganze Hummer"], units: [piece, g], pieceGrams: 600, flags: [fish] }
whole_squid: { en: ["whole squid"], tr: ["bütün kalamar"], de: ["ganze Kalmare"], units: [g], flags: [fish] }

# Dried fish
stockfish: { en: ["stockfish"], tr: ["tuzsuz kurutulmuş morina"], de: ["Stockfisch"], units: [g], flags: [fish] }
