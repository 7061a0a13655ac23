import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import { CapacityBar, Card, Divider, KeyValueRow, Text } from '../../ui';
import type { CargoOrder } from './queries';

export function CargoQuantityCard({ order }: { order: CargoOrder }): ReactNode {
  const { t } = useTranslation(['cargo', 'market']);
  const format = useFormat();
  const { quantityT, bookedT, remainingT, repostedT, targetRate } = order;
  return (
    <Card label={t('title')}>
      <Text variant="pageTitle" tabular>
        {format.tonnes(quantityT)}
      </Text>
      <CapacityBar
        label={t('detail.quantityBooked')}
        segments={[{ fraction: bookedT / quantityT }]}
        startCaption={t('booked', { tonnes: format.tonnes(bookedT) })}
        endCaption={t('remaining', { tonnes: format.tonnes(remainingT) })}
      />
      <Divider />
      <KeyValueRow label={t('form.commodity')} value={order.commodity} />
      <KeyValueRow label={t('form.packaging')} value={t(`market:packagings.${order.packaging}`)} />
      {(order.isOwn || order.isOnMarket) && (
        <KeyValueRow
          label={t('form.targetRate')}
          value={targetRate ? format.rate(targetRate, order.currency) : t('noTarget')}
        />
      )}
      {order.isOwn && order.status === 'open' && (
        <KeyValueRow
          label={t('detail.visibility')}
          value={t(order.isOnMarket ? 'onMarket' : 'offMarket')}
        />
      )}
      {order.isOwn && repostedT > 0 && (
        <KeyValueRow label={t('detail.reposted')} value={format.tonnes(repostedT)} />
      )}
    </Card>
  );
}
