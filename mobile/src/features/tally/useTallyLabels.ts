import { useTranslation } from 'react-i18next';

import { getManifestName } from '../../core/manifest';
import { useFormat } from '../../i18n/useFormat';
import { DIRECTIONS, type Selection, type Tally, type TallyItem } from './totals';

interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface TallyLabels {
  /** The choices for each part of a selection. */
  options: { [Name in keyof Selection]: Option<Selection[Name]>[] };
  /** Tonnes, pieces or both, with their units. */
  formatAmount(amount: Pick<TallyItem, 'tonnes' | 'pieces'>): string;
  /** For example "250 t loaded". */
  describeItem(item: Pick<TallyItem, 'tonnes' | 'pieces' | 'direction'>): string;
  getOptionLabel(name: keyof Selection, value: string): string | undefined;
}

export function useTallyLabels({ holds, bookings }: Tally): TallyLabels {
  const { t } = useTranslation('tally');
  const format = useFormat();
  const options = {
    direction: DIRECTIONS.map((value) => ({ value, label: t(`directions.${value}`) })),
    holdId: holds.map(({ id, number }) => ({ value: id, label: t('hold', { number }) })),
    bookingId: bookings.map((booking) => ({
      value: booking.id,
      label: getManifestName(booking, bookings),
      description: `${booking.reference} · ${format.tonnes(booking.quantityT)}`,
    })),
  };

  const formatAmount: TallyLabels['formatAmount'] = ({ tonnes, pieces }) => {
    if (!pieces) return format.tonnes(tonnes ?? 0);
    const piecesText = t('pieces', { count: pieces, number: format.number(pieces) });
    return tonnes ? `${format.tonnes(tonnes)} · ${piecesText}` : piecesText;
  };

  return {
    options,
    formatAmount,
    describeItem: (item) => t(`amounts.${item.direction}`, { amount: formatAmount(item) }),
    getOptionLabel: (name, value) => options[name].find((option) => option.value === value)?.label,
  };
}
