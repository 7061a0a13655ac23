import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconText, spacing, Touchable } from '../../ui';
import { LANGUAGE_NAMES, useLanguage } from './language';
import { LanguageSheet } from './LanguageSheet';

export function LanguageButton(): ReactNode {
  const { t } = useTranslation('settings');
  const name = LANGUAGE_NAMES[useLanguage()];
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('language.current', { name })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <IconText icon={Globe} text={name} />
      </Touchable>
      <LanguageSheet visible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'center',
    justifyContent: 'center',
    marginTop: 'auto',
    paddingHorizontal: spacing.lg,
  },
});
