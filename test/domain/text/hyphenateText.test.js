import { hyphenateText, SOFT_HYPHEN } from '../../../app/domain/text/hyphenateText'

test.each([
  'Haupt|gerichte',
  'Fisch & Meeres|früchte',
  'Champignon|creme|suppe',
  'Schnitt|knoblauch|taschen',
  'Apfel|pfannkuchen',
  'Kichererbsen|eintopf',
  'Kreuzkümmel|kartoffeln',
  'Kam|bod|scha|ni|scher Fisch',
  'Alev|len|di|ril|miş Muz',
  'Schwarzwälder Kirschtorte',
  'Mediterranean Sweet-and-Sour Peppers',
])('hyphenateText gives %s', expected => {
  const text = expected.split('|').join('')

  expect(hyphenateText(text).split(SOFT_HYPHEN).join('|')).toBe(expected)
})
