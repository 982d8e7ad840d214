import { createContext, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export interface Layer {
  id: string;
  content: ReactNode;
  /** A modal layer shuts off what lies under it. Any other floats above them all. */
  modal: boolean;
}

interface LayerStack {
  put: (layer: Layer) => void;
  remove: (id: string) => void;
}

export const Layers = createContext<LayerStack | null>(null);

const shutOff = (covered: boolean) => ({ 'aria-hidden': covered, inert: covered });

/**
 * Draws sheets, dialogs and toasts as plain views above the app. Native modals would not do: iOS presents one
 * at a time, and loses a dialog or system picker that opens while another is closing.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [layers, setLayers] = useState<Layer[]>([]);
  const stack = useMemo<LayerStack>(
    () => ({
      put: (layer) =>
        setLayers((all) =>
          all.some(({ id }) => id === layer.id)
            ? all.map((other) => (other.id === layer.id ? layer : other))
            : [...all, layer],
        ),
      remove: (id) => setLayers((all) => all.filter((layer) => layer.id !== id)),
    }),
    [],
  );
  const top = layers.filter((layer) => layer.modal).pop();
  return (
    <Layers value={stack}>
      <View collapsable={false} style={styles.app} {...shutOff(top !== undefined)}>
        {children}
      </View>
      {layers.map((layer) => (
        <View
          key={layer.id}
          collapsable={false}
          style={[StyleSheet.absoluteFill, layer.modal ? styles.modal : styles.floating]}
          {...shutOff(layer.modal && layer !== top)}
        >
          {layer.content}
        </View>
      ))}
    </Layers>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  modal: { overflow: 'hidden' },
  floating: { zIndex: 1, pointerEvents: 'box-none' },
});
