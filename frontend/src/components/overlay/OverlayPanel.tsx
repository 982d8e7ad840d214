import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import {
  Animated,
  BackHandler,
  Easing,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboard } from '../../hooks/useKeyboard';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { makeStyles } from '../../theme/makeStyles';
import { radius, space } from '../../theme/metrics';

export interface OverlayPanelProps {
  kind: 'sheet' | 'dialog';
  title: string;
  onClose: () => void;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** How far below its place each kind starts. */
const RISE = { sheet: 160, dialog: space.lg };

function useEntrance() {
  const still = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(still ? 1 : 0));
  useEffect(() => {
    const entrance = Animated.timing(progress, {
      toValue: 1,
      duration: 200,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    entrance.start();
    return () => entrance.stop();
  }, [progress]);
  return progress;
}

/** Subscribes only once: the newest listener is asked first, and that must stay the topmost overlay's. */
function useBackButton(onBack: () => void) {
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

export function OverlayPanel({ kind, title, onClose, children, style }: OverlayPanelProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useKeyboard().isVisible ? 0 : insets.bottom;
  const margin = useIsShortWindow() ? space.xs : space.xl;
  const progress = useEntrance();
  useBackButton(onClose);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [RISE[kind], 0] });
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, { opacity: progress }]}>
        <Pressable accessible={false} tabIndex={-1} onPress={() => onClose()} style={styles.scrim} />
      </Animated.View>
      <View
        style={[
          styles.stage,
          { paddingTop: insets.top + margin, paddingLeft: insets.left, paddingRight: insets.right },
          kind === 'dialog' && { justifyContent: 'center', paddingBottom: bottomInset + margin },
        ]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={() => onClose()}
          style={[styles.panel, styles[kind], style, { transform: [{ translateY }] }]}
        >
          {children}
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1 },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: { flexShrink: 1, overflow: 'hidden', backgroundColor: colors.card },
  sheet: {
    width: '100%',
    maxWidth: 600,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  dialog: { width: '90%', maxWidth: 420, borderRadius: radius.dialog },
}));
