import type { Membership } from '@dagsro/contract';
import type { TFunction } from 'i18next';
import type { HandoverScope } from './routes';

export function getScopeName(service: Membership, departmentId: string | null, t: TFunction): string {
  if (service.departments.length === 0) return service.serviceName;
  const department = service.departments.find(({ id }) => id === departmentId);
  return `${service.serviceName} · ${department?.name ?? t('handover.allDepartments')}`;
}

/** The member's department if they have exactly one, or else all departments. */
export function getDefaultScope({ serviceId, departmentIds }: Membership): HandoverScope {
  const [departmentId = null] = departmentIds.length === 1 ? departmentIds : [];
  return { serviceId, departmentId };
}

/** Whether the handover of `scope` lists `note`. */
export function includesNote(scope: HandoverScope, note: HandoverScope): boolean {
  if (scope.serviceId !== note.serviceId) return false;
  return !scope.departmentId || !note.departmentId || scope.departmentId === note.departmentId;
}
