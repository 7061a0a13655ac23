import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFormat } from '../../i18n/useFormat';
import type { ScreenProps } from '../../navigation/routes';
import { ForbiddenScreen, Notice, showToast } from '../../ui';
import {
  DateTimeField,
  FieldRow,
  FormScreen,
  NumberField,
  PositionField,
  useFieldSchemas,
  useZodForm,
} from '../../ui/form';
import { useEditableEntry, useEntryActions } from '../offline';
import { usePermission } from '../session';
import { useVoyage } from '../voyages/queries';

const MAX_SPEED_KN = 60;
/** The server rejects a time that is further ahead. */
const MAX_CLOCK_SKEW_MS = 10 * 60 * 1000;

function isRecordableTime(instant: string): boolean {
  return Date.parse(instant) <= Date.now() + MAX_CLOCK_SKEW_MS;
}

export function PositionFormScreen({ route, navigation }: ScreenProps<'PositionForm'>): ReactNode {
  const { t } = useTranslation('tracking', { keyPrefix: 'form' });
  const format = useFormat();
  const fields = useFieldSchemas();
  const voyage = useVoyage(route.params.voyageId).data;
  const canOperate = usePermission('operate');
  const { enqueue, replace } = useEntryActions(route.params.voyageId);
  const failedEntry = useEditableEntry(route.params.failedEntryId, 'position');
  const [openedAt] = useState(() => new Date().toISOString());
  const schema = z.object({
    position: fields.position(),
    speedKn: fields.optional(fields.number({ min: 0, max: MAX_SPEED_KN, maxDecimals: 1 })),
    courseDeg: fields.optional(fields.number({ min: 0, max: 359 })),
    reportedAt: fields.instant().refine(isRecordableTime, t('future')),
  });
  const failedItem = failedEntry?.item;
  const form = useZodForm(schema, {
    position: failedItem ? format.position(failedItem) : '',
    speedKn: format.numberInput(failedItem?.speedKn),
    courseDeg: format.numberInput(failedItem?.courseDeg),
    reportedAt: failedItem?.reportedAt ?? openedAt,
  });
  const { control } = form;

  async function savePosition({ position, ...values }: z.output<typeof schema>): Promise<void> {
    const item = { kind: 'position', source: 'manual', ...position, ...values } as const;
    const label = t('label', { position: format.position(position) });
    await (failedItem ? replace(failedItem.id, item, label) : enqueue(item, label));
  }

  if (!canOperate) return <ForbiddenScreen title={t('title')} />;
  return (
    <FormScreen
      form={form}
      title={t('title')}
      subtitle={voyage?.vessel.name}
      submitLabel={t('submit')}
      onSubmit={savePosition}
      onSuccess={() => {
        showToast({ message: t('saved') });
        if (navigation.canGoBack()) navigation.goBack();
        else navigation.replace('Voyage', { voyageId: route.params.voyageId });
      }}
    >
      {failedEntry?.state.status === 'failed' && (
        <Notice tone="error" message={failedEntry.state.failure.message} />
      )}
      <PositionField control={control} name="position" label={t('position')} />
      <FieldRow>
        <NumberField control={control} name="speedKn" label={t('speed')} unit={t('knots')} />
        <NumberField control={control} name="courseDeg" label={t('course')} unit="°" isInteger />
      </FieldRow>
      <DateTimeField control={control} name="reportedAt" label={t('time')} />
    </FormScreen>
  );
}
