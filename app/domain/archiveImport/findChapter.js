import { foldText } from '../text/foldText'
import { splitPhrases } from '../text/splitText'

// In order of precedence: a vegetarian soup is a soup, and a quick fish dish is seafood.
const CHAPTER_CATEGORIES = [
  [
    'desserts',
    'dessert, cake, sweets, ice cream, nachtisch, nachspeise, süßspeise, kuchen, torte, tatlı, pastalar, pasta tarifleri',
  ],
  ['soups-stews', 'soup, stew, suppe, eintopf, çorba, yahni'],
  ['pasta-grains', 'pasta, noodle, rice, risotto, grain, nudel, reis, makarna, pilav'],
  [
    'baking-brunch',
    `baking, bread, cookie, muffin, pastry, pastries, pizza, breakfast, brunch, backen, brot, gebäck, keks, plätzchen,
    frühstück, hamur işi, hamur işleri, ekmek, börek, kek, kurabiye, kahvaltı, kahvaltılık`,
  ],
  ['sauces-sides', 'sauce, side, dip, dressing, condiment, soße, beilage, sos, meze, garnitür, turşu'],
  ['mains', 'meat, beef, pork, lamb, chicken, poultry, fleisch, geflügel, hähnchen, et, tavuk, köfte, kebap'],
  ['seafood', 'seafood, fish, shellfish, fisch, meeresfrüchte, balık, deniz ürünleri'],
  [
    'plant-forward',
    'vegetarian, vegan, vegetable, salad, vegetarisch, gemüse, salat, vejetaryen, sebze, salata, zeytinyağlı',
  ],
  ['quick-suppers', 'quick, weeknight, schnell, feierabend, pratik, hızlı'],
  ['mains', 'main, dinner, entree, haupt, hauptspeise, abendessen, ana, akşam'],
].map(([chapter, names]) => ({
  chapter,
  // "Soups", "Nudelgerichte", "Main Course", "Çorba Tarifleri"
  pattern: new RegExp(
    `^(?:${splitPhrases(foldText(names)).join('|')})(?:e?[sn]?|l[ae]r)` +
      '(?: ?(?:dish|course|recipe|meal|gericht|rezept|yeme[kg]|tarif)[a-z]*)?$',
  ),
}))
// "Soups & Stews", "Course: Main"
const NAME_SEPARATOR = / ?[&/:>,] ?| (?:and|und|ve) /

/** Returns the chapter that one of another app's `categoryNames` stands for, or null. "Fish cakes" is none. */
export function findChapter(categoryNames) {
  const names = categoryNames.flatMap(name => foldText(name).split(NAME_SEPARATOR))
  return CHAPTER_CATEGORIES.find(({ pattern }) => names.some(name => pattern.test(name)))?.chapter ?? null
}
