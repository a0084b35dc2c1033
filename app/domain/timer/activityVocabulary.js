// Folded verb stems for each activity that a timer's label can name.
export const ACTIVITY_STEMS = {
  bake: { en: 'bake, bak', tr: 'firinla', de: 'back, gratinier' },
  roast: { en: 'roast', tr: 'kozle' },
  toast: { en: 'toast', tr: '', de: 'rost(?=e)' },
  grill: { en: 'grill, broil, char', tr: 'izgarada', de: 'grill(?=e|t)' },
  saute: { en: 'saute, sweat, caramelize, caramelise', tr: 'kavur, sotele, soldur', de: 'schwitz, dunst' },
  fry: { en: 'fry, sear, brown, render', tr: 'kizart, muhurle', de: 'brat, frittier, ausback, auslass' },
  boil: { en: 'boil, parboil, blanch', tr: 'hasla', de: 'koch, blanchier' },
  simmer: {
    en: 'simmer, poach, bubble, reduce',
    tr: 'kaynat, cektir, tikirdat',
    de: 'kochel, einkochel, einkoch, sied, pochier, reduzier',
  },
  braise: { en: 'braise, stew', de: 'schmor' },
  steam: { en: 'steam', tr: 'bugula', de: 'dampf(?=e|t)' },
  cook: { en: 'cook', tr: 'pisir, pissin, pismeye', de: 'gar(?=e|t)' },
  heat: { en: 'preheat, reheat, melt', tr: 'isit, erit, kizdir', de: 'erhitz, erwarm, heiz, schmelz' },
  mix: { en: 'mix, stir, toss, whisk, beat, whip, blend', tr: 'karistir, cirp', de: 'ruhr, schlag, mix, purier' },
  knead: { en: 'knead', tr: 'yogur(?![td])', de: 'knet' },
  rise: { en: 'rise, prove, proof, ferment', tr: 'mayalan, kabarmaya', de: 'geh' },
  rest: {
    en: 'rest, stand, sit, let, leave, aside, wait, steep',
    tr: 'dinlen, bekle, demle, birak',
    de: 'ruh, steh, zieh, quell, tropf, rast, wart, lieg',
  },
  soak: { en: 'soak', tr: 'islat', de: 'einweich, wasser(?=n)' },
  marinate: { en: 'marinate, cure', tr: 'marine', de: 'marinier, beiz' },
  cool: {
    en: 'cool, chill, refrigerate, freeze',
    tr: 'sogut, ilit, soguma, dondur',
    de: 'kuhl, auskuhl, gefrier, einfrier, kalt$',
  },
}

// Folded phrases that say where the food is. They decide when no verb does.
export const LOCATION_PATTERNS = {
  cool: /\b((in|to|into) the (fridge|refrigerator|freezer)|buzdolabind?a|(im|in den) kuhlschrank)\b/,
  bake: /\b((in|to|into) the oven|firinda|firina|(im|in den) (back)?ofen)\b/,
  cook: /\b((over|on) (a )?(low|medium|high|gentle)|skillet|wok|ateste|tavada|hitze|pfanne)\b/,
}

// Folded phrases in which a stem is not a verb, as in "the rest", or names a side task, as in "stirring".
export const IGNORED_PHRASES = {
  en: /\b(the (rest|roast|stew|toast|mix)|(golden|until) brown|brown (sugar|rice|lentils)|stand mixer|saute pan|reduce (the )?(heat|oven|temperature)|(?<!continue |keep )\w+ing)\b/g,
  tr: /\bara sira karistirip\b/g,
  de: /\b(unter|ohne|zum|beim) (\w+em |zu )?\w+en\b|\bde[mn] braten\b/g,
}
