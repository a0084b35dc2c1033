import { findMeasure, findUnit } from '../../../app/domain/quantity/unitLookup'

test.each([
  ['Tbsp.', 'en', 'tbsp', 1],
  ['T', 'en', 'tbsp', 1],
  ['t', 'en', 'tsp', 1],
  ['fl. oz.', 'en', 'fl_oz', 1],
  ['pint', 'en', 'cup', 2],
  ['quarts', 'en', 'cup', 4],
  ['gallon', 'en', 'cup', 16],
  ['Eßlöffel', 'de', 'tbsp', 1],
  ['dl', 'de', 'ml', 100],
  ['cl', 'de', 'ml', 10],
  ['YEMEK\u00a0KAŞIĞI', 'tr', 'tbsp', 1],
  ['gr', 'tr', 'g', 1],
  ['adet', 'tr', 'piece', 1],
])('%s in %s is the unit %s with the factor %d', (spelling, language, unit, factor) => {
  expect(findUnit(spelling, language)).toMatchObject({ unit, factor, unitLabel: null })
})

test.each([
  ['cloves', 'en', 'clove'],
  ['Pck', 'de', 'Pck.'],
  ['Dosen', 'en', 'Dose'],
  ['cay kasigi', 'tr', 'çay kaşığı'],
  ['bag', 'en', 'bag'],
  ['bag', 'tr', 'bağ'],
  ['kase', 'tr', 'kase'],
])('%s in %s is a piece with the label %s', (spelling, language, unitLabel) => {
  expect(findUnit(spelling, language)).toMatchObject({ unit: 'piece', unitLabel })
})

test.each([
  ['Käse', 'de'],
  ['dal', 'en'],
  ['constructor', 'en'],
  ['', 'en'],
])('%j in %s is no unit', (spelling, language) => {
  expect(findUnit(spelling, language)).toBeNull()
})

test.each([null, 'wedge', 'g'])('the label %j is no measure', unitLabel => {
  expect(findMeasure(unitLabel)).toBeNull()
})
