import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../i18n/useFormat';
import { Button } from '../../../ui';
import { useFieldSchemas, useParsedValue } from '../../../ui/form';
import type { FormPartProps } from './types';

interface RecountButtonProps extends FormPartProps {
  countedT: number;
  onPress: (loadedT: number) => void;
}

/** Appears when the typed tonnes differ from `countedT`, since they can change the time allowed. */
export function RecountButton({
  statement,
  control,
  countedT,
  onPress,
}: RecountButtonProps): ReactNode {
  const { t } = useTranslation('settlement');
  const format = useFormat();
  const loadedT = useParsedValue(control, 'loadedT', useFieldSchemas().tonnes());
  if (statement.laytimeSource === 'no_terms' || !loadedT || loadedT === countedT) return null;
  return (
    <Button
      variant="muted"
      compact
      icon={Timer}
      label={t('amend.recount', { tonnes: format.tonnes(loadedT) })}
      onPress={() => onPress(loadedT)}
    />
  );
}
