import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../i18n/useFormat';
import { Card, KeyValueRow, TotalRow } from '../../../ui';
import { useFieldSchemas, useParsedValue } from '../../../ui/form';
import { computeTotal } from '../amounts';
import type { FormPartProps } from './types';

export function TotalPreview({ statement, control }: FormPartProps): ReactNode {
  const { t } = useTranslation('settlement');
  const format = useFormat();
  const fields = useFieldSchemas();
  const loadedT = useParsedValue(control, 'loadedT', fields.tonnes());
  const demurrageAmount = useParsedValue(control, 'demurrageAmount', fields.money({ min: 0 }));
  const despatchAmount = useParsedValue(control, 'despatchAmount', fields.money({ min: 0 }));
  const { currency } = statement;
  const total =
    loadedT && demurrageAmount && despatchAmount
      ? computeTotal(statement, { loadedT, demurrageAmount, despatchAmount })
      : null;
  return (
    <Card>
      <KeyValueRow
        label={t('amend.currentTotal')}
        value={format.money(statement.totalAmount, currency)}
      />
      <TotalRow label={t('amend.newTotal')} value={total ? format.money(total, currency) : '–'} />
    </Card>
  );
}
