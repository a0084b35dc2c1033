import { hashText } from '../domain/text/hashText'

export const linenPalette = {
  isDark: false,
  page: '#fafaf7',
  surface: '#efede3',
  control: '#efede3',
  raised: '#ffffff',
  text: '#292521',
  secondaryText: '#68634f',
  accent: '#a84a2b',
  accentFill: '#a84a2b',
  onAccent: '#ffffff',
  selectedFill: '#292521',
  onSelected: '#fafaf7',
  error: '#b3261e',
  border: '#dedbcf',
  tints: ['#f0e2cf', '#e3e7d5', '#f2ded5', '#dee4e6', '#f0e8c8', '#ebdfe7'],
  timerColors: {
    ember: '#a84a2b',
    teal: '#246b70',
    saffron: '#7f6208',
    plum: '#96356b',
    basil: '#456b26',
    indigo: '#4a4fa3',
  },
}

export const ironPalette = {
  isDark: true,
  page: '#211e1b',
  surface: '#35302b',
  control: '#48423b',
  raised: '#48423b',
  text: '#f4f1e8',
  secondaryText: '#c4bda9',
  accent: '#f0a78d',
  accentFill: '#a84a2b',
  onAccent: '#ffffff',
  selectedFill: '#efede3',
  onSelected: '#292521',
  error: '#ffb4ab',
  border: '#48423b',
  tints: ['#43372a', '#333b2c', '#46322b', '#2e383d', '#403b26', '#3d303a'],
  timerColors: {
    ember: '#f5a283',
    teal: '#7cc8cc',
    saffron: '#ebc85c',
    plum: '#f0a0cf',
    basil: '#9fd183',
    indigo: '#aab4fa',
  },
}

export const darkLinenPalette = {
  ...ironPalette,
  page: '#171513',
  surface: '#28241f',
  control: '#35302b',
  raised: '#35302b',
  border: '#3d3832',
}

/** White on the timer's own color in both color schemes, so that a done timer stands out from the running ones. */
export function createDoneTimerPalette(colorName) {
  const { onAccent, timerColors } = linenPalette
  return { ...linenPalette, page: timerColors[colorName], text: onAccent, timerColors: { [colorName]: onAccent } }
}

/** Returns the background color of the picture of a recipe. */
export function getTint(palette, recipeId) {
  return palette.tints[hashText(recipeId) % palette.tints.length]
}
