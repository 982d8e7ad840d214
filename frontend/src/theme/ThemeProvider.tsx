import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { createContext, useContext, useMemo, type ComponentProps, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { OverlayHost } from '../components/overlay/OverlayHost';
import { darkColors, lightColors, type Colors } from './colors';
import { getTotalTextScale } from './metrics';
import { paperTheme } from './paperTheme';

export interface Theme {
  dark: boolean;
  colors: Colors;
  /** The person's own text size. The system's font scale comes on top of it. */
  textScale: number;
  /** `textScale` combined with the system's font scale, for sizes that must grow with the text. */
  totalTextScale: number;
  /** A style to spread into a card's own. */
  cardShadow: { boxShadow?: string };
}

function buildTheme(dark: boolean, textScale: number, fontScale: number): Theme {
  return {
    dark,
    textScale,
    totalTextScale: getTotalTextScale(textScale, fontScale),
    colors: dark ? darkColors : lightColors,
    cardShadow: dark ? {} : { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.06)' },
  };
}

function useBuiltTheme(dark: boolean, textScale: number): Theme {
  const { fontScale } = useWindowDimensions();
  return useMemo(() => buildTheme(dark, textScale, fontScale), [dark, textScale, fontScale]);
}

const CurrentTheme = createContext(buildTheme(false, 1, 1));

export function useTheme(): Theme {
  return useContext(CurrentTheme);
}

/** Overrides `textScale` for `children`, to render content in another user's text size. */
export function TextScaleProvider({ textScale, children }: Omit<Props, 'dark'>) {
  const { dark } = useTheme();
  const theme = useBuiltTheme(dark, textScale);
  return <CurrentTheme value={theme}>{children}</CurrentTheme>;
}

const paperSettings: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => (
    <MaterialDesignIcons aria-hidden name={name as MaterialDesignIconsIconName} size={size} color={color} />
  ),
};

interface Props {
  dark: boolean;
  textScale: number;
  children: ReactNode;
}

/** Sheets and dialogs are drawn here, so the providers that their content needs belong above this one. */
export function ThemeProvider({ dark, textScale, children }: Props) {
  const theme = useBuiltTheme(dark, textScale);
  const paper = useMemo(() => paperTheme(dark, theme.colors), [dark, theme.colors]);
  return (
    <CurrentTheme value={theme}>
      <PaperProvider theme={paper} settings={paperSettings}>
        <OverlayHost>{children}</OverlayHost>
      </PaperProvider>
    </CurrentTheme>
  );
}
