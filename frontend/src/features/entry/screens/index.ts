import type { ScreenSet } from '@/navigation/routes';

export const screens: ScreenSet = {};
