import type { Locale } from '@flight-school/domain/people';
import i18n from 'i18next';
import { cachedReply } from '../services/queryClient';
import { readSchool } from '../services/school/schoolService';
import { createFormat, type Format } from '../utils/format';

/** The formatters for code outside a component. Components call `useFormat`. */
export const currentFormat = (): Format =>
  createFormat(
    i18n.language as Locale,
    cachedReply(readSchool())?.timeZone ?? 'UTC',
  );
