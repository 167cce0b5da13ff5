import {
  FIRST_PLACE,
  downstreamOf,
  farmDay,
  holdOn,
  isBefore,
  placeAfter,
  recordsAt,
  shiftInstant,
  upstreamOf,
  type Family,
  type Instant,
  type Place,
} from '@aquafarm/domain';
import { batchesIn, momentsOf, type Moment } from './moments';

/** The batch in view; where its fish came from or went; or other fish of the family. */
export type Kinship = 'own' | 'kin' | 'other';

/** The half of a batch's lane above or below a row's mark. */
export interface Strand {
  lane: number;
  kinship: Kinship;
  held: boolean;
}

export interface Row {
  moment: Moment;
  kinship: Kinship;
  lane: number;
  /** The lane that a split or merge leaves. */
  fromLane?: number;
  above: Strand[];
  below: Strand[];
}

export interface Picture {
  rows: Row[];
  lanes: number;
}

export interface Viewpoint {
  batchId: string;
  /** Leave out the fish that neither came to the batch nor from it. */
  kinOnly: boolean;
  now: Instant;
  tz: string;
}

const justAfter = ({ at, seq }: Place): Place => ({ at, seq: seq + 0.25 });
/** Ahead of the start of a day is the day before. */
const justBefore = ({ at, seq }: Place): Place => (seq ? { at, seq: seq - 0.25 } : placeAfter(shiftInstant(at, -1)));

function kinshipsIn({ links }: Family, batchId: string) {
  const left = upstreamOf(links, batchId);
  const arrived = downstreamOf(links, new Map([[batchId, FIRST_PLACE]]));
  const isAhead = (id: string, place: Place): boolean => left.has(id) && !isBefore(left.get(id) as Place, place);
  const isBehind = (id: string, place: Place): boolean => arrived.has(id) && !isBefore(place, arrived.get(id) as Place);
  const ofBatch = (id: string, place: Place): Kinship =>
    id === batchId ? 'own' : isAhead(id, place) || isBehind(id, place) ? 'kin' : 'other';
  const ofMoment = (moment: Moment): Kinship => {
    if (!('link' in moment)) return ofBatch(moment.batch_id, moment);
    const { from, to } = moment.link;
    if (to === batchId) return 'own';
    return isAhead(to, moment) || isBehind(from, moment) ? 'kin' : 'other';
  };
  return { ofBatch, ofMoment };
}

/** The free lane nearest to `near`. The picture widens only when none is free. */
function freeLane(lanes: (string | undefined)[], near: number): number {
  const free = lanes.flatMap((id, lane) => (id ? [] : [lane]));
  return free.sort((a, b) => Math.abs(a - near) - Math.abs(b - near) || b - a)[0] ?? lanes.length;
}

/** Gives each moment a row. A batch has a lane from the first row that names it to the last, and then frees it. */
export function layOut(family: Family, { batchId, kinOnly, now, tz }: Viewpoint): Picture {
  const kinships = kinshipsIn(family, batchId);
  const moments = momentsOf(family, now, tz).filter((moment) => !kinOnly || kinships.ofMoment(moment) !== 'other');
  const lastMoments = new Map(moments.flatMap((moment) => batchesIn(moment).map((id) => [id, moment] as const)));
  const health = new Map(family.batches.map((batch) => [batch.id, batch.health]));
  const lanes: (string | undefined)[] = [];

  const strandsAt = (place: Place): Strand[] => {
    const day = farmDay(place.at, tz);
    return lanes.flatMap((id, lane) => {
      if (!id) return [];
      const held = holdOn(recordsAt(health.get(id) ?? [], place, day), day) !== null;
      return [{ lane, kinship: kinships.ofBatch(id, place), held }];
    });
  };

  const toRow = (moment: Moment): Row => {
    const ids = batchesIn(moment);
    const above = strandsAt(justBefore(moment));
    const near = Math.max(0, ...ids.map((id) => lanes.indexOf(id)));
    for (const id of ids) if (!lanes.includes(id)) lanes[freeLane(lanes, near)] = id;
    const lane = lanes.indexOf(moment.batch_id);
    const fromLane = 'link' in moment ? lanes.indexOf(moment.link.from) : undefined;
    for (const id of ids) if (lastMoments.get(id) === moment) lanes[lanes.indexOf(id)] = undefined;
    return { moment, kinship: kinships.ofMoment(moment), lane, fromLane, above, below: strandsAt(justAfter(moment)) };
  };

  const rows = moments.filter(({ kind }) => kind !== 'today').map(toRow);
  // From the right, so that no lane has to be crossed on the way to its label.
  const laneOf = (moment: Moment): number => lanes.indexOf(moment.batch_id);
  const ends = moments.filter(({ kind }) => kind === 'today').sort((a, b) => laneOf(b) - laneOf(a));
  rows.push(...ends.map(toRow));
  return { rows, lanes: lanes.length };
}
