import type { ReactNode } from 'react';

import { Chip, ChipRow } from '../../ui';

interface GroupChipsProps<Group> {
  groups: readonly Group[];
  getLabel: (group: Group) => string;
  value: Group;
  onChange: (group: Group) => void;
}

export function GroupChips<Group extends string>({
  groups,
  getLabel,
  value,
  onChange,
}: GroupChipsProps<Group>): ReactNode {
  return (
    <ChipRow>
      {groups.map((group) => (
        <Chip
          key={group}
          label={getLabel(group)}
          selected={group === value}
          onPress={() => onChange(group)}
        />
      ))}
    </ChipRow>
  );
}
