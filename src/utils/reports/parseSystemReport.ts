import { COMPONENT_TYPES, createComponentInput } from '@/src/data/schemas/component';

import type { SystemReport } from './types';

/** Returns `null` when `text` names no component. */
export function parseSystemReport(text: string): SystemReport | null {
  const components = COMPONENT_TYPES.flatMap((type) => {
    const name = new RegExp(`^${type}: *(\\S.{0,79})`, 'im').exec(text)?.[1];
    return name ? [createComponentInput(type, { name: name.trim() })] : [];
  });
  return components.length > 0 ? { format: 'freeform', components } : null;
}
