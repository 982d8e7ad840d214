import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { radius, space } from '../theme/metrics';
import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  onPress?: () => void;
  /** The name for screen readers. */
  label?: string;
  highlighted?: boolean;
  padded?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ onPress, label, highlighted, padded = true, style, ...rest }: Props) {
  const styles = useStyles();
  const look = [
    styles.card,
    padded && styles.padded,
    highlighted && styles.highlighted,
    padded && highlighted && styles.paddedInBorder,
    style,
  ];
  if (onPress) return <Touchable label={label} onPress={() => onPress()} style={look} {...rest} />;
  return <View role={label ? 'group' : undefined} aria-label={label} style={look} {...rest} />;
}

const BORDER = 2;

const useStyles = makeStyles(({ colors, cardShadow }) => ({
  card: { backgroundColor: colors.card, borderRadius: radius.card, ...cardShadow },
  padded: { padding: space.lg },
  highlighted: { borderWidth: BORDER, borderColor: colors.accent },
  paddedInBorder: { padding: space.lg - BORDER },
}));
