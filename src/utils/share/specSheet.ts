import type { TFunction } from 'i18next';

import { type ComponentType, SECTIONS } from '@/src/data/schemas/component';
import type { Rig } from '@/src/data/schemas/rig';
import { formatComponentDetail } from '@/src/utils/format/formatComponent';
import { formatGb } from '@/src/utils/format/formatValues';
import { filterBySection } from '@/src/utils/rig/filterBySection';
import { getTotalGb, TOTAL_TYPES } from '@/src/utils/rig/totals';

export interface SpecRow {
  type: ComponentType;
  label: string;
  name: string;
  manufacturer: string | null;
  detail: string;
  /** Empty unless the user includes notes, which often hold serial numbers. */
  notes: string;
}

/** The translated content that every share format renders. */
export interface SpecSheet {
  title: string;
  sections: { title: string; rows: SpecRow[] }[];
  totals: string[];
}

export function createSpecSheet(rig: Rig, includesNotes: boolean, t: TFunction): SpecSheet {
  const sections = SECTIONS.map((section) => ({
    title: t(`section.${section}`),
    rows: filterBySection(rig.components, section).map((component) => ({
      type: component.type,
      label: t(`componentType.${component.type}`),
      name: component.name,
      manufacturer: component.manufacturer,
      detail: formatComponentDetail(component, t),
      notes: includesNotes ? component.notes : '',
    })),
  }));
  const totals = TOTAL_TYPES.flatMap((type) => {
    const totalGb = getTotalGb(rig.components, type);
    return totalGb === null ? [] : `${t(`rig.total.${type}`)}: ${formatGb(totalGb, t)}`;
  });
  return { title: rig.name, sections: sections.filter(({ rows }) => rows.length > 0), totals };
}
