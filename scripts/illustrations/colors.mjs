// Blue falls fastest, so that shaded food turns warmer instead of gray.
const DARKENING_BY_CHANNEL = [0.36, 0.44, 0.54]
const LIGHT_COLOR = '#fffbe8'

function parseChannels(hexColor) {
  const value = parseInt(hexColor.slice(1), 16)
  return [value >> 16, (value >> 8) & 255, value & 255]
}

function formatChannels(channels) {
  const value = channels.reduce((sum, channel) => sum * 256 + Math.round(channel), 0)
  return `#${value.toString(16).padStart(6, '0')}`
}

/** Returns `color` at `ratio` 0 and `otherColor` at `ratio` 1. All colors are `#rrggbb`. */
export function mixColors(color, otherColor, ratio) {
  const otherChannels = parseChannels(otherColor)
  return formatChannels(
    parseChannels(color).map((channel, index) => channel + (otherChannels[index] - channel) * ratio),
  )
}

export function darkenColor(color, amount) {
  const channels = parseChannels(color)
  const peak = Math.max(...channels, 1)
  const darkenChannel = (channel, index) =>
    channel * (channel / peak) ** (amount * 0.8) * (1 - amount * DARKENING_BY_CHANNEL[index])
  return formatChannels(channels.map(darkenChannel))
}

/** Raises the brightness before it mixes in white, which keeps dark colors saturated. */
export function lightenColor(color, amount) {
  const channels = parseChannels(color)
  const gain = Math.min(1 + amount * 0.6, 255 / Math.max(...channels, 1))
  return mixColors(formatChannels(channels.map(channel => channel * gain)), LIGHT_COLOR, amount * 0.6)
}

/** `amount` runs from -1 (darkest) to 1 (lightest). */
export function shadeColor(color, amount) {
  return amount < 0 ? darkenColor(color, -amount) : lightenColor(color, amount)
}
