import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { radius, space } from '../theme/metrics';
import { Divider } from './Divider';

interface Props {
  isFirst?: boolean;
  isLast?: boolean;
  children: ReactNode;
}

/**
 * One row of a card whose rows are separate cells of a virtualised list. The background overflows the cell
 * and is clipped, so the shadow is continuous along the sides and absent between rows.
 */
export function CardSegment({ isFirst, isLast, children }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isLast && styles.lastCell]}>
      <View style={[styles.background, isFirst && styles.firstBackground, isLast && styles.lastBackground]} />
      {!isFirst && <Divider inset />}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, cardShadow }) => ({
  cell: { overflow: 'hidden', marginHorizontal: -space.lg, paddingHorizontal: space.lg },
  lastCell: { paddingBottom: space.md },
  background: {
    position: 'absolute',
    top: -space.xxl,
    bottom: -space.xxl,
    left: space.lg,
    right: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    ...cardShadow,
  },
  firstBackground: { top: 0 },
  lastBackground: { bottom: space.md },
}));
