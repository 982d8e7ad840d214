import { api } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useDayServices } from '../../hooks/useServices';
import { EditLoader } from '../../layouts/EditLoader';
import type { RouteProps } from '../../navigation/routes';
import { listCopyableItems } from './copyableItems';
import { CopyDayForm } from './CopyDayForm';
import { ServiceChoice } from './ServiceChoice';

export function CopyDayScreen({ route }: RouteProps<'CopyDay'>) {
  const { t } = useTranslation();
  const { userId, date } = route.params;
  const staffServices = useDayServices('staff');
  const query = useApiQuery(api.myDay.day, { userId, date });
  const title = t('copyDay.title');
  return (
    <EditLoader title={title} query={query}>
      {(day) => (
        <ServiceChoice
          title={title}
          services={staffServices.filter((service) => listCopyableItems(day, service).length > 0)}
          fallback={
            <EmptyState
              icon="content-copy"
              title={t('problem.nothingToCopy')}
              hint={t('copyDay.emptyHint')}
            />
          }
        >
          {(serviceId) => <CopyDayForm day={day} serviceId={serviceId} />}
        </ServiceChoice>
      )}
    </EditLoader>
  );
}
