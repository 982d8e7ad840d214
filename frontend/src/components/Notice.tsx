import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import type { Tone } from '../theme/colors';
import { radius, space, TARGET } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS: Partial<Record<Tone, IconName>> = {
  success: 'check-circle-outline',
  error: 'alert-circle-outline',
  warning: 'alert-outline',
};

interface Props {
  tone: Tone;
  text: string;
  icon?: IconName;
  onPress?: () => void;
  /** Whether screen readers say it as it appears. They do for errors. */
  announced?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Notice({ tone, text, icon, onPress, announced = tone === 'error', style }: Props) {
  const { colors } = useTheme();
  useAnnouncement(announced ? text : undefined);
  const content = (
    <>
      <Icon name={icon ?? ICONS[tone] ?? 'information-outline'} size={22} color={tone} />
      <Text variant="small" weight="semibold" color={tone} style={styles.text}>
        {text}
      </Text>
    </>
  );
  return (
    <View
      role={announced ? 'alert' : undefined}
      style={[styles.strip, { backgroundColor: colors.tones[tone].tint }, style]}
    >
      {onPress ? (
        <Touchable label={text} onPress={() => onPress()} style={styles.row}>
          {content}
          <Icon name="chevron-right" size={22} color={tone} />
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { borderRadius: radius.button },
  row: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  text: { flex: 1 },
});
