import { expect } from '@playwright/test';
import { source as axeSource } from 'axe-core';

import { SAMPLE_DOCUMENT } from '@/dev/samples/sampleDocument';

import { openScene, SCENES } from './scenes/scenes';
import { findLayoutFaults } from './support/findLayoutFaults';
import { test } from './support/fixtures';

async function findSeriousViolations(page) {
  await page.evaluate(axeSource);
  return page.evaluate(async () => {
    const { violations } = await globalThis.axe.run({ resultTypes: ['violations'], elementRef: true });
    // A toast can expire during the audit; it is then hidden and part-way through fading out.
    const isFadingOut = (id, element) =>
      id === 'color-contrast' && element.closest('[style*="opacity: 0"] [aria-hidden=true]');
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.filter(({ element }) => !isFadingOut(id, element)).map(({ html }) => `${id}: ${html}`),
      );
  });
}

for (const [sceneName, scene] of Object.entries(SCENES)) {
  test(`${sceneName} has no accessibility fault`, async ({ app, page }) => {
    await openScene(app, scene, SAMPLE_DOCUMENT);

    expect([...(await findLayoutFaults(page)), ...(await findSeriousViolations(page))]).toEqual([]);
  });
}
