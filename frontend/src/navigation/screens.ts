import type { ComponentType } from 'react';
import { screens as batches } from '@/features/batches/screens';
import { screens as entry } from '@/features/entry/screens';
import { screens as farms } from '@/features/farms/screens';
import { screens as feed } from '@/features/feed/screens';
import { screens as lineage } from '@/features/lineage/screens';
import { screens as notifications } from '@/features/notifications/screens';
import { screens as plant } from '@/features/plant/screens';
import { screens as reports } from '@/features/reports/screens';
import { screens as sync } from '@/features/sync/screens';
import { screens as today } from '@/features/today/screens';
import { screens as trace } from '@/features/trace/screens';
import { screens as users } from '@/features/users/screens';
import { screens as water } from '@/features/water/screens';
import type { ScreenName, TabName } from './routes';

const FEATURES = [
  farms,
  today,
  batches,
  entry,
  lineage,
  sync,
  feed,
  water,
  notifications,
  users,
  reports,
  plant,
  trace,
];

export const SCREENS: Record<ScreenName | TabName, ComponentType> = Object.assign({}, ...FEATURES);
