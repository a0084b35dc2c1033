// Folded verb stems for each activity that a timer's label can name.
export const ACTIVITY_STEMS = {
  bake: { en: 'bake, bak', tr: 'firinla', de: 'back, gratinier' },
  roast: { en: 'roast, toast', tr: 'kozle', de: 'rost' },
  grill: { en: 'grill, broil, char', tr: 'izgara', de: 'grill' },
  fry: {
    en: 'fry, saute, sear, brown, sweat, soften, caramelize, render',
    tr: 'kavur, kizart, sotele, muhurle, yumusat',
    de: 'brat, frittier, schwitz, dunst',
  },
  boil: { en: 'boil, parboil, blanch', tr: 'hasla', de: 'koch, blanchier' },
  simmer: { en: 'simmer, poach, bubble', tr: 'kaynat, cektir', de: 'kochel, pochier, reduzier' },
  braise: { en: 'braise, brais, stew', tr: 'agir', de: 'schmor' },
  steam: { en: 'steam', tr: 'bugula', de: 'dampf' },
  cook: { en: 'cook', tr: 'pisir, pissin', de: 'gar' },
  heat: { en: 'preheat, reheat, melt', tr: 'isit, erit, kizdir', de: 'erhitz, erwarm, heiz, schmelz' },
  mix: { en: 'mix, stir, toss, whisk, beat, whip, blend', tr: 'karistirin, cirp', de: 'ruhr, schlag, mix, purier' },
  knead: { en: 'knead', tr: 'yogurun, yogurup', de: 'knet' },
  rise: { en: 'rise, prove, proof, ferment', tr: 'mayalan', de: 'geh' },
  rest: {
    en: 'rest, stand, sit, leave, wait, steep, drain',
    tr: 'dinlen, bekle, demlen',
    de: 'ruh, steh, zieh, quell, tropf',
  },
  soak: { en: 'soak', tr: 'islat', de: 'einweich, wasser(?=n)' },
  marinate: { en: 'marinate, marinat, cure', tr: 'marine', de: 'marinier, beiz' },
  cool: { en: 'cool, chill, refrigerate, freeze', tr: 'sogut, soguma, dondur', de: 'kuhl, gefrier, frier, kalt' },
}
