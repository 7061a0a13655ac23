import type { TFunction } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../../core/api/types';
import { Chip, ChipRow, ListRow, PagedRows, Sheet } from '../../../ui';
import { usePagedQuery } from '../../session';
import type { DocumentScope } from '../queries';

const ENTITY_TYPES = ['booking', 'voyage', 'vessel', 'cargo_order'] as const;
const LIST_URLS = {
  booking: '/api/v1/bookings',
  voyage: '/api/v1/voyages',
  vessel: '/api/v1/vessels',
  cargo_order: '/api/v1/cargo-orders',
} as const;

type RecordType = (typeof ENTITY_TYPES)[number];
type ListedRecord = Schema<
  'BookingPage' | 'VoyagePage' | 'VesselPage' | 'CargoOrderPage'
>['items'][number];

interface ScopeSheetProps {
  visible: boolean;
  onClose: () => void;
  onSelect: (scope: DocumentScope) => void;
}

function describeRecord(
  record: ListedRecord,
  t: TFunction<'documents', 'attach'>,
): { title: string; subtitle: string } {
  if ('imo' in record) return { title: record.name, subtitle: t('imo', { imo: record.imo }) };
  const route = t('route', {
    from: record.loadPortDetails.name,
    to: record.dischargePortDetails.name,
  });
  if ('reference' in record) {
    return { title: record.reference, subtitle: `${record.commodity}\n${route}` };
  }
  return { title: 'vessel' in record ? record.vessel.name : record.commodity, subtitle: route };
}

function RecordRows({
  entityType,
  onSelect,
}: Pick<ScopeSheetProps, 'onSelect'> & { entityType: RecordType }): ReactNode {
  const { t } = useTranslation('documents', { keyPrefix: 'attach' });
  return (
    <PagedRows<ListedRecord>
      query={usePagedQuery(LIST_URLS[entityType])}
      emptyMessage={t('empty')}
      renderItem={(record) => (
        <ListRow
          key={record.id}
          {...describeRecord(record, t)}
          onPress={() => onSelect({ entityType, entityId: record.id })}
        />
      )}
    />
  );
}

/** Asks which record a new document is attached to. */
export function ScopeSheet({ onSelect, ...sheetProps }: ScopeSheetProps): ReactNode {
  const { t } = useTranslation('documents', { keyPrefix: 'attach' });
  const [entityType, setEntityType] = useState<RecordType>('booking');
  return (
    <Sheet {...sheetProps} title={t('title')}>
      <ChipRow wrap role="tablist">
        {ENTITY_TYPES.map((value) => (
          <Chip
            key={value}
            role="tab"
            label={t(value)}
            selected={value === entityType}
            onPress={() => setEntityType(value)}
          />
        ))}
      </ChipRow>
      <RecordRows entityType={entityType} onSelect={onSelect} />
    </Sheet>
  );
}
