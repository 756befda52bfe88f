import { getIconPath } from './getIconPath';

it.each([
  ['path', { d: 'M2 3v18' }, 'M2 3v18'],
  ['line', { x1: '8', y1: '21', x2: '16', y2: '20' }, 'M8 21L16 20'],
  ['circle', { cx: '12', cy: '10', r: '3' }, 'M9 10a3 3 0 0 1 6 0a3 3 0 0 1 -6 0z'],
  [
    'rect',
    { x: '2', y: '3', width: '20', height: '14', rx: '2' },
    'M4 3H20a2 2 0 0 1 2 2V15a2 2 0 0 1 -2 2H4a2 2 0 0 1 -2 -2V5a2 2 0 0 1 2 -2z',
  ],
])('converts a %s to path data', (tagName, attributes, expectedPath) => {
  expect(getIconPath({ node: [[tagName, attributes]] })).toBe(expectedPath);
});

it('starts a relative path at the origin', () => {
  const node = [
    ['path', { d: 'M18 6 6 18' }],
    ['path', { d: 'm6 6 12 12' }],
  ];

  expect(getIconPath({ node })).toBe('M18 6 6 18M0 0m6 6 12 12');
});

it('throws for a shape that it cannot convert', () => {
  expect(() => getIconPath({ node: [['ellipse', {}]] })).toThrow('tagName=ellipse');
});
