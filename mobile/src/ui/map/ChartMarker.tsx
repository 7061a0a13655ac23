import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { projectPosition, unprojectPoint, type Viewport } from '../../core/map/viewport';
import type { MapMarker } from '../../platform/map';
import type { LabelAnchor } from './labelLayout';
import { GLYPH_SIZE, MarkerGlyph } from './MarkerGlyph';
import { MarkerLabel } from './MarkerLabel';
import { useDrag } from './useDrag';

/** Larger than any label, which is aligned inside it by its anchor. */
const LABEL_AREA = { width: 300, height: 120 };
const ALIGNMENTS = { 0: 'flex-start', 0.5: 'center', 1: 'flex-end' } as const;

interface ChartMarkerProps {
  marker: MapMarker;
  viewport: Viewport;
  labelAnchor: LabelAnchor | undefined;
}

export function ChartMarker({ marker, viewport, labelAnchor }: ChartMarkerProps): ReactNode {
  const { onPress, onDragEnd } = marker;
  const [x, y] = projectPosition(marker.position, viewport);
  const { offset, handlers } = useDrag({
    onPress,
    onDragEnd:
      onDragEnd &&
      (([offsetX, offsetY]) => onDragEnd(unprojectPoint([x + offsetX, y + offsetY], viewport))),
  });
  const top = y - GLYPH_SIZE / 2;
  return (
    <>
      {labelAnchor && (
        <View
          style={[
            styles.label,
            {
              left: x - labelAnchor.x * LABEL_AREA.width,
              top: y - labelAnchor.y * LABEL_AREA.height,
              alignItems: ALIGNMENTS[labelAnchor.x],
              justifyContent: ALIGNMENTS[labelAnchor.y],
            },
          ]}
        >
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
  label: { ...LABEL_AREA, position: 'absolute', pointerEvents: 'none' },
});
