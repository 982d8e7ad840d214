import type { CSSProperties } from 'react';

/** What `flex: 1` does to a native view: the element takes its parent's size, never its content's. */
export const fill: CSSProperties = { flex: '1 1 0', width: '100%', minHeight: 0, border: 0 };
