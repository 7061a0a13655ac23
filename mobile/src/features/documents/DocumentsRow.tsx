import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootStackParamList } from '../../navigation/routes';
import { ListRow } from '../../ui';
import { useDocumentSummary } from './queries';

interface DocumentsRowProps {
  scope: NonNullable<RootStackParamList['Documents']>;
}

/** Links to a record's documents. Put it in a `ListGroup`. */
export function DocumentsRow({ scope }: DocumentsRowProps): ReactNode {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const count = useDocumentSummary(scope).data?.documentCount;
  const emptySubtitle = count === 0 ? t('noneYet') : undefined;
  return (
    <ListRow
      icon={FileText}
      title={t('title')}
      subtitle={count ? t('count', { count }) : emptySubtitle}
      onPress={() => navigation.navigate('Documents', scope)}
    />
  );
}
