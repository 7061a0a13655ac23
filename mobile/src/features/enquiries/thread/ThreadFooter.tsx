import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, Row, Stack, Text } from '../../../ui';
import type { Enquiry } from '../queries';
import { Composer } from './Composer';
import { QuoteButtons } from './QuoteButtons';
import type { SheetName } from './types';

interface ThreadFooterProps {
  enquiry: Enquiry;
  onOpenSheet: (name: SheetName) => void;
}

/** The next step and the composer. While a quote is valid, its card holds the next step. */
export function ThreadFooter({ enquiry, onOpenSheet }: ThreadFooterProps): ReactNode {
  const { t } = useTranslation(['enquiries', 'common']);
  const navigation = useNavigation();
  const { allowedActions, bookingId, latestQuote, role, status } = enquiry;
  const hasEnded = (status === 'declined' || status === 'closed') && !bookingId;

  return (
    <>
      {bookingId && (
        <Button
          label={t('thread.viewBooking')}
          onPress={() => navigation.navigate('Booking', { bookingId })}
        />
      )}
      {allowedActions.includes('add_cargo') && (
        <Button
          variant="outline"
          label={t('addCargo.title')}
          onPress={() => onOpenSheet('add_cargo')}
        />
      )}
      {allowedActions.includes('quote') && latestQuote?.status !== 'valid' && (
        <QuoteButtons
          enquiry={enquiry}
          label={t(`quote.start.${role}`)}
          variant={role === 'carrier' ? 'primary' : 'outline'}
          onDecline={() => onOpenSheet('decline')}
        />
      )}
      <Row align={allowedActions.includes('message') ? 'flex-end' : 'center'}>
        <IconButton
          icon={Ellipsis}
          label={t('common:actions.more')}
          onPress={() => onOpenSheet('menu')}
        />
        <Stack fill gap="sm">
          {allowedActions.includes('message') ? (
            <Composer enquiryId={enquiry.id} />
          ) : (
            <Text variant="caption">{t(hasEnded ? 'thread.ended' : 'thread.readOnly')}</Text>
          )}
        </Stack>
      </Row>
    </>
  );
}
