import { useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../core/api/types';
import type { PortCall } from '../../core/portCall';
import { isUnsent } from '../../core/queue/entries';
import type { ScreenProps } from '../../navigation/routes';
import {
  ErrorNotice,
  ErrorState,
  Notice,
  QueryScreen,
  Screen,
  ScreenHeader,
  showToast,
  Text,
} from '../../ui';
import { useIsOnline } from '../session';
import { useVoyage } from '../voyages/queries';
import { useSignOff, useSof } from './queries';
import { findOpenStoppage } from './sequence';
import { normalizeSignature } from './signature';
import { SignatureForm } from './SignatureForm';
import { SignOffCard } from './SignOffCard';
import { SofTimeline } from './SofTimeline';
import { useStatements, type LoadedSof, type Statement } from './useStatements';
import { OrderWarning } from './Warnings';

export function SignOffScreen({ route, navigation }: ScreenProps<'SofSignOff'>): ReactNode {
  const { voyageId, portCall } = route.params;
  const { t } = useTranslation('sof');
  const voyageQuery = useVoyage(voyageId);
  const sofQuery = useSof(voyageId);
  // On iOS, a pen stroke to the right would otherwise swipe the screen away.
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  function handleSignedOff(): void {
    showToast({ message: t('signOff.done') });
    navigation.popTo('VoyageOperations', { voyageId, section: 'sof' });
  }

  return (
    <QueryScreen query={voyageQuery} title={t('signOff.action')}>
      {(voyage) => (
        <QueryScreen query={sofQuery} title={t('signOff.action')}>
          {(data) => (
            <SignOffContent
              voyage={voyage}
              portCall={portCall}
              sof={{ data, dataUpdatedAt: sofQuery.dataUpdatedAt }}
              onSignedOff={handleSignedOff}
            />
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}

interface SignOffContentProps {
  voyage: Schema<'VoyageResponse'>;
  portCall: PortCall;
  sof: LoadedSof;
  onSignedOff: () => void;
}

function getBlocker(
  { rows, events }: Statement,
  isOnline: boolean,
): 'offline' | 'unsent' | 'empty' | null {
  if (!isOnline) return 'offline';
  if (rows.some(({ queued }) => isUnsent(queued))) return 'unsent';
  return events.length === 0 ? 'empty' : null;
}

function SignOffContent({ voyage, portCall, sof, onSignedOff }: SignOffContentProps): ReactNode {
  const { t } = useTranslation('sof');
  const statement = useStatements(voyage, sof)[portCall];
  const { port, rows, events, signOff } = statement;
  const blocker = getBlocker(statement, useIsOnline());
  const mutation = useSignOff(voyage.id);
  const entryIds = events.map((event) => event.id);
  const header = (
    <ScreenHeader title={t('signOff.title', { port: port.name })} subtitle={voyage.vessel.name} />
  );

  if (signOff || !voyage.allowedActions.includes('operate')) {
    return (
      <Screen header={header}>
        {signOff ? (
          <SignOffCard signOff={signOff} timeZone={port.timeZone} />
        ) : (
          <ErrorState kind="forbidden" />
        )}
      </Screen>
    );
  }

  const footer = (
    <>
      {blocker ? (
        <Notice tone="warning" message={t(`signOff.blockers.${blocker}`)} />
      ) : (
        <ErrorNotice error={mutation.error} />
      )}
      {/* The key clears the signature when the events change, so that it covers what was read. */}
      <SignatureForm
        key={entryIds.join()}
        disabled={blocker !== null}
        loading={mutation.isPending}
        onSubmit={(strokes) =>
          mutation.mutate(
            { portCall, entryIds, signature: normalizeSignature(strokes) },
            { onSuccess: onSignedOff },
          )
        }
      />
    </>
  );
  const listHeader = (
    <>
      <Text tone="secondary">{t('signOff.explanation', { count: events.length })}</Text>
      <OrderWarning statement={statement} />
      {findOpenStoppage(events) && <Notice tone="warning" message={t('signOff.openStoppage')} />}
      {!events.some((event) => event.type === 'sailed') && (
        <Notice message={t('signOff.notSailed')} />
      )}
    </>
  );
  return (
    <Screen header={header} footer={footer} scroll={false}>
      <SofTimeline rows={rows} timeZone={port.timeZone} header={listHeader} />
    </Screen>
  );
}
