import type { ScreenSet } from '@/navigation/routes';
import { BatchDetailScreen } from './BatchDetailScreen';
import { BatchesScreen } from './BatchesScreen';
import { EventDetailScreen } from './EventDetailScreen';

export const screens: ScreenSet = {
  Batches: BatchesScreen,
  BatchDetail: BatchDetailScreen,
  EventDetail: EventDetailScreen,
};
