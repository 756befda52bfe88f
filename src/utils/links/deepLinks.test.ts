import { getRigUrl, HOME_URL, isRoutableId, resolveExternalLink } from './deepLinks';

describe('resolveExternalLink', () => {
  it.each([getRigUrl('3f2c-9a'), 'rigfolio://rigs/3f2c-9a', 'rigfolio:///rigs/3f2c-9a/', '/rigs/3f2c-9a'])(
    'opens rig detail for "%s"',
    (url) => {
      expect(resolveExternalLink(url)).toBe('/rigs/3f2c-9a');
    },
  );

  it.each([
    HOME_URL,
    '',
    'rigfolio:///rigs/',
    'rigfolio:///rigs/new',
    'rigfolio:///rigs/system-report',
    'rigfolio:///rigs/3f2c/edit',
    'rigfolio:///rigs/../settings',
    'rigfolio:///backup/import',
    'otherapp:///rigs/3f2c',
  ])('opens home for "%s"', (url) => {
    expect(resolveExternalLink(url)).toBe('/');
  });
});

describe('isRoutableId', () => {
  it.each(['00000000-0000-4000-8000-000000000001', 'desk_pc'])('accepts "%s"', (id) => {
    expect(isRoutableId(id)).toBe(true);
  });

  it.each(['', '..', 'a/b', 'a b', 'a?b', 'index', 'new', 'system-report', 'upgrade'])(
    'rejects "%s"',
    (id) => {
      expect(isRoutableId(id)).toBe(false);
    },
  );
});

describe('getRigUrl', () => {
  it('percent-encodes the id', () => {
    expect(getRigUrl('a/b c')).toBe('rigfolio:///rigs/a%2Fb%20c');
  });
});
