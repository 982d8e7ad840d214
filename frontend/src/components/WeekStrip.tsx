import { weekdayIndex, type Preferences } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WEEKDAY_PALETTES } from '../theme/colors';
import { makeStyles } from '../theme/makeStyles';
import { radius, space, TARGET } from '../theme/metrics';
import { capitalised, dateText } from '../utils/dateText';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  dates: readonly string[];
  selected: string;
  today: string;
  onSelect: (date: string) => void;
  palette: Preferences['weekdayColours'];
}

export function WeekStrip({ dates, selected, today, onSelect, palette }: Props) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.strip}>
      {dates.map((date) => {
        const chosen = date === selected;
        const ink = chosen ? 'onPrimary' : 'text';
        const spoken = dateText(date, 'long', i18n.language);
        return (
          <Touchable
            key={date}
            role="tab"
            aria-selected={chosen}
            label={date === today ? t('controls.todayIs', { date: spoken }) : spoken}
            onPress={() => onSelect(date)}
            style={[styles.day, date === today && styles.today, chosen && styles.chosen]}
          >
            <Text variant="caption" color={ink} maxScale={1.15}>
              {capitalised(dateText(date, 'weekdayShort', i18n.language))}
            </Text>
            <Text weight="bold" color={ink} maxScale={1.6}>
              {Number(date.slice(-2))}
            </Text>
            {palette !== 'off' && (
              <View
                style={[
                  styles.colour,
                  chosen && styles.colourOnChosen,
                  { backgroundColor: WEEKDAY_PALETTES[palette][weekdayIndex(date)] },
                ]}
              />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    padding: space.xs,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.weekStripBorder,
    backgroundColor: colors.weekStrip,
  },
  day: {
    flex: 1,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 3,
    borderWidth: 2,
    borderRadius: radius.input,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.accent },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primary },
  colour: {
    width: 28,
    height: space.sm,
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: colors.swatchRim,
  },
  colourOnChosen: { borderColor: colors.white },
}));
