import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { projectPosition, unprojectPoint, type Viewport } from '../../core/map/viewport';
import type { MapMarker } from '../../platform/map';
import { GLYPH_SIZE, MarkerGlyph } from './MarkerGlyph';
import { isLabelOnLeft, MarkerLabel, MAX_LABEL_HEIGHT } from './MarkerLabel';
import { useDrag } from './useDrag';

export function ChartMarker({
  marker,
  viewport,
}: {
  marker: MapMarker;
  viewport: Viewport;
}): ReactNode {
  const { onPress, onDragEnd } = marker;
  const [x, y] = projectPosition(marker.position, viewport);
  const { offset, handlers } = useDrag({
    onPress,
    onDragEnd:
      onDragEnd &&
      (([offsetX, offsetY]) => onDragEnd(unprojectPoint([x + offsetX, y + offsetY], viewport))),
  });
  const top = y - GLYPH_SIZE / 2;
  const labelAnchor = isLabelOnLeft(marker, viewport) ? { right: viewport.width - x } : { left: x };
  return (
    <>
      {marker.label !== undefined && (
        <View style={[styles.label, { top: y - MAX_LABEL_HEIGHT / 2 }, labelAnchor]}>
          <MarkerLabel marker={marker} />
        </View>
      )}
      <View
        {...handlers}
        {...(marker.accessibilityLabel && {
          accessible: true,
          role: onPress ? 'button' : 'img',
          'aria-label': marker.accessibilityLabel,
          onAccessibilityTap: onPress,
        })}
        style={[
          (onPress ?? onDragEnd) ? styles.activeGlyph : styles.glyph,
          { top: top + offset[1], left: x - GLYPH_SIZE / 2 + offset[0] },
        ]}
      >
        <MarkerGlyph marker={marker} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  glyph: { position: 'absolute', pointerEvents: 'none' },
  activeGlyph: { position: 'absolute', pointerEvents: 'box-only' },
  label: {
    position: 'absolute',
    height: MAX_LABEL_HEIGHT,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
