import { checkPlantForwardFoods, checkQuickSupperTime } from './chapterRules.mjs'
import { checkAliases, checkDescription, checkGoesWithIds, findDescriptionProblems } from './descriptionRules.mjs'
import { findFoodProblems } from './foodRules.mjs'
import {
  checkDictionaryReferences,
  checkGroupOrder,
  checkIngredientIds,
  checkIngredientUsage,
  checkRepeatedFoods,
} from './ingredientRules.mjs'
import { parseCatalog } from './parseCatalog.mjs'
import { checkLeavening, checkSaltPercent, checkSaltPerServing, checkYieldWeight } from './plausibilityRules.mjs'
import { createProblem } from './problems.mjs'
import { findNearDuplicateProblems, findRepeatedStepProblems } from './similarityRules.mjs'
import {
  checkAmountsInText,
  checkFinalPunctuation,
  checkStepCount,
  checkStepLengths,
  checkTemperatureNotation,
} from './stepTextRules.mjs'
import {
  checkDurationsAgree,
  checkKidneyBeanBoil,
  checkMarkersAgree,
  checkMarkersScale,
  checkTemperaturesAgree,
} from './stepValueRules.mjs'
import {
  checkBoilBeforeLowHeat,
  checkCoreTemperature,
  checkDeepFryingVessel,
  checkOvenPreheating,
} from './techniqueRules.mjs'
import {
  checkConcurrentSteps,
  checkOvenTemperatures,
  checkRestAfterBaking,
  checkTimingCoversDurations,
  checkTimingTotal,
} from './timingRules.mjs'
import { findCollectionProblems, findDuplicateFoodProblems, findDuplicateRecipeProblems } from './uniquenessRules.mjs'
import {
  checkPastryGroup,
  checkPreparationConflicts,
  checkRedundantPreparations,
  checkRegionalNames,
  checkTurkishAddingVerbs,
} from './wordingRules.mjs'

// A recipe rule takes (recipe, catalog) and yields one message per violation.
const RECIPE_RULES = [
  checkDescription,
  checkAliases,
  checkGoesWithIds,
  checkDictionaryReferences,
  checkRepeatedFoods,
  checkGroupOrder,
  checkIngredientIds,
  checkIngredientUsage,
  checkStepCount,
  checkStepLengths,
  checkFinalPunctuation,
  checkDurationsAgree,
  checkTemperaturesAgree,
  checkTemperatureNotation,
  checkAmountsInText,
  checkMarkersAgree,
  checkMarkersScale,
  checkTimingTotal,
  checkTimingCoversDurations,
  checkConcurrentSteps,
  checkOvenTemperatures,
  checkRestAfterBaking,
  checkKidneyBeanBoil,
  checkQuickSupperTime,
  checkDeepFryingVessel,
  checkBoilBeforeLowHeat,
  checkOvenPreheating,
  checkCoreTemperature,
  checkPastryGroup,
  checkTurkishAddingVerbs,
]

// These recipe rules read `row.food`, so they run only when every foodId of the recipe is known.
const FOOD_DATA_RULES = [
  checkPlantForwardFoods,
  checkYieldWeight,
  checkSaltPercent,
  checkSaltPerServing,
  checkLeavening,
  checkPreparationConflicts,
  checkRedundantPreparations,
  checkRegionalNames,
]

// A catalog rule takes the catalog and returns problems.
const CATALOG_RULES = [
  findDuplicateFoodProblems,
  findFoodProblems,
  findRecipeProblems,
  findDuplicateRecipeProblems,
  findDescriptionProblems,
  findNearDuplicateProblems,
  findRepeatedStepProblems,
  findCollectionProblems,
]

function findRecipeProblems(catalog) {
  return catalog.recipes.flatMap(recipe => {
    const rules = recipe.ingredients.every(row => row.food) ? [...RECIPE_RULES, ...FOOD_DATA_RULES] : RECIPE_RULES
    return rules.flatMap(rule => [...rule(recipe, catalog)]).map(message => createProblem(recipe, message))
  })
}

/** Parses `sourceFiles` (`[{ file, text }]`), applies every rule and returns `{ catalog, problems }`. */
export function validateCatalog(sourceFiles) {
  const { catalog, problems } = parseCatalog(sourceFiles)
  return { catalog, problems: [...problems, ...CATALOG_RULES.flatMap(rule => rule(catalog))] }
}
