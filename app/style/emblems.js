import { hashText } from '../domain/text/hashText'

export const CHAPTER_EMBLEMS = {
  mains: { icon: 'food-steak', color: '#8a3b2c' },
  'quick-suppers': { icon: 'timer-outline', color: '#a8622a' },
  'soups-stews': { icon: 'pot-steam', color: '#87690f' },
  'pasta-grains': { icon: 'pasta', color: '#7a5c39' },
  seafood: { icon: 'fish', color: '#2e6f73' },
  'plant-forward': { icon: 'sprout', color: '#4d6b2e' },
  'baking-brunch': { icon: 'food-croissant', color: '#a84a2b' },
  'sauces-sides': { icon: 'soy-sauce', color: '#5b4b8a' },
  desserts: { icon: 'cupcake', color: '#9c3c62' },
}

export const COLLECTION_EMBLEMS = {
  meze: { icon: 'bowl-mix', color: '#a84a2b' },
  saucepan: { icon: 'pot-mix', color: '#6c5aa3' },
  grill: { icon: 'grill', color: '#b03f35' },
  bread: { icon: 'baguette', color: '#9a6a2a' },
  cake: { icon: 'cake-variant', color: '#ab4a72' },
  noodles: { icon: 'noodles', color: '#3b7d80' },
  chili: { icon: 'chili-mild', color: '#b5541c' },
  stein: { icon: 'glass-mug-variant', color: '#4a6fa5' },
  kettle: { icon: 'kettle', color: '#a33a4a' },
  casserole: { icon: 'pot', color: '#8a6547' },
  boat: { icon: 'sail-boat', color: '#2f7398' },
  carrot: { icon: 'carrot', color: '#587a35' },
  egg: { icon: 'egg-fried', color: '#927214' },
  taco: { icon: 'taco', color: '#8f4f96' },
  cheese: { icon: 'cheese', color: '#3d7d5c' },
}

export const NO_CHAPTER_EMBLEM = { icon: 'notebook-outline', color: '#706b57' }

const MONOGRAM_COLORS = ['#8a3b2c', '#2e6f73', '#87690f', '#4a6fa5', '#4d6b2e', '#9c3c62', '#5b4b8a']

export function getMonogramColor(recipeId) {
  return MONOGRAM_COLORS[hashText(recipeId) % MONOGRAM_COLORS.length]
}
