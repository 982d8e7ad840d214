import { api, type Activity } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EditDeleteMenu } from '../../components/EditDeleteMenu';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Picture } from '../../components/Picture';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useOffline } from '../../hooks/useOffline';
import { useMembership } from '../../hooks/useServices';
import { QueryScreen } from '../../layouts/ScrollScreen';
import type { RouteProps } from '../../navigation/routes';
import { space } from '../../theme/metrics';
import { useDeadlineText } from '../dayTools/useDeadlineText';
import { useActivityQuery } from './useActivityQuery';
import { useActivityText } from './useActivityText';

function ActivityMenu({ activity: { id, serviceId, title } }: { activity: Activity }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const { role } = useMembership(serviceId);
  if (role !== 'staff') return null;
  return (
    <EditDeleteMenu
      id={id}
      title={title}
      deleteEndpoint={api.activities.remove}
      deleteMessage={t('activities.deleteMessage')}
      onEdit={() => navigation.navigate('EditActivity', { id, serviceId })}
      onDeleted={closeScreen}
    />
  );
}

/** It stays enabled when the activity is full or closed, so that a tap shows the server's refusal. */
function SignupButton({ activity: { id, signedUp } }: { activity: Activity }) {
  const { t } = useTranslation();
  const offline = useOffline();
  const { mutate: setSignup, isPending } = useApiMutation(api.activities.setSignup);
  return (
    <Button
      label={t(signedUp ? 'signup.withdraw' : 'signup.signUp')}
      kind={signedUp ? 'outline' : 'primary'}
      icon={signedUp ? 'close' : 'check'}
      busy={isPending}
      disabled={offline}
      onPress={() => setSignup({ id, signedUp: !signedUp })}
    />
  );
}

function ActivityDetails({ activity }: { activity: Activity }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, serviceId, title, description, place } = activity;
  const { timeZone, role } = useMembership(serviceId);
  const { dayText, timeText, spotsText } = useActivityText(activity);
  const deadlineText = useDeadlineText(activity.signupDeadline ?? activity.startsAt, timeZone);
  return (
    <>
      <Card style={styles.titleCard}>
        <Picture picture={activity.picture} size={112} />
        <Text role="heading" aria-level={2} variant="title" center style={styles.fullWidth}>
          {title}
        </Text>
        {description !== null && (
          <Text center style={styles.fullWidth}>
            {description}
          </Text>
        )}
      </Card>
      <RowGroup>
        <ListRow icon="clock-outline" tone="lilac" title={dayText} subtitle={timeText} />
        {place !== null && <ListRow icon="map-marker-outline" tone="pink" title={place} />}
        <ListRow icon="account-multiple-outline" tone="sky" title={spotsText} subtitle={deadlineText} />
      </RowGroup>
      {activity.signedUp && <Notice tone="success" text={t('signup.signedUp')} />}
      <SignupButton activity={activity} />
      {role === 'staff' && (
        <RowGroup>
          <ListRow
            title={t('signup.participants')}
            subtitle={t('signup.count', { count: activity.signupCount })}
            onPress={() => navigation.navigate('ActivityParticipants', { id, serviceId, title })}
          />
        </RowGroup>
      )}
    </>
  );
}

export function ActivityScreen({ route }: RouteProps<'Activity'>) {
  const { t } = useTranslation();
  const query = useActivityQuery(route.params.id);
  return (
    <QueryScreen
      title={t('activities.one')}
      query={query}
      skeleton="cards"
      actions={query.data && <ActivityMenu activity={query.data} />}
    >
      {(activity) => <ActivityDetails activity={activity} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  titleCard: { alignItems: 'center', gap: space.sm },
  fullWidth: { alignSelf: 'stretch' },
});
