import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../i18n/useFormat';
import { ListRow, StatusPill, type Tone } from '../../../ui';
import type { ImportRow } from './useFleetImport';

const STATUS_TONES: Record<ImportRow['status'], Tone> = {
  new: 'success',
  existing: 'neutral',
  invalid: 'warning',
};

interface ImportRowItemProps {
  row: ImportRow;
  onSetType: () => void;
  disabled: boolean;
}

/** A row whose type is unknown is pressable, to set that type. */
export function ImportRowItem({ row, onSetType, disabled }: ImportRowItemProps): ReactNode {
  const { t } = useTranslation('fleet');
  const format = useFormat();
  const { vessel, status } = row;
  const rowLabel = t('import.row', { number: row.rowNumber });
  const errorLines = row.errors.map(({ field, message }) =>
    field ? t('import.fieldError', { field: t(`fields.${field}`), message }) : message,
  );
  const subtitle = vessel
    ? [rowLabel, t(`types.${vessel.type}`), format.tonnes(vessel.dwt)].join(' · ')
    : [row.name && rowLabel, ...errorLines].filter(Boolean).join('\n');
  const isTypeUnknown = row.unknownType !== null;

  return (
    <ListRow
      title={row.name || rowLabel}
      subtitle={subtitle}
      value={<StatusPill label={t(`import.statuses.${status}`)} tone={STATUS_TONES[status]} />}
      chevron={isTypeUnknown}
      disabled={disabled}
      onPress={isTypeUnknown ? onSetType : undefined}
    />
  );
}
