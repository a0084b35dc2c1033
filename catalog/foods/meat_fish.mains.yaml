# Beef and veal
beef_cheek: { en: ["beef cheeks"], tr: ["dana yanak"], de: ["Ochsenbäckchen"], units: [g], flags: [meat], synonyms: { en: ["ox cheeks"], de: ["Rinderbäckchen"] } }
beef_sirloin_roast: { en: ["sirloin roast"], tr: ["bütün dana kontrfile"], de: ["Roastbeef am Stück"], units: [g], flags: [meat], synonyms: { en: ["strip loin roast"] } }
corned_beef: { en: ["corned beef"], tr: ["konserve sığır eti"], de: ["Corned Beef"], units: [g], saltPercent: 2.2, flags: [meat] }
ground_veal: { en: ["ground veal"], tr: ["süt danası kıyması"], de: ["Kalbshackfleisch"], units: [g], flags: [meat], synonyms: { en: ["veal mince"], de: ["Kalbshack"] } }
veal_breast: { en: ["veal breast"], tr: ["süt danası döş"], de: ["Kalbsbrust"], units: [g], flags: [meat] }
veal_sausage_meat: { en: ["veal sausage meat"], tr: ["süt danası sosis harcı"], de: ["Kalbsbrät"], units: [g], saltPercent: 1.8, flags: [meat, pork] }

# Lamb, goat and game
lamb_breast: { en: ["lamb breast"], tr: ["kuzu kaburga"], de: ["Lammbrust"], units: [g], flags: [meat], synonyms: { en: ["lamb ribs"], tr: ["kuzu döş"] } }
goat_meat: { en: ["goat meat"], tr: ["keçi eti"], de: ["Ziegenfleisch"], units: [g], flags: [meat], synonyms: { tr: ["oğlak eti"] } }
venison_saddle: { en: ["saddle of venison"], tr: ["karaca sırtı"], de: ["Rehrücken"], units: [g], flags: [meat] }
wild_boar_leg: { en: ["wild boar leg"], tr: ["yaban domuzu budu"], de: ["Wildschweinkeule"], units: [g], flags: [meat, pork], synonyms: { en: ["wild boar"], de: ["Wildschwein"] } }
hare_leg: { en: ["hare legs"], tr: ["yaban tavşanı budu"], de: ["Hasenkeulen"], units: [g], flags: [meat], synonyms: { en: ["hare"], de: ["Wildhase"] } }

# Cured pork and sausages
bone_in_ham: { en: ["cooked bone-in ham"], tr: ["kemikli pişmiş jambon"], de: ["Beinschinken am Knochen"], units: [g], saltPercent: 1.8, flags: [meat, pork] }
pinkel_sausage: { en: ["Pinkel sausage", "Pinkel sausages"], tr: ["Pinkel sosisi"], de: ["Pinkelwurst", "Pinkelwürste"], units: [piece], pieceGrams: 90, saltPercent: 1.8, flags: [meat, pork], synonyms: { de: ["Pinkel"] } }
toulouse_sausage: { en: ["Toulouse sausage", "Toulouse sausages"], tr: ["Toulouse sosisi"], de: ["Toulouser Bratwurst", "Toulouser Bratwürste"], units: [g], saltPercent: 1.7, flags: [meat, pork] }

# Preserved fish
rollmop: { en: ["rollmop", "rollmops"], tr: ["rulo ringa turşusu"], de: ["Rollmops", "Rollmöpse"], units: [piece], pieceGrams: 60, saltPercent: 2.5, flags: [fish] }
