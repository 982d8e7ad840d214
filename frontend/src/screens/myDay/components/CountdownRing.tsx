import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../theme/ThemeProvider';
import type { Interval } from '../model/schedule';
import { getRemainingTime } from '../model/speechText';

const RING = { cx: 50, cy: 50, r: 41, strokeWidth: 18, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const SIZES = {
  normal: { diameter: 68, variant: 'small' },
  large: { diameter: 104, variant: 'title' },
} as const;

interface Props {
  interval: Interval;
  now: number;
  size?: keyof typeof SIZES;
}

/** A ring that shrinks from full to empty during `interval`. */
export function CountdownRing({ interval, now, size = 'normal' }: Props) {
  const { colors } = useTheme();
  const { diameter, variant } = SIZES[size];
  const { count, unitText, speech } = getRemainingTime(interval, now);
  const remainingFraction = Math.min(1, (interval.end - now) / (interval.end - interval.start));
  return (
    <View
      accessible
      role="img"
      aria-label={speech}
      style={[styles.box, { width: diameter, height: diameter }]}
    >
      <Svg width={diameter} height={diameter} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={colors.track} />
        <Circle
          {...RING}
          stroke={colors.primary}
          strokeDasharray={[CIRCUMFERENCE * remainingFraction, CIRCUMFERENCE]}
          transform="rotate(-90 50 50)"
        />
      </Svg>
      <Text variant={variant} weight="bold" maxScale={1}>
        {count}
      </Text>
      <Text variant="caption" weight="bold" maxScale={1} style={styles.unit}>
        {unitText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
  unit: { marginTop: -6 },
});
