import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { radius } from '../theme/metrics';
import { Text } from './Text';

const HIGHEST_SHOWN = 99;

interface Props {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** A bare number says little, so the control that wears it should have the count in its own label. */
export function Badge({ count, style }: Props) {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="caption" weight="bold" color="white" maxScale={1.3}>
        {count > HIGHEST_SHOWN ? `${HIGHEST_SHOWN}+` : count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  badge: {
    minWidth: 24,
    minHeight: 24,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.badge,
  },
}));
