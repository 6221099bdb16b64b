// Hermes has no Intl.PluralRules.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/it.js';
import { type Language, languageSchema } from '@stepjam/core/api/auth';
import { createInstance, type i18n as I18n } from 'i18next';

import { en } from './en.ts';
import { it } from './it.ts';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();

  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: { en, it },
    initAsync: false,
    // React Native shows text as text, so escaping it would only garble names.
    interpolation: { escapeValue: false },
  });

  return i18n;
}

/** The first of the phone's languages, given as tags such as `it-CH`, that the app speaks. */
export function chooseLanguage(languageTags: readonly string[]): Language {
  const languages = languageTags.map((tag) => languageSchema.safeParse(tag.split('-')[0]).data);
  return languages.find((language) => language !== undefined) ?? 'en';
}
