import type { ChipEntry } from '@/src/data/catalog/types';

import type { Line } from './readLine';
import type { AvxExtension } from './types';

/** Newest first, because a line that names several requires the newest. */
const AVX_EXTENSIONS: readonly AvxExtension[] = ['avx512', 'avx2', 'avx'];
/** Catalog architectures with AVX2: "Haswell", "Alder Lake", "Zen 3 APU". */
const AVX2_ARCHITECTURE = /Haswell|Broadwell|Skylake| Lake| Rapids|Gracemont|Excavator|Zen/;
/** Catalog architectures with AVX but not AVX2: "Ivy Bridge", "Piledriver APU". */
const AVX_ARCHITECTURE = / Bridge|Bulldozer|Piledriver|Steamroller|Jaguar/;
/** Intel disabled AVX in most parts of these lines, whatever their architecture: "Pentium G4560". */
const LINE_WITHOUT_AVX = /^(?:Pentium|Celeron)/;

/** Returns `true` only when `entry` certainly has `extension`. AVX-512 varies within an architecture, so it never is. */
export function supportsAvx(entry: ChipEntry, extension: AvxExtension): boolean {
  if (entry.type !== 'cpu' || extension === 'avx512' || LINE_WITHOUT_AVX.test(entry.name)) return false;
  const { architecture } = entry;
  return AVX2_ARCHITECTURE.test(architecture) || (extension === 'avx' && AVX_ARCHITECTURE.test(architecture));
}

/** Returns the extension that `line` requires. A listed model runs the game, so one that may lack it gives `null`. */
export function readAvxExtension({ words, mentions }: Line): AvxExtension | null {
  const extension = AVX_EXTENSIONS.find((candidate) => words.includes(candidate));
  if (!extension) return null;
  const isInEveryModel = mentions.every(
    ({ referent }) =>
      referent.kind !== 'model' || referent.entries.some((entry) => supportsAvx(entry, extension)),
  );
  return isInEveryModel ? extension : null;
}
