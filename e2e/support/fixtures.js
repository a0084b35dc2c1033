import { test as baseTest, expect } from '@playwright/test'

import { AppDriver } from './AppDriver'

export const LOCALES = ['en-GB', 'tr-TR', 'de-DE']

/** Adds the `app` fixture, which also fails the test on any console error or uncaught exception. */
export const test = baseTest.extend({
  async app({ page, locale }, runTest) {
    const errors = []
    page.on('console', message => message.type() === 'error' && errors.push(message.text()))
    page.on('pageerror', error => errors.push(error.message))

    await runTest(new AppDriver(page, locale.slice(0, 2)))

    expect(errors).toEqual([])
  },
})
