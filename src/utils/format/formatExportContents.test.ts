import { createI18n } from '@/src/data/locales/createI18n';
import { createCpu, createDocument, createProfile, createRig } from '@/tests/support/factories';

import { formatExportContents } from './formatExportContents';

const { t } = createI18n('en');
const rig = createRig({ components: [createCpu('Core i5-8400')] });
const rigWithPhoto = { ...rig, photoFileName: 'photo.jpg' };
const profiles = [createProfile()];

it.each([
  [{ rigs: [rig] }, '1 rig in one file.'],
  [{ profiles }, '1 game in one file.'],
  [{ rigs: [rig], profiles }, '1 rig and 1 game in one file.'],
  [{ rigs: [rig, rigWithPhoto], profiles }, '2 rigs, 1 photo and 1 game in one file.'],
])('leaves zero counts out of a full export (%#)', (fields, expectedText) => {
  expect(formatExportContents(createDocument(fields), undefined, t)).toBe(expectedText);
});

it('counts components instead of games for one rig', () => {
  const document = createDocument({ rigs: [rig, rigWithPhoto], profiles });

  expect(formatExportContents(document, rigWithPhoto, t)).toBe('1 rig, 1 component and 1 photo in one file.');
});
