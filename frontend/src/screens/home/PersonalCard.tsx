import { clockTimeIn } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ServiceSwitch } from '../../components/ServiceSwitch';
import { Text } from '../../components/Text';
import { useMe } from '../../contexts/me';
import { useCramped } from '../../hooks/useCramped';
import { useNow } from '../../hooks/useNow';
import { useOpenOwnProfile } from '../../hooks/useOpenOwnProfile';
import { useTimeZoneLookup } from '../../hooks/useServices';
import { space } from '../../theme/metrics';
import { getFirstName } from '../../utils/names';

function getPartOfDay(time: string) {
  if (time >= '18:00') return 'evening';
  return time >= '05:00' && time < '10:00' ? 'morning' : 'day';
}

export function PersonalCard() {
  const { t } = useTranslation();
  const { user } = useMe();
  const time = clockTimeIn(useNow(), useTimeZoneLookup()());
  const openOwnProfile = useOpenOwnProfile();
  const isNarrow = useCramped();
  return (
    <Card padded={false} style={styles.card}>
      <Avatar person={user} size={52} />
      <View style={styles.textColumn}>
        <Text role="heading" aria-level={1} variant="subheading" maxScale={1.5}>
          {t(`home.${getPartOfDay(time)}`, { name: getFirstName(user.displayName) })}
        </Text>
        <ServiceSwitch color="lilac" weight="semibold" />
      </View>
      {openOwnProfile && !isNarrow && (
        <IconButton
          icon="account-outline"
          tone="amber"
          label={t('settings.myProfile')}
          onPress={openOwnProfile}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginTop: space.md, padding: space.md },
  textColumn: { flex: 1 },
});
