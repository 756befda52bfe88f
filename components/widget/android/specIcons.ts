import type { WidgetSpec } from '@/src/data/schemas/widgetSnapshot';

/** Outlines on a 24-unit grid that match the app's Lucide icons, which a widget cannot render. */
const ICON_SHAPES: Record<WidgetSpec['type'], string> = {
  cpu: `<rect x="4" y="4" width="16" height="16" rx="2"/><rect x="8" y="8" width="8" height="8" rx="1"/>
    <path d="M7 2v2m5-2v2m5-2v2M7 20v2m5-2v2m5-2v2M2 7h2m-2 5h2m-2 5h2M20 7h2m-2 5h2m-2 5h2"/>`,
  gpu: `<path d="M2 3v18M2 5h18q2 0 2 2v8q0 2-2 2H2M7 17v4h7v-4"/>
    <circle cx="8" cy="11" r="2"/><circle cx="16" cy="11" r="2"/>`,
  ram: `<rect x="2" y="6" width="20" height="10" rx="2"/>
    <path d="M8 10v2m4-2v2m4-2v2M4 16v2m4-2v2m4-2v2m4-2v2m4-2v2M2 11h1.5m17 0H22"/>`,
  monitor: '<rect x="2" y="3" width="20" height="14" rx="2"/><path d="M12 17v4m-4 0h8"/>',
};

export function createSpecIconSvg(type: WidgetSpec['type'], color: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="24" height="24" viewBox="0 0 24 24" fill="none"
    stroke="${color}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round">${ICON_SHAPES[type]}</svg>`;
}
