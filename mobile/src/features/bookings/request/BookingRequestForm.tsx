import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DEFAULT_DEPOSIT_PCT } from '../../../core/money';
import { useFormat } from '../../../i18n/useFormat';
import type { RootStackParamList } from '../../../navigation/routes';
import { IconButton, Notice, showToast, Stack } from '../../../ui';
import {
  FormScreen,
  MoneyField,
  SelectField,
  TonnesField,
  useFieldSchemas,
  useParsedValue,
} from '../../../ui/form';
import { LaytimeTermsCard } from '../../laytime';
import { useIsOnline } from '../../session';
import { ConnectionRequiredNotice } from '../ConnectionRequiredNotice';
import { OtherTermsCard } from '../OtherTermsCard';
import type { Booking } from '../queries';
import { DifferenceNotice } from './DifferenceNotice';
import { PriceCard } from './PriceCard';
import { RequestCapacityBar } from './RequestCapacityBar';
import { TargetCard } from './TargetCard';
import { useRequestForm, type RequestFormSettings, type RequestValues } from './useRequestForm';

interface BookingRequestFormProps extends RequestFormSettings {
  onSubmit: (values: RequestValues) => Promise<Booking>;
  onCreateOrder?: () => void;
}

/** The whole request screen. It replaces itself with the booking that `onSubmit` returns. */
export function BookingRequestForm({
  onSubmit,
  onCreateOrder,
  ...settings
}: BookingRequestFormProps): ReactNode {
  const { t } = useTranslation('bookings', { keyPrefix: 'request' });
  const { t: translateMarket } = useTranslation('market');
  const format = useFormat();
  const fields = useFieldSchemas();
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const isOnline = useIsOnline();
  const { target, orders } = settings;
  const { form, order } = useRequestForm(settings);
  const { control } = form;
  const quantityT = useParsedValue(control, 'quantityT', fields.tonnes());
  const proposedRate = useParsedValue(control, 'rate', fields.money());
  const terms = settings.terms ?? {
    rate: proposedRate ?? '0',
    currency: order.currency,
    depositPct: DEFAULT_DEPOSIT_PCT,
  };

  const orderOptions = orders.map((option) => ({
    value: option.id,
    label: [
      option.commodity,
      format.tonnes(option.remainingT),
      translateMarket(`packagings.${option.packaging}`),
    ].join(' · '),
    description: t('orderDescription', {
      loadPort: option.loadPortDetails.name,
      dischargePort: option.dischargePortDetails.name,
      dates: format.dateRange(option.laycanStart, option.laycanEnd),
    }),
  }));

  return (
    <FormScreen
      form={form}
      title={t('title')}
      headerTrailing={
        onCreateOrder && (
          <IconButton icon={PackagePlus} label={t('newCargoOrder')} onPress={onCreateOrder} />
        )
      }
      submitLabel={t('submit')}
      isSubmitDisabled={!isOnline}
      onSubmit={onSubmit}
      onSuccess={(booking) => {
        showToast({ message: t('sent') });
        navigation.replace('Booking', { bookingId: booking.id });
      }}
    >
      {!isOnline && <ConnectionRequiredNotice />}
      <TargetCard target={target} order={order} />
      <SelectField
        control={control}
        name="cargoOrderId"
        label={t('cargoOrder')}
        options={orderOptions}
      />
      <DifferenceNotice target={target} order={order} />
      <Stack>
        <TonnesField
          control={control}
          name="quantityT"
          label={t('quantity')}
          unit={t('tonnes')}
          disabled={settings.fixedQuantityT !== undefined}
        />
        <RequestCapacityBar target={target} quantityT={quantityT} />
      </Stack>
      {!settings.terms && (
        <MoneyField
          control={control}
          name="rate"
          label={t('rate')}
          hint={t('rateHint')}
          currency={order.currency}
          isRate
        />
      )}
      {(settings.terms ?? proposedRate) && <PriceCard quantityT={quantityT ?? 0} terms={terms} />}
      <LaytimeTermsCard terms={settings.terms?.laytimeTerms} currency={terms.currency} />
      <OtherTermsCard text={settings.terms?.otherTerms} />
      <Notice icon={ShieldCheck} message={t(terms.depositPct ? 'nothingCharged' : 'noDeposit')} />
    </FormScreen>
  );
}
