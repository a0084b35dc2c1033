import { findNamedTitleIndex, matchVoiceCommand } from '../../../app/domain/voice/matchVoiceCommand'
import { VOICE_PHRASES } from '../../../app/domain/voice/voiceVocabulary'

const PHRASE_CASES = Object.entries(VOICE_PHRASES).flatMap(([language, phrasesByCommand]) =>
  Object.entries(phrasesByCommand).flatMap(([command, phrases]) => phrases.map(phrase => [language, phrase, command])),
)

test.each([
  ...PHRASE_CASES,
  ['en', 'Okay, next step please.', 'nextStep'],
  ['tr', 'SONRAKİ ADIM', 'nextStep'],
  ['tr', 'lütfen zamanlayiciyi baslat', 'startTimer'],
  ['de', 'Zurück!'.normalize('NFD'), 'previousStep'],
  ['de', 'Timer-Start', 'startTimer'],
])('in %s, %j is the command %s', (language, utterance, expected) => {
  expect(matchVoiceCommand(utterance, language)).toBe(expected)
})

test.each([
  ['en', 'next week'],
  ['en', "don't stop"],
  ['en', 'five minutes'],
  ['en', 'the timer has five minutes left'],
  ['en', 'timer five please minutes'],
  ['de', 'in fünf Minuten'],
  ['en', 'please'],
  ['en', ''],
  ['en', 'weiter'],
  ['tr', 'sonraki hafta'],
  ['de', 'und so weiter'],
])('in %s, %j is no command', (language, utterance) => {
  expect(matchVoiceCommand(utterance, language)).toBeNull()
})

test.each(['tr', 'de'])('%s has the same commands as English', language => {
  expect(Object.keys(VOICE_PHRASES[language])).toEqual(Object.keys(VOICE_PHRASES.en))
})

test.each([
  ['en', 'switch to the lentil soup', ['Onion Soup', 'Red Lentil Soup']],
  ['de', 'wechsle zur Suppe', ['Käsespätzle', 'Rote Linsensuppe']],
  ['tr', 'çorbaya geç', ['Su Böreği', 'Mercimek Çorbası']],
  ['tr', 'böreğe geç', ['Mercimek Çorbası', 'Ispanaklı Börek']],
])('in %s, %j names the second of %j', (language, utterance, titles) => {
  expect(findNamedTitleIndex(utterance, titles, language)).toBe(1)
})
