import { foldText } from '../../../app/domain/text/foldText'

test.each([
  ['İmam Bayıldı', 'imam bayildi'],
  ['ISPANAK', 'ispanak'],
  ['Grieß', 'griess'],
  ['Ka\u0308se', 'kase'],
  ['Schweine\u00adschnitzel', 'schweineschnitzel'],
  ['1½ cups', '1½ cups'],
])('foldText(%j) returns %j', (text, expected) => {
  expect(foldText(text)).toBe(expected)
})
