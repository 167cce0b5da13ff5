import { can, type Profile } from '@aquafarm/domain';
import type { TabName } from './routes';

const atThePond = (profile: Profile): boolean => can(profile, 'see_records');

export const TABS = {
  Today: { icon: 'today', isFor: atThePond },
  Batches: { icon: 'fish', isFor: atThePond },
  Water: { icon: 'water', isFor: atThePond },
  Warehouse: { icon: 'cube', isFor: atThePond },
  Harvests: { icon: 'basket', isFor: (profile: Profile): boolean => !atThePond(profile) },
  More: { icon: 'menu', isFor: (): boolean => true },
} as const satisfies Record<TabName, unknown>;
