import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Chip, ChipRow } from '../../ui';
import { useIsOnline } from '../session';
import { suggestEventTypes } from './sequence';
import type { EventTarget } from './useEventForm';
import type { Statement } from './useStatements';

interface SofFooterProps {
  statement: Statement;
  onAdd: (target: EventTarget) => void;
}

export function SofFooter({ statement, onAdd }: SofFooterProps): ReactNode {
  const { t } = useTranslation('sof');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { voyageId, portCall, events, signOff } = statement;
  const suggestions = suggestEventTypes(portCall, events);
  return (
    <>
      {suggestions.length > 1 && (
        <ChipRow>
          {suggestions.map((type) => (
            <Chip
              key={type}
              icon={Plus}
              label={t(`types.${type}`)}
              onPress={() => onAdd({ type })}
            />
          ))}
        </ChipRow>
      )}
      <ButtonRow>
        {!signOff && (
          <Button
            variant="outline"
            label={t('signOff.action')}
            disabled={!isOnline || events.length === 0}
            onPress={() => navigation.navigate('SofSignOff', { voyageId, portCall })}
          />
        )}
        <Button
          fill
          label={t(signOff ? 'addCorrection' : 'addEvent')}
          onPress={() => onAdd({ type: suggestions[0] ?? 'other', canChooseType: true })}
        />
      </ButtonRow>
    </>
  );
}
