import type { ItemState } from '@dagsro/contract';

interface TimedItem {
  title: string;
  picture: string;
  date: string;
  startsAt: Date;
  endsAt?: Date;
  place?: string | null;
}

/** The snapshot of a timed item that a told change stores. */
export function buildItemState({
  title,
  picture,
  date,
  startsAt,
  endsAt,
  place = null,
}: TimedItem): ItemState {
  return {
    title,
    picture,
    date,
    startsAt: startsAt.toISOString(),
    endsAt: endsAt?.toISOString() ?? null,
    place,
    companion: null,
    cancelled: false,
    cancelReason: null,
  };
}
