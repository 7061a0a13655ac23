import 'dayjs/locale/es';
import 'dayjs/locale/id';
import 'dayjs/locale/pt';
import 'dayjs/locale/zh';

export const LANGUAGES = ['en', 'es', 'id', 'pt', 'zh'] as const;
export type Language = (typeof LANGUAGES)[number];

/**
 * Number and date conventions. They are tabulated because Hermes delegates Intl to the operating
 * system, whose output varies by version, and formats decimal strings through a float.
 */
interface LocaleConventions {
  decimalSeparator: '.' | ',';
  groupSeparator: '.' | ',';
  /** `¤` is the currency symbol and `#` the amount. */
  moneyPattern: string;
  /** Outside English, a bare `$` can mean another currency. */
  usdSymbol: string;
  /** dayjs format strings. */
  datePatterns: {
    day: string;
    dayMonth: string;
    dayMonthYear: string;
    month: string;
    monthYear: string;
  };
  /** `#` is one of the date patterns. */
  weekdayPattern: string;
  isMonthFirst: boolean;
}

const english: LocaleConventions = {
  decimalSeparator: '.',
  groupSeparator: ',',
  moneyPattern: '¤#',
  usdSymbol: '$',
  datePatterns: {
    day: 'D',
    dayMonth: 'D MMM',
    dayMonthYear: 'D MMM YYYY',
    month: 'MMMM',
    monthYear: 'MMMM YYYY',
  },
  weekdayPattern: 'ddd #',
  isMonthFirst: false,
};

const decimalComma: LocaleConventions = {
  ...english,
  decimalSeparator: ',',
  groupSeparator: '.',
  usdSymbol: 'US$',
};

export const LOCALE_CONVENTIONS: Record<Language, LocaleConventions> = {
  en: english,
  es: { ...decimalComma, moneyPattern: '#\u00A0¤' },
  id: decimalComma,
  pt: { ...decimalComma, moneyPattern: '¤\u00A0#' },
  zh: {
    ...english,
    usdSymbol: 'US$',
    datePatterns: {
      day: 'D日',
      dayMonth: 'M月D日',
      dayMonthYear: 'YYYY年M月D日',
      month: 'M月',
      monthYear: 'YYYY年M月',
    },
    weekdayPattern: '# ddd',
    isMonthFirst: true,
  },
};

/** Returns the supported language of a BCP 47 `tag`, or English. */
export function resolveLanguage(tag: string): Language {
  const [primarySubtag] = tag.toLowerCase().split('-');
  return LANGUAGES.find((language) => language === primarySubtag) ?? 'en';
}
