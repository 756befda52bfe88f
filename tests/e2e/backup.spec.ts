import { expect } from '@playwright/test';

import { DATA_SETS } from '@/dev/samples/dataSets';

import { createJpeg } from './support/createJpeg';
import { test } from './support/fixtures';

async function addPhoto(app, rigName) {
  await app.tapRow(rigName);
  await app.tapButton('Edit rig');
  await app.chooseFile('Add photo', await createJpeg(app.page));
  await app.getButton('Change photo').waitFor();
  await app.tapButton('Save');
  await app.tapButton('Back');
}

async function exportThenEraseData(app) {
  await app.tapButton('Backup & transfer');
  const bytes = await app.downloadFile('Save to a folder');
  await app.getText('Backup saved').waitFor();
  await app.page.evaluate(() => localStorage.clear());
  await app.open();
  return bytes;
}

test('two rigs and their photos return after export, data loss and import', async ({ app, page }) => {
  await app.open('/', DATA_SETS.sample());
  await addPhoto(app, 'Desk PC');
  await addPhoto(app, 'Living room');
  const bytes = await exportThenEraseData(app);

  await app.chooseFile('Restore a backup', bytes);
  await app.tapButton('Import 2 rigs');

  await expect(app.getText('10 components · runs 5 of 6 games')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Photo of Desk PC' })).toHaveJSProperty('naturalWidth', 1280);
  await expect(page.getByRole('img', { name: 'Photo of Living room' })).toHaveJSProperty(
    'naturalHeight',
    960,
  );
});

test('a backup re-saved as UTF-16 with CRLF imports', async ({ app }) => {
  await app.open('/', DATA_SETS.sample());
  const text = String(await exportThenEraseData(app));

  await app.chooseFile('Restore a backup', Buffer.from(`\uFEFF${text.replaceAll('\n', '\r\n')}`, 'utf16le'));
  await app.tapButton('Import 2 rigs');

  await expect(app.getText('Your rigs · 2 of 3')).toBeVisible();
});
