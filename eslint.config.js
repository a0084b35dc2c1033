const expoConfig = require('eslint-config-expo/flat')
const { defineConfig } = require('eslint/config')
const globals = require('globals')

const PRODUCTION_FILES = ['index.js', 'App.js', 'app/**', 'modules/**']
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource']
const FRAMEWORK_PACKAGES = '^(react|@react-|expo|@expo)'

// Dependencies point one way: screens → components → store → (domain, database, injected services).
function restrictImports(files, { directories = [], packagePattern }) {
  const patterns = [{ regex: `^[./]+/(${['dev', 'test', ...directories].join('|')})/` }]
  if (packagePattern) patterns.push({ regex: packagePattern })
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } }
}

const VIEW_LAYERS = ['screens', 'navigation', 'components', 'hooks', 'context']
const layerRules = [
  restrictImports(PRODUCTION_FILES, {}),
  restrictImports(['app/{screens,navigation}/**'], { directories: ['database', 'services'] }),
  restrictImports(['app/{components,hooks,context}/**'], { directories: ['screens', 'database', 'services'] }),
  restrictImports(['app/services/**'], { directories: [...VIEW_LAYERS, 'store', 'database'] }),
  restrictImports(['app/store/**'], { directories: [...VIEW_LAYERS, 'services'], packagePattern: FRAMEWORK_PACKAGES }),
  restrictImports(['app/database/**'], {
    directories: [...VIEW_LAYERS, 'store', 'services'],
    packagePattern: `${FRAMEWORK_PACKAGES}|^mobx`,
  }),
  restrictImports(['app/domain/**'], {
    directories: [...VIEW_LAYERS, 'store', 'database', 'services', 'i18n', 'style'],
    packagePattern: `${FRAMEWORK_PACKAGES}|^mobx`,
  }),
]

// Node has the APIs that Hermes lacks, so no test would notice their use.
const HERMES_MESSAGE = 'Hermes does not implement this API.'
const OFFLINE_MESSAGE = 'The app makes no network calls.'
const ANCHORED_LOOKBEHIND = String.raw`/\(\?<[!=]\^/`
const runtimeRules = {
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message: HERMES_MESSAGE },
    { property: 'matchAll', message: 'Hermes omits named groups from its results. Use findMatches.' },
    { property: 'formatToParts', message: HERMES_MESSAGE },
    { object: 'RegExp', property: 'escape', message: HERMES_MESSAGE },
    ...['PluralRules', 'Segmenter', 'ListFormat', 'RelativeTimeFormat', 'DisplayNames', 'Locale'].map(property => ({
      object: 'Intl',
      property,
      message: HERMES_MESSAGE,
    })),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
    { selector: 'NewExpression[callee.name="RegExp"][arguments.1.value=/v/]', message: HERMES_MESSAGE },
    {
      selector: `Literal[raw=${ANCHORED_LOOKBEHIND}], TemplateElement[value.raw=${ANCHORED_LOOKBEHIND}]`,
      message: 'Hermes does not match text after ^ in a lookbehind. Use \\b.',
    },
    { selector: 'NewExpression[callee.name="Worker"]', message: HERMES_MESSAGE },
    { selector: 'Literal[value=/^https?:/], TemplateElement[value.raw=/^https?:/]', message: OFFLINE_MESSAGE },
  ],
  'no-restricted-globals': [
    'error',
    {
      globals: NETWORK_GLOBALS.map(name => ({ name, message: OFFLINE_MESSAGE })),
      checkGlobalObject: true,
    },
  ],
}

module.exports = defineConfig([
  { ignores: ['android/', 'ios/', 'dist/', '**/.expo/', 'assets/generated/'] },
  expoConfig,
  { rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true }], 'prefer-const': 'error' } },
  ...layerRules,
  { files: PRODUCTION_FILES, rules: runtimeRules },
  { files: ['test/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['{benchmarks,e2e,plugins,scripts}/**', '**/*.config.js'],
    languageOptions: { globals: globals.node },
  },
])
