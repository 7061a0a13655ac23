import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { Share } from 'react-native';

import { Button, Card, Sheet, Text } from '../../ui';
import { useErrorToast } from '../session';

interface CreatedLinkSheetProps {
  url: string;
  title: string;
  subtitle: string;
  shareLabel: string;
  onClose: () => void;
}

/** Shows a new public URL, which the server returns only once. Open while it is mounted. */
export function CreatedLinkSheet({
  url,
  shareLabel,
  ...sheetProps
}: CreatedLinkSheetProps): ReactNode {
  const showErrorToast = useErrorToast();
  const shareUrl = (): void => void Share.share({ message: url }).catch(showErrorToast);
  return (
    <Sheet
      {...sheetProps}
      visible
      footer={<Button icon={Share2} label={shareLabel} onPress={shareUrl} />}
    >
      <Card variant="muted">
        <Text variant="bodySmall" selectable>
          {url}
        </Text>
      </Card>
    </Sheet>
  );
}
