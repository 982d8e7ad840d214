import { StyleSheet } from 'react-native';
import { roundedSquare, space, TARGET } from '../../../theme/metrics';

/** Shared by task and appointment rows, so that their columns align. */
export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: space.xs,
    paddingLeft: space.sm,
    paddingRight: space.md,
  },
  leading: roundedSquare(TARGET),
  textColumn: { flex: 1, minHeight: 62, justifyContent: 'center', gap: 2, paddingVertical: space.sm },
});
