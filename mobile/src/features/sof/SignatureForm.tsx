import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../../platform/PlatformContext';
import type { Stroke } from '../../platform/signature';
import { Button, radius, SectionTitle, useTheme } from '../../ui';
import { useUser } from '../session';

const MIN_POINT_COUNT = 5;

interface SignatureFormProps {
  disabled: boolean;
  loading: boolean;
  onSubmit: (strokes: Stroke[]) => void;
}

export function SignatureForm({ disabled, loading, onSubmit }: SignatureFormProps): ReactNode {
  const { t } = useTranslation(['sof', 'common']);
  const { SignaturePad } = usePlatform();
  const { colors } = useTheme();
  const { displayName } = useUser();
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [padKey, setPadKey] = useState(0);

  function clearSignature(): void {
    setStrokes([]);
    setPadKey(padKey + 1);
  }

  return (
    <>
      <SectionTitle
        variant="label"
        title={t('signOff.signHere', { name: displayName })}
        action={{ label: t('common:actions.clear'), onPress: clearSignature }}
      />
      <View
        role="group"
        aria-label={t('signOff.signature')}
        style={[styles.pad, { borderColor: colors.inputBorder, backgroundColor: colors.card }]}
      >
        <SignaturePad
          key={padKey}
          penColor={colors.text}
          backgroundColor={colors.card}
          onChange={setStrokes}
        />
      </View>
      <Button
        label={t('signOff.confirm')}
        disabled={disabled || strokes.flat().length < MIN_POINT_COUNT}
        loading={loading}
        onPress={() => onSubmit(strokes)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pad: { height: 150, borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
});
