# Grilling
cedar_plank: { en: ["cedar grilling plank", "cedar grilling planks"], tr: ["ızgaralık sedir tahtası"], de: ["Zedernholz-Grillbrett", "Zedernholz-Grillbretter"], units: [piece], pieceGrams: 300 }
