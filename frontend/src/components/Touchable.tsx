import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The name for screen readers. Without it they read the text inside. */
  label?: string;
  /** For a button that stays on. Radios and checkboxes take `aria-checked` instead. */
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ label, selected, disabled, style, ...rest }: TouchableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      // ARIA calls such a button pressed, while VoiceOver and TalkBack call it selected.
      aria-pressed={selected}
      accessibilityState={{ selected }}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
