import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGES } from '../../core/locale';
import { usePlatform } from '../../platform/PlatformContext';
import { ActionSheet } from '../../ui';
import { LANGUAGE_NAMES, selectDeviceLanguage, useLanguageChoice } from './language';

export function LanguageSheet(props: { visible: boolean; onClose: () => void }): ReactNode {
  const { t } = useTranslation('settings');
  const { device } = usePlatform();
  const [choice, setChoice] = useLanguageChoice();
  const deviceLanguageName = LANGUAGE_NAMES[selectDeviceLanguage(device.getLanguageTags())];
  return (
    <ActionSheet
      {...props}
      title={t('language.title')}
      actions={[null, ...LANGUAGES].map((language) => ({
        label: language ? LANGUAGE_NAMES[language] : t('language.followDevice'),
        subtitle: language ? undefined : deviceLanguageName,
        selected: language === choice,
        onPress: () => setChoice(language),
      }))}
    />
  );
}
