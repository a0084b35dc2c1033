import 'intl-pluralrules'
import { createInstance } from 'i18next'

import de from './de.json'
import en from './en.json'
import tr from './tr.json'

export function createI18n(language) {
  const i18n = createInstance()
  i18n.init({
    lng: language,
    resources: { en: { translation: en }, tr: { translation: tr }, de: { translation: de } },
    initAsync: false,
    interpolation: { escapeValue: false },
  })
  return i18n
}
