import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';

import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Card } from '../Card';
import { Text } from '../Text';
import { spacing } from '../theme';

interface PickerDialogProps {
  title: string;
  children: ReactNode;
  onDone: () => void;
  onCancel: () => void;
  isDoneDisabled?: boolean;
}

/** Hosts an inline picker. It is not a Sheet, whose drag gesture would compete with a wheel's. */
export function PickerDialog({
  title,
  children,
  onDone,
  onCancel,
  isDoneDisabled,
}: PickerDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <Card gap="lg">
            <Text variant="section" role="heading">
              {title}
            </Text>
            {children}
            <ButtonRow>
              <Button fill variant="muted" label={t('actions.cancel')} onPress={onCancel} />
              <Button fill label={t('actions.done')} disabled={isDoneDisabled} onPress={onDone} />
            </ButtonRow>
          </Card>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    backgroundColor: 'rgba(0, 0, 0, 0.5)',
  },
  dialog: { width: '100%', maxWidth: 360 },
});
