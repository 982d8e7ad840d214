import { toolsFor } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useMe } from '../contexts/me';
import { useSelectedServices } from './useServices';

/** Returns a function that opens the user's profile, or null when no selected service has Profiles enabled. */
export function useOpenOwnProfile(): (() => void) | null {
  const { user } = useMe();
  const navigation = useNavigation();
  const membership = useSelectedServices().selected.find((item) => toolsFor(item).includes('profiles'));
  if (!membership) return null;
  return () => navigation.navigate('Profile', { serviceId: membership.serviceId, userId: user.id });
}
