import { isDeepStrictEqual } from 'node:util';

import { createBundleChecks } from './createBundleChecks';

const VALID_MODULES = [
  { path: '/index.ts', code: "export { __iconData as Cpu } from 'lucide-react-native/icons/cpu';" },
  { path: '/node_modules/lucide-react-native/dist/esm/icons/cpu.mjs', code: '' },
  { path: '/node_modules/fonts/Geologica_600SemiBold.ttf', code: '' },
  { path: '/node_modules/fonts/Inter_400Regular.ttf', code: '' },
  { path: '/node_modules/fonts/Inter_600SemiBold.ttf', code: '' },
  { path: '/node_modules/library/dev/index.js', code: '' },
];

function listFailures(fields) {
  return createBundleChecks({ byteCount: 5_000_000, modules: VALID_MODULES, ...fields })
    .filter(({ actual, expected }) => !isDeepStrictEqual(actual, expected))
    .map(({ name }) => name);
}

it('passes a bundle of shipped modules', () => {
  expect(listFailures({})).toEqual([]);
});

it('fails a bundle of 7 MB', () => {
  expect(listFailures({ byteCount: 7_000_000 })).toEqual(['is under 7 MB']);
});

it.each([
  ['/dev/sampleRigs.ts', 'holds no module from dev/ or tests/'],
  ['/tests/support/factories.ts', 'holds no module from dev/ or tests/'],
  ['/app/index.test.tsx', 'holds no module from dev/ or tests/'],
  [
    '/node_modules/fonts/Inter_900Black.ttf',
    'holds only the fonts in use, besides the one that Gradle deletes',
  ],
  ['/node_modules/lucide-react-native/dist/esm/icons/anchor.mjs', 'holds only the icons in use'],
])('fails a bundle that holds %s', (path, expectedFailure) => {
  expect(listFailures({ modules: [...VALID_MODULES, { path, code: '' }] })).toEqual([expectedFailure]);
});
