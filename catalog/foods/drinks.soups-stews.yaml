kvass: { en: ["kvass"], tr: ["kvas"], de: ["Kwas"], units: [ml], flags: [alcohol] }
coconut_water: { en: ["coconut water"], tr: ["hindistan cevizi suyu"], de: ["Kokoswasser"], units: [ml] }
