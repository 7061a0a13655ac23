import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Waypoint } from '../../../core/distance';
import { useFormat } from '../../../i18n/useFormat';
import { Button, ButtonRow, Sheet, Stack } from '../../../ui';
import { PositionField, useFieldSchemas, useFormSubmit, useZodForm } from '../../../ui/form';
import { moveWaypoint, removeWaypoint } from '../legs';
import type { RouteEditor } from './useRouteEditor';

/** An index in the selected leg, or a waypoint to add. */
export type WaypointTarget = number | 'new';

interface WaypointFormProps {
  editor: RouteEditor;
  target: WaypointTarget;
  onClose: () => void;
}

function WaypointForm({ editor, target, onClose }: WaypointFormProps): ReactNode {
  const { t } = useTranslation('planning');
  const format = useFormat();
  const { leg, updateLeg, addWaypoint } = editor;
  const current = target === 'new' ? undefined : leg.waypoints[target];
  const form = useZodForm(z.object({ position: useFieldSchemas().position() }), {
    position: current ? format.position({ lat: current[0], lon: current[1] }) : '',
  });
  const { submit } = useFormSubmit(form, ({ position: { lat, lon } }) => {
    const position: Waypoint = [lat, lon];
    if (target === 'new') addWaypoint(position);
    else updateLeg(moveWaypoint(leg, target, position));
    onClose();
  });
  return (
    <Stack gap="lg">
      <PositionField control={form.control} name="position" label={t('waypoint.position')} />
      <ButtonRow>
        {target !== 'new' && (
          <Button
            variant="muted"
            label={t('waypoint.remove')}
            onPress={() => {
              updateLeg(removeWaypoint(leg, target));
              onClose();
            }}
          />
        )}
        <Button fill label={t('waypoint.apply')} onPress={submit} />
      </ButtonRow>
    </Stack>
  );
}

export function WaypointSheet({
  target,
  ...formProps
}: Omit<WaypointFormProps, 'target'> & { target: WaypointTarget | null }): ReactNode {
  const { t } = useTranslation('planning');
  const title =
    typeof target === 'number' ? t('waypoint.title', { number: target }) : t('waypoint.add');
  return (
    <Sheet visible={target !== null} title={title} onClose={formProps.onClose}>
      {target !== null && <WaypointForm key={target} target={target} {...formProps} />}
    </Sheet>
  );
}
