import type { HexColor } from '../themes';

export interface WidgetColors {
  backgroundStart: HexColor;
  backgroundEnd: HexColor;
  text: HexColor;
  textMuted: HexColor;
  accent: HexColor;
}

export interface WidgetSpec {
  type: 'cpu' | 'gpu' | 'ram' | 'monitor';
  label: string;
  value: string;
  /** `value` for the small widget: "RTX 3070" for "GeForce RTX 3070". */
  shortValue: string;
}

/**
 * Everything a widget draws, already translated and themed.
 * It holds no `null` or `undefined`, which iOS UserDefaults rejects.
 */
export interface WidgetSnapshot {
  hasRig: boolean;
  /** The rig's name, or the prompt to add a rig. */
  title: string;
  specs: WidgetSpec[];
  /** Deep link that a tap opens. */
  url: string;
  accessibilityLabel: string;
  /** By system colour scheme. Both are equal unless the appearance setting is `system`. */
  colors: { light: WidgetColors; dark: WidgetColors };
}
