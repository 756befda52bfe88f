import { ROUTER_FONT } from '@/plugins/withoutRouterFont';
import { typography } from '@/src/data/typography';

import { findCaptures } from './findCaptures';
import type { Check } from './reportChecks';

interface BundleModule {
  /** Starts at the project root: "/app/index.tsx". */
  path: string;
  code: string;
}

export interface Bundle {
  byteCount: number;
  modules: BundleModule[];
}

const MAX_BYTE_COUNT = 7_000_000;
const DEVELOPMENT_MODULE = /^(\/(?:dev|tests)\/.*|.*\.test\.tsx?)$/gm; // "/dev/index.tsx"
const FONT_MODULE = /([^/\n]+)\.[ot]tf$/gm; // "/node_modules/…/Inter_400Regular.ttf"
const ICON_MODULE = /lucide-react-native\/.*\/icons\/([\w-]+)\./g; // "…/lucide-react-native/dist/esm/icons/cpu.mjs"
const ICON_IMPORT = /from 'lucide-react-native\/icons\/([\w-]+)'/g; // "from 'lucide-react-native/icons/cpu'"

function isAppModule({ path }: BundleModule): boolean {
  return !path.includes('/node_modules/');
}

function listUsedIcons(modules: BundleModule[]): string[] {
  const appCode = modules.filter(isAppModule).map(({ code }) => code);
  return findCaptures(appCode.join('\n'), ICON_IMPORT);
}

export function createBundleChecks({ byteCount, modules }: Bundle): Check[] {
  const modulePaths = modules.map(({ path }) => path).join('\n');
  const fontFamilies = new Set(Object.values(typography).map(({ fontFamily }) => fontFamily));
  return [
    // The other checks would pass vacuously if the source map's path format changed.
    {
      name: 'holds the production entry',
      actual: modules.some(({ path }) => path === '/index.ts'),
      expected: true,
    },
    {
      name: 'holds no module from dev/ or tests/',
      actual: findCaptures(modulePaths, DEVELOPMENT_MODULE),
      expected: [],
    },
    { name: `is under ${MAX_BYTE_COUNT / 1e6} MB`, actual: byteCount < MAX_BYTE_COUNT, expected: true },
    {
      name: 'holds only the fonts in use, besides the one that Gradle deletes',
      actual: findCaptures(modulePaths, FONT_MODULE).filter((font) => font !== ROUTER_FONT),
      expected: [...fontFamilies].sort(),
    },
    {
      name: 'holds only the icons in use',
      actual: findCaptures(modulePaths, ICON_MODULE),
      expected: listUsedIcons(modules),
    },
  ];
}
