import type { Instant } from '@aquafarm/domain';

export const now = (): Instant => new Date().toISOString();
