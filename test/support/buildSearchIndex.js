import { generateRecipeEntries } from '../../app/domain/search/searchEntries'
import { getDefaultOrder } from '../../app/domain/search/sortRecipes'
import { WordIndex } from '../../app/domain/search/WordIndex'
import { createI18n } from '../../app/i18n/createI18n'
import foods from '../../assets/generated/foods.json'

const i18n = createI18n('en')

export function buildSearchIndex(summaries, { language = 'en', includesUnusedFoods }) {
  const context = { foods, includesUnusedFoods, language, translate: i18n.getFixedT(language) }
  const wordIndex = new WordIndex(generateRecipeEntries(summaries, context), language)
  wordIndex.indexEntries()
  return {
    language,
    summaries,
    indexesByRecipeId: new Map(summaries.map((summary, index) => [summary.id, index])),
    defaultOrder: getDefaultOrder(summaries, language),
    wordIndexes: [wordIndex],
  }
}
