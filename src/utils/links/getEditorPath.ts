import type { RigDraft } from '@/src/data/schemas/rigDraft';

export function getEditorPath(draft: RigDraft): string {
  return draft.baseUpdatedAt === null ? '/rigs/new' : `/rigs/${draft.rigId}/edit`;
}
