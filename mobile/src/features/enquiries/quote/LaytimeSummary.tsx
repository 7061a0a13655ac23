import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../../core/api/types';
import { useFormat } from '../../../i18n/useFormat';
import { KeyValueRow, Sheet, Stack, Touchable } from '../../../ui';
import { LaytimeTermsCard } from '../../laytime';

/** The allowances and the demurrage of a quote. Pressing them opens the full terms. */
export function LaytimeSummary({
  terms,
  currency,
}: {
  terms: Schema<'LaytimeTerms'>;
  currency: string;
}): ReactNode {
  const { t } = useTranslation('enquiries', { keyPrefix: 'quote' });
  const format = useFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { load, discharge } = terms;
  const formatAllowance = ({ rateTPerDay, allowedHours }: typeof load): string =>
    rateTPerDay
      ? t('perDay', { value: format.tonnes(rateTPerDay) })
      : t('hours', { count: allowedHours ?? 0 });
  const loadAllowance =
    load.rateTPerDay && discharge.rateTPerDay
      ? format.number(load.rateTPerDay)
      : formatAllowance(load);
  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)}>
        <Stack gap="sm">
          <KeyValueRow
            label={t('allowances')}
            value={`${loadAllowance} / ${formatAllowance(discharge)}`}
          />
          <KeyValueRow
            label={t('demurrage')}
            value={`${t('perDay', { value: format.money(terms.demurragePerDay, currency) })} ›`}
          />
        </Stack>
      </Touchable>
      <Sheet visible={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={t('title')}>
        <LaytimeTermsCard terms={terms} currency={currency} />
      </Sheet>
    </>
  );
}
