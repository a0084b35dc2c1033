import { parseRecipeLines } from '../../app/domain/catalog/catalogSeed'
import { readSeed } from './readSeed'

export const CATALOG_RECIPES = parseRecipeLines(readSeed().recipeLines)
