import { mapLanguages } from '../../recipe/mapLanguages'
import { normalizeText } from '../line/normalizeText'
import { getHeading } from '../vocabulary/pageVocabulary'

// "Dal⏎Yield: 4 servings⏎⏎Ingredients⏎- 1 cup lentils⏎⏎Instructions⏎1. Boil."
function compileLayout(language) {
  const [ingredients, steps] = ['ingredientHeadings', 'stepHeadings'].map(listName => getHeading(listName, language))
  const body = String.raw`(?:[^:\n]+: \d.+\n){0,2}\n${ingredients}\n(?:- .+\n|(?!- ).+:\n)*\n${steps}\n1\. `
  // "# Dal" and "Title: Dal" come from other writers.
  return new RegExp(String.raw`^(?![#*]|\w+: )(.+)\n(?=${body})`)
}
const LAYOUTS = Object.values(mapLanguages(compileLayout))

/** Returns { sharedTitle, body }. In the exact layout of formatRecipeText, the first line is the title as it stands. */
export function splitSharedTitle(text) {
  const plainText = normalizeText(text)
  const match = LAYOUTS.map(layout => layout.exec(plainText)).find(Boolean)
  return match ? { sharedTitle: match[1].trim(), body: plainText.slice(match[0].length) } : { body: text }
}
