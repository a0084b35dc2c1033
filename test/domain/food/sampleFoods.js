function buildFood(id, aisle, names, synonyms = {}) {
  const noNames = { en: [], tr: [], de: [] }
  return {
    id,
    aisle,
    names,
    listName: {},
    synonyms: { ...noNames, ...synonyms },
    varieties: noNames,
    flags: [],
    families: [],
  }
}

export const SAMPLE_FOODS = [
  buildFood(
    'onion',
    'produce',
    { en: ['onion', 'onions'], tr: ['soğan'], de: ['Zwiebel', 'Zwiebeln'] },
    { en: ['yellow onion'], tr: ['kuru soğan'] },
  ),
  buildFood('red_onion', 'produce', {
    en: ['red onion', 'red onions'],
    tr: ['kırmızı soğan'],
    de: ['rote Zwiebel', 'rote Zwiebeln'],
  }),
  buildFood(
    'garlic_clove',
    'produce',
    { en: ['garlic clove', 'garlic cloves'], tr: ['diş sarımsak'], de: ['Knoblauchzehe', 'Knoblauchzehen'] },
    { en: ['garlic'], tr: ['sarımsak'], de: ['Knoblauch'] },
  ),
  buildFood('parsley', 'produce', { en: ['parsley'], tr: ['maydanoz'], de: ['Petersilie'] }),
  buildFood('bell_pepper', 'produce', { en: ['bell pepper', 'bell peppers'], tr: ['dolmalık biber'], de: ['Paprika'] }),
  buildFood('tomato', 'produce', { en: ['tomato', 'tomatoes'], tr: ['domates'], de: ['Tomate', 'Tomaten'] }),
  buildFood('canned_tomato', 'pantry', { en: ['canned tomatoes'], tr: ['konserve domates'], de: ['Dosentomaten'] }),
  buildFood('paprika', 'spices', { en: ['paprika'], tr: ['toz biber'], de: ['Paprikapulver'] }),
  buildFood('salt', 'spices', { en: ['salt'], tr: ['tuz'], de: ['Salz'] }),
  buildFood('black_pepper', 'spices', { en: ['black pepper'], tr: ['karabiber'], de: ['Pfeffer'] }, { en: ['pepper'] }),
  buildFood('egg', 'dairy', { en: ['egg', 'eggs'], tr: ['yumurta'], de: ['Ei', 'Eier'] }),
  buildFood('butter', 'dairy', { en: ['butter'], tr: ['tereyağı'], de: ['Butter'] }),
  buildFood('chicken', 'meat_fish', { en: ['chicken'], tr: ['tavuk'], de: ['Hähnchen'] }),
  buildFood('chicken_stock', 'pantry', { en: ['chicken stock'], tr: ['tavuk suyu'], de: ['Hühnerbrühe'] }),
  buildFood('olive_oil', 'pantry', { en: ['olive oil'], tr: ['zeytinyağı'], de: ['Olivenöl'] }),
  buildFood('water', 'drinks', { en: ['water'], tr: ['su'], de: ['Wasser'] }),
]
