import type { ReactNode } from 'react';

import type { Action } from './Button';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction extends Action {
  subtitle?: string;
  destructive?: boolean;
  selected?: boolean;
}

interface ActionSheetProps extends Pick<SheetProps, 'visible' | 'onClose' | 'title' | 'subtitle'> {
  actions: readonly SheetAction[];
}

/** A menu that calls `onClose` and then the pressed action's `onPress`. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <ListGroup plain>
        {actions.map(({ label, onPress, ...rowProps }) => (
          <ListRow
            key={label}
            {...rowProps}
            title={label}
            chevron={false}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
