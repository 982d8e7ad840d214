import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Modal from 'react-native-modal';
import { Lifted } from '../../components/overlay/Lifted';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useTheme } from '../../theme/ThemeProvider';

const ANIMATION_MS = 200;
/** react-native-animatable replaces a duration of 0 with its default of 1,000 ms. */
const REDUCED_ANIMATION_MS = 1;

/** Keeps Android's back button from navigating the screens under the call. */
const ignoreBackButton = () => undefined;

interface Props {
  label: string;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Renders in the overlay host, since iOS cannot present a native modal while another one is open. */
export function CallModal({ label, style, children }: Props) {
  const { colors } = useTheme();
  const durationMs = useReducedMotion() ? REDUCED_ANIMATION_MS : ANIMATION_MS;
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Lifted modal>
      <Modal
        isVisible
        coverScreen={false}
        animationInTiming={durationMs}
        backdropTransitionInTiming={durationMs}
        backdropColor={colors.scrim}
        backdropOpacity={1}
        onBackButtonPress={ignoreBackButton}
        style={styles.modal}
      >
        <View role="dialog" aria-modal aria-label={label} style={style}>
          {children}
        </View>
      </Modal>
    </Lifted>
  );
}

const styles = StyleSheet.create({ modal: { margin: 0, justifyContent: 'flex-end' } });
