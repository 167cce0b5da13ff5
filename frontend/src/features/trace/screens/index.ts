import type { ScreenSet } from '@/navigation/routes';
import { TraceCodesScreen } from './TraceCodesScreen';

export const screens: ScreenSet = {
  TraceCodes: TraceCodesScreen,
};
