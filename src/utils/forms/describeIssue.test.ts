import { z } from 'zod';

import { createI18n } from '@/src/data/locales/createI18n';

import { describeIssue } from './describeIssue';

const { t } = createI18n('en');

it.each([
  ['an empty string', z.string().min(1), '', "This can't be empty"],
  ['a long string', z.string().max(3), 'abcd', 'Use at most 3 characters'],
  ['zero', z.number().positive(), 0, 'Enter more than 0'],
  ['a number below the minimum', z.number().min(100), 99, 'Enter at least 100'],
  ['a number above the maximum, without grouping', z.number().max(3000), 3001, 'Enter at most 3000'],
  ['a fraction', z.int(), 1.5, 'Enter a whole number'],
  ['invalid number input', z.number(), 'invalid', 'Enter a number'],
  ['ambiguous number input', z.number(), 'ambiguous', expect.stringMatching(/^Remove the separator/)],
])('describes %s', (_description, schema, input, expectedMessage) => {
  const { error } = schema.safeParse(input, { error: (issue) => describeIssue(issue, t) });

  expect(error.issues[0].message).toEqual(expectedMessage);
});
