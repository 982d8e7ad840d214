import { api } from '@dagsro/contract';
import { useAllPagesQuery } from './useApiQuery';

/** All members of a service, sorted by name. Staff only. */
export const usePeople = (serviceId: string) => useAllPagesQuery(api.profiles.people, { serviceId });
