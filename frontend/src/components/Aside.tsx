import { Text, type TextProps } from './Text';

/** A slot that sets plain text small and grey, and leaves elements as they are. */
export function Aside({ children, ...text }: TextProps) {
  if (children === '') return null;
  if (typeof children !== 'string' && typeof children !== 'number') return children;
  return (
    <Text variant="small" color="secondary" {...text}>
      {children}
    </Text>
  );
}
