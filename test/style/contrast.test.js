import { CHAPTER_EMBLEMS, COLLECTION_EMBLEMS } from '../../app/style/emblems'
import { darkLinenPalette, ironPalette, linenPalette } from '../../app/style/palettes'

const MIN_TEXT_CONTRAST = 4.5
const MIN_GRAPHIC_CONTRAST = 3
const MIN_HUE_DISTANCE = 25

function getChannels(hexColor) {
  return [1, 3, 5].map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255)
}

function computeLuminance(hexColor) {
  const [red, green, blue] = getChannels(hexColor).map(value =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  )
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance)
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

function computeHue(hexColor) {
  const [red, green, blue] = getChannels(hexColor)
  return (Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) * 180) / Math.PI
}

const TEXT_PAIRS = [
  ...['text', 'secondaryText', 'accent', 'error'].flatMap(tone =>
    ['page', 'surface', 'control', 'raised'].map(fill => [tone, fill]),
  ),
  ['onAccent', 'accentFill'],
  ['onSelected', 'selectedFill'],
]

describe.each(Object.entries({ linenPalette, darkLinenPalette, ironPalette }))('%s', (_, palette) => {
  test.each(TEXT_PAIRS)('%s text on %s meets WCAG AA', (tone, fill) => {
    expect(computeContrast(palette[tone], palette[fill])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST)
  })

  test.each(Object.entries(palette.timerColors))('timer color %s meets WCAG AA on its track', (_, color) => {
    expect(computeContrast(color, palette.control)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST)
  })

  test.each(palette.tints)('text and stars on tint %s meet WCAG AA', tint => {
    expect(computeContrast(palette.secondaryText, tint)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST)
    expect(computeContrast(palette.accent, tint)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST)
  })

  test('the timer colors have distinct hues', () => {
    const hues = Object.values(palette.timerColors)
      .map(computeHue)
      .sort((first, second) => first - second)
    const distances = hues.map((hue, index) => (hues[index + 1] ?? hues[0] + 360) - hue)

    expect(Math.min(...distances)).toBeGreaterThanOrEqual(MIN_HUE_DISTANCE)
  })
})

test.each(Object.entries(linenPalette.timerColors))('the digits on a running %s chip meet WCAG AA', (_, color) => {
  expect(computeContrast(linenPalette.onAccent, color)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST)
})

test.each(Object.entries({ ...CHAPTER_EMBLEMS, ...COLLECTION_EMBLEMS }))(
  'the %s emblem meets WCAG AA',
  (_, { color }) => {
    expect(computeContrast(linenPalette.onAccent, color)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST)
  },
)
