const DISH_COLORS = ['ember', 'saffron', 'basil', 'teal', 'plum', 'indigo']

export function getDishColor(meal, recipeId, palette) {
  return palette.timerColors[DISH_COLORS[meal.recipeIds.indexOf(recipeId) % DISH_COLORS.length]]
}
