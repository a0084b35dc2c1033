# Flours and grains
whole_spelt_flour: { en: ["whole spelt flour"], tr: ["tam dinkel unu"], de: ["Dinkelvollkornmehl"], units: [g], synonyms: { en: ["wholemeal spelt flour"] } }
cracked_rye: { en: ["cracked rye"], tr: ["çavdar kırması"], de: ["Roggenschrot"], units: [g], synonyms: { en: ["rye chops"] } }
flattened_rice: { en: ["thick flattened rice"], tr: ["kalın pirinç ezmesi"], de: ["dicke Reisflocken"], units: [g], synonyms: { en: ["poha", "flattened rice"], de: ["Reisflocken"] } }

# Syrups and seeds
barley_malt_syrup: { en: ["barley malt syrup"], tr: ["arpa maltı şurubu"], de: ["Gerstenmalzsirup"], units: [g], synonyms: { en: ["malt extract"], tr: ["malt özü"], de: ["Malzextrakt"] } }
ground_poppy_seed: { en: ["ground poppy seeds"], tr: ["öğütülmüş haşhaş"], de: ["gemahlener Mohn"], units: [g], synonyms: { de: ["Dampfmohn"] } }
poppy_seed_paste: { en: ["poppy seed paste"], tr: ["haşhaş ezmesi"], de: ["Mohnpaste"], units: [g], synonyms: { tr: ["sürtülmüş haşhaş"] } }

# Canned goods
baked_bean: { en: ["canned baked beans"], tr: ["domates soslu konserve fasulye"], de: ["Baked Beans"], units: [g], saltPercent: 0.7, synonyms: { en: ["baked beans"] } }
