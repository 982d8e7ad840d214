import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import type { Tone } from '../../../theme/colors';
import { roundedSquare, space } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeProvider';

export interface PictureBadge {
  icon: IconName;
  tone: Tone;
}

const MIN_SIZE = 24;

/** An icon on the bottom right corner of its parent, a picture or a portrait of `parentSize`. */
export function CornerBadge({ icon, tone, parentSize }: PictureBadge & { parentSize: number }) {
  const { colors } = useTheme();
  const size = Math.max(MIN_SIZE, Math.round(parentSize * 0.38));
  return (
    <View style={[roundedSquare(size), styles.badge, { backgroundColor: colors.tones[tone].ink }]}>
      <Icon name={icon} size={Math.round(size * 0.72)} color="onPrimary" />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { position: 'absolute', right: -space.xs, bottom: -space.xs } });
