import type { Activity } from '@dagsro/contract';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Picture } from '../../components/Picture';
import { space } from '../../theme/metrics';
import { joinDetails } from '../../utils/joinText';
import { ItemSummary } from '../dayTools/ItemSummary';
import { useActivityText } from './useActivityText';

export function ActivityCard({ activity, onPress }: { activity: Activity; onPress: () => void }) {
  const { t } = useTranslation();
  const { dayText, timeText, spotsText } = useActivityText(activity);
  const details = [dayText, joinDetails([timeText, activity.place])];
  const chips: ComponentProps<typeof Chip>[] = [
    { label: spotsText, icon: 'account-multiple', tone: activity.freeSpots === 0 ? 'warning' : 'sky' },
  ];
  if (activity.signedUp) chips.push({ label: t('signup.signedUp'), icon: 'check-bold', tone: 'success' });

  return (
    <Card
      label={[activity.title, ...details, ...chips.map(({ label }) => label)].join(', ')}
      onPress={onPress}
    >
      <ItemSummary
        image={<Picture picture={activity.picture} />}
        title={activity.title}
        details={details}
        trailing={<Icon name="chevron-right" color="hint" />}
      >
        <View style={styles.chips}>
          {chips.map((chip) => (
            <Chip key={chip.label} {...chip} />
          ))}
        </View>
      </ItemSummary>
    </Card>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, paddingTop: space.xs },
});
