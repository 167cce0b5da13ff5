import type { ScreenSet } from '@/navigation/routes';
import { AlertRuleFormScreen } from './AlertRuleFormScreen';
import { AlertRulesScreen } from './AlertRulesScreen';
import { ReadingFormScreen } from './ReadingFormScreen';
import { SensorFormScreen } from './SensorFormScreen';
import { SensorsScreen } from './SensorsScreen';
import { WaterScreen } from './WaterScreen';

export const screens: ScreenSet = {
  Water: WaterScreen,
  ReadingForm: ReadingFormScreen,
  Sensors: SensorsScreen,
  SensorForm: SensorFormScreen,
  AlertRules: AlertRulesScreen,
  AlertRuleForm: AlertRuleFormScreen,
};
