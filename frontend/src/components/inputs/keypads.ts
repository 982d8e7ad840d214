import { Platform, type KeyboardTypeOptions } from 'react-native';

/** Digits with separators, for dates and times. Android's numeric keypad has a point and a dash; iOS' has not. */
export const DIGITS_AND_SEPARATORS: KeyboardTypeOptions =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
