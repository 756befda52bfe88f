import { parseRequirementText } from './parseRequirementText';

const MINIMUM = { cpu: 'Intel Core i5-8400', gpu: 'GeForce GTX 1060', ramGb: 8, storageGb: 60 };
const RECOMMENDED = { cpu: 'AMD Ryzen 5 3600', gpu: 'Radeon RX 6700 XT', ramGb: 16, storageGb: 80 };
const ROWS = [
  ['OS', 'Windows 10', 'Windows 11', 'Windows 11 Pro'],
  ['Processor', 'Intel Core i5-8400', 'AMD Ryzen 5 3600', 'Intel Core i9-14900K'],
  ['Memory', '8 GB RAM', '16 GB RAM', '64 GB RAM'],
  ['Graphics', 'GeForce GTX 1060', 'Radeon RX 6700 XT', 'GeForce RTX 4090'],
  ['Storage', '60 GB', '80 GB', '200 GB'],
];

const formatRows = (formatRow) => ROWS.map(formatRow).join('\n');
const formatList = (columnIndex, formatLine = (label, value) => `${label}: ${value}`) =>
  formatRows((row) => formatLine(row[0], row[columnIndex]));
const formatLists = (minimumHeading, recommendedHeading, formatLine) =>
  [minimumHeading, formatList(1, formatLine), recommendedHeading, formatList(2, formatLine)].join('\n');

const STEAM_TEXT = formatLists('MINIMUM:', 'RECOMMENDED:');
const MAC_TEXT =
  'MINIMUM:\nOS: macOS 13\nProcessor: Apple M1\nMemory: 24 GB RAM\nRECOMMENDED:\nMemory: 48 GB RAM';

const ONE_LINE_LAYOUTS = [
  ['a Steam block', STEAM_TEXT],
  ['headings without colons', formatLists('Minimum', 'Recommended')],
  ['two tiers without headings', formatLists('', '')],
  ['a block without its first heading', formatLists('', 'Recommended:')],
  [
    'a GOG block',
    formatLists(
      'Minimum system requirements:',
      'Recommended system requirements:',
      (label, value) => `${label}:\n${value}`,
    ),
  ],
  ['an Epic block', formatLists('Minimum', 'Recommended', (label, value) => `${label}\n${value}`)],
  [
    'interleaved Epic columns',
    `Minimum\nRecommended\n${formatRows(([label, first, second]) => `${label}\n${first}\n${label}\n${second}`)}`,
  ],
  ['bullets', formatLists('Minimum:', 'Recommended:', (label, value) => `• ${label}: ${value}`)],
  [
    'Markdown lists',
    formatLists('## Minimum', '## Recommended', (label, value) => `- **${label}:** ${value}`),
  ],
  [
    'labels followed by a space',
    formatLists('Minimum', 'Recommended', (label, value) => `${label} ${value}`),
  ],
  [
    'headings with a target',
    formatLists('Minimum Specs (1080p, 30 fps):', 'Recommended Specs (1440p, 60 fps):'),
  ],
  ['a third tier', `${STEAM_TEXT}\nULTRA:\n${formatList(3)}`],
  ['a second recommended tier', `${STEAM_TEXT}\nRecommended (4K):\n${formatList(3)}`],
  [
    'tiers in the labels',
    formatRows(([label, first, second]) => `Minimum ${label}: ${first}\nRecommended ${label}: ${second}`),
  ],
  [
    'tiers under each label',
    formatRows(([label, first, second]) => `${label}:\nMinimum: ${first}\nRecommended: ${second}`),
  ],
  ['a macOS block first', `${MAC_TEXT}\n${STEAM_TEXT}`],
  ['a macOS block last', `${STEAM_TEXT}\n${MAC_TEXT}`],
  [
    'page text around the block',
    `About this game\nGraphics: hand-painted in 4K\nSystem Requirements\n${STEAM_TEXT}\n© 2026 Example Studio\nMore like this`,
  ],
];

const MULTI_LINE_LAYOUTS = [
  ['a tab-separated table', `\tMinimum\tRecommended\tUltra\n${formatRows((row) => row.join('\t'))}`],
  [
    'a table with a corner title',
    `Component\tMinimum\tRecommended\tCinematic\n${formatRows((row) => row.join('\t'))}`,
  ],
  [
    'a table with a preset row',
    `\tMinimum\tRecommended\tUltra\nPreset\tLow\tHigh\tUltra\n${formatRows((row) => row.join('\t'))}`,
  ],
  [
    'a space-aligned table',
    `          Minimum     Recommended     Ultra\n${formatRows((row) => row.join('     '))}`,
  ],
  [
    'a Markdown table',
    `| | Minimum | Recommended | Ultra |\n|---|:--|:--|:--|\n${formatRows((row) => `| ${row.join(' | ')} |`)}`,
  ],
  ['a table with one cell a line', `Minimum\nRecommended\nUltra\n${formatRows((row) => row.join('\n'))}`],
  [
    'a table with the recommended column first',
    `\tRecommended\tMinimum\n${formatRows(([label, first, second]) => `${label}\t${second}\t${first}`)}`,
  ],
  [
    'GOG columns with one label',
    `Minimum system requirements:\nRecommended system requirements:\n${formatRows(([label, first, second]) => `${label}:\n${first}\n${second}`)}`,
  ],
  [
    'tab-separated Epic columns',
    `Minimum\tRecommended\n${formatRows(([label, first, second]) => `${label}\t${label}\n${first}\t${second}`)}`,
  ],
  [
    'Epic cells that hold a label and a value',
    `Minimum\tRecommended\n${formatRows(([label, first, second]) => `${label}\n${first}\t${label}\n${second}`)}`,
  ],
  [
    'tab-separated Steam columns',
    `MINIMUM:\tRECOMMENDED:\n${formatRows(([label, first, second]) => `${label}: ${first}\t${label}: ${second}`)}`,
  ],
  [
    'Epic labels that name the platform',
    formatLists('Minimum', 'Recommended', (label, value) => `Windows ${label}\n${value}`),
  ],
  [
    'labels followed by a dash',
    formatLists('Minimum', 'Recommended', (label, value) => `${label} – ${value}`),
  ],
  ['labels followed by a tab', formatLists('Minimum', 'Recommended', (label, value) => `${label}\t${value}`)],
  [
    'headings with a title',
    formatLists('Star Farm 2 minimum requirements', 'Star Farm 2 recommended requirements'),
  ],
  [
    'a table with a row for each tier',
    ['Tier\tTarget', 'Minimum\t30 fps', 'Recommended\t60 fps', 'Ultra\t120 fps']
      .map((title, index) => [title, ...ROWS.map((row) => row[index])].join('\t'))
      .join('\n'),
  ],
  [
    'a recommended line under each value',
    formatRows(([label, first, second]) => `${label}: ${first}\nRecommended: ${second}`),
  ],
  ['a ray tracing tier', `${STEAM_TEXT}\nRay Tracing Minimum\n${formatList(3)}`],
  ['the recommended tier first', `Recommended:\n${formatList(2)}\nMinimum:\n${formatList(1)}`],
  ['platform tabs', `System Requirements\nWindows\nmacOS\nSteamOS + Linux\n${STEAM_TEXT}`],
  ['platform headings', `Linux\nMinimum:\nProcessor: Core i9\nMemory: 3 GB\nWindows\n${STEAM_TEXT}`],
  [
    'a review with labels far below the block',
    `${STEAM_TEXT}\n${'Similar game\n'.repeat(20)}Recommended\nGraphics: 10/10`,
  ],
  [
    'reviews after the block',
    `${STEAM_TEXT}\nCustomer reviews\nRecommended\n12 hrs on record\nPosted: 5 May\nFine on my RTX 4090, 64 GB RAM`,
  ],
];

describe('parseRequirementText layouts', () => {
  const expected = { minimum: MINIMUM, recommended: RECOMMENDED };

  it.each([...ONE_LINE_LAYOUTS, ...MULTI_LINE_LAYOUTS])('reads %s', (_name, text) => {
    expect(parseRequirementText(text)).toMatchObject(expected);
  });

  it.each(ONE_LINE_LAYOUTS)('reads %s on one line', (_name, text) => {
    expect(parseRequirementText(text.replaceAll('\n', ' '))).toMatchObject(expected);
  });

  it.each([
    ['CRLF', STEAM_TEXT.replaceAll('\n', '\r\n')],
    ['blank lines and indentation', STEAM_TEXT.replaceAll('\n', '\n\n\t  ')],
    ['lines joined without a space', STEAM_TEXT.replaceAll('\n', '')],
    ['non-breaking spaces', STEAM_TEXT.replaceAll(' ', '\u00a0')],
    ['double spaces', STEAM_TEXT.replaceAll(' ', '  ')],
    ['full-width characters', STEAM_TEXT.replaceAll(':', '：').replaceAll('8', '８')],
  ])('gives the same result for %s', (_name, text) => {
    expect(parseRequirementText(text)).toEqual(parseRequirementText(STEAM_TEXT));
  });

  it.each([', ', '\n', '; ', '. '])(
    'infers the fields of an unlabelled list separated by %j',
    (separator) => {
      const items = ['Minimum: 1,8 GHz processor', '512MB RAM', '128 MB video card', '2 GB free disk space'];

      expect(parseRequirementText(items.join(separator)).minimum).toEqual({
        cpu: '1,8 GHz processor',
        gpu: '128 MB video card',
        ramGb: 0.5,
        storageGb: 2,
      });
    },
  );

  it('reads a page that has only a macOS block', () => {
    expect(parseRequirementText(MAC_TEXT).minimum.cpu).toBe('Apple M1');
  });

  it('takes no recommended tier from another platform', () => {
    expect(parseRequirementText(`MINIMUM:\n${formatList(1)}\n${MAC_TEXT}`).recommended).toBeNull();
  });

  it('returns null for a tier that has a heading and no field', () => {
    const text = 'MINIMUM:\nMemory: 8 GB RAM\nRECOMMENDED:\nRequires a 64-bit processor and operating system';

    expect(parseRequirementText(text).recommended).toBeNull();
  });

  it.each([
    '',
    ' \n\t',
    'https://example.com/app/620',
    'Graphics: gorgeous\nSound: loud',
    'Memory Lane is a calm puzzle game.',
    'I just bought an RTX 4070!',
    'MINIMUM:\nOS: Windows 10',
    'MINIMUM:\nProcessor: TBD\nGraphics: N/A',
  ])('finds no requirements in %j', (text) => {
    expect(parseRequirementText(text)).toEqual({ minimum: null, recommended: null, notes: '' });
  });
});
