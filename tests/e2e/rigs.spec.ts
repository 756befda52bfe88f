import { expect } from '@playwright/test';

import { DATA_SETS } from '@/dev/samples/dataSets';

import { createJpeg } from './support/createJpeg';
import { test } from './support/fixtures';

async function addComponent(app, typeLabel, query, suggestion, fillDetails = async () => {}) {
  await app.tapButton(`Add: ${typeLabel}`);
  await app.pickSuggestion('Name', query, suggestion);
  await fillDetails();
  await app.tapButton('Save');
  await expect(app.page.getByRole('dialog')).toBeHidden();
}

async function recordDeskPc(app) {
  await app.tapButton('Add your first rig');
  await app.getField('Rig name').pressSequentially('Desk PC');
  await app.chooseFile('Add photo', await createJpeg(app.page));
  await addComponent(app, 'Processor', '5600x', 'Ryzen 5 5600X,');
  await addComponent(app, 'Graphics card', 'rtx 3060', 'GeForce RTX 3060,');
  await addComponent(app, 'Memory', 'vengeance lpx ddr4', 'Vengeance LPX DDR4,', async () => {
    await app.getField('Capacity per module').fill('16');
    await app.tapButton('Increase quantity');
  });
  await addComponent(app, 'Storage', '980 pro 1tb', '980 Pro 1TB');
  await app.tapButton('Save');
}

async function enterGameMinimum(app) {
  await app.tapButton('Compare');
  await app.tapButton('Add game or program');
  await app.getField('Title').fill('Iron Meridian');
  await app.getField('Processor').fill('Core i5-8400');
  await app.getField('Graphics card').fill('GeForce GTX 1060');
  await app.getField('Memory').fill('12');
  await app.getField('Free storage').fill('60');
  await app.tapButton('Save');
}

test('a recorded rig meets the minimum of a game, and both survive a restart', async ({ app, page }) => {
  await app.open();
  await recordDeskPc(app);
  await enterGameMinimum(app);
  await expect(app.getText('Meets minimum')).toBeVisible();

  await app.open();

  await expect(app.getText('32 GB')).toBeVisible();
  await expect(app.getText('4 components · runs 1 of 1 game')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Photo of Desk PC' })).toHaveJSProperty('naturalWidth', 1280);
});

test('a draft survives a restart', async ({ app }) => {
  await app.open('/rigs/new');
  await app.getField('Rig name').fill('Attic PC');

  await app.open();
  await app.tapButton('Continue');

  await expect(app.getField('Rig name')).toHaveValue('Attic PC');
});

test('saving an invalid component moves to its first error', async ({ app }) => {
  await app.open('/rigs/new');
  await app.tapButton('Add: Memory');
  await app.getField('Capacity per module').fill('512');

  await app.tapButton('Save');

  await expect(app.getField('Name')).toBeFocused();
});

test('a pasted report becomes a rig without typing', async ({ app }) => {
  await app.open();
  await app.writeClipboard('CPU: 5800x3d / GPU: RTX 3070 / RAM: 2x16');

  await app.tapButton('Fill in from a system report');
  await app.tapButton('Paste a report');
  await app.tapButton('Add 3 components');
  await app.tapButton('Save');

  await expect(app.getText('Total memory')).toBeVisible();
  await expect(app.getText('Ryzen 7 5800X3D')).toBeVisible();
});

test('Back from a rig that a link opened leads home', async ({ app }) => {
  await app.open('/rigs/desk-pc', DATA_SETS.sample());

  await app.tapButton('Back');

  await expect(app.getText('Your rigs · 2 of 3')).toBeVisible();
});

test('sharing a rig as an image yields a PNG', async ({ app }) => {
  await app.open('/rigs/desk-pc', DATA_SETS.sample());
  await app.tapButton('Share');
  await app.tapTab('Image');

  const image = await app.downloadFile('Share');

  expect(image.toString('latin1', 1, 4)).toBe('PNG');
});
