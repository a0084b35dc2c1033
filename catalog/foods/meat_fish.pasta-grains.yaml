# Meat and sausages
beef_marrow: { en: ["beef marrow"], tr: ["dana iliği"], de: ["Rindermark"], units: [g], flags: [meat] }
