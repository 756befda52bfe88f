import { expect } from '@playwright/test';

import { createComponent, createDocument, createRig } from '@/tests/support/factories';

import { test } from './support/fixtures';

const components = Array.from({ length: 60 }, (_, index) => createComponent('other_hw', `Fan ${index + 1}`));
const STORED_TEXT = JSON.stringify(createDocument({ rigs: [createRig({ id: 'desk', components })] }));

for (const path of ['/rigs/desk', '/rigs/desk/edit']) {
  test(`scrolls to the 60th component at ${path}`, async ({ app }) => {
    await app.open(path, STORED_TEXT);

    await app.scrollTo(app.getText('Fan 60'));

    await expect(app.getText('Fan 60')).toBeInViewport();
  });
}

test('Save returns from the end of the editor to an empty name', async ({ app }) => {
  await app.open('/rigs/desk/edit', STORED_TEXT);
  await app.getField('Rig name').clear();
  await app.scrollTo(app.getText('Fan 60'));

  await app.tapButton('Save');

  await expect(app.getField('Rig name')).toBeInViewport();
});
