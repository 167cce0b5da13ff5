import { MAX_PAGE, type Page } from '@aquafarm/domain';
import { toFailure, type Call, type Failure } from '@/services/http';
import { sendAsUser } from './api';

/** A `queryFn`'s answer with a whole list, or with its pages up to the one whose last item `isPastEnd`. */
export async function readPages<Item>(
  store: Parameters<typeof sendAsUser>[0],
  { url, params }: Call,
  isPastEnd: (item: Item) => boolean = () => false,
): Promise<{ data: Item[] } | { error: Failure }> {
  const send = sendAsUser(store);
  const data: Item[] = [];
  let cursor: string | null = '';
  try {
    while (cursor !== null) {
      const { items, next }: Page<Item> = await send({ url, params: { ...params, limit: MAX_PAGE, cursor } });
      data.push(...items);
      cursor = items.slice(-1).some(isPastEnd) ? null : next;
    }
    return { data };
  } catch (error) {
    return { error: toFailure(error) };
  }
}
