import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionSheet, Divider, spacing } from '../../../ui';
import { useVesselTypeOptions, type VesselType } from '../vesselTypes';
import { ImportRowItem } from './ImportRowItem';
import { ImportSummary } from './ImportSummary';
import type { ImportPreview, ImportRequest, ImportRow } from './useFleetImport';

interface ImportPreviewListProps {
  preview: ImportPreview;
  disabled: boolean;
  onPickFile: () => void;
  onChange: (request: ImportRequest) => void;
}

const RowDivider = (): ReactNode => <Divider />;

function needsAttention(row: ImportRow): boolean {
  return row.status === 'invalid' || row.unknownType !== null;
}

export function ImportPreviewList(props: ImportPreviewListProps): ReactNode {
  const { request, result } = props.preview;
  const { t } = useTranslation('fleet');
  const typeOptions = useVesselTypeOptions();
  const [selectedRows, setSelectedRows] = useState<ImportRow[]>([]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rows = [
    ...result.rows.filter(needsAttention),
    ...result.rows.filter((row) => !needsAttention(row)),
  ];

  function openTypeSheet(rowsToSet: ImportRow[]): void {
    setSelectedRows(rowsToSet);
    setIsSheetOpen(true);
  }

  function setType(type: VesselType | undefined): void {
    const changes = Object.fromEntries(selectedRows.map((row) => [row.rowNumber, type]));
    props.onChange({ ...request, rowTypes: { ...request.rowTypes, ...changes } });
  }

  return (
    <>
      <FlashList
        data={rows}
        keyExtractor={(row) => String(row.rowNumber)}
        renderItem={({ item }) => (
          <ImportRowItem
            row={item}
            disabled={props.disabled}
            onSetType={() => openTypeSheet([item])}
          />
        )}
        ItemSeparatorComponent={RowDivider}
        ListHeaderComponent={<ImportSummary {...props} onSetType={openTypeSheet} />}
        contentContainerStyle={styles.content}
      />
      <ActionSheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('import.typeSheetTitle')}
        subtitle={t('import.rowCount', { count: selectedRows.length })}
        actions={[...typeOptions, { value: undefined, label: t('import.leaveOut') }].map(
          ({ value, label }) => ({
            label,
            selected: selectedRows.every((row) => request.rowTypes[row.rowNumber] === value),
            onPress: () => setType(value),
          }),
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xl },
});
