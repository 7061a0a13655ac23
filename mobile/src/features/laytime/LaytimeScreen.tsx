import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../core/api/types';
import type { ScreenProps } from '../../navigation/routes';
import {
  EmptyState,
  ListGroup,
  ListRow,
  QueryScreen,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '../../ui';
import { useVoyageRoom } from '../realtime';
import { ReportRow } from '../reports';
import { AmountCard } from './AmountCard';
import { PortCallDetails } from './PortCallDetails';
import { useBookingLaytime } from './queries';
import { LaytimeTermsCard } from './terms/LaytimeTermsCard';

interface LaytimeStatementProps {
  bookingId: string;
  laytime: Schema<'LaytimeResponse'>;
  initialPortCall?: Schema<'PortCall'>;
}

function LaytimeStatement({
  bookingId,
  laytime,
  initialPortCall,
}: LaytimeStatementProps): ReactNode {
  const { t } = useTranslation('laytime');
  const navigation = useNavigation();
  const { portCalls, terms, voyageId } = laytime;
  const hasReachedDischarge = portCalls.some(
    ({ portCall, status }) => portCall === 'discharge' && status !== 'not_started',
  );
  const [selectedPortCall, setSelectedPortCall] = useState(
    initialPortCall ?? (hasReachedDischarge ? 'discharge' : 'load'),
  );
  const call = portCalls.find(({ portCall }) => portCall === selectedPortCall);
  useVoyageRoom(call ? voyageId : null);

  if (!call) {
    const reason = terms ? 'notLive' : 'noTerms';
    return (
      <EmptyState
        icon={Timer}
        title={t(`empty.${reason}.title`)}
        message={t(`empty.${reason}.message`)}
      />
    );
  }
  return (
    <>
      <AmountCard laytime={laytime} />
      <SegmentedControl
        options={portCalls.map(({ portCall, port }) => ({ value: portCall, label: port.name }))}
        value={selectedPortCall}
        onChange={setSelectedPortCall}
      />
      <PortCallDetails call={call} isReversible={terms?.isReversible ?? false} />
      <ListGroup>
        <ReportRow kind="laytime" recordId={bookingId} subject={laytime.reference} />
        <ListRow
          icon={ClipboardList}
          title={t('portCall.openSof')}
          onPress={() => navigation.navigate('VoyageOperations', { voyageId, section: 'sof' })}
        />
      </ListGroup>
    </>
  );
}

export function LaytimeScreen({ route }: ScreenProps<'Laytime'>): ReactNode {
  const { t } = useTranslation('laytime');
  const query = useBookingLaytime(route.params.bookingId);
  return (
    <QueryScreen query={query} title={t('title')}>
      {(laytime) => (
        <Screen
          header={<ScreenHeader title={t('title')} subtitle={laytime.reference} />}
          onRefresh={query.refetch}
        >
          <LaytimeStatement
            bookingId={route.params.bookingId}
            laytime={laytime}
            initialPortCall={route.params.portCall}
          />
          <LaytimeTermsCard terms={laytime.terms} currency={laytime.currency} />
        </Screen>
      )}
    </QueryScreen>
  );
}
