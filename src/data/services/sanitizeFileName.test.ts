import { sanitizeFileName } from './sanitizeFileName';

it.each(['rigfolio-2026-03-14-093000.json', 'Desk PC (old).png', 'Ігровий ПК.json', '自作PC.json'])(
  'keeps %s unchanged',
  (fileName) => {
    expect(sanitizeFileName(fileName)).toBe(fileName);
  },
);

it.each([
  ['path separators', 'AM4/AM5\\ITX.json', 'AM4_AM5_ITX.json'],
  ['characters that FAT reserves', 'a:b*c?d"e<f>g|h.json', 'a_b_c_d_e_f_g_h.json'],
  ['URI syntax', 'PC [1] #2 100%.json', 'PC _1_ _2 100_.json'],
  ['control characters', 'Desk\nPC\0.json', 'Desk_PC_.json'],
  ['a parent directory', '..', '_'],
  ['the dot of a hidden file', '.rig.json', '_rig.json'],
])('replaces %s', (_description, fileName, expected) => {
  expect(sanitizeFileName(fileName)).toBe(expected);
});
