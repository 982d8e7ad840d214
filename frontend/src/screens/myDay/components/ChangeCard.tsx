import { api, type Person, type PlanChange, type Preferences } from '@dagsro/contract';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { SpeakButton } from '../../../components/SpeakButton';
import { Text } from '../../../components/Text';
import { useMe } from '../../../contexts/me';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useLocalToday } from '../../../hooks/useLocalToday';
import { useOffline } from '../../../hooks/useOffline';
import { useTimeZoneLookup } from '../../../hooks/useServices';
import { makeStyles } from '../../../theme/makeStyles';
import { radius, space } from '../../../theme/metrics';
import { getChangeTitle, isExpired, listChangeDetails, type ChangeDetail } from '../model/planChanges';
import { getChangeSpeech } from '../model/speechText';
import { ChangePicture } from './ChangePicture';
import { WeekdaySwatch } from './WeekdaySwatch';

function DetailLine({ before, after }: ChangeDetail) {
  const styles = useStyles();
  return (
    <View style={styles.detail}>
      {before !== undefined && (
        <>
          <Text struck color="warning" style={styles.detailText}>
            {before}
          </Text>
          <Icon name="arrow-right" size={18} color="warning" />
        </>
      )}
      <Text weight={before === undefined ? 'regular' : 'bold'} color="warning" style={styles.detailText}>
        {after}
      </Text>
    </View>
  );
}

function NewCompanion({ change: { before, after }, people }: { change: PlanChange; people: Person[] }) {
  const companion = after?.companion;
  if (!companion || companion.id === before?.companion?.id) return null;
  // `people` lacks a companion who appears only on another date.
  const person = people.find(({ id }) => id === companion.id) ?? { ...companion, photoPath: null };
  return <Avatar person={person} />;
}

interface Props {
  changes: PlanChange[];
  people: Person[];
  /** Colours the item's weekday, which tells a citizen who cannot read what day the change is about. */
  palette?: Preferences['weekdayColours'];
}

/** Shows the oldest of the unseen `changes`. OK marks only that one as seen. */
export function ChangeCard({ changes, people, palette = 'off' }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { user } = useMe();
  const today = useLocalToday();
  const isOffline = useOffline();
  const markSeen = useApiMutation(api.planChanges.markSeen);
  const activeChanges = changes.filter((item) => !isExpired(item, today));
  const [change] = activeChanges;
  const timeZone = useTimeZoneLookup()(change?.serviceId);
  const speech = change ? getChangeSpeech(change, today, timeZone) : '';
  useAnnouncement(useIsFocused() ? speech : undefined);
  const state = change?.after ?? change?.before;
  if (!change || !state) return null;

  return (
    <View testID="told-change" style={styles.card}>
      <View style={styles.row}>
        <View style={styles.picture}>
          <ChangePicture kind={change.kind} picture={state.picture} />
          <WeekdaySwatch date={state.date} palette={palette} />
        </View>
        {/* Screen readers ignore strikethrough, so the label says which value is the old one. */}
        <View accessible role="group" aria-label={speech} style={styles.fill}>
          <Text variant="subheading" color="warning">
            {getChangeTitle(change)}
          </Text>
          {listChangeDetails(change, { today, timeZone, dateStyle: 'short' }).map((detail, index) => (
            <DetailLine key={index} {...detail} />
          ))}
        </View>
        <NewCompanion change={change} people={people} />
      </View>
      <View style={styles.row}>
        <SpeakButton key={change.id} label={t('myDay.readChange')} text={speech} />
        <Button
          tone="warning"
          icon="thumb-up"
          label={t(change.citizenId === user.id ? 'dayChanges.ok' : 'dayChanges.toldInPerson')}
          busy={markSeen.isPending}
          disabled={isOffline}
          onPress={() => void markSeen.mutate({ ids: [change.id] })}
          style={styles.fill}
        />
        {activeChanges.length > 1 && (
          <Text variant="small" weight="semibold" color="warning" maxScale={1.25}>
            {t('controls.progress', { value: 1, total: activeChanges.length })}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, totalTextScale }) => ({
  card: {
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.tones.warning.tint,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  picture: { gap: space.sm },
  fill: { flexGrow: 1, flexShrink: 1, flexBasis: 100 * totalTextScale },
  detail: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
  detailText: { flexShrink: 1 },
}));
