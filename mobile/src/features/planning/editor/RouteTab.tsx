import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { useFormat } from '../../../i18n/useFormat';
import { Divider, IconButton, ListRow, spacing } from '../../../ui';
import { RouteMap, type MapMarker } from '../../maps';
import { moveWaypoint } from '../legs';
import { buildLegLines, buildPortMarkers } from '../mapContent';
import { RouteControls } from './RouteControls';
import type { RouteEditor } from './useRouteEditor';
import { WaypointSheet, type WaypointTarget } from './WaypointSheet';

export function RouteTab({ editor }: { editor: RouteEditor }): ReactNode {
  const { t } = useTranslation('planning');
  const format = useFormat();
  const [target, setTarget] = useState<WaypointTarget | null>(null);
  const { route, leg, legIndex } = editor;
  const turns = leg.waypoints.map((position, index) => ({ position, index })).slice(1, -1);
  const turnMarkers = turns.map(({ position, index }): MapMarker => ({
    key: `waypoint-${index}`,
    variant: 'waypoint',
    position,
    accessibilityLabel: t('waypoint.title', { number: index }),
    isHighlighted: index === target,
    onPress: () => setTarget(index),
    onDragEnd: (newPosition) => editor.updateLeg(moveWaypoint(leg, index, newPosition)),
  }));
  return (
    <>
      <View style={styles.mapFrame}>
        <RouteMap
          variant="editor"
          lines={buildLegLines(route.legs, legIndex)}
          markers={[...turnMarkers, ...buildPortMarkers(route.legs)]}
          onPress={editor.addWaypoint}
          style={styles.fill}
        />
        {editor.canUndo && (
          <View style={styles.undo}>
            <IconButton
              variant="inverse"
              icon={Undo2}
              label={t('route.undo')}
              onPress={editor.undoEdit}
            />
          </View>
        )}
      </View>
      <FlatList
        style={styles.fill}
        contentContainerStyle={styles.list}
        data={turns}
        ListHeaderComponent={
          <RouteControls editor={editor} onAddWaypoint={() => setTarget('new')} />
        }
        ItemSeparatorComponent={Divider}
        renderItem={({ item: { position, index } }) => (
          <ListRow
            title={format.position({ lat: position[0], lon: position[1] })}
            subtitle={t('waypoint.title', { number: index })}
            onPress={() => setTarget(index)}
          />
        )}
      />
      <WaypointSheet editor={editor} target={target} onClose={() => setTarget(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  mapFrame: { flex: 1.1 },
  undo: { position: 'absolute', top: spacing.md, right: spacing.md },
  list: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
