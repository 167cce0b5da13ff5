import type { ScreenSet } from '@/navigation/routes';
import { entryScreen } from '../components/entryScreen';
import { GradingForm } from './GradingForm';
import { HarvestForm } from './HarvestForm';
import { HealthForm } from './HealthForm';
import { MortalityForm } from './MortalityForm';
import { MortalityRound } from './MortalityRound';
import { RecountForm } from './RecountForm';
import { SamplingForm } from './SamplingForm';
import { StockingForm } from './StockingForm';
import { TransferForm } from './TransferForm';

export const screens: ScreenSet = {
  GradingForm: entryScreen(GradingForm),
  HarvestForm: entryScreen(HarvestForm),
  HealthForm: entryScreen(HealthForm),
  MortalityForm: entryScreen(MortalityForm),
  MortalityRound: entryScreen(MortalityRound),
  RecountForm: entryScreen(RecountForm),
  SamplingForm: entryScreen(SamplingForm),
  StockingForm: entryScreen(StockingForm),
  TransferForm: entryScreen(TransferForm),
};
