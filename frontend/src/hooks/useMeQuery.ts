import { api } from '@dagsro/contract';
import { useAppSelector } from '../store';
import { useApiQuery } from './useApiQuery';

export function useMeQuery() {
  const signedIn = useAppSelector((state) => state.auth.phase === 'signedIn');
  return useApiQuery(api.auth.me, {}, { enabled: signedIn });
}
