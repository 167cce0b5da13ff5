import {
  MAX_BOOKS_PER_ANSWER,
  withChanges,
  type ChangesQuery,
  type FarmChanges,
  type FarmCopy,
} from '@aquafarm/domain';
import type { Send } from '../../../services/http';

const FEWEST_BOOKS = 5;

export interface Pulled {
  /** The farm at one revision; the very same copy if there was no news. */
  copy: FarmCopy;
  /** It was made anew, since the server's history is not the one that the old copy knew. */
  reset: boolean;
}

/** Brings a copy up to the server's revision. A half-made copy is never shown, and the next pull goes on with it. */
export class Puller {
  private partial: { copy: FarmCopy | null; reset: boolean; first?: number } | null = null;
  private limit = MAX_BOOKS_PER_ANSWER;

  constructor(
    private readonly send: Send,
    private readonly farmId: string,
  ) {}

  async pull(shown: FarmCopy | null): Promise<Pulled> {
    for (;;) {
      const { copy: known = shown, first, reset = false } = this.partial ?? {};
      const changes = await this.ask(known, first);
      if (known && !changes.reset && known.farm.restored_at !== changes.farm.restored_at) {
        this.partial = { copy: null, reset: true };
        continue;
      }
      const pulled = { copy: withChanges(known, changes), reset: reset || changes.reset };
      const began = !known || changes.reset ? changes.head : first;
      this.partial = changes.rev < changes.head ? { ...pulled, first: began } : null;
      if (!this.partial) return pulled;
    }
  }

  private async ask(known: FarmCopy | null, first?: number): Promise<FarmChanges> {
    const { rev: since = 0, profile, witness } = known ?? {};
    const { limit } = this;
    const params: ChangesQuery = {
      since,
      first,
      limit,
      profile,
      witness: witness?.id,
      witness_at: witness?.entered_at,
    };
    // Stays halved if the call fails, so that a weak signal gets an answer through within the timeout.
    this.limit = Math.max(Math.ceil(limit / 2), FEWEST_BOOKS);
    const changes = await this.send<FarmChanges>({ url: `/farms/${this.farmId}/changes`, params });
    this.limit = Math.min(limit * 2, MAX_BOOKS_PER_ANSWER);
    return changes;
  }
}
