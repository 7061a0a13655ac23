import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import { Avatar, Card, Divider, Row, Stack, StatusPill, Text, VerifiedName } from '../../ui';
import { describeSubject } from './describeSubject';
import { EnquiryStatusPill } from './EnquiryStatusPill';
import type { EnquirySummary } from './queries';

export function EnquiryRow({ enquiry }: { enquiry: EnquirySummary }): ReactNode {
  const { t } = useTranslation('enquiries');
  const format = useFormat();
  const navigation = useNavigation();
  const { counterparty, lastMessageKind, rate, currency, unreadCount } = enquiry;
  const preview =
    lastMessageKind === 'text' ? enquiry.lastMessageText : t(`events.${lastMessageKind}`);
  return (
    <Card onPress={() => navigation.navigate('Enquiry', { enquiryId: enquiry.id })}>
      <Row gap="md">
        <Avatar name={counterparty.name} variant="muted" />
        <Stack gap="none" fill>
          <VerifiedName
            variant="cardTitle"
            name={counterparty.name}
            verified={counterparty.isVerified}
          />
          <Text variant="caption">{describeSubject(enquiry, format)}</Text>
        </Stack>
      </Row>
      <Row>
        <Stack fill>
          <Text
            variant="bodySmall"
            numberOfLines={2}
            tone={unreadCount > 0 ? undefined : 'secondary'}
            weight={unreadCount > 0 ? 'semibold' : 'regular'}
          >
            {enquiry.isLastMessageOwn ? t('ownPreview', { preview }) : preview}
          </Text>
        </Stack>
        {unreadCount > 0 && <StatusPill tone="brand" label={t('unread', { count: unreadCount })} />}
      </Row>
      <Divider />
      <Row justify="space-between" wrap>
        <Row wrap style={{ flexShrink: 1 }}>
          {enquiry.isAwaitingAnswer ? (
            <StatusPill tone="info" label={t('awaitingAnswer')} />
          ) : (
            <EnquiryStatusPill enquiry={enquiry} />
          )}
          <Text variant="footnote">{format.age(enquiry.lastMessageAt)}</Text>
        </Row>
        {rate && currency ? (
          <Text variant="cardTitle" tabular>
            {format.rate(rate, currency)}
          </Text>
        ) : null}
      </Row>
    </Card>
  );
}
