import type { Person } from '@dagsro/contract';
import { roundedSquare, TARGET } from '../theme/metrics';
import { Initials } from './Initials';
import { RemoteImage } from './RemoteImage';

export function Avatar({ person, size = TARGET }: { person: Omit<Person, 'id'>; size?: number }) {
  const initials = <Initials name={person.displayName} size={size} />;
  if (!person.photoPath) return initials;
  return <RemoteImage path={person.photoPath} fallback={initials} style={roundedSquare(size)} />;
}
