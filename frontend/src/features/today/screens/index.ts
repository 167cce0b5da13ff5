import type { ScreenSet } from '@/navigation/routes';
import { TodayScreen } from './TodayScreen';

export const screens: ScreenSet = { Today: TodayScreen };
