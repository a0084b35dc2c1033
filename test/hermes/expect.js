// Jest's own `expect` imports Node's modules, which Hermes lacks. Its equality functions do not.
const { equals, iterableEquality, subsetEquality, typeEquality } = require('@jest/expect-utils')

const isEqual = (actual, expected) => equals(actual, expected, [iterableEquality])
const matchesText = (text, pattern) => (typeof pattern === 'string' ? text.includes(pattern) : pattern.test(text))

function captureError(task) {
  try {
    task()
    return null
  } catch (error) {
    return error
  }
}

function matchesError(actual, expected = '') {
  const error = typeof actual === 'function' ? captureError(actual) : actual
  if (error === null) return false
  if (typeof expected === 'function') return error instanceof expected
  return expected.asymmetricMatch ? isEqual(error, expected) : matchesText(error.message, expected)
}

const MATCHERS = {
  toBe: Object.is,
  toBeCloseTo: (actual, expected, digitCount = 2) => Math.abs(actual - expected) < 10 ** -digitCount / 2,
  toBeGreaterThan: (actual, expected) => actual > expected,
  toBeGreaterThanOrEqual: (actual, expected) => actual >= expected,
  toBeLessThan: (actual, expected) => actual < expected,
  toBeLessThanOrEqual: (actual, expected) => actual <= expected,
  toBeNull: actual => actual === null,
  toBeUndefined: actual => actual === undefined,
  toContain: (actual, expected) => actual.includes(expected),
  toContainEqual: (actual, expected) => actual.some(element => isEqual(element, expected)),
  toEqual: isEqual,
  toHaveBeenCalled: ({ mock }) => mock.calls.length > 0,
  toHaveLength: (actual, expected) => actual.length === expected,
  toMatch: matchesText,
  toMatchObject: (actual, expected) => equals(actual, expected, [iterableEquality, subsetEquality]),
  toStrictEqual: (actual, expected) => equals(actual, expected, [iterableEquality, typeEquality], true),
  toThrow: matchesError,
}

function mapMatchers(createMatcher) {
  return Object.fromEntries(Object.keys(MATCHERS).map(name => [name, (...args) => createMatcher(name, args)]))
}

function assertMatch(actual, name, args, isNegated = false) {
  if (Boolean(MATCHERS[name](actual, ...args)) !== isNegated) return
  throw new Error(`Expected ${JSON.stringify(actual)} ${isNegated ? 'not ' : ''}${name} ${JSON.stringify(args)}`)
}

function getRejection(promise) {
  return promise.then(
    value => Promise.reject(new Error(`Expected a rejection; resolved to ${JSON.stringify(value)}`)),
    error => error,
  )
}

export function expect(actual) {
  return {
    ...mapMatchers((name, args) => assertMatch(actual, name, args)),
    not: mapMatchers((name, args) => assertMatch(actual, name, args, true)),
    resolves: mapMatchers(async (name, args) => assertMatch(await actual, name, args)),
    rejects: mapMatchers(async (name, args) => assertMatch(await getRejection(actual), name, args)),
  }
}

expect.any = Type => ({ asymmetricMatch: actual => Object(actual) instanceof Type })
expect.arrayContaining = elements => ({
  asymmetricMatch: actual => elements.every(element => MATCHERS.toContainEqual(actual, element)),
})
expect.closeTo = (...args) => ({ asymmetricMatch: actual => MATCHERS.toBeCloseTo(actual, ...args) })
expect.objectContaining = fields => ({ asymmetricMatch: actual => MATCHERS.toMatchObject(actual, fields) })
expect.stringContaining = text => ({ asymmetricMatch: actual => matchesText(actual, text) })
expect.stringMatching = pattern => ({ asymmetricMatch: actual => matchesText(actual, new RegExp(pattern)) })
