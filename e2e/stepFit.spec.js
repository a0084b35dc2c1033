import { expect } from '@playwright/test'
import * as fc from 'fast-check'

import { splitIntoBatches } from '../app/domain/records/recordLists'
import { recipes, serveCatalog } from './support/catalog'
import { emulateSafeArea } from './support/emulateSafeArea'
import { LOCALES, test } from './support/fixtures'

const SAMPLE_SIZE = 200
const STEPS_PER_RECIPE = 25
const INSETS_BY_PRESET = { compact: { top: 47, bottom: 34 }, tabletop: { top: 32, bottom: 24 } }

// Joining the sampled steps into a few recipes makes each one a press of Next instead of a search.
function buildSampleRecipes() {
  const steps = recipes.flatMap(recipe => recipe.steps)
  const [sampledSteps] = fc.sample(fc.shuffledSubarray(steps, { minLength: SAMPLE_SIZE, maxLength: SAMPLE_SIZE }), {
    numRuns: 1,
    seed: 1,
    unbiased: true,
  })
  const ingredients = recipes.flatMap(recipe => recipe.ingredients)
  return splitIntoBatches(sampledSteps, STEPS_PER_RECIPE).map((batch, index) => ({
    ...recipes[index * STEPS_PER_RECIPE],
    ingredients: ingredients.filter(({ id }) => batch.some(step => step.ingredientIds.includes(id))),
    steps: batch,
  }))
}

// Runs in the page.
async function listOverflowingSteps({ stepCount, buttonLabel }) {
  const waitForFrame = () => new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve)))
  const stepTexts = []
  for (let index = 0; index < stepCount; index++) {
    if (index > 0) document.querySelector(`[data-testid=cook-controls] [aria-label="${buttonLabel}"]`).click()
    for (let frameCount = 0; frameCount < 4; frameCount++) await waitForFrame()
    if (document.querySelector('[data-testid=overflow-hint]')) {
      stepTexts.push(document.querySelector('[data-testid=step-scroll]').textContent)
    }
  }
  return stepTexts
}

test('a step whose amounts do not fit shows that there is more', async ({ app, page }) => {
  const recipe = recipes.find(({ ingredients }) => ingredients.length >= 12)
  const steps = [{ ...recipe.steps[0], ingredientIds: recipe.ingredients.map(({ id }) => id) }]
  await serveCatalog(page, [{ ...recipe, steps }])
  await page.setViewportSize({ width: 375, height: 667 })
  await app.launchApp()
  await app.showRecipe(recipe)

  await app.startCooking(0)

  await expect(page.getByTestId('overflow-hint').last()).toBeInViewport()
})

for (const locale of LOCALES) {
  test.describe(locale, () => {
    test.use({ locale })

    for (const [presetName, insets] of Object.entries(INSETS_BY_PRESET)) {
      test(`in ${presetName}, 95% of steps and their amounts fit beside three timers`, async ({ app, page }) => {
        const sampleRecipes = buildSampleRecipes()
        await serveCatalog(page, sampleRecipes)
        await emulateSafeArea(page, insets)
        await app.launchApp()
        await app.emulatePreset(presetName)
        await app.startPresetTimers([30, 30, 30])

        const overflowingSteps = []
        for (const recipe of sampleRecipes) {
          await app.showRecipe(recipe)
          await app.startCooking(0)
          const options = { stepCount: recipe.steps.length, buttonLabel: app.t('cook.next') }
          overflowingSteps.push(...(await page.evaluate(listOverflowingSteps, options)))
          await expect(app.findControl('button', app.t('cook.finish'))).toBeVisible()
          await app.leaveCookMode()
          await app.returnToLibrary()
        }

        console.log(`${locale} ${presetName}: ${SAMPLE_SIZE - overflowingSteps.length} of ${SAMPLE_SIZE} steps fit`)
        expect(overflowingSteps.length, overflowingSteps.join('\n')).toBeLessThanOrEqual(0.05 * SAMPLE_SIZE)
      })
    }
  })
}
