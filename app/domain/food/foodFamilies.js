/** The groups of foods that "Leave out" offers. A food lists in `families` those that its usual form contains. */
export const FOOD_FAMILIES = ['mushrooms', 'nuts', 'shellfish', 'dairy', 'egg', 'gluten', 'alcohol']
