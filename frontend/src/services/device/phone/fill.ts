import type { ViewStyle } from 'react-native';

export const fill = { flex: 1, alignSelf: 'stretch', backgroundColor: 'transparent' } satisfies ViewStyle;
