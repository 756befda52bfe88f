import { z } from 'zod';

import { idSchema } from './common';
import { LIMITS } from './limits';

const HARDWARE_TYPES = [
  'cpu',
  'gpu',
  'ram',
  'motherboard',
  'storage',
  'psu',
  'case',
  'cooler',
  'os',
  'soundcard',
  'network',
  'other_hw',
] as const;

const PERIPHERAL_TYPES = [
  'monitor',
  'keyboard',
  'mouse',
  'headset',
  'speakers',
  'microphone',
  'controller',
  'webcam',
  'vr_headset',
  'drawing_tablet',
  'other_periph',
] as const;

export const COMPONENT_TYPES = [...HARDWARE_TYPES, ...PERIPHERAL_TYPES] as const;
export type ComponentType = (typeof COMPONENT_TYPES)[number];

export const SECTIONS = ['hardware', 'peripheral'] as const;
export type Section = (typeof SECTIONS)[number];

export function getSection(type: ComponentType): Section {
  return HARDWARE_TYPES.some((hardwareType) => hardwareType === type) ? 'hardware' : 'peripheral';
}

/** A component as a form or a system report provides it, before it belongs to a rig. */
export const componentInputSchema = z
  .object({
    section: z.enum(SECTIONS),
    type: z.enum(COMPONENT_TYPES),
    name: z.string().trim().min(1).max(LIMITS.componentNameLength),
    manufacturer: z.string().trim().max(LIMITS.manufacturerLength).nullable(),
    quantity: z.int().min(1).max(LIMITS.quantity),
    capacityGb: z.number().positive().max(LIMITS.storageGb).nullable(),
    watts: z.int().min(LIMITS.minWatts).max(LIMITS.maxWatts).nullable(),
    sizeInch: z.number().positive().max(LIMITS.sizeInch).nullable(),
    refreshHz: z.int().positive().max(LIMITS.refreshHz).nullable(),
    notes: z.string().trim().max(LIMITS.componentNotesLength),
  })
  .superRefine(({ type, capacityGb }, context) => {
    if (type === 'ram' && capacityGb !== null && capacityGb > LIMITS.ramModuleGb) {
      context.addIssue({
        code: 'too_big',
        origin: 'number',
        maximum: LIMITS.ramModuleGb,
        path: ['capacityGb'],
      });
    }
  });
export type ComponentInput = z.infer<typeof componentInputSchema>;

export const componentSchema = componentInputSchema.safeExtend({
  id: idSchema,
  rigId: idSchema,
  sortIndex: z.int(),
});
export type Component = z.infer<typeof componentSchema>;

/** Returns a component of `type` whose fields outside `fields` are empty. */
export function createComponentInput(
  type: ComponentType,
  fields: Partial<Omit<ComponentInput, 'type' | 'section'>> = {},
): ComponentInput {
  return {
    section: getSection(type),
    type,
    name: '',
    manufacturer: null,
    quantity: 1,
    capacityGb: null,
    watts: null,
    sizeInch: null,
    refreshHz: null,
    notes: '',
    ...fields,
  };
}
