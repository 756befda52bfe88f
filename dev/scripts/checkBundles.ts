// Exports the release's Hermes bundles to a temporary directory and checks them. It needs no SDK or network.
import { statSync } from 'node:fs';
import path from 'node:path';

import { type Bundle, createBundleChecks } from './checks/createBundleChecks';
import { readText } from './checks/readText';
import { reportChecks } from './checks/reportChecks';
import { createTemporaryDirectory, PROJECT_ROOT, runExpo } from './checks/runExpo';

/** One platform's entry in the export's metadata.json. */
interface PlatformMetadata {
  bundle: string;
  assets: { path: string }[];
}

const PLATFORMS = ['android', 'ios'];

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

function readBundle(bundlePath: string): Bundle {
  const { sources, sourcesContent }: { sources: string[]; sourcesContent: (string | null)[] } = JSON.parse(
    readText(`${bundlePath}.map`),
  );
  const modules = sources.map((source, index) => ({ path: source, code: sourcesContent[index] ?? '' }));
  return { byteCount: statSync(bundlePath).size, modules };
}

const outputDirectory = createTemporaryDirectory();
const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
runExpo('cli', ['export', ...platformArgs, '--source-maps', '--output-dir', outputDirectory], PROJECT_ROOT);
const { fileMetadata } = JSON.parse(readText(outputDirectory, 'metadata.json'));

for (const platform of PLATFORMS) {
  const metadata: PlatformMetadata = fileMetadata[platform];
  const bundle = readBundle(path.join(outputDirectory, metadata.bundle));
  const assetByteCount = metadata.assets.reduce(
    (total, asset) => total + statSync(path.join(outputDirectory, asset.path)).size,
    0,
  );
  const sizes = `${formatMegabytes(bundle.byteCount)} of bytecode, ${formatMegabytes(assetByteCount)} of assets`;
  reportChecks(`${platform}: ${sizes}, ${bundle.modules.length} modules`, createBundleChecks(bundle));
}
