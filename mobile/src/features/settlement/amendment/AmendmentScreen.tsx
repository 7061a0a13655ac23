import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFormat } from '../../../i18n/useFormat';
import type { ScreenProps } from '../../../navigation/routes';
import { Button, ForbiddenScreen, Notice, QueryScreen, showToast } from '../../../ui';
import {
  FieldRow,
  FormScreen,
  MoneyField,
  TextField,
  TonnesField,
  useFieldSchemas,
  useZodForm,
} from '../../../ui/form';
import { ConnectionRequiredNotice } from '../../bookings/ConnectionRequiredNotice';
import { useIsOnline } from '../../session';
import { isPositive } from '../amounts';
import {
  useRecalculation,
  useReissueStatement,
  useStatement,
  type Statement,
  type StatementFigures,
} from '../queries';
import { RecountButton } from './RecountButton';
import { TotalPreview } from './TotalPreview';
import type { FormValues } from './types';

export function AmendmentScreen({ route }: ScreenProps<'FreightStatementForm'>): ReactNode {
  const { t } = useTranslation('settlement');
  const query = useStatement(route.params.bookingId);
  return (
    <QueryScreen query={query} title={t('amend.title')}>
      {(statement) =>
        statement.role === 'carrier' ? (
          <AmendmentForm statement={statement} />
        ) : (
          <ForbiddenScreen title={t('amend.title')} />
        )
      }
    </QueryScreen>
  );
}

function AmendmentForm({ statement }: { statement: Statement }): ReactNode {
  const { t } = useTranslation('settlement');
  const format = useFormat();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const fields = useFieldSchemas();
  const { bookingId, currency, revision } = statement;
  const reissue = useReissueStatement(bookingId);
  const recalculation = useRecalculation(bookingId);

  function formatFigures(figures: StatementFigures): Omit<FormValues, 'remark'> {
    return {
      loadedT: format.numberInput(figures.loadedT),
      demurrageAmount: format.moneyInput(figures.demurrageAmount),
      despatchAmount: format.moneyInput(figures.despatchAmount),
    };
  }

  const schema = z.object({
    loadedT: fields.tonnes(),
    demurrageAmount: fields.money({ min: 0 }),
    despatchAmount: fields.money({ min: 0 }),
    remark: fields.text(),
  });
  const form = useZodForm(schema, { ...formatFigures(statement), remark: '' });
  const { control } = form;
  const canReissue = statement.allowedActions.includes('reissue');

  function recalculateFigures(loadedT?: number): void {
    recalculation.mutate(
      { loadedT },
      {
        onSuccess(figures) {
          const values = { ...form.getValues(), ...formatFigures(figures) };
          form.reset(values, { keepDefaultValues: true });
          showToast({ message: t('amend.recalculated') });
        },
      },
    );
  }

  return (
    <FormScreen
      form={form}
      title={t('amend.title')}
      subtitle={statement.reference}
      submitLabel={t('amend.submit')}
      isSubmitDisabled={!isOnline || !canReissue}
      onSubmit={(values) => reissue.mutateAsync({ ...values, revision })}
      onSuccess={() => {
        showToast({ message: t('amend.done') });
        navigation.goBack();
      }}
    >
      {!isOnline && <ConnectionRequiredNotice />}
      {!canReissue && <Notice tone="warning" message={t('amend.unavailable')} />}
      <Button
        variant="outline"
        icon={RefreshCw}
        label={t('amend.recalculate')}
        loading={recalculation.isPending}
        disabled={!isOnline || !canReissue}
        onPress={() => recalculateFigures()}
      />
      {recalculation.data?.laytimeSource === 'incomplete_sof' && (
        <Notice tone="warning" lead={t('incomplete.lead')} message={t('incomplete.message')} />
      )}
      <TonnesField
        control={control}
        name="loadedT"
        label={t('amend.loadedTonnes')}
        hint={t('amend.booked', { tonnes: format.tonnes(statement.bookedT) })}
      />
      <RecountButton
        statement={statement}
        control={control}
        countedT={(recalculation.data ?? statement).loadedT}
        onPress={recalculateFigures}
      />
      <FieldRow>
        <MoneyField
          control={control}
          name="demurrageAmount"
          label={t('lines.demurrage')}
          currency={currency}
        />
        <MoneyField
          control={control}
          name="despatchAmount"
          label={t('lines.despatch')}
          currency={currency}
        />
      </FieldRow>
      <TextField control={control} name="remark" label={t('amend.remark')} multiline />
      <TotalPreview statement={statement} control={control} />
      {statement.status !== 'referred' && isPositive(statement.depositHeldAmount) && (
        <Notice message={t('amend.restartsTimer')} />
      )}
    </FormScreen>
  );
}
