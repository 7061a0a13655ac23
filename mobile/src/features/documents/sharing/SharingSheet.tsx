import Link from 'lucide-react-native/icons/link';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../../core/api/types';
import { Button, PagedRows, Section, Sheet, SwitchRow } from '../../../ui';
import { useSetShare, useShareLinks, useShares, type StoredDocument } from '../queries';
import { CreateShareLinkSheet } from './CreateShareLinkSheet';
import { ShareLinkRow } from './ShareLinkRow';

interface ShareSwitchProps {
  documentId: string;
  share: Schema<'DocumentShareResponse'>;
}

interface SharingSheetProps {
  document: StoredDocument;
  visible: boolean;
  onClose: () => void;
}

function ShareSwitch({ documentId, share }: ShareSwitchProps): ReactNode {
  const { t } = useTranslation('documents');
  const setShare = useSetShare(documentId, share.bookingId);
  const hasRequestedValue = setShare.isPending || setShare.isSuccess;
  return (
    <SwitchRow
      title={share.counterpartyName}
      subtitle={t('entities.booking', { name: share.bookingReference })}
      value={hasRequestedValue ? setShare.variables : share.isShared}
      disabled={setShare.isPending}
      onValueChange={(isShared) => setShare.mutate(isShared)}
    />
  );
}

function SharingLists({ documentId }: { documentId: string }): ReactNode {
  const { t } = useTranslation('documents', { keyPrefix: 'sharing' });
  return (
    <>
      <Section variant="label" title={t('bookings')}>
        <PagedRows
          query={useShares(documentId)}
          emptyMessage={t('noBookings')}
          renderItem={(share) => (
            <ShareSwitch key={share.bookingId} documentId={documentId} share={share} />
          )}
        />
      </Section>
      <Section variant="label" title={t('links')}>
        <PagedRows
          query={useShareLinks(documentId)}
          emptyMessage={t('linksHint')}
          renderItem={(link) => <ShareLinkRow key={link.id} link={link} />}
        />
      </Section>
    </>
  );
}

export function SharingSheet({ document, visible, onClose }: SharingSheetProps): ReactNode {
  const { t } = useTranslation('documents', { keyPrefix: 'sharing' });
  const [isCreatingLink, setIsCreatingLink] = useState(false);
  return (
    <>
      <Sheet
        visible={visible && !isCreatingLink}
        onClose={onClose}
        title={t('title')}
        subtitle={document.name}
        footer={
          <Button icon={Link} label={t('createLink')} onPress={() => setIsCreatingLink(true)} />
        }
      >
        <SharingLists documentId={document.id} />
      </Sheet>
      {isCreatingLink && (
        <CreateShareLinkSheet documentId={document.id} onClose={() => setIsCreatingLink(false)} />
      )}
    </>
  );
}
