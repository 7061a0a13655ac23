import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, type ButtonProps } from '../../../ui';
import type { Enquiry } from '../queries';

interface QuoteButtonsProps {
  enquiry: Enquiry;
  /** Of the button that opens the quote form. */
  label: string;
  variant: ButtonProps['variant'];
  onDecline: () => void;
}

/** Declines the enquiry or opens the quote form, as far as the member may. */
export function QuoteButtons({ enquiry, onDecline, ...buttonProps }: QuoteButtonsProps): ReactNode {
  const { t } = useTranslation('enquiries');
  const navigation = useNavigation();
  const { id: enquiryId, allowedActions } = enquiry;
  const declineButton = allowedActions.includes('decline') && (
    <Button fill variant="muted" label={t('thread.decline')} onPress={onDecline} />
  );
  const quoteButton = allowedActions.includes('quote') && (
    <Button fill {...buttonProps} onPress={() => navigation.navigate('QuoteForm', { enquiryId })} />
  );
  if (!declineButton && !quoteButton) return null;

  // A primary button comes last, as in every footer.
  const isPrimary = buttonProps.variant === 'primary';
  return (
    <ButtonRow>
      {isPrimary ? declineButton : quoteButton}
      {isPrimary ? quoteButton : declineButton}
    </ButtonRow>
  );
}
