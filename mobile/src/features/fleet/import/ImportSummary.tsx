import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../i18n/useFormat';
import { Button, ListGroup, ListRow, Section, Stack, StatGrid, Text } from '../../../ui';
import {
  countRows,
  type ImportPreview,
  type ImportRequest,
  type ImportRow,
} from './useFleetImport';

const STATUSES = ['new', 'existing', 'invalid'] as const;
const NUMBER_FORMATS = ['decimal_point', 'decimal_comma'] as const;
/** Rows of the less frequent unknown types are set one by one in the list. */
const MAX_TYPE_GROUP_COUNT = 10;

interface ImportSummaryProps {
  preview: ImportPreview;
  disabled: boolean;
  onPickFile: () => void;
  onSetType: (rows: ImportRow[]) => void;
  onChange: (request: ImportRequest) => void;
}

function groupByUnknownType(rows: readonly ImportRow[]): [string, ImportRow[]][] {
  const groups = new Map<string, ImportRow[]>();
  for (const row of rows) {
    if (row.unknownType === null) continue;
    const group = groups.get(row.unknownType) ?? [];
    group.push(row);
    groups.set(row.unknownType, group);
  }
  return [...groups]
    .sort(([, firstRows], [, secondRows]) => secondRows.length - firstRows.length)
    .slice(0, MAX_TYPE_GROUP_COUNT);
}

export function ImportSummary({
  preview: { request, result },
  disabled,
  onPickFile,
  onSetType,
  onChange,
}: ImportSummaryProps): ReactNode {
  const { t } = useTranslation('fleet');
  const format = useFormat();
  const typeGroups = groupByUnknownType(result.rows);
  const needsNumberFormat =
    request.numberFormat !== undefined ||
    result.rows.some((row) => row.errors.some(({ code }) => code === 'ambiguous_number'));
  const rowCountText = t('import.rowCount', { count: result.rows.length });

  function getTypeLabel(rows: readonly ImportRow[]): string {
    const [type, ...otherTypes] = new Set(rows.map((row) => request.rowTypes[row.rowNumber]));
    return type && otherTypes.length === 0 ? t(`shortTypes.${type}`) : t('import.setType');
  }

  return (
    <Stack gap="lg">
      <ListGroup>
        <ListRow
          icon={FileSpreadsheet}
          title={request.file.name}
          subtitle={[result.sheetName, rowCountText].filter(Boolean).join(' · ')}
          trailing={
            <Button
              variant="link"
              label={t('import.changeFile')}
              disabled={disabled}
              onPress={onPickFile}
            />
          }
        />
      </ListGroup>
      <StatGrid
        variant="count"
        stats={STATUSES.map((status) => ({
          label: t(`import.counts.${status}`),
          value: format.number(countRows(result, status)),
        }))}
      />
      {needsNumberFormat && (
        <Section title={t('import.numberFormat.title')}>
          <ListGroup>
            {NUMBER_FORMATS.map((numberFormat) => (
              <ListRow
                key={numberFormat}
                title={t(`import.numberFormat.${numberFormat}`)}
                selected={request.numberFormat === numberFormat}
                disabled={disabled}
                onPress={() => onChange({ ...request, numberFormat })}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {typeGroups.length > 0 && (
        <Section title={t('import.unknownTypes')}>
          <Text variant="caption">{t('import.unknownTypesHint')}</Text>
          <ListGroup>
            {typeGroups.map(([unknownType, rows]) => (
              <ListRow
                key={unknownType}
                title={unknownType || t('import.blankType')}
                subtitle={t('import.rowCount', { count: rows.length })}
                trailing={
                  <Text variant="bodySmall" tone="brand" weight="semibold">
                    {getTypeLabel(rows)}
                  </Text>
                }
                chevron
                disabled={disabled}
                onPress={() => onSetType(rows)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {result.ignoredColumns.length > 0 && (
        <Text variant="caption">
          {t('import.ignoredColumns', { headings: result.ignoredColumns.join(', ') })}
        </Text>
      )}
      <Text variant="section" role="heading">
        {t('import.rows')}
      </Text>
    </Stack>
  );
}
