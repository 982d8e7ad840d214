import { useWindowDimensions } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';

/** The width, counted at normal text size, below which words break if they share a row. */
const ROOMY_WIDTH = 240;

/** True when the text is so large for this screen that the parts of a row should stack. */
export function useCramped(minWidth = ROOMY_WIDTH): boolean {
  const { width } = useWindowDimensions();
  const { totalTextScale } = useTheme();
  return width / totalTextScale < minWidth;
}
