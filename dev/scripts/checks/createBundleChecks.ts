import { typography } from '@/src/data/themes';

import { findCaptures } from './findCaptures';
import type { Check } from './reportChecks';

export interface Bundle {
  byteCount: number;
  /** The source map's modules. `path` starts at the project root: "/app/index.tsx". */
  modules: { path: string; code: string }[];
}

const MAX_BYTE_COUNT = 7_000_000;
const DEVELOPMENT_MODULE = /^(\/(?:dev|tests)\/.*|.*\.test\.tsx?)$/gm; // "/dev/index.tsx"
const FONT_MODULE = /([^/\n]+)\.[ot]tf$/gm; // "/node_modules/…/Inter_400Regular.ttf"
const ICON_MODULE = /lucide-react-native\/.*\/icons\/([\w-]+)\./g; // "…/lucide-react-native/dist/esm/icons/cpu.mjs"
const ICON_IMPORT = /from 'lucide-react-native\/icons\/([\w-]+)'/g; // "from 'lucide-react-native/icons/cpu'"

export function createBundleChecks({ byteCount, modules }: Bundle): Check[] {
  const modulePaths = modules.map(({ path }) => path).join('\n');
  const appModules = modules.filter(({ path }) => !path.includes('/node_modules/'));
  const appCode = appModules.map(({ code }) => code).join('\n');
  const fontFamilies = new Set(Object.values(typography).map(({ fontFamily }) => fontFamily));
  return [
    // The other checks would pass vacuously if the source map's path format changed.
    {
      name: 'holds the production entry',
      actual: appModules.some(({ path }) => path === '/index.ts'),
      expected: true,
    },
    {
      name: 'holds no module from dev/ or tests/',
      actual: findCaptures(modulePaths, DEVELOPMENT_MODULE),
      expected: [],
    },
    { name: `is under ${MAX_BYTE_COUNT / 1e6} MB`, actual: byteCount < MAX_BYTE_COUNT, expected: true },
    {
      name: 'holds only the fonts in use',
      actual: findCaptures(modulePaths, FONT_MODULE),
      expected: [...fontFamilies].sort(),
    },
    {
      name: 'holds only the icons in use',
      actual: findCaptures(modulePaths, ICON_MODULE),
      expected: findCaptures(appCode, ICON_IMPORT),
    },
  ];
}
