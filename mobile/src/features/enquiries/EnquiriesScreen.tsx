import MessageSquare from 'lucide-react-native/icons/message-square';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../navigation/routes';
import { EmptyState, PagedList, Screen, ScreenHeader, SegmentedControl } from '../../ui';
import { isCarrier, useOrganization, usePermission } from '../session';
import { EnquiryRow } from './EnquiryRow';
import { useEnquiries, useUnreadCounts, type EnquiryBox } from './queries';

const BOXES: readonly EnquiryBox[] = ['inbox', 'sent'];

/** Opens on a box with unread messages, or else on the one that the organization uses most. */
export function EnquiriesScreen({ navigation }: ScreenProps<'Enquiries'>): ReactNode {
  const { t } = useTranslation('enquiries');
  const canTrade = usePermission('trade');
  const unreadCounts = useUnreadCounts();
  const usualBox: EnquiryBox = isCarrier(useOrganization()) ? 'inbox' : 'sent';
  const [selectedBox, setSelectedBox] = useState<EnquiryBox>();
  const unreadBox = [usualBox, ...BOXES].find((name) => unreadCounts[name] > 0);
  // Once chosen, the box stays: reading its last unread message must not switch to the other.
  if (!selectedBox && unreadBox) setSelectedBox(unreadBox);
  const box = selectedBox ?? usualBox;
  const query = useEnquiries(box);
  const options = BOXES.map((value) => {
    const label = t(`boxes.${value}`);
    return { value, label: unreadCounts[value] > 0 ? `${label} · ${unreadCounts[value]}` : label };
  });
  const marketAction = {
    label: t('empty.browse'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Market' }, { pop: true }),
  };
  return (
    <Screen scroll={false} header={<ScreenHeader title={t('title')} />}>
      <PagedList
        query={query}
        header={<SegmentedControl options={options} value={box} onChange={setSelectedBox} />}
        keyExtractor={(enquiry) => enquiry.id}
        renderItem={(enquiry) => <EnquiryRow enquiry={enquiry} />}
        empty={
          <EmptyState
            icon={MessageSquare}
            title={t(`empty.${box}.title`)}
            message={t(`empty.${box}.message`)}
            action={canTrade ? marketAction : undefined}
          />
        }
      />
    </Screen>
  );
}
