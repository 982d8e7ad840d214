import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import type { Colors } from './colors';
import { fonts, typeScale } from './metrics';

const plain = configureFonts({
  config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 },
});
const body = { ...plain.bodyLarge, fontSize: typeScale.body.size, lineHeight: typeScale.body.lineHeight };

// The calendar sets its days in bodySmall and its month in titleSmall, both too small as they come.
const paperFonts = { ...plain, bodySmall: body, titleSmall: { ...body, fontFamily: fonts.bold } };

export function paperTheme(dark: boolean, colors: Colors): MD3Theme {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: paperFonts,
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.tones.lilac.tint,
      onPrimaryContainer: colors.tones.lilac.ink,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.inset,
      // The calendar fades its month, which in the secondary colour would be too faint.
      onSurfaceVariant: colors.text,
      onSurfaceDisabled: colors.hint,
      outline: colors.outline,
      outlineVariant: colors.divider,
      error: colors.tones.error.ink,
      backdrop: colors.scrim,
      elevation: { ...base.colors.elevation, level3: colors.card },
    },
  };
}
