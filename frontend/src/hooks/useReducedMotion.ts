import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

const listeners = new Set<() => void>();
// Nothing moves until the system has answered.
let reduced = true;

function update(value: boolean) {
  reduced = value;
  listeners.forEach((listener) => listener());
}

// Asked once for the whole app, so that a sheet knows the answer in its first frame.
void AccessibilityInfo.isReduceMotionEnabled().then(update);
AccessibilityInfo.addEventListener('reduceMotionChanged', update);

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useReducedMotion(): boolean {
  return useSyncExternalStore(subscribe, () => reduced);
}
