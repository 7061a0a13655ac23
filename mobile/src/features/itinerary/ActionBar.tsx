import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Button, ButtonRow, IconButton, type SheetAction } from '../../ui';

interface ActionBarProps {
  /** The title of the menu. */
  title: string;
  /** The first is the main button and the others are in a menu. */
  actions: readonly BarAction[];
  isPending: boolean;
  /** A button before the main one. */
  children?: ReactNode;
}

export interface BarAction extends SheetAction {
  /** Shown as an outlined button if it comes first, because it is not a next step. */
  isSecondary?: boolean;
}

export function ActionBar({ title, actions, isPending, children }: ActionBarProps): ReactNode {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [mainAction, ...menuActions] = actions;
  return (
    <ButtonRow>
      {menuActions.length > 0 && (
        <IconButton
          icon={Ellipsis}
          label={t('actions.more')}
          disabled={isPending}
          onPress={() => setIsMenuOpen(true)}
        />
      )}
      {children}
      {mainAction && (
        <Button
          fill
          variant={mainAction.isSecondary ? 'outline' : 'primary'}
          label={mainAction.label}
          loading={isPending}
          onPress={mainAction.onPress}
        />
      )}
      <ActionSheet
        visible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={title}
        actions={menuActions}
      />
    </ButtonRow>
  );
}
