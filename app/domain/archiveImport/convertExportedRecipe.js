import { normalizeLine, normalizeText } from '../import/line/normalizeText'
import { getTotalMinutes, parseMinutes } from '../import/metadata/parseTimes'
import { parseYield } from '../import/metadata/parseYield'
import { parseRecipeLists } from '../import/parseRecipeLists'
import { MAX_IMPORT_LENGTH } from '../import/validateImportText'
import { PAGE_VOCABULARY } from '../import/vocabulary/pageVocabulary'
import { MAX_RATING } from '../recipe/annotations'
import { hashText } from '../text/hashText'
import { ArchiveError } from './archiveError'
import { findChapter } from './findChapter'

const TEXT_BEFORE_NUMBER = /^\D{1,40}(?=\d)/

/** Returns an id for a recipe whose export has none. Stored recipes have these ids, so the format must not change. */
export function createContentId(title, text) {
  return `${hashText(title).toString(16)}-${hashText(text).toString(16)}`
}

export function checkTextLength({ length }) {
  if (length > MAX_IMPORT_LENGTH) {
    throw new ArchiveError('textTooLong', `The text has ${length} characters; the limit is ${MAX_IMPORT_LENGTH}`)
  }
}

function readTotalMinutes({ preparation, cooking, total }) {
  // The parts do not add up to a total such as "2 days".
  if (total) return parseMinutes(total)
  return getTotalMinutes({ preparation: parseMinutes(preparation), cooking: parseMinutes(cooking) })
}

const joinRecipeText = ({ title, ingredientText, stepText }) => [title, ingredientText, stepText].join('\n')

function parseContent({ yieldText = '', timeTexts, ...texts }) {
  const recipeText = joinRecipeText(texts)
  if (recipeText.trim() === '') throw new Error('The recipe has no title, ingredients or steps')
  checkTextLength(recipeText)

  const lists = parseRecipeLists(texts)
  const recipeYield = parseYield(normalizeLine(yieldText).replace(TEXT_BEFORE_NUMBER, ''), lists.language)
  return { ...lists, baseYield: null, yieldUnit: null, ...recipeYield, totalMinutes: readTotalMinutes(timeTexts) }
}

// Keeps the text that the recipe has no field for.
function buildNote({ notes, timeTexts = {}, yieldText }, { language, baseYield, totalMinutes }) {
  const { timeLabels, yieldLabels } = PAGE_VOCABULARY[language ?? 'en']
  const labeledValues = [
    [yieldLabels[0], baseYield === null && yieldText],
    [timeLabels.preparation[0], timeTexts.preparation],
    [timeLabels.cooking[0], timeTexts.cooking],
    [timeLabels.total[0], totalMinutes === null && timeTexts.total],
  ]
  const metadataLines = labeledValues.filter(([, value]) => value).map(([label, value]) => `${label}: ${value}`)
  return normalizeText([...notes, metadataLines.join('\n')].filter(Boolean).join('\n\n'))
}

// "Example.com" adds nothing to "https://example.com/soup".
function joinSources(sources) {
  const isPartOfLast = source => sources.at(-1).toLowerCase().includes(source.toLowerCase())
  const distinctSources = [...sources.slice(0, -1).filter(source => !isPartOfLast(source)), sources.at(-1)]
  return normalizeLine(distinctSources.filter(Boolean).join(', ')) || null
}

/**
 * Converts the `fields` that a format gives into { externalId, recipe, note, tagNames, starCount, isFavorite }.
 * They hold either the texts `ingredientText`, `stepText`, `yieldText` and `timeTexts`, or their parsed `content`.
 */
export function convertExportedRecipe(fields, fallbackTitle) {
  const { appName, id, title, description = '', sources, rating = 0, isFavorite = false } = fields
  const tagNames = fields.tagNames.map(normalizeLine).filter(Boolean)
  const recipe = {
    ...(fields.content ?? parseContent(fields)),
    title: normalizeLine(title) || normalizeLine(fallbackTitle),
    description: normalizeText(description) || null,
    attribution: joinSources(sources),
    chapter: findChapter(tagNames),
  }
  return {
    externalId: `${appName}:${id || createContentId(title, joinRecipeText(fields))}`,
    recipe,
    note: buildNote(fields, recipe),
    tagNames,
    starCount: rating >= 0.5 ? Math.min(Math.round(rating), MAX_RATING) : null,
    isFavorite,
  }
}
