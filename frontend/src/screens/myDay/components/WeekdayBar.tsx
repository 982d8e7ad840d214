import { weekdayIndex, type Preferences } from '@dagsro/contract';
import { View } from 'react-native';
import { WEEKDAY_PALETTES } from '../../../theme/colors';
import { makeStyles } from '../../../theme/makeStyles';
import { radius, space } from '../../../theme/metrics';

/** A bar in the weekday colour of `date`. */
export function WeekdayBar({ date, palette }: { date: string; palette: Preferences['weekdayColours'] }) {
  const styles = useStyles();
  if (palette === 'off') return null;
  return <View style={[styles.bar, { backgroundColor: WEEKDAY_PALETTES[palette][weekdayIndex(date)] }]} />;
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { height: space.md, borderWidth: 1, borderRadius: radius.pill, borderColor: colors.swatchRim },
}));
