import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Schema } from '../../core/api/types';
import { useFormat } from '../../i18n/useFormat';
import type { ScreenProps } from '../../navigation/routes';
import {
  Button,
  Card,
  ErrorState,
  KeyValueRow,
  Notice,
  QueryScreen,
  Screen,
  ScreenHeader,
  showToast,
  TotalRow,
} from '../../ui';
import {
  FieldRow,
  FormScreen,
  MoneyField,
  TextField,
  TonnesField,
  useFieldSchemas,
  useParsedValue,
  useZodForm,
} from '../../ui/form';
import { ConnectionRequiredNotice } from '../bookings/ConnectionRequiredNotice';
import { useIsOnline } from '../session';
import { computeTotal, isPositive } from './amounts';
import {
  useRecalculation,
  useReissueStatement,
  useStatement,
  type Statement,
  type StatementFigures,
} from './queries';

type FormValues = Record<'loadedT' | 'demurrageAmount' | 'despatchAmount' | 'remark', string>;

interface FormPartProps {
  statement: Statement;
  control: Control<FormValues, unknown, Omit<Schema<'StatementAmendmentRequest'>, 'revision'>>;
}

export function AmendmentScreen({ route }: ScreenProps<'FreightStatementForm'>): ReactNode {
  const { t } = useTranslation('settlement');
  const query = useStatement(route.params.bookingId);
  return (
    <QueryScreen query={query} title={t('amend.title')}>
      {(statement) =>
        statement.role === 'carrier' ? (
          <AmendmentForm statement={statement} />
        ) : (
          <Screen header={<ScreenHeader title={t('amend.title')} />}>
            <ErrorState kind="forbidden" />
          </Screen>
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

interface RecountButtonProps extends FormPartProps {
  countedT: number;
  onPress: (loadedT: number) => void;
}

/** Appears when the typed tonnes differ from `countedT`, since they can change the time allowed. */
function RecountButton({ statement, control, countedT, onPress }: RecountButtonProps): ReactNode {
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

function TotalPreview({ statement, control }: FormPartProps): ReactNode {
  const { t } = useTranslation('settlement');
  const format = useFormat();
  const fields = useFieldSchemas();
  const loadedT = useParsedValue(control, 'loadedT', fields.tonnes());
  const demurrageAmount = useParsedValue(control, 'demurrageAmount', fields.money({ min: 0 }));
  const despatchAmount = useParsedValue(control, 'despatchAmount', fields.money({ min: 0 }));
  const { currency } = statement;
  const total =
    loadedT && demurrageAmount && despatchAmount
      ? computeTotal(statement, { loadedT, demurrageAmount, despatchAmount })
      : null;
  return (
    <Card>
      <KeyValueRow
        label={t('amend.currentTotal')}
        value={format.money(statement.totalAmount, currency)}
      />
      <TotalRow label={t('amend.newTotal')} value={total ? format.money(total, currency) : '–'} />
    </Card>
  );
}
