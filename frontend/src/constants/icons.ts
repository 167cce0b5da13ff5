import type { EventType, HealthKind, UnitType } from '@aquafarm/domain';
import type { IconName } from '@/components';

export const EVENT_ICONS: Record<EventType | HealthKind, IconName> = {
  stocking: 'fish-outline',
  sampling: 'scale-outline',
  mortality: 'skull-outline',
  transfer: 'swap-horizontal-outline',
  harvest: 'basket-outline',
  recount: 'calculator-outline',
  feeding: 'restaurant-outline',
  health: 'medkit-outline',
  vaccine: 'shield-checkmark-outline',
  treatment: 'medkit-outline',
  quarantine: 'hand-left-outline',
};

export const UNIT_ICONS: Record<UnitType, IconName> = {
  pond: 'water-outline',
  cage: 'grid-outline',
  lake: 'boat-outline',
};
