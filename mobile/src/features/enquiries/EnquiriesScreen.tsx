import MessageSquare from 'lucide-react-native/icons/message-square';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../navigation/routes';
import { EmptyState, PagedList, Screen, ScreenHeader, SegmentedControl } from '../../ui';
import { usePermission } from '../session';
import { EnquiryRow } from './EnquiryRow';
import { useEnquiries, useUnreadCounts, type EnquiryBox } from './queries';

const BOXES: readonly EnquiryBox[] = ['inbox', 'sent'];

export function EnquiriesScreen({ navigation }: ScreenProps<'Enquiries'>): ReactNode {
  const { t } = useTranslation('enquiries');
  const canTrade = usePermission('trade');
  const [box, setBox] = useState<EnquiryBox>('inbox');
  const query = useEnquiries(box);
  const unreadCounts = useUnreadCounts();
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
        header={<SegmentedControl options={options} value={box} onChange={setBox} />}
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
