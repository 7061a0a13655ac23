import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, Text } from '../../ui';
import { useOrganization, usePermission, useVerificationPrompt } from '../session';

function closeSheet(): void {
  useVerificationPrompt.setState({ isOpen: false });
}

/** Opens when the server answers a mutation with `verification_required`. */
export function VerificationRequiredSheet(): ReactNode {
  const { t } = useTranslation('organizations');
  const navigation = useNavigation();
  const { name, verificationStatus } = useOrganization();
  const canAdminister = usePermission('administer');
  const isOpen = useVerificationPrompt((state) => state.isOpen);
  const isPending = verificationStatus === 'pending';
  const canStart = canAdminister && !isPending;

  function openVerification(): void {
    closeSheet();
    navigation.navigate('Verification');
  }

  return (
    <Sheet
      visible={isOpen}
      onClose={closeSheet}
      title={t('verificationRequired.title')}
      footer={
        <Button
          label={t(canStart ? 'verificationRequired.start' : 'verificationRequired.viewStatus')}
          onPress={openVerification}
        />
      }
    >
      <Text>{t('verificationRequired.explanation', { name })}</Text>
      <Text tone="secondary">
        {isPending
          ? t('verificationRequired.pending')
          : t(canAdminister ? 'verificationRequired.nextStep' : 'verificationRequired.askAdmin')}
      </Text>
    </Sheet>
  );
}
