import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../i18n/useFormat';
import type { ScreenProps } from '../../../navigation/routes';
import { Button, QueryScreen, Screen, ScreenHeader } from '../../../ui';
import { describeSubject } from '../describeSubject';
import { EnquiryStatusPill } from '../EnquiryStatusPill';
import { useEnquiry, type Enquiry, type Quote } from '../queries';
import { AcceptSheet } from './AcceptSheet';
import { AddCargoSheet } from './AddCargoSheet';
import { EndSheet } from './EndSheet';
import { MenuSheet } from './MenuSheet';
import { MessageList } from './MessageList';
import { QuoteButtons } from './QuoteButtons';
import { ThreadFooter } from './ThreadFooter';
import type { SheetName, ThreadSheetProps } from './types';

function Thread({ enquiry }: { enquiry: Enquiry }): ReactNode {
  const { t } = useTranslation('enquiries');
  const format = useFormat();
  const navigation = useNavigation();
  const [sheetName, setSheetName] = useState<SheetName>();
  const [quoteToAccept, setQuoteToAccept] = useState<Quote>();
  const { latestQuote, allowedActions } = enquiry;
  const canAccept = allowedActions.includes('accept');
  const getSheetProps = (name: SheetName): ThreadSheetProps => ({
    enquiry,
    visible: sheetName === name,
    onClose: () => setSheetName((current) => (current === name ? undefined : current)),
  });

  function startAcceptance(quote: Quote): void {
    if (enquiry.role === 'shipper')
      return navigation.navigate('BookingRequest', { quoteId: quote.id });
    setQuoteToAccept(quote);
    setSheetName('accept');
  }

  const quoteActions = latestQuote && (
    <>
      {canAccept && (
        <Button label={t('thread.accept')} onPress={() => startAcceptance(latestQuote)} />
      )}
      <QuoteButtons
        enquiry={enquiry}
        label={t(canAccept ? 'thread.counter' : 'thread.revise')}
        variant="outline"
        onDecline={() => setSheetName('decline')}
      />
    </>
  );

  return (
    <Screen
      scroll={false}
      footer={<ThreadFooter enquiry={enquiry} onOpenSheet={setSheetName} />}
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
      {allowedActions.includes('add_cargo') && <AddCargoSheet {...getSheetProps('add_cargo')} />}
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
