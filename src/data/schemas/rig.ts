import { z } from 'zod';

import { idSchema, photoFileNameSchema, timestampSchema } from './common';
import { componentSchema } from './component';
import { LIMITS } from './limits';

export const rigSchema = z.object({
  id: idSchema,
  name: z.string().trim().min(1).max(LIMITS.rigNameLength),
  photoFileName: photoFileNameSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  /** In `sortIndex` order. */
  components: z.array(componentSchema).max(LIMITS.componentCount),
});
export type Rig = z.infer<typeof rigSchema>;
