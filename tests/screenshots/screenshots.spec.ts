import { expect } from '@playwright/test';

import { createLargeDocument } from '@/dev/samples/createLargeDocument';
import { SAMPLE_DOCUMENT } from '@/dev/samples/sampleDocument';
import { mergeSettings } from '@/src/utils/document/documentChanges';

import { openScene, SCENES } from '../e2e/scenes/scenes';
import { findLayoutFaults } from '../e2e/support/findLayoutFaults';
import { test } from '../e2e/support/fixtures';

const REGULAR_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 44, bottom: 20 } };
const SMALL_PHONE = { viewport: { width: 320, height: 640 }, insets: { top: 20, bottom: 0 } };

const VARIANTS = {
  default: {},
  narrow: { phone: SMALL_PHONE },
  light: { settings: { appearance: 'light' } },
  red: { settings: { theme: 'red' } },
  green: { settings: { theme: 'green' } },
  enthusiast: { settings: { theme: 'enthusiast' } },
  german: { phone: SMALL_PHONE, locale: 'de-DE' },
  ukrainian: { phone: SMALL_PHONE, locale: 'uk-UA' },
  japanese: { phone: SMALL_PHONE, locale: 'ja-JP' },
  zoomed: { fontScale: 2 },
  large: { phone: SMALL_PHONE, document: createLargeDocument() },
};

for (const [variantName, variant] of Object.entries(VARIANTS)) {
  const {
    phone = REGULAR_PHONE,
    locale = 'en-GB',
    fontScale = 1,
    settings = {},
    document = SAMPLE_DOCUMENT,
  } = variant;

  test.describe(variantName, { tag: `@${variantName}` }, () => {
    test.use({ viewport: phone.viewport, locale });

    for (const [sceneName, scene] of Object.entries(SCENES)) {
      test(sceneName, async ({ app, page, context }) => {
        const session = await context.newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.insets });
        await openScene(app, scene, mergeSettings(document, settings), fontScale);
        await page.screenshot({ path: `screenshots/${variantName}/${sceneName}.png` });

        expect(await findLayoutFaults(page)).toEqual([]);
      });
    }
  });
}
