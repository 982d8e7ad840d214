import { clockTimeIn, dateIn } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useToday } from '../hooks/useNow';
import { useTimeZoneLookup } from '../hooks/useServices';
import { makeStyles } from '../theme/makeStyles';
import { radius, space } from '../theme/metrics';
import { dateText } from '../utils/dateText';

/** The banner does not scroll, so its font scale is capped. */
const MAX_SCALE = 1.3;

/** `savedAt` is the fetch time of the displayed data, if there is any. */
export function OfflineBanner({ savedAt, hint }: { savedAt?: number; hint?: string }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const timeZone = useTimeZoneLookup()();
  const today = useToday(timeZone);
  const title = t(savedAt ? 'offline.showingSaved' : 'offline.title');
  useAnnouncement(title);

  function formatSavedAt(timestamp: number): string {
    const date = dateIn(timestamp, timeZone);
    const time = clockTimeIn(timestamp, timeZone);
    return date === today
      ? t('offline.savedAt', { time })
      : t('offline.savedOn', { time, date: dateText(date, 'short', i18n.language) });
  }

  return (
    <View role="status" style={styles.banner}>
      <Icon name="cloud-off-outline" color="warning" />
      <View style={styles.textColumn}>
        <Text variant="small" weight="bold" color="warning" maxScale={MAX_SCALE}>
          {title}
        </Text>
        <Text variant="caption" color="warning" maxScale={MAX_SCALE}>
          {[savedAt && formatSavedAt(savedAt), hint ?? t('offline.noChanges')].filter(Boolean).join(' ')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.lg,
    marginVertical: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.input,
    backgroundColor: colors.tones.warning.tint,
  },
  textColumn: { flex: 1 },
}));
