import { expect } from './expect'

const testCases = []
let currentSuite = { names: [], setUpTasks: [] }

function declareSuite(name, declareTests) {
  const parentSuite = currentSuite
  currentSuite = { names: [...parentSuite.names, name], setUpTasks: [...parentSuite.setUpTasks] }
  declareTests()
  currentSuite = parentSuite
}

function declareTest(name, runTest) {
  testCases.push({ name: [...currentSuite.names, name].join(' > '), tasks: [...currentSuite.setUpTasks, runTest] })
}

function createMockFunction(implementation) {
  function mockFunction(...args) {
    mockFunction.mock.calls.push(args)
    return implementation?.(...args)
  }
  mockFunction.mock = { calls: [] }
  return mockFunction
}

for (const declare of [declareSuite, declareTest]) {
  declare.each = rows => (name, callback) => {
    const argumentLists = rows.every(Array.isArray) ? rows : rows.map(row => [row])
    argumentLists.forEach((args, rowIndex) => declare(`${name} (row ${rowIndex + 1})`, () => callback(...args)))
  }
}

Object.assign(globalThis, {
  beforeEach: task => currentSuite.setUpTasks.push(task),
  describe: declareSuite,
  expect,
  jest: { fn: createMockFunction },
  test: declareTest,
})

/** Runs the test files of Metro's `require.context` results, and prints each failure and a summary. */
export async function runTestFiles(contexts) {
  for (const requireFile of contexts) {
    for (const path of requireFile.keys()) declareSuite(path, () => requireFile(path))
  }

  let failureCount = 0
  for (const { name, tasks } of testCases) {
    try {
      for (const task of tasks) await task()
    } catch (error) {
      failureCount++
      console.log(`FAIL ${name}\n${error.stack}\n${error.cause ?? ''}`)
    }
  }
  console.log(`${testCases.length - failureCount} passed, ${failureCount} failed`)
}
