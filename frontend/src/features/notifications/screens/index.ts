import type { ScreenSet } from '@/navigation/routes';
import { NotificationsScreen } from './NotificationsScreen';

export const screens: ScreenSet = { Notifications: NotificationsScreen };
