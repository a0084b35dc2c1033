# Ice cream
chocolate_ice_cream: { en: ["chocolate ice cream"], tr: ["çikolatalı dondurma"], de: ["Schokoladeneis"], units: [g] }
hazelnut_ice_cream: { en: ["hazelnut ice cream"], tr: ["fındıklı dondurma"], de: ["Haselnusseis"], units: [g] }
strawberry_ice_cream: { en: ["strawberry ice cream"], tr: ["çilekli dondurma"], de: ["Erdbeereis"], units: [g] }
