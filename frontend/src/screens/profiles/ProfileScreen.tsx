import { api, type Profile } from '@dagsro/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { DevicesRow } from '../../components/members/DevicesRow';
import { ProfileCard } from '../../components/members/ProfileCard';
import { RelatedMembers } from '../../components/members/RelatedMembers';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { SpeakButton } from '../../components/SpeakButton';
import { Text } from '../../components/Text';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useOffline } from '../../hooks/useOffline';
import { useCanPlanIn } from '../../hooks/useServices';
import { QueryScreen } from '../../layouts/ScrollScreen';
import type { RouteProps } from '../../navigation/routes';
import { space } from '../../theme/metrics';
import { getFirstName } from '../../utils/names';
import { CitizenDayRows } from './CitizenDayRows';

function AboutCard({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const spokenText = [profile.displayName, profile.jobTitle, profile.about].filter(Boolean).join('. ');
  return (
    <Card style={styles.aboutCard}>
      <SectionHeading
        title={t('profiles.about', { name: getFirstName(profile.displayName) })}
        trailing={<SpeakButton text={spokenText} label={t('profiles.readAloud')} />}
      />
      <Text color={profile.about ? 'text' : 'hint'}>{profile.about ?? t('profiles.noAbout')}</Text>
    </Card>
  );
}

export function ProfileScreen({ route }: RouteProps<'Profile'>) {
  const { serviceId, userId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offline = useOffline();
  const canPlanDays = useCanPlanIn(serviceId);
  const query = useApiQuery(api.profiles.get, { serviceId, userId });
  const editButton = query.data?.canEdit && (
    <IconButton
      icon="pencil-outline"
      label={t('profiles.edit')}
      disabled={offline}
      onPress={() => navigation.navigate('ProfileForm', { serviceId, userId })}
    />
  );

  return (
    <QueryScreen title={t('profiles.profile')} query={query} skeleton="cards" actions={editButton}>
      {(profile) => (
        <>
          <ProfileCard serviceId={serviceId} profile={profile} avatarSize={144} />
          <AboutCard profile={profile} />
          {canPlanDays && profile.role === 'citizen' && (
            <CitizenDayRows serviceId={serviceId} citizenId={userId} />
          )}
          <RowGroup>
            {profile.canManageDevices && <DevicesRow serviceId={serviceId} citizenId={userId} />}
          </RowGroup>
          <RelatedMembers
            profile={profile}
            onSelect={(id) => navigation.dispatch(StackActions.push('Profile', { serviceId, userId: id }))}
          />
        </>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ aboutCard: { gap: space.sm } });
