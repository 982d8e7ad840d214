import { api, toolsFor, type Me } from '@dagsro/contract';
import { useQueryClient, type Query, type QueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { useDevice } from '../contexts/device';
import { parseQueryKey } from '../services/api/queryKeys';
import { useAppDispatch } from '../store';
import { outboxRestricted } from '../store/outbox';

function listMemberships(me: Me | null): string[] {
  return (me?.memberships ?? []).map(({ serviceId, role }) => `${serviceId} ${role}`);
}

function listPermissions(me: Me | null): string[] {
  return (me?.memberships ?? []).flatMap((membership) => {
    const { serviceId, role, isAdmin, linkedCitizenIds } = membership;
    const permissions = [role, ...toolsFor(membership), ...linkedCitizenIds];
    if (isAdmin) permissions.push('admin');
    return permissions.map((permission) => `${serviceId} ${permission}`);
  });
}

const countRemoved = (previous: string[], current: string[]) =>
  previous.filter((entry) => !current.includes(entry)).length;

function clearCachedData(queryClient: QueryClient): void {
  const predicate = ({ queryKey }: Query) => parseQueryKey(queryKey).endpoint !== api.auth.me;
  queryClient.removeQueries({ predicate, type: 'inactive' });
  // resetQueries would revert a persisted query to its restored data.
  for (const query of queryClient.getQueryCache().findAll({ predicate })) {
    query.setState({ data: undefined, dataUpdatedAt: 0, status: 'pending' });
  }
  void queryClient.invalidateQueries({ predicate });
}

/** Clears cached and persisted data when `me` loses a permission. Returns the count of revoked memberships. */
export function useAccessRevocation(me: Me | null): number {
  const queryClient = useQueryClient();
  const { reminders } = useDevice();
  const dispatch = useAppDispatch();
  const [revoked, setRevoked] = useState({ previousMe: me, membershipCount: 0, permissionCount: 0 });
  const { previousMe, membershipCount, permissionCount } = revoked;
  if (previousMe !== me) {
    setRevoked({
      previousMe: me,
      membershipCount: membershipCount + countRemoved(listMemberships(previousMe), listMemberships(me)),
      permissionCount: permissionCount + countRemoved(listPermissions(previousMe), listPermissions(me)),
    });
  }

  useEffect(() => {
    if (permissionCount > 0) clearCachedData(queryClient);
  }, [permissionCount, queryClient]);

  useEffect(() => {
    if (me) dispatch(outboxRestricted(me.memberships.map(({ serviceId }) => serviceId)));
  }, [me, dispatch]);

  // Images and reminders are not keyed by service. The next fetch restores those of the remaining services.
  useEffect(() => {
    if (membershipCount === 0) return;
    void Promise.allSettled([reminders.replaceAll([]), Image.clearMemoryCache(), Image.clearDiskCache()]);
  }, [membershipCount, reminders]);

  return membershipCount;
}
