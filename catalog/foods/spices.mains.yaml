# Chilies
espelette_pepper: { en: ["Espelette pepper"], tr: ["Espelette biberi"], de: ["Piment d'Espelette"], units: [tsp] }
pasilla_chili: { en: ["pasilla chili", "pasilla chilies"], tr: ["pasilla biberi"], de: ["Pasilla-Chili", "Pasilla-Chilis"], units: [piece], pieceGrams: 8 }
