import { api } from '@dagsro/contract';
import { useQueries } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { useAllPagesQueryOptions } from '../../hooks/useApiQuery';
import { useDayServices, useSelectedServices } from '../../hooks/useServices';
import { QueryFallback } from '../../layouts/QueryFallback';
import { createId } from '../../utils/createId';
import { ServiceChoice } from './ServiceChoice';

interface Props {
  title: string;
  /** Limits the services to those that this user belongs to. */
  userId?: string;
  children: (newItem: { id: string; serviceId: string }) => ReactNode;
}

/** Provides a new item's `id` and `serviceId`. It asks for the service only if several are possible. */
export function NewPlanLoader({ title, userId, children }: Props) {
  const { t } = useTranslation();
  const [id] = useState(createId);
  const staffServices = useDayServices('staff');
  const { selected } = useSelectedServices();
  const getQueryOptions = useAllPagesQueryOptions(api.profiles.people);
  const peopleQueries = useQueries({
    queries: userId ? staffServices.map(({ serviceId }) => getQueryOptions({ serviceId })) : [],
  });
  const pendingQuery = peopleQueries.find(({ data }) => data === undefined);

  const possibleServices = staffServices.filter(
    (_, index) => !userId || peopleQueries[index]?.data?.some((member) => member.id === userId),
  );
  const selectedServices = possibleServices.filter((service) => selected.includes(service));
  const services = selectedServices.length > 0 ? selectedServices : possibleServices;

  return (
    <ServiceChoice
      title={title}
      services={pendingQuery ? [] : services}
      fallback={
        pendingQuery ? (
          <QueryFallback query={{ ...pendingQuery, updatedAt: pendingQuery.dataUpdatedAt }} skeleton="form" />
        ) : (
          <EmptyState icon="information-outline" title={t('problem.notInService')} />
        )
      }
    >
      {(serviceId) => children({ id, serviceId })}
    </ServiceChoice>
  );
}
