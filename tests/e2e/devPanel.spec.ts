import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 900 }, isMobile: false });

test('a wide window shows the last widget update', async ({ app }) => {
  await app.open();

  await expect(app.getText('Add a rig in the app')).toBeVisible();
});

test('the developer panel loads sample data', async ({ app }) => {
  await app.open();

  await app.tapButton('sample');

  await expect(app.getText('Your rigs · 2 of 3')).toBeVisible();
});
