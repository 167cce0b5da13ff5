import { MINUTE_MS, Refusal } from '@aquafarm/domain';
import { normalizeIP } from '@fastify/rate-limit';
import { LRUCache } from 'lru-cache';

const MAX_FAILURES = 10;

export type SignInGuard = <Result>(email: string, address: string, attempt: () => Promise<Result>) => Promise<Result>;

/** Allows 10 failed tries per account and address in 15 minutes. An IPv6 network counts as one address. */
export function createSignInGuard(): SignInGuard {
  const failures = new LRUCache<string, number>({ max: 20_000, ttl: 15 * MINUTE_MS, noUpdateTTL: true });
  return async (email, address, attempt) => {
    const key = `${normalizeIP(address)} ${email}`;
    const count = failures.get(key) ?? 0;
    if (count >= MAX_FAILURES) throw new Refusal('too_fast', 'Too many wrong passwords. Try again in 15 minutes.');
    // Counted ahead, so that tries sent all at once are counted too.
    failures.set(key, count + 1);
    try {
      const result = await attempt();
      failures.delete(key);
      return result;
    } catch (error) {
      // A database that is down is no wrong guess.
      if (!(error instanceof Refusal)) failures.set(key, (failures.get(key) ?? 1) - 1);
      throw error;
    }
  };
}
