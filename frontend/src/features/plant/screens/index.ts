import type { ScreenSet } from '@/navigation/routes';
import { HarvestsScreen } from './HarvestsScreen';
import { PlantResultFormScreen } from './PlantResultFormScreen';

export const screens: ScreenSet = {
  Harvests: HarvestsScreen,
  HarvestList: HarvestsScreen,
  PlantResultForm: PlantResultFormScreen,
};
