import type { ScreenSet } from '@/navigation/routes';
import { OutboxScreen } from './OutboxScreen';

export const screens: ScreenSet = { Outbox: OutboxScreen };
