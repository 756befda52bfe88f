import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';

/** Provides `app`, and fails any test during which the page logs an error or throws. */
export const test = baseTest.extend({
  async app({ page, locale }, provide) {
    const errors = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', (error) => errors.push(error.message));

    const app = new AppDriver(page, locale);
    await provide(app);

    expect(errors.filter((error) => !app.expectedError || !error.includes(app.expectedError))).toEqual([]);
  },
});
