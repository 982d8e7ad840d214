import { api, type Member } from '@dagsro/contract';
import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAllPagesQueryOptions } from '../../../hooks/useApiQuery';
import { useDayServices } from '../../../hooks/useServices';
import type { FindMember } from '../model/filters';

const extractMemberLists = (results: { data?: Member[] }[]) => results.map(({ data }) => data ?? []);

/** Looks up members across the user's services. They are fetched only while `enabled`. */
export function useMemberLookup(enabled: boolean): FindMember {
  const getQueryOptions = useAllPagesQueryOptions(api.profiles.people);
  const services = useDayServices('staff');
  const memberLists = useQueries({
    queries: services.map(({ serviceId }) => ({
      ...getQueryOptions({ serviceId }),
      enabled,
    })),
    combine: extractMemberLists,
  });

  return useMemo(() => {
    const members = new Map<string, Member>();
    services.forEach(({ serviceId }, index) => {
      for (const member of memberLists[index] ?? []) members.set(`${serviceId} ${member.id}`, member);
    });
    return (serviceId, userId) => members.get(`${serviceId} ${userId}`);
  }, [services, memberLists]);
}
