import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TimelineRow, type TimelineRowProps } from './TimelineRow';

export type TimelineItem = Omit<TimelineRowProps, 'isLast'> & { key: string };

export function Timeline({ items }: { items: readonly TimelineItem[] }): ReactNode {
  return (
    <View>
      {items.map(({ key, ...rowProps }, index) => (
        <TimelineRow key={key} {...rowProps} isLast={index === items.length - 1} />
      ))}
    </View>
  );
}
