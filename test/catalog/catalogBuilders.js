import { dump } from 'js-yaml'
import { findDurations } from '../../app/domain/duration/findDurations'
import { formatProblem } from '../../scripts/catalog/problems.mjs'
import { sumTotalMinutes } from '../../scripts/catalog/timingRules.mjs'
import { validateCatalog } from '../../scripts/catalog/validateCatalog.mjs'

export const SOUP_FILE = 'catalog/recipes/soups-stews/test.yaml'

export function buildLocalizedText(text) {
  return { en: text, tr: text, de: text }
}

export function buildFood(name, overrides) {
  return { ...buildLocalizedText([name]), units: ['g'], ...overrides }
}

const DICTIONARIES = {
  'catalog/foods/produce.yaml': {
    onion: {
      en: ['onion', 'onions'],
      tr: ['soğan'],
      de: ['Zwiebel', 'Zwiebeln'],
      units: ['piece', 'g'],
      pieceGrams: 150,
    },
  },
  'catalog/foods/meat_fish.yaml': {
    beef: buildFood('beef', { flags: ['meat'] }),
    salt_cod: buildFood('salt cod', { saltPercent: 17, flags: ['fish'] }),
  },
  'catalog/foods/pantry.yaml': {
    ...Object.fromEntries(
      [
        'baking_powder',
        'baking_soda',
        'dried_kidney_bean',
        'flour',
        'fresh_yeast',
        'instant_yeast',
        'pasta',
        'red_lentils',
        'sugar',
        'water',
      ].map(id => [id, buildFood(id.replaceAll('_', ' '))]),
    ),
    salt: buildFood('salt', { units: ['tsp', 'g'], saltPercent: 100 }),
    soy_sauce: buildFood('soy sauce', { units: ['tbsp'], saltPercent: 15 }),
  },
  'catalog/preparations.yaml': {
    peeled: { en: 'peeled', tr: 'soyulmuş', de: 'geschält' },
    chopped: { en: 'chopped', tr: 'doğranmış', de: 'gehackt' },
    ...Object.fromEntries(
      ['for_boiling', 'for_brine', 'for_crust', 'for_deep_frying', 'for_soaking'].map(id => [
        id,
        buildLocalizedText(id),
      ]),
    ),
  },
  'catalog/groups.yaml': {
    soup: { en: 'Soup', tr: 'Çorba', de: 'Suppe' },
    topping: { en: 'Topping', tr: 'Üzeri için', de: 'Topping' },
  },
}

export function buildRow(foodId, amount, overrides) {
  return { amount, unit: 'g', foodId, ...overrides }
}

function completeStep(step, index) {
  const seconds = findDurations(step.en ?? '').reduce((sum, duration) => sum + duration.seconds, 0)
  return { id: index + 1, timing: { handsOnMinutes: 1 + Math.ceil(seconds / 60) }, ...step }
}

/** Returns a valid soup for 4. Its first step uses every row; `step` overrides fields of that step. */
export function buildRecipe({
  id = 'soup',
  title = buildLocalizedText(id),
  ingredients = [buildRow('red_lentils', 990), buildRow('salt', 10)],
  texts = [`Prepare ${id}.`, `Cook ${id}.`, `Serve ${id}.`],
  step,
  steps,
  ...overrides
} = {}) {
  const ingredientIds = [...new Set(ingredients.map(row => row.foodId))]
  const [firstStep, ...otherSteps] = texts.map(buildLocalizedText)
  const completeSteps = (steps ?? [{ ingredientIds, ...firstStep, ...step }, ...otherSteps]).map(completeStep)
  return {
    id,
    title,
    description: buildLocalizedText(`${id}: ${title.en}.`),
    cuisine: 'tr',
    kinds: ['starter'],
    baseYield: 4,
    yieldUnit: 'serving',
    totalMinutes: sumTotalMinutes(completeSteps.map(({ timing }) => timing)),
    holdMinutes: 60,
    illustration: { vessel: 'bowl', layers: [{ part: 'soup' }] },
    ingredients,
    steps: completeSteps,
    ...overrides,
  }
}

export function buildCollection({ id = 'saucier', ...overrides } = {}) {
  return {
    id,
    name: buildLocalizedText(id),
    description: buildLocalizedText('Description'),
    emblem: id,
    recipeIds: [],
    ...overrides,
  }
}

/** Returns the dictionaries plus `contentByFile`, whose values are YAML text or data to serialize. */
export function buildSourceFiles(contentByFile) {
  return Object.entries({ ...DICTIONARIES, ...contentByFile }).map(([file, content]) => ({
    file,
    text: typeof content === 'string' ? content : dump(content),
  }))
}

export function getProblemLines(contentByFile) {
  return validateCatalog(buildSourceFiles(contentByFile)).problems.map(formatProblem)
}

export function getRecipeMessages(recipe, chapter = 'soups-stews', contentByFile = {}) {
  const sourceFiles = buildSourceFiles({ ...contentByFile, [`catalog/recipes/${chapter}/test.yaml`]: [recipe] })
  return validateCatalog(sourceFiles).problems.map(problem => problem.message)
}
