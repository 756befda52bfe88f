import type { ComponentInput, ComponentType } from '@/src/data/schemas/component';

export type ReportFormat =
  | 'dxdiag'
  | 'msinfo32'
  | 'steam'
  | 'pcpartpicker'
  | 'speccy'
  | 'fastfetch'
  | 'neofetch'
  | 'inxi'
  | 'freeform';

export interface SystemReport {
  format: ReportFormat;
  components: ComponentInput[];
}

/** The component fields that a report can fill. */
export interface ComponentFields {
  name: string;
  manufacturer?: string;
  quantity?: number;
  capacityGb?: number;
  watts?: number;
  sizeInch?: number;
  refreshHz?: number;
}

/** A device as a report prints it: `name` may still hold the manufacturer, specifications or a placeholder. */
export interface ReportedDevice extends ComponentFields {
  type: ComponentType;
  /** RAM: the size that the operating system sees, which is at most the installed size. */
  visibleGb?: number;
  /** GPU: set only from a field that is known to be accurate. */
  vramGb?: number;
  /** GPU: the report suggests a laptop. A recognized CPU takes precedence. */
  hasLaptopHint?: boolean;
  /** Motherboard: `name` is the computer's model, which is a board only on a self-built PC. */
  isSystemModel?: boolean;
  /** Drive: attached by USB or a card slot, although `name` does not say so. */
  isRemovable?: boolean;
  /** Monitor: text with the resolution, such as "1920 x 1080 (32 bit)". */
  displayMode?: string;
}

export type DeviceReader = (lines: readonly string[]) => ReportedDevice[];
