import type { ComponentInput } from '@/src/data/schemas/component';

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
