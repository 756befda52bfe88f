import type { ComponentInput, ComponentType } from '@/src/data/schemas/component';
import { parseSystemReport } from '@/src/utils/reports/parseSystemReport';

export function parseComponents(text: string, type: ComponentType): ComponentInput[] {
  return parseSystemReport(text)?.components.filter((component) => component.type === type) ?? [];
}

export function parseNames(text: string, type: ComponentType): string[] {
  return parseComponents(text, type).map(({ name }) => name);
}

/** Returns one line per component: "ram: 2 × Corsair | Vengeance". */
export function summarizeReport(text: string): string[] {
  return (parseSystemReport(text)?.components ?? []).map(({ type, quantity, manufacturer, name }) => {
    const fullName = manufacturer ? `${manufacturer} | ${name}` : name;
    return quantity > 1 ? `${type}: ${quantity} × ${fullName}` : `${type}: ${fullName}`;
  });
}
