import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/id.js';
import '@formatjs/intl-pluralrules/locale-data/pt.js';
import '@formatjs/intl-pluralrules/locale-data/zh.js';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '../core/locale';
import { en } from './locales/en';
import { es } from './locales/es';
import { id } from './locales/id';
import { pt } from './locales/pt';
import { zh } from './locales/zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const resources: Record<Language, Record<keyof typeof en, object>> = { en, es, id, pt, zh };

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React renders interpolated values as text, so HTML escaping would corrupt them.
  interpolation: { escapeValue: false },
});
