import type { RecordKind } from '../sync/submit';

export const readingRecords = {} as RecordKind<unknown>;
