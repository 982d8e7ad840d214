import { StyleSheet } from 'react-native';
import { useTheme, type Theme } from './ThemeProvider';

/** Makes a hook whose styles are built once for each theme, however many rows call it. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const built = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    let styles = built.get(theme);
    if (!styles) {
      styles = StyleSheet.create<Styles>(build(theme));
      built.set(theme, styles);
    }
    return styles;
  };
}
