import * as fc from 'fast-check';

import exportFileV1 from '@/tests/fixtures/exportFileV1.json';
import { createBackup } from '@/tests/support/backupFactories';
import { createComponent, createCpu, createProfile, createRam } from '@/tests/support/factories';

import { parseExportFile } from './parseExportFile';

const parseValue = (value) => parseExportFile(JSON.stringify(value));
const parseRig = (fields) => parseValue(createBackup({ rigs: [fields] }));

/** Returns a copy of the version 1 file with `value` at `path`, such as "rigs.0.name". */
function replaceField(path, value) {
  const file = structuredClone(exportFileV1);
  const keys = path.split('.');
  const lastKey = keys.pop();
  keys.reduce((parent, key) => parent[key], file)[lastKey] = value;
  return file;
}

function listFieldPaths(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    key,
    ...listFieldPaths(child).map((path) => `${key}.${path}`),
  ]);
}

describe('an accepted file', () => {
  it('opens whole at version 1', () => {
    expect(parseValue(exportFileV1)).toEqual({ status: 'ok', file: exportFileV1 });
  });

  it.each([
    ['theme', 'red'],
    ['rigs.0.photoUri', 'file:///data/private.jpg'],
    ['rigs.0.photoFileName', '../private.jpg'],
    ['rigs.0.components.0.price', 299],
    ['rigs.0.components.0.section', 'peripheral'],
    ['rigs.0.components.0.section', undefined],
    ['rigs.0.components.0.rigId', exportFileV1.rigs[1].id],
    ['rigs.0.components.0.rigId', undefined],
    ['requirementProfiles.0.store', 'Steam'],
  ])('ignores %s set to %j', (path, value) => {
    expect(parseValue(replaceField(path, value))).toEqual({ status: 'ok', file: exportFileV1 });
  });

  it('treats absent or null optional component fields as empty', () => {
    const { file } = parseRig({
      id: 'rig',
      components: [{ id: 'mouse', type: 'mouse', name: 'G305', notes: null }],
    });

    expect(file.rigs[0].components).toEqual([
      createComponent('mouse', 'G305', { id: 'mouse', rigId: 'rig' }),
    ]);
  });

  it('treats absent or null optional profile fields as empty', () => {
    const fields = { id: 'game', title: 'Game' };

    const { file } = parseValue(createBackup({ requirementProfiles: [{ ...fields, notes: null }] }));

    expect(file.requirementProfiles).toEqual([createProfile(fields)]);
  });

  it.each([
    [undefined, null],
    [42, ''],
  ])('reads photoBase64 %j as %j', (value, expected) => {
    expect(parseValue(replaceField('rigs.0.photoBase64', value)).file.rigs[0].photoBase64).toBe(expected);
  });

  it('may hold 50 rigs of 60 components and 300 profiles', () => {
    const rigs = Array(50).fill({ components: Array(60).fill(createRam(16)) });

    expect(
      parseValue(createBackup({ rigs, requirementProfiles: Array(300).fill(createProfile()) })).status,
    ).toBe('ok');
  });
});

describe('a refused file', () => {
  it.each([
    ['whitespace', 'empty', '\uFEFF \r\n'],
    ['plain text', 'not_json', 'Milk, eggs'],
    ['a truncated export', 'not_json', JSON.stringify(exportFileV1).slice(0, -20)],
    ['JSON null', 'not_export', 'null'],
    ['other JSON', 'not_export', '{"name":"package"}'],
    ['51 rigs', 'too_many_rigs', JSON.stringify(createBackup({ rigs: Array(51).fill({}) }))],
    [
      '301 profiles',
      'too_many_profiles',
      JSON.stringify(createBackup({ requirementProfiles: Array(301).fill({}) })),
    ],
    ['over 20 MB', 'too_large', ' '.repeat(20_000_001)],
  ])('of %s has the cause %s', (_name, cause, text) => {
    expect(parseExportFile(text)).toEqual({ status: 'invalid', cause });
  });

  it.each([
    ['rigs[0].name', { name: 'x'.repeat(41) }],
    ['rigs[0].id', { id: '' }],
    ['rigs[0].updatedAt', { updatedAt: '01/02/2026' }],
    ['rigs[0].components', { components: Array(61).fill(createRam(16)) }],
    ['rigs[0].components[0].type', { components: [createCpu('5600X', { type: 'toaster' })] }],
    ['rigs[0].components[1].capacityGb', { components: [createRam(256), createRam(257)] }],
  ])('names the invalid field %s', (path, fields) => {
    expect(parseRig(fields)).toEqual({ status: 'invalid', cause: 'invalid_field', path });
  });

  it('is a newer version whatever else it holds', () => {
    expect(parseValue({ formatVersion: 2, rigs: 'moved' })).toEqual({ status: 'newer_version' });
  });

  // Every element is invalid, so validating the elements first would report index 0 instead.
  it.each([
    ['rigs', { cause: 'too_many_rigs' }],
    ['requirementProfiles', { cause: 'too_many_profiles' }],
    ['rigs.0.components', { cause: 'invalid_field', path: 'rigs[0].components' }],
  ])('with a 20 MB array in %s is refused before its elements are validated', (path, expected) => {
    const text = JSON.stringify(replaceField(path, 'ARRAY')).replace(
      '"ARRAY"',
      `[${'0,'.repeat(9_900_000)}0]`,
    );

    expect(parseExportFile(text)).toEqual({ status: 'invalid', ...expected });
  });
});

it.each([
  ['any text', fc.string({ unit: 'binary' })],
  ['any JSON', fc.json()],
  ['deeply nested JSON', fc.nat(20_000).map((depth) => '['.repeat(depth) + ']'.repeat(depth))],
  [
    'any value in any field',
    fc
      .tuple(fc.constantFrom(...listFieldPaths(exportFileV1)), fc.option(fc.jsonValue(), { nil: undefined }))
      .map(([path, value]) => JSON.stringify(replaceField(path, value))),
  ],
])('returns a status and never throws for %s', (_name, textArbitrary) => {
  const property = fc.property(textArbitrary, (text) => {
    expect(['ok', 'invalid', 'newer_version']).toContain(parseExportFile(text).status);
  });

  fc.assert(property, { seed: 20270109, numRuns: 500 });
});
