import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../ui';
import { CompleteVoyageSheet } from '../operations/CompleteVoyageSheet';
import type { Voyage } from '../voyages/queries';
import type { Statement } from './useStatements';

interface CompletionPromptProps {
  voyage: Voyage;
  statement: Statement;
}

/** Offers to complete the voyage once `statement` shows the end of discharge. */
export function CompletionPrompt({ voyage, statement }: CompletionPromptProps): ReactNode {
  const { t } = useTranslation('operations', { keyPrefix: 'complete' });
  const [isOpen, setIsOpen] = useState(false);
  const isDue =
    voyage.allowedActions.includes('complete') &&
    statement.events.some(({ type }) => type === 'discharge_end');
  return (
    <>
      {isDue && (
        <Notice
          tone="success"
          message={t('prompt')}
          action={{ label: t('action'), onPress: () => setIsOpen(true) }}
        />
      )}
      <CompleteVoyageSheet voyage={voyage} visible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
