import type { Ability, Day, HealthKind, Instant } from '@aquafarm/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { ComponentType } from 'react';

// Params are text, since on the web each screen has an address.

export interface RecordParams {
  /** A queued record to mend. */
  recordId?: string;
}

export interface EventFormParams extends RecordParams {
  batchId?: string;
  unitId?: string;
  /** An event of that batch to correct. */
  eventId?: string;
}

export type BatchTab = 'summary' | 'timeline' | 'growth' | 'health' | 'traceability';

export type TabParams = {
  Today: undefined;
  Batches: undefined;
  Water: { unitId?: string } | undefined;
  Warehouse: undefined;
  Harvests: undefined;
  More: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  NewFarm: undefined;
  Units: undefined;
  UnitForm: { unitId?: string } | undefined;
  BatchDetail: { batchId: string; tab?: BatchTab; asOf?: Day };
  EventDetail: { batchId: string; eventId: string };
  /** From one of them: a batch, a health record, a feed lot or a harvest. */
  Recall: { batchId?: string; healthId?: string; feedLotId?: string; harvestId?: string };
  StockingForm: EventFormParams | undefined;
  SamplingForm: EventFormParams | undefined;
  MortalityForm: EventFormParams | undefined;
  MortalityRound: undefined;
  TransferForm: EventFormParams | undefined;
  GradingForm: { batchId: string };
  HarvestForm: EventFormParams | undefined;
  /** `at` and `count` start a recount that is to clear a refusal. */
  RecountForm: (EventFormParams & { at?: Instant; count?: string }) | undefined;
  HealthForm: (EventFormParams & { kind?: HealthKind }) | undefined;
  FeedingForm: EventFormParams | undefined;
  FeedLot: { feedLotId: string };
  FeedLotForm: { feedLotId?: string } | undefined;
  StockMoveForm: RecordParams & { feedLotId?: string; kind?: 'receipt' | 'adjust' };
  Diets: undefined;
  FeedTableForm: { tableId?: string } | undefined;
  Projection: { batchId?: string } | undefined;
  ReadingForm: (RecordParams & { unitId?: string }) | undefined;
  Sensors: undefined;
  SensorForm: undefined;
  AlertRules: undefined;
  AlertRuleForm: { ruleId?: string } | undefined;
  Notifications: undefined;
  Outbox: undefined;
  Users: undefined;
  InviteForm: undefined;
  ChangePassword: undefined;
  FarmSettings: undefined;
  Reports: { batchId?: string } | undefined;
  Compare: undefined;
  HarvestList: undefined;
  PlantResultForm: { harvestId: string };
  TraceCodes: { batchId: string };
};

export type ScreenName = Exclude<keyof StackParams, 'Tabs'>;
export type TabName = keyof TabParams;
export type Navigation = StackNavigationProp<StackParams>;
export type ScreenProps<Name extends ScreenName | TabName> = StackScreenProps<StackParams & TabParams, Name>;

/** The screens of one feature. */
export type ScreenSet = { [Name in ScreenName | TabName]?: ComponentType<ScreenProps<Name>> };

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}

/** What it takes to open each screen. For other profiles the screen does not exist, by link either. */
export const ABILITY_FOR: Record<ScreenName, Ability> = {
  NewFarm: 'see_farm',
  Units: 'see_records',
  UnitForm: 'administer',
  BatchDetail: 'see_records',
  EventDetail: 'see_records',
  Recall: 'manage_batches',
  StockingForm: 'manage_batches',
  SamplingForm: 'manage_batches',
  MortalityForm: 'daily_work',
  MortalityRound: 'daily_work',
  TransferForm: 'manage_batches',
  GradingForm: 'manage_batches',
  HarvestForm: 'manage_batches',
  RecountForm: 'manage_batches',
  HealthForm: 'manage_batches',
  FeedingForm: 'daily_work',
  FeedLot: 'see_records',
  FeedLotForm: 'daily_work',
  StockMoveForm: 'daily_work',
  Diets: 'manage_batches',
  FeedTableForm: 'administer',
  Projection: 'manage_batches',
  ReadingForm: 'daily_work',
  Sensors: 'administer',
  SensorForm: 'administer',
  AlertRules: 'administer',
  AlertRuleForm: 'administer',
  Notifications: 'see_farm',
  Outbox: 'see_farm',
  Users: 'administer',
  InviteForm: 'administer',
  ChangePassword: 'see_farm',
  FarmSettings: 'administer',
  Reports: 'manage_batches',
  Compare: 'manage_batches',
  HarvestList: 'plant_work',
  PlantResultForm: 'plant_work',
  TraceCodes: 'manage_batches',
};
