import { LANGUAGES } from '../recipe/enums'

export function createDefaultSettings(locale) {
  const language = locale?.languageCodes.find(languageCode => LANGUAGES.includes(languageCode)) ?? 'en'
  return {
    id: 1,
    language,
    voiceEnabled: false,
    voiceLanguage: language,
    // The "uk" system is imperial for roads, but British kitchens weigh in grams.
    defaultUnits: locale?.measurementSystem === 'us' ? 'imperial' : 'metric',
    chime: true,
    haptics: true,
  }
}
