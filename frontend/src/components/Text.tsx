import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { inkOf, type Ink } from '../theme/colors';
import { fonts, systemScaleLimit, typeScale } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  weight?: keyof typeof fonts;
  color?: Ink;
  center?: boolean;
  struck?: boolean;
  /** The most that the text may grow, where its box cannot grow with it. */
  maxScale?: number;
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  center,
  struck,
  maxScale,
  style,
  ...rest
}: TextProps) {
  const { colors, textScale } = useTheme();
  const type = typeScale[variant];
  const scale = Math.min(textScale, maxScale ?? textScale);
  return (
    <NativeText
      maxFontSizeMultiplier={systemScaleLimit(scale, maxScale)}
      style={[
        {
          color: inkOf(colors, color),
          fontFamily: fonts[weight ?? type.weight],
          fontSize: type.size * scale,
          lineHeight: type.lineHeight * scale,
        },
        center && { textAlign: 'center' },
        struck && { textDecorationLine: 'line-through' },
        style,
      ]}
      {...rest}
    />
  );
}
