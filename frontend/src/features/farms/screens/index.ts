import type { ScreenSet } from '@/navigation/routes';
import { MoreScreen } from './MoreScreen';
import { NewFarmScreen } from './NewFarmScreen';
import { UnitFormScreen } from './UnitFormScreen';
import { UnitsScreen } from './UnitsScreen';

export const screens: ScreenSet = {
  More: MoreScreen,
  NewFarm: NewFarmScreen,
  Units: UnitsScreen,
  UnitForm: UnitFormScreen,
};
