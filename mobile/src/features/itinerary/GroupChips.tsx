import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../ui';

interface GroupChipsProps<Group> {
  groups: readonly Group[];
  getLabel: (group: Group) => string;
  /** Undefined selects "All". */
  value: Group | undefined;
  onChange: (group: Group | undefined) => void;
}

export function GroupChips<Group extends string>({
  groups,
  getLabel,
  value,
  onChange,
}: GroupChipsProps<Group>): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {[undefined, ...groups].map((group) => (
        <Chip
          key={group ?? ''}
          label={group ? getLabel(group) : t('all')}
          selected={group === value}
          onPress={() => onChange(group)}
        />
      ))}
    </ChipRow>
  );
}
