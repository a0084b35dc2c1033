import { isHiddenFromAccessibility, screen } from '@testing-library/react-native'

import { createFakePurchases } from '../../dev/fakes/createFakePurchases'
import { changePosture, renderApp } from '../support/renderApp'
import { suppressWarnings } from '../support/suppressWarnings'
import {
  addShoppingItems,
  enterText,
  PORRIDGE_TEXT,
  pressButton,
  pressButtons,
  pressControl,
  savePorridge,
  searchRecipes,
  selectTab,
  startCooking,
  startPresetTimers,
} from '../support/userActions'

const CONTROL_ROLES = /^(button|checkbox|radio|switch|tab|adjustable)$/
// An icon is a private-use character, which is not a name.
const READABLE_NAME = /[\p{L}\p{N}]/u

// Each action of a flow leads to a screen or sheet that is checked.
const FLOWS = {
  'Library and search': [
    () => pressControl('checkbox', 'Quick-25'),
    () => searchRecipes('salt'),
    () => pressButton('Chapter: All chapters'),
  ],
  'Recipe Detail': [
    () => savePorridge(),
    () => pressButtons('Make more', 'Add to shopping list'),
    () => pressButton('Add to shopping list'),
    () => pressButtons('Close', '150 g oats'),
    () => pressButtons('Close', 'Add a note'),
    () => pressButtons('Close', 'More actions'),
    () => pressButton('Delete'),
  ],
  'Cook Mode and the Cover Screen': [
    () => startCooking('Scottish Shortbread'),
    () => pressButton('Start timer: 2 min'),
    () => pressButton('Open timer: 2 min'),
    () => pressButtons('Close', 'Timer'),
    services => changePosture(services, 'folded'),
    () => pressButton('Show the whole list'),
  ],
  'Timers and Shopping': [
    () => startPresetTimers('1 min', '3 min'),
    () => addShoppingItems('milk'),
    () => pressButton('Edit milk'),
    () => pressButtons('Close', /1 min timer/),
  ],
  'Import and the editor': [
    () => pressButton('Add a recipe'),
    () => pressButtons('Scan a page', 'Use the camera', 'Take photo'),
    () => selectTab('Paste'),
    () => enterText('Recipe text', `${PORRIDGE_TEXT}\nShare this recipe\nPrint\nLeave a comment`),
    () => pressButtons('Parse', '100 g oats', 'Options: Step 1', /removed line/),
  ],
  'Settings and About': [() => pressButton('Settings'), () => pressButton('About')],
}

function isControl({ type, props }) {
  return type === 'TextInput' || Boolean(props.onClick || props.onAccessibilityAction)
}

function expectNamedControls() {
  const controls = screen.container.queryAll(element => isControl(element) && !isHiddenFromAccessibility(element))
  const namedControls = [
    ...screen.queryAllByRole(CONTROL_ROLES, { name: READABLE_NAME }),
    ...screen.queryAllByLabelText(READABLE_NAME).filter(element => element.type === 'TextInput'),
  ]

  expect(controls.length).toBeGreaterThan(0)
  expect(controls.filter(control => !namedControls.includes(control)).map(control => control.toJSON())).toEqual([])
}

test.each(Object.entries(FLOWS))('every control in %s has a role and a name', async (_, actions) => {
  const services = await renderApp()

  for (const performAction of actions) {
    await performAction(services)
    expectNamedControls()
  }
})

test.each([
  ['purchase', { purchases: createFakePurchases('locked') }],
  ['launch error', { openDatabase: () => Promise.reject(new Error('file is not a database')) }],
])('every control on the %s screen has a role and a name', async (_, serviceOverrides) => {
  suppressWarnings()

  await renderApp(serviceOverrides)

  expectNamedControls()
})

test('a step with a chip is read as one sentence, not word by word', async () => {
  await renderApp()

  await savePorridge()

  expect(screen.getByLabelText('Pour 400 ml milk over the oats and simmer for 5 minutes.')).toBeOnTheScreen()
  expect(screen.queryByText('simmer')).toBeNull()
})
