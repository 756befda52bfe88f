import { createDraftFromRig, createEmptyDraft } from '@/src/utils/rig/rigDraft';
import { createRig } from '@/tests/support/factories';

import { getEditorPath } from './getEditorPath';

it.each([
  ['a new rig', createEmptyDraft('desk'), '/rigs/new'],
  ['a saved rig', createDraftFromRig(createRig({ id: 'desk' })), '/rigs/desk/edit'],
])('returns the editor route of %s', (_description, draft, expectedPath) => {
  expect(getEditorPath(draft)).toBe(expectedPath);
});
