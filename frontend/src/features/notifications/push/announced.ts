import type { FarmNotification, Instant } from '@aquafarm/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Shelf } from '@/services/storage';

const IDS_KEPT = 100;

interface Announced {
  ids: string[];
  /** The oldest that was unread at the last look. One from before it has only moved up into view. */
  floor: Instant;
}

/**
 * Gives those of a user's newest unread notifications that this device has not announced, and notes them as announced.
 * What was waiting before the device's first look is left to the bell.
 */
export async function takeUnannounced(userId: string, unread: FarmNotification[]): Promise<FarmNotification[]> {
  const shelf = new Shelf<Announced>(AsyncStorage, 'announced');
  const [known] = await shelf.read([userId]);
  const unseen = unread.filter(({ id, at }) => !known || (at >= known.floor && !known.ids.includes(id)));
  if (known && !unseen.length) return [];
  const ids = [...unseen.map(({ id }) => id), ...(known?.ids ?? [])].slice(0, IDS_KEPT);
  const floor = [known?.floor ?? '', unread.at(-1)?.at ?? ''].sort().at(-1) as Instant;
  // On a full device an alert is better announced twice than never.
  await shelf.write([[userId, { ids, floor }]]).catch(() => undefined);
  return known ? unseen : [];
}
