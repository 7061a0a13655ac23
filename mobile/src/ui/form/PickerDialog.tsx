import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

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
    <Modal
      transparent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onCancel}
    >
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.backdrop}
        contentContainerStyle={styles.content}
      >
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
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: 'rgba(0, 0, 0, 0.5)' },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
  },
  dialog: { width: '100%', maxWidth: 360 },
});
