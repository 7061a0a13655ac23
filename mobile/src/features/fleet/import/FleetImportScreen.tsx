import { useNavigation } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  ErrorNotice,
  ForbiddenScreen,
  ListGroup,
  ListRow,
  Screen,
  ScreenHeader,
  showToast,
} from '../../../ui';
import { usePermission } from '../../session';
import { ImportPreviewList } from './ImportPreviewList';
import { countRows, useFleetImport } from './useFleetImport';

function ImportInstructions(): ReactNode {
  const { t } = useTranslation('fleet');
  return (
    <>
      <EmptyState
        icon={FileSpreadsheet}
        title={t('import.introTitle')}
        message={t('import.introMessage')}
      />
      <ListGroup>
        <ListRow title={t('import.requiredColumns')} subtitle={t('import.requiredColumnNames')} />
        <ListRow title={t('import.optionalColumns')} subtitle={t('import.optionalColumnNames')} />
        <ListRow title={t('import.limits')} subtitle={t('import.limitValues')} />
      </ListGroup>
    </>
  );
}

export function FleetImportScreen(): ReactNode {
  const { t } = useTranslation('fleet');
  const navigation = useNavigation();
  const canTrade = usePermission('trade');
  const { preview, isLoadingPreview, isImporting, error, pickFile, loadPreview, confirmImport } =
    useFleetImport((result) => {
      showToast({ message: t('import.done', { count: countRows(result, 'new') }) });
      navigation.goBack();
    });
  if (!canTrade) return <ForbiddenScreen title={t('import.title')} />;

  const isBusy = isLoadingPreview || isImporting;
  const newCount = preview ? countRows(preview.result, 'new') : 0;
  const button = preview ? (
    <Button
      label={newCount > 0 ? t('import.confirm', { count: newCount }) : t('import.nothingNew')}
      disabled={newCount === 0}
      loading={isBusy}
      onPress={() => confirmImport(preview.request)}
    />
  ) : (
    <Button
      testID="choose-spreadsheet"
      label={t('import.choose')}
      loading={isBusy}
      onPress={pickFile}
    />
  );

  return (
    <Screen
      scroll={!preview}
      header={<ScreenHeader title={t('import.title')} />}
      footer={
        <>
          <ErrorNotice error={error} />
          {button}
        </>
      }
    >
      {preview ? (
        <ImportPreviewList
          preview={preview}
          disabled={isBusy}
          onPickFile={pickFile}
          onChange={loadPreview}
        />
      ) : (
        <ImportInstructions />
      )}
    </Screen>
  );
}
