import type { ChangeKind } from '@dagsro/contract';
import type { PictureBadge } from './CornerBadge';
import { MarkedPicture } from './MarkedPicture';

const BADGES: Partial<Record<ChangeKind, PictureBadge>> = {
  added: { icon: 'plus-thick', tone: 'success' },
  restored: { icon: 'plus-thick', tone: 'success' },
  moved: { icon: 'swap-horizontal-bold', tone: 'warning' },
  companion: { icon: 'account-switch', tone: 'warning' },
  changed: { icon: 'pencil', tone: 'warning' },
};

/** An item's picture, marked with the `kind` of change to it. */
export function ChangePicture({ kind, picture, size }: { kind: ChangeKind; picture: string; size?: number }) {
  return (
    <MarkedPicture
      picture={picture}
      size={size}
      crossedOut={kind === 'cancelled' || kind === 'removed'}
      badge={BADGES[kind]}
    />
  );
}
