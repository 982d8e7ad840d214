import type { Person } from '@dagsro/contract';
import { TARGET } from '../theme/metrics';
import { Initials } from './Initials';

export function Avatar({ person, size = TARGET }: { person: Omit<Person, 'id'>; size?: number }) {
  return <Initials name={person.displayName} size={size} />;
}
