import Big from 'big.js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { convertToCalendarDate } from '../../../core/timeZone';
import { useFormat } from '../../../i18n/useFormat';
import { Card, KeyValueRow, Row, StatusPill, Text } from '../../../ui';
import type { Enquiry, Quote } from '../queries';
import { LaytimeSummary } from './LaytimeSummary';

interface QuoteCardProps {
  quote: Quote;
  enquiry: Enquiry;
  isOwn: boolean;
  children: ReactNode;
}

function RateDifference({ quote, role }: { quote: Quote; role: Enquiry['role'] }): ReactNode {
  const { t } = useTranslation('enquiries');
  const format = useFormat();
  const difference = new Big(quote.rate).minus(quote.previousRate ?? quote.rate);
  if (difference.eq(0)) return null;
  const isLower = difference.lt(0);
  const amount = format.money(difference.abs().toFixed(2), quote.currency);
  return (
    <Text
      variant="bodySmall"
      weight="semibold"
      tone={isLower === (role === 'shipper') ? 'success' : 'secondary'}
      aria-label={t(isLower ? 'quote.lower' : 'quote.higher', { amount })}
    >
      {`${isLower ? '↓' : '↑'} ${amount}`}
    </Text>
  );
}

function ValidityPill({ expiresAt }: { expiresAt: string }): ReactNode {
  const { t } = useTranslation('enquiries');
  const format = useFormat();
  const [today] = useState(() => convertToCalendarDate(Date.now()));
  const time = format.time(expiresAt);
  const isToday = convertToCalendarDate(Date.parse(expiresAt)) === today;
  return (
    <StatusPill
      tone="warning"
      label={t('quote.validUntil', { time: isToday ? time : `${format.day(expiresAt)}, ${time}` })}
    />
  );
}

/** A quote that is neither valid nor accepted collapses to its status and its rate. */
export function QuoteCard({ quote, enquiry, isOwn, children }: QuoteCardProps): ReactNode {
  const { t } = useTranslation('enquiries', { keyPrefix: 'quote' });
  const format = useFormat();
  const { status, currency } = quote;
  const { itinerary } = enquiry;
  const title = t(isOwn ? 'ownTitle' : 'title');
  if (status !== 'valid' && status !== 'accepted') {
    return (
      <Card variant="muted" padding="md">
        <Row justify="space-between" wrap>
          <Text variant="label">{`${title} · ${t(`statuses.${status}`)}`}</Text>
          <Text variant="bodyStrong" tone="secondary" strikethrough>
            {format.rate(quote.rate, currency)}
          </Text>
        </Row>
      </Card>
    );
  }
  return (
    <Card variant={status === 'valid' ? 'emphasized' : 'outlined'}>
      <Row justify="space-between" wrap>
        <Text variant="label">{title}</Text>
        {status === 'valid' ? (
          <ValidityPill expiresAt={quote.expiresAt} />
        ) : (
          <StatusPill tone="success" label={t('statuses.accepted')} />
        )}
      </Row>
      <Row align="baseline" gap="xs" wrap>
        <Text variant="pageTitle">{format.money(quote.rate, currency)}</Text>
        <Text variant="bodySmall" tone="secondary">
          {t('perTonne')}
        </Text>
        <RateDifference quote={quote} role={enquiry.role} />
      </Row>
      <KeyValueRow label={t('quantity')} value={format.tonnes(quote.quantityT)} />
      {itinerary && (
        <>
          <KeyValueRow
            label={t('route')}
            value={`${itinerary.loadPortDetails.name} – ${itinerary.dischargePortDetails.name}`}
          />
          <KeyValueRow
            label={t('laycan')}
            value={format.dateRange(itinerary.laycanStart, itinerary.laycanEnd)}
          />
        </>
      )}
      {quote.laytimeTerms && <LaytimeSummary terms={quote.laytimeTerms} currency={currency} />}
      <KeyValueRow label={t('deposit')} value={format.percent(quote.depositPct)} />
      <KeyValueRow label={t('freight')} value={format.money(quote.freightAmount, currency)} />
      {quote.terms && (
        <Text variant="bodySmall" selectable>
          {quote.terms}
        </Text>
      )}
      {children}
    </Card>
  );
}
