import { createProblem } from './problems.mjs'

function* checkFood(food, foodIds) {
  if (food.source && !foodIds.has(food.source.foodId)) yield `source.foodId "${food.source.foodId}" matches no food`
  if (food.families.includes('shellfish') && !food.flags.includes('fish')) {
    yield 'family shellfish requires flag fish'
  }
  // Ham, salami and sausages sold in Turkey are beef or poultry unless their name says otherwise.
  if (food.flags.includes('pork') && food.aisle === 'meat_fish' && !food.tr[0].includes('domuz')) {
    yield 'the tr name of a food with flag pork must contain "domuz"'
  }
}

export function findFoodProblems({ foods }) {
  const foodIds = new Set(foods.map(food => food.id))
  return foods.flatMap(food => [...checkFood(food, foodIds)].map(message => createProblem(food, message)))
}
