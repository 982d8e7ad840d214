import { useSyncExternalStore } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';

/** A header, one input and a footer need the fixed height, plus the text height times the text's scale. */
const FORM_FIXED_HEIGHT = 160;
const FORM_TEXT_HEIGHT = 100;

const listeners = new Set<() => void>();
let keyboardTop = Infinity;

function setKeyboardTop(value: number): void {
  keyboardTop = value;
  listeners.forEach((listener) => listener());
}

// Android emits no `will` events. With "Prefer Cross-Fade Transitions", iOS reports a hidden keyboard at 0.
Keyboard.addListener(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', ({ endCoordinates }) =>
  setKeyboardTop(endCoordinates.screenY || Infinity),
);
Keyboard.addListener(Platform.OS === 'ios' ? 'keyboardWillHide' : 'keyboardDidHide', () =>
  setKeyboardTop(Infinity),
);

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    // Android emits no hide event for a keyboard that closes together with its activity.
    if (listeners.size === 0) keyboardTop = Infinity;
  };
}

export function useKeyboard() {
  const availableHeight = useSyncExternalStore(subscribe, () => keyboardTop);
  const { totalTextScale } = useTheme();
  return {
    isVisible: availableHeight !== Infinity,
    /** The window's height above the keyboard, or Infinity while the keyboard is hidden. */
    availableHeight,
    /** True when headers and footers must be hidden for the focused input to fit, as in landscape. */
    isSpaceLimited: availableHeight < FORM_FIXED_HEIGHT + FORM_TEXT_HEIGHT * totalTextScale,
  };
}
