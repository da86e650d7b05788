// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { ja } from './locales/ja';
import { zh } from './locales/zh';

/** `zh` is Simplified Chinese, and serves every Chinese tag. */
export const RESOURCES = { de, en, es, ja, zh };

/** `languageTags` are the device's BCP 47 tags, most preferred first. */
export function createI18n(languageTags: string[]): I18n {
  const i18n = createInstance();
  // With bundled resources and `initAsync` off, the instance is ready when `init` returns.
  void i18n.init({
    resources: RESOURCES,
    // The whole tag is kept, so that dates and numbers follow the region.
    lng: languageTags.find(tag => tag.split('-')[0] in RESOURCES) ?? 'en',
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
