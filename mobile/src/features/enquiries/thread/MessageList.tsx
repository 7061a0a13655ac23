import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { convertToCalendarDate } from '../../../core/timeZone';
import { useFormat } from '../../../i18n/useFormat';
import { Button, QueryView, spacing, Stack, Text } from '../../../ui';
import { getPagedItems, useIsForeground, useOrganization } from '../../session';
import { useMarkRead, useMessages, type Enquiry, type EnquiryMessage } from '../queries';
import { QuoteCard } from '../quote/QuoteCard';
import { MessageBubble } from './MessageBubble';

/** Below this window width, in points at normal text size, a quote takes the whole line. */
const MIN_INDENTED_QUOTE_WIDTH = 360;

interface MessageListProps {
  enquiry: Enquiry;
  /** The buttons in the card of the latest quote while it is valid. */
  quoteActions: ReactNode;
}

function getDate({ sentAt }: EnquiryMessage): string {
  return convertToCalendarDate(Date.parse(sentAt));
}

function DaySeparator({ message }: { message: EnquiryMessage }): ReactNode {
  const { t } = useTranslation('enquiries');
  const format = useFormat();
  const [today] = useState(() => convertToCalendarDate(Date.now()));
  const date = getDate(message);
  return (
    <Text variant="footnote" align="center">
      {date === today ? t('thread.today') : format.date(date, { showWeekday: true })}
    </Text>
  );
}

function MessageContent({
  enquiry,
  quoteActions,
  message,
}: MessageListProps & { message: EnquiryMessage }): ReactNode {
  const { t } = useTranslation('enquiries');
  const format = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const isOwn = useOrganization().id === message.orgId;
  if (message.kind === 'text') return <MessageBubble message={message} isOwn={isOwn} />;
  if (!message.quote) {
    const parts = [t(`events.${message.kind}`), message.authorName, format.time(message.sentAt)];
    return (
      <Text variant="caption" align="center">
        {parts.filter(Boolean).join(' · ')}
      </Text>
    );
  }
  // `allowedActions` describes `latestQuote`, so that copy decides what the card shows.
  const latestQuote = enquiry.latestQuote?.id === message.quote.id ? enquiry.latestQuote : null;
  const isIndented = width / fontScale >= MIN_INDENTED_QUOTE_WIDTH;
  return (
    <View style={isIndented && [styles.quote, isOwn && styles.ownQuote]}>
      <QuoteCard quote={latestQuote ?? message.quote} enquiry={enquiry} isOwn={isOwn}>
        {latestQuote?.status === 'valid' && quoteActions}
      </QuoteCard>
    </View>
  );
}

/** Marks the enquiry as read whenever a newer message is on screen. */
function useReadReceipt(enquiryId: string, newestMessageId?: string): void {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const markRead = useMarkRead(enquiryId);
  const sendReceipt = useEffectEvent(() => markRead.mutate());
  useEffect(() => {
    if (isFocused && isForeground && newestMessageId) sendReceipt();
  }, [isFocused, isForeground, newestMessageId]);
}

export function MessageList(props: MessageListProps): ReactNode {
  const { t } = useTranslation('enquiries');
  const query = useMessages(props.enquiry.id);
  const messages = getPagedItems(query);
  useReadReceipt(props.enquiry.id, messages[0]?.id);

  function renderMessage({ item, index }: { item: EnquiryMessage; index: number }) {
    const olderMessage = messages[index + 1];
    return (
      <Stack gap="sm">
        {(!olderMessage || getDate(olderMessage) !== getDate(item)) && (
          <DaySeparator message={item} />
        )}
        <MessageContent {...props} message={item} />
      </Stack>
    );
  }

  const earlierButton = (
    <Button
      variant="link"
      label={t('thread.earlier')}
      loading={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage()}
    />
  );
  return (
    <View style={[styles.fill, !query.data && styles.fallback]}>
      <QueryView query={query}>
        {() => (
          <FlatList
            inverted
            data={messages}
            renderItem={renderMessage}
            keyExtractor={(message) => message.id}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            ListFooterComponent={query.hasNextPage ? earlierButton : null}
          />
        )}
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fallback: { padding: spacing.lg },
  // In the inverted list, `flex-end` puts a short thread at the top of the screen.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  quote: { width: '88%' },
  ownQuote: { alignSelf: 'flex-end' },
});
