import type { RecordKind } from '../sync/submit';

export const stockMoveRecords = {} as RecordKind<unknown>;
