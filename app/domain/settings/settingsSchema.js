import * as z from 'zod'

import { FOOD_FAMILIES } from '../food/foodFamilies'
import { LANGUAGES, UNIT_SYSTEMS } from '../recipe/enums'
import { idSchema, languageSchema } from '../records/fieldSchemas'

/** Each setting is a row of its own, so a new one needs no migration. */
export const settingsSchema = z.object({
  language: languageSchema,
  voiceEnabled: z.boolean().default(false),
  voiceLanguage: languageSchema,
  defaultUnits: z.enum(UNIT_SYSTEMS),
  chime: z.boolean().default(true),
  haptics: z.boolean().default(true),
  isQuick: z.boolean().default(false),
  isVegetarian: z.boolean().default(false),
  isPorkFree: z.boolean().default(false),
  excludedFamilies: z.array(z.enum(FOOD_FAMILIES)).default([]),
  excludedFoodIds: z.array(idSchema).default([]),
})

export function createDefaultSettings(locale) {
  const language = locale?.languageCodes.find(languageCode => LANGUAGES.includes(languageCode)) ?? 'en'
  // The "uk" system is imperial for roads, but British kitchens weigh in grams.
  const defaultUnits = locale?.measurementSystem === 'us' ? 'imperial' : 'metric'
  return settingsSchema.parse({ language, voiceLanguage: language, defaultUnits })
}
