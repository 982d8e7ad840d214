import type { ArchiveFile, ArchiveVisibility, Role } from '@dagsro/contract';
import type { IconName } from '../../components/Icon';

/** Whose archive a file is in, relative to the signed-in user. */
export const DESTINATIONS = ['own', 'citizen', 'service'] as const;
export type Destination = (typeof DESTINATIONS)[number];

export const VISIBILITY_ICONS: Record<ArchiveVisibility, IconName> = {
  private: 'lock',
  members: 'account-group',
  relatives: 'account-heart',
};

export function getDestination({ ownerUserId }: ArchiveFile, userId: string): Destination {
  if (ownerUserId === null) return 'service';
  return ownerUserId === userId ? 'own' : 'citizen';
}

/** The i18n key of the short label for `visibility`. */
export function getVisibilityLabelKey(destination: Destination, visibility: ArchiveVisibility) {
  if (destination === 'service' && visibility !== 'private')
    return `gallery.visibility.${visibility}` as const;
  return `archive.visibility.${visibility}` as const;
}

/** The visibilities that a user with `role` can choose, strictest first. */
export function getVisibilityOptions(
  destination: Destination,
  role: Role,
  isUploader: boolean,
): ArchiveVisibility[] {
  if (destination === 'own' && role === 'staff') return ['private', 'members'];
  const canBePrivate = destination === 'own' || (destination === 'citizen' && isUploader);
  return canBePrivate ? ['private', 'members', 'relatives'] : ['members', 'relatives'];
}
