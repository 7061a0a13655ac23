import Fuel from 'lucide-react-native/icons/fuel';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import { Card, KeyValueRow, Notice, Text, TotalRow } from '../../ui';
import type { FuelEstimate } from './estimates';

const PRECISION_T = 0.1;

/** Rounds to `PRECISION_T`, since an estimate is no more precise. */
export function useFormatEstimatedTonnes(): (tonnes: number) => string {
  const format = useFormat();
  return (tonnes) => format.tonnes(Number(tonnes.toFixed(1)));
}

export function ShortageNotice({ estimate }: { estimate: FuelEstimate | null }): ReactNode {
  const { t } = useTranslation('planning');
  const formatTonnes = useFormatEstimatedTonnes();
  const bunkerLeftT = estimate?.bunkerLeftT ?? 0;
  if (bunkerLeftT >= 0) return null;
  const shortage = formatTonnes(Math.max(-bunkerLeftT, PRECISION_T));
  return (
    <Notice
      tone="warning"
      icon={Fuel}
      lead={t('shortage.lead', { shortage })}
      message={t('shortage.message')}
    />
  );
}

interface FuelCardProps {
  estimate: FuelEstimate | null;
  currency: string;
  /** Rows above the estimates. */
  children?: ReactNode;
}

export function FuelCard({ estimate, currency, children }: FuelCardProps): ReactNode {
  const { t } = useTranslation('planning');
  const format = useFormat();
  const formatTonnes = useFormatEstimatedTonnes();
  return (
    <Card label={t('fuel.title')}>
      {children}
      {estimate ? (
        <>
          <KeyValueRow label={t('fuel.needed')} value={formatTonnes(estimate.fuelT)} />
          {estimate.bunkerLeftT !== null && (
            <KeyValueRow
              label={t(estimate.bunkerLeftT < 0 ? 'fuel.short' : 'fuel.left')}
              value={formatTonnes(Math.abs(estimate.bunkerLeftT))}
              tone={estimate.bunkerLeftT < 0 ? 'warning' : 'success'}
            />
          )}
          <KeyValueRow label={t('fuel.co2')} value={formatTonnes(estimate.co2T)} />
          {estimate.cost !== null && (
            <TotalRow label={t('fuel.cost')} value={format.money(estimate.cost, currency)} />
          )}
        </>
      ) : (
        <Text variant="caption">{t('fuel.empty')}</Text>
      )}
    </Card>
  );
}
