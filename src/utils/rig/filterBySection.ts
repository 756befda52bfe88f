import type { Section } from '@/src/data/schemas/component';

export function filterBySection<Item extends { section: Section }>(
  components: readonly Item[],
  section: Section,
): Item[] {
  return components.filter((component) => component.section === section);
}
