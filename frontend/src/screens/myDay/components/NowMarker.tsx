import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/makeStyles';
import { radius, space } from '../../../theme/metrics';

/** Marks the present between two timeline rows. */
export function NowMarker({ time }: { time: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Icon name="arrow-right-bold" color="primary" />
      <Text variant="small" weight="bold" color="primary">
        {t('myDay.nowAt', { time })}
      </Text>
      <View style={styles.markerLine} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  markerLine: {
    flex: 1,
    height: 2,
    marginLeft: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
