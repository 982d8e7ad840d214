import { toolsFor, type Membership, type Role } from '@dagsro/contract';
import { useCallback, useMemo } from 'react';
import { useMe } from '../contexts/me';
import { useAppSelector } from '../store';
import { ALL_SERVICES } from '../store/service';

/** The user's membership in `serviceId`. Screens unmount when a membership is revoked. */
export function useMembership(serviceId: string): Membership {
  const membership = useMe().memberships.find((item) => item.serviceId === serviceId);
  if (!membership) throw new Error(`No membership for serviceId ${serviceId}`);
  return membership;
}

/** Returns a function from `serviceId` to its time zone, defaulting to the first selected service's. */
export function useTimeZoneLookup(): (serviceId?: string) => string {
  const { memberships } = useMe();
  const defaultTimeZone = (useSelectedServices().selected[0] ?? memberships[0])?.timeZone ?? 'UTC';
  return useCallback(
    (serviceId) => memberships.find((item) => item.serviceId === serviceId)?.timeZone ?? defaultTimeZone,
    [memberships, defaultTimeZone],
  );
}

/** The memberships with `role` whose service has My day enabled. */
export function useDayServices(role: Role): Membership[] {
  const { memberships } = useMe();
  return useMemo(
    () => memberships.filter((item) => item.role === role && toolsFor(item).includes('myDay')),
    [memberships, role],
  );
}

/** Whether any of the user's services gives them My day. */
export function useHasMyDay(): boolean {
  return useMe().memberships.some((membership) => toolsFor(membership).includes('myDay'));
}

/** The service picker's state. `selected` is empty while there is no valid selection. */
export function useSelectedServices() {
  const { memberships } = useMe();
  const selection = useAppSelector((state) => state.service.selected);
  return useMemo(() => {
    const staffMemberships = memberships.filter(({ role }) => role === 'staff');
    const canSelectAll = staffMemberships.length > 0 && memberships.length > 1;
    const isAllSelected = canSelectAll && selection === ALL_SERVICES;
    const selected = isAllSelected
      ? staffMemberships
      : memberships.filter(({ serviceId }) => memberships.length === 1 || serviceId === selection);
    return { selected, isAllSelected, canSelectAll };
  }, [memberships, selection]);
}

/** The role that decides what the My day tab renders, or null if the selection has no My day. */
export function useDayRole(): Role | null {
  return (
    useSelectedServices().selected.find((membership) => toolsFor(membership).includes('myDay'))?.role ?? null
  );
}

/** Null under "All services". */
export function usePickedServiceId(): string | null {
  const { selected, isAllSelected } = useSelectedServices();
  return isAllSelected ? null : (selected[0]?.serviceId ?? null);
}

/** Whether the user is staff of `serviceId`, and that service has My day enabled. */
export function useCanPlanIn(serviceId: string | undefined): boolean {
  return useDayServices('staff').some((membership) => membership.serviceId === serviceId);
}
