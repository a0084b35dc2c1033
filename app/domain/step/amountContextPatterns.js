import { FURTHER_AMOUNT_SOURCES, QUANTITY_PATTERNS } from '../import/ingredientLine/quantityPatterns'
import { buildPhraseSource } from '../quantity/textScanning'
import { mapLanguages } from '../recipe/mapLanguages'
import { AMOUNT_VOCABULARIES } from './amountVocabulary'

const APPROXIMATION = String.raw`(?:(?:about|around|roughly|approx\.?|approximately|ca\.|etwa|yaklasik) |~ ?)?`
// The dot of an abbreviation ends no clause.
const CLAUSE_PUNCTUATION = String.raw`[,;:!?]|(?<!\b(?:ca|approx|oz|lb|tsp|tbsp|gr))\.`

function buildContextPatterns(language) {
  const vocabulary = AMOUNT_VOCABULARIES[language]
  const buildFormSource = listName => buildPhraseSource(vocabulary[listName].flat())
  const buildGroupSource = (name, listName) => `(?<${name}>${vocabulary.buildNounSource(buildFormSource(listName))})`
  const compileWordStart = listName => new RegExp(`\\b${buildPhraseSource(vocabulary[listName])}`)
  const buildWordSource = listName => `\\b${buildPhraseSource(vocabulary[listName])}\\b`
  const buildNounSource = listName => `\\b${vocabulary.buildNounSource(buildPhraseSource(vocabulary[listName]))}\\b`
  const container = buildNounSource('containers')
  const portion = buildNounSource('portions')
  const distributive = buildWordSource('distributives')
  const repetition = `${buildWordSource('repetitions')}(?! ${buildWordSource('distributiveExceptions')})`
  const conjunction = buildWordSource('conjunctions')
  const modifiers = `(?: (?!${conjunction})[a-z\\d'’-]+){0,3}?`
  return {
    containerBefore: new RegExp(`${container} ?(?:\\(|a |von )${APPROXIMATION}$`),
    containerAfter: new RegExp(`^\\)?[ -](?:${buildWordSource('containerModifiers')} )*${container}`),
    sizePrefix: new RegExp(`${buildWordSource('sizePrefixes')} $`),
    portionBefore: new RegExp(`${portion} (?:\\(|of |von |zu )${APPROXIMATION}$`),
    portionAfter: new RegExp(`^\\)?[ -]${buildPhraseSource(vocabulary.portions)}[a-z]?\\b`),
    placement: new RegExp(buildWordSource('placements')),
    nonCount: new RegExp(`^${buildPhraseSource(vocabulary.nonCounts)}$`),
    nonCountSuffix: new RegExp(`^ [a-z]+ ${buildWordSource('nonCountSuffixes')}`),
    distributiveNumber: new RegExp(`^${buildPhraseSource(vocabulary.distributiveNumbers)}$`),
    clauseBoundary: new RegExp(`${CLAUSE_PUNCTUATION}|${conjunction}|${buildWordSource('clauseWords')}`),
    distributive: new RegExp(`${distributive}(?! ${buildWordSource('distributiveExceptions')})`),
    // In "2 Eier mit je 1 TL Salz", "je" belongs to the second amount.
    fromNextAmount: new RegExp(`(?:${distributive} ${APPROXIMATION})?[\\d¼-¾⅐-⅞].*`),
    // Applies to the text around an amount, with "#" for the amount: "# each salt and pepper", "je # Salz und Pfeffer".
    foodList: new RegExp(`(?:${distributive} #|# ${distributive})([a-z ]+?)(?:,|${conjunction})((?: [a-z]+){1,2})`),
    listSeparator: new RegExp(`^(?:\\s(?!${distributive})[a-z-]+){1,2}(?:,|,?\\s${conjunction})\\s$`),
    repetition: new RegExp(repetition),
    mixture: new RegExp(buildNounSource('mixtures')),
    mixtureAfter: new RegExp(
      `^(?: (?!${conjunction})[a-z]+){0,${vocabulary.maxMixtureDistance}} ${buildNounSource('mixtures')}`,
    ),
    partVerb: compileWordStart('partVerbs'),
    cuttingVerb: compileWordStart('cuttingVerbs'),
    shapingVerb: compileWordStart('shapingVerbs'),
    pieceNoun: new RegExp(
      `^${modifiers} (?:${buildGroupSource('shape', 'shapes')}|${buildGroupSource('part', 'parts')}|${buildGroupSource('serving', 'servings')})\\b`,
    ),
    nonPieceAfter: new RegExp(
      `^(?:[^ .,;]| ?[%x×]\\W|${modifiers} ${buildWordSource('nonPieces')}|(?: [a-z]+)? ${distributive}|(?: (?!${conjunction})[a-z]+){0,4} ${repetition})`,
    ),
    eggAfter: new RegExp(`^(?: (?!${conjunction})[a-z]+)? (${buildFormSource('eggs')})\\b`),
    partitive: new RegExp(`^ ${buildPhraseSource(vocabulary.partitives)}`),
    identifierPrefix: new RegExp(`${buildWordSource('identifierPrefixes')} $`),
    resultPrefix: new RegExp(`${buildWordSource('resultPrefixes')} ${APPROXIMATION}$`),
    dativePrefix: new RegExp(`${buildWordSource('dativePrefixes')} $`),
    furtherAmountPrefix: new RegExp(`${FURTHER_AMOUNT_SOURCES[language]}$`),
    noteCountPrefix: new RegExp(
      `(?:^|[,;] |\\(|${FURTHER_AMOUNT_SOURCES[language]}|${buildWordSource('sourcePrefixes')} )${APPROXIMATION}$`,
    ),
    noteCountAfter: new RegExp(`^(?:$|[,;)]| (?!%|${buildWordSource('nonPieces')}))`),
    lastWordOfClause: /^(?: [a-z]+){0,2} ([a-z]+)(?:$|[,;)])/,
    totalWord: QUANTITY_PATTERNS[language].totalWord,
    // What separates an amount from the same amount in another unit: "1 cup milk (240 ml)", "30 g / 1 oz".
    equivalentSeparator: new RegExp(
      `^\\.?(?:(?:\\s[a-z-]+){0,3}\\s?\\(|\\s?[/=;]\\s?|\\s(?:or|oder|veya)\\s)${APPROXIMATION}$`,
    ),
  }
}

/** Per language, the patterns for the folded text around an amount. */
export const AMOUNT_CONTEXT_PATTERNS = mapLanguages(buildContextPatterns)
