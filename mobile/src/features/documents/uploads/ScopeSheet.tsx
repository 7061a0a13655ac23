import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../../core/api/types';
import { ListRow, PagedRows, SegmentedControl, Sheet } from '../../../ui';
import { usePagedQuery } from '../../session';
import { ENTITY_ICONS } from '../entityIcons';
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

function getRecordTitle(record: ListedRecord): string {
  if ('imo' in record) return record.name;
  if ('reference' in record) return `${record.reference} · ${record.commodity}`;
  return 'vessel' in record ? record.vessel.name : record.commodity;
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
          icon={ENTITY_ICONS[entityType]}
          title={getRecordTitle(record)}
          subtitle={
            'imo' in record
              ? t('imo', { imo: record.imo })
              : t('route', {
                  from: record.loadPortDetails.name,
                  to: record.dischargePortDetails.name,
                })
          }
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
      <SegmentedControl
        options={ENTITY_TYPES.map((value) => ({ value, label: t(value) }))}
        value={entityType}
        onChange={setEntityType}
      />
      <RecordRows entityType={entityType} onSelect={onSelect} />
    </Sheet>
  );
}
