import type { ReactNode } from 'react';
import { Text } from './Text';

/** A slot that sets plain text small and grey, and leaves elements as they are. */
export function Aside({ children, center }: { children: ReactNode; center?: boolean }) {
  if (children === '') return null;
  if (typeof children !== 'string' && typeof children !== 'number') return children;
  return (
    <Text variant="small" color="secondary" center={center}>
      {children}
    </Text>
  );
}
