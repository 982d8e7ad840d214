import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { inkOf, type Ink } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  /** A token, a tone, or a colour taken from the theme. */
  color?: Ink | (string & {});
}

export function Icon({ name, size = 24, color = 'text' }: Props) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      accessible={false}
      name={name}
      size={size}
      color={inkOf(colors, color)}
    />
  );
}
