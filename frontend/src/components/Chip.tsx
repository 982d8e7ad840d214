import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { space } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Chip({ label, tone = 'neutral', icon }: Props) {
  const { colors, totalTextScale } = useTheme();
  return (
    <View style={styles.slot}>
      <View style={[styles.chip, { backgroundColor: colors.tones[tone].tint }]}>
        {icon && <Icon name={icon} size={14 * totalTextScale} color={tone} />}
        <Text variant="caption" weight="semibold" color={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The slot takes the parent's alignment, so the pill hugs its text in a column and is centred in a row.
  slot: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: space.sm,
  },
  label: { flexShrink: 1, minWidth: 0 },
});
