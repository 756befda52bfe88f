import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findChromium } from './findChromium';

const directory = mkdtempSync(path.join(tmpdir(), 'rigfolio-'));
const chromiumPath = path.join(directory, 'chromium-browser');
const missingPath = path.join(directory, 'missing');

beforeAll(() => writeFileSync(chromiumPath, ''));
afterEach(() => jest.restoreAllMocks());
afterAll(() => rmSync(directory, { recursive: true }));

it('searches each directory on PATH', () => {
  jest.replaceProperty(process, 'env', { PATH: [missingPath, directory].join(path.delimiter) });

  expect(findChromium()).toBe(chromiumPath);
});

it('prefers CHROMIUM_PATH', () => {
  jest.replaceProperty(process, 'env', { CHROMIUM_PATH: process.execPath, PATH: directory });

  expect(findChromium()).toBe(process.execPath);
});

it.each([
  ['CHROMIUM_PATH does not exist', { CHROMIUM_PATH: missingPath, PATH: directory }, missingPath],
  ['Chromium is not installed', { PATH: missingPath }, 'Install Chromium, or set CHROMIUM_PATH'],
])('throws when %s', (_, env, expectedMessage) => {
  jest.replaceProperty(process, 'env', env);

  expect(findChromium).toThrow(expectedMessage);
});
