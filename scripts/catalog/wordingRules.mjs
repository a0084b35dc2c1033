import { LANGUAGES } from '../../app/domain/recipe/enums'
import { foldText } from '../../app/domain/text/foldText'
import { hasWordPrefix } from './words.mjs'

const NUT_OR_SEED_ID = /(^|_)(almond|walnut|hazelnut|pistachio|nut|cashew|peanut|pecan|macadamia|seed|peppercorn)$/
const COOKIE_ID = /(^|_)(cookie|cracker|wafer|ladyfinger|amaretti)$/
const SHEET_DOUGH_ID = /^(puff_pastry|brik_pastry|phyllo|yufka|strudel_dough)$/

const isHardFood = food => NUT_OR_SEED_ID.test(food.id) || COOKIE_ID.test(food.id)
const isMeat = food => food.flags.includes('meat')

// The Turkish or German text of these preparations applies only to produce: "zerdrückt" is mashed, not cracked.
const PREPARATION_CONFLICTS = [
  { preparationId: 'crushed', matchesFood: isHardFood, replacementId: 'pounded' },
  { preparationId: 'blanched', matchesFood: isHardFood, replacementId: 'peeled' },
  { preparationId: 'unpeeled', matchesFood: isHardFood, replacementId: 'whole' },
  { preparationId: 'trimmed', matchesFood: isMeat, replacementId: 'fat_trimmed' },
]

// Each set has the regional names of one food. A name is a word prefix, so that it matches inflections and compounds.
const REGIONAL_NAME_SETS = {
  en: [
    ['celeriac', 'celery root'],
    ['cilantro', 'fresh coriander'],
    ['eggplant', 'aubergine'],
    ['scallion', 'spring onion', 'green onion'],
    ['zucchini', 'courgette'],
  ],
  tr: [
    ['dolmalık fıstı', 'çam fıstı'],
    ['konyak', 'brendi'],
  ],
  de: [
    ['Aprikose', 'Marille'],
    ['Butterschmalz', 'Ghee'],
    ['Hähnchen', 'Hendl', 'Poulet'],
    ['Karotte', 'Möhre', 'Rüebli'],
    ['Kartoffel', 'Erdapfel'],
    ['Meerrettich', 'Kren'],
    ['Pute', 'Truthahn'],
    ['Quark', 'Topfen'],
    ['Sahne', 'Schlagobers'],
    ['Semmelbrösel', 'Paniermehl'],
    ['Wels', 'Waller'],
  ],
}

const ENGLISH_ADDITION = /\b(stir|mix|fold|whisk) in\b/i
// After the instrumental suffix, as in "sosla karıştırın", the verb means "mix with" and is complete.
const TURKISH_STIR_VERB = /(?<!l[ae] )karıştır/i
const TURKISH_ADDING_VERB = /(?<!\p{L})(ekle|eleyip|kat[ıam]|ilave|yedir|dök|koy|serp|boşalt|akıt)/iu

export function* checkPreparationConflicts({ ingredients }) {
  for (const { id, food, preparationIds } of ingredients) {
    for (const { preparationId, matchesFood, replacementId } of PREPARATION_CONFLICTS) {
      if (preparationIds.includes(preparationId) && matchesFood(food)) {
        yield `row ${id}: preparation ${preparationId} mistranslates for this food; expected ${replacementId}`
      }
    }
  }
}

export function* checkRedundantPreparations({ ingredients }, { preparationsById }) {
  for (const { id, food, preparationIds } of ingredients) {
    for (const preparation of preparationIds.flatMap(preparationId => preparationsById.get(preparationId) ?? [])) {
      const language = LANGUAGES.find(candidate => hasWordPrefix(food[candidate][0], preparation[candidate]))
      if (language) yield `row ${id}: preparation ${preparation.id} repeats the food's ${language} name`
    }
  }
}

export function* checkPastryGroup({ ingredients }) {
  for (const { id, foodId, group } of ingredients) {
    if (group === 'pastry' && SHEET_DOUGH_ID.test(foodId)) {
      yield `row ${id}: group pastry translates as shortcrust; expected dough, base or layers`
    }
  }
}

function* findUnlistedNames({ ingredients, steps }, language) {
  const foodNames = foldText(ingredients.flatMap(row => row.food[language]).join(' '))
  const isListed = name => foodNames.includes(foldText(name))
  const unlistedNames = REGIONAL_NAME_SETS[language]
    .filter(names => names.some(isListed))
    .flatMap(names => names.filter(name => !isListed(name)))
  for (const name of unlistedNames) {
    for (const [index, step] of steps.entries()) {
      if (hasWordPrefix(step[language], name)) {
        yield `step ${index + 1} ${language}: "${name}" differs from the name in the ingredient row`
      }
    }
  }
}

export function* checkRegionalNames(recipe) {
  for (const language of LANGUAGES) yield* findUnlistedNames(recipe, language)
}

// "Zeytinleri karıştırın" means "stir the olives", not "stir in the olives".
export function* checkTurkishAddingVerbs({ steps }) {
  for (const [index, { en, tr }] of steps.entries()) {
    if (ENGLISH_ADDITION.test(en) && TURKISH_STIR_VERB.test(tr) && !TURKISH_ADDING_VERB.test(tr)) {
      yield `step ${index + 1} tr: "karıştır" requires an adding verb such as "ekleyip" or "katıp"`
    }
  }
}
