import type { Problem } from '@flight-school/domain/problem';
import i18n, { t } from 'i18next';
import type { z } from 'zod';
import { problemOf } from '../services/ApiError';
import { en } from './locales/en';

/** The wording from whichever area's file has the key. */
function lookUp(key: string, values: object): string | null {
  const found = Object.keys(en)
    .map(area => `${area}.${key}`)
    .find(candidate => i18n.exists(candidate));
  return found ? t(found as never, { replace: values }) : null;
}

export const problemText = (problem: Problem): string =>
  lookUp(`errors.${problem.code}`, problem) ?? problem.message;

export function errorText(error: unknown): string {
  const problem = problemOf(error);
  return problem ? problemText(problem) : t('common.errors.internal');
}

/** Expects an issue from a parse with `reportInput`. */
export function issueText(issue: z.core.$ZodIssue): string {
  if (issue.code === 'custom') {
    return (
      lookUp(`rules.${issue.params?.rule}`, issue.params ?? {}) ?? issue.message
    );
  }
  if (issue.input === '' || issue.input === null || issue.input === undefined) {
    return t('common.field.required');
  }
  switch (issue.code) {
    case 'too_small':
      return t(
        issue.origin === 'string'
          ? 'common.field.minLength'
          : 'common.field.min',
        { count: Number(issue.minimum) },
      );
    case 'too_big':
      return t(
        issue.origin === 'string'
          ? 'common.field.maxLength'
          : 'common.field.max',
        { count: Number(issue.maximum) },
      );
    case 'not_multiple_of':
      return t('common.field.multiple', { step: issue.divisor });
    case 'invalid_type':
      return t(
        issue.expected === 'int'
          ? 'common.field.whole'
          : 'common.field.invalid',
      );
    case 'invalid_format':
      return t(
        issue.format === 'email'
          ? 'common.field.email'
          : 'common.field.invalid',
      );
    default:
      return t(
        issue.input === false
          ? 'common.field.required'
          : 'common.field.invalid',
      );
  }
}
