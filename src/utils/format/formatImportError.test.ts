import { createI18n } from '@/src/data/locales/createI18n';

import { formatImportError } from './formatImportError';

const { t } = createI18n('en');

it.each([
  [{ cause: 'empty' }, 'The file is empty.'],
  [{ cause: 'not_json' }, 'The file is cut short, damaged or not a Rigfolio export.'],
  [{ cause: 'not_export' }, 'The file holds other data, not a Rigfolio export.'],
  [{ cause: 'too_large' }, 'The file is over the limit of 20 MB.'],
  [{ cause: 'too_many_rigs' }, 'The file holds more than 50 rigs.'],
  [{ cause: 'too_many_profiles' }, 'The file holds more than 300 games.'],
  [{ cause: 'invalid_field', path: 'rigs[0].name' }, 'A value is missing or not allowed: rigs[0].name'],
])('names the cause of %j', (fields, expected) => {
  expect(formatImportError({ status: 'invalid', ...fields }, t)).toBe(expected);
});

it('asks for an update for a newer version', () => {
  expect(formatImportError({ status: 'newer_version' }, t)).toBe(
    'Update Rigfolio, then import this file again.',
  );
});
