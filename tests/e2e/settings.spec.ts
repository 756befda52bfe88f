import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('a chosen language survives a restart', async ({ app }) => {
  await app.open('/settings');
  await app.selectOption('Language', 'de');
  await app.getText('Einstellungen').waitFor();

  await app.open();

  await expect(app.getButton('Einstellungen')).toBeVisible();
});

test('a chosen theme recolours the screen beneath', async ({ app, page }) => {
  await app.open('/settings');

  await page.getByRole('radio', { name: 'Enthusiast' }).click();
  await app.tapButton('Back');

  await expect(app.getButton('Add your first rig')).toHaveCSS('background-color', 'rgb(203, 148, 255)');
});
