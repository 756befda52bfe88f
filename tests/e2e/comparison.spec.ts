import { expect } from '@playwright/test';

import { DATA_SETS } from '@/dev/samples/dataSets';

import { test } from './support/fixtures';

test('a known game gets a verdict from its title alone', async ({ app, page }) => {
  await app.open('/profiles/new', DATA_SETS.sample());

  await app.pickSuggestion('Title', 'cyberp', 'Cyberpunk 2077');
  await app.tapButton('Save');

  await expect(page.getByRole('heading', { name: /^Meets/ })).toBeVisible();
});

test('a pasted store page gets a verdict with its reason', async ({ app }) => {
  await app.open('/profiles/new', DATA_SETS.sample());
  await app.writeClipboard('MINIMUM:\r\nMemory: 16 GB RAM\r\nGraphics: RTX 2060\r\nVRAM: 12 GB');

  await app.tapRow('Paste from a store page');
  await app.getField('Title').fill('Texture Heavy');
  await app.tapButton('Save');

  await expect(app.getText('Does not meet')).toBeVisible();
  await expect(app.getText('Too little video memory: 8 GB of 12 GB.')).toBeVisible();
});

test('search finds one of 300 profiles', async ({ app, page }) => {
  await app.open('/profiles', DATA_SETS.large());

  await app.tapButton('Search games');
  await page.keyboard.type('game 123');

  await expect(page.getByRole('button', { name: /^Game/ })).toHaveText([/^Game 123/]);
});
