import { z } from 'zod';

import { idSchema, timestampSchema } from './common';
import { componentInputSchema } from './component';
import { LIMITS } from './limits';
import { rigSchema } from './rig';

const draftComponentSchema = componentInputSchema.safeExtend({ id: idSchema });
export type DraftComponent = z.infer<typeof draftComponentSchema>;

/** The unsaved state of one rig editor. */
export const rigDraftSchema = z.object({
  /** Generated up front for a new rig, so saving the same draft twice yields one rig. */
  rigId: idSchema,
  /** `updatedAt` of the rig when editing began; `null` for a new rig. */
  baseUpdatedAt: timestampSchema.nullable(),
  /** As typed; validated on save. */
  name: z.string(),
  photoFileName: rigSchema.shape.photoFileName,
  components: z.array(draftComponentSchema).max(LIMITS.componentCount),
  /** The gallery is open for this draft. Android may destroy the app meanwhile. */
  isPickingPhoto: z.boolean(),
});
export type RigDraft = z.infer<typeof rigDraftSchema>;

export const NEW_RIG_DRAFT_KEY = 'new';

/** Returns the key of the editor that owns `draft`: the rig's id, or `NEW_RIG_DRAFT_KEY`. */
export function getDraftKey(draft: RigDraft): string {
  return draft.baseUpdatedAt === null ? NEW_RIG_DRAFT_KEY : draft.rigId;
}
