import { NEWEST_UNREAD, type FarmNotification, type Instant, type Unread } from '@aquafarm/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Shelf } from '@/services/storage';

const IDS_KEPT = 100;

interface Announced {
  ids: string[];
  /** Unread ones up to this were out of view. They move up as others are read, and are no news. */
  floor: Instant;
}

/**
 * Gives those of a user's newest unread notifications that this device has not announced, and notes them as announced.
 * What was waiting before the device's first look is left to the bell.
 */
export async function takeUnannounced(userId: string, { count, items }: Unread): Promise<FarmNotification[]> {
  const shelf = new Shelf<Announced>(AsyncStorage, 'announced');
  const [known] = await shelf.read([userId]);
  const unseen = items.filter(({ id, at }) => !known || (at > known.floor && !known.ids.includes(id)));
  if (known && !unseen.length) return [];
  const ids = [...unseen.map(({ id }) => id), ...(known?.ids ?? [])].slice(0, IDS_KEPT);
  const floor = (count > NEWEST_UNREAD ? items[NEWEST_UNREAD - 1]?.at : known?.floor) ?? '';
  // On a full device an alert is better announced twice than never.
  await shelf.write([[userId, { ids, floor }]]).catch(() => undefined);
  return known ? unseen : [];
}
