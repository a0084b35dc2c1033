afterEach(() => jest.restoreAllMocks())

/** Suppresses console.warn until the end of the current test. */
export function suppressWarnings() {
  jest.spyOn(console, 'warn').mockImplementation(() => {})
}
