import en from 'cldr-localenames-full/main/en/territories.json';
import es from 'cldr-localenames-full/main/es/territories.json';
import id from 'cldr-localenames-full/main/id/territories.json';
import pt from 'cldr-localenames-full/main/pt/territories.json';
import zh from 'cldr-localenames-full/main/zh/territories.json';

import type { Language } from './locale';

const NAMES_BY_LANGUAGE: Record<Language, Record<string, string>> = {
  en: en.main.en.localeDisplayNames.territories,
  es: es.main.es.localeDisplayNames.territories,
  id: id.main.id.localeDisplayNames.territories,
  pt: pt.main.pt.localeDisplayNames.territories,
  zh: zh.main.zh.localeDisplayNames.territories,
};

/** Two-letter CLDR territories that ISO 3166-1 does not assign. */
const UNASSIGNED_CODES = new Set('AC CP CQ DG EA EU EZ IC QO TA UN XA XB XK ZZ'.split(' '));

/** Flags that the trade knows by their short name: Hong Kong and Macao. */
const SHORT_NAME_CODES = new Set(['HK', 'MO']);

export const COUNTRY_CODES = Object.keys(NAMES_BY_LANGUAGE.en).filter(
  (code) => /^[A-Z]{2}$/.test(code) && !UNASSIGNED_CODES.has(code),
);

/** Returns the name of an ISO 3166-1 alpha-2 `code`, or the code itself if it is unknown. */
export function getCountryName(code: string, language: Language): string {
  const names = NAMES_BY_LANGUAGE[language];
  return names[SHORT_NAME_CODES.has(code) ? `${code}-alt-short` : code] ?? code;
}
