/** Confines screen readers to the topmost sheet. `aria-modal` hides only siblings, and only on iOS. */
import { useEffect, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const useLayerStore = create<{ layerIds: string[] }>(() => ({ layerIds: [] }));

function Layer({ id, children }: { id?: string; children?: ReactNode }): ReactNode {
  const isCovered = useLayerStore(({ layerIds }) => layerIds.at(-1) !== id);
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.layer}
    >
      {children}
    </View>
  );
}

/** The content below every `ModalLayer`. */
export function BaseLayer({ children }: { children: ReactNode }): ReactNode {
  return <Layer>{children}</Layer>;
}

export function ModalLayer({ children }: { children?: ReactNode }): ReactNode {
  const id = useId();
  useEffect(() => {
    useLayerStore.setState(({ layerIds }) => ({ layerIds: [...layerIds, id] }));
    return () =>
      useLayerStore.setState(({ layerIds }) => ({
        layerIds: layerIds.filter((layerId) => layerId !== id),
      }));
  }, [id]);
  return <Layer id={id}>{children}</Layer>;
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
});
