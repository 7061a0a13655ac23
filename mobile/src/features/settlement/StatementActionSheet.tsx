import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFormat } from '../../i18n/useFormat';
import { usePlatform } from '../../platform/PlatformContext';
import { ConfirmSheet, showToast, Text } from '../../ui';
import { TextField, useFieldSchemas, useZodForm } from '../../ui/form';
import { useFunds } from '../wallet';
import { isPositive } from './amounts';
import { isRemarkRequired, useStatementAction, type SheetAction, type Statement } from './queries';
import { useStatementText } from './useStatementText';

interface StatementActionSheetProps {
  statement: Statement;
  action: SheetAction;
  visible: boolean;
  onClose: () => void;
}

/** States the consequence and the amount of `action`, and sends it for `statement.revision`. */
export function StatementActionSheet({
  statement,
  action,
  visible,
  onClose,
}: StatementActionSheetProps): ReactNode {
  const { t } = useTranslation('settlement');
  const format = useFormat();
  const navigation = useNavigation();
  const { haptics } = usePlatform();
  const fields = useFieldSchemas();
  const hasRemark = isRemarkRequired(action);
  const form = useZodForm(z.object({ remark: hasRemark ? fields.text() : z.string() }), {
    remark: '',
  });
  const mutation = useStatementAction(statement.bookingId);
  const text = useStatementText(statement);
  const { currency, revision } = statement;
  const funds = useFunds(statement.payableAmount, currency, action === 'pay' && visible);

  function closeSheet(): void {
    mutation.reset();
    onClose();
  }

  function handleSuccess(): void {
    haptics.playSuccess();
    showToast({ message: t(`actions.${action}.done`) });
    form.reset();
    closeSheet();
  }

  const sendAction = form.handleSubmit(({ remark }) =>
    mutation.mutate({ action, revision, remark }, { onSuccess: handleSuccess }),
  );
  const sheetProps = { visible, onClose: closeSheet, cancelLabel: t('notNow') };

  if (funds?.shortfall && !mutation.isPending) {
    const { balance, shortfall } = funds;
    const formattedShortfall = format.money(shortfall, currency);
    return (
      <ConfirmSheet
        {...sheetProps}
        title={t('topUp.title')}
        message={t('topUp.message', { ...text, balance: format.money(balance, currency) })}
        amount={{ label: t('topUp.shortfall'), value: formattedShortfall }}
        confirmLabel={t('topUp.submit', { amount: formattedShortfall })}
        onConfirm={() => {
          closeSheet();
          navigation.navigate('TopUp', { currency, amount: shortfall });
        }}
      />
    );
  }

  const isRefund = action === 'accept' && isPositive(statement.depositRefundableAmount);
  const isPayment = action === 'pay' || action === 'record_payment';
  const amount = isPayment
    ? { label: t('amounts.payment', text), value: text.amount }
    : { label: t('amounts.refund'), value: text.refund };
  return (
    <ConfirmSheet
      {...sheetProps}
      onConfirm={() => void sendAction()}
      title={t(`actions.${action}.title`)}
      message={t(`actions.${action}.message`, {
        ...text,
        context: isPositive(statement.depositHeldAmount) ? 'held' : undefined,
      })}
      amount={isPayment || isRefund ? amount : undefined}
      confirmLabel={t(`actions.${action}.submit`)}
      loading={mutation.isPending}
      error={mutation.error}
    >
      {action === 'accept' && statement.payer && (
        <Text tone="secondary">{t('actions.accept.remainder', text)}</Text>
      )}
      {hasRemark && (
        <TextField
          control={form.control}
          name="remark"
          label={t(`actions.${action}.remark`)}
          multiline
        />
      )}
    </ConfirmSheet>
  );
}
