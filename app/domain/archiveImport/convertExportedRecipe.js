import { normalizeLine, normalizeText } from '../import/line/normalizeText'
import { getTotalMinutes, parseMinutes } from '../import/metadata/parseTimes'
import { parseYield } from '../import/metadata/parseYield'
import { parseRecipeLists } from '../import/parseRecipeLists'
import { MAX_IMPORT_LENGTH } from '../import/validateImportText'
import { PAGE_VOCABULARY } from '../import/vocabulary/pageVocabulary'

const TEXT_BEFORE_NUMBER = /^\D{1,40}(?=\d)/
const BARE_NUMBER = /^\d+$/
const FNV_OFFSET_BASIS = 0x811c9dc5
const FNV_PRIME = 0x01000193

// 32-bit FNV-1a.
function hashText(text) {
  let hash = FNV_OFFSET_BASIS
  for (let index = 0; index < text.length; index++) hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME)
  return (hash >>> 0).toString(16)
}

function readTotalMinutes(timeTexts) {
  const parseTime = text => parseMinutes(BARE_NUMBER.test(text) ? `${text} min` : text)
  const minutesByKind = Object.fromEntries(Object.entries(timeTexts).map(([kind, text]) => [kind, parseTime(text)]))
  // The parts do not add up to a total such as "2 days".
  return timeTexts.total ? minutesByKind.total : getTotalMinutes(minutesByKind)
}

// Keeps the text that the recipe has no field for.
function buildNote({ notes, sources, timeTexts, yieldText }, { language, baseYield, totalMinutes }) {
  const { timeLabels, yieldLabels } = PAGE_VOCABULARY[language ?? 'en']
  const labeledValues = [
    [yieldLabels[0], baseYield === null && yieldText],
    [timeLabels.preparation[0], timeTexts.preparation],
    [timeLabels.cooking[0], timeTexts.cooking],
    [timeLabels.total[0], totalMinutes === null && timeTexts.total],
  ]
  const metadataLines = labeledValues.filter(([, value]) => value).map(([label, value]) => `${label}: ${value}`)
  const paragraphs = [...notes, metadataLines.join('\n'), sources.filter(Boolean).join('\n')]
  return normalizeText(paragraphs.filter(Boolean).join('\n\n')) || null
}

function buildRecipe({ title, ingredientText, stepText, yieldText, timeTexts }) {
  const { language, ingredients, steps } = parseRecipeLists({ ingredientText, stepText })
  const recipeYield = parseYield(normalizeLine(yieldText).replace(TEXT_BEFORE_NUMBER, ''), language)
  return {
    title,
    baseYield: recipeYield?.baseYield ?? null,
    yieldUnit: recipeYield?.yieldUnit ?? null,
    totalMinutes: readTotalMinutes(timeTexts),
    language,
    ingredients,
    steps,
    removedLines: [],
  }
}

/** Converts the `fields` of an export format's schema into { externalId, recipe, note, isFavorite, photoCount }. */
export function convertExportedRecipe(fields, { appName, entryName }) {
  const { id, title, ingredientText, stepText, isFavorite, photoCount } = fields
  const content = [title, ingredientText, stepText].join('\n')
  if (content.trim() === '') throw new Error('The recipe has no title, ingredients or steps')
  if (content.length > MAX_IMPORT_LENGTH) throw new Error(`The recipe text exceeds ${MAX_IMPORT_LENGTH} characters`)

  const recipe = buildRecipe({ ...fields, title: normalizeLine(title) || entryName })
  const externalId = `${appName}:${id || `${hashText(title)}-${hashText(content)}`}`
  return { externalId, recipe, note: buildNote(fields, recipe), isFavorite, photoCount }
}
