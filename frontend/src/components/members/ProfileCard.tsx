import type { Profile } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMembership } from '../../hooks/useServices';
import { space } from '../../theme/metrics';
import { joinDetails } from '../../utils/joinText';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { Text } from '../Text';

interface Props {
  serviceId: string;
  profile: Profile;
  avatarSize: number;
  /** Rendered as chips before the departments. */
  statusLabels?: string[];
}

export function ProfileCard({ serviceId, profile, avatarSize, statusLabels = [] }: Props) {
  const { t } = useTranslation();
  const departments = useMembership(serviceId).departments.filter(({ id }) =>
    profile.departmentIds.includes(id),
  );
  return (
    <Card style={styles.card}>
      <Avatar person={profile} size={avatarSize} />
      <View style={styles.textColumn}>
        <Text role="heading" aria-level={2} variant="title" center>
          {profile.displayName}
        </Text>
        <Text color="secondary" center>
          {joinDetails([t(`role.${profile.role}`), profile.jobTitle])}
        </Text>
        {profile.email !== null && (
          <Text variant="small" color="hint" center selectable>
            {profile.email}
          </Text>
        )}
      </View>
      {statusLabels.length + departments.length > 0 && (
        <View style={styles.chips}>
          {statusLabels.map((label) => (
            <Chip key={label} tone="lilac" label={label} />
          ))}
          {departments.map(({ id, name }) => (
            <Chip key={id} tone="sky" label={name} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.md, paddingVertical: space.xl },
  textColumn: { width: '100%', gap: space.xs },
  chips: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm },
});
