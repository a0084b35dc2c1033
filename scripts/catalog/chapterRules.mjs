import { NON_VEGETARIAN_FLAGS, QUICK_MAX_MINUTES } from '../../app/domain/recipe/enums'

export function* checkQuickSupperTime({ chapter, totalMinutes }) {
  if (chapter === 'quick-suppers' && totalMinutes > QUICK_MAX_MINUTES) {
    yield `totalMinutes ${totalMinutes} exceeds the quick-suppers maximum of ${QUICK_MAX_MINUTES}`
  }
}

export function* checkPlantForwardFoods({ chapter, ingredients }) {
  if (chapter !== 'plant-forward') return

  for (const { id, food } of ingredients) {
    const flag = NON_VEGETARIAN_FLAGS.find(candidate => food.flags.includes(candidate))
    if (flag) yield `row ${id}: flag ${flag} is not permitted in plant-forward`
  }
}
