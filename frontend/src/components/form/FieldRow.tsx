import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCramped } from '../../hooks/useCramped';
import { space } from '../../theme/metrics';

/** Lays out short fields in equal columns, or stacked when the text is too large for that. */
export function FieldRow({ children }: { children: ReactNode }) {
  const isStacked = useCramped();
  return (
    <View style={[styles.fields, !isStacked && styles.row]}>
      {Children.map(children, (child) => (
        <View style={!isStacked && styles.column}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
