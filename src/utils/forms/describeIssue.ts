import type { TFunction } from 'i18next';
import type { z } from 'zod';

/** A zod error map: returns the message shown under a form field. */
export function describeIssue(issue: z.core.$ZodRawIssue, t: TFunction): string {
  switch (issue.code) {
    case 'too_small':
      if (issue.origin === 'string') return t('validation.required');
      return issue.minimum === 0
        ? t('validation.notPositive')
        : t('validation.tooSmall', { limit: issue.minimum });
    case 'too_big':
      return t(issue.origin === 'string' ? 'validation.tooLong' : 'validation.tooLarge', {
        limit: Number(issue.maximum),
      });
    default:
      if (issue.input === 'ambiguous') return t('validation.ambiguousNumber');
      return t(typeof issue.input === 'number' ? 'validation.notInteger' : 'validation.notNumber');
  }
}
