import type { ScreenSet } from '@/navigation/routes';
import { BatchDetailScreen } from './BatchDetailScreen';
import { BatchesScreen } from './BatchesScreen';

export const screens: ScreenSet = {
  Batches: BatchesScreen,
  BatchDetail: BatchDetailScreen,
};
