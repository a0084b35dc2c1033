kvass: { en: ["kvass"], tr: ["kvas"], de: ["Kwas"], units: [ml], flags: [alcohol] }
