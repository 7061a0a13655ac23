import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../../i18n/useFormat';
import { InverseSurface, radius, spacing, Text, useTheme } from '../../../ui';
import { useUser } from '../../session';
import type { EnquiryMessage } from '../queries';

export function MessageBubble({
  message,
  isOwn,
}: {
  message: EnquiryMessage;
  isOwn: boolean;
}): ReactNode {
  const format = useFormat();
  const { colors } = useTheme();
  const authorName = useUser().id === message.authorId ? null : message.authorName;
  const content = (
    <>
      <Text variant="body" selectable>
        {message.text}
      </Text>
      <Text variant="footnote" align="right">
        {[authorName, format.time(message.sentAt)].filter(Boolean).join(' · ')}
      </Text>
    </>
  );
  return isOwn ? (
    <InverseSurface style={[styles.bubble, styles.own]}>{content}</InverseSurface>
  ) : (
    <View style={[styles.bubble, styles.incoming, { backgroundColor: colors.mutedSurface }]}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '80%',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.hero,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: spacing.xs },
  incoming: { alignSelf: 'flex-start', borderBottomLeftRadius: spacing.xs },
});
