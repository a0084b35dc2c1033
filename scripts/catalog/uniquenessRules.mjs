import { LANGUAGES } from '../../app/domain/recipe/enums'
import { splitUnicodeWords } from '../../app/domain/text/splitText'
import { createProblem, findDuplicateKeyProblems } from './problems.mjs'

function findDuplicateIdsAndNames(entries, nameField, getNames) {
  return [
    ...findDuplicateKeyProblems(entries, 'id', entry => [entry.id]),
    ...LANGUAGES.flatMap(language =>
      findDuplicateKeyProblems(entries, `${language} ${nameField}`, entry =>
        getNames(entry, language).map(name => splitUnicodeWords(name).join(' ')),
      ),
    ),
  ]
}

export function findDuplicateFoodProblems({ foods }) {
  return findDuplicateIdsAndNames(foods, 'name or synonym', (food, language) => [
    ...food[language],
    ...(food.synonyms[language] ?? []),
    ...(food.varieties[language] ?? []),
  ])
}

export function findDuplicateRecipeProblems({ recipes }) {
  return findDuplicateIdsAndNames(recipes, 'title', (recipe, language) => [recipe.title[language]])
}

export function findCollectionProblems({ collections, recipes }) {
  const knownRecipeIds = new Set(recipes.map(recipe => recipe.id))
  return [
    ...findDuplicateIdsAndNames(collections, 'name', (collection, language) => [collection.name[language]]),
    ...findDuplicateKeyProblems(collections, 'recipe id', collection => collection.recipeIds),
    ...collections.flatMap(collection =>
      collection.recipeIds
        .filter(id => !knownRecipeIds.has(id))
        .map(id => createProblem(collection, `recipe id "${id}" matches no valid recipe`)),
    ),
  ]
}
