import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import Scale from 'lucide-react-native/icons/scale';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../navigation/routes';
import {
  Button,
  ButtonRow,
  Card,
  ListGroup,
  ListRow,
  Notice,
  QueryScreen,
  Screen,
  ScreenHeader,
  SectionTitle,
} from '../../ui';
import { ConnectionRequiredNotice } from '../bookings/ConnectionRequiredNotice';
import { ReportRow } from '../reports';
import { useIsOnline } from '../session';
import { arrangeActions } from './actions';
import { DepositRows } from './DepositRows';
import { useStatement, type SheetAction, type Statement, type StatementAction } from './queries';
import { StatementActionSheet } from './StatementActionSheet';
import { StatementHistory } from './StatementHistory';
import { StatementLines } from './StatementLines';
import { StatementNotice } from './StatementNotice';
import { StatementStatusPill } from './StatementStatusPill';
import { useStatementText } from './useStatementText';

interface SheetState {
  action: SheetAction;
  /** A snapshot, so that a reissue cannot change the amount while the user is confirming it. */
  statement: Statement;
  visible: boolean;
}

export function StatementScreen({ route }: ScreenProps<'FreightStatement'>): ReactNode {
  const { t } = useTranslation('settlement');
  const query = useStatement(route.params.bookingId);
  return (
    <QueryScreen query={query} title={t('title')}>
      {(statement) => <LoadedStatement statement={statement} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}

interface LoadedStatementProps {
  statement: Statement;
  onRefresh: () => Promise<unknown>;
}

function LoadedStatement({ statement, onRefresh }: LoadedStatementProps): ReactNode {
  const { t } = useTranslation('settlement');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const text = useStatementText(statement);
  const [sheet, setSheet] = useState<SheetState | null>(null);
  const { bookingId, laytimeSource, revision, status } = statement;
  const { primary, secondary, additional } = arrangeActions(statement);

  function startAction(action: StatementAction): void {
    if (action === 'reissue') navigation.navigate('FreightStatementForm', { bookingId });
    else setSheet({ action, statement, visible: true });
  }

  function renderButton(action: StatementAction): ReactNode {
    return (
      <Button
        variant={action === primary ? 'primary' : 'muted'}
        fill={action === primary || !primary}
        fillWhenWrapped
        label={t(`actions.${action}.button`, text)}
        disabled={!isOnline}
        onPress={() => startAction(action)}
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('title')} subtitle={statement.reference} />}
      footer={
        (primary ?? secondary) && (
          <>
            {!isOnline && <ConnectionRequiredNotice />}
            <ButtonRow>
              {secondary && renderButton(secondary)}
              {primary && renderButton(primary)}
            </ButtonRow>
          </>
        )
      }
      onRefresh={onRefresh}
    >
      <StatementNotice statement={statement} />
      {laytimeSource === 'incomplete_sof' && status !== 'paid' && (
        <Notice tone="warning" lead={t('incomplete.lead')} message={t('incomplete.message')} />
      )}
      <Card gap="md">
        <SectionTitle
          variant="label"
          title={revision > 1 ? t('revision', { revision }) : t('calculation')}
          trailing={<StatementStatusPill status={status} />}
        />
        <StatementLines statement={statement} showSources />
      </Card>
      <ListGroup>
        <ReportRow kind="freight" recordId={bookingId} subject={statement.reference} />
        {laytimeSource !== 'no_terms' && (
          <ListRow
            icon={Timer}
            title={t('laytime.title')}
            subtitle={t('laytime.subtitle')}
            onPress={() => navigation.navigate('Laytime', { bookingId })}
          />
        )}
        {additional.map((action) => (
          <ListRow
            key={action}
            icon={action === 'refer' ? Scale : Landmark}
            title={t(`actions.${action}.button`, text)}
            disabled={!isOnline}
            onPress={() => startAction(action)}
          />
        ))}
      </ListGroup>
      <DepositRows statement={statement} />
      <StatementHistory statement={statement} />
      {sheet && (
        <StatementActionSheet
          key={sheet.action}
          {...sheet}
          onClose={() => setSheet({ ...sheet, visible: false })}
        />
      )}
    </Screen>
  );
}
