import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { space } from '../../theme/metrics';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useInvalidFieldRef } from './invalidFields';

export interface FieldProps {
  label: string;
  /** Already translated. */
  error?: string;
  hint?: string;
  /** Leaves the label to screen readers, where the field's purpose is plain to see. */
  hideLabel?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface Props extends FieldProps {
  /** The id of the error or hint, for the field's `aria-describedby`. */
  noteId?: string;
  children: ReactNode;
}

export function FieldFrame({ label, error, hint, hideLabel, style, noteId, children }: Props) {
  useAnnouncement(error && `${label}: ${error}`);
  const ref = useInvalidFieldRef(Boolean(error));
  return (
    <View ref={ref} style={[styles.frame, style]}>
      {!hideLabel && (
        <Text variant="small" weight="semibold" color="secondary">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <View role="alert" style={styles.error}>
          <Icon name="alert-circle" size={18} color="error" />
          <Text id={noteId} variant="small" weight="semibold" color="error" style={styles.errorText}>
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text id={noteId} variant="small" color="hint">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.xs },
  error: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  errorText: { flex: 1 },
});
