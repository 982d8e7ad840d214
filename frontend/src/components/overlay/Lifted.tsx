import { useContext, useId, useLayoutEffect, type ReactNode } from 'react';
import { Layers } from './OverlayHost';

/** Hands its children to the overlay host for as long as it is mounted. */
export function Lifted({ modal = false, children }: { modal?: boolean; children: ReactNode }) {
  const id = useId();
  const layers = useContext(Layers);
  if (!layers) throw new Error('Sheets, dialogs and toasts need a ThemeProvider above them.');
  useLayoutEffect(() => layers.put({ id, modal, content: children }), [layers, id, modal, children]);
  useLayoutEffect(() => () => layers.remove(id), [layers, id]);
  return null;
}
