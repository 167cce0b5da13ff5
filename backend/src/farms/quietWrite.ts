import type { Context } from '../context';
import { lockFarm, type FarmWrite } from '../farms/farmWrite';

/** Takes the farm's lock and leaves its revision alone: for writes of which phones keep no copy, so that none refetches. */
export function lockFarmQuietly<Result>(
  context: Context,
  farmId: string,
  work: (write: FarmWrite) => Promise<Result>,
): Promise<Result> {
  return lockFarm(context, farmId, work, 0);
}
