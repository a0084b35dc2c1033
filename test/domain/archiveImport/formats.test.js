import { strToU8, zipSync } from 'fflate'

import { findChapter } from '../../../app/domain/archiveImport/findChapter'
import { createPickedFile } from '../../support/createPickedFile'
import { encodeJson, encodePaprikaRecipe, readAllEntries, readFirstEntry, SOUP_TEXT } from './archiveFixtures'

const PHOTO = [1, 2, 3]
const PHOTO_BYTES = Uint8Array.from(PHOTO)
const PHOTO_BASE64 = 'AQID'
const THUMBNAIL_BYTES = Uint8Array.of(9)

describe('Paprika', () => {
  const readFields = fields => readFirstEntry('Stew.paprikarecipe', encodePaprikaRecipe(fields))

  test('a recipe keeps all of its fields', async () => {
    const entry = await readFields({
      name: 'Spätzle\n',
      ingredients: 'Für den Teig:\r\n1.000 g Mehl\r\n\r\nSalz',
      directions: '1. Den Teig schlagen.\n\n2. In das Wasser schaben.',
      servings: 'für 6 Personen',
      prep_time: '20 Min.',
      cook_time: '10',
      description: 'Von Oma.',
      notes: null,
      source: 'Familienbuch',
      categories: ['Nudelgerichte', 'Sonntag'],
      rating: 4,
      on_favorites: 1,
      photo_data: PHOTO_BASE64,
    })

    expect(entry).toMatchObject({
      recipe: {
        title: 'Spätzle',
        description: 'Von Oma.',
        attribution: 'Familienbuch',
        chapter: 'pasta-grains',
        baseYield: 6,
        totalMinutes: 30,
        ingredients: [
          { amount: 1000, unit: 'g', name: 'Mehl', group: 'Für den Teig' },
          { amount: null, name: 'Salz', group: 'Für den Teig' },
        ],
        steps: [{ text: 'Den Teig schlagen.' }, { text: 'In das Wasser schaben.' }],
      },
      note: 'Vorbereitungszeit: 20 Min.\nKochzeit: 10 min',
      tagNames: ['Nudelgerichte', 'Sonntag'],
      starCount: 4,
      isFavorite: true,
      photo: PHOTO,
    })
  })

  test('the large photo is preferred to its thumbnail', async () => {
    const photos = [
      { filename: 'a.jpg', data: 'CAgI' },
      { filename: 'b.jpg', data: PHOTO_BASE64 },
    ]

    const entry = await readFields({ name: 'Stew', photo_data: 'CQkJ', photo_large: 'b.jpg', photos })

    expect(entry.photo).toEqual(PHOTO)
  })

  test('joined emoji stay joined', async () => {
    const { recipe } = await readFields({ name: 'Stew 👩‍🍳', directions: 'Feed the family 👨‍👩‍👧.' })

    expect(recipe).toMatchObject({ title: 'Stew 👩‍🍳', steps: [{ text: 'Feed the family 👨‍👩‍👧.' }] })
  })
})

describe('Mela', () => {
  const readFields = fields => readFirstEntry('Stew.melarecipe', encodeJson(fields))

  test('a recipe keeps its groups and every line', async () => {
    const entry = await readFields({
      title: 'Tart',
      text: 'For autumn.',
      ingredients: '# Crust\n200 g flour\nLeftover ingredients\n1 egg',
      instructions: '# Crust\nKnead **briefly**.\nShare',
      yield: 8,
      categories: ['Baking'],
      favorite: true,
      images: [PHOTO_BASE64],
    })

    expect(entry).toMatchObject({
      recipe: {
        description: 'For autumn.',
        baseYield: 8,
        ingredients: [{ name: 'flour', group: 'Crust' }, { name: 'Leftover ingredients' }, { name: 'egg' }],
        steps: [{ text: 'Crust: Knead briefly.' }, { text: 'Share' }],
      },
      note: '',
      tagNames: ['Baking'],
      isFavorite: true,
      photo: PHOTO,
    })
  })

  test('a yield or total time that is no number goes to the note', async () => {
    expect(await readFields({ title: 'Brine', yield: 'plenty', totalTime: '2 days' })).toMatchObject({
      recipe: { baseYield: null, totalMinutes: null },
      note: 'Yield: plenty\nTotal time: 2 days',
    })
  })

  test.each(['', '\u200b'])('the title %j is replaced by the file name', async title => {
    expect((await readFields({ title, ingredients: '1 egg' })).recipe.title).toBe('Stew')
  })

  test('a recipe without an id gets one that depends only on its content', async () => {
    const entries = await Promise.all(['1 egg', '1 egg', '2 eggs'].map(ingredients => readFields({ ingredients })))

    expect(entries.map(entry => entry.externalId === entries[0].externalId)).toEqual([true, true, false])
  })
})

test('a Crouton recipe keeps its order, sections, units and ranges', async () => {
  const buildRow = (order, name, quantity) => ({ order, ingredient: { name }, quantity })
  const bytes = encodeJson({
    uuid: 'U1',
    name: 'Gravy',
    serves: 4,
    duration: 5,
    cookingDuration: 10,
    ingredients: [
      buildRow(3, 'salt'),
      buildRow(0, 'Base', { quantityType: 'SECTION' }),
      buildRow(1, 'stock', { quantityType: 'MILLS', amount: 400 }),
      buildRow(2, 'flour', { quantityType: 'TABLESPOON', amount: 1.5, secondaryAmount: 2 }),
    ],
    steps: [
      { order: 1, step: 'Whisk until smooth.' },
      { order: 0, step: 'Stove', isSection: true },
    ],
    tags: [{ name: 'Sauces' }],
    images: [PHOTO_BASE64],
  })

  expect(await readFirstEntry('Gravy.crumb', bytes)).toMatchObject({
    externalId: 'crouton:U1',
    recipe: {
      baseYield: 4,
      totalMinutes: 15,
      ingredients: [
        { amount: 400, unit: 'ml', name: 'stock', group: 'Base' },
        { amount: 1.5, maxAmount: 2, unit: 'tbsp' },
        { amount: null, name: 'salt' },
      ],
      steps: [{ text: 'Stove: Whisk until smooth.' }],
    },
    tagNames: ['Sauces'],
    photo: PHOTO,
  })
})

describe('Mealie', () => {
  test('an export keeps parsed and unparsed ingredients, and the original photo', async () => {
    const recipe = {
      id: 'c0ffee',
      slug: 'brot',
      name: 'Brot',
      recipe_servings: 8,
      recipe_ingredient: [
        { title: 'Teig', quantity: 1.125, unit: { name: 'kg' }, food: { name: 'Mehl' }, note: 'gesiebt' },
        { quantity: 1, unit: null, food: null, note: '2 TL Salz' },
        { quantity: 0, note: 'Wasser' },
      ],
      recipe_instructions: [{ title: '', text: 'Das Mehl mit dem Wasser und dem Salz kneten.' }],
      recipe_category: [{ name: 'Backen' }],
      tags: ['Wochenende'],
      notes: [{ title: 'Tipp', text: 'Hält eine Woche.' }],
      rating: 5,
    }
    const images = { 'min-original.webp': THUMBNAIL_BYTES, 'original.webp': PHOTO_BYTES }

    const entry = await readFirstEntry(
      'export.zip',
      zipSync({ recipes: { brot: { 'brot.json': encodeJson(recipe), images } } }),
    )

    expect(entry).toMatchObject({
      externalId: 'mealie:c0ffee',
      recipe: {
        baseYield: 8,
        ingredients: [
          { amount: 1.125, unit: 'kg', name: 'Mehl', note: 'gesiebt', group: 'Teig' },
          { amount: 2, unit: 'tsp', name: 'Salz' },
          { amount: null, name: 'Wasser' },
        ],
      },
      note: 'Tipp\nHält eine Woche.',
      tagNames: ['Backen', 'Wochenende'],
      starCount: 5,
      photo: PHOTO,
    })
  })

  test('a recipe with camelCase keys is read', async () => {
    const recipe = {
      slug: 'tea',
      name: 'Tea',
      orgURL: 'https://example.com',
      recipeIngredient: [{ note: '1 l water' }],
    }

    expect((await readFirstEntry('tea.json', encodeJson(recipe))).recipe).toMatchObject({
      attribution: 'https://example.com',
      ingredients: [{ amount: 1, unit: 'l' }],
    })
  })
})

test('a Tandoor export keeps its parts, templates, step times and photo', async () => {
  const buildRow = (amount, unit, food) => ({ amount, unit: { name: unit }, food: { name: food } })
  const recipe = {
    name: 'Flatbread',
    working_time: 15,
    waiting_time: 60,
    servings: 6,
    servings_text: 'pieces',
    keywords: [{ name: 'Bread' }],
    steps: [
      { name: 'Dough', instruction: 'Knead {{ ingredients[0] }}.', ingredients: [buildRow('300.0', 'g', 'flour')] },
      { name: '', instruction: 'Fry in oil.', time: 4, ingredients: [{ ...buildRow(1, 'g', 'oil'), no_amount: true }] },
    ],
  }
  const recipeZip = zipSync({ 'recipe.json': encodeJson(recipe), 'image.png': PHOTO_BYTES })

  expect(await readFirstEntry('export.zip', zipSync({ '1.zip': recipeZip }))).toMatchObject({
    recipe: {
      baseYield: 6,
      yieldUnit: 'piece',
      totalMinutes: 75,
      ingredients: [
        { amount: 300, name: 'flour', group: 'Dough' },
        { amount: null, name: 'oil', group: null },
      ],
      steps: [{ text: 'Dough: Knead 300 g flour.' }, { text: 'Fry in oil. (4 min)' }],
    },
    tagNames: ['Bread'],
    photo: PHOTO,
  })
})

describe('schema.org', () => {
  const RECIPE = {
    '@type': 'Recipe',
    name: 'Mac &amp; Cheese',
    recipeIngredient: ['&frac12; lb macaroni'],
    recipeInstructions: ['Boil the pasta.'],
  }
  const readFields = fields => readFirstEntry('recipe.json', encodeJson({ ...RECIPE, ...fields }))

  test('a Nextcloud Cookbook export keeps its photo and keywords, and omits nothing', async () => {
    const recipe = { ...RECIPE, recipeCategory: 'Pasta', keywords: 'kids, cheap', image: 'https://example.com/a.jpg' }
    const files = { 'recipe.json': encodeJson(recipe), 'full.jpg': PHOTO_BYTES, 'thumb.jpg': THUMBNAIL_BYTES }

    expect(await readAllEntries(createPickedFile('Recipes.zip', zipSync({ Mac: files })))).toMatchObject({
      entries: [
        {
          recipe: { title: 'Mac & Cheese', ingredients: [{ amount: 0.5, unit: 'lb' }] },
          tagNames: ['Pasta', 'kids', 'cheap'],
          photo: PHOTO,
        },
      ],
      omissions: [],
    })
  })

  test('every recipe of a graph is read', async () => {
    const graph = [{ '@type': 'WebPage', name: 'Home' }, RECIPE, { ...RECIPE, '@type': ['Recipe'], name: 'Tea' }]

    const { entries } = await readAllEntries(createPickedFile('page.jsonld', encodeJson([{ '@graph': graph }])))

    expect(entries.map(entry => entry.recipe.title)).toEqual(['Mac & Cheese', 'Tea'])
  })

  test.each([
    ['<p>Boil it.</p><p>Drain it.</p>', ['Boil it.', 'Drain it.']],
    [
      [{ '@type': 'HowToStep', name: 'Boil', text: 'Boil it.' }, { name: 'Drain it.' }],
      ['Boil it.', 'Drain it.'],
    ],
    [[{ '@type': 'HowToSection', name: 'Pasta', itemListElement: [{ text: 'Boil it.' }] }], ['Pasta: Boil it.']],
  ])('the instructions %j are the steps %j', async (recipeInstructions, expected) => {
    expect((await readFields({ recipeInstructions })).recipe.steps.map(step => step.text)).toEqual(expected)
  })

  test.each([
    ['PT1H30M', 90],
    ['P0DT0H20M0S', 20],
    ['PT5400S', 90],
    ['P1DT2H', 1560],
    ['PT0H0M', null],
  ])('the total time %s is %p minutes', async (totalTime, expected) => {
    expect((await readFields({ totalTime })).recipe.totalMinutes).toBe(expected)
  })

  test.each([
    [{ ratingValue: '4', ratingCount: 1 }, 4],
    [{ ratingValue: 6, bestRating: 10 }, 3],
    [{ ratingValue: 4.6, ratingCount: 812 }, null],
  ])('the rating %j is %p stars', async (aggregateRating, expected) => {
    expect((await readFields({ aggregateRating })).starCount).toBe(expected)
  })
})

describe('text files', () => {
  test('Markdown keeps its front matter, tip and linked photo', async () => {
    const frontMatter = '---\ntags: [Soups, winter]\nsource: "A neighbor"\nlayout: post\n---'
    const text = `${frontMatter}\n# ${SOUP_TEXT}\n\nTip: it freezes well.\n\n![](../photos/leek%20soup.jpg)`
    const bytes = zipSync({ 'notes/soup.md': strToU8(text), 'photos/leek soup.jpg': PHOTO_BYTES })

    expect(await readFirstEntry('notes.zip', bytes)).toMatchObject({
      recipe: {
        title: 'Leek Soup',
        attribution: 'A neighbor',
        chapter: 'soups-stews',
        ingredients: [{}, {}],
        steps: [{}],
      },
      note: 'Tip: it freezes well.\n\nlayout: post',
      tagNames: ['Soups', 'winter'],
      photo: PHOTO,
    })
  })

  test('a file without a title takes its file name', async () => {
    const { recipe } = await readFirstEntry('Green soup.txt', strToU8(SOUP_TEXT.replace('Leek Soup', '')))

    expect(recipe.title).toBe('Green soup')
  })

  test('a byte order mark and Windows line breaks give the same recipe', async () => {
    const entry = await readFirstEntry('Soup.TXT', strToU8(`\ufeff${SOUP_TEXT.replaceAll('\n', '\r\n')}\r\n`))

    expect(entry.recipe.title).toBe('Leek Soup')
    expect(entry).toEqual(await readFirstEntry('Soup.txt', strToU8(SOUP_TEXT)))
  })
})

test.each([
  [['Vegetarian', 'Soups & Stews'], 'soups-stews'],
  [['Course: Main'], 'mains'],
  [['Main Dishes', 'Fish'], 'seafood'],
  [['Eintöpfe'], 'soups-stews'],
  [['Hauptgerichte'], 'mains'],
  [['TATLILAR'], 'desserts'],
  [['Çorba Tarifleri'], 'soups-stews'],
  [['Fish cakes', 'Christmas'], null],
])('the categories %j are in the chapter %p', (categoryNames, expected) => {
  expect(findChapter(categoryNames)).toBe(expected)
})
