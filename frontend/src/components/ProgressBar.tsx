import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { radius, space } from '../theme/metrics';

interface Props {
  value: number;
  total: number;
  /** The name for screen readers. */
  label: string;
}

export function ProgressBar({ value, total, label }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = total > 0 ? Math.round(Math.min(1, Math.max(0, value / total)) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      aria-valuetext={Number.isInteger(value) ? t('controls.progress', { value, total }) : undefined}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    height: space.sm,
    minWidth: 64,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
  fill: { height: '100%', backgroundColor: colors.tones.success.ink },
}));
