import type { ScreenSet } from '@/navigation/routes';
import { RecallScreen } from './RecallScreen';

export const screens: ScreenSet = { Recall: RecallScreen };
