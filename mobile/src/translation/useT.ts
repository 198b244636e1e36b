import type { Locale } from '@flight-school/domain/people';
import type { ParseKeys, TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The file's name, then the path within it: `common.save`. */
export type TextKey = ParseKeys;
export type Translate = TFunction;

export const useT = (): Translate => useTranslation().t;

export const useLanguage = (): Locale =>
  useTranslation().i18n.language as Locale;
