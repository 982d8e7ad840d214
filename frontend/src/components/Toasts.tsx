import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { FLOATING_SHADOW } from '../theme/colors';
import { space } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { Notice } from './Notice';
import { Lifted } from './overlay/Lifted';

interface Message {
  tone: 'success' | 'error' | 'warning' | 'sky';
  text: string;
  onPress?: () => void;
}

const SHORTEST_MS = 3000;
const MS_PER_LETTER = 60;

export function showToast({ tone, text, onPress }: Message): void {
  const follow = () => {
    Toast.hide();
    onPress?.();
  };
  Toast.show({
    type: 'notice',
    visibilityTime: SHORTEST_MS + text.length * MS_PER_LETTER,
    props: { tone, text, onPress: onPress && follow } satisfies Message,
  });
}

/** `showToast` has no effect until the toast view is mounted. `children` mount with it, so they can call it at once. */
export function Toasts({ children }: { children?: ReactNode }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const still = useReducedMotion();
  // The library only moves a spent toast off the screen, where screen readers would still find it.
  const notice = ({ isVisible, props }: ToastConfigParams<Message>) =>
    isVisible && (
      <Notice
        {...props}
        announced
        style={[
          styles.toast,
          !props.onPress && styles.passive,
          { borderLeftColor: colors.tones[props.tone].ink },
        ]}
      />
    );
  return (
    <Lifted>
      <Toast
        config={{ notice }}
        topOffset={insets.top + space.sm}
        animationConfig={{ type: 'timing', duration: still ? 0 : 180 }}
      />
      {children}
    </Lifted>
  );
}

const styles = StyleSheet.create({
  toast: { width: '92%', maxWidth: 560, borderLeftWidth: 6, boxShadow: FLOATING_SHADOW },
  // A toast lies over the header, whose buttons must go on working.
  passive: { pointerEvents: 'none' },
});
