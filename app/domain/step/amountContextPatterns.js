import { buildPhraseSource } from '../quantity/textScanning'
import { AMOUNT_VOCABULARIES } from './amountVocabulary'

const APPROXIMATION = String.raw`(?:(?:about|approx\.|ca\.|etwa|yaklasik) )?`
// The dot of an abbreviation ends no clause.
const CLAUSE_PUNCTUATION = String.raw`[,;:!?]|(?<!\b(?:ca|approx|oz|lb|tsp|tbsp|gr))\.`

function buildContextPatterns(vocabulary) {
  const buildWordSource = listName => `\\b${buildPhraseSource(vocabulary[listName])}\\b`
  const buildNounSource = listName => `\\b${vocabulary.buildNounSource(buildPhraseSource(vocabulary[listName]))}\\b`
  const container = buildNounSource('containers')
  const portion = buildNounSource('portions')
  const distributive = buildWordSource('distributives')
  const conjunction = buildWordSource('conjunctions')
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
    countPrefix: new RegExp(`${buildWordSource('countPrefixes')} $`),
    sourcePrefix: new RegExp(`\\b${buildPhraseSource(vocabulary.sourcePrefixes)} $`),
    // What separates an amount from the same amount in another unit: "1 cup milk (240 ml)", "30 g / 1 oz".
    equivalentSeparator: new RegExp(
      `^\\.?(?:(?:\\s[a-z-]+){0,3}\\s?\\(|\\s?[/=;]\\s?|\\s(?:or|oder|veya)\\s)${APPROXIMATION}$`,
    ),
  }
}

/** Per language, the patterns for the folded text around an amount. */
export const AMOUNT_CONTEXT_PATTERNS = Object.fromEntries(
  Object.entries(AMOUNT_VOCABULARIES).map(([language, vocabulary]) => [language, buildContextPatterns(vocabulary)]),
)
