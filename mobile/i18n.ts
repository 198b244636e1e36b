import { localeSchema, type Locale } from '@flight-school/domain/people';
import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';
import { findBestLanguageTag } from 'react-native-localize';
import { usePreferences } from './src/store/preferences';
import { currentFormat } from './src/translation/currentFormat';
import { en } from './src/translation/locales/en';
import { pl } from './src/translation/locales/pl';

const chosenLanguage = (): Locale =>
  usePreferences.getState().language ??
  findBestLanguageTag(localeSchema.options)?.languageTag ??
  'en';

i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, pl: { translation: pl } },
  lng: chosenLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  // React shows text as text.
  interpolation: { escapeValue: false },
});

// Lets a string say {{missingMin, duration}} or {{start, dateTime}}.
for (const name of ['duration', 'date', 'day', 'time', 'dateTime'] as const) {
  i18n.services.formatter?.add(name, value =>
    currentFormat()[name](value as never),
  );
}

usePreferences.subscribe(() => {
  if (chosenLanguage() !== i18n.language) {
    i18n.changeLanguage(chosenLanguage());
  }
});

export default i18n;
