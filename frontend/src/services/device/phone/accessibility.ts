import { AccessibilityInfo } from 'react-native';
import type { Accessibility } from '../types';

export const accessibility: Accessibility = {
  // Deferred by a frame, since the native view is mounted only after React's effects have run.
  moveFocus: (view) =>
    void requestAnimationFrame(() => AccessibilityInfo.sendAccessibilityEvent(view, 'focus')),
};
