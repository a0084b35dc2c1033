export const LANGUAGES = ['en', 'tr', 'de']

export const UNIT_SYSTEMS = ['metric', 'imperial']

export const UNITS = ['g', 'kg', 'ml', 'l', 'tsp', 'tbsp', 'cup', 'oz', 'lb', 'fl_oz', 'piece']

export const USER_RECIPE_SOURCES = ['pasted', 'scanned', 'manual']

export const CHAPTERS = [
  'mains',
  'quick-suppers',
  'soups-stews',
  'pasta-grains',
  'seafood',
  'plant-forward',
  'baking-brunch',
  'sauces-sides',
  'desserts',
]

// In display order.
export const AISLES = ['produce', 'dairy', 'meat_fish', 'bakery', 'pantry', 'frozen', 'spices', 'drinks', 'other']

export const NON_VEGETARIAN_FLAGS = ['meat', 'fish']

export const QUICK_MAX_MINUTES = 25

export const YIELD_UNITS = ['serving', 'piece', 'slice', 'loaf', 'jar', 'batch']

export const COURSES = ['main_dish', 'side_dish', 'starter', 'snack', 'breakfast', 'dessert', 'condiment']

export const DISH_KINDS = [
  ...COURSES,
  ...['soup', 'stew', 'curry', 'salad', 'meze', 'casserole', 'roast', 'grill', 'stir_fry', 'sandwich'],
  ...['pasta', 'noodles', 'rice', 'dumpling', 'pizza', 'bread', 'pastry', 'pie', 'cake', 'cookie', 'pancake'],
  ...['pudding', 'ice_cream', 'candy', 'sauce', 'dip', 'preserve'],
]

/** A kind that only search uses. The catalog's compiler adds it to sweets whose steps need no oven. */
export const NO_BAKE_KIND = 'no_bake'
