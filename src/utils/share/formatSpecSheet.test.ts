import { createI18n } from '@/src/data/locales/createI18n';
import { createComponent, createRam, createRig } from '@/tests/support/factories';

import { formatSpecSheet } from './formatSpecSheet';
import { createSpecSheet } from './specSheet';

const { t } = createI18n('en');
const rig = createRig({
  components: [
    createRam(16, 2),
    createComponent('mouse', 'G305', { manufacturer: 'Logitech', notes: 'White' }),
  ],
});

const formatRig = (sharedRig, format) => formatSpecSheet(createSpecSheet(sharedRig, true, t), format, t);

it('writes plain text', () => {
  expect(formatRig(rig, 'text')).toBe(`Desk PC

Hardware
Memory: Vengeance LPX (2 × 16 GB)

Peripherals
Mouse: Logitech G305 – White

Total memory: 32 GB`);
});

it('writes a Markdown table for each section', () => {
  expect(formatRig(rig, 'markdown')).toBe(`## Desk PC

| Hardware | Name | Details |
|:--|:--|:--|
| Memory | Vengeance LPX | 2 × 16 GB |

| Peripherals | Name | Details |
|:--|:--|:--|
| Mouse | Logitech G305 | White |

Total memory: 32 GB`);
});

it('writes a BBCode list for each section', () => {
  expect(formatRig(rig, 'bbcode')).toBe(`[b]Desk PC[/b]

[u]Hardware[/u]
[list]
[*][b]Memory:[/b] Vengeance LPX (2 × 16 GB)
[/list]

[u]Peripherals[/u]
[list]
[*][b]Mouse:[/b] Logitech G305 – White
[/list]

Total memory: 32 GB`);
});

it.each([
  ['text', 'Desk PC'],
  ['markdown', '## Desk PC'],
  ['bbcode', '[b]Desk PC[/b]'],
])('writes only the title of an empty rig as %s', (format, expected) => {
  expect(formatRig(createRig(), format)).toBe(expected);
});

it.each([
  ['text', ' [i]|'],
  ['markdown', ' \\[i\\]\\|'],
  ['bbcode', ' ［i］|'],
])('escapes the rig name, manufacturer, component name and notes in %s', (format, escapedMarkup) => {
  const markup = '\n[i]|';
  const mouse = createComponent('mouse', `G305${markup}`, {
    manufacturer: `Logitech${markup}`,
    notes: `White${markup}`,
  });

  const text = formatRig(createRig({ name: `Desk PC${markup}`, components: [mouse] }), format);

  const occurrenceCount = text.split(escapedMarkup).length - 1;
  expect(occurrenceCount).toBe(4);
});
