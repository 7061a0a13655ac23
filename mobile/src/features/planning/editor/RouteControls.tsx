import Anchor from 'lucide-react-native/icons/anchor';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { computeRouteDistanceNm } from '../../../core/distance';
import { Card, Chip, ChipRow, ListGroup, Stack, SwitchRow, Text } from '../../../ui';
import { PortPickerSheet, PortRoute } from '../../ports';
import type { RouteEditor } from './useRouteEditor';

interface RouteControlsProps {
  editor: RouteEditor;
  onAddWaypoint: () => void;
}

/** Selects a leg, and edits port calls and canal options. */
export function RouteControls({ editor, onAddWaypoint }: RouteControlsProps): ReactNode {
  const { t } = useTranslation('planning');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { route, leg, legIndex, isRouting } = editor;
  return (
    <Stack>
      <Text variant="footnote">{t(isRouting ? 'route.routing' : 'route.hint')}</Text>
      {route.legs.length > 1 && (
        <ChipRow>
          {route.legs.map(({ to }, index) => (
            <Chip
              key={index}
              label={t('route.leg', { number: index + 1, port: to.name })}
              selected={index === legIndex}
              onPress={() => editor.selectLeg(index)}
            />
          ))}
        </ChipRow>
      )}
      <Card gap="md">
        <PortRoute from={leg.from} to={leg.to} distanceNm={computeRouteDistanceNm(leg.waypoints)} />
        <ChipRow wrap>
          <Chip
            icon={Anchor}
            label={t('route.addPortCall')}
            disabled={isRouting}
            onPress={() => setIsPickerOpen(true)}
          />
          <Chip
            icon={MapPinPlus}
            label={t('waypoint.add')}
            disabled={isRouting}
            onPress={onAddWaypoint}
          />
          {legIndex < route.legs.length - 1 && (
            <Chip
              icon={X}
              label={t('route.removePortCall', { port: leg.to.name })}
              disabled={isRouting}
              onPress={editor.removePortCall}
            />
          )}
        </ChipRow>
      </Card>
      <ListGroup>
        {(['avoidSuez', 'avoidPanama'] as const).map((option) => (
          <SwitchRow
            key={option}
            title={t(`route.${option}`)}
            value={route[option]}
            disabled={isRouting}
            onValueChange={(value) => editor.setCanalOptions({ [option]: value })}
          />
        ))}
      </ListGroup>
      <Text variant="footnote">{t('route.canalHint')}</Text>
      <PortPickerSheet
        visible={isPickerOpen}
        title={t('route.addPortCall')}
        onClose={() => setIsPickerOpen(false)}
        onSelect={(port) => {
          setIsPickerOpen(false);
          editor.addPortCall(port);
        }}
      />
    </Stack>
  );
}
