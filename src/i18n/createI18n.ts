// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import { de } from './catalogs/de';
import { en } from './catalogs/en';
import { es } from './catalogs/es';
import { fr } from './catalogs/fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const DEFAULT_LANGUAGE = 'en';

const resources = {
  en: { translation: en },
  fr: { translation: fr },
  es: { translation: es },
  de: { translation: de },
};

/** Returns the first tag whose language has a catalog. The region selects date formats. */
export function selectLanguageTag(languageTags: readonly string[]): string {
  return languageTags.find((tag) => tag.replace(/-.*/, '') in resources) ?? DEFAULT_LANGUAGE;
}

export function createI18n(languageTag: string): I18n {
  const i18n = createInstance({
    lng: languageTag,
    fallbackLng: DEFAULT_LANGUAGE,
    resources,
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would corrupt names.
    interpolation: { escapeValue: false },
  });
  void i18n.init();
  return i18n;
}
