import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useCramped } from '../hooks/useCramped';
import { inkOf, type Colors, type Ink, type Tone } from '../theme/colors';
import { radius, space, TARGET } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Kind = 'primary' | 'outline' | 'tonal' | 'text' | 'danger';

const SIZES = {
  small: { text: 'small', icon: 18 },
  normal: { text: 'body', icon: 22 },
  large: { text: 'title', icon: 32 },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: Kind;
  icon?: IconName;
  size?: keyof typeof SIZES;
  /** Replaces the primary colour. A primary button is then filled with the tone's ink. */
  tone?: Tone;
  busy?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function paint(colors: Colors, kind: Kind, tone?: Tone): { ink: Ink; face?: ViewStyle; gradient?: boolean } {
  const ink = tone ?? 'primary';
  switch (kind) {
    case 'primary':
      return tone
        ? { ink: 'onPrimary', face: { backgroundColor: colors.tones[tone].ink } }
        : { ink: 'white', gradient: true };
    case 'danger':
      return paint(colors, 'primary', 'error');
    case 'tonal':
      return { ink: tone ?? 'lilac', face: { backgroundColor: colors.tones[tone ?? 'lilac'].tint } };
    case 'outline':
      return { ink, face: { borderWidth: 2, borderColor: inkOf(colors, ink) } };
    case 'text':
      return { ink, face: { paddingHorizontal: space.sm } };
  }
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  size = 'normal',
  tone,
  busy,
  disabled,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const isCramped = useCramped();
  const { ink, face, gradient } = paint(colors, kind, tone);
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <View style={[styles.face, styles[size], face, isCramped && styles.wrapping]}>
        {gradient && <GradientFill />}
        {busy && <ActivityIndicator aria-hidden color={inkOf(colors, ink)} />}
        {icon && !busy && <Icon name={icon} size={SIZES[size].icon} color={ink} />}
        <Text variant={SIZES[size].text} weight="bold" color={ink} center style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, maxWidth: '100%', justifyContent: 'center' },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    overflow: 'hidden',
  },
  // Moves the icon above a label that needs the full width.
  wrapping: { flexWrap: 'wrap', alignContent: 'center', rowGap: 0 },
  small: { minHeight: 36, borderRadius: 18, gap: space.xs, paddingVertical: space.xs, paddingHorizontal: 14 },
  normal: { minHeight: 52, borderRadius: radius.button },
  large: { minHeight: 76, borderRadius: radius.card },
  label: { flexShrink: 1, minWidth: 0 },
});
