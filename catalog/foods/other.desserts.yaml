# Kitchen supplies
ice_pop_stick: { en: ["ice pop stick", "ice pop sticks"], tr: ["dondurma çubuğu"], de: ["Eisstiel", "Eisstiele"], units: [piece], pieceGrams: 1 }
