/** Hermes can ignore the locale of toLocaleUpperCase, which would turn a Turkish "i" into "I". */
export function capitalizeText(text, language) {
  return (language === 'tr' && text[0] === 'i' ? 'İ' : text[0].toUpperCase()) + text.slice(1)
}
