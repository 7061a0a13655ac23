import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../../core/api/types';
import { useFormat } from '../../../i18n/useFormat';
import type { ScreenProps } from '../../../navigation/routes';
import {
  Button,
  ButtonRow,
  IconButton,
  QueryScreen,
  Row,
  Screen,
  ScreenHeader,
  Stack,
  Text,
} from '../../../ui';
import { describeSubject } from '../describeSubject';
import { EnquiryStatusPill } from '../EnquiryStatusPill';
import { useEnquiry, type EndAction, type Enquiry, type Quote } from '../queries';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { AcceptSheet, AddCargoSheet, EndSheet, MenuSheet } from './ThreadSheets';

type SheetName = 'menu' | 'accept' | 'add_cargo' | EndAction;

function Thread({ enquiry }: { enquiry: Enquiry }): ReactNode {
  const { t } = useTranslation('enquiries');
  const format = useFormat();
  const navigation = useNavigation();
  const [sheetName, setSheetName] = useState<SheetName>();
  const [quoteToAccept, setQuoteToAccept] = useState<Quote>();
  const { latestQuote, bookingId, status } = enquiry;
  const isAllowed = (action: Schema<'EnquiryAction'>): boolean =>
    enquiry.allowedActions.includes(action);
  const getSheetProps = (name: SheetName) => ({
    enquiry,
    visible: sheetName === name,
    onClose: () => setSheetName((current) => (current === name ? undefined : current)),
  });
  const openQuoteForm = (): void => navigation.navigate('QuoteForm', { enquiryId: enquiry.id });

  function startAcceptance(quote: Quote): void {
    if (enquiry.role === 'shipper')
      return navigation.navigate('BookingRequest', { quoteId: quote.id });
    setQuoteToAccept(quote);
    setSheetName('accept');
  }

  const declineButton = isAllowed('decline') && (
    <Button
      fill
      variant="muted"
      label={t('thread.decline')}
      onPress={() => setSheetName('decline')}
    />
  );
  const quoteActions = latestQuote && isAllowed('close') && (
    <>
      {isAllowed('accept') && (
        <Button label={t('thread.accept')} onPress={() => startAcceptance(latestQuote)} />
      )}
      <ButtonRow>
        {isAllowed('quote') && (
          <Button
            fill
            variant="outline"
            label={t(isAllowed('accept') ? 'thread.counter' : 'thread.revise')}
            onPress={openQuoteForm}
          />
        )}
        {declineButton}
      </ButtonRow>
    </>
  );
  const footer = (
    <>
      {bookingId && (
        <Button
          label={t('thread.viewBooking')}
          onPress={() => navigation.navigate('Booking', { bookingId })}
        />
      )}
      {isAllowed('add_cargo') && (
        <Button
          variant="outline"
          label={t('addCargo.title')}
          onPress={() => setSheetName('add_cargo')}
        />
      )}
      {isAllowed('quote') && latestQuote?.status !== 'valid' && (
        <ButtonRow>
          {declineButton}
          <Button
            fill
            variant={enquiry.role === 'carrier' ? 'primary' : 'outline'}
            label={t(`quote.start.${enquiry.role}`)}
            onPress={openQuoteForm}
          />
        </ButtonRow>
      )}
      <Row align="flex-end">
        <IconButton
          icon={Ellipsis}
          label={t('actions.more', { ns: 'common' })}
          onPress={() => setSheetName('menu')}
        />
        <Stack fill gap="sm">
          {isAllowed('message') ? (
            <Composer enquiryId={enquiry.id} />
          ) : (
            <Text variant="caption" align="center">
              {t(
                status === 'open' || status === 'quoted' || bookingId
                  ? 'thread.readOnly'
                  : 'thread.ended',
              )}
            </Text>
          )}
        </Stack>
      </Row>
    </>
  );

  return (
    <Screen
      scroll={false}
      footer={footer}
      header={
        <ScreenHeader
          title={enquiry.counterparty.name}
          subtitle={describeSubject(enquiry, format)}
          trailing={<EnquiryStatusPill enquiry={enquiry} />}
        />
      }
    >
      <MessageList enquiry={enquiry} quoteActions={quoteActions} />
      <MenuSheet {...getSheetProps('menu')} onEnd={setSheetName} />
      <EndSheet {...getSheetProps('decline')} action="decline" />
      <EndSheet {...getSheetProps('close')} action="close" />
      {quoteToAccept && (
        <AcceptSheet key={quoteToAccept.id} {...getSheetProps('accept')} quote={quoteToAccept} />
      )}
      {isAllowed('add_cargo') && <AddCargoSheet {...getSheetProps('add_cargo')} />}
    </Screen>
  );
}

export function EnquiryScreen({ route }: ScreenProps<'Enquiry'>): ReactNode {
  const { t } = useTranslation('enquiries');
  return (
    <QueryScreen query={useEnquiry(route.params.enquiryId)} title={t('thread.title')}>
      {(enquiry) => <Thread enquiry={enquiry} />}
    </QueryScreen>
  );
}
