import { decodeText } from './decodeText';

it.each([
  ['UTF-8', Buffer.from('Пам’ять')],
  ['UTF-8 with a byte order mark', Buffer.from('\uFEFFПам’ять')],
  ['UTF-16 LE', Buffer.from('\uFEFFПам’ять', 'utf16le')],
  ['UTF-16 BE', Buffer.from('\uFEFFПам’ять', 'utf16le').swap16()],
])('decodes %s', (_encoding, bytes) => {
  expect(decodeText(new Uint8Array(bytes))).toBe('Пам’ять');
});

it('replaces an invalid byte with U+FFFD', () => {
  expect(decodeText(new Uint8Array([0x34, 0xb0, 0x43]))).toBe('4\uFFFDC');
});
