import { compareProfile } from '@/src/utils/comparison/compareProfile';
import { createComponent, createProfile, createRig } from '@/tests/support/factories';

import { suggestUpgrades } from './suggestUpgrades';

function compareLines(type, partName, lines) {
  const rig = createRig({ components: [createComponent(type, partName)] });
  return lines.map((line) =>
    compareProfile(rig, createProfile({ [type === 'cpu' ? 'minCpu' : 'minGpu']: line })),
  );
}

const getSuggestions = (type, partName, lines) => suggestUpgrades(type, compareLines(type, partName, lines));
const getVerdicts = (suggestions, line) =>
  suggestions.map(({ type, name }) => compareLines(type, name, [line])[0].verdict);

it.each([
  ['cpu', 'Core i3-4130', 'Core i7-9700K', ['AMD', 'Intel']],
  ['gpu', 'GTX 960M', 'RTX 3080', ['NVIDIA', 'AMD']],
])('suggests one desktop %s of each main manufacturer', (type, partName, line, manufacturers) => {
  expect(getSuggestions(type, partName, [line])).toMatchObject(
    manufacturers.map((manufacturer) => ({ type, manufacturer, segment: 'desktop' })),
  );
});

it('suggests the required part itself when it is recent', () => {
  expect(getSuggestions('gpu', 'GTX 970', ['RTX 5070'])[0]).toMatchObject({ name: 'GeForce RTX 5070' });
});

it('suggests no part that is too old to be in shops', () => {
  const releaseYears = getSuggestions('gpu', 'GT 710', ['GTX 970']).map(({ releaseYear }) => releaseYear);

  expect(releaseYears.map((year) => year >= 2022)).toEqual([true, true]);
});

it.each(['RTX 3080', '16 GB VRAM'])('meets "%s" when it is one of several missed minimums', (line) => {
  const suggestions = getSuggestions('gpu', 'GTX 970', ['RTX 3080', '16 GB VRAM']);

  expect(getVerdicts(suggestions, line)).toEqual(['met', 'met']);
});

it('loses no game that the current part runs', () => {
  const suggestions = getSuggestions('gpu', 'RX 7600 XT', ['RTX 3070', '16 GB VRAM']);

  expect(getVerdicts(suggestions, '16 GB VRAM')).toEqual(['met', 'met']);
});

it('suggests nothing slower than a current part that only lacks a feature', () => {
  const suggestions = getSuggestions('gpu', 'GTX 1080 Ti', ['Ray tracing required']);

  expect(getVerdicts(suggestions, 'GTX 1080 Ti')).toEqual(['met', 'met']);
});

it.each([
  ['every minimum is met', 'Core i3-4130'],
  ['the minimum is unknown', 'Frobnitz Turbo'],
  ['no recent desktop part is enough', '32 cores'],
])('suggests nothing when %s', (_description, line) => {
  expect(getSuggestions('cpu', 'Core i7-9700K', [line])).toEqual([]);
});
