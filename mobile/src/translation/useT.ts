import type { Locale } from '@flight-school/domain/people';
import i18n, { type ParseKeys, type TFunction } from 'i18next';
import { createContext, useContext } from 'react';
import type { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The file's name, then the path within it: `common.save`. */
export type TextKey = ParseKeys;
export type Translate = TFunction;

/** Holds the app's one `useTranslation`, which is too slow to mount in every row and label. */
export const TranslateContext = createContext<Translate>(i18n.t);

export const useT = (): Translate => useContext(TranslateContext);

export function useLanguage(): Locale {
  // `t` changes with the language.
  useT();
  return i18n.language as Locale;
}
