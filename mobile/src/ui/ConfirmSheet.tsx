import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../platform/PlatformContext';
import { Button } from './Button';
import { Card } from './Card';
import { ErrorNotice } from './ErrorNotice';
import { Sheet } from './Sheet';
import { Stack } from './Stack';
import { Text } from './Text';

interface ConfirmSheetProps {
  visible: boolean;
  onClose: () => void;
  onConfirm: () => void;
  title: string;
  /** The consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  amount?: { label: string; value: string };
  destructive?: boolean;
  loading?: boolean;
  disabled?: boolean;
  /** The error of the last attempt, typically `mutation.error`. */
  error?: unknown;
  children?: ReactNode;
}

export function ConfirmSheet({
  visible,
  onClose,
  onConfirm,
  title,
  message,
  confirmLabel,
  cancelLabel,
  amount,
  destructive,
  loading = false,
  disabled,
  error,
  children,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  return (
    <Sheet visible={visible} onClose={onClose} title={title} dismissible={!loading}>
      <Text tone="secondary">{message}</Text>
      {amount && (
        <Card variant="muted" label={amount.label} gap="xs">
          <Text variant="pageTitle" tabular>
            {amount.value}
          </Text>
        </Card>
      )}
      {children}
      <ErrorNotice error={error} />
      <Stack gap="sm">
        <Button
          label={confirmLabel}
          variant={destructive ? 'danger' : 'primary'}
          loading={loading}
          disabled={disabled}
          onPress={() => {
            haptics.playSelection();
            onConfirm();
          }}
        />
        <Button
          label={cancelLabel ?? t('actions.cancel')}
          variant="muted"
          disabled={loading}
          onPress={onClose}
        />
      </Stack>
    </Sheet>
  );
}
