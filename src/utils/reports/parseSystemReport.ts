import { buildComponents } from './components/buildComponents';
import { detectFormats } from './detectFormats';
import { readDxdiag } from './formats/dxdiag';
import { readFetchOutput } from './formats/fetchOutput';
import { readInxi } from './formats/inxi';
import { readMsinfo32 } from './formats/msinfo32';
import { readPcPartPicker } from './formats/pcpartpicker';
import { readSpeccy } from './formats/speccy';
import { readSteam } from './formats/steam';
import { readFreeform } from './freeform/readFreeform';
import { splitLines } from './text/splitLines';
import type { DeviceReader, ReportFormat, SystemReport } from './types';

const READERS: Record<ReportFormat, DeviceReader> = {
  dxdiag: readDxdiag,
  msinfo32: readMsinfo32,
  steam: readSteam,
  pcpartpicker: readPcPartPicker,
  speccy: readSpeccy,
  fastfetch: readFetchOutput,
  neofetch: readFetchOutput,
  inxi: readInxi,
  freeform: readFreeform,
};

/** Detects the format of `text` and returns its components, or `null` when it names none. */
export function parseSystemReport(text: string): SystemReport | null {
  const lines = splitLines(text);
  for (const format of detectFormats(lines)) {
    const components = buildComponents(READERS[format](lines));
    if (components.length > 0) return { format, components };
  }
  return null;
}
