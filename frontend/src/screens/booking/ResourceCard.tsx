import type { Resource } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Picture } from '../../components/Picture';
import { ItemSummary } from '../dayTools/ItemSummary';

export function ResourceCard({ resource, onPress }: { resource: Resource; onPress?: () => void }) {
  const { t } = useTranslation();
  const { name, picture, openFrom, openTo, maxPerUserPerWeek } = resource;
  const details = [
    openFrom === openTo ? t('booking.alwaysOpen') : t('booking.openingHours', { openFrom, openTo }),
    t('booking.weeklyLimit', { count: maxPerUserPerWeek }),
  ];
  return (
    <Card label={onPress && [name, ...details].join(', ')} onPress={onPress}>
      <ItemSummary
        image={<Picture picture={picture} />}
        title={name}
        details={details}
        trailing={onPress && <Icon name="chevron-right" color="hint" />}
      />
    </Card>
  );
}
