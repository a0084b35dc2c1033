import { createDefaultSettings } from '../../../app/domain/settings/settingsSchema'

test.each([
  [['de'], 'de'],
  [['fr', 'tr', 'en'], 'tr'],
  [['ja'], 'en'],
  [[], 'en'],
])('the device languages %j select %s', (languageCodes, expected) => {
  expect(createDefaultSettings({ languageCodes })).toMatchObject({ language: expected, voiceLanguage: expected })
})

test.each([
  ['us', 'imperial'],
  ['uk', 'metric'],
  ['metric', 'metric'],
  [null, 'metric'],
])('the measurement system %s selects %s units', (measurementSystem, expected) => {
  expect(createDefaultSettings({ languageCodes: ['en'], measurementSystem }).defaultUnits).toBe(expected)
})

test('voice starts off, and chime and haptics start on', () => {
  expect(createDefaultSettings(null)).toMatchObject({ voiceEnabled: false, chime: true, haptics: true })
})
