import { MAX_PART_LENGTH } from '../text/hyphenateText'

export const HERO_GAP = 8

const COMPACT_PICTURE_SIZE = 96
const MAX_PICTURE_SIZE = 190
const PICTURE_WIDTH_FRACTION = 0.45
const LONG_TITLE_LENGTH = 26
const MAX_TITLE_SCALE = 1.4
// The mean width of a letter of the title font, in ems.
const LETTER_WIDTH = 0.46

/**
 * Sizes the picture and title of Recipe Detail. They share `columnWidth` unless it `hasColumns`. The title is never so
 * large that an unbreakable part of a word is wider than its line, at any system text size.
 */
export function getHeroLayout({ title, columnWidth, isCompact, hasColumns }) {
  const regularPictureSize = Math.min(MAX_PICTURE_SIZE, hasColumns ? columnWidth : columnWidth * PICTURE_WIDTH_FRACTION)
  const pictureSize = isCompact ? COMPACT_PICTURE_SIZE : Math.round(regularPictureSize)
  const titleWidth = hasColumns ? columnWidth : columnWidth - pictureSize - HERO_GAP
  const maxFontSize = titleWidth / (MAX_PART_LENGTH * LETTER_WIDTH)
  const preferredFontSize = (isCompact ? 26 : hasColumns ? 38 : 30) * (title.length > LONG_TITLE_LENGTH ? 0.8 : 1)
  const fontSize = Math.floor(Math.min(preferredFontSize, maxFontSize))
  return {
    pictureSize,
    titleStyle: { fontSize, lineHeight: Math.round(fontSize * 1.14) },
    maxTitleScale: Math.min(MAX_TITLE_SCALE, maxFontSize / fontSize),
  }
}
