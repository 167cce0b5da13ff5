import type { ScreenSet } from '@/navigation/routes';
import { CompareScreen } from './CompareScreen';
import { ReportsScreen } from './ReportsScreen';

export const screens: ScreenSet = {
  Reports: ReportsScreen,
  Compare: CompareScreen,
};
