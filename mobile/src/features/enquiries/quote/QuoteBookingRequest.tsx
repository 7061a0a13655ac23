import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, QueryScreen, Screen, ScreenHeader } from '../../../ui';
import { BookingRequestForm, ListingLoader } from '../../bookings';
import { useCargoOrder } from '../../cargo';
import { useAcceptQuote, useEnquiry, useQuote, type Enquiry, type Quote } from '../queries';

function QuotedRequestForm({
  quote,
  enquiry,
  title,
}: {
  quote: Quote;
  enquiry: Enquiry;
  title: string;
}): ReactNode {
  const acceptQuote = useAcceptQuote();
  const orderQuery = useCargoOrder(enquiry.cargoOrderId ?? '');
  if (enquiry.role !== 'shipper' || !enquiry.cargoOrderId) {
    return (
      <Screen header={<ScreenHeader title={title} />}>
        <ErrorState kind="notFound" />
      </Screen>
    );
  }
  return (
    <ListingLoader title={title} voyageId={enquiry.voyageId} vesselId={enquiry.vesselId}>
      {(target) => (
        <QueryScreen query={orderQuery} title={title}>
          {(order) => (
            <BookingRequestForm
              target={target}
              orders={[order]}
              initialOrder={order}
              terms={{ ...quote, otherTerms: quote.terms }}
              fixedQuantityT={quote.quantityT}
              onSubmit={() => acceptQuote.mutateAsync(quote.id)}
            />
          )}
        </QueryScreen>
      )}
    </ListingLoader>
  );
}

function EnquiryLoader({ quote, title }: { quote: Quote; title: string }): ReactNode {
  return (
    <QueryScreen query={useEnquiry(quote.enquiryId)} title={title}>
      {(enquiry) => <QuotedRequestForm quote={quote} enquiry={enquiry} title={title} />}
    </QueryScreen>
  );
}

/** The shipper's booking request on the terms of a quote. Sending it accepts the quote. */
export function QuoteBookingRequest({ quoteId }: { quoteId: string }): ReactNode {
  const { t } = useTranslation('bookings');
  const title = t('request.title');
  return (
    <QueryScreen query={useQuote(quoteId)} title={title}>
      {(quote) => <EnquiryLoader quote={quote} title={title} />}
    </QueryScreen>
  );
}
