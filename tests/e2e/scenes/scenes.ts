import { BACKUP_SCENES } from './backupScenes';
import { PROFILE_SCENES } from './profileScenes';
import { RIG_SCENES } from './rigScenes';
import { SETTINGS_SCENES } from './settingsScenes';
import { reportFontScale, scaleRenderedText } from '../support/fontScale';
import { waitUntilStable } from '../support/waitUntilStable';

/**
 * Every screen and state, by name. `prepare` derives the stored document, `path` is the first route,
 * `act` reaches the state from there, and `scrollToKey` names a string to scroll to.
 */
export const SCENES = { ...RIG_SCENES, ...PROFILE_SCENES, ...BACKUP_SCENES, ...SETTINGS_SCENES };

export async function openScene(
  app,
  { prepare = (document) => document, path = '/', act, scrollToKey },
  baseDocument,
  fontScale = 1,
) {
  await reportFontScale(app.page, fontScale);
  const document = prepare(baseDocument);
  await app.open(
    typeof path === 'function' ? path(document) : path,
    typeof document === 'string' ? document : JSON.stringify(document),
  );
  await act?.(app, document);
  await app.page.getByRole('heading').first().waitFor();
  await waitUntilStable(app.page);
  const scrollTarget = scrollToKey && app.getText(app.t(scrollToKey));
  if (scrollTarget) await app.scrollTo(scrollTarget);
  if (fontScale !== 1) await scaleRenderedText(app.page, fontScale);
  await scrollTarget?.scrollIntoViewIfNeeded();
  await waitUntilStable(app.page);
}
