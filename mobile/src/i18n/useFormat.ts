import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatter, type Formatter } from '../core/format/formatter';
import { resolveLanguage } from '../core/locale';

/** Returns the formatter of the current language. */
export function useFormat(): Formatter {
  const { t, i18n } = useTranslation('fields');
  return useMemo(() => createFormatter(resolveLanguage(i18n.language), t), [i18n.language, t]);
}
