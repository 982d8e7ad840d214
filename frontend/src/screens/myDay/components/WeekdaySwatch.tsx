import { weekdayIndex, type Preferences } from '@dagsro/contract';
import { View } from 'react-native';
import { WEEKDAY_PALETTES } from '../../../theme/colors';
import { makeStyles } from '../../../theme/makeStyles';
import { radius, space } from '../../../theme/metrics';

interface Props {
  date: string;
  palette: Preferences['weekdayColours'];
  shape?: 'bar' | 'circle';
}

/** The weekday colour of `date`. */
export function WeekdaySwatch({ date, palette, shape = 'bar' }: Props) {
  const styles = useStyles();
  if (palette === 'off') return null;
  const backgroundColor = WEEKDAY_PALETTES[palette][weekdayIndex(date)];
  return <View style={[styles.swatch, styles[shape], { backgroundColor }]} />;
}

const useStyles = makeStyles(({ colors }) => ({
  swatch: { borderWidth: 1, borderRadius: radius.pill, borderColor: colors.swatchRim },
  bar: { height: space.md },
  circle: { width: 40, height: 40 },
}));
