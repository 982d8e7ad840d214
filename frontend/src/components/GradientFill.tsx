import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';

const LEFT = { x: 0, y: 0.5 };
const RIGHT = { x: 1, y: 0.5 };

/** Paints the button gradient behind its siblings. The parent rounds it with `overflow: 'hidden'`. */
export function GradientFill() {
  const { colors } = useTheme();
  return (
    <LinearGradient colors={colors.buttonGradient} start={LEFT} end={RIGHT} style={StyleSheet.absoluteFill} />
  );
}
