import { z } from 'zod';

import { idSchema, timestampSchema } from './common';
import { COMPONENT_TYPES, componentSchema, createComponentInput, getSection } from './component';
import { LIMITS } from './limits';
import { EMPTY_PROFILE_FIELDS, requirementProfileSchema } from './profile';
import { rigSchema } from './rig';

export const EXPORT_FORMAT_VERSION = 1;

/** Returns `fields` with each absent or `null` value taken from `defaults`. */
function applyDefaults(fields: object, defaults: object): object {
  return { ...defaults, ...Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== null)) };
}

/** `section` and `rigId` follow from the type and the enclosing rig, so the file's values are ignored. */
const exportedComponentSchema = z
  .looseObject({ type: z.enum(COMPONENT_TYPES) })
  .transform((fields): unknown => ({
    ...applyDefaults(fields, createComponentInput(fields.type)),
    section: getSection(fields.type),
    rigId: 'unassigned',
  }))
  .pipe(componentSchema);

const exportedRigSchema = z
  .object({
    id: idSchema,
    name: rigSchema.shape.name,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    components: z.array(exportedComponentSchema).max(LIMITS.componentCount),
    // A value of the wrong type becomes an undecodable photo, which costs only that photo.
    photoBase64: z.string().nullable().default(null).catch(''),
  })
  .transform((rig) => ({
    ...rig,
    components: rig.components.map((component) => ({ ...component, rigId: rig.id })),
  }));
export type ExportedRig = z.infer<typeof exportedRigSchema>;

const exportedProfileSchema = z
  .looseObject({})
  .transform((fields): unknown => applyDefaults(fields, EMPTY_PROFILE_FIELDS))
  .pipe(requirementProfileSchema);

export const exportFileSchema = z.object({
  formatVersion: z.literal(EXPORT_FORMAT_VERSION),
  exportedAt: timestampSchema,
  rigs: z.array(exportedRigSchema),
  requirementProfiles: z.array(exportedProfileSchema).nullish(),
});
export type ExportFile = z.infer<typeof exportFileSchema>;
